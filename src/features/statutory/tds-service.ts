import { yearEnd, yearStart, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { exact, negated, sum, toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { figureOn } from '@textile/core/statutory'
import {
  panOf,
  tdsInput,
  tdsOn,
  type Tds,
  type TdsDeduction,
  type TdsInput,
  type TdsSection,
} from '@textile/core/tds'
import { and, desc, eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Access, Books, Watcher } from '../../books/books'
import type { Source } from '../../books/ledger'
import { parties } from '../../books/master-tables'
import { post, unpost, type Postings } from '../../books/post'
import { cursorOf, pageOf, readRows, referenced, storeRow, withIds } from '../../books/record-store'
import { createRecord, removeRecord, updateRecord, type RecordKind } from '../../books/records'
import { readDues, settle } from '../../books/settlements'
import { onlyRow } from '../../db/sql'
import { invoices } from '../invoices/invoices-tables'
import { ownFigures } from './statutory-service'
import { tdsDeductions } from './statutory-tables'

interface Payment {
  section: TdsSection
  partyId: string
  date: Day
  /** Without GST. */
  amount: string
  waived?: boolean
  /** The bill, if it is booked already, so that it is not counted twice. */
  invoiceId?: string
}

/** What a bill would bear. It writes nothing, so a form can show it beforehand. */
export async function workOutTds(access: Access, payment: Payment): Promise<Tds> {
  const { db, companyId } = access
  const { section, partyId, date, amount, invoiceId = null } = payment
  const party = await referenced(access, parties, partyId, 'partyId')
  const year = await onlyRow<Pick<Tds, 'amount' | 'base'>>(
    db,
    sql`select coalesce(sum(amount), 0) as amount, coalesce(sum(base), 0) as base from tds_deductions
      where company_id = ${companyId} and party_id = ${partyId} and section = ${section}
        and date between ${yearStart(date)} and ${yearEnd(date)} and invoice_id is distinct from ${invoiceId}`,
  )
  const rule = figureOn(`tds${section}`, date, await ownFigures(db, companyId)).values
  const worked = tdsOn(rule, panOf(party), amount, year)
  return payment.waived ? { ...worked, base: '0.00', tds: '0.00' } : worked
}

export async function tdsOfBill(
  { db, companyId }: Access,
  invoiceId: string,
): Promise<TdsDeduction | null> {
  const [found] = await db
    .select()
    .from(tdsDeductions)
    .where(and(eq(tdsDeductions.companyId, companyId), eq(tdsDeductions.invoiceId, invoiceId)))
  return found ?? null
}

const sourceOf = ({ id, reference, date }: TdsDeduction): Source => ({
  id,
  entity: 'tdsDeduction',
  reference: `TDS ${reference}`,
  date,
})

function tdsPostings({ partyId, tds }: TdsDeduction): Postings {
  if (exact(tds).isZero()) return {}
  return {
    ledger: [
      { account: 'payable', partyId, amount: tds },
      { account: 'tdsPayable', amount: negated(tds) },
    ],
    dues: [{ partyId, side: 'payable', amount: negated(tds) }],
  }
}

const valueOf = (bill: Pick<Invoice, 'taxable' | 'freight'>): string =>
  toAmount(sum([bill.taxable, bill.freight]))

async function save(
  books: Books,
  input: TdsInput,
  stamp: field.Stored,
  before: TdsDeduction | null,
): Promise<TdsDeduction> {
  const bill = await referenced(books, invoices, input.invoiceId, 'invoiceId')
  if (bill.kind !== 'purchase' || bill.type !== 'invoice' || bill.status !== 'posted')
    throw invalid('wrongBill', say('TDS is deducted on a posted purchase bill.'), 'invoiceId')
  const other = await tdsOfBill(books, bill.id)
  if (other && other.id !== stamp.id)
    throw invalid('deductedAlready', say('TDS is worked out on this bill already.'), 'invoiceId')

  const { partyId, date } = bill
  const worked = await workOutTds(books, { ...input, partyId, date, amount: valueOf(bill) })
  const deduction = { ...input, ...stamp, ...worked, partyId, date, reference: bill.number ?? '' }
  await storeRow(books.db, tdsDeductions, deduction)
  if (before) await unpost(books, sourceOf(before))
  await post(books, sourceOf(deduction), tdsPostings(deduction), { replacing: false })
  if ((await readDues(books, [bill.id, stamp.id])).length === 2)
    await settle(books, { billId: bill.id, creditId: stamp.id, date, amount: worked.tds })
  return deduction
}

export const tdsKind: RecordKind<TdsInput, TdsDeduction> = {
  entity: 'tdsDeduction',
  path: 'tds-deductions',
  table: tdsDeductions,
  input: tdsInput,
  read: (db, companyId, ids) => readRows(db, tdsDeductions, companyId, ids),
  describe: (deduction) => ({
    label: sourceOf(deduction).reference,
    partyId: deduction.partyId,
    date: deduction.date,
  }),
  save,

  async remove(books, before) {
    await unpost(books, sourceOf(before))
    await books.db.delete(tdsDeductions).where(withIds(tdsDeductions, books.companyId, [before.id]))
    return null
  },

  async list({ db, companyId }, query) {
    const { date, id } = tdsDeductions
    const invoiceId = field.id.safeParse(query.invoiceId).data
    const last = cursorOf(query, z.tuple([field.day, field.id]))
    const found = await db
      .select()
      .from(tdsDeductions)
      .where(
        and(
          eq(tdsDeductions.companyId, companyId),
          invoiceId ? eq(tdsDeductions.invoiceId, invoiceId) : undefined,
          last ? sql`(${date}, ${id}) < (${last[0]}, ${last[1]})` : undefined,
        ),
      )
      .orderBy(desc(date), desc(id))
      .limit(query.limit + 1)
    return pageOf(found, query, (row) => [row.date, row.id])
  },
}

/** Works out a posted purchase bill's TDS, posts it, and sets it against the bill. */
export function deductTds(
  books: Books,
  invoiceId: string,
  section: TdsSection,
  waived = false,
): Promise<TdsDeduction> {
  return createRecord(books, tdsKind, { invoiceId, section, waived })
}

/** A deduction is worked out again when its bill changes, and goes when the bill is cancelled. */
export const tdsFollowsBill: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (before?.kind !== 'purchase' || !after) return
    const deduction = await tdsOfBill(books, after.id)
    if (!deduction) return
    const { id, version, invoiceId, section, waived, amount, date, partyId } = deduction
    if (after.status === 'cancelled') await removeRecord(books, tdsKind, id, after.cancelReason)
    else if (amount !== valueOf(after) || date !== after.date || partyId !== after.partyId) {
      await updateRecord(books, tdsKind, id, { invoiceId, section, waived }, version)
      // The bill was read for its reply and its audit entry before the new deduction settled it.
      after.balanceDue = (await readDues(books, [after.id]))[0]?.balance ?? '0.00'
    }
  },
}
