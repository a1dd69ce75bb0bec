import { divide, milli, paise, percent, total } from './arithmetic'
import { billCommission } from './commission'
import { removeWithInvoice } from './invoices'
import { erase, post } from './post'

const PARTS = ['amount', 'goodsReturn', 'rateDifference', 'discount']

const paymentsOn = (book, { id }) =>
  book
    .all('agency-payments')
    .flatMap(({ date, body }) => body.allocations.map((line) => ({ ...line, date })))
    .filter(({ billId }) => billId === id)

const upTo = (payments, day, parts) =>
  total(payments, (line) => (line.date <= day ? total(parts, (part) => paise(line[part])) : 0n))

export const agencyBalance = (book, bill, day = '9000') =>
  paise(bill.body.total) - upTo(paymentsOn(book, bill), day, PARTS)

/** What a bill has earned the agency by the end of a day. */
export function agencyEarned(book, bill, day) {
  const [payments, whole] = [paymentsOn(book, bill), paise(bill.body.total)]
  const counted =
    book.company.commissionBasis === 'receipts'
      ? upTo(payments, day, ['amount'])
      : (bill.date <= day ? whole : 0n) - upTo(payments, day, ['goodsReturn', 'rateDifference'])
  return percent(divide(paise(bill.body.taxable) * counted, whole), milli(bill.body.commissionPct))
}

const billedLines = (book, { id }) =>
  book
    .all('agency-invoices')
    .flatMap(({ lines }) => lines)
    .filter(({ billId }) => billId === id)

export const agencyUnbilled = (book, supplierId, day) =>
  book
    .all('agency-bills')
    .filter(({ body }) => body.supplierId === supplierId)
    .map((bill) => ({
      billId: bill.id,
      amount: agencyEarned(book, bill, day) - total(billedLines(book, bill), (l) => l.amount),
    }))
    .filter(({ amount }) => amount)

export const agencyBills = {
  save(book, record) {
    for (const id of [record.body.supplierId, record.body.buyerId]) book.need(id)
    const isPaidEarlier = paymentsOn(book, record).some(({ date }) => date < record.date)
    book.refuseIf(isPaidEarlier || agencyBalance(book, record) < 0n, 'billInUse')
    post(book, record)
  },
  remove(book, bill) {
    book.refuseIf(paymentsOn(book, bill).length || billedLines(book, bill).length, 'billInUse')
    erase(book, bill)
  },
}

export const agencyPayments = {
  save(book, record) {
    post(book, record)
    for (const bill of record.body.allocations.map(({ billId }) => book.need(billId))) {
      book.refuseIf(record.date < bill.date, 'beforeBill')
      book.refuseIf(agencyBalance(book, bill) < 0n, 'overpaid')
    }
  },
  remove: erase,
}

export const agencyInvoices = {
  save(book, record, _before, reply) {
    const { supplierId, date } = record.body
    const isLater = (other) => other.body.supplierId === supplierId && other.date > date
    book.refuseIf(book.all('agency-invoices').some(isLater), 'billedLater')
    billCommission(book, record, reply, 'sale', supplierId, agencyUnbilled(book, supplierId, date))
  },
  remove: removeWithInvoice,
}
