import { completeGstin } from '@textile/core/gstin'
import { expect } from 'vitest'
import { openBooks } from '../test-books'
import { chanceOf } from './chance'
import { expectRecord } from './compare-records'
import { firm } from './forms/master-forms'
import { shift } from './model/arithmetic'
import { Book, FIRST_DAY } from './model/book'
import { predict } from './model/predict'

const STAFF = {
  accountant: { canAdd: true, canEdit: true, canDelete: true, canViewReports: true },
  clerk: { canAdd: true, canEdit: true },
  storekeeper: { canAdd: true },
}

const STATUS_OF = { forbidden: 403, notFound: 404, changedElsewhere: 409, idTaken: 409 }

/** One company on the real server, with its staff, and the model's book that follows it. */
export class Office {
  clock = { today: '2026-01-10', moment: 0 }
  /** The replies that the server must remember, by idempotency key. */
  replies = new Map()
  conflicts = 0
  /** The last few exchanges, for the report of a failure. */
  trail = []

  constructor(
    readonly server,
    readonly tally,
    readonly seed,
  ) {
    this.chance = chanceOf(seed, this.clock)
    this.nextDay(0)
  }

  async open() {
    const { server, chance } = this
    const { company, user, at, member } = await openBooks(server, {
      ...{ ...firm(chance, '24'), id: chance.id(), fyStart: FIRST_DAY, agencyBook: true },
      // The portal knows a bill by its GSTIN and number, so no two companies may share one.
      gstin: completeGstin(`24ZZZFS${1000 + (this.seed % 9000)}A1Z`),
      allowNegativeStock: chance.odds(25),
      commissionBasis: chance.pick(['sales', 'receipts']),
    })
    const owner = { ...user, role: 'owner', rights: { ...STAFF.accountant, isOwner: true } }
    Object.assign(this, { at, owner, staff: [owner] })
    for (const [role, rights] of Object.entries(STAFF))
      this.staff.push({ ...(await member({ role, ...rights })), role, rights })
    const standard = await this.rows(at('accounts'))
    this.book = new Book(company, this.clock, new Map(standard.map(({ id, key }) => [id, key])))
    return this
  }

  /** Some days start just after midnight in India, when it is still the day before in UTC. */
  nextDay(days) {
    this.clock.today = shift(this.clock.today, days)
    const time = this.chance.pick(['00:05', '11:00', '20:30'])
    this.clock.moment = Date.parse(`${this.clock.today}T${time}+05:30`)
    this.server.setClock(this.clock.moment)
  }

  /** Mostly someone who may do anything. */
  someone = () => this.chance.pick(this.chance.odds(75) ? this.staff.slice(0, 2) : this.staff)

  /** Every page of a list or report. */
  async pages(path, query = {}) {
    const pages = []
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).next) {
      const page = new URLSearchParams({ limit: '200', ...query, ...(cursor && { cursor }) })
      pages.push(await this.owner.get(`${path}?${page}`))
    }
    return { ...pages[0], rows: pages.flatMap(({ rows }) => rows) }
  }

  rows = async (path, query = {}) => (await this.pages(path, query)).rows

  note(kind, request, { status, body }) {
    const outcome = status === 200 ? 'done' : (body.code ?? status)
    this.trail = [...this.trail.slice(-3), { kind, request, outcome, error: body?.error }]
    this.tally.count(kind, outcome)
    this.tally.requests++
    this.server.setClock((this.clock.moment += 1000))
  }

  /** The server must refuse if the model does, for one of the model's reasons, and for no other. */
  judge({ faults, doubts }, { status, body }) {
    if (status === 200) return expect([...faults], 'Should have been refused').toEqual([])
    expect([...faults, ...doubts], `Refused: ${body.error}`).toContain(body.code)
    expect(status).toBe(STATUS_OF[body.code] ?? 422)
  }

  /** Sends one write, and holds the reply to the model. `line` is how a phone sends it. */
  async send(user, write, line = null) {
    const { title, method, path, body, key } = write
    const headers = key ? { 'idempotency-key': key } : {}
    const reply = await (line?.() ?? user.send(method, path, body, headers))
    if (this.replies.has(key)) {
      this.note('repeat request', { method, path }, { status: 200 })
      expect(reply.status).toBe(this.replies.get(key).status)
      if (reply.status === 200) expect(reply.body).toEqual(this.replies.get(key).body)
      return reply
    }
    this.note(title, { by: user.role, method, path, body }, reply)
    const made = reply.status === 200 ? await this.withMadeIds(write, reply.body) : null
    const next = predict(this.book, user.rights, JSON.parse(JSON.stringify(write)), made)
    this.judge(next, reply)
    const isConflict = reply.body?.code === 'changedElsewhere'
    if (key && (made || isConflict)) this.replies.set(key, reply)
    if (isConflict) this.conflicts++
    if (!made) return reply
    this.book = next
    if (next.get(made.id) && !made.deleted) expectRecord(next, next.get(made.id), made)
    return reply
  }

  /** Looks up, as the app would, the ids of a bill's TDS and of a journal's due. */
  async withMadeIds({ method, collection }, reply) {
    const { id, invoiceId, lines } = reply ?? {}
    if (method === 'POST' && ['job-bills', 'brokerage-bills'].includes(collection)) {
      const [tds] = await this.rows(this.at('tds-deductions'), { invoiceId })
      return { ...reply, tdsId: tds?.id }
    }
    const partyId = collection === 'vouchers' && lines?.find((line) => line.partyId)?.partyId
    if (partyId && method !== 'DELETE') {
      const open = await this.rows(this.at('open-items'), { partyId })
      const due = open.find(({ sourceId }) => sourceId === id)
      if (due) this.book.names.set(due.id, `${id} ${partyId}`)
    }
    return reply ?? {}
  }
}
