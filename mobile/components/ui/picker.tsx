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
  /** A function is called only when the sheet opens, and then `chosenLabel` must name the choice. */
  options: readonly Option<Value>[] | (() => readonly Option<Value>[])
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

/** Those that hold every word, with names that begin so first. */
function searcher<Value extends string>(
  options: readonly Option<Value>[],
): (search: string) => Option<Value>[] {
  const texts = options.map(({ label, detail = '', alias = '' }) =>
    `${label} ${detail} ${alias}`.toLowerCase(),
  )
  return (search) => {
    const words = search.toLowerCase().trim().split(/\s+/)
    const [first, rest]: [Option<Value>[], Option<Value>[]] = [[], []]
    texts.forEach((text, index) => {
      if (!words.every((word) => text.includes(word))) return
      const rank = text.startsWith(words[0] ?? '') ? first : rest
      rank.push(options[index] as Option<Value>)
    })
    return first.concat(rest)
  }
}

function Choices<Value extends string>({
  options,
  none,
  add,
  onChange,
}: Pick<PickerProps<Value>, 'options' | 'none' | 'add' | 'onChange'>): ReactElement {
  const [search, setSearch] = useState('')
  const find = useMemo(
    () => searcher(typeof options === 'function' ? options() : options),
    [options],
  )
  const found = useMemo(() => find(search), [find, search])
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
          list.current?.scrollToOffset({ offset: 0, animated: false })
        }}
        // With nothing found, Enter must leave the search open to correct.
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => shown[marked] && onChange(shown[marked].value)}
      />
      <FlatList
        ref={list}
        data={shown}
        extraData={marked}
        onScrollToIndexFailed={() => list.current?.scrollToEnd()}
        // By place, so that a new search changes the rows' text and builds no new ones.
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        windowSize={2}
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
  const listed = typeof options === 'function' ? [] : options
  const text = chosenLabel ?? listed.find((option) => option.value === value)?.label
  return (
    <>
      <Opener
        {...opener}
        icon="chevron-down"
        text={text}
        answered={Boolean(text ?? placeholder ?? none)}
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
