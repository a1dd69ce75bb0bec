import { sql } from 'drizzle-orm'
import { index, integer, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { amount, day, measure } from '../db/columns'
import { ofCompany, sameCompany } from './company-tables'
import { items } from './master-tables'
import { fromSource } from './posting-tables'

export type StockReason =
  'opening' | 'sale' | 'purchase' | 'jobIssue' | 'jobReceipt' | 'shrinkage' | 'adjust'

export const stockMoves = pgTable(
  'stock_moves',
  {
    ...fromSource,
    position: integer().notNull(),
    itemId: uuid().notNull(),
    partyId: uuid(),
    reason: text().$type<StockReason>().notNull(),
    /** Inward is positive. */
    qty: measure().notNull(),
    pieces: integer().notNull(),
    /** What the move adds to the stock's cost; null moves at the day's average. */
    cost: amount(),
    /** A lot of this item at a process house, and what the move adds to it. The one positive move opens it. */
    lotId: uuid(),
    lotQty: measure(),
    /** On the move that opens a lot: its cost a unit, as last valued. */
    lotRate: numeric(),
    /** The move also costs this quantity of a lot, at that lot's rate. */
    drawsOn: uuid(),
    drawnQty: numeric(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.sourceId, t.position] }),
    index().on(t.companyId, t.itemId, t.date),
    index('stock_moves_opening_lot')
      .on(t.companyId, t.lotId)
      .where(sql`${t.lotQty} > 0`),
    index('stock_moves_drawing')
      .on(t.companyId, t.drawsOn)
      .where(sql`${t.drawsOn} is not null`),
    sameCompany('stock_moves_item', t, t.itemId, items),
  ],
)

export const stockLevels = pgTable(
  'stock_levels',
  {
    ...ofCompany,
    itemId: uuid().notNull(),
    qty: measure().notNull(),
    pieces: integer().notNull(),
    /** The item's rows in stock_days are out of date from this day. */
    staleFrom: day(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.itemId] }),
    sameCompany('stock_levels_item', t, t.itemId, items).onDelete('cascade'),
  ],
)

/** An item's closing figures for each day on which it moved: the valuation's checkpoints. */
export const stockDays = pgTable(
  'stock_days',
  {
    ...ofCompany,
    itemId: uuid().notNull(),
    date: day().notNull(),
    qty: measure().notNull(),
    pieces: integer().notNull(),
    /** All that has come in since the books began. Less `qty`, it is all that has gone out. */
    received: numeric().notNull(),
    average: numeric().notNull(),
    qtyAtJobWork: measure().notNull(),
    /** Unrounded, so that a finished lot leaves exactly nothing. */
    valueAtJobWork: numeric().notNull(),
    /** Of the godown and job work. */
    value: numeric().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.itemId, t.date] }),
    sameCompany('stock_days_item', t, t.itemId, items).onDelete('cascade'),
  ],
)
