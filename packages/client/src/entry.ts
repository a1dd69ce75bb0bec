import type { Phrase } from '@textile/core/phrase'
import type { ApiRequest } from './api'

export type Fields = Record<string, unknown>

/** A change to the books, as a screen asks for it. */
export interface Write {
  method: ApiRequest['method']
  path: string
  body: Fields
  /** What the user would call it. */
  title: string
  companyId: string
  /** The kind of record, as its routes name it: `invoices`. */
  collection: string
  recordId: string
  /** How the record should look until the server has it, where that is more than the body. */
  preview?: Fields
}

/** Why an entry was not taken. Only a `refused` one can still be mended or sent again. */
export interface Setback {
  kind: 'refused' | 'forbidden' | 'conflict'
  phrase: Phrase
}

export interface Entry extends Write {
  /** Its idempotency key. */
  key: string
  /** Its place in the queue. */
  serial: number
  enteredAt: string
  /** The server may have it, so it must be repeated unchanged until an answer comes. */
  sent: boolean
  setback: Setback | null
}

/** Still meant for the books. The others remain only as a message to the user. */
export const isLive = ({ setback }: Entry): boolean => !setback || setback.kind === 'refused'

/** A `create` or an `edit` carries the whole record. */
export function actionOf(write: Write): 'create' | 'edit' | 'remove' | 'other' {
  const { method, path, companyId, collection, recordId } = write
  const record = `/${collection}/${recordId}`
  if (method === 'POST' && path === `/companies/${companyId}/${collection}`) return 'create'
  if (method === 'PUT' && [record, `${record}/draft`].includes(path)) return 'edit'
  return method === 'DELETE' && path === record ? 'remove' : 'other'
}

/** The entry that has to be in the books before this one can go. */
export function blockerOf(entry: Entry, entries: Entry[]): Entry | undefined {
  const text = entry.path + JSON.stringify(entry.body)
  return entries.find((other) => {
    if (other.key === entry.key || !isLive(other)) return false
    if (other.recordId === entry.recordId) return other.serial < entry.serial
    return actionOf(other) === 'create' && text.includes(other.recordId)
  })
}

/** One write that does the work of both, if there is one. */
export function merged(earlier: Entry, later: Write): Write | null {
  if (earlier.sent) return null
  const [first, second] = [actionOf(earlier), actionOf(later)]
  const { method, path } = earlier
  const { version, ...fields } = later.body
  if (first === 'create')
    return second === 'edit'
      ? { ...later, method, path, body: { ...fields, id: later.recordId } }
      : null
  const body = { ...fields, version: earlier.body.version ?? version }
  if (first === 'edit' && second === 'edit') return { ...later, path, body }
  // A refused change is mended by its own repeat, and made pointless by a removal.
  const replaces = earlier.setback && (later.path === path || second === 'remove')
  return replaces ? { ...later, body } : null
}
