import { CFB, read, utils } from 'xlsx'
import { say } from './phrase'
import { invalid } from './refusal'

/** Signed QRs are ASCII, so nothing that matters is lost, whatever the file's encoding. UTF-16 adds only zeros. */
function ascii(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) =>
    byte === 0 ? '' : String.fromCharCode(byte >= 32 && byte < 127 ? byte : 32),
  ).join('')
}

function unzipped(bytes: Uint8Array): { name: string; content?: ArrayLike<number> }[] {
  try {
    return CFB.read(bytes, { type: 'array' }).FileIndex
  } catch {
    throw invalid('unreadable', say('This zip file cannot be opened. Download it again.'))
  }
}

/** A download's files: itself, or those in it if it is a zip other than a workbook. */
function filesIn(bytes: Uint8Array): Uint8Array[] {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b) return [bytes]
  const members = unzipped(bytes)
  if (members.some(({ name }) => name === '[Content_Types].xml')) return [bytes]
  return members.flatMap(({ content }) => (content?.length ? Uint8Array.from(content) : []))
}

/** The website's Excel result has several layouts. These are its headings, in letters only. */
const COLUMNS = {
  SignedQRCode: /^signedqr/,
  AckNo: /^ack(nowledge?ment)?n(o|umber)$/,
  Status: /^(irn)?status$/,
  EwbNo: /^(ewb|ewaybill)n(o|umber)/,
}

/** Each row under a heading of signed QRs, as the reply that the signed JSON would hold. */
function repliesIn(rows: unknown[][]): object[] {
  const columnOf = (row: unknown[], heading: RegExp): number =>
    row.findIndex((cell) =>
      heading.test(
        String(cell)
          .toLowerCase()
          .replace(/[^a-z]/g, ''),
      ),
    )
  const top = rows.findIndex((row) => columnOf(row, COLUMNS.SignedQRCode) >= 0)
  const headings = rows[top]
  if (!headings) return []
  return rows.slice(top + 1).map((row) =>
    Object.fromEntries(
      Object.entries(COLUMNS).map(([name, heading]) => [
        name,
        // Braces would end the reply early for the server, which looks for it in any text.
        String(row[columnOf(headings, heading)] ?? '')
          .replace(/[{}]/g, '')
          .trim(),
      ]),
    ),
  )
}

function sheetReplies(file: Uint8Array): object[] {
  try {
    // Raw, so that a number that a spreadsheet wrote as 1.6E+14 is not taken for a whole one.
    return Object.values(read(file, { type: 'array', raw: true, dense: true }).Sheets).flatMap(
      (sheet) => repliesIn(utils.sheet_to_json(sheet, { header: 1, defval: '' })),
    )
  } catch {
    return []
  }
}

/** The text of a result from the portal: JSON or a spreadsheet, zipped or not. */
export function downloadText(bytes: Uint8Array): string {
  return filesIn(bytes)
    .map((file) => {
      const text = ascii(file)
      const replies = /^\s*[[{]/.test(text) ? [] : sheetReplies(file)
      return replies.length ? JSON.stringify(replies) : text
    })
    .join('\n')
}

/** The certificates and public keys in a download from a portal, in PEM. */
export function downloadKeys(bytes: Uint8Array): string[] {
  return filesIn(bytes).flatMap((file) => {
    // A binary certificate starts as a long DER sequence.
    if (file[0] === 0x30 && file[1] === 0x82) {
      const body = btoa(Array.from(file, (byte) => String.fromCharCode(byte)).join(''))
      return `-----BEGIN CERTIFICATE-----\n${body}\n-----END CERTIFICATE-----`
    }
    return ascii(file).match(/-----BEGIN (CERTIFICATE|PUBLIC KEY)-----[^-]+-----END \1-----/g) ?? []
  })
}
