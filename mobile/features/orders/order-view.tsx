import { formatDay, today } from '@textile/core/dates'
import { exact, formatQty, formatRate, formatRupees, least, plain } from '@textile/core/money'
import {
  daysOverdue,
  isPending,
  ORDER_STATUS_NAMES,
  ORDER_TITLES,
  type OrderLine,
  type OrderStatus,
  type OrderSummary,
} from '@textile/core/order'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TotalsPanel } from '@/components/data/facts'
import { Row, type RowProps } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import { Badges, type BadgeProps } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import type { Tone } from '@/components/ui/tone'
import { useItems } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import type { ShownOrder } from './order-draft'

const STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'info',
  partlyBilled: 'warning',
  closed: 'success',
  cancelled: 'neutral',
}

function orderBadges(
  order: Pick<OrderSummary, 'status' | 'dueDate' | 'closedShortOn'>,
): BadgeProps[] {
  const late = daysOverdue(order, today())
  return [
    {
      label: order.closedShortOn ? t('Closed short') : t(ORDER_STATUS_NAMES[order.status]),
      tone: STATUS_TONES[order.status],
    },
    ...(late
      ? [
          {
            label: t('Overdue since {{day}}', { day: formatDay(order.dueDate) }),
            tone: 'danger' as const,
          },
        ]
      : []),
  ]
}

export function orderRow(order: OrderSummary): RowProps {
  return {
    title: order.partyName,
    subtitle: dotted(order.number || t('Number pending'), formatDay(order.date)),
    figure: formatRupees(order.total),
    figureNote:
      isPending(order) && !daysOverdue(order, today())
        ? t('due {{day}}', { day: formatDay(order.dueDate) })
        : undefined,
    badges: orderBadges(order),
  }
}

export const withUnit = (
  qty: Parameters<typeof formatQty>[0],
  { unit }: Pick<OrderLine, 'unit'>,
): string => `${formatQty(qty)} ${unit}`

const termsOf = (line: OrderLine): string =>
  dotted(
    `${withUnit(line.qty, line)} × ₹${formatRate(line.rate)}`,
    exact(line.discountPct).gt(0) && t('less {{percent}}%', { percent: plain(line.discountPct) }),
    line.design,
    line.shade,
  )

function Progress({ line }: { line: OrderLine }): ReactElement {
  const left = exact(line.qty).minus(line.billedQty)
  const share = least(exact(line.billedQty).div(line.qty), 1).times(100).toNumber()
  const qty = withUnit(left.abs(), line)
  const rest = left.lt(0)
    ? t('{{qty}} over', { qty })
    : exact(line.pendingQty).gt(0)
      ? t('{{qty}} pending', { qty })
      : left.gt(0) && t('{{qty}} short', { qty })
  return (
    <>
      <View className="mt-1 h-1.5 overflow-hidden rounded-full bg-line">
        <View className="h-full bg-primary" style={{ width: `${share}%` }} />
      </View>
      <Text size="label">
        {dotted(t('{{qty}} billed', { qty: withUnit(line.billedQty, line) }), rest)}
      </Text>
    </>
  )
}

/** An order's heading, lines and value: the same on its review and on its own screen. */
export function OrderBody({
  order,
  isReview,
}: {
  order: ShownOrder
  isReview?: boolean
}): ReactElement {
  const { data: items } = useItems()
  function stockWarning(line: OrderLine): BadgeProps[] {
    const item = order.kind === 'sale' && items?.find(({ id }) => id === line.itemId)
    const wanted = isReview ? exact(line.qty).minus(line.billedQty) : exact(line.pendingQty)
    return item && !item.isService && wanted.gt(0) && wanted.gt(item.stockQty)
      ? [
          {
            label: t('Only {{qty}} in stock', { qty: withUnit(item.stockQty, line) }),
            tone: 'warning',
          },
        ]
      : []
  }
  return (
    <>
      <View className="gap-1">
        <Text size="label" strong color="primary-deep">
          {t(ORDER_TITLES[order.kind]).toUpperCase()}
        </Text>
        <Text size="title" strong>
          {order.party.name}
        </Text>
        <Text color="muted">
          {dotted(formatDay(order.date), t('due {{day}}', { day: formatDay(order.dueDate) }))}
        </Text>
        {!isReview && <Badges badges={orderBadges(order)} />}
      </View>
      <Section icon="cube-outline" title={t('Items')}>
        {order.lines.map((line) => (
          <Row
            key={line.id}
            title={line.itemName}
            subtitle={termsOf(line)}
            figure={formatRupees(line.amount)}
            badges={stockWarning(line)}
          >
            {!isReview && (order.bills.length > 0 || order.closedShortOn) ? (
              <Progress line={line} />
            ) : null}
          </Row>
        ))}
        <TotalsPanel label={t('Value before GST')} total={formatRupees(order.total)} />
      </Section>
    </>
  )
}
