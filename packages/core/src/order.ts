import { z } from 'zod'
import { daysBetween, type Day } from './dates'
import * as field from './fields'
import {
  INVOICE_KINDS,
  MAX_LINES,
  tradeFields,
  type InvoiceKind,
  type InvoiceSummary,
} from './invoice'
import type { Unit } from './item'
import { exact, plain } from './money'
import type { Letterhead } from './party'
import { label } from './phrase'

export type OrderStatus = 'open' | 'partlyBilled' | 'closed' | 'cancelled'

export const ORDER_STATUS_NAMES: Record<OrderStatus, string> = {
  open: label('Open'),
  partlyBilled: label('Partly billed'),
  closed: label('Closed'),
  cancelled: label('Cancelled'),
}

export const ORDER_TITLES: Record<InvoiceKind, string> = {
  sale: label('Sale order'),
  purchase: label('Purchase order'),
}

const lineInput = z.object({
  id: field.optional(field.id),
  itemId: field.id,
  qty: field.positiveQty,
  rate: field.rate,
  discountPct: field.orElse(field.percent, '0.000'),
  design: tradeFields.design,
  shade: tradeFields.shade,
})

export const orderInput = z
  .object({
    kind: field.orElse(z.enum(INVOICE_KINDS), 'sale'),
    partyId: field.id,
    /** Left out: the party's broker. Null or blank: none. */
    brokerId: z.union([z.undefined(), field.optional(field.id)]).optional(),
    date: field.day,
    dueDate: field.day,
    /** The party's own number for the order. */
    reference: field.optional(field.text(30)),
    remarks: field.optional(field.text(500)),
    lines: z.array(lineInput).min(1).max(MAX_LINES),
  })
  .refine(({ date, dueDate }) => dueDate >= date, {
    error: label('The due date cannot be before the order.'),
    path: ['dueDate'],
  })

export type OrderInput = z.output<typeof orderInput>

export interface OrderLine extends z.output<typeof lineInput> {
  id: string
  itemName: string
  hsn: string
  unit: Unit
  /** After discount, before GST. */
  amount: string
  /** On posted bills. It may pass `qty`. */
  billedQty: string
  /** Still to be billed: nothing once the order is closed or cancelled. */
  pendingQty: string
}

export interface Order extends Omit<OrderInput, 'lines'>, field.Stored {
  number: string
  status: OrderStatus
  brokerId: string | null
  brokerName: string | null
  party: Letterhead
  /** Before GST. */
  total: string
  closedShortOn: Day | null
  /** Why it was closed short or cancelled. */
  endReason: string | null
  enteredAt: string
  /** Its drafts and posted bills, oldest first. */
  bills: Pick<InvoiceSummary, 'id' | 'number' | 'date' | 'status' | 'total'>[]
  lines: OrderLine[]
}

export type OrderSummary = Pick<
  Order,
  'id' | 'kind' | 'number' | 'status' | 'date' | 'dueDate' | 'partyId' | 'total' | 'closedShortOn'
> & { partyName: string }

export const isPending = ({ status }: Pick<Order, 'status'>): boolean =>
  status === 'open' || status === 'partlyBilled'

export function daysOverdue(order: Pick<Order, 'status' | 'dueDate'>, today: Day): number {
  return isPending(order) ? Math.max(daysBetween(order.dueDate, today), 0) : 0
}

/** The invoice that bills these lines of an order: all that is pending of each, at the order's terms. */
export function billFor(order: Order, lines: OrderLine[] = order.lines): object {
  return {
    kind: order.kind,
    partyId: order.partyId,
    brokerId: order.brokerId,
    orderId: order.id,
    lines: lines
      .filter((line) => exact(line.pendingQty).gt(0))
      .map(({ id, itemId, pendingQty, rate, discountPct, design, shade }) => ({
        orderLineId: id,
        itemId,
        qty: plain(pendingQty),
        rate: plain(rate),
        discountPct: plain(discountPct),
        design,
        shade,
      })),
  }
}
