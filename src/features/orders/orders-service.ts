import { randomUUID } from 'node:crypto'
import { dayOf, latestDay } from '@textile/core/dates'
import type { Stored } from '@textile/core/fields'
import { lineValue } from '@textile/core/invoice-tax'
import { assertCounts } from '@textile/core/measure'
import { sum, toAmount } from '@textile/core/money'
import { isPending, orderInput, type Order, type OrderInput } from '@textile/core/order'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { items, parties } from '../../books/master-tables'
import { numberFor } from '../../books/numbers'
import { notInBooks, readRows, referenced, storeRow, withIds } from '../../books/record-store'
import { amendRecord, type RecordKind } from '../../books/records'
import { insertion, rows, together } from '../../db/sql'
import { assertBroker } from '../parties/parties-service'
import { recountOrders } from './order-billing'
import { listOrders, readOrders } from './orders-store'
import { orderLines, orders } from './orders-tables'

function assertNotCancelled({ status }: Order): void {
  if (status === 'cancelled') throw invalid('cancelled', say('This document is cancelled.'))
}

/** Bills point at an order's party and lines, so those stay while a bill or a draft names them. */
async function assertEditable(
  { db, companyId }: Books,
  before: Order,
  input: OrderInput,
): Promise<void> {
  assertNotCancelled(before)
  if (input.kind !== before.kind)
    throw invalid('otherDocument', say('A document cannot become one of another kind.'), 'kind')
  if (!before.bills.length) return
  if (input.partyId !== before.partyId)
    throw invalid(
      'orderBilled',
      say('This order has bills, so its party cannot change.'),
      'partyId',
    )
  const named = await rows<{ id: string }>(
    db,
    sql`select distinct il.order_line_id as id
      from invoices i join invoice_lines il on il.company_id = i.company_id and il.invoice_id = i.id
      where i.company_id = ${companyId} and i.order_id = ${before.id} and i.status <> 'cancelled'`,
  )
  for (const billed of before.lines.filter((line) => named.some(({ id }) => id === line.id))) {
    const index = input.lines.findIndex(({ id }) => id === billed.id)
    if (input.lines[index]?.itemId === billed.itemId) continue
    const phrase = say('{{item}} is on a bill, so its line must stay on the order.', {
      item: billed.itemName,
    })
    throw invalid('lineBilled', phrase, index < 0 ? 'lines' : `lines.${index}.itemId`)
  }
}

async function recounted(books: Books, id: string): Promise<Order> {
  await recountOrders(books, [id])
  return (await readOrders(books.db, books.companyId, [id]))[0] as Order
}

async function save(
  books: Books,
  input: OrderInput,
  stamp: Stored,
  before: Order | null,
): Promise<Order> {
  const { db, companyId } = books
  if (before) await assertEditable(books, before, input)
  const party = await referenced(books, parties, input.partyId, 'partyId')
  const brokerId = input.brokerId === undefined ? party.brokerId : input.brokerId
  if (brokerId && brokerId !== before?.brokerId) await assertBroker(books, brokerId)

  const { lines: typed, ...header } = input
  const known = await readRows(
    db,
    items,
    companyId,
    typed.map((line) => line.itemId),
  )
  assertCounts(typed, ({ itemId }) => known.find(({ id }) => id === itemId), before?.lines)
  const usedIds = new Set<string>()
  const lines = typed.map((line, position) => {
    if (!known.some(({ id }) => id === line.itemId)) throw notInBooks(`lines.${position}.itemId`)
    const id = line.id && !usedIds.has(line.id) ? line.id : randomUUID()
    usedIds.add(id)
    return {
      ...line,
      id,
      companyId,
      orderId: stamp.id,
      position,
      amount: lineValue(line),
      billedQty: '0',
    }
  })

  await storeRow(db, orders, {
    ...header,
    ...stamp,
    brokerId,
    number: await numberFor(
      books,
      input.kind === 'sale' ? 'saleOrder' : 'purchaseOrder',
      { ...stamp, ...input },
      before,
    ),
    status: 'open',
    total: toAmount(sum(lines.map((line) => line.amount))),
    enteredAt: before?.enteredAt ?? books.now.toISOString(),
  })
  if (before)
    await db
      .delete(orderLines)
      .where(and(eq(orderLines.companyId, companyId), eq(orderLines.orderId, stamp.id)))
  await together(db, insertion(orderLines, lines))
  return recounted(books, stamp.id)
}

async function patch(
  books: Books,
  stamp: Stored,
  change: Partial<typeof orders.$inferInsert>,
): Promise<Order> {
  await books.db
    .update(orders)
    .set({ ...change, ...stamp })
    .where(withIds(orders, books.companyId, [stamp.id]))
  return recounted(books, stamp.id)
}

async function remove(
  books: Books,
  before: Order,
  stamp: Stored,
  reason: string | null,
): Promise<Order> {
  assertNotCancelled(before)
  if (before.bills.length)
    throw invalid(
      'orderBilled',
      say('This order has bills or drafts. Close it short, or cancel them first.'),
    )
  return patch(books, stamp, { status: 'cancelled', closedShortOn: null, endReason: reason })
}

export const orderKind: RecordKind<OrderInput, Order> = {
  entity: 'order',
  path: 'orders',
  table: orders,
  input: orderInput,
  derived: ['status', 'billedQty', 'pendingQty', 'bills', 'party', 'brokerName', 'itemName', 'hsn'],
  read: readOrders,
  list: listOrders,
  describe: ({ number, partyId, date }) => ({ label: number, partyId, date }),
  save,
  remove,
  brokerMaySee: (order, brokerId) => order.brokerId === brokerId,
}

/** Gives up what is still pending. It happens today, so the order's own period may be locked. */
export function closeShort(books: Books, id: string, reason: string | null): Promise<Order | null> {
  return amendRecord(books, orderKind, id, {
    action: 'edit',
    reason,
    despiteLock: true,
    apply(before, stamp) {
      if (!isPending(before)) throw invalid('notPending', say('Nothing is pending on this order.'))
      return patch(books, stamp, {
        closedShortOn: latestDay(dayOf(books.now), before.date),
        endReason: reason,
      })
    },
  })
}

export function reopen(books: Books, id: string): Promise<Order | null> {
  return amendRecord(books, orderKind, id, {
    action: 'edit',
    despiteLock: true,
    apply(before, stamp) {
      if (!before.closedShortOn)
        throw invalid('notClosedShort', say('Only an order that was closed short can be reopened.'))
      return patch(books, stamp, { closedShortOn: null, endReason: null })
    },
  })
}
