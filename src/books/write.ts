import type { Membership, Right } from '@textile/core/access'
import type { Company } from '@textile/core/company'
import { say } from '@textile/core/phrase'
import { invalid, notFound, Refusal } from '@textile/core/refusal'
import { sql, type SQL } from 'drizzle-orm'
import { atOnce, firstRow, insertion, repeated, selectRows, together, type Db } from '../db/sql'
import { appending, type ChainHead } from './audit-chain'
import { assertRight, type Actor, type Books, type Change, type Watcher } from './books'
import { companies, replies } from './company-tables'
import { inTurn } from './turns'

export interface WriteRequest {
  companyId: string
  actor: Actor
  right: Right
  now: Date
  watchers: Watcher[]
  idempotency?: { key: string; fingerprint: string }
  deviceAt?: string | null
  /** Runs before the lock: for the write that makes the company or the caller's membership. */
  founding?: (tx: Db) => Promise<void>
}

export interface Reply {
  status: number
  body: unknown
  /** A conflict, which is committed like a success. */
  refusal?: Refusal
}

/** Thrown, before anything is changed, by a write that lost to a later version. */
export class StaleWrite extends Refusal {
  constructor(
    readonly change: Change,
    current: unknown,
  ) {
    super(
      409,
      'changedElsewhere',
      say(
        'This was changed on another device. That version stands, and yours is kept in the audit trail.',
      ),
      { current },
    )
  }
}

/** A membership row `m` as the API gives it. */
export const MEMBERSHIP: SQL = sql`json_build_object('role', m.role, 'canAdd', m.can_add, 'canEdit', m.can_edit,
  'canDelete', m.can_delete, 'canViewReports', m.can_view_reports, 'brokerPartyId', m.broker_party_id)`

export function splitCompany(row: typeof companies.$inferSelect): {
  company: Company
  head: ChainHead
} {
  const { auditSeq, auditHash, ...company } = row
  return { company: { ...company, companyId: company.id }, head: { auditSeq, auditHash } }
}

export async function lockCompany(
  tx: Db,
  companyId: string,
): Promise<ReturnType<typeof splitCompany>> {
  const [row] = await selectRows(tx, companies, sql`where id = ${companyId} for no key update`)
  if (!row) throw notFound()
  return splitCompany(row)
}

interface Standing {
  membership: Membership
  fingerprint: string | null
  status: number
  body: unknown
}

/** Does the work, then sends its audit entries and its reply for storing. */
async function recorded(
  books: Books,
  head: ChainHead,
  changes: Change[],
  { idempotency, deviceAt = null }: WriteRequest,
  work: (books: Books) => Promise<unknown>,
): Promise<Reply> {
  const reply = await work(books).then(
    (body): Reply => ({ status: 200, body: body ?? null }),
    (error: unknown): Reply => {
      if (!(error instanceof StaleWrite) || changes.length) throw error
      changes.push(error.change)
      return { status: error.status, body: error.body, refusal: error }
    },
  )
  const stored = idempotency && {
    companyId: books.companyId,
    userId: books.actor.id,
    ...idempotency,
    status: reply.status,
    body: reply.body,
    at: books.now.toISOString(),
  }
  await together(
    books.db,
    ...appending(books, head, changes, deviceAt),
    insertion(replies, stored ? [stored] : []),
  )
  return reply
}

async function underLock(
  tx: Db,
  request: WriteRequest,
  work: (books: Books) => Promise<unknown>,
): Promise<Reply> {
  const { companyId, actor, now, idempotency } = request
  await request.founding?.(tx)
  const [{ company, head }, standing] = await atOnce(
    lockCompany(tx, companyId),
    // A statement of its own, so that it sees what committed while this one waited for the lock.
    firstRow<Standing>(
      tx,
      repeated(sql`select ${MEMBERSHIP} as membership, r.fingerprint, r.status, r.body from memberships m
        left join replies r on r.company_id = m.company_id and r.user_id = m.user_id and r.key = ${idempotency?.key ?? null}
        where m.company_id = ${companyId} and m.user_id = ${actor.id}`),
    ),
  )
  if (!standing) throw notFound()
  if (standing.fingerprint) {
    if (standing.fingerprint === idempotency?.fingerprint)
      return { status: standing.status, body: standing.body }
    throw invalid('keyReused', say('This idempotency key was used for another request.'))
  }
  assertRight(standing.membership, request.right)

  const changes: Change[] = []
  const running: Promise<unknown>[] = []
  const books: Books = {
    db: tx,
    companyId,
    company,
    actor,
    now,
    membership: standing.membership,
    async audit(change) {
      changes.push(change)
      for (const watcher of request.watchers.filter(({ entity }) => entity === change.entity)) {
        await watcher.changed(books, change.before ?? null, change.after ?? null, change.action)
      }
    },
    meanwhile(sent) {
      running.push(sent)
      sent.catch(() => undefined)
    },
  }
  const reply = recorded(books, head, changes, request, work)
  await Promise.allSettled([reply])
  // Theirs is the first failure: what came after may have failed only because of it.
  await atOnce(...running)
  return reply
}

/**
 * The one way to change a company: lock, right, idempotency key, the work itself, audit entry and
 * stored reply, in one transaction. No network call may happen inside `work`.
 */
export function write(
  db: Db,
  request: WriteRequest,
  work: (books: Books) => Promise<unknown>,
): Promise<Reply> {
  return inTurn(request.companyId, () => db.transaction((tx) => underLock(tx, request, work)))
}
