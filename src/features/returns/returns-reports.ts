import { monthStart } from '@textile/core/dates'
import type { SetOff } from '@textile/core/gst-set-off'
import type { InvoiceKind, Taxes } from '@textile/core/invoice'
import { taxOf } from '@textile/core/invoice-tax'
import { exact, toAmount } from '@textile/core/money'
import { label, say } from '@textile/core/phrase'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { STATES } from '@textile/core/states'
import { sql } from 'drizzle-orm'
import { anyOf, atOnce, firstRow, rows } from '../../db/sql'
import {
  inScope,
  named,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { TAX_COLUMNS, TAXABLE } from '../reports/trade-reports'
import { NATURES, numberRuns } from './documents-issued'
import { matchGstr2b, type Pair } from './gstr2b-match'
import { gstr3bOf, type Gstr3b } from './gstr3b'
import { problemsIn } from './return-problems'
import { setOffFor } from './set-off'
import { hsnFigures, supplies, type Figures, type Section } from './supplies'

const OF_A_RETURN = {
  group: 'gst',
  filters: ['period'],
  opensOn: 'lastMonth',
} satisfies Partial<ReportDefinition>

const NUMBER: ReportColumn = { key: 'number', label: label('Number'), type: 'text' }
const DATE: ReportColumn = { key: 'date', label: label('Date'), type: 'date' }
const PARTY: ReportColumn = { key: 'party', label: label('Party'), type: 'text', groupable: true }
const GSTIN: ReportColumn = { key: 'gstin', label: label('GSTIN'), type: 'text' }
const RATE: ReportColumn = { key: 'rate', label: label('Rate'), type: 'percent', groupable: true }
const TABLE: ReportColumn = { key: 'table', label: label('Table'), type: 'label', groupable: true }

/** Rows worked out for each registered company in turn. */
async function byCompany(
  scope: ReportScope,
  rowsOf: (companyId: string) => Promise<ReportRow[]>,
): Promise<ReportRow[]> {
  const registered = await rows<{ id: string }>(
    scope.db,
    sql`select id from companies where id = ${anyOf(scope.companyIds)} and gstin is not null`,
  )
  const all: ReportRow[][] = []
  for (const { id } of registered)
    all.push((await rowsOf(id)).map((row, position) => ({ ...row, position, companyId: id })))
  return all.flat()
}

const SECTIONS: Record<Section, string> = {
  b2b: label('4 · Registered buyers (B2B)'),
  b2cl: label('5 · Large bills to others (B2CL)'),
  exp: label('6A · Exports'),
  b2cs: label('7 · Other sales (B2CS)'),
  nil: label('8 · Nil-rated'),
  cdnr: label('9B · Notes to registered buyers'),
  cdnur: label('9B · Notes to others'),
}

const gstr1: ReportDefinition = {
  ...OF_A_RETURN,
  type: 'gstr1',
  title: label('GSTR-1'),
  about: label('Sales and notes, table by table'),
  groupedBy: 'table',
  columns: [
    NUMBER,
    TAXABLE,
    ...TAX_COLUMNS,
    RATE,
    DATE,
    PARTY,
    GSTIN,
    { key: 'state', label: label('Place of supply'), type: 'text', groupable: true },
    TABLE,
  ],
  order: ['table', 'date', 'number', 'rate'],
  rows: (
    scope,
  ) => sql`select s.*, ${named('s.section', SECTIONS)} as "table", ${named('s."placeOfSupply"', STATES)} as state,
    '/invoices/' || s.id as href from (${supplies(scope)}) s`,
}

function hsnSummary(
  kind: InvoiceKind,
  about: Pick<ReportDefinition, 'type' | 'title' | 'about'>,
): ReportDefinition {
  const isSale = kind === 'sale'
  return {
    ...OF_A_RETURN,
    ...about,
    groupedBy: isSale ? 'table' : undefined,
    columns: [
      { key: 'hsn', label: label('HSN'), type: 'text', groupable: true },
      TAXABLE,
      { key: 'qty', label: label('Quantity'), type: 'qty' },
      { key: 'uqc', label: label('Unit'), type: 'text' },
      RATE,
      ...TAX_COLUMNS,
      { key: 'description', label: label('Description'), type: 'text' },
      ...(isSale ? [TABLE] : []),
    ],
    order: ['table', 'hsn', 'rate', 'uqc'],
    rows(scope) {
      const { from, to } = scope
      return sql`select h.*, case when registered then ${label('B2B')}::text else ${label('B2C')}::text end as "table",
          ${reportLink(isSale ? 'sales-register' : 'purchase-register', { companyId: sql`"companyId"`, from, to, itemId: sql`"itemId"` })} as href
        from (${hsnFigures(scope, kind, isSale)}) h`
    },
  }
}

const documentsIssued: ReportDefinition = {
  ...OF_A_RETURN,
  type: 'gst-documents',
  title: label('Documents issued'),
  about: label('The runs of numbers that GSTR-1 declares'),
  columns: [
    { key: 'nature', label: label('Type'), type: 'label', groupable: true },
    { key: 'first', label: label('From'), type: 'text' },
    { key: 'last', label: label('To'), type: 'text' },
    { key: 'issued', label: label('Issued'), type: 'count', total: true },
    { key: 'cancelled', label: label('Cancelled'), type: 'count', total: true },
  ],
  order: ['natureNo', 'series', 'year', 'serial'],
  rows: (scope) =>
    sql`select r.*, ${named('r."natureNo"', NATURES)} as nature from (${numberRuns(scope)}) r`,
}

function summaryRows(
  { supplies, interState, credit, exempt }: Gstr3b,
  setOff: SetOff,
  link: (type: string) => string,
): ReportRow[] {
  const [sales, purchases] = [link('gstr1'), link('purchase-register')]
  const line = (name: string, figures: Taxes | Partial<Figures>, href?: string): ReportRow => ({
    line: name,
    ...figures,
    href,
  })
  const tax = (name: string, figures: Taxes, href?: string): ReportRow => ({
    ...line(name, figures, href),
    taxable: null,
  })
  const ifAny = (name: string, figures: Taxes, href?: string): ReportRow[] =>
    exact(taxOf(figures)).isZero() ? [] : [tax(name, figures, href)]
  const toStates = (name: string, states: Gstr3b['interState']['unregistered']): ReportRow[] =>
    states.map(({ taxable, igst, placeOfSupply }) => ({
      ...line(name, { taxable, igst }, sales),
      state: STATES[placeOfSupply],
    }))
  const tables: [string, ReportRow[]][] = [
    [
      label('3.1 · Supplies'),
      [
        line(label('Taxable sales'), supplies.taxable, sales),
        line(label('Exports and SEZ'), supplies.zeroRated, sales),
        line(label('Nil-rated sales'), supplies.nil, sales),
        line(label('Purchases under reverse charge'), supplies.reverseCharge, purchases),
      ],
    ],
    [
      label('3.2 · Sales to other states'),
      [
        ...toStates(label('To unregistered buyers'), interState.unregistered),
        ...toStates(label('To composition dealers'), interState.composition),
        ...toStates(label('To UIN holders'), interState.uin),
      ],
    ],
    [
      label('4 · Input tax credit'),
      [
        ...ifAny(label('Imported services'), credit.IMPS, purchases),
        tax(label('Reverse charge'), credit.ISRC, purchases),
        tax(label('All other credit'), credit.OTH, purchases),
        tax(label('Credit reversed'), credit.reversed, purchases),
        { ...tax(label('Net credit'), credit.net), strong: true },
        ...ifAny(label('No credit: supplied in another state'), credit.otherState, purchases),
      ],
    ],
    [
      label('5 · Exempt and composition purchases'),
      [
        line(label('From other states'), { taxable: exempt.inter.taxable }, purchases),
        line(label('Within the state'), { taxable: exempt.intra.taxable }, purchases),
      ],
    ],
    [
      label('6.1 · Payment'),
      [
        tax(label('Credit brought forward'), setOff.broughtForward.credit),
        tax(label('Tax on sales'), setOff.output),
        ...ifAny(label('Notes brought forward'), setOff.broughtForward.output),
        tax(label('Paid from IGST credit'), setOff.paidFrom.igst),
        tax(label('Paid from CGST credit'), setOff.paidFrom.cgst),
        tax(label('Paid from SGST credit'), setOff.paidFrom.sgst),
        ...ifAny(label('Reverse charge tax'), setOff.reverseCharge),
        ...ifAny(label('Credit to pay back'), setOff.creditRepaid),
        { ...tax(label('To pay in cash'), setOff.cash), strong: true },
        tax(label('Credit carried forward'), setOff.carriedForward.credit),
        ...ifAny(label('Notes carried forward'), setOff.carriedForward.output),
      ],
    ],
  ]
  return tables.flatMap(([table, lines]) => lines.map((row) => ({ ...row, table })))
}

const gstr3b: ReportDefinition = {
  ...OF_A_RETURN,
  type: 'gstr3b',
  title: label('GSTR-3B summary'),
  about: label('Tax, credit set off, and the cash to pay'),
  fixedOrder: true,
  groupedBy: 'table',
  columns: [
    { key: 'line', label: label('Particulars'), type: 'label' },
    ...[TAXABLE, ...TAX_COLUMNS].map((column) => ({ ...column, total: false })),
    { key: 'state', label: label('Place of supply'), type: 'text' },
    TABLE,
  ],
  order: ['position'],
  rows: (scope) =>
    byCompany(scope, async (companyId) => {
      const { db, from, to } = scope
      const [summary, setOff] = await atOnce(
        gstr3bOf({ ...scope, companyIds: [companyId] }),
        setOffFor(db, companyId, { from, to }),
      )
      return summaryRows(
        summary,
        setOff,
        (type) => `/reports/${type}?${new URLSearchParams({ companyId, from, to })}`,
      )
    }),
}

const problems: ReportDefinition = {
  ...OF_A_RETURN,
  type: 'gst-problems',
  title: label('Before filing'),
  about: label('What to mend before a return is uploaded'),
  groupedBy: 'weight',
  columns: [
    NUMBER,
    { key: 'problem', label: label('Problem'), type: 'label', groupable: true },
    PARTY,
    DATE,
    { key: 'weight', label: label('Kind'), type: 'label', groupable: true },
  ],
  order: ['weight', 'date', 'href', 'problem'],
  rows: problemsIn,
}

const MATCH_STATUSES: Record<Pair['status'], string> = {
  different: label('Different'),
  notInBooks: label('Missing in the books'),
  notOnPortal: label('Missing on the portal'),
  matched: label('Matched'),
}

function matchRow({ status, portal, books }: Pair): ReportRow {
  const { number, date, gstin, type } = portal ?? books ?? {}
  const signed = (value: string | undefined): string | undefined =>
    value && toAmount(exact(value).times(type === 'creditNote' ? -1 : 1))
  const [portalTax, booksTax] = [signed(portal && taxOf(portal)), signed(books && taxOf(books))]
  return {
    status: MATCH_STATUSES[status],
    urgency: Object.keys(MATCH_STATUSES).indexOf(status),
    number,
    date,
    gstin,
    party: books?.supplier ?? portal?.supplier,
    portalTax,
    booksTax,
    difference: toAmount(exact(booksTax).minus(portalTax ?? 0)),
    portalTaxable: signed(portal?.taxable),
    booksTaxable: signed(books?.taxable),
    bookedAs: books?.bookedAs,
    month: portal?.month,
    credit: portal && (portal.givesCredit ? label('Yes') : label('No')),
    href: books && `/invoices/${books.id}`,
  }
}

const gstr2bMatch: ReportDefinition = {
  ...OF_A_RETURN,
  type: 'gstr2b-match',
  title: label('GSTR-2B matching'),
  about: label("Purchases in the books beside the portal's"),
  groupedBy: 'status',
  columns: [
    { ...NUMBER, label: label("Supplier's bill") },
    { key: 'portalTax', label: label('Tax on the portal'), type: 'amount' },
    { key: 'booksTax', label: label('Tax in the books'), type: 'amount' },
    PARTY,
    { key: 'difference', label: label('Difference'), type: 'amount' },
    { key: 'portalTaxable', label: label('Value on the portal'), type: 'amount' },
    { key: 'booksTaxable', label: label('Value in the books'), type: 'amount' },
    DATE,
    GSTIN,
    { key: 'bookedAs', label: label('Booked as'), type: 'text' },
    { key: 'month', label: label('GSTR-2B of'), type: 'month' },
    { key: 'credit', label: label('Portal allows credit'), type: 'label' },
    { key: 'status', label: label('Result'), type: 'label', groupable: true, sortsBy: 'urgency' },
  ],
  order: ['urgency', 'party', 'date', 'position'],
  rows: (scope) =>
    byCompany(scope, async (companyId) =>
      (await matchGstr2b(scope.db, companyId, scope)).map(matchRow),
    ),
  async notes(scope) {
    const read = sql`select from gstr2b_files f where ${inScope('f', scope)} and month between ${monthStart(scope.from)} and ${scope.to} limit 1`
    return (await firstRow(scope.db, read))
      ? []
      : [say("Read this period's GSTR-2B file first, under GST returns.")]
  },
}

export const returnsReports: ReportDefinition[] = [
  gstr1,
  gstr3b,
  hsnSummary('sale', {
    type: 'hsn-summary',
    title: label('HSN summary of sales'),
    about: label('Quantity, value and tax by HSN code'),
  }),
  hsnSummary('purchase', {
    type: 'hsn-purchases',
    title: label('HSN summary of purchases'),
    about: label('Quantity, value and tax by HSN code'),
  }),
  documentsIssued,
  problems,
  gstr2bMatch,
]
