import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { Unreachable, type ApiRequest } from '@textile/client/api'
import type { Copy } from '@textile/client/cache'
import type { Entry as Queued, Fields } from '@textile/client/entry'
import { canFilter, listWithPending, matches, withPending } from '@textile/client/pending'
import type { MyCompany } from '@textile/core/company'
import type { Page } from '@textile/core/fields'
import type { Item } from '@textile/core/item'
import type { Party } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { useCallback, useMemo } from 'react'
import { useCompany } from './company'
import { readCopy, readThrough } from './kept'
import { ask, checkLine, online } from './line'
import { myQueue, outbox, refreshReads } from './outbox'
import { isLongList, queryClient } from './query-client'
import { openCompanyId } from './session'
import { createStore, useStore } from './store'

export type Query = ApiRequest['query']

const get = <Reply>(path: string, query?: Query): Promise<Reply> =>
  ask({ method: 'GET', path, query })

/** A party or an item that was never opened is still in its whole list. */
async function fromWholeList<Reply>(path: string): Promise<Copy<Reply> | undefined> {
  const [, collection, id, more] = path.split('/')
  const list = await readCopy<Fields[]>([`/companies/${openCompanyId.get()}/${collection}`, 'all'])
  const record = more ? undefined : list?.data.find((row) => row.id === id)
  return list && record && { at: list.at, data: record as Reply }
}

/** Any read. A null path waits. A record shows its queued entries. */
export function useGet<Reply>(path: string | null, query?: Query): UseQueryResult<Reply> {
  const result = useQuery({
    queryKey: [path, query],
    enabled: path !== null,
    queryFn: () =>
      readThrough<Reply>({
        key: [path ?? '', query],
        fetch: () => get(path ?? '', query),
        derive: () => fromWholeList(path ?? ''),
        passing: Boolean(query?.q),
      }),
  })
  const entries = useStore(outbox)
  const data = useMemo(() => {
    const id = entries.find((each) => path === `/${each.collection}/${each.recordId}`)?.recordId
    return id ? withPending(result.data as Fields | undefined, id, entries) : result.data
  }, [entries, path, result.data])
  return data === result.data ? result : ({ ...result, data, error: null } as UseQueryResult<Reply>)
}

export const useCompanies = (): UseQueryResult<Page<MyCompany>> => useGet('/companies')

/** `useCompanyPath()('orders')` is `/companies/<open company>/orders`. */
export function useCompanyPath(): (rest: string) => string {
  const { id } = useCompany()
  return (rest) => `/companies/${id}/${rest}`
}

export function useQueued(collection: string): Queued[] {
  const [entries, { id }] = [useStore(outbox), useCompany()]
  return useMemo(
    () => entries.filter((entry) => entry.collection === collection && entry.companyId === id),
    [entries, collection, id],
  )
}

/** The first page of the nearest list that holds all of this one: every party's, or every kind's. */
async function widerPage(path: string, query: Query): Promise<Copy<Page<Fields>> | undefined> {
  const { q: _words, show: _shown, ...unsearched } = query ?? {}
  const { partyId: _party, ...everyParty } = unsearched
  const { kind: _kind, ...everyKind } = everyParty
  for (const wider of [unsearched, everyParty, everyKind]) {
    const page = await readCopy<Page<Fields>>([path, wider, null])
    if (page) return page
  }
  return undefined
}

/** With no connection, a search or filter runs over the whole list, or else over the first page. */
async function searchCopies<Row>(path: string, query: Query): Promise<Copy<Page<Row>> | undefined> {
  const page = await widerPage(path, query)
  const list =
    (await readCopy<Fields[]>([path, 'all'])) ?? (page && { ...page, data: page.data.rows })
  if (!list || !canFilter(query)) return undefined
  const rows = list.data.filter((row) => matches(row, query)) as Row[]
  return { at: list.at, data: { rows, next: null } }
}

