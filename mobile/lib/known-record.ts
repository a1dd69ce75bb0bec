import type { Fields } from '@textile/client/entry'
import type { Page, Stored } from '@textile/core/fields'
import { nameKey } from '@textile/core/spelling'
import { useAll, useCompanyPath } from './data'
import { ask, online } from './line'
import { patchList } from './outbox'

export interface Master extends Stored {
  name: string
  archived: boolean
}

/**
 * Finds another party or item with the same text in a field. The device's list has the queued ones
 * and serves offline; the server knows what a colleague added since that list was fetched.
 */
export function useKnownRecord<Item extends Master>(
  collection: string,
  field: keyof Item,
  record: Item | null,
): (text: string | null | undefined) => Promise<Item | undefined> {
  const { data: listed = [] } = useAll<Item>(collection)
  const path = useCompanyPath()(collection)
  return async (text) => {
    if (!text) return undefined
    const key = nameKey(text)
    const isSame = (other: Item): boolean => nameKey(String(other[field] ?? '')) === key
    // An edit that leaves the field alone makes no new pair.
    if (record && isSame(record)) return undefined
    const query = { q: key, archived: 'all', limit: 1000 }
    const found = online.get()
      ? await ask<Page<Item>>({ method: 'GET', path, query }).catch(() => undefined)
      : undefined
    const same = [...(found?.rows ?? []), ...listed].filter(
      (other) => other.id !== record?.id && isSame(other),
    )
    const known = same.find(({ archived }) => !archived) ?? same[0]
    // A picker can only show what is in the list.
    if (known && !listed.some(({ id }) => id === known.id))
      await patchList(path, { ...known } as Fields)
    return known
  }
}
