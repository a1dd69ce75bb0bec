import type { BillPosition } from '@textile/core/bill-position'
import type { InvoiceLine } from '@textile/core/invoice'
import { countFault } from '@textile/core/measure'
import { formatRupees } from '@textile/core/money'
import { memo, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { View } from 'react-native'
import { LineCard } from '@/components/document/line-card'
import { MeasureFields, QuantityField } from '@/components/document/measure-fields'
import { LastRate, useLineHint } from '@/components/document/usual-rate'
import { NumberField } from '@/components/form/fields'
import { describeItem, ItemField } from '@/components/form/master-fields'
import { Columns, FieldRow } from '@/components/layout/section'
import { Text } from '@/components/ui/text'
import { useItems } from '@/lib/data'
import { t } from '@/lib/i18n'
import { describePosition, lineName } from './bill-view'
import { typedValue, type InvoiceDraft } from './invoice-draft'
import type { InvoiceForm } from './invoice-form'

interface InvoiceLineCardProps {
  form: InvoiceForm
  index: number
  /** On a note: the bill's line. */
  billed?: InvoiceLine
  position: BillPosition | null
  onRemove?(index: number): void
}

interface LineAt {
  control: Control<InvoiceDraft>
  at: `lines.${number}`
}

const LineValue = ({ control, at }: LineAt): string =>
  formatRupees(typedValue(useWatch({ control, name: at })))

function Card({ form, index, billed, position, onRemove }: InvoiceLineCardProps): ReactElement {
  const { control } = form
  const at = `lines.${index}` as const
  const [itemId, offeredTo, goodsReturned] = useWatch({
    control,
    name: [`${at}.itemId`, `${at}.offered.to`, 'goodsReturned'],
  })
  const item = useItems().data?.find(({ id }) => id === itemId)
  const hint = useLineHint(form, offeredTo === null ? '' : itemId).data
  const unit = billed?.unit ?? item?.unit
  // Pieces that were billed as their length go back the same way.
  const measuredIn = billed && countFault(billed) ? 'm' : unit
  const isRateNote = billed && !goodsReturned
  return (
    <LineCard
      title={billed ? lineName(billed) : t('Line {{number}}', { number: index + 1 })}
      number={billed ? undefined : index + 1}
      figure={<LineValue control={control} at={at} />}
      onRemove={onRemove && (() => onRemove(index))}
    >
      <Columns>
        {billed && position ? (
          <Text size="label" color="muted">
            {describePosition(billed, position)}
          </Text>
        ) : (
          <ItemField
            form={form}
            name={`${at}.itemId`}
            label={t('Item')}
            hint={item && describeItem(item)}
          />
        )}
        <>
          <FieldRow>
            <QuantityField locks form={form} line={at} unit={measuredIn} suffix={unit} />
            <NumberField
              grow
              form={form}
              name={`${at}.rate`}
              label={isRateNote ? t('Rate difference') : t('Rate')}
              suffix="₹"
            />
            {!isRateNote && (
              <View className="w-[68px]">
                <NumberField form={form} name={`${at}.discountPct`} label={t('Less %')} />
              </View>
            )}
          </FieldRow>
          <LastRate hint={hint} />
        </>
      </Columns>
      {!isRateNote && !item?.isService && (
        <MeasureFields
          form={form}
          line={at}
          unit={measuredIn}
          usual={hint?.measure?.usesTradeFields}
        />
      )}
    </LineCard>
  )
}

/** A card watches its own line, so a change elsewhere in a long bill does not draw it again. */
export const InvoiceLineCard = memo(
  Card,
  (was, now) =>
    was.form.control === now.form.control &&
    was.index === now.index &&
    was.billed === now.billed &&
    was.position === now.position &&
    was.onRemove === now.onRemove,
)
