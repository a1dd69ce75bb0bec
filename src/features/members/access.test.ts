import { randomUUID } from 'node:crypto'
import { FLAGS } from '@textile/core/members'
import { getTableColumns, sql } from 'drizzle-orm'
import { beforeAll, expect, test } from 'vitest'
import { enterDemo, SAMPLE_LOGINS } from '../../demo/demo'
import { caller, openBooks, signUp } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { jobLots } from '../job-work/job-work-tables'

// Who may call what. It is written out here, apart from the routes, so that a new route or a loosened
// one fails until someone decides. `~` is `/companies/{id}`; a closing `*` lets brokers in as well.
const EXPECTED = {
  anyone: `GET /health, GET /openapi.json, GET /server, POST /stand-in/next, POST /auth/signup, POST /auth/login,
    POST /auth/refresh, POST /auth/logout, POST /auth/forgot, POST /auth/reset`,
  user: `GET /companies, POST /companies, POST /auth/password, POST /invitations/accept, GET /audit/facets,
    GET /reports, GET /reports/{type}, GET /reports/{type}/export,
    GET /report-views, POST /report-views, DELETE /report-views/{id}`,
  member: `GET ~*, GET ~/open-items*, GET ~/settlements*, GET ~/opening-split, GET ~/line-hint, GET ~/portal,
    GET ~/job-lots, GET /job-lots/{id}, GET ~/job-parties, GET ~/job-terms, GET ~/job-charges,
    GET /invoices/{id}/notes, GET /invoices/{id}/msme, GET /parties/{id}/msme, GET ~/audit/entries/{seq}`,
  canAdd: `PUT /invoices/{id}/draft, POST ~/allocations, POST ~/returns/gstr2b,
    GET ~/imports/template, POST ~/imports/preview, POST ~/imports,
    GET ~/job-tds, POST /job-issues/{id}/lot-note, POST /job-receipts/{id}/sale, POST /job-bills/{id}/claim,
    POST /invoices/{id}/einvoice, GET /invoices/{id}/einvoice/upload, POST /invoices/{id}/einvoice/result,
    POST /invoices/{id}/einvoice/upload, POST ~/einvoice/upload, POST ~/einvoice/results, POST ~/ewaybill/upload,
    GET ~/held-numbers, PUT ~/held-numbers/claim, DELETE ~/held-numbers/claim`,
  canEdit: `POST /orders/{id}/close*, POST /orders/{id}/reopen*, POST /invoices/{id}/einvoice/restore,
    POST /invoices/{id}/gstin, POST ~/allocations/undo, POST /vouchers/{id}/bounce, POST /vouchers/{id}/bounce/undo,
    GET ~/audit/lost-edits`,
  canDelete: `POST /invoices/{id}/cancel`,
  canViewReports: `GET ~/home, GET ~/check, GET ~/audit/verify, GET ~/audit/download,
    GET ~/returns/summary, GET ~/returns/gstr1, GET ~/returns/gstr1-buyers, GET ~/returns/gstr3b, GET ~/returns/itc04,
    GET /parties/{id}/unsettled-commission, GET /parties/{id}/brokerage-quote`,
  owner: `PUT ~, PUT ~/lock, GET ~/members, PUT ~/members/{userId}, DELETE ~/members/{userId},
    GET ~/invitations, POST ~/invitations, DELETE ~/invitations/{invitationId},
    GET ~/backups, POST ~/backups, GET ~/backups/{backupId}/file, POST ~/backups/{backupId}/preview,
    POST ~/backups/{backupId}/restore, POST ~/held-numbers`,
}

/** Each has the five usual routes. */
const COLLECTIONS = `parties*, invoices*, orders*, brokerage-bills*, statutory-figures*, items, accounts, vouchers, opening-bills,
  stock-entries, commission-terms, tds-deductions, gst-returns, agency-bills, agency-payments, agency-invoices,
  job-issues, job-receipts, job-bills, signing-keys`

/** Each can have an e-way bill. */
const CONSIGNMENTS = ['invoices', 'job-issues', 'job-receipts']

