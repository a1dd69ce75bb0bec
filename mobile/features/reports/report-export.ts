import type { Api } from '@textile/client/api'
import { formatQty } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { MAX_EXPORT_ROWS, type Report } from '@textile/core/report'
import type { Params } from './report-params'

export type Format = 'excel' | 'pdf'

/** A PDF is laid out on the phone, and 10,000 rows are some 250 pages. */
const MAX_ROWS: Record<Format, number> = { excel: MAX_EXPORT_ROWS, pdf: 10_000 }

export interface Progress {
  read: number
  /** Zero where the report does not count its rows. */
  of: number
}

export function assertFits(rows: number, format: Format): void {
  if (rows <= MAX_ROWS[format]) return
  const max = formatQty(MAX_ROWS[format])
  throw invalid(
    'tooManyRows',
    format === 'pdf'
      ? say('A PDF holds {{max}} rows at most. Choose a shorter period, or Excel.', { max })
      : say('An export holds {{max}} rows at most. Choose a shorter period.', { max }),
  )
}

/** Every page of a report. It stops, and gives null, as soon as `goOn` says no. */
export async function readWholeReport(
  api: Api,
  { type, query, format }: { type: string; query: Params; format: Format },
  goOn: (progress: Progress) => boolean,
): Promise<Report[] | null> {
  const pages: Report[] = []
  const figuresOf = (page: Report): string => JSON.stringify([page.rowCount, page.totals])
  let read = 0
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Report = await api({
      method: 'GET',
      path: `/reports/${type}/export`,
      query: { ...query, cursor },
      timeoutMs: 120_000,
    })
    read += page.rows.length
    assertFits(Math.max(read, page.rowCount), format)
    // An entry made between two pages would shift the rows, and one would be lost or repeated.
    if (figuresOf(page) !== figuresOf(pages[0] ?? page))
      throw invalid('changedMeanwhile', say('The books changed during the export. Try again.'))
    pages.push(page)
    if (!goOn({ read, of: page.rowCount })) return null
    cursor = page.next
  }
  return pages
}
