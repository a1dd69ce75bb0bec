import { isDeepStrictEqual } from 'node:util'
import type { Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { invoiceInput, type Invoice } from '@textile/core/invoice'
import { taxOf } from '@textile/core/invoice-tax'
import { itemInput, type Unit } from '@textile/core/item'
import {
  jobBillInput,
  type JobBill,
  type JobBillInput,
  type JobCharge,
} from '@textile/core/job-work'
import { exact, sum, toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access, Books, Watcher } from '../../books/books'
import { derivedId, standardAccountId, type Source } from '../../books/ledger'
import { items, parties } from '../../books/master-tables'
import { post, unpost } from '../../books/post'
import { cursorOf, pageOf, readRows, referenced, storeRow, withIds } from '../../books/record-store'
import {
  amendRecord,
  createRecord,
  readRecord,
  removeRecord,
  type RecordKind,
} from '../../books/records'
import type { StockMove } from '../../books/stock'
import { lotRate, refreshStockValues } from '../../books/stock-value'
import { anyOf, firstRow, insertion, onlyRow, rows, together, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { liveNotes } from '../invoices/invoice-rules'
import { invoiceKind } from '../invoices/invoices-service'
import { itemKind } from '../items/items-service'
import { filteredBy } from '../reports/report-definition'
import { deductTds } from '../statutory/tds-service'
import { assertLive, inTheWay } from './challan-rules'
import { liveInvoice } from './challans-store'
import { claimLines } from './claim-lines'
import { assertNotBefore } from './issue-rules'
import { jobBillLines, jobBills } from './job-work-tables'
import { LIVE_LINES, LINES_OF_LOTS } from './lots-store'

const CHARGE = sql`l.id as "receiptLineId", r.id as "receiptId", r.number, r.challan_no as "challanNo", r.date, i.process,
  lot.item_name as "itemName", lot.unit, l.charged_qty as "chargedQty", l.charged_unit as "chargedUnit",
  l.job_rate as "jobRate", l.charges, l.excess_qty as "excessQty"`

/** The receipt line `l` has charges that no bill has taken. */
export const IS_UNBILLED: SQL = sql`l.charges > 0
  and not exists (select from job_bill_lines where company_id = l.company_id and receipt_line_id = l.id)`

export function unbilledCharges(
  { db, companyId }: Access,
  where: SQL,
): Promise<(JobCharge & { ownGoods: boolean })[]> {
  return rows(
    db,
    sql`select ${CHARGE}, r.own_goods as "ownGoods" from ${LINES_OF_LOTS}
      where l.company_id = ${companyId} and ${IS_UNBILLED} and ${where} order by r.date, r.entered_at, l.position limit 1000`,
  )
}

async function read(db: Db, companyId: string, ids: string[]): Promise<JobBill[]> {
  const headers = await readRows(db, jobBills, companyId, ids)
  const extras = await rows<Pick<JobBill, 'id' | 'tds' | 'claim' | 'partyName'>>(
    db,
    sql`select b.id, ${liveInvoice('b', 'claim_id')} as claim,
        (select party ->> 'name' from invoices where company_id = b.company_id and id = b.invoice_id) as "partyName",
        coalesce((select tds from tds_deductions where company_id = b.company_id and invoice_id = b.invoice_id), 0.00) as tds
      from job_bills b where b.company_id = ${companyId} and b.id = ${anyOf(ids)}`,
  )
  const lines = await rows<JobBill['lines'][number] & { billId: string }>(
    db,
    sql`select ${CHARGE}, b.bill_id as "billId", b.qty, b.rate, b.amount, b.difference from ${LINES_OF_LOTS}
      join job_bill_lines b on b.company_id = l.company_id and b.receipt_line_id = l.id
      where b.company_id = ${companyId} and b.bill_id = ${anyOf(ids)} order by b.position`,
  )
  return headers.flatMap(({ claimId: _claim, ...header }) =>
    extras
      .filter(({ id }) => id === header.id)
      .map((extra) => ({
        ...header,
        ...extra,
        lines: lines.filter(({ billId }) => billId === header.id),
      })),
  )
}

/** An invoice line needs an item, so each unit and GST rate gets its service item on first use. */
async function serviceItem(books: Books, unit: Unit, gstRate: string): Promise<string> {
  const id = derivedId(books.companyId, 'jobCharges', unit, gstRate)
  if (!(await readRows(books.db, items, books.companyId, [id])).length) {
    const accountId = standardAccountId(books.companyId, 'jobCharges')
    const name = `Job work charges (${unit}, ${gstRate}%)`
    await createRecord(
      books,
      itemKind,
      itemInput.parse({ name, hsn: '998821', unit, gstRate, isService: true, accountId }),
      id,
    )
  }
  return id
}

/** What a bill charges beyond the accrual is a cost of the cloth, as that cloth last came back. */
async function costChanges(
  { db, companyId }: Books,
  invoice: Invoice,
  charges: JobCharge[],
): Promise<StockMove[]> {
  const bearers = await rows<{ root: string; itemId: string }>(
    db,
    sql`with recursive chain as (
        select id as root, id, 0 as depth from job_receipt_lines
        where company_id = ${companyId} and id = ${anyOf(charges.map((charge) => charge.receiptLineId))}
        union all select root, l.id, depth + 1 from chain
        join job_lots lot on lot.company_id = ${companyId} and lot.from_receipt_line_id = chain.id
        join (${LIVE_LINES}) on l.company_id = lot.company_id and l.issue_line_id = lot.id and r.date <= ${invoice.date})
      select distinct on (root) root, o.item_id as "itemId" from chain
      join job_outputs o on o.company_id = ${companyId} and o.receipt_line_id = chain.id
      order by root, depth desc, o.grade <> 'fresh', o.position`,
  )
  return invoice.lines.flatMap((line, index): StockMove[] => {
    const charge = charges[index]
    const bearer = bearers.find(({ root }) => root === charge?.receiptLineId)
    const cost = sum([line.taxable, invoice.company.gstin ? 0 : taxOf(line)]).minus(
      charge?.charges ?? 0,
    )
    return bearer && !cost.isZero()
      ? [{ itemId: bearer.itemId, reason: 'jobReceipt', qty: 0, cost, partyId: invoice.partyId }]
      : []
  })
}

const sourceOf = ({ id, number, date }: { id: string; number: string; date: Day }): Source => ({
  id,
  entity: 'jobBill',
  reference: number,
  date,
})

const madeFromReceipts = (): Error =>
  invalid(
    'madeFromReceipts',
    say('This bill was made from job work. Cancel it and bill the work again.'),
  )

async function save(
  books: Books,
  input: JobBillInput,
  stamp: field.Stored,
  before: JobBill | null,
): Promise<JobBill> {
  if (before) throw madeFromReceipts()
  const { lines: asked, ...heading } = input
  const party = await referenced(books, parties, input.partyId, 'partyId')
  const open = await unbilledCharges(
    books,
    sql`r.party_id = ${party.id} and l.id = ${anyOf(asked.map((line) => line.receiptLineId))}`,
  )
  const ownGoods = open[0]?.ownGoods ?? true
  const charges = asked.map((line, index) => {
    const at = open.findIndex(({ receiptLineId }) => receiptLineId === line.receiptLineId)
    const charge = at < 0 ? undefined : open.splice(at, 1)[0]
    if (charge?.ownGoods !== ownGoods)
      throw invalid(
        'notUnbilled',
        say("This work is billed already, or is not this party's."),
        `lines.${index}.receiptLineId`,
      )
    assertNotBefore(input.date, charge)
    return { ...charge, qty: line.qty ?? charge.chargedQty, rate: line.rate ?? charge.jobRate }
  })
  // Work on an unregistered owner's goods is not job work in law, and bears the higher rate.
  const gstRate = input.gstRate ?? ((ownGoods ? books.company : party).gstin ? '5' : '18')
  const lines = []
  for (const { chargedUnit, qty, rate, number, challanNo, process } of charges) {
    const design = `${process} ${ownGoods ? (challanNo ?? number) : number}`.slice(-50)
    lines.push({ itemId: await serviceItem(books, chargedUnit, gstRate), qty, rate, design })
  }
  const kind = ownGoods ? 'purchase' : 'sale'
  const invoice = await createRecord(
    books,
    invoiceKind,
    invoiceInput.parse({ ...heading, kind, lines, ...(ownGoods && { brokerId: null }) }),
  )

  const bill = {
    ...heading,
    ...stamp,
    gstRate,
    ownGoods,
    status: 'posted' as const,
    invoiceId: invoice.id,
    number: invoice.number ?? '',
    taxable: invoice.taxable,
  }
  await storeRow(books.db, jobBills, bill)
  const billed = charges.map(({ receiptLineId, qty, rate, charges: agreed }, position) => {
    const amount = invoice.lines[position]?.taxable ?? '0'
    return {
      companyId: bill.companyId,
      billId: bill.id,
      receiptLineId,
      position,
      qty,
      rate,
      amount,
      difference: toAmount(exact(amount).minus(agreed)),
    }
  })
  await together(books.db, insertion(jobBillLines, billed))
  if (ownGoods) {
    const accrued = sum(charges.map((charge) => charge.charges))
    const stock = await costChanges(books, invoice, charges)
    await post(
      books,
      sourceOf(bill),
      {
        stock,
        ledger: [
          { account: 'jobChargesAccrued', amount: accrued },
          { account: 'jobCharges', amount: accrued.neg() },
        ],
      },
      { replacing: false },
    )
    await deductTds(books, invoice.id, '194C', !input.deductTds)
  }
  return readRecord(books, billKind, bill.id)
}

export const billKind: RecordKind<JobBillInput, JobBill> = {
  entity: 'jobBill',
  path: 'job-bills',
  table: jobBills,
  input: jobBillInput,
  derived: ['tds', 'claim', 'partyName', 'lines'],
  read,
  describe: ({ number, partyId, date }) => ({ label: number, partyId, date }),
  save,

  async list({ db, companyId }, query) {
    const { invoiceId } = parsed(z.object({ invoiceId: field.optional(field.id) }), query)
    const after = cursorOf(query, z.tuple([field.day, field.id]))
    const found = await rows<{ id: string; date: Day }>(
      db,
      sql`select id, number, date, status, invoice_id as "invoiceId" from job_bills where company_id = ${companyId} ${filteredBy('invoice_id', invoiceId)}
        ${after ? sql`and (date, id) < (${after[0]}, ${after[1]})` : sql``} order by date desc, id desc limit ${query.limit + 1}`,
    )
    return pageOf(found, query, ({ date, id }) => [date, id])
  },

  async remove(books, before, stamp, reason) {
    const { db, companyId } = books
    assertLive(before)
    await db
      .update(jobBills)
      .set({ ...stamp, status: 'cancelled' })
      .where(withIds(jobBills, companyId, [before.id]))
    await db.execute(
      sql`delete from job_bill_lines where company_id = ${companyId} and bill_id = ${before.id}`,
    )
    await unpost(books, sourceOf(before))
    const invoice = await readRecord(books, invoiceKind, before.invoiceId)
    if (invoice.status === 'posted') await removeRecord(books, invoiceKind, invoice.id, reason)
    return readRecord(books, billKind, before.id)
  },
}

/** Debits the mill with the cost of the grey that its bill's receipts lost beyond the allowance. */
export function claimExcess(books: Books, billId: string, date: Day): Promise<JobBill | null> {
  const { db, companyId } = books
  return amendRecord(books, billKind, billId, {
    action: 'edit',
    despiteLock: true,
    async apply(bill, stamp) {
      assertLive(bill)
      if (bill.claim)
        throw invalid(
          'claimedAlready',
          say('This is claimed already, on {{number}}.', { number: bill.claim.number ?? '' }),
        )
      await refreshStockValues(db, companyId)
      const { value } = await onlyRow<{ value: string }>(
        db,
        sql`select round(coalesce(sum(l.excess_qty * ${lotRate(sql`l.company_id`, sql`l.issue_line_id`)}), 0), 2) as value
          from job_receipt_lines l where l.company_id = ${companyId} and l.id = ${anyOf(bill.lines.map((line) => line.receiptLineId))}`,
      )
      if (exact(value).isZero())
        throw invalid('noExcess', say('This bill has no excess shrinkage to claim.'))
      const invoice = await readRecord(books, invoiceKind, bill.invoiceId)
      const lines = claimLines(invoice, await liveNotes(books, invoice.id), value)
      const note = await createRecord(
        books,
        invoiceKind,
        invoiceInput.parse({
          ...{
            kind: 'purchase',
            type: 'creditNote',
            date,
            partyId: bill.partyId,
            againstId: bill.invoiceId,
          },
          remarks: 'Debit note for shrinkage beyond the allowance',
          lines,
        }),
      )
      await db
        .update(jobBills)
        .set({ ...stamp, claimId: note.id })
        .where(withIds(jobBills, companyId, [billId]))
      return readRecord(books, billKind, billId)
    },
  })
}

const billedTerms = ({ status, partyId, date, lines }: Invoice): unknown => [
  status,
  partyId,
  date,
  lines.map(({ itemId, taxable }) => [itemId, taxable]),
]

/** A job bill goes with its invoice, and a purchase stays while a challan rests on it. */
export const invoiceWatcher: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (
      before?.status !== 'posted' ||
      !after ||
      isDeepStrictEqual(billedTerms(before), billedTerms(after))
    )
      return
    const live = sql`company_id = ${books.companyId} and status = 'posted'`
    const bill = await firstRow<{ id: string }>(
      books.db,
      sql`select id from job_bills where ${live} and invoice_id = ${after.id}`,
    )
    if (after.status !== 'cancelled') {
      if (bill) throw madeFromReceipts()
      return
    }
    if (bill) await removeRecord(books, billKind, bill.id, after.cancelReason)
    const challan = await firstRow<{ number: string }>(
      books.db,
      sql`select number from job_issues where ${live} and purchase_id = ${after.id}`,
    )
    if (challan) throw inTheWay(challan.number)
  },
}
