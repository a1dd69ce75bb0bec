import { today, yearStart } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import type { Report } from '@textile/core/report'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import { Tiles } from '@/components/data/tiles'
import { Section } from '@/components/layout/section'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { t } from '@/lib/i18n'

const LARGEST = 5

function BrokerFigures({ companyId }: { companyId: string }): ReactElement {
  const dues = useGet<Report>('/reports/outstanding', {
    companyId,
    sort: '-outstanding',
    limit: LARGEST,
  })
  const earned = useGet<Report>('/reports/commission', {
    companyId,
    from: yearStart(today()),
    limit: 1,
  }).data
  const pending = useGet<Report>('/reports/pending-orders', { companyId, limit: 1 }).data
  const figure = (report: Report | undefined, key: string): string =>
    report ? formatRupees(report.totals[key] ?? 0) : '–'
  return (
    <Loaded query={dues}>
      {(report) => (
        <>
          <Tiles
            tiles={[
              {
                title: t('Dues'),
                figure: figure(report, 'outstanding'),
                hint: t('From your parties'),
                icon: 'download-outline',
                tone: 'warning',
                href: '/reports/outstanding',
              },
              {
                title: t('Commission'),
                figure: figure(earned, 'commission'),
                hint: t('This financial year'),
                icon: 'cash-outline',
                tone: 'success',
                href: '/reports/commission',
              },
              {
                title: t('Pending orders'),
                figure: figure(pending, 'value'),
                hint: t('Still to be billed'),
                icon: 'clipboard-outline',
                tone: 'info',
                href: '/reports/pending-orders',
              },
            ]}
          />
          <Row
            icon="stats-chart-outline"
            title={t('Agency report')}
            subtitle={t('Orders, sales, collections and dues')}
            onPress={() => router.push('/reports/agency-by-broker')}
          />
          <Section icon="people-outline" title={t('Largest dues')}>
            {report.rows.map((row) => (
              <Row
                key={String(row.partyId)}
                title={String(row.party)}
                figure={formatRupees(String(row.outstanding))}
                onPress={() =>
                  router.push(`/reports/outstanding-bills?partyId=${String(row.partyId)}`)
                }
              />
            ))}
            {!report.rows.length && <EmptyBox message={t('None of your parties owes anything.')} />}
          </Section>
        </>
      )}
    </Loaded>
  )
}

/** A broker's Home: only the business that they brought. */
export function BrokerHome(): ReactElement | null {
  const { id, membership } = useCompany()
  if (membership.role !== 'broker') return null
  if (!membership.canViewReports)
    return <Notice message={t('Ask the owner for View reports to see your dues and commission.')} />
  return <BrokerFigures companyId={id} />
}
