import type { Membership } from '@textile/core/access'
import type { Member } from '@textile/core/members'
import type { Party } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Access, Books, Watcher } from '../../books/books'
import { memberships } from '../../books/company-tables'
import { firstRow } from '../../db/sql'
import { authUsers } from '../auth/auth-tables'
import { assertBroker } from '../parties/parties-service'

export function listMembers({ db, companyId }: Access): Promise<Member[]> {
  const { companyId: _company, ...rights } = getTableColumns(memberships)
  return db
    .select({ ...rights, email: authUsers.email, displayName: authUsers.name })
    .from(memberships)
    .innerJoin(authUsers, eq(authUsers.id, memberships.userId))
    .where(eq(memberships.companyId, companyId))
    .orderBy(sql`${memberships.role} <> 'owner'`, sql`lower(${authUsers.name})`)
}

export async function assertRights(access: Access, { brokerPartyId }: Membership): Promise<void> {
  if (brokerPartyId) await assertBroker(access, brokerPartyId, 'brokerPartyId')
}

/** Gives a member other rights, or with null removes them. */
export async function changeMember(
  books: Books,
  userId: string,
  rights: Membership | null,
): Promise<Member | null> {
  const { db, companyId } = books
  const members = await listMembers(books)
  const before = members.find((member) => member.userId === userId)
  if (!before) throw notFound()
  const otherOwner = members.find((member) => member.role === 'owner' && member !== before)
  if (rights?.role !== 'owner' && !otherOwner)
    throw invalid(
      'lastOwner',
      say('A company needs an owner. Make someone else an owner first.'),
      'role',
    )

  const theirs: SQL | undefined = and(
    eq(memberships.companyId, companyId),
    eq(memberships.userId, userId),
  )
  if (rights) {
    await assertRights(books, rights)
    await db.update(memberships).set(rights).where(theirs)
  } else await db.delete(memberships).where(theirs)
  if (rights?.role !== 'owner') {
    await db.execute(
      sql`update companies set owner_id = ${otherOwner?.userId} where id = ${companyId} and owner_id = ${userId}`,
    )
  }

  const after = rights && { ...before, ...rights }
  await books.audit({
    entity: 'membership',
    entityId: userId,
    action: after ? 'edit' : 'delete',
    label: before.email,
    before,
    after,
  })
  return after
}

/** A broker's login means nothing without the party that it names. */
export const brokerLoginWatcher: Watcher<Party> = {
  entity: 'party',
  async changed({ db, companyId }, before, after) {
    if (before?.type !== 'broker' || after?.type === 'broker') return
    const named = sql`where company_id = ${companyId} and broker_party_id = ${before.id}`
    if (
      await firstRow(
        db,
        sql`select from memberships ${named} union all select from invitations ${named} limit 1`,
      )
    )
      throw invalid(
        'brokerHasLogin',
        say('This broker has a login. Remove it under Users & permissions first.'),
        'type',
      )
  },
}
