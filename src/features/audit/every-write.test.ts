import { today } from '@textile/core/dates'
import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test, vi } from 'vitest'
import { rows } from '../../db/sql'
import { sampleOwner, walkRecords, WALKS, writeRoutes } from '../../testing/every-route'
import { openBooks } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { verifyCommand } from './audit-command'

const server = useServer()

/** These carry a company's id and are no part of its books. */
const NOT_BOOKS = [
  'audit_entries',
  'replies',
  // The list of backup files, and a stock valuation that any read may rebuild.
  'backups',
  'backup_failures',
  'stock_days',
  // A claim on a held number; the document that takes it is audited.
  'held_numbers',
]

/** By company: a digest of everything in its books, and the length of its trail. */
async function snapshot() {
  const tables = await rows(
    server.db,
    sql`select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'`,
  )
  const contents = tables
    .filter(({ name }) => !NOT_BOOKS.includes(name))
    .map(
      ({ name }) => sql`select company_id, md5(t::text) as digest from ${sql.identifier(name)} t`,
    )
  return rows(
    server.db,
    sql`select c.id, md5((to_jsonb(c) - 'audit_seq' - 'audit_hash')::text || string_agg(digest, '' order by digest)) as books,
        (select count(*) from audit_entries where company_id = c.id) as entries
      from companies c left join (${sql.join(contents, sql` union all `)}) contents on contents.company_id = c.id group by c.id`,
  )
}

/** Watches every request of this process to a write route. */
function watch(routes) {
  const [reached, unaudited] = [new Set(), []]
  const realFetch = globalThis.fetch
  let turn = Promise.resolve(null)
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    const route = routes.find(
      ({ method, pattern }) => method === request?.method && pattern.test(String(url)),
    )
    if (!route) return realFetch(url, request)
    return (turn = turn.then(async () => {
      const before = await snapshot()
      const reply = await realFetch(url, request)
      for (const now of await snapshot()) {
        const was = before.find(({ id }) => id === now.id) ?? { entries: 0 }
        if (now.books !== was.books && now.entries === was.entries) unaudited.push(route.name)
      }
      // Each kind of challan mounts the same e-way handlers, under the same summaries.
      if (reply.ok) reached.add(route.summary)
      return reply
    }))
  })
  onTestFinished(() => spy.mockRestore())
  return { reached, unaudited }
}

test('no write route changes a company without an audit entry', async () => {
  const routes = await writeRoutes(server)
  const { reached, unaudited } = watch(routes)
  const owner = await sampleOwner(server)
  for (const walk of WALKS) await walk(await openBooks(server, {}, owner))
  await walkRecords(server, routes, owner, reached)

  expect(unaudited).toEqual([])
  const unwalked = routes.filter(({ inCompany, summary }) => inCompany && !reached.has(summary))
  expect(
    unwalked.map(({ name }) => name),
    'Add a successful call of each to this test',
  ).toEqual([])
  const said = []
  expect(await verifyCommand(server.services, [], (line) => said.push(line)), said.join('\n')).toBe(
    true,
  )
}, 600_000)

test('no route on a record changes what is posted in a locked period', async () => {
  const owner = await sampleOwner(server)
  for (const { id } of (await owner.get('/companies')).rows)
    await owner.put(`/companies/${id}/lock`, { lockedUntil: today() })
  const postings = ['ledger_lines', 'stock_moves', 'settlements'].map(
    (table) =>
      sql`select md5(string_agg(t::text, '' order by t::text)) from ${sql.identifier(table)} t where date <= ${today()}`,
  )
  const locked = () => rows(server.db, sql.join(postings, sql` union all `))
  const before = await locked()
  for (const route of await writeRoutes(server)) {
    await walkRecords(server, [route], owner, new Set(), 4)
    expect(await locked(), route.name).toEqual(before)
  }
}, 600_000)

test('the watch itself notices a change that has no entry', async () => {
  const { user, at, party, company } = await openBooks(server)
  await party()
  const routes = await writeRoutes(server)
  const rename = () =>
    server.db.execute(sql`update parties set name = 'Changed' where company_id = ${company.id}`)
  const realFetch = globalThis.fetch
  vi.stubGlobal('fetch', (url, request) => rename().then(() => realFetch(url, request)))
  onTestFinished(() => void vi.unstubAllGlobals())
  const { unaudited } = watch(routes)
  await user.post(at('backups'))
  expect(unaudited).toEqual(['POST /companies/{id}/backups'])
})
