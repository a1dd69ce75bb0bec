import { constants, deflateRawSync } from 'node:zlib'
import * as XLSX from 'xlsx'

const SHEET = 'xl/worksheets/sheet1.xml'
const DEFLATED = 8

/** Blocks that are flushed this way can be joined and repeated, so the whole is never in memory. */
const block = (text) => deflateRawSync(text, { finishFlush: constants.Z_FULL_FLUSH })

/** A small workbook whose sheet is `xml`, over and over, for `megabytes`. Its zip claims `statedBytes`. */
export function swollenWorkbook(xml, megabytes, statedBytes = undefined) {
  const [start, end] = ['<worksheet><sheetData>', '</sheetData></worksheet>']
  const megabyte = xml.repeat(2 ** 20 / xml.length)
  const packed = [block(start), ...Array(megabytes).fill(block(megabyte)), deflateRawSync(end)]
  const size = statedBytes ?? start.length + megabytes * megabyte.length + end.length

  const plain = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['Name']]))
  const files = XLSX.CFB.read(XLSX.write(plain, { type: 'buffer' }), { type: 'buffer' })
  XLSX.CFB.utils.cfb_add(files, `/${SHEET}`, Buffer.concat(packed))
  const zip = XLSX.CFB.write(files, { fileType: 'zip', type: 'buffer' })

  // The sheet went in as it stood. Its header, and its entry in the directory, now say that it is packed.
  const [header, entry] = [zip.indexOf(SHEET) - 30, zip.lastIndexOf(SHEET) - 46]
  for (const method of [header + 8, entry + 10]) {
    zip.writeUInt16LE(DEFLATED, method)
    zip.writeUInt32LE(size, method + 14)
  }
  return zip
}
