import { z } from 'zod'
import type { Day } from './dates'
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
  /** An amount whose sign is a side: positive shows as Dr, negative as Cr. */
  drCr?: boolean
  /** The key of a row's value that sorts in this one's place. */
  sortsBy?: string
}

/** A filter of the report's own, sent as a query parameter. The first option is the default. */
export interface ReportChoice {
  key: string
  label: string
  options: { value: string; label: string }[]
}

/** `period` is from and to; `asOf` is only to. */
export type ReportFilter = 'period' | 'asOf' | RecordFilter

export const RECORD_FILTERS = {
  partyId: label('Party'),
  brokerId: label('Broker'),
  itemId: label('Item'),
  accountId: label('Account'),
}
export type RecordFilter = keyof typeof RECORD_FILTERS

export interface ReportListing {
  type: string
  title: string
  group: ReportGroup
  about: string
  filters: ReportFilter[]
  choices: ReportChoice[]
  /** Bars of one column's figures, named by another column. */
  chart?: { by: string; value: string }
  /** Totals that stand above the table, such as net profit. */
  figures?: ReportColumn[]
  /** It has no rows until one of these is set. */
  needsOneOf?: RecordFilter[]
  /** Its rows mean something only in their own order, as with a running balance. */
  fixedOrder?: boolean
  /** The screen opens grouped by this column. */
  groupedBy?: string
  /** The screen opens on this period; else on the financial year so far. */
  opensOn?: 'today' | 'thisMonth' | 'lastMonth' | 'allTime'
  /** A broker may run it. Its query must then filter with `forBroker`. */
  brokers?: boolean
  /** Offered only to firms that keep an agency book. */
  agencyBook?: boolean
}

/** Besides its columns, a row may hold `href` (the screen for what lies behind it) and `strong`. */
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
  /** What was asked for, with defaults filled in and records named. */
  asked: { from: Day; to: Day; companies: string[]; names: Partial<Record<RecordFilter, string>> }
  next: string | null
}

export const MAX_EXPORT_ROWS = 200_000
export const EXPORT_PAGE_ROWS = 10_000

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

export const reportViewInput = z.object({
  reportType: field.text(50),
  name: field.text(60),
  columns: z.array(field.text(50)).max(100),
  /** The report screen's parameters: filters, sorting and grouping. */
  filters: z
    .record(field.text(50), field.text(200))
    .refine((filters) => Object.keys(filters).length <= 30, label('This is not valid.')),
})

export interface ReportView extends z.output<typeof reportViewInput> {
  id: string
  userId: string
}
