import { addDays } from '@textile/core/dates'
import { label, say } from '@textile/core/phrase'
import type { ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { BUCKETS } from '../money/money-reports'
import { openDues } from '../money/outstanding'
import {
  inScope,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { earnersIn, withBroker, withParty } from './brokers'
import { BROKER, PARTY } from './commission-reports'

const FIGURES: ReportColumn[] = [
  { key: 'outstanding', label: label('Outstanding') },
  { key: 'opening', label: label('Outstanding at the start') },
  { key: 'sales', label: label('Sales') },
  { key: 'returns', label: label('Returns and credit notes') },
  { key: 'collections', label: label('Collections') },
  { key: 'adjusted', label: label('Deductions and adjustments') },
  { key: 'orders', label: label('Orders') },
  ...BUCKETS,
].map(({ key, label }) => ({ key, label, type: 'amount' }))

/** Each row is one amount of one figure, for a broker and a party. A party with no business yet has a zero. */
function amounts(scope: ReportScope): SQL {
  const inPeriod = sql`between ${scope.from} and ${scope.to}`
  const bucket = sql.raw(BUCKETS.map(({ key, ages }) => `when ${ages} then '${key}'`).join(' '))
  const everyBroker = { ...scope, brokerId: null }
  return sql`select company_id, broker_id, party_id, 'orders' as figure, total as amount, null::int as days from orders o
    where ${inScope('o', scope)} and kind = 'sale' and status <> 'cancelled' and date ${inPeriod}
    union all
    select company_id, broker_id, party_id, case type when 'creditNote' then 'returns' else 'sales' end, total, null from invoices i
    where ${inScope('i', scope)} and kind = 'sale' and status = 'posted' and date ${inPeriod}
    union all
    select s.company_id, case when i.id is null then p.broker_id else i.broker_id end, bill.party_id, 'collections', s.amount + s.tds,
      case when v.bounced_on is null then s.date - bill.date end
    from settlements s
    join dues bill on bill.company_id = s.company_id and bill.id = s.bill_id and bill.side = 'receivable' and bill.source <> 'voucher'
    join dues credit on credit.company_id = s.company_id and credit.id = s.credit_id
    join vouchers v on v.company_id = s.company_id and v.id = credit.source_id and v.kind = 'receipt'
    join parties p on p.company_id = s.company_id and p.id = bill.party_id
    left join invoices i on i.company_id = s.company_id and i.id = s.bill_id
    where ${inScope('s', scope)} and s.date ${inPeriod}
    union all
    select o.company_id, o.broker_id, o.party_id, figure, o.balance, null
    from (${openDues(everyBroker, 'receivable')}) o, unnest(array['outstanding', case ${bucket} end]) figure where o.kind = 'bill'
    union all
    select o.company_id, o.broker_id, o.party_id, 'opening', o.balance, null
    from (${openDues({ ...everyBroker, to: addDays(scope.from, -1) }, 'receivable')}) o where o.kind = 'bill'
    union all
    select company_id, broker_id, id, 'sales', 0, null from parties p
    where ${inScope('p', scope)} and type = 'customer' and not archived`
}

const sumOf = (figure: string): SQL =>
  sql`coalesce(sum(amount) filter (where figure = ${figure}), 0)`

/** Whatever else changed the dues: discounts, claims, journals, and notes not yet set against a bill. */
const ADJUSTED = sql`${sumOf('opening')} + ${sumOf('sales')} - ${sumOf('returns')} - ${sumOf('collections')} - ${sumOf('outstanding')}`

export const brokerBusiness: ReportDefinition = {
  type: 'agency-by-broker',
  title: label('Agency by broker'),
  group: 'agency',
  about: label('Orders, sales, collections and dues that came through each broker'),
  brokers: true,
  filters: ['period', 'brokerId', 'partyId'],
  chart: { by: 'broker', value: 'sales' },
  choices: [
    {
      key: 'by',
      label: label('Show'),
      options: [
        { value: 'broker', label: label('By broker') },
        { value: 'party', label: label('By party') },
      ],
    },
  ],
  columns: ({ choices }) => [
    choices.by === 'party' ? PARTY : BROKER,
    ...FIGURES,
    { key: 'daysToPay', label: label('Average days to pay'), type: 'count' },
    ...(choices.by === 'party' ? [BROKER] : []),
  ],
  order: ['broker', '-outstanding', 'href'],
  rows(scope) {
    const byParty = scope.choices.by === 'party'
    const perParty = byParty ? sql`, party_id` : sql``
    const sums = FIGURES.map(
      ({ key }) => sql`${key === 'adjusted' ? ADJUSTED : sumOf(key)} as ${sql.identifier(key)}`,
    )
    const { from, to } = scope
    const named = byParty
      ? sql`party.name as party, l.party_id as "partyId", '/parties/' || l.party_id`
      : reportLink('agency-by-broker', { by: 'party', from, to, brokerId: sql`l.broker_id` })
    return sql`select l.company_id as "companyId", l.broker_id as "brokerId", broker.name as broker, ${named} as href,
        "daysToPay", ${sql.join(
          FIGURES.map(({ key }) => sql.identifier(key)),
          sql`, `,
        )}
      from (
        select company_id, broker_id ${perParty}, ${sql.join(sums, sql`, `)},
          round(sum(amount * days) / nullif(sum(amount) filter (where days is not null), 0)) as "daysToPay"
        from (${amounts(scope)}) a where broker_id is not null ${earnersIn(scope).who('a')}
        group by company_id, broker_id ${perParty}
      ) l ${withBroker('l', scope)} ${byParty ? withParty('l') : sql``}`
  },
  notes: async () => [
    say(
      "Orders are without GST; sales and returns are with it. Collections are money and TDS set against bills. Days to pay count from the bill's date, weighted by amount.",
    ),
  ],
}
