import { ascending, divide, milli, paise, percent, priced, sumsOf, total } from './arithmetic'
import { NEVER } from './dues'
import { raiseInvoice, removeWithInvoice, signOf } from './invoices'
import { erase, post } from './post'
import { deduct } from './tds'

const latestOn = (day, list) =>
  list
    .filter(({ from }) => from <= day)
    .sort((a, b) => ascending(a.from, b.from))
    .at(-1)

/** The bill's own rate, else the broker's for this party, else the party's, else the broker's. */
function termsFor(book, agreed, { brokerId, date, body: { kind, partyId, commissionPct } }) {
  const isPair = (each) =>
    each.brokerId === brokerId && each.partyId === partyId && each.kind === kind
  const party = book.get(partyId)
  const pair = latestOn(date, agreed.filter(isPair))
  const found = [
    { rate: commissionPct },
    pair,
    (party.body.type === 'customer') === (kind === 'sale') && latestOn(date, party.rates),
    kind === 'sale' && latestOn(date, book.get(brokerId).rates),
  ].find((each) => each?.rate)
  return { rate: milli(found?.rate), method: found?.method ?? 'percent', basis: pair?.basis }
}

function measureOf({ type, body, figures }, method) {
  if (method === 'percent') return figures.taxable
  if (type !== 'invoice' && !body.goodsReturned) return 0n
  return total(figures.lines, ({ goods, qty }) =>
    goods.unit === method && !goods.isService ? milli(qty) : 0n,
  )
}

/** Money and TDS count, and a credit note takes back. A journal that writes the debt off earns nothing. */
function paidOn(book, document, invoices) {
  const writesOff = ({ body, ledger }) =>
    body.kind === 'journal' && ledger.some(({ account }) => account === 'generalExpenses')
  const allocated = book.allocations
    .filter(({ bill, credit }) => bill === document.id && !writesOff(book.get(credit)))
    .flatMap(({ credit, date, until, amount, tds }) => [
      [`${credit} ${date}`, amount + tds],
      [`${credit} ${until}`, until === NEVER ? 0n : -amount - tds],
    ])
  const noted = invoices
    .filter(({ type, body }) => type === 'creditNote' && body.againstId === document.id)
    .map(({ id, date, figures }) => [`${id} ${date}`, -figures.total])
  return Object.entries(sumsOf([...allocated, ...noted]))
}

const settledLines = (book) => book.posted('brokerage-bills').flatMap(({ lines }) => lines)

/** A line for each document, source and day that earned or reversed commission. */
export function earnings(book, forcedBasis = undefined) {
  const [invoices, settled] = [book.posted('invoices'), settledLines(book)]
  const agreed = book.all('commission-terms').map(({ body }) => body)
  return invoices.flatMap((document) => {
    const { brokerId, figures } = document
    if (!brokerId) return []
    const bill = book.get(document.body.againstId ?? document.id)
    const { rate, method, ...terms } = termsFor(book, agreed, bill)
    const basis =
      forcedBasis ??
      settled.find((line) => line.billId === bill.id && line.brokerId === brokerId)?.basis ??
      terms.basis ??
      book.company.commissionBasis
    const line = (source, base) => ({
      ...{ key: `${document.id} ${source}`, date: source.slice(-10), brokerId, basis },
      ...{ billId: bill.id, partyId: bill.body.partyId },
      amount: method === 'percent' ? percent(base, rate) : priced(base, rate),
    })
    const measure = measureOf(document, method)
    if (basis === 'sales')
      return [line(`${document.id} ${document.date}`, measure * signOf(document))]
    if (document.type === 'creditNote' || !figures.total) return []
    return paidOn(book, document, invoices).map(([source, paid]) =>
      line(source, divide(measure * paid, figures.total)),
    )
  })
}

/** Settled commission is never worked out again: a later change comes as a difference. */
export function unsettled(book, brokerId, to) {
  const [earned, settled] = [earnings(book), settledLines(book)].map((lines) =>
    lines.filter((line) => line.brokerId === brokerId),
  )
  const lines = new Map([...settled, ...earned].map((line) => [line.key, line]))
  const differences = sumsOf([
    ...earned.map(({ key, amount }) => [key, amount]),
    ...settled.map(({ key, amount }) => [key, -amount]),
  ])
  return Object.entries(differences)
    .map(([key, amount]) => ({ ...lines.get(key), amount }))
    .filter(({ key, date }) => date <= to || settled.some((line) => line.key === key))
}

export function billCommission(book, record, reply, kind, partyId, lines) {
  const { date, amount, supplierNo } = record.body
  const earned = total(lines, (line) => line.amount)
  book.refuseIf(earned !== paise(amount), 'linesChanged')
  if (earned <= 0n) book.need(null, 'nothingToBill')
  const goods = { isService: true, gstRate: '18', accountId: 'brokerage' }
  const { id: invoiceId } = raiseInvoice(book, reply?.invoiceId ?? 'invoice', {
    ...{ kind, partyId, date, supplierNo, brokerId: null },
    lines: [{ goods, qty: '1', rate: amount }],
  })
  return post(book, { ...record, invoiceId, lines })
}

export const brokerageBills = {
  save(book, record, _before, reply) {
    const { brokerId, to } = record.body
    const lines = unsettled(book, brokerId, to)
    const { invoiceId } = billCommission(book, record, reply, 'purchase', brokerId, lines)
    deduct(book, reply?.tdsId, { invoiceId, section: '194H' })
  },
  remove: removeWithInvoice,
}

export const commissionTerms = {
  save(book, record) {
    for (const id of [record.body.brokerId, record.body.partyId]) book.need(id)
    const scope = ({ body }) => [body.brokerId, body.partyId, body.kind, body.from].join()
    const isTwin = (other) => other.id !== record.id && scope(other) === scope(record)
    book.refuseIf(book.all('commission-terms').some(isTwin), 'repeatedTerms')
    post(book, record)
  },
  remove: erase,
}
