import { expect, test } from 'vitest'
import { valueMoves } from './stock-average'

const date = '2026-05-01'
const nothing = { date, qty: '0', received: '0', pieces: 0, cost: null, lotId: null, lotQty: null }
const move = (fields) => ({
  ...nothing,
  drawsOn: null,
  drawnQty: null,
  lotRate: null,
  drawnRate: null,
  ...fields,
})
const held = (itemId, qty, average) => ({
  ...nothing,
  itemId,
  qty,
  average,
  qtyAtJobWork: '0',
  valueAtJobWork: '0',
})

test("stock below zero takes the cost of all the day's receipts, whichever lots are valued with them", () => {
  const checkpoints = [held('dyed', '-150', '99'), held('a', '100', '10'), held('b', '300', '30')]
  const lots = [
    ['a', '100', '10'],
    ['b', '300', '30'],
  ]
  const issues = lots.map(([id, qty]) =>
    move({ itemId: id, qty: `-${qty}`, lotId: id, lotQty: qty }),
  )
  const receipts = lots.map(([id, qty, drawnRate]) =>
    move({ itemId: 'dyed', qty, cost: '0', drawsOn: id, drawnQty: qty, drawnRate }),
  )
  for (const stale of [[], [issues[0]], [issues[1]], issues]) {
    const { closings } = valueMoves(checkpoints, [...stale, ...receipts])
    // 400 m came in for ₹10,000, and 250 m are left.
    expect(closings.find(({ itemId }) => itemId === 'dyed').value).toBe('6250.00')
  }
})
