import { label, say } from '@textile/core/phrase'
import type { ReportChoice, ReportColumn } from '@textile/core/report'
import { SIDE_NAMES, SIDES } from '@textile/core/settlement'
import { sql, type SQL } from 'drizzle-orm'
import { msmeDues } from '../msme/msme-service'
import type { ReportDefinition, ReportScope } from '../reports/report-definition'
import { interestOn, openDues } from './outstanding'

export const BUCKETS = [
  { key: 'age0to30', label: label('0–30 days'), ages: 'age <= 30' },
  { key: 'age31to45', label: label('31–45 days'), ages: 'age between 31 and 45' },
  { key: 'age46to90', label: label('46–90 days'), ages: 'age between 46 and 90' },
  { key: 'ageOver90', label: label('Over 90 days'), ages: 'age > 90' },
]

const CHOICES: ReportChoice[] = [
  {
    key: 'side',
    label: label('Show'),
    options: SIDES.map((value) => ({ value, label: SIDE_NAMES[value] })),
  },
  {
    key: 'interestPct',
    label: label('Interest a year'),
    options: [
      { value: '18', label: label('Interest at 18%') },
      { value: '12', label: label('Interest at 12%') },
      { value: '15', label: label('Interest at 15%') },
      { value: '21', label: label('Interest at 21%') },
      { value: '24', label: label('Interest at 24%') },
    ],
  },
]

const PARTY: ReportColumn = { key: 'party', label: label('Party'), type: 'text', groupable: true }

const FIGURES: ReportColumn[] = [
  { key: 'outstanding', label: label('Outstanding'), type: 'amount' },
  { key: 'onAccount', label: label('On account'), type: 'amount' },
  { key: 'net', label: label('Net'), type: 'amount' },
  ...BUCKETS.map(({ key, label }): ReportColumn => ({ key, label, type: 'amount' })),
  { key: 'interest', label: label('Interest'), type: 'amount', optional: true },
]

const ABOUT_PARTY: ReportColumn[] = [
  { key: 'broker', label: label('Broker'), type: 'text', groupable: true, optional: true },
  { key: 'city', label: label('City'), type: 'text', groupable: true, optional: true },
  { key: 'gstin', label: label('GSTIN'), type: 'text', groupable: true, optional: true },
  { key: 'phone', label: label('Phone'), type: 'text', optional: true },
]

function byBill(scope: ReportScope): SQL {
  const { side = '', interestPct = '' } = scope.choices
  const only = (condition: string): SQL => sql.raw(`case when ${condition} then balance else 0 end`)
  const buckets = BUCKETS.map(
    ({ key, ages }) => sql`${only(`kind = 'bill' and ${ages}`)} as ${sql.identifier(key)}`,
  )
  return sql`select company_id as "companyId", party_id as "partyId", id as "billId", party, broker, city, gstin, phone,
      number, date, due_date as "dueDate", age as days, amount, '/open/' || source || '/' || source_id as href,
      ${only(`kind = 'bill'`)} as outstanding, ${only(`kind = 'credit'`)} as "onAccount",
      case when kind = 'bill' then balance else -balance end as net,
      ${sql.join(buckets, sql`, `)}, ${interestOn(scope, interestPct)} as interest
    from (${openDues(scope, side)}) o`
}

const OUTSTANDING = {
  group: 'outstanding',
  filters: ['asOf', 'partyId', 'brokerId'],
  choices: CHOICES,
  brokers: true,
  notes: async ({ choices }) => [
    say(
      "Ages count from the bill's date. Interest is simple, at {{rate}}% a year on each day's balance after the due date, and is not in the books.",
      { rate: choices.interestPct ?? '' },
    ),
  ],
} satisfies Partial<ReportDefinition>

const outstanding: ReportDefinition = {
  ...OUTSTANDING,
  type: 'outstanding',
  title: label('Outstanding by party'),
  about: label('Who owes what, and for how long'),
  chart: { by: 'party', value: 'outstanding' },
  columns: [PARTY, ...FIGURES, ...ABOUT_PARTY],
  order: ['party', 'partyId', 'broker'],
  rows(scope) {
    const sums = FIGURES.map(
      ({ key }) => sql`sum(${sql.identifier(key)}) as ${sql.identifier(key)}`,
    )
    // A party whose bills came through several brokers is split only when brokers are compared.
    const perBroker = scope.query.groupBy === 'broker' ? sql`, broker` : sql``
    return sql`select "companyId", "partyId", party, city, gstin, phone, string_agg(distinct broker, ', ') as broker,
        '/parties/' || "partyId" as href, ${sql.join(sums, sql`, `)}
      from (${byBill(scope)}) bills group by "companyId", "partyId", party, city, gstin, phone ${perBroker}`
  },
}

const outstandingBills: ReportDefinition = {
  ...OUTSTANDING,
  type: 'outstanding-bills',
  title: label('Outstanding by bill'),
  about: label('Each unpaid bill with its age'),
  columns: [
    PARTY,
    { key: 'number', label: label('Bill'), type: 'text' },
    { key: 'date', label: label('Date'), type: 'date' },
    { key: 'days', label: label('Days'), type: 'count' },
    { key: 'dueDate', label: label('Due date'), type: 'date', optional: true },
    { key: 'amount', label: label('Bill amount'), type: 'amount', total: false, optional: true },
    ...FIGURES,
    ...ABOUT_PARTY,
  ],
  order: ['party', 'partyId', 'date', 'number', 'billId'],
  rows: byBill,
}

const paymentList: ReportDefinition = {
  type: 'payment-list',
  title: label('Payment list'),
  group: 'outstanding',
  about: label('What we must pay: MSME bills first, then by due date'),
  filters: ['asOf', 'partyId'],
  columns: [
    PARTY,
    { key: 'unpaid', label: label('To pay'), type: 'amount' },
    { key: 'dueDate', label: label('Due date'), type: 'date', groupable: true },
    { key: 'number', label: label('Bill'), type: 'text' },
    { key: 'daysLate', label: label('Days late'), type: 'count' },
    { key: 'dailyCost', label: label("A day's delay costs"), type: 'amount' },
    { key: 'advance', label: label('Party has on account'), type: 'amount', total: false },
    { key: 'date', label: label('Date'), type: 'date', optional: true },
  ],
  order: ['-isMsme', 'dueDate', 'party', 'date', 'number', 'billId'],
  async rows(scope) {
    // The Act's day binds whatever credit the supplier gave.
    const dueDate = sql`least(o.due_date, m.due_date)`
    return sql`select o.company_id as "companyId", o.party_id as "partyId", o.id as "billId", party, number, date,
        ${dueDate} as "dueDate", balance as unpaid, greatest(${scope.to}::date - ${dueDate}, 0) as "daysLate", advance,
        m.bill_id is not null as "isMsme", m.daily_cost as "dailyCost", '/open/' || source || '/' || source_id as href
      from (
        select *, coalesce(sum(balance) filter (where kind = 'credit') over (partition by company_id, party_id), 0) as advance
        from (${openDues(scope, 'payable')}) open
      ) o left join (${await msmeDues(scope)}) m on m.bill_id = o.id where kind = 'bill'`
  },
}

export const moneyReports = [outstanding, outstandingBills, paymentList]
