import {
  MAX_HELD_NUMBERS,
  type HeldNumber,
  type lastNumbersInput,
  type NumberRecovery,
} from '@textile/core/backup'
import type { Company } from '@textile/core/company'
import { dayOf, financialYear } from '@textile/core/dates'
import { SERIES, type Series } from '@textile/core/numbering'
import { say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import { and, eq, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Access, Books } from '../../books/books'
import { heldNumbers, unconfirmedBooks } from '../../books/number-tables'
import { seriesStart } from '../../books/numbers'
import { insertion, rows, together } from '../../db/sql'

const LISTED = 100

/** Every series of each year in which numbers may have been issued since the backup. */
async function seriesSince(
  { db, companyId, now }: Access,
  company: Company,
  backupAt: string,
): Promise<NumberRecovery['series']> {
  const issued = await rows<HeldNumber>(
    db,
    sql`select series, year, max(serial) as serial from (select series, year, serial from document_numbers where company_id = ${companyId}
      union all select series, year, serial from held_numbers where company_id = ${companyId}) issued group by 1, 2`,
  )
  const thisYear = financialYear(dayOf(now))
  // The year before is often still being written up.
  const firstYear = Math.max(financialYear(dayOf(backupAt)) - 1, financialYear(company.fyStart))
  const years = Array.from(
    { length: Math.max(thisYear - firstYear, 0) + 1 },
    (_, later) => firstYear + later,
  ).reverse()
  return years.flatMap((year) =>
    (Object.keys(SERIES) as Series[]).map((series) => {
      const { prefix, first } = seriesStart(company, series, year)
      const last = issued.find((each) => each.series === series && each.year === year)
      return { series, year, prefix, lastSerial: last?.serial ?? first - 1 }
    }),
  )
}

export async function readRecovery(access: Access, company: Company): Promise<NumberRecovery> {
  const { db, companyId, actor } = access
  const [unconfirmed] = await db
    .select()
    .from(unconfirmedBooks)
    .where(eq(unconfirmedBooks.companyId, companyId))
  const ours = eq(heldNumbers.companyId, companyId)
  const held = await db
    .select()
    .from(heldNumbers)
    .where(ours)
    .orderBy(heldNumbers.serial)
    .limit(LISTED)
  return {
    unconfirmedSince: unconfirmed?.backupAt ?? null,
    series: unconfirmed ? await seriesSince(access, company, unconfirmed.backupAt) : [],
    heldCount: await db.$count(heldNumbers, ours),
    held: held.map(({ series, year, serial, claimedBy }) => ({
      series,
      year,
      serial,
      number: seriesStart(company, series, year).prefix + serial,
      claimed: claimedBy === actor.id,
    })),
  }
}

/** A series that is left out issued nothing after the backup. */
export async function confirmLastNumbers(
  books: Books,
  input: z.output<typeof lastNumbersInput>,
): Promise<NumberRecovery> {
  const { db, companyId, company } = books
  const known = await readRecovery(books, company)
  if (!known.unconfirmedSince)
    throw invalid('confirmedAlready', say('The last numbers are confirmed already.'))

  const confirmed: Record<string, number> = {}
  for (const [index, { series, year, lastSerial }] of input.series.entries()) {
    const field = `series.${index}.lastSerial`
    const was = known.series.find((each) => each.series === series && each.year === year)
    if (!was || was.prefix in confirmed) throw invalid('invalid', say('This is not valid.'), field)
    if (lastSerial < was.lastSerial)
      throw invalid(
        'numberInBooks',
        say('The books have numbers up to {{last}} already.', { last: was.lastSerial }),
        field,
      )
    if (lastSerial - was.lastSerial > MAX_HELD_NUMBERS)
      throw invalid(
        'tooManyHeld',
        say('At most {{max}} numbers of a series can be held. Load a newer backup.', {
          max: MAX_HELD_NUMBERS,
        }),
        field,
      )
    const held = Array.from({ length: lastSerial - was.lastSerial }, (_, later) => ({
      companyId,
      series,
      year,
      serial: was.lastSerial + later + 1,
    }))
    await together(db, insertion(heldNumbers, held))
    confirmed[was.prefix] = lastSerial
  }
  await db.delete(unconfirmedBooks).where(eq(unconfirmedBooks.companyId, companyId))
  const last = Object.entries(confirmed)
    .filter(([, serial]) => serial)
    .map(([prefix, serial]) => prefix + serial)
  const reason = `Last numbers confirmed: ${last.join(', ') || 'as in the backup'}`
  await books.audit({
    entity: 'company',
    entityId: companyId,
    action: 'restore',
    label: company.name,
    before: company,
    after: company,
    reason,
  })
  return readRecovery(books, company)
}

/** Gives a held number to the user's next document of its series and year. Null lets go of the claim. */
export async function claimNumber(
  books: Books,
  wanted: HeldNumber | null,
): Promise<NumberRecovery> {
  const { db, companyId, actor } = books
  const { series, year, serial, claimedBy } = heldNumbers
  const ours = eq(heldNumbers.companyId, companyId)
  await db
    .update(heldNumbers)
    .set({ claimedBy: null })
    .where(and(ours, eq(claimedBy, actor.id)))
  if (wanted) {
    const which = and(
      ours,
      eq(series, wanted.series),
      eq(year, wanted.year),
      eq(serial, wanted.serial),
    )
    if (
      !(await db.update(heldNumbers).set({ claimedBy: actor.id }).where(which).returning()).length
    )
      throw notFound()
  }
  return readRecovery(books, books.company)
}
