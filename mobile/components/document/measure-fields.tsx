import { foldedLength, measuredQty, type Measure } from '@textile/core/measure'
import { exact, formatQty, plain, typed } from '@textile/core/money'
import type { ReactElement } from 'react'
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { draftOf, setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { NumberField, TextField } from '../form/fields'
import { useHasError } from '../form/use-field'
import { Columns, FieldRow, Fold } from '../layout/section'
import { TakaField } from './taka-field'

export const BLANK_MEASURE = {
  pieces: '',
  cut: '',
  fold: '',
  takas: [] as string[],
  design: '',
  shade: '',
}
export type MeasureDraft = typeof BLANK_MEASURE

const positive = (text: string): string | null => (exact(typed(text)).gt(0) ? text : null)

export function measureOf({ pieces, cut, fold, takas }: MeasureDraft): Measure {
  return {
    pieces: Number(positive(pieces)) || null,
    cut: positive(cut),
    fold: positive(fold),
    takas,
  }
}

/** "40 pcs × 25 · L98 · D-114" */
export function describeMeasure({
  pieces,
  cut,
  fold,
  takas,
  design,
  shade,
}: Measure & { design: string | null; shade: string | null }): string {
  const counted = takas.length
    ? t('{{count}} takas', { count: takas.length })
    : pieces && t('{{count}} pcs', { count: pieces }) + (cut ? ` × ${plain(cut)}` : '')
  return dotted(counted, fold && `L${plain(fold)}`, design, shade)
}

interface MeasureFieldsProps<Draft extends FieldValues> {
  form: UseFormReturn<Draft>
  /** The path of a line that has `qty` and the keys of `BLANK_MEASURE`, such as `lines.0`. */
  line: string
  unit: string
  /** This item is usually measured so. */
  usual?: boolean
}

/** Pieces × cut, or a taka list, less fold. They work out the line's quantity. */
export function MeasureFields<Draft extends FieldValues>({
  line,
  unit,
  usual,
  ...props
}: MeasureFieldsProps<Draft>): ReactElement {
  const form = props.form as UseFormReturn
  const draft = useWatch({
    control: form.control,
    name: line,
    compute: (all: MeasureDraft) => draftOf(BLANK_MEASURE, all),
  })
  const measure = measureOf(draft)
  const folded = foldedLength(measure)
  const hasError = useHasError(
    form,
    Object.keys(BLANK_MEASURE).map((key) => `${line}.${key}`),
  )

  function workOut(): void {
    const qty = measuredQty(measureOf(form.getValues(line) as MeasureDraft))
    if (qty) setField(form, `${line}.qty`, plain(qty))
  }
  function takeTakas(takas: string[]): void {
    setField(form, `${line}.pieces`, takas.length ? String(takas.length) : '')
    setField(form, `${line}.cut`, '')
    if (!takas.length) setField(form, `${line}.qty`, '')
    workOut()
  }
  const byTaka = measure.takas.length > 0
  return (
    <Fold
      slim
      title={t('Pieces, takas and design')}
      summary={describeMeasure({ ...draft, ...measure })}
      open={usual || hasError}
    >
      <Columns>
        <FieldRow>
          <NumberField
            grow
            whole
            form={form}
            name={`${line}.pieces`}
            label={t('Pieces')}
            readOnly={byTaka}
            onChanged={workOut}
          />
          {!byTaka && (
            <NumberField
              grow
              form={form}
              name={`${line}.cut`}
              label={t('Cut')}
              onChanged={workOut}
            />
          )}
          <NumberField
            grow
            form={form}
            name={`${line}.fold`}
            label={t('Fold (L)')}
            placeholder="100"
            onChanged={workOut}
          />
        </FieldRow>
        <Columns>
          <TakaField
            form={form}
            name={`${line}.takas`}
            label={t('Taka list')}
            unit={unit}
            onChanged={takeTakas}
            hint={
              folded && measure.fold
                ? t('{{qty}} {{unit}} before fold', { qty: formatQty(folded), unit })
                : undefined
            }
          />
          <FieldRow>
            <TextField grow form={form} name={`${line}.design`} label={t('Design')} />
            <TextField grow form={form} name={`${line}.shade`} label={t('Shade')} />
          </FieldRow>
        </Columns>
      </Columns>
    </Fold>
  )
}
