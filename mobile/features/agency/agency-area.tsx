import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const agencyArea: Area = {
  collections: {
    agencyBill: 'agency-bills',
    agencyPayment: 'agency-payments',
    agencyInvoice: 'agency-invoices',
  },
  links: [
    {
      on: ['browse', 'more'],
      title: label('Agency book'),
      icon: 'swap-horizontal-outline',
      href: '/agency-bills',
      when: ({ agencyBook }) => agencyBook,
    },
  ],
}
