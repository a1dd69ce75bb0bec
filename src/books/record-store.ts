import type { Page, Stored } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { z } from 'zod'
import {
  anyOf,
  FOREIGN_KEY_VIOLATION,
  insertion,
  selectRows,
  sqlState,
  together,
  type Db,
} from '../db/sql'
import type { Access } from './books'
import type { ListQuery } from './records'

type RecordTable = PgTable & { companyId: PgColumn; id: PgColumn }

export function withIds(table: RecordTable, companyId: string, ids: string[]): SQL | undefined {
  return and(eq(table.companyId, companyId), sql`${table.id} = ${anyOf(ids)}`)
}

export async function readRows<Table extends RecordTable>(
  db: Db,
  table: Table,
  companyId: string,
  ids: string[],
): Promise<Table['$inferSelect'][]> {
  const wanted = ids.length === 1 ? ids[0] : anyOf(ids)
  return selectRows(db, table, sql`where company_id = ${companyId} and id = ${wanted}`)
}

/** Inserts version 1 and updates any later one. */
export async function storeRow<Table extends RecordTable>(
  db: Db,
  table: Table,
  row: Table['$inferInsert'] & Stored,
): Promise<void> {
  if (row.version === 1) return together(db, insertion(table, [row]))
  await db
    .update(table as RecordTable)
    .set(row)
    .where(withIds(table, row.companyId, [row.id]))
}

/** The company's row that a field of a request names. An id of another company is simply not found. */
export async function referenced<Table extends RecordTable>(
  { db, companyId }: Access,
  table: Table,
  id: string,
  field: string,
): Promise<Table['$inferSelect']> {
  const [row] = await readRows(db, table, companyId, [id])
  if (!row) throw notInBooks(field)
  return row
}

export function notInBooks(field: string): Error {
  return invalid(
    'unknownRecord',
    say("This is not in the company's books. Choose it again."),
    field,
  )
}

/** Deletes a master record, or archives it if anything refers to it. The foreign keys know. */
export async function deleteOrArchive<Item extends Stored & { archived: boolean }>(
  db: Db,
  table: RecordTable,
  before: Item,
  stamp: Stored,
): Promise<Item | null> {
  const where = withIds(table, before.companyId, [before.id])
  try {
    await db.transaction((attempt) => attempt.delete(table).where(where))
    return null
  } catch (error) {
    if (sqlState(error) !== FOREIGN_KEY_VIOLATION) throw error
    await db.update(table).set({ archived: true, version: stamp.version }).where(where)
    return { ...before, ...stamp, archived: true }
  }
}

/** The sort key of the last row of the page before, or null on the first page. */
export function cursorOf<Key>(
  { cursor }: Pick<ListQuery, 'cursor'>,
  shape: z.ZodType<Key>,
): Key | null {
  if (!cursor) return null
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw invalid('badCursor', say('This is not valid.'), 'cursor')
  }
}

/** Takes `limit + 1` rows: the extra one shows that there is a next page. */
export function pageOf<Row>(
  found: Row[],
  { limit }: Pick<ListQuery, 'limit'>,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const last = found.length > limit ? found[limit - 1] : undefined
  return {
    rows: found.slice(0, limit),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  }
}
