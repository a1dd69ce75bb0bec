import {
  brokerageBillInput,
  MAX_OFFERED_LINES,
  type BrokerageBill,
  type BrokerageBillInput,
  type BrokerageQuote,
  type CommissionLine,
  type Offer,
} from '@textile/core/commission'
import { formatDay, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { taxOf } from '@textile/core/invoice-tax'
import { say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { forbidden, type Access, type Books, type Watcher } from '../../books/books'
import type { BooksCheck } from '../../books/books-check'
import { parties } from '../../books/master-tables'
import { cursorOf, pageOf, referenced, storeRow, withIds } from '../../books/record-store'
import { readRecord, removeRecord, type RecordKind } from '../../books/records'
import { anyOf, firstRow, onlyRow, rows, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { myCompanies } from '../companies/companies-service'
import { invoiceKind } from '../invoices/invoices-service'
import { assertBroker } from '../parties/parties-service'
import { deductTds, workOutTds } from '../statutory/tds-service'
import {
  assertSameCommission,
  draftCommissionInvoice,
  postCommissionInvoice,
} from './commission-invoice'
import { brokerageBills } from './commission-tables'
import { offeredLines, oneBroker } from './earnings'

const LINE_COLUMNS = sql`broker_id, bill_id, document_id, earner_id, date, party_id, bill_number, reference, event,
  basis, base, method, rate, origin, rate_from, settled_before, adjustment, commission`

export async function offerFor(
  { db, companyId }: Access,
  brokerId: string,
  { from, to }: { from: Day | null; to: Day },
): Promise<Offer> {
  const found = await rows<CommissionLine & { count: number; amount: string; ofBill: string }>(
    db,
    sql`select date, event, bill_id as "billId", bill_number as "billNumber", p.name as "partyName", reference,
        base, method, rate, origin, rate_from as "rateFrom", settled_before as "settledBefore", adjustment, commission,
        count(*) over ()::int as count, sum(commission) over () as amount, sum(commission) over (partition by bill_id) as "ofBill"
      from (${offeredLines(oneBroker(companyId, brokerId), from, to)}) l
      join parties p on p.company_id = l.company_id and p.id = l.party_id
      order by date, length(bill_number), bill_number, earner_id <> bill_id, reference limit ${MAX_OFFERED_LINES}`,
  )
  return {
    lines: found.map(({ count: _count, amount: _amount, ofBill: _ofBill, ...line }) => line),
    count: found[0]?.count ?? 0,
    amount: found[0]?.amount ?? '0.00',
    byBill: Object.fromEntries(found.map(({ billId, ofBill }) => [billId, ofBill])),
  }
}

export async function quoteBrokerage(
  access: Access,
  partyId: string,
  { date, amount }: { date: Day; amount: string },
): Promise<BrokerageQuote> {
  const [company] = await myCompanies(access.db, access.actor.id, access.companyId)
  if (!company) throw notFound()
  const broker = await referenced(access, parties, partyId, 'brokerId')
  const bill = await draftCommissionInvoice(access, company, broker, {
    kind: 'purchase',
    partyId,
    date,
    amount,
  })
  const { tds, base, pct, pan } = await workOutTds(access, {
    section: '194H',
    partyId,
    date,
    amount,
  })
  const { roundOff, total } = bill
  return {
    gst: taxOf(bill),
    roundOff,
    total,
    tds,
    tdsBase: base,
    tdsPct: pct,
    hasPan: pan !== null,
  }
}

function billsWhere(
  db: Db,
  companyId: string,
  where: SQL,
  limit: number,
): Promise<BrokerageBill[]> {
  return rows(
    db,
    sql`select b.id, b.company_id as "companyId", b.version, b.broker_id as "brokerId", p.name as "brokerName",
        b."from", b."to", b.amount, b.cancelled, b.invoice_id as "invoiceId", i.number, i.date,
        i.cgst + i.sgst + i.igst as gst, i.total, coalesce(t.tds, 0.00) as tds, coalesce(d.balance, 0.00) as "balanceDue"
      from brokerage_bills b
      join invoices i on i.company_id = b.company_id and i.id = b.invoice_id
      join parties p on p.company_id = b.company_id and p.id = b.broker_id
      left join dues d on d.company_id = b.company_id and d.id = b.invoice_id
      left join tds_deductions t on t.company_id = b.company_id and t.invoice_id = b.invoice_id
      where b.company_id = ${companyId} and ${where} order by i.date desc, b.id desc limit ${limit}`,
  )
}

/** A broker who was given a right to add orders may still not pay himself. */
function assertNotBroker({ membership }: Access): void {
  if (membership.brokerPartyId) throw forbidden()
}

async function save(
  books: Books,
  input: BrokerageBillInput,
  stamp: field.Stored,
  before: BrokerageBill | null,
): Promise<BrokerageBill> {
  assertNotBroker(books)
  if (before)
    throw invalid('settled', say('A settlement cannot be changed. Cancel it and settle again.'))
  const { db, companyId } = books
  const { brokerId, from, to, date, amount, supplierNo } = input
  await assertBroker(books, brokerId)
  const ticked = sql`(${offeredLines(oneBroker(companyId, brokerId), from, to)}) offered
    where not bill_id = ${anyOf(input.leftOut)}`
  const { total } = await onlyRow<{ total: string }>(
    db,
    sql`select coalesce(sum(commission), 0) as total from ${ticked}`,
  )
  const remarks = `Brokerage up to ${formatDay(to)}`
  const invoice = await postCommissionInvoice(
    books,
    { kind: 'purchase', partyId: brokerId, date, amount, supplierNo, remarks },
    total,
  )
  await storeRow(db, brokerageBills, {
    ...stamp,
    brokerId,
    invoiceId: invoice.id,
    from,
    to,
    amount,
    cancelled: false,
  })
  await db.execute(
    sql`insert into brokerage_lines (company_id, brokerage_bill_id, ${LINE_COLUMNS})
      select company_id, ${stamp.id}::uuid, ${LINE_COLUMNS} from ${ticked}`,
  )
  await deductTds(books, invoice.id, '194H', input.waiveTds)
  return readRecord(books, brokerageBillKind, stamp.id)
}

/** Its lines are offered again. */
async function cancel(
  books: Books,
  before: BrokerageBill,
  stamp: field.Stored,
  reason: string | null,
): Promise<BrokerageBill> {
  assertNotBroker(books)
  if (before.cancelled) throw invalid('cancelled', say('This document is cancelled.'))
  const { db, companyId } = books
  await db.execute(
    sql`delete from brokerage_lines where company_id = ${companyId} and brokerage_bill_id = ${before.id}`,
  )
  await db
    .update(brokerageBills)
    .set({ cancelled: true, version: stamp.version })
    .where(withIds(brokerageBills, companyId, [before.id]))
  if ((await readRecord(books, invoiceKind, before.invoiceId)).status === 'posted')
    await removeRecord(books, invoiceKind, before.invoiceId, reason)
  return readRecord(books, brokerageBillKind, before.id)
}

const listFilters = z.object({
  brokerId: field.optional(field.id),
  invoiceId: field.optional(field.id),
})

export const brokerageBillKind: RecordKind<BrokerageBillInput, BrokerageBill> = {
  entity: 'brokerageBill',
  path: 'brokerage-bills',
  table: brokerageBills,
  input: brokerageBillInput,
  derived: ['brokerName', 'number', 'date', 'gst', 'total', 'tds', 'balanceDue'],
  read: (db, companyId, ids) => billsWhere(db, companyId, sql`b.id = ${anyOf(ids)}`, ids.length),
  describe: ({ number, brokerId, date }) => ({ label: number, partyId: brokerId, date }),
  save,
  remove: cancel,
  brokerMaySee: (bill, brokerId) => bill.brokerId === brokerId,

  async list({ db, companyId, membership }, query) {
    const { brokerId, invoiceId } = parsed(listFilters, query)
    const last = cursorOf(query, z.tuple([field.day, field.id]))
    const filters = [
      ...[brokerId, membership.brokerPartyId].map((id) => id && sql`b.broker_id = ${id}`),
      invoiceId && sql`b.invoice_id = ${invoiceId}`,
      last && sql`(i.date, b.id) < (${last[0]}, ${last[1]})`,
    ]
    const where = sql.join(
      filters.map((filter) => filter || sql`true`),
      sql` and `,
    )
    return pageOf(await billsWhere(db, companyId, where, query.limit + 1), query, (bill) => [
      bill.date,
      bill.id,
    ])
  },
}

export const brokerageFollowsInvoice: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (before?.kind !== 'purchase' || !after) return
    const bill = await firstRow<{ id: string }>(
      books.db,
      sql`select id from brokerage_bills where company_id = ${books.companyId} and invoice_id = ${after.id} and not cancelled`,
    )
    if (!bill) return
    if (after.status === 'cancelled')
      await removeRecord(books, brokerageBillKind, bill.id, after.cancelReason)
    else assertSameCommission(before, after)
  },
}

export const brokerageAddsUp: BooksCheck = (companyId) =>
  sql`select 'The brokerage bill ' || i.number || ' differs from its lines.' as problem
    from brokerage_bills b join invoices i on i.company_id = b.company_id and i.id = b.invoice_id
    where b.company_id = ${companyId} and case when i.status = 'posted' then i.taxable else 0 end <> (
      select coalesce(sum(commission), 0) from brokerage_lines l where l.company_id = b.company_id and l.brokerage_bill_id = b.id)`
