import type { Invoice } from '@textile/core/invoice'
import { needsIrn } from '@textile/core/irn-rules'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { dotted, spoken, t } from '@/lib/i18n'
import { usePortalStatus } from './portal-link'

/** What a sale still needs from the portal before the lorry leaves. */
export function PapersDue({ invoice }: { invoice: Invoice }): ReactElement {
  const company = useCompany()
  const { need, ewayBill } = usePortalStatus(`/invoices/${invoice.id}`).data ?? {}
  return (
    <>
      {!invoice.irn && needsIrn(company, invoice) && (
        <Notice tone="warning" message={t('Not valid without an IRN')} />
      )}
      {need?.needed && !ewayBill && (
        <Notice
          tone="warning"
          icon="car-outline"
          message={dotted(t('E-way bill'), spoken(need.why))}
        />
      )}
    </>
  )
}
