import { ascending, grouped, least, most, paise, shift, total } from './arithmetic'
import { entries } from './book'

// An allocation is `{bill, credit, date, until, ...parts}`. It holds from `date` to the day before
// `until`, which only a bounce sets.

/** In the order in which they give way when a bill has no room. */
export const PARTS = ['amount', 'discount', 'rateDifference', 'claim', 'tds']
export const NEVER = '9999-12-31'

const partsBy = (figure) => Object.fromEntries(PARTS.map((part) => [part, figure(part)]))
export const partsOf = (typed) => partsBy((part) => paise(typed[part]))
export const added = (list) => partsBy((part) => total(list, (each) => each[part] ?? 0n))
export const less = (parts, taken) => partsBy((part) => (parts[part] ?? 0n) - taken[part])
export const settles = (parts) => total(PARTS, (part) => parts[part])
export const holdsOn = (day) => (each) => each.date <= day && day < each.until
export const involves = (id) => (each) => each.bill === id || each.credit === id

function cut(parts, room) {
  let excess = most(settles(parts) - room, 0n)
  return partsBy((part) => {
    const off = least(excess, parts[part])
    excess -= off
    return parts[part] - off
  })
}

/** What is left of a record's bill or credit at the end of a day. */
export function balanceOn(book, { id, due, bouncedOn }, day = '9000') {
  if (!due || due.date > day || (bouncedOn && bouncedOn <= day)) return 0n
  const own = book.allocations.filter(involves(id)).filter(holdsOn(day))
  return due.amount - total(own, (each) => (due.kind === 'bill' ? settles(each) : each.amount))
}

/** The least that is left of it on a day or any later one. */
export function roomFrom(book, record, day) {
  const later = book.allocations.filter(involves(record.id)).filter(({ date }) => date > day)
  return least(...[day, ...later.map(({ date }) => date)].map((on) => balanceOn(book, record, on)))
}

export function allocate(book, billId, creditId, asked, day) {
  const [bill, credit] = [book.get(billId), book.get(creditId)]
  if (!bill?.due || !credit?.due) return
  const unlocked = book.lockedUntil ? shift(book.lockedUntil, 1) : day
  const first = most(day, bill.due.date, credit.due.date, unlocked)
  // What finds no room at first gets another chance on each day that a bounce makes some.
  const reopenings = book.allocations
    .filter((each) => involves(billId)(each) || involves(creditId)(each))
    .map(({ until }) => until)
    .filter((until) => until > first && until !== NEVER)
  let left = added([asked])
  for (const date of new Set([first, ...reopenings.sort()])) {
    const funded = { ...left, amount: least(left.amount, roomFrom(book, credit, date)) }
    const parts = cut(funded, roomFrom(book, bill, date))
    if (!settles(parts)) continue
    const made = { bill: billId, credit: creditId, date, until: NEVER, ...parts }
    book.allocations = [...book.allocations, made]
    left = less(left, parts)
  }
}

export function forget(book, which) {
  book.allocations = book.allocations.filter((each) => !which(each))
}

/** Allocations of one bill, credit and span of days count as one. */
export const joined = (list) =>
  grouped(list, ({ bill, credit, date, until }) => [bill, credit, date, until].join()).map(
    (same) => ({ ...same[0], ...added(same) }),
  )

/** A lowered bill keeps its earlier allocations, and within a day the smaller. */
function refit(book, id, { date, amount }) {
  const moved = book.allocations
    .filter((each) => each.bill === id)
    .map((each) => ({ ...each, date: most(each.date, date), until: most(each.until, date) }))
  const kept = []
  for (const each of joined(moved).sort(
    (a, b) =>
      ascending(a.date, b.date) ||
      ascending(settles(a), settles(b)) ||
      ascending(book.idOf(a.credit), book.idOf(b.credit)),
  )) {
    const room = amount - total(kept.filter(holdsOn(each.date)), settles)
    kept.push(each.date === each.until ? each : { ...each, ...cut(each, room) })
  }
  forget(book, (each) => each.bill === id)
  book.allocations = [...book.allocations, ...kept.filter(settles)]
}

/** What becomes of a record's allocations when its due changes. */
export function replaceDue(book, id, was, is) {
  if (!was) return
  const now = is ?? { ...was, amount: 0n }
  const same = (...keys) => keys.every((key) => was[key] === now[key])
  if (same('partyId', 'side', 'kind', 'amount', 'date')) return
  if (was.kind === 'bill' && same('partyId', 'side', 'kind')) refit(book, id, now)
  else forget(book, involves(id))
}

/** Positive is a bill, negative a credit. */
export const dueOf = (partyId, side, date, amount) =>
  amount
    ? { partyId, side, date, kind: amount > 0n ? 'bill' : 'credit', amount: most(amount, -amount) }
    : null

const DEDUCTED_TO = {
  receivable: ['discountAllowed', 'rateDifferenceAllowed', 'claimsAllowed', 'tdsReceivable'],
  payable: ['discountReceived', 'rateDifferenceReceived', 'claimsReceived', 'tdsPayable'],
}

/** Every ledger line: the records' own, and each deduction for as long as its allocation holds. */
export function ledgerOf(book) {
  const deductions = book.allocations.flatMap((each) => {
    const { side, partyId } = book.get(each.credit).due
    const on = (date, sign) =>
      entries(
        date,
        [side, (each.amount - settles(each)) * sign, partyId],
        ...DEDUCTED_TO[side].map((account, at) => [account, each[PARTS[at + 1]] * sign]),
      )
    const sign = side === 'receivable' ? 1n : -1n
    return [...on(each.date, sign), ...(each.until === NEVER ? [] : on(each.until, -sign))]
  })
  return [...book.all().flatMap(({ ledger = [] }) => ledger), ...deductions].filter(
    ({ amount }) => amount,
  )
}
