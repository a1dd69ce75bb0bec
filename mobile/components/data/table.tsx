import { formatDay, type Day } from '@textile/core/dates'
import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { t } from '@/lib/i18n'
import { Badges } from '../ui/badge'
import { Text } from '../ui/text'
import type { RowProps } from './row'

export interface Column<Item> {
  title: string
  /** Its share of the width. */
  share: number
  /** In points, for a date, a number or a figure, which must not break. */
  least?: number
  figure?: boolean
  cell(item: Item, row: RowProps): ReactNode
}

export const titleCell = (_item: unknown, row: RowProps): ReactNode => (
  <Text strong numberOfLines={2}>
    {row.title}
  </Text>
)
export const badgesCell = (_item: unknown, row: RowProps): ReactNode => (
  <Badges badges={row.badges ?? []} />
)

export const dateColumn = (): Column<{ date: Day }> => ({
  title: t('Date'),
  share: 2.4,
  least: 88,
  cell: ({ date }) => formatDay(date),
})
export const numberColumn = (): Column<{ number: string | null }> => ({
  title: t('Number'),
  share: 2.8,
  least: 104,
  cell: ({ number }) => number,
})
/** The row's own figure. */
export const figureColumn = (title: string): Column<unknown> => ({
  title,
  share: 2.8,
  least: 104,
  figure: true,
  cell: (_item, row) => row.figure,
})

const LINE = 'flex-row items-center gap-3 border-b border-line px-3'

export function TableHead<Item>({ columns }: { columns: Column<Item>[] }): ReactElement {
  return (
    <View className={clsx(LINE, 'min-h-9 bg-quiet')}>
      {columns.map(({ title, share, least, figure }) => (
        <Text
          key={title}
          size="label"
          strong
          color="muted"
          align={figure ? 'right' : 'left'}
          style={{ flex: share, minWidth: least }}
        >
          {title}
        </Text>
      ))}
    </View>
  )
}

/** A list's row as a desk shows it. */
export function TableRow<Item>({
  columns,
  item,
  row,
}: {
  columns: Column<Item>[]
  item: Item
  row: RowProps
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={row.onPress}
      className={clsx(LINE, 'min-h-11 py-1 hover:bg-panel active:bg-quiet')}
    >
      {columns.map(({ title, share, least, figure, cell }) => {
        const content = cell(item, row)
        return (
          <View key={title} style={{ flex: share, minWidth: least }}>
            {typeof content === 'string' ? (
              <Text strong={figure} align={figure ? 'right' : 'left'}>
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        )
      })}
    </Pressable>
  )
}
