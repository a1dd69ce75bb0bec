import type { AgencyBill, AgencyPayment, PairNames } from '@textile/core/agency'
import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Shortcuts, type Shortcut } from '@/components/data/shortcuts'
import {
  badgesCell,
  dateColumn,
  figureColumn,
  numberColumn,
  type Column,
} from '@/components/data/table'
import { ListScreen } from '@/components/layout/list-screen'
import { useCompany } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'
import { pairInWords } from './pair-fields'

function useShortcuts(): Shortcut[] {
  const { canAdd, canViewReports } = useCompany().membership
  const shortcuts: Shortcut[] = [
    { title: t('Payments'), icon: 'cash-outline', href: '/agency-payments' },
  ]
  if (canViewReports)
    shortcuts.push(
      { title: t('Outstanding'), icon: 'hourglass-outline', href: '/reports/agency-outstanding' },
      { title: t('Ledger'), icon: 'book-outline', href: '/reports/agency-ledger' },
    )
  if (canViewReports && canAdd)
    shortcuts.push({
      title: t('Bill commission'),
      icon: 'ribbon-outline',
      href: '/agency-invoices/new',
    })
  return shortcuts
}

const pairColumns = (): Column<PairNames>[] => [
  { title: t('Supplier'), share: 4, cell: ({ supplierName }) => supplierName },
  { title: t('Buyer'), share: 4, cell: ({ buyerName }) => buyerName },
]

export function AgencyBookScreen(): ReactElement {
  return (
    <ListScreen<AgencyBill>
      title={t('Agency book')}
      collection="agency-bills"
      searchHint={t('Search party, bill or LR')}
      empty={t("No bills yet. Enter a copy of a supplier's bill to a buyer.")}
      add={{ label: t('Add bill'), href: '/agency-bills/new' }}
      above={<Shortcuts shortcuts={useShortcuts()} />}
      filters={[
        { value: 'all', label: t('All'), query: {} },
        { value: 'unpaid', label: t('Unpaid'), query: { show: 'unpaid' } },
      ]}
      row={(bill) => ({
        title: pairInWords(bill),
        name: bill.number,
        subtitle: dotted(bill.number, formatDay(bill.date)),
        figure: formatRupees(bill.total),
        figureNote: exact(bill.balanceDue).isZero()
          ? t('Paid')
          : t('{{amount}} due', { amount: formatRupees(bill.balanceDue) }),
        badges: bill.lrNo ? [] : [{ label: t('No LR'), tone: 'warning' }],
        editable: true,
        removal: 'delete',
      })}
      columns={[
        dateColumn(),
        { ...numberColumn(), least: 72 },
        ...pairColumns(),
        {
          title: t('LR'),
          share: 2,
          least: 56,
          cell: (bill, row) => bill.lrNo ?? badgesCell(bill, row),
        },
        figureColumn(t('Total')),
        { ...figureColumn(t('Outstanding')), cell: ({ balanceDue }) => formatRupees(balanceDue) },
      ]}
    />
  )
}

export function AgencyPaymentsScreen(): ReactElement {
  return (
    <ListScreen<AgencyPayment>
      title={t('Agency payments')}
      collection="agency-payments"
      searchHint={t('Search party or cheque')}
      empty={t('No payments yet. Enter what a buyer paid a supplier.')}
      add={{ label: t('Add payment'), href: '/agency-payments/new' }}
      row={(payment) => ({
        title: pairInWords(payment),
        subtitle: dotted(formatDay(payment.date), payment.reference),
        figure: formatRupees(payment.paid),
        editable: true,
        removal: 'delete',
      })}
      columns={[
        dateColumn(),
        ...pairColumns(),
        { title: t('Cheque or UTR'), share: 3, cell: ({ reference }) => reference },
        figureColumn(t('Paid')),
      ]}
    />
  )
}
