import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import { MAX_LINES } from './invoice'
import { exact, sum, type Exact, type Figure } from './money'
import { label } from './phrase'

const pair = { supplierId: field.id, buyerId: field.id, date: field.day }

const twoParties: [
  (entry: { supplierId: string; buyerId: string }) => boolean,
  { error: string; path: string[] },
] = [
  ({ supplierId, buyerId }) => supplierId !== buyerId,
  { error: label('The buyer cannot be the supplier.'), path: ['buyerId'] },
]

/** Rules that compare amounts wait until each is a number. */
const onceValid = { when: ({ issues }: { issues: unknown[] }): boolean => !issues.length }

export const agencyBillInput = z
  .object({
    ...pair,
    number: field.text(30),
    taxable: field.positiveAmount,
    total: field.positiveAmount,
    commissionPct: field.percent,
    transporter: field.optional(field.text(100)),
    lrNo: field.optional(field.text(15)),
    lrDate: field.optional(field.day),
  })
  .refine(...twoParties)
  // A bill without GST may be rounded down to the rupee.
  .refine(({ taxable, total }) => exact(total).plus(1).gt(taxable), {
    ...onceValid,
    error: label('The total cannot be below the taxable value.'),
    path: ['total'],
  })

export type AgencyBillInput = z.output<typeof agencyBillInput>

export interface PairNames {
  supplierName: string
  buyerName: string
}

export interface AgencyBill extends AgencyBillInput, PairNames, field.Stored {
  balanceDue: string
}

export const AGENCY_PARTS = ['amount', 'goodsReturn', 'rateDifference', 'discount'] as const
export type AgencyPart = (typeof AGENCY_PARTS)[number]

export const AGENCY_PART_NAMES: Record<AgencyPart, string> = {
  amount: label('Paid'),
  goodsReturn: label('Goods returned'),
  rateDifference: label('Rate difference'),
  discount: label('Discount'),
}

export const settledBy = (allocation: Record<AgencyPart, Figure>): Exact =>
  sum(AGENCY_PARTS.map((part) => allocation[part]))

const orNothing = field.orElse(field.amount, '0.00')

const allocationInput = z.object({
  billId: field.id,
  amount: orNothing,
  goodsReturn: orNothing,
  rateDifference: orNothing,
  discount: orNothing,
})

export const agencyPaymentInput = z
  .object({
    ...pair,
    /** The cheque's or the transfer's number. */
    reference: field.optional(field.text(50)),
    /** A part payment that is set against no bill yet. */
    onAccount: orNothing,
    allocations: field.orElse(z.array(allocationInput).max(MAX_LINES), []),
  })
  .refine(...twoParties)
  .refine(({ onAccount, allocations }) => sum([onAccount, ...allocations.map(settledBy)]).gt(0), {
    ...onceValid,
    error: label('Enter an amount against a bill, or on account.'),
    path: ['onAccount'],
  })

export type AgencyPaymentInput = z.output<typeof agencyPaymentInput>

export interface AgencyPayment extends AgencyPaymentInput, PairNames, field.Stored {
  /** All the money, without returns and deductions. */
  paid: string
}

export const agencyInvoiceInput = z.object({
  supplierId: field.id,
  /** It bills what was earned up to this day. */
  date: field.day,
  /** The total that the user saw. */
  amount: field.signedAmount,
})

export type AgencyInvoiceInput = z.output<typeof agencyInvoiceInput>

export interface AgencyInvoice extends field.Stored {
  supplierId: string
  invoiceId: string
  date: Day
  amount: string
}
