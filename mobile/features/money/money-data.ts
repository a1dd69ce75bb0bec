import type { UseQueryResult } from '@tanstack/react-query'
import type { Account } from '@textile/core/accounts'
import type { Page } from '@textile/core/fields'
import type { OpenItem } from '@textile/core/settlement'
import { useAll, useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'

export function useOpenItems(partyId: string | null): UseQueryResult<Page<OpenItem>> {
  const path = useCompanyPath()('open-items')
  return useGet(partyId ? path : null, { partyId })
}

export const useAccounts = (): Account[] => useAll<Account>('accounts').data ?? []

/** The standard accounts' names are ours, so they are translated. */
export const accountName = ({ key, name }: Account): string => (key ? t(name) : name)

export function newVoucherHref(
  kind: 'receipt' | 'payment',
  partyId: string,
  billIds: string[] = [],
): string {
  return `/vouchers/new?kind=${kind}&partyId=${partyId}&billIds=${billIds.join(',')}`
}

export const allocateHref = ({ id, partyId }: Pick<OpenItem, 'id' | 'partyId'>): string =>
  `/allocate?partyId=${partyId}&creditId=${id}`

/** Every reference is a number, but for this one. */
export const billName = (reference: string): string =>
  reference === 'Opening balance' ? t('Opening balance') : reference
