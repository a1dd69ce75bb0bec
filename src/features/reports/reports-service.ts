import { dayOf } from '@textile/core/dates'
import { count, orElse } from '@textile/core/fields'
import { fixed } from '@textile/core/money'
import { label, say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import {
  isTotalled,
  type ColumnType,
  type RecordFilter,
  type Report,
  type ReportColumn,
  type reportQuery,
  type ReportRow,
} from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { forbidden } from '../../books/books'
import { rows, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { myCompanies } from '../companies/companies-service'
import { forBroker, inScope, type ReportDefinition, type ReportScope } from './report-definition'

type ReportQuery = z.output<typeof reportQuery>

const COMPANY: ReportColumn = {
  key: 'company',
  label: label('Company'),
  type: 'text',
  groupable: true,
}
const PLACES: Partial<Record<ColumnType, number>> = { amount: 2, percent: 2, qty: 3, rate: 3 }

function shown({ type }: ReportColumn, value: unknown): unknown {
  if (value === null || value === undefined) return null
  if (type === 'count') return Number(value)
  if (type === 'moment') return new Date(value as string).toISOString()
  const places = PLACES[type]
  return places === undefined ? value : fixed(value as string, places)
}

/** Rows worked out in code become a table, so that one query sorts, pages and totals every report. */
function asQuery(given: ReportRow[], columns: ReportColumn[], order: string[]): SQL {
  const typeOf = (key: string): string => {
    const type = columns.find((column) => column.key === key)?.type
    const sample = given.find((row) => row[key] !== null && row[key] !== undefined)?.[key]
    if (key === 'companyId') return 'uuid'
    if (type) return type === 'count' || type in PLACES ? 'numeric' : 'text'
    return (
      { number: 'float8', string: 'text', undefined: 'text' }[typeof sample as string] ?? 'jsonb'
    )
  }
  const keys = new Set([
    'companyId',
    ...columns.map(({ key }) => key),
    ...order.map((key) => key.replace('-', '')),
    ...given.flatMap(Object.keys),
  ])
  const shape = [...keys].map((key) => sql`${sql.identifier(key)} ${sql.raw(typeOf(key))}`)
  return sql`select * from json_to_recordset(${JSON.stringify(given)}::json) as given(${sql.join(shape, sql`, `)})`
}

function columnNamed(columns: ReportColumn[], key: string, field: string): ReportColumn {
  const column = columns.find((each) => each.key === key.replace(/^-/, ''))
  if (!column) throw invalid('unknownColumn', say('This report has no such column.'), field)
  return column
}

/** A document's number sorts as a series runs: 9 comes before 10. */
function orderBy(key: string, columns: ReportColumn[]): SQL[] {
  const name = key.replace(/^-/, '')
  const column = sql`${sql.identifier(columns.find((each) => each.key === name)?.sortsBy ?? name)}`
  const parts =
    name === 'number'
      ? [sql`rtrim(${column}::text, '0123456789')`, sql`length(${column}::text)`, column]
      : [column]
  return parts.map((part) => sql`${part} ${sql.raw(name === key ? 'asc' : 'desc nulls last')}`)
}

type Paged = Pick<Report, 'rows' | 'next' | 'totals' | 'subtotals' | 'rowCount'>

async function runQuery(
  definition: ReportDefinition,
  scope: ReportScope,
  columns: ReportColumn[],
  query: ReportQuery,
): Promise<Paged> {
  const { cursor: offset } = parsed(z.object({ cursor: orElse(count(100_000_000), 0) }), query)
  const given = await definition.rows(scope)
  const source = Array.isArray(given)
    ? asQuery(
        given,
        columns.filter((column) => column !== COMPANY),
        definition.order,
      )
    : given
  if (definition.fixedOrder && query.sort)
    throw invalid('fixedOrder', say('This report cannot be sorted.'), 'sort')
  const group = query.groupBy ? columnNamed(columns, query.groupBy, 'groupBy') : null
  if (query.sort) columnNamed(columns, query.sort, 'sort')

  const keys = [
    query.sort === `-${group?.key}` ? query.sort : group?.key,
    query.sort,
    columns.includes(COMPANY) && 'company',
    ...definition.order,
  ].filter((key) => typeof key === 'string')
  const order = keys.flatMap((key) => orderBy(key, columns))
  const totalled = columns.filter(isTotalled)
  const sums = sql`array[${sql.join([sql`count(*)`, ...totalled.map(({ key }) => sql`sum(${sql.identifier(key)})`)], sql`, `)}]::numeric[]::text[]`
  const [only, ...others] = scope.companyIds
  const company = sql`(select name from companies where id = ${others.length ? sql`report."companyId"` : only})`
  const { lengthy } = definition
  const isApart = typeof lengthy === 'function' ? lengthy(scope) : lengthy
  const groupKey = group && sql`coalesce(${sql.identifier(group.key)}::text, '')`

  const found = await rows<ReportRow & { _all: string[]; _group: string[] }>(
    scope.db,
    sql`with named as ${sql.raw(isApart ? 'not materialized' : 'materialized')} (
        select report.*, ${company} as company from (${source}) report)
      select *, (select ${sums} from named) as _all, ${
        groupKey
          ? sql`(select jsonb_object_agg(key, sums) from (select ${groupKey} as key, ${sums} as sums from named group by 1) groups) -> ${groupKey}`
          : sql`null`
      } as _group
      from (select * from named order by ${sql.join(order, sql`, `)} limit ${query.limit} offset ${offset}) page
      order by ${sql.join(order, sql`, `)}`,
  )
  const totalsOf = (figures: string[] = []): Report['totals'] =>
    Object.fromEntries(
      totalled.map((column, index) => [
        column.key,
        shown(column, figures[index + 1] ?? 0) as string | number,
      ]),
    )
  const page = found.map(({ _all, _group, ...row }) => row)
  const rowCount = Number(found[0]?._all[0] ?? 0)
  return {
    rows: (await definition.complete?.(scope, page)) ?? page,
    totals: totalsOf(found[0]?._all),
    subtotals: group
      ? Object.fromEntries(
          found.map((row) => [String(shown(group, row[group.key]) ?? ''), totalsOf(row._group)]),
        )
      : undefined,
    rowCount,
    next: offset + found.length < rowCount ? String(offset + found.length) : null,
  }
}

/** The names behind the filters' ids. A broker learns none outside their own business. */
async function namesOf(scope: ReportScope): Promise<Report['asked']['names']> {
  const own = { ...scope, brokerId: null }
  const noBrokers = forBroker('r', 'null', own)
  const sources: Record<RecordFilter, [table: string, limit: SQL]> = {
    partyId: ['parties', forBroker('r', 'r.broker_id', own)],
    brokerId: ['parties', forBroker('r', 'r.id', own)],
    itemId: ['items', noBrokers],
    accountId: ['accounts', noBrokers],
  }
  const lookUps = (Object.keys(sources) as RecordFilter[])
    .filter((filter) => scope[filter])
    .map((filter) => {
      const [table, limit] = sources[filter]
      return sql`select ${filter}::text as filter, name from ${sql.raw(table)} r
        where ${inScope('r', scope)} and r.id = ${scope[filter]} ${limit}`
    })
  if (!lookUps.length) return {}
  const found = await rows<{ filter: string; name: string }>(
    scope.db,
    sql.join(lookUps, sql` union all `),
  )
  return Object.fromEntries(found.map(({ filter, name }) => [filter, name]))
}

export async function runReport(
  db: Db,
  definition: ReportDefinition,
  userId: string,
  query: ReportQuery,
  now: Date,
): Promise<Report> {
  const isAll = query.companyId === 'all'
  const mine = await myCompanies(db, userId, isAll ? undefined : query.companyId)
  const allowed = mine.filter(
    ({ membership }) =>
      membership.canViewReports && (definition.brokers || !membership.brokerPartyId),
  )
  if (!isAll && !allowed.length) throw mine.length ? forbidden() : notFound()

  const choices = parsed(
    z.object(
      Object.fromEntries(
        (definition.choices ?? []).map(({ key, options }) => [
          key,
          orElse(z.enum(options.map(({ value }) => value)), options[0]?.value ?? ''),
        ]),
      ),
    ),
    query,
  )
  const own =
    typeof definition.columns === 'function'
      ? definition.columns({ choices, partyId: query.partyId })
      : definition.columns
  const columns = isAll ? [COMPANY, ...own] : own
  const [firstDay = dayOf(now)] = allowed.map(({ fyStart }) => fyStart).sort()

  const { partyId, itemId, accountId, brokerId } = query
  const ownBroker = Object.fromEntries(
    allowed.flatMap(({ id, membership }) =>
      membership.brokerPartyId ? [[id, membership.brokerPartyId]] : [],
    ),
  )
  const period = { from: query.from ?? firstDay, to: query.to ?? dayOf(now) }
  if (query.from && period.from > period.to)
    throw invalid('backwards', say('The period ends before it begins.'), 'to')
  const scope: ReportScope = {
    db,
    companyIds: allowed.map(({ id }) => id),
    ...period,
    partyId,
    itemId,
    accountId,
    brokerId,
    ownBroker,
    choices,
    query,
    now,
  }

  const empty: Report = {
    title: definition.title,
    columns,
    rows: [],
    totals: {},
    rowCount: 0,
    notes: [],
    asked: { ...period, companies: allowed.map(({ name }) => name), names: await namesOf(scope) },
    next: null,
  }
  if (!allowed.length || definition.needsOneOf?.every((filter) => !scope[filter])) return empty

  const paged = {
    ...empty,
    ...(await (definition.page?.(scope, query.cursor, query.limit) ??
      runQuery(definition, scope, columns, query))),
  }
  return {
    ...paged,
    rows: paged.rows.map((row) => ({
      ...row,
      ...Object.fromEntries(columns.map((column) => [column.key, shown(column, row[column.key])])),
    })),
    totals: { ...paged.totals, ...(await definition.totals?.(scope, paged.totals)) },
    notes: (await definition.notes?.(scope)) ?? [],
  }
}
