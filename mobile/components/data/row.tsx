import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Badges, type BadgeProps } from '../ui/badge'
import { Icon, IconTile, type IconName } from '../ui/icon'
import { Text } from '../ui/text'

export interface RowProps {
  title: string
  subtitle?: string
  figure?: string
  /** Small, under the figure. */
  figureNote?: string
  icon?: IconName
  badges?: BadgeProps[]
  /** The one that Enter would choose. */
  marked?: boolean
  /** In a `Grid`: as tall as its neighbours. */
  grow?: boolean
  onPress?(): void
  children?: ReactNode
}

const BOX = 'min-h-12 flex-row items-center gap-3 rounded-control border px-4 py-3'

/** The outlined row of every list. */
export function Row({
  title,
  subtitle,
  figure,
  figureNote,
  icon,
  badges = [],
  marked,
  grow,
  onPress,
  children,
}: RowProps): ReactElement {
  const box = clsx(
    BOX,
    marked ? 'border-primary bg-primary-tint' : 'border-line bg-page',
    grow && 'grow',
  )
  const note = figure && figureNote
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      <View className="flex-1 gap-1">
        <View>
          <View className="flex-row gap-3">
            <Text strong numberOfLines={2} className="flex-1">
              {title}
            </Text>
            {figure ? <Text strong>{figure}</Text> : null}
          </View>
          {subtitle || note ? (
            <View className="flex-row gap-3">
              <Text size="label" color="muted" className="flex-1">
                {subtitle}
              </Text>
              {note ? (
                <Text size="label" color="muted">
                  {note}
                </Text>
              ) : null}
            </View>
          ) : null}
        </View>
        <Badges badges={badges} />
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="chevron" />}
    </>
  )
  if (!onPress) return <View className={box}>{content}</View>
  return (
    <Pressable role="button" onPress={onPress} className={`${box} active:bg-quiet`}>
      {content}
    </Pressable>
  )
}
