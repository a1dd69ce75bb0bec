import type { InvoiceKind } from '@textile/core/invoice'
import type { OrderStatus } from '@textile/core/order'
import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { wordsIndex, wordsOf } from '../../books/document-search'
import { items, parties } from '../../books/master-tables'
import { amount, day, measure, moment } from '../../db/columns'

export const ORDER_WORDS = wordsOf('number', 'reference')

export const orders = pgTable(
  'orders',
  {
    ...recordColumns,
    kind: text().$type<InvoiceKind>().notNull(),
    number: text().notNull(),
    /** Kept in step with the bills, so that pending orders are found by index. */
    status: text().$type<OrderStatus>().notNull(),
    date: day().notNull(),
    dueDate: day().notNull(),
    enteredAt: moment().notNull(),
    partyId: uuid().notNull(),
    brokerId: uuid(),
    reference: text(),
    remarks: text(),
    total: amount().notNull(),
    closedShortOn: day(),
    endReason: text(),
  },
  (t) => [
    ...recordKeys(t),
    index('orders_by_date').on(t.companyId, t.kind, t.date, t.enteredAt, t.id),
    index('orders_by_party').on(t.companyId, t.partyId, t.date),
    wordsIndex('orders_by_words', ORDER_WORDS),
    index('orders_pending')
      .on(t.companyId, t.kind, t.dueDate)
      .where(sql`${t.status} in ('open', 'partlyBilled')`),
    sameCompany('orders_party', t, t.partyId, parties),
    sameCompany('orders_broker', t, t.brokerId, parties),
    check('orders_due', sql`${t.dueDate} >= ${t.date}`),
  ],
)

export const orderLines = pgTable(
  'order_lines',
  {
    ...ofCompany,
    orderId: uuid().notNull(),
    id: uuid().notNull(),
    position: integer().notNull(),
    itemId: uuid().notNull(),
    qty: measure().notNull(),
    rate: measure().notNull(),
    discountPct: measure().notNull(),
    design: text(),
    shade: text(),
    amount: amount().notNull(),
    billedQty: measure().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.orderId, t.id] }),
    index().on(t.companyId, t.itemId),
    sameCompany('order_lines_order', t, t.orderId, orders).onDelete('cascade'),
    sameCompany('order_lines_item', t, t.itemId, items),
    check('order_lines_figures', sql`${t.qty} > 0 and ${t.rate} >= 0 and ${t.billedQty} >= 0`),
  ],
)
