import { formatDay, type Day } from './dates'
import type { Unit } from './item'
import { formatQty } from './money'
import { say, type Phrase } from './phrase'

/** An item that a write would leave below zero, on its worst day. A `shortStock` refusal's `details.short` lists them. */
export interface Shortage {
  itemId: string
  name: string
  unit: Unit
  date: Day
  qty: string
  /** The item's stock today, without the refused write. */
  stockQty: string
  /** The form's fields that hold this item. */
  fields: string[]
}

export function shortagePhrase(shortages: Shortage[]): Phrase {
  const told = shortages.map(({ name, qty, unit, date }) => ({
    item: name,
    qty: formatQty(qty),
    unit,
    day: formatDay(date),
  }))
  if (told.length === 1)
    return say('{{item}} would be short by {{qty}} {{unit}} on {{day}}.', told[0])
  const items = told.map(({ item, qty, unit, day }) => `${item} ${qty} ${unit} (${day})`)
  return say('These would be short: {{items}}.', { items: items.join('; ') })
}
