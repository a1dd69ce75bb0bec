import { ACCOUNT_GROUPS, type AccountGroup } from '@textile/core/accounts'
import { addDays, monthEnd, type Day } from '@textile/core/dates'
import { sql, type SQL } from 'drizzle-orm'

/** Income and expense: the accounts that start each year at nothing. */
export const isNominal = (group: AccountGroup): boolean =>
  ['income', 'expense'].includes(ACCOUNT_GROUPS[group].nature)

export const NOMINAL_GROUPS = (Object.keys(ACCOUNT_GROUPS) as AccountGroup[]).filter(isNominal)

/**
 * The debits and credits of account `a` before a day. A part month is its total less the lines from
 * that day on, because the day most asked for is tomorrow, which has none.
 */
export function turnoverBefore(day: Day): SQL {
  const nextMonth = addDays(monthEnd(addDays(day, -1)), 1)
  return sql`(select coalesce(sum(debit), 0) as debit, coalesce(sum(credit), 0) as credit from (
    select debit, credit from account_months where company_id = a.company_id and account_id = a.id and month < ${nextMonth}
    union all select -greatest(amount, 0), -greatest(-amount, 0) from ledger_lines
    where company_id = a.company_id and account_id = a.id and date >= ${day} and date < ${nextMonth}) parts)`
}

/** The balance of account `a` as a day begins. Debit is positive. */
export const balanceBefore = (day: Day): SQL =>
  sql`(select debit - credit from ${turnoverBefore(day)} turnover)`
