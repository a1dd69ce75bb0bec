import { divide, milli, most, priced, total, units } from './arithmetic'
import { cancelled, entries } from './book'
import { raiseInvoice, removeWithInvoice } from './invoices'
import { post } from './post'
import { FINE } from './stock'
import { deduct } from './tds'

const linesIn = (book, path) =>
  book.posted(path).flatMap((record) => record.lines.map((line) => ({ ...line, of: record })))

export const lotsOf = (book) => linesIn(book, 'job-issues')
export const receiptLinesOf = (book) => linesIn(book, 'job-receipts')

/** All that takes goods out of a lot: receipt lines, and transfers to another mill. */
export const usesOf = (book) => [
  ...receiptLinesOf(book).map((line) => ({ ...line, lotId: line.issueLineId })),
  ...lotsOf(book)
    .filter(({ fromLotId }) => fromLotId)
    .map((lot) => ({ of: lot.of, lotId: lot.fromLotId, taken: milli(lot.qty) })),
]

export const pendingOf = (lot, uses) =>
  milli(lot.qty) - total(uses, ({ lotId, taken }) => (lotId === lot.id ? taken : 0n))

export const billOfLine = (book, id) =>
  book.posted('job-bills').find(({ lines }) => lines.some((line) => line.id === id))

/** The server names a challan's lines. */
const withIds = (lines, reply) =>
  lines.map((line, at) => ({ ...line, id: line.id ?? reply?.lines[at].id ?? `line ${at}` }))

function liveLot(book, id, code) {
  const lot = lotsOf(book).find((each) => each.id === id)
  if (!lot) book.faults.add('unknownRecord')
  return lot ?? book.need(null, code)
}

function needRoom(book, code) {
  const uses = usesOf(book)
  const isOver = lotsOf(book).some((lot) => pendingOf(lot, uses) < 0n)
  book.refuseIf(isOver, code)
}

export const jobIssues = {
  save(book, record, before, reply) {
    const { partyId, date, ownGoods = true } = record.body
    book.need(partyId)
    const lines = withIds(record.body.lines, reply)
    const moves = lines.flatMap(({ id, itemId, qty, fromLotId }) => {
      const opens = { itemId: book.need(itemId).id, date, lotId: id, lotQty: milli(qty) }
      if (!fromLotId) return [{ ...opens, qty: -opens.lotQty }]
      book.refuseIf(date < liveLot(book, fromLotId, 'wrongSource').of.date, 'beforeIssue')
      return [
        { ...opens, qty: 0n, lotId: fromLotId, lotQty: -opens.lotQty },
        { ...opens, qty: 0n, fromLotId },
      ]
    })
    const number = book.number(ownGoods ? 'JW' : 'JI', date, before)
    const body = { ...record.body, lines }
    post(book, { ...record, body, lines, number, ownGoods, moves: ownGoods ? moves : [] })
    needRoom(book, 'overCleared')
    needRoom(book, 'belowReceived')
  },
  remove(book, issue) {
    const isUsed = usesOf(book).some(({ lotId }) => issue.lines.some(({ id }) => id === lotId))
    book.refuseIf(isUsed, 'documentInTheWay')
    post(book, cancelled(issue))
  },
}

function outcomeOf(line, lot, was) {
  const cleared = milli(line.clearedQty)
  const output = total(line.outputs, ({ qty }) => milli(qty))
  const lost = (cleared - output) * 100_000n - cleared * milli(lot.allowedShrinkagePct)
  const charged = lot.chargeOn === 'input' ? cleared : output
  // A line that is not itself changed keeps the rate that it was entered at.
  const measures = (each) => [each.issueLineId, each.clearedQty, each.outputs.map((o) => o.qty)]
  const jobRate = was && `${measures(was)}` === `${measures(line)}` ? was.jobRate : lot.jobRate
  return {
    ...line,
    ...{ cleared, charged, jobRate, charges: priced(charged, milli(jobRate)) },
    taken: cleared + milli(line.unprocessedQty) + milli(line.writtenOffQty),
    excess: lot.allowedShrinkagePct ? divide(most(lost, 0n), 100_000n) : 0n,
  }
}

