import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { serve } from '@hono/node-server'
import type { ServerInfo } from '@textile/core/auth'
import { notFound } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { secureHeaders } from 'hono/secure-headers'
import { pino, type Logger } from 'pino'
import { openDatabase } from './db/database'
import { authFeature } from './features/auth/auth-routes'
import { mountCompanies } from './features/companies/companies-routes'
import type { Feature } from './features/feature'
import { invoicesFeature } from './features/invoices/invoices-routes'
import { itemsFeature } from './features/items/items-routes'
import { partiesFeature } from './features/parties/parties-routes'
import { portalFeature } from './features/portal/portal-routes'
import { ordersFeature } from './features/orders/orders-routes'
import { stockFeature } from './features/stock/stock-routes'
import { moneyFeature } from './features/money/money-routes'
import { jobWorkFeature } from './features/job-work/job-work-routes'
import { commissionFeature } from './features/commission/commission-routes'
import { agencyFeature } from './features/agency/agency-routes'
import { msmeFeature } from './features/msme/msme-routes'
import { auditFeature } from './features/audit/audit-routes'
import { statementsFeature } from './features/statements/statements-routes'
import { returnsFeature } from './features/returns/returns-routes'
import { membersFeature } from './features/members/members-routes'
import { backupsFeature } from './features/backups/backups-routes'
import { importsFeature } from './features/imports/imports-routes'
import { mountReports, reportsFeature } from './features/reports/reports-routes'
import { Api } from './http/api'
import { asRefusal } from './http/errors'
import { openApiDocument } from './http/openapi'
import { mountRecords } from './http/record-routes'
import type { Services } from './http/services'
import { sessionTokens } from './http/tokens'
import { mountWebApp } from './http/web-app'
import type { Settings } from './settings'

const FEATURES: Feature[] = [
  authFeature,
  partiesFeature,
  itemsFeature,
  invoicesFeature,
  portalFeature,
  ordersFeature,
  stockFeature,
  reportsFeature,
  moneyFeature,
  jobWorkFeature,
  commissionFeature,
  agencyFeature,
  msmeFeature,
  auditFeature,
  statementsFeature,
  returnsFeature,
  membersFeature,
  backupsFeature,
  importsFeature,
]

export interface RunningServer {
  url: string
  services: Services
  close(): Promise<void>
}

export interface ServerOptions {
  now?: () => Date
  log?: Logger
  sampleLogins?: ServerInfo['sampleLogins']
}

async function buildApp(services: Services): Promise<Hono> {
  const hono = new Hono()
  hono.use(secureHeaders({ crossOriginResourcePolicy: false, strictTransportSecurity: false }))
  // Tokens travel in a header and never in a cookie, so another origin gains nothing by asking.
  hono.options('*', cors({ maxAge: 7200 }))
  // On other methods `cors` would turn every reply into a stream, which is slower to send.
  hono.use(async (c, next) => {
    await next()
    c.res.headers.set('access-control-allow-origin', '*')
  })
  hono.notFound((c) => c.json(notFound().body, 404))
  hono.onError((error, c) => {
    const { body, status } = asRefusal(error, services.log)
    return c.json(body, status)
  })

  const api = new Api(hono, services, await sessionTokens(services.db, services.now))
  api.open('get', '/health', { summary: 'Whether the server is ready' }, async () => {
    await services.db.execute(sql`select`)
    return { ok: true }
  })
  api.open('get', '/openapi.json', { summary: 'This document' }, () => openApiDocument(api.routes))
  mountCompanies(api, FEATURES)
  mountReports(
    api,
    FEATURES.flatMap((feature) => feature.reports ?? []),
  )
  for (const feature of FEATURES) await feature.routes?.(api)
  for (const kind of services.kinds) mountRecords(api, kind)
  mountWebApp(hono)
  return hono
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const {
    now = () => new Date(),
    log = pino({ level: settings.LOG_LEVEL }),
    sampleLogins = [],
  } = options
  const database = await openDatabase(settings, log)
  const cleanUps: (() => unknown)[] = [database.close]
  const close = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
  }
  const services: Services = {
    db: database.db,
    settings,
    log,
    now,
    sampleLogins,
    kinds: FEATURES.flatMap((feature) => feature.records ?? []),
    watchers: FEATURES.flatMap((feature) => feature.watchers ?? []),
    checks: FEATURES.flatMap((feature) => feature.checks ?? []),
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
  }

  try {
    const { fetch } = await buildApp(services)
    const server = serve({ fetch, port: settings.PORT, hostname: settings.HOST }) as Server
    // Node's five seconds close a line just as a slow phone or a proxy uses it again.
    server.keepAliveTimeout = 10 * 60_000
    await once(server, 'listening')
    services.onClose(async () => {
      // Writes under way get a moment to finish; a client that holds its line open does not.
      const impatience = setTimeout(() => server.closeAllConnections(), 3000)
      await once(server.close(), 'close')
      clearTimeout(impatience)
    })
    const host = ['0.0.0.0', '::'].includes(settings.HOST) ? '127.0.0.1' : settings.HOST
    return { url: `http://${host}:${(server.address() as AddressInfo).port}`, services, close }
  } catch (error) {
    await close()
    throw error
  }
}