const BROKERS_REPORTS = `agency-by-broker, commission, commission-payable, commission-settled, commission-to-earn,
  commission-unsettled, outstanding, outstanding-bills, pending-orders, tds`

/** Open to members, but what they hold is kept from one without View reports. */
const WITHOUT_REPORTS = {
  'GET /companies/{id}/gst-returns': 403,
  'GET /companies/{id}/audit/entries/{seq}': 404,
}

const listed = (text) => text.split(',').map((each) => each.trim())
const expectations = new Map()
const allow = (needs, route) =>
  expectations.set(route.replace('~', '/companies/{id}').replace('*', ''), {
    needs,
    brokers: route.endsWith('*'),
  })
for (const [needs, routes] of Object.entries(EXPECTED))
  for (const route of listed(routes)) allow(needs, route)
for (const [, name, star] of listed(COLLECTIONS).map((each) => each.match(/([^*]+)(\*?)/))) {
  allow('member', `GET ~/${name}${star}`)
  allow('member', `GET /${name}/{id}${star}`)
  allow('canAdd', `POST ~/${name}${star}`)
  allow('canEdit', `PUT /${name}/{id}${star}`)
  allow('canDelete', `DELETE /${name}/{id}${star}`)
}
for (const name of CONSIGNMENTS) {
  for (const action of [
    'portal/check',
    'portal/not-uploaded',
    'ewaybill',
    'ewaybill/vehicle',
    'ewaybill/extend',
    'ewaybill/upload',
    'ewaybill/typed',
  ])
    allow('canAdd', `POST /${name}/{id}/${action}`)
  allow('canDelete', `POST /${name}/{id}/ewaybill/cancel`)
  allow('member', `GET /${name}/{id}/portal`)
}

const server = useServer()
const users = {}
const recordIds = {}
const withoutSample = new Set()
let companyId
let broker

