// The model's own arithmetic. Amounts are BigInt paise; quantities, rates and percentages are thousandths.

function scaled(text, places) {
  const [whole, fraction = ''] = String(text ?? 0).split('.')
  if (/[1-9]/.test(fraction.slice(places))) throw new Error(`${text} has over ${places} decimals`)
  return BigInt(whole + fraction.slice(0, places).padEnd(places, '0'))
}

function written(value, places) {
  const digits = String(abs(value)).padStart(places + 1, '0')
  return `${value < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`
}

export const paise = (text) => scaled(text, 2)
export const milli = (text) => scaled(text, 3)
export const rupees = (value) => written(value, 2)
export const units = (value) => written(value, 3)

export const abs = (value) => (value < 0n ? -value : value)
export const least = (...values) => values.reduce((a, b) => (b < a ? b : a))
export const most = (...values) => values.reduce((a, b) => (b > a ? b : a))
export const total = (list, of = (each) => each) => list.reduce((sum, each) => sum + of(each), 0n)
export const ascending = (a, b) => (a < b ? -1 : a > b ? 1 : 0)

/** Half rounds away from zero. */
export function divide(top, bottom) {
  const size = (2n * abs(top) + abs(bottom)) / (2n * abs(bottom))
  return top < 0n !== bottom < 0n ? -size : size
}

export const percent = (amount, pct) => divide(amount * pct, 100_000n)
export const priced = (qty, rate) => divide(qty * rate, 10_000n)
export const toRupee = (amount) => divide(amount, 100n) * 100n

/** Leftover paise go to the largest remainders, first line first. */
export function share(amount, weights) {
  const whole = total(weights)
  if (!whole) return weights.map(() => 0n)
  const parts = weights.map((weight) => (amount * weight) / whole)
  const ranked = weights
    .map((weight, at) => ({ at, remainder: (amount * weight) % whole }))
    .sort((a, b) => ascending(b.remainder, a.remainder))
  for (const { at } of ranked.slice(0, Number(amount - total(parts)))) parts[at]++
  return parts
}

/** Adds up `[key, amount]` pairs. Keys that come to nothing are left out. */
export function sumsOf(pairs) {
  const sums = new Map()
  for (const [key, amount] of pairs) sums.set(key, (sums.get(key) ?? 0n) + amount)
  return Object.fromEntries([...sums].filter(([, amount]) => amount))
}

export function grouped(list, keyOf) {
  const groups = new Map()
  for (const each of list) {
    const key = keyOf(each)
    if (groups.has(key)) groups.get(key).push(each)
    else groups.set(key, [each])
  }
  return [...groups.values()]
}

const DAY_MS = 86_400_000
export const shift = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS
export const yearOf = (day) => Number(day.slice(0, 4)) - (day.slice(5) < '04' ? 1 : 0)
export const aprilOf = (day) => `${yearOf(day)}-04-01`
