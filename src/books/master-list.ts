import * as field from '@textile/core/fields'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'
import { containing } from '../db/sql'
import { cursorOf } from './record-store'
import type { ListQuery } from './records'

type Master = Record<'companyId' | 'id' | 'name' | 'archived', PgColumn>

/** The filter for a page of a list in order of name. `q` looks in the name and the `searched` columns. */
export function mastersPage(
  table: Master,
  companyId: string,
  query: ListQuery,
  searched: PgColumn[],
): SQL | undefined {
  const after = cursorOf(query, z.tuple([field.name, field.id]))
  return and(
    eq(table.companyId, companyId),
    query.archived === 'all' ? undefined : eq(table.archived, query.archived === 'true'),
    query.q
      ? sql`concat_ws(' ', ${sql.join([table.name, ...searched], sql`, `)}) ilike ${containing(query.q)}`
      : undefined,
    after
      ? sql`(lower(${table.name}), ${table.id}) > (lower(${after[0]}), ${after[1]})`
      : undefined,
  )
}

export const byName = (table: Master): SQL => sql`lower(${table.name}), ${table.id}`
export const nameKey = ({ name, id }: { name: string; id: string }): string[] => [name, id]
