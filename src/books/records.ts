import { randomUUID } from 'node:crypto'
import type { Day } from '@textile/core/dates'
import type { Page, Stored } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { notFound, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { z } from 'zod'
import { firstRow, repeated, type Db } from '../db/sql'
import { assertOpenDay, assertUnlocked, forbidden, type Access, type Books } from './books'
import { StaleWrite } from './write'

export interface ListQuery {
  q: string | null
  cursor: string | null
  limit: number
  /** The kind's own filters, unchecked. */
  [filter: string]: unknown
}

export interface Description {
  /** The document's number or the record's name. */
  label: string | null
  partyId?: string | null
  /** A dated record obeys the period lock. */
  date?: Day | null
}

/** One kind of record. Its five routes, versions, period lock and audit entries follow from this. */
export interface RecordKind<Input = unknown, Item extends Stored = Stored> {
  /** Singular, as the audit trail and postings name it: `invoice`. */
  entity: string
  /** Plural, as the routes name it: `invoices`. */
  path: string
  table: PgTable
  input: z.ZodType<Input>
  /** Keys that change without a new version or an audit entry, such as `balanceDue`. */
  derived?: string[]
  read(db: Db, companyId: string, ids: string[]): Promise<Item[]>
  list(access: Access, query: ListQuery): Promise<Page<unknown>>
  describe(record: Item): Description
  /** Stores and posts. It must give the record exactly as `read` would. */
  save(books: Books, input: Input, stamp: Stored, before: Item | null): Promise<Item>
  /** Gives the record as cancelled or archived, or null if it is gone. */
  remove(books: Books, before: Item, stamp: Stored, reason: string | null): Promise<Item | null>
  /** Left out, a broker sees none. `list` must keep to the same rule. */
  brokerMaySee?(record: Item, brokerPartyId: string): boolean
}

function isVisible<Item extends Stored>(
  { membership }: Access,
  kind: RecordKind<unknown, Item>,
  record: Item,
): boolean {
  return (
    !membership.brokerPartyId || (kind.brokerMaySee?.(record, membership.brokerPartyId) ?? false)
  )
}

export async function readRecord<Item extends Stored>(
  access: Access,
  kind: RecordKind<unknown, Item>,
  id: string,
): Promise<Item> {
  const [record] = await kind.read(access.db, access.companyId, [id])
  if (!record || !isVisible(access, kind, record)) throw notFound()
  return record
}

export const nextStamp = ({ id, companyId, version }: Stored): Stored => ({
  id,
  companyId,
  version: version + 1,
})

export function idTaken(): Refusal {
  return new Refusal(409, 'idTaken', say('A record with this id exists already.'), { field: 'id' })
}

/** Postings are keyed by their source's id, so it must be new among records of every kind. */
async function assertNewId({ db, companyId }: Books, table: PgTable, id: string): Promise<void> {
  const used = sql`select from ${table} where id = ${id}
    union all select from audit_entries where company_id = ${companyId} and entity_id = ${id} limit 1`
  if (await firstRow(db, repeated(used))) throw idTaken()
}

export async function createRecord<Input, Item extends Stored>(
  books: Books,
  kind: RecordKind<Input, Item>,
  input: Input,
  id?: string | null,
): Promise<Item> {
  if (id) books.meanwhile(assertNewId(books, kind.table, id))
  const after = await kind.save(
    books,
    input,
    { id: id ?? randomUUID(), companyId: books.companyId, version: 1 },
    null,
  )
  const description = kind.describe(after)
  if (description.date) assertOpenDay(books, description.date)
  if (!isVisible(books, kind, after)) throw forbidden()
  await books.audit({
    entity: kind.entity,
    entityId: after.id,
    action: 'create',
    after,
    ...description,
  })
  return after
}

export interface Amendment<Item> {
  action: string
  reason?: string | null
  /** The version that the caller saw, and its copy for the trail in case that version is stale. */
  basedOn?: { version: number; copy: unknown }
  /** For a change that alters nothing dated in the record's own period, such as a later bounce. */
  despiteLock?: boolean
  apply(before: Item, stamp: Stored): Promise<Item | null>
}

/** Any change to an existing record: version, period lock and audit entry. */
export async function amendRecord<Item extends Stored>(
  books: Books,
  kind: RecordKind<unknown, Item>,
  id: string,
  amendment: Amendment<Item>,
): Promise<Item | null> {
  const { action, reason, basedOn, despiteLock } = amendment
  const before = await readRecord(books, kind, id)
  const was = kind.describe(before)
  const about = { entity: kind.entity, entityId: id, before, reason }
  if (basedOn && basedOn.version !== before.version) {
    throw new StaleWrite({ ...about, ...was, action: 'conflict', after: basedOn.copy }, before)
  }
  if (was.date && !despiteLock) assertUnlocked(books, was.date)

  const after = await amendment.apply(before, nextStamp(before))
  const now = after ? kind.describe(after) : was
  if (now.date && !despiteLock) assertOpenDay(books, now.date)
  if (after && !isVisible(books, kind, after)) throw forbidden()
  await books.audit({ ...about, ...now, action, after })
  return after
}

export async function updateRecord<Input, Item extends Stored>(
  books: Books,
  kind: RecordKind<Input, Item>,
  id: string,
  input: Input,
  version: number,
): Promise<Item | null> {
  return amendRecord(books, kind, id, {
    action: 'edit',
    basedOn: { version, copy: input },
    apply: (before, stamp) => kind.save(books, input, stamp, before),
  })
}

export function removeRecord<Item extends Stored>(
  books: Books,
  kind: RecordKind<unknown, Item>,
  id: string,
  reason: string | null,
  version?: number | null,
): Promise<Item | null> {
  return amendRecord(books, kind, id, {
    action: 'delete',
    reason,
    basedOn: version ? { version, copy: null } : undefined,
    apply: (before, stamp) => kind.remove(books, before, stamp, reason),
  })
}
