import { formatDay, type Day } from '../dates'
import { exact, formatAmount, formatQty, formatRate, plain, sum, type Exact } from '../money'
import type { Letterhead } from '../party'
import {
  boxes,
  columns,
  detail,
  facts,
  letterhead,
  partyBox,
  section,
  sums,
  type Fact,
} from './blocks'
import { page } from './page'
import { table, type Column } from './table'

/** The totals of the report `commission-payable` on one day. */
export type BrokerStanding = Record<
  'earned' | 'settled' | 'unsettled' | 'gst' | 'tds' | 'paid' | 'other' | 'payable',
  string
>

/** A row of the report `commission`, by bill. */
export interface StatementLine {
  date: Day
  party: string
  bill: string
  reference: string
  event: string
  base: string | null
  qty: string | null
  rate: string | null
  method: string
  origin: string
  commission: string
}

export interface BrokerStatement {
  company: Letterhead
  broker: Letterhead
  from: Day
  to: Day
  opening: BrokerStanding
  closing: BrokerStanding
  lines: StatementLine[]
}

const dueTo = ({ payable, unsettled }: BrokerStanding): Exact => sum([payable, unsettled])

function rateOf({ base, rate, method }: StatementLine): string {
  if (rate === null) return ''
  return base === null ? `₹${formatRate(rate)} ${method.toLowerCase()}` : `${plain(rate)}%`
}

export function brokerStatementHtml({
  company,
  broker,
  from,
  to,
  opening,
  closing,
  lines,
}: BrokerStatement): string {
  const moved = (figure: keyof BrokerStanding): Exact =>
    exact(closing[figure]).minus(opening[figure])
  const step = (name: string, amount: Exact): Fact => [
    name,
    !amount.isZero() && formatAmount(amount),
  ]
  const headings: Column<StatementLine>[] = [
    { heading: 'Date', kind: 'short', cell: ({ date }) => formatDay(date) },
    {
      heading: 'Party and bill',
      kind: 'wide',
      cell: ({ party, bill }) => [party, detail(bill)],
      total: 'Total',
    },
    {
      heading: 'For',
      kind: 'short',
      cell: ({ event, reference, bill }) => [event, detail(reference !== bill && reference)],
    },
    {
      heading: 'Base',
      kind: 'figure',
      cell: ({ base, qty }) => (base === null ? formatQty(qty ?? 0) : formatAmount(base)),
    },
    { heading: 'Rate', kind: 'short', cell: (line) => [rateOf(line), detail(line.origin)] },
    {
      heading: 'Commission',
      kind: 'figure',
      cell: ({ commission }) => formatAmount(commission),
      total: formatAmount(moved('earned')),
    },
  ]
  const account = sums(
    [
      ['Brought forward', formatAmount(dueTo(opening))],
      ['Earned', formatAmount(moved('earned'))],
      step('GST and round off', moved('gst')),
      step('TDS', moved('tds').neg()),
      step('Paid', moved('paid').neg()),
      step('Other entries', moved('other')),
    ],
    ['Due to the broker', `₹${formatAmount(dueTo(closing))}`],
  )
  const parts = facts([
    ['Settled and payable', formatAmount(closing.payable)],
    ['Not yet settled', formatAmount(closing.unsettled)],
  ])
  return page({
    title: `Commission statement · ${broker.name}`,
    sheets: [
      [
        letterhead(company, {
          title: 'Commission statement',
          subtitle: `${formatDay(from)} to ${formatDay(to)}`,
        }),
        boxes(partyBox('Broker', broker), section('What is due', parts)),
        table(headings, lines, { dense: true }),
        columns([
          section(
            'Method',
            'The base leaves out GST and freight. Returns and bounced cheques reverse commission on their own day, at the rate of the bill.',
          ),
          account,
        ]),
      ],
    ],
  })
}
