import { today } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import { usualSide, type Party, type Side } from '@textile/core/party'
import { SIDE_NAMES, SIDES, type OpenItem } from '@textile/core/settlement'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Fact, TotalsPanel } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { Section } from '@/components/layout/section'
import type { BadgeProps } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { useCan, useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { ageOf } from './bill-picker'
import { LedgerPanel } from './ledger-panel'
import { allocateHref, billName, newVoucherHref, useOpenItems } from './money-data'
import { StatementPanel } from './statement-panel'

const SHOWN_AT_FIRST = 5
const SHOWN_EACH_TIME = 50

function badgesOf({ kind, dueDate }: OpenItem): BadgeProps[] {
  if (kind === 'credit') return [{ label: t('On account'), tone: 'info' }]
  return dueDate < today() ? [{ label: t('Overdue'), tone: 'danger' }] : []
}

function SideDues({ side, dues }: { side: Side; dues: OpenItem[] }): ReactElement {
  const [shown, setShown] = useState(SHOWN_AT_FIRST)
  const [canAdd, isBroker] = [useCan('canAdd'), useCompany().membership.role === 'broker']
  const bills = dues.filter((due) => due.kind === 'bill')
  const credits = dues.filter((due) => due.kind === 'credit')
  const [owed, onAccount] = [
    sum(bills.map((due) => due.balance)),
    sum(credits.map((due) => due.balance)),
  ]

  function hrefOf(due: OpenItem): string | null {
    if (due.kind === 'credit' && bills.length && canAdd) return allocateHref(due)
    if (isBroker && due.source !== 'invoice') return null
    return due.source === 'party'
      ? `/opening-bills?partyId=${due.partyId}`
      : `/open/${due.source}/${due.sourceId}`
  }
  return (
    <>
      <TotalsPanel label={t(SIDE_NAMES[side])} total={formatRupees(owed.minus(onAccount))}>
        {credits.length > 0 && (
          <>
            <Fact label={t('Open bills')} value={formatRupees(owed)} />
            <Fact label={t('Less on account')} value={formatRupees(onAccount)} />
          </>
        )}
      </TotalsPanel>
      {[...credits, ...bills].slice(0, shown).map((due) => {
        const href = hrefOf(due)
        return (
          <Row
            key={due.id}
            title={billName(due.reference)}
            subtitle={ageOf(due.date)}
            figure={formatRupees(due.balance)}
            figureNote={
              due.balance === due.amount
                ? undefined
                : t('of {{amount}}', { amount: formatRupees(due.amount) })
            }
            badges={badgesOf(due)}
            onPress={href ? () => router.push(href) : undefined}
          />
        )
      })}
      {dues.length > shown && (
        <Button
          look="link"
          label={t('Show more bills')}
          onPress={() => setShown(shown + SHOWN_EACH_TIME)}
        />
      )}
    </>
  )
}

function Outstanding({ party }: { party: Party }): ReactElement {
  const open = useOpenItems(party.id)
  const isBroker = useCompany().membership.role === 'broker'
  const mayEnter = useCan('canAdd') && !isBroker
  const split = !isBroker && !exact(party.openingBalance).isZero() && (
    <Button
      look="link"
      label={t('Opening bills')}
      onPress={() => router.push(`/opening-bills?partyId=${party.id}`)}
    />
  )
  return (
    <Section icon="wallet-outline" title={t('Outstanding')} action={split}>
      <Loaded query={open}>
        {({ rows }) =>
          SIDES.map((side) => {
            const dues = rows.filter((due) => due.side === side)
            return (
              (dues.length > 0 || side === usualSide(party.type)) && (
                <SideDues key={side} side={side} dues={dues} />
              )
            )
          })
        }
      </Loaded>
      {mayEnter && (
        <ButtonRow>
          <Button
            grow
            look="outlined"
            icon="arrow-down-circle-outline"
            label={t('Receipt')}
            onPress={() => router.push(newVoucherHref('receipt', party.id))}
          />
          <Button
            grow
            look="outlined"
            icon="arrow-up-circle-outline"
            label={t('Payment')}
            onPress={() => router.push(newVoucherHref('payment', party.id))}
          />
        </ButtonRow>
      )}
    </Section>
  )
}

export function PartyMoneyPanel({ party }: { party: Party }): ReactElement {
  return (
    <>
      <Outstanding party={party} />
      <StatementPanel party={party} />
      <LedgerPanel of={{ partyId: party.id }} />
    </>
  )
}
