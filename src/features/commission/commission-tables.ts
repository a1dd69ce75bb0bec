import type { Basis, EarningEvent, Method, Origin } from '@textile/core/commission'
import type { InvoiceKind } from '@textile/core/invoice'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { parties } from '../../books/master-tables'
import { amount, day, measure } from '../../db/columns'
import { invoices } from '../invoices/invoices-tables'

export const commissionTerms = pgTable(
  'commission_terms',
  {
    ...recordColumns,
    brokerId: uuid(),
    partyId: uuid(),
    kind: text().$type<InvoiceKind>().notNull(),
    from: day().notNull(),
    method: text().$type<Method>().notNull(),
    rate: measure(),
    basis: text().$type<Basis>(),
  },
  (t) => [
    ...recordKeys(t),
    unique('commission_terms_once')
      .on(t.companyId, t.brokerId, t.partyId, t.kind, t.from)
      .nullsNotDistinct(),
    sameCompany('commission_terms_broker', t, t.brokerId, parties).onDelete('cascade'),
    sameCompany('commission_terms_party', t, t.partyId, parties).onDelete('cascade'),
    check('commission_terms_for', sql`coalesce(${t.brokerId}, ${t.partyId}) is not null`),
  ],
)

export const brokerageBills = pgTable(
  'brokerage_bills',
  {
    ...recordColumns,
    brokerId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    from: day(),
    to: day().notNull(),
    amount: amount().notNull(),
    cancelled: boolean().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    uniqueIndex().on(t.companyId, t.invoiceId),
    index().on(t.companyId, t.brokerId),
    sameCompany('brokerage_bills_broker', t, t.brokerId, parties),
    sameCompany('brokerage_bills_invoice', t, t.invoiceId, invoices),
  ],
)

/** A line as it was settled, with its working. Nothing changes it afterwards. */
export const brokerageLines = pgTable(
  'brokerage_lines',
  {
    ...ofCompany,
    brokerageBillId: uuid().notNull(),
    brokerId: uuid().notNull(),
    billId: uuid().notNull(),
    /** The bill itself, or a note on it. */
    documentId: uuid().notNull(),
    /** The document again, or the voucher or note that paid it. */
    earnerId: uuid().notNull(),
    date: day().notNull(),
    partyId: uuid().notNull(),
    billNumber: text().notNull(),
    reference: text().notNull(),
    event: text().$type<EarningEvent>().notNull(),
    basis: text().$type<Basis>().notNull(),
    base: measure().notNull(),
    method: text().$type<Method>().notNull(),
    rate: measure(),
    origin: text().$type<Origin>().notNull(),
    rateFrom: day(),
    settledBefore: amount().notNull(),
    adjustment: boolean().notNull(),
    commission: amount().notNull(),
  },
  (t) => [
    primaryKey({
      name: 'brokerage_lines_key',
      columns: [t.companyId, t.brokerageBillId, t.documentId, t.earnerId, t.date],
    }),
    index().on(t.companyId, t.brokerId, t.billId),
    sameCompany('brokerage_lines_brokerage_bill', t, t.brokerageBillId, brokerageBills).onDelete(
      'cascade',
    ),
    sameCompany('brokerage_lines_bill', t, t.billId, invoices),
    sameCompany('brokerage_lines_party', t, t.partyId, parties),
  ],
)
