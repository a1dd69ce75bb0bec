import { formatDay } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import { formatRupees } from '@textile/core/money'
import { invoiceHtml } from '@textile/core/print/invoice-html'
import type { ReactElement } from 'react'
import { PrintActions } from '@/components/document/print-actions'
import { useCompany } from '@/lib/company'
import { useGet, useParties } from '@/lib/data'
import { dotted } from '@/lib/i18n'

export function InvoicePrint({ invoice }: { invoice: Invoice }): ReactElement {
  const company = useCompany()
  const brokerName = useParties().data?.find(({ id }) => id === invoice.brokerId)?.name
  const orderNumber = useGet<{ number: string }>(invoice.orderId && `/orders/${invoice.orderId}`)
    .data?.number
  return (
    <PrintActions
      fileName={`${invoice.number ?? 'Draft'} ${invoice.party.name}`}
      partyId={invoice.partyId}
      detail={dotted(formatDay(invoice.date), formatRupees(invoice.total))}
      copies={
        invoice.kind === 'sale' &&
        invoice.type === 'invoice' &&
        invoice.number !== null &&
        (() => invoiceHtml(invoice, company, { brokerName, orderNumber, allCopies: true }))
      }
      html={() => invoiceHtml(invoice, company, { brokerName, orderNumber })}
    />
  )
}
