import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { MyCompany } from '@textile/core/company'
import type { Page } from '@textile/core/fields'
import type { Report, ReportListing, ReportView } from '@textile/core/report'
import { useCompanies, useGet } from '@/lib/data'
import { api } from '@/lib/session'
import type { Params } from './report-params'

const PAGE_ROWS = 200

export const useListings = (): UseQueryResult<Page<ReportListing>> => useGet('/reports')
export const useViews = (): ReportView[] =>
  useGet<Page<ReportView>>('/report-views').data?.rows ?? []

export function useReportingCompanies(): MyCompany[] {
  return useCompanies().data?.rows.filter(({ membership }) => membership.canViewReports) ?? []
}

export const mayRun = (listing: ReportListing, { membership, agencyBook }: MyCompany): boolean =>
  (listing.brokers || !membership.brokerPartyId) && (agencyBook || !listing.agencyBook)

export function useReport(type: string, query: Params): UseInfiniteQueryResult<Report[]> {
  const path = `/reports/${type}`
  return useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) =>
      api<Report>({
        method: 'GET',
        path,
        query: { ...query, limit: PAGE_ROWS, cursor: pageParam },
      }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages,
  })
}
