import type { Day } from '@textile/core/dates'
import {
  interestOn,
  LONGEST_DAYS,
  UNWRITTEN_DAYS,
  type BankRate,
  type Debt,
  type Working,
} from '@textile/core/msme'
import type { MsmeCategory } from '@textile/core/party'
import { figureHistory } from '@textile/core/statutory'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf, rows, type Db } from '../../db/sql'
import { ownFigures } from '../statutory/statutory-service'

/** What we owe for goods and services: purchases and opening bills, but no journal or bounce. */
export const SUPPLIER_BILLS: SQL = sql`select d.*, coalesce(i.accepted_on, o.accepted_on, d.date) as accepted_on,
    coalesce(i.supplier_no, d.reference) as number, coalesce(i.disputed, false) as disputed,
    case when i.no_credit or i.company ->> 'gstin' is null then i.taxable + i.freight + i.cgst + i.sgst + i.igst
      else coalesce(i.taxable + i.freight, d.amount) end as cost
  from dues d left join invoices i on i.company_id = d.company_id and i.id = d.id
    left join opening_bills o on o.company_id = d.company_id and o.id = d.id
  where d.side = 'payable' and d.kind = 'bill' and d.source in ('invoice', 'openingBill', 'party')`

/** Each bill with its supplier's terms on the day it was accepted. `covered`: the Act protects it. */
export const BILLS_WITH_TERMS: SQL = sql`select b.*, t.udyam_no, t.pan, t.msme_category, coalesce(t.is_msme, false) as is_msme,
    coalesce(t.is_msme and not t.is_trader and t.msme_category is distinct from 'medium', false) as covered,
    b.accepted_on + least(coalesce(t.agreed_days, ${UNWRITTEN_DAYS}::int), ${LONGEST_DAYS}::int) as legal_due
  from (${SUPPLIER_BILLS}) b left join lateral (
    select * from msme_terms t where t.company_id = b.company_id and t.party_id = b.party_id and t."from" <= b.accepted_on
    order by t."from" desc limit 1
  ) t on true`

export interface Payment {
  date: Day
  amount: string
  /** The part that was money or tax deducted, and no return or discount. */
  money: string
}

export interface Bill extends Debt {
  companyId: string
  id: string
  source: string
  partyId: string
  party: string
  pan: string | null
  udyamNo: string | null
  category: MsmeCategory | null
  number: string
  date: Day
  acceptedOn: Day
  disputed: boolean
  /** What it charged to profit: without GST that is claimed back, and without fixed assets. */
  expense: string
  payments: Payment[]
}

export interface BillQuery {
  db: Db
  companyIds: string[]
  partyId?: string | null
  billId?: string | null
  /** Bills dated up to this day. */
  to: Day
  /** Payments entered for days up to this one; else `to`. */
  knownOn?: Day
  /** Leaves out bills that were settled by the end of this day. */
  openAfter?: Day
  /** Leaves out bills that were settled by their due date. */
  lateOnly?: boolean
  /** Medium enterprises and traders too. */
  anyMsme?: boolean
}

/** A cheap first cut: a bill with no balance and no later settlement was settled by then. */
export function mayBeOpenAfter(companyIds: string[], day: Day): SQL {
  const ours = sql`company_id = ${anyOf(companyIds)}`
  return sql`b.id in (select id from dues where ${ours} and side = 'payable' and balance <> 0
    union all select bill_id from settlements where ${ours} and date > ${day})`
}

/**
 * A payment counts from the day the money left, however much later it was set against the bill.
 * A cheque known to have bounced nets to nothing: it never paid the supplier.
 */
export function readBills(query: BillQuery): Promise<Bill[]> {
  const { db, companyIds, partyId, billId, to, knownOn = to, openAfter } = query
  const filters = [
    sql`b.company_id = ${anyOf(companyIds)} and b.date <= ${to}`,
    query.anyMsme ? sql`b.is_msme` : sql`b.covered`,
    partyId && sql`b.party_id = ${partyId}`,
    billId && sql`b.id = ${billId}`,
    openAfter &&
      sql`${mayBeOpenAfter(companyIds, openAfter)} and (coalesce(paid.total, 0) < b.amount or paid.last > ${openAfter})`,
    query.lateOnly &&
      sql`b.legal_due < ${to} and (coalesce(paid.total, 0) < b.amount or paid.last > b.legal_due)`,
  ].filter((filter) => typeof filter === 'object' && filter !== null)
  return rows<Bill>(
    db,
    sql`select b.company_id as "companyId", b.id, b.source, b.party_id as "partyId", p.name as party,
        coalesce(b.pan, p.pan, substr(p.gstin, 3, 10)) as pan, b.udyam_no as "udyamNo", b.msme_category as category,
        b.number, b.date, b.accepted_on as "acceptedOn", b.legal_due as "dueDate", b.disputed, b.amount,
        b.cost - (select coalesce(sum(l.amount), 0) from ledger_lines l
          join accounts a on a.company_id = l.company_id and a.id = l.account_id
          where l.company_id = b.company_id and l.posting_id = b.id and a."group" = 'fixedAssets') as expense,
        coalesce(paid.list, '[]') as payments
      from (${BILLS_WITH_TERMS}) b join parties p on p.company_id = b.company_id and p.id = b.party_id
      cross join lateral (
        select sum(amount) as total, max(date) as last,
          json_agg(json_build_object('date', date, 'amount', amount::text, 'money', money::text) order by date) as list
        from (
          select greatest(c.date, b.date) as date, sum(s.settled) as amount,
            sum(case when c.source = 'invoice' then 0 else s.amount + s.tds end) as money
          from settlements s join dues c on c.company_id = s.company_id and c.id = s.credit_id
          where s.company_id = b.company_id and s.bill_id = b.id and s.date <= ${knownOn}
          group by c.id, c.date having sum(s.settled) <> 0
        ) by_credit
      ) paid
      where ${sql.join(filters, sql` and `)}`,
  )
}

export interface Reckoner {
  working(bill: Bill, upTo: Day): Working
  /** The earliest day up to which any of these companies' bank rates was checked. */
  checkedOn: Day
}

/** Works out interest at each company's own bank rates. */
export async function reckonerFor({
  db,
  companyIds,
}: Pick<BillQuery, 'db' | 'companyIds'>): Promise<Reckoner> {
  const own = await ownFigures(db, ...companyIds)
  const rates = new Map<string, BankRate[]>()
  const checked: Day[] = []
  for (const companyId of companyIds) {
    const history = figureHistory(
      'bankRate',
      own.filter((row) => row.companyId === companyId),
    )
    rates.set(
      companyId,
      history.map(({ from, values }) => ({ from, pct: values.pct })),
    )
    checked.push(
      ...history
        .map(({ checkedOn }) => checkedOn)
        .sort()
        .slice(-1),
    )
  }
  return {
    working: (bill, upTo) => interestOn(bill, rates.get(bill.companyId) ?? [], upTo),
    checkedOn: checked.sort()[0] ?? '',
  }
}
