import { expect } from 'vitest'
import { paise, sumsOf } from './model/arithmetic'
import { signOf } from './model/invoices'
import { registrationOf } from './model/tax'

const FIGURES = { txval: 'assessable', camt: 'cgst', samt: 'sgst', iamt: 'igst' }

/** An inter-state bill to a consumer is reported on its own above ₹1,00,000. */
const LARGE_BILL = 10_000_000n

/** Where a line goes: its table, and its number, or its place of supply in a table of totals. */
function placeOf(book, document, line) {
  const party = book.get(document.body.partyId).body
  const { terms, figures } = book.get(document.body.againstId ?? document.id)
  const registration = registrationOf(party)
  const [isNote, { number }] = [document.type !== 'invoice', document]
  if (line.gstRate === '0' && !['sez', 'overseas'].includes(registration)) return 'nil'
  if (party.gstin) return `${isNote ? 'cdnr' : 'b2b'} ${party.gstin} ${number} ${line.gstRate}`
  const table = registration === 'overseas' ? 'exp' : 'b2cl'
  if (table === 'exp' || (terms.isInterState && figures.total > LARGE_BILL))
    return `${isNote ? 'cdnur' : table} ${number} ${line.gstRate}`
  return `b2cs ${terms.place} ${line.gstRate}`
}

function wantedIn(book, sales) {
  return sales.flatMap((document) =>
    document.figures.lines.flatMap((line) => {
      const figures = { ...line, assessable: line.taxable + line.freight }
      return [placeOf(book, document, line), 'hsn'].flatMap((place) =>
        Object.entries(FIGURES).map(([key, name]) => [
          `${place} ${key}`,
          figures[name] * signOf(document),
        ]),
      )
    }),
  )
}

function foundIn({ b2b = [], cdnr = [], b2cl = [], exp = [], cdnur = [], b2cs = [], nil, hsn }) {
  const cells = (place, row, sign = 1n) =>
    Object.keys(FIGURES).map((key) => [`${place} ${key}`, paise(row[key]) * sign])
  const documents = (table, list) =>
    list.flatMap(({ inum, nt_num, ntty, itms }) =>
      itms
        .map((item) => item.itm_det ?? item)
        .flatMap((row) =>
          cells(`${table} ${inum ?? nt_num} ${row.rt}`, row, ntty === 'C' ? -1n : 1n),
        ),
    )
  return [
    ...b2b.flatMap(({ ctin, inv }) => documents(`b2b ${ctin}`, inv)),
    ...cdnr.flatMap(({ ctin, nt }) => documents(`cdnr ${ctin}`, nt)),
    ...b2cl.flatMap(({ inv }) => documents('b2cl', inv)),
    ...exp.flatMap(({ inv }) => documents('exp', inv)),
    ...documents('cdnur', cdnur),
    ...b2cs.flatMap((row) => cells(`b2cs ${row.pos} ${row.rt}`, row)),
    ...(nil?.inv ?? []).flatMap((row) => cells('nil', { txval: row.nil_amt })),
    ...Object.values(hsn ?? {}).flatMap((rows) => rows.flatMap((row) => cells('hsn', row))),
  ]
}

export async function compareGstr1({ book, owner, at }, month) {
  const file = await owner.get(at(`returns/gstr1?period=${month.slice(5)}${month.slice(0, 4)}`))
  const issued = book
    .all('invoices')
    .filter(({ number, date, body }) => number && body.kind === 'sale' && date.startsWith(month))
  const sales = issued.filter(({ status }) => status === 'posted')
  expect(sumsOf(foundIn(file)), `GSTR-1 of ${month}`).toEqual(sumsOf(wantedIn(book, sales)))

  // Nature 9 is the challans.
  const runs = (file.doc_issue?.doc_det ?? []).flatMap((of) => (of.doc_num === 9 ? [] : of.docs))
  const count = (key) => runs.reduce((sum, run) => sum + run[key], 0)
  expect([count('totnum'), count('net_issue')]).toEqual([issued.length, sales.length])
}
