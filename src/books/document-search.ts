import { sql, type SQL } from 'drizzle-orm'
import { index, type IndexBuilder, type PgColumn } from 'drizzle-orm/pg-core'
import { anyOf, containing, rows, type Db } from '../db/sql'

/** With more matches than this, a page fills sooner by reading the newest documents than by index. */
const FEW = 100

/** A document's own words. A query uses their index only if it repeats this word for word. */
export const wordsOf = (...columns: string[]): SQL =>
  sql.raw(`(${columns.map((column) => `coalesce(${column}, '')`).join(` || ' ' || `)})`)

export const wordsIndex = (name: string, words: SQL): IndexBuilder =>
  // Every search reads the entries that are not merged yet, so few are left waiting.
  index(name)
    .using('gin', sql`${words} gin_trgm_ops`)
    .with({ gin_pending_list_limit: 128 })

/** The condition that `column` names one of the company's parties or accounts with `text` in its name. */
export async function namedLike(
  db: Db,
  companyId: string,
  table: 'parties' | 'accounts',
  column: PgColumn,
  text: string,
): Promise<SQL> {
  const matches = sql`select id from ${sql.raw(table)} where company_id = ${companyId} and name ilike ${containing(text)}`
  const found = await rows<{ id: string }>(db, sql`${matches} limit ${FEW + 1}`)
  if (!found.length) return sql`false`
  return sql`${column} ${found.length > FEW ? sql`in (${matches})` : sql`= ${anyOf(found.map(({ id }) => id))}`}`
}
