import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { parties } from '../../books/master-tables'
import { amount, day, measure } from '../../db/columns'
import { invoices } from '../invoices/invoices-tables'

const betweenOthers = {
  ...recordColumns,
  supplierId: uuid().notNull(),
  buyerId: uuid().notNull(),
  date: day().notNull(),
}

/** A copy of a supplier's bill to a buyer. It posts nothing. */
export const agencyBills = pgTable(
  'agency_bills',
  {
    ...betweenOthers,
    number: text().notNull(),
    taxable: amount().notNull(),
    total: amount().notNull(),
    commissionPct: measure().notNull(),
    transporter: text(),
    lrNo: text(),
    lrDate: day(),
  },
  (t) => [
    ...recordKeys(t),
    index().on(t.companyId, t.date, t.id),
    index().on(t.companyId, t.supplierId, t.buyerId),
    sameCompany('agency_bills_supplier', t, t.supplierId, parties),
    sameCompany('agency_bills_buyer', t, t.buyerId, parties),
    check('agency_bills_total', sql`${t.total} > 0`),
  ],
)

export const agencyPayments = pgTable(
  'agency_payments',
  { ...betweenOthers, reference: text(), onAccount: amount().notNull() },
  (t) => [
    ...recordKeys(t),
    index().on(t.companyId, t.date, t.id),
    sameCompany('agency_payments_supplier', t, t.supplierId, parties),
    sameCompany('agency_payments_buyer', t, t.buyerId, parties),
  ],
)

export const agencyAllocations = pgTable(
  'agency_allocations',
  {
    ...ofCompany,
    paymentId: uuid().notNull(),
    position: integer().notNull(),
    billId: uuid().notNull(),
    amount: amount().notNull(),
    goodsReturn: amount().notNull(),
    rateDifference: amount().notNull(),
    discount: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.paymentId, t.position] }),
    index().on(t.companyId, t.billId),
    sameCompany('agency_allocations_payment', t, t.paymentId, agencyPayments).onDelete('cascade'),
    sameCompany('agency_allocations_bill', t, t.billId, agencyBills),
  ],
)

export const agencyInvoices = pgTable(
  'agency_invoices',
  {
    ...recordColumns,
    supplierId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    date: day().notNull(),
    amount: amount().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    uniqueIndex().on(t.companyId, t.invoiceId),
    sameCompany('agency_invoices_supplier', t, t.supplierId, parties),
    sameCompany('agency_invoices_invoice', t, t.invoiceId, invoices),
  ],
)

export const agencyInvoiceLines = pgTable(
  'agency_invoice_lines',
  {
    ...ofCompany,
    agencyInvoiceId: uuid().notNull(),
    billId: uuid().notNull(),
    commission: amount().notNull(),
  },
  (t) => [
    primaryKey({
      name: 'agency_invoice_lines_key',
      columns: [t.companyId, t.agencyInvoiceId, t.billId],
    }),
    index().on(t.companyId, t.billId),
    sameCompany('agency_invoice_lines_invoice', t, t.agencyInvoiceId, agencyInvoices).onDelete(
      'cascade',
    ),
    sameCompany('agency_invoice_lines_bill', t, t.billId, agencyBills),
  ],
)
