/** An Indian calendar day, `YYYY-MM-DD`. Days compare as text. */
export type Day = string

const DAY_MS = 86_400_000
/** India keeps one offset all year, so no zone database is needed. */
const INDIA_OFFSET_MS = 330 * 60_000
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')

/** `YYYY-MM-DDTHH:mm:ss` on an Indian clock. */
export function indianClock(moment: Date | string): string {
  return new Date(new Date(moment).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 19)
}

export const dayOf = (moment: Date | string): Day => indianClock(moment).slice(0, 10)
export const today = (): Day => dayOf(new Date())
export const indianMoment = (day: Day, time = '00:00:00'): Date => new Date(`${day}T${time}+05:30`)

export function isDay(text: string): boolean {
  const time = /^(19|20)\d\d-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text)
}

const twoDigits = (figure: number): string => String(figure).padStart(2, '0')

export function addDays(day: Day, days: number): Day {
  // Interest calls this for every bill and month, and `toISOString` is slow.
  const date = new Date(Date.parse(day) + days * DAY_MS)
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`
}

/** The same day of a later month, or that month's last day. */
export function addMonths(day: Day, months: number): Day {
  const month = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1 + months
  const sameDay = `${Math.floor(month / 12)}-${twoDigits((month % 12) + 1)}-${day.slice(8)}`
  return day.slice(8) <= '28' || isDay(sameDay) ? sameDay : monthEnd(sameDay)
}

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS

export const latestDay = (first: Day, ...others: Day[]): Day =>
  others.reduce((a, b) => (a > b ? a : b), first)

export const monthStart = (day: Day): Day => `${day.slice(0, 8)}01`
export const monthEnd = (day: Day): Day => addDays(monthStart(addDays(monthStart(day), 31)), -1)

/** The calendar year in which the day's financial year began, on 1 April. */
export function financialYear(day: Day): number {
  return Number(day.slice(0, 4)) - (day.slice(5) < '04-01' ? 1 : 0)
}

export const yearStart = (day: Day): Day => `${financialYear(day)}-04-01`
export const yearEnd = (day: Day): Day => `${financialYear(day) + 1}-03-31`

/** "26-27" */
export function yearLabel(year: number): string {
  return `${String(year).slice(2)}-${String(year + 1).slice(2)}`
}

/** "Jul 2026" */
export const formatMonth = (day: Day): string =>
  `${MONTHS[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`

/** "19 Jul 2026" */
export const formatDay = (day: Day): string => `${Number(day.slice(8))} ${formatMonth(day)}`

/** "19 Jul 2026, 14:05", in Indian time. */
export function formatMoment(moment: Date | string): string {
  return `${formatDay(dayOf(moment))}, ${indianClock(moment).slice(11, 16)}`
}
