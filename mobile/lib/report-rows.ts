import type { Page } from '@textile/core/fields'
import { api } from './session'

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
    cursor = page.next
  }
  return rows
}
