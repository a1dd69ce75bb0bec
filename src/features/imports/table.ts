import {
  MAX_IMPORT_ROWS,
  type ImportPreview,
  type ImportRequest,
  type RowRemark,
} from '@textile/core/import'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { squashed, tidy } from './cells'
import { FileRow, type Importer } from './importer'
import { isCutShort, readSheets, tooManyRows, type Sheet } from './sheets'

type Fields = Importer['fields']

const HEADER_WITHIN = 30

/** A heading may carry its unit or a remark in brackets: "Rate (₹)". */
const spellings = (heading: string): string[] => [
  squashed(heading),
  squashed(heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, '')),
]

/** For each field, the columns that bear its likeliest heading. */
function matches(fields: Fields, header: string[]): Map<string, number[]> {
  const columns = header.map(spellings)
  const found = Object.entries(fields).map(([key, { title, also }]): [string, number[]] => {
    const byName = [title, ...also.split(',')]
      .map(squashed)
      .map((name) => columns.flatMap((spelt, index) => (spelt.includes(name) ? [index] : [])))
    return [key, byName.find((each) => each.length) ?? []]
  })
  return new Map(found.filter(([, each]) => each.length))
}

/** The row with the most known headings; failing that, the first of the fullest. */
function findHeader(
  sheets: Sheet[],
  fields: Fields,
): { sheet: Sheet; at: number; header: string[] } {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, HEADER_WITHIN).map((row, at) => {
      const header = row.map(tidy)
      const filled = header.filter(Boolean).length
      const known = matches(fields, header).size
      return { sheet, at, header, filled, score: known > 1 ? known * 100_000 : filled + known }
    }),
  )
  const [best] = candidates.sort((a, b) => b.score - a.score)
  if (!best?.filled) throw invalid('emptyFile', say('This file has no rows.'), 'file')
  return best
}

const isTotal = (first: string): boolean => /^(grand |sub ?-?)?totals? ?:?$/i.test(first)

interface Line {
  number: number
  cells: string[]
}

/** Rows are counted by their first value, so a file that is too long is refused before it is tidied. */
function linesBelow(sheet: Sheet, at: number, header: string[]): Line[] {
  const [firstHeading, headings] = [header.find(Boolean), header.join()]
  const lines = sheet.rows.flatMap((row, index) => {
    const first = tidy(row.find(tidy) ?? '')
    const repeatsHeadings = first === firstHeading && row.map(tidy).join() === headings
    return index <= at || !first || isTotal(first) || repeatsHeadings ? [] : [{ index, row }]
  })
  if (lines.length > MAX_IMPORT_ROWS || isCutShort(sheet)) throw tooManyRows()
  return lines.map(({ index, row }) => ({ number: index + 1, cells: row.map(tidy) }))
}

export interface Table extends Pick<ImportPreview, 'sheets' | 'sheet' | 'headings' | 'fields'> {
  rows: FileRow[]
  /** Faults of the file as a whole. While it has any, no row is read. */
  faults: RowRemark[]
}

export async function readTable(request: ImportRequest, fields: Fields): Promise<Table> {
  const sheets = await readSheets(
    Buffer.from(request.file, 'base64'),
    (readings) => findHeader(readings, fields).sheet,
  )
  const { sheet, at, header } = findHeader(
    sheets.filter(({ name }) => !request.sheet || name === request.sheet),
    fields,
  )
  const lines = linesBelow(sheet, at, header)

  const faults: RowRemark[] = []
  if (sheet.brokenRow)
    faults.push({
      row: sheet.brokenRow,
      phrase: say('A quotation mark in this row is not closed.'),
    })
  const found = matches(fields, header)
  const matched = Object.entries(fields).map(([key, { title, needed }]) => {
    const chosen = request.columns[key]
    const [column = null, twin] = chosen === undefined ? (found.get(key) ?? []) : [chosen]
    const about = { row: at + 1, heading: title }
    if (twin !== undefined)
      faults.push({
        ...about,
        phrase: say('Two columns have this heading. Choose one under Columns.'),
      })
    if (needed && column === null)
      faults.push({
        ...about,
        phrase: say('No column has this heading. Choose one under Columns.'),
      })
    return { key, title, column }
  })

  const rowOf = ({ number, cells }: Line): FileRow => {
    const cellOf = (title: string, column: number | null): { heading: string; value?: string } =>
      column === null
        ? { heading: title }
        : { heading: header[column] || title, value: cells[column] ?? '' }
    const row = new FileRow(
      number,
      Object.fromEntries(matched.map(({ key, title, column }) => [key, cellOf(title, column)])),
    )
    // In a text file an unquoted 1,23,456 pushes every later value under the wrong heading.
    if (!sheet.name && cells.slice(header.length).some(Boolean))
      row.fault(
        '',
        say(
          'This row has more values than there are headings. Put a value with commas in quotation marks.',
        ),
      )
    return row
  }
  return {
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    sheet: sheet.name,
    headings: header.map((title, column) => ({
      title,
      sample: lines.slice(0, 100).find(({ cells }) => cells[column])?.cells[column] ?? '',
    })),
    fields: matched,
    faults,
    rows: faults.length ? [] : lines.map(rowOf),
  }
}
