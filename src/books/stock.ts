import type { Day } from '@textile/core/dates'
import { exact, fixed, toAmount, toQty, type Figure } from '@textile/core/money'
import { Refusal } from '@textile/core/refusal'
import { shortagePhrase, type Shortage } from '@textile/core/shortage'
import { sql, type SQL } from 'drizzle-orm'
import { insertion, repeated, rows } from '../db/sql'
import type { Books } from './books'
import { sourceColumns, type Source } from './ledger'
import { stockMoves, type StockReason } from './stock-tables'

export interface StockMove {
  itemId: string
  reason: StockReason
  /** Inward is positive. */
  qty: Figure
  pieces?: number | null
  /** What the move adds to the stock's cost. Left out, it moves at the day's average. */
  cost?: Figure
  /** What it adds to a lot of this item at a process house. A `cost` on the move that opens a lot is the lot's. */
  lot?: { id: string; qty: Figure }
  /** Added to `cost`: this much of a lot, at whatever that lot turns out to have cost. */
  draws?: { lotId: string; qty: Figure }
  partyId?: string
  /** The form field to point at if this move leaves stock short. */
  field?: string
}

/** What a write did to an item's stock on a day. */
export interface StockChange {
  itemId: string
  date: Day
  qty: string
  pieces: number
}

/** Removes a source's moves, and gives what that changes. */
export function unpostStock({ db, companyId }: Books, sourceId: string): Promise<StockChange[]> {
  return rows<StockChange>(
    db,
    sql`delete from stock_moves where company_id = ${companyId} and source_id = ${sourceId}
      returning item_id as "itemId", date, -qty as qty, -pieces as pieces`,
  )
}

const asRows = (changes: StockChange[]): SQL =>
  sql`json_to_recordset(${JSON.stringify(changes)}::json) as change("itemId" uuid, date date, qty numeric, pieces int)`

/** The writes that store moves and update levels. Values are only marked stale: a read rebuilds them. */
export function postingStock(
  companyId: string,
  source: Source,
  moves: StockMove[],
  undone: StockChange[],
): { writes: (SQL | null)[]; changes: StockChange[] } {
  const stored = moves.map((move, position) => ({
    ...sourceColumns(companyId, source),
    position,
    date: source.date,
    itemId: move.itemId,
    partyId: move.partyId ?? null,
    reason: move.reason,
    qty: toQty(move.qty),
    pieces: move.pieces ?? 0,
    cost: move.cost === undefined ? null : toAmount(move.cost),
    lotId: move.lot?.id ?? null,
    lotQty: move.lot ? toQty(move.lot.qty) : null,
    drawsOn: move.draws?.lotId ?? null,
    drawnQty: move.draws ? fixed(move.draws.qty, 12) : null,
  }))
  const changes = [
    ...undone,
    ...stored.map(({ itemId, date, qty, pieces }) => ({ itemId, date, qty, pieces })),
  ]
  if (!changes.length) return { writes: [], changes }
  const levels = sql`insert into stock_levels as level (company_id, item_id, qty, pieces, stale_from)
    select ${companyId}::uuid, "itemId", sum(qty), sum(pieces), min(date) from ${asRows(changes)} group by 2
    on conflict (company_id, item_id) do update set qty = level.qty + excluded.qty,
      pieces = level.pieces + excluded.pieces, stale_from = least(level.stale_from, excluded.stale_from)`
  return { writes: [insertion(stockMoves, stored), levels], changes }
}

/**
 * Refuses changes that leave an item negative on their day or any later one. A day that was negative
 * already passes if they make it no worse, so such stock can still be mended.
 */
export async function assertStockCovers(
  books: Books,
  changes: StockChange[],
  moves: StockMove[],
): Promise<void> {
  const { db, companyId, company } = books
  if (company.allowNegativeStock || !changes.some((change) => exact(change.qty).lt(0))) return
  // Closings are worked back from today's level, so only later moves are read.
  const found = await rows<Omit<Shortage, 'fields'>>(
    db,
    repeated(sql`with changed as (select "itemId" as item_id, date, qty from ${asRows(changes)}),
      days as (
        select item_id, date, sum(moved) as moved, sum(changed) as changed from (
          select item_id, date, 0 as moved, qty as changed from changed
          union all
          select since.item_id, later.date, later.qty, 0
          from (select item_id, min(date) as date from changed group by 1) since,
            lateral (select date, sum(qty) as qty from stock_moves
              where company_id = ${companyId} and item_id = since.item_id and date > since.date group by 1) later
        ) merged group by 1, 2
      ),
      closings as (
        select item_id, date, sum(changed) over so_far as changed,
          (select qty from stock_levels where company_id = ${companyId} and item_id = days.item_id)
            - sum(moved) over (partition by item_id) + sum(moved) over so_far as closing
        from days window so_far as (partition by item_id order by date)
      )
      select c.item_id as "itemId", i.name, i.unit, c.date, -c.closing as qty,
        (select qty from stock_levels where company_id = ${companyId} and item_id = c.item_id)
          - (select sum(qty) from changed where item_id = c.item_id) as "stockQty"
      from (select distinct on (item_id) * from closings where closing < 0 and changed < 0 order by item_id, closing, date) c
      join items i on i.company_id = ${companyId} and i.id = c.item_id`),
  )
  if (!found.length) return
  const placeOf = ({ itemId }: { itemId: string }): number =>
    changes.findLastIndex((change) => change.itemId === itemId)
  const short = found
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((each) => ({
      ...each,
      fields: moves.flatMap(({ itemId, field }) => (itemId === each.itemId && field) || []),
    }))
  const [{ itemId, date, fields }] = short as [Shortage]
  throw new Refusal(422, 'shortStock', shortagePhrase(short), {
    field: fields.at(-1),
    details: { itemId, date, short },
  })
}
