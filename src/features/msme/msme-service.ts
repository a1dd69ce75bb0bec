import type { HomeAlert } from '@textile/core/company'
import { addDays, dayOf } from '@textile/core/dates'
import { formatRupees, toAmount } from '@textile/core/money'
import { unpaidOn, type MsmeStanding } from '@textile/core/msme'
import { say } from '@textile/core/phrase'
import { sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { onlyRow } from '../../db/sql'
import {
  billsWithTerms,
  ofMsmeSuppliers,
  readBills,
  reckonerFor,
  type Bill,
  type BillQuery,
} from './msme-store'

const WARNING_DAYS = 7

async function standings(query: BillQuery): Promise<(Bill & MsmeStanding)[]> {
  const bills = await readBills(query)
  if (!bills.length) return []
  const { working } = await reckonerFor(query)
  return bills.map((bill) => {
    const { interest, dailyCost } = working(bill, query.to)
    return { ...bill, unpaid: toAmount(unpaidOn(bill, query.to)), interest, dailyCost }
  })
}

type Asked = Pick<BillQuery, 'db' | 'companyIds' | 'to' | 'partyId'>

/** The bills that the Act protects and that are unpaid at the end of `to`. */
export function unpaidBills({
  db,
  companyIds,
  to,
  partyId,
}: Asked): Promise<(Bill & MsmeStanding)[]> {
  return standings({ db, companyIds, to, partyId, openAfter: to })
}

/** Those bills as a table to join on a due's id: `bill_id`, `due_date`, `daily_cost`. */
export async function msmeDues(asked: Asked): Promise<SQL> {
  const bills = await unpaidBills(asked)
  const given = bills.map(({ id, dueDate, dailyCost }) => ({
    bill_id: id,
    due_date: dueDate,
    daily_cost: dailyCost,
  }))
  return sql`select * from json_to_recordset(${JSON.stringify(given)}::json) as given(bill_id uuid, due_date date, daily_cost numeric)`
}

/** Null for a bill that the Act does not protect. */
export async function standingOf(
  { db, companyId, now }: Access,
  billId: string,
): Promise<MsmeStanding | null> {
  const [bill] = await standings({ db, companyIds: [companyId], to: dayOf(now), billId })
  if (!bill) return null
  const { dueDate, unpaid, interest, dailyCost } = bill
  return { dueDate, unpaid, interest, dailyCost }
}

export async function msmeAlerts({ db, companyId, now }: Access): Promise<HomeAlert[]> {
  const today = dayOf(now)
  const { overdue, soon } = await onlyRow<Record<'overdue' | 'soon', string | null>>(
    db,
    sql`select sum(balance_then) filter (where legal_due < ${today}) as overdue, sum(balance_then) filter (where legal_due >= ${today}) as soon
      from (${billsWithTerms([companyId], today)}) b where ${ofMsmeSuppliers([companyId])}
        and covered and balance_then > 0 and date <= ${today} and legal_due <= ${addDays(today, WARNING_DAYS)}`,
  )
  const alerts: HomeAlert[] = []
  if (overdue) {
    const phrase = say('{{amount}} to MSME suppliers is overdue, and bears interest.', {
      amount: formatRupees(overdue),
    })
    alerts.push({ phrase, href: '/reports/msme-due?show=overdue' })
  }
  if (soon) {
    const phrase = say('{{amount}} to MSME suppliers falls due within {{days}} days.', {
      amount: formatRupees(soon),
      days: WARNING_DAYS,
    })
    alerts.push({ phrase, href: `/reports/msme-due?show=${WARNING_DAYS}` })
  }
  return alerts
}
