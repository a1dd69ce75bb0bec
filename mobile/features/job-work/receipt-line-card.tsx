import { isCounted, isPieceUnit, type Unit } from '@textile/core/item'
import {
  GRADE_NAMES,
  GRADES,
  type JobReceipt,
  type JobReceiptInput,
  type LotView,
} from '@textile/core/job-work'
import { formatQty, plain } from '@textile/core/money'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { LineCard } from '@/components/document/line-card'
import { NumberField, NumberInput } from '@/components/form/fields'
import { ItemField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { Button, ButtonRow } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { useItems } from '@/lib/data'
import { setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import type { RecordForm } from '@/lib/record-form'
import { measured, Outcome } from './challan-parts'
import { liveOutcome, outputDraft, tickedTotals, type ReceiptDraft } from './job-drafts'

interface LineProps {
  form: RecordForm<ReceiptDraft, JobReceiptInput>
  index: number
  lot: LotView
}

/** Typing a finished length ticks its taka. The line's totals follow. */
function TakaTicks({ form, index, lot, unit }: LineProps & { unit: Unit }): ReactElement {
  const at = `lines.${index}` as const
  const [own] = useState(() => form.getValues(at))
  const [ticked, setTicked] = useState(
    () => new Map(own.takaNos.map((no, place) => [no, own.outputs[0]?.takas[place] ?? ''])),
  )
  function change(no: number, length: string | null): void {
    const next = new Map(ticked)
    if (length === null) next.delete(no)
    else next.set(no, length)
    setTicked(next)
    const { takaNos, clearedQty, takas, qty } = tickedTotals(lot, next, unit)
    setField(form, `${at}.takaNos`, takaNos)
    setField(form, `${at}.clearedQty`, clearedQty)
    setField(form, `${at}.outputs.0.takas`, takas.length === takaNos.length ? takas : [])
    setField(form, `${at}.outputs.0.pieces`, takaNos.length ? String(takaNos.length) : '')
    setField(form, `${at}.outputs.0.qty`, qty)
  }
  // The fresh item, and so its unit, may be chosen after the ticks.
  const tickedIn = useRef(unit)
  useEffect(() => {
    if (tickedIn.current !== unit && ticked.size && !own.id)
      setField(form, `${at}.outputs.0.qty`, tickedTotals(lot, ticked, unit).qty)
    tickedIn.current = unit
  })
  const open = lot.takas
    .map((length, place) => ({ length, no: place + 1 }))
    .filter(({ no }) => own.takaNos.includes(no) || !lot.closedTakaNos.includes(no))
  return (
    <Fold
      title={t('Tick takas')}
      summary={t('{{ticked}} of {{open}} ticked', { ticked: ticked.size, open: open.length })}
      open={useHasError(form, [`${at}.takaNos`])}
    >
      {open.map(({ no, length }) => (
        <View key={no} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Toggle
              tick
              label={t('Taka {{number}}', { number: no })}
              figure={formatQty(length)}
              value={ticked.has(no)}
              onChange={(on) => change(no, on ? '' : null)}
            />
          </View>
          <View className="w-28">
            <NumberInput
              bare
              label={t('Finished length of taka {{number}}', { number: no })}
              placeholder={t('Finished')}
              value={ticked.get(no) ?? ''}
              onChangeText={(text) => change(no, text)}
            />
          </View>
        </View>
      ))}
    </Fold>
  )
}

export function ReceiptLineCard({
  onRemove,
  saved,
  ...props
}: LineProps & { saved?: JobReceipt['lines']; onRemove(): void }): ReactElement {
  const { form, index, lot } = props
  const at = `lines.${index}` as const
  const line = useWatch({ control: form.control, name: at })
  const outputs = useFieldArray({ control: form.control, name: `${at}.outputs`, keyName: 'key' })
  const { data: items = [] } = useItems()
  const itemOf = (itemId?: string): (typeof items)[number] | undefined =>
    items.find(({ id }) => id === itemId)
  const outcome = liveOutcome(
    lot,
    line,
    (itemId) => itemOf(itemId)?.unit,
    saved?.find(({ id }) => id === line.id),
  )
  const { name, hsn, unit, gstRate } = itemOf(line.outputs[0]?.itemId) ?? {
    ...lot,
    name: lot.itemName,
  }
  const missing = GRADES.filter(
    (grade) => grade !== 'fresh' && !outputs.fields.some((output) => output.grade === grade),
  )
  const hasError = useHasError(form, [
    `${at}.unprocessedQty`,
    `${at}.unprocessedPieces`,
    `${at}.writtenOffQty`,
  ])
  return (
    <LineCard
      title={dotted(lot.number, lot.millLotNo)}
      figure={measured(lot.pendingQty, lot.unit)}
      onRemove={onRemove}
    >
      <Text color="muted">{dotted(lot.itemName, lot.design, lot.shade, lot.process)}</Text>
      {lot.takas.length > 0 && (isPieceUnit(lot.unit) || !isCounted(lot.unit)) && (
        <TakaTicks {...props} unit={unit} />
      )}
      <View className="flex-row items-end gap-3">
        <NumberField
          grow
          form={form}
          name={`${at}.clearedQty`}
          label={lot.consumptionPer100 ? t('Yarn used') : t('Grey cleared')}
          suffix={lot.unit}
          placeholder={lot.consumptionPer100 ? plain(outcome.clearedQty) : undefined}
        />
        {!line.id && (
          <Button
            look="tinted"
            label={t('All pending')}
            onPress={() => setField(form, `${at}.clearedQty`, plain(lot.pendingQty))}
          />
        )}
      </View>
      {outputs.fields.map(({ key, grade }, place) => {
        const output = `${at}.outputs.${place}` as const
        const outputUnit = itemOf(line.outputs[place]?.itemId)?.unit
        const isByPiece = isPieceUnit(outputUnit)
        const labels = {
          fresh: [t('Fresh item'), t('Fresh quantity')],
          seconds: [t('Seconds item'), t('Seconds quantity')],
          fents: [t('Fents item'), t('Fents quantity')],
        }[grade] as [string, string]
        return (
          <Stacked key={key}>
            <Columns>
              <ItemField
                only="goods"
                form={form}
                name={`${output}.itemId`}
                label={labels[0]}
                newRecord={{
                  hsn,
                  unit,
                  gstRate,
                  ...(grade !== 'fresh' && { name: `${name} ${grade}` }),
                }}
              />
              <FieldRow>
                <NumberField
                  grow
                  form={form}
                  name={`${output}.qty`}
                  label={labels[1]}
                  suffix={outputUnit}
                  onChanged={() => {
                    setField(form, `${output}.takas`, [])
                    if (isByPiece) setField(form, `${output}.pieces`, '')
                  }}
                />
                {grade !== 'fresh' && lot.ownGoods ? (
                  <NumberField
                    grow
                    form={form}
                    name={`${output}.rate`}
                    label={t('Worth per unit')}
                  />
                ) : null}
                {(grade === 'fresh' || lot.chargeOn === 'pieces') && !isByPiece ? (
                  <NumberField
                    grow
                    whole
                    form={form}
                    name={`${output}.pieces`}
                    label={t('Pieces')}
                  />
                ) : null}
              </FieldRow>
            </Columns>
            {place > 0 && (
              <Button
                look="link"
                label={t('Remove {{name}}', { name: t(GRADE_NAMES[grade]) })}
                onPress={() => outputs.remove(place)}
              />
            )}
          </Stacked>
        )
      })}
      {lot.chargeOn === 'weight' && (
        <NumberField form={form} name={`${at}.weightKg`} label={t('Weight in kg')} />
      )}
      <Outcome lot={lot} outcome={outcome} />
      {missing.length > 0 && (
        <ButtonRow>
          {missing.map((grade) => (
            <Button
              grow
              key={grade}
              look="tinted"
              icon="add"
              label={t(GRADE_NAMES[grade])}
              onPress={() => outputs.append(outputDraft(lot, grade), { shouldFocus: false })}
            />
          ))}
        </ButtonRow>
      )}
      <Fold
        title={t('Unprocessed or written off')}
        open={hasError || Number(line.unprocessedQty) > 0 || Number(line.writtenOffQty) > 0}
      >
        <FieldRow>
          <NumberField
            grow
            form={form}
            name={`${at}.unprocessedQty`}
            label={t('Returned unprocessed')}
            suffix={lot.unit}
          />
          {!isPieceUnit(lot.unit) && (
            <NumberField
              grow
              whole
              form={form}
              name={`${at}.unprocessedPieces`}
              label={t('Unprocessed pieces')}
            />
          )}
        </FieldRow>
        <NumberField
          form={form}
          name={`${at}.writtenOffQty`}
          label={t('Written off')}
          suffix={lot.unit}
          hint={t('Lost or ruined at the mill. Its cost leaves the stock.')}
        />
      </Fold>
    </LineCard>
  )
}
