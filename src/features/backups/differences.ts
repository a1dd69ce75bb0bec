import type { Stored } from '@textile/core/fields'
import { getTableName, sql, type SQL } from 'drizzle-orm'
import type { Books } from '../../books/books'
import type { RecordKind } from '../../books/records'
import { rows } from '../../db/sql'
import { has, listOf, staged, type TableShape } from './catalogue'

/** A record that is not as the backup has it. */
export interface Difference {
  kind: RecordKind
  table: TableShape
  id: string
  inBackup: boolean
  /** It has a number in a series, and whether that was issued after the backup. */
  numbered: 'before' | 'since' | null
  /** The government holds it, or a member's login rests on it. */
  held: boolean
  /** Entries about it in the audit trail, and the place of the first. */
  entries: number
  firstSeq: number
  /** As the books have it now. */
  now: (Stored & { status?: string }) | null
}

const RECORDS_AT_ONCE = 500

export async function readAll(
  { db, companyId }: Books,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, Stored>> {
  const found = new Map<string, Stored>()
  for (let at = 0; at < ids.length; at += RECORDS_AT_ONCE) {
    for (const record of await kind.read(db, companyId, ids.slice(at, at + RECORDS_AT_ONCE)))
      found.set(record.id, record)
  }
  return found
}

/** Whether the government holds a row, by what the portal wrote on it or by a filed return. */
function withGovernment(table: TableShape, alias: string, companyId: string): SQL {
  const column = (name: string): SQL => listOf([name], alias)
  const signs = [
    table.name === 'gst_returns' && sql`true`,
    has(table, 'irn') && sql`${column('irn')} is not null`,
    has(table, 'irn') &&
      sql`${column('id')} in (select document_id from portal_states where company_id = ${companyId} and irn_cancelled)`,
    has(table, 'ewb_no') &&
      sql`${column('id')} in (select document_id from eway_bills where company_id = ${companyId})`,
    has(table, 'ewb_no') && sql`${column('ewb_no')} is not null`,
    has(table, 'outcome_unknown') && column('outcome_unknown'),
    // GSTR-1 holds sales; GSTR-3B, purchases too.
    table.name === 'invoices' &&
      sql`${column('number')} is not null and exists (select from gst_returns filed
        where filed.company_id = ${column('company_id')} and ${column('date')} between filed."from" and filed."to"
          and (${column('kind')} = 'sale' or filed.form = 'gstr3b'))`,
  ]
  return sql.join([sql`false`, ...signs.filter((sign) => sign !== false)], sql` or `)
}

/** Whether the row `t` differs from the backup's `b`. Every change moves the version on, but for two. */
function differs(table: TableShape, companyId: string): SQL {
  const signs = [
    sql`t.version is distinct from b.version`,
    has(table, 'outcome_unknown') && sql`t.outcome_unknown <> b.outcome_unknown`,
    // What is left of a party's opening balance changes with its opening bills.
    table.name === 'parties' &&
      sql`t.id in (select coalesce(o.party_id, was.party_id) from (select * from opening_bills where company_id = ${companyId}) o
        full join ${staged('opening_bills')} was on was.id = o.id where o.version is distinct from was.version)`,
  ]
  return sql.join(
    signs.filter((sign) => sign !== false),
    sql` or `,
  )
}

export async function findDifferences(
  books: Books,
  kinds: RecordKind[],
  tables: TableShape[],
): Promise<Difference[]> {
  const { db, companyId } = books
  const all: Difference[] = []
  for (const kind of kinds) {
    const table = tables.find(({ name }) => name === getTableName(kind.table))
    if (!table) continue
    const found = await rows<Omit<Difference, 'kind' | 'table' | 'now'>>(
      db,
      sql`select d.id, d."inBackup", trail.entries, trail."firstSeq",
          d.held or d.id in (select broker_party_id from memberships where company_id = ${companyId} and broker_party_id is not null
            union all select broker_party_id from invitations where company_id = ${companyId} and broker_party_id is not null) and not d."inBackup" as held,
          case when n.document_id is null then null when d.was_numbered then 'before' else 'since' end as numbered
        from (select coalesce(t.id, b.id) as id, b.id is not null as "inBackup",
            ${has(table, 'number') ? sql`b.number is not null` : sql`b.id is not null`} as was_numbered,
            coalesce(${withGovernment(table, 't', companyId)} or ${withGovernment(table, 'b', companyId)}, false) as held
          from (select * from ${kind.table} where company_id = ${companyId}) t full join ${staged(table.name)} b on b.id = t.id
          where ${differs(table, companyId)}) d
        left join document_numbers n on n.company_id = ${companyId} and n.document_id = d.id,
        lateral (select count(*) as entries, coalesce(min(seq), 0) as "firstSeq" from audit_entries
          where company_id = ${companyId} and entity_id = d.id) trail`,
    )
    const now = await readAll(
      books,
      kind,
      found.map(({ id }) => id),
    )
    for (const difference of found)
      all.push({ ...difference, kind, table, now: now.get(difference.id) ?? null })
  }
  return all
}
