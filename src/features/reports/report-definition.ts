import type { Day } from '@textile/core/dates'
import type { Phrase } from '@textile/core/phrase'
import type {
  Report,
  ReportChoice,
  ReportColumn,
  ReportListing,
  ReportRow,
} from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { ofCompanies, type Db } from '../../db/sql'

/** What a report is asked for. */
export interface ReportScope {
  db: Db
  /** Only companies where the user may view this report. Never empty. */
  companyIds: string[]
  from: Day
  /** Also the as-of day. */
  to: Day
  partyId: string | null
  itemId: string | null
  accountId: string | null
  brokerId: string | null
  /** In the companies where the user is a broker, that broker's party. */
  ownBroker: Record<string, string>
  /** The report's own choices, each checked and with its default. */
  choices: Record<string, string>
  /** The whole query, unchecked. */
  query: Record<string, unknown>
  now: Date
}

export interface ReportDefinition extends Omit<ReportListing, 'choices'> {
  choices?: ReportChoice[]
  columns: ReportColumn[] | ((scope: Pick<ReportScope, 'choices' | 'partyId'>) => ReportColumn[])
  /** Keys of the default order, "-" for descending. Together they should tell rows apart. */
  order: string[]
  /**
   * One row for each line of the report, with `companyId`, a value for each column's key, and
   * perhaps `href` and ids. Give a query where the database can aggregate, else the rows themselves.
   */
  rows(scope: ReportScope): SQL | Promise<SQL | ReportRow[]>
  /** It has a row for each document, so its page and its totals are cheaper worked out apart. */
  lengthy?: boolean | ((scope: ReportScope) => boolean)
  /** Fills in, for one page, columns too costly to work out for every row. Needs `fixedOrder`. */
  complete?(scope: ReportScope, page: ReportRow[]): Promise<ReportRow[]>
  /** Figures that are no sum of a column, such as net profit. They are added to the totals. */
  totals?(scope: ReportScope, sums: Report['totals']): Promise<Report['totals']>
  notes?(scope: ReportScope): Promise<Phrase[]>
  /** For a report too long to count and sum: it pages itself, and `rows` is not used. */
  page?(
    scope: ReportScope,
    cursor: string | null,
    limit: number,
  ): Promise<Pick<Report, 'rows' | 'next'>>
}

/** `<alias>.company_id` is one of the scope's. */
export function inScope(alias: string, { companyIds }: ReportScope): SQL {
  return ofCompanies(alias, companyIds)
}

/** `and <column> = value`, or nothing when the filter is not set. */
export function filteredBy(column: string, value: string | null): SQL {
  return value ? sql`and ${sql.raw(column)} = ${value}` : sql``
}

/** The broker filter, and a broker's limit to their own business. `broker` is a column of broker ids. */
export function forBroker(alias: string, broker: string, scope: ReportScope): SQL {
  const limits = Object.entries(scope.ownBroker).map(
    ([companyId, brokerId]) =>
      sql`and (${sql.raw(alias)}.company_id <> ${companyId} or ${sql.raw(broker)} = ${brokerId})`,
  )
  return sql.join([filteredBy(broker, scope.brokerId), ...limits], sql` `)
}

/** A `case` that names each value of a column, for a `label` column. */
export function named(column: string, names: Record<string, string>): SQL {
  const whens = Object.entries(names).map(([value, name]) => sql`when ${value} then ${name}`)
  return sql`(case ${sql.raw(column)}::text ${sql.join(whens, sql` `)} end)::text`
}

/** The address of another report. An SQL value, such as a row's id, makes it differ by row. */
export function reportLink(type: string, filters: Record<string, string | SQL | null>): SQL {
  const parts = Object.entries(filters)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => sql`${`${key}=`}::text || (${value})::text`)
  return sql`(${`/reports/${type}?`}::text || concat_ws('&', ${sql.join(parts, sql`, `)}))`
}
