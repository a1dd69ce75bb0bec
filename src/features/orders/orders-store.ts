import { dayOf } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { INVOICE_KINDS } from '@textile/core/invoice'
import { exact, most, toQty } from '@textile/core/money'
import { isPending, type Order, type OrderSummary } from '@textile/core/order'
import { letterheadOf } from '@textile/core/party'
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { namedLike } from '../../books/document-search'
import { items, parties } from '../../books/master-tables'
import { cursorOf, pageOf, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { anyOf, containing, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { ORDER_WORDS, orderLines, orders } from './orders-tables'

const itsParty = and(eq(parties.companyId, orders.companyId), eq(parties.id, orders.partyId))

const brokerName = sql<string | null>`(select name from parties broker
  where broker.company_id = orders.company_id and broker.id = orders.broker_id)`

const bills = sql<
  Order['bills']
>`coalesce((select json_agg(json_build_object('id', i.id, 'number', i.number,
    'date', i.date, 'status', i.status, 'total', i.total::text) order by i.date, i.entered_at)
  from invoices i where i.company_id = orders.company_id and i.order_id = orders.id and i.status <> 'cancelled'), '[]')`

export async function readOrders(db: Db, companyId: string, ids: string[]): Promise<Order[]> {
  const headers = await db
    .select({ ...getTableColumns(orders), party: parties, brokerName, bills })
    .from(orders)
    .innerJoin(parties, itsParty)
    .where(withIds(orders, companyId, ids))
  const found = new Map<string, Order>(
    headers.map((header) => [
      header.id,
      { ...header, party: letterheadOf(header.party), lines: [] },
    ]),
  )

  const { companyId: _company, position, ...columns } = getTableColumns(orderLines)
  const lines = await db
    .select({ ...columns, itemName: items.name, hsn: items.hsn, unit: items.unit })
    .from(orderLines)
    .innerJoin(items, and(eq(items.companyId, companyId), eq(items.id, orderLines.itemId)))
    .where(and(eq(orderLines.companyId, companyId), sql`${orderLines.orderId} = ${anyOf(ids)}`))
    .orderBy(position)
  for (const { orderId, ...line } of lines) {
    const order = found.get(orderId)
    const left = most(exact(line.qty).minus(line.billedQty), 0)
    order?.lines.push({ ...line, pendingQty: toQty(isPending(order) ? left : 0) })
  }
  return [...found.values()]
}

/** For a query in which the orders table has this name. */
export const pendingIn = (alias: string): SQL =>
  sql`${sql.raw(alias)}.status in ('open', 'partlyBilled')`

const listFilters = z.object({
  kind: field.optional(z.enum(INVOICE_KINDS)),
  show: field.optional(z.enum(['pending', 'overdue', 'closed', 'cancelled'])),
  partyId: field.optional(field.id),
})

/** Newest first. */
export async function listOrders(
  { db, companyId, membership, now }: Access,
  query: ListQuery,
): Promise<field.Page<OrderSummary>> {
  const wanted = parsed(listFilters, query)
  const after = cursorOf(query, z.tuple([field.day, field.moment, field.id]))
  const { id, kind, number, status, date, dueDate, partyId, total, closedShortOn, enteredAt } =
    orders
  const shown = {
    pending: pendingIn('orders'),
    overdue: sql`${pendingIn('orders')} and ${dueDate} < ${dayOf(now)}`,
    closed: eq(status, 'closed'),
    cancelled: eq(status, 'cancelled'),
  }

  const filters = [
    eq(orders.companyId, companyId),
    wanted.kind && eq(kind, wanted.kind),
    wanted.show && shown[wanted.show],
    wanted.partyId && eq(partyId, wanted.partyId),
    membership.brokerPartyId && eq(orders.brokerId, membership.brokerPartyId),
    query.q &&
      sql`(${ORDER_WORDS} ilike ${containing(query.q)}
        or ${await namedLike(db, companyId, 'parties', partyId, query.q)})`,
    after && sql`(${date}, ${enteredAt}, ${id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
  ]
  const found = await db
    .select({
      id,
      kind,
      number,
      status,
      date,
      dueDate,
      partyId,
      total,
      closedShortOn,
      enteredAt,
      partyName: parties.name,
    })
    .from(orders)
    .innerJoin(parties, itsParty)
    .where(and(...filters.map((filter) => filter || undefined)))
    .orderBy(desc(date), desc(enteredAt), desc(id))
    .limit(query.limit + 1)
  return pageOf(found, query, (row) => [row.date, row.enteredAt, row.id])
}
