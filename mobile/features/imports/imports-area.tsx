import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const importsArea: Area = {
  links: [
    {
      on: ['more'],
      title: label('Import from Excel or CSV'),
      icon: 'enter-outline',
      href: '/import',
      right: 'canAdd',
    },
  ],
}
