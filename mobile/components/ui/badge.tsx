import clsx from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from './text'
import { TONES, type Tone } from './tone'

export interface BadgeProps {
  label: string
  tone?: Tone
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-[22px] max-w-full justify-center self-start rounded-control border px-2',
        TONES[tone].box,
      )}
    >
      <Text size="caption" strong color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  )
}

export function Badges({ badges }: { badges: BadgeProps[] }): ReactElement | null {
  if (!badges.length) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  )
}
