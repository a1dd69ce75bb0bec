import { createApi, Unreachable } from '@textile/client/api'
import { actionOf } from '@textile/client/entry'
import { Queue } from '@textile/client/queue'
import { memoryStorage } from '@textile/client/testing/memory-storage'
import { Refusal } from '@textile/core/refusal'
import { expect } from 'vitest'
import { predict } from './model/predict'

/** Records whose ids are all the phone's own, so that it can build on them before they are sent. */
const BUILT_ON = ['parties', 'items', 'orders', 'invoices', 'vouchers', 'stock-entries']

const contentOf = ({ method, body: { id: _id, version: _version, ...fields } }) =>
  method === 'DELETE' ? 'removed' : JSON.stringify(fields)

/** The real client and queue, on a line that drops requests and replies. */
export class Phone {
  storage = memoryStorage()
  /** While offline: the book as the phone last saw it, with its own entries. */
  view = null
  isLineBad = true
  /** After a loss the line stays down until the user's next step. */
  isDown = false
  /** By record: what the user last entered, and what the server last took. */
  entered = new Map()
  taken = new Map()

  constructor(
    readonly office,
    readonly user,
  ) {
    let tokens = { token: user.token, refreshToken: user.refreshToken }
    this.api = createApi({
      serverUrl: () => office.server.url,
      tokens: () => tokens,
      keepTokens: async (fresh) => void (tokens = fresh),
      onSignedOut: () => expect.unreachable('The phone was signed out'),
    })
    this.restart()
  }

  restart() {
    this.queue = new Queue({
      owner: this.user.user.id,
      storage: this.storage,
      newKey: this.office.chance.id,
      canSend: () => !this.view && !this.isDown && !this.failure,
      onAnswered: (entry, reply) => reply || this.entered.delete(entry.recordId),
      send: (entry) => this.send(entry),
    })
  }

  async send(entry) {
    const { office } = this
    const drops = (what) => {
      this.isDown = this.isLineBad && office.chance.odds(15)
      if (this.isDown) office.tally.count(`lose ${what}`, 'done')
      return this.isDown
    }
    if (drops('request')) throw new Unreachable()
    const line = () =>
      this.api(entry).then(
        (body) => ({ status: 200, body }),
        (refusal) => ({ status: refusal.status, body: refusal.body, refusal }),
      )
    // The queue takes any error for a lost line, so a disagreement is kept to be thrown later.
    const reply = await office.send(this.user, entry, line).catch((error) => {
      throw (this.failure = error)
    })
    if (!reply.refusal && actionOf(entry) !== 'other')
      this.taken.set(entry.recordId, contentOf(entry))
    if (drops('reply')) throw new Unreachable()
    if (reply.refusal) throw reply.refusal
    return reply.body
  }

  /** The queue goes on sending after a form has its answer, and nothing else may run meanwhile. */
  async settled(work) {
    const result = await work
    await this.queue.flush()
    this.isDown = false
    if (this.failure) throw this.failure
    return result
  }

  async enter(write) {
    const { recordId, collection } = write
    const isWhole = actionOf({ ...write, companyId: this.office.book.company.id }) !== 'other'
    if (isWhole) this.entered.set(recordId, contentOf(write))
    const saving = this.queue.submit({ ...write, companyId: this.office.book.company.id })
    const reply = await this.settled(
      saving.catch((error) => {
        if (!(error instanceof Refusal)) throw error
        this.entered.delete(recordId)
      }),
    )
    if (reply?.deleted) this.entered.delete(recordId)
    if (!this.view) return
    this.office.tally.count('queue offline', 'done')
    if (!isWhole || !BUILT_ON.includes(collection)) return
    const next = predict(this.view, this.user.rights, JSON.parse(JSON.stringify(write)), null)
    if (next.faults.size) return
    // Only the server moves a version on.
    const [record, version] = [next.get(recordId), write.body.version ?? 1]
    if (record) next.records.set(recordId, { ...record, version })
    this.view = next
  }

  /** Sends all that waits. The user gives a refused entry one more try, and then drops it. */
  async reconnect() {
    const { chance } = this.office
    this.view = null
    for (let tries = 0; tries < 3; tries++) {
      if (chance.odds(30)) this.restart()
      await this.settled(this.queue.flush())
    }
    this.isLineBad = false
    await this.settled(this.queue.flush())
    while (this.queue.entries().length) {
      const stuck = this.queue.entries().find(({ setback }) => setback)
      expect(stuck, 'An entry waits for nothing').toBeDefined()
      this.entered.delete(stuck.recordId)
      if (chance.odds(30)) await this.settled(this.queue.retry(stuck.key))
      await this.queue.drop(stuck.key)
      await this.settled(this.queue.flush())
    }
    this.isLineBad = true
    expect(Object.fromEntries(this.taken), 'An entry was lost without a word').toMatchObject(
      Object.fromEntries(this.entered),
    )
    for (const map of [this.entered, this.taken]) map.clear()
  }
}
