import { daysBetween, formatDay, today } from '@textile/core/dates'
import { invoiceTitle, type InvoiceSummary } from '@textile/core/invoice'
import { exact, formatRupees } from '@textile/core/money'
import type { RowProps } from '@/components/data/row'
import type { BadgeProps } from '@/components/ui/badge'
import { dotted, t } from '@/lib/i18n'

type Standing = Omit<InvoiceSummary, 'partyName'>

function settlementBadge({ type, total, balanceDue, dueDate }: Standing): BadgeProps {
  const amount = formatRupees(balanceDue)
  const isOpen = exact(balanceDue).gt(0)
  if (type === 'creditNote')
    return isOpen
      ? { label: t('{{amount}} on account', { amount }), tone: 'info' }
      : { label: t('Set against the bill'), tone: 'success' }
  if (!isOpen) return { label: t('Paid'), tone: 'success' }
  const days = daysBetween(dueDate, today())
  if (days > 0)
    return {
      label:
        days === 1
          ? t('{{amount}} overdue by a day', { amount })
          : t('{{amount}} overdue by {{days}} days', { amount, days }),
      tone: 'danger',
    }
  return {
    label: exact(balanceDue).eq(total) ? t('Unpaid') : t('{{amount}} left', { amount }),
    tone: 'warning',
  }
}

export function invoiceBadges(invoice: Standing): BadgeProps[] {
  if (invoice.status === 'draft') return [{ label: t('Draft') }]
  if (invoice.status === 'cancelled') return [{ label: t('Cancelled'), tone: 'danger' }]
  if (!invoice.number) return [{ label: t('Number pending'), tone: 'warning' }]
  const badges = [settlementBadge(invoice)]
  if (invoice.irnCancelled) badges.push({ label: t('IRN cancelled'), tone: 'danger' })
  else if (invoice.irn) badges.push({ label: t('IRN'), tone: 'info' })
  if (invoice.ewbNo) badges.push({ label: t('E-way bill'), tone: 'info' })
  if (invoice.outcomeUnknown) badges.push({ label: t('Portal outcome unknown'), tone: 'warning' })
  return badges
}

export function invoiceRow(invoice: InvoiceSummary): RowProps {
  return {
    title: invoice.partyName,
    subtitle: dotted(
      invoice.type !== 'invoice' && t(invoiceTitle(invoice)),
      invoice.number,
      invoice.supplierNo,
      formatDay(invoice.date),
    ),
    figure: formatRupees(invoice.total),
    badges: invoiceBadges(invoice),
  }
}
