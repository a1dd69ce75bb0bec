/** The part of AsyncStorage that is used. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface Copy<Data = unknown> {
  data: Data
  /** When the server gave it. */
  at: number
}

/** Android's AsyncStorage holds 6 MB in all and about 2 MB under a key. The rest is the queue's. */
const BUDGET_BYTES = 3_800_000
const REPLY_BYTES = 200_000
const ROWS_A_PART = 1000
const MAX_COPIES = 400

type Row = Record<string, unknown>

/** A list is stored in parts, with its keys named once; any other reply is one part. */
interface Part {
  at: number
  parts: number
  data?: unknown
  columns?: string[]
  rows?: unknown[][]
}

interface Slot {
  at: number
  parts: number
  bytes: number
  isList: boolean
}

const bytesOf = (text: string): number => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0)

function toParts(data: unknown, at: number): Part[] {
  if (!Array.isArray(data)) return [{ at, parts: 1, data }]
  const list = data as Row[]
  const columns = [...new Set(list.flatMap(Object.keys))]
  const parts = Math.max(1, Math.ceil(list.length / ROWS_A_PART))
  return Array.from({ length: parts }, (_, part) => ({
    at,
    parts,
    columns,
    rows: list
      .slice(part * ROWS_A_PART, (part + 1) * ROWS_A_PART)
      .map((row) => columns.map((column) => row[column])),
  }))
}

const rowsOf = ({ columns = [], rows = [] }: Part): Row[] =>
  rows.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])))

/**
 * The last reply to each read, for when there is no connection. It belongs to one user: opening it
 * removes any other's. Whole lists of masters are the last to make room, since pickers need them.
 */
export class Cache {
  private slots = new Map<string, Slot>()
  private work: Promise<unknown>
  private closed = false
  private readonly prefix: string

  constructor(
    private readonly storage: Storage,
    owner: string,
  ) {
    this.prefix = `cache/${owner}/`
    this.work = this.open().catch(() => undefined)
  }

  /** Undefined if there is no copy, or it was left half written. */
  read<Data>(name: string): Promise<Copy<Data> | undefined> {
    return this.inTurn(async () => {
      const slot = this.slots.get(name)
      if (!slot) return undefined
      const texts = await Promise.all(
        this.keysOf(name, slot).map((key) => this.storage.getItem(key)),
      )
      const parts = texts.map((text) => JSON.parse(text ?? '{}') as Part)
      if (parts.some(({ at }) => at !== slot.at)) return undefined
      return { at: slot.at, data: (slot.isList ? parts.flatMap(rowsOf) : parts[0]?.data) as Data }
    })
  }

  /** A copy that cannot be stored is simply not kept. */
  async keep(name: string, data: unknown, at = Date.now()): Promise<void> {
    await this.inTurn(async () => {
      if (this.closed) return
      const texts = toParts(data, at).map((part) => JSON.stringify(part))
      const bytes = texts.reduce((total, text) => total + bytesOf(text + this.prefix + name), 0)
      const slot = { at, parts: texts.length, bytes, isList: Array.isArray(data) }
      await this.evict(name)
      if (bytes > (slot.isList ? BUDGET_BYTES : REPLY_BYTES)) return this.writeIndex()
      this.slots.set(name, slot)
      await this.trim(BUDGET_BYTES)
      await this.writeIndex()
      if (!this.slots.has(name)) return
      for (const [part, key] of this.keysOf(name, slot).entries())
        await this.storage.setItem(key, texts[part] ?? '')
    })
  }

  async forget(name: string): Promise<void> {
    await this.inTurn(async () => {
      await this.evict(name)
      await this.writeIndex()
    })
  }

  /** Gives up a quarter of its room, for an entry that did not fit. False when it holds nothing. */
  async shrink(): Promise<boolean> {
    const shrunk = await this.inTurn(async () => {
      if (this.slots.size === 0) return false
      await this.trim(this.size() * 0.75)
      await this.writeIndex().catch(() => undefined)
      return true
    })
    return shrunk ?? false
  }

  /** On signing out: nothing stays, and a late reply is not kept. */
  async close(): Promise<void> {
    this.closed = true
    await this.inTurn(async () => {
      await this.trim(0)
      await this.storage.removeItem(`${this.prefix}index`)
    })
  }

  private async open(): Promise<void> {
    const index = await this.storage.getItem(`${this.prefix}index`)
    this.slots = new Map(JSON.parse(index ?? '[]') as [string, Slot][])
    const known = new Set([...this.slots].flatMap(([name, slot]) => this.keysOf(name, slot)))
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith('cache/') && key !== `${this.prefix}index` && !known.has(key))
        await this.storage.removeItem(key)
    }
  }

  private size(): number {
    return [...this.slots.values()].reduce((total, { bytes }) => total + bytes, 0)
  }

  private async trim(room: number): Promise<void> {
    const byWorth = [...this.slots].sort(
      ([, a], [, b]) => Number(a.isList) - Number(b.isList) || a.at - b.at,
    )
    for (const [at, [name]] of byWorth.entries()) {
      if (this.size() <= room && byWorth.length - at <= MAX_COPIES) return
      await this.evict(name)
    }
  }

  private async evict(name: string): Promise<void> {
    const slot = this.slots.get(name)
    this.slots.delete(name)
    for (const key of slot ? this.keysOf(name, slot) : []) await this.storage.removeItem(key)
  }

  private keysOf(name: string, { parts }: Slot): string[] {
    return Array.from({ length: parts }, (_, part) => `${this.prefix}${part}/${name}`)
  }

  private async writeIndex(): Promise<void> {
    if (!this.closed)
      await this.storage.setItem(`${this.prefix}index`, JSON.stringify([...this.slots]))
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    const result = this.work.then(task).catch(() => undefined)
    this.work = result
    return result
  }
}
