import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { ApiRequest } from '@textile/client/api'
import type { MyCompany } from '@textile/core/company'
import type { Page } from '@textile/core/fields'
import type { Item } from '@textile/core/item'
import type { Party } from '@textile/core/party'
import { Refusal } from '@textile/core/refusal'
import { useCompany } from './company'
import { newId } from './new-id'
import { queryClient } from './query-client'
import { api } from './session'

export type Query = ApiRequest['query']

/** Any read. A null path waits. */
export function useGet<Reply>(path: string | null, query?: Query): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path, query],
    enabled: path !== null,
    queryFn: () => api<Reply>({ method: 'GET', path: path ?? '', query }),
  })
}

export const useCompanies = (): UseQueryResult<Page<MyCompany>> => useGet('/companies')

/** `useCompanyPath()('orders')` is `/companies/<open company>/orders`. */
export function useCompanyPath(): (rest: string) => string {
  const { id } = useCompany()
  return (rest) => `/companies/${id}/${rest}`
}

/** A collection of the open company, a page at a time. */
export function useList<Row>(collection: string, query?: Query): UseInfiniteQueryResult<Row[]> {
  const path = useCompanyPath()(collection)
  return useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) =>
      api<Page<Row>>({ method: 'GET', path, query: { ...query, cursor: pageParam } }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.rows),
    placeholderData: keepPreviousData,
  })
}

/** A whole collection of masters, archived ones too, for pickers and for names. */
export function useAll<Row>(collection: string): UseQueryResult<Row[]> {
  const path = useCompanyPath()(collection)
  return useQuery({
    queryKey: [path, 'all'],
    staleTime: 60_000,
    async queryFn() {
      const rows: Row[] = []
      for (let cursor: string | null = ''; cursor !== null;) {
        const page: Page<Row> = await api({
          method: 'GET',
          path,
          query: { cursor, limit: 1000, archived: 'all' },
        })
        rows.push(...page.rows)
        cursor = page.next
      }
      return rows
    },
  })
}

export const useParties = (): UseQueryResult<Party[]> => useAll('parties')
export const useItems = (): UseQueryResult<Item[]> => useAll('items')

/** A change that the server must answer now, such as a call to the portal. It is never queued. */
export async function send<Reply>(request: ApiRequest): Promise<Reply> {
  try {
    return await api<Reply>(request)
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

const unanswered = new Map<string, string>()

/** Every entry in the books goes through here. It gives the server's reply, or null if the entry was queued. */
export async function write<Reply>({
  id,
  collection,
  title: _title,
  preview: _preview,
  ...request
}: Entry): Promise<Reply | null> {
  // Saving again after a silence repeats the key, so the entry is posted once.
  const same = JSON.stringify(request)
  const key = unanswered.get(same) ?? newId()
  unanswered.set(same, key)
  try {
    const reply = await send<Reply>({ ...request, key })
    unanswered.delete(same)
    if (request.method !== 'DELETE' && (reply as { id?: string } | null)?.id === id)
      queryClient.setQueryData([`/${collection}/${id}`, undefined], reply)
    return reply
  } catch (error) {
    if (error instanceof Refusal) unanswered.delete(same)
    throw error
  }
}
