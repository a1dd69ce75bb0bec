import { say } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'
import type { Storage } from './cache'
import { actionOf, blockerOf, isLive, merged, type Entry, type Fields, type Write } from './entry'

export interface QueueOptions {
  /** The user's id. No other user's entries are read or sent. */
  owner: string
  storage: Storage
  newKey(): string
  /** Gives the server's reply or throws its Refusal. Any other error means that no answer came. */
  send(entry: Entry): Promise<Fields>
  /** Asked before each send, so that an entry stays open to change while there is no line. */
  canSend(): boolean
  /** The server answered an entry that no screen was waiting for; without a reply, it said no. */
  onAnswered(entry: Entry, reply: Fields | null): void
}

interface Waiter {
  resolve(reply: Fields | null): void
  reject(refusal: Refusal): void
  /** The entry holds nothing but what the waiting form still shows. */
  fresh: boolean
}

/** These say nothing about the entry: the session ended, or the server is busy or down. */
const TRY_LATER = [401, 408, 429, 502, 503, 504]

const isVerdict = (error: unknown): error is Refusal =>
  error instanceof Refusal && !TRY_LATER.includes(error.status)

const bySerial = (a: Entry, b: Entry): number => a.serial - b.serial

/** One user's writes: stored first, then sent one at a time and in order. */
export class Queue {
  private list: Entry[] = []
  private shown: Entry[] = []
  private readonly listeners = new Set<() => void>()
  private readonly waiters = new Map<string, Waiter>()
  /** Versions that this queue's own writes moved on, for a form that was open meanwhile. */
  private readonly overtaken = new Map<string, unknown>()
  private changes: Promise<unknown> = Promise.resolve()
  private sending: Promise<void> = Promise.resolve()
  private readonly prefix: string
  private readonly loaded: Promise<void>

  constructor(private readonly options: QueueOptions) {
    this.prefix = `queue/${options.owner}/`
    this.loaded = this.change(() => this.load())
  }

  /** Leaves out an entry while its own form still waits for the answer. */
  readonly entries = (): Entry[] => this.shown

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Gives the server's reply, or null once it is clear that the write has to wait. */
  submit(write: Write): Promise<Fields | null> {
    return new Promise((resolve, reject) => {
      this.change(async () => {
        const earlier = this.list
          .filter((each) => each.recordId === write.recordId && isLive(each))
          .at(-1)
        // What never left the phone is deleted on the phone, and takes no number.
        if (
          actionOf(write) === 'remove' &&
          earlier &&
          actionOf(earlier) === 'create' &&
          !earlier.sent
        ) {
          await this.remove(earlier)
          return resolve({ id: write.recordId, deleted: true })
        }
        const { entry, fresh } = await this.accept(this.rebased(write), earlier)
        if (this.options.canSend()) this.waiters.set(entry.key, { resolve, reject, fresh })
        else resolve(null)
      })
        .then(() => this.flush())
        .catch(reject)
    })
  }

  /** Sends what can be sent, and stops when the line fails. */
  flush(): Promise<void> {
    const run = Promise.all([this.loaded, this.sending]).then(() => this.sendAll())
    this.sending = run.catch(() => this.releaseWaiters())
    return run
  }

  /** Gives a refused entry another try, as when the stock it lacked has been entered. */
  async retry(key: string): Promise<void> {
    await this.change(async () => {
      const entry = this.list.find((each) => each.key === key && isLive(each))
      if (entry) await this.put({ ...entry, setback: null })
    })
    await this.flush()
  }

  /** False if the server may have the entry already: only its answer can tell. */
  async drop(key: string): Promise<boolean> {
    return this.change(async () => {
      const entry = this.list.find((each) => each.key === key)
      if (!entry || (entry.sent && !entry.setback)) return false
      await this.remove(entry)
      return true
    })
  }

  private rebased(write: Write): Write {
    const version = this.overtaken.get(`${write.recordId} ${write.body.version}`)
    return version ? this.rebased({ ...write, body: { ...write.body, version } }) : write
  }

