import { addDays } from '@textile/core/dates'
import { PIECE_UNITS } from '@textile/core/item'
import { label } from '@textile/core/phrase'
import { sql, type SQL } from 'drizzle-orm'
import { refreshStockValues, stockAsOf } from '../../books/stock-value'
import {
  filteredBy,
  inScope,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'

/** Goods of the item `i` that are counted by the piece have no second count. */
const piecesIn = (alias: string): SQL =>
  sql.raw(
    `case when i.unit in ('${PIECE_UNITS.join("', '")}') then ${alias}.qty::bigint else ${alias}.pieces end`,
  )

/** Each item's stock at the end of the as-of day. */
export async function closingStock({ db, companyIds, to }: ReportScope): Promise<SQL> {
  for (const companyId of companyIds) await refreshStockValues(db, companyId, to)
  return stockAsOf(companyIds, to)
}

const openingStock = ({ companyIds, from }: ReportScope): SQL =>
  stockAsOf(companyIds, addDays(from, -1))

const movesInPeriod = (scope: ReportScope): SQL => sql`from stock_moves m
  where ${inScope('m', scope)} and m.date between ${scope.from} and ${scope.to} ${filteredBy('m.item_id', scope.itemId)}`

const stockSummary: ReportDefinition = {
  type: 'stock',
  title: label('Stock summary'),
  group: 'stock',
  about: label('Quantity and value of each item, at average cost'),
  filters: ['period', 'itemId'],
  columns: [
    { key: 'item', label: label('Item'), type: 'text' },
    { key: 'qty', label: label('In godown'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text', groupable: true },
    { key: 'value', label: label('Value'), type: 'amount' },
    { key: 'qtyAtJobWork', label: label('At job work'), type: 'qty' },
    { key: 'pieces', label: label('Pieces'), type: 'count' },
    { key: 'average', label: label('Average cost'), type: 'rate' },
    { key: 'openingQty', label: label('Opening'), type: 'qty' },
    { key: 'inQty', label: label('In'), type: 'qty' },
    { key: 'outQty', label: label('Out'), type: 'qty' },
    { key: 'openingValue', label: label('Opening value'), type: 'amount', optional: true },
    { key: 'hsn', label: label('HSN'), type: 'text', optional: true, groupable: true },
  ],
  figures: [{ key: 'value', label: label('Stock value'), type: 'amount' }],
  order: ['item', 'itemId'],
  rows: async (
    scope,
  ) => sql`select s.company_id as "companyId", s.item_id as "itemId", i.name as item, i.unit, i.hsn,
      '/reports/stock-ledger?itemId=' || s.item_id || ${`&from=${scope.from}&to=${scope.to}`}::text as href,
      s.qty, ${piecesIn('s')} as pieces, s.average, s.value, s.qty_at_job_work as "qtyAtJobWork",
      coalesce(o.qty, 0) as "openingQty", coalesce(o.value, 0) as "openingValue",
      s.received - coalesce(o.received, 0) as "inQty", s.received - s.qty - coalesce(o.received - o.qty, 0) as "outQty"
    from ${await closingStock(scope)} s
    join items i on i.company_id = s.company_id and i.id = s.item_id
    left join ${openingStock(scope)} o on o.company_id = s.company_id and o.item_id = s.item_id
    where (s.qty <> 0 or s.qty_at_job_work <> 0 or s.value <> 0 or o.value <> 0 or s.date >= ${scope.from}) ${filteredBy('s.item_id', scope.itemId)}`,
}

const MOVEMENT = sql`case
  when m.reason = 'opening' then ${label('Opening stock')}::text
  when m.qty = 0 then ${label('Change in cost')}
  when m.reason = 'sale' and m.qty < 0 then ${label('Sale')}
  when m.reason = 'sale' then ${label('Sales return')}
  when m.reason = 'purchase' and m.qty > 0 then ${label('Purchase')}
  when m.reason = 'purchase' then ${label('Purchase return')}
  when m.reason = 'shrinkage' then ${label('Shrinkage')}
  when m.reason = 'adjust' then ${label('Adjustment')}
  when m.qty < 0 then ${label('Sent for job work')}
  else ${label('Back from job work')} end`

const stockLedger: ReportDefinition = {
  type: 'stock-ledger',
  title: label('Stock ledger'),
  group: 'stock',
  about: label('Every movement of an item, with a running balance'),
  filters: ['period', 'itemId'],
  choices: [
    {
      key: 'first',
      label: label('Order of rows'),
      options: [
        { value: 'oldest', label: label('Oldest first') },
        { value: 'newest', label: label('Newest first') },
      ],
    },
  ],
  columns: [
    { key: 'date', label: label('Date'), type: 'date' },
    { key: 'movement', label: label('Movement'), type: 'label' },
    { key: 'inQty', label: label('In'), type: 'qty' },
    { key: 'outQty', label: label('Out'), type: 'qty' },
    { key: 'balance', label: label('Balance'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text' },
    { key: 'reference', label: label('Document'), type: 'text' },
    { key: 'party', label: label('Party'), type: 'text' },
    { key: 'item', label: label('Item'), type: 'text' },
    { key: 'pieces', label: label('Pieces'), type: 'count', optional: true },
    { key: 'balancePieces', label: label('Pieces left'), type: 'count', optional: true },
  ],
  order: ['item', 'itemId', 'place'],
  fixedOrder: true,
  needsOneOf: ['itemId'],
  async rows(scope) {
    await closingStock(scope)
    // A day's inwards come first, as in the valuation. The length sorts number 9 before 10.
    return sql`select r.company_id as "companyId", r.item_id as "itemId", i.name as item, i.unit, r.date, r.movement,
        r.reference, r.href, p.name as party,
        case when r.moved and r.qty > 0 then r.qty end as "inQty", case when r.moved and r.qty < 0 then -r.qty end as "outQty",
        case when r.moved then nullif(${piecesIn('r')}, 0) end as pieces,
        sum(r.qty) over so_far as balance, sum(${piecesIn('r')}) over so_far as "balancePieces",
        row_number() over so_far * ${scope.choices.first === 'newest' ? -1 : 1}::int as place
      from (
        select company_id, item_id, ${scope.from}::date as date, false as moved, ${label('Opening stock')}::text as movement,
          null as reference, null as href, null::uuid as party_id, qty, pieces, 0 as position
        from ${openingStock(scope)} o where qty <> 0 ${filteredBy('o.item_id', scope.itemId)}
        union all
        select company_id, item_id, date, true, ${MOVEMENT}, reference, '/open/' || source || '/' || source_id,
          party_id, qty, pieces, position
        ${movesInPeriod(scope)} and (m.qty <> 0 or m.reason = 'purchase')
      ) r
      join items i on i.company_id = r.company_id and i.id = r.item_id
      left join parties p on p.company_id = r.company_id and p.id = r.party_id
      window so_far as (partition by r.company_id, r.item_id
        order by r.moved, r.date, r.qty < 0, length(r.reference), r.reference, r.position rows unbounded preceding)`
  },
}

export const stockReports = [stockSummary, stockLedger]
