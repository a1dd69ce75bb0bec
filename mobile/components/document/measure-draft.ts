import { isCounted, type Unit } from '@textile/core/item'
import { measuredQty, type Measure } from '@textile/core/measure'
import { exact, plain, typed } from '@textile/core/money'

export const BLANK_MEASURE = {
  pieces: '',
  cut: '',
  fold: '',
  takas: [] as string[],
  design: '',
  shade: '',
}
export type MeasuredLine = typeof BLANK_MEASURE & { qty: string }

const positive = (text: string): string | null => (exact(typed(text)).gt(0) ? text : null)

export function measureOf({ pieces, cut, fold, takas }: typeof BLANK_MEASURE): Measure {
  return {
    pieces: Number(positive(pieces)) || null,
    cut: positive(cut),
    fold: positive(fold),
    takas,
  }
}

function isWorkedOutLength(line: MeasuredLine): boolean {
  const length = measuredQty(measureOf(line), 'm')
  return length !== null && exact(length).eq(typed(line.qty))
}

/** A cut or a fold would change such a quantity as soon as pieces were typed, so none is offered. */
export const hasTypedLength = (line: MeasuredLine, unit: Unit): boolean =>
  !isCounted(unit) && line.qty !== '' && !isWorkedOutLength(line)

/** A line's quantity once its item, cut or fold has changed. A length goes with the measures that gave it. */
export function qtyAfterChange(was: MeasuredLine, now: MeasuredLine, unit: Unit): string {
  const qty = measuredQty(measureOf(now), unit)
  if (qty) return plain(qty)
  return isWorkedOutLength(was) ? '' : was.qty
}
