import type { ReportColumn } from '../report'
import {
  captionAt,
  cellText,
  isFigure,
  textLengths,
  type ReportSheet,
  type TableLine,
} from '../report-table'
import { factStrip, letterhead, notice } from './blocks'
import { html } from './html'
import { page } from './page'
import { table, type Column } from './table'

/** Characters across an A4 page in the table's usual type, upright and turned. */
const [UPRIGHT, TURNED] = [105, 155]
/** Longer text wraps. */
const WRAPS_AT = 22

export function reportHtml({
  title,
  firm,
  subtitle,
  figures,
  notes,
  columns,
  lines,
  translate,
}: ReportSheet): string {
  const lengths = textLengths(lines, columns, translate)
  const width = lengths.reduce(
    (sum, length) => sum + Math.min(Math.max(length, 6), WRAPS_AT) + 2,
    0,
  )
  const total = lines.find(({ kind }) => kind === 'total')
  const textOf = (line: TableLine, column: ReportColumn, index: number): string =>
    captionAt(line, column, index) ?? cellText(column, line.cells[column.key], translate)

  const printed = columns.map((column, index): Column<TableLine> => {
    const wraps = (lengths[index] ?? 0) > (index === 0 ? 16 : 18) && column.type !== 'moment'
    return {
      heading: translate(column.label),
      kind: isFigure(column) ? 'figure' : wraps ? 'wide' : 'short',
      cell: (line) =>
        line.kind === 'group'
          ? html`<div style="white-space: normal">${textOf(line, column, index)}</div>`
          : textOf(line, column, index),
      total: total && textOf(total, column, index),
    }
  })
  const rows = table(
    printed,
    lines.filter((line) => line !== total),
    {
      dense: width > TURNED * 0.9,
      // With very many columns the table shrinks, since what passes the page's edge is lost.
      scale: Math.min(1, (TURNED * 1.1) / width),
      rowStyle: ({ kind, cells }) =>
        kind === 'group' ? 'heading' : kind === 'subtotal' || cells.strong ? 'strong' : undefined,
    },
  )
  return page({
    title: `${title} · ${firm}`,
    landscape: width > UPRIGHT,
    sheets: [
      [
        letterhead(firm, { title, subtitle }),
        factStrip(
          figures.map(({ column, value }) => [
            translate(column.label),
            cellText(column, value, translate),
          ]),
        ),
        rows,
        notes.map((note) => notice(note)),
      ],
    ],
  })
}
