import { entityName } from '@textile/core/audit'
import { changeSentence, changesIn, fieldRows } from '@textile/core/audit-fields'
import type { ChainPoint, Problem, verifyQuery, VerifyStep } from '@textile/core/audit-verification'
import * as field from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import {
  brokenEnd,
  brokenLinks,
  CHAIN_START,
  entriesAfter,
  type AuditEntry,
  type Link,
} from '../../books/audit-chain'
import { companies } from '../../books/company-tables'
import { cursorOf } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { MEMBERSHIP, splitCompany } from '../../books/write'
import { onlyRow, rows, type Db } from '../../db/sql'
import type { Services } from '../../http/services'
import { lastVersions, type Version } from './audit-store'

/** First the chain, entry by entry. Then the records, in the order of their ids. */
const position = z.union([
  z.object({ seq: z.int32(), hash: z.string(), closedUntil: field.day.nullable() }),
  z.object({ afterId: field.id }),
])
type Position = z.output<typeof position>
type Step = Omit<VerifyStep, 'next' | 'at'> & { next: Position | null }

type Checked = Pick<RecordKind, 'entity' | 'table' | 'read' | 'derived' | 'describe'>

const RECORDS_PER_STEP = 300
const FIRST_ID = '00000000-0000-0000-0000-000000000000'

const pointOf = (entry: AuditEntry | undefined): ChainPoint | undefined =>
  entry && { seq: entry.seq, hash: entry.hash, at: entry.at }

async function chainStep(
  db: Db,
  companyId: string,
  previous: Link,
  hash: string | null,
): Promise<Step> {
  const page = await entriesAfter(db, companyId, previous.seq)
  const last = page.at(-1)
  const faults = last ? brokenLinks(previous, page) : await brokenEnd(db, companyId, previous)
  const { length } = await onlyRow<{ length: number }>(
    db,
    sql`select audit_seq as length from companies where id = ${companyId}`,
  )
  return {
    entries: page.length,
    records: 0,
    problems: faults.map((phrase) => ({ phrase })),
    last: pointOf(last),
    earlier: pointOf(page.find((entry) => hash && entry.hash.startsWith(hash))),
    progress: last ? Math.min(last.seq / length, 1) / 2 : 0.5,
    next: last
      ? { seq: last.seq, hash: last.hash, closedUntil: last.closedUntil }
      : { afterId: FIRST_ID },
  }
}

/** Only what the entry holds is compared, so a field added by a later release is no fault. */
function holds(entered: unknown, stored: unknown): boolean {
  if (typeof entered !== 'object' || typeof stored !== 'object' || !entered || !stored)
    return entered === (stored ?? null)
  if (Array.isArray(entered) && entered.length !== (stored as unknown[]).length) return false
  return Object.entries(entered).every(([key, value]) =>
    holds(value, (stored as Record<string, unknown>)[key]),
  )
}

function faultIn(
  kind: Checked,
  version: Version | undefined,
  record: field.Stored | undefined,
): Problem | null {
  const entityId = record?.id ?? version?.entityId
  const name = `${entityName(kind.entity)} ${version?.label ?? (record && kind.describe(record).label) ?? entityId}`
  if (!version?.after)
    return record
      ? { entityId, phrase: say('{{name}} was put in the database outside the app.', { name }) }
      : null
  if (!record)
    return {
      entityId,
      phrase: say('{{name}} was removed from the database outside the app.', { name }),
    }

  const ownFields = (json: string): unknown =>
    JSON.parse(json, (key, value) => (kind.derived?.includes(key) ? undefined : value))
  const [entered, stored] = [ownFields(version.after), ownFields(JSON.stringify(record))]
  if (holds(entered, stored)) return null
  const changes = changesIn(fieldRows(entered, stored, { names: {} })).slice(0, 3)
  const values = {
    name,
    seq: version.seq,
    changes: changes.map((change) => changeSentence(change)).join('; '),
  }
  return {
    entityId,
    phrase: say('{{name}} was changed outside the app after entry {{seq}}. {{changes}}', values),
  }
}

