import { utils } from 'xlsx'
import { formatDay } from './dates'
import type { Gstr1, NilSupply, PortalHsn, RatedValue } from './gst-return'
import { sum } from './money'
import { workbookBytes } from './report-workbook'
import { STATES } from './states'

type Cell = string | number | null

const SUPPLY_TYPES = {
  R: 'Regular B2B',
  SEWP: 'SEZ supplies with payment',
  SEWOP: 'SEZ supplies without payment',
}
const UNITS: Record<string, string> = {
  MTR: 'MTR-METERS',
  KGS: 'KGS-KILOGRAMS',
  PCS: 'PCS-PIECES',
  YDS: 'YDS-YARDS',
  SET: 'SET-SETS',
  PRS: 'PRS-PAIRS',
  DOZ: 'DOZ-DOZENS',
  BOX: 'BOX-BOX',
  NOS: 'NOS-NUMBERS',
  ROL: 'ROL-ROLLS',
  BAL: 'BAL-BALE',
  NA: 'NA',
}
const NIL_SUPPLIES: Record<NilSupply, string> = {
  INTRB2B: 'Inter-State supplies to registered persons',
  INTRAB2B: 'Intra-State supplies to registered persons',
  INTRB2C: 'Inter-State supplies to unregistered persons',
  INTRAB2C: 'Intra-State supplies to unregistered persons',
}

const BUYER = ['GSTIN/UIN of Recipient', 'Receiver Name']
const BILL = ['Invoice Number', 'Invoice date', 'Invoice Value']
const NOTE = ['Note Number', 'Note Date', 'Note Type', 'Place Of Supply']
const RATED = ['Rate', 'Taxable Value', 'Cess Amount']
const [PLACE, APPLICABLE, OPERATOR] = [
  'Place Of Supply',
  'Applicable % of Tax Rate',
  'E-Commerce GSTIN',
]
const HSN = [
  'HSN',
  'Description',
  'UQC',
  'Total Quantity',
  'Total Value',
  'Rate',
  'Taxable Value',
  'Integrated Tax Amount',
  'Central Tax Amount',
  'State/UT Tax Amount',
  'Cess Amount',
]

/** The tool wants its dates as text: 04-Jul-2026. */
const dateText = (date: string): string =>
  formatDay(date.split('-').reverse().join('-')).replaceAll(' ', '-').padStart(11, '0')
const place = (code: string | undefined): Cell => (code ? `${code}-${STATES[code]}` : null)
const rated = ({ rt, txval, csamt }: RatedValue): Cell[] => [rt, txval, csamt]

const hsnRows = (codes: PortalHsn[] = []): Cell[][] =>
  codes.map(({ hsn_sc, user_desc, uqc, qty, rt, txval, iamt, camt, samt, csamt }) => [
    hsn_sc,
    user_desc,
    UNITS[uqc] ?? uqc,
    qty,
    sum([txval, iamt, camt, samt]).toNumber(),
    rt,
    txval,
    iamt,
    camt,
    samt,
    csamt,
  ])

