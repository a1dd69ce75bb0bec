import { createHash } from 'node:crypto'
import { and, asc, eq, gt, sql, type SQL } from 'drizzle-orm'
import { insertion, type Db } from '../db/sql'
import type { Books, Change } from './books'
import { auditEntries } from './audit-tables'
import { companies } from './company-tables'

export type AuditEntry = typeof auditEntries.$inferSelect

export interface ChainHead {
  auditSeq: number
  auditHash: string
}

/** The order of these fields is part of the stored format. */
export function linkHash(previousHash: string, entry: Omit<AuditEntry, 'hash'>): string {
  const { companyId, seq, at, deviceAt, userId, userEmail, entity, entityId, action } = entry
  const { label, partyId, documentDate, reason, before, after } = entry
  const who = [companyId, seq, at, deviceAt, userId, userEmail]
  const what = [entity, entityId, action, label, partyId, documentDate, reason, before, after]
  return createHash('sha256')
    .update(JSON.stringify([previousHash, ...who, ...what]))
    .digest('hex')
}

const asText = (copy: unknown): string | null => (copy ? JSON.stringify(copy) : null)

/** The writes that append these changes to the company's chain. */
export function appending(
  books: Books,
  head: ChainHead,
  changes: Change[],
  deviceAt: string | null,
): (SQL | null)[] {
  if (!changes.length) return []
  let { auditSeq: seq, auditHash: hash } = head
  const entries = changes.map((change): AuditEntry => {
    const entry = {
      companyId: books.companyId,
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
    }
    hash = linkHash(hash, entry)
    return { ...entry, hash }
  })
  return [
    insertion(auditEntries, entries),
    sql`update companies set audit_seq = ${seq}, audit_hash = ${hash} where id = ${books.companyId}`,
  ]
}

/** The trail in order, a page at a time, so that memory stays bounded. */
export async function* auditPages(
  db: Db,
  companyId: string,
  afterSeq = 0,
): AsyncGenerator<AuditEntry[]> {
  for (let seq = afterSeq; ;) {
    const page = await db
      .select()
      .from(auditEntries)
      .where(and(eq(auditEntries.companyId, companyId), gt(auditEntries.seq, seq)))
      .orderBy(asc(auditEntries.seq))
      .limit(500)
    const last = page.at(-1)
    if (!last) return
    yield page
    seq = last.seq
  }
}

export async function chainProblems(db: Db, companyId: string): Promise<string[]> {
  const problems: string[] = []
  let previous = { seq: 0, hash: '' }
  for await (const page of auditPages(db, companyId)) {
    for (const entry of page) {
      if (entry.seq !== previous.seq + 1)
        problems.push(`Audit entry ${previous.seq + 1} is missing.`)
      else if (linkHash(previous.hash, entry) !== entry.hash)
        problems.push(`Audit entry ${entry.seq} was altered.`)
      previous = entry
    }
  }
  const [head] = await db.select().from(companies).where(eq(companies.id, companyId))
  if (head?.auditHash !== previous.hash)
    problems.push(`The audit trail ends at entry ${previous.seq}, not ${head?.auditSeq}.`)
  return problems
}
