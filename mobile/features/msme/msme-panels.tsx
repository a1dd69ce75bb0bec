import { daysBetween, formatDay, today } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { exact, formatRupees } from '@textile/core/money'
import { CATEGORY_NAMES, daysToPay, type MsmeStanding, type MsmeTerms } from '@textile/core/msme'
import type { Party } from '@textile/core/party'
import { ALWAYS } from '@textile/core/statutory'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { useGet, write } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'

function DueBadge({ dueDate, unpaid }: MsmeStanding): ReactElement | null {
  const days = daysBetween(today(), dueDate)
  if (exact(unpaid).isZero()) return null
  if (days < 0) return <Badge tone="danger" label={t('Days late: {{days}}', { days: -days })} />
  return (
    <Badge
      tone={days <= 7 ? 'warning' : 'neutral'}
      label={days ? t('Days left: {{days}}', { days }) : t('Due today')}
    />
  )
}

export function BillStanding({ invoice }: { invoice: Invoice }): ReactElement | null {
  const isBroker = useCompany().membership.role === 'broker'
  const canView = useCan('canViewReports')
  const isOwed =
    invoice.kind === 'purchase' && invoice.status === 'posted' && invoice.number !== null
  const standing = useGet<MsmeStanding | null>(
    isOwed && !isBroker ? `/invoices/${invoice.id}/msme` : null,
  ).data
  if (!isOwed || !standing) return null
  const { dueDate, interest, dailyCost } = standing
  const openWorking = (): void => router.push(`/reports/msme-working?billId=${invoice.id}`)
  return (
    <Section icon="hourglass-outline" title={t('MSME')} action={<DueBadge {...standing} />}>
      <Card>
        <Fact label={t('Due by law')} value={formatDay(dueDate)} />
        <Fact
          label={t('Interest so far')}
          value={exact(interest).gt(0) && formatRupees(interest)}
          onPress={canView ? openWorking : undefined}
        />
        <Fact
          label={t("A day's delay costs")}
          value={exact(dailyCost).gt(0) && formatRupees(dailyCost)}
        />
      </Card>
    </Section>
  )
}

function TermsRow({ terms }: { terms: MsmeTerms }): ReactElement {
  const { from, isMsme, msmeCategory, isTrader, udyamNo } = terms
  const since =
    from === ALWAYS ? t('From the beginning') : t('From {{day}}', { day: formatDay(from) })
  if (!isMsme) return <Row title={t('Not an MSME')} subtitle={since} />
  const days = daysToPay(terms)
  return (
    <Row
      title={dotted(
        msmeCategory ? t(CATEGORY_NAMES[msmeCategory]) : t('MSME'),
        isTrader && t('Trader'),
      )}
      subtitle={dotted(since, udyamNo)}
      badges={[
        days === null
          ? { label: t('No interest by law') }
          : { tone: 'info', label: t('Pay within {{days}} days', { days }) },
        ...(udyamNo ? [] : [{ tone: 'warning' as const, label: t('Udyam number missing') }]),
      ]}
    />
  )
}

function AskStatus({ party }: { party: Party }): ReactElement {
  const { id, name } = party
  const confirmNot = (): Promise<unknown> =>
    write({
      method: 'PUT',
      path: `/parties/${id}`,
      body: { ...party, msmeFrom: today() },
      id,
      collection: 'parties',
      title: dotted(t('Party'), name),
    })
  return (
    <>
      <Text color="muted">
        {t('Is this supplier registered under Udyam? The auditor will ask.')}
      </Text>
      <ButtonRow>
        <Button grow look="outlined" label={t('Not an MSME')} onPress={confirmNot} />
        <Button
          grow
          look="tinted"
          label={t('Enter details')}
          onPress={() => router.push(prefilled(`/parties/${id}/edit`, { isMsme: true }))}
        />
      </ButtonRow>
    </>
  )
}

export function SupplierStatus({ party }: { party: Party }): ReactElement | null {
  const isBroker = useCompany().membership.role === 'broker'
  const [canEdit, canView] = [useCan('canEdit'), useCan('canViewReports')]
  const history = useGet<Page<MsmeTerms>>(isBroker ? null : `/parties/${party.id}/msme`).data?.rows
  const supplies = party.type === 'supplier' || party.type === 'processHouse'
  const isUnknown = !party.isMsme && !party.msmeFrom
  if (!history || (isUnknown && !(supplies && canEdit))) return null
  return (
    <Section icon="hourglass-outline" title={t('MSME status')}>
      {isUnknown ? (
        <AskStatus party={party} />
      ) : (
        history.map((terms) => <TermsRow key={terms.from} terms={terms} />).reverse()
      )}
      {canView && party.isMsme && (
        <Button
          look="link"
          label={t('Bills by due date')}
          onPress={() => router.push(`/reports/msme-due?partyId=${party.id}`)}
        />
      )}
    </Section>
  )
}
