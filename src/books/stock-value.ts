import { latestDay, type Day } from '@textile/core/dates'
import { toAmount } from '@textile/core/money'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, atOnce, insertion, onlyRow, repeated, rows, together, type Db } from '../db/sql'
import { valueMoves, type Closing, type ValuedMove } from './stock-average'
import { stockDays } from './stock-tables'
import { lockCompany } from './write'

/** Keeps memory bounded when years are stale, as after a restore. */
const ITEM_DAYS_AT_ONCE = 10_000

/** Cloth that was made from a stale lot is stale too, through any number of mills. */
async function spreadStaleness(tx: Db, companyId: string): Promise<void> {
  const spread = sql`update stock_levels level set stale_from = made.date
    from (select drawn.item_id, min(drawn.date) as date from stock_levels l,
        lateral (select lot_id from stock_moves
          where company_id = l.company_id and item_id = l.item_id and date >= l.stale_from and lot_qty > 0 offset 0) opened,
        lateral (select item_id, date from stock_moves where company_id = l.company_id and draws_on = opened.lot_id offset 0) drawn
      where l.company_id = ${companyId} and l.stale_from is not null group by 1) made
    where level.company_id = ${companyId} and level.item_id = made.item_id
      and (level.stale_from is null or level.stale_from > made.date)
    returning 1`
  while ((await rows(tx, spread)).length);
}

/** Values the stale days before `until`. Items that job work links give each other their costs, so all go together. */
async function rebuild(tx: Db, companyId: string, until: Day): Promise<void> {
  const stale = sql`l.company_id = ${companyId} and l.stale_from < ${until}`
  const [checkpoints, moves] = await atOnce(
    rows<Closing>(
      tx,
      sql`with outdated as (delete from stock_days where ctid = any(array(select d.ctid from stock_levels l, lateral (
          select ctid from stock_days where company_id = l.company_id and item_id = l.item_id and date >= l.stale_from offset 0) d
          where ${stale})))
        select d.* from stock_levels l, lateral (
          select item_id as "itemId", date, qty, pieces, received, average,
            qty_at_job_work as "qtyAtJobWork", value_at_job_work as "valueAtJobWork"
          from stock_days where company_id = l.company_id and item_id = l.item_id and date < l.stale_from order by date desc limit 1) d
        where ${stale}`,
    ),
    rows<ValuedMove>(
      tx,
      sql`select m.*, ${lotRate(sql`l.company_id`, sql`m."lotId"`)} as "lotRate",
          ${lotRate(sql`l.company_id`, sql`m."drawsOn"`)} as "drawnRate"
        from stock_levels l, lateral (
          select item_id as "itemId", date, lot_id as "lotId", draws_on as "drawsOn", sum(qty) as qty, sum(greatest(qty, 0)) as received,
            sum(pieces)::int as pieces, sum(cost) as cost, sum(lot_qty) as "lotQty", sum(drawn_qty) as "drawnQty"
          from stock_moves where company_id = l.company_id and item_id = l.item_id and date >= l.stale_from and date < ${until}
          group by 1, 2, 3, 4, cost is null, lot_qty > 0) m
        where ${stale} order by m.date, m."lotId"`,
    ),
  )
  const { closings, lotRates } = valueMoves(checkpoints, moves)
  const rated = JSON.stringify([...lotRates].map(([id, rate]) => ({ id, rate })))
  await together(
    tx,
    insertion(
      stockDays,
      closings.map((closing) => ({ companyId, ...closing })),
    ),
    lotRates.size
      ? sql`update stock_moves set lot_rate = lot.rate from json_to_recordset(${rated}::json) as lot(id uuid, rate numeric)
        where company_id = ${companyId} and lot_id = lot.id and lot_qty > 0`
      : null,
    sql`update stock_levels l set stale_from = (select min(date) from stock_moves
      where company_id = l.company_id and item_id = l.item_id and date >= ${until}) where ${stale}`,
  )
}

/** The day before which the next batch of stale values ends, or null if none is stale up to `upTo`. */
async function nextBatchEnd(db: Db, companyId: string, upTo: Day): Promise<Day | null> {
  const { until } = await onlyRow<{ until: Day | null }>(
    db,
    repeated(sql`select min(stale_from) + (1 + ${ITEM_DAYS_AT_ONCE}::int / greatest(count(*), 1))::int as until from stock_levels
      where company_id = ${companyId} and stale_from <= ${upTo}`),
  )
  return until
}

/** Rebuilds stale values from each item's last good checkpoint. Call it before `stockAsOf` or `lotRate`. */
export async function refreshStockValues(
  db: Db,
  companyId: string,
  upTo: Day = 'infinity',
): Promise<void> {
  if (!(await nextBatchEnd(db, companyId, upTo))) return
  await db.transaction(async (tx) => {
    await atOnce(lockCompany(tx, companyId), spreadStaleness(tx, companyId))
    for (let until; (until = await nextBatchEnd(tx, companyId, 'infinity'));)
      await rebuild(tx, companyId, until)
  })
}

/** What a unit of a lot cost. Null for a customer's goods. */
export function lotRate(companyId: SQL, lotId: SQL): SQL {
  return sql`(select opened.lot_rate from stock_moves opened
    where opened.company_id = ${companyId} and opened.lot_id = ${lotId} and opened.lot_qty > 0)`
}

/**
 * A subquery of each item's closing on a day:
 * `company_id, item_id, date, qty, pieces, received, average, qty_at_job_work, value` (of the godown and job work).
 */
export function stockAsOf(companyIds: string[], day: Day): SQL {
  return sql`(select l.company_id, l.item_id, d.date, d.qty, d.pieces, d.received, d.average, d.qty_at_job_work, d.value
    from stock_levels l, lateral (select * from stock_days
      where company_id = l.company_id and item_id = l.item_id and date <= ${day} order by date desc limit 1) d
    where l.company_id = ${anyOf(companyIds)})`
}

/** The value of all stock at the end of each of these days. */
export async function stockValues(
  db: Db,
  companyId: string,
  days: [Day, ...Day[]],
): Promise<string[]> {
  await refreshStockValues(db, companyId, latestDay(...days))
  const different = [...new Set(days)]
  const sums = different.map(
    (day) => sql`(select sum(value) from ${stockAsOf([companyId], day)} stock)`,
  )
  const { values } = await onlyRow<{ values: (string | null)[] }>(
    db,
    sql`select array[${sql.join(sums, sql`, `)}]::text[] as values`,
  )
  return days.map((day) => toAmount(values[different.indexOf(day)] ?? 0))
}
