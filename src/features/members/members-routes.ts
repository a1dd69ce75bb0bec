import { id as recordId } from '@textile/core/fields'
import {
  acceptanceInput,
  invitationInput,
  invitationMessage,
  memberInput,
} from '@textile/core/members'
import { inEnglish } from '@textile/core/phrase'
import { notFound } from '@textile/core/refusal'
import type { Context } from 'hono'
import type { Api } from '../../http/api'
import { mailerOf } from '../auth/mail'
import type { Feature } from '../feature'
import {
  acceptInvitation,
  findInvitation,
  invite,
  listInvitations,
  withdrawInvitation,
} from './invitations-service'
import { brokerLoginWatcher, changeMember, listMembers } from './members-service'

function idIn(c: Context, name: string): string {
  const id = recordId.safeParse(c.req.param(name)).data
  if (!id) throw notFound()
  return id
}

function routes(api: Api): void {
  const { db, now } = api.services
  const mailer = mailerOf(api.services)

  api.member(
    'get',
    '/companies/:id/members',
    { summary: 'List the members', right: 'owner' },
    async ({ access }) => ({ rows: await listMembers(access), next: null }),
  )

  api.write(
    'put',
    '/companies/:id/members/:userId',
    { summary: "Change a member's role and rights", right: 'owner', body: memberInput },
    (books, { c, body }) => changeMember(books, idIn(c, 'userId'), body),
  )

  api.write(
    'delete',
    '/companies/:id/members/:userId',
    { summary: 'Remove a member', right: 'owner' },
    async (books, { c }) => {
      await changeMember(books, idIn(c, 'userId'), null)
      return { deleted: true }
    },
  )

  api.member(
    'get',
    '/companies/:id/invitations',
    { summary: 'List the waiting invitations', right: 'owner' },
    async ({ access }) => ({ rows: await listInvitations(access), next: null }),
  )

  api.member(
    'post',
    '/companies/:id/invitations',
    { summary: 'Invite a user', right: 'owner', body: invitationInput },
    async ({ body, write }) => {
      const { invitation, company } = await write(async (books) => ({
        invitation: await invite(books, body),
        company: books.company.name,
      }))
      const mailed = await mailer?.({
        to: invitation.email,
        subject: `An invitation to the books of ${company}`,
        text: inEnglish(invitationMessage(invitation, company)),
      })
      return { ...invitation, mailed: mailed ?? false }
    },
  )

  api.write(
    'delete',
    '/companies/:id/invitations/:invitationId',
    { summary: 'Withdraw an invitation', right: 'owner' },
    async (books, { c }) => {
      await withdrawInvitation(books, idIn(c, 'invitationId'))
      return { deleted: true }
    },
  )

  api.user(
    'post',
    '/invitations/accept',
    { summary: 'Join a company with a code', body: acceptanceInput },
    async ({ caller, body }) =>
      acceptInvitation(
        api.services,
        await findInvitation(db, { ...body, email: caller.email }, now()),
        caller,
      ),
  )
}

export const membersFeature: Feature = { routes, watchers: [brokerLoginWatcher] }
