import { exact, sum, toQty } from './money'

export interface Measure {
  pieces: number | null
  cut: string | null
  fold: string | null
  takas: string[]
}

/** The length as folded, from the taka list or pieces × cut; null when the line has neither. */
export function foldedLength({ pieces, cut, takas }: Measure): string | null {
  if (takas.length) return toQty(sum(takas))
  return pieces && cut ? toQty(exact(cut).times(pieces)) : null
}

/** The quantity to bill, less fold; null when it has to be typed. */
export function measuredQty(measure: Measure): string | null {
  const folded = foldedLength(measure)
  return folded === null
    ? null
    : toQty(
        exact(folded)
          .times(measure.fold ?? 100)
          .div(100),
      )
}
