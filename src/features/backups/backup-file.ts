import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { mkdir, rename, rm, stat } from 'node:fs/promises'
import { dirname } from 'node:path'
import { PassThrough, Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { syncPath } from '../../db/durable-fs'
import { rows, type Db } from '../../db/sql'
import {
  booksTables,
  columnsOf,
  listOf,
  named,
  ofTheCompany,
  REBUILT,
  staged,
  type TableShape,
} from './catalogue'

// A backup is gzipped text: a JSON header; each table as `#name` and a JSON row a line; then `=` and the
// SHA-256 of all that came before. Rows stay text from one database to the other, so no figure becomes a float.

const FORMAT = 'textile-erp backup'
const VERSION = 1
const ROWS_AT_ONCE = 250
const CHUNK_BYTES = 256 * 1024
/** In characters. Far above the longest row: an audit entry with a document before and after. */
const LONGEST_LINE = 32 * 1024 * 1024

const header = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  companyId: z.guid(),
  createdAt: z.iso.datetime(),
  columns: z.record(z.string(), z.array(z.string())),
})
export type BackupHeader = z.output<typeof header>

async function* contents(tx: Db, companyId: string, createdAt: string): AsyncGenerator<string> {
  const tables = (await booksTables(tx)).filter(({ name }) => !REBUILT.includes(name))
  const columns = Object.fromEntries(tables.map((table) => [table.name, columnsOf(table)]))
  yield `${JSON.stringify({ format: FORMAT, version: VERSION, companyId, createdAt, columns })}\n`
  for (const table of tables) {
    yield `#${table.name}\n`
    await tx.execute(sql`declare backup_rows no scroll cursor for
      select replace(replace(to_json(t.*)::text, chr(10), ' '), chr(13), ' ') as line from ${named(table.name)} t where ${ofTheCompany(table, 't', companyId)}`)
    for (let more = true; more;) {
      const page = await rows<{ line: string }>(
        tx,
        sql.raw(`fetch ${ROWS_AT_ONCE} from backup_rows`),
      )
      yield page.map(({ line }) => `${line}\n`).join('')
      more = page.length === ROWS_AT_ONCE
    }
    await tx.execute(sql`close backup_rows`)
  }
}

async function* sealed(text: AsyncIterable<string>): AsyncGenerator<string> {
  const hash = createHash('sha256')
  for await (const part of text) {
    hash.update(part)
    yield part
  }
  yield `=${hash.digest('hex')}\n`
}

/** `tx` must see one moment of the books. The file is on the disk, whole, before it has its name. Gives its size. */
export async function writeBackupFile(
  tx: Db,
  companyId: string,
  createdAt: string,
  file: string,
): Promise<number> {
  const unfinished = `${file}.part`
  await mkdir(dirname(file), { recursive: true, mode: 0o700 })
  try {
    await pipeline(
      // Reading ahead keeps the database at work while a page is packed.
      Readable.from(sealed(contents(tx, companyId, createdAt)), { highWaterMark: 2 }),
      createGzip({ level: 4, chunkSize: CHUNK_BYTES }),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    )
    await rename(unfinished, file)
  } finally {
    await rm(unfinished, { force: true })
  }
  syncPath(dirname(file))
  return (await stat(file)).size
}

export const damaged = (): Refusal =>
  invalid('damagedBackup', say('This backup file is damaged or missing. Nothing was changed.'))
const unpacked = (): Refusal =>
  invalid(
    'damagedBackup',
    say('This is not a gzip file. If the backup was unpacked, pack it again with gzip.'),
  )
const tooNew = (): Refusal =>
  invalid('newerBackup', say('This backup is from a newer version. Update the server first.'))

/** The lines before the checksum, some at a time. It throws at the end unless they match it. */
async function* linesOf(file: string): AsyncGenerator<string[]> {
  const text = new PassThrough({ encoding: 'utf8' })
  const hash = createHash('sha256')
  let last: string[] = []
  let unfinished = ''
  // A failure here destroys `text`, and so reaches the loop.
  pipeline(createReadStream(file), createGunzip({ chunkSize: CHUNK_BYTES }), text).catch(
    () => undefined,
  )
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const parts = chunk.split('\n')
      parts[0] = unfinished + parts[0]
      unfinished = parts.pop() ?? ''
      if (unfinished.length > LONGEST_LINE) throw damaged()
      const lines = [...last, ...parts]
      last = lines.splice(-1)
      if (!lines.length) continue
      hash.update(lines.join('\n')).update('\n')
      yield lines
    }
  } catch (error) {
    throw (error as Error).message === 'incorrect header check' ? unpacked() : damaged()
  } finally {
    text.destroy()
  }
  if (unfinished || last[0] !== `=${hash.digest('hex')}`) throw damaged()
}

function headerIn(line: string): BackupHeader {
  try {
    return header.parse(JSON.parse(line))
  } catch {
    throw damaged()
  }
}

/** Reads the whole file, so that a damaged one is refused before any of it is used. */
export async function verifiedHeader(file: string): Promise<BackupHeader> {
  let found: BackupHeader | undefined
  for await (const [line = ''] of linesOf(file)) found ??= headerIn(line)
  if (!found) throw damaged()
  if (found.version > VERSION) throw tooNew()
  return found
}

/** Fills a temporary copy of each of `wanted` from the file. A column that is newer than the file takes its default. */
export async function stageBackup(
  tx: Db,
  file: string,
  { columns }: BackupHeader,
  all: TableShape[],
  wanted: TableShape[],
): Promise<void> {
  for (const [name, given] of Object.entries(columns)) {
    const table = all.find((each) => each.name === name)
    if (!table || given.some((column) => !columnsOf(table).includes(column))) throw tooNew()
  }
  for (const table of wanted) {
    await tx.execute(
      sql`create temporary table ${staged(table.name)} (like ${named(table.name)} including defaults including generated) on commit drop`,
    )
  }

  let filling: string | undefined
  let batch: string[] = []
  async function flush(): Promise<void> {
    if (filling && batch.length) {
      const given = listOf(columns[filling] ?? [])
      await tx.execute(sql`insert into ${staged(filling)} (${given})
        select ${given} from json_populate_recordset(null::${staged(filling)}, ${`[${batch.join(',')}]`}::json)`)
    }
    batch = []
  }
  for await (const lines of linesOf(file)) {
    for (const line of lines) {
      if (line.startsWith('#')) {
        await flush()
        filling = wanted.find(({ name }) => name === line.slice(1))?.name
      } else if (filling && batch.push(line) === ROWS_AT_ONCE) await flush()
    }
  }
  await flush()
  for (const { name, key } of wanted) {
    if (key.includes('id')) await tx.execute(sql`create index on ${staged(name)} (id)`)
    await tx.execute(sql`analyze ${staged(name)}`)
  }
}
