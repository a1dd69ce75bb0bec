import type { BrokerageBill } from '@textile/core/commission'
import { formatDay } from '@textile/core/dates'
import { exact, formatRupees, negated, sum } from '@textile/core/money'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact, TotalsPanel } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { DetailScreen } from '@/components/layout/detail-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Badges, type BadgeProps } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { useCompany } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'

export function brokerageBadge({ cancelled, balanceDue }: BrokerageBill): BadgeProps {
  if (cancelled) return { label: t('Cancelled'), tone: 'danger' }
  return exact(balanceDue).isZero()
    ? { label: t('Paid'), tone: 'success' }
    : { label: t('{{amount}} to pay', { amount: formatRupees(balanceDue) }), tone: 'warning' }
}

function Detail({ bill }: { bill: BrokerageBill }): ReactElement {
  const { canAdd, canViewReports, brokerPartyId } = useCompany().membership
  const { id, brokerId, invoiceId, date, from, to, amount, gst, total, tds, cancelled } = bill
  const roundOff = exact(total).minus(sum([amount, gst]))
  return (
    <DetailScreen
      collection="brokerage-bills"
      record={bill}
      removal={!cancelled && !brokerPartyId && 'cancel'}
      title={bill.number}
      subtitle={dotted(t('Brokerage bill'), formatDay(date))}
    >
      <Badges badges={[brokerageBadge(bill)]} />
      <Card>
        <Fact
          label={t('Broker')}
          value={bill.brokerName}
          onPress={() => router.push(`/brokers/${brokerId}`)}
        />
        <Fact label={t('From')} value={from && formatDay(from)} />
        <Fact label={t('Up to')} value={formatDay(to)} />
      </Card>
      <TotalsPanel label={t('Net amount')} total={formatRupees(exact(total).minus(tds))}>
        <Fact label={t('Commission')} value={formatRupees(amount)} />
        <Fact label={t('GST')} value={exact(gst).gt(0) && formatRupees(gst)} />
        <Fact label={t('Round off')} value={!roundOff.isZero() && formatRupees(roundOff)} />
        <Fact label={t('TDS')} value={exact(tds).gt(0) && formatRupees(negated(tds))} />
      </TotalsPanel>
      {canAdd && !brokerPartyId && exact(bill.balanceDue).gt(0) && (
        <Button
          icon="cash-outline"
          label={t('Pay')}
          onPress={() =>
            router.push(`/vouchers/new?kind=payment&partyId=${brokerId}&billIds=${invoiceId}`)
          }
        />
      )}
      {canViewReports && !cancelled && (
        <Row
          icon="list-outline"
          title={t('Lines settled')}
          onPress={() =>
            router.push(`/reports/commission-settled?brokerageBillId=${id}&from=${date}&to=${date}`)
          }
        />
      )}
      {!brokerPartyId && (
        <Row
          icon="document-text-outline"
          title={t('Purchase bill')}
          onPress={() => router.push(`/invoices/${invoiceId}`)}
        />
      )}
    </DetailScreen>
  )
}

export const BrokerageBillScreen = (): ReactElement => (
  <WithRecord<BrokerageBill> collection="brokerage-bills" title={t('Brokerage bill')}>
    {(bill) => <Detail bill={bill} />}
  </WithRecord>
)
