import type { ReportColumn } from '@textile/core/report'
import { isFigure, textLengths, type TableLine } from '@textile/core/report-table'
import { t } from '@/lib/i18n'

/** In points: a digit of the table's type, a cell's padding, and the widest that text grows before it wraps. */
const [DIGIT, PADDING, WIDEST] = [7.3, 18, 190]
const PINNED_SHARE = 0.36
const NARROW = 600

export interface Layout {
  /** The columns of the cell that stays in view, from its top. */
  pinned: number[]
  /** The other columns, from the left. */
  others: number[]
  /** The pinned cell's, and then each other column's. */
  widths: number[]
}

const total = (widths: number[]): number => widths.reduce((sum, width) => sum + width, 0)

/** On a phone a row's name shares the first cell with its number or date, and its figure stands next. */
function forPhone(columns: ReportColumn[], groupBy?: string): Omit<Layout, 'widths'> {
  const [first, second] = columns as [ReportColumn, ReportColumn?]
  const isReference = first.type === 'date' || ['number', 'bill'].includes(first.key)
  const name =
    second && second.key !== groupBy && ['text', 'label'].includes(second.type)
      ? 1
      : columns.findIndex(({ key }) => isReference && key === 'party' && key !== groupBy)
  const pinned = name < 0 || isFigure(first) ? [0] : isReference ? [name, 0] : [0, name]
  const others = [...columns.keys()].filter((index) => !pinned.includes(index))
  const figure = others.findIndex(
    (index) => isFigure(columns[index] as ReportColumn) && columns[index]?.type !== 'count',
  )
  // A log's row is about what happened, not how much.
  if (figure > 1 && first.type !== 'moment') others.unshift(...others.splice(figure, 1))
  return { pinned, others }
}

/** Names wrap to let more columns in, and the edge falls between two, since half a figure reads as a wrong one. */
function fitted([name = 0, ...rest]: number[], room: number, wraps: boolean): number[] {
  const least = wraps ? Math.min(name, room * PINNED_SHARE) : name
  const count = rest.filter((_, index) => least + total(rest.slice(0, index + 1)) <= room).length
  const inView = rest.slice(0, count)
  const seen = [count ? Math.min(name, room - total(inView)) : least, ...inView]
  const stretch = count || !rest.length ? room / total(seen) : 1
  return [...seen.map((width) => width * stretch), ...rest.slice(count)]
}

/** Columns as wide as their text, stretched to fill the screen. */
export function layOut(
  columns: ReportColumn[],
  lines: TableLine[],
  { room, scale, groupBy }: { room: number; scale: number; groupBy?: string },
): Layout {
  const wanted = textLengths(lines, columns, t).map((length, index) => {
    const column = columns[index] as ReportColumn
    const heading = t(column.label)
    const longestWord = Math.max(
      ...heading.split(' ').map((word) => word.length),
      heading.length / 2,
    )
    const width = Math.max(length, longestWord + 2) * DIGIT * scale + PADDING
    return isFigure(column) ? width : Math.min(width, Math.max(WIDEST * scale, room / 3))
  })
  const { pinned, others } =
    room < NARROW && total(wanted) > room
      ? forPhone(columns, groupBy)
      : { pinned: [0], others: [...columns.keys()].slice(1) }
  const widthOf = (index: number): number => wanted[index] ?? 0
  const widths = [Math.max(...pinned.map(widthOf)) + 8, ...others.map(widthOf)]
  return { pinned, others, widths: fitted(widths, room, !columns.slice(0, 1).some(isFigure)) }
}
