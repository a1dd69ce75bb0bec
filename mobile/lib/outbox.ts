import AsyncStorage from '@react-native-async-storage/async-storage'
import { Unreachable } from '@textile/client/api'
import type { Storage } from '@textile/client/cache'
import { isLive, type Entry, type Fields } from '@textile/client/entry'
import { Queue } from '@textile/client/queue'
import { say, type Phrase } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'
import { dotted, spoken, t } from './i18n'
import { copyTimes, keepCopy, makingRoom, openCopies, readCopy } from './kept'
import { ask, checkLine, online, watchLine } from './line'
import { newId } from './new-id'
import { notify, notifyError } from './notify'
import { isLongList, queryClient } from './query-client'
import { session } from './session'
import { createStore } from './store'

/** The signed-in user's entries that the books do not have yet, and messages about lost ones. */
export const outbox = createStore<Entry[]>([])

let current: { owner: string; queue: Queue; stop(): void } | null = null

export function myQueue(): Queue {
  if (!current) throw new Error('Entries need a signed-in user')
  return current.queue
}

const storage: Storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) => makingRoom(() => AsyncStorage.setItem(key, value)),
}

/** Puts a record into its whole list, or takes a deleted one out. */
export async function patchList(path: string, record: Fields): Promise<void> {
  const key = [path, 'all'] as const
  const patched = (rows: Fields[]): Fields[] => {
    const others = rows.filter(({ id }) => id !== record.id)
    if (record.deleted) return others
    return others.length < rows.length
      ? rows.map((row) => (row.id === record.id ? record : row))
      : [record, ...rows]
  }
  const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt
  queryClient.setQueryData<Fields[]>(key, (rows) => rows && patched(rows), { updatedAt })
  const copy = await readCopy<Fields[]>(key)
  if (copy) keepCopy(key, patched(copy.data), copy.at)
}

/** The reply is shown before its entry leaves the queue, so the record never blinks out. */
function showReply({ collection, recordId, companyId }: Entry, reply: Fields): void {
  if (reply.id !== recordId) return
  void patchList(`/companies/${companyId}/${collection}`, reply)
  if (reply.deleted) return
  const key = [`/${collection}/${recordId}`, undefined] as const
  queryClient.setQueryData(key, reply)
  keepCopy(key, reply)
}

/** A long list of items is not fetched again after each bill, only the items whose stock moved. */
async function refreshStock({ companyId, body }: Entry, reply: Fields): Promise<void> {
  const path = `/companies/${companyId}/items`
  if (!isLongList(queryClient.getQueryData([path, 'all']))) return
  const named = JSON.stringify([body, reply]).matchAll(/"itemId":"([\w-]+)"/g)
  for (const id of new Set([...named].map((match) => match[1])))
    await patchList(path, await ask<Fields>({ method: 'GET', path: `/items/${id}` }))
}

export function refreshReads(): void {
  void queryClient.invalidateQueries({ predicate: ({ state }) => !isLongList(state.data) })
}

function announce({ title, setback }: Entry, reply: Fields | null): void {
  if (setback) {
    const reason = spoken(setback.phrase)
    notifyError(
      new Refusal(422, setback.kind, say('{{title}} was not saved. {{reason}}', { title, reason })),
    )
  } else {
    const notices = ((reply?.notices ?? []) as Phrase[]).map(spoken)
    notify(
      [t('Sent: {{title}}', { title: dotted(reply?.number as string, title) }), ...notices].join(
        '\n',
      ),
    )
  }
}

function open(owner: string): NonNullable<typeof current> {
  const isMine = (): boolean => session.get()?.user.id === owner
  let refreshing: ReturnType<typeof setTimeout> | undefined
  const queue: Queue = new Queue({
    owner,
    storage,
    newKey: newId,
    canSend: () => isMine() && online.get(),
    async send(entry) {
      if (!isMine()) throw new Unreachable()
      const { method, path, body, key } = entry
      // The trail marks an entry that carries the phone's time as made offline.
      const waited = queue.entries().some((each) => each.key === key)
      const enteredAt = waited ? entry.enteredAt : undefined
      const reply = (await ask<Fields | null>({ method, path, body, key, enteredAt })) ?? {}
      if (isMine()) {
        showReply(entry, reply)
        refreshStock(entry, reply).catch(() => undefined)
      }
      return reply
    },
    onAnswered(entry, reply) {
      if (!isMine()) return
      announce(entry, reply)
      // One refresh for a whole run of entries.
      clearTimeout(refreshing)
      refreshing = setTimeout(refreshReads, 300)
    },
  })
  const flush = (): void => void queue.flush().catch(notifyError)
  const stops = [
    queue.subscribe(() => outbox.set(queue.entries())),
    watchLine(flush),
    online.subscribe(() => {
      if (online.get()) copyTimes.set({})
      flush()
      // Losing the line, too: each screen then falls back on its copy, and the banner gives its age.
      void queryClient.invalidateQueries()
    }),
  ]
  // An entry stays open to change until it is sent, so the line is tried first.
  void checkLine().then(flush)
  return { owner, queue, stop: () => stops.forEach((stop) => stop()) }
}

function followUser(): void {
  const owner = session.get()?.user.id ?? null
  if (owner === (current?.owner ?? null)) return
  const left = outbox.get().filter(isLive).length
  if (left)
    notify(
      t('Unsent entries ({{count}}) stay on this phone until you sign in again.', { count: left }),
    )
  current?.stop()
  outbox.set([])
  openCopies(owner)
  current = owner ? open(owner) : null
}

/** Gives each user who signs in their own queue and copies, until stopped. */
export function startOutbox(): () => void {
  const stop = session.subscribe(followUser)
  followUser()
  return () => {
    stop()
    current?.stop()
    current = null
  }
}
