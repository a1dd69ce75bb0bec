import { least, paise, rupees, total } from '../model/arithmetic'
import { balanceOn, PARTS } from '../model/dues'
import { partiesOf } from './master-forms'

/** What can be named in an allocation. A due that the server made has no id until it is listed. */
const duesOf = (book) =>
  book.all().filter(({ id, due, body }) => due && (body.kind !== 'journal' || book.idOf(id) !== id))

/** Mostly open ones; the rest is what a second phone would send for a bill just paid. */
function openDues(book, chance, wanted) {
  const fitting = duesOf(book).filter(({ due }) =>
    Object.entries(wanted).every(([key, value]) => due[key] === value),
  )
  return chance.odds(12) ? fitting : fitting.filter((each) => balanceOn(book, each) > 0n)
}

function allocationsTo(book, chance, dues, deducts = true) {
  return chance.some(dues, 3).map((record) => {
    const left = balanceOn(book, record) || record.due.amount
    const deduction = () => deducts && chance.maybe(15, rupees(chance.part(left, 1, 4)))
    return {
      invoiceId: book.idOf(record.id),
      amount: rupees(chance.odds(40) && left ? left : chance.part(left, 10, 90)),
      ...Object.fromEntries(PARTS.slice(1).map((part) => [part, deduction() || undefined])),
    }
  })
}

const moneyOf = (allocations) => total(allocations, ({ amount }) => paise(amount))

const accountsIn = (book, ...groups) =>
  book
    .all('accounts')
    .filter(({ body }) => groups.includes(body.group))
    .map(({ id }) => id)

const otherAccount = (book, chance) =>
  chance.pick([
    book.idOf('generalExpenses'),
    book.idOf('capital'),
    ...accountsIn(book, 'loans', 'expenses', 'otherIncome'),
  ])

function money(book, chance, kind, refund) {
  const side = (kind === 'receipt') !== refund ? 'receivable' : 'payable'
  const wanted = { side, kind: refund ? 'credit' : 'bill' }
  const partyId = chance.recent(openDues(book, chance, wanted))?.due.partyId
  const heading = {
    ...{ kind, refund, date: chance.day() },
    mode: chance.pick(['cash', 'bank', 'upi', 'cheque', 'cheque']),
    accountId: chance.maybe(20, chance.pick(accountsIn(book, 'bank'))),
  }
  if (!refund && chance.odds(10))
    return { ...heading, forAccountId: otherAccount(book, chance), amount: chance.amount(1, 9000) }
  if (!partyId) return
  const dues = chance.odds(85) ? openDues(book, chance, { ...wanted, partyId }) : []
  const allocations = allocationsTo(book, chance, dues, !refund)
  const extra = allocations.length && chance.odds(65) ? '0' : chance.amount(1, 30_000)
  return { ...heading, partyId, allocations, amount: rupees(moneyOf(allocations) + paise(extra)) }
}

function journal(book, chance, kind) {
  const [cash, ...banks] = [book.idOf('cash'), book.idOf('bank'), ...accountsIn(book, 'bank')]
  const party = chance.pick(partiesOf(book, 'customer', 'supplier'))
  const standard = book.idOf(chance.pick(['generalExpenses', 'capital']))
  const ends =
    kind === 'contra'
      ? [{ accountId: cash }, { accountId: chance.pick(banks) }]
      : [
          { accountId: standard },
          party && chance.odds(70)
            ? { partyId: party.id }
            : { accountId: otherAccount(book, chance) },
        ]
  const [[debit, credit], amount] = [chance.shuffled(ends), chance.amount(1, 8000)]
  const lines = [
    { ...debit, debit: amount },
    { ...credit, credit: amount },
  ]
  return { kind, date: chance.day(), lines }
}

const vouchers = {
  add: (book, chance, kind, refund = false) =>
    ['journal', 'contra'].includes(kind)
      ? journal(book, chance, kind)
      : money(book, chance, kind, refund),
  edit(book, chance, { body }) {
    if (chance.odds(25)) return { narration: chance.word() }
    if (chance.odds(35)) return { date: chance.day() }
    const anew = vouchers.add(book, chance, body.kind, body.refund)
    return anew && { partyId: undefined, forAccountId: undefined, allocations: [], ...anew }
  },
}

export function laterAllocation(book, chance) {
  const credit = chance.recent(openDues(book, chance, { kind: 'credit' }))
  if (!credit) return
  const { partyId, side } = credit.due
  let left = balanceOn(book, credit) + (chance.odds(8) ? 100n : 0n)
  const allocations = allocationsTo(
    book,
    chance,
    openDues(book, chance, { partyId, side, kind: 'bill' }),
  )
    .map((line) => {
      const amount = least(paise(line.amount), left)
      left -= amount
      return { ...line, amount: rupees(amount) }
    })
    .filter(({ amount }) => paise(amount))
  return allocations.length && { creditId: book.idOf(credit.id), date: chance.day(), allocations }
}

export function wrongAllocation(book, chance) {
  const found = chance.recent(book.allocations)
  return found && { creditId: book.idOf(found.credit), billId: book.idOf(found.bill) }
}

export const moneyForms = { vouchers }
