import { z } from 'zod'
import { isDay } from './dates'
import { GSTIN_PATTERN, isGstin } from './gstin'
import { exact, fixed } from './money'
import { label } from './phrase'
import { isStateCode } from './states'
import { isVehicleNo, tidyVehicleNo } from './vehicle'

type Text = z.ZodType<string, string>

const needed = { error: label('This is needed.'), abort: true }
const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '')

/** Left out, null and an empty form field all mean "none". */
export function optional<Out>(schema: z.ZodType<Out>): z.ZodType<Out | null> {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null)
}

/** Left out, null and an empty form field all mean the fallback. */
export function orElse<Out>(schema: z.ZodType<Out>, fallback: NoInfer<Out>): z.ZodType<Out> {
  return optional(schema).transform((value) => value ?? fallback)
}

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u

export function text(max: number): Text {
  return z
    .string()
    .trim()
    .min(1)
    .max(max)
    .refine(
      (value) => !UNSTORABLE.test(value),
      label('Remove the hidden characters from this text.'),
    )
}

export function matching(pattern: RegExp, message: string): Text {
  return z
    .string()
    .trim()
    .toUpperCase()
    .refine(Boolean, needed)
    .refine((value) => pattern.test(value), message)
}

interface Range {
  /** By default zero is the lowest. */
  sign?: 'positive' | 'any'
  max?: string
}

/** A decimal string, given back with exactly `places` decimals. More are refused, never rounded. */
function decimal(places: number, { sign, max = '999999999999.999' }: Range): Text {
  return z
    .string()
    .trim()
    .refine(Boolean, needed)
    .refine((value) => value.length < 40 && /^-?(\d+\.?\d*|\.\d+)$/.test(value), {
      error: label('Enter a number, like 1250.50.'),
      abort: true,
    })
    .refine((value) => exact(value).decimalPlaces() <= places, {
      error: label('Use at most {{places}} decimals.'),
      params: { places },
    })
    .refine((value) => exact(value).abs().lte(max), {
      error: label('Enter {{max}} or less.'),
      params: { max: exact(max).toFixed(places, 1) },
    })
    .refine((value) => sign !== 'positive' || exact(value).gt(0), label('Enter more than zero.'))
    .refine((value) => sign !== undefined || exact(value).gte(0), label('This cannot be negative.'))
    .overwrite((value) => (exact(value).decimalPlaces() <= places ? fixed(value, places) : value))
}

export const amount = decimal(2, {})
export const positiveAmount = decimal(2, { sign: 'positive' })
export const signedAmount = decimal(2, { sign: 'any' })
export const qty = decimal(3, {})
export const positiveQty = decimal(3, { sign: 'positive' })
export const rate = decimal(3, {})
export const percent = decimal(3, { max: '100' })

/** A whole number, which a form holds as text. */
export function count(max: number, min = 0): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && /^-?\d+$/.test(value.trim()) ? Number(value) : value),
    z.number().int().min(min).max(max),
  )
}

export const id = z.guid().toLowerCase()
export const name = text(200)
export const flag = orElse(z.boolean(), false)
export const email = z.string().trim().toLowerCase().max(200).pipe(z.email())
export const day = z.string().refine(Boolean, needed).refine(isDay, label('Enter a real date.'))
/** In UTC, and within the years and the microseconds that the database holds. */
export const moment = z.iso
  .datetime()
  .max('2026-04-01T00:00:00.000000Z'.length)
  .refine((at) => isDay(at.slice(0, 10)), label('Enter a real date.'))
export const stateCode = z.string().refine(isStateCode, label('Choose a state.'))
export const pin = matching(/^[1-9]\d{5}$/, label('A PIN code has six digits.'))
export const pan = matching(/^[A-Z]{5}\d{4}[A-Z]$/, label('A PAN looks like AAQCA8719H.'))
export const phone = matching(/^\+?\d[\d -]{5,16}$/, label('Enter a phone number.'))
export const udyamNo = matching(
  /^UDYAM-[A-Z]{2}-\d{2}-\d{7}$/,
  label('A Udyam number looks like UDYAM-GJ-22-0012345.'),
)

export const gstin = matching(
  GSTIN_PATTERN,
  label('A GSTIN has 15 characters, like 24AAQCA8719H1ZC.'),
).refine(
  (value) => !GSTIN_PATTERN.test(value) || isGstin(value),
  label('This GSTIN has a typing mistake: its last character does not match.'),
)

export const vehicleNo = z
  .string()
  .max(30)
  .overwrite(tidyVehicleNo)
  .refine(isVehicleNo, label('A vehicle number looks like GJ05AB1234.'))

export const gstinFitsState: [
  (record: { gstin: string | null; stateCode: string }) => boolean,
  { error: string; path: string[] },
] = [
  (record) => !record.gstin || record.gstin.startsWith(record.stateCode),
  {
    error: label('The first two digits of the GSTIN must be the code of the chosen state.'),
    path: ['gstin'],
  },
]

/** What the server adds to every record of a company. */
export interface Stored {
  id: string
  companyId: string
  version: number
}

export interface Page<Row> {
  rows: Row[]
  next: string | null
}
