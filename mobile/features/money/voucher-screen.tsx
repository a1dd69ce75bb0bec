import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import { voucherHtml } from '@textile/core/print/voucher-html'
import { settledBy } from '@textile/core/settlement'
import { MODE_NAMES, VOUCHER_KIND_NAMES, type Voucher } from '@textile/core/voucher'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact, TotalsPanel } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { PrintActions } from '@/components/document/print-actions'
import { DetailScreen } from '@/components/layout/detail-screen'
import { Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Badges } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useCan, useCompany } from '@/lib/company'
import { useParties } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { BounceButton, UndoBounceButton } from './bounce-sheet'
import { allocateHref, billName } from './money-data'
import { describeDeductions, SettlementRows } from './settlement-rows'
import { voucherBadges } from './voucher-list-screen'

function Lines({ voucher }: { voucher: Voucher }): ReactElement {
  return (
    <Section icon="list-outline" title={t('Lines')}>
      {voucher.lines.map(({ name, partyId, accountId, debit, credit }, index) => (
        <Row
          key={index}
          title={partyId ? name : t(name)}
          figure={formatRupees(exact(debit).plus(credit))}
          figureNote={exact(debit).isZero() ? t('Credit') : t('Debit')}
          onPress={() => router.push(partyId ? `/parties/${partyId}` : `/accounts/${accountId}`)}
        />
      ))}
    </Section>
  )
}

function Bills({ voucher }: { voucher: Voucher }): ReactElement | null {
  const { id, partyId, allocations, bouncedOn, number } = voucher
  const mayAllocate =
    useCan('canAdd') && number && partyId && !voucher.refund && exact(voucher.onAccount).gt(0)
  const hasBounced = bouncedOn && partyId && number && voucher.status === 'posted'
  if (!allocations.length && !mayAllocate && !hasBounced) return null
  return (
    <Section icon="documents-outline" title={t('Against bills')}>
      {hasBounced ? (
        <SettlementRows sourceId={id} />
      ) : (
        allocations.map((made) => (
          <Row
            key={`${made.invoiceId} ${made.allocatedOn}`}
            title={billName(made.reference)}
            subtitle={dotted(formatDay(made.billDate), describeDeductions(made))}
            figure={formatRupees(settledBy(made))}
            onPress={
              made.source ? () => router.push(`/open/${made.source}/${made.sourceId}`) : undefined
            }
          />
        ))
      )}
      {mayAllocate && (
        <Button
          look="tinted"
          label={t('Set against bills')}
          onPress={() => router.push(allocateHref({ id, partyId }))}
        />
      )}
    </Section>
  )
}

function VoucherDetail({ voucher }: { voucher: Voucher }): ReactElement {
  const { kind, number, mode, partyId, status } = voucher
  const company = useCompany()
  const party = useParties().data?.find(({ id }) => id === partyId) ?? null
  const stands = status === 'posted' && !voucher.bouncedOn
  const mayBounce =
    useCan('canEdit') && stands && number && mode && mode !== 'cash' && exact(voucher.amount).gt(0)
  const mayUndoBounce = useCan('canEdit') && status === 'posted' && Boolean(voucher.bouncedOn)
  const isReceipt = kind === 'receipt'
  return (
    <DetailScreen
      collection="vouchers"
      record={voucher}
      another={`/vouchers/new?kind=${kind}`}
      title={number ?? t(VOUCHER_KIND_NAMES[kind])}
      subtitle={formatDay(voucher.date)}
      editable={stands}
      removal={status === 'posted' && 'cancel'}
      footer={
        number && (
          <PrintActions
            partyId={voucher.partyId}
            fileName={number}
            html={() => voucherHtml(voucher, company, party)}
          />
        )
      }
    >
      <Stacked>
        {voucher.notices.map((notice, index) => (
          <Notice key={index} tone="warning" message={spoken(notice)} />
        ))}
        <TotalsPanel label={t(VOUCHER_KIND_NAMES[kind])} total={formatRupees(voucher.amount)} />
        <Badges badges={voucherBadges(voucher)} />
        {(mode ?? voucher.narration ?? voucher.cancelReason) && (
          <Card>
            <Fact
              label={isReceipt ? t('Received from') : t('Paid to')}
              value={voucher.name}
              onPress={() =>
                router.push(partyId ? `/parties/${partyId}` : `/accounts/${voucher.forAccountId}`)
              }
            />
            <Fact
              label={t('Mode')}
              value={mode && dotted(t(MODE_NAMES[mode]), voucher.instrumentNo)}
            />
            <Fact
              label={isReceipt ? t('Into') : t('Out of')}
              value={voucher.accountName && t(voucher.accountName)}
            />
            <Fact label={t('Narration')} value={voucher.narration} />
            <Fact label={t('Cancelled')} value={voucher.cancelReason} />
          </Card>
        )}
      </Stacked>
      {voucher.lines.length > 0 && <Lines voucher={voucher} />}
      <Bills voucher={voucher} />
      {mayBounce && <BounceButton voucher={voucher} />}
      {mayUndoBounce && <UndoBounceButton voucher={voucher} />}
    </DetailScreen>
  )
}

export const VoucherScreen = (): ReactElement => (
  <WithRecord<Voucher> collection="vouchers" title={t('Voucher')}>
    {(voucher) => <VoucherDetail voucher={voucher} />}
  </WithRecord>
)
