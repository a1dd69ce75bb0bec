import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { sql } from 'drizzle-orm'
import { pino } from 'pino'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { readSettings } from '../settings'
import { openBooks } from '../testing/test-books'
import { scratchDatabase } from '../testing/test-server'
import { openDatabase } from './database'

describe.runIf(!process.env.TEST_DATABASE_URL)('the embedded database', () => {
  let scratch
  const children = []
  beforeEach(async () => {
    scratch = await scratchDatabase()
  })
  afterEach(async () => {
    for (const child of children.splice(0)) child.kill('SIGKILL')
    vi.restoreAllMocks()
    await scratch.drop()
  })

  /** Gives the server's address, or what it said before it gave up. */
  function serve() {
    const env = { PATH: process.env.PATH, DATA_DIR: scratch.env.DATA_DIR, PORT: '0' }
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/cli.ts', 'serve'], { env })
    children.push(child)
    let said = ''
    return new Promise((resolve) => {
      child.stderr.on('data', (text) => (said += text))
      child.stdout.on(
        'data',
        (text) =>
          /http:\S+?(?=\/app)/.test(text) &&
          resolve({ child, url: /http:\S+?(?=\/app)/.exec(text)[0] }),
      )
      child.on('close', () => resolve({ said }))
    })
  }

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

  test('admits one server at a time, and opens whole after kill -9', async () => {
    const first = await serve()
    const server = { url: first.url }
    const books = await openBooks(server)
    const sale = await books.sell(await books.party(), [[await books.item(), '100', '200']])
    expect((await serve()).said).toMatch(/Another server is using/)

    first.child.kill('SIGKILL')
    await once(first.child, 'close')
    server.url = (await serve()).url
    expect(await books.reread(sale)).toEqual(sale)
    await books.expectWhole()
  })
})
