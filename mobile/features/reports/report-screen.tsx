import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { today } from '@textile/core/dates'
import { formatQty } from '@textile/core/money'
import type { Report, ReportColumn, ReportListing, ReportRow } from '@textile/core/report'
import { cellText, isFigure, shownColumns, tableLines, totalLine } from '@textile/core/report-table'
import clsx from 'clsx'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native'
import { FigureStrip } from '@/components/data/facts'
import { EmptyBox, Waiting } from '@/components/data/states'
import { COLUMN, Screen } from '@/components/layout/screen'
import { Button, IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useCompany } from '@/lib/company'
import { dotted, spoken, t } from '@/lib/i18n'
import { openCompany } from '@/lib/session'
import { useAction } from '@/lib/use-action'
import { ExportSheet } from './export-sheet'
import { ColumnsSheet, ViewsSheet } from './layout-sheets'
import { ReportChart } from './report-chart'
import {
  FilterBar,
  FiltersSheet,
  periodAsked,
  PeriodSheet,
  RecordPickers,
  type Panel,
  type Settings,
} from './report-filters'
import { isDated, nextSort, presetOf, serverQuery, type Params } from './report-params'
import { ReportTable } from './report-table'
import { useListings, useReport, useReportingCompanies } from './use-report'

/** On a lower screen, such as a phone on its side, the table needs all the room. */
const ROOM_FOR_CHART = 600

/** A row leads into its own company's books, which under "All companies" may not be the open ones. */
async function openRow({ href, companyId }: ReportRow): Promise<void> {
  const [path = '', search] = String(href).split('?')
  const params = new URLSearchParams(search)
  if (!path.startsWith('/reports/')) await openCompany(String(companyId))
  else if (!params.has('companyId')) params.set('companyId', String(companyId))
  router.push([path, String(params)].filter(Boolean).join('?'))
}

const Padded = ({ children }: { children: ReactNode }): ReactElement => (
  <ScrollView>
    <View className={clsx(COLUMN, 'gap-3 px-4 pb-4')}>{children}</View>
  </ScrollView>
)

const Notes = ({ report }: { report: Report }): ReactNode =>
  report.notes.map((note, index) => (
    <Text key={index} size="label" color="muted">
      {spoken(note)}
    </Text>
  ))

interface RowsProps extends Settings {
  result: UseInfiniteQueryResult<Report[]>
  report: Report
  columns: ReportColumn[]
  query: Params
}

function Rows({
  listing,
  params,
  change,
  result,
  report,
  columns,
  query,
}: RowsProps): ReactElement {
  const lines = useMemo(
    () => tableLines(result.data ?? [], query.groupBy ?? null, t),
    [result.data, query.groupBy],
  )
  const total = useMemo(() => totalLine(report, columns, t), [report, columns])
  const [refreshing, run] = useAction()
  const hasRoom = useWindowDimensions().height > ROOM_FOR_CHART
  const figures = (listing.figures ?? []).map((column) => ({
    label: t(column.label),
    value: cellText(column, report.totals[column.key], t),
  }))
  const sort = (column: ReportColumn): void =>
    change({ sort: nextSort(params.sort, column.key, isFigure(column)) })
  return (
    <>
      {(figures.length > 0 || listing.chart) && (
        <View className={clsx(COLUMN, 'gap-2 px-4 pb-3')}>
          {figures.length > 0 && <FigureStrip figures={figures} />}
          {hasRoom && <ReportChart listing={listing} report={report} query={query} />}
        </View>
      )}
      <ReportTable
        columns={columns}
        lines={lines}
        total={total}
        groupBy={query.groupBy}
        sort={params.sort}
        onSort={listing.fixedOrder || !report.rowCount ? undefined : sort}
        onOpen={(row) => void openRow(row)}
        onEnd={() => result.hasNextPage && !result.isFetching && void result.fetchNextPage()}
        refreshing={refreshing}
        onRefresh={() => run(result.refetch)}
        footer={
          <>
            {result.error ? (
              <Waiting query={result} />
            ) : (
              result.hasNextPage && <ActivityIndicator />
            )}
            {report.rowCount > 10 && !result.hasNextPage && (
              <Text size="label" color="muted">
                {t('{{rows}} rows', { rows: formatQty(report.rowCount) })}
              </Text>
            )}
            <Notes report={report} />
          </>
        }
      />
    </>
  )
}

