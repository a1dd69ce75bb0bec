import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { UnsavedFormsPanel } from './unsaved-forms-panel'

export const offlineArea: Area = {
  homePanels: [UnsavedFormsPanel],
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
