import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { t } from '@/lib/i18n'
import { EmptyBox } from '../data/states'
import { Row } from '../data/row'
import { Button } from './button'
import type { Option } from './chips'
import { Input, Opener, type Labelling } from './input'
import { Sheet } from './sheet'

export interface PickerProps<Value extends string> extends Labelling {
  options: readonly Option<Value>[]
  value: string
  onChange(value: Value | ''): void
  /** The chosen one's name, where it may be missing from the options, as an archived party is. */
  chosenLabel?: string
  placeholder?: string
  /** Offers this choice of nothing. */
  none?: string
  /** Offers to add what was searched for. */
  add?: { label: string; onPress(typed: string): void }
  disabled?: boolean
}

function Choices<Value extends string>({
  options,
  none,
  add,
  onChange,
}: Pick<PickerProps<Value>, 'options' | 'none' | 'add' | 'onChange'>): ReactElement {
  const [search, setSearch] = useState('')
  const searchable = useMemo(
    () => options.map((option) => `${option.label} ${option.detail ?? ''}`.toLowerCase()),
    [options],
  )
  const words = search.toLowerCase().split(/\s+/)
  const found = options.filter((_, index) =>
    words.every((word) => searchable[index]?.includes(word)),
  )
  const shown: Option<Value | ''>[] =
    none && !search ? [{ value: '', label: none }, ...found] : found
  return (
    <>
      <Input
        bare
        label={t('Search')}
        placeholder={t('Search')}
        icon="search-outline"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => found[0] && onChange(found[0].value)}
      />
      <FlatList
        data={shown}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <EmptyBox
            message={
              search ? t('Nothing matches this search.') : t('There is nothing to choose yet.')
            }
          />
        }
        renderItem={({ item }) => (
          <View className="pb-2">
            <Row title={item.label} subtitle={item.detail} onPress={() => onChange(item.value)} />
          </View>
        )}
      />
      {add && (
        <Button
          look="tinted"
          icon="add"
          label={add.label}
          onPress={() => add.onPress(search.trim())}
        />
      )}
    </>
  )
}

export function Picker<Value extends string>({
  options,
  value,
  onChange,
  chosenLabel,
  placeholder,
  none,
  add,
  ...opener
}: PickerProps<Value>): ReactElement {
  const [open, setOpen] = useState(false)
  const closing =
    <Given,>(then: (given: Given) => void) =>
    (given: Given): void => {
      setOpen(false)
      then(given)
    }
  const text = chosenLabel ?? options.find((option) => option.value === value)?.label
  return (
    <>
      <Opener
        {...opener}
        icon="chevron-down"
        text={text}
        placeholder={placeholder ?? none ?? t('Choose')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title={opener.label} onClose={() => setOpen(false)}>
        <Choices
          options={options}
          none={none}
          onChange={closing(onChange)}
          add={add && { ...add, onPress: closing(add.onPress) }}
        />
      </Sheet>
    </>
  )
}
