import { metresOf, piecesOf, type Count, type Measure } from '../measure'
import { formatQty, plain, sum } from '../money'
import type { Column } from './table'

/** Pieces, cut and fold, and the metres in counted goods. A column that no line uses is left out. */
export function measureColumns<Line extends Count & Partial<Measure> & { isService?: boolean }>(
  lines: Line[],
): Column<Line>[] {
  const isMeasured = lines.some(({ pieces, cut }) => pieces || cut)
  const pieces = (line: Line): number | null =>
    isMeasured && !line.isService ? piecesOf(line) : null
  const shown = (figure: string | number | null | undefined): string =>
    figure ? formatQty(figure) : ''
  const columns: Column<Line>[] = [
    {
      heading: 'Pcs',
      cell: (line) => shown(pieces(line)),
      total: formatQty(sum(lines.map(pieces))),
    },
    { heading: 'Cut', cell: ({ cut }) => shown(cut) },
    { heading: 'Fold', cell: ({ fold }) => fold && `L${plain(fold)}` },
    {
      heading: 'Metres',
      cell: (line) => shown(metresOf(line)),
      // Beside cloth that is billed by the metre, it would read as the whole bill's.
      total: lines.some(({ unit }) => unit === 'm') ? '' : formatQty(sum(lines.map(metresOf))),
    },
  ]
  return columns.map((column) => ({ ...column, kind: 'figure', optional: true }))
}
