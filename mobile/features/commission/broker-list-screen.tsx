import { formatRupees, plain, sum } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { figureColumn, titleCell } from '@/components/data/table'
import { ListScreen } from '@/components/layout/list-screen'
import { useCompany } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { StandingStrip, useStandings } from './broker-standing'

export function BrokerListScreen(): ReactElement {
  const { brokerPartyId } = useCompany().membership
  const standings = useStandings({ limit: 1000 }).data
  if (brokerPartyId) return <Redirect href={`/brokers/${brokerPartyId}`} />
  return (
    <ListScreen<Party>
      title={t('Brokers')}
      collection="parties"
      query={{ type: 'broker' }}
      searchHint={t('Search brokers')}
      empty={t('No brokers yet. Add one, then choose the broker on a party or a bill.')}
      add={{ label: t('Add broker'), href: prefilled('/parties/new', { type: 'broker' }) }}
      above={standings && <StandingStrip standing={standings.totals} />}
      row={({ id, name, city, commissionPct }) => {
        const standing = standings?.rows.find(({ brokerId }) => brokerId === id)
        return {
          title: name,
          subtitle: dotted(city, commissionPct && `${plain(commissionPct)}%`),
          figure: standing && formatRupees(sum([standing.payable, standing.unsettled])),
          figureNote: standing && t('Due in all'),
          onPress: () => router.push(`/brokers/${id}`),
        }
      }}
      columns={[
        { title: t('Broker'), share: 4, cell: titleCell },
        { title: t('City'), share: 3, cell: ({ city }) => city },
        {
          title: t('Commission %'),
          share: 2,
          cell: ({ commissionPct }) => commissionPct && plain(commissionPct),
        },
        figureColumn(t('Due in all')),
      ]}
    />
  )
}
