import { financialYear, yearEnd, yearStart, type Day } from '@textile/core/dates'
import { PORTAL_UNITS, type Unit } from '@textile/core/item'
import { label, say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import type { ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { anyOf, onlyRow, rows } from '../../db/sql'
import { filteredBy, type ReportDefinition } from '../reports/report-definition'
import { LINES_OF_LOTS, LIVE_LOTS } from './lots-store'

/** Goods passing from mill to mill are neither sent nor back: they return in 5B, on their first challan. */
function itc04Rows(companyIds: string[], from: Day, to: Day): SQL {
  return sql`select lot.company_id as "companyId", '4' as part, i.party_id as "partyId", i.party ->> 'name' as party, i.party ->> 'gstin' as gstin,
      i.party ->> 'stateCode' as state, i.number, i.date, null as "backNo", null::date as "backDate", i.process, lot.item_name as item,
      lot.unit, lot.qty, lot.value, lot.gst_rate as "gstRate", lot.unit as "lossUnit", null::numeric as loss, '/job-lots/' || lot.id as href
    from ${LIVE_LOTS}
    where lot.company_id = ${anyOf(companyIds)} and i.own_goods and lot.first_lot_id = lot.id and i.date between ${from} and ${to}
    union all
    select l.company_id, case when sale.id is not null then '5C' when sent.party_id = r.party_id then '5A' else '5B' end,
      r.party_id, r.party ->> 'name', r.party ->> 'gstin', r.party ->> 'stateCode', sent.number, sent.date,
      coalesce(sale.number, r.challan_no, r.number), coalesce(sale.date, r.challan_date, r.date), i.process, back.item_name,
      back.unit, back.qty, null, null, lot.unit, back.loss, '/job-receipts/' || r.id
    from ${LINES_OF_LOTS}
    join job_lots origin on origin.company_id = lot.company_id and origin.id = lot.first_lot_id
    join job_issues sent on sent.company_id = origin.company_id and sent.id = origin.issue_id
    left join invoices sale on sale.company_id = r.company_id and sale.id = r.sale_id and sale.status = 'posted',
    lateral (
      select min(o.item_name) as item_name, min(o.unit) as unit,
        sum(o.qty) - (select coalesce(sum(lot.qty), 0) from ${LIVE_LOTS}
          where lot.company_id = l.company_id and lot.from_receipt_line_id = l.id and lot.item_id = o.item_id) as qty,
        case when min(o.position) = 0 then greatest(l.shrinkage_qty, 0) else 0 end as loss
      from job_outputs o where o.company_id = l.company_id and o.receipt_line_id = l.id group by o.item_id
      union all select lot.item_name, lot.unit, l.unprocessed_qty, l.written_off_qty) back
    where l.company_id = ${anyOf(companyIds)} and r.own_goods and r.date between ${from} and ${to} and back.qty + back.loss > 0`
}

const TABLE_TITLES = {
  '4': label('4: sent'),
  '5A': label('5A: back from the same mill'),
  '5B': label('5B: back from another mill'),
  '5C': label('5C: sold from the mill'),
}
const VALUE: ReportColumn = { key: 'value', label: label('Value'), type: 'amount' }

export const itc04Report: ReportDefinition = {
  type: 'itc-04',
  title: label('ITC-04'),
  group: 'jobWork',
  about: label(
    'Goods sent for job work (table 4), received back (5A, 5B) and sold from the mill (5C).',
  ),
  filters: ['period', 'partyId'],
  groupedBy: 'table',
  figures: [VALUE],
  order: ['part', 'date', 'number', 'backNo', 'item'],
  columns: [
    { key: 'number', label: label('Challan'), type: 'text' },
    { key: 'qty', label: label('Quantity'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text' },
    { key: 'item', label: label('Item'), type: 'text' },
    { key: 'table', label: label('Table'), type: 'label', groupable: true },
    { key: 'part', label: label('Table number'), type: 'text', optional: true, groupable: true },
    { key: 'date', label: label('Date'), type: 'date' },
    { key: 'party', label: label('Mill'), type: 'text', groupable: true },
    { key: 'gstin', label: label('GSTIN'), type: 'text' },
    { key: 'process', label: label('Process'), type: 'text' },
    VALUE,
    { key: 'backNo', label: label('Returned or sold on'), type: 'text' },
    { key: 'backDate', label: label('Return date'), type: 'date' },
    { key: 'loss', label: label('Loss'), type: 'qty' },
  ],
  rows: ({ companyIds, from, to, partyId }) =>
    sql`select *, ${JSON.stringify(TABLE_TITLES)}::json ->> part as "table"
      from (${itc04Rows(companyIds, from, to)}) itc where true ${filteredBy('"partyId"', partyId)}`,
}

interface Row extends Record<
  | 'part'
  | 'partyId'
  | 'state'
  | 'number'
  | 'date'
  | 'backNo'
  | 'backDate'
  | 'process'
  | 'item'
  | 'qty'
  | 'value'
  | 'gstRate'
  | 'loss',
  string
> {
  gstin: string | null
  unit: Unit
  lossUnit: Unit
}

const portalDay = (day: Day): string => day.split('-').reverse().join('-')
const goodsOf = (row: Row): object => ({
  desc: row.item.slice(0, 70),
  uqc: PORTAL_UNITS[row.unit],
  qty: Number(row.qty),
})

function grouped(
  found: Row[],
  part: string,
  keyOf: (row: Row) => string,
  entry: (first: Row, group: Row[]) => object,
): object[] {
  const groups = new Map<string, [Row, ...Row[]]>()
  for (const row of found.filter((each) => each.part === part)) {
    if (!groups.get(keyOf(row))?.push(row)) groups.set(keyOf(row), [row])
  }
  return [...groups.values()].map((group) => {
    const [first] = group
    return {
      ...(first.gstin && { ctin: first.gstin }),
      jw_stcd: first.state,
      flag: 'N',
      ...entry(first, group),
    }
  })
}

/** The upload file. A period is 17 (April to September), 18 (October to March) or 19 (the year), then the year's start. */
export async function itc04Json({ db, companyId }: Access, period: string): Promise<object> {
  const { gstin } = await onlyRow<{ gstin: string | null }>(
    db,
    sql`select gstin from companies where id = ${companyId}`,
  )
  if (!gstin) throw invalid('unregistered', say('A return needs the company to have a GSTIN.'))
  const october = `${period.slice(2)}-10-01`
  const from = period.startsWith('18') ? october : yearStart(october)
  const to = period.startsWith('17') ? `${financialYear(october)}-09-30` : yearEnd(october)
  const found = await rows<Row>(
    db,
    sql`select * from (${itc04Rows([companyId], from, to)}) itc order by date, number, "backDate", item`,
  )
  const back = (part: string): object[] =>
    grouped(
      found,
      part,
      (row) => row.partyId,
      (_first, group) => ({
        items: group.map((row) => ({
          o_chnum: row.number,
          o_chdt: portalDay(row.date),
          ...(part === '5C'
            ? { inum: row.backNo, idt: portalDay(row.backDate) }
            : { jw2_chnum: row.backNo, jw2_chdt: portalDay(row.backDate) }),
          nat_jw: row.process,
          ...goodsOf(row),
          lwuqc: PORTAL_UNITS[row.lossUnit],
          lwqty: Number(row.loss),
        })),
      }),
    )
  const m2jw = grouped(
    found,
    '4',
    (row) => `${row.partyId} ${row.number}`,
    (first, group) => ({
      chnum: first.number,
      chdt: portalDay(first.date),
      itms: group.map((row) => {
        const rate = Number(row.gstRate)
        const half = gstin.startsWith(row.state) ? rate / 2 : 0
        return {
          goods_ty: '8b',
          ...goodsOf(row),
          txval: Number(row.value),
          tx_i: half ? 0 : rate,
          tx_c: half,
          tx_s: half,
          tx_cs: 0,
        }
      }),
    }),
  )
  return { gstin, fp: period, m2jw, table5A: back('5A'), table5B: back('5B'), table5C: back('5C') }
}
