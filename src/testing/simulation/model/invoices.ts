import { milli, yearOf } from './arithmetic'
import { cancelled, entries } from './book'
import { allocate, dueOf } from './dues'
import { needCounts } from './goods'
import { fitNotes } from './position'
import { erase, post } from './post'
import { HEADS, taxOf, termsOf, workOut } from './tax'
import { tdsFollows } from './tds'

const SERIES = {
  sale: { invoice: 'INV', creditNote: 'CN', debitNote: 'DN' },
  purchase: { invoice: 'PUR', creditNote: 'PCN', debitNote: 'PDN' },
}
const capital = (head) => head[0].toUpperCase() + head.slice(1)
export const signOf = ({ type }) => (type === 'creditNote' ? -1n : 1n)
export const notesOn = (book, { id }) =>
  book.posted('invoices').filter((n) => n.body.againstId === id)

export const isHeld = (book, { irn, ewayUntil }) => !!irn || ewayUntil > book.clock.moment

function ledgerLines({ body: { kind, partyId }, terms, figures }) {
  const { lines, freight, roundOff } = figures
  if (kind === 'sale')
    return [
      ['receivable', figures.total, partyId],
      ...lines.map((line) => [line.goods.isService ? 'serviceIncome' : 'sales', -line.taxable]),
      ['freightCharged', -freight],
      ...HEADS.map((head) => [`output${capital(head)}`, terms.reverseCharge ? 0n : -figures[head]]),
      ['roundOff', -roundOff],
    ]
  return [
    ['payable', -figures.total, partyId],
    ...lines.flatMap((line) => {
      const expense = line.goods.isService && (line.goods.accountId ?? 'generalExpenses')
      return [
        [expense || 'purchases', line.taxable + (terms.noCredit ? taxOf(line) : 0n)],
        [expense || 'freightInward', line.freight],
      ]
    }),
    ...HEADS.flatMap((head) => [
      [`input${capital(head)}`, terms.noCredit ? 0n : figures[head]],
      [`reverse${capital(head)}`, terms.reverseCharge ? -figures[head] : 0n],
    ]),
    ['roundOff', roundOff],
  ]
}

function postings(invoice) {
  const { kind, date, partyId, goodsReturned } = invoice.body
  const [sign, { terms, figures }] = [signOf(invoice), invoice]
  const moved = invoice.type === 'invoice' || goodsReturned ? sign : 0n
  const moves = figures.lines
    .filter(({ goods }) => !goods.isService)
    .map((line) => {
      const move = { itemId: line.itemId, date, qty: milli(line.qty) * moved }
      const cost = line.taxable + line.freight + (terms.noCredit ? taxOf(line) : 0n)
      return kind === 'sale' ? { ...move, qty: -move.qty } : { ...move, cost: cost * sign }
    })
  const lines = ledgerLines(invoice).map(([account, debit, id]) => [account, debit * sign, id])
  const side = kind === 'sale' ? 'receivable' : 'payable'
  return {
    moves,
    ledger: entries(date, ...lines),
    due: dueOf(partyId, side, date, figures.total * sign),
  }
}

function fitNote(book, note, bill) {
  const { partyId, date } = note.body
  book.refuseIf(bill.body.partyId !== partyId, 'wrongBill')
  book.refuseIf(date < bill.date, 'beforeBill')
  const notes = notesOn(book, bill)
  fitNotes(book, [bill, notes], [bill, [note, ...notes.filter(({ id }) => id !== note.id)]])
}

function bearNotes(book, bill, before) {
  const notes = notesOn(book, bill)
  const termsIn = ({ terms, brokerId, body }) => JSON.stringify([terms, brokerId, body.partyId])
  const stillBilled = ({ againstLineId, gstRate }) =>
    bill.figures.lines.some((line) => line.id === againstLineId && line.gstRate === gstRate)
  const misfits = (note) =>
    termsIn(bill) !== termsIn(before) ||
    note.date < bill.date ||
    !note.figures.lines.every(stillBilled)
  book.refuseIf(notes.some(misfits), 'noteInTheWay')
  fitNotes(book, [before, notes], [bill, notes])
}

