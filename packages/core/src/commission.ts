import { z } from 'zod'
import { formatDay, type Day } from './dates'
import * as field from './fields'
import { INVOICE_KINDS } from './invoice'
import { formatQty, formatRate, formatRupees, plain } from './money'
import { label, say, type Phrase } from './phrase'
import { ALWAYS } from './statutory'

export const BASES = ['sales', 'receipts'] as const
export type Basis = (typeof BASES)[number]

export const BASIS_NAMES: Record<Basis, string> = {
  sales: label('When billed'),
  receipts: label('When paid'),
}

export const METHODS = ['percent', 'm', 'pcs', 'kg'] as const
export type Method = (typeof METHODS)[number]

export const METHOD_NAMES: Record<Method, string> = {
  percent: label('Per cent'),
  m: label('Per metre'),
  pcs: label('Per piece'),
  kg: label('Per kg'),
}

/** Where a bill's rate came from, in the order in which they are tried. */
export const ORIGIN_NAMES = {
  bill: label("The bill's own rate"),
  pair: label("The broker's rate for this party"),
  party: label("The party's rate"),
  broker: label("The broker's rate"),
  none: label('No rate is set'),
}
export type Origin = keyof typeof ORIGIN_NAMES

export const EVENT_NAMES = {
  sale: label('Sale'),
  purchase: label('Purchase'),
  return: label('Goods return'),
  rateDifference: label('Rate difference'),
  debitNote: label('Debit note'),
  receipt: label('Receipt'),
  payment: label('Payment'),
  noteUsed: label('Paid by a credit note'),
  bounce: label('Cheque bounced'),
}
export type EarningEvent = keyof typeof EVENT_NAMES

export const termsInput = z
  .object({
    /** Left out, the terms hold for the party whoever the broker is. */
    brokerId: field.optional(field.id),
    /** Left out, they hold for all of the broker's parties. */
    partyId: field.optional(field.id),
    kind: field.orElse(z.enum(INVOICE_KINDS), 'sale'),
    from: field.orElse(field.day, ALWAYS),
    method: field.orElse(z.enum(METHODS), 'percent'),
    /** Blank inherits; only 0 means none. */
    rate: field.optional(field.rate),
    /** Blank follows the company's setting. */
    basis: field.optional(z.enum(BASES)),
  })
  .refine(({ brokerId, partyId }) => brokerId ?? partyId, {
    error: label('Choose a broker or a party.'),
    path: ['brokerId'],
  })
  .refine(
    ({ method, rate }) => method !== 'percent' || !rate || field.percent.safeParse(rate).success,
    {
      error: label('A percentage is 100 at most.'),
      path: ['rate'],
    },
  )

export type TermsInput = z.output<typeof termsInput>
export interface Terms extends TermsInput, field.Stored {}
export type TermsSummary = Terms & { partyName: string | null }

export interface Working {
  /** Rupees without GST and freight, or the quantity. */
  base: string
  method: Method
  rate: string | null
  origin: Origin
  /** The day on which the terms that gave the rate began. */
  rateFrom: Day | null
}

export interface CommissionLine extends Working {
  date: Day
  event: EarningEvent
  billId: string
  billNumber: string
  partyName: string
  /** The number of the bill, note or voucher that earned it. */
  reference: string
  /** What earlier brokerage bills settled for this same line. */
  settledBefore: string
  /** It corrects or reverses commission on a bill that was settled. */
  adjustment: boolean
  commission: string
}

export function rateInWords({ method, rate }: Pick<Working, 'method' | 'rate'>): Phrase {
  if (rate === null) return say('No rate')
  const values = { rate: formatRate(rate) }
  return {
    percent: say('{{rate}}%', { rate: plain(rate) }),
    m: say('₹{{rate}} a metre', values),
    pcs: say('₹{{rate}} a piece', values),
    kg: say('₹{{rate}} a kg', values),
  }[method]
}

/** "₹50,000.00 × 2%" or "1,800 m × ₹0.25" */
export function workingOf({ base, method, rate }: Working): string {
  return method === 'percent'
    ? `${formatRupees(base)} × ${plain(rate ?? 0)}%`
    : `${formatQty(base)} ${method} × ₹${formatRate(rate ?? 0)}`
}

export function startInWords(from: Day): Phrase {
  return from === ALWAYS ? say('From the beginning') : say('From {{day}}', { day: formatDay(from) })
}

export const MAX_OFFERED_LINES = 1000

export const offerQuery = z.object({ from: field.optional(field.day), to: field.day })

export interface Offer {
  /** Oldest first, and `MAX_OFFERED_LINES` at most. */
  lines: CommissionLine[]
  count: number
  amount: string
  /** What each listed bill adds to `amount`. */
  byBill: Record<string, string>
}

export const quoteQuery = z.object({ date: field.day, amount: field.positiveAmount })

/** What a brokerage bill of an amount would come to. */
export interface BrokerageQuote {
  gst: string
  roundOff: string
  total: string
  tds: string
  tdsBase: string
  tdsPct: string
  hasPan: boolean
}

export const brokerageBillInput = z
  .object({
    brokerId: field.id,
    date: field.day,
    ...offerQuery.shape,
    /** Bills whose lines are kept for a later settlement. A bill's lines go together. */
    leftOut: field.orElse(z.array(field.id).max(MAX_OFFERED_LINES), []),
    /** The total that the user saw. If the lines have changed since, nothing is posted. */
    amount: field.signedAmount,
    supplierNo: field.optional(field.text(30)),
    waiveTds: field.flag,
  })
  .refine(({ date, to }) => to <= date, {
    error: label('The bill cannot be dated before the end of its period.'),
    path: ['date'],
  })
  .refine(({ from, to }) => !from || from <= to, {
    error: label('The period ends before it begins.'),
    path: ['to'],
  })

export type BrokerageBillInput = z.output<typeof brokerageBillInput>

export interface BrokerageBill extends field.Stored {
  brokerId: string
  brokerName: string
  from: Day | null
  to: Day
  amount: string
  cancelled: boolean
  /** The purchase bill that put it in the books, which gives the rest. */
  invoiceId: string
  number: string
  date: Day
  gst: string
  total: string
  tds: string
  balanceDue: string
}
