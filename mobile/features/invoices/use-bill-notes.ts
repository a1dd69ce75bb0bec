import type { Fields } from '@textile/client/entry'
import { listWithPending } from '@textile/client/pending'
import type { Page } from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { useMemo } from 'react'
import { useGet, useQueued } from '@/lib/data'

/** A bill's notes, oldest first, with those that wait on this phone. Undefined until they have been asked for. */
export function useBillNotes(billId: string | null | undefined): Invoice[] | undefined {
  const { data, isFetched } = useGet<Page<Fields>>(billId ? `/invoices/${billId}/notes` : null)
  const queued = useQueued('invoices')
  return useMemo(() => {
    if (!billId || !isFetched) return undefined
    const notes: unknown[] = listWithPending(data?.rows ?? [], queued, { againstId: billId })
    return [...(notes as Invoice[])].reverse()
  }, [billId, isFetched, data, queued])
}
