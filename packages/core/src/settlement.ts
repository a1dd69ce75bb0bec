import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import { sum, type Exact } from './money'
import type { Side } from './party'
import { label } from './phrase'

export const SIDES = ['receivable', 'payable'] as const

export const SIDE_NAMES: Record<Side, string> = {
  receivable: label('Receivable'),
  payable: label('Payable'),
}

export const DEDUCTIONS = ['discount', 'rateDifference', 'claim', 'tds'] as const
export type Deduction = (typeof DEDUCTIONS)[number]

export const DEDUCTION_NAMES: Record<Deduction, string> = {
  discount: label('Discount'),
  rateDifference: label('Rate difference'),
  claim: label('Claim'),
  tds: label('TDS'),
}

/** `amount` is money. The deductions settle the bill on top of it. */
export type Parts = Record<'amount' | Deduction, string>

export const deductedBy = (parts: Parts): Exact => sum(DEDUCTIONS.map((part) => parts[part]))
export const settledBy = (parts: Parts): Exact => deductedBy(parts).plus(parts.amount)

const part = field.orElse(field.amount, '0.00')

const allocationInput = z
  .object({
    /** An open item's id: an invoice's, an opening bill's, or the party's for its opening balance. */
    invoiceId: field.id,
    /** Only for an allocation made after the voucher's day. */
    allocatedOn: field.optional(field.day),
    amount: part,
    discount: part,
    rateDifference: part,
    claim: part,
    tds: part,
  })
  .refine((parts) => settledBy(parts).gt(0), {
    error: label('Enter more than zero.'),
    path: ['amount'],
    when: ({ issues }) => !issues.length,
  })

export const allocationList = z.array(allocationInput).max(1000)
export type AllocationInput = z.output<typeof allocationInput>

export interface Allocated extends AllocationInput {
  reference: string
  billDate: Day
  source: string
  sourceId: string
}

/** Sets money on account, a credit note or an opening advance against bills. */
export const laterAllocationInput = z.object({
  creditId: field.id,
  date: field.day,
  allocations: allocationList.min(1),
})

/** A bill that is not yet settled, or a credit that is not yet used. */
export interface OpenItem {
  id: string
  partyId: string
  side: Side
  kind: 'bill' | 'credit'
  source: string
  sourceId: string
  /** The supplier's number on a purchase, else ours. */
  reference: string
  date: Day
  dueDate: Day
  amount: string
  balance: string
}

/** One dated step in the settling of a bill or the use of a credit, with the document on the other side. */
export interface SettlementStep extends Parts {
  id: string
  billId: string
  creditId: string
  date: Day
  reason: 'allocation' | 'release' | 'bounce'
  source: string
  sourceId: string
  reference: string
}

export const openingBillInput = z
  .object({
    partyId: field.id,
    number: field.text(50),
    date: field.day,
    /** Else the party's credit days decide. */
    dueDate: field.optional(field.day),
    /** The day a supplier's goods were accepted, if not the bill's. */
    acceptedOn: field.optional(field.day),
    /** What was unpaid when the books began. Negative is an advance. */
    amount: field.signedAmount.refine(
      (value) => /[1-9]/.test(value),
      label('Enter more than zero.'),
    ),
  })
  .refine(({ date, dueDate }) => !dueDate || dueDate >= date, {
    error: label("This cannot be before the bill's date."),
    path: ['dueDate'],
  })

export type OpeningBillInput = z.output<typeof openingBillInput>

export interface OpeningBill extends OpeningBillInput, field.Stored {
  dueDate: Day
}
