import { positionOf } from '@textile/core/bill-position'
import type { Invoice } from '@textile/core/invoice'
import { exact, least, toAmount } from '@textile/core/money'

/** A claim as a note's lines. No line can give back more than it is worth, so they bear it in turn. */
export function claimLines(bill: Invoice, notes: Invoice[], claim: string): object[] {
  const position = positionOf(bill, notes)
  let left = exact(claim)
  return bill.lines.flatMap(({ id, itemId }, index) => {
    const stands = position.lines.get(id)
    const worth = exact(stands?.qty.times(stands.rate)).times(100).floor().div(100)
    const amount = index < bill.lines.length - 1 ? least(left, worth) : left
    left = left.minus(amount)
    const line = { itemId, againstLineId: id, qty: '1', design: 'Excess shrinkage' }
    return amount.isZero() ? [] : [{ ...line, rate: toAmount(amount) }]
  })
}
