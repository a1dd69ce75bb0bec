import { AUDIT_VIEWS, auditFilters, type AuditView } from '@textile/core/audit'
import { financialYear } from '@textile/core/dates'
import { SERIES } from '@textile/core/numbering'
import { label } from '@textile/core/phrase'
import type { ReportColumn } from '@textile/core/report'
import { sql } from 'drizzle-orm'
import { VIEW_CONDITIONS } from '../../books/audit-tables'
import { parsed } from '../../http/errors'
import { inScope, type ReportDefinition, type ReportScope } from '../reports/report-definition'
import { reportRows } from './audit-service'
import { inPeriod, trailPage, type TrailQuery } from './audit-store'

/** The trail can begin before the books' first day, so only a period that was asked for limits it. */
const askedPeriod = ({ query, from, to }: ReportScope): Pick<TrailQuery, 'from' | 'to'> => ({
  from: query.from ? from : null,
  to: query.to ? to : null,
})

const trailColumns = (view: string | undefined): ReportColumn[] => [
  { key: 'at', label: label('Time'), type: 'moment' },
  { key: 'user', label: label('User'), type: 'text' },
  { key: 'number', label: label('Number or name'), type: 'text' },
  { key: 'done', label: label('Action'), type: 'label' },
  { key: 'record', label: label('Record'), type: 'label' },
  { key: 'what', label: label('What changed'), type: 'text' },
  { key: 'party', label: label('Party'), type: 'text' },
  { key: 'documentDate', label: label('Document date'), type: 'date' },
  { key: 'daysBack', label: label('Days back'), type: 'count', optional: view !== 'backDated' },
  { key: 'value', label: label('Amount'), type: 'amount', total: false },
  { key: 'reason', label: label('Reason'), type: 'text' },
  { key: 'deviceAt', label: label("Phone's time"), type: 'moment' },
  { key: 'seq', label: label('Entry'), type: 'count' },
]

const trail: ReportDefinition = {
  type: 'audit-trail',
  title: label('Audit trail'),
  group: 'audit',
  about: label('Who changed what and when, with the values before and after.'),
  filters: ['period', 'partyId'],
  choices: [
    {
      key: 'view',
      label: label('Show'),
      options: Object.entries(AUDIT_VIEWS).map(([value, name]) => ({ value, label: name })),
    },
  ],
  columns: ({ choices }) => trailColumns(choices.view),
  order: [],
  fixedOrder: true,
  opensOn: 'allTime',
  rows: async () => [],
  async page(scope, cursor, limit) {
    const { db, companyIds, partyId } = scope
    const view = scope.choices.view as AuditView
    const query = {
      ...parsed(auditFilters, scope.query),
      ...askedPeriod(scope),
      view,
      partyId,
      cursor,
      limit,
    }
    const { rows, next } = await trailPage(db, companyIds, query)
    return { rows: await reportRows(db, rows), next }
  },
}

const counted = (key: string, name: string): ReportColumn => ({
  key,
  label: name,
  type: 'count',
  total: true,
})

const activity: ReportDefinition = {
  type: 'audit-activity',
  title: label('Activity by user'),
  group: 'audit',
  about: label('How much each user added, edited, cancelled and back-dated.'),
  filters: ['period'],
  chart: { by: 'user', value: 'entries' },
  columns: [
    { key: 'user', label: label('User'), type: 'text' },
    counted('entries', label('Entries')),
    counted('added', label('Added')),
    counted('edited', label('Edited')),
    counted('cancelled', label('Cancelled and deleted')),
    counted('backDated', label('Back-dated')),
    counted('afterClose', label('Changed after lock or filing')),
    counted('conflicts', label('Conflicts')),
    { key: 'first', label: label('First entry'), type: 'moment', optional: true },
    { key: 'last', label: label('Last entry'), type: 'moment' },
  ],
  order: ['-entries', 'user'],
  rows(scope) {
    const period = askedPeriod(scope)
    const within = `${period.from ? `&from=${period.from}` : ''}${period.to ? `&to=${period.to}` : ''}`
    return sql`select company_id as "companyId", user_email as "user", count(*) as entries,
        count(*) filter (where action = 'create') as added,
        count(*) filter (where action = 'edit') as edited,
        count(*) filter (where ${VIEW_CONDITIONS.cancelled}) as cancelled,
        count(*) filter (where ${VIEW_CONDITIONS.backDated}) as "backDated",
        count(*) filter (where ${VIEW_CONDITIONS.afterClose}) as "afterClose",
        count(*) filter (where action = 'conflict') as conflicts, min(at) as first, max(at) as last,
        '/audit?companyId=' || company_id || '&user=' || replace(user_email, '+', '%2B') || ${within}::text as href
      from audit_entries where ${inScope('audit_entries', scope)} and ${inPeriod(period) ?? sql`true`}
      group by company_id, user_email`
  },
}

const SERIES_TITLES = JSON.stringify(
  Object.fromEntries(Object.entries(SERIES).map(([key, { title }]) => [key, title])),
)

const series: ReportDefinition = {
  type: 'audit-series',
  title: label('Number series'),
  group: 'audit',
  about: label('Each series by financial year, with its cancelled numbers and any gap.'),
  filters: ['period'],
  columns: [
    { key: 'series', label: label('Series'), type: 'label', groupable: true },
    { key: 'year', label: label('Year'), type: 'text', groupable: true },
    { key: 'first', label: label('First'), type: 'text' },
    { key: 'last', label: label('Last'), type: 'text' },
    counted('issued', label('Issued')),
    counted('cancelled', label('Cancelled')),
    counted('gaps', label('Missing')),
    { key: 'cancelledNumbers', label: label('Cancelled numbers'), type: 'text' },
  ],
  order: ['-year', 'series'],
  rows: (
    scope,
  ) => sql`select n.company_id as "companyId", ${SERIES_TITLES}::json ->> n.series as series,
      n.year || '-' || right((n.year + 1)::text, 2) as year,
      (array_agg(n.number order by n.serial))[1] as first, (array_agg(n.number order by n.serial desc))[1] as last,
      count(*) as issued, count(gone.entity_id) as cancelled, max(n.serial) - min(n.serial) + 1 - count(*) as gaps,
      string_agg(n.number, ', ' order by n.serial) filter (where gone.entity_id is not null) as "cancelledNumbers",
      case when count(gone.entity_id) > 0 then '/audit?view=cancelled&companyId=' || n.company_id end as href
    from document_numbers n left join (
      select distinct company_id, entity_id from audit_entries e where ${inScope('e', scope)} and cancels and not exists (
        select from audit_entries revived where revived.company_id = e.company_id and revived.entity_id = e.entity_id
          and revived.seq > e.seq and revived.action = 'restore' and revived.after not like '%"status":"cancelled"%')
    ) gone on gone.company_id = n.company_id and gone.entity_id = n.document_id
    where ${inScope('n', scope)} and n.year between ${financialYear(scope.from)} and ${financialYear(scope.to)}
    group by n.company_id, n.series, n.year`,
}

export const auditReports = [trail, activity, series]
