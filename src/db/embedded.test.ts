import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import { sql } from 'drizzle-orm'
import { pino } from 'pino'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { readSettings } from '../settings'
import { cli } from '../testing/faults/child-server'
import { scratchDatabase } from '../testing/test-server'
import { openDatabase } from './database'

describe.runIf(!process.env.TEST_DATABASE_URL)('the embedded database', () => {
  let scratch
  beforeEach(async () => {
    scratch = await scratchDatabase()
  })
  afterEach(async () => {
    vi.restoreAllMocks()
    await scratch.drop()
  })

  // DurableFs reaches into PGlite's internals, so a new version could silently undo it.
  test('syncs the disk for every commit', async () => {
    const { db, close } = await openDatabase(readSettings(scratch.env), pino())
    const fsync = vi.spyOn(fs, 'fsyncSync')
    for (let commit = 1; commit <= 5; commit++) {
      fsync.mockClear()
      await db.execute(sql`insert into server_secrets values (${String(commit)}, '')`)
      expect(fsync).toHaveBeenCalled()
    }
    await close()
  })

  test('admits one server at a time, even while the first is held up by a long statement', async () => {
    const { close } = await openDatabase(readSettings(scratch.env), pino())
    // Blocks this thread, as a statement does, for longer than a lock takes to go stale.
    const second = spawnSync(process.execPath, [cli(), 'verify'], {
      env: { DATA_DIR: scratch.env.DATA_DIR },
      encoding: 'utf8',
    })
    await close()
    expect(second).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/Another server is using/),
    })
  })
})
