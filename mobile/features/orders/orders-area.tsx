import { formatDay } from '@textile/core/dates'
import type { OrderSummary } from '@textile/core/order'
import type { Party } from '@textile/core/party'
import { label } from '@textile/core/phrase'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useList } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Area } from '../area'
import { orderRow } from './order-view'

function PendingOrders({ party }: { party: Party }): ReactElement | null {
  const list = useList<OrderSummary>('orders', { partyId: party.id, show: 'pending', limit: 5 })
  if (!list.data?.length) return null
  return (
    <Section icon="clipboard-outline" title={t('Pending orders')}>
      {list.data.map((order) => (
        <Row
          key={order.id}
          {...orderRow(order)}
          title={order.number || t('Number pending')}
          subtitle={formatDay(order.date)}
          onPress={() => router.push(`/orders/${order.id}`)}
        />
      ))}
      {list.hasNextPage && (
        <Button look="link" label={t('Show more')} onPress={() => list.fetchNextPage()} />
      )}
    </Section>
  )
}

export const ordersArea: Area = {
  collections: { order: 'orders' },
  partyPanels: [PendingOrders],
  links: [
    {
      on: ['create'],
      title: label('New Order'),
      icon: 'clipboard-outline',
      href: '/orders/new?kind=sale',
      right: 'canAdd',
    },
    {
      on: ['browse', 'sales', 'more'],
      title: label('Orders'),
      icon: 'clipboard-outline',
      href: '/orders?kind=sale',
      brokers: true,
    },
    {
      on: ['purchases'],
      title: label('Orders'),
      icon: 'clipboard-outline',
      href: '/orders?kind=purchase',
    },
  ],
}
