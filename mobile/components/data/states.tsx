import type { UseQueryResult } from '@tanstack/react-query'
import { Unreachable } from '@textile/client/api'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/lib/i18n'
import { online } from '@/lib/line'
import { messageOf } from '@/lib/notify'
import { useStore } from '@/lib/store'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'
import { Text } from '../ui/text'

export function EmptyBox({
  message,
  children,
}: {
  message: string
  children?: ReactNode
}): ReactElement {
  return (
    <View className="items-center gap-3 rounded-control border border-dashed border-line-strong px-4 py-6">
      <Text color="muted" align="center">
        {message}
      </Text>
      {children}
    </View>
  )
}

/** Three grey blocks while loading; on failure, the reason and a way to try again. */
export function Waiting({
  query,
}: {
  query: { error: unknown; refetch(): unknown }
}): ReactElement {
  // It loads by itself when the line returns.
  if (!useStore(online) && query.error instanceof Unreachable)
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('This will show when there is a connection.')}
      />
    )
  if (query.error) {
    return (
      <View className="gap-3">
        <Notice tone="danger" message={messageOf(query.error)} />
        <Button
          look="outlined"
          icon="refresh"
          label={t('Try again')}
          onPress={() => query.refetch()}
        />
      </View>
    )
  }
  return (
    <View role="progressbar" aria-label={t('Loading')} className="gap-3">
      {[0, 1, 2].map((block) => (
        <View key={block} className="h-16 rounded-control bg-quiet" />
      ))}
    </View>
  )
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>
  children(data: Data): ReactNode
}): ReactNode {
  return query.data === undefined ? <Waiting query={query} /> : children(query.data)
}