function OpenReport({ listing, given }: { listing: ReportListing; given: Params }): ReactElement {
  const { id: openId } = useCompany()
  const [params, setParams] = useState<Params>({ ...given, companyId: given.companyId || openId })
  const [panel, setPanel] = useState<Panel | null>(null)
  const settings = {
    listing,
    params,
    change: (more: Params) => setParams((now) => ({ ...now, ...more })),
  }
  const query = serverQuery(listing, params, today())
  const result = useReport(listing.type, query)
  const report = result.data?.[0]
  // While another order or filter loads, the sheets go on with the last report's columns.
  const [known, setKnown] = useState(report)
  if (report && report !== known) setKnown(report)
  const columns = useMemo(
    () => shownColumns(known?.columns ?? [], params.columns?.split(',') ?? null),
    [known, params.columns],
  )

  const companyName = useReportingCompanies().find(({ id }) => id === params.companyId)?.name
  const unchosen = listing.needsOneOf?.every((filter) => !params[filter])
    ? listing.needsOneOf
    : null
  const onClose = (): void => setPanel(null)

  function body(): ReactNode {
    if (unchosen) {
      return (
        <Padded>
          <Text color="muted">{t('Choose what to show.')}</Text>
          <RecordPickers {...settings} filters={unchosen} />
        </Padded>
      )
    }
    if (report?.rows.length) return <Rows {...settings} {...{ result, report, columns, query }} />
    return (
      <Padded>
        {report ? (
          <>
            <EmptyBox message={t('There is nothing to show for these filters.')}>
              {isDated(listing) && (
                <Button
                  look="tinted"
                  label={t('Change the period')}
                  onPress={() => setPanel('period')}
                />
              )}
            </EmptyBox>
            <Notes report={report} />
          </>
        ) : (
          <Waiting query={result} />
        )}
      </Padded>
    )
  }

  return (
    <Screen
      fixed
      title={t(listing.title)}
      subtitle={dotted(
        params.companyId === 'all' ? t('All companies') : companyName,
        report && presetOf(listing, params) && periodAsked(listing, report),
      )}
      actions={
        <>
          <IconButton
            icon="bookmark-outline"
            label={t('Saved views')}
            onPress={() => setPanel('views')}
          />
          {Boolean(report?.rows.length) && (
            <IconButton
              icon="share-outline"
              color="primary-deep"
              label={t('Export or share')}
              onPress={() => setPanel('export')}
            />
          )}
        </>
      }
    >
      <View className={COLUMN}>
        <FilterBar {...settings} report={known} onOpen={setPanel} />
      </View>
      {body()}
      {panel === 'period' && <PeriodSheet {...settings} onClose={onClose} />}
      {panel === 'filters' && <FiltersSheet {...settings} onClose={onClose} />}
      {panel === 'columns' && known && (
        <ColumnsSheet {...settings} report={known} shown={columns} onClose={onClose} />
      )}
      {panel === 'views' && (
        <ViewsSheet
          {...settings}
          onApply={(view) => setParams({ companyId: params.companyId ?? openId, ...view })}
          onClose={onClose}
        />
      )}
      {panel === 'export' && report && (
        <ExportSheet {...settings} report={report} query={query} onClose={onClose} />
      )}
    </Screen>
  )
}

/** The one screen of every report. The address's parameters are its first filters. */
export function ReportScreen(): ReactElement {
  const { type, ...given } = useLocalSearchParams<Params>()
  const listings = useListings()
  const listing = listings.data?.rows.find((each) => each.type === type)
  if (listing)
    return <OpenReport key={JSON.stringify([type, given])} listing={listing} given={given} />
  return (
    <Screen title={t('Reports')}>
      {listings.data ? (
        <EmptyBox message={t('There is no such report.')} />
      ) : (
        <Waiting query={listings} />
      )}
    </Screen>
  )
}
