import { label } from './phrase'

export const ROLES = ['owner', 'accountant', 'clerk', 'broker', 'storekeeper'] as const
export type Role = (typeof ROLES)[number]

export const ROLE_NAMES: Record<Role, string> = {
  owner: label('Owner'),
  accountant: label('Accountant'),
  clerk: label('Clerk'),
  broker: label('Broker'),
  storekeeper: label('Store keeper'),
}

export interface Membership {
  role: Role
  canAdd: boolean
  canEdit: boolean
  canDelete: boolean
  canViewReports: boolean
  brokerPartyId: string | null
}

export type Right = 'member' | 'owner' | 'canAdd' | 'canEdit' | 'canDelete' | 'canViewReports'

export function holds(membership: Membership, right: Right): boolean {
  if (right === 'member') return true
  return right === 'owner' ? membership.role === 'owner' : membership[right]
}
