import type { ReactElement } from 'react'
import { useCompany } from '@/lib/company'
import { useAll, useCompanyPath, useGet, useList } from '@/lib/data'

function FormsAndTabs(): null {
  useAll('parties')
  useAll('items')
  useAll('accounts')
  useGet(useCompanyPath()('statutory-figures'), { limit: 1000 })
  useList('invoices', { kind: 'sale' })
  useList('invoices', { kind: 'purchase' })
  return null
}

/** Fetches what the forms and the tabs need, so that they work offline before their first visit. */
export function KeepForOffline(): ReactElement | null {
  return useCompany().membership.role === 'broker' ? null : <FormsAndTabs />
}
