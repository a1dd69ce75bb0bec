import AsyncStorage from '@react-native-async-storage/async-storage'
import { hashKey } from '@tanstack/react-query'
import { Unreachable } from '@textile/client/api'
import { Cache, type Copy } from '@textile/client/cache'
import { Refusal } from '@textile/core/refusal'
import { online } from './line'
import { queryClient } from './query-client'
import { createStore } from './store'

/** Names a read: its path first. */
export type ReadKey = readonly [path: string, ...more: unknown[]]

let cache: Cache | null = null

/** When each path's copy was fetched, for the copies that stand in for the server. */
export const copyTimes = createStore<Record<string, number>>({})

/** Null, on signing out, removes the user's copies from the device. */
export function openCopies(userId: string | null): void {
  void cache?.close()
  cache = userId ? new Cache(AsyncStorage, userId) : null
  copyTimes.set({})
}

/** Stores what the user typed, which matters more than any copy of a list. */
export async function makingRoom(store: () => void | Promise<void>): Promise<void> {
  try {
    await store()
  } catch (error) {
    if (!(await cache?.shrink())) throw error
    await makingRoom(store)
  }
}

export const keepCopy = (key: ReadKey, data: unknown, at?: number): void =>
  void cache?.keep(hashKey(key), data, at)

export const readCopy = async <Data>(key: ReadKey): Promise<Copy<Data> | undefined> =>
  cache?.read<Data>(hashKey(key))

/** When the oldest copy on an open screen was fetched. */
export function oldestCopy(times: Record<string, number>): number | null {
  const shown = queryClient.getQueryCache().findAll({ type: 'active' })
  const ages = shown.flatMap(({ queryKey }) => times[queryKey[0] as string] ?? [])
  return ages.length ? Math.min(...ages) : null
}

interface Read<Data> {
  key: ReadKey
  fetch(): Promise<Data>
  /** A search is not worth its room. */
  passing?: boolean
  /** Works the reply out from other copies, when it has none of its own. */
  derive?(): Promise<Copy<Data> | undefined>
}

/**
 * The server's reply or, with no connection, the last one kept. A copy never comes first, so that
 * no form starts from an old version while the new one can be had.
 */
export async function readThrough<Data>({
  key,
  fetch,
  passing,
  derive,
}: Read<Data>): Promise<Data> {
  const mine = cache
  async function standIn(): Promise<Data | undefined> {
    const copy = (await readCopy<Data>(key)) ?? (await derive?.())
    if (copy) copyTimes.set({ ...copyTimes.get(), [key[0]]: copy.at })
    return copy?.data
  }
  const kept = online.get() ? undefined : await standIn()
  if (kept) return kept

  let stopWatching = (): void => undefined
  const lineLost = new Promise<never>((_, reject) => {
    stopWatching = online.subscribe(() => online.get() || reject(new Unreachable()))
  })
  try {
    const data = await Promise.race([fetch(), lineLost])
    if (!passing) void mine?.keep(hashKey(key), data)
    return data
  } catch (error) {
    // What the user may no longer see must not come back when the line drops.
    if (error instanceof Refusal && [403, 404].includes(error.status))
      void mine?.forget(hashKey(key))
    const copy = error instanceof Unreachable && !online.get() && (await standIn())
    if (copy) return copy
    throw error
  } finally {
    stopWatching()
  }
}
