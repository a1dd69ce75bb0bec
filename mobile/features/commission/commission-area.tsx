import type { BrokerageBill } from '@textile/core/commission'
import type { Page } from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { formatRupees } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { label } from '@textile/core/phrase'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Area } from '../area'
import { useStandings } from './broker-standing'

function BrokerRow({ brokerId }: { brokerId: string }): ReactElement {
  const standing = useStandings({ brokerId }).data?.totals
  return (
    <Row
      icon="ribbon-outline"
      title={t('Commission and terms')}
      subtitle={
        standing && t('{{amount}} not yet settled', { amount: formatRupees(standing.unsettled) })
      }
      onPress={() => router.push(`/brokers/${brokerId}`)}
    />
  )
}

const BrokerPanel = ({ party }: { party: Party }): ReactElement | null =>
  party.type === 'broker' ? <BrokerRow brokerId={party.id} /> : null

function SettlementPanel({ invoice }: { invoice: Invoice }): ReactElement | null {
  const path = useCompanyPath()('brokerage-bills')
  const mayBeOne = invoice.kind === 'purchase' && invoice.lines.every(({ isService }) => isService)
  const bill = useGet<Page<BrokerageBill>>(mayBeOne ? path : null, { invoiceId: invoice.id }).data
    ?.rows[0]
  if (!bill) return null
  return (
    <Row
      icon="ribbon-outline"
      title={t('Commission settled by this bill')}
      onPress={() => router.push(`/brokerage-bills/${bill.id}`)}
    />
  )
}

export const commissionArea: Area = {
  collections: { brokerageBill: 'brokerage-bills', commissionTerms: 'commission-terms' },
  partyPanels: [BrokerPanel],
  invoicePanels: [SettlementPanel],
  links: [
    {
      on: ['browse', 'more'],
      title: label('Commission'),
      icon: 'ribbon-outline',
      href: '/brokers',
      right: 'canViewReports',
      brokers: true,
    },
  ],
}
