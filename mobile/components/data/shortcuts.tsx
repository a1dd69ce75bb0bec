import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { IconTile, type IconName } from '../ui/icon'
import { Text } from '../ui/text'

export interface Shortcut {
  title: string
  icon: IconName
  href: string
}

/** Icon tiles, four across. */
export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement | null {
  const width = useIsDesk() ? '12.5%' : '25%'
  if (!shortcuts.length) return null
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {shortcuts.map(({ title, icon, href }) => (
        <Pressable
          key={href}
          role="button"
          onPress={() => router.push(href)}
          style={{ width }}
          className="items-center gap-1.5 px-0.5 active:opacity-60"
        >
          <IconTile name={icon} />
          <Text size="label" align="center" numberOfLines={2}>
            {title}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
