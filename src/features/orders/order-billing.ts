import type { Invoice } from '@textile/core/invoice'
import type { Item } from '@textile/core/item'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql, type SQL } from 'drizzle-orm'
import type { Books, Watcher } from '../../books/books'
import type { BooksCheck } from '../../books/books-check'
import { notInBooks } from '../../books/record-store'
import { anyOf, firstRow } from '../../db/sql'
import { readOrders } from './orders-store'

/** What posted bills hold of the order line `l`. */
export const billedOf = (onlyBills: SQL = sql`true`): SQL => sql`(select coalesce(sum(il.qty), 0)
  from invoices i join invoice_lines il on il.company_id = i.company_id and il.invoice_id = i.id
  where i.company_id = l.company_id and i.order_id = l.order_id and il.order_line_id = l.id
    and i.status = 'posted' and ${onlyBills})`

/** The status of the order `o`, line by line: too much of one line never makes up for another. */
const STATUS = sql`(select case when o.status = 'cancelled' then 'cancelled'
    when o.closed_short_on is not null or bool_and(l.billed_qty >= l.qty) then 'closed'
    when bool_or(l.billed_qty > 0) then 'partlyBilled' else 'open' end
  from order_lines l where l.company_id = o.company_id and l.order_id = o.id)`

/** Brings billed quantities and statuses in step with the bills, for some orders or all. No version changes. */
export async function recountOrders({ db, companyId }: Books, orderIds?: string[]): Promise<void> {
  const among = (column: string): SQL =>
    orderIds ? sql`${sql.raw(column)} = ${anyOf(orderIds)}` : sql`true`
  await db.execute(sql`update order_lines l set billed_qty = ${billedOf()}
    where l.company_id = ${companyId} and ${among('l.order_id')} and billed_qty <> ${billedOf()}`)
  await db.execute(sql`update orders o set status = ${STATUS}
    where o.company_id = ${companyId} and ${among('o.id')} and status <> ${STATUS}`)
}

async function assertFitsOrder({ db, companyId, membership }: Books, bill: Invoice): Promise<void> {
  const [order] = bill.orderId ? await readOrders(db, companyId, [bill.orderId]) : []
  if (bill.orderId) {
    const { brokerPartyId } = membership
    if (!order || (brokerPartyId && order.brokerId !== brokerPartyId)) throw notInBooks('orderId')
    const values = { number: order.number, party: order.party.name }
    if (order.status === 'cancelled')
      throw invalid('orderCancelled', say('The order {{number}} is cancelled.', values), 'orderId')
    if (order.kind !== bill.kind)
      throw invalid(
        'otherOrder',
        say('A sale order is billed by a sale, and a purchase order by a purchase.'),
        'orderId',
      )
    if (order.partyId !== bill.partyId)
      throw invalid('otherParty', say('The order {{number}} is for {{party}}.', values), 'partyId')
  }
  const itemOrdered = new Map(order?.lines.map(({ id, itemId }) => [id, itemId]))
  const stray = bill.lines.findIndex(
    ({ orderLineId, itemId }) => orderLineId && itemOrdered.get(orderLineId) !== itemId,
  )
  if (stray >= 0)
    throw invalid(
      'notOnOrder',
      say('This line is not on the order. Remove it, and add the item as a new line.'),
      `lines.${stray}.itemId`,
    )
}

export const billWatcher: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (after?.type === 'invoice' && after.status !== 'cancelled')
      await assertFitsOrder(books, after)
    const orderIds = [before?.orderId, after?.orderId].filter((id) => typeof id === 'string')
    if (orderIds.length) await recountOrders(books, orderIds)
  },
}

/** A quantity ordered in metres must not turn into kilograms. */
export const orderedUnitWatcher: Watcher<Item> = {
  entity: 'item',
  async changed({ db, companyId }, before, after) {
    if (!before || !after || before.unit === after.unit) return
    if (
      await firstRow(
        db,
        sql`select from order_lines where company_id = ${companyId} and item_id = ${after.id} limit 1`,
      )
    )
      throw invalid(
        'itemInUse',
        say('This item is on documents already, so this cannot change. Add a new item.'),
        'unit',
      )
  },
}

export const orderChecks: BooksCheck[] = [
  (
    id,
  ) => sql`select 'The order ' || o.number || ' does not agree with its bills.' as problem from orders o
    where o.company_id = ${id} and (o.status <> ${STATUS} or exists (
      select from order_lines l where l.company_id = o.company_id and l.order_id = o.id and l.billed_qty <> ${billedOf()}))`,

  (id) => sql`select 'The bill ' || i.number || ' names an order line that is not there.' as problem
    from invoices i join invoice_lines il on il.company_id = i.company_id and il.invoice_id = i.id
    where i.company_id = ${id} and i.status = 'posted' and i.order_id is not null and il.order_line_id is not null
      and not exists (select from order_lines l
        where l.company_id = i.company_id and l.order_id = i.order_id and l.id = il.order_line_id and l.item_id = il.item_id)`,
]
