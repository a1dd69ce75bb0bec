import { least, most, paise, total } from './arithmetic'
import { cancelled, entries } from './book'
import { allocate, balanceOn, dueOf, forget, involves, joined, NEVER } from './dues'
import { PARTS, partsOf, roomFrom, settles } from './dues'
import { usualSide } from './masters'
import { post } from './post'

const SERIES = { receipt: 'RCT', payment: 'PAY', journal: 'JV', contra: 'CON' }

const accountFor = (book, id) => (book.names.has(id) ? book.nameOf(id) : book.need(id).id)

/** A voucher allocates its credit to bills. A refund is itself the bill, and takes up credits. */
const ownEnd = ({ body }) => (body.refund ? 'bill' : 'credit')
const otherEnd = ({ body }) => (body.refund ? 'credit' : 'bill')
const madeBy = (voucher) => (each) => each[ownEnd(voucher)] === voucher.id

function moneyPostings(book, voucher) {
  const { kind, date, partyId, forAccountId, accountId, mode, refund, amount } = voucher.body
  const received = kind === 'receipt' ? paise(amount) : -paise(amount)
  const side = (kind === 'receipt') !== !!refund ? 'receivable' : 'payable'
  const money = accountId ? accountFor(book, accountId) : mode === 'cash' ? 'cash' : 'bank'
  const other = partyId
    ? [side, -received, book.need(partyId).id]
    : [accountFor(book, forAccountId), -received]
  return {
    ledger: entries(date, [money, received], other),
    due: partyId && { partyId, side, date, kind: ownEnd(voucher), amount: paise(amount) },
  }
}

/** The simulation's journals name one party at most. */
function journalPostings(book, { body: { date, lines } }) {
  const posted = lines.map(({ accountId, partyId, debit, credit }) => [
    partyId ? usualSide(book.need(partyId)) : accountFor(book, accountId),
    paise(debit) - paise(credit),
    partyId,
  ])
  const [side, debit, partyId] = posted.find((line) => line[2]) ?? []
  return {
    ledger: entries(date, ...posted),
    due: partyId && dueOf(partyId, side, date, side === 'receivable' ? debit : -debit),
  }
}

function setAgainst(book, own, asked, date) {
  for (const line of asked) {
    const other = book.get(line.invoiceId)
    if (!other?.due) {
      // A cancelled invoice never costs the receipt. What else is gone may leave a trace or none.
      const isSpared = other?.path === 'invoices' && other.body.partyId === own.due.partyId
      if (!isSpared || other.status !== 'cancelled')
        book.doubts.add('unknownRecord').add('otherBill')
      continue
    }
    const same = (key) => other.due[key] === own.due[key]
    book.refuseIf(!same('partyId') || !same('side') || same('kind'), 'otherBill')
    book.refuseIf(other.bouncedOn, 'bounced')
    const [bill, credit] = own.due.kind === 'bill' ? [own, other] : [other, own]
    allocate(book, bill.id, credit.id, partsOf(line), date)
  }
}

/** Mending a narration leaves the allocations as they are. */
function settlesAlike(book, voucher, before) {
  const text = (id, parts, isLate) => [id, isLate, ...PARTS.map((part) => parts[part])].join()
  const standing = joined(book.allocations.filter(madeBy(before)))
    .filter(({ until }) => until === NEVER)
    .map((each) => {
      const other = book.get(each[otherEnd(before)])
      return text(other.id, each, each.date > most(before.date, other.due?.date ?? ''))
    })
  const asked = (voucher.body.allocations ?? []).map((line) =>
    text(book.nameOf(line.invoiceId), partsOf(line), false),
  )
  const summary = ({ due }, list) => [Object.values(due ?? {}), list.sort()].join()
  return summary(voucher, asked) === summary(before, standing)
}

function needStanding(book, voucher) {
  book.refuseIf(voucher.status === 'cancelled', 'cancelled')
  book.refuseIf(voucher.bouncedOn, 'bounced')
}

