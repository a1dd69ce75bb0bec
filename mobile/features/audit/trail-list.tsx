import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { AuditRow } from '@textile/core/audit'
import type { Page } from '@textile/core/fields'
import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { EmptyBox, Waiting } from '@/components/data/states'
import { TableHead } from '@/components/data/table'
import { COLUMN } from '@/components/layout/screen'
import { useIsDesk } from '@/lib/desk'
import { api } from '@/lib/session'
import { useAction } from '@/lib/use-action'
import { entryColumns, EntryRow } from './entry-row'

const PATH = '/reports/audit-trail'

interface TrailListProps {
  query: Record<string, string>
  empty: string
  above?: ReactNode
}

/** Entries, newest first, a page at a time. */
export function TrailList({ query, empty, above }: TrailListProps): ReactElement {
  const list = useInfiniteQuery({
    queryKey: [PATH, query, 'entries'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) =>
      api<Page<AuditRow>>({
        method: 'GET',
        path: PATH,
        query: { ...query, limit: 25, cursor: pageParam },
      }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.rows),
    // Whole copies of records would crowd the phone's offline cache.
    gcTime: 0,
  })
  const [refreshing, run] = useAction()
  const isDesk = useIsDesk()
  const isTable = isDesk && Boolean(list.data?.length)
  return (
    <FlashList
      data={list.data}
      keyExtractor={({ companyId, seq }) => `${companyId} ${seq}`}
      renderItem={({ item }) => (
        <View className={clsx(COLUMN, 'px-4', !isDesk && 'pb-3')}>
          <EntryRow entry={item} withCompany={query.companyId === 'all'} />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => list.hasNextPage && !list.isFetching && void list.fetchNextPage()}
      refreshing={refreshing}
      onRefresh={() => run(list.refetch)}
      ListHeaderComponent={
        <View className={clsx(COLUMN, 'gap-3 px-4 pt-3', Boolean(above) && !isTable && 'pb-3')}>
          {above}
          {isTable && <TableHead columns={entryColumns()} />}
        </View>
      }
      ListEmptyComponent={
        <View className={clsx(COLUMN, 'px-4')}>
          {list.data ? <EmptyBox message={empty} /> : <Waiting query={list} />}
        </View>
      }
    />
  )
}
