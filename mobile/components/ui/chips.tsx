import clsx from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { Text } from './text'

export interface Option<Value extends string = string> {
  value: Value
  label: string
  /** A second line, in a picker. */
  detail?: string
  /** A picker's search also finds it by this: the English of a translated name. */
  alias?: string
}

interface ChipsProps<Value extends string> {
  options: readonly Option<Value>[]
  value: string | null
  onChange(value: Value): void
  /** One line that scrolls, in place of wrapping. A desk wraps, since a mouse cannot swipe. */
  scroll?: boolean
  /** Spoken, when they are a field of their own. */
  label?: string
}

export function Chips<Value extends string>({
  options,
  value,
  onChange,
  scroll,
  label,
}: ChipsProps<Value>): ReactElement {
  const chips = options.map((option) => {
    const chosen = option.value === value
    return (
      <Pressable
        key={option.value}
        role="radio"
        aria-checked={chosen}
        hitSlop={3}
        onPress={() => onChange(option.value)}
        className={clsx(
          'min-h-[38px] min-w-11 max-w-64 items-center justify-center rounded-full border px-3 active:opacity-70',
          chosen ? 'border-primary-edge bg-primary-tint' : 'border-line bg-page',
        )}
      >
        <Text strong size="label" color={chosen ? 'primary-deep' : 'ink'} numberOfLines={1}>
          {option.label}
        </Text>
      </Pressable>
    )
  })
  if (useIsDesk() || !scroll)
    return (
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {chips}
      </View>
    )
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
    >
      <View role="radiogroup" className="flex-row gap-2">
        {chips}
      </View>
    </ScrollView>
  )
}
