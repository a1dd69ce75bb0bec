import { Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { nextStamp } from '../../books/records'
import { anyOf } from '../../db/sql'
import { has, named, staged } from './catalogue'
import type { Difference } from './differences'
import type { RecordIds, RecordRows } from './record-rows'

const CANCEL_REASON = 'Undone by a restore'

const isMaster = ({ table }: Difference): boolean => has(table, 'archived')
const isDraft = ({ table, numbered }: Difference): boolean => table.name === 'invoices' && !numbered
const idsOf = (differences: Iterable<Difference>): string[] => [...differences].map(({ id }) => id)

type Ids = Map<string, RecordIds>
type Links = (from: Difference) => Difference[]

/** From the ids that `from` gives for a record, to the records for which `to` gives one of them. */
function linking(
  differences: Difference[],
  from: (record: Difference) => string[] | undefined,
  to: (record: Difference) => string[] | undefined,
): Links {
  const byId = new Map<string, Difference[]>()
  for (const each of differences)
    for (const id of new Set(to(each))) (byId.get(id) ?? byId.set(id, []).get(id))?.push(each)
  return (record) => [...new Set(from(record))].flatMap((id) => byId.get(id) ?? [])
}

/** The other differing records that each refers to. */
const referencesAmong = (differences: Difference[], now: Ids): Links =>
  linking(
    differences,
    ({ id }) => now.get(id)?.mentions,
    ({ id }) => now.get(id)?.own,
  )

/** What must stay as it is now if a record does. */
function tiesAmong(differences: Difference[], now: Ids, backup: Ids): Links {
  // What has no number of its own, such as a TDS deduction or an opening bill, goes with what it is about.
  const followers = linking(
    differences.filter((each) => !each.numbered && !isMaster(each) && !isDraft(each)),
    ({ id }) => now.get(id)?.own,
    (each) => (each.now ? now : backup).get(each.id)?.mentions,
  )
  // What was cancelled or lowered since does not come back to a lot or a bill that may have no room left.
  const rivals = linking(
    differences,
    ({ id }) => [now.get(id)?.own ?? [], now.get(id)?.drawsOn ?? []].flat(),
    ({ id }) => backup.get(id)?.drawsOn,
  )
  const links = [referencesAmong(differences, now), followers, rivals]
  return (record) => links.flatMap((link) => link(record))
}

/** A set grows as it is walked, so this ends with all that `next` can reach. */
function spread(start: Iterable<Difference>, next: Links): Set<Difference> {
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
  const idsNow = (): Promise<Ids> => parts.idsIn(idsOf(differences), 'live')
  const inBackup = idsOf(differences.filter((each) => each.inBackup))
  const ties = tiesAmong(differences, await idsNow(), await parts.idsIn(inBackup, 'backup'))

  const held = spread(
    differences.filter((each) => each.held),
    ties,
  )
  const newer = differences
    .filter(
      (each) => !held.has(each) && !isMaster(each) && (each.numbered === 'since' || !each.inBackup),
    )
    .sort((a, b) => b.firstSeq - a.firstSeq)
  const stuck = (await cancelAll(books, newer)).filter(({ numbered }) => numbered)
  const kept = spread([...held, ...stuck], ties)

  const cancelled = newer.filter((each) => each.numbered && !kept.has(each))
  // Asked again, since a cancelled document has let go of its settlements and much else.
  const stillRefersTo = referencesAmong(differences, await idsNow())
  const leftovers = spread(cancelled, (each) =>
    stillRefersTo(each).filter((other) => !other.inBackup && !kept.has(other)),
  )
  await parts.graft(idsOf(kept), { postings: true })
  await parts.graft(idsOf(leftovers), { postings: false })
  await retire(books, [...leftovers].filter(isMaster))
  return kept
}
