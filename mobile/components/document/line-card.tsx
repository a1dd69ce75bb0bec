import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/lib/i18n'
import { IconButton } from '../ui/button'
import { Text } from '../ui/text'

interface LineCardProps {
  title: string
  figure?: string
  /** Left out for a document's only line. */
  onRemove?(): void
  children: ReactNode
}

/** One line of a document being entered. */
export function LineCard({ title, figure, onRemove, children }: LineCardProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={title}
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
