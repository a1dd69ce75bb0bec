import { formatDay, formatMoment, formatMonth } from './dates'
import { exact, formatAmount, formatQty, formatRate } from './money'
import { label } from './phrase'
import { isTotalled, type Report, type ReportColumn, type ReportRow } from './report'

/** Translates text of ours. */
export type Translate = (text: string) => string

/** One line of a report as the screen, the workbook and the PDF all lay it out. */
export interface TableLine {
  kind: 'row' | 'group' | 'subtotal' | 'total'
  /** In place of the first cell. */
  caption?: string
  cells: ReportRow
}

/** A finished report, for a file. */
export interface ReportSheet {
  title: string
  firm: string
  /** The period and the filters. */
  subtitle: string
  figures: { column: ReportColumn; value: unknown }[]
  notes: string[]
  columns: ReportColumn[]
  lines: TableLine[]
  translate: Translate
}

export const isFigure = ({ type }: ReportColumn): boolean =>
  ['count', 'amount', 'qty', 'rate', 'percent'].includes(type)

/** The chosen columns, else the usual ones. The first names the row, so the company comes second. */
export function shownColumns(columns: ReportColumn[], chosen: string[] | null): ReportColumn[] {
  const company = columns.filter(({ key }) => key === 'company')
  const own = columns.filter((column) => !company.includes(column))
  const picked = own.filter(({ key }) => chosen?.includes(key))
  const shown = picked.length ? picked : own.filter(({ optional }) => !optional)
  return [...shown.slice(0, 1), ...company, ...shown.slice(1)]
}

export function cellText(
  { type, drCr }: ReportColumn,
  value: unknown,
  translate: Translate,
): string {
  if (value === null || value === undefined || value === '') return ''
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value)
  switch (type) {
    case 'text':
      return text
    case 'label':
      return translate(text)
    case 'date':
      return formatDay(text)
    case 'month':
      return formatMonth(text)
    case 'moment':
      return formatMoment(text)
    case 'count':
    case 'qty':
      return formatQty(text)
    case 'rate':
      return formatRate(text)
    case 'percent':
      return `${formatQty(text)}%`
    case 'amount': {
      const amount = exact(text)
      if (!drCr || amount.isZero()) return formatAmount(amount)
      return `${formatAmount(amount.abs())} ${amount.gt(0) ? 'Dr' : 'Cr'}`
    }
  }
}

/** The rows so far, under their groups' headings. A group's subtotal follows once all of it has come. */
export function tableLines(
  pages: Report[],
  groupBy: string | null,
  translate: Translate,
): TableLine[] {
  const rows = pages.flatMap((page) => page.rows)
  const column = pages[0]?.subtotals && pages[0].columns.find(({ key }) => key === groupBy)
  if (!column) return rows.map((cells) => ({ kind: 'row', cells }))

  const subtotals = new Map(pages.flatMap((page) => Object.entries(page.subtotals ?? {})))
  const groupOf = (row: ReportRow | undefined): string | undefined =>
    row && String(row[column.key] ?? '')
  const hasTotals = pages[0]?.columns.some(isTotalled)
  return rows.flatMap((cells, index) => {
    const [group = '', next] = [groupOf(cells), groupOf(rows[index + 1])]
    const lines: TableLine[] = [{ kind: 'row', cells }]
    if (group !== groupOf(rows[index - 1]))
      lines.unshift({
        kind: 'group',
        caption: cellText(column, group, translate) || translate(label('None')),
        cells: {},
      })
    if (hasTotals && group !== next && (next !== undefined || !pages.at(-1)?.next))
      lines.push({
        kind: 'subtotal',
        caption: translate(label('Subtotal')),
        cells: subtotals.get(group) ?? {},
      })
    return lines
  })
}

/** Over every page. There is none if no column shown has a total. */
export function totalLine(
  { totals }: Report,
  columns: ReportColumn[],
  translate: Translate,
): TableLine | null {
  if (!columns.some(({ key }) => key in totals)) return null
  return { kind: 'total', caption: translate(label('Total')), cells: totals }
}

/** A line's caption takes the first cell, unless a figure stands there. */
export const captionAt = (
  line: TableLine,
  column: ReportColumn,
  index: number,
): string | undefined =>
  index === 0 && line.cells[column.key] === undefined ? line.caption : undefined

export function lineTexts(
  line: TableLine,
  columns: ReportColumn[],
  translate: Translate,
): string[] {
  return columns.map(
    (column, index) =>
      captionAt(line, column, index) ?? cellText(column, line.cells[column.key], translate),
  )
}

const SAMPLE_LINES = 300

/** How many characters each column's cells need, going by the first lines and the last. */
export function textLengths(
  lines: TableLine[],
  columns: ReportColumn[],
  translate: Translate,
): number[] {
  const sample = [...lines.slice(0, SAMPLE_LINES), ...lines.slice(-1)]
    .filter(({ kind }) => kind !== 'group')
    .map((line) => lineTexts(line, columns, translate))
  return columns.map((_, index) => Math.max(0, ...sample.map((texts) => texts[index]?.length ?? 0)))
}
