import type { Invoice, InvoiceKind, InvoiceStatus, InvoiceType } from '@textile/core/invoice'
import type { Unit } from '@textile/core/item'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
  numeric,
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { wordsIndex, wordsOf } from '../../books/document-search'
import { accounts, items, parties } from '../../books/master-tables'
import { amount, day, measure, moment } from '../../db/columns'

/** Of any document on which goods travel: its transport and its e-way bill. */
export const consignmentColumns = {
  vehicleNo: text(),
  distanceKm: integer(),
  transporter: text(),
  transporterId: text(),
  lrNo: text(),
  lrDate: day(),
  bales: integer(),
  station: text(),
  ewbNo: text(),
  ewbDate: moment(),
  ewbValidUntil: moment(),
  outcomeUnknown: boolean().notNull(),
  portalTest: boolean().notNull(),
}

const taxed = {
  taxable: amount().notNull(),
  freight: amount().notNull(),
  cgst: amount().notNull(),
  sgst: amount().notNull(),
  igst: amount().notNull(),
}

export const INVOICE_WORDS = wordsOf('number', 'supplier_no')

/** With tax. A query uses the index on it only if it repeats this word for word. */
export const BILL_VALUE = sql`(taxable + freight + cgst + sgst + igst)`

export const invoices = pgTable(
  'invoices',
  {
    ...recordColumns,
    kind: text().$type<InvoiceKind>().notNull(),
    type: text().$type<InvoiceType>().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    number: text(),
    date: day().notNull(),
    enteredAt: moment().notNull(),
    partyId: uuid().notNull(),
    party: json().$type<Invoice['party']>().notNull(),
    company: json().$type<Invoice['company']>().notNull(),
    shipTo: json().$type<Invoice['shipTo']>(),
    brokerId: uuid(),
    orderId: uuid(),
    againstId: uuid(),
    goodsReturned: boolean().notNull(),
    creditDays: integer().notNull(),
    dueDate: day().notNull(),
    supplierNo: text(),
    supplierDate: day(),
    acceptedOn: day(),
    disputed: boolean().notNull(),
    commissionPct: measure(),
    placeOfSupply: text().notNull(),
    withoutPayment: boolean().notNull(),
    sezNotAuthorised: boolean().notNull().default(false),
    reverseCharge: boolean().notNull(),
    noCredit: boolean().notNull(),
    printedCgst: amount(),
    printedSgst: amount(),
    printedIgst: amount(),
    discount: amount().notNull(),
    ...taxed,
    roundOff: amount().notNull(),
    total: amount().notNull(),
    haste: text(),
    remarks: text(),
    cancelReason: text(),
    ...consignmentColumns,
    irn: text(),
    ackNo: text(),
    ackDate: moment(),
    signedQr: text(),
  },
  (t) => [
    ...recordKeys(t),
    index('invoices_by_date').on(t.companyId, t.kind, t.date, t.enteredAt, t.id),
    index('invoices_by_party').on(t.companyId, t.partyId, t.date),
    wordsIndex('invoices_by_words', INVOICE_WORDS),
    index('invoices_not_posted')
      .on(t.companyId, t.status, t.kind, t.date)
      .where(sql`${t.status} <> 'posted'`),
    // Holds all that commission needs of a bill, so that a year's report never opens the wide rows.
    index('invoices_brokered')
      .on(
        t.companyId,
        t.date,
        t.id,
        t.brokerId,
        t.partyId,
        t.kind,
        t.type,
        t.againstId,
        t.goodsReturned,
        t.commissionPct,
        t.taxable,
      )
      .where(sql`${t.brokerId} is not null and ${t.status} = 'posted'`),
    index('invoices_without_irn')
      .on(t.companyId, t.date)
      .where(sql`${t.kind} = 'sale' and ${t.irn} is null`),
    index('invoices_reverse_charged')
      .on(t.companyId, t.date)
      .where(sql`${t.kind} = 'purchase' and ${t.reverseCharge}`),
    // The lowest limit of any state. Should an owner enter a lower one, Home is only slower.
    index('invoices_without_eway')
      .on(t.companyId, t.date)
      .where(sql`${t.kind} = 'sale' and ${t.ewbNo} is null and ${BILL_VALUE} > 50000`),
    index('invoices_by_bill')
      .on(t.companyId, t.againstId)
      .where(sql`${t.againstId} is not null`),
    index('invoices_by_order')
      .on(t.companyId, t.orderId)
      .where(sql`${t.orderId} is not null`),
    sameCompany('invoices_party', t, t.partyId, parties),
    sameCompany('invoices_broker', t, t.brokerId, parties),
    sameCompany('invoices_against', t, t.againstId, t),
    check('invoices_number', sql`(${t.status} = 'draft') = (${t.number} is null)`),
    check('invoices_note', sql`(${t.type} = 'invoice') = (${t.againstId} is null)`),
    check('invoices_split', sql`${t.igst} = 0 or ${t.cgst} + ${t.sgst} = 0`),
    check(
      'invoices_total',
      sql`${t.total} = ${t.taxable} + ${t.freight} + ${t.roundOff} + case when ${t.reverseCharge} then 0 else ${t.cgst} + ${t.sgst} + ${t.igst} end`,
    ),
  ],
)

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    ...ofCompany,
    invoiceId: uuid().notNull(),
    position: integer().notNull(),
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    itemName: text().notNull(),
    hsn: text().notNull(),
    unit: text().$type<Unit>().notNull(),
    isService: boolean().notNull(),
    priceBand: boolean().notNull(),
    accountId: uuid(),
    orderLineId: uuid(),
    againstLineId: uuid(),
    qty: measure().notNull(),
    rate: measure().notNull(),
    discountPct: measure().notNull(),
    pieces: integer(),
    cut: measure(),
    fold: measure(),
    takas: json().$type<string[]>().notNull(),
    design: text(),
    shade: text(),
    gstRate: numeric().notNull(),
    ...taxed,
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.invoiceId, t.position] }),
    sameCompany('invoice_lines_invoice', t, t.invoiceId, invoices).onDelete('cascade'),
    sameCompany('invoice_lines_item', t, t.itemId, items),
    sameCompany('invoice_lines_account', t, t.accountId, accounts),
    check('invoice_lines_figures', sql`${t.qty} > 0 and ${t.rate} >= 0 and ${t.taxable} >= 0`),
  ],
)
