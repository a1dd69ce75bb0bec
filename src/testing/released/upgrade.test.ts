// Each folder holds the demo business as that release stored it: every table's rows, and one company's backup.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { sql } from 'drizzle-orm'
import { pino } from 'pino'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startServer } from '../../app'
import { openEmbedded } from '../../db/embedded'
import { openPostgres } from '../../db/postgres'
import { rows, together } from '../../db/sql'
import { SAMPLE_LOGINS } from '../../demo/demo'
import { verifyCommand } from '../../features/audit/audit-command'
import { booksTables, listOf, named } from '../../features/backups/catalogue'
import { loadBackupCommand } from '../../features/backups/load-backup'
import { MIGRATIONS } from '../../paths'
import { readSettings } from '../../settings'
import { caller } from '../test-books'
import { scratchDatabase, useServer } from '../test-server'

const RELEASES = [
  { version: '0.1.0', migrations: 2 },
  { version: '0.2.0', migrations: 4 },
]
const ignore = () => {}

/** Makes the database as the release left it, with only that release's migrations. */
async function storeAsReleased({ DATA_DIR, DATABASE_URL }, migrations, stored) {
  const folder = join(DATA_DIR, 'migrations')
  cpSync(MIGRATIONS, folder, { recursive: true })
  const journalFile = join(folder, 'meta/_journal.json')
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'))
  journal.entries.length = migrations
  writeFileSync(journalFile, JSON.stringify(journal))
  rmSync(join(DATA_DIR, 'database'), { recursive: true, force: true })

  const { db, close } = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, folder, pino())
    : openEmbedded(DATA_DIR, folder, pino()))
  const writable = await rows(
    db,
    sql`select table_name::text as name, json_agg(column_name) as columns from information_schema.columns
      where table_schema = 'public' and is_generated = 'NEVER' group by 1`,
  )
  await together(
    db,
    ...writable.map(
      ({
        name,
        columns,
      }) => sql`insert into ${named(name)} (${listOf(columns)}) select ${listOf(columns)}
        from json_populate_recordset(null::${named(name)}, ${stored[name] ?? '[]'}::json)`,
    ),
  )
  await close()
}

describe.each(RELEASES)('what $version stored', ({ version, migrations }) => {
  const fileOf = (name) => join(import.meta.dirname, version, name)
  const stored = JSON.parse(gunzipSync(readFileSync(fileOf('database.json.gz'))).toString())
  const [backup] = JSON.parse(stored.backups)
  const at = (path) => `/companies/${backup.company_id}/${path}`
  const other = useServer({ DAILY_BACKUPS: 'off' })
  let database, server, owner

  beforeAll(async () => {
    database = await scratchDatabase()
    await storeAsReleased(database.env, migrations, stored)
    cpSync(fileOf('backup.gz'), join(database.env.DATA_DIR, 'backups', backup.path))
    server = await startServer(readSettings({ PORT: '0', DAILY_BACKUPS: 'off', ...database.env }))
    owner = caller(server, await caller(server).post('/auth/login', SAMPLE_LOGINS[0]))
  })
  afterAll(async () => {
    await server?.close()
    await database.drop()
  })

  test('opens with every row as it was, and the same stock values', async () => {
    const { db } = server.services
    await owner.get('/reports/stock?companyId=all&to=2099-12-31')
    const tables = (await booksTables(db)).filter(({ name }) => stored[name])
    expect(tables.length).toBeGreaterThan(35)
    for (const { name } of tables) {
      const lost = await rows(
        db,
        sql`select was from jsonb_array_elements(${stored[name]}::jsonb) was
          where not exists (select from ${named(name)} t where to_jsonb(t.*) @> was)`,
      )
      expect(lost, name).toEqual([])
    }
    expect(await owner.get(at('check'))).toEqual({ ok: true, problems: [] })
    expect(await verifyCommand(server.services, [], ignore)).toBe(true)
  })

  test('its backup undoes what was entered since', async () => {
    const party = await owner.post(at('parties'), {
      name: 'New',
      type: 'customer',
      stateCode: '24',
    })
    const { groups } = await owner.post(at(`backups/${backup.id}/restore`))
    expect(groups).toMatchObject([{ outcome: 'removed', records: [{ id: party.id }] }])
  })

  test.runIf(version === '0.2.0')(
    'a bill that the portal holds otherwise goes back to that',
    async () => {
      const { document_id: id } = JSON.parse(stored.portal_states).find((state) => state.other_irn)
      const restored = await owner.post(`/invoices/${id}/einvoice/restore`)
      expect(restored).toMatchObject({
        irn: expect.any(String),
        freight: '0.00',
        lines: [{ qty: '302.400' }],
      })
    },
  )

  test('its backup loads onto a new server', async () => {
    await loadBackupCommand(other.services, [fileOf('backup.gz'), 'heir@example.com'], ignore)
    const billed = JSON.parse(stored.invoices).filter((row) => row.company_id === backup.company_id)
    expect(await rows(other.db, sql`select id from invoices`)).toHaveLength(billed.length)
    expect(await verifyCommand(other.services, [], ignore)).toBe(true)
  })
})
