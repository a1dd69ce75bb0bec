import type { UseQueryResult } from '@tanstack/react-query'
import { formatRupees } from '@textile/core/money'
import type { BrokerStanding } from '@textile/core/print/broker-statement-html'
import type { ReactElement } from 'react'
import { FigureStrip } from '@/components/data/facts'
import { useCompany } from '@/lib/company'
import { useGet, type Query } from '@/lib/data'
import { t } from '@/lib/i18n'

export interface ReportPage<Row, Totals> {
  rows: Row[]
  totals: Totals
  next: string | null
}

/** A report's first page for the open company. It waits if the user may not view reports. */
export function useFigures<Row, Totals>(
  type: string,
  query: Query,
): UseQueryResult<ReportPage<Row, Totals>> {
  const { id: companyId, membership } = useCompany()
  return useGet(membership.canViewReports ? `/reports/${type}` : null, { companyId, ...query })
}

export function useStandings(
  query: Query,
): UseQueryResult<ReportPage<BrokerStanding & { brokerId: string }, BrokerStanding>> {
  return useFigures('commission-payable', query)
}

export function StandingStrip({ standing }: { standing: BrokerStanding }): ReactElement {
  return (
    <FigureStrip
      figures={[
        { label: t('Not yet settled'), value: formatRupees(standing.unsettled) },
        { label: t('Payable'), value: formatRupees(standing.payable) },
      ]}
    />
  )
}
