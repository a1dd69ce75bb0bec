import { label } from '@textile/core/phrase'
import type { ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf } from '../../db/sql'
import {
  filteredBy,
  forBroker,
  inScope,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { closingStock } from '../stock/stock-reports'
import { billedOf } from './order-billing'
import { pendingIn } from './orders-store'

/** Order lines with something left to bill at the end of the as-of day. */
function pendingLines(scope: ReportScope): SQL {
  const { to } = scope
  // Only an order that is pending now, or that was billed or closed later, can have been pending then.
  return sql`(select *, qty - billed as pending from (
      select o.company_id, o.id as order_id, o.kind, o.number, o.reference, o.date, o.due_date, o.party_id, o.broker_id,
        l.position, l.item_id, l.design, l.shade, l.qty, l.rate, l.discount_pct, ${billedOf(sql`i.date <= ${to}`)} as billed
      from orders o join order_lines l on l.company_id = o.company_id and l.order_id = o.id
      where ${inScope('o', scope)} and o.date <= ${to}
        and (${pendingIn('o')} or o.closed_short_on > ${to} or (o.closed_short_on is null and o.id in (
          select order_id from invoices later where ${inScope('later', scope)} and order_id is not null and date > ${to} and status = 'posted')))
        ${filteredBy('o.party_id', scope.partyId)} ${filteredBy('l.item_id', scope.itemId)} ${forBroker('o', 'o.broker_id', scope)}
      offset 0
    ) lines where billed < qty)`
}

const PENDING_VALUE: ReportColumn = { key: 'value', label: label('Pending value'), type: 'amount' }

const pendingOrders: ReportDefinition = {
  type: 'pending-orders',
  title: label('Pending orders'),
  group: 'orders',
  about: label('What is still to be billed, by party, item or broker'),
  filters: ['asOf', 'partyId', 'brokerId', 'itemId'],
  choices: [
    {
      key: 'kind',
      label: label('Orders'),
      options: [
        { value: 'sale', label: label('Sale orders') },
        { value: 'purchase', label: label('Purchase orders') },
      ],
    },
    {
      key: 'show',
      label: label('Show'),
      options: [
        { value: 'all', label: label('All pending') },
        { value: 'overdue', label: label('Overdue') },
      ],
    },
  ],
  columns: [
    { key: 'party', label: label('Party'), type: 'text', groupable: true },
    { key: 'item', label: label('Item'), type: 'text', groupable: true },
    { key: 'pendingQty', label: label('Pending'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text' },
    { key: 'stockQty', label: label('In stock'), type: 'qty' },
    { key: 'dueDate', label: label('Due date'), type: 'date' },
    { key: 'daysOverdue', label: label('Days overdue'), type: 'count' },
    { key: 'number', label: label('Order'), type: 'text', groupable: true },
    { key: 'date', label: label('Date'), type: 'date', optional: true },
    { key: 'reference', label: label("Party's order no."), type: 'text', optional: true },
    { key: 'broker', label: label('Broker'), type: 'text', groupable: true },
    { key: 'design', label: label('Design'), type: 'text', optional: true, groupable: true },
    { key: 'shade', label: label('Shade'), type: 'text', optional: true },
    { key: 'qty', label: label('Ordered'), type: 'qty' },
    { key: 'billedQty', label: label('Billed'), type: 'qty' },
    { key: 'rate', label: label('Rate'), type: 'rate' },
    PENDING_VALUE,
  ],
  figures: [PENDING_VALUE],
  order: ['dueDate', 'date', 'number', 'position'],
  brokers: true,
  rows: async (
    scope,
  ) => sql`select p.company_id as "companyId", '/orders/' || p.order_id as href, p.order_id as "orderId",
      p.party_id as "partyId", p.item_id as "itemId", p.number, p.reference, p.position, p.date, p.due_date as "dueDate",
      nullif(greatest(${scope.to}::date - p.due_date, 0), 0) as "daysOverdue", party.name as party, broker.name as broker,
      item.name as item, item.unit, p.design, p.shade, p.qty, p.billed as "billedQty", p.pending as "pendingQty", p.rate,
      round(p.pending * p.rate * (100 - p.discount_pct) * 0.01, 2) as value,
      case when not (item.is_service or p.company_id = ${anyOf(Object.keys(scope.ownBroker))}) then coalesce(s.qty, 0) end as "stockQty"
    from ${pendingLines(scope)} p
    join parties party on party.company_id = p.company_id and party.id = p.party_id
    join items item on item.company_id = p.company_id and item.id = p.item_id
    left join parties broker on broker.company_id = p.company_id and broker.id = p.broker_id
    left join ${await closingStock(scope)} s on s.company_id = p.company_id and s.item_id = p.item_id
    where p.kind = ${scope.choices.kind} ${scope.choices.show === 'overdue' ? sql`and p.due_date < ${scope.to}` : sql``}`,
}

const ordersAgainstStock: ReportDefinition = {
  type: 'orders-against-stock',
  title: label('Orders against stock'),
  group: 'orders',
  about: label('Whether stock and purchases cover what is sold'),
  filters: ['asOf', 'itemId'],
  columns: [
    { key: 'item', label: label('Item'), type: 'text' },
    { key: 'toDeliver', label: label('To deliver'), type: 'qty' },
    { key: 'stockQty', label: label('In stock'), type: 'qty' },
    { key: 'freeQty', label: label('Free to sell'), type: 'qty' },
    { key: 'toReceive', label: label('To receive'), type: 'qty' },
    { key: 'shortQty', label: label('Still to buy or make'), type: 'qty' },
    { key: 'overdueQty', label: label('Overdue'), type: 'qty' },
    { key: 'unit', label: label('Unit'), type: 'text' },
  ],
  order: ['-shortQty', 'item', 'itemId'],
  rows: async (
    scope,
  ) => sql`select p.company_id as "companyId", p.item_id as "itemId", item.name as item, item.unit,
      '/reports/pending-orders?itemId=' || p.item_id || '&to=' || ${scope.to}::text || case when p.sold = 0 then '&kind=purchase' else '' end as href,
      p.sold as "toDeliver", p.bought as "toReceive", p.late as "overdueQty", coalesce(s.qty, 0) as "stockQty",
      greatest(coalesce(s.qty, 0) - p.sold, 0) as "freeQty", greatest(p.sold - coalesce(s.qty, 0) - p.bought, 0) as "shortQty"
    from (select company_id, item_id, coalesce(sum(pending) filter (where kind = 'sale'), 0) as sold,
        coalesce(sum(pending) filter (where kind = 'sale' and due_date < ${scope.to}), 0) as late,
        coalesce(sum(pending) filter (where kind = 'purchase'), 0) as bought
      from ${pendingLines(scope)} lines group by 1, 2) p
    join items item on item.company_id = p.company_id and item.id = p.item_id and not item.is_service
    left join ${await closingStock(scope)} s on s.company_id = p.company_id and s.item_id = p.item_id`,
}

export const orderReports = [pendingOrders, ordersAgainstStock]
