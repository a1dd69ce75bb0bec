import { isDeepStrictEqual } from 'node:util'
import { formatDay, type Day } from '@textile/core/dates'
import { daysToPay, type MsmeTerms } from '@textile/core/msme'
import type { Party } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { ALWAYS } from '@textile/core/statutory'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Access, Books, Watcher } from '../../books/books'
import { insertion, rows, together } from '../../db/sql'
import { supplierBills } from './msme-store'
import { msmeTerms } from './msme-tables'

const ofParty = (companyId: string, partyId: string): SQL | undefined =>
  and(eq(msmeTerms.companyId, companyId), eq(msmeTerms.partyId, partyId))

/** Oldest first. */
export function termsHistory({ db, companyId }: Access, partyId: string): Promise<MsmeTerms[]> {
  const { companyId: _company, partyId: _party, ...columns } = getTableColumns(msmeTerms)
  return db
    .select(columns)
    .from(msmeTerms)
    .where(ofParty(companyId, partyId))
    .orderBy(msmeTerms.from)
}

function termsOf({
  msmeFrom,
  isMsme,
  udyamNo,
  pan,
  msmeCategory,
  isTrader,
  agreedDays,
}: Party): MsmeTerms {
  return { from: msmeFrom ?? ALWAYS, isMsme, udyamNo, pan, msmeCategory, isTrader, agreedDays }
}

/** What the terms ask of a bill accepted on a day. */
function inLaw(history: MsmeTerms[], day: Day): string {
  const terms = history.filter(({ from }) => from <= day).pop()
  return terms?.isMsme ? String(daysToPay(terms)) : ''
}

async function assertLockedBillsUnmoved(
  books: Books,
  partyId: string,
  was: MsmeTerms[],
  now: MsmeTerms[],
): Promise<void> {
  const { lockedUntil } = books.company
  if (!lockedUntil) return
  const days = await rows<{ day: Day }>(
    books.db,
    sql`select distinct accepted_on as day from (${supplierBills()}) b
      where company_id = ${books.companyId} and party_id = ${partyId} and date <= ${lockedUntil}`,
  )
  if (days.some(({ day }) => inLaw(was, day) !== inLaw(now, day))) {
    const phrase = say(
      'The books are locked up to {{day}}. Give a later day from which these MSME details apply.',
      { day: formatDay(lockedUntil) },
    )
    throw invalid('periodLocked', phrase, 'msmeFrom')
  }
}

/** The party's form holds its newest terms. They replace whatever was known from their first day on. */
export const termsFollowParty: Watcher<Party> = {
  entity: 'party',
  async changed(books, before, after) {
    if (!after || (!before && !after.isMsme)) return
    const [old, terms] = [before && termsOf(before), termsOf(after)]
    if (isDeepStrictEqual(old, terms)) return

    const history = await termsHistory(books, after.id)
    // The same details with another date correct the date, and leave no earlier row behind.
    const isRedated = old && isDeepStrictEqual({ ...old, from: terms.from }, terms)
    const kept = history.filter(
      ({ from }) => from < terms.from && !(isRedated && from === old.from),
    )
    const next = [...kept, terms]
    await assertLockedBillsUnmoved(books, after.id, history, next)

    const { db, companyId } = books
    await db.delete(msmeTerms).where(ofParty(companyId, after.id))
    await together(
      db,
      insertion(
        msmeTerms,
        next.map((row) => ({ ...row, companyId, partyId: after.id })),
      ),
    )
  },
}
