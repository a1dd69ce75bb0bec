import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import { PAN_IN_GSTIN } from './gstin'
import { exact, fixed, most, toAmount } from './money'
import type { ValuesOf } from './statutory'

export const TDS_SECTIONS = ['194C', '194H'] as const
export type TdsSection = (typeof TDS_SECTIONS)[number]

export const tdsInput = z.object({
  invoiceId: field.id,
  section: z.enum(TDS_SECTIONS),
  /** Nothing is deducted, but the bill still counts towards the year's threshold. */
  waived: field.flag,
})
export type TdsInput = z.output<typeof tdsInput>

export interface Tds {
  pan: string | null
  /** The bill's value without GST. */
  amount: string
  /** What tax is deducted on: nothing below the thresholds, and earlier bills too on crossing one. */
  base: string
  pct: string
  tds: string
}

export interface TdsDeduction extends TdsInput, Tds, field.Stored {
  partyId: string
  date: Day
  /** The bill's number. */
  reference: string
}

/** A GSTIN holds its owner's PAN. */
export function panOf(party: { pan: string | null; gstin: string | null }): string | null {
  return party.pan ?? party.gstin?.match(PAN_IN_GSTIN)?.[1] ?? null
}

function rateFor(rule: ValuesOf<'tds194C'>, pan: string | null): string {
  if (!pan) return rule.noPanPct
  // A PAN's fourth letter is P for a person and H for a Hindu undivided family.
  return /^...[PH]/.test(pan) ? rule.individualPct : rule.pct
}

/** The tax on one bill, to the rupee. `year` adds up the payee's other bills of the financial year. */
export function tdsOn(
  rule: ValuesOf<'tds194C'>,
  pan: string | null,
  amount: string,
  year: Pick<Tds, 'amount' | 'base'>,
): Tds {
  const total = exact(year.amount).plus(amount)
  const alone = rule.billLimit !== null && exact(amount).gt(rule.billLimit) ? amount : 0
  const base = total.gt(rule.yearLimit) ? most(total.minus(year.base), 0) : exact(alone)
  const pct = fixed(rateFor(rule, pan), 3)
  return {
    pan,
    amount: toAmount(amount),
    base: toAmount(base),
    pct,
    tds: toAmount(fixed(base.times(pct).div(100), 0)),
  }
}
