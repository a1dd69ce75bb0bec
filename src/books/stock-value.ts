import type { Day } from '@textile/core/dates'
import { exact, fixed, most, toAmount, toQty } from '@textile/core/money'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, insertion, onlyRow, rows, together, type Db } from '../db/sql'
import { stockDays } from './stock-tables'
import { lockCompany } from './write'

interface Closing {
  qty: string
  pieces: number
  average: string
}

/** An item's moves on one day. */
interface DayMoves {
  date: Day
  qty: string
  pieces: number
  /** The part of `qty` that came or went at a stated cost, and that cost. */
  costedQty: string
  cost: string
}

const NOTHING: Closing = { qty: '0', pieces: 0, average: '0' }
const ITEMS_AT_ONCE = 100

/** Moving weighted average. Moves with a cost come first in a day; the rest go at the result. */
function closeDay(opening: Closing, moves: DayMoves): Closing {
  const held = exact(opening.qty).plus(moves.costedQty)
  let average = exact(opening.average)
  if (held.gt(0) && exact(opening.qty).gt(0))
    average = average.times(opening.qty).plus(moves.cost).div(held)
  // Stock that was at or below zero has no cost to blend with.
  else if (held.gt(0)) average = exact(moves.cost).div(moves.costedQty)
  return {
    qty: toQty(exact(opening.qty).plus(moves.qty)),
    pieces: opening.pieces + moves.pieces,
    average: fixed(most(average, 0), 15),
  }
}

async function rebuild(tx: Db, companyId: string, itemIds: string[]): Promise<void> {
  await tx.execute(sql`delete from stock_days d using stock_levels l
    where l.company_id = ${companyId} and l.item_id = ${anyOf(itemIds)}
      and d.company_id = ${companyId} and d.item_id = l.item_id and d.date >= l.stale_from`)
  const stale = await rows<{ itemId: string; checkpoint: Closing | null; days: DayMoves[] | null }>(
    tx,
    sql`select l.item_id as "itemId",
        (select json_build_object('qty', qty::text, 'pieces', pieces, 'average', average::text) from stock_days
          where company_id = l.company_id and item_id = l.item_id order by date desc limit 1) as checkpoint,
        (select json_agg(moved order by date) from (
          select date, sum(qty)::text as qty, sum(pieces) as pieces, coalesce(sum(cost), 0)::text as cost,
            coalesce(sum(qty) filter (where cost is not null), 0)::text as "costedQty"
          from stock_moves where company_id = l.company_id and item_id = l.item_id and date >= l.stale_from
          group by date) moved) as days
      from stock_levels l where l.company_id = ${companyId} and l.item_id = ${anyOf(itemIds)}`,
  )
  const closings = stale.flatMap(({ itemId, checkpoint, days }) => {
    let closing = checkpoint ?? NOTHING
    return (days ?? []).map((moves) => {
      closing = closeDay(closing, moves)
      return {
        companyId,
        itemId,
        date: moves.date,
        ...closing,
        value: toAmount(exact(closing.qty).times(closing.average)),
      }
    })
  })
  const fresh = sql`update stock_levels set stale_from = null where company_id = ${companyId} and item_id = ${anyOf(itemIds)}`
  await together(tx, insertion(stockDays, closings), fresh)
}

async function staleItems(db: Db, companyId: string): Promise<string[]> {
  const stale = await rows<{ id: string }>(
    db,
    sql`select item_id as id from stock_levels where company_id = ${companyId} and stale_from is not null`,
  )
  return stale.map(({ id }) => id)
}

/** Rebuilds stale values from each item's last good checkpoint. Call it before `stockAsOf`. */
export async function refreshStockValues(db: Db, companyId: string): Promise<void> {
  if (!(await staleItems(db, companyId)).length) return
  await db.transaction(async (tx) => {
    await lockCompany(tx, companyId)
    const itemIds = await staleItems(tx, companyId)
    for (let at = 0; at < itemIds.length; at += ITEMS_AT_ONCE)
      await rebuild(tx, companyId, itemIds.slice(at, at + ITEMS_AT_ONCE))
  })
}

/**
 * A subquery of each item's closing on a day:
 * `company_id, item_id, qty, pieces, average, qty_at_job_work, value` (of the godown and job work).
 */
export function stockAsOf(companyIds: string[], day: Day): SQL {
  return sql`(select l.company_id, l.item_id, d.qty, d.pieces, d.average, 0.000 as qty_at_job_work, d.value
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
