import type { Membership } from '@textile/core/access'
import { id as recordId } from '@textile/core/fields'
import { notFound } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Actor } from '../books/books'
import type { RecordKind } from '../books/records'
import { MEMBERSHIP } from '../books/write'
import { firstRow, repeated, type Db } from '../db/sql'
import { signedOut } from './errors'

export interface Caller extends Actor {
  sessionId: string
}

interface Standing extends Caller {
  companyId: string | null
  membership: Membership
}

/** Which company a request is about: the one named, or the one that holds the named record. */
export interface Target {
  id: string
  of?: RecordKind
  /** Finds the company of a repeated request whose record the first one removed. */
  idempotencyKey?: string
}

/** The session is looked up on every request, so signing out and losing a right act at once. */
async function standingOf(
  db: Db,
  sessionId: string,
  now: Date,
  target: Target | null,
): Promise<Standing> {
  const id = recordId.safeParse(target?.id).data ?? null
  const company = target?.of
    ? sql`coalesce((select company_id from ${target.of.table} where id = ${id}), (
        select r.company_id from memberships mine join replies r using (company_id, user_id)
        where mine.user_id = u.id and r.key = ${target.idempotencyKey ?? null} limit 1))`
    : sql`${id}`
  const standing = await firstRow<Standing>(
    db,
    repeated(sql`select u.id, u.email, s.id as "sessionId", m.company_id as "companyId", ${MEMBERSHIP} as membership
      from auth_sessions s join auth_users u on u.id = s.user_id
      left join memberships m on m.user_id = u.id and m.company_id = ${company}
      where s.id = ${sessionId} and s.expires_at > ${now.toISOString()}`),
  )
  if (!standing) throw signedOut()
  return standing
}

export async function callerOf(db: Db, sessionId: string, now: Date): Promise<Caller> {
  const { id, email } = await standingOf(db, sessionId, now, null)
  return { id, email, sessionId }
}

/** To anyone but a member, a company and its records do not exist. */
export async function memberOf(
  db: Db,
  sessionId: string,
  now: Date,
  target: Target,
): Promise<{ actor: Actor; companyId: string; membership: Membership }> {
  const { id, email, companyId, membership } = await standingOf(db, sessionId, now, target)
  if (!companyId) throw notFound()
  return { actor: { id, email }, companyId, membership }
}
