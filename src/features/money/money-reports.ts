import { label, say } from '@textile/core/phrase'
import type { ReportChoice, ReportColumn } from '@textile/core/report'
import { SIDE_NAMES, SIDES } from '@textile/core/settlement'
import { sql, type Name, type SQL } from 'drizzle-orm'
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

/** Each of `FIGURES` for an open due `o`, null where the due adds nothing to it. */
function figuresOf(scope: ReportScope): [key: string, figure: SQL][] {
  const only = (condition: string): SQL => sql.raw(`case when ${condition} then balance end`)
  return [
    ['outstanding', only(`kind = 'bill'`)],
    ['onAccount', only(`kind = 'credit'`)],
    ['net', sql`case when kind = 'bill' then balance else -balance end`],
    ...BUCKETS.map(({ key, ages }): [string, SQL] => [key, only(`kind = 'bill' and ${ages}`)]),
    ['interest', interestOn(scope, scope.choices.interestPct ?? '')],
  ]
}

const listed = (scope: ReportScope, each: (figure: SQL, key: Name) => SQL): SQL =>
  sql.join(
    figuresOf(scope).map(
      ([key, figure]) => sql`${each(figure, sql.identifier(key))} as ${sql.identifier(key)}`,
    ),
    sql`, `,
  )

function byBill(scope: ReportScope): SQL {
  return sql`select company_id as "companyId", party_id as "partyId", id as "billId", party, broker, city, gstin, phone,
      number, date, due_date as "dueDate", age as days, amount, '/open/' || source || '/' || source_id as href,
      ${listed(scope, (figure) => sql`coalesce(${figure}, 0)`)}
    from (${openDues(scope, scope.choices.side ?? '')}) o`
}

function byParty(scope: ReportScope): SQL {
  // A party whose bills came through several brokers is split only when brokers are compared.
  const perBroker = scope.query.groupBy === 'broker' ? sql`, b.name` : sql``
  return sql`select p.company_id as "companyId", p.id as "partyId", p.name as party, p.city, p.gstin, p.phone,
      string_agg(distinct b.name, ', ') as broker, '/parties/' || p.id as href, ${listed(scope, (_figure, key) => sql`coalesce(sum(${key}), 0)`)}
    from (select party_id, broker_id, ${listed(scope, (figure) => sql`sum(${figure})`)}
      from (${openDues(scope, scope.choices.side ?? '')}) o group by 1, 2) owed
    join parties p on p.id = owed.party_id left join parties b on b.id = owed.broker_id
    group by p.company_id, p.id ${perBroker}`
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
  rows: byParty,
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
  lengthy: true,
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
