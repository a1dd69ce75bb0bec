import { today } from '@textile/core/dates'
import { isPieceUnit, type Item } from '@textile/core/item'
import { withRules } from '@textile/core/refusal'
import {
  assertEntryCounts,
  STOCK_ENTRY_NAMES,
  stockEntryInput,
  type StockEntry,
  type StockEntryInput,
} from '@textile/core/stock-entry'
import { useState, type ReactElement } from 'react'
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form'
import { LineCard } from '@/components/document/line-card'
import { ShortStockSheet } from '@/components/document/short-stock-sheet'
import { ChoiceField, DateField, NumberField, optionsOf, TextField } from '@/components/form/fields'
import { describeItem, ItemField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Columns, FieldRow, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { AddLine } from '@/components/document/add-line'
import { useItems } from '@/lib/data'
import { draftOf, usePrefill, withoutBlankEnd } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'

const BLANK_LINE = { itemId: '', direction: 'out', qty: '', pieces: '', rate: '' }
const BLANK = { kind: 'shrinkage', date: '', reason: '', lines: [BLANK_LINE] }
type Draft = typeof BLANK

function entryDraft(values: object): Draft {
  const draft = draftOf(BLANK, { date: today(), ...values })
  return { ...draft, lines: draft.lines.map((line) => draftOf(BLANK_LINE, line)) }
}

const comesIn = (kind: string, line: typeof BLANK_LINE): boolean =>
  kind === 'adjust' && line.direction === 'in'

/** What is hidden by another choice is not sent. */
const toInput = (draft: Draft, items: Item[] = []): Draft => ({
  ...draft,
  lines: withoutBlankEnd(draft, BLANK_LINE).lines.map((line) => ({
    ...line,
    ...(!comesIn(draft.kind, line) && { direction: 'out', rate: '' }),
    ...(isPieceUnit(items.find(({ id }) => id === line.itemId)?.unit) && { pieces: '' }),
  })),
})

function EntryLine({
  form,
  index,
  onRemove,
}: {
  form: UseFormReturn<Draft>
  index: number
  onRemove?(): void
}): ReactElement {
  const at = `lines.${index}` as const
  const [kind, line] = useWatch({ control: form.control, name: ['kind', at] })
  const item = useItems().data?.find(({ id }) => id === line.itemId)
  const directions = [
    { value: 'out', label: t('Take out') },
    { value: 'in', label: t('Add in') },
  ]
  return (
    <LineCard
      title={t('Line {{number}}', { number: index + 1 })}
      number={index + 1}
      onRemove={onRemove}
    >
      <Columns>
        <ItemField
          only="goods"
          form={form}
          name={`${at}.itemId`}
          label={t('Item')}
          hint={item && describeItem(item)}
        />
        <>
          {kind === 'adjust' && (
            <ChoiceField
              form={form}
              name={`${at}.direction`}
              label={t('Stock')}
              options={directions}
            />
          )}
          <FieldRow>
            <NumberField
              grow
              form={form}
              name={`${at}.qty`}
              label={t('Quantity')}
              suffix={item?.unit}
            />
            {!isPieceUnit(item?.unit) && (
              <NumberField grow whole form={form} name={`${at}.pieces`} label={t('Pieces')} />
            )}
          </FieldRow>
          {comesIn(kind, line) && (
            <NumberField
              form={form}
              name={`${at}.rate`}
              label={t('Cost')}
              suffix={item ? `₹/${item.unit}` : '₹'}
              hint={t('Leave it blank to use the average cost.')}
            />
          )}
        </>
      </Columns>
    </LineCard>
  )
}

function StockEntryForm({ entry }: { entry: StockEntry | null }): ReactElement {
  const prefill = usePrefill()
  const [initial] = useState(() => entryDraft(entry ?? prefill))
  const { data: items } = useItems()
  const form = useRecordForm<Draft, StockEntryInput, StockEntry>({
    collection: 'stock-entries',
    record: entry,
    schema: withRules(stockEntryInput, (input) => assertEntryCounts(input, items ?? [], entry)),
    initial,
    toInput: (draft) => toInput(draft, items),
    title: ({ kind, reason }) => dotted(t(STOCK_ENTRY_NAMES[kind]), reason),
    preview: (input) => ({
      ...input,
      status: 'posted',
      lines: input.lines.map((line) => {
        const item = items?.find(({ id }) => id === line.itemId)
        return { ...line, itemName: item?.name, unit: item?.unit }
      }),
    }),
  })
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' })
  return (
    <FormScreen wide form={form} onSave={form.save} title={entry?.number ?? t('New stock entry')}>
      <Stacked>
        <ChoiceField
          form={form}
          name="kind"
          label={t('Kind of entry')}
          options={optionsOf(STOCK_ENTRY_NAMES)}
        />
        <DateField form={form} name="date" label={t('Date')} />
        <TextField
          form={form}
          name="reason"
          label={t('Reason')}
          placeholder={t('Godown count, damage, samples…')}
        />
        {fields.map(({ id }, index) => (
          <EntryLine
            key={id}
            form={form}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <AddLine
          next={t('Line {{number}}', { number: fields.length + 1 })}
          onPress={() => append(BLANK_LINE, { shouldFocus: false })}
        />
      </Stacked>
      <ShortStockSheet form={form} />
    </FormScreen>
  )
}

export const NewStockEntryScreen = (): ReactElement => <StockEntryForm entry={null} />

export const EditStockEntryScreen = (): ReactElement => (
  <WithRecord<StockEntry> collection="stock-entries" title={t('Stock entry')}>
    {(entry) => <StockEntryForm entry={entry} />}
  </WithRecord>
)
