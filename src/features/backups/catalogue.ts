import { sql, type SQL } from 'drizzle-orm'
import { rows, type Db } from '../../db/sql'

export interface TableShape {
  name: string
  /** Those that can be written: generated columns are left out. */
  columns: { name: string; type: string }[]
  key: string[]
  foreignKeys: { columns: string[]; parent: string; cascades: boolean }[]
}

/** About this server's users and files, not about the books. */
const OF_THIS_SERVER = [
  'memberships',
  'invitations',
  'replies',
  'backups',
  'backup_failures',
  'unconfirmed_books',
]

/** Running totals, which are worked out again from the postings. */
export const REBUILT = ['account_months', 'stock_levels', 'stock_days']

/** A backup holds these for a new server. A restore leaves them alone. */
export const NEVER_ROLLED_BACK = [
  'companies',
  'audit_entries',
  'document_numbers',
  'held_numbers',
  'portal_states',
  'eway_bills',
  'signing_keys',
]

const namesOf = (numbers: string): SQL => sql`(select json_agg(attname order by place)
  from unnest(${sql.raw(numbers)}) with ordinality as listed(number, place)
  join pg_attribute on attrelid = t.oid and attnum = number)`

/** Every table that holds a company's books. The database itself is asked, so a new table needs no mention here. */
export async function booksTables(db: Db): Promise<TableShape[]> {
  const found = await rows<TableShape>(
    db,
    sql`select t.relname as name,
        (select json_agg(json_build_object('name', attname, 'type', format_type(atttypid, null)) order by attnum)
          from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
        (select ${namesOf('c.conkey')} from pg_constraint c where conrelid = t.oid and contype = 'p') as key,
        (select coalesce(json_agg(json_build_object('columns', ${namesOf('c.conkey')},
            'parent', confrelid::regclass::text, 'cascades', confdeltype = 'c') order by conname), '[]')
          from pg_constraint c where conrelid = t.oid and contype = 'f') as "foreignKeys"
      from pg_class t
      where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace
        and (t.relname = 'companies' or exists (select from pg_attribute where attrelid = t.oid and attname = 'company_id'))
      order by 1`,
  )
  return found.filter(({ name }) => !OF_THIS_SERVER.includes(name))
}

export const has = (table: TableShape, column: string): boolean =>
  table.columns.some(({ name }) => name === column)

export const named = (name: string): SQL => sql`${sql.identifier(name)}`

/** The temporary copy of a table, which holds the backup's rows. */
export const staged = (table: string): SQL => named(`backup_${table}`)

export const listOf = (columns: string[], alias?: string): SQL =>
  sql.join(
    columns.map((column) => (alias ? sql`${named(alias)}.${named(column)}` : named(column))),
    sql`, `,
  )

export const columnsOf = (table: TableShape): string[] => table.columns.map(({ name }) => name)

export const ofTheCompany = ({ name }: TableShape, alias: string, companyId: string): SQL =>
  sql`${named(alias)}.${named(name === 'companies' ? 'id' : 'company_id')} = ${companyId}`
