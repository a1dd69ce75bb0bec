import { financialYear, formatMonth, isDay, type Day } from '@textile/core/dates'

const twoDigits = (figure: string | number): string => String(figure).padStart(2, '0')

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  formatMonth(`2000-${twoDigits(index + 1)}-01`)
    .slice(0, 3)
    .toLowerCase(),
)

const RUN_TOGETHER = /^(\d\d)(\d\d)(\d\d|\d{4})?$/
const APART = /^(\d\d?)(?:[\s./-]+(\d\d?|[a-z]{3,})(?:[\s./,-]+(\d\d|\d{4}))?)?[\s./-]*$/

/**
 * Reads a date typed day first: 19/7/26, 19 Jul 2026, 190726. What is left out comes from `near`:
 * "19" is in its month, and "19/7" in its financial year.
 */
export function readDay(typed: string, near: Day): Day | null {
  const text = typed.trim().toLowerCase()
  if (isDay(text)) return text
  const [, day, month = near.slice(5, 7), year] = RUN_TOGETHER.exec(text) ?? APART.exec(text) ?? []
  if (!day) return null
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3)) + 1
  const fullYear = year?.padStart(4, '20') ?? financialYear(near) + (monthNumber < 4 ? 1 : 0)
  const read = `${fullYear}-${twoDigits(monthNumber)}-${twoDigits(day)}`
  return isDay(read) ? read : null
}
