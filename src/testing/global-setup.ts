import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pino } from 'pino'
import { openDatabase } from '../db/database'
import { readSettings } from '../settings'

/** Making an embedded database takes seconds, so it is made once and each test file gets a copy. */
export default async function setup({ provide }) {
  const template = mkdtempSync(join(tmpdir(), 'textile-template-'))
  if (!process.env.TEST_DATABASE_URL) {
    await (await openDatabase(readSettings({ DATA_DIR: template }), pino())).close()
  }
  provide('template', template)
  return () => rmSync(template, { recursive: true, force: true })
}
