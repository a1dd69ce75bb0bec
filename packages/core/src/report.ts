import { z } from 'zod'
import * as field from './fields'
import { label, type Phrase } from './phrase'

export const REPORT_GROUPS = {
  books: label('Books'),
  trade: label('Sales and purchases'),
  orders: label('Orders'),
  outstanding: label('Outstanding and payment list'),
  commission: label('Commission'),
  agency: label('Agency'),
  gst: label('GST'),
  msme: label('MSME'),
  stock: label('Stock'),
  jobWork: label('Job work'),
  audit: label('Audit trail'),
}
export type ReportGroup = keyof typeof REPORT_GROUPS

/** `label` is text of ours, translated where it is shown; `text` is the user's own. */
export type ColumnType =
  'text' | 'label' | 'date' | 'month' | 'moment' | 'count' | 'amount' | 'qty' | 'rate' | 'percent'

export interface ReportColumn {
  key: string
  label: string
  type: ColumnType
  /** Added up in totals and subtotals. Amounts are unless this is false; other types only if true. */
  total?: boolean
  /** Off until chosen in the column chooser. */
  optional?: boolean
  groupable?: boolean
}

/** A filter of the report's own, sent as a query parameter. The first option is the default. */
export interface ReportChoice {
  key: string
  label: string
  options: { value: string; label: string }[]
}

/** `period` is from and to; `asOf` is only to. */
export type ReportFilter = 'period' | 'asOf' | 'partyId' | 'brokerId' | 'itemId' | 'accountId'

export interface ReportListing {
  type: string
  title: string
  group: ReportGroup
  about: string
  filters: ReportFilter[]
  choices: ReportChoice[]
  /** Bars of one column's figures, named by another column. */
  chart?: { by: string; value: string }
}

/** Besides its columns, a row may hold `href`: the app's screen for what lies behind it. */
export type ReportRow = Record<string, unknown>

export interface Report {
  title: string
  columns: ReportColumn[]
  rows: ReportRow[]
  totals: Record<string, string | number>
  /** With `groupBy`: each group's totals over all pages, by the text of its value. */
  subtotals?: Record<string, Record<string, string | number>>
  rowCount: number
  notes: Phrase[]
  next: string | null
}

export const MAX_EXPORT_ROWS = 200_000

export const reportQuery = z.looseObject({
  companyId: z.union([z.literal('all'), field.id]),
  from: field.optional(field.day),
  to: field.optional(field.day),
  partyId: field.optional(field.id),
  brokerId: field.optional(field.id),
  itemId: field.optional(field.id),
  accountId: field.optional(field.id),
  /** A column's key, with a leading "-" for descending. */
  sort: field.optional(field.text(50)),
  groupBy: field.optional(field.text(50)),
  cursor: field.optional(field.text(200)),
  limit: field.orElse(field.count(1000, 1), 50),
})

export const isTotalled = (column: ReportColumn): boolean =>
  column.total ?? column.type === 'amount'
