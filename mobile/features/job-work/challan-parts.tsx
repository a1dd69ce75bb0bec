import { daysBetween, formatDay, today } from '@textile/core/dates'
import { nearingLimitSince, returnBy } from '@textile/core/job-outcome'
import { STAGE_NAMES, type Challan, type LineOutcome, type LotView } from '@textile/core/job-work'
import { exact, formatQty, formatRupees } from '@textile/core/money'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { Card, Fact } from '@/components/data/facts'
import type { RowProps } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import type { BadgeProps } from '@/components/ui/badge'
import { Notice } from '@/components/ui/notice'
import { dotted, t } from '@/lib/i18n'

/** `side=customers` in the address shows the process house's side. */
export const useOwnGoods = (): boolean =>
  useLocalSearchParams<{ side?: string }>().side !== 'customers'
export const sideOf = (ownGoods: boolean): string => (ownGoods ? 'side=own' : 'side=customers')

export const measured = (qty: string, unit: string | null): string =>
  `${formatQty(qty)} ${unit ?? ''}`
export const ifAny = (qty: string, unit: string | null): string | false =>
  exact(qty).gt(0) && measured(qty, unit)

export const issueTitle = (ownGoods: boolean): string =>
  ownGoods ? t('Send for job work') : t('Inward of goods')
export const receiptTitle = (ownGoods: boolean): string =>
  ownGoods ? t('Receive from mill') : t('Dispatch to customer')
export const billTitle = (ownGoods: boolean): string =>
  ownGoods ? t("Mill's bill") : t('Service invoice')
export const partyTitle = (ownGoods: boolean): string => (ownGoods ? t('Mill') : t('Customer'))

export function lotBadges(lot: LotView): BadgeProps[] {
  if (lot.status === 'cancelled') return [{ label: t('Cancelled'), tone: 'danger' }]
  if (exact(lot.pendingQty).isZero()) return [{ label: t('Finished'), tone: 'success' }]
  const badges: BadgeProps[] = [
    { label: t('{{days}} days', { days: Math.max(daysBetween(lot.date, today()), 0) }) },
  ]
  if (!lot.ownGoods)
    badges.push({
      label: t(STAGE_NAMES[lot.stage]),
      tone: lot.stage === 'ready' ? 'success' : 'info',
    })
  else if (lot.firstDate <= nearingLimitSince(today()))
    badges.push({
      label: t('Return by {{day}}', { day: formatDay(returnBy(lot.firstDate)) }),
      tone: 'warning',
    })
  return badges
}

export function lotRow(lot: LotView): RowProps {
  return {
    title: dotted(lot.itemName, lot.design, lot.shade),
    subtitle: dotted(lot.number, lot.millLotNo, lot.process, lot.partyName),
    figure: measured(lot.pendingQty, lot.unit),
    figureNote: t('of {{qty}}', { qty: formatQty(lot.qty) }),
    badges: lotBadges(lot),
    onPress: () => router.push(`/job-lots/${lot.id}`),
  }
}

/** Cloth seldom grows by more, so a larger figure is likely a slip of the finger. */
const LIKELY_ELONGATION_PCT = 10

/** Shrinkage against the allowance, and the charges. */
export function Outcome({
  lot,
  outcome,
}: {
  lot: LotView
  outcome: LineOutcome
}): ReactElement | null {
  const { clearedQty, outputQty, shrinkageQty, shrinkagePct, excessQty, charges } = outcome
  if (exact(clearedQty).isZero() || exact(outputQty).isZero()) return null
  const values = {
    qty: measured(exact(shrinkageQty).abs().toFixed(), lot.unit),
    pct: formatQty(exact(shrinkagePct).abs()),
  }
  const change = exact(shrinkageQty).lt(0)
    ? t('Elongation {{qty}} ({{pct}}%)', values)
    : t('Shrinkage {{qty}} ({{pct}}%)', values)
  const isOver = exact(excessQty).gt(0)
  const isSuspect = exact(shrinkagePct).lt(-LIKELY_ELONGATION_PCT)
  return (
    <Notice
      tone={isOver || isSuspect ? 'warning' : 'success'}
      message={dotted(
        shrinkageQty === null ? t('Used {{qty}}', { qty: measured(clearedQty, lot.unit) }) : change,
        shrinkageQty !== null &&
          lot.allowedShrinkagePct &&
          t('{{pct}}% allowed', { pct: formatQty(lot.allowedShrinkagePct) }),
        isOver && t('{{qty}} over', { qty: measured(excessQty, lot.unit) }),
        t('Charges {{amount}}', { amount: formatRupees(charges) }),
      )}
    />
  )
}

export function ChallanFacts({
  challan,
  children,
}: {
  challan: Challan
  children?: ReactNode
}): ReactElement {
  return (
    <>
      {challan.status === 'cancelled' && (
        <Notice tone="warning" message={dotted(t('Cancelled'), challan.cancelReason)} />
      )}
      <Section icon="information-circle-outline" title={t('Details')}>
        <Card>
          <Fact
            label={partyTitle(challan.ownGoods)}
            value={challan.party.name}
            onPress={() => router.push(`/parties/${challan.partyId}`)}
          />
          <Fact label={t('Date')} value={formatDay(challan.date)} />
          <Fact
            label={t('Their challan no.')}
            value={challan.challanNo !== challan.number && challan.challanNo}
          />
          {children}
          <Fact
            label={t('Transport')}
            value={dotted(challan.vehicleNo, challan.transporter, challan.lrNo)}
          />
          <Fact label={t('Remarks')} value={challan.remarks} />
        </Card>
      </Section>
    </>
  )
}