/** A collection of the open company, a page at a time, with its queued entries. */
export function useList<Row>(collection: string, query?: Query): UseInfiniteQueryResult<Row[]> {
  const path = useCompanyPath()(collection)
  const queued = useQueued(collection)
  const filters = JSON.stringify(query ?? {})
  const select = useCallback(
    ({ pages }: InfiniteData<Page<Row>>) =>
      listWithPending(
        pages.flatMap((page) => page.rows) as Fields[],
        queued,
        JSON.parse(filters),
      ) as Row[],
    [queued, filters],
  )
  return useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    initialPageParam: null as string | null,
    async queryFn({ pageParam: cursor }) {
      // The whole list, where there is one, serves better than its first page.
      const whole = !online.get() && !cursor && queryClient.getQueryData([path, 'all'])
      return readThrough<Page<Row>>({
        key: [path, query ?? {}, whole ? 'whole' : cursor],
        fetch: () => get(path, { ...query, cursor }),
        derive: cursor ? undefined : () => searchCopies(path, query),
        passing: Boolean(query?.q || whole),
      })
    },
    getNextPageParam: (page) => page.next,
    select,
    placeholderData: keepPreviousData,
  })
}

/** Stores a list's first page for offline use, without showing it or keeping it fresh. */
export function keepFirstPage(path: string, query: Query = {}): void {
  if (online.get())
    readThrough({ key: [path, query, null], fetch: () => get(path, query) }).catch(() => undefined)
}

async function fetchAll<Row>(path: string): Promise<Row[]> {
  const rows: Row[] = []
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Row> = await get(path, { cursor, limit: 1000, archived: 'all' })
    rows.push(...page.rows)
    cursor = page.next
  }
  return rows
}

/** A whole collection of masters, archived and queued ones too, for pickers and for names. */
export function useAll<Row>(collection: string): UseQueryResult<Row[]> {
  const path = useCompanyPath()(collection)
  const queued = useQueued(collection)
  return useQuery({
    queryKey: [path, 'all'],
    staleTime: ({ state }) => (isLongList(state.data) ? 300_000 : 10_000),
    queryFn: () => readThrough({ key: [path, 'all'], fetch: () => fetchAll<Row>(path) }),
    select: useCallback(
      (rows: Row[]) => listWithPending(rows as Fields[], queued, { archived: 'all' }) as Row[],
      [queued],
    ),
  })
}

export const useParties = (): UseQueryResult<Party[]> => useAll('parties')
export const useItems = (): UseQueryResult<Item[]> => useAll('items')

/** Refuses, in so many words, what cannot be done without the server. */
export async function requireConnection(): Promise<void> {
  if (!online.get() && !(await checkLine()))
    throw new Unreachable(say('This needs a connection. Try again when the phone is back online.'))
}

/** A change that the server must answer now, such as a call to the portal. It is never queued. */
export async function send<Reply>(request: ApiRequest): Promise<Reply> {
  await requireConnection()
  try {
    return await ask<Reply>(request)
  } finally {
    // After a refusal or a silence too: the books may have moved on.
    void queryClient.invalidateQueries()
  }
}

export interface Entry extends Pick<ApiRequest, 'method' | 'path' | 'body'> {
  /** The record that it makes or changes. A new record's id is also in the body. */
  id: string
  /** The record's collection, such as `invoices`. */
  collection: string
  /** What the user would call it: "Sale invoice · Rangoli Sarees". */
  title: string
  /** The record as it should look until the server has it, where that is more than the body. */
  preview?: object
}

/** Tells when the queue is about to take an entry. */
export const queueing = createStore(null)

/** Every entry in the books goes through here. It gives the server's reply, or null if the entry was queued. */
export async function write<Reply>({ id, body, preview, ...entry }: Entry): Promise<Reply | null> {
  queueing.set(null)
  try {
    return (await myQueue().submit({
      ...entry,
      recordId: id,
      companyId: openCompanyId.get() ?? '',
      body: (body ?? {}) as Fields,
      preview: preview as Fields | undefined,
    })) as Reply | null
  } finally {
    if (online.get()) refreshReads()
  }
}
