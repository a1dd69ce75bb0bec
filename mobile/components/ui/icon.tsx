import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { colors, type Color } from '@/theme/tokens'

export type IconName = keyof typeof Ionicons.glyphMap

export function Icon({
  name,
  size = 20,
  color = 'icon',
}: {
  name: IconName
  size?: number
  color?: Color
}): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}

export function IconTile({ name, color }: { name: IconName; color?: Color }): ReactElement {
  return (
    <View className="size-11 items-center justify-center rounded-tile bg-tile">
      <Icon name={name} color={color} />
    </View>
  )
}
