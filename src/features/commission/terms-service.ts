import { randomUUID } from 'node:crypto'
import { termsInput, type Terms, type TermsInput } from '@textile/core/commission'
import { dayOf } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { Party } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { ALWAYS } from '@textile/core/statutory'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Books, Watcher } from '../../books/books'
import { parties } from '../../books/master-tables'
import { readRows, referenced, storeRow, withIds } from '../../books/record-store'
import { amendRecord, nextStamp, type Description, type RecordKind } from '../../books/records'
import { parsed } from '../../http/errors'
import { assertBroker, partyKind } from '../parties/parties-service'
import { commissionTerms } from './commission-tables'

type Scope = Pick<Terms, 'brokerId' | 'partyId' | 'kind'>
type PartyRate = Pick<Party, 'commissionPct' | 'commissionFrom'>

const ENTITY = 'commissionTerms'

/** The terms that the rate on a party's own form stands for. */
function scopeOf({ id, type }: Party): Scope {
  return type === 'broker'
    ? { brokerId: id, partyId: null, kind: 'sale' }
    : { brokerId: null, partyId: id, kind: type === 'customer' ? 'sale' : 'purchase' }
}

/** Newest first. */
function termsIn({ db, companyId }: Books, { brokerId, partyId, kind }: Scope): Promise<Terms[]> {
  return db
    .select()
    .from(commissionTerms)
    .where(
      sql`company_id = ${companyId} and kind = ${kind}
        and broker_id is not distinct from ${brokerId} and party_id is not distinct from ${partyId}`,
    )
    .orderBy(desc(commissionTerms.from))
}

const asPartyRate = (latest: Terms | undefined): PartyRate => ({
  commissionPct: latest?.method === 'percent' ? latest.rate : null,
  commissionFrom: latest && latest.from !== ALWAYS ? latest.from : null,
})

const sameRate = (a: PartyRate, b: PartyRate): boolean =>
  a.commissionPct === b.commissionPct && a.commissionFrom === b.commissionFrom

/** Keeps the party's form showing its newest terms. */
async function showOnParty(books: Books, { brokerId, partyId }: Scope): Promise<void> {
  const ownerId = partyId ?? brokerId
  if (!ownerId || (brokerId && partyId)) return
  const party = await referenced(books, parties, ownerId, 'partyId')
  const rate = asPartyRate((await termsIn(books, scopeOf(party)))[0])
  if (sameRate(rate, party)) return
  await amendRecord(books, partyKind, party.id, {
    action: 'edit',
    async apply(before, stamp) {
      const after = { ...before, ...rate, ...stamp }
      await storeRow(books.db, parties, after)
      return after
    },
  })
}

const describe = ({ brokerId, partyId }: Terms): Description => ({
  label: null,
  partyId: brokerId ?? partyId,
})

async function drop({ db, companyId }: Books, { id }: Terms): Promise<void> {
  await db.delete(commissionTerms).where(withIds(commissionTerms, companyId, [id]))
}

const listFilters = z.object({ brokerId: field.id })

export const termsKind: RecordKind<TermsInput, Terms> = {
  entity: ENTITY,
  path: 'commission-terms',
  table: commissionTerms,
  input: termsInput,
  read: (db, companyId, ids) => readRows(db, commissionTerms, companyId, ids),
  describe,

  async save(books, input, stamp, before) {
    if (input.brokerId) await assertBroker(books, input.brokerId)
    if (input.partyId) await referenced(books, parties, input.partyId, 'partyId')
    if (
      (await termsIn(books, input)).some(({ id, from }) => from === input.from && id !== stamp.id)
    )
      throw invalid(
        'repeatedTerms',
        say('Other terms start on this day. Change those, or pick another day.'),
        'from',
      )
    const terms = { ...input, ...stamp }
    await storeRow(books.db, commissionTerms, terms)
    if (before) await showOnParty(books, before)
    await showOnParty(books, terms)
    return terms
  },

  async remove(books, before) {
    await drop(books, before)
    await showOnParty(books, before)
    return null
  },

  /** One broker's terms, with those of the parties that he introduced. */
  async list({ db, companyId }, query) {
    const { brokerId } = parsed(listFilters, query)
    const { partyId, from, kind } = commissionTerms
    const found = await db
      .select({ ...getTableColumns(commissionTerms), partyName: parties.name })
      .from(commissionTerms)
      .leftJoin(parties, and(eq(parties.companyId, companyId), eq(parties.id, partyId)))
      .where(
        and(
          eq(commissionTerms.companyId, companyId),
          sql`coalesce(${commissionTerms.brokerId}, ${parties.brokerId}) = ${brokerId}`,
        ),
      )
      .orderBy(sql`lower(${parties.name}) nulls first`, desc(kind), desc(from))
    return { rows: found, next: null }
  },
}

/** A rate typed on a party's form becomes dated terms, in place of any from that day on. */
export const termsFollowParty: Watcher<Party> = {
  entity: 'party',
  async changed(books, before, after) {
    if (!after || (before ? sameRate(before, after) : after.commissionPct === null)) return
    const scope = scopeOf(after)
    const history = await termsIn(books, scope)
    const [latest] = history
    if (sameRate(asPartyRate(latest), after)) return
    const onlyDayChanged = before?.commissionPct === after.commissionPct
    if (onlyDayChanged && (!latest || !after.commissionFrom)) return

    const from = after.commissionFrom ?? (latest ? dayOf(books.now) : ALWAYS)
    const [changed, ...superseded] = history.filter(
      (terms) => terms.from >= from || (onlyDayChanged && terms === latest),
    )
    const audit = (
      action: string,
      terms: Terms,
      was: Terms | null,
      now: Terms | null,
    ): Promise<void> =>
      books.audit({
        entity: ENTITY,
        entityId: terms.id,
        action,
        before: was,
        after: now,
        ...describe(terms),
      })
    for (const terms of superseded) {
      await drop(books, terms)
      await audit('delete', terms, terms, null)
    }
    const terms: Terms = {
      ...(changed
        ? nextStamp(changed)
        : { id: randomUUID(), companyId: books.companyId, version: 1 }),
      ...scope,
      from,
      basis: latest?.basis ?? null,
      ...(onlyDayChanged && latest
        ? { method: latest.method, rate: latest.rate }
        : { method: 'percent', rate: after.commissionPct }),
    }
    await storeRow(books.db, commissionTerms, terms)
    await audit(changed ? 'edit' : 'create', terms, changed ?? null, terms)
  },
}
