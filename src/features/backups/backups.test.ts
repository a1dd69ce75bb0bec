import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { addDays } from '@textile/core/dates'
import { afterAll, expect, test } from 'vitest'
import { startServer } from '../../app'
import { expectRefusal, openBooks } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { makeDailyBackups } from './backups-service'

const disk = mkdtempSync(join(tmpdir(), 'textile-backups-'))
const server = useServer({ BACKUP_DIR: disk, DAILY_BACKUPS: 'off' })
afterAll(() => rmSync(disk, { recursive: true }))

const listOf = ({ user, at }) => user.get(at('backups'))
const filesOf = ({ company }) => readdirSync(join(disk, company.id))

test('35 days leave the newest 30 daily copies, beside those made by hand', async () => {
  const books = await openBooks(server)
  server.setClock('2026-05-01T06:00:00Z')
  const byHand = await books.user.post(books.at('backups'))
  for (let day = 0; day < 35; day++) {
    // Both fall on one Indian day, and on two in UTC.
    for (const time of ['00:05', '12:00']) {
      server.setClock(`${addDays('2026-05-01', day)}T${time}+05:30`)
      await makeDailyBackups(server.services)
    }
  }
  const { rows } = await listOf(books)
  expect(rows.map(({ trigger }) => trigger)).toEqual([...Array(30).fill('auto'), 'manual'])
  expect([rows[0].createdAt, rows[29].createdAt, rows[30].id]).toEqual([
    '2026-06-03T18:35:00.000Z',
    '2026-05-05T18:35:00.000Z',
    byHand.id,
  ])
  expect(filesOf(books).sort()).toEqual(rows.map(({ path }) => path.split('/')[1]).sort())
}, 180_000)

test('two servers on one database make one copy a day', async () => {
  const books = await openBooks(server)
  // The embedded database takes one process, so there the same server runs the job twice at once.
  const twin = process.env.TEST_DATABASE_URL
    ? await startServer({ ...server.services.settings, PORT: 0 })
    : null
  await Promise.all([server, twin ?? server].map(({ services }) => makeDailyBackups(services)))
  await twin?.close()
  expect(await listOf(books)).toMatchObject({ rows: [{ trigger: 'auto' }], failure: null })
  expect(filesOf(books)).toHaveLength(1)
})

test('a start makes up for a missed day', async () => {
  const books = await openBooks(server)
  await server.start({ DAILY_BACKUPS: 'on' })
  await expect.poll(async () => (await listOf(books)).rows, { timeout: 20_000 }).toHaveLength(1)
  await server.start()
}, 180_000)

test('a failed backup shows on Home until a good one, and pushes none out', async () => {
  const books = await openBooks(server)
  const alerts = async () =>
    (await books.user.get(books.at('home'))).alerts.filter(({ href }) => href === '/backups')
  const good = await books.user.post(books.at('backups'))
  writeFileSync(join(disk, 'not-a-folder'), '')
  await server.start({ BACKUP_DIR: join(disk, 'not-a-folder') })
  await makeDailyBackups(server.services)
  expect(await listOf(books)).toMatchObject({ rows: [good], failure: { cause: 'ENOTDIR' } })
  expect(await alerts()).toHaveLength(1)
  expectRefusal(await books.user.send('POST', books.at('backups')), 500, 'backupFailed')

  await server.start()
  await books.user.post(books.at('backups'))
  expect(await alerts()).toEqual([])
}, 180_000)

test('a damaged file is refused, and nothing changes', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item({ name: 'Georgette' })]
  const backup = await books.user.post(books.at('backups'))
  const foreign = await openBooks(server).then(({ user, at }) => user.post(at('backups')))
  const sale = await books.sell(buyer, [[cloth, '1', '100']])
  const file = join(disk, backup.path)
  const whole = readFileSync(file)
  const text = gunzipSync(whole).toString()
  const harms = [
    whole.subarray(0, whole.length / 2),
    Buffer.from(whole).fill(7, 200, 204),
    gzipSync(text.replace('Georgette', 'Georgetta')),
    gzipSync(text.slice(0, text.lastIndexOf('='))),
    readFileSync(join(disk, foreign.path)),
    'not a backup',
    '',
    null,
  ]
  for (const harmed of harms) {
    if (harmed === null) rmSync(file)
    else writeFileSync(file, harmed)
    expectRefusal(
      await books.user.send('POST', books.at(`backups/${backup.id}/restore`)),
      422,
      'damagedBackup',
    )
  }
  writeFileSync(file, text)
  const unpacked = await books.user.send('POST', books.at(`backups/${backup.id}/restore`))
  expect(unpacked.body.error).toMatch(/pack it again with gzip/)
  expect(await books.reread(sale)).toEqual(sale)
  expect((await listOf(books)).rows).toEqual([backup])
  expectRefusal(
    await books.user.send('POST', books.at(`backups/${foreign.id}/restore`)),
    404,
    'notFound',
  )
})
