import { z } from 'zod'
import * as field from './fields'
import { PARTY_TYPES } from './party'
import { label, type Phrase } from './phrase'

export const IMPORT_KINDS = ['parties', 'items', 'openingBills'] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

export const IMPORT_KIND_NAMES: Record<ImportKind, string> = {
  parties: label('Parties'),
  items: label('Items'),
  openingBills: label('Opening bills'),
}

export const MAX_IMPORT_MEGABYTES = 10
/** The books are locked while a file is entered, so one file must not take many minutes. */
export const MAX_IMPORT_ROWS = 50_000

export const importRequest = z.object({
  kind: z.enum(IMPORT_KINDS),
  file: z.string().refine((text) => !/[^A-Za-z0-9+/=]/.test(text), label('This is not valid.')),
  /** Else the sheet whose headings fit best. */
  sheet: field.optional(z.string().max(100)),
  /** The user's corrections: a column's position from 0, or null for none, by field. */
  columns: field.orElse(z.record(z.string().max(50), field.count(20_000).nullable()), {}),
  /** For parties whose rows do not say. */
  partyType: field.optional(z.enum(PARTY_TYPES)),
  stateCode: field.optional(field.stateCode),
})

export type ImportRequest = z.output<typeof importRequest>

export interface RowRemark {
  /** As the spreadsheet numbers it. */
  row: number
  /** The field at fault. */
  key?: string
  /** The file's own heading, and the cell under it. */
  heading?: string
  value?: string
  phrase: Phrase
}

export interface ImportPreview {
  sheets: string[]
  sheet: string
  /** The file's columns, each with its first value. */
  headings: { title: string; sample: string }[]
  fields: { key: string; title: string; column: number | null }[]
  toAdd: number
  /** Rows that the books, or an earlier row, have already. */
  repeated: number
  faultCount: number
  /** Each list holds the first rows only. */
  faults: RowRemark[]
  notes: RowRemark[]
  samples: { row: number; title: string; detail: string; figure: string | null }[]
  /** To check against the old books. */
  totals: { title: string; amount: string }[]
}
