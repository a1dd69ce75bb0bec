import { addDays, dayOf, latestDay, yearEnd, yearStart, type Day } from '@textile/core/dates'
import { exact, least, sum, toAmount, type Exact } from '@textile/core/money'
import { unpaidOn } from '@textile/core/msme'
import type { ReportScope } from '../reports/report-definition'
import { readBills, type Bill } from './msme-store'

export interface Span {
  start: Day
  end: Day
  /** Its last day, or today while it is still running. */
  upTo: Day
  /** Payments after the end count up to this day. */
  knownOn: Day
}

function spanOf({ to, now }: ReportScope, start: Day, end: Day): Span {
  const knownOn = latestDay(to, dayOf(now))
  return { start, end, knownOn, upTo: end < knownOn ? end : knownOn }
}

/** The financial year in which the report's day falls. */
export const yearOf = (scope: ReportScope): Span =>
  spanOf(scope, yearStart(scope.to), yearEnd(scope.to))

/** April to September, or October to March. */
export function halfYearOf(scope: ReportScope): Span {
  const october = `${yearStart(scope.to).slice(0, 4)}-10-01`
  return scope.to < october
    ? spanOf(scope, yearStart(scope.to), addDays(october, -1))
    : spanOf(scope, october, yearEnd(scope.to))
}

/** The span's own bills, and earlier ones that were unpaid when it began. */
export function billsOf(scope: ReportScope, { start, upTo, knownOn }: Span): Promise<Bill[]> {
  return readBills({ ...scope, to: upTo, knownOn, openAfter: addDays(start, -1) })
}

/** Money paid after the due date, within the span. */
export function paidLate({ payments, dueDate }: Bill, { start, upTo }: Span): Exact {
  return sum(
    payments
      .filter(({ date }) => date > dueDate && date >= start && date <= upTo)
      .map(({ money }) => money),
  )
}

export type TaxTreatment = Record<
  'unpaid' | 'paidInTime' | 'notYetDue' | 'pastDue' | 'disallowed' | 'allowedNow',
  string
>

/**
 * Section 43B(h). What is unpaid at the year's end stays deductible only if it is paid by its due
 * date. The rest is deducted in the year in which it is paid.
 */
export function taxTreatment(bill: Bill, year: Span): TaxTreatment {
  const expenseIn = (part: Exact): string => toAmount(part.times(bill.expense).div(bill.amount))
  const isEarlier = bill.date < year.start
  const unpaid = isEarlier ? exact(0) : unpaidOn(bill, year.upTo)
  const missed = least(unpaid, unpaidOn(bill, bill.dueDate))
  const pastDue = bill.dueDate < year.knownOn ? missed : exact(0)
  return {
    unpaid: toAmount(unpaid),
    paidInTime: toAmount(unpaid.minus(missed)),
    notYetDue: toAmount(missed.minus(pastDue)),
    pastDue: toAmount(pastDue),
    disallowed: expenseIn(pastDue),
    allowedNow: expenseIn(isEarlier ? paidLate(bill, year) : exact(0)),
  }
}
