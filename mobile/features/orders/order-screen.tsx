import { formatDay } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import { isPending, type Order } from '@textile/core/order'
import { orderHtml } from '@textile/core/print/order-html'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { PrintActions } from '@/components/document/print-actions'
import { DetailScreen } from '@/components/layout/detail-screen'
import { Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { askReason } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useCan, useCanEnter, useCompany } from '@/lib/company'
import { send } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { BillOrder } from './bill-order'
import { OrderBody } from './order-view'

async function closeShort({ id, number }: Order): Promise<void> {
  const reason = await askReason({
    title: t('Close {{number}} short?', { number }),
    message: t('What is not yet billed will no longer be pending. You can reopen it later.'),
    yes: t('Close it'),
  })
  if (reason !== null) await send({ method: 'POST', path: `/orders/${id}/close`, body: { reason } })
}

function Ending({
  order: { status, closedShortOn, endReason },
}: {
  order: Order
}): ReactElement | null {
  if (closedShortOn)
    return (
      <Notice
        tone="neutral"
        message={dotted(t('Closed short on {{day}}', { day: formatDay(closedShortOn) }), endReason)}
      />
    )
  return status === 'cancelled' && endReason ? (
    <Notice tone="warning" message={t('Cancelled: {{reason}}', { reason: endReason })} />
  ) : null
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const company = useCompany()
  const [canAdd, canEdit] = [useCanEnter('canAdd'), useCan('canEdit')]
  const { id, number, status, bills } = order
  const toBill = canAdd && isPending(order)
  const print = number ? (
    <PrintActions
      partyId={order.partyId}
      fileName={`${number} ${order.party.name}`}
      html={() => orderHtml(order, company)}
    />
  ) : null
  return (
    <DetailScreen
      collection="orders"
      record={order}
      another={`/orders/new?kind=${order.kind}`}
      title={number || t('Number pending')}
      editable={status !== 'cancelled'}
      removal={status !== 'cancelled' && !bills.length && 'cancel'}
      aside={
        <>
          <Section icon="information-circle-outline" title={t('Details')}>
            <Card>
              <Fact
                label={t('Party')}
                value={order.party.name}
                onPress={() => router.push(`/parties/${order.partyId}`)}
              />
              <Fact label={t("Party's order no.")} value={order.reference} />
              <Fact label={t('Broker')} value={order.brokerName} />
              <Fact label={t('Remarks')} value={order.remarks} />
            </Card>
          </Section>
          {canEdit && number && isPending(order) ? (
            <Button
              look="outlined"
              icon="stop-circle-outline"
              label={t('Close short')}
              onPress={() => closeShort(order)}
            />
          ) : null}
          {canEdit && order.closedShortOn ? (
            <Button
              look="outlined"
              icon="refresh"
              label={t('Reopen')}
              onPress={() => send({ method: 'POST', path: `/orders/${id}/reopen` })}
            />
          ) : null}
        </>
      }
      footer={toBill ? <BillOrder order={order} /> : print}
    >
      <OrderBody order={order} />
      <Ending order={order} />
      {toBill && print}
      {bills.length > 0 && (
        <Section icon="document-text-outline" title={t('Bills')}>
          {bills.map((bill) => (
            <Row
              key={bill.id}
              title={bill.number ?? t('Draft')}
              subtitle={formatDay(bill.date)}
              figure={formatRupees(bill.total)}
              onPress={() => router.push(`/invoices/${bill.id}`)}
            />
          ))}
        </Section>
      )}
    </DetailScreen>
  )
}

export const OrderScreen = (): ReactElement => (
  <WithRecord<Order> collection="orders" title={t('Order')}>
    {(order) => <OrderDetail order={order} />}
  </WithRecord>
)
