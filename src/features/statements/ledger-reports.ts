import { yearStart } from '@textile/core/dates'
import { exact, toAmount } from '@textile/core/money'
import { SERIES, type Series } from '@textile/core/numbering'
import { label } from '@textile/core/phrase'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, atOnce, onlyRow, repeated, rows } from '../../db/sql'
import {
  filteredBy,
  inScope,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { bounceId } from '../money/voucher-postings'
import { balanceBefore, NOMINAL_GROUPS } from './balances'

const DOCUMENT_NAMES: Partial<Record<Series, string>> = {
  saleInvoice: label('Sale'),
  saleCreditNote: label('Credit note'),
  saleDebitNote: label('Debit note'),
  purchaseInvoice: label('Purchase'),
  purchaseCreditNote: label('Purchase return or reduction'),
  purchaseDebitNote: label('Extra charge on purchase'),
  jobReceipt: label('Job work receipt'),
  receipt: label('Receipt'),
  payment: label('Payment'),
  journal: label('Journal'),
  contra: label('Contra'),
}

const DATE: ReportColumn = { key: 'date', label: label('Date'), type: 'date' }
const PARTICULARS: ReportColumn = { key: 'particulars', label: label('Particulars'), type: 'label' }
const NUMBER: ReportColumn = { key: 'number', label: label('Number'), type: 'text' }
const DOCUMENT: ReportColumn = { key: 'document', label: label('Type'), type: 'label' }
const BALANCE: ReportColumn = {
  key: 'balance',
  label: label('Balance'),
  type: 'amount',
  total: false,
  drCr: true,
}
const BALANCE_FIGURES: ReportColumn[] = [
  { ...BALANCE, key: 'opening', label: label('Opening balance') },
  { ...BALANCE, label: label('Closing balance') },
]

/** Within a day bills come before the money for them, and a series runs in its own order. */
const IN_ORDER = sql`l.date, l.source <> 'invoice', rtrim(l.reference, '0123456789'), length(l.reference), l.reference`
const POSTING = sql`l.company_id as "companyId", l.date, l.reference as number, l.source_id as "sourceId",
  l.posting_id as "postingId", '/open/' || l.source || '/' || l.source_id as href`

/** Names each row's kind of document, and what stands on the other side of its line: a party before an account. */
async function describeEntries(scope: ReportScope, page: ReportRow[]): Promise<ReportRow[]> {
  const entries = page.filter((row) => row.postingId)
  const asked = entries.map(({ companyId, postingId, date, side }, index) => ({
    index,
    companyId,
    postingId,
    date,
    side,
  }))
  const [others, numbers] = await atOnce(
    rows<{ index: number; name: string }>(
      scope.db,
      repeated(sql`select e.index, other.name
      from json_to_recordset(${JSON.stringify(asked)}::json) e(index int, "companyId" uuid, "postingId" uuid, date date, side int),
      lateral (select coalesce((select name from parties where id = l.party_id), (select name from accounts where id = l.account_id)) as name
        from (select party_id, account_id from ledger_lines l
          where l.company_id = e."companyId" and l.posting_id = e."postingId" and l.date = e.date
            and sign(l.amount) is distinct from e.side
          order by l.party_id is null, abs(l.amount) desc, l.position limit 1) l) other`),
    ),
    rows<{ id: string; series: Series }>(
      scope.db,
      sql`select document_id as id, series from document_numbers n
      where ${inScope('n', scope)} and document_id = ${anyOf(entries.map((row) => String(row.sourceId)))}`,
    ),
  )
  const names = new Map(others.map(({ index, name }) => [entries[index], name]))
  const documents = new Map(
    numbers.map(({ id, series }) => [id, DOCUMENT_NAMES[series] ?? SERIES[series].title]),
  )
  return page.map((row) => ({
    ...row,
    particulars: row.particulars ?? names.get(row),
    document:
      row.postingId === row.sourceId
        ? documents.get(String(row.sourceId))
        : row.postingId === bounceId(String(row.sourceId))
          ? label('Bounced')
          : label('Deduction'),
  }))
}

interface Book {
  /** One row for each ledger in it: `company_id, id, name, opening`. */
  ledgers: SQL
  /** Which lines `l` belong to the ledger `b`. */
  lines: SQL
}

function accountBook(scope: ReportScope, which: SQL): Book {
  return {
    ledgers: sql`select a.company_id, a.id, a.name, ${balanceBefore(scope.from)}
        - case when a.group = any(${sql.param(NOMINAL_GROUPS)}::text[]) then ${balanceBefore(yearStart(scope.from))} else 0 end as opening
      from accounts a where ${inScope('a', scope)} ${which}`,
    lines: sql`l.account_id = b.id`,
  }
}

function partyBook(scope: ReportScope): Book {
  const lines = sql`l.party_id = b.id ${filteredBy('l.account_id', scope.accountId)}`
  return {
    ledgers: sql`select b.company_id, b.id, b.name, (select coalesce(sum(amount), 0) from ledger_lines l
        where l.company_id = b.company_id and ${lines} and l.date < ${scope.from}) as opening
      from parties b where ${inScope('b', scope)} and b.id = ${scope.partyId}`,
    lines,
  }
}

/** An opening row, then each entry with the balance after it. */
function runningBalances(
  bookOf: (scope: ReportScope) => Book,
): Pick<
  ReportDefinition,
  'group' | 'fixedOrder' | 'figures' | 'order' | 'rows' | 'complete' | 'totals'
> {
  return {
    group: 'books',
    fixedOrder: true,
    figures: BALANCE_FIGURES,
    order: ['account', 'ledgerId', 'position'],
    rows(scope) {
      const { ledgers, lines } = bookOf(scope)
      return sql`with b as materialized (${ledgers})
        select ${POSTING}, b.name as account, b.id as "ledgerId", row_number() over run as position,
          null as particulars, sign(l.amount)::int as side, false as strong,
          nullif(greatest(l.amount, 0), 0) as debit, nullif(greatest(-l.amount, 0), 0) as credit,
          b.opening + sum(l.amount) over run as balance
        from b join ledger_lines l on l.company_id = b.company_id and ${lines} and l.date between ${scope.from} and ${scope.to}
        window run as (partition by b.id order by ${IN_ORDER}, l.posting_id <> l.source_id, l.posting_id, l.position)
        union all select company_id, ${scope.from}::date, null, null, null, null, name, id, 0,
          ${label('Opening balance')}::text, null, true, null, null, opening from b`
    },
    complete: describeEntries,
    async totals(scope, { debit, credit }) {
      const { opening } = await onlyRow<{ opening: string }>(
        scope.db,
        sql`select coalesce(sum(opening), 0) as opening from (${bookOf(scope).ledgers}) b`,
      )
      return {
        opening: toAmount(opening),
        balance: toAmount(
          exact(opening)
            .plus(debit ?? 0)
            .minus(credit ?? 0),
        ),
      }
    },
  }
}

export const ledger: ReportDefinition = {
  type: 'ledger',
  title: label('Ledger'),
  about: label('Every entry of a party or an account, with its balance'),
  filters: ['period', 'partyId', 'accountId'],
  needsOneOf: ['partyId', 'accountId'],
  columns: ({ partyId }) => [
    DATE,
    partyId ? NUMBER : PARTICULARS,
    { key: 'debit', label: label('Debit'), type: 'amount' },
    { key: 'credit', label: label('Credit'), type: 'amount' },
    BALANCE,
    partyId ? PARTICULARS : NUMBER,
    DOCUMENT,
  ],
  ...runningBalances((scope) =>
    scope.partyId ? partyBook(scope) : accountBook(scope, filteredBy('a.id', scope.accountId)),
  ),
}

export const cashBook: ReportDefinition = {
  type: 'cash-book',
  title: label('Cash and bank book'),
  about: label('Money in and out of each cash and bank account'),
  filters: ['period'],
  opensOn: 'thisMonth',
  groupedBy: 'account',
  choices: [
    {
      key: 'book',
      label: label('Accounts'),
      options: [
        { value: 'both', label: label('Cash and bank') },
        { value: 'cash', label: label('Cash') },
        { value: 'bank', label: label('Bank') },
      ],
    },
  ],
  columns: [
    DATE,
    PARTICULARS,
    { key: 'debit', label: label('Money in'), type: 'amount' },
    { key: 'credit', label: label('Money out'), type: 'amount' },
    BALANCE,
    NUMBER,
    DOCUMENT,
    { key: 'account', label: label('Account'), type: 'label', groupable: true },
  ],
  ...runningBalances((scope) => {
    const { book } = scope.choices
    return accountBook(
      scope,
      book === 'both' ? sql`and a.group in ('cash', 'bank')` : sql`and a.group = ${book}`,
    )
  }),
}

export const dayBook: ReportDefinition = {
  type: 'day-book',
  title: label('Day book'),
  about: label('Everything entered for a day or a period'),
  group: 'books',
  filters: ['period', 'partyId'],
  opensOn: 'today',
  fixedOrder: true,
  columns: [
    NUMBER,
    PARTICULARS,
    { key: 'amount', label: label('Amount'), type: 'amount' },
    DOCUMENT,
    { ...DATE, groupable: true },
  ],
  order: ['position'],
  // A bill's debits also hold its round-off, so its amount is what its one party owes or is owed.
  rows: (
    scope,
  ) => sql`select ${POSTING}, row_number() over (order by ${IN_ORDER}, l.posting_id) as position,
      case when l.source = 'invoice' and count(l.party_id) = 1 then abs(sum(l.amount) filter (where l.party_id is not null))
        else sum(greatest(l.amount, 0)) end as amount
    from accounts a join ledger_lines l on l.company_id = a.company_id and l.account_id = a.id
    where ${inScope('a', scope)} and l.date between ${scope.from} and ${scope.to}
    group by l.company_id, l.posting_id, l.date, l.source, l.source_id, l.reference
    ${scope.partyId ? sql`having bool_or(l.party_id = ${scope.partyId})` : sql``}`,
  complete: describeEntries,
}
