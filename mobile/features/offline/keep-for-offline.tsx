import { useEffect, type ReactElement } from 'react'
import { useCompany } from '@/lib/company'
import { keepFirstPage, useAll, useCompanyPath, useGet, useList, type Query } from '@/lib/data'
import { usePendingLots } from '../job-work/job-data'

const OTHER_LISTS: [collection: string, query?: Query][] = [
  ['orders', { kind: 'sale' }],
  ['orders', { kind: 'purchase' }],
  ['vouchers'],
  ['stock-entries'],
  ['job-issues', { ownGoods: 'true' }],
  ['job-issues', { ownGoods: 'false' }],
  ['job-receipts', { ownGoods: 'true' }],
  ['job-receipts', { ownGoods: 'false' }],
]

function FormsAndLists(): null {
  useAll('parties')
  useAll('items')
  useAll('accounts')
  useGet(useCompanyPath()('statutory-figures'), { limit: 1000 })
  useList('invoices', { kind: 'sale' })
  useList('invoices', { kind: 'purchase' })
  usePendingLots(true)
  usePendingLots(false)
  const { id } = useCompany()
  useEffect(() => {
    for (const [collection, query] of OTHER_LISTS)
      keepFirstPage(`/companies/${id}/${collection}`, query)
  }, [id])
  return null
}

/** Fetches what the forms and the main lists need, so that they work offline before their first visit. */
export function KeepForOffline(): ReactElement | null {
  return useCompany().membership.role === 'broker' ? null : <FormsAndLists />
}
