import { milli, paise, priced, total } from './arithmetic'
import { entries, OPENING_DAY } from './book'
import { added, allocate, dueOf, joined, less, NEVER } from './dues'
import { needCounts } from './goods'
import { erase, post } from './post'

export const usualSide = ({ body }) => (body.type === 'customer' ? 'receivable' : 'payable')

const opening = (account, debit, partyId = undefined) =>
  entries(OPENING_DAY, [account, debit, partyId], ['openingDifference', -debit])

function obeyLock(book, record, before, ...keys) {
  const changed = keys.some((key) => milli(record.body[key]) !== milli(before?.body[key]))
  book.refuseIf(changed && book.isLocked(OPENING_DAY), 'periodLocked')
}

/** What no opening bill explains is one bill of the day before the books begin. */
function withOpening(book, party) {
  const [side, owed] = [usualSide(party), paise(party.body.openingBalance)]
  const bills = book.all('opening-bills').filter(({ body }) => body.partyId === party.id)
  const lump = owed - total(bills, ({ due }) => due.amount)
  book.refuseIf(bills.length && lump < 0n, 'aboveOpening')
  return {
    ...party,
    ledger: opening(side, side === 'receivable' ? owed : -owed, party.id),
    due: dueOf(party.id, side, OPENING_DAY, lump),
  }
}

/** The first rate holds from the beginning, and a change from its own day. */
function ratesAfter({ commissionPct, commissionFrom = '' }, before) {
  if (commissionPct === before?.body.commissionPct) return before?.rates ?? []
  const earlier = (before?.rates ?? []).filter(({ from }) => from < commissionFrom)
  return [...earlier, { from: commissionFrom, rate: commissionPct }]
}

/** A master in use is archived. Which of the two it was is the server's to say. */
function retire(book, before, reply) {
  const isNamed = book.all().some(({ body }) => JSON.stringify(body).includes(`Id":"${before.id}`))
  if (reply?.deleted && !isNamed) erase(book, before)
  else book.amend(before, { body: { ...before.body, archived: true } })
}

export const parties = {
  save(book, party, before) {
    if (party.body.brokerId) book.need(party.body.brokerId)
    obeyLock(book, party, before, 'openingBalance')
    post(book, withOpening(book, { ...party, rates: ratesAfter(party.body, before) }))
  },
  remove: retire,
}

export const items = {
  save(book, item, before) {
    obeyLock(book, item, before, 'openingQty', 'openingRate')
    needCounts(book, [{ goods: item.body, qty: item.body.openingQty }])
    const qty = milli(item.body.openingQty)
    const cost = priced(qty, milli(item.body.openingRate))
    const moves = qty ? [{ itemId: item.id, date: OPENING_DAY, qty, cost }] : []
    post(book, { ...item, moves, ledger: opening('openingStock', cost) })
  },
  remove: retire,
}

export const accounts = {
  save(book, account, before) {
    obeyLock(book, account, before, 'openingBalance')
    post(book, { ...account, ledger: opening(account.id, paise(account.body.openingBalance)) })
  },
  remove: retire,
}

/** What was paid on the lump sum goes on paying the same debt after it is split or joined. */
function resplit(book, partyId, billId, change) {
  book.refuseIf(book.isLocked(OPENING_DAY), 'periodLocked')
  const party = book.need(partyId)
  const paid = joined(book.allocations).filter(
    ({ bill, until }) => until === NEVER && [partyId, billId].includes(bill),
  )
  change(party)
  post(book, withOpening(book, party), party.version)
  const released = paid.map((was) => {
    const same = (each) => ['bill', 'credit', 'date'].every((key) => each[key] === was[key])
    return { ...was, ...less(was, added(book.allocations.filter(same))) }
  })
  for (const each of released)
    allocate(book, each.bill === partyId ? billId : partyId, each.credit, each, each.date)
}

export const openingBills = {
  save(book, bill) {
    const { partyId, date, amount } = bill.body
    resplit(book, partyId, bill.id, (party) =>
      post(book, { ...bill, due: dueOf(partyId, usualSide(party), date, paise(amount)) }),
    )
  },
  remove: (book, bill) => resplit(book, bill.body.partyId, bill.id, () => erase(book, bill)),
}
