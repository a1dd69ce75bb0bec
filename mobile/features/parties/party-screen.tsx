import { plain } from '@textile/core/money'
import { PARTY_TYPE_NAMES, REGISTRATION_NAMES, type Party } from '@textile/core/party'
import { stateName } from '@textile/core/states'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { useCanEnter } from '@/lib/company'
import { useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { notifyError } from '@/lib/notify'
import { AREAS } from '../areas'

function Details({ party }: { party: Party }): ReactElement {
  const broker = useParties().data?.find(({ id }) => id === party.brokerId)
  return (
    <Section icon="person-outline" title={t('Details')}>
      <Card>
        <Fact label={t('GSTIN')} value={party.gstin} />
        <Fact label={t('Registration')} value={t(REGISTRATION_NAMES[party.registration])} />
        <Fact label={t('State')} value={stateName(party.stateCode)} />
        <Fact
          label={t('Address')}
          value={[party.address, party.city, party.pin].filter(Boolean).join(', ')}
        />
        <Fact
          label={t('Phone')}
          value={party.phone}
          onPress={() =>
            void Linking.openURL(`tel:${party.phone?.replaceAll(' ', '')}`).catch(notifyError)
          }
        />
        <Fact label={t('Credit days')} value={party.creditDays} />
        <Fact
          label={t('Broker')}
          value={broker?.name}
          onPress={() => router.push(`/parties/${party.brokerId}`)}
        />
        <Fact label={t('Commission %')} value={party.commissionPct && plain(party.commissionPct)} />
        <Fact label={t('PAN')} value={party.pan} />
        <Fact label={t('MSME')} value={party.isMsme && (party.udyamNo ?? t('Yes'))} />
      </Card>
    </Section>
  )
}

function PartyDetail({ party }: { party: Party }): ReactElement {
  const kind = party.type === 'customer' ? 'sale' : 'purchase'
  const canBill = useCanEnter('canAdd') && !party.archived && party.type !== 'broker'
  const newBill = (): void =>
    router.push(prefilled(`/invoices/new?kind=${kind}`, { partyId: party.id }))
  return (
    <DetailScreen
      collection="parties"
      record={party}
      editable
      removal={!party.archived && 'delete'}
      title={party.name}
      aside={<Details party={party} />}
      footer={
        canBill && (
          <Button
            icon="add"
            label={kind === 'sale' ? t('New Invoice') : t('New Purchase')}
            onPress={newBill}
          />
        )
      }
      subtitle={dotted(
        t(PARTY_TYPE_NAMES[party.type]),
        party.city,
        party.archived && t('Archived'),
      )}
    >
      {AREAS.flatMap((area) => area.partyPanels ?? []).map((Panel, index) => (
        <Panel key={index} party={party} />
      ))}
    </DetailScreen>
  )
}

export const PartyScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Party')}>
    {(party) => <PartyDetail party={party} />}
  </WithRecord>
)
