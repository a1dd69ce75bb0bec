import { execFile, type ExecFileException } from 'node:child_process'
import { promisify } from 'node:util'
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@textile/core/import'
import { say, type Phrase } from '@textile/core/phrase'
import { invalid, type Refusal } from '@textile/core/refusal'
import pLimit from 'p-limit'
import Papa from 'papaparse'
import { tooLarge } from '../../http/errors'
import { WORKBOOK_READER } from '../../paths'

export interface Sheet {
  name: string
  /** Every cell as text. A row's position is its number less one. */
  rows: string[][]
  /** A quote that never closes swallows the rows after it. */
  brokenRow?: number
}

const MEGABYTE = 1024 * 1024
const MOST = {
  /** Room for a title and totals around the most records allowed. */
  filledRows: MAX_IMPORT_ROWS + 100,
  /** And for an empty row after each. */
  rows: 2 * MAX_IMPORT_ROWS + 100,
  columns: 1000,
  cells: 2_000_000,
  characters: 20_000_000,
  bytes: 100 * MEGABYTE,
}
const READER = { heapMegabytes: 512, seconds: 60 }
const EXITS = { unreadable: 1, tooLarge: 20, tooManyRows: 21 }
const DELIMITERS = [',', ';', '\t', '|']
/** Enough of a text to hold its headings. */
const START_OF_TEXT = 50_000

const unreadable = (phrase: Phrase): Refusal => invalid('unreadableFile', phrase, 'file')

export const tooManyRows = (): Refusal =>
  tooLarge(
    say('A file can have {{rows}} rows at most. Split it.', { rows: MAX_IMPORT_ROWS }),
    'file',
  )

const holdsTooMuch = (): Refusal =>
  tooLarge(
    say(
      'A file can unpack to {{megabytes}} MB, {{cells}} cells and {{columns}} columns at most. Copy the list into a new workbook, or split it.',
      { megabytes: MOST.bytes / MEGABYTE, cells: MOST.cells, columns: MOST.columns },
    ),
    'file',
  )

const oneAtATime = pLimit(1)

interface TextForm {
  encoding: string
  delimiter?: string
}

async function runReader(bytes: Buffer, text?: TextForm): Promise<Sheet[]> {
  const task = JSON.stringify({ text, most: MOST, exits: EXITS })
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${READER.heapMegabytes}`, WORKBOOK_READER, task],
    { timeout: READER.seconds * 1000, killSignal: 'SIGKILL', maxBuffer: MOST.bytes },
  )
  // A reader that ends early is reported by its exit.
  reading.child.stdin?.on('error', () => undefined).end(bytes)
  const { stdout } = await reading.catch((error: ExecFileException) => {
    if (error.syscall) throw error
    if (error.code === EXITS.tooManyRows) throw tooManyRows()
    // Anything but a plain error is a limit: of the file, the heap or the time.
    if (error.code !== EXITS.unreadable) throw holdsTooMuch()
    throw unreadable(
      text
        ? say('This is neither a workbook nor UTF-8 text. Save it as Excel or as "CSV UTF-8".')
        : say('This workbook cannot be opened. It may be damaged or have a password.'),
    )
  })
  return JSON.parse(stdout) as Sheet[]
}

/** A title or `1,23,456` misleads a guess at a text's delimiter, so `likeliest` judges by the headings. */
export async function readSheets(
  bytes: Buffer,
  likeliest: (readings: Sheet[]) => Sheet,
): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_MEGABYTES * MEGABYTE) {
    const megabytes = MAX_IMPORT_MEGABYTES
    throw tooLarge(say('A file can be {{megabytes}} MB at most.', { megabytes }), 'file')
  }
  // A zip, Excel 97's container, or the HTML and XML that accounting programs save as ".xls".
  if (/^(504b0304|d0cf11e0|(efbbbf)?3c)/.test(bytes.toString('hex', 0, 4)))
    return oneAtATime(runReader, bytes)

  const encoding = bytes[0] === 0xff ? 'utf-16le' : 'utf-8'
  const start = new TextDecoder(encoding)
    .decode(bytes.subarray(0, START_OF_TEXT))
    .replace(/\r\n?/g, '\n')
  const readings: Sheet[] = DELIMITERS.map((delimiter) => ({
    name: '',
    rows: Papa.parse<string[]>(start, { delimiter }).data,
  }))
  const delimiter = DELIMITERS[readings.indexOf(likeliest(readings))]
  return oneAtATime(runReader, bytes, { encoding, delimiter })
}

export const isCutShort = ({ rows }: Sheet): boolean =>
  rows.length >= MOST.rows && rows.slice(-100).some((row) => row.some(Boolean))
