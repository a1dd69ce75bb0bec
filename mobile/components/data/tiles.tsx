import clsx from 'clsx'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { TONES, type Tone } from '../ui/tone'

export interface Tile {
  title: string
  figure: string
  hint: string
  icon: IconName
  tone: Tone
  href: string
}

/** Pastel figures, two across; an odd last one takes the row. */
export function Tiles({ tiles }: { tiles: Tile[] }): ReactElement {
  const flexBasis = useIsDesk() ? '22%' : '45%'
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ title, figure, hint, icon, tone, href }) => (
        <Pressable
          key={title}
          role="button"
          style={{ flexBasis }}
          onPress={() => router.push(href)}
          className={clsx(
            'min-h-[104px] grow justify-between gap-1 rounded-tile border p-3 active:opacity-70',
            TONES[tone].box,
          )}
        >
          <View className="flex-row items-center gap-2">
            <View className="size-7 items-center justify-center rounded-control bg-page">
              <Icon name={icon} size={16} color={TONES[tone].color} />
            </View>
            <Text size="label" strong color="icon" className="flex-1">
              {title}
            </Text>
          </View>
          <View>
            <Text size={figure.length > 13 ? 'section' : 'total'} strong>
              {figure}
            </Text>
            <Text size="caption" color="muted">
              {hint}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}
