import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const offlineArea: Area = {
  links: [
    {
      on: ['more'],
      title: label('Pending entries'),
      icon: 'cloud-upload-outline',
      href: '/pending',
      right: 'canAdd',
    },
  ],
}
