import {
  agencyBillInput,
  agencyPaymentInput,
  settledBy,
  type AgencyBill,
  type AgencyBillInput,
  type AgencyPayment,
  type AgencyPaymentInput,
} from '@textile/core/agency'
import { yearEnd, yearStart, type Day } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { parties } from '../../books/master-tables'
import { notInBooks, referenced, storeRow, withIds } from '../../books/record-store'
import { readRecord, type RecordKind } from '../../books/records'
import { findRepeat, ledgersOf } from '../../books/repeated-bills'
import { insertion, onlyRow, together } from '../../db/sql'
import { billReading, paymentReading } from './agency-store'
import { agencyAllocations, agencyBills, agencyPayments } from './agency-tables'

type Pair = Pick<AgencyBill, 'supplierId' | 'buyerId'>

const samePair = (a: Pair, b: Pair): boolean =>
  a.supplierId === b.supplierId && a.buyerId === b.buyerId

async function assertPair(books: Books, { supplierId, buyerId }: Pair): Promise<void> {
  await referenced(books, parties, supplierId, 'supplierId')
  await referenced(books, parties, buyerId, 'buyerId')
}

function usesOf(
  { db, companyId }: Books,
  billId: string,
): Promise<{ firstPaid: Day | null; billed: boolean }> {
  return onlyRow(
    db,
    sql`select min(p.date) as "firstPaid",
        exists (select from agency_invoice_lines where company_id = ${companyId} and bill_id = ${billId}) as billed
      from agency_allocations a join agency_payments p on p.company_id = a.company_id and p.id = a.payment_id
      where a.company_id = ${companyId} and a.bill_id = ${billId}`,
  )
}

const inUse = (field?: string): Error =>
  invalid(
    'billInUse',
    say('A payment or a commission invoice rests on this bill. Remove that first.'),
    field,
  )

async function assertStillFits(
  books: Books,
  bill: AgencyBillInput,
  before: AgencyBill,
): Promise<void> {
  const { firstPaid, billed } = await usesOf(books, before.id)
  if ((firstPaid || billed) && !samePair(bill, before))
    throw inUse(bill.supplierId === before.supplierId ? 'buyerId' : 'supplierId')
  if (firstPaid && firstPaid < bill.date) throw inUse('date')
  if (exact(before.total).minus(before.balanceDue).gt(bill.total)) throw inUse('total')
}

export const agencyBillKind: RecordKind<AgencyBillInput, AgencyBill> = {
  entity: 'agencyBill',
  path: 'agency-bills',
  table: agencyBills,
  input: agencyBillInput,
  derived: ['balanceDue', 'supplierName', 'buyerName'],
  ...billReading,
  describe: ({ number, supplierId, date }) => ({ label: number, partyId: supplierId, date }),

  async save(books, input, stamp, before) {
    await assertPair(books, input)
    if (before) await assertStillFits(books, input, before)
    const others = sql`select number from agency_bills where company_id = ${books.companyId}
      and supplier_id in ${ledgersOf(books.companyId, input.supplierId)}
      and id <> ${stamp.id} and date between ${yearStart(input.date)} and ${yearEnd(input.date)}`
    const bill = { ...input, partyId: input.supplierId }
    const was = before && { ...before, partyId: before.supplierId }
    if (await findRepeat(books.db, { bill, before: was, others }))
      throw invalid('repeatedBill', say("This supplier's bill is in the book already."), 'number')
    await storeRow(books.db, agencyBills, { ...input, ...stamp })
    return readRecord(books, agencyBillKind, stamp.id)
  },

  async remove(books, { id }) {
    const { firstPaid, billed } = await usesOf(books, id)
    if (firstPaid || billed) throw inUse()
    await books.db.delete(agencyBills).where(withIds(agencyBills, books.companyId, [id]))
    return null
  },
}

async function assertAllocationsFit(
  { db, companyId }: Books,
  payment: AgencyPaymentInput,
): Promise<void> {
  const { allocations } = payment
  const bills = await billReading.read(
    db,
    companyId,
    allocations.map(({ billId }) => billId),
  )
  allocations.forEach(({ billId }, index) => {
    const bill = bills.find(({ id }) => id === billId)
    if (!bill) throw notInBooks(`allocations.${index}.billId`)
    const { number, balanceDue } = bill
    if (!samePair(bill, payment))
      throw invalid(
        'wrongBill',
        say('Bill {{number}} is between other parties.', { number }),
        `allocations.${index}.billId`,
      )
    if (payment.date < bill.date)
      throw invalid(
        'beforeBill',
        say('This is before bill {{number}}. Enter an advance on account.', { number }),
        'date',
      )
    if (sum(allocations.filter((each) => each.billId === billId).map(settledBy)).gt(balanceDue)) {
      const phrase = say('Bill {{number}} has only {{amount}} left.', {
        number,
        amount: formatRupees(balanceDue),
      })
      throw invalid('overpaid', phrase, `allocations.${index}.amount`)
    }
  })
}

export const agencyPaymentKind: RecordKind<AgencyPaymentInput, AgencyPayment> = {
  entity: 'agencyPayment',
  path: 'agency-payments',
  table: agencyPayments,
  input: agencyPaymentInput,
  derived: ['supplierName', 'buyerName'],
  ...paymentReading,
  describe: ({ reference, supplierId, date }) => ({ label: reference, partyId: supplierId, date }),

  async save(books, input, stamp) {
    const { db, companyId } = books
    const { allocations, ...header } = input
    await assertPair(books, input)
    await db.execute(
      sql`delete from agency_allocations where company_id = ${companyId} and payment_id = ${stamp.id}`,
    )
    await assertAllocationsFit(books, input)
    await storeRow(db, agencyPayments, { ...header, ...stamp })
    const lines = allocations.map((line, position) => ({
      ...line,
      companyId,
      paymentId: stamp.id,
      position,
    }))
    await together(db, insertion(agencyAllocations, lines))
    return readRecord(books, agencyPaymentKind, stamp.id)
  },

  async remove({ db, companyId }, { id }) {
    await db.delete(agencyPayments).where(withIds(agencyPayments, companyId, [id]))
    return null
  },
}
