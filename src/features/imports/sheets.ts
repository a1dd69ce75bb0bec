import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@textile/core/import'
import { say, type Phrase } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import Papa from 'papaparse'
import * as XLSX from 'xlsx'

export interface Sheet {
  name: string
  /** Every cell as text. A row's position is its number less one. */
  rows: string[][]
  /** A quote that never closes swallows the rows after it. */
  brokenRow?: number
}

/** Room for a title, totals and empty rows around the most records allowed. */
const ROWS_READ = 2 * MAX_IMPORT_ROWS + 100
const DELIMITERS = [',', ';', '\t', '|']

const unreadable = (phrase: Phrase): Refusal => invalid('unreadableFile', phrase, 'file')

export function tooManyRows(): Refusal {
  const phrase = say('A file can have {{rows}} rows at most. Split it.', { rows: MAX_IMPORT_ROWS })
  return new Refusal(413, 'tooLarge', phrase, { field: 'file' })
}

/** What the cell means, not how it is shown: a display may round, and may put the month first. */
function textOf(cell: XLSX.CellObject | undefined, date1904: boolean): string {
  if (typeof cell?.v !== 'number' || cell.t === 'e') return String(cell?.w ?? cell?.v ?? '')
  const [format, shown] = [String(cell.z ?? ''), cell.w ?? '']
  if (XLSX.SSF.is_date(format)) return XLSX.SSF.format('yyyy-mm-dd', cell.v, { date1904 })
  // A spreadsheet holds 15 digits. What lies beyond is the noise of binary arithmetic.
  const figure = (value: number): string => String(Number(value.toPrecision(15)))
  if (shown.endsWith('%')) return `${figure(cell.v * 100)}%`
  if (/^0\d+$/.test(shown)) return shown
  // Tally keeps the side in the number format.
  const side = /[DC]r\.?\s*$/i.exec(shown)?.[0]
  return side ? `${figure(Math.abs(cell.v))} ${side}` : figure(cell.v)
}

function workbookSheets(bytes: Buffer): Sheet[] {
  const book = XLSX.read(bytes, { dense: true, cellNF: true, raw: true, sheetRows: ROWS_READ })
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false
  return book.SheetNames.map((name) => ({
    name,
    rows: Array.from(book.Sheets[name]?.['!data'] ?? [], (row: XLSX.CellObject[] | undefined) =>
      Array.from(row ?? [], (cell) => textOf(cell, date1904)),
    ),
  }))
}

/** One reading for each delimiter. A title or `1,23,456` misleads a guess, so the headings decide. */
function textSheets(bytes: Buffer): Sheet[] {
  const encoding = bytes[0] === 0xff ? 'utf-16le' : 'utf-8'
  const text = new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n')
  return DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_READ })
    return { name: '', rows: data, brokenRow: errors[0] && (errors[0].row ?? 0) + 1 }
  })
}

export function readSheets(bytes: Buffer): Sheet[] {
  if (bytes.length > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    const phrase = say('A file can be {{megabytes}} MB at most.', {
      megabytes: MAX_IMPORT_MEGABYTES,
    })
    throw new Refusal(413, 'tooLarge', phrase, { field: 'file' })
  }
  // A zip, Excel 97's container, or the HTML and XML that accounting programs save as ".xls".
  const isWorkbook = /^(504b0304|d0cf11e0|(efbbbf)?3c)/.test(bytes.toString('hex', 0, 4))
  try {
    return isWorkbook ? workbookSheets(bytes) : textSheets(bytes)
  } catch {
    throw unreadable(
      isWorkbook
        ? say('This workbook cannot be opened. It may be damaged or have a password.')
        : say('This is neither a workbook nor UTF-8 text. Save it as Excel or as "CSV UTF-8".'),
    )
  }
}

export const isCutShort = ({ rows }: Sheet): boolean =>
  rows.length >= ROWS_READ && rows.slice(-100).some((row) => row.some(Boolean))
