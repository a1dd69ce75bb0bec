import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const backupsArea: Area = {
  links: [
    {
      on: ['settings'],
      title: label('Backups'),
      icon: 'cloud-done-outline',
      href: '/backups',
      right: 'owner',
    },
  ],
}
