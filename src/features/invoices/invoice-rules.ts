import { formatDay } from '@textile/core/dates'
import type { Invoice, InvoiceInput, InvoiceLine } from '@textile/core/invoice'
import { exact, formatQty, formatRate, formatRupees, sum, type Exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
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

export async function liveNotes({ db, companyId }: Books, billId: string): Promise<Invoice[]> {
  const found = await rows<{ id: string }>(
    db,
    sql`select id from invoices where company_id = ${companyId} and against_id = ${billId} and status = 'posted'`,
  )
  return found.length
    ? readInvoices(
        db,
        companyId,
        found.map(({ id }) => id),
      )
    : []
}

function returnedQty(notes: Invoice[], billLineId: string | null): string {
  const returns = notes.filter((note) => note.goodsReturned).flatMap((note) => note.lines)
  return sum(
    returns.filter((line) => line.againstLineId === billLineId).map((line) => line.qty),
  ).toFixed()
}

/** The bill's taxable value, with debit notes added and credit notes taken off. */
function valueLeft(bill: Invoice, notes: Invoice[]): string {
  return sum(
    [bill, ...notes].map((each) => exact(each.taxable).times(each.type === 'creditNote' ? -1 : 1)),
  ).toFixed()
}

const netRate = ({ rate, discountPct }: InvoiceLine): Exact =>
  exact(rate).times(exact(100).minus(discountPct)).div(100)

/** What a unit of a bill's line was charged at: after its discount, and with what debit notes added. */
function billedRate(bill: Invoice, notes: Invoice[], billLineId: string | null): Exact {
  const raises = notes.filter(({ type }) => type === 'debitNote').flatMap(({ lines }) => lines)
  return sum(
    [
      ...bill.lines.filter(({ id }) => id === billLineId),
      ...raises.filter(({ againstLineId }) => againstLineId === billLineId),
    ].map(netRate),
  )
}

/** Returns in parts each round on their own, so together they may pass the bill by some paise. */
const ROUNDING_ROOM = -1

export async function assertNoteFits(books: Books, note: Invoice, bill: Invoice): Promise<void> {
  const notes = [note, ...(await liveNotes(books, bill.id)).filter(({ id }) => id !== note.id)]
  note.lines.forEach((line, index) => {
    const billed = bill.lines.find(({ id }) => id === line.againstLineId)?.qty
    const over = exact(returnedQty(notes, line.againstLineId)).minus(billed ?? 0)
    if (over.gt(0)) {
      const phrase = say('This returns {{qty}} {{unit}} more than the bill has left.', {
        qty: formatQty(over),
        unit: line.unit,
      })
      throw invalid('overReturned', phrase, `lines.${index}.qty`)
    }
    const rate = billedRate(bill, notes, line.againstLineId)
    if (note.goodsReturned && netRate(line).gt(rate)) {
      const phrase = say(
        'Goods go back at no more than their billed rate, {{rate}} after discount.',
        {
          rate: formatRate(rate),
        },
      )
      throw invalid('aboveBilledRate', phrase, `lines.${index}.rate`)
    }
  })
  const left = exact(valueLeft(bill, notes))
  if (left.lt(ROUNDING_ROOM)) {
    throw invalid(
      'overCredited',
      say('Credit notes would pass the value of the bill by {{amount}}.', {
        amount: formatRupees(left.neg()),
      }),
      'lines.0.rate',
    )
  }
}

const taxTerms = ({
  partyId,
  party,
  placeOfSupply,
  reverseCharge,
  withoutPayment,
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
    noCredit,
    brokerId,
  ])

/** An edited bill must still bear its notes. */
export function assertNotesStillFit(bill: Invoice, before: Invoice, notes: Invoice[]): void {
  for (const note of notes) {
    const refuse = (field: string): never => {
      throw invalid(
        'noteInTheWay',
        say('This change does not fit the note {{number}}. Cancel that note first.', {
          number: note.number ?? '',
        }),
        field,
      )
    }
    if (taxTerms(bill) !== taxTerms(before)) refuse('partyId')
    if (note.date < bill.date) refuse('date')
    for (const noted of note.lines) {
      const { againstLineId, itemId, gstRate } = noted
      const index = bill.lines.findIndex(
        (line) => line.id === againstLineId && line.itemId === itemId && line.gstRate === gstRate,
      )
      if (index < 0) refuse('lines')
      if (exact(returnedQty(notes, againstLineId)).gt(bill.lines[index]?.qty ?? 0))
        refuse(`lines.${index}.qty`)
      const rate = billedRate(bill, notes, againstLineId)
      const isLowered = rate.lt(billedRate(before, notes, againstLineId))
      if (note.goodsReturned && isLowered && netRate(noted).gt(rate)) refuse(`lines.${index}.rate`)
    }
    if (exact(valueLeft(bill, notes)).lt(ROUNDING_ROOM)) refuse('lines.0.rate')
  }
}

export function assertWithinLimit({ total, taxable }: Invoice): void {
  if (exact(total).gte(1e12) || exact(taxable).gte(1e12)) {
    throw invalid('tooLarge', say('A bill must be below ₹10,00,00,00,00,000.'), 'lines.0.rate')
  }
}