/** Each sheet's header row, then its data. They are made from the upload file, so the two cannot differ. */
function sheetsOf(file: Gstr1, buyers: Record<string, string>): Record<string, Cell[][]> {
  const {
    b2b = [],
    b2cl = [],
    b2cs = [],
    cdnr = [],
    cdnur = [],
    exp = [],
    nil,
    hsn,
    doc_issue,
  } = file
  return {
    'b2b,sez,de': [
      [...BUYER, ...BILL, PLACE, 'Reverse Charge', APPLICABLE, 'Invoice Type', OPERATOR, ...RATED],
      ...b2b.flatMap(({ ctin, inv }) =>
        inv.flatMap(({ inum, idt, val, pos, rchrg, inv_typ, itms }) =>
          itms.map(({ itm_det }) => [
            ctin,
            buyers[ctin] ?? null,
            inum,
            dateText(idt),
            val,
            place(pos),
            rchrg,
            null,
            SUPPLY_TYPES[inv_typ],
            null,
            ...rated(itm_det),
          ]),
        ),
      ),
    ],
    b2cl: [
      [...BILL, PLACE, APPLICABLE, ...RATED, OPERATOR],
      ...b2cl.flatMap(({ pos, inv }) =>
        inv.flatMap(({ inum, idt, val, itms }) =>
          itms.map(({ itm_det }) => [
            inum,
            dateText(idt),
            val,
            place(pos),
            null,
            ...rated(itm_det),
          ]),
        ),
      ),
    ],
    b2cs: [
      ['Type', PLACE, 'Rate', APPLICABLE, ...RATED.slice(1), OPERATOR],
      ...b2cs.map(({ typ, pos, rt, txval, csamt }) => [typ, place(pos), rt, null, txval, csamt]),
    ],
    cdnr: [
      [...BUYER, ...NOTE, 'Reverse Charge', 'Note Supply Type', 'Note Value', APPLICABLE, ...RATED],
      ...cdnr.flatMap(({ ctin, nt }) =>
        nt.flatMap(({ nt_num, nt_dt, ntty, pos, rchrg, inv_typ, val, itms }) =>
          itms.map(({ itm_det }) => [
            ctin,
            buyers[ctin] ?? null,
            nt_num,
            dateText(nt_dt),
            ntty,
            place(pos),
            rchrg,
            SUPPLY_TYPES[inv_typ],
            val,
            null,
            ...rated(itm_det),
          ]),
        ),
      ),
    ],
    cdnur: [
      ['UR Type', ...NOTE, 'Note Value', APPLICABLE, ...RATED],
      ...cdnur.flatMap(({ typ, nt_num, nt_dt, ntty, pos, val, itms }) =>
        itms.map(({ itm_det }) => [
          typ,
          nt_num,
          dateText(nt_dt),
          ntty,
          place(pos),
          val,
          null,
          ...rated(itm_det),
        ]),
      ),
    ],
    exp: [
      ['Export Type', ...BILL, 'Port Code', 'Shipping Bill Number', 'Shipping Bill Date', ...RATED],
      ...exp.flatMap(({ exp_typ, inv }) =>
        inv.flatMap(({ inum, idt, val, itms }) =>
          itms.map((item) => [exp_typ, inum, dateText(idt), val, null, null, null, ...rated(item)]),
        ),
      ),
    ],
    exemp: [
      [
        'Description',
        'Nil Rated Supplies',
        'Exempted(other than nil rated/non GST supply)',
        'Non-GST Supplies',
      ],
      ...(nil?.inv ?? []).map((row) => [
        NIL_SUPPLIES[row.sply_ty],
        row.nil_amt,
        row.expt_amt,
        row.ngsup_amt,
      ]),
    ],
    ...(hsn?.data
      ? { hsn: [HSN, ...hsnRows(hsn.data)] }
      : {
          'hsn(b2b)': [HSN, ...hsnRows(hsn?.hsn_b2b)],
          'hsn(b2c)': [HSN, ...hsnRows(hsn?.hsn_b2c)],
        }),
    docs: [
      ['Nature of Document', 'Sr. No. From', 'Sr. No. To', 'Total Number', 'Cancelled'],
      ...(doc_issue?.doc_det ?? []).flatMap(({ doc_typ, docs }) =>
        docs.map(({ from, to, totnum, cancel }) => [doc_typ, from, to, totnum, cancel]),
      ),
    ],
  }
}

/** GSTR-1 in the layout of the portal's offline tool, which reads headers on row 4. `buyers` names each GSTIN. */
export function gstr1Workbook(file: Gstr1, buyers: Record<string, string>): Uint8Array {
  const book = utils.book_new()
  for (const [name, rows] of Object.entries(sheetsOf(file, buyers))) {
    const sheet = utils.aoa_to_sheet([
      [`Summary for ${name}`],
      [`${file.gstin} ${file.fp}`],
      [],
      ...rows,
    ])
    sheet['!cols'] = rows[0]?.map((header) => ({ wch: Math.max(String(header).length + 2, 18) }))
    utils.book_append_sheet(book, sheet, name)
  }
  return workbookBytes(book)
}