/** A bare row, for a kind that the demo has none of. The guards read only its company. */
async function standInRow(table) {
  const fillers = {
    uuid: randomUUID(),
    date: '2026-05-01',
    boolean: false,
    json: [],
    timestamptz: new Date().toISOString(),
  }
  const needed = Object.entries(getTableColumns(table)).filter(([, column]) => column.notNull)
  const row = {
    ...Object.fromEntries(
      needed.map(([key, column]) => [key, fillers[column.getSQLType()] ?? '1']),
    ),
    companyId,
  }
  await server.db.transaction(async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`)
    await tx.insert(table).values(row)
  })
  return row.id
}

beforeAll(async () => {
  await enterDemo(server.url)
  const owner = caller(server, await caller(server).post('/auth/login', SAMPLE_LOGINS[0]))
  companyId = (await owner.get('/companies')).rows.find(({ name }) => name === 'Resham Fabrics').id
  const at = (path) => `/companies/${companyId}/${path}`
  broker = (await owner.get(at('parties?q=Setu'))).rows[0]

  const everything = Object.fromEntries(FLAGS.map((flag) => [flag, true]))
  async function member(rights) {
    const { email, code } = await owner.post(at('invitations'), {
      email: `${randomUUID()}@example.com`,
      role: 'accountant',
      ...everything,
      ...rights,
    })
    return signUp(server, { email, inviteCode: code })
  }
  for (const flag of FLAGS) users[flag] = await member({ [flag]: false })
  Object.assign(users, {
    owner,
    broker: await member({ role: 'broker', brokerPartyId: broker.id }),
    outsider: (await openBooks(server)).user,
  })
}, 240_000)

/** The body is unreadable, so a caller who gets past the guards changes nothing. */
async function statusFor(user, route) {
  const [method, template] = route.split(' ')
  const path = template
    .replace('{id}', recordIds[template.split('/')[1]] ?? randomUUID())
    .replace('{seq}', '1')
    .replace(/{\w+}/g, randomUUID())
  const reply = await fetch(server.url + path, {
    method,
    headers: user ? { authorization: `Bearer ${user.token}` } : {},
    body: method === 'GET' ? undefined : '{',
  })
  await reply.arrayBuffer()
  return reply.status
}

test('every route in the OpenAPI document has an expectation', async () => {
  const { paths } = await caller(server).get('/openapi.json')
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  )
  expect(
    routes.filter((route) => !expectations.has(route)),
    'Decide who may call these, in EXPECTED',
  ).toEqual([])
  expect([...expectations.keys()].filter((route) => !routes.includes(route))).toEqual([])
})

test('a report needs View reports, and a broker gets only their own business from the few that are theirs', async () => {
  const { rows: parties } = await users.owner.get(`/companies/${companyId}/parties?limit=1000`)
  const others = parties.filter(({ id, brokerId }) => id !== broker.id && brokerId !== broker.id)
  const theirs = []
  for (const { type } of (await users.owner.get('/reports')).rows) {
    for (const path of [`/reports/${type}`, `/reports/${type}/export`]) {
      const run = (user, company = companyId, more = '') =>
        user.send('GET', `${path}?companyId=${company}${more}`)
      expect(
        [(await run(users.outsider)).status, (await run(users.canViewReports)).status],
        path,
      ).toEqual([404, 403])
      for (const user of [users.outsider, users.canViewReports])
        expect(JSON.stringify((await run(user, 'all')).body), path).not.toContain(companyId)
      const replies = [await run(users.broker), await run(users.broker, 'all')]
      if (replies[0].status === 403) expect(replies[1].body.rows, path).toEqual([])
      else {
        theirs.push(type)
        for (const { id } of others)
          replies.push(await run(users.broker, companyId, `&partyId=${id}&brokerId=${id}`))
      }
      for (const { name } of others) expect(JSON.stringify(replies), path).not.toContain(name)
    }
  }
  expect([...new Set(theirs)].sort()).toEqual(listed(BROKERS_REPORTS))
}, 300_000)

test("a broker reaches no other party's records, by list or by address", async () => {
  for (const name of ['parties', 'invoices', 'orders']) {
    const path = `/companies/${companyId}/${name}?limit=1000`
    const shown = (await users.broker.get(path)).rows.map(({ id }) => id)
    expect(shown.length, name).toBeGreaterThan(0)
    for (const { id } of (await users.owner.get(path)).rows) {
      const record = await users.owner.get(`/${name}/${id}`)
      const isTheirs = record.brokerId === broker.id || id === broker.id
      expect(
        [shown.includes(id), (await users.broker.send('GET', `/${name}/${id}`)).status],
        name,
      ).toEqual(isTheirs ? [true, 200] : [false, 404])
      if (isTheirs || name === 'orders') continue
      const { body } = await users.broker.send(
        'GET',
        `/companies/${companyId}/${name === 'parties' ? 'open-items?partyId' : 'settlements?sourceId'}=${id}`,
      )
      expect(body.rows ?? [], name).toEqual([])
    }
  }
}, 300_000)

test('each route refuses a stranger, an outsider, a broker and a member without its flag', async () => {
  recordIds.companies = companyId
  for (const { path, table } of [...server.services.kinds, { path: 'job-lots', table: jobLots }]) {
    const [found] = await server.db
      .select()
      .from(table)
      .where(sql`company_id = ${companyId}`)
      .limit(1)
    if (!found) withoutSample.add(path)
    recordIds[path] = found?.id ?? (await standInRow(table))
  }

  const wrong = []
  for (const [route, { needs, brokers }] of expectations) {
    const check = async (who, refusal) => {
      if (!refusal && withoutSample.has(route.split('/')[1])) return
      const status = await statusFor(users[who], route)
      if (refusal ? status !== refusal : [401, 403, 500].includes(status))
        wrong.push(`${route} as ${who}: ${status}`)
    }
    await check('stranger', needs === 'anyone' ? null : 401)
    if (needs === 'anyone' || needs === 'user') continue
    await check('outsider', 404)
    await check('broker', brokers ? null : 403)
    // `users.canAdd` has every flag but Add, and so on.
    for (const flag of FLAGS) {
      const otherwise = flag === 'canViewReports' ? WITHOUT_REPORTS[route] : null
      await check(flag, needs === flag || needs === 'owner' ? 403 : otherwise)
    }
  }
  expect(wrong).toEqual([])
}, 240_000)
