import { createHash } from 'node:crypto'
import { STANDARD_ACCOUNTS, type AccountKey } from '@textile/core/accounts'
import type { Day } from '@textile/core/dates'
import { exact, sum, toAmount, type Figure } from '@textile/core/money'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, insertion, rows, type Db } from '../db/sql'
import { accounts } from './master-tables'
import { ledgerLines } from './posting-tables'

/** The record behind a posting. `entity` is its kind's; `reference` is its number or name. */
export interface Source {
  id: string
  entity: string
  reference: string
  date: Day
}

export interface LedgerLine {
  /** A party's lines go to `receivable` or `payable`, with `partyId`. */
  account: AccountKey | { id: string }
  partyId?: string
  /** Debit is positive. Lines of zero are left out. */
  amount: Figure
  /** Else the source's. */
  date?: Day
}

/** The same id for the same parts. In SQL: `md5(a || ':' || b)::uuid`. */
export function derivedId(...parts: string[]): string {
  const hex = createHash('md5').update(parts.join(':')).digest('hex')
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

export const standardAccountId = (companyId: string, key: AccountKey): string =>
  derivedId(companyId, key)

export function openingChart(companyId: string): SQL | null {
  const keys = Object.keys(STANDARD_ACCOUNTS) as AccountKey[]
  return insertion(
    accounts,
    keys.map((key) => {
      const [name, group] = STANDARD_ACCOUNTS[key]
      return {
        companyId,
        id: standardAccountId(companyId, key),
        version: 1,
        key,
        name,
        group,
        openingBalance: '0',
        archived: false,
      }
    }),
  )
}

export const sourceColumns = (
  companyId: string,
  source: Source,
): { companyId: string; sourceId: string; source: string; reference: string } => ({
  companyId,
  sourceId: source.id,
  source: source.entity,
  reference: source.reference,
})

function addToMonths(lines: SQL, sign: 1 | -1): SQL {
  const signed = sql.raw(sign < 0 ? '-' : '')
  return sql`insert into account_months as m (company_id, account_id, month, debit, credit)
    select company_id, account_id, date_trunc('month', date::timestamp)::date,
      ${signed}sum(greatest(amount, 0)), ${signed}sum(greatest(-amount, 0))
    from ${lines} group by 1, 2, 3
    on conflict (company_id, account_id, month)
    do update set debit = m.debit + excluded.debit, credit = m.credit + excluded.credit`
}

/** What the monthly totals need of a ledger line. */
export type Movement = Pick<typeof ledgerLines.$inferSelect, 'accountId' | 'date' | 'amount'>

export function movingMonths(companyId: string, lines: Movement[], sign: 1 | -1): SQL | null {
  if (!lines.length) return null
  const given = lines.map(({ accountId, date, amount }) => ({
    company_id: companyId,
    account_id: accountId,
    date,
    amount,
  }))
  const asRows = sql`json_to_recordset(${JSON.stringify(given)}::json) as given(company_id uuid, account_id uuid, date date, amount numeric)`
  return addToMonths(asRows, sign)
}

export function balancedRows(
  companyId: string,
  source: Source,
  lines: LedgerLine[],
  postingId = source.id,
): (typeof ledgerLines.$inferInsert)[] {
  const stored = lines
    .map((line, position) => ({
      ...sourceColumns(companyId, source),
      postingId,
      position,
      date: line.date ?? source.date,
      accountId:
        typeof line.account === 'string'
          ? standardAccountId(companyId, line.account)
          : line.account.id,
      partyId: line.partyId ?? null,
      amount: toAmount(line.amount),
    }))
    .filter((line) => !exact(line.amount).isZero())

  for (const date of new Set(stored.map((line) => line.date))) {
    const difference = sum(stored.filter((line) => line.date === date).map((line) => line.amount))
    if (!difference.isZero())
      throw new Error(`${source.reference} is out of balance by ${difference.toFixed()}`)
  }
  return stored
}

/** The writes that add balanced lines to the ledger and to its monthly totals. */
export function postingLedger(
  companyId: string,
  source: Source,
  lines: LedgerLine[],
  postingId = source.id,
): (SQL | null)[] {
  const stored = balancedRows(companyId, source, lines, postingId)
  return [insertion(ledgerLines, stored), movingMonths(companyId, stored, 1)]
}

const deletion = (companyId: string, postingIds: string[]): SQL =>
  sql`delete from ledger_lines where company_id = ${companyId} and posting_id = ${anyOf(postingIds)}`

/** The statement that takes these postings out of the ledger and its monthly totals. */
export function unpostingLedger(companyId: string, postingIds: string[]): SQL {
  return sql`with gone as (${deletion(companyId, postingIds)} returning *) ${addToMonths(sql`gone`, -1)}`
}

/** Takes a posting out of the ledger alone. The caller owes the monthly totals what this gives. */
export function takeOutLines(db: Db, companyId: string, postingId: string): Promise<Movement[]> {
  return rows(
    db,
    sql`${deletion(companyId, [postingId])} returning account_id as "accountId", date, amount`,
  )
}
