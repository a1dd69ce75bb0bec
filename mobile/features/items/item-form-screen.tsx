import type { Account } from '@textile/core/accounts'
import { suggestFromHsn } from '@textile/core/hsn'
import {
  GST_RATES,
  isPieceUnit,
  itemInput,
  SERVICE_ACCOUNT_GROUPS,
  takesPriceBand,
  UNIT_NAMES,
  type Item,
  type Unit,
} from '@textile/core/item'
import { assertOpeningCount } from '@textile/core/measure'
import { withRules } from '@textile/core/refusal'
import { useLocalSearchParams } from 'expo-router'
import { exact, typed } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import type { ReactElement } from 'react'
import { z } from 'zod'
import {
  ChoiceField,
  NumberField,
  optionsOf,
  PickField,
  SwitchField,
  TextField,
  type FieldProps,
} from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { useAll } from '@/lib/data'
import { draftOf, setField, usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useKnownRecord } from '@/lib/known-record'
import { useRecordForm } from '@/lib/record-form'

const BLANK = {
  name: '',
  hsn: '',
  unit: 'm',
  gstRate: '5',
  rate: '',
  openingQty: '',
  openingPieces: '',
  openingRate: '',
  isService: false,
  priceBand: false,
  accountId: '',
  archived: false,
}
type Draft = typeof BLANK

/** What is hidden by another choice is not sent. */
const toInput = (draft: Draft): object => ({
  ...draft,
  priceBand: draft.priceBand && takesPriceBand(draft.unit) && !draft.isService,
  ...(draft.isService ? { openingQty: '', openingPieces: '', openingRate: '' } : { accountId: '' }),
})

/** Stock enters at no cost only if the user typed 0. */
const costed = z.unknown().refine(
  (input) => {
    const { openingQty, openingRate } = input as Draft
    return openingRate.trim() !== '' || exact(typed(openingQty)).isZero()
  },
  { error: label('Enter what one unit cost, or 0 if it cost nothing.'), path: ['openingRate'] },
)

function ExpenseField(props: FieldProps<Draft>): ReactElement {
  const accounts = useAll<Account>('accounts').data ?? []
  const options = accounts
    .filter(({ group, archived }) => !archived && SERVICE_ACCOUNT_GROUPS.includes(group))
    .map(({ id, key, name }) => ({ value: id, label: key ? t(name) : name }))
  return <PickField {...props} options={options} none={t('General expenses')} />
}

function ItemForm({ item }: { item: Item | null }): ReactElement {
  const noOpening = exact(item?.openingQty).isZero() && { openingQty: '', openingRate: '' }
  const initial = draftOf(BLANK, { ...item, ...noOpening, ...usePrefill() })
  const withName = useKnownRecord<Item>('items', 'name', item)
  const form = useRecordForm({
    collection: 'items',
    record: item,
    lookAlike: { title: t('An item has this name already'), find: ({ name }) => withName(name) },
    schema: costed.pipe(withRules(itemInput, (input) => assertOpeningCount(input, item))),
    initial,
    toInput,
    title: ({ name }) => dotted(t('Item'), name),
  })
  const [hsn, unit, isService, priceBand] = form.watch(['hsn', 'unit', 'isService', 'priceBand'])
  // A bill that is short of this item asks for its opening stock alone.
  const isOpening = useLocalSearchParams<{ only?: string }>().only === 'opening'
  const suggestion = suggestFromHsn(hsn)
  const isPiece = takesPriceBand(unit) && !isService

  function follow(code: string): void {
    const suggested = suggestFromHsn(code)
    // An item in the books keeps its rate unless the user changes that too.
    if (!suggested || item) return
    setField(form, 'gstRate', suggested.gstRate)
    setField(form, 'priceBand', suggested.priceBand)
    setField(form, 'isService', suggested.isService)
    if (suggested.priceBand && !takesPriceBand(unit)) setField(form, 'unit', 'pcs')
  }
  const usual =
    suggestion &&
    dotted(
      t(suggestion.about),
      suggestion.priceBand
        ? t('GST by price')
        : t('Usually {{rate}}% GST', { rate: suggestion.gstRate }),
    )
  return (
    <FormScreen
      form={form}
      onSave={form.save}
      title={item ? t('Edit item') : t('New item')}
      subtitle={isOpening ? item?.name : undefined}
    >
      {!isOpening && (
        <Stacked>
          <TextField form={form} name="name" label={t('Item name')} autoCapitalize="words" />
          <TextField
            form={form}
            name="hsn"
            label={t('HSN code')}
            keyboardType="number-pad"
            maxLength={8}
            onChanged={follow}
            hint={usual ?? t('An e-invoice needs at least 6 digits.')}
          />
          <ChoiceField form={form} name="unit" label={t('Unit')} options={optionsOf(UNIT_NAMES)} />
          {isPiece && (
            <SwitchField
              form={form}
              name="priceBand"
              label={t('GST by price')}
              hint={t('For garments: the rate follows the price of a piece after discount.')}
            />
          )}
          {!(isPiece && priceBand) && (
            <ChoiceField
              form={form}
              name="gstRate"
              label={t('GST rate')}
              options={GST_RATES.map((value) => ({ value, label: `${value}%` }))}
            />
          )}
          <NumberField form={form} name="rate" label={t('Selling rate')} suffix={`₹/${unit}`} />
          <SwitchField
            form={form}
            name="isService"
            label={t('A service or an expense')}
            hint={t('It moves no stock.')}
          />
          {isService && (
            <ExpenseField form={form} name="accountId" label={t('When bought, it is booked to')} />
          )}
        </Stacked>
      )}
      {!isService && (
        <Section icon="cube-outline" title={t('Opening stock')}>
          <FieldRow>
            <NumberField
              grow
              form={form}
              name="openingQty"
              label={t('Opening quantity')}
              suffix={unit}
            />
            <NumberField
              grow
              form={form}
              name="openingRate"
              label={t('Cost')}
              suffix={`₹/${unit}`}
            />
          </FieldRow>
          {!isPieceUnit(unit as Unit) && (
            <NumberField
              whole
              form={form}
              name="openingPieces"
              label={t('Pieces')}
              hint={t('Takas or rolls, if you count them.')}
            />
          )}
        </Section>
      )}
      {item?.archived && (
        <SwitchField
          form={form}
          name="archived"
          label={t('Archived')}
          hint={t('Hidden from lists and pickers.')}
        />
      )}
    </FormScreen>
  )
}

export const NewItemScreen = (): ReactElement => <ItemForm item={null} />

export const EditItemScreen = (): ReactElement => (
  <WithRecord<Item> collection="items" title={t('Edit item')}>
    {(item) => <ItemForm item={item} />}
  </WithRecord>
)
