import { agencyBalance, agencyUnbilled } from '../model/agency'
import { paise, rupees, shift, total } from '../model/arithmetic'
import { unsettled } from '../model/commission'
import { partiesOf } from './master-forms'

const seenTotal = (lines) => rupees(total(lines, ({ amount }) => amount))

const commissionTerms = {
  add(book, chance) {
    const traders = partiesOf(book, 'customer', 'supplier')
    const party = chance.pick(traders.filter(({ body }) => body.brokerId))
    if (!party) return
    return {
      ...{ brokerId: party.body.brokerId, partyId: party.id, from: shift(chance.day(), -20) },
      kind: party.body.type === 'customer' ? 'sale' : 'purchase',
      method: chance.pick(['percent', 'percent', 'm']),
      rate: chance.maybe(85, chance.qty(0, 3)),
      basis: chance.maybe(40, chance.pick(['sales', 'receipts'])),
    }
  },
  edit: (_book, chance) => ({ rate: chance.qty(0, 3) }),
}

const brokerageBills = {
  add(book, chance) {
    const [brokerId, date] = [chance.pick(partiesOf(book, 'broker'))?.id, chance.day()]
    if (!brokerId) return
    const to = shift(date, -chance.between(0, 3))
    const amount = seenTotal(unsettled(book, brokerId, to))
    return { brokerId, date, to, amount, supplierNo: chance.word() }
  },
}

const agencyBills = {
  add(book, chance) {
    const [supplierId, buyerId] = ['supplier', 'customer'].map(
      (type) => chance.pick(partiesOf(book, type).slice(0, 2))?.id,
    )
    const taxable = chance.amount(5000, 200_000)
    if (!supplierId || !buyerId) return
    return {
      ...{ supplierId, buyerId, taxable, date: chance.day(), number: chance.word() },
      total: rupees(chance.part(paise(taxable), 101, 118)),
      commissionPct: chance.qty(1, 3),
    }
  },
  edit: (_book, chance) =>
    chance.odds(60) ? { commissionPct: chance.qty(0, 3) } : { date: chance.day() },
}

const agencyPayments = {
  add(book, chance) {
    const bill = chance.recent(book.all('agency-bills'))
    if (!bill) return
    const part = (low, high) => rupees(chance.part(agencyBalance(book, bill), low, high))
    const { supplierId, buyerId } = bill.body
    const lessened = chance.pick(['goodsReturn', 'rateDifference', 'discount'])
    const line = {
      billId: bill.id,
      amount: part(20, 100),
      [lessened]: chance.maybe(50, part(1, 9)),
    }
    return { supplierId, buyerId, date: chance.day(bill.date), allocations: [line] }
  },
  edit: (_book, chance) => ({ date: chance.day() }),
}

const agencyInvoices = {
  add(book, chance) {
    const [bill, date] = [chance.recent(book.all('agency-bills')), chance.day()]
    if (!bill) return
    const { supplierId } = bill.body
    return { supplierId, date, amount: seenTotal(agencyUnbilled(book, supplierId, date)) }
  },
}

export const commissionForms = {
  'commission-terms': commissionTerms,
  'brokerage-bills': brokerageBills,
  'agency-bills': agencyBills,
  'agency-payments': agencyPayments,
  'agency-invoices': agencyInvoices,
}
