import { CHARGE_BASIS_NAMES } from '@textile/core/job-work'
import type { ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { AddLine } from '@/components/document/add-line'
import { LineCard } from '@/components/document/line-card'
import { MeasureFields, QuantityField } from '@/components/document/measure-fields'
import { ChoiceField, CodeField, NumberField, optionsOf } from '@/components/form/fields'
import { ItemField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { useItems } from '@/lib/data'
import { t } from '@/lib/i18n'
import { measured } from './challan-parts'
import { lotDraft, type IssueForm } from './job-drafts'

function LotCard({
  form,
  index,
  onRemove,
}: {
  form: IssueForm
  index: number
  onRemove?(): void
}): ReactElement {
  const at = `lines.${index}` as const
  const lot = useWatch({ control: form.control, name: at })
  const [ownGoods, isOpening] = useWatch({ control: form.control, name: ['ownGoods', 'isOpening'] })
  const item = useItems().data?.find(({ id }) => id === lot.itemId)
  const isCarried = Boolean(lot.fromLotId || lot.fromReceiptLineId)
  const inStock =
    ownGoods &&
    !isOpening &&
    !isCarried &&
    item &&
    t('In stock: {{qty}}', { qty: measured(item.stockQty, item.unit) })
  const rate = (
    <NumberField
      grow
      form={form}
      name={`${at}.rate`}
      label={isOpening ? t('Cost per unit') : t('Value per unit')}
      placeholder={ownGoods && !isOpening ? t('At cost') : undefined}
    />
  )
  const hasError = useHasError(form, [
    `${at}.rate`,
    `${at}.millLotNo`,
    `${at}.consumptionPer100`,
    `${at}.wastePct`,
  ])
  return (
    <LineCard title={t('Lot {{number}}', { number: index + 1 })} onRemove={onRemove}>
      <Columns>
        <ItemField
          only="goods"
          form={form}
          name={`${at}.itemId`}
          label={t('Quality')}
          disabled={isCarried}
          hint={inStock || undefined}
        />
        <FieldRow>
          <QuantityField form={form} line={at} unit={item?.unit} />
          {isOpening && rate}
          {!ownGoods && !isOpening && (
            <NumberField
              grow
              form={form}
              name={`${at}.declaredQty`}
              label={t('Declared')}
              suffix={item?.unit}
            />
          )}
        </FieldRow>
      </Columns>
      <MeasureFields form={form} line={at} unit={item?.unit} />
      <Columns>
        <FieldRow>
          <NumberField grow form={form} name={`${at}.jobRate`} label={t('Job rate')} suffix="₹" />
          <NumberField
            grow
            form={form}
            name={`${at}.allowedShrinkagePct`}
            label={t('Allowed shrinkage')}
            suffix="%"
          />
        </FieldRow>
        <ChoiceField
          form={form}
          name={`${at}.chargeOn`}
          label={t('Charged on')}
          options={optionsOf(CHARGE_BASIS_NAMES)}
        />
      </Columns>
      <Fold
        slim
        title={t('Lot number, value and consumption')}
        summary={lot.millLotNo}
        open={item?.unit === 'kg' || hasError}
      >
        <FieldRow>
          <CodeField grow form={form} name={`${at}.millLotNo`} label={t("Mill's lot number")} />
          {!isOpening && rate}
        </FieldRow>
        <FieldRow>
          <NumberField
            grow
            form={form}
            name={`${at}.consumptionPer100`}
            label={t('Used per 100 m')}
            suffix={item?.unit}
          />
          <NumberField grow form={form} name={`${at}.wastePct`} label={t('Waste')} suffix="%" />
        </FieldRow>
      </Fold>
    </LineCard>
  )
}

export function LotsStep({ form }: { form: IssueForm }): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  return (
    <Stacked>
      {fields.map(({ key }, index) => (
        <LotCard
          key={key}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <AddLine
        label={t('Add lot')}
        next={t('Lot {{number}}', { number: fields.length + 1 })}
        onPress={() => append(lotDraft(), { shouldFocus: false })}
      />
    </Stacked>
  )
}
