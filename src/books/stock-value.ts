import type { Day } from '@textile/core/dates'
import { toAmount } from '@textile/core/money'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, firstRow, insertion, onlyRow, rows, together, type Db } from '../db/sql'
import { valueMoves, type Closing, type ValuedMove } from './stock-average'
import { stockDays } from './stock-tables'
import { lockCompany } from './write'

const ITEMS_AT_ONCE = 100

/** Cloth that was made from a stale lot is stale too, through any number of mills. */
async function spreadStaleness(tx: Db, companyId: string): Promise<void> {
  const spread = sql`update stock_levels level set stale_from = made.date
    from (select drawn.item_id, min(drawn.date) as date from stock_levels l
      join stock_moves opened on opened.company_id = l.company_id and opened.item_id = l.item_id
        and opened.date >= l.stale_from and opened.lot_qty > 0
      join stock_moves drawn on drawn.company_id = l.company_id and drawn.draws_on = opened.lot_id
      where l.company_id = ${companyId} group by 1) made
    where level.company_id = ${companyId} and level.item_id = made.item_id
      and (level.stale_from is null or level.stale_from > made.date)
    returning 1`
  while ((await rows(tx, spread)).length);
}

async function rebuild(tx: Db, companyId: string, itemIds: string[]): Promise<void> {
  const stale = sql`l.company_id = ${companyId} and l.item_id = ${anyOf(itemIds)}`
  await tx.execute(sql`delete from stock_days d using stock_levels l
    where ${stale} and d.company_id = ${companyId} and d.item_id = l.item_id and d.date >= l.stale_from`)
  const checkpoints = await rows<Closing>(
    tx,
    sql`select d.* from stock_levels l, lateral (
        select item_id as "itemId", date, qty, pieces, average,
          qty_at_job_work as "qtyAtJobWork", value_at_job_work as "valueAtJobWork"
        from stock_days where company_id = l.company_id and item_id = l.item_id order by date desc limit 1) d
      where ${stale}`,
  )
  const moves = await rows<ValuedMove>(
    tx,
    sql`select m.*, ${lotRate(sql`l.company_id`, sql`m."lotId"`)} as "lotRate",
        ${lotRate(sql`l.company_id`, sql`m."drawsOn"`)} as "drawnRate"
      from stock_levels l, lateral (
        select item_id as "itemId", date, lot_id as "lotId", draws_on as "drawsOn", sum(qty) as qty,
          sum(pieces)::int as pieces, sum(cost) as cost, sum(lot_qty) as "lotQty", sum(drawn_qty) as "drawnQty"
        from stock_moves where company_id = l.company_id and item_id = l.item_id and date >= l.stale_from
        group by 1, 2, 3, 4, cost is null, lot_qty > 0) m
      where ${stale} order by m.date, m."lotId"`,
  )
  const { closings, lotRates } = valueMoves(checkpoints, moves)
  const rated = JSON.stringify([...lotRates].map(([id, rate]) => ({ id, rate })))
  await together(
    tx,
    insertion(
      stockDays,
      closings.map((closing) => ({ companyId, ...closing })),
    ),
    sql`update stock_moves set lot_rate = lot.rate from json_to_recordset(${rated}::json) as lot(id uuid, rate numeric)
      where company_id = ${companyId} and lot_id = lot.id and lot_qty > 0`,
    sql`update stock_levels l set stale_from = null where ${stale}`,
  )
}

/** Rebuilds stale values from each item's last good checkpoint. Call it before `stockAsOf` or `lotRate`. */
export async function refreshStockValues(db: Db, companyId: string): Promise<void> {
  const stale = sql`from stock_levels l where company_id = ${companyId} and stale_from is not null`
  if (!(await firstRow(db, sql`select 1 ${stale} limit 1`))) return
  await db.transaction(async (tx) => {
    await lockCompany(tx, companyId)
    await spreadStaleness(tx, companyId)
    const items = await rows<{ id: string; linked: boolean }>(
      tx,
      sql`select item_id as id, exists (select from stock_moves where company_id = l.company_id and item_id = l.item_id
        and date >= l.stale_from and (lot_id is not null or draws_on is not null)) as linked ${stale}`,
    )
    const idsOf = (linked: boolean): string[] =>
      items.filter((item) => item.linked === linked).map(({ id }) => id)
    // Items that job work links give each other their costs, so they are valued together.
    const [linked, single] = [idsOf(true), idsOf(false)]
    if (linked.length) await rebuild(tx, companyId, linked)
    for (let at = 0; at < single.length; at += ITEMS_AT_ONCE)
      await rebuild(tx, companyId, single.slice(at, at + ITEMS_AT_ONCE))
  })
}

/** What a unit of a lot cost. Null for a customer's goods. */
export function lotRate(companyId: SQL, lotId: SQL): SQL {
  return sql`(select opened.lot_rate from stock_moves opened
    where opened.company_id = ${companyId} and opened.lot_id = ${lotId} and opened.lot_qty > 0)`
}

/**
 * A subquery of each item's closing on a day:
 * `company_id, item_id, qty, pieces, average, qty_at_job_work, value` (of the godown and job work).
 */
export function stockAsOf(companyIds: string[], day: Day): SQL {
  return sql`(select l.company_id, l.item_id, d.qty, d.pieces, d.average, d.qty_at_job_work, d.value
    from stock_levels l, lateral (select * from stock_days
      where company_id = l.company_id and item_id = l.item_id and date <= ${day} order by date desc limit 1) d
    where l.company_id = ${anyOf(companyIds)})`
}

export async function stockValue(db: Db, companyId: string, day: Day): Promise<string> {
  await refreshStockValues(db, companyId)
  const { value } = await onlyRow<{ value: string | null }>(
    db,
    sql`select sum(value) as value from ${stockAsOf([companyId], day)} stock`,
  )
  return toAmount(value ?? 0)
}