export const vouchers = {
  save(book, record, before) {
    const { kind, date, lines, allocations = [] } = record.body
    if (before) needStanding(book, before)
    const voucher = {
      ...record,
      ...(lines ? journalPostings : moneyPostings)(book, record),
      number: book.number(SERIES[kind], date, before),
    }
    const isAnew = !before || !settlesAlike(book, voucher, before)
    if (before && isAnew) forget(book, madeBy(before))
    post(book, voucher)
    if (isAnew) setAgainst(book, voucher, allocations, date)
  },

  remove(book, voucher) {
    forget(book, madeBy(voucher))
    post(book, cancelled(voucher))
  },

  bounce(book, voucher, { date }) {
    needStanding(book, voucher)
    const { mode = 'cash', amount } = voucher.body
    book.refuseIf(mode === 'cash' || !paise(amount), 'cannotBounce')
    book.refuseIf(date < voucher.date, 'beforeVoucher')
    book.needOpen(date)
    book.allocations = book.allocations.map((each) =>
      involves(voucher.id)(each)
        ? { ...each, until: least(each.until, most(each.date, date)) }
        : each,
    )
    const back = voucher.ledger.map((line) => ({ ...line, date, amount: -line.amount }))
    book.amend(voucher, { bouncedOn: date, ledger: [...voucher.ledger, ...back] })
  },

  'bounce/undo'(book, voucher) {
    const { id, bouncedOn: day } = voucher
    book.refuseIf(voucher.status === 'cancelled', 'cancelled')
    if (!day) book.need(null, 'notBounced')
    book.refuseIf(book.isLocked(day), 'periodLocked')
    const otherOf = (each) => book.get(each[otherEnd(voucher)])
    const ended = book.allocations
      .filter(involves(id))
      .filter((each) => each.until >= day && !otherOf(each).bouncedOn)
    const [earlier, later] = [ended.filter((e) => e.date < day), ended.filter((e) => e.date >= day)]
    for (const each of earlier) {
      const same = earlier.filter((other) => otherOf(other) === otherOf(each))
      const held = total(same, voucher.body.refund ? ({ amount }) => amount : settles)
      book.refuseIf(roomFrom(book, otherOf(each), day) < held, 'settledSince')
    }
    forget(book, (each) => ended.includes(each))
    book.allocations = [...book.allocations, ...earlier.map((each) => ({ ...each, until: NEVER }))]
    book.amend(voucher, { bouncedOn: null, ledger: voucher.ledger.slice(0, 2) })
    for (const each of joined(later)) allocate(book, each.bill, each.credit, each, each.date)
  },
}

function creditToChange(book, id) {
  const credit = book.get(id)
  if (credit?.due?.kind !== 'credit') book.need(null)
  if (credit.path !== 'vouchers') return credit
  needStanding(book, credit)
  return book.amend(credit)
}

export function allocateLater(book, { creditId, date, allocations }) {
  book.needOpen(date)
  const credit = creditToChange(book, creditId)
  const asked = total(allocations, ({ amount }) => paise(amount))
  book.refuseIf(asked > balanceOn(book, credit), 'aboveCredit')
  setAgainst(book, credit, allocations, date)
}

export function unallocate(book, { creditId, billId }) {
  const credit = creditToChange(book, creditId)
  const isPair = (each) => each.credit === credit.id && each.bill === book.nameOf(billId)
  const pair = book.allocations.filter(isPair)
  book.refuseIf(
    pair.some(({ until }) => until !== NEVER),
    'unknownRecord',
  )
  book.refuseIf(
    pair.some(({ date }) => book.isLocked(date)),
    'periodLocked',
  )
  // The books remember an allocation that was wholly released, and the model does not.
  if (book.isLocked(credit.due.date)) book.doubts.add('periodLocked')
  forget(book, isPair)
}
