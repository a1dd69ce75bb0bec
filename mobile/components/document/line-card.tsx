import type { ReactElement, ReactNode } from 'react'
import { Platform, View, type ViewStyle } from 'react-native'
import { t } from '@/lib/i18n'
import { IconButton } from '../ui/button'
import { Text } from '../ui/text'

interface LineCardProps {
  title: string
  figure?: ReactNode
  /** Left out for a document's only line. */
  onRemove?(): void
  children: ReactNode
}

// A browser then lays out only the cards in view.
const LAZY = Platform.select({
  web: { contentVisibility: 'auto', containIntrinsicSize: 'auto 200px' } as ViewStyle,
})

// A browser would measure every card of a flex column again on each key.
const FLOW = Platform.select({ web: { display: 'block' } as unknown as ViewStyle })

/** A document's lines, however many. */
export function LineCards({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <View className="-mb-3" style={FLOW}>
      {children.map((card) => (
        <View key={card.key} className="pb-3">
          {card}
        </View>
      ))}
    </View>
  )
}

/** One line of a document being entered. */
export function LineCard({ title, figure, onRemove, children }: LineCardProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={title}
      style={LAZY}
      className="gap-3 rounded-control border border-line px-3 pb-3 pt-1"
    >
      <View className="-mb-2 min-h-11 flex-row items-center gap-2">
        <Text strong className="flex-1">
          {title}
        </Text>
        {figure ? <Text strong>{figure}</Text> : null}
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('Remove {{name}}', { name: title })}
            onPress={onRemove}
          />
        )}
      </View>
      {children}
    </View>
  )
}
