import { randomUUID } from 'node:crypto'
import type { Membership } from '@textile/core/access'
import { addDays, dayOf, indianMoment } from '@textile/core/dates'
import type { Invitation, InvitationInput } from '@textile/core/members'
import { say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import { and, eq, gt, type SQL } from 'drizzle-orm'
import type { Access, Actor, Books, Change } from '../../books/books'
import { memberships } from '../../books/company-tables'
import { lockCompany, write } from '../../books/write'
import type { Db } from '../../db/sql'
import type { Services } from '../../http/services'
import { newCode } from '../auth/one-time-code'
import { assertRights, listMembers } from './members-service'
import { invitations } from './members-tables'

const VALID_DAYS = 7

/** The trail never holds the code. */
function invitationChange(
  { code: _secret, ...shown }: Invitation,
  action: 'create' | 'delete',
): Change {
  return {
    entity: 'invitation',
    entityId: shown.id,
    action,
    label: shown.email,
    [action === 'create' ? 'after' : 'before']: shown,
  }
}

export function listInvitations({ db, companyId }: Access): Promise<Invitation[]> {
  return db
    .select()
    .from(invitations)
    .where(eq(invitations.companyId, companyId))
    .orderBy(invitations.email)
}

async function withdrawWhere(books: Books, which: SQL): Promise<boolean> {
  const [gone] = await books.db
    .delete(invitations)
    .where(and(eq(invitations.companyId, books.companyId), which))
    .returning()
  if (gone) await books.audit(invitationChange(gone, 'delete'))
  return gone !== undefined
}

export async function withdrawInvitation(books: Books, id: string): Promise<void> {
  if (!(await withdrawWhere(books, eq(invitations.id, id)))) throw notFound()
}

/** A second invitation to one address takes the place of the first. */
export async function invite(books: Books, input: InvitationInput): Promise<Invitation> {
  if ((await listMembers(books)).some(({ email }) => email === input.email))
    throw invalid('isMember', say('This user is in the company already.'), 'email')
  await assertRights(books, input)
  await withdrawWhere(books, eq(invitations.email, input.email))
  const invitation = {
    ...input,
    id: randomUUID(),
    companyId: books.companyId,
    code: newCode(),
    expiresAt: indianMoment(addDays(dayOf(books.now), VALID_DAYS), '23:59:59').toISOString(),
  }
  await books.db.insert(invitations).values(invitation)
  await books.audit(invitationChange(invitation, 'create'))
  return invitation
}

export async function findInvitation(
  db: Db,
  { code, email }: Pick<Invitation, 'code' | 'email'>,
  now: Date,
  field = 'code',
): Promise<Invitation> {
  const [found] = await db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.code, code),
        eq(invitations.email, email),
        gt(invitations.expiresAt, now.toISOString()),
      ),
    )
  if (!found)
    throw invalid(
      'wrongCode',
      say(
        'This code is wrong, has expired or is for another e-mail address. Ask the owner for a new one.',
      ),
      field,
    )
  return found
}

export async function acceptInvitation(
  { db, now, watchers }: Services,
  invitation: Invitation,
  user: Actor,
): Promise<Membership & { companyId: string }> {
  const { companyId, id: _id, email, code, expiresAt: _until, ...rights } = invitation
  const founding = async (tx: Db): Promise<void> => {
    await lockCompany(tx, companyId)
    // Under the lock, since it may have been used or withdrawn meanwhile.
    await findInvitation(tx, invitation, now())
    await tx.delete(invitations).where(eq(invitations.code, code))
    await tx.insert(memberships).values({ ...rights, companyId, userId: user.id })
  }
  await write(
    db,
    { companyId, actor: user, right: 'member', now: now(), watchers, founding },
    (books) =>
      books.audit({
        entity: 'membership',
        entityId: user.id,
        action: 'create',
        label: email,
        after: { ...rights, userId: user.id, email },
      }),
  )
  return { ...rights, companyId }
}
