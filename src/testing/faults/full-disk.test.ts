import { cpSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import pg from 'pg'
import { expect, inject, onTestFinished, test } from 'vitest'
import { openBooks } from '../test-books'
import { scratchDatabase } from '../test-server'
import { childServer, ON_POSTGRES } from './child-server'
import { hireClerks, until } from './clerks'
import { ownCluster, scratchFolder, smallDisk } from './own-machinery'

async function workUntilPutOff(clerks, disk) {
  clerks.start()
  await clerks.save(10)
  disk.fill()
  await until(() => clerks.putOff.length > 20 || clerks.refused.length)
  expect(clerks.refused).toEqual([])
}

async function expectWorkGoesOn(clerks) {
  await clerks.save(20)
  await clerks.stop()
  await clerks.expectNothingLost()
}

function embeddedOn({ folder }, options = {}) {
  cpSync(inject('template'), folder, { recursive: true })
  return childServer({ DATA_DIR: folder }, options).start()
}

test.runIf(!ON_POSTGRES)(
  'the embedded database puts entries off until its disk has room',
  async ({ skip }) => {
    const disk = smallDisk(skip, 128)
    const clerks = await hireClerks(await embeddedOn(disk))
    await workUntilPutOff(clerks, disk)
    expect(clerks.putOff[0].code).toBe('diskFull')
    disk.free()
    await expectWorkGoesOn(clerks)
  },
)

test.runIf(!ON_POSTGRES)(
  'with no room for its log, the embedded server stops, and starts whole',
  async ({ skip }) => {
    const disk = smallDisk(skip, 128)
    const server = await embeddedOn(disk, {
      nodeOptions: ['--import', './src/testing/faults/end-log-file.mjs'],
    })
    const clerks = await hireClerks(server)
    clerks.start()
    await clerks.save(10)
    disk.fill()
    server.signal('SIGUSR2')
    await until(() => !server.isRunning())
    expect(server.said).toMatch(/Check that its disk has room/)
    server.ageLock()
    await expect(server.start()).rejects.toThrow(/Check that its disk has room/)

    disk.free()
    server.ageLock()
    await server.start()
    await expectWorkGoesOn(clerks)
  },
)

test.runIf(ON_POSTGRES)('PostgreSQL puts entries off until its disk has room', async ({ skip }) => {
  const disk = smallDisk(skip, 128)
  const cluster = await ownCluster(skip, disk.folder)
  const server = await childServer({ DATABASE_URL: cluster.url, DATA_DIR: scratchFolder() }).start()
  const clerks = await hireClerks(server)
  await workUntilPutOff(clerks, disk)
  // Its log has no room either, at which PostgreSQL stops.
  const client = new pg.Client(cluster.url).on('error', () => undefined)
  const logging = client
    .connect()
    .then(() => client.query(`select pg_logical_emit_message(true, '', repeat('x', 40000000))`))
  await expect(logging).rejects.toThrow()
  const before = clerks.putOff.length
  await until(() => clerks.putOff.length > before + 20 || clerks.refused.length)
  disk.free()
  cluster.stop('immediate')
  cluster.start()
  await expectWorkGoesOn(clerks)
})

test.runIf(ON_POSTGRES)(
  'a full backup disk fails the backup and the restore, and nothing else',
  async ({ skip }) => {
    const [disk, database] = [smallDisk(skip, 1), await scratchDatabase()]
    onTestFinished(database.drop)
    const server = await childServer({ ...database.env, BACKUP_DIR: disk.folder }).start()
    const { user, at, company, party, expectWhole } = await openBooks(server)
    const good = await user.post(at('backups'))
    const later = await party()
    disk.fill()

    expect((await user.send('POST', at('backups'))).body).toMatchObject({
      code: 'backupFailed',
      error: expect.stringContaining('ENOSPC'),
    })
    // It backs up first, and cannot.
    expect((await user.send('POST', at(`backups/${good.id}/restore`))).body.code).toBe('diskFull')
    expect(await user.get(`/parties/${later.id}`)).toMatchObject({ name: later.name })
    expect(await user.get(at('backups'))).toMatchObject({
      rows: [good],
      failure: { cause: 'ENOSPC' },
    })
    expect(readdirSync(join(disk.folder, company.id))).toHaveLength(1)

    disk.free()
    await user.post(at('backups'))
    await user.post(at(`backups/${good.id}/restore`))
    expect((await user.get(at('backups'))).failure).toBeNull()
    await expectWhole()
  },
)
