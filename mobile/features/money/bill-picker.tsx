import { daysBetween, formatDay, today, type Day } from '@textile/core/dates'
import { exact, formatRupees, sum, typed } from '@textile/core/money'
import { DEDUCTION_NAMES, type Deduction } from '@textile/core/settlement'
import { useState, type ReactElement } from 'react'
import { get, type FieldError, type FieldErrors } from 'react-hook-form'
import { View } from 'react-native'
import { FigureStrip } from '@/components/data/facts'
import { NumberInput } from '@/components/form/fields'
import { FieldRow, Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { dotted, t } from '@/lib/i18n'
import { billName } from './money-data'
import {
  deductionsOf,
  fillTicks,
  isUsed,
  moneyOf,
  oldestFirst,
  tickOf,
  type Bill,
  type FilledTick,
  type Tick,
} from './bill-ticks'

const BILLS_AT_A_TIME = 20
const PAIRS: Deduction[][] = [
  ['discount', 'rateDifference'],
  ['claim', 'tds'],
]

export function ageOf(date: Day): string {
  const days = daysBetween(date, today())
  return dotted(formatDay(date), days > 0 && t('{{days}} days', { days }))
}

interface TickFieldsProps {
  tick: FilledTick
  deducts: boolean
  errorOf(part: string): string | undefined
  onChange(change: Partial<Tick>): void
}

function TickFields({ tick, deducts, errorOf, onChange }: TickFieldsProps): ReactElement {
  const [deducting, setDeducting] = useState(() => deductionsOf(tick).gt(0))
  return (
    <>
      <View className="flex-row items-start gap-3">
        <NumberInput
          grow
          label={t('For this bill')}
          suffix="₹"
          hint={
            tick.allocatedOn
              ? t('Allocated on {{day}}', { day: formatDay(tick.allocatedOn) })
              : undefined
          }
          value={tick.amount}
          error={errorOf('amount')}
          onChangeText={(amount) => onChange({ amount })}
        />
        {deducts && !deducting && (
          <View className="pt-6">
            <Button
              look="link"
              icon="remove-circle-outline"
              label={t('Deductions')}
              onPress={() => setDeducting(true)}
            />
          </View>
        )}
      </View>
      {deducting &&
        PAIRS.map((pair) => (
          <FieldRow key={pair[0]}>
            {pair.map((part) => (
              <NumberInput
                grow
                key={part}
                label={t(DEDUCTION_NAMES[part])}
                suffix="₹"
                value={tick[part]}
                error={errorOf(part)}
                onChangeText={(text) => onChange({ [part]: text })}
              />
            ))}
          </FieldRow>
        ))}
    </>
  )
}

function Remainder({ bill, ticks }: { bill: Bill; ticks: FilledTick[] }): ReactElement {
  const left = exact(bill.balance)
    .minus(moneyOf(ticks))
    .minus(sum(ticks.map(deductionsOf)))
  const amount = formatRupees(left.abs())
  if (left.lt(0))
    return (
      <Text size="label" color="warning">
        {t('This is {{amount}} more than is open. The excess will stay on account.', { amount })}
      </Text>
    )
  return (
    <Text size="label" color={left.isZero() ? 'success' : 'muted'}>
      {left.isZero() ? t('Settled in full') : t('{{amount}} will remain', { amount })}
    </Text>
  )
}

interface BillPickerProps {
  title: string
  bills: Bill[]
  ticks: Tick[]
  /** What there is to share out. Null while the amount follows the ticks. */
  money: string | null
  deducts: boolean
  errors: FieldErrors
  onChange(ticks: Tick[]): void
}

/** A party's open bills, settled by ticking or oldest first. */
export function BillPicker({
  title,
  bills,
  ticks,
  money,
  deducts,
  errors,
  onChange,
}: BillPickerProps): ReactElement {
  const [shownCount, setShownCount] = useState(BILLS_AT_A_TIME)
  const filled = fillTicks(ticks, bills, money)
  const sent = filled.filter(isUsed)
  const ticksFor = ({ id }: Bill): FilledTick[] => filled.filter((tick) => tick.invoiceId === id)
  const shown = bills.filter((bill, index) => index < shownCount || ticksFor(bill).length)
  const toggle = ({ id }: Bill, on: boolean): void =>
    onChange(on ? [...ticks, tickOf(id)] : ticks.filter((tick) => tick.invoiceId !== id))
  const change = ({ invoiceId, allocatedOn }: Tick, to: Partial<Tick>): void =>
    onChange(
      ticks.map((tick) =>
        tick.invoiceId === invoiceId && tick.allocatedOn === allocatedOn
          ? { ...tick, ...to }
          : tick,
      ),
    )

  return (
    <Section
      icon="documents-outline"
      title={title}
      action={
        <Button
          look="link"
          label={t('Oldest first')}
          onPress={() => onChange(oldestFirst(ticks, bills, money))}
        />
      }
    >
      {shown.map((bill) => {
        const own = ticksFor(bill)
        return (
          <View
            key={bill.id}
            role="group"
            aria-label={bill.reference}
            className="gap-2 rounded-control border border-line px-3 py-2"
          >
            <Toggle
              tick
              label={billName(bill.reference)}
              hint={ageOf(bill.date)}
              figure={formatRupees(bill.balance)}
              value={own.length > 0}
              onChange={(on) => toggle(bill, on)}
            />
            {own.map((tick) => (
              <TickFields
                key={tick.allocatedOn}
                tick={tick}
                deducts={deducts}
                errorOf={(part) =>
                  (
                    get(errors, `allocations.${sent.indexOf(tick)}.${part}`) as
                      FieldError | undefined
                  )?.message
                }
                onChange={(to) => change(tick, to)}
              />
            ))}
            {own.length > 0 && <Remainder bill={bill} ticks={own} />}
          </View>
        )
      })}
      {shown.length < bills.length && (
        <Button
          look="outlined"
          label={t('Show more bills')}
          onPress={() => setShownCount(shownCount + BILLS_AT_A_TIME)}
        />
      )}
    </Section>
  )
}

export function TickTotals({
  ticks,
  amount,
}: {
  ticks: FilledTick[]
  amount: string
}): ReactElement {
  const onAccount = exact(typed(amount)).minus(moneyOf(ticks))
  return (
    <FigureStrip
      figures={[
        { label: t('Against bills'), value: formatRupees(moneyOf(ticks)) },
        { label: t('Deductions'), value: formatRupees(sum(ticks.map(deductionsOf))) },
        {
          label: t('On account'),
          value: formatRupees(onAccount),
          color: onAccount.lt(0) ? 'danger' : undefined,
        },
      ]}
    />
  )
}
