import { addDays, addMonths, daysBetween, type Day } from './dates'
import { exact, sum, toAmount, type Exact } from './money'
import type { MsmeCategory, Party } from './party'
import { label } from './phrase'

/** Section 15 of the MSMED Act: days to pay without a written agreement, and the most that one can give. */
export const UNWRITTEN_DAYS = 15
export const LONGEST_DAYS = 45
/** Section 16: interest is three times the bank rate. */
const BANK_RATE_MULTIPLE = 3

/** A supplier's MSME details from one day until the next terms begin. */
export interface MsmeTerms extends Pick<
  Party,
  'isMsme' | 'udyamNo' | 'pan' | 'msmeCategory' | 'isTrader' | 'agreedDays'
> {
  from: Day
}

export const CATEGORY_NAMES: Record<MsmeCategory, string> = {
  micro: label('Micro'),
  small: label('Small'),
  medium: label('Medium'),
}

/** Null where the Act gives no protection. The server's `billsWithTerms` is this rule in SQL. */
export function daysToPay({
  isMsme,
  isTrader,
  msmeCategory,
  agreedDays,
}: MsmeTerms): number | null {
  if (!isMsme || isTrader || msmeCategory === 'medium') return null
  return Math.min(agreedDays ?? UNWRITTEN_DAYS, LONGEST_DAYS)
}

export interface BankRate {
  from: Day
  pct: string
}

export interface Debt {
  amount: string
  dueDate: Day
  payments: { date: Day; amount: string }[]
}

/** Days on which the balance and the rate stayed the same. */
export interface Stretch {
  from: Day
  to: Day
  days: number
  balance: string
  pct: string
  /** Paid on its last day. */
  paid: string | null
  /** The month's interest, on the stretch that ends the month or the whole working. */
  added: string | null
}

export interface Working {
  interest: string
  stretches: Stretch[]
  /** What the next day of delay adds. */
  dailyCost: string
}

export function unpaidOn({ amount, payments }: Debt, day: Day): Exact {
  return exact(amount).minus(
    sum(payments.filter(({ date }) => date <= day).map((paid) => paid.amount)),
  )
}

function rateOn(rates: BankRate[], day: Day): Exact {
  return exact(rates.filter(({ from }) => from <= day).pop()?.pct).times(BANK_RATE_MULTIPLE)
}

const PERCENT_DAYS_IN_YEAR = 36_500

/**
 * Section 16 interest, from the day after the due date through `upTo` or the day of the last payment.
 * Payments reduce the principal first. `rates` are oldest first.
 */
export function interestOn(debt: Debt, rates: BankRate[], upTo: Day): Working {
  const stretches: Stretch[] = []
  const breaks = [
    upTo,
    ...debt.payments.map(({ date }) => date),
    ...rates.filter(({ from }) => from > debt.dueDate).map(({ from }) => addDays(from, -1)),
  ].sort()
  let principal = unpaidOn(debt, debt.dueDate < upTo ? debt.dueDate : upTo)
  let [interest, accrued] = [exact(0), exact(0)]
  let from = addDays(debt.dueDate, 1)

  for (let month = 1; from <= upTo && principal.gt(0);) {
    const rest = addMonths(debt.dueDate, month)
    const to = breaks.find((day) => day >= from && day < rest) ?? rest
    const [days, pct, balance] = [
      daysBetween(from, to) + 1,
      rateOn(rates, from),
      principal.plus(interest),
    ]
    accrued = accrued.plus(balance.times(pct).times(days))
    const paid = sum(
      debt.payments.filter(({ date }) => date >= from && date <= to).map(({ amount }) => amount),
    )
    principal = principal.minus(paid)

    const isRest = to === rest || to === upTo || principal.lte(0)
    const added = isRest ? toAmount(accrued.div(PERCENT_DAYS_IN_YEAR)) : null
    if (added) [interest, accrued] = [interest.plus(added), exact(0)]
    if (to === rest) month += 1
    stretches.push({
      from,
      to,
      days,
      balance: toAmount(balance),
      pct: pct.toFixed(),
      paid: paid.isZero() ? null : toAmount(paid),
      added,
    })
    from = addDays(to, 1)
  }

  const owed = principal.gt(0) ? principal.plus(interest) : exact(0)
  const dailyCost = toAmount(owed.times(rateOn(rates, from)).div(PERCENT_DAYS_IN_YEAR))
  return { interest: toAmount(interest), stretches, dailyCost }
}

/** What a bill's own screen tells. */
export interface MsmeStanding {
  dueDate: Day
  unpaid: string
  interest: string
  dailyCost: string
}
