import type { Api } from '@textile/client/api'
import { formatQty } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { MAX_EXPORT_ROWS, type Report } from '@textile/core/report'
import { assertFitsPdf } from '@/lib/report-rows'
import type { Params } from './report-params'

export type Format = 'excel' | 'pdf'

export interface Progress {
  read: number
  /** Zero where the report does not count its rows. */
  of: number
}

export function assertFits(rows: number, format: Format): void {
  if (format === 'pdf') return assertFitsPdf(rows)
  if (rows <= MAX_EXPORT_ROWS) return
  const max = formatQty(MAX_EXPORT_ROWS)
  throw invalid(
    'tooManyRows',
    say('An export holds {{max}} rows at most. Choose a shorter period.', { max }),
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
