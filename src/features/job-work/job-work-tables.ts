import type { Unit } from '@textile/core/item'
import type { ChargeBasis, Grade, JobBillInput, JobStatus, Stage } from '@textile/core/job-work'
import type { Letterhead } from '@textile/core/party'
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
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { items, parties } from '../../books/master-tables'
import { amount, day, measure, moment } from '../../db/columns'
import { consignmentColumns, invoices } from '../invoices/invoices-tables'

const document = {
  ...recordColumns,
  status: text().$type<JobStatus>().notNull(),
  number: text().notNull(),
  date: day().notNull(),
  ownGoods: boolean().notNull(),
  partyId: uuid().notNull(),
}

const challan = {
  ...document,
  enteredAt: moment().notNull(),
  party: json().$type<Letterhead>().notNull(),
  company: json().$type<Letterhead>().notNull(),
  challanNo: text(),
  remarks: text(),
  cancelReason: text(),
  ...consignmentColumns,
}

const goods = {
  itemId: uuid().notNull(),
  itemName: text().notNull(),
  hsn: text().notNull(),
  unit: text().$type<Unit>().notNull(),
  gstRate: text().notNull(),
  qty: measure().notNull(),
  rate: measure(),
  pieces: integer(),
  takas: json().$type<string[]>().notNull(),
}

export const jobIssues = pgTable(
  'job_issues',
  {
    ...challan,
    process: text().notNull(),
    isOpening: boolean().notNull(),
    purchaseId: uuid(),
    weaver: text(),
  },
  (t) => [
    ...recordKeys(t),
    index('job_issues_by_date').on(t.companyId, t.date, t.enteredAt, t.id),
    index('job_issues_by_party').on(t.companyId, t.partyId, t.date),
    index('job_issues_by_purchase')
      .on(t.companyId, t.purchaseId)
      .where(sql`${t.purchaseId} is not null`),
    sameCompany('job_issues_party', t, t.partyId, parties),
    sameCompany('job_issues_purchase', t, t.purchaseId, invoices),
  ],
)

export const jobLots = pgTable(
  'job_lots',
  {
    ...ofCompany,
    id: uuid().notNull(),
    issueId: uuid().notNull(),
    position: integer().notNull(),
    ...goods,
    cut: measure(),
    fold: measure(),
    design: text(),
    shade: text(),
    jobRate: measure().notNull(),
    chargeOn: text().$type<ChargeBasis>().notNull(),
    allowedShrinkagePct: measure(),
    consumptionPer100: measure(),
    wastePct: measure(),
    millLotNo: text(),
    declaredQty: measure(),
    fromLotId: uuid(),
    fromReceiptLineId: uuid(),
    reprocessOfLotId: uuid(),
    value: amount().notNull(),
    firstLotId: uuid().notNull(),
    firstDate: day().notNull(),
    stage: text().$type<Stage>().notNull(),
    /** After every receipt and transfer, whatever its date. */
    pendingQty: measure().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    index().on(t.companyId, t.issueId),
    index().on(t.companyId, t.itemId),
    index('job_lots_pending')
      .on(t.companyId, t.firstDate)
      .where(sql`${t.pendingQty} > 0`),
    index()
      .on(t.companyId, t.fromLotId)
      .where(sql`${t.fromLotId} is not null`),
    index()
      .on(t.companyId, t.fromReceiptLineId)
      .where(sql`${t.fromReceiptLineId} is not null`),
    index()
      .on(t.companyId, t.reprocessOfLotId)
      .where(sql`${t.reprocessOfLotId} is not null`),
    sameCompany('job_lots_issue', t, t.issueId, jobIssues).onDelete('cascade'),
    sameCompany('job_lots_item', t, t.itemId, items),
    check('job_lots_balance', sql`${t.pendingQty} between 0 and ${t.qty}`),
  ],
)

export const jobReceipts = pgTable(
  'job_receipts',
  { ...challan, challanDate: day(), saleId: uuid() },
  (t) => [
    ...recordKeys(t),
    index('job_receipts_by_date').on(t.companyId, t.date, t.enteredAt, t.id),
    index('job_receipts_by_party').on(t.companyId, t.partyId, t.date),
    index('job_receipts_by_sale')
      .on(t.companyId, t.saleId)
      .where(sql`${t.saleId} is not null`),
    sameCompany('job_receipts_party', t, t.partyId, parties),
  ],
)

export const jobReceiptLines = pgTable(
  'job_receipt_lines',
  {
    ...ofCompany,
    id: uuid().notNull(),
    receiptId: uuid().notNull(),
    position: integer().notNull(),
    issueLineId: uuid().notNull(),
    clearedQty: measure().notNull(),
    unprocessedQty: measure().notNull(),
    writtenOffQty: measure().notNull(),
    takaNos: json().$type<number[]>().notNull(),
    unprocessedPieces: integer(),
    weightKg: measure(),
    outputQty: measure().notNull(),
    shrinkageQty: measure(),
    shrinkagePct: amount(),
    excessQty: measure().notNull(),
    chargedQty: measure().notNull(),
    chargedUnit: text().$type<Unit>().notNull(),
    jobRate: measure().notNull(),
    charges: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.id] }),
    index().on(t.companyId, t.receiptId),
    index().on(t.companyId, t.issueLineId),
    sameCompany('job_receipt_lines_receipt', t, t.receiptId, jobReceipts).onDelete('cascade'),
  ],
)

export const jobOutputs = pgTable(
  'job_outputs',
  {
    ...ofCompany,
    receiptLineId: uuid().notNull(),
    position: integer().notNull(),
    grade: text().$type<Grade>().notNull(),
    ...goods,
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.receiptLineId, t.position] }),
    sameCompany('job_outputs_line', t, t.receiptLineId, jobReceiptLines).onDelete('cascade'),
    sameCompany('job_outputs_item', t, t.itemId, items),
  ],
)

/** Ties an invoice to the receipts that it charges for. */
export const jobBills = pgTable(
  'job_bills',
  {
    ...document,
    invoiceId: uuid().notNull(),
    supplierNo: text(),
    supplierDate: day(),
    gstRate: text().$type<JobBillInput['gstRate']>(),
    deductTds: boolean().notNull(),
    taxable: amount().notNull(),
    claimId: uuid(),
  },
  (t) => [
    ...recordKeys(t),
    index().on(t.companyId, t.partyId, t.date),
    index().on(t.companyId, t.invoiceId),
    index()
      .on(t.companyId, t.claimId)
      .where(sql`${t.claimId} is not null`),
    sameCompany('job_bills_party', t, t.partyId, parties),
    sameCompany('job_bills_invoice', t, t.invoiceId, invoices),
    sameCompany('job_bills_claim', t, t.claimId, invoices),
  ],
)

/** The lines of live bills only, so the key itself keeps a receipt from being billed twice. */
export const jobBillLines = pgTable(
  'job_bill_lines',
  {
    ...ofCompany,
    receiptLineId: uuid().notNull(),
    billId: uuid().notNull(),
    position: integer().notNull(),
    qty: measure().notNull(),
    rate: measure().notNull(),
    amount: amount().notNull(),
    difference: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.receiptLineId] }),
    index().on(t.companyId, t.billId),
    sameCompany('job_bill_lines_bill', t, t.billId, jobBills).onDelete('cascade'),
    sameCompany('job_bill_lines_receipt', t, t.receiptLineId, jobReceiptLines),
  ],
)
