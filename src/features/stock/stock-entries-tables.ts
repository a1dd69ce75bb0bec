import type { StockEntry, StockEntryKind, StockEntryLine } from '@textile/core/stock-entry'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { items } from '../../books/master-tables'
import { day, measure, moment } from '../../db/columns'

export const stockEntries = pgTable(
  'stock_entries',
  {
    ...recordColumns,
    kind: text().$type<StockEntryKind>().notNull(),
    number: text().notNull(),
    status: text().$type<StockEntry['status']>().notNull(),
    date: day().notNull(),
    enteredAt: moment().notNull(),
    reason: text().notNull(),
    cancelReason: text(),
  },
  (t) => [
    ...recordKeys(t),
    index('stock_entries_by_date').on(t.companyId, t.date, t.enteredAt, t.id),
  ],
)

export const stockEntryLines = pgTable(
  'stock_entry_lines',
  {
    ...ofCompany,
    entryId: uuid().notNull(),
    position: integer().notNull(),
    itemId: uuid().notNull(),
    direction: text().$type<StockEntryLine['direction']>().notNull(),
    qty: measure().notNull(),
    pieces: integer(),
    rate: measure(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.entryId, t.position] }),
    sameCompany('stock_entry_lines_entry', t, t.entryId, stockEntries).onDelete('cascade'),
    sameCompany('stock_entry_lines_item', t, t.itemId, items),
    check('stock_entry_lines_qty', sql`${t.qty} > 0`),
  ],
)
