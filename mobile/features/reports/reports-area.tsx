import { label } from '@textile/core/phrase'
import type { Area } from '../area'

export const reportsArea: Area = {
  links: [
    {
      on: ['browse', 'more'],
      title: label('Reports'),
      icon: 'bar-chart-outline',
      href: '/reports',
      right: 'canViewReports',
      brokers: true,
    },
    {
      on: ['sales'],
      title: label('Sales register'),
      icon: 'bar-chart-outline',
      href: '/reports/sales-register',
      right: 'canViewReports',
    },
  ],
}
