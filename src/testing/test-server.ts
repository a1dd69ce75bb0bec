import { randomUUID } from 'node:crypto'
import { cpSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { pino } from 'pino'
import { afterAll, afterEach, beforeAll, inject } from 'vitest'
import { startServer } from '../app'
import { readSettings } from '../settings'

async function asAdmin(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database: on PostgreSQL if TEST_DATABASE_URL is set, else embedded. */
export async function scratchDatabase() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'textile-test-'))
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = process.env.TEST_DATABASE_URL
  if (admin) await asAdmin(`create database ${name}`)
  else cpSync(inject('template'), DATA_DIR, { recursive: true })
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: admin && Object.assign(new URL(admin), { pathname: name }).href,
    },
    async drop() {
      if (admin) await asAdmin(`drop database ${name} with (force)`)
      rmSync(DATA_DIR, { recursive: true, force: true })
    },
  }
}

/** The real server on a port of its own, for one test file. Its clock is real until a test sets it. */
export function useServer(env = {}) {
  let database
  let running
  let frozenAt = null
  const server = {
    url: '',
    db: null,
    services: null,
    log: '',
    now: () => frozenAt ?? new Date(),
    setClock(moment) {
      frozenAt = moment && new Date(moment)
    },
    /** Also restarts, on the same data and port. */
    async start(more = {}) {
      await running?.close()
      const PORT = server.url ? new URL(server.url).port : '0'
      const settings = readSettings({
        PORT,
        PORTAL: 'stand-in',
        SIGN_UPS_PER_HOUR: '10000',
        ...database.env,
        ...env,
        ...more,
      })
      const write = (line) => {
        server.log += line
        if (JSON.parse(line).level >= pino.levels.values.error) console.error(line)
      }
      running = await startServer(settings, {
        now: server.now,
        log: pino({ level: 'debug' }, { write }),
      })
      Object.assign(server, {
        url: running.url,
        db: running.services.db,
        services: running.services,
      })
    },
  }
  beforeAll(async () => {
    database = await scratchDatabase()
    await server.start()
  })
  afterEach(() => server.setClock(null))
  afterAll(async () => {
    await running?.close()
    await database.drop()
  })
  return server
}
