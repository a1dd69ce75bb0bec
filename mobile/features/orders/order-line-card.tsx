import type { LineHint } from '@textile/core/invoice'
import { formatDay } from '@textile/core/dates'
import { formatRate, formatRupees, plain } from '@textile/core/money'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import { LineCard } from '@/components/document/line-card'
import { NumberField, TextField } from '@/components/form/fields'
import { describeItem, ItemField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold } from '@/components/layout/section'
import { Text } from '@/components/ui/text'
import { useCompanyPath, useGet, useItems } from '@/lib/data'
import { setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { typedValue } from '../invoices/invoice-draft'
import type { OrderDraft } from './order-draft'

interface OrderLineCardProps {
  form: UseFormReturn<OrderDraft>
  index: number
  onRemove?(): void
}

export function OrderLineCard({ form, index, onRemove }: OrderLineCardProps): ReactElement {
  const { control, getValues, setValue, clearErrors } = form
  const at = `lines.${index}` as const
  const [line, kind, partyId] = useWatch({ control, name: [at, 'kind', 'partyId'] })
  const item = useItems().data?.find(({ id }) => id === line.itemId)

  const [picked, setPicked] = useState(false)
  const hintPath = useCompanyPath()('line-hint')
  const last = useGet<LineHint>(picked && partyId ? hintPath : null, {
    kind,
    partyId,
    itemId: line.itemId,
  }).data?.last
  const usualRate = picked
    ? plain(last?.rate ?? (kind === 'sale' ? item?.rate : null) ?? 0).replace(/^0$/, '')
    : null
  // The usual rate replaces only a blank or an earlier offer, never what was typed.
  const offered = useRef('')
  useEffect(() => {
    if (usualRate === null || getValues(`${at}.rate`) !== offered.current) return
    offered.current = usualRate
    setField({ setValue, clearErrors }, `${at}.rate`, usualRate)
  }, [usualRate, at, getValues, setValue, clearErrors])

  return (
    <LineCard
      title={t('Line {{number}}', { number: index + 1 })}
      number={index + 1}
      figure={formatRupees(typedValue(line))}
      onRemove={onRemove}
    >
      <Columns>
        <ItemField
          form={form}
          name={`${at}.itemId`}
          label={t('Item')}
          hint={item && describeItem(item)}
          onChanged={() => setPicked(true)}
        />
        <>
          <FieldRow>
            <NumberField
              grow
              form={form}
              name={`${at}.qty`}
              label={t('Quantity')}
              suffix={item?.unit}
            />
            <NumberField grow form={form} name={`${at}.rate`} label={t('Rate')} suffix="₹" />
            <View className="w-[68px]">
              <NumberField form={form} name={`${at}.discountPct`} label={t('Less %')} />
            </View>
          </FieldRow>
          {last && (
            <Text size="label" color="muted">
              {t('Last rate to this party: ₹{{rate}} on {{day}}', {
                rate: formatRate(last.rate),
                day: formatDay(last.date),
              })}
            </Text>
          )}
          <Fold
            slim
            title={t('Design and shade')}
            summary={dotted(line.design, line.shade)}
            open={useHasError(form, [`${at}.design`, `${at}.shade`])}
          >
            <FieldRow>
              <TextField grow form={form} name={`${at}.design`} label={t('Design')} />
              <TextField grow form={form} name={`${at}.shade`} label={t('Shade')} />
            </FieldRow>
          </Fold>
        </>
      </Columns>
    </LineCard>
  )
}
