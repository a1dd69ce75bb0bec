import type { Item } from '@textile/core/item'
import { formatQty } from '@textile/core/money'
import { PARTY_TYPE_NAMES, type Party, type PartyType } from '@textile/core/party'
import { useCallback, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Platform } from 'react-native'
import { useCan } from '@/lib/company'
import { useItems, useParties } from '@/lib/data'
import { useIsDesk } from '@/lib/desk'
import { fieldsShownBy } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { addAndReturn } from '@/lib/navigation'
import { Picker, type PickerProps } from '../ui/picker'
import type { FieldProps } from './fields'
import { useField } from './use-field'

type MasterProps = Omit<PickerProps<string>, 'options' | 'add' | 'chosenLabel'> & {
  /** Fields that a record added from here starts with. `false` offers no adding, as in a filter. */
  newRecord?: object | false
}

interface PartyChoice {
  /** These come first, and a party added from here gets this type. One party may buy, sell and process. */
  type?: PartyType
  /** Offers no other type. */
  only?: boolean
}

export function PartyPicker({
  type,
  only,
  newRecord,
  ...picker
}: MasterProps & PartyChoice): ReactElement {
  const { data: parties } = useParties()
  const options = useCallback(() => {
    const offered = (parties ?? []).filter((party) => !party.archived)
    const rest = only ? [] : offered.filter((party) => party.type !== type)
    const describe = (party: Party): string =>
      dotted(party.type !== type && t(PARTY_TYPE_NAMES[party.type]), party.city, party.gstin)
    return [...offered.filter((party) => party.type === type), ...rest].map((party) => ({
      value: party.id,
      label: party.name,
      detail: describe(party),
    }))
  }, [parties, type, only])
  const add = {
    label: t('Add a new party'),
    onPress: (name: string) =>
      addAndReturn('/parties/new', { name, type, ...newRecord }, picker.onChange),
  }
  const canAdd = useCan('canAdd') && newRecord !== false
  return (
    <Picker
      {...picker}
      options={options}
      chosenLabel={parties?.find(({ id }) => id === picker.value)?.name}
      add={canAdd ? add : undefined}
    />
  )
}

export const describeItem = (item: Item): string =>
  dotted(
    t('HSN {{hsn}}', { hsn: item.hsn }),
    item.priceBand ? t('GST by price') : t('GST {{rate}}%', { rate: item.gstRate }),
    !item.isService &&
      t('{{qty}} {{unit}} in stock', { qty: formatQty(item.stockQty), unit: item.unit }),
  )

interface ItemChoice {
  only?: 'goods' | 'services'
}

export function ItemPicker({ only, newRecord, ...picker }: MasterProps & ItemChoice): ReactElement {
  const { data: items } = useItems()
  const options = useCallback(
    () =>
      (items ?? [])
        .filter((item) => !item.archived && (!only || item.isService === (only === 'services')))
        .sort((a, b) => Number(a.isService) - Number(b.isService))
        .map((item) => ({ value: item.id, label: item.name, detail: describeItem(item) })),
    [items, only],
  )
  const add = {
    label: t('Add a new item'),
    onPress: (name: string) =>
      addAndReturn(
        '/items/new',
        { name, isService: only === 'services', ...newRecord },
        picker.onChange,
      ),
  }
  const canAdd = useCan('canAdd') && newRecord !== false
  return (
    <Picker
      {...picker}
      options={options}
      chosenLabel={items?.find(({ id }) => id === picker.value)?.name}
      add={canAdd ? add : undefined}
    />
  )
}

type MasterField<Draft extends FieldValues> = FieldProps<Draft> &
  Omit<MasterProps, 'value' | 'onChange' | 'error'>

export function PartyField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...picker
}: MasterField<Draft> & PartyChoice): ReactElement {
  const { ref: _none, ...field } = useField<string, Draft>({ form, name }, onChanged)
  return <PartyPicker {...picker} {...field} />
}

/** Android shows no keyboard until the closed sheet has given up the window's focus. */
const SHEET_GONE_MS = Platform.OS === 'android' ? 150 : 0

/** A line's item. On a phone, picking one opens the keypad at that line's quantity. */
export function ItemField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...picker
}: MasterField<Draft> & ItemChoice): ReactElement {
  const isDesk = useIsDesk()
  const toQuantity = (): void =>
    fieldsShownBy(form.control)
      .get(name.replace(/itemId$/, 'qty'))
      ?.current?.focus()
  const { ref: _none, ...field } = useField<string, Draft>({ form, name }, (itemId) => {
    onChanged?.(itemId)
    if (!isDesk) setTimeout(toQuantity, SHEET_GONE_MS)
  })
  return <ItemPicker {...picker} {...field} />
}