  private async accept(write: Write, earlier?: Entry): Promise<{ entry: Entry; fresh: boolean }> {
    const both = earlier && merged(earlier, write)
    const entry: Entry = both
      ? { ...earlier, ...both, setback: null }
      : {
          ...write,
          key: this.options.newKey(),
          serial: (this.list.at(-1)?.serial ?? 0) + 1,
          enteredAt: new Date().toISOString(),
          sent: false,
          setback: null,
        }
    await this.put(entry).catch(() => {
      throw new Refusal(
        413,
        'phoneFull',
        say('This phone has no room for the entry. Free some space, and save again.'),
      )
    })
    return { entry, fresh: !both }
  }

  private async sendAll(): Promise<void> {
    for (let entry = await this.takeNext(); entry; entry = await this.takeNext()) {
      const taken = entry
      const answer = await this.options
        .send(taken)
        .catch((error: unknown) => isVerdict(error) && error)
      if (answer === false) return this.releaseWaiters()
      await this.change(() =>
        answer instanceof Refusal ? this.refused(taken, answer) : this.accepted(taken, answer),
      )
    }
  }

  private takeNext(): Promise<Entry | undefined> {
    return this.change(async () => {
      const next = this.options.canSend()
        ? this.list.find((entry) => !entry.setback && !blockerOf(entry, this.list))
        : undefined
      if (!next) this.releaseWaiters()
      return next && !next.sent ? this.put({ ...next, sent: true }) : next
    })
  }

  private async accepted(entry: Entry, reply: Fields): Promise<void> {
    const waiter = this.takeWaiter(entry)
    const [from, to] = [entry.body.version, reply.version]
    if (reply.id === entry.recordId && from && to && from !== to) {
      if (!waiter?.fresh) this.overtaken.set(`${entry.recordId} ${from}`, to)
      // Before the entry goes, so that a crash in between only repeats it.
      for (const later of this.list) {
        if (later.recordId === entry.recordId && !later.sent && later.body.version === from)
          await this.put({ ...later, body: { ...later.body, version: to } })
      }
    }
    await this.remove(entry)
    if (waiter) waiter.resolve(reply)
    else this.options.onAnswered(entry, reply)
  }

  private async refused(entry: Entry, refusal: Refusal): Promise<void> {
    const waiter = this.takeWaiter(entry)
    if (waiter?.fresh) {
      await this.remove(entry)
    } else {
      const { status, code, phrase } = refusal
      const kind =
        status === 403 ? 'forbidden' : code === 'changedElsewhere' ? 'conflict' : 'refused'
      // After a fault in the server it is not certain that nothing was saved.
      const marked = await this.put({ ...entry, sent: status >= 500, setback: { kind, phrase } })
      if (!waiter) this.options.onAnswered(marked, null)
    }
    waiter?.reject(refusal)
  }

  private takeWaiter({ key }: Entry): Waiter | undefined {
    const waiter = this.waiters.get(key)
    this.waiters.delete(key)
    return waiter
  }

  private releaseWaiters(): void {
    for (const entry of this.list) this.takeWaiter(entry)?.resolve(null)
    this.publish()
  }

  /** Changes run one after another, so memory and storage never disagree. */
  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.changes.then(work).finally(() => this.publish())
    this.changes = result.catch(() => undefined)
    return result
  }

  private async load(): Promise<void> {
    const { storage } = this.options
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.prefix))
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)))
    this.list = texts.flatMap((text) => (text ? [JSON.parse(text) as Entry] : [])).sort(bySerial)
  }

  /** Each entry has a storage key of its own, so no other write can damage it. */
  private async put(entry: Entry): Promise<Entry> {
    await this.options.storage.setItem(this.prefix + entry.key, JSON.stringify(entry))
    this.list = [...this.list.filter(({ key }) => key !== entry.key), entry].sort(bySerial)
    return entry
  }

  private async remove({ key }: Entry): Promise<void> {
    await this.options.storage.removeItem(this.prefix + key)
    this.list = this.list.filter((entry) => entry.key !== key)
  }

  private publish(): void {
    const shown = this.list.filter(({ key }) => !this.waiters.get(key)?.fresh)
    if (shown.length === this.shown.length && shown.every((entry, at) => entry === this.shown[at]))
      return
    this.shown = shown
    for (const listener of this.listeners) listener()
  }
}
