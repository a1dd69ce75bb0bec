import { holds, type Membership, type Right } from '@textile/core/access'
import type { Company } from '@textile/core/company'
import { addDays, dayOf, formatDay, latestDay, yearEnd, type Day } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import type { Db } from '../db/sql'

export interface Actor {
  id: string
  email: string
}

/** A member's view of one company. */
export interface Access {
  db: Db
  companyId: string
  actor: Actor
  membership: Membership
  now: Date
}

export interface Change {
  entity: string
  entityId: string
  action: string
  before?: unknown
  after?: unknown
  label?: string | null
  partyId?: string | null
  date?: Day | null
  reason?: string | null
}

/** A company's books while they are locked for one write. Only `write` makes one. */
export interface Books extends Access {
  company: Company
  /** Records a change in the audit trail, and lets the watchers of its kind refuse or follow it. */
  audit(change: Change): Promise<void>
  /** Lets statements that are already sent run on while the write proceeds. It commits only if they succeed. */
  meanwhile(sent: Promise<unknown>): void
}

/** Runs inside every write that changes one kind of record: how a feature guards another's records. */
export interface Watcher<Item = unknown> {
  entity: string
  changed(books: Books, before: Item | null, after: Item | null, action: string): Promise<void>
}

export function forbidden(): Refusal {
  return new Refusal(403, 'forbidden', say('You do not have the right to do this. Ask the owner.'))
}

export function assertRight(membership: Membership, right: Right): void {
  if (!holds(membership, right)) throw forbidden()
}

export function assertUnlocked({ company }: Books, date: Day, field = 'date'): void {
  if (company.lockedUntil && date <= company.lockedUntil) {
    const phrase = say('The books are locked up to {{day}}.', {
      day: formatDay(company.lockedUntil),
    })
    throw invalid('periodLocked', phrase, field)
  }
}

/** A document's date must be in the books, and not locked. */
export function assertOpenDay(books: Books, date: Day, field = 'date'): void {
  if (date < books.company.fyStart) {
    const phrase = say('The books begin on {{day}}.', { day: formatDay(books.company.fyStart) })
    throw invalid('beforeBooks', phrase, field)
  }
  // A slip in the year would open a series for a year that is far off.
  if (date > yearEnd(addDays(dayOf(books.now), 365)))
    throw invalid('farAhead', say('This date is too far ahead. Check the year.'), field)
  assertUnlocked(books, date, field)
}

/** Opening balances and opening stock are dated the day before the books begin. */
export const openingDay = (company: Pick<Company, 'fyStart'>): Day => addDays(company.fyStart, -1)

export function firstUnlocked({ company }: Books, date: Day): Day {
  return company.lockedUntil ? latestDay(date, addDays(company.lockedUntil, 1)) : date
}
