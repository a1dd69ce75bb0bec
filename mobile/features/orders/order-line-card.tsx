import { formatRupees } from '@textile/core/money'
import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import { LineCard } from '@/components/document/line-card'
import { LastRate, useLineHint } from '@/components/document/usual-rate'
import { NumberField, TextField } from '@/components/form/fields'
import { describeItem, ItemField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold } from '@/components/layout/section'
import { useItems } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { typedValue } from '../invoices/invoice-draft'
import type { OrderDraft } from './order-draft'

interface OrderLineCardProps {
  form: UseFormReturn<OrderDraft>
  index: number
  onRemove?(): void
}

export function OrderLineCard({ form, index, onRemove }: OrderLineCardProps): ReactElement {
  const at = `lines.${index}` as const
  const line = useWatch({ control: form.control, name: at })
  const item = useItems().data?.find(({ id }) => id === line.itemId)
  const hint = useLineHint(form, line.offered.to === null ? '' : line.itemId).data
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
          <LastRate hint={hint} />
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
