import { PAN_IN_GSTIN } from '@textile/core/gstin'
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
import { duesOpenSince } from '../../books/dues'
import { anyOf, ofCompanies, rows, type Db } from '../../db/sql'
import { ownFigures } from '../statutory/statutory-service'

/** What we owe for goods and services: purchases and opening bills, but no journal or bounce. */
export const supplierBills = (
  dues = sql`dues`,
): SQL => sql`select d.*, coalesce(i.accepted_on, o.accepted_on, d.date) as accepted_on,
    coalesce(i.supplier_no, d.reference) as number, coalesce(i.disputed, false) as disputed,
    case when i.id is null then d.amount
      when i.no_credit or i.company ->> 'gstin' is null then i.taxable + i.freight + i.cgst + i.sgst + i.igst
      else i.taxable + i.freight end as cost
  from ${dues} d left join invoices i on i.id = d.id left join opening_bills o on o.id = d.id
  where d.side = 'payable' and d.kind = 'bill' and d.source in ('invoice', 'openingBill', 'party')`

/**
 * Each bill with its supplier's terms on the day it was accepted. `covered`: the Act protects it.
 * With `openSince`, bills settled by the end of that day are left out, and the rest have `balance_then`.
 */
export function billsWithTerms(companyIds: string[], openSince?: Day): SQL {
  return sql`select b.*, t.udyam_no, t.pan, t.msme_category, coalesce(t.is_msme, false) as is_msme,
      coalesce(t.is_msme and not t.is_trader and t.msme_category is distinct from 'medium', false) as covered,
      b.accepted_on + least(coalesce(t.agreed_days, ${UNWRITTEN_DAYS}::int), ${LONGEST_DAYS}::int) as legal_due
    from (${supplierBills(openSince ? duesOpenSince(companyIds, 'payable', openSince) : undefined)}) b left join (
      select *, daterange("from", lead("from") over (partition by party_id order by "from")) as days
      from msme_terms t where ${ofCompanies('t', companyIds)}
    ) t on t.party_id = b.party_id and t.days @> b.accepted_on
    where ${ofCompanies('b', companyIds)}`
}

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
  acceptedBefore?: Day
  /** Leaves out bills that were settled by their due date. */
  lateOnly?: boolean
  /** Medium enterprises and traders too. */
  anyMsme?: boolean
}

/** A cheap first cut: the bill `b` is of a supplier who was an MSME at some time. */
export function ofMsmeSuppliers(companyIds: string[]): SQL {
  return sql`b.party_id in (select party_id from msme_terms t where ${ofCompanies('t', companyIds)} and is_msme)`
}

/**
 * A payment counts from the day the money left, however much later it was set against the bill.
 * A cheque known to have bounced nets to nothing: it never paid the supplier.
 */
export function readBills(query: BillQuery): Promise<Bill[]> {
  const { db, companyIds, partyId, billId, to, knownOn = to, openAfter } = query
  const filters = [
    sql`${ofMsmeSuppliers(companyIds)} and b.date <= ${to}`,
    query.anyMsme ? sql`b.is_msme` : sql`b.covered`,
    partyId && sql`b.party_id = ${partyId}`,
    billId && sql`b.id = ${billId}`,
    openAfter && sql`(coalesce(paid.total, 0) < b.amount or paid.last > ${openAfter})`,
    query.acceptedBefore && sql`b.accepted_on < ${query.acceptedBefore}`,
    query.lateOnly &&
      sql`b.legal_due < ${to} and (coalesce(paid.total, 0) < b.amount or paid.last > b.legal_due)`,
  ].filter((filter) => typeof filter === 'object' && filter !== null)
  const assetAccounts = sql`select id from accounts a where company_id = ${anyOf(companyIds)} and "group" = 'fixedAssets'`
  return rows<Bill>(
    db,
    sql`select b.company_id as "companyId", b.id, b.source, b.party_id as "partyId", p.name as party,
        coalesce(b.pan, p.pan, substring(p.gstin from ${PAN_IN_GSTIN}::text)) as pan, b.udyam_no as "udyamNo", b.msme_category as category,
        b.number, b.date, b.accepted_on as "acceptedOn", b.legal_due as "dueDate", b.disputed, b.amount,
        b.cost - (select coalesce(sum(l.amount), 0) from ledger_lines l
          where exists (${assetAccounts} and exists (select from account_months where company_id = a.company_id and account_id = a.id))
            and l.company_id = b.company_id and l.posting_id = b.id and l.account_id in (${assetAccounts})) as expense,
        coalesce(paid.list, '[]') as payments
      from (${billsWithTerms(companyIds, openAfter)}) b join parties p on p.id = b.party_id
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
