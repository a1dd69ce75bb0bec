import type { AuditFacets, auditFilters, AuditView, LostEdit } from '@textile/core/audit'
import { addDays, indianMoment, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { AuditEntry } from '../../books/audit-chain'
import { auditEntries as entries, VIEW_CONDITIONS } from '../../books/audit-tables'
import type { Access } from '../../books/books'
import { cursorOf, pageOf } from '../../books/record-store'
import { anyOf, onlyRow, rows, type Db } from '../../db/sql'

export interface TrailQuery extends z.output<typeof auditFilters> {
  view: AuditView
  from: Day | null
  to: Day | null
  partyId: string | null
  cursor: string | null
  limit: number
}

type Key = [at: string, companyId: string, seq: number]
const keyOf = ({ at, companyId, seq }: AuditEntry): Key => [at, companyId, seq]

export function inPeriod({ from, to }: Pick<TrailQuery, 'from' | 'to'>): SQL | undefined {
  return and(
    from ? gte(entries.at, indianMoment(from).toISOString()) : undefined,
    to ? lt(entries.at, indianMoment(addDays(to, 1)).toISOString()) : undefined,
  )
}

function olderThan([at, lastCompanyId, seq]: Key, companyId: string): SQL {
  if (companyId === lastCompanyId) return sql`(at, seq) < (${at}, ${seq})`
  return companyId < lastCompanyId ? sql`at <= ${at}` : sql`at < ${at}`
}

function companyPage(db: Db, companyId: string, query: TrailQuery): Promise<AuditEntry[]> {
  const { view, user, entity, action, entityId, partyId, number } = query
  const after = cursorOf(query, z.tuple([field.moment, field.id, z.int32()]))
  const filters = [
    eq(entries.companyId, companyId),
    inPeriod(query),
    view !== 'all' && VIEW_CONDITIONS[view],
    user && eq(entries.userEmail, user.toLowerCase()),
    entity && eq(entries.entity, entity),
    action && eq(entries.action, action),
    entityId && eq(entries.entityId, entityId),
    partyId && eq(entries.partyId, partyId),
    number && sql`lower(label) = lower(${number})`,
    after && olderThan(after, companyId),
  ]
  return db
    .select()
    .from(entries)
    .where(and(...filters.map((filter) => filter || undefined)))
    .orderBy(desc(entries.at), desc(entries.seq))
    .limit(query.limit + 1)
}

/** Newest first. Each company's page comes off its own index, and they are merged here. */
export async function trailPage(
  db: Db,
  companyIds: string[],
  query: TrailQuery,
): Promise<field.Page<AuditEntry>> {
  const found: AuditEntry[] = []
  for (const companyId of companyIds) found.push(...(await companyPage(db, companyId, query)))
  const place = ({ at, companyId }: AuditEntry): string => at + companyId
  found.sort((a, b) => (place(a) === place(b) ? b.seq - a.seq : place(a) < place(b) ? 1 : -1))
  return pageOf(found, query, keyOf)
}

export async function readEntry(
  db: Db,
  companyId: string,
  seq: number,
): Promise<AuditEntry | undefined> {
  const [entry] = await db
    .select()
    .from(entries)
    .where(and(eq(entries.companyId, companyId), eq(entries.seq, seq)))
  return entry
}

const ID_FIELD = /[a-z]Id":"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"/g

/** Names for the ids in a company's entries. The trail itself knows them, even of deleted records. */
export async function namesIn(
  db: Db,
  companyId: string,
  page: AuditEntry[],
): Promise<Record<string, string>> {
  const ids = page.flatMap(({ partyId, before, after }) => [
    partyId,
    ...[...`${before} ${after}`.matchAll(ID_FIELD)].map(([, id]) => id),
  ])
  const wanted = [...new Set([companyId, ...ids])].filter((id) => typeof id === 'string')
  const found = await rows<{ id: string; name: string }>(
    db,
    sql`select id, coalesce(
        (select name from companies c where c.id = wanted.id and c.id = ${companyId}),
        (select name from parties p where company_id = ${companyId} and p.id = wanted.id),
        (select name from accounts a where company_id = ${companyId} and a.id = wanted.id),
        (select label from audit_entries where company_id = ${companyId} and entity_id = wanted.id
          order by seq desc limit 1)) as name
      from unnest(${sql.param(wanted)}::uuid[]) as wanted(id)`,
  )
  return Object.fromEntries(found.map(({ id, name }) => [id, name]))
}

/** Hops from each value to the next along its index, without reading the entries between. */
function distinct(name: string, companyId: string): SQL {
  const column = sql.identifier(name)
  const next = (condition: SQL): SQL =>
    sql`(select ${column} from audit_entries where company_id = ${companyId} and ${condition} order by ${column} limit 1)`
  return sql`array(with recursive found(value) as (
      ${next(sql`true`)} union all select ${next(sql`${column} > value`)} from found where value is not null
    ) select value from found where value is not null)`
}

export async function facetsOf(db: Db, companyIds: string[]): Promise<AuditFacets> {
  const each: AuditFacets[] = []
  for (const id of companyIds) {
    const query = sql`select ${distinct('user_email', id)} as "user", ${distinct('entity', id)} as entity,
      ${distinct('action', id)} as action, audit_seq as entries from companies where id = ${id}`
    each.push(await onlyRow(db, query))
  }
  const merged = (key: 'user' | 'entity' | 'action'): string[] => [
    ...new Set(each.flatMap((facets) => facets[key])),
  ]
  const entries = each.reduce((total, facets) => total + facets.entries, 0)
  return { user: merged('user'), entity: merged('entity'), action: merged('action'), entries }
}

/** The last week's, until the user has changed that record again. */
export function lostEdits({ db, companyId, actor, now }: Access): Promise<LostEdit[]> {
  return rows(
    db,
    sql`select company_id as "companyId", seq, entity, label as number from audit_entries lost
      where company_id = ${companyId} and action = 'conflict' and user_id = ${actor.id} and after is not null
        and at > ${now.toISOString()}::timestamptz - interval '7 days'
        and not exists (select from audit_entries later where later.company_id = lost.company_id
          and later.entity_id = lost.entity_id and later.seq > lost.seq and later.user_id = lost.user_id)
      order by at desc limit 3`,
  )
}

export interface Version {
  entityId: string
  entity: string
  seq: number
  label: string | null
  /** Null once the record is deleted. */
  after: string | null
}

/** The entry that holds each record as it should now stand. A conflict changed nothing. */
export function lastVersions(db: Db, companyId: string, ids: string[]): Promise<Version[]> {
  return rows(
    db,
    sql`select distinct on (entity_id, entity) entity_id as "entityId", entity, seq, label, after from audit_entries
      where company_id = ${companyId} and entity_id = ${anyOf(ids)} and action <> 'conflict'
        and coalesce(after, before) like '%"version":%'
      order by entity_id, entity, seq desc`,
  )
}
