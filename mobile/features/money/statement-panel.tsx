import { latestDay, today, yearStart } from '@textile/core/dates'
import type { Party } from '@textile/core/party'
import {
  statementHtml,
  type LedgerEntry,
  type UnpaidBill,
} from '@textile/core/print/statement-html'
import { useState, type ReactElement } from 'react'
import { PrintActions } from '@/components/document/print-actions'
import { isPeriod, PeriodFields } from '@/components/form/period-fields'
import { Section } from '@/components/layout/section'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { everyRow } from '@/lib/report-rows'
import { useSeesLedgers } from './ledger-panel'

export function StatementPanel({ party }: { party: Party }): ReactElement | null {
  const company = useCompany()
  const [period, setPeriod] = useState(() => ({
    from: latestDay(yearStart(today()), company.fyStart),
    to: today(),
  }))
  const { from, to } = period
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
  return (
    <Section icon="document-text-outline" title={t('Statement')}>
      <PeriodFields period={period} onChange={setPeriod} />
      {isPeriod(period) && (
        <PrintActions partyId={party.id} html={html} fileName={`Statement ${party.name} ${to}`} />
      )}
    </Section>
  )
}
