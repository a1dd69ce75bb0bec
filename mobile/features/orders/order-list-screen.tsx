import type { OrderSummary } from '@textile/core/order'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import {
  badgesCell,
  dateColumn,
  figureColumn,
  numberColumn,
  titleCell,
} from '@/components/data/table'
import { ListScreen } from '@/components/layout/list-screen'
import { IconButton } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { useCan } from '@/lib/company'
import { t } from '@/lib/i18n'
import { orderRow } from './order-view'

export function OrderListScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>()
  const kind = params.kind === 'purchase' ? 'purchase' : 'sale'
  const shown = {
    pending: t('Pending'),
    overdue: t('Overdue'),
    closed: t('Closed'),
    cancelled: t('Cancelled'),
  }
  const kinds = [
    { value: 'sale', label: t('Sale orders') },
    { value: 'purchase', label: t('Purchase orders') },
  ]
  return (
    <ListScreen<OrderSummary>
      title={t('Orders')}
      actions={
        useCan('canViewReports') && (
          <IconButton
            icon="stats-chart-outline"
            label={t('Pending orders')}
            onPress={() => router.push(`/reports/pending-orders?kind=${kind}`)}
          />
        )
      }
      collection="orders"
      query={{ kind }}
      searchHint={t('Search party or number')}
      empty={t('No orders yet. Book one here, and bill it as the goods are ready.')}
      add={{ label: t('New Order'), href: `/orders/new?kind=${kind}` }}
      above={
        <Chips
          options={kinds}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
        />
      }
      filters={[
        { value: 'all', label: t('All'), query: {} },
        ...Object.entries(shown).map(([show, label]) => ({ value: show, label, query: { show } })),
      ]}
      row={(order) => ({
        ...orderRow(order),
        name: order.number,
        editable: order.status !== 'cancelled',
        removal: order.status === 'open' && 'cancel',
      })}
      columns={[
        dateColumn(),
        numberColumn(),
        { title: t('Party'), share: 4, cell: titleCell },
        { title: t('Status'), share: 4.5, cell: badgesCell },
        figureColumn(t('Value')),
      ]}
    />
  )
}
