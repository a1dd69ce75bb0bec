import { formatDay } from '@textile/core/dates'
import { formatQty, formatRate } from '@textile/core/money'
import { STOCK_ENTRY_NAMES, type StockEntry, type StockEntryLine } from '@textile/core/stock-entry'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import {
  badgesCell,
  dateColumn,
  numberColumn,
  figureColumn,
  titleCell,
} from '@/components/data/table'
import { DetailScreen } from '@/components/layout/detail-screen'
import { ListScreen, type ListRow } from '@/components/layout/list-screen'
import { Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Notice } from '@/components/ui/notice'
import { dotted, t } from '@/lib/i18n'

const change = ({ direction, qty, unit }: StockEntryLine): string =>
  `${direction === 'in' ? '+' : '−'}${formatQty(qty)} ${unit}`

function entryRow({ kind, number, date, reason, status, lines }: StockEntry): ListRow {
  const isPosted = status === 'posted'
  return {
    title: lines.map((line) => line.itemName).join(', '),
    subtitle: dotted(number ?? t('Number pending'), formatDay(date), reason),
    figure: lines.length === 1 ? lines.map(change).join() : undefined,
    badges: [
      {
        label: isPosted ? t(STOCK_ENTRY_NAMES[kind]) : t('Cancelled'),
        tone: isPosted ? 'stock' : 'neutral',
      },
    ],
    name: number,
    editable: isPosted,
    removal: isPosted && 'cancel',
  }
}

export function StockEntryListScreen(): ReactElement {
  return (
    <ListScreen<StockEntry>
      title={t('Stock entries')}
      subtitle={t('Shrinkage and adjustments')}
      collection="stock-entries"
      searchHint={t('Search item, reason or number')}
      empty={t('No stock entries yet. Record shrinkage, damage or a difference in the count.')}
      add={{ label: t('New stock entry'), href: '/stock-entries/new' }}
      row={entryRow}
      columns={[
        dateColumn(),
        numberColumn(),
        { title: t('Items'), share: 4, cell: titleCell },
        { title: t('Reason'), share: 4, cell: ({ reason }) => reason },
        { title: t('Status'), share: 2.4, cell: badgesCell },
        figureColumn(t('Quantity')),
      ]}
    />
  )
}

function StockEntryDetail({ entry }: { entry: StockEntry }): ReactElement {
  const isPosted = entry.status === 'posted'
  return (
    <DetailScreen
      collection="stock-entries"
      record={entry}
      title={entry.number ?? t('Number pending')}
      subtitle={formatDay(entry.date)}
      editable={isPosted}
      removal={isPosted && 'cancel'}
    >
      {!isPosted && <Notice tone="warning" message={dotted(t('Cancelled'), entry.cancelReason)} />}
      <Card>
        <Fact label={t('Kind of entry')} value={t(STOCK_ENTRY_NAMES[entry.kind])} />
        <Fact label={t('Reason')} value={entry.reason} />
      </Card>
      <Section icon="cube-outline" title={t('Items')}>
        {entry.lines.map((line, index) => (
          <Row
            key={index}
            title={line.itemName}
            subtitle={line.rate ? `₹${formatRate(line.rate)}/${line.unit}` : t('At average cost')}
            figure={change(line)}
            figureNote={line.pieces ? t('{{count}} pcs', { count: line.pieces }) : undefined}
            onPress={() => router.push(`/items/${line.itemId}`)}
          />
        ))}
      </Section>
    </DetailScreen>
  )
}

export const StockEntryScreen = (): ReactElement => (
  <WithRecord<StockEntry> collection="stock-entries" title={t('Stock entry')}>
    {(entry) => <StockEntryDetail entry={entry} />}
  </WithRecord>
)
