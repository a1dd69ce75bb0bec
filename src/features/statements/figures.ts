import { ACCOUNT_GROUPS, type AccountGroup, type AccountKey } from '@textile/core/accounts'
import { addDays, latestDay, type Day } from '@textile/core/dates'
import { exact, sum, type Exact } from '@textile/core/money'
import { sql } from 'drizzle-orm'
import { openingDay } from '../../books/books'
import { stockValues } from '../../books/stock-value'
import { atOnce, onlyRow, rows, type Db } from '../../db/sql'
import { isNominal, turnoverBefore } from './balances'

export interface AccountFigures {
  id: string
  key: AccountKey | null
  name: string
  group: AccountGroup
  /** Debit is positive. Income and expense count from the start of the year. */
  opening: Exact
  debit: Exact
  credit: Exact
  closing: Exact
}

/** One company's figures for a period. Every statement is a view of these. */
export interface Figures {
  companyId: string
  accounts: AccountFigures[]
  /** The profit of the years before, which no entry ever closes. */
  broughtForward: Exact
  /** Stock as valued: when the books began, and at the year's start and the period's two ends. */
  stock: Record<'first' | 'yearStart' | 'opening' | 'closing', Exact>
}

export interface Span {
  yearStart: Day
  from: Day
  to: Day
}

type Turnovers = Record<'beforeYear' | 'before' | 'debit' | 'credit', string>

async function stockOf(db: Db, companyId: string, span: Span): Promise<Figures['stock']> {
  const began = openingDay(
    await onlyRow<{ fyStart: Day }>(
      db,
      sql`select fy_start as "fyStart" from companies where id = ${companyId}`,
    ),
  )
  const days = [addDays(span.yearStart, -1), addDays(span.from, -1), span.to]
  const [first, yearStart, opening, closing] = await stockValues(db, companyId, [
    began,
    ...days.map((day) => latestDay(day, began)),
  ])
  return {
    first: exact(first),
    yearStart: exact(yearStart),
    opening: exact(opening),
    closing: exact(closing),
  }
}

export async function figuresOf(db: Db, companyId: string, span: Span): Promise<Figures> {
  const [found, stock] = await atOnce(
    rows<Pick<AccountFigures, 'id' | 'key' | 'name' | 'group'> & Turnovers>(
      db,
      sql`select a.id, a.key, a.name, a.group, y.debit - y.credit as "beforeYear", f.debit - f.credit as before,
        t.debit - f.debit as debit, t.credit - f.credit as credit
      from accounts a, lateral ${turnoverBefore(span.yearStart)} y, lateral ${turnoverBefore(span.from)} f,
        lateral ${turnoverBefore(addDays(span.to, 1))} t
      where a.company_id = ${companyId} order by lower(a.name), a.id`,
    ),
    stockOf(db, companyId, span),
  )
  const stockGained = stock.yearStart.minus(stock.first)

  const groups = Object.keys(ACCOUNT_GROUPS)
  const accounts = found
    .map(({ beforeYear, before, debit, credit, ...account }) => {
      const opening = exact(before)
        .minus(isNominal(account.group) ? beforeYear : 0)
        .plus(account.key === 'openingStock' ? stockGained : 0)
      return {
        ...account,
        opening,
        debit: exact(debit),
        credit: exact(credit),
        closing: opening.plus(debit).minus(credit),
      }
    })
    .sort((a, b) => groups.indexOf(a.group) - groups.indexOf(b.group))
  const closedYears = sum(
    found.filter(({ group }) => isNominal(group)).map(({ beforeYear }) => beforeYear),
  )
  return { companyId, accounts, broughtForward: stockGained.minus(closedYears), stock }
}

export const isTrading = (group: AccountGroup): boolean => 'trading' in ACCOUNT_GROUPS[group]

/** What an account added to the period's profit. */
export const earned = ({ debit, credit }: AccountFigures): Exact => credit.minus(debit)

export function profitOf({ accounts, stock }: Figures): { gross: Exact; net: Exact } {
  const stockGained = stock.closing.minus(stock.opening)
  const from = (counts: (group: AccountGroup) => boolean): Exact =>
    sum(accounts.filter(({ group }) => counts(group)).map(earned)).plus(stockGained)
  return { gross: from(isTrading), net: from(isNominal) }
}
