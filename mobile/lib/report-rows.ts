import type { Page } from '@textile/core/fields'
import { formatQty } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { MAX_PDF_ROWS } from './files'
import { api } from './session'

export function assertFitsPdf(rows: number): void {
  if (rows <= MAX_PDF_ROWS) return
  const max = formatQty(MAX_PDF_ROWS)
  throw invalid(
    'tooManyRows',
    say('A PDF holds {{max}} rows at most. Choose a shorter period, or Excel.', { max }),
  )
}

/** All pages of a report, for a printed statement. */
export async function everyRow<Row>(report: string, query: Record<string, string>): Promise<Row[]> {
  const rows: Row[] = []
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Row> = await api({
      method: 'GET',
      path: `/reports/${report}`,
      query: { ...query, cursor, limit: 1000 },
    })
    rows.push(...page.rows)
    assertFitsPdf(rows.length)
    cursor = page.next
  }
  return rows
}
