import {
  BASIS_NAMES,
  rateInWords,
  startInWords,
  type BrokerageBill,
  type TermsSummary,
} from '@textile/core/commission'
import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import type { BrokerStanding } from '@textile/core/print/broker-statement-html'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded, Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button, ButtonRow } from '@/components/ui/button'
import { useCan, useCompany } from '@/lib/company'
import { useList } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { StandingStrip, useFigures, useStandings } from './broker-standing'
import { brokerageBadge } from './brokerage-bill-screen'

interface OfBroker {
  brokerId: string
}

const unlessZero = (amount: string): string | false =>
  !exact(amount).isZero() && formatRupees(amount)

function Account({ brokerId, standing }: OfBroker & { standing: BrokerStanding }): ReactElement {
  const toEarn = useFigures<never, { commission: string }>('commission-to-earn', {
    brokerId,
    limit: 1,
  }).data
  const { fyStart } = useCompany()
  const open =
    (type: string, more = '') =>
    () =>
      router.push(`/reports/${type}?brokerId=${brokerId}&from=${fyStart}${more}`)
  return (
    <Card>
      <Fact
        label={t('Earned')}
        value={formatRupees(standing.earned)}
        onPress={open('commission', '&by=bill')}
      />
      <Fact
        label={t('Not yet settled')}
        value={formatRupees(standing.unsettled)}
        onPress={open('commission-unsettled')}
      />
      <Fact
        label={t('Settled')}
        value={formatRupees(standing.settled)}
        onPress={open('commission-settled')}
      />
      <Fact label={t('GST and round off')} value={unlessZero(standing.gst)} />
      <Fact label={t('Less TDS')} value={unlessZero(standing.tds)} onPress={open('tds')} />
      <Fact label={t('Opening balance and other entries')} value={unlessZero(standing.other)} />
      <Fact label={t('Paid')} value={formatRupees(standing.paid)} />
      <Fact strong label={t('Payable')} value={formatRupees(standing.payable)} />
      <Fact
        label={t('To be earned on unpaid bills')}
        value={toEarn && unlessZero(toEarn.totals.commission)}
        onPress={open('commission-to-earn')}
      />
    </Card>
  )
}

function Terms({ brokerId }: OfBroker): ReactElement {
  const terms = useList<TermsSummary>('commission-terms', { brokerId })
  const [canAdd, canEdit] = [useCan('canAdd'), useCan('canEdit')]
  const add = canAdd && (
    <Button
      look="link"
      label={t('Add terms')}
      onPress={() => router.push(prefilled('/commission-terms/new', { brokerId }))}
    />
  )
  return (
    <Section icon="pricetag-outline" title={t('Terms')} action={add}>
      {!terms.data && <Waiting query={terms} />}
      {terms.data?.length === 0 && (
        <EmptyBox message={t('No rate is set, so only bills with their own rate earn.')} />
      )}
      {terms.data?.map((each) => (
        <Row
          key={each.id}
          title={each.partyName ?? t('All parties')}
          subtitle={dotted(
            each.kind === 'sale' ? t('Sales') : t('Purchases'),
            spoken(startInWords(each.from)),
            each.basis && t(BASIS_NAMES[each.basis]),
          )}
          figure={each.rate === null && each.partyId ? t('Usual rate') : spoken(rateInWords(each))}
          onPress={canEdit ? () => router.push(`/commission-terms/${each.id}`) : undefined}
        />
      ))}
    </Section>
  )
}

interface Business {
  partyId: string
  party: string
  outstanding: string
  sales: string
  daysToPay: number | null
}

function Parties({ brokerId }: OfBroker): ReactElement {
  const business = useFigures<Business, never>('agency-by-broker', {
    brokerId,
    by: 'party',
    limit: 8,
  })
  const all = (
    <Button
      look="link"
      label={t('See all')}
      onPress={() => router.push(`/reports/agency-by-broker?by=party&brokerId=${brokerId}`)}
    />
  )
  return (
    <Section icon="people-outline" title={t('Parties introduced')} action={all}>
      <Loaded query={business}>
        {({ rows }) =>
          rows.length ? (
            rows.map(({ partyId, party, outstanding, sales, daysToPay }) => (
              <Row
                key={partyId}
                title={party}
                subtitle={dotted(
                  t('Sales {{amount}}', { amount: formatRupees(sales) }),
                  daysToPay !== null && t('Pays in {{days}} days', { days: daysToPay }),
                )}
                figure={formatRupees(outstanding)}
                figureNote={t('Outstanding')}
                onPress={() => router.push(`/parties/${partyId}`)}
              />
            ))
          ) : (
            <EmptyBox message={t('No order or bill has come through this broker yet.')} />
          )
        }
      </Loaded>
    </Section>
  )
}

function BrokerageBills({ brokerId }: OfBroker): ReactElement | null {
  const bills = useList<BrokerageBill>('brokerage-bills', { brokerId, limit: 5 })
  if (!bills.data?.length) return null
  return (
    <Section icon="receipt-outline" title={t('Brokerage bills')}>
      {bills.data.map((bill) => (
        <Row
          key={bill.id}
          title={bill.number}
          subtitle={formatDay(bill.date)}
          figure={formatRupees(bill.amount)}
          badges={[brokerageBadge(bill)]}
          onPress={() => router.push(`/brokerage-bills/${bill.id}`)}
        />
      ))}
      {bills.hasNextPage && (
        <Button look="link" label={t('Show more')} onPress={() => bills.fetchNextPage()} />
      )}
    </Section>
  )
}

function Broker({ broker: { id, name } }: { broker: Party }): ReactElement {
  const { canAdd, canViewReports, brokerPartyId } = useCompany().membership
  const standings = useStandings({ brokerId: id })
  const settles = canAdd && !brokerPartyId
  return (
    <Screen title={name} subtitle={t('Commission')}>
      {canViewReports && (
        <Loaded query={standings}>
          {({ totals }) => (
            <>
              <StandingStrip standing={totals} />
              <ButtonRow>
                <Button
                  grow
                  look="outlined"
                  label={t('Statement')}
                  onPress={() => router.push(`/brokers/${id}/statement`)}
                />
                {settles && exact(totals.payable).gt(0) && (
                  <Button
                    look="outlined"
                    label={t('Pay')}
                    onPress={() => router.push(`/vouchers/new?kind=payment&partyId=${id}`)}
                  />
                )}
                {settles && (
                  <Button
                    grow
                    label={t('Settle')}
                    onPress={() => router.push(`/brokers/${id}/settle`)}
                  />
                )}
              </ButtonRow>
              <Account brokerId={id} standing={totals} />
            </>
          )}
        </Loaded>
      )}
      {!brokerPartyId && <Terms brokerId={id} />}
      {canViewReports && <Parties brokerId={id} />}
      <BrokerageBills brokerId={id} />
    </Screen>
  )
}

export const BrokerScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Broker')}>
    {(broker) => <Broker broker={broker} />}
  </WithRecord>
)
