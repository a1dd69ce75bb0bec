import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import { exact, formatRupees, sum, toAmount } from './money'
import type { Side } from './party'
import { label, type Phrase } from './phrase'
import { allocationList, SIDES, type Allocated } from './settlement'

export const VOUCHER_KINDS = ['receipt', 'payment', 'journal', 'contra'] as const
export type VoucherKind = (typeof VOUCHER_KINDS)[number]

export const VOUCHER_KIND_NAMES: Record<VoucherKind, string> = {
  receipt: label('Receipt'),
  payment: label('Payment'),
  journal: label('Journal'),
  contra: label('Contra'),
}

export const MODES = ['cash', 'bank', 'upi', 'cheque'] as const
export type Mode = (typeof MODES)[number]

export const MODE_NAMES: Record<Mode, string> = {
  cash: label('Cash'),
  bank: label('Bank'),
  upi: label('UPI'),
  cheque: label('Cheque'),
}

export const hasLines = (kind: VoucherKind): boolean => kind === 'journal' || kind === 'contra'

/** Money goes to or comes from the party's usual direction, unless it is being given back. */
export function sideOf({ kind, refund }: { kind: VoucherKind; refund: boolean }): Side {
  return (kind === 'receipt') !== refund ? 'receivable' : 'payable'
}

const lineInput = z
  .object({
    accountId: field.optional(field.id),
    partyId: field.optional(field.id),
    /** For a party that both buys and sells. Else its type decides. */
    side: field.optional(z.enum(SIDES)),
    debit: field.orElse(field.amount, '0.00'),
    credit: field.orElse(field.amount, '0.00'),
  })
  .refine((line) => !line.accountId !== !line.partyId, {
    error: label('Choose an account or a party.'),
    path: ['accountId'],
  })

export type VoucherLineInput = z.output<typeof lineInput>

const shape = z.object({
  kind: z.enum(VOUCHER_KINDS),
  date: field.day,
  partyId: field.optional(field.id),
  /** In place of a party: the expense, income, loan or tax that the money is for. */
  forAccountId: field.optional(field.id),
  /** A payment to a buyer, or a receipt from a supplier, that gives back money on account. */
  refund: field.flag,
  amount: field.orElse(field.amount, '0.00'),
  mode: field.optional(z.enum(MODES)),
  /** The cash or bank account. Else the standard one, by mode. */
  accountId: field.optional(field.id),
  /** The cheque's number or the transfer's UTR. */
  instrumentNo: field.optional(field.text(50)),
  narration: field.optional(field.text(500)),
  allocations: field.orElse(allocationList, []),
  lines: field.orElse(z.array(lineInput).max(1000), []),
})

export type VoucherInput = z.output<typeof shape>

type Fault = [path: (string | number)[], message: string, params?: Record<string, string>]

function* lineFaults({ lines, kind }: VoucherInput): Generator<Fault> {
  for (const [index, line] of lines.entries()) {
    if (exact(line.debit).isZero() === exact(line.credit).isZero())
      yield [['lines', index, 'debit'], label('Enter either a debit or a credit.')]
    if (kind === 'contra' && line.partyId)
      yield [['lines', index, 'accountId'], label('Choose a cash or bank account.')]
  }
  const difference = sum(lines.map((line) => exact(line.debit).minus(line.credit)))
  if (lines.length < 2) yield [['lines'], label('Add at least two lines.')]
  else if (!difference.isZero()) {
    const params = { amount: formatRupees(difference.abs()) }
    yield [['lines'], label('The debits and credits differ by {{amount}}.'), params]
  } else if (!field.amount.safeParse(toAmount(sum(lines.map((line) => line.debit)))).success)
    yield [['lines'], label('The total is too large.')]
}

function* moneyFaults(voucher: VoucherInput): Generator<Fault> {
  const { partyId, allocations, amount } = voucher
  if (!partyId === !voucher.forAccountId)
    yield [['partyId'], label('Choose an account or a party.')]
  if (!voucher.mode) yield [['mode'], label('This is needed.')]
  if (voucher.lines.length) yield [['lines'], label('Only a journal or a contra has lines.')]
  // Deductions alone may close what is left of a bill.
  if (exact(amount).isZero() && !allocations.length)
    yield [['amount'], label('Enter more than zero.')]
  const allocated = sum(allocations.map((allocation) => allocation.amount))
  if (allocated.gt(amount)) {
    const params = { amount: formatRupees(allocated) }
    yield [['amount'], label('The bills take {{amount}}, which is more than this.'), params]
  }
}

export const voucherInput = shape.superRefine(
  (voucher, context) => {
    for (const [path, message, params] of hasLines(voucher.kind)
      ? lineFaults(voucher)
      : moneyFaults(voucher))
      context.addIssue({ code: 'custom', path, message, params })
  },
  { when: ({ issues }) => !issues.length },
)

export interface VoucherLine extends VoucherLineInput {
  /** The account's or the party's. */
  name: string
}

export interface Voucher extends Omit<VoucherInput, 'allocations' | 'lines'>, field.Stored {
  number: string
  status: 'posted' | 'cancelled'
  cancelReason: string | null
  enteredAt: string
  bouncedOn: Day | null
  lines: VoucherLine[]
  /** As they stand now: a bill that was lowered or cancelled has given its money back. */
  allocations: Allocated[]
  onAccount: string
  /** The party's, or that of the account that the money is for. */
  name: string | null
  accountName: string | null
  /** What the last save could not do as asked, such as an allocation that was cut. */
  notices: Phrase[]
}

export type VoucherSummary = Omit<Voucher, 'allocations' | 'lines' | 'notices'>

export const bounceInput = z.object({ date: field.day, reason: field.optional(field.text(300)) })
