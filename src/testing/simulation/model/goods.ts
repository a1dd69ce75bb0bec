import { milli, priced, total } from './arithmetic'
import { cancelled } from './book'
import { post } from './post'

export const isCounted = ({ unit, isService }) => unit === 'pcs' && !isService

export function needCounts(book, lines) {
  const isPart = ({ goods, itemId, qty }) =>
    isCounted(goods ?? book.need(itemId).body) && milli(qty) % 1000n !== 0n
  book.refuseIf(lines.some(isPart), 'notACount')
}

const billsOf = (book, order) =>
  book
    .all('invoices')
    .filter(({ body, status }) => body.orderId === order.id && status !== 'cancelled')

/** Status follows the billed quantity, line by line. */
export function progressOf(book, order) {
  const billed = billsOf(book, order).flatMap(({ status, body }) =>
    status === 'posted' ? body.lines : [],
  )
  const lines = order.body.lines.map(({ id, qty }) => ({
    qty: milli(qty),
    billedQty: total(billed, (line) => (line.orderLineId === id ? milli(line.qty) : 0n)),
  }))
  if (order.status === 'cancelled') return { lines, status: 'cancelled' }
  if (order.closedShort || lines.every(({ qty, billedQty }) => billedQty >= qty))
    return { lines, status: 'closed' }
  return { lines, status: lines.some(({ billedQty }) => billedQty) ? 'partlyBilled' : 'open' }
}

export const orders = {
  save(book, order, before) {
    const { kind, partyId, date, lines } = order.body
    for (const id of [partyId, ...lines.map(({ itemId }) => itemId)]) book.need(id)
    needCounts(book, lines)
    const named = billsOf(book, order).flatMap(({ body }) => body.lines)
    book.refuseIf(
      named.some(({ orderLineId }) => orderLineId && !lines.some(({ id }) => id === orderLineId)),
      'lineBilled',
    )
    const number = book.number(kind === 'sale' ? 'SO' : 'PO', date, before)
    post(book, { ...order, number, closedShort: before?.closedShort })
  },
  remove(book, order) {
    book.refuseIf(billsOf(book, order).length, 'orderBilled')
    post(book, cancelled(order))
  },
  close(book, order) {
    book.refuseIf(['closed', 'cancelled'].includes(progressOf(book, order).status), 'notPending')
    book.amend(order, { closedShort: true })
  },
  reopen(book, order) {
    book.refuseIf(!order.closedShort || order.status === 'cancelled', 'notClosedShort')
    book.amend(order, { closedShort: false })
  },
}

export const stockEntries = {
  save(book, entry, before) {
    const { date, lines } = entry.body
    needCounts(book, lines)
    const moves = lines.map(({ itemId, direction, qty, rate }) => ({
      itemId: book.need(itemId).id,
      date,
      qty: direction === 'in' ? milli(qty) : -milli(qty),
      cost: rate && priced(milli(qty), milli(rate)),
    }))
    post(book, { ...entry, moves, number: book.number('STK', date, before) })
  },
  remove: (book, entry) => post(book, cancelled(entry)),
}
