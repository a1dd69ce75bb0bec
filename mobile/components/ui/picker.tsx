import { useMemo, useRef, useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { moveOn, useShortcut } from '@/lib/keys'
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
  const isDesk = useIsDesk()
  const [marked, setMarked] = useState(0)
  const list = useRef<FlatList<Option<Value | ''>>>(null)
  const mark = (wanted: number): void => {
    const index = Math.max(0, Math.min(shown.length - 1, wanted))
    setMarked(index)
    if (shown.length) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
  }
  useShortcut('up', () => mark(marked - 1))
  useShortcut('down', () => mark(marked + 1))
  return (
    <>
      <Input
        autoFocus={isDesk}
        bare
        label={t('Search')}
        placeholder={t('Search')}
        icon="search-outline"
        autoCorrect={false}
        value={search}
        onChangeText={(text) => {
          setSearch(text)
          setMarked(0)
        }}
        onSubmitEditing={() => shown[marked] && onChange(shown[marked].value)}
      />
      <FlatList
        ref={list}
        data={shown}
        extraData={marked}
        onScrollToIndexFailed={() => list.current?.scrollToEnd()}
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
        renderItem={({ item, index }) => (
          <View className="pb-2">
            <Row
              marked={isDesk && index === marked}
              title={item.label}
              subtitle={item.detail}
              onPress={() => onChange(item.value)}
            />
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
  const isDesk = useIsDesk()
  const choose = closing((chosen: Value | '') => {
    onChange(chosen)
    if (isDesk) moveOn()
  })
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
          onChange={choose}
          add={add && { ...add, onPress: closing(add.onPress) }}
        />
      </Sheet>
    </>
  )
}
