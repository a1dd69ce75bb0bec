import type { Day } from '@textile/core/dates'
import { exact, fixed, most, sum, toAmount, toQty, type Exact } from '@textile/core/money'

export interface Closing {
  itemId: string
  date: Day
  qty: string
  pieces: number
  received: string
  average: string
  qtyAtJobWork: string
  valueAtJobWork: string
}

/** Moves of one item on one day that are valued alike. The fields are those of `stock_moves`. */
export interface ValuedMove {
  itemId: string
  date: Day
  qty: string
  pieces: number
  /** The inward part of `qty`. */
  received: string
  cost: string | null
  lotId: string | null
  lotQty: string | null
  drawsOn: string | null
  drawnQty: string | null
  /** The stored rates of `lotId` and `drawsOn`. They hold for lots that these moves do not open. */
  lotRate: string | null
  drawnRate: string | null
}

const RATE_PLACES = 15

const opensLot = (move: ValuedMove): boolean => move.lotQty !== null && exact(move.lotQty).gt(0)

function groupsOf(moves: ValuedMove[], key: 'date' | 'itemId'): Map<string, ValuedMove[]> {
  const groups = new Map<string, ValuedMove[]>()
  for (const move of moves) {
    const group = groups.get(move[key]) ?? []
    group.push(move)
    groups.set(move[key], group)
  }
  return groups
}

/** By item: what has come in on one day since its stock was at or below zero. */
type Refills = Map<string, { qty: Exact; cost: Exact }>

/**
 * Moving weighted average. Stock that was at or below zero has no cost to blend with: it takes that
 * of the day's inwards, all together, so that their order does not matter.
 */
function blend(stock: Closing, qty: Exact, cost: Exact, refills: Refills): void {
  const refill = refills.get(stock.itemId)
  const isRefilling = refill !== undefined || exact(stock.qty).lte(0)
  const pool = isRefilling
    ? { qty: qty.plus(refill?.qty ?? 0), cost: cost.plus(refill?.cost ?? 0) }
    : { qty: qty.plus(stock.qty), cost: cost.plus(exact(stock.average).times(stock.qty)) }
  if (isRefilling) refills.set(stock.itemId, pool)
  stock.qty = toQty(qty.plus(stock.qty))
  if (exact(stock.qty).gt(0)) stock.average = fixed(most(pool.cost.div(pool.qty), 0), RATE_PLACES)
}

/** Values moves, given in date order, onward from each item's checkpoint. */
export function valueMoves(
  checkpoints: Closing[],
  moves: ValuedMove[],
): { closings: (Closing & { value: string })[]; lotRates: Map<string | null, string> } {
  const stocks = new Map(checkpoints.map((checkpoint) => [checkpoint.itemId, { ...checkpoint }]))
  const lotRates = new Map<string | null, string>()

  function stockOf(itemId: string): Closing {
    const nothing = {
      qty: '0',
      pieces: 0,
      received: '0',
      average: '0',
      qtyAtJobWork: '0',
      valueAtJobWork: '0',
    }
    const stock = stocks.get(itemId) ?? { itemId, date: '', ...nothing }
    stocks.set(itemId, stock)
    return stock
  }

  const costOf = (move: ValuedMove): Exact =>
    exact(lotRates.get(move.drawsOn) ?? move.drawnRate)
      .times(move.drawnQty ?? 0)
      .plus(move.cost ?? 0)

  function takeInCosted(costed: ValuedMove[], refills: Refills): void {
    for (const move of costed.filter(opensLot))
      lotRates.set(move.lotId, fixed(most(costOf(move), 0).div(move.lotQty ?? 1), RATE_PLACES))
    const inGodown = costed.filter((move) => !opensLot(move))
    for (const [itemId, own] of groupsOf(inGodown, 'itemId'))
      blend(stockOf(itemId), sum(own.map((move) => move.qty)), sum(own.map(costOf)), refills)
  }

  /** Moves with a cost come first and lots leave at the result, except that a receipt waits for its own issue. */
  function priceDay(day: ValuedMove[]): void {
    const opened = new Set(day.filter(opensLot).map((move) => move.lotId))
    const mustWait = ({ drawsOn }: ValuedMove): boolean =>
      opened.has(drawsOn) && !lotRates.has(drawsOn)
    const refills: Refills = new Map()
    let costed = day.filter((move) => move.cost !== null)
    let issues = day.filter((move) => move.cost === null && opensLot(move))
    for (;;) {
      const awaited = new Set(costed.filter(mustWait).map((move) => move.itemId))
      // A cost with no goods waits too, so that it finds the day's cloth there to bear it.
      const waits = (move: ValuedMove): boolean =>
        mustWait(move) ||
        (awaited.has(move.itemId) && !move.lotId && !move.drawsOn && exact(move.qty).isZero())
      const ready = costed.filter((move) => !waits(move))
      costed = costed.filter(waits)
      takeInCosted(ready, refills)
      if (ready.length) continue
      const issue =
        issues.find(({ itemId }) => !awaited.has(itemId)) ??
        issues.find(({ itemId, qty }) => exact(stockOf(itemId).qty).plus(qty).gte(0)) ??
        issues[0]
      if (!issue) return
      issues = issues.filter((other) => other !== issue)
      const stock = stockOf(issue.itemId)
      lotRates.set(issue.lotId, stock.average)
      stock.qty = toQty(exact(stock.qty).plus(issue.qty))
    }
  }

  function close(itemId: string, date: Day, own: ValuedMove[]): Closing & { value: string } {
    const stock = stockOf(itemId)
    for (const move of own) {
      if (move.cost === null && !opensLot(move)) stock.qty = toQty(exact(stock.qty).plus(move.qty))
      stock.pieces += move.pieces
      stock.received = exact(stock.received).plus(move.received).toFixed()
      if (move.lotQty === null) continue
      stock.qtyAtJobWork = toQty(exact(stock.qtyAtJobWork).plus(move.lotQty))
      stock.valueAtJobWork = exact(lotRates.get(move.lotId) ?? move.lotRate)
        .times(move.lotQty)
        .plus(stock.valueAtJobWork)
        .toFixed()
    }
    const value = toAmount(exact(stock.qty).times(stock.average).plus(stock.valueAtJobWork))
    return { ...stock, date, value }
  }

  const closings = [...groupsOf(moves, 'date')].flatMap(([date, day]) => {
    priceDay(day)
    return [...groupsOf(day, 'itemId')].map(([itemId, own]) => close(itemId, date, own))
  })
  return { closings, lotRates }
}
