import { Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { nextStamp } from '../../books/records'
import { anyOf } from '../../db/sql'
import { has, named, staged } from './catalogue'
import type { Difference } from './differences'
import type { RecordRows } from './record-rows'

const CANCEL_REASON = 'Undone by a restore'

const isMaster = ({ table }: Difference): boolean => has(table, 'archived')
const idsOf = (differences: Iterable<Difference>): string[] => [...differences].map(({ id }) => id)

/** For each differing record, the other differing records that it refers to. */
async function referencesAmong(
  differences: Difference[],
  parts: RecordRows,
): Promise<Map<Difference, Difference[]>> {
  const ids = await parts.idsIn(idsOf(differences))
  const owners = new Map(
    differences.flatMap((each) => (ids.get(each.id)?.own ?? []).map((id) => [id, each] as const)),
  )
  return new Map(
    differences.map((each) => [
      each,
      (ids.get(each.id)?.mentions ?? []).flatMap((id) => owners.get(id) ?? []),
    ]),
  )
}

/** A set grows as it is walked, so this ends with all that `next` can reach. */
function spread(
  start: Iterable<Difference>,
  next: (from: Difference) => Difference[],
): Set<Difference> {
  const reached = new Set(start)
  for (const each of reached) for (const other of next(each)) reached.add(other)
  return reached
}

/**
 * Cancels by each kind's own rules, newest first, and again while that frees more. Nothing is audited
 * here: the restore records where each record ends up. Gives those that their rules would not let go.
 */
async function cancelAll(books: Books, documents: Difference[]): Promise<Difference[]> {
  const company = { ...books.company, allowNegativeStock: true, lockedUntil: null }
  const refused: Difference[] = []
  for (const document of documents) {
    const { kind, id } = document
    try {
      await books.db.transaction(async (db) => {
        const [record]: Difference['now'][] = await kind.read(db, books.companyId, [id])
        if (record && record.status !== 'cancelled')
          await kind.remove(
            { ...books, db, company, audit: async () => {} },
            record,
            nextStamp(record),
            CANCEL_REASON,
          )
      })
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      refused.push(document)
    }
  }
  return refused.length && refused.length < documents.length ? cancelAll(books, refused) : refused
}

/** A newer party, item or account that a cancelled document names stays, archived and without its opening figures. */
async function retire({ db }: Books, masters: Difference[]): Promise<void> {
  for (const table of new Set(masters.map((master) => master.table))) {
    const openings = table.columns
      .filter(({ name }) => name.startsWith('opening_'))
      .map(({ name }) => sql`${named(name)} = 0`)
    await db.execute(
      sql`update ${staged(table.name)} set ${sql.join([sql`archived = true`, ...openings], sql`, `)} where id = ${anyOf(idsOf(masters))}`,
    )
  }
}

/** Amends the staged backup with all that a restore may not undo. Gives the records that stay as they are. */
export async function graftWhatStays(
  books: Books,
  differences: Difference[],
  parts: RecordRows,
): Promise<Set<Difference>> {
  const refersTo = await referencesAmong(differences, parts)
  // What has no number of its own, such as a TDS deduction or an opening bill, goes with what it is about.
  const followers = new Map<Difference, Difference[]>(differences.map((each) => [each, []]))
  for (const [each, targets] of refersTo) {
    if (!each.numbered && !isMaster(each) && each.now?.status !== 'draft')
      for (const target of targets) followers.get(target)?.push(each)
  }
  const withTheirOwn = (start: Iterable<Difference>): Set<Difference> =>
    spread(start, (each) => [...(refersTo.get(each) ?? []), ...(followers.get(each) ?? [])])

  const held = withTheirOwn(differences.filter((each) => each.held))
  const newer = differences
    .filter(
      (each) => !held.has(each) && !isMaster(each) && (each.numbered === 'since' || !each.inBackup),
    )
    .sort((a, b) => b.firstSeq - a.firstSeq)
  const stuck = (await cancelAll(books, newer)).filter(({ numbered }) => numbered)
  const kept = withTheirOwn([...held, ...stuck])

  const cancelled = newer.filter((each) => each.numbered && !kept.has(each))
  // Asked again, since a cancelled document has let go of its settlements and much else.
  const stillRefersTo = await referencesAmong(differences, parts)
  const leftovers = spread(cancelled, (each) =>
    (stillRefersTo.get(each) ?? []).filter((other) => !other.inBackup && !kept.has(other)),
  )
  await parts.graft(idsOf(kept), { postings: true })
  await parts.graft(idsOf(leftovers), { postings: false })
  await retire(books, [...leftovers].filter(isMaster))
  return kept
}
