import { assertNotesFit, noteInTheWay } from '@textile/core/bill-position'
import { formatDay } from '@textile/core/dates'
import type { Invoice, InvoiceInput, InvoiceLine } from '@textile/core/invoice'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Access, Books, Watcher } from '../../books/books'
import { notInBooks } from '../../books/record-store'
import { rows } from '../../db/sql'
import { readInvoices } from './invoices-store'

/** The posted bill that a note corrects; null for a bill. */
export async function billBehind(
  { db, companyId }: Books,
  input: InvoiceInput,
): Promise<Invoice | null> {
  if ((input.type === 'invoice') !== (input.againstId === null)) {
    throw invalid(
      'noteNeedsBill',
      say('A note, and only a note, is made against a bill.'),
      'againstId',
    )
  }
  if (!input.againstId) return null
  const [bill] = await readInvoices(db, companyId, [input.againstId])
  if (!bill) throw notInBooks('againstId')
  if (
    bill.type !== 'invoice' ||
    bill.status !== 'posted' ||
    bill.kind !== input.kind ||
    bill.partyId !== input.partyId
  ) {
    throw invalid(
      'wrongBill',
      say('A note is made against a posted bill of the same party.'),
      'againstId',
    )
  }
  if (input.date < bill.date) {
    throw invalid(
      'beforeBill',
      say('A note cannot be dated before its bill, {{day}}.', { day: formatDay(bill.date) }),
      'date',
    )
  }
  return bill
}

/** In the order in which they were posted, with the note `alsoId` in its place. The trail parts two notes of one moment. */
export async function liveNotes(
  { db, companyId }: Access,
  billId: string,
  alsoId: string | null = null,
): Promise<Invoice[]> {
  const found = await rows<{ id: string }>(
    db,
    sql`select id from invoices where company_id = ${companyId} and against_id = ${billId}
      and (status = 'posted' or id = ${alsoId})
      order by entered_at, (select min(seq) from audit_entries where company_id = ${companyId} and entity_id = invoices.id)`,
  )
  if (!found.length) return []
  const ids = found.map(({ id }) => id)
  const notes = await readInvoices(db, companyId, ids)
  return notes.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
}

export async function assertNoteFits(books: Books, note: Invoice, bill: Invoice): Promise<void> {
  assertNotesFit(bill, await liveNotes(books, bill.id), note)
}

/** A later note may rest on the rate, or the freight, that a cancelled one had set. */
export const cancelledNoteWatcher: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (before?.status !== 'posted' || after?.status !== 'cancelled' || !before.againstId) return
    const notes = await liveNotes(books, before.againstId, before.id)
    if (notes.at(-1)?.id === before.id) return
    const stood = notes.map((note) => (note.id === before.id ? before : note))
    const [bill] = await readInvoices(books.db, books.companyId, [before.againstId])
    if (bill) assertNotesFit(bill, stood, after)
  },
}

const taxTerms = ({
  partyId,
  party,
  placeOfSupply,
  reverseCharge,
  withoutPayment,
  sezNotAuthorised,
  noCredit,
  brokerId,
}: Invoice): string =>
  JSON.stringify([
    partyId,
    party.gstin,
    party.stateCode,
    party.registration,
    placeOfSupply,
    reverseCharge,
    withoutPayment,
    sezNotAuthorised,
    noCredit,
    brokerId,
  ])

/** An edited bill must still bear its notes. */
export function assertNotesStillFit(bill: Invoice, before: Invoice, notes: Invoice[]): void {
  for (const note of notes) {
    if (taxTerms(bill) !== taxTerms(before)) throw noteInTheWay(note, 'partyId')
    if (note.date < bill.date) throw noteInTheWay(note, 'date')
    const isBilled = ({ againstLineId, itemId, gstRate }: InvoiceLine): boolean =>
      bill.lines.some(
        (line) => line.id === againstLineId && line.itemId === itemId && line.gstRate === gstRate,
      )
    if (!note.lines.every(isBilled)) throw noteInTheWay(note, 'lines')
  }
  if (notes.length) assertNotesFit(before, notes, bill)
}

export function assertWithinLimit({ total, taxable }: Invoice): void {
  if (exact(total).gte(1e12) || exact(taxable).gte(1e12)) {
    throw invalid('tooLarge', say('A bill must be below ₹10,00,00,00,00,000.'), 'lines.0.rate')
  }
}
