import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Platform, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { t } from '@/lib/i18n'
import { IconButton } from '../ui/button'
import { Text } from '../ui/text'

interface LineCardProps {
  title: string
  /** With it, a wide desk shows the line as one row: this number, the fields, the figure. */
  number?: number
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

/** In a narrower window the number and the figure would squeeze the fields. */
const ROOM_FOR_ROW = 1200

/** Level with the first row of fields, under their labels. */
const BY_FIELDS = 'mt-6 min-h-12 flex-row items-center'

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
export function LineCard({
  title,
  number,
  figure,
  onRemove,
  children,
}: LineCardProps): ReactElement {
  const isRow = useWindowDimensions().width >= ROOM_FOR_ROW && number !== undefined
  const remover = onRemove && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('Remove {{name}}', { name: title })}
      onPress={onRemove}
    />
  )
  return (
    <View
      role="group"
      aria-label={title}
      style={LAZY}
      className={clsx(
        'gap-3 rounded-control border border-line',
        isRow ? 'flex-row items-start py-2.5 pl-3' : 'px-3 pb-3 pt-1',
      )}
    >
      {isRow ? (
        <View className={clsx(BY_FIELDS, 'min-w-4')}>
          <Text strong color="muted">
            {number}
          </Text>
        </View>
      ) : (
        <View className="-mb-2 min-h-11 flex-row items-center gap-2">
          <Text strong className="flex-1">
            {title}
          </Text>
          {figure ? <Text strong>{figure}</Text> : null}
          {remover}
        </View>
      )}
      <View className={clsx('gap-3', isRow && 'flex-1')}>{children}</View>
      {isRow && (
        <View className={BY_FIELDS}>
          {figure ? (
            <Text strong align="right" className="min-w-24">
              {figure}
            </Text>
          ) : null}
          <View className="w-11">{remover}</View>
        </View>
      )}
    </View>
  )
}
