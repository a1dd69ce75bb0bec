import { shift, yearOf } from './arithmetic'

export const FIRST_DAY = '2025-04-01'
export const OPENING_DAY = shift(FIRST_DAY, -1)

/** Ends a prediction that cannot go on, since something it needs is missing. */
export class Stop extends Error {}

/**
 * One company as the model sees it. A record carries its own `ledger` lines, stock `moves` and `due`,
 * and is never changed in place, so a shallow copy serves as a transaction and as a backup.
 */
export class Book {
  records = new Map()
  allocations = []
  serials = new Map()
  lockedUntil = null
  /** The codes for which the write under way must be refused, and those for which it may be. */
  faults = new Set()
  doubts = new Set()

  constructor(
    readonly company,
    readonly clock,
    /** Ids that the server made, and the model's names for them. A journal's due is `<journal> <party>`. */
    readonly names = new Map(),
  ) {}

  copy() {
    return Object.assign(new Book(this.company, this.clock, this.names), {
      records: new Map(this.records),
      serials: new Map(this.serials),
      allocations: this.allocations,
      lockedUntil: this.lockedUntil,
    })
  }

  nameOf(id) {
    const [name, partyId] = this.names.get(id)?.split(' ') ?? [id]
    return !partyId || this.records.get(name)?.body.lines.some((l) => l.partyId === partyId)
      ? name
      : id
  }

  idOf = (name) => [...this.names.keys()].find((id) => this.nameOf(id) === name) ?? name
  get = (id) => this.records.get(this.nameOf(id))
  all = (path = null) => [...this.records.values()].filter((each) => !path || each.path === path)
  posted = (path) => this.all(path).filter(({ status }) => status === 'posted')

  refuseIf(condition, code) {
    if (condition) this.faults.add(code)
  }

  need(id, code = 'unknownRecord') {
    const record = this.get(id)
    this.refuseIf(!record, code)
    if (!record) throw new Stop()
    return record
  }

  isLocked = (day) => this.lockedUntil !== null && day <= this.lockedUntil

  needOpen(day) {
    this.refuseIf(day < FIRST_DAY, 'beforeBooks')
    this.refuseIf(this.isLocked(day), 'periodLocked')
  }

  /** One gapless series for each prefix and year. A document keeps its number, and so its year. */
  number(prefix, day, before) {
    const year = yearOf(day)
    if (before?.number) {
      this.refuseIf(yearOf(before.date) !== year, 'otherYear')
      return before.number
    }
    const series = `${prefix}/${year % 100}-${(year + 1) % 100}/`
    this.serials.set(series, (this.serials.get(series) ?? 0) + 1)
    return series + this.serials.get(series)
  }

  /** A change that posts nothing new. */
  amend(record, change = {}) {
    const after = { ...record, ...change, version: record.version + 1 }
    this.records.set(record.id, after)
    return after
  }
}

export const withoutPostings = (record) => ({ ...record, ledger: [], moves: [], due: null })
export const cancelled = (record) => ({ ...withoutPostings(record), status: 'cancelled' })

/** Ledger lines from `[account, debit, partyId?]`. */
export const entries = (date, ...lines) =>
  lines.map(([account, amount, partyId]) => ({ date, account, amount, partyId }))
