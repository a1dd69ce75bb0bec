import clsx from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, type IconName } from './icon'
import { Text } from './text'
import { TONES, type Tone } from './tone'

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  onPress?(): void
  /** Pressing puts it away; else pressing leads somewhere. */
  dismisses?: boolean
  /** A button at its end, for a notice that is not itself pressed. */
  action?: ReactElement
}

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
}

/** A tinted strip with one sentence. */
export function Notice({
  message,
  tone = 'info',
  icon,
  onPress,
  dismisses,
  action,
}: NoticeProps): ReactElement {
  const { box, color } = TONES[tone]
  const className = clsx(
    'min-h-11 flex-row items-center gap-2.5 rounded-control border px-3 py-2',
    box,
  )
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} size={18} color={color} />
      <Text color={color} className="flex-1">
        {message}
      </Text>
      {action && <View>{action}</View>}
      {onPress && <Icon name={dismisses ? 'close' : 'chevron-forward'} size={16} color={color} />}
    </>
  )
  if (!onPress)
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} className={className}>
        {content}
      </View>
    )
  return (
    <Pressable role="button" onPress={onPress} className={clsx(className, 'active:opacity-70')}>
      {content}
    </Pressable>
  )
}