const companyKind: Checked = {
  entity: 'company',
  table: companies,
  // It follows the members, whose own entries are checked.
  derived: ['ownerId'],
  describe: () => ({ label: null }),
  read: async (db, companyId, ids) =>
    ids.includes(companyId)
      ? (await db.select().from(companies).where(eq(companies.id, companyId))).map(
          (row) => splitCompany(row).company,
        )
      : [],
}

async function recordsStep(
  db: Db,
  kinds: Checked[],
  companyId: string,
  afterId: string,
): Promise<Step> {
  const nextIds = [
    sql`select distinct entity_id as id from audit_entries where company_id = ${companyId} and entity_id > ${afterId}`,
    ...kinds.map(
      ({ table }) =>
        sql`select id from ${table} where company_id = ${companyId} and id > ${afterId}`,
    ),
  ].map((query) => sql`(${query} order by 1 limit ${RECORDS_PER_STEP})`)
  const found = await rows<{ id: string }>(
    db,
    sql`${sql.join(nextIds, sql` union `)} order by 1 limit ${RECORDS_PER_STEP}`,
  )
  const ids = found.map(({ id }) => id)
  const versions = await lastVersions(db, companyId, ids)

  const problems: Problem[] = []
  let records = 0
  for (const kind of [companyKind, ...kinds]) {
    const stored = new Map(
      (await kind.read(db, companyId, ids)).map((record) => [record.id, record]),
    )
    const entered = new Map(
      versions
        .filter(({ entity }) => entity === kind.entity)
        .map((version) => [version.entityId, version]),
    )
    for (const id of ids) {
      const [record, version] = [stored.get(id), entered.get(id)]
      if (!version && (!record || isAsFounded(record))) continue
      if (record) records += 1
      const fault = faultIn(kind, version, record)
      if (fault) problems.push(fault)
    }
  }
  const lastId = ids[RECORDS_PER_STEP - 1]
  if (!lastId) problems.push(...(await faultsInRights(db, companyId)))
  // Ids are random, so how far one lies along their range is how much is done.
  const progress = lastId ? 0.5 + parseInt(lastId.slice(0, 4), 16) / 0x20000 : 1
  return { entries: 0, records, problems, progress, next: lastId ? { afterId: lastId } : null }
}

/** Rights are no versioned record. The founder's come with the company's first entry. */
async function faultsInRights(db: Db, companyId: string): Promise<Problem[]> {
  const found = await rows<{ entityId: string; email: string }>(
    db,
    sql`with entered as (
        select distinct on (user_id) user_id, rights from (
          select entity_id as user_id, seq, after::jsonb as rights from audit_entries
          where company_id = ${companyId} and entity = 'membership'
          union all select user_id, seq, '{"role": "owner"}' from audit_entries where company_id = ${companyId} and seq = 1
        ) changes order by user_id, seq desc
      ), held as (select user_id, (${MEMBERSHIP})::jsonb as rights from memberships m where company_id = ${companyId})
      select user_id as "entityId", coalesce(u.email, user_id::text) as email
      from entered full join held using (user_id) left join auth_users u on u.id = user_id
      where coalesce(entered.rights, held.rights) is not null
        and not coalesce(entered.rights @> held.rights or held.rights @> entered.rights, false)`,
  )
  return found.map(({ entityId, email }) => ({
    entityId,
    phrase: say('The rights of {{email}} were changed outside the app.', { email }),
  }))
}

/** The standard accounts come with the company, and have no entry until someone edits them. */
function isAsFounded(record: field.Stored & { key?: unknown; openingBalance?: unknown }): boolean {
  return Boolean(record.key) && record.version === 1 && record.openingBalance === '0.00'
}

/** Each step sees one moment and keeps nothing, so the books stay open for writing meanwhile. */
export async function verifyStep(
  { db, kinds, now }: Pick<Services, 'db' | 'kinds' | 'now'>,
  companyId: string,
  query: z.output<typeof verifyQuery>,
): Promise<VerifyStep> {
  const from = cursorOf(query, position) ?? CHAIN_START
  const { next, ...step } = await db.transaction(
    (tx) =>
      'afterId' in from
        ? recordsStep(tx, kinds, companyId, from.afterId)
        : chainStep(tx, companyId, from, query.hash),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  )
  return {
    ...step,
    at: now().toISOString(),
    next: next && Buffer.from(JSON.stringify(next)).toString('base64url'),
  }
}
