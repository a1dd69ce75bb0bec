import { formatDay, type Day } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import { FlashList } from '@shopify/flash-list'
import clsx from 'clsx'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { TotalsPanel } from '@/components/data/facts'
import { EmptyBox, Waiting } from '@/components/data/states'
import { COLUMN, Screen } from '@/components/layout/screen'
import { Badges, type BadgeProps } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { useCan, useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { billName, newVoucherHref } from './money-data'

interface Payable {
  billId: string
  partyId: string
  party: string
  number: string
  dueDate: Day
  daysLate: number
  unpaid: string
  advance: string
  /** Null unless the MSMED Act protects the bill. */
  dailyCost: string | null
}

const MOST_ROWS = 1000

function badgesOf({ daysLate, dailyCost, advance }: Payable): BadgeProps[] {
  const badges: BadgeProps[] = []
  if (daysLate > 0)
    badges.push({
      label: daysLate === 1 ? t('1 day late') : t('{{days}} days late', { days: daysLate }),
      tone: 'danger',
    })
  if (dailyCost)
    badges.push({
      label: t('MSME: {{amount}} a day when late', { amount: formatRupees(dailyCost) }),
      tone: 'warning',
    })
  if (exact(advance).gt(0))
    badges.push({
      label: t('{{amount}} on account', { amount: formatRupees(advance) }),
      tone: 'info',
    })
  return badges
}

/** The payment list with ticks. Ticked bills are paid a party at a time. */
export function PaymentListScreen(): ReactElement {
  const list = useGet<{ rows: Payable[]; totals: { unpaid?: string }; next: string | null }>(
    '/reports/payment-list',
    { companyId: useCompany().id, limit: MOST_ROWS },
  )
  const canAdd = useCan('canAdd')
  const [tickedIds, setTickedIds] = useState<string[]>([])
  const ticked = list.data?.rows.filter(({ billId }) => tickedIds.includes(billId)) ?? []
  const [first] = ticked
  const totalOf = (bills: Payable[]): string => formatRupees(sum(bills.map(({ unpaid }) => unpaid)))
  const now = ticked.filter(({ partyId }) => partyId === first?.partyId)

  function pay(partyId: string): void {
    const billIds = now.map(({ billId }) => billId)
    setTickedIds(tickedIds.filter((id) => !billIds.includes(id)))
    router.push(newVoucherHref('payment', partyId, billIds))
  }
  const footer = first && (
    <>
      {ticked.length > now.length && (
        <Text size="label" color="muted" align="center">
          {t('{{amount}} is ticked. Each party gets a payment of its own.', {
            amount: totalOf(ticked),
          })}
        </Text>
      )}
      <Button
        label={t('Pay {{amount}} to {{party}}', { amount: totalOf(now), party: first.party })}
        onPress={() => pay(first.partyId)}
      />
    </>
  )
  const openReport = (): void => router.push('/reports/payment-list')
  return (
    <Screen
      fixed
      title={t('Payment list')}
      footer={footer}
      actions={
        <IconButton icon="grid-outline" label={t('Open as a report')} onPress={openReport} />
      }
    >
      <FlashList
        data={list.data?.rows}
        extraData={tickedIds}
        keyExtractor={({ billId }) => billId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className={clsx(COLUMN, 'gap-3 px-4 py-3')}>
            {list.data ? (
              <TotalsPanel label={t('To pay')} total={formatRupees(list.data.totals.unpaid ?? 0)} />
            ) : (
              <Waiting query={list} />
            )}
            {list.data?.next && (
              <Notice
                message={t('These are the first {{count}} bills. The report has them all.', {
                  count: MOST_ROWS,
                })}
                onPress={openReport}
              />
            )}
            {list.data?.rows.length === 0 && (
              <EmptyBox message={t('No bill is waiting to be paid.')} />
            )}
          </View>
        }
        renderItem={({ item: bill }) => (
          <View className={clsx(COLUMN, 'px-4 pb-3')}>
            <View
              role="group"
              aria-label={bill.number}
              className="gap-1 rounded-control border border-line px-3 py-2"
            >
              <Toggle
                tick
                disabled={!canAdd}
                label={bill.party}
                hint={dotted(
                  billName(bill.number),
                  t('Due {{day}}', { day: formatDay(bill.dueDate) }),
                )}
                figure={formatRupees(bill.unpaid)}
                value={tickedIds.includes(bill.billId)}
                onChange={(on) =>
                  setTickedIds(
                    on ? [...tickedIds, bill.billId] : tickedIds.filter((id) => id !== bill.billId),
                  )
                }
              />
              <View className="pl-9">
                <Badges badges={badgesOf(bill)} />
              </View>
            </View>
          </View>
        )}
      />
    </Screen>
  )
}
