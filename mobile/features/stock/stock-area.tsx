import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { ItemStockPanel } from './item-stock-panel'

export const stockArea: Area = {
  collections: { stockEntry: 'stock-entries' },
  itemPanels: [ItemStockPanel],
  links: [
    {
      on: ['stock', 'more'],
      title: label('Stock entries'),
      icon: 'swap-vertical-outline',
      href: '/stock-entries',
    },
    {
      on: ['stock'],
      title: label('Stock summary'),
      icon: 'stats-chart-outline',
      href: '/reports/stock',
      right: 'canViewReports',
    },
  ],
}
