import { notFound } from '@textile/core/refusal'
import { EXPORT_PAGE_ROWS, reportQuery, reportViewInput } from '@textile/core/report'
import type { Context } from 'hono'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import type { ReportDefinition } from './report-definition'
import { listViews, removeView, saveView } from './report-views'
import { runReport } from './reports-service'
import { tradeReports } from './trade-reports'

export function mountReports(api: Api, definitions: ReportDefinition[]): void {
  const { db, now } = api.services

  function definitionOf(c: Context): ReportDefinition {
    const definition = definitions.find(({ type }) => type === c.req.param('type'))
    if (!definition) throw notFound()
    return definition
  }

  // JSON leaves out a definition's functions, and so what remains is its listing.
  api.user('get', '/reports', { summary: 'List the reports' }, () => ({
    rows: definitions.map(({ columns, order, lengthy, choices = [], ...listing }) => ({
      ...listing,
      choices,
    })),
    next: null,
  }))

  api.user(
    'get',
    '/reports/:type',
    { summary: 'Run a report', query: reportQuery },
    ({ c, caller, query }) => runReport(db, definitionOf(c), caller.id, query, now()),
  )

  api.user(
    'get',
    '/reports/:type/export',
    { summary: 'Run a report in large pages, for a file', query: reportQuery },
    ({ c, caller, query }) =>
      runReport(db, definitionOf(c), caller.id, { ...query, limit: EXPORT_PAGE_ROWS }, now()),
  )
}

export const reportsFeature: Feature = {
  reports: tradeReports,
  routes(api) {
    const { db } = api.services
    api.user('get', '/report-views', { summary: 'List your saved views' }, async ({ caller }) => ({
      rows: await listViews(db, caller.id),
      next: null,
    }))
    api.user(
      'post',
      '/report-views',
      { summary: 'Save a view, over any of the same name', body: reportViewInput },
      ({ caller, body }) => saveView(db, caller.id, body),
    )
    api.user('delete', '/report-views/:id', { summary: 'Delete a saved view' }, ({ caller, id }) =>
      removeView(db, caller.id, id),
    )
  },
}
