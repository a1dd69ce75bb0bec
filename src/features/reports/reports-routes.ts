import { notFound } from '@textile/core/refusal'
import { reportQuery, type ReportListing } from '@textile/core/report'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import type { ReportDefinition } from './report-definition'
import { runReport } from './reports-service'

function listingOf({
  type,
  title,
  group,
  about,
  filters,
  choices = [],
  chart,
}: ReportDefinition): ReportListing {
  return { type, title, group, about, filters, choices, chart }
}

export function mountReports(api: Api, definitions: ReportDefinition[]): void {
  const { db, now } = api.services

  api.user('get', '/reports', { summary: 'List the reports' }, () => ({
    rows: definitions.map(listingOf),
    next: null,
  }))

  api.user(
    'get',
    '/reports/:type',
    { summary: 'Run a report', query: reportQuery },
    ({ c, caller, query }) => {
      const definition = definitions.find(({ type }) => type === c.req.param('type'))
      if (!definition) throw notFound()
      return runReport(db, definition, caller.id, query, now())
    },
  )
}

export const reportsFeature: Feature = {}
