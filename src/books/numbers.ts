import type { Company } from '@textile/core/company'
import { financialYear, type Day } from '@textile/core/dates'
import { documentNumber, LAST_SERIAL, SERIES, type Series } from '@textile/core/numbering'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { firstRow, repeated } from '../db/sql'
import type { Books } from './books'

/** How a series begins in a year. */
export function seriesStart(
  company: Company,
  series: Series,
  year: number,
): { prefix: string; first: number } {
  const isSale = series === 'saleInvoice'
  return {
    prefix: documentNumber(isSale ? company.invoicePrefix : SERIES[series].prefix, year, ''),
    first: isSale && year === financialYear(company.fyStart) ? company.firstInvoiceNo : 1,
  }
}

/**
 * The next number of a series, or the held one that the user has claimed. It is taken inside the
 * write, so a refusal leaves no gap.
 */
export async function takeNumber(
  { db, company, actor }: Books,
  series: Series,
  date: Day,
  documentId: string,
): Promise<string> {
  const year = financialYear(date)
  const { prefix, first } = seriesStart(company, series, year)
  const inSeries = sql`company_id = ${company.id} and series = ${series} and year = ${year}`
  const taken = await firstRow<{ number: string; serial: number }>(
    db,
    repeated(sql`with claimed as (delete from held_numbers where ${inSeries} and claimed_by = ${actor.id} returning serial)
      insert into document_numbers (company_id, series, year, serial, number, document_id)
      select ${company.id}::uuid, ${series}::text, ${year}::int, serial, ${prefix}::text || serial, ${documentId}::uuid
      from (select coalesce((select serial from claimed), 1 + greatest(
        (select max(serial) from document_numbers where ${inSeries}),
        (select max(serial) from held_numbers where ${inSeries})), ${first}::int) as serial) next
      where not exists (select from unconfirmed_books where company_id = ${company.id})
      returning number, serial`),
  )
  if (!taken)
    throw invalid(
      'numbersUnconfirmed',
      say(
        'These books were loaded from a backup. The owner must first confirm the last numbers, under Backups.',
      ),
    )
  if (taken.serial > LAST_SERIAL)
    throw invalid('seriesFull', say("This year's series has no numbers left."), 'date')
  return taken.number
}

/** A document keeps its number for life, and the number belongs to a year. */
export async function numberFor(
  books: Books,
  series: Series,
  document: { id: string; date: Day },
  before: { number: string | null; date: Day } | null,
): Promise<string> {
  if (!before?.number) return takeNumber(books, series, document.date, document.id)
  if (financialYear(before.date) !== financialYear(document.date)) {
    throw invalid(
      'otherYear',
      say('A numbered document cannot move to another financial year.'),
      'date',
    )
  }
  return before.number
}
