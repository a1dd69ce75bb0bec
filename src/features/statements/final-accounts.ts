import { ACCOUNT_GROUPS, type AccountGroup } from '@textile/core/accounts'
import { addDays, yearStart, type Day } from '@textile/core/dates'
import { sum, toAmount, type Exact } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { sql } from 'drizzle-orm'
import {
  filteredBy,
  inScope,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { isNominal } from './balances'
import {
  earned,
  figuresOf,
  isTrading,
  profitOf,
  type AccountFigures,
  type Figures,
  type Span,
} from './figures'

const ACCOUNT: ReportColumn = { key: 'account', label: label('Account'), type: 'label' }
const GROUP: ReportColumn = { key: 'group', label: label('Group'), type: 'label' }
const BROUGHT_FORWARD = label('Profit of earlier years')

const BALANCE_COLUMNS: ReportColumn[] = [
  { key: 'debit', label: label('Debit'), type: 'amount' },
  { key: 'credit', label: label('Credit'), type: 'amount' },
  { key: 'opening', label: label('Opening balance'), type: 'amount', drCr: true },
  { key: 'periodDebit', label: label('Debits in the period'), type: 'amount' },
  { key: 'periodCredit', label: label('Credits in the period'), type: 'amount' },
]

type Link = (type: string, filters?: Record<string, string>) => string

const periodOf = ({ from, to }: ReportScope): Span => ({ yearStart: yearStart(from), from, to })

const figuresRead = new WeakMap<ReportScope, Promise<Figures[]>>()

/** Read once for a request, so that a statement's rows and its totals agree. */
function figuresIn(scope: ReportScope, span: Span): Promise<Figures[]> {
  const figures =
    figuresRead.get(scope) ??
    Promise.all(scope.companyIds.map((companyId) => figuresOf(scope.db, companyId, span)))
  figuresRead.set(scope, figures)
  return figures
}

/** A statement's rows for each company in turn, in the order given. */
async function statement(
  scope: ReportScope,
  span: Span,
  rowsOf: (figures: Figures, link: Link) => ReportRow[],
): Promise<ReportRow[]> {
  return (await figuresIn(scope, span)).flatMap((figures) => {
    const { companyId } = figures
    const link: Link = (type, filters) =>
      `/reports/${type}?${new URLSearchParams({ companyId, from: span.from, to: span.to, ...filters })}`
    return rowsOf(figures, link).map((row, position) => ({ ...row, companyId, position }))
  })
}

function accountRow({ id, key, name, group }: AccountFigures, link: Link): ReportRow {
  const type = key === 'receivable' || key === 'payable' ? 'party-balances' : 'ledger'
  return {
    accountId: id,
    account: name,
    group: ACCOUNT_GROUPS[group].name,
    href: link(type, { accountId: id }),
  }
}

const stockOn = (day: Day, link: Link): string => link('stock', { from: day, to: day })
const earlierYears = (span: Span, link: Link): string => {
  const to = addDays(span.yearStart, -1)
  return link('profit-and-loss', { from: '', to })
}

const sides = (balance: Exact): ReportRow => ({
  debit: balance.gt(0) ? toAmount(balance) : null,
  credit: balance.lt(0) ? toAmount(balance.neg()) : null,
})

export const trialBalance: ReportDefinition = {
  type: 'trial-balance',
  title: label('Trial balance'),
  about: label('The closing balance of every account'),
  group: 'books',
  filters: ['period'],
  columns: [ACCOUNT, ...BALANCE_COLUMNS, { ...GROUP, groupable: true }],
  order: ['position'],
  rows(scope) {
    const span = periodOf(scope)
    return statement(scope, span, ({ accounts, broughtForward }, link) => [
      ...accounts
        .filter(
          ({ opening, debit, credit }) =>
            ![opening, debit, credit].every((figure) => figure.isZero()),
        )
        .map((account) => ({
          ...accountRow(account, link),
          ...(account.key === 'openingStock' && {
            href: stockOn(addDays(span.yearStart, -1), link),
          }),
          ...sides(account.closing),
          opening: toAmount(account.opening),
          periodDebit: toAmount(account.debit),
          periodCredit: toAmount(account.credit),
        })),
      ...(broughtForward.isZero()
        ? []
        : [
            {
              account: BROUGHT_FORWARD,
              group: ACCOUNT_GROUPS.capital.name,
              opening: toAmount(broughtForward.neg()),
              href: earlierYears(span, link),
              ...sides(broughtForward.neg()),
            },
          ]),
    ])
  },
}

export const profitAndLoss: ReportDefinition = {
  type: 'profit-and-loss',
  title: label('Profit and loss'),
  about: label('Gross and net profit, with opening and closing stock'),
  group: 'books',
  filters: ['period'],
  fixedOrder: true,
  figures: [
    { key: 'grossProfit', label: label('Gross profit'), type: 'amount' },
    { key: 'netProfit', label: label('Net profit'), type: 'amount' },
  ],
  columns: [
    ACCOUNT,
    { key: 'income', label: label('Income'), type: 'amount', total: false },
    { key: 'expense', label: label('Expense'), type: 'amount', total: false },
    GROUP,
  ],
  order: ['position'],
  rows: (scope) =>
    statement(scope, periodOf(scope), (figures, link) => {
      const accountsOf = (counts: (group: AccountGroup) => boolean): ReportRow[] =>
        figures.accounts
          .filter((account) => counts(account.group) && !earned(account).isZero())
          .map((account) => ({
            ...accountRow(account, link),
            ...(ACCOUNT_GROUPS[account.group].nature === 'income'
              ? { income: toAmount(earned(account)) }
              : { expense: toAmount(earned(account).neg()) }),
          }))
      const result = (profit: Exact, gain: string, loss: string): ReportRow =>
        profit.lt(0)
          ? { account: loss, expense: toAmount(profit.neg()), strong: true }
          : { account: gain, income: toAmount(profit), strong: true }
      const { gross, net } = profitOf(figures)
      const { opening, closing } = figures.stock
      const group = ACCOUNT_GROUPS.stock.name
      return [
        ...accountsOf((each) => each === 'sales'),
        {
          account: label('Closing stock'),
          group,
          income: toAmount(closing),
          href: stockOn(scope.to, link),
        },
        {
          account: label('Opening stock'),
          group,
          expense: toAmount(opening),
          href: stockOn(addDays(scope.from, -1), link),
        },
        ...accountsOf((each) => each !== 'sales' && isTrading(each)),
        result(gross, label('Gross profit'), label('Gross loss')),
        ...accountsOf((each) => isNominal(each) && !isTrading(each)),
        result(net, label('Net profit'), label('Net loss')),
      ]
    }),
  async totals(scope) {
    const profits = (await figuresIn(scope, periodOf(scope))).map(profitOf)
    return {
      grossProfit: toAmount(sum(profits.map(({ gross }) => gross))),
      netProfit: toAmount(sum(profits.map(({ net }) => net))),
    }
  },
}

const SHEET_COLUMNS: ReportColumn[] = [
  { key: 'liabilities', label: label('Liabilities'), type: 'amount' },
  { key: 'assets', label: label('Assets'), type: 'amount' },
]

export const balanceSheet: ReportDefinition = {
  type: 'balance-sheet',
  title: label('Balance sheet'),
  about: label('What the firm owns and owes on a day'),
  group: 'books',
  filters: ['asOf'],
  fixedOrder: true,
  figures: SHEET_COLUMNS,
  columns: [ACCOUNT, ...SHEET_COLUMNS, GROUP],
  order: ['position'],
  rows(scope) {
    const span = { yearStart: yearStart(scope.to), from: yearStart(scope.to), to: scope.to }
    return statement(scope, span, (figures, link) => {
      const { stock, broughtForward } = figures
      const capital = { group: ACCOUNT_GROUPS.capital.name, isCapital: true }
      const lines = [
        ...figures.accounts
          .filter(({ group }) => !isNominal(group))
          .map((account) => ({
            ...accountRow(account, link),
            isCapital: account.group === 'capital',
            balance: account.closing,
            ...(account.key === 'openingStock' && {
              account: label('Closing stock'),
              balance: account.closing.plus(stock.closing).minus(stock.yearStart),
              href: stockOn(span.to, link),
            }),
          })),
        {
          ...capital,
          account: BROUGHT_FORWARD,
          balance: broughtForward.neg(),
          href: earlierYears(span, link),
        },
        {
          ...capital,
          account: label('Profit of this year'),
          balance: profitOf(figures).net.neg(),
          href: link('profit-and-loss'),
        },
      ]
        .filter(({ balance }) => !balance.isZero())
        .sort((a, b) => Number(b.isCapital) - Number(a.isCapital))

      // An overdraft is owed and unused tax credit is owned, but a loss is never an asset.
      const isOwed = ({ isCapital, balance }: (typeof lines)[number]): boolean =>
        isCapital || balance.lt(0)
      return [
        ...lines.filter(isOwed).map(({ balance, isCapital, ...row }) => ({
          ...row,
          liabilities: toAmount(balance.neg()),
        })),
        ...lines
          .filter((line) => !isOwed(line))
          .map(({ balance, isCapital, ...row }) => ({ ...row, assets: toAmount(balance) })),
      ]
    })
  },
}

export const partyBalances: ReportDefinition = {
  type: 'party-balances',
  title: label('Party balances'),
  about: label('The parties behind sundry debtors and creditors'),
  group: 'books',
  filters: ['period', 'brokerId', 'accountId'],
  columns: [
    { key: 'party', label: label('Party'), type: 'text' },
    ...BALANCE_COLUMNS,
    { key: 'city', label: label('City'), type: 'text', optional: true, groupable: true },
  ],
  order: ['party', 'partyId'],
  rows(scope) {
    const { from, to, accountId } = scope
    return sql`select p.company_id as "companyId", p.id as "partyId", p.name as party, p.city, b.opening,
        nullif(greatest(b.closing, 0), 0) as debit, nullif(greatest(-b.closing, 0), 0) as credit,
        b.debit as "periodDebit", b.credit as "periodCredit",
        ${reportLink('ledger', { companyId: sql`p.company_id`, partyId: sql`p.id`, accountId, from, to })} as href
      from (select l.company_id, l.party_id, sum(amount) as closing, sum(amount) filter (where date < ${from}) as opening,
          sum(amount) filter (where date >= ${from} and amount > 0) as debit,
          -sum(amount) filter (where date >= ${from} and amount < 0) as credit
        from ledger_lines l where ${inScope('l', scope)} and l.party_id is not null and l.date <= ${to}
          ${filteredBy('l.account_id', accountId)} group by 1, 2) b
      join parties p on p.company_id = b.company_id and p.id = b.party_id
      where (b.closing <> 0 or b.debit is not null or b.credit is not null) ${filteredBy('p.broker_id', scope.brokerId)}`
  },
}
