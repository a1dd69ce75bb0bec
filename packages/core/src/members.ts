import { z } from 'zod'
import { ROLES, type Membership, type Role } from './access'
import { formatCode, oneTimeCode } from './auth'
import { dayOf, formatDay } from './dates'
import * as field from './fields'
import { label, say, type Phrase } from './phrase'

export const FLAGS = ['canAdd', 'canEdit', 'canDelete', 'canViewReports'] as const
export type Flags = Pick<Membership, (typeof FLAGS)[number]>

export const FLAG_NAMES: Record<keyof Flags, string> = {
  canAdd: label('Add'),
  canEdit: label('Edit'),
  canDelete: label('Delete'),
  canViewReports: label('View reports'),
}

/** A role only sets where the four flags start. */
export const USUAL_FLAGS: Record<Role, Flags> = {
  owner: { canAdd: true, canEdit: true, canDelete: true, canViewReports: true },
  accountant: { canAdd: true, canEdit: true, canDelete: false, canViewReports: true },
  clerk: { canAdd: true, canEdit: false, canDelete: false, canViewReports: false },
  broker: { canAdd: false, canEdit: false, canDelete: false, canViewReports: true },
  storekeeper: { canAdd: true, canEdit: false, canDelete: false, canViewReports: false },
}

const flag = field.optional(z.boolean())
const rights = z
  .object({
    role: z.enum(ROLES),
    canAdd: flag,
    canEdit: flag,
    canDelete: flag,
    canViewReports: flag,
    brokerPartyId: field.optional(field.id),
  })
  .refine(({ role, brokerPartyId }) => role !== 'broker' || brokerPartyId, {
    error: label('Choose the broker whose business this user may see.'),
    path: ['brokerPartyId'],
  })

/** An owner holds every flag: they could give it back to themselves anyway. */
function membershipOf(given: z.output<typeof rights>): Membership {
  const { role } = given
  const flags = { ...USUAL_FLAGS[role] }
  if (role !== 'owner') for (const name of FLAGS) flags[name] = given[name] ?? flags[name]
  return { role, ...flags, brokerPartyId: role === 'broker' ? given.brokerPartyId : null }
}

export const memberInput = rights.transform(membershipOf)
export const invitationInput = rights
  .safeExtend({ email: field.email })
  .transform((given) => ({ email: given.email, ...membershipOf(given) }))
export const acceptanceInput = z.object({ code: oneTimeCode })

export type InvitationInput = z.output<typeof invitationInput>

export interface Member extends Membership {
  userId: string
  email: string
  displayName: string
}

export interface Invitation extends InvitationInput {
  id: string
  companyId: string
  code: string
  expiresAt: string
}

/** What the invited person is sent, by mail or from the owner's phone. */
export function invitationMessage({ email, code, expiresAt }: Invitation, company: string): Phrase {
  return say(
    'You are invited to the books of {{company}}. Sign up or sign in as {{email}}, and enter the code {{code}} by {{day}}.',
    {
      company,
      email,
      code: formatCode(code),
      day: formatDay(dayOf(expiresAt)),
    },
  )
}