/** The first output is the fresh one, and bears all the cost that seconds and fents do not. */
function movesOfLine(line, { id: lotId, itemId }, date) {
  const [fresh, ...lesser] = line.outputs.map(({ itemId, qty, rate }) => ({
    ...{ itemId, date, qty: milli(qty) },
    cost: priced(milli(qty), milli(rate)),
  }))
  const back = milli(line.unprocessedQty)
  const drawing = (qty) => ({ drawsOn: lotId, drawn: qty * FINE })
  const cost = line.charges - total(lesser, (move) => move.cost)
  return [
    {
      ...{ itemId, date, qty: back, lotId, lotQty: -line.taken },
      ...(back && { cost: 0n, ...drawing(back) }),
    },
    { ...fresh, cost, ...drawing(line.cleared - line.excess) },
    ...lesser,
  ]
}

function needUnbilled(book, receipt) {
  const isBilled = receipt?.lines.some(({ id }) => billOfLine(book, id))
  book.refuseIf(isBilled, 'documentInTheWay')
}

export const jobReceipts = {
  save(book, record, before, reply) {
    const { date } = record.body
    needUnbilled(book, before)
    const typed = withIds(record.body.lines, reply)
    const lots = typed.map(({ issueLineId }) => liveLot(book, issueLineId, 'wrongLot'))
    for (const { itemId } of typed.flatMap(({ outputs }) => outputs)) book.need(itemId)
    book.refuseIf(
      lots.some(({ of }) => date < of.date),
      'beforeIssue',
    )
    const lines = typed.map((line, at) => outcomeOf(line, lots[at], before?.lines[at]))
    const [{ ownGoods }, charges] = [lots[0].of, total(lines, (line) => line.charges)]
    post(book, {
      ...{ ...record, body: { ...record.body, lines: typed }, lines, ownGoods },
      number: book.number(ownGoods ? 'JR' : 'DC', date, before),
      ...(ownGoods && {
        moves: lines.flatMap((line, at) => movesOfLine(line, lots[at], date)),
        ledger: entries(date, ['jobCharges', charges], ['jobChargesAccrued', -charges]),
      }),
    })
    needRoom(book, 'overCleared')
  },
  remove(book, receipt) {
    needUnbilled(book, receipt)
    post(book, cancelled(receipt))
  },
}

export const jobBills = {
  save(book, record, _before, reply) {
    const { partyId, date, supplierNo, deductTds } = record.body
    const lines = record.body.lines.map(({ receiptLineId, rate }) => {
      const line = receiptLinesOf(book).find(({ id }) => id === receiptLineId)
      if (!line || billOfLine(book, line.id)) book.need(null, 'notUnbilled')
      book.refuseIf(date < line.of.date, 'beforeIssue')
      return { ...line, rate: rate ?? line.jobRate }
    })
    const { ownGoods } = lines[0].of
    const gstRate = ownGoods || book.need(partyId).body.gstin ? '5' : '18'
    const goods = { isService: true, gstRate, accountId: 'jobCharges' }
    const invoice = raiseInvoice(book, reply?.invoiceId ?? 'invoice', {
      ...{ kind: ownGoods ? 'purchase' : 'sale', partyId, date, supplierNo },
      ...(ownGoods && { brokerId: null }),
      lines: lines.map(({ charged, rate }) => ({ goods, qty: units(charged), rate })),
    })
    const bill = { ...record, lines, invoiceId: invoice.id }
    if (!ownGoods) return post(book, bill)
    // What the mill bills beyond the accrual is a cost of the cloth, on the bill's own day.
    const moves = lines.map(({ outputs: [{ itemId }], charges }, at) => ({
      ...{ itemId, date, qty: 0n },
      cost: invoice.figures.lines[at].taxable - charges,
    }))
    const accrued = total(lines, ({ charges }) => charges)
    const ledger = entries(date, ['jobChargesAccrued', accrued], ['jobCharges', -accrued])
    post(book, { ...bill, ledger, moves: moves.filter(({ cost }) => cost) })
    deduct(book, reply?.tdsId, { invoiceId: invoice.id, section: '194C', waived: !deductTds })
  },
  remove: removeWithInvoice,
}