function fitOrder(book, { orderId, partyId, lines }) {
  const order = book.need(orderId)
  book.refuseIf(order.status === 'cancelled', 'orderCancelled')
  book.refuseIf(order.body.partyId !== partyId, 'otherParty')
  const isOrdered = ({ orderLineId }) => order.body.lines.some(({ id }) => id === orderLineId)
  book.refuseIf(
    lines.some((line) => line.orderLineId && !isOrdered(line)),
    'notOnOrder',
  )
}

const supplierBill = ({ type, date, body: { kind, partyId, supplierNo } }) =>
  [kind, type, partyId, supplierNo, yearOf(date)].join()

function goodsFor(book, line, bill, before) {
  if (bill) {
    const billed = bill.figures.lines.find(({ id }) => id === line.againstLineId)
    if (!billed) book.need(null, 'notOnBill')
    return { ...billed.goods, gstRate: billed.gstRate, priceBand: false }
  }
  // A posted line keeps the item's details as they were.
  const posted = before?.status === 'posted' && before.figures.lines.find((l) => l.id === line.id)
  return line.goods ?? (posted ? posted.goods : book.need(line.itemId).body)
}

function save(book, record, before) {
  const { body } = record
  const { kind, type = 'invoice', status = 'posted' } = body
  book.refuseIf(before?.status === 'posted' && status === 'draft', 'posted')
  book.refuseIf(before && isHeld(book, before), 'heldByPortal')
  const bill = body.againstId && book.need(body.againstId)
  book.refuseIf(bill && bill.status !== 'posted', 'wrongBill')
  const party = book.need(body.partyId).body
  const terms = bill ? bill.terms : termsOf(book.company, party, body)
  const lines = body.lines.map((line) => ({ ...line, goods: goodsFor(book, line, bill, before) }))
  const usualBroker = body.brokerId === undefined ? party.brokerId : body.brokerId
  const invoice = {
    ...before,
    ...record,
    ...{ type, status, terms, figures: workOut(book, body, terms, lines) },
    postedAt: before?.status === 'posted' ? before.postedAt : book.clock.moment,
    brokerId: (bill ? bill.brokerId : usualBroker) ?? null,
  }
  needCounts(book, lines)
  if (body.orderId) fitOrder(book, body)
  if (status === 'draft') return post(book, { ...invoice, date: null })

  const isTwin = (other) => other.id !== record.id && supplierBill(other) === supplierBill(invoice)
  book.refuseIf(body.supplierNo && book.posted('invoices').some(isTwin), 'repeatedBill')
  if (bill) fitNote(book, invoice, bill)
  else if (before) bearNotes(book, invoice, before)
  const number = book.number(SERIES[kind][type], body.date, before)
  const after = post(book, { ...invoice, ...postings(invoice), number })
  if (type === 'creditNote')
    allocate(book, bill.id, after.id, { amount: after.figures.total }, after.date)
  tdsFollows(book, after)
  return after
}

/** By the books' own rules, whatever the portal holds. */
export function cancelInvoice(book, invoice) {
  book.refuseIf(book.isLocked(invoice.date), 'periodLocked')
  book.refuseIf(notesOn(book, invoice).length, 'noteInTheWay')
  const bill = invoice.body.againstId && book.get(invoice.body.againstId)
  const notes = bill ? notesOn(book, bill) : []
  if (bill) fitNotes(book, [bill, notes], [bill, notes.filter(({ id }) => id !== invoice.id)])
  tdsFollows(book, post(book, cancelled(invoice)))
  // What the invoice was made from goes with it.
  for (const maker of book.all().filter(({ invoiceId }) => invoiceId === invoice.id)) {
    if (maker.path === 'agency-invoices') erase(book, maker)
    else if (maker.status === 'posted') post(book, { ...cancelled(maker), lines: [] })
  }
}

export const invoices = {
  save,
  remove(book, invoice) {
    if (invoice.status === 'draft') return erase(book, invoice)
    book.refuseIf(isHeld(book, invoice) || invoice.outcomeUnknown, 'heldByPortal')
    cancelInvoice(book, invoice)
  },
}

/** The invoice behind a job bill or a bill of commission. Only its id comes from the server. */
export function raiseInvoice(book, id, body) {
  return save(book, { id, path: 'invoices', date: body.date, body, isRaised: true }, null)
}

export const removeWithInvoice = (book, { invoiceId }) => cancelInvoice(book, book.get(invoiceId))
