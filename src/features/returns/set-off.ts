import type { AccountKey } from '@textile/core/accounts'
import { addDays, daysBetween, monthEnd, type Day } from '@textile/core/dates'
import { quarterEnd, type Days } from '@textile/core/gst-return'
import {
  eachHead,
  NO_TAX,
  setOffCredit,
  type PeriodTax,
  type SetOff,
  type TaxHead,
} from '@textile/core/gst-set-off'
import type { Taxes } from '@textile/core/invoice'
import { TAX_HEADS } from '@textile/core/invoice-tax'
import { exact, sum } from '@textile/core/money'
import { sql } from 'drizzle-orm'
import type { LedgerLine } from '../../books/ledger'
import { onlyRow, rows, type Db } from '../../db/sql'
import { SIGN } from '../reports/trade-reports'
import { balanceBefore } from '../statements/balances'
import { filedPeriods } from './filed-periods'
import { inReturn } from './supplies'

export const INPUT_ACCOUNTS: Record<TaxHead, AccountKey> = {
  cgst: 'inputCgst',
  sgst: 'inputSgst',
  igst: 'inputIgst',
}
const OUTPUT_ACCOUNTS: Record<TaxHead, AccountKey> = {
  cgst: 'outputCgst',
  sgst: 'outputSgst',
  igst: 'outputIgst',
}

type DayTax = Taxes & { part: keyof PeriodTax; date: Day }

function taxByDay(db: Db, companyId: string, days: Days): Promise<DayTax[]> {
  const scope = { companyIds: [companyId], ...days }
  const parts = {
    output: sql`${inReturn(scope, 'sale')} and not i.reverse_charge`,
    reverseCharge: sql`${inReturn(scope, 'purchase')} and i.reverse_charge`,
    credit: sql`${inReturn(scope, 'purchase')} and not i.no_credit`,
  }
  const queries = Object.entries(parts).map(
    ([part, counts]) => sql`select ${part}::text as part, i.date, sum(${SIGN} * i.cgst) as cgst,
      sum(${SIGN} * i.sgst) as sgst, sum(${SIGN} * i.igst) as igst from invoices i where ${counts} group by 2`,
  )
  return rows<DayTax>(db, sql.join(queries, sql` union all `))
}

/** The books' first day, and the credit that the input tax accounts opened with. */
async function beginning(db: Db, companyId: string): Promise<{ day: Day; carried: PeriodTax }> {
  const { day } = await onlyRow<{ day: Day }>(
    db,
    sql`select fy_start as day from companies where id = ${companyId}`,
  )
  const opening = await rows<{ key: AccountKey; amount: string }>(
    db,
    sql`select key, ${balanceBefore(day)} as amount from accounts a where company_id = ${companyId} and key like 'input%'`,
  )
  const credit = eachHead(
    (head) => opening.find(({ key }) => key === INPUT_ACCOUNTS[head])?.amount ?? 0,
  )
  return { day, carried: { credit, output: NO_TAX, reverseCharge: NO_TAX } }
}

/**
 * A filed period's set-off stands as it was filed. Any other goes on from the last filed GSTR-3B,
 * and the periods between are worked as if they had been filed.
 */
export async function setOffFor(db: Db, companyId: string, days: Days): Promise<SetOff> {
  const filed = await filedPeriods(db, companyId)
  const own = filed.find(({ from, to, setOff }) => setOff && from === days.from && to === days.to)
  if (own?.setOff) return own.setOff

  const last = filed.filter(({ to, setOff }) => setOff && to < days.from).at(-1)
  let { day, carried } = last?.setOff
    ? { day: addDays(last.to, 1), carried: last.setOff.carriedForward }
    : await beginning(db, companyId)
  const taxes = await taxByDay(db, companyId, { from: day, to: days.to })
  const taxIn = (from: Day, to: Day): PeriodTax => {
    const of = (part: keyof PeriodTax): Taxes => {
      const found = taxes.filter((tax) => tax.part === part && tax.date >= from && tax.date <= to)
      return eachHead((head) => sum(found.map((tax) => tax[head])))
    }
    return { output: of('output'), reverseCharge: of('reverseCharge'), credit: of('credit') }
  }

  const periodEnd =
    daysBetween(days.from, days.to) > 31 && days.to === quarterEnd(days.from)
      ? quarterEnd
      : monthEnd
  while (day < days.from) {
    const end = periodEnd(day) < days.from ? periodEnd(day) : addDays(days.from, -1)
    carried = setOffCredit(carried, taxIn(day, end)).carriedForward
    day = addDays(end, 1)
  }
  return setOffCredit(carried, taxIn(days.from, days.to))
}

/** What is left in the output and reverse charge accounts afterwards is the cash to pay. */
export function setOffLines({ paidFrom, creditRepaid }: SetOff): LedgerLine[] {
  return TAX_HEADS.flatMap((head) => [
    {
      account: OUTPUT_ACCOUNTS[head],
      amount: sum(TAX_HEADS.map((from) => paidFrom[from][head])).minus(creditRepaid[head]),
    },
    {
      account: INPUT_ACCOUNTS[head],
      amount: exact(creditRepaid[head]).minus(sum(Object.values(paidFrom[head]))),
    },
  ])
}
