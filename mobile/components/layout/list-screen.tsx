import { FlashList } from '@shopify/flash-list'
import clsx from 'clsx'
import { router } from 'expo-router'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useCan, useCanEnter } from '@/lib/company'
import { useList, type Query } from '@/lib/data'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { useAction } from '@/lib/use-action'
import { remove, type Removable } from '../data/removal'
import type { RowProps } from '../data/row'
import { EmptyBox, Waiting } from '../data/states'
import { SwipeRow, type SwipeAction } from '../data/swipe-row'
import { TableHead, TableRow, type Column } from '../data/table'
import { Button } from '../ui/button'
import { Chips, type Option } from '../ui/chips'
import { Input } from '../ui/input'
import { COLUMN, Screen, type ScreenProps } from './screen'

export interface ListRow extends RowProps {
  /** Swiping offers Edit, if the user may. */
  editable?: boolean
  /** Swiping offers this, if the user may. */
  removal?: Removable['how'] | false
  /** What the removal's question calls it; else the title. */
  name?: string
  actions?: SwipeAction[]
}

interface ListScreenProps<Item> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'kind' | 'actions' | 'add'
> {
  collection: string
  query?: Query
  /** Chips that add to the query. The first is chosen at the start. */
  filters?: (Option & { query: Query })[]
  /** The sentence for an empty list. */
  empty: string
  searchHint: string
  above?: ReactNode
  row(item: Item): ListRow
  /** The table on a desk. */
  columns: Column<Item>[]
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), 200)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}

/** A searchable, paged list of a collection. A row opens `/<collection>/<id>`. */
export function ListScreen<Item extends { id: string; version?: number }>({
  collection,
  query,
  filters,
  empty,
  searchHint,
  above,
  row,
  columns,
  add,
  ...screen
}: ListScreenProps<Item>): ReactElement {
  const [search, setSearch] = useState('')
  const [filter, setFilter] = useState(filters?.[0]?.value ?? '')
  const q = useSettled(search.trim())
  const list = useList<Item>(collection, {
    ...query,
    ...filters?.find(({ value }) => value === filter)?.query,
    q: q || undefined,
  })
  const [canAdd, canEdit, canDelete] = [
    useCanEnter('canAdd', collection),
    useCanEnter('canEdit', collection),
    useCan('canDelete'),
  ]
  const [refreshing, run] = useAction()
  const isDesk = useIsDesk()
  const narrowed = Boolean(q) || filter !== (filters?.[0]?.value ?? '')

  function renderRow(item: Item): ReactElement {
    const { editable, removal: how, name, actions = [], ...shown } = row(item)
    const href = `/${collection}/${item.id}`
    if (isDesk)
      return (
        <View className={clsx(COLUMN, 'px-4')}>
          <TableRow
            columns={columns}
            item={item}
            row={{ onPress: () => router.push(href), ...shown }}
          />
        </View>
      )
    const all = [...actions]
    if (editable && canEdit)
      all.push({
        label: t('Edit'),
        icon: 'create-outline',
        onPress: () => router.push(`${href}/edit`),
      })
    if (how && canDelete) {
      const onPress = (): Promise<boolean> =>
        remove({ collection, id: item.id, version: item.version, name: name ?? shown.title, how })
      all.push({
        label: how === 'cancel' ? t('Cancel') : t('Delete'),
        icon: 'trash-outline',
        danger: true,
        onPress,
      })
    }
    // The list reuses its rows, and a reused row must not arrive half swiped.
    return (
      <View className={clsx(COLUMN, 'px-4 pb-3')}>
        <SwipeRow key={item.id} onPress={() => router.push(href)} {...shown} actions={all} />
      </View>
    )
  }

  return (
    <Screen {...screen} fixed add={canAdd && add}>
      <FlashList
        data={list.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 88 }}
        onEndReached={() => list.hasNextPage && !list.isFetching && void list.fetchNextPage()}
        refreshing={refreshing}
        onRefresh={() => run(list.refetch)}
        ListHeaderComponent={
          <View className={clsx(COLUMN, 'gap-3 px-4 py-3')}>
            {above}
            <Input
              bare
              label={searchHint}
              placeholder={searchHint}
              icon="search-outline"
              autoCorrect={false}
              value={search}
              onChangeText={setSearch}
            />
            {filters && <Chips scroll options={filters} value={filter} onChange={setFilter} />}
            {isDesk && Boolean(list.data?.length) && (
              <View className="-mb-3">
                <TableHead columns={columns} />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <View className={clsx(COLUMN, 'px-4')}>
            {list.data ? (
              <EmptyBox message={narrowed ? t('Nothing matches this search.') : empty}>
                {canAdd && add && !narrowed && (
                  <Button
                    look="tinted"
                    icon="add"
                    label={add.label}
                    onPress={() => router.push(add.href)}
                  />
                )}
              </EmptyBox>
            ) : (
              <Waiting query={list} />
            )}
          </View>
        }
      />
    </Screen>
  )
}
