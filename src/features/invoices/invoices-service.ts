import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { Stored } from '@textile/core/fields'
import {
  invoiceInput,
  isHeldByPortal,
  isSelfInvoice,
  seriesOf,
  transportInput,
  type Invoice,
  type InvoiceInput,
  type PortalFacts,
} from '@textile/core/invoice'
import { drawUpInvoice } from '@textile/core/invoice-draw-up'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { assertOpenDay, type Books } from '../../books/books'
import type { Source } from '../../books/ledger'
import { items, parties } from '../../books/master-tables'
import { numberFor } from '../../books/numbers'
import { post, unpost } from '../../books/post'
import { readRows, referenced, withIds } from '../../books/record-store'
import { readRecord, type RecordKind } from '../../books/records'
import { readDues, settle } from '../../books/settlements'
import { atOnce } from '../../db/sql'
import { assertBroker } from '../parties/parties-service'
import { ownFigures } from '../statutory/statutory-service'
import { invoicePostings } from './invoice-postings'
import {
  assertNoteFits,
  assertNotesStillFit,
  assertWithinLimit,
  billBehind,
  liveNotes,
} from './invoice-rules'
import { listInvoices, patchInvoice, readInvoices, storeInvoice } from './invoices-store'
import { invoices } from './invoices-tables'
import { assertSupplierBill } from './supplier-bill'

const NOT_SENT: PortalFacts = {
  irn: null,
  ackNo: null,
  ackDate: null,
  signedQr: null,
  irnCancelled: false,
  outcomeUnknown: false,
  ewbNo: null,
  ewbDate: null,
  ewbValidUntil: null,
  portalTest: false,
}

const sourceOf = ({ id, number, date }: Invoice): Source => ({
  id,
  entity: 'invoice',
  reference: number ?? '',
  date,
})

function assertNotCancelled({ status }: Invoice): void {
  if (status === 'cancelled') throw invalid('cancelled', say('This document is cancelled.'))
}

function assertEditable(before: Invoice, input: InvoiceInput): void {
  assertNotCancelled(before)
  if (
    input.kind !== before.kind ||
    input.type !== before.type ||
    input.againstId !== before.againstId
  ) {
    throw invalid('otherDocument', say('A document cannot become one of another kind.'), 'kind')
  }
  if (before.status === 'posted' && input.status === 'draft') {
    throw invalid('posted', say('A posted document cannot become a draft again.'), 'status')
  }
}

function changesOnlyTransport(input: InvoiceInput, before: Invoice): boolean {
  const transport = transportInput.parse(input)
  const brokerId = input.brokerId === undefined ? before.brokerId : input.brokerId
  return isDeepStrictEqual({ ...input, brokerId }, { ...invoiceInput.parse(before), ...transport })
}

async function drawUp(
  books: Books,
  input: InvoiceInput,
  stamp: Stored,
  before: Invoice | null,
  bill: Invoice | null,
): Promise<Invoice> {
  const [party, used] = await atOnce(
    referenced(books, parties, input.partyId, 'partyId'),
    readRows(
      books.db,
      items,
      books.companyId,
      input.lines.map((line) => line.itemId),
    ),
  )
  const itemsById = new Map(used.map((item) => [item.id, item]))
  const isBanded = [...used, ...(before?.lines ?? [])].some(({ priceBand }) => priceBand)
  const drawn = drawUpInvoice(input, {
    company: books.company,
    party,
    before,
    bill,
    itemOf: (id) => itemsById.get(id),
    ownFigures: isBanded ? await ownFigures(books.db, books.companyId) : [],
    newLineId: randomUUID,
  })
  if (
    drawn.brokerId &&
    ![party.brokerId, before?.brokerId, bill?.brokerId].includes(drawn.brokerId)
  )
    await assertBroker(books, drawn.brokerId)
  const enteredAt = before?.status === 'posted' ? before.enteredAt : books.now.toISOString()
  return { ...NOT_SENT, ...before, ...drawn, ...stamp, enteredAt, number: null, balanceDue: '0.00' }
}

/** A credit note settles its own bill first. What the bill has no room for stays on account. */
async function settleNote(books: Books, note: Invoice, bill: Invoice): Promise<void> {
  const pair = await readDues(books, [note.id, bill.id])
  if (pair.length === 2)
    await settle(books, { billId: bill.id, creditId: note.id, date: note.date, amount: note.total })
}

