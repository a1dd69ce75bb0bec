import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { BrokerHome } from './broker-home'

export const membersArea: Area = {
  collections: { membership: 'users' },
  homePanels: [BrokerHome],
  links: [
    {
      on: ['settings'],
      title: label('Users & Permissions'),
      icon: 'people-outline',
      href: '/users',
      right: 'owner',
    },
    {
      on: ['settings'],
      title: label('Change password'),
      icon: 'lock-closed-outline',
      href: '/password',
      brokers: true,
    },
  ],
}
