import clsx from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'

export interface ToggleProps {
  label: string
  hint?: string
  error?: string
  value: boolean
  onChange(value: boolean): void
  /** A tick box, for choosing rows; else a switch, for a setting. */
  tick?: boolean
  /** A figure at the right of a tick's row. */
  figure?: string
  disabled?: boolean
}

/** The whole row is the target, which a thumb finds more easily than the switch alone. */
export function Toggle({
  label,
  hint,
  error,
  value,
  onChange,
  tick,
  figure,
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Pressable
      role={tick ? 'checkbox' : 'switch'}
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 active:opacity-70',
        disabled && 'opacity-55',
      )}
    >
      {tick && (
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          color={value ? 'primary' : 'muted'}
        />
      )}
      <View className="flex-1">
        <Text strong={tick}>{label}</Text>
        {error || hint ? (
          <Text size="label" color={error ? 'danger' : 'muted'}>
            {error ?? hint}
          </Text>
        ) : null}
      </View>
      {figure ? <Text strong>{figure}</Text> : null}
      {!tick && (
        <View
          className={clsx(
            'h-7 w-12 justify-center rounded-full px-0.5',
            value ? 'items-end bg-primary' : 'items-start bg-chevron',
          )}
        >
          <View className="size-6 rounded-full bg-page" />
        </View>
      )}
    </Pressable>
  )
}
