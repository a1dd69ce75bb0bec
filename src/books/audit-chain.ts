import { createHash } from 'node:crypto'
import { latestDay, type Day } from '@textile/core/dates'
import { inEnglish, say, type Phrase } from '@textile/core/phrase'
import { and, asc, eq, gt, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { Db } from '../db/sql'
import { dayClosedBy, marksOf } from './audit-marks'
import { auditEntries } from './audit-tables'
import type { Books, Change } from './books'
import { companies } from './company-tables'

export type AuditEntry = typeof auditEntries.$inferSelect

export interface ChainHead {
  auditSeq: number
  auditHash: string
}

/** What the next entry must follow on from. */
export type Link = Pick<AuditEntry, 'seq' | 'hash' | 'closedUntil'>
export const CHAIN_START: Link = { seq: 0, hash: '', closedUntil: null }

/** The order of these fields is part of the stored format. */
export function linkHash(
  previousHash: string,
  entry: Omit<AuditEntry, 'hash' | 'closedUntil'>,
): string {
  const { companyId, seq, at, deviceAt, userId, userEmail, entity, entityId, action } = entry
  const { label, partyId, documentDate, reason, before, after } = entry
  const who = [companyId, seq, at, deviceAt, userId, userEmail]
  const what = [entity, entityId, action, label, partyId, documentDate, reason, before, after]
  const marks = [entry.cancels, entry.backDated, entry.sensitive, entry.touches]
  return createHash('sha256')
    .update(JSON.stringify([previousHash, ...who, ...what, ...marks]))
    .digest('hex')
}

const asText = (copy: unknown): string | null => (copy ? JSON.stringify(copy) : null)
const later = (a: Day | null, b: Day | null): Day | null => (a && b ? latestDay(a, b) : (a ?? b))

/** The writes that append these changes to the company's chain. */
export function appending(
  books: Books,
  head: ChainHead,
  changes: Change[],
  deviceAt: string | null,
): (SQL | null)[] {
  if (!changes.length) return []
  const { companyId } = books
  let { auditSeq: seq, auditHash: hash } = head
  let closedUntil: Day | null = null
  const entries = changes.map((change) => {
    const entry = {
      companyId,
      seq: ++seq,
      at: books.now.toISOString(),
      deviceAt,
      userId: books.actor.id,
      userEmail: books.actor.email,
      entity: change.entity,
      entityId: change.entityId,
      action: change.action,
      label: change.label ?? null,
      partyId: change.partyId ?? null,
      documentDate: change.date ?? null,
      reason: change.reason ?? null,
      before: asText(change.before),
      after: asText(change.after),
      ...marksOf(books, change),
    }
    hash = linkHash(hash, entry)
    closedUntil = later(closedUntil, dayClosedBy(entry))
    const columns = Object.entries({ ...entry, hash, closedUntil })
    return Object.fromEntries(columns.map(([key, value]) => [toSnakeCase(key), value]))
  })
  return [
    // The closed day is carried on inside the insert, which spares every write a round trip.
    sql`insert into audit_entries select entry.*
      from json_populate_recordset(null::audit_entries, ${JSON.stringify(entries)}::json) given,
        json_populate_record(given, json_build_object('closed_until', greatest(given.closed_until,
          (select closed_until from audit_entries where company_id = ${companyId} and seq = ${head.auditSeq})))) entry`,
    sql`update companies set audit_seq = ${seq}, audit_hash = ${hash} where id = ${companyId}`,
  ]
}

export function entriesAfter(db: Db, companyId: string, seq: number): Promise<AuditEntry[]> {
  return db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.companyId, companyId), gt(auditEntries.seq, seq)))
    .orderBy(asc(auditEntries.seq))
    .limit(500)
}

/** The trail in order, a page at a time, so that memory stays bounded. */
export async function* auditPages(
  db: Db,
  companyId: string,
  afterSeq = 0,
): AsyncGenerator<AuditEntry[]> {
  for (let seq = afterSeq; ;) {
    const page = await entriesAfter(db, companyId, seq)
    const last = page.at(-1)
    if (!last) return
    yield page
    seq = last.seq
  }
}

function brokenLink(previous: Link, entry: AuditEntry): Phrase | null {
  const [from, to] = [previous.seq + 1, entry.seq - 1]
  if (from === to) return say('Audit entry {{seq}} is missing.', { seq: from })
  if (from < to) return say('Audit entries {{from}} to {{to}} are missing.', { from, to })
  const isWhole =
    linkHash(previous.hash, entry) === entry.hash &&
    entry.closedUntil === later(previous.closedUntil, dayClosedBy(entry))
  return isWhole ? null : say('Audit entry {{seq}} was altered.', { seq: entry.seq })
}

export function brokenLinks(previous: Link, page: AuditEntry[]): Phrase[] {
  return page.flatMap((entry, index) => brokenLink(page[index - 1] ?? previous, entry) ?? [])
}

/** Finds a trail cut short, which no link can show. */
export async function brokenEnd(db: Db, companyId: string, last: Link): Promise<Phrase[]> {
  const [head] = await db.select().from(companies).where(eq(companies.id, companyId))
  if (head?.auditHash === last.hash) return []
  const [seq, expected] = [last.seq, head?.auditSeq ?? 0]
  return [
    seq === expected
      ? say('The last audit entry is not the one that was written.')
      : say('The audit trail ends at entry {{seq}}, not {{expected}}.', { seq, expected }),
  ]
}

export async function chainProblems(db: Db, companyId: string): Promise<string[]> {
  const problems: Phrase[] = []
  let previous = CHAIN_START
  for await (const page of auditPages(db, companyId)) {
    problems.push(...brokenLinks(previous, page))
    previous = page.at(-1) ?? previous
  }
  return [...problems, ...(await brokenEnd(db, companyId, previous))].map(inEnglish)
}
