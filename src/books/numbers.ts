import { financialYear, type Day } from '@textile/core/dates'
import { documentNumber, LAST_SERIAL, SERIES, type Series } from '@textile/core/numbering'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { onlyRow, repeated } from '../db/sql'
import type { Books } from './books'

/** The next number of a series. It is taken inside the write, so a refusal leaves no gap. */
export async function takeNumber(
  { db, company }: Books,
  series: Series,
  date: Day,
  documentId: string,
): Promise<string> {
  const year = financialYear(date)
  const isSale = series === 'saleInvoice'
  const first = isSale && year === financialYear(company.fyStart) ? company.firstInvoiceNo : 1
  const prefix = documentNumber(isSale ? company.invoicePrefix : SERIES[series].prefix, year, '')
  const taken = await onlyRow<{ number: string; serial: number }>(
    db,
    repeated(sql`insert into document_numbers (company_id, series, year, serial, number, document_id)
      select ${company.id}::uuid, ${series}::text, ${year}::int, serial, ${prefix}::text || serial, ${documentId}::uuid
      from (select coalesce(max(serial) + 1, ${first}::int) as serial from document_numbers
        where company_id = ${company.id} and series = ${series} and year = ${year}) next
      returning number, serial`),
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
