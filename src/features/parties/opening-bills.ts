import { addDays, formatDay, yearEnd, yearStart } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { usualSide, type Party } from '@textile/core/party'
import { say, type Phrase } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { openingBillInput, type OpeningBill, type OpeningBillInput } from '@textile/core/settlement'
import { and, eq, ilike, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Books } from '../../books/books'
import type { Source } from '../../books/ledger'
import { parties } from '../../books/master-tables'
import { post, unpost } from '../../books/post'
import { cursorOf, pageOf, readRows, referenced, storeRow, withIds } from '../../books/record-store'
import { createRecord, type RecordKind } from '../../books/records'
import {
  forgetSettlements,
  moveReleased,
  readDues,
  settlementsOf,
  type Settlement,
} from '../../books/settlements'
import { findRepeat, ledgersOf } from '../../books/repeated-bills'
import { containing } from '../../db/sql'
import { parsed } from '../../http/errors'
import { postOpening } from './opening-balance'
import { openingBills } from './parties-tables'

const sourceOf = ({ id, number, date }: OpeningBill): Source => ({
  id,
  entity: 'openingBill',
  reference: number,
  date,
})

/** What was paid against the lump sum goes on paying the same debt after it is split or joined. */
async function carryOver(
  books: Books,
  history: Settlement[],
  fromId: string,
  toId: string,
): Promise<void> {
  const [to] = await readDues(books, [toId])
  if (to?.kind === 'bill')
    await moveReleased(
      books,
      history.filter((row) => row.billId === fromId),
      toId,
    )
}

export const notOpening = ({ fyStart }: Books['company']): Phrase =>
  say('An opening bill is dated before the books begin on {{day}}.', { day: formatDay(fyStart) })

async function assertFits(
  { db, company }: Books,
  bill: OpeningBill,
  before: OpeningBill | null,
): Promise<void> {
  if (before && before.partyId !== bill.partyId)
    throw invalid('otherParty', say('An opening bill cannot move to another party.'), 'partyId')
  if (bill.date >= company.fyStart) throw invalid('notOpening', notOpening(company), 'date')
  const [ledgers, from, to] = [
    ledgersOf(company.id, bill.partyId),
    yearStart(bill.date),
    yearEnd(bill.date),
  ]
  // A customer's bills bear our numbers and a supplier's its own, so only those of one side can meet.
  const isCustomer = (id: unknown): SQL =>
    sql`(select type = 'customer' from parties where company_id = ${company.id} and id = ${id})`
  const others = sql`select number from opening_bills b where company_id = ${company.id} and party_id in ${ledgers}
      and id <> ${bill.id} and date between ${from} and ${to} and ${isCustomer(sql`b.party_id`)} = ${isCustomer(bill.partyId)}
    union all select supplier_no from invoices where company_id = ${company.id} and party_id in ${ledgers} and kind = 'purchase'
      and type = 'invoice' and status = 'posted' and supplier_date between ${from} and ${to} and not ${isCustomer(bill.partyId)}`
  if (await findRepeat(db, { bill, before, others }))
    throw invalid(
      'repeatedBill',
      say('The books have a bill of this party with this number already.'),
      'number',
    )
}

function billOf(party: Party, input: OpeningBillInput, stamp: field.Stored): OpeningBill {
  return { ...input, ...stamp, dueDate: input.dueDate ?? addDays(input.date, party.creditDays) }
}

function postBill(
  books: Books,
  party: Party,
  bill: OpeningBill,
  replacing: boolean,
): Promise<void> {
  const { amount, dueDate } = bill
  const due = { partyId: party.id, side: usualSide(party.type), amount, dueDate }
  return post(books, sourceOf(bill), { dues: [due] }, { replacing })
}

async function save(
  books: Books,
  input: OpeningBillInput,
  stamp: field.Stored,
  before: OpeningBill | null,
): Promise<OpeningBill> {
  const party = await referenced(books, parties, input.partyId, 'partyId')
  const bill = billOf(party, input, stamp)
  await assertFits(books, bill, before)
  await storeRow(books.db, openingBills, bill)

  const history = await settlementsOf(books, [party.id, bill.id])
  await postOpening(books, party, 'amount')
  await postBill(books, party, bill, before !== null)
  if (history.length) {
    await carryOver(books, history, party.id, bill.id)
    await carryOver(books, history, bill.id, party.id)
  }
  return bill
}

async function remove(books: Books, bill: OpeningBill): Promise<null> {
  await books.db.delete(openingBills).where(withIds(openingBills, books.companyId, [bill.id]))
  await postOpening(books, await referenced(books, parties, bill.partyId, 'partyId'), 'amount')
  const history = await settlementsOf(books, [bill.id])
  await forgetSettlements(books, history)
  await unpost(books, sourceOf(bill))
  await carryOver(books, history, bill.id, bill.partyId)
  return null
}

export const openingBillKind: RecordKind<OpeningBillInput, OpeningBill> = {
  entity: 'openingBill',
  path: 'opening-bills',
  table: openingBills,
  input: openingBillInput,
  read: (db, companyId, ids) => readRows(db, openingBills, companyId, ids),
  describe: ({ number, partyId }) => ({ label: number, partyId }),
  save,
  remove,

  async list({ db, companyId }, query) {
    const { partyId } = parsed(z.object({ partyId: field.optional(field.id) }), query)
    const after = cursorOf(query, z.tuple([field.day, field.id]))
    const { date, id } = openingBills
    const where = and(
      eq(openingBills.companyId, companyId),
      partyId ? eq(openingBills.partyId, partyId) : undefined,
      query.q ? ilike(openingBills.number, containing(query.q)) : undefined,
      after ? sql`(${date}, ${id}) > (${after[0]}, ${after[1]})` : undefined,
    )
    const found = await db
      .select()
      .from(openingBills)
      .where(where)
      .orderBy(date, id)
      .limit(query.limit + 1)
    return pageOf(found, query, (row) => [row.date, row.id])
  },
}

/**
 * Adds bills whose dates and numbers the caller has checked. The opening balance is split once for
 * them all, since each split adds up every bill of the party.
 */
export async function addOpeningBills(
  books: Books,
  party: Party,
  inputs: OpeningBillInput[],
): Promise<void> {
  const history = await settlementsOf(books, [party.id])
  const unsplit: typeof openingBillKind = {
    ...openingBillKind,
    async save(_books, input, stamp) {
      const bill = billOf(party, input, stamp)
      await storeRow(books.db, openingBills, bill)
      await postBill(books, party, bill, false)
      return bill
    },
  }
  // What was paid against the lump sum moves to one bill at a time.
  for (const input of inputs)
    await createRecord(books, history.length ? openingBillKind : unsplit, input)
  await postOpening(books, party, 'amount')
}
