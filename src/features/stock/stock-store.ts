import * as field from '@textile/core/fields'
import type { StockEntry, StockEntryLine } from '@textile/core/stock-entry'
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { cursorOf, pageOf, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { containing, type Db } from '../../db/sql'
import { stockEntries } from './stock-entries-tables'

const itsLines = sql`from stock_entry_lines l join items i on i.company_id = l.company_id and i.id = l.item_id
  where l.company_id = stock_entries.company_id and l.entry_id = stock_entries.id`

const lines = sql<
  StockEntryLine[]
>`(select json_agg(json_build_object('itemId', l.item_id, 'itemName', i.name, 'unit', i.unit,
  'direction', l.direction, 'qty', l.qty::text, 'pieces', l.pieces, 'rate', l.rate::text) order by l.position) ${itsLines})`

/** Newest first. */
function entriesWhere(db: Db, where: SQL | undefined, limit: number): Promise<StockEntry[]> {
  const { date, enteredAt, id } = stockEntries
  return db
    .select({ ...getTableColumns(stockEntries), lines })
    .from(stockEntries)
    .where(where)
    .orderBy(desc(date), desc(enteredAt), desc(id))
    .limit(limit)
}

export const readStockEntries = (db: Db, companyId: string, ids: string[]): Promise<StockEntry[]> =>
  entriesWhere(db, withIds(stockEntries, companyId, ids), ids.length)

export async function listStockEntries(
  { db, companyId }: Access,
  query: ListQuery,
): Promise<field.Page<StockEntry>> {
  const after = cursorOf(query, z.tuple([field.day, field.moment, field.id]))
  const pattern = containing(query.q ?? '')
  const where = and(
    eq(stockEntries.companyId, companyId),
    query.q
      ? sql`(number ilike ${pattern} or reason ilike ${pattern} or exists (select ${itsLines} and i.name ilike ${pattern}))`
      : undefined,
    after ? sql`(date, entered_at, id) < (${after[0]}, ${after[1]}, ${after[2]})` : undefined,
  )
  return pageOf(await entriesWhere(db, where, query.limit + 1), query, (row) => [
    row.date,
    row.enteredAt,
    row.id,
  ])
}
