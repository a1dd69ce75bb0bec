import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import {
  MODE_NAMES,
  VOUCHER_KIND_NAMES,
  VOUCHER_KINDS,
  type VoucherKind,
  type VoucherSummary,
} from '@textile/core/voucher'
import type { ReactElement } from 'react'
import { Shortcuts } from '@/components/data/shortcuts'
import {
  badgesCell,
  dateColumn,
  figureColumn,
  numberColumn,
  titleCell,
} from '@/components/data/table'
import { ListScreen } from '@/components/layout/list-screen'
import type { BadgeProps } from '@/components/ui/badge'
import type { IconName } from '@/components/ui/icon'
import { useCan } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'

const ICONS: Record<VoucherKind, IconName> = {
  receipt: 'arrow-down-circle-outline',
  payment: 'arrow-up-circle-outline',
  journal: 'book-outline',
  contra: 'swap-horizontal-outline',
}

export function voucherBadges({
  status,
  number,
  bouncedOn,
  onAccount,
  refund,
}: VoucherSummary): BadgeProps[] {
  if (status === 'cancelled') return [{ label: t('Cancelled'), tone: 'danger' }]
  if (!number) return [{ label: t('Number pending'), tone: 'warning' }]
  if (bouncedOn)
    return [{ label: t('Bounced on {{day}}', { day: formatDay(bouncedOn) }), tone: 'danger' }]
  if (refund) return [{ label: t('Refund') }]
  return exact(onAccount).gt(0)
    ? [{ label: t('{{amount}} on account', { amount: formatRupees(onAccount) }), tone: 'info' }]
    : []
}

export function VoucherListScreen(): ReactElement {
  const shortcuts = VOUCHER_KINDS.map((kind) => ({
    title: t(VOUCHER_KIND_NAMES[kind]),
    icon: ICONS[kind],
    href: `/vouchers/new?kind=${kind}`,
  }))
  return (
    <ListScreen<VoucherSummary>
      title={t('Vouchers')}
      collection="vouchers"
      searchHint={t('Search party, number or cheque')}
      empty={t('No vouchers yet. Record the money that comes in and goes out.')}
      add={{ label: t('New receipt'), href: '/vouchers/new?kind=receipt' }}
      above={useCan('canAdd') && <Shortcuts shortcuts={shortcuts} />}
      filters={[
        { value: 'all', label: t('All'), query: {} },
        { value: 'receipt', label: t('Receipts'), query: { kind: 'receipt' } },
        { value: 'payment', label: t('Payments'), query: { kind: 'payment' } },
        { value: 'journal', label: t('Journals'), query: { kind: 'journal' } },
        { value: 'contra', label: t('Contra entries'), query: { kind: 'contra' } },
      ]}
      row={(voucher) => ({
        title: voucher.name ?? voucher.narration ?? t(VOUCHER_KIND_NAMES[voucher.kind]),
        name: voucher.number,
        subtitle: dotted(voucher.number, formatDay(voucher.date)),
        figure: formatRupees(voucher.amount),
        figureNote: dotted(
          t(VOUCHER_KIND_NAMES[voucher.kind]),
          voucher.mode && t(MODE_NAMES[voucher.mode]),
        ),
        badges: voucherBadges(voucher),
        editable: voucher.status === 'posted' && !voucher.bouncedOn,
        removal: voucher.status === 'posted' && 'cancel',
      })}
      columns={[
        dateColumn(),
        numberColumn(),
        { title: t('Particulars'), share: 4, cell: titleCell },
        { title: t('Type'), share: 3, cell: (_voucher, { figureNote }) => figureNote },
        { title: t('Status'), share: 4.5, cell: badgesCell },
        figureColumn(t('Amount')),
      ]}
    />
  )
}
