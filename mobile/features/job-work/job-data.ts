import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { LotView } from '@textile/core/job-work'
import { useList } from '@/lib/data'

/** What a receipt can clear. With no connection, a party's lots are picked out of every party's. */
export function usePendingLots(
  ownGoods: boolean,
  partyId?: string,
): UseInfiniteQueryResult<LotView[]> {
  return useList('job-lots', { ownGoods: String(ownGoods), partyId, limit: 200 })
}
