import { milli, most, rupees, shift, total, units } from '../model/arithmetic'
import { notesOn } from '../model/invoices'
import { discountOn, replay, typedRate } from '../model/position'
import { itemsOf, partiesOf } from './master-forms'

/** Now and then a supplier buys, or a customer sells. */
function partyFor(book, chance, kind) {
  const isBuyer = (kind === 'sale') === chance.odds(90)
  const found = partiesOf(book, isBuyer ? 'customer' : 'supplier')
  return chance.pick(found.filter(({ body }) => kind === 'sale' || body.stateCode !== '96'))
}

const linesFor = (book, chance, kind) =>
  chance.some(itemsOf(book, 'Grey', 'Dyed', 'Shirt', 'Service'), 3).map(({ id, body }) => ({
    ...{ id: chance.id(), itemId: id },
    qty: chance.qty(1, body.isService ? 9 : kind === 'sale' ? 300 : 900),
    rate: body.priceBand ? chance.qty(2300, 2800) : chance.qty(35, 260),
    discountPct: chance.maybe(30, chance.qty(0, 12)),
  }))

const withOneLine = (chance, lines, change) => {
  const chosen = chance.pick(lines)
  return { lines: lines.map((line) => (line === chosen ? { ...line, ...change(line) } : line)) }
}

/** Another figure for one line. */
export const rescaled = (chance, { lines }, key, low = 30, high = 160) =>
  withOneLine(chance, lines, (line) => ({ [key]: units(chance.part(milli(line[key]), low, high)) }))

const shorter = ({ lines }) => ({ lines: lines.length > 1 ? lines.slice(1) : lines })

const orders = {
  add(book, chance, kind = chance.pick(['sale', 'purchase'])) {
    const [date, lines] = [chance.day(), linesFor(book, chance, kind)]
    const partyId = partyFor(book, chance, kind)?.id
    return partyId && lines.length && { kind, partyId, date, dueDate: shift(date, 15), lines }
  },
  edit: (_book, chance, { body }) =>
    chance.odds(70) ? rescaled(chance, body, 'qty') : shorter(body),
}

function fromOrder(chance, { id, body: { partyId, lines } }) {
  const billed = chance.some(lines, 3).map((line) => ({
    ...{ ...line, id: chance.id(), orderLineId: line.id },
    qty: chance.odds(60) ? line.qty : units(chance.part(milli(line.qty), 20, 120)),
  }))
  return { orderId: id, partyId, lines: billed }
}

function bill(book, chance, kind) {
  const { maybe, pick } = chance
  const [party, lines] = [partyFor(book, chance, kind), linesFor(book, chance, kind)]
  if (!party || !lines.length) return
  const order = chance.recent(book.all('orders').filter(({ body }) => body.kind === kind))
  const isPurchase = kind === 'purchase'
  const twin = pick(book.posted('invoices').filter(({ body }) => body.partyId === party.id))
  return {
    ...{ kind, partyId: party.id, date: chance.day(), lines },
    ...(order && maybe(30, fromOrder(chance, order))),
    discount: maybe(20, chance.amount(0, 60)),
    freight: maybe(30, chance.amount(0, 900)),
    brokerId: maybe(15, pick([null, ...partiesOf(book, 'broker').map(({ id }) => id)])),
    commissionPct: maybe(10, pick(['0', '2.5'])),
    reverseCharge: maybe(isPurchase ? 10 : 3, true),
    withoutPayment: maybe(40, true),
    ...(isPurchase && {
      supplierNo: maybe(6, twin?.body.supplierNo) ?? chance.word(),
      noCredit: maybe(10, true),
    }),
  }
}

function note(book, chance, kind, type) {
  const isBill = (each) => each.type === 'invoice' && each.body.kind === kind && !each.isRaised
  const against = chance.recent(book.posted('invoices').filter(isBill))
  if (!against) return
  const goodsReturned = type === 'creditNote' && chance.odds(60)
  const position = replay(against, notesOn(book, against)).lines
  const lines = chance.some(against.body.lines, 2).map(({ id, itemId, qty, rate, discountPct }) => {
    const stands = position.get(id)
    // Now and then a clerk overlooks the earlier notes.
    const start = chance.odds(20)
      ? { qty, rate, discountPct }
      : { qty: units(most(stands.qty, 1n)), rate: units(typedRate(stands)) }
    return {
      ...{ ...start, id: chance.id(), againstLineId: id, itemId },
      ...(chance.odds(75) && { qty: units(chance.part(milli(start.qty), 5, 70)) }),
      ...(!goodsReturned && { rate: units(chance.part(milli(rate), 2, 30)) }),
    }
  })
  const off = total(lines, (line) => discountOn(position.get(line.againstLineId), milli(line.qty)))
  const [date, { partyId }] = [chance.day(chance.maybe(90, against.date)), against.body]
  return {
    ...{ kind, type, againstId: against.id, partyId, date, goodsReturned, lines },
    discount: goodsReturned ? chance.maybe(85, rupees(off)) : undefined,
    freight: chance.maybe(against.figures.freight ? 30 : 4, chance.amount(0, 500)),
  }
}

const invoices = {
  add: (book, chance, kind, type = 'invoice') =>
    type === 'invoice' ? bill(book, chance, kind) : note(book, chance, kind, type),
  edit(book, chance, { body }) {
    const party = !body.againstId && partyFor(book, chance, body.kind)
    return chance.pick([
      rescaled(chance, body, 'qty'),
      rescaled(chance, body, 'rate'),
      { date: chance.day() },
      { ...rescaled(chance, body, 'rate', 5, 60), date: chance.day() },
      shorter(body),
      party ? { partyId: party.id } : {},
    ])
  },
}

const tdsDeductions = {
  add(book, chance) {
    const isOurs = ({ type, body, isRaised }) => type === 'invoice' && body.supplierNo && !isRaised
    const bill = chance.recent(book.posted('invoices').filter(isOurs))
    return bill && { invoiceId: bill.id, section: '194C', waived: chance.odds(15) }
  },
  edit: (_book, _chance, { body }) => ({ waived: !body.waived }),
}

const stockEntries = {
  add(book, chance) {
    const kind = chance.pick(['shrinkage', 'adjust'])
    const lines = chance.some(itemsOf(book, 'Grey', 'Dyed', 'Shirt'), 2).map(({ id }) => ({
      ...{ itemId: id, qty: chance.qty(1, 120) },
      ...(kind === 'adjust' &&
        chance.maybe(70, { direction: 'in', rate: chance.maybe(50, chance.qty(20, 120)) })),
    }))
    return lines.length && { kind, date: chance.day(), reason: 'Counted', lines }
  },
  edit: (_book, chance, { body }) =>
    chance.odds(60) ? rescaled(chance, body, 'qty', 30, 900) : { date: chance.day() },
}

export const tradeForms = {
  orders,
  invoices,
  'tds-deductions': tdsDeductions,
  'stock-entries': stockEntries,
}
