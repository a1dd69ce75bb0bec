import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { BillStanding, SupplierStatus } from './msme-panels'

export const msmeArea: Area = {
  invoicePanels: [BillStanding],
  partyPanels: [SupplierStatus],
  links: [
    {
      on: ['purchases'],
      title: label('MSME dues'),
      icon: 'hourglass-outline',
      href: '/reports/msme-due',
      right: 'canViewReports',
    },
  ],
}
