import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, inject, test } from 'vitest'
import { startServer } from '../../app'
import { enterDemo, SAMPLE_LOGINS } from '../../demo/demo'
import { readSettings } from '../../settings'
import { caller, expectRefusal, openBooks } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { verifyCommand } from '../audit/audit-command'
import { loadBackupCommand } from './load-backup'

// The old server is always embedded; the new one is PostgreSQL when TEST_DATABASE_URL is set.
const folder = mkdtempSync(join(tmpdir(), 'textile-old-'))
cpSync(inject('template'), folder, { recursive: true })
const old = await startServer(
  readSettings({ PORT: '0', DATA_DIR: folder, PORTAL: 'stand-in', DAILY_BACKUPS: 'off' }),
)
const server = useServer()
afterAll(async () => {
  await old.close()
  rmSync(folder, { recursive: true })
})

const signIn = async (to, login) => {
  const session = await caller(to).post('/auth/login', login)
  return { ...session, ...caller(to, session) }
}

async function download(user, companyId) {
  const { id } = await user.post(`/companies/${companyId}/backups`)
  const reply = await fetch(`${old.url}/companies/${companyId}/backups/${id}/file`, {
    headers: { authorization: `Bearer ${user.token}` },
  })
  writeFileSync(join(folder, id), Buffer.from(await reply.arrayBuffer()))
  return join(folder, id)
}

async function load(file, email) {
  let printed = ''
  await loadBackupCommand(server.services, [file, email], (line) => (printed += `${line}\n`))
  return signIn(server, { email, password: printed.match(/the password (\S+)/)[1] })
}

test('the demo business gives the same rows in every report on a new server', async () => {
  await enterDemo(old.url)
  const before = await signIn(old, SAMPLE_LOGINS[0])
  const company = (await before.get('/companies')).rows.find(
    ({ name }) => name === 'Resham Fabrics',
  )
  const file = await download(before, company.id)
  const after = await load(file, 'heir@example.com')

  const first = async (collection) =>
    (await before.get(`/companies/${company.id}/${collection}`)).rows[1].id
  const ids = { partyId: await first('parties'), itemId: await first('items') }
  for (const { type, needsOneOf = [] } of (await before.get('/reports')).rows) {
    const query = new URLSearchParams({ companyId: company.id, limit: '1000' })
    for (const key of needsOneOf) if (ids[key]) query.set(key, ids[key])
    const [was, is] = await Promise.all(
      [before, after].map((user) => user.get(`/reports/${type}?${query}`)),
    )
    // The new trail goes on to record the load.
    if (type.startsWith('audit')) expect(is.rows, type).toEqual(expect.arrayContaining(was.rows))
    else expect([new Set(is.rows), is.totals], type).toEqual([new Set(was.rows), was.totals])
  }
  const verdict = []
  expect(
    await verifyCommand(server.services, [], (line) => verdict.push(line)),
    verdict.join('\n'),
  ).toBe(true)
  await expect(load(file, 'heir@example.com')).rejects.toThrow('is on this server already')
}, 240_000)

test('numbers issued after the backup are held for their documents', async () => {
  const lost = await openBooks(old)
  const [buyer, cloth] = [await lost.party(), await lost.item()]
  await lost.sell(buyer, [[cloth, '1', '100']])
  const owner = await load(await download(lost.user, lost.company.id), 'second@example.com')
  const sell = () =>
    owner.send('POST', lost.at('invoices'), lost.bill('sale', buyer, [[cloth, '1', '100']]))
  const confirm = (lastSerial) =>
    owner.send('POST', lost.at('held-numbers'), {
      series: [{ series: 'saleInvoice', year: 2026, lastSerial }],
    })

  expectRefusal(await sell(), 422, 'numbersUnconfirmed')
  expect((await owner.get(lost.at('held-numbers'))).series).toContainEqual({
    series: 'saleInvoice',
    year: 2026,
    prefix: 'INV/26-27/',
    lastSerial: 1,
  })
  expectRefusal(await confirm(0), 422, 'numberInBooks', 'series.0.lastSerial')
  const { held } = (await confirm(3)).body
  expect(held.map(({ number }) => number)).toEqual(['INV/26-27/2', 'INV/26-27/3'])

  expect((await sell()).body.number).toBe('INV/26-27/4')
  await owner.put(lost.at('held-numbers/claim'), held[1])
  expect([(await sell()).body.number, (await sell()).body.number]).toEqual([
    'INV/26-27/3',
    'INV/26-27/5',
  ])
  expect((await owner.get(lost.at('held-numbers'))).heldCount).toBe(1)
  expect(await owner.get(lost.at('check'))).toEqual({ ok: true, problems: [] })
})
