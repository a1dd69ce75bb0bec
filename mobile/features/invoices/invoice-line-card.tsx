import { formatDay } from '@textile/core/dates'
import type { InvoiceLine, LineHint } from '@textile/core/invoice'
import { measuredQty } from '@textile/core/measure'
import { exact, formatRate, formatRupees, plain } from '@textile/core/money'
import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { View } from 'react-native'
import { LineCard } from '@/components/document/line-card'
import { MeasureFields, measureOf } from '@/components/document/measure-fields'
import { NumberField } from '@/components/form/fields'
import { describeItem, ItemField } from '@/components/form/master-fields'
import { Columns, FieldRow } from '@/components/layout/section'
import { Text } from '@/components/ui/text'
import { useCompanyPath, useGet, useItems } from '@/lib/data'
import { setField } from '@/lib/form'
import { t } from '@/lib/i18n'
import { describeLine } from './bill-view'
import { typedValue, type InvoiceDraft } from './invoice-draft'
import type { InvoiceForm } from './invoice-form'

interface InvoiceLineCardProps {
  form: InvoiceForm
  index: number
  /** On a note: the bill's line. */
  billed?: InvoiceLine
  onRemove?(index: number): void
}

interface LineAt {
  control: Control<InvoiceDraft>
  at: `lines.${number}`
}

const LineValue = ({ control, at }: LineAt): string =>
  formatRupees(typedValue(useWatch({ control, name: at })))

function Card({ form, index, billed, onRemove }: InvoiceLineCardProps): ReactElement {
  const { control, getValues, setValue, clearErrors } = form
  const at = `lines.${index}` as const
  const [itemId, kind, partyId, goodsReturned] = useWatch({
    control,
    name: [`${at}.itemId`, 'kind', 'partyId', 'goodsReturned'],
  })
  const isMeasured = useWatch({
    control,
    name: at,
    compute: (line) => measuredQty(measureOf(line)) !== null,
  })
  const item = useItems().data?.find(({ id }) => id === itemId)
  const unit = billed?.unit ?? item?.unit ?? ''

  // Only an item picked just now is offered its usual figures, and never over what the user has typed since.
  const [picked, setPicked] = useState(false)
  const offered = useRef<Record<string, string>>({})
  const hintPath = useCompanyPath()('line-hint')
  const hint = useGet<LineHint>(picked && partyId ? hintPath : null, {
    kind,
    partyId,
    itemId,
  }).data
  const listRate = kind === 'sale' ? item?.rate : null
  useEffect(() => {
    if (!picked) return
    const usual = {
      rate: hint?.last?.rate ?? listRate,
      discountPct: hint?.last?.discountPct,
      cut: hint?.measure?.cut,
      fold: hint?.measure?.fold,
    }
    for (const key of ['rate', 'discountPct', 'cut', 'fold'] as const) {
      const offer = exact(usual[key]).gt(0) ? plain(usual[key] ?? 0) : ''
      if (getValues(`${at}.${key}`) !== (offered.current[key] ?? '')) continue
      offered.current[key] = offer
      setValue(`${at}.${key}`, offer)
      clearErrors(`${at}.${key}`)
    }
  }, [picked, hint, listRate, at, getValues, setValue, clearErrors])

  function pick(): void {
    setField(form, `${at}.orderLineId`, '')
    setPicked(true)
  }
  const isRateNote = billed && !goodsReturned
  const last =
    hint?.last &&
    t('Last rate to this party: ₹{{rate}} on {{day}}', {
      rate: formatRate(hint.last.rate),
      day: formatDay(hint.last.date),
    })
  return (
    <LineCard
      title={billed?.itemName ?? t('Line {{number}}', { number: index + 1 })}
      number={billed ? undefined : index + 1}
      figure={<LineValue control={control} at={at} />}
      onRemove={onRemove && (() => onRemove(index))}
    >
      <Columns>
        {billed ? (
          <Text size="label" color="muted">
            {t('Billed: {{line}}', { line: describeLine(billed) })}
          </Text>
        ) : (
          <ItemField
            form={form}
            name={`${at}.itemId`}
            label={t('Item')}
            hint={item && describeItem(item)}
            onChanged={pick}
          />
        )}
        <>
          <FieldRow>
            <NumberField
              grow
              form={form}
              name={`${at}.qty`}
              label={t('Quantity')}
              suffix={unit}
              readOnly={isMeasured}
            />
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
          {last ? (
            <Text size="label" color="muted">
              {last}
            </Text>
          ) : null}
        </>
      </Columns>
      {!isRateNote && !item?.isService && (
        <MeasureFields form={form} line={at} unit={unit} usual={hint?.measure?.usesTradeFields} />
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
    was.onRemove === now.onRemove,
)
