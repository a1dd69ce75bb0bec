// A process of its own, since a small file can be made to take any amount of memory or time.
// It reads a workbook, or text of the given form, from its input, and prints the sheets as JSON.
import { buffer } from 'node:stream/consumers'
import { inflateRawSync } from 'node:zlib'

const { text, most, exits } = JSON.parse(process.argv[2])
const left = { ...most }

function spend(what, amount) {
  left[what] -= amount
  if (left[what] < 0) process.exit(exits.tooLarge)
}

function checkRows(filledRows) {
  if (filledRows > most.filledRows) process.exit(exits.tooManyRows)
}

/** Counting a sheet's values takes a small part of the time and memory that parsing them would. */
function skim(xml) {
  let [cells, filledRows, isFilled] = [0, 0, false]
  for (const [, endsRow] of xml.matchAll(/<\/(?:(row)|(?<!>..)[vt])>/g)) {
    if (!endsRow && !isFilled) checkRows(++filledRows)
    if (!endsRow && ++cells > most.cells) process.exit(exits.tooLarge)
    isFilled = !endsRow
  }
}

/** In the shape in which SheetJS calls zlib. A zip's own word on its size is not trusted. */
class InflateRaw {
  _processChunk(packed) {
    try {
      const unpacked = inflateRawSync(packed, { info: true, maxOutputLength: left.bytes + 1 })
      spend('bytes', unpacked.buffer.length)
      skim(unpacked.buffer.toString('latin1'))
      this.bytesRead = unpacked.engine.bytesWritten
      return unpacked.buffer
    } catch (error) {
      if (error.code === 'ERR_BUFFER_TOO_LARGE') process.exit(exits.tooLarge)
      throw error
    }
  }
}

function counted(cells) {
  const row = cells.slice(0, cells.findLastIndex(Boolean) + 1)
  if (row.length > most.columns) process.exit(exits.tooLarge)
  spend('cells', row.length)
  for (const cell of row) spend('characters', cell.length)
  return row
}

/** What the cell means, not how it is shown: a display may round, and may put the month first. */
function textOf(cell, date1904, SSF) {
  if (typeof cell?.v !== 'number' || cell.t === 'e') return String(cell?.w ?? cell?.v ?? '')
  const [format, shown] = [String(cell.z ?? ''), cell.w ?? '']
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 })
  // A spreadsheet holds 15 digits. What lies beyond is the noise of binary arithmetic.
  const figure = (value) => String(Number(value.toPrecision(15)))
  if (shown.endsWith('%')) return `${figure(cell.v * 100)}%`
  if (/^0\d+$/.test(shown)) return shown
  // Tally keeps the side in the number format.
  const side = /[DC]r\.?\s*$/i.exec(shown)?.[0]
  return side ? `${figure(Math.abs(cell.v))} ${side}` : figure(cell.v)
}

async function workbookSheets(bytes) {
  const { CFB, SSF, read } = await import('xlsx')
  CFB.utils.use_zlib({ InflateRaw })
  const book = read(bytes, { dense: true, cellNF: true, raw: true, sheetRows: most.rows })
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false
  return book.SheetNames.map((name) => {
    const rows = book.Sheets[name]?.['!data'] ?? []
    spend('cells', rows.length)
    return {
      name,
      rows: Array.from(rows, (row) =>
        counted(Array.from(row ?? [], (cell) => textOf(cell, date1904, SSF))),
      ),
    }
  })
}

async function textSheets(bytes) {
  const { default: Papa } = await import('papaparse')
  const { encoding, delimiter } = text
  const lines = new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n')
  const { data, errors } = Papa.parse(lines, { delimiter, preview: most.rows })
  const rows = data.map(counted)
  checkRows(rows.filter((row) => row.length).length)
  return [{ name: '', rows, brokenRow: errors[0] && (errors[0].row ?? 0) + 1 }]
}

const sheets = await (text ? textSheets : workbookSheets)(await buffer(process.stdin))
process.stdout.write(JSON.stringify(sheets))
