import Decimal from 'decimal.js'

/** Wide enough that no product of a quantity, a rate and a percentage is ever rounded unasked. */
const Exact = Decimal.clone({ precision: 50, rounding: Decimal.ROUND_HALF_UP })

export type Exact = Decimal
export type Figure = string | number | Decimal

export function exact(value: Figure | null | undefined): Exact {
  return value instanceof Exact ? value : new Exact(value ?? 0)
}

export function sum(values: Iterable<Figure | null | undefined>): Exact {
  let total = exact(0)
  for (const value of values) total = total.plus(value ?? 0)
  return total
}

export const least = (...values: Figure[]): Exact => Exact.min(...values)
export const most = (...values: Figure[]): Exact => Exact.max(...values)

/** Rounds half away from zero. Rounding before printing keeps "-0.00" out. */
export function fixed(value: Figure, places: number): string {
  const figure = exact(value)
  return (figure.decimalPlaces() > places ? figure.toDecimalPlaces(places) : figure).toFixed(places)
}

export const toAmount = (value: Figure): string => fixed(value, 2)
export const toQty = (value: Figure): string => fixed(value, 3)
export const negated = (value: Figure): string => toAmount(exact(value).neg())

export function percentOf(value: Figure, percent: Figure): string {
  return toAmount(exact(value).times(percent).div(100))
}

/** Splits an amount by weight. Leftover paise go to the largest remainders, first line first. */
export function shares(amount: Figure, weights: Figure[]): string[] {
  const paise = exact(amount).times(100)
  if (paise.isZero()) return weights.map(() => '0.00')
  const used = sum(weights).isZero() ? weights.map(() => 1) : weights
  const whole = sum(used)
  const parts = used.map((weight) => {
    const scaled = paise.times(weight)
    return { paise: scaled.divToInt(whole), remainder: scaled.mod(whole) }
  })
  const leftover = paise.minus(sum(parts.map((part) => part.paise))).toNumber()
  const ranked = [...parts].sort((a, b) => b.remainder.comparedTo(a.remainder))
  for (const part of ranked.slice(0, leftover)) part.paise = part.paise.plus(1)
  return parts.map((part) => toAmount(part.paise.div(100)))
}

/** Hermes leaves Indian grouping to the system, so lakhs and crores are grouped here. */
function grouped(digits: string): string {
  const [whole = '', fraction] = digits.split('.')
  const lakhs = whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,')
  return fraction ? `${lakhs}.${fraction}` : lakhs
}

export const formatAmount = (value: Figure): string => grouped(toAmount(value))

export function formatRupees(value: Figure): string {
  const text = formatAmount(value)
  return text.startsWith('-') ? `-₹${text.slice(1)}` : `₹${text}`
}

/** Without trailing zeros, as it would be typed: "12.5". */
export const plain = (value: Figure): string => exact(value).toFixed()

export const formatQty = (value: Figure): string => grouped(plain(toQty(value)))

/** Two decimals, or three when the third matters. */
export function formatRate(value: Figure): string {
  return grouped(fixed(value, exact(value).decimalPlaces() > 2 ? 3 : 2))
}

/** What is in a number field so far, with half-typed text as zero. */
export function typed(text: string | null | undefined): string {
  return text && /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? text : '0'
}
