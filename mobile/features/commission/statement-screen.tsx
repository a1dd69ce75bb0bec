import { addDays, isDay, today, yearStart } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { brokerStatementHtml, type StatementLine } from '@textile/core/print/broker-statement-html'
import { useState, type ReactElement } from 'react'
import { Fact, TotalsPanel } from '@/components/data/facts'
import { Waiting } from '@/components/data/states'
import { PrintActions } from '@/components/document/print-actions'
import { Screen } from '@/components/layout/screen'
import { FieldRow } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { DateInput } from '@/components/ui/date-input'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { api } from '@/lib/session'
import { useStandings, type ReportPage } from './broker-standing'

async function linesOf(query: Record<string, string>): Promise<StatementLine[]> {
  const lines: StatementLine[] = []
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: ReportPage<StatementLine, never> = await api({
      method: 'GET',
      path: '/reports/commission',
      query: { ...query, by: 'bill', limit: 1000, cursor },
    })
    lines.push(...page.rows)
    cursor = page.next
  }
  return lines
}

function Figures({ broker, from, to }: { broker: Party; from: string; to: string }): ReactElement {
  const company = useCompany()
  const brokerId = broker.id
  const [before, after] = [
    useStandings({ brokerId, to: addDays(from, -1) }),
    useStandings({ brokerId, to }),
  ]
  if (!before.data || !after.data) return <Waiting query={before.data ? after : before} />
  const [opening, closing] = [before.data.totals, after.data.totals]
  const moved = (figure: keyof typeof opening): string | false =>
    closing[figure] !== opening[figure] &&
    formatRupees(exact(closing[figure]).minus(opening[figure]))
  return (
    <>
      <TotalsPanel
        label={t('Due to the broker')}
        total={formatRupees(sum([closing.payable, closing.unsettled]))}
      >
        <Fact
          label={t('Brought forward')}
          value={formatRupees(sum([opening.payable, opening.unsettled]))}
        />
        <Fact label={t('Earned')} value={moved('earned')} />
        <Fact label={t('GST and round off')} value={moved('gst')} />
        <Fact label={t('Less TDS')} value={moved('tds')} />
        <Fact label={t('Less paid')} value={moved('paid')} />
        <Fact label={t('Other entries')} value={moved('other')} />
      </TotalsPanel>
      <PrintActions
        fileName={`Commission ${broker.name} ${to}`}
        html={async () => {
          const lines = await linesOf({ companyId: company.id, brokerId, from, to })
          return brokerStatementHtml({ company, broker, from, to, opening, closing, lines })
        }}
      />
    </>
  )
}

function Statement({ broker }: { broker: Party }): ReactElement {
  const [from, setFrom] = useState(yearStart(today()))
  const [to, setTo] = useState(today())
  const isBackwards = isDay(from) && isDay(to) && to < from
  return (
    <Screen title={t('Commission statement')} subtitle={broker.name}>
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
      {isDay(from) && isDay(to) && !isBackwards && <Figures broker={broker} from={from} to={to} />}
    </Screen>
  )
}

export const BrokerStatementScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Commission statement')}>
    {(broker) => <Statement broker={broker} />}
  </WithRecord>
)
