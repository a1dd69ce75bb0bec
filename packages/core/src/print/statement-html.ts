import type { Company } from '../company'
import { formatDay, type Day } from '../dates'
import { exact, formatAmount, sum } from '../money'
import type { Letterhead } from '../party'
import { boxes, facts, letterhead, partyBox, section } from './blocks'
import type { Content } from './html'
import { page } from './page'
import { table } from './table'
import { amountColumn } from './voucher-html'

/** A row of the ledger report. */
export interface LedgerEntry {
  date: Day
  number: string | null
  document: string | null
  particulars: string | null
  debit: string | null
  credit: string | null
  balance: string
  href: string | null
}

/** A row of the report of outstanding bills. Money on account is negative. */
export interface UnpaidBill {
  number: string
  date: Day
  dueDate: Day
  days: number
  amount: string
  net: string
}

export interface Statement {
  from: Day
  to: Day
  /** From the opening balance on. */
  entries: LedgerEntry[]
  receivable: UnpaidBill[]
  payable: UnpaidBill[]
}

const drCr = (balance: string): string =>
  exact(balance).isZero()
    ? '0.00'
    : `${formatAmount(exact(balance).abs())} ${exact(balance).gt(0) ? 'Dr' : 'Cr'}`

function billsTable(heading: string, bills: UnpaidBill[]): Content {
  if (!bills.length) return null
  const isBill = (bill: UnpaidBill): boolean => exact(bill.net).gt(0)
  const rows = table<UnpaidBill>(
    [
      {
        heading: 'Bill',
        kind: 'wide',
        cell: (bill) => (isBill(bill) ? bill.number : `${bill.number} (on account)`),
        total: 'Total',
      },
      { heading: 'Date', kind: 'short', cell: (bill) => formatDay(bill.date) },
      { heading: 'Due', kind: 'short', cell: (bill) => isBill(bill) && formatDay(bill.dueDate) },
      { heading: 'Days', kind: 'figure', cell: (bill) => String(bill.days) },
      { heading: 'Amount', kind: 'figure', cell: (bill) => formatAmount(bill.amount) },
      {
        heading: 'Unpaid',
        kind: 'figure',
        cell: (bill) => formatAmount(bill.net),
        total: formatAmount(sum(bills.map(({ net }) => net))),
      },
    ],
    bills,
  )
  return section(heading, rows)
}

export function statementHtml(company: Company, party: Letterhead, statement: Statement): string {
  const { from, to, entries } = statement
  const closing = entries.at(-1)?.balance ?? '0'
  const sheet = [
    letterhead(company, {
      title: 'Statement of account',
      subtitle: `${formatDay(from)} to ${formatDay(to)}`,
    }),
    boxes(
      partyBox('Account of', party),
      facts([
        ['Opening balance', drCr(entries[0]?.balance ?? '0')],
        [exact(closing).lt(0) ? 'Due to you' : 'Due from you', formatAmount(exact(closing).abs())],
      ]),
    ),
    table<LedgerEntry>(
      [
        { heading: 'Date', kind: 'short', cell: (entry) => formatDay(entry.date) },
        { heading: 'Particulars', kind: 'wide', cell: particularsOf, total: 'Total' },
        { heading: 'Number', kind: 'short', cell: (entry) => entry.number },
        amountColumn('Debit', entries, (entry) => entry.debit),
        amountColumn('Credit', entries, (entry) => entry.credit),
        {
          heading: 'Balance',
          kind: 'figure',
          cell: (entry) => drCr(entry.balance),
          total: drCr(closing),
        },
      ],
      entries,
    ),
    billsTable('Our bills unpaid', statement.receivable),
    billsTable('Your bills unpaid', statement.payable),
    exact(closing).gt(0) && section('Pay to', company.bankDetails),
  ]
  return page({ title: `Statement of ${party.name}`, sheets: [sheet] })
}

/** The kind of document, and never the other side of the entry: in a journal that may be another party. */
function particularsOf({ document, particulars, number }: LedgerEntry): string | null {
  return number ? document : particulars
}
