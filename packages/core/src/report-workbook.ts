import { utils, write, type CellObject, type WorkBook } from 'xlsx'
import { daysBetween, indianClock } from './dates'
import { exact } from './money'
import type { ColumnType, ReportColumn } from './report'
import {
  captionAt,
  cellText,
  isFigure,
  textLengths,
  type ReportSheet,
  type Translate,
} from './report-table'

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

const MAX_CELL_TEXT = 32_767
const DATE_FORMATS: Partial<Record<ColumnType, string>> = {
  date: 'dd-mmm-yyyy',
  month: 'mmm yyyy',
  moment: 'dd-mmm-yyyy hh:mm',
}
const DECIMALS: Partial<Record<ColumnType, string>> = {
  amount: '.00',
  qty: '.000',
  rate: '.00#',
  percent: '.00"%"',
}

export function workbookBytes(book: WorkBook): Uint8Array {
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', compression: true }))
}

/** Excel counts days from 30 December 1899, and knows no zones. */
function serialOf(type: ColumnType, value: string): number {
  const clock = type === 'moment' ? indianClock(value) : `${value}T00:00:00`
  return daysBetween('1899-12-30', `${clock}Z`)
}

/** Excel groups by thousands, so the commas of lakhs and crores are written into each cell's format. */
function figureFormat({ type, drCr }: ReportColumn, value: string): string {
  const digits = exact(value).abs().trunc().toFixed().length
  const whole = digits > 5 ? `${'##\\,'.repeat(Math.floor(digits / 2) - 1)}##0` : '#,##0'
  const format = whole + (DECIMALS[type] ?? '')
  return drCr ? `${format}" Dr";${format}" Cr";${format}` : format
}

/** A text cell is never a formula, whatever it begins with. */
const textCell = (text: string): CellObject => ({ t: 's', v: text.slice(0, MAX_CELL_TEXT) })

function cellOf(column: ReportColumn, value: unknown, translate: Translate): CellObject | null {
  if (value === null || value === undefined || value === '') return null
  if (isFigure(column)) return { t: 'n', v: Number(value), z: figureFormat(column, String(value)) }
  const format = DATE_FORMATS[column.type]
  return format
    ? { t: 'n', v: serialOf(column.type, String(value)), z: format }
    : textCell(cellText(column, value, translate))
}

export function reportWorkbook({
  title,
  firm,
  subtitle,
  figures,
  notes,
  columns,
  lines,
  translate,
}: ReportSheet): Uint8Array {
  const headings = columns.map(({ label }) => translate(label))
  const sheet = utils.aoa_to_sheet(
    [
      ...[title, firm, subtitle].map((text) => [textCell(text)]),
      [],
      headings.map(textCell),
      ...lines.map((line) =>
        columns.map((column, index) => {
          const caption = captionAt(line, column, index)
          return caption ? textCell(caption) : cellOf(column, line.cells[column.key], translate)
        }),
      ),
      [],
      ...figures.map(({ column, value }) => [
        textCell(translate(column.label)),
        cellOf(column, value, translate),
      ]),
      ...notes.map((note) => [textCell(note)]),
    ],
    { dense: true },
  )
  sheet['!cols'] = textLengths(lines, columns, translate).map((length, index) => ({
    wch: Math.min(60, Math.max(length + 2, headings[index]?.length ?? 0, 10) + 2),
  }))
  return workbookBytes(utils.book_new(sheet, 'Report'))
}
