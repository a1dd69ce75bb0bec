import { formatMonth } from '@textile/core/dates'
import { exact, most, sum, type Exact } from '@textile/core/money'
import type { Report, ReportListing } from '@textile/core/report'
import { cellText } from '@textile/core/report-table'
import type { ReactElement } from 'react'
import { View, type DimensionValue } from 'react-native'
import { Text } from '@/components/ui/text'
import { useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Params } from './report-params'

const [LEADERS, MONTHS] = [5, 12]

interface Bar {
  name: string
  text: string
  size: DimensionValue
}

function Columns({ bars }: { bars: Bar[] }): ReactElement {
  return (
    <View className="flex-row justify-center gap-1">
      {bars.map(({ name, text, size }) => (
        <View
          key={name}
          role="img"
          aria-label={`${formatMonth(name)}: ${text}`}
          className="max-w-16 flex-1 gap-1"
        >
          <View className="h-24 justify-end border-b border-line px-0.5">
            <View className="rounded-t-[4px] bg-primary" style={{ height: size }} />
          </View>
          <Text
            size="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {formatMonth(name).slice(0, 3)}
          </Text>
        </View>
      ))}
    </View>
  )
}

function Leaders({ bars }: { bars: Bar[] }): ReactElement {
  return (
    <View className="gap-1.5">
      {bars.map(({ name, text, size }, index) => (
        <View
          key={index}
          role="img"
          aria-label={`${name}: ${text}`}
          className="flex-row items-center gap-2"
        >
          <Text size="label" color="muted" numberOfLines={1} className="w-[36%]">
            {name}
          </Text>
          <View className="flex-1">
            <View className="h-3 rounded-r-[4px] bg-primary" style={{ width: size }} />
          </View>
        </View>
      ))}
    </View>
  )
}

interface ReportChartProps {
  listing: ReportListing
  report: Report
  query: Params
}

/** The last twelve months side by side, or the five largest of anything else. */
export function ReportChart({ listing, report, query }: ReportChartProps): ReactElement | null {
  const [by, value] = [listing.chart?.by, listing.chart?.value].map((key) =>
    report.columns.find((column) => column.key === key),
  )
  const byMonth = by?.type === 'month'
  const ordered = {
    ...query,
    groupBy: undefined,
    sort: byMonth ? `-${by.key}` : `-${value?.key}`,
    limit: byMonth ? 1000 : LEADERS,
  }
  const { data } = useGet<Report>(
    by && value && !listing.fixedOrder ? `/reports/${listing.type}` : null,
    ordered,
  )
  if (!by || !value || !data) return null

  const figureOf = (row: Report['rows'][number]): Exact => exact(row[value.key] as string | null)
  const figures = byMonth
    ? [...new Set(data.rows.map((row) => String(row[by.key])))]
        .slice(0, MONTHS)
        .reverse()
        .map((name) => ({
          name,
          figure: sum(data.rows.filter((row) => row[by.key] === name).map(figureOf)),
        }))
    : data.rows.map((row) => ({ name: cellText(by, row[by.key], t), figure: figureOf(row) }))
  const largest = most(0, ...figures.map(({ figure }) => figure))
  if (figures.length < 2 || largest.isZero()) return null

  const bars = figures.map(({ name, figure }): Bar => ({
    name,
    text: cellText(value, figure.toFixed(), t),
    size: `${most(figure, 0).div(largest).times(100).toNumber()}%`,
  }))
  return (
    <View className="gap-2 rounded-control border border-line p-3">
      <Text size="caption" color="muted">
        {t('{{figure}}, highest {{highest}}', {
          figure: t(value.label),
          highest: cellText(value, largest.toFixed(), t),
        })}
      </Text>
      {byMonth ? <Columns bars={bars} /> : <Leaders bars={bars} />}
    </View>
  )
}
