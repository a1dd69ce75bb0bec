import { countsPieces, isCounted, isPieceUnit, piecesPer, type ItemInput, type Unit } from './item'
import { exact, sum, toQty } from './money'
import { say, type Phrase } from './phrase'
import { invalid } from './refusal'

export interface Measure {
  pieces: number | null
  cut: string | null
  fold: string | null
  takas: string[]
}

export interface Count {
  qty: string
  unit: Unit
  pieces?: number | null
}

/** A line's pieces: as typed, or else as its counted quantity gives them. */
export function piecesOf({ qty, unit, pieces }: Count): number | null {
  return pieces || (countsPieces(unit) ? exact(qty).times(piecesPer(unit)).toNumber() : null)
}

/** The length as folded, from the taka list or pieces × cut; null when the line has neither. */
export function foldedLength({ pieces, cut, takas }: Measure): string | null {
  if (takas.length) return toQty(sum(takas))
  return pieces && cut ? toQty(exact(cut).times(pieces)) : null
}

function lessFold(measure: Measure): string | null {
  const folded = foldedLength(measure)
  return (
    folded &&
    toQty(
      exact(folded)
        .times(measure.fold ?? 100)
        .div(100),
    )
  )
}

/** The quantity that a line's measures give, in its unit; null when it has to be typed. */
export function measuredQty(measure: Measure, unit: Unit): string | null {
  if (!isCounted(unit)) return lessFold(measure)
  const pieces = measure.takas.length || measure.pieces
  return isPieceUnit(unit) && pieces ? toQty(pieces) : null
}

/** The metres in counted goods. They print beside the count, and enter no figure. */
export function metresOf(line: Count & Partial<Measure>): string | null {
  if (!isCounted(line.unit)) return null
  const { cut = null, fold = null, takas = [] } = line
  return lessFold({ pieces: piecesOf(line), cut, fold, takas })
}

/** The unit in which a line's cut and takas are given. */
export const lengthUnit = (unit: Unit): Unit => (isCounted(unit) ? 'm' : unit)

/** Why a quantity is not a count of its unit. Half a dozen is one, being six whole pieces. */
export function countFault({ qty, unit, pieces }: Count): Phrase | null {
  if (!isCounted(unit)) return null
  if (!exact(qty).times(piecesPer(unit)).isInteger())
    return unit === 'doz'
      ? say('Enter dozens that make whole pieces, like 2 or 2.5.')
      : say('This item is counted in {{unit}}. Enter a whole number.', { unit })
  return isPieceUnit(unit) && pieces && !exact(qty).eq(pieces)
    ? say('This item is counted in {{unit}}, so its quantity is its pieces: {{pieces}}.', {
        unit,
        pieces,
      })
    : null
}

/**
 * Refuses a part of a counted unit. Releases before 0.3 stored such quantities, so one that an edit
 * leaves as it was `saved` passes.
 */
export function assertCount(line: Count, field: string, saved?: Count | null): void {
  const fault = countFault(line)
  const isAsSaved = saved && countFault(saved) && exact(saved.qty).eq(line.qty)
  if (fault && !isAsSaved) throw invalid('notACount', fault, field)
}

/** An item's opening stock is a count too. */
export function assertOpeningCount(item: ItemInput, before: ItemInput | null): void {
  const countOf = ({ openingQty: qty, unit }: ItemInput): Count => ({ qty, unit })
  assertCount(countOf(item), 'openingQty', before && countOf(before))
}

interface GoodsLine {
  itemId: string
  qty: string
  pieces?: number | null
  takas?: string[]
}

/** `assertCount` for each of a document's lines. A service has no count, and nor has what `itemOf` leaves out. */
export function assertCounts<Line extends GoodsLine>(
  lines: Line[],
  itemOf: (line: Line) => (Pick<ItemInput, 'unit'> & { isService?: boolean }) | undefined,
  saved: (GoodsLine & Count)[] = [],
  at = 'lines',
): void {
  lines.forEach((line, index) => {
    const item = itemOf(line)
    if (!item || item.isService) return
    const count = { qty: line.qty, unit: item.unit, pieces: line.takas?.length || line.pieces }
    if (!countFault(count)) return
    const was = saved.find(({ itemId, qty }) => itemId === line.itemId && exact(qty).eq(line.qty))
    assertCount(count, `${at}.${index}.qty`, was)
  })
}
