import { INVOICE_TYPES, invoiceTitle, type InvoiceKind } from '@textile/core/invoice'
import { label } from '@textile/core/phrase'
import type { ReportColumn } from '@textile/core/report'
import { STATES } from '@textile/core/states'
import { sql, type SQL } from 'drizzle-orm'
import {
  filteredBy,
  inScope,
  named,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from './report-definition'

/** A credit note counts against its bill. `i` is an invoice. */
export const SIGN = sql`(case i.type when 'creditNote' then -1 else 1 end)`

/** Posted bills and notes `i` of the period. */
export function postedIn(scope: ReportScope, kind: InvoiceKind): SQL {
  return sql`${inScope('i', scope)} and i.kind = ${kind} and i.status = 'posted'
    and i.date between ${scope.from} and ${scope.to}
    ${filteredBy('i.party_id', scope.partyId)} ${filteredBy('i.broker_id', scope.brokerId)}`
}

export const documentType = (kind: InvoiceKind): SQL =>
  named(
    'i.type',
    Object.fromEntries(INVOICE_TYPES.map((type) => [type, invoiceTitle({ kind, type })])),
  )

export const TAX_COLUMNS: ReportColumn[] = [
  { key: 'cgst', label: label('CGST'), type: 'amount' },
  { key: 'sgst', label: label('SGST'), type: 'amount' },
  { key: 'igst', label: label('IGST'), type: 'amount' },
]
export const TAXABLE: ReportColumn = {
  key: 'taxable',
  label: label('Taxable value'),
  type: 'amount',
}
const TAX: ReportColumn = { key: 'tax', label: label('GST'), type: 'amount' }
const TOTAL: ReportColumn = { key: 'total', label: label('Total'), type: 'amount' }
const BILLS: ReportColumn = { key: 'bills', label: label('Bills'), type: 'count', total: true }

function register(
  kind: InvoiceKind,
  about: Pick<ReportDefinition, 'type' | 'title' | 'about'>,
): ReportDefinition {
  const ofKind: ReportColumn[] =
    kind === 'sale'
      ? [
          { key: 'irn', label: label('IRN'), type: 'text', optional: true },
          { key: 'ewbNo', label: label('E-way bill'), type: 'text', optional: true },
        ]
      : [
          { key: 'supplierNo', label: label("Supplier's bill"), type: 'text' },
          { key: 'supplierDate', label: label("Supplier's date"), type: 'date', optional: true },
        ]
  return {
    ...about,
    group: 'trade',
    filters: ['period', 'partyId', 'brokerId', 'itemId'],
    figures: [TAXABLE, TOTAL],
    columns: [
      { key: 'number', label: label('Number'), type: 'text' },
      { key: 'party', label: label('Party'), type: 'text', groupable: true },
      TOTAL,
      { key: 'date', label: label('Date'), type: 'date', groupable: true },
      TAXABLE,
      ...TAX_COLUMNS,
      { key: 'roundOff', label: label('Round off'), type: 'amount' },
      { key: 'document', label: label('Type'), type: 'label', groupable: true },
      ...ofKind,
      { key: 'month', label: label('Month'), type: 'month', optional: true, groupable: true },
      { key: 'gstin', label: label('GSTIN'), type: 'text', optional: true },
      {
        key: 'state',
        label: label('Place of supply'),
        type: 'text',
        optional: true,
        groupable: true,
      },
      { key: 'broker', label: label('Broker'), type: 'text', optional: true, groupable: true },
      { key: 'dueDate', label: label('Due date'), type: 'date', optional: true },
      {
        key: 'transporter',
        label: label('Transporter'),
        type: 'text',
        optional: true,
        groupable: true,
      },
      { key: 'lrNo', label: label('LR number'), type: 'text', optional: true },
    ],
    order: ['date', 'number'],
    lengthy: true,
    rows: (
      scope,
    ) => sql`select i.company_id as "companyId", '/invoices/' || i.id as href, i.number, i.date,
        date_trunc('month', i.date::timestamp)::date as month, p.name as party,
        i.party->>'gstin' as gstin, ${documentType(kind)} as document, b.name as broker,
        ${named('i.place_of_supply', STATES)} as state, i.due_date as "dueDate", i.transporter, i.lr_no as "lrNo",
        i.irn, i.ewb_no as "ewbNo", i.supplier_no as "supplierNo", i.supplier_date as "supplierDate",
        ${SIGN} * (i.taxable + i.freight) as taxable, ${SIGN} * i.cgst as cgst, ${SIGN} * i.sgst as sgst,
        ${SIGN} * i.igst as igst, ${SIGN} * i.round_off as "roundOff", ${SIGN} * i.total as total
      from invoices i left join parties p on p.company_id = i.company_id and p.id = i.party_id
      left join parties b on b.company_id = i.company_id and b.id = i.broker_id
      where ${postedIn(scope, kind)} ${
        scope.itemId
          ? sql`and exists (select from invoice_lines l
              where l.company_id = i.company_id and l.invoice_id = i.id and l.item_id = ${scope.itemId})`
          : sql``
      }`,
  }
}

function toRegister(
  { from, to, partyId, brokerId }: ReportScope,
  narrower: Record<string, SQL>,
): SQL {
  return reportLink('sales-register', {
    companyId: sql`s."companyId"`,
    from,
    to,
    partyId,
    brokerId,
    ...narrower,
  })
}

const salesBy = (
  scope: ReportScope,
  key: SQL,
): SQL => sql`(select i.company_id as "companyId", ${key},
    count(*) filter (where i.type = 'invoice') as bills, sum(${SIGN} * (i.taxable + i.freight)) as taxable,
    sum(${SIGN} * (i.cgst + i.sgst + i.igst)) as tax, sum(${SIGN} * i.total) as total
  from invoices i where ${postedIn(scope, 'sale')} group by 1, 2) s`

const salesByParty: ReportDefinition = {
  type: 'sales-by-party',
  title: label('Sales by party'),
  about: label('Who bought how much, after returns'),
  group: 'trade',
  filters: ['period', 'partyId', 'brokerId'],
  chart: { by: 'party', value: 'taxable' },
  columns: [
    { key: 'party', label: label('Party'), type: 'text' },
    TAXABLE,
    TOTAL,
    TAX,
    BILLS,
    { key: 'city', label: label('City'), type: 'text', optional: true, groupable: true },
  ],
  order: ['-taxable', 'party', 'partyId'],
  rows: (
    scope,
  ) => sql`select s.*, p.name as party, p.city, ${toRegister(scope, { partyId: sql`p.id` })} as href
    from ${salesBy(scope, sql`i.party_id as "partyId"`)} join parties p on p.company_id = s."companyId" and p.id = s."partyId"`,
}

const salesByMonth: ReportDefinition = {
  type: 'sales-by-month',
  title: label('Sales by month'),
  about: label('How sales moved through the year'),
  group: 'trade',
  filters: ['period', 'partyId', 'brokerId'],
  chart: { by: 'month', value: 'taxable' },
  columns: [
    { key: 'month', label: label('Month'), type: 'month', groupable: true },
    TAXABLE,
    TOTAL,
    TAX,
    BILLS,
  ],
  order: ['month'],
  rows: (scope) => sql`select s.*, ${toRegister(scope, {
    from: sql`greatest(s.month, ${scope.from})`,
    to: sql`least((s.month + interval '1 month - 1 day')::date, ${scope.to})`,
  })} as href
    from ${salesBy(scope, sql`date_trunc('month', i.date::timestamp)::date as month`)}`,
}

/** A rate difference changes a line's value and not its quantity. `l` is a line of `i`. */
export const MOVED_QTY = sql`(case when i.type = 'invoice' or i.goods_returned then ${SIGN} * l.qty else 0 end)`

const salesByItem: ReportDefinition = {
  type: 'sales-by-item',
  title: label('Sales by item'),
  about: label('Quantity, value and average rate of each item'),
  group: 'trade',
  filters: ['period', 'partyId', 'brokerId', 'itemId'],
  chart: { by: 'item', value: 'taxable' },
  columns: [
    { key: 'item', label: label('Item'), type: 'text' },
    TAXABLE,
    { key: 'qty', label: label('Quantity'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text', groupable: true },
    { key: 'averageRate', label: label('Average rate'), type: 'rate' },
    TAX,
    { key: 'hsn', label: label('HSN'), type: 'text', optional: true, groupable: true },
  ],
  order: ['-taxable', 'item', 'itemId'],
  rows: (
    scope,
  ) => sql`select s.*, t.name as item, t.unit, t.hsn, ${toRegister(scope, { itemId: sql`t.id` })} as href
    from (select i.company_id as "companyId", l.item_id as "itemId", sum(${MOVED_QTY}) as qty,
        sum(${SIGN} * (l.taxable + l.freight)) as taxable, sum(${SIGN} * (l.cgst + l.sgst + l.igst)) as tax,
        round(sum(${SIGN} * l.taxable) / nullif(sum(${MOVED_QTY}), 0), 2) as "averageRate"
      from invoices i join invoice_lines l on l.company_id = i.company_id and l.invoice_id = i.id
      where ${postedIn(scope, 'sale')} ${filteredBy('l.item_id', scope.itemId)} group by 1, 2) s
    join items t on t.company_id = s."companyId" and t.id = s."itemId"`,
}

export const tradeReports: ReportDefinition[] = [
  register('sale', {
    type: 'sales-register',
    title: label('Sales register'),
    about: label('Every sale bill and note, with its tax'),
  }),
  register('purchase', {
    type: 'purchase-register',
    title: label('Purchase register'),
    about: label('Every purchase bill and note, with its tax'),
  }),
  salesByParty,
  salesByItem,
  salesByMonth,
]
