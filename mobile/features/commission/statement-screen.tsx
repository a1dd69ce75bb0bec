import { addDays, today, yearStart } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { brokerStatementHtml, type StatementLine } from '@textile/core/print/broker-statement-html'
import { useState, type ReactElement } from 'react'
import { Fact, TotalsPanel } from '@/components/data/facts'
import { Waiting } from '@/components/data/states'
import { PrintActions } from '@/components/document/print-actions'
import { isPeriod, PeriodFields } from '@/components/form/period-fields'
import { Screen } from '@/components/layout/screen'
import { WithRecord } from '@/components/layout/with-record'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { everyRow } from '@/lib/report-rows'
import { useStandings } from './broker-standing'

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
        partyId={brokerId}
        fileName={`Commission ${broker.name} ${to}`}
        html={async () => {
          const lines = await everyRow<StatementLine>('commission', {
            companyId: company.id,
            brokerId,
            from,
            to,
            by: 'bill',
          })
          return brokerStatementHtml({ company, broker, from, to, opening, closing, lines })
        }}
      />
    </>
  )
}

function Statement({ broker }: { broker: Party }): ReactElement {
  const [period, setPeriod] = useState({ from: yearStart(today()), to: today() })
  return (
    <Screen title={t('Commission statement')} subtitle={broker.name}>
      <PeriodFields period={period} onChange={setPeriod} />
      {isPeriod(period) && <Figures broker={broker} {...period} />}
    </Screen>
  )
}

export const BrokerStatementScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Commission statement')}>
    {(broker) => <Statement broker={broker} />}
  </WithRecord>
)
