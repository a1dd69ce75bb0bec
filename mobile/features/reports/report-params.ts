import {
  addDays,
  addMonths,
  formatDay,
  monthEnd,
  monthStart,
  yearStart,
  type Day,
} from '@textile/core/dates'
import { quarterEnd } from '@textile/core/gst-return'
import { label } from '@textile/core/phrase'
import { RECORD_FILTERS, type RecordFilter, type ReportListing } from '@textile/core/report'

/** What the report screen is set to: the server's query, and `preset` and `columns`. Blank is unset. */
export type Params = Record<string, string>

export interface Period {
  /** Null is the books' first day. */
  from: Day | null
  to: Day
}

const quarterStart = (day: Day): Day => addMonths(monthStart(quarterEnd(day)), -2)
const before = (start: Day, startOf: (day: Day) => Day): Period => ({
  from: startOf(addDays(start, -1)),
  to: addDays(start, -1),
})

/** `asOf` names the preset where only its last day counts. */
export const PRESETS: Record<string, { label: string; asOf?: string; on(today: Day): Period }> = {
  today: {
    label: label('Today'),
    asOf: label('Today'),
    on: (today) => ({ from: today, to: today }),
  },
  yesterday: { label: label('Yesterday'), on: (today) => before(today, (day) => day) },
  thisMonth: {
    label: label('This month'),
    on: (today) => ({ from: monthStart(today), to: today }),
  },
  lastMonth: {
    label: label('Last month'),
    asOf: label('End of last month'),
    on: (today) => before(monthStart(today), monthStart),
  },
  thisQuarter: {
    label: label('This quarter'),
    on: (today) => ({ from: quarterStart(today), to: today }),
  },
  lastQuarter: {
    label: label('Last quarter'),
    asOf: label('End of last quarter'),
    on: (today) => before(quarterStart(today), quarterStart),
  },
  thisYear: { label: label('This year'), on: (today) => ({ from: yearStart(today), to: today }) },
  lastYear: {
    label: label('Last year'),
    asOf: label('End of last year'),
    on: (today) => before(yearStart(today), yearStart),
  },
  allTime: { label: label('From the beginning'), on: (today) => ({ from: null, to: today }) },
}

export const isDated = ({ filters }: ReportListing): boolean =>
  filters.includes('period') || filters.includes('asOf')

/** Null when the dates were chosen one by one. */
export function presetOf(listing: ReportListing, params: Params): string | null {
  if (params.from || params.to) return null
  if (params.preset && Object.hasOwn(PRESETS, params.preset)) return params.preset
  return listing.filters.includes('period') ? (listing.opensOn ?? 'thisYear') : 'today'
}

export function periodOf(listing: ReportListing, params: Params, today: Day): Period {
  const { from, to } = PRESETS[presetOf(listing, params) ?? '']?.on(today) ?? {
    from: params.from || null,
    to: params.to || today,
  }
  return { from: listing.filters.includes('period') ? from : null, to }
}

export function periodText({ from, to }: Period): string {
  if (!from || from === to) return formatDay(to)
  if (from === monthStart(to) && to === monthEnd(to)) return formatDay(to).replace(/^\d+ /, '')
  return `${formatDay(from)} – ${formatDay(to)}`
}

export const NO_GROUPS = 'none'

export function groupOf(listing: ReportListing, { groupBy, companyId }: Params): string | null {
  if (groupBy) return groupBy === NO_GROUPS ? null : groupBy
  // A return or a statement is one company's, so several companies are listed apart.
  const keepsApart = listing.group === 'gst' || listing.group === 'books'
  return companyId === 'all' && keepsApart ? 'company' : (listing.groupedBy ?? null)
}

const withoutBlanks = (params: Record<string, string | null>): Params =>
  Object.fromEntries(
    Object.entries(params).flatMap(([key, value]) => (value ? [[key, value]] : [])),
  )

/** Parameters that the screen does not know, such as a record's id, go to the server as they are. */
export function serverQuery(listing: ReportListing, params: Params, today: Day): Params {
  const { preset, columns, ...rest } = params
  return withoutBlanks({
    ...rest,
    ...(isDated(listing) && periodOf(listing, params, today)),
    groupBy: groupOf(listing, params),
  })
}

export const recordFiltersOf = ({ filters }: ReportListing): RecordFilter[] =>
  filters.filter((filter): filter is RecordFilter => filter in RECORD_FILTERS)

/** A party or an item is of one company, so another company starts without them. */
export const forCompany = (companyId: string): Params => ({
  ...Object.fromEntries(Object.keys(RECORD_FILTERS).map((filter) => [filter, ''])),
  companyId,
  sort: '',
  groupBy: '',
})

/** A view opens in whichever company is open, unless it is of all companies or names one's records. */
export function viewFilters({ columns, companyId, ...params }: Params): Params {
  const isTied =
    companyId === 'all' ||
    Object.entries(params).some(([key, value]) => value && key.endsWith('Id'))
  return withoutBlanks({ ...params, companyId: isTied ? (companyId ?? null) : null })
}

export const viewParams = (view: { filters: Params; columns: string[] }): Params =>
  withoutBlanks({ ...view.filters, columns: view.columns.join(',') })

/** Largest first for figures and A to Z for the rest, then the reverse, then the report's own order. */
export function nextSort(sort: string | undefined, key: string, isFigure: boolean): string {
  const turns = isFigure ? [`-${key}`, key] : [key, `-${key}`]
  return turns[turns.indexOf(sort ?? '') + 1] ?? ''
}
