import { ascending, divide, grouped, most, total } from './arithmetic'

// A move is `{itemId, date, qty}`, and goes at the day's average unless it has a `cost`. `lotId` and
// `lotQty` change a lot at a mill. `drawsOn` and `drawn` add so much of a lot to the cost.

export const movesOf = (book) => book.all().flatMap(({ moves = [] }) => moves)

const upTo = (moves, day) => total(moves, (move) => (move.date <= day ? move.qty : 0n))

/** Whether a change, already made, lowers an item on a day that ends below zero. */
export function leavesShort(book, was = [], is = []) {
  const change = [...is, ...was.map((move) => ({ ...move, qty: -move.qty }))]
  if (book.company.allowNegativeStock || !change.some(({ qty }) => qty < 0n)) return false
  const all = movesOf(book)
  return grouped(change, ({ itemId }) => itemId).some((own) => {
    const moves = all.filter(({ itemId }) => itemId === own[0].itemId)
    const days = new Set([...moves, ...own].map(({ date }) => date))
    return [...days].some((day) => upTo(own, day) < 0n && upTo(moves, day) < 0n)
  })
}

/** Averages and drawn quantities keep this many more places. */
export const FINE = 10n ** 18n

/** Each item at the end of a day, valued from the first move on at the moving weighted average. */
export function stockOn(book, day) {
  const [stocks, lotRates] = [new Map(), new Map()]
  const stockOf = ({ itemId }) =>
    stocks.get(itemId) ??
    stocks.set(itemId, { qty: 0n, average: 0n, atMills: 0n, valueAtMills: 0n }).get(itemId)
  const costOf = ({ cost, drawsOn, drawn }) =>
    cost * FINE + (drawsOn ? (lotRates.get(drawsOn) * drawn) / FINE : 0n)

  /** Stock at or below zero has no cost to blend with, and takes that of all the day's inwards. */
  function takeIn(moves, earlier = []) {
    for (const own of grouped(moves, ({ itemId }) => itemId)) {
      const stock = stockOf(own[0])
      const before = earlier.filter(({ itemId }) => itemId === own[0].itemId)
      const wasEmpty = before.length && stock.wasEmpty
      const blended = wasEmpty ? [...before, ...own] : own
      const held = wasEmpty ? 0n : most(stock.qty, 0n)
      const qty = held + total(blended, (move) => move.qty)
      stock.wasEmpty = !held
      stock.qty += total(own, (move) => move.qty)
      if (stock.qty > 0n)
        stock.average = most((held * stock.average + total(blended, costOf)) / qty, 0n)
    }
  }

  const moves = movesOf(book)
    .filter(({ date }) => date <= day)
    .sort((a, b) => ascending(a.date, b.date))
  for (const today of grouped(moves, ({ date }) => date)) {
    const opening = today.filter(({ lotQty }) => lotQty > 0n)
    const costed = today.filter(({ cost }) => cost !== undefined)
    // Inwards come first, except that a job receipt follows its own issue.
    const awaited = costed.filter(({ drawsOn }) => opening.some(({ lotId }) => lotId === drawsOn))
    const waits = (move) =>
      awaited.includes(move) ||
      (!move.qty && !move.lotId && awaited.some(({ itemId }) => itemId === move.itemId))
    const first = costed.filter((move) => !waits(move))
    takeIn(first)
    for (const move of opening) {
      lotRates.set(move.lotId, lotRates.get(move.fromLotId) ?? stockOf(move).average)
      stockOf(move).qty += move.qty
    }
    takeIn(costed.filter(waits), first)
    for (const move of today) {
      const stock = stockOf(move)
      if (!costed.includes(move) && !opening.includes(move)) stock.qty += move.qty
      if (!move.lotId) continue
      stock.atMills += move.lotQty
      stock.valueAtMills += move.lotQty * lotRates.get(move.lotId)
    }
  }
  return [...stocks].map(([itemId, { qty, average, atMills, valueAtMills }]) => ({
    itemId,
    qty,
    atMills,
    value: divide(qty * average + valueAtMills, FINE),
  }))
}
