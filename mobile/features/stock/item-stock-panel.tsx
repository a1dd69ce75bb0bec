import { formatDay, today, yearEnd, addDays } from '@textile/core/dates'
import type { Item } from '@textile/core/item'
import { exact, formatQty, formatRate, formatRupees } from '@textile/core/money'
import type { Report } from '@textile/core/report'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useCan, useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'

type Rows<Row> = Pick<Report, 'next'> & { rows: Row[] }

interface Movement {
  place: number
  date: string
  movement: string
  reference: string | null
  party: string | null
  inQty: string | null
  outQty: string | null
  balance: string
  href: string | null
}

const LATEST = 20

function Worth({ item }: { item: Item }): ReactElement | null {
  const query = { companyId: item.companyId, itemId: item.id }
  const [stock] =
    useGet<Rows<Record<'value' | 'average' | 'qtyAtJobWork', string>>>('/reports/stock', query).data
      ?.rows ?? []
  const [ordered] =
    useGet<Rows<Record<'toDeliver' | 'toReceive', string>>>('/reports/orders-against-stock', query)
      .data?.rows ?? []
  const quantity = (qty?: string): string | false =>
    exact(qty).gt(0) && `${formatQty(qty ?? 0)} ${item.unit}`
  const openOrders = (kind: string) => () =>
    router.push(`/reports/pending-orders?itemId=${item.id}&kind=${kind}`)
  if (!stock && !ordered) return null
  return (
    <Card>
      <Fact label={t('Stock value')} value={stock && formatRupees(stock.value)} />
      <Fact
        label={t('Average cost')}
        value={stock && `₹${formatRate(stock.average)}/${item.unit}`}
      />
      <Fact label={t('At job work')} value={quantity(stock?.qtyAtJobWork)} />
      <Fact
        label={t('On order, to deliver')}
        value={quantity(ordered?.toDeliver)}
        onPress={openOrders('sale')}
      />
      <Fact
        label={t('On order, to receive')}
        value={quantity(ordered?.toReceive)}
        onPress={openOrders('purchase')}
      />
    </Card>
  )
}

function Ledger({ item }: { item: Item }): ReactElement {
  // Past today, so that a post-dated bill shows and the last balance is the stock above.
  const period = { from: useCompany().fyStart, to: yearEnd(addDays(today(), 366)) }
  const ledger = useGet<Rows<Movement>>('/reports/stock-ledger', {
    companyId: item.companyId,
    itemId: item.id,
    ...period,
    first: 'newest',
    limit: LATEST,
  })
  const whole = (
    <Button
      look="link"
      label={t('Whole ledger')}
      onPress={() => router.push(`/reports/stock-ledger?itemId=${item.id}`)}
    />
  )
  return (
    <Section icon="swap-vertical-outline" title={t('Stock ledger')} action={whole}>
      <Loaded query={ledger}>
        {({ rows }) =>
          rows.length ? (
            rows.map(
              ({ place, date, movement, reference, party, inQty, outQty, balance, href }) => (
                <Row
                  key={place}
                  title={dotted(t(movement), party)}
                  subtitle={dotted(reference, formatDay(date))}
                  figure={
                    inQty
                      ? `+${formatQty(inQty)}`
                      : outQty
                        ? `−${formatQty(outQty)}`
                        : href
                          ? '–'
                          : formatQty(balance)
                  }
                  figureNote={t('Balance {{qty}}', { qty: `${formatQty(balance)} ${item.unit}` })}
                  onPress={href ? () => router.push(href) : undefined}
                />
              ),
            )
          ) : (
            <EmptyBox message={t('This item has not moved yet.')} />
          )
        }
      </Loaded>
    </Section>
  )
}

export function ItemStockPanel({ item }: { item: Item }): ReactElement | null {
  const [canAdd, canView] = [useCan('canAdd'), useCan('canViewReports')]
  if (item.isService) return null
  const adjust = (): void =>
    router.push(prefilled('/stock-entries/new', { kind: 'adjust', lines: [{ itemId: item.id }] }))
  return (
    <>
      {canView && <Worth item={item} />}
      {canAdd && (
        <Button look="tinted" icon="options-outline" label={t('Adjust stock')} onPress={adjust} />
      )}
      {canView && <Ledger item={item} />}
    </>
  )
}
