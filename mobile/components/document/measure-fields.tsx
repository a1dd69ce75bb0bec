import { isCounted, isPieceUnit, type Unit } from '@textile/core/item'
import {
  countFault,
  foldedLength,
  lengthUnit,
  measuredQty,
  metresOf,
  piecesOf,
  type Count,
  type Measure,
} from '@textile/core/measure'
import { formatQty, plain, typed } from '@textile/core/money'
import type { ReactElement } from 'react'
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { draftOf, setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { NumberField, TextField } from '../form/fields'
import { useHasError } from '../form/use-field'
import { Columns, FieldRow, Fold } from '../layout/section'
import { Text } from '../ui/text'
import { BLANK_MEASURE, measureOf, type MeasuredLine } from './measure-draft'
import type { Offered } from './offered'
import { TakaField } from './taka-field'

/** "40 pcs × 25 · L98 · D-114", and for counted goods "Cut 6.3 · 302.4 m". */
export function describeMeasure(
  line: Measure & Count & { design: string | null; shade: string | null },
): string {
  const { cut, fold, takas, design, shade } = line
  const [pieces, metres] = [cut ? piecesOf(line) : line.pieces, metresOf(line)]
  const byCut =
    isPieceUnit(line.unit) && !countFault(line)
      ? cut && `${t('Cut')} ${plain(cut)}`
      : pieces && t('{{count}} pcs', { count: pieces }) + (cut ? ` × ${plain(cut)}` : '')
  const counted = takas.length ? t('{{count}} takas', { count: takas.length }) : byCut
  return dotted(
    counted,
    fold && `L${plain(fold)}`,
    metres && `${formatQty(metres)} m`,
    design,
    shade,
  )
}

interface MeasureFieldsProps<Draft extends FieldValues> {
  form: UseFormReturn<Draft>
  /** The path of a line that has `qty` and the keys of `BLANK_MEASURE`, such as `lines.0`. */
  line: string
  /** Undefined until an item is chosen. */
  unit: Unit | undefined
}

/** The quantity of a line that has `MeasureFields`. With `locks`, one that they work out cannot be typed over. */
export function QuantityField<Draft extends FieldValues>({
  line,
  unit,
  suffix = unit,
  locks,
  ...props
}: MeasureFieldsProps<Draft> & { suffix?: string; locks?: boolean }): ReactElement {
  const form = props.form as UseFormReturn
  const isWorkedOut = useWatch({
    control: form.control,
    name: line,
    compute: (draft: MeasuredLine) =>
      isPieceUnit(unit)
        ? draft.takas.length > 0
        : measuredQty(measureOf(draft), unit ?? 'm') !== null,
  })
  function follow(qty: string): void {
    const draft = form.getValues(line) as MeasuredLine & { offered: Offered }
    if (isPieceUnit(unit) && draft.pieces && !draft.takas.length)
      setField(form, `${line}.pieces`, /^\d+$/.test(qty) ? qty : '')
    // A cut that was only offered would overwrite this length as soon as pieces were typed.
    for (const key of ['cut', 'fold'] as const)
      if (!isCounted(unit ?? 'm') && draft[key] === draft.offered.values[key])
        setField(form, `${line}.${key}`, '')
  }
  return (
    <NumberField
      grow
      form={form}
      name={`${line}.qty`}
      label={t('Quantity')}
      suffix={suffix}
      readOnly={locks && isWorkedOut}
      onChanged={follow}
    />
  )
}

/** Pieces × cut, or a taka list, less fold. They give a length's quantity, and counted goods' metres. */
export function MeasureFields<Draft extends FieldValues>({
  line,
  unit = 'm',
  usual,
  ...props
}: MeasureFieldsProps<Draft> & {
  /** This item is usually measured so. */
  usual?: boolean
}): ReactElement {
  const form = props.form as UseFormReturn
  const draft = useWatch({
    control: form.control,
    name: line,
    compute: (all: MeasuredLine) => draftOf({ ...BLANK_MEASURE, qty: '' }, all),
  })
  const measure = measureOf(draft)
  const described = { ...draft, ...measure, qty: typed(draft.qty), unit }
  const [folded, metres] = [foldedLength(measure), metresOf(described)]
  const hasError = useHasError(
    form,
    Object.keys(BLANK_MEASURE).map((key) => `${line}.${key}`),
  )

  function workOut(): void {
    const qty = measuredQty(measureOf(form.getValues(line) as MeasuredLine), unit)
    if (qty) setField(form, `${line}.qty`, plain(qty))
  }
  function takeTakas(takas: string[]): void {
    setField(form, `${line}.pieces`, takas.length ? String(takas.length) : '')
    setField(form, `${line}.cut`, '')
    if (!takas.length && measuredQty(measure, unit)) setField(form, `${line}.qty`, '')
    workOut()
  }
  const byTaka = measure.takas.length > 0
  return (
    <Fold
      slim
      title={t('Pieces, takas and design')}
      summary={describeMeasure(described)}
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
            unit={lengthUnit(unit)}
            onChanged={takeTakas}
            hint={
              folded && measure.fold
                ? t('{{qty}} {{unit}} before fold', {
                    qty: formatQty(folded),
                    unit: lengthUnit(unit),
                  })
                : undefined
            }
          />
          <FieldRow>
            <TextField grow form={form} name={`${line}.design`} label={t('Design')} />
            <TextField grow form={form} name={`${line}.shade`} label={t('Shade')} />
          </FieldRow>
        </Columns>
      </Columns>
      {metres && (
        <Text size="label" color="muted">
          {t('{{qty}} m in all. The rate goes by the count.', { qty: formatQty(metres) })}
        </Text>
      )}
    </Fold>
  )
}
