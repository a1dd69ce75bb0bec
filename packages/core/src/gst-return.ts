import { z } from 'zod'
import { addMonths, formatMonth, monthEnd, type Day } from './dates'
import * as field from './fields'
import type { SetOff } from './gst-set-off'
import { label } from './phrase'

export const RETURN_FORMS = { gstr1: 'GSTR-1', gstr3b: 'GSTR-3B' }
export type ReturnForm = keyof typeof RETURN_FORMS

/** A month as the portal writes it. A quarter is named by its last month. */
export const portalMonth = field.matching(
  /^(0[1-9]|1[0-2])20\d\d$/,
  label('A period looks like 072026.'),
)

export const returnPeriod = z
  .object({ period: portalMonth, span: field.orElse(z.enum(['month', 'quarter']), 'month') })
  .refine(({ period, span }) => span === 'month' || Number(period.slice(0, 2)) % 3 === 0, {
    error: label('A quarter ends in June, September, December or March.'),
    path: ['period'],
  })
export type ReturnPeriod = z.output<typeof returnPeriod>

export interface Days {
  from: Day
  to: Day
}

export const firstDayOf = (period: string): Day => `${period.slice(2)}-${period.slice(0, 2)}-01`
export const periodOn = (day: Day): string => day.slice(5, 7) + day.slice(0, 4)
export const quarterEnd = (day: Day): Day =>
  monthEnd(addMonths(day, (12 - Number(day.slice(5, 7))) % 3))

export function daysOf({ period, span }: ReturnPeriod): Days {
  const last = firstDayOf(period)
  return { from: span === 'quarter' ? addMonths(last, -2) : last, to: monthEnd(last) }
}

/** "Jul 2026", or "Jul 2026 – Sep 2026" */
export const periodName = ({ from, to }: Days): string =>
  [...new Set([from, to].map(formatMonth))].join(' – ')

export const filingInput = returnPeriod.safeExtend({
  form: z.enum(['gstr1', 'gstr3b']),
  /** The portal's ARN. */
  reference: field.text(30),
  filedOn: field.day,
})
export type FilingInput = z.output<typeof filingInput>

export interface Filing extends FilingInput, Days, field.Stored {
  /** GSTR-3B's, as it was filed. */
  setOff: SetOff | null
}

export interface ReturnSummary extends Days {
  sales: { documents: number; taxable: string; tax: string }
  problems: number
  setOff: SetOff
  /** Those that touch the period. */
  filings: Filing[]
  /** How many documents the GSTR-2B files read for the period hold; null if none was read. */
  portalPurchases: number | null
}

/** Amounts as the portal's files hold them. */
export interface PortalTax {
  iamt?: number
  camt?: number
  samt?: number
  csamt: number
}
export interface RatedValue extends PortalTax {
  txval: number
  rt: number
}
interface Items {
  val: number
  itms: { num: number; itm_det: RatedValue }[]
}
interface ToRegistered {
  pos: string
  rchrg: 'Y' | 'N'
  inv_typ: 'R' | 'SEWP' | 'SEWOP'
}
interface Bill {
  inum: string
  idt: string
}
interface Note {
  nt_num: string
  nt_dt: string
  ntty: 'C' | 'D'
}
export interface PortalHsn extends Required<RatedValue> {
  num: number
  hsn_sc: string
  desc: string
  user_desc: string
  uqc: string
  qty: number
}
export type NilSupply = 'INTRB2B' | 'INTRAB2B' | 'INTRB2C' | 'INTRAB2C'

/** The upload file. A section with nothing in it is left out. */
export interface Gstr1 {
  gstin: string
  fp: string
  version: string
  hash: string
  b2b?: { ctin: string; inv: (Bill & ToRegistered & Items)[] }[]
  b2cl?: { pos: string; inv: (Bill & Items)[] }[]
  b2cs?: (RatedValue & { sply_ty: 'INTRA' | 'INTER'; typ: 'OE'; pos: string })[]
  cdnr?: { ctin: string; nt: (Note & ToRegistered & Items)[] }[]
  cdnur?: (Note & Items & { typ: 'B2CL' | 'EXPWP' | 'EXPWOP'; pos?: string })[]
  exp?: { exp_typ: string; inv: (Bill & { val: number; itms: RatedValue[] })[] }[]
  nil?: { inv: { sply_ty: NilSupply; nil_amt: number; expt_amt: number; ngsup_amt: number }[] }
  hsn?: Partial<Record<'hsn_b2b' | 'hsn_b2c' | 'data', PortalHsn[]>>
  doc_issue?: {
    doc_det: {
      doc_num: number
      doc_typ: string
      docs: {
        num: number
        from: string
        to: string
        totnum: number
        cancel: number
        net_issue: number
      }[]
    }[]
  }
}
