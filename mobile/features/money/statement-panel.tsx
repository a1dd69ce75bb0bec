import { isDay, latestDay, today, yearStart } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import type { Party } from '@textile/core/party'
import {
  statementHtml,
  type LedgerEntry,
  type UnpaidBill,
} from '@textile/core/print/statement-html'
import { useState, type ReactElement } from 'react'
import { PrintActions } from '@/components/document/print-actions'
import { FieldRow, Section } from '@/components/layout/section'
import { DateInput } from '@/components/ui/date-input'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { api } from '@/lib/session'
import { useSeesLedgers } from './ledger-panel'

async function everyRow<Row>(report: string, query: Record<string, string>): Promise<Row[]> {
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

export function StatementPanel({ party }: { party: Party }): ReactElement | null {
  const company = useCompany()
  const [from, setFrom] = useState(() => latestDay(yearStart(today()), company.fyStart))
  const [to, setTo] = useState(today)
  if (!useSeesLedgers()) return null

  async function html(): Promise<string> {
    const query = { companyId: company.id, partyId: party.id, to }
    const [entries, receivable, payable] = await Promise.all([
      everyRow<LedgerEntry>('ledger', { ...query, from }),
      everyRow<UnpaidBill>('outstanding-bills', { ...query, side: 'receivable' }),
      everyRow<UnpaidBill>('outstanding-bills', { ...query, side: 'payable' }),
    ])
    return statementHtml(company, party, { from, to, entries, receivable, payable })
  }
  const isBackwards = isDay(from) && isDay(to) && to < from
  return (
    <Section icon="document-text-outline" title={t('Statement')}>
      <FieldRow>
        <DateInput grow label={t('From')} value={from} onChange={setFrom} />
        <DateInput
          grow
          label={t('To')}
          value={to}
          onChange={setTo}
          error={isBackwards ? t('The period ends before it begins.') : undefined}
        />
      </FieldRow>
      {isDay(from) && isDay(to) && !isBackwards && (
        <PrintActions html={html} fileName={`Statement ${party.name} ${to}`} />
      )}
    </Section>
  )
}
