import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { useAction } from '@/lib/use-action'
import { colors, type Color } from '@/theme/tokens'
import { Icon, type IconName } from './icon'
import { Text } from './text'

const LOOKS = {
  filled: { box: 'border border-primary bg-primary active:bg-primary-deep', color: 'page' },
  outlined: { box: 'border border-line-strong bg-page active:bg-quiet', color: 'ink' },
  tinted: {
    box: 'border border-primary-edge bg-primary-tint active:bg-primary-edge',
    color: 'primary-deep',
  },
  danger: {
    box: 'border border-danger-edge bg-danger-tint active:bg-danger-edge',
    color: 'danger',
  },
  link: { box: 'active:bg-quiet', color: 'primary-deep' },
} satisfies Record<string, { box: string; color: Color }>

interface ButtonProps {
  label: string
  /** While a promise that it gives is pending the button spins, and a failure is shown. */
  onPress(): unknown
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  /** Shares a row equally. */
  grow?: boolean
  /** Its keyboard shortcut, shown on a desk. */
  keys?: string
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  busy,
  disabled,
  grow,
  keys,
}: ButtonProps): ReactElement {
  const [working, run] = useAction()
  const { box, color } = LOOKS[look]
  const isDesk = useIsDesk()
  const spinning = busy || working
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={spinning}
      aria-keyshortcuts={keys}
      disabled={disabled || spinning}
      onPress={() => run(onPress)}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control',
        look === 'link' ? 'min-h-11 self-start px-1' : 'min-h-12 px-3 py-1',
        box,
        grow && 'flex-1',
        disabled && 'opacity-55',
      )}
    >
      {spinning ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text strong color={color} align="center" className="shrink">
        {label}
      </Text>
      {isDesk && keys ? (
        <Text size="label" color={color}>
          {keys}
        </Text>
      ) : null}
    </Pressable>
  )
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
}: {
  icon: IconName
  label: string
  onPress(): unknown
  color?: Color
}): ReactElement {
  const [busy, run] = useAction()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => run(onPress)}
      className="size-11 items-center justify-center rounded-full active:opacity-50"
    >
      {busy ? (
        <ActivityIndicator color={colors[color ?? 'icon']} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Pressable>
  )
}

/** Buttons side by side; give each `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-3">{children}</View>
}
