import { z } from 'zod'
import * as field from './fields'
import { MAX_LINES, tradeFields } from './invoice'
import type { Item, Unit } from './item'
import { assertCounts, countFault } from './measure'
import { exact, toQty } from './money'
import { label } from './phrase'

export const STOCK_ENTRY_KINDS = ['shrinkage', 'adjust'] as const
export type StockEntryKind = (typeof STOCK_ENTRY_KINDS)[number]

export const STOCK_ENTRY_NAMES: Record<StockEntryKind, string> = {
  shrinkage: label('Shrinkage'),
  adjust: label('Adjustment'),
}

const lineInput = z
  .object({
    itemId: field.id,
    direction: field.orElse(z.enum(['out', 'in']), 'out'),
    qty: field.positiveQty,
    pieces: tradeFields.pieces,
    /** The cost of each unit that comes in. Blank brings it in at the day's average. */
    rate: field.optional(field.rate),
  })
  .refine(({ direction, rate }) => direction === 'in' || rate === null, {
    error: label('Stock goes out at its average cost, so leave this blank.'),
    path: ['rate'],
  })

export const stockEntryInput = z
  .object({
    kind: z.enum(STOCK_ENTRY_KINDS),
    date: field.day,
    reason: field.text(300),
    lines: z.array(lineInput).min(1).max(MAX_LINES),
  })
  .superRefine(({ kind, lines }, faults) => {
    const inward = lines.findIndex(({ direction }) => direction === 'in')
    if (kind === 'shrinkage' && inward >= 0)
      faults.addIssue({
        code: 'custom',
        message: label('Shrinkage only takes stock out. Use an adjustment to add some.'),
        path: ['lines', inward, 'direction'],
      })
  })

export type StockEntryInput = z.output<typeof stockEntryInput>

export interface StockEntryLine extends z.output<typeof lineInput> {
  itemName: string
  unit: Unit
}

export interface StockEntry extends StockEntryInput, field.Stored {
  number: string
  status: 'posted' | 'cancelled'
  cancelReason: string | null
  enteredAt: string
  lines: StockEntryLine[]
}

/** A part of a counted unit is taken only where it makes a miscounted stock whole again. */
export function assertEntryCounts(
  { lines }: StockEntryInput,
  items: Item[],
  before: StockEntry | null,
): void {
  assertCounts(
    lines,
    ({ itemId, direction, qty }) => {
      const item = items.find(({ id }) => id === itemId)
      if (!item || !countFault({ qty: item.stockQty, unit: item.unit })) return item
      const left = exact(qty)
        .times(direction === 'in' ? 1 : -1)
        .plus(item.stockQty)
      return countFault({ qty: toQty(left), unit: item.unit }) ? item : undefined
    },
    before?.lines,
  )
}