async function openNumber(
  books: Books,
  input: InvoiceInput,
  { id }: Stored,
  before: Invoice | null,
  drawing: Promise<Invoice>,
): Promise<string> {
  assertOpenDay(books, input.date)
  // Only under reverse charge does the series have to wait for the party.
  const isSelf = input.reverseCharge && isSelfInvoice(await drawing)
  if (before?.number && isSelf !== isSelfInvoice(before))
    throw invalid(
      'otherSeries',
      say('Self-invoices have a series of their own. Cancel this bill, and enter it again.'),
      input.reverseCharge === before.reverseCharge ? 'partyId' : 'reverseCharge',
    )
  return numberFor(
    books,
    isSelf ? 'selfInvoice' : seriesOf(input),
    { id, date: input.date },
    before,
  )
}

async function save(
  books: Books,
  input: InvoiceInput,
  stamp: Stored,
  before: Invoice | null,
): Promise<Invoice> {
  if (before) assertEditable(before, input)
  if (before?.status === 'posted') {
    if (changesOnlyTransport(input, before))
      return patchInvoice(books.db, before, { ...transportInput.parse(input), ...stamp })
    if (isHeldByPortal(before, books.now)) {
      throw invalid(
        'heldByPortal',
        say(
          'This bill has an IRN or an e-way bill, so only its transport details can change. Cancel it, or make a note.',
        ),
      )
    }
  }
  const bill = await billBehind(books, input)
  const drawing = drawUp(books, input, stamp, before, bill)
  const [invoice, number] = await atOnce(
    drawing,
    input.status === 'draft' ? null : openNumber(books, input, stamp, before, drawing),
  )
  assertWithinLimit(invoice)
  if (invoice.status === 'draft') {
    await storeInvoice(books.db, invoice)
    return invoice
  }

  if (invoice.kind === 'purchase') await assertSupplierBill(books, invoice, before)
  if (bill) await assertNoteFits(books, invoice, bill)
  else if (before) assertNotesStillFit(invoice, before, await liveNotes(books, before.id))

  invoice.number = number
  const posted = atOnce(
    storeInvoice(books.db, invoice),
    post(books, sourceOf(invoice), invoicePostings(invoice), {
      replacing: before?.status === 'posted',
    }),
  )
  // Nothing can have settled a new bill yet, so the commonest write need not wait, nor read it back.
  if (!before && !bill) {
    books.meanwhile(posted)
    return { ...invoice, balanceDue: invoice.total }
  }
  await posted
  if (bill && invoice.type === 'creditNote' && exact(invoice.total).gt(0))
    await settleNote(books, invoice, bill)
  return readRecord(books, invoiceKind, invoice.id)
}

/** Cancels by the books' own rules. The caller answers for the portal's side. */
export async function cancelInBooks(
  books: Books,
  before: Invoice,
  stamp: Stored,
  reason: string | null,
): Promise<Invoice> {
  assertNotCancelled(before)
  const [note] = await liveNotes(books, before.id)
  if (note)
    throw invalid(
      'noteInTheWay',
      say('Cancel the note {{number}} first.', { number: note.number ?? '' }),
    )
  await unpost(books, sourceOf(before))
  const cancelled = await patchInvoice(books.db, before, {
    ...stamp,
    status: 'cancelled',
    cancelReason: reason,
  })
  return { ...cancelled, balanceDue: '0.00' }
}

async function remove(
  books: Books,
  before: Invoice,
  stamp: Stored,
  reason: string | null,
): Promise<Invoice | null> {
  if (before.status === 'draft') {
    await books.db.delete(invoices).where(withIds(invoices, books.companyId, [before.id]))
    return null
  }
  assertNotCancelled(before)
  if (isHeldByPortal(before, books.now) || before.outcomeUnknown) {
    throw invalid(
      'heldByPortal',
      say('The portal holds this bill, or may hold it. It must be cancelled there too.'),
    )
  }
  return cancelInBooks(books, before, stamp, reason)
}

export const invoiceKind: RecordKind<InvoiceInput, Invoice> = {
  entity: 'invoice',
  path: 'invoices',
  table: invoices,
  input: invoiceInput,
  derived: ['balanceDue', 'against', 'irnCancelled'],
  read: readInvoices,
  list: listInvoices,
  describe: ({ number, partyId, date, status }) => ({
    label: number,
    partyId,
    date: status === 'draft' ? null : date,
  }),
  save,
  remove,
  brokerMaySee: (invoice, brokerId) => invoice.brokerId === brokerId,
}
