import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const returnsArea: Area = {
  collections: { gstReturn: 'gst-returns' },
  links: [
    {
      on: ['browse', 'more'],
      title: label('GST returns'),
      icon: 'receipt-outline',
      href: '/gst-returns',
      right: 'canViewReports',
      when: ({ gstin }) => gstin !== null,
    },
  ],
}
