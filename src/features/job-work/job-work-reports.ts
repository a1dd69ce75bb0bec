import { addDays } from '@textile/core/dates'
import { nearingLimitSince } from '@textile/core/job-outcome'
import { STAGE_NAMES } from '@textile/core/job-work'
import { label } from '@textile/core/phrase'
import type { ColumnType, ReportChoice, ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { lotRate, refreshStockValues } from '../../books/stock-value'
import {
  filteredBy,
  inScope,
  named,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { itc04Report } from './itc04'
import { LINES_OF_LOTS, LIVE_LOTS, LOT_USES } from './lots-store'

const column = (
  key: string,
  text: string,
  type: ColumnType,
  more: Partial<ReportColumn> = {},
): ReportColumn => ({ key, label: text, type, ...more })
const PARTY = column('party', label('Party'), 'text', { groupable: true })
const MILL = { ...PARTY, label: label('Mill') }
const ITEM = column('item', label('Item'), 'text', { groupable: true })
const NUMBER = column('number', label('Challan'), 'text')
const DATE = column('date', label('Date'), 'date')
const UNIT = column('unit', label('Unit'), 'text', { groupable: true })
const PROCESS = column('process', label('Process'), 'text', { groupable: true })
const PENDING = column('pendingQty', label('Pending'), 'qty')
const DAYS = column('days', label('Days'), 'count')
const VALUE = column('value', label('Value'), 'amount')
const ISSUED = column('issuedQty', label('Issued'), 'qty')
const CLEARED = column('clearedQty', label('Cleared'), 'qty')
const SHRINKAGE = column('shrinkagePct', label('Shrinkage %'), 'percent')
const EXCESS = column('excessQty', label('Excess shrinkage'), 'qty')
const MILL_LOT = column('millLotNo', label("Mill's lot number"), 'text')
const CHARGES = column('charges', label('Job charges'), 'amount')
const EXCESS_COST = column('excessValue', label('Cost of excess'), 'amount')
const LOT_COST = column('total', label('Total'), 'amount')

const GOODS: ReportChoice = {
  key: 'goods',
  label: label('Goods'),
  options: [
    { value: 'own', label: label('Our goods') },
    { value: 'customers', label: label("Customers' goods") },
  ],
}
const ownGoods = ({ choices }: ReportScope): boolean => choices.goods !== 'customers'

const RATE = lotRate(sql`lot.company_id`, sql`lot.id`)
const ABOUT_LOT = sql`lot.company_id as "companyId", lot.id as "issueLineId", '/job-lots/' || lot.id as href, i.number, i.date, i.process,
  i.party_id as "partyId", (select name from parties where company_id = i.company_id and id = i.party_id) as party,
  lot.item_id as "itemId", lot.item_name as item, lot.unit, lot.mill_lot_no as "millLotNo"`

const chosen = (scope: ReportScope): SQL =>
  sql`${inScope('lot', scope)} ${filteredBy('i.party_id', scope.partyId)} ${filteredBy('lot.item_id', scope.itemId)}`

async function valued(scope: ReportScope, query: SQL): Promise<SQL> {
  for (const companyId of scope.companyIds) await refreshStockValues(scope.db, companyId)
  return query
}

/** Each lot as it stood on the report's last day. */
function lots(scope: ReportScope, where: SQL): SQL {
  return sql`select ${ABOUT_LOT}, i.own_goods as "ownGoods", lot.qty as "issuedQty", lot.declared_qty as "declaredQty", lot.first_date as "firstDate",
      ${named('lot.stage', STAGE_NAMES)} as stage, used.*, lot.qty - used.taken as "pendingQty",
      round((lot.qty - used.taken) * ${RATE}, 2) as value, ${scope.to}::date - i.date as days
    from ${LIVE_LOTS}, lateral (select coalesce(sum(qty), 0) as taken, coalesce(sum(cleared_qty), 0) as "clearedQty",
        coalesce(sum(unprocessed_qty), 0) as "unprocessedQty", coalesce(sum(transferred_qty), 0) as "transferredQty",
        coalesce(sum(written_off_qty), 0) as "writtenOffQty", coalesce(sum(excess_qty), 0) as "excessQty",
        100 * sum(shrinkage_qty) / nullif(sum(cleared_qty) filter (where shrinkage_qty is not null), 0) as "shrinkagePct"
      from ${LOT_USES} uses where company_id = lot.company_id and lot_id = lot.id and date <= ${scope.to}) used
    where ${chosen(scope)} and i.date <= ${scope.to} and ${where}`
}

const pending = (scope: ReportScope, own: boolean): SQL =>
  lots(scope, sql`i.own_goods = ${own} and lot.qty > used.taken`)

const AS_OF = {
  group: 'jobWork',
  filters: ['asOf', 'partyId', 'itemId'],
  order: ['date', 'number', 'issueLineId'],
} satisfies Partial<ReportDefinition>
const PERIOD = {
  ...AS_OF,
  filters: ['period', 'partyId', 'itemId'],
} satisfies Partial<ReportDefinition>

export const jobWorkReports: ReportDefinition[] = [
  {
    ...AS_OF,
    type: 'job-pending',
    title: label('Pending lots'),
    about: label('What lies at each mill, and since when.'),
    groupedBy: 'party',
    columns: [NUMBER, PENDING, DAYS, ITEM, UNIT, VALUE, MILL, DATE, PROCESS, MILL_LOT, ISSUED],
    figures: [VALUE],
    rows: (scope) => valued(scope, pending(scope, true)),
  },
  {
    ...AS_OF,
    type: 'mill-stock',
    title: label('Stock by mill'),
    about: label('Quantity and value of each quality at each mill.'),
    groupedBy: 'party',
    order: ['party', 'item', 'itemId'],
    columns: [
      ITEM,
      PENDING,
      VALUE,
      UNIT,
      column('lots', label('Lots'), 'count', { total: true }),
      DAYS,
      MILL,
    ],
    rows: (scope) =>
      valued(
        scope,
        sql`select "companyId", "partyId", party, "itemId", min(item) as item, unit, sum("pendingQty") as "pendingQty", sum(value) as value,
          count(*) as lots, max(days) as days, ${reportLink('job-pending', { partyId: sql`"partyId"`, itemId: sql`"itemId"`, to: scope.to })} as href
        from (${pending(scope, true)}) lots group by 1, 2, 3, 4, unit`,
      ),
  },
  {
    ...PERIOD,
    type: 'job-lots',
    title: label('Lot register'),
    about: label('Every lot, with what became of it.'),
    columns: [
      NUMBER,
      ISSUED,
      PENDING,
      CLEARED,
      SHRINKAGE,
      EXCESS,
      column('unprocessedQty', label('Unprocessed'), 'qty'),
      column('transferredQty', label('Transferred'), 'qty'),
      column('writtenOffQty', label('Written off'), 'qty'),
      UNIT,
      ITEM,
      PARTY,
      DATE,
      PROCESS,
      MILL_LOT,
    ],
    rows: (scope) =>
      valued(
        scope,
        lots(scope, sql`(i.date >= ${scope.from} or i.is_opening or lot.qty > used.taken)`),
      ),
  },
  {
    ...PERIOD,
    type: 'job-shrinkage',
    title: label('Shrinkage by mill'),
    about: label('Mills ranked by how much cloth shrank with them.'),
    choices: [
      {
        key: 'by',
        label: label('Show'),
        options: [
          { value: 'mill', label: label('By mill') },
          { value: 'quality', label: label('By mill and quality') },
        ],
      },
    ],
    chart: { by: 'name', value: 'shrinkagePct' },
    order: ['-shrinkagePct', 'name', 'unit'],
    columns: [
      column('name', label('Mill'), 'text'),
      SHRINKAGE,
      column('allowedPct', label('Allowed %'), 'percent'),
      CLEARED,
      column('shrinkageQty', label('Shrinkage'), 'qty'),
      EXCESS,
      UNIT,
      EXCESS_COST,
    ],
    figures: [EXCESS_COST],
    rows: (scope) =>
      valued(
        scope,
        sql`select "companyId", concat_ws(' · ', party, quality) as name, unit, sum(cleared_qty) as "clearedQty", sum(shrinkage_qty) as "shrinkageQty",
          100 * sum(shrinkage_qty) / sum(cleared_qty) as "shrinkagePct", sum(excess_qty) as "excessQty", round(sum(excess_qty * rate), 2) as "excessValue",
          sum(cleared_qty * allowed) / sum(cleared_qty) filter (where allowed is not null) as "allowedPct",
          ${reportLink('job-lots', { partyId: sql`"partyId"` })} as href
        from (select ${ABOUT_LOT}, ${scope.choices.by === 'quality' ? sql`lot.item_name` : sql`null::text`} as quality, ${RATE} as rate,
            l.cleared_qty, l.shrinkage_qty, l.excess_qty, lot.allowed_shrinkage_pct as allowed from ${LINES_OF_LOTS}
          where ${chosen(scope)} and r.own_goods and r.date between ${scope.from} and ${scope.to} and l.cleared_qty > 0 and l.shrinkage_qty is not null) back
        group by "companyId", "partyId", party, quality, unit`,
      ),
  },
  {
    ...PERIOD,
    type: 'job-lot-cost',
    title: label('Lot cost'),
    about: label('What a finished unit of each lot cost.'),
    columns: [
      NUMBER,
      column('perUnit', label('Cost per unit'), 'rate'),
      column('freshQty', label('Fresh'), 'qty'),
      column('goods', label('Grey used'), 'amount'),
      CHARGES,
      column('excess', label('Cost of excess'), 'amount'),
      column('byProducts', label('Seconds and fents'), 'amount'),
      LOT_COST,
      ITEM,
      MILL,
      DATE,
    ],
    figures: [CHARGES, LOT_COST],
    rows: (scope) =>
      valued(
        scope,
        sql`select *, goods + charges - excess - "byProducts" as total, (goods + charges - excess - "byProducts") / "freshQty" as "perUnit" from (
        select ${ABOUT_LOT}, round(sum(l.cleared_qty) * ${RATE}, 2) as goods, round(sum(l.excess_qty) * ${RATE}, 2) as excess,
          sum(l.charges + coalesce(b.difference, 0)) as charges, sum(coalesce(made.fresh, l.output_qty)) as "freshQty",
          coalesce(sum(made.stated) filter (where made.fresh is not null), 0) as "byProducts"
        from ${LINES_OF_LOTS} left join job_bill_lines b on b.company_id = l.company_id and b.receipt_line_id = l.id,
          lateral (select sum(qty) filter (where grade = 'fresh') as fresh, sum(round(qty * rate, 2)) filter (where grade <> 'fresh') as stated
            from job_outputs where company_id = l.company_id and receipt_line_id = l.id) made
        where ${chosen(scope)} and r.own_goods and r.date between ${scope.from} and ${scope.to} and l.cleared_qty > 0
        group by lot.company_id, lot.id, i.company_id, i.id) costed`,
      ),
  },
  {
    ...AS_OF,
    type: 'job-unbilled',
    title: label('Unbilled job work'),
    about: label('Receipts that the mill has not billed, and dispatches that we have not.'),
    choices: [GOODS],
    columns: [
      NUMBER,
      CHARGES,
      PARTY,
      DATE,
      ITEM,
      column('qty', label('Quantity'), 'qty'),
      column('rate', label('Job rate'), 'rate'),
    ],
    rows: (
      scope,
    ) => sql`select l.company_id as "companyId", l.id as "issueLineId", '/job-receipts/' || r.id as href, r.number, r.date,
        r.party ->> 'name' as party, lot.item_name as item, l.charged_qty as qty, l.job_rate as rate, l.charges from ${LINES_OF_LOTS}
      where ${chosen(scope)} and r.own_goods = ${ownGoods(scope)} and r.date <= ${scope.to} and l.charges > 0 and not exists (
        select from job_bill_lines bl join job_bills b on b.company_id = bl.company_id and b.id = bl.bill_id
        where bl.company_id = l.company_id and bl.receipt_line_id = l.id and b.date <= ${scope.to})`,
  },
  {
    ...AS_OF,
    type: 'job-goods-held',
    title: label("Customers' goods held"),
    about: label('Goods that we hold for processing. They are not our stock.'),
    groupedBy: 'party',
    columns: [
      NUMBER,
      PENDING,
      column('stage', label('Stage'), 'label', { groupable: true }),
      ITEM,
      UNIT,
      DAYS,
      PARTY,
      DATE,
      PROCESS,
      column('issuedQty', label('Measured'), 'qty'),
      column('declaredQty', label('Declared'), 'qty'),
    ],
    rows: (scope) => pending(scope, false),
  },
  {
    ...PERIOD,
    type: 'mill-statement',
    title: label('Mill statement'),
    about: label('Goods sent and back with one party, with the running balance of each quality.'),
    choices: [GOODS],
    needsOneOf: ['partyId'],
    fixedOrder: true,
    groupedBy: 'item',
    order: ['item', 'itemId', 'place'],
    columns: [
      DATE,
      NUMBER,
      column('sent', label('Issued'), 'qty'),
      column('taken', label('Cleared or returned'), 'qty'),
      column('balance', label('Balance'), 'qty'),
      column('shrinkageQty', label('Shrinkage'), 'qty'),
      column('lot', label('Lot'), 'text'),
      ITEM,
      UNIT,
    ],
    rows: (
      scope,
    ) => sql`select * from (select *, sum(coalesce(sent, -taken)) over story as balance, row_number() over story as place from (
        select lot.company_id as "companyId", lot.item_id as "itemId", min(lot.item_name) as item, lot.unit, sum(step.sent) as sent, sum(step.taken) as taken,
          sum(step.shrinkage_qty) as "shrinkageQty", step.number, step.date, string_agg(distinct i.number, ', ') as lot
        from ${LIVE_LOTS}, lateral (select i.number, i.date, lot.qty as sent, null::numeric as taken, null::numeric as shrinkage_qty
          union all select number, date, null, qty, shrinkage_qty from ${LOT_USES} uses where company_id = lot.company_id and lot_id = lot.id) step
        where ${chosen(scope)} and i.own_goods = ${ownGoods(scope)} and step.date between ${scope.from} and ${scope.to}
        group by 1, 2, lot.unit, step.number, step.date, step.sent is null
        union all
        select "companyId", "itemId", min(item), unit, sum("pendingQty"), null, null, ${label('Opening')}::text, ${scope.from}::date - 1, null
        from (${pending({ ...scope, to: addDays(scope.from, -1) }, ownGoods(scope))}) held group by 1, 2, unit
      ) steps window story as (partition by "companyId", "itemId" order by date, sent is null, number rows unbounded preceding)) statement`,
  },
  {
    ...AS_OF,
    type: 'job-one-year',
    title: label('Lots nearing one year'),
    about: label('Goods not back within a year count as sold on the day they were sent.'),
    order: ['daysLeft', 'number', 'issueLineId'],
    columns: [
      NUMBER,
      column('daysLeft', label('Days left'), 'count'),
      PENDING,
      column('returnBy', label('Return by'), 'date'),
      MILL,
      ITEM,
      UNIT,
      VALUE,
      column('firstDate', label('First sent'), 'date'),
    ],
    rows: (scope) =>
      valued(
        scope,
        sql`select *, "returnBy" - ${scope.to}::date as "daysLeft" from (select *, ("firstDate" + interval '1 year')::date as "returnBy"
        from (${pending(scope, true)} and lot.first_date <= ${nearingLimitSince(scope.to)}) lots) dated`,
      ),
  },
  itc04Report,
]
