import { sql, type SQL } from 'drizzle-orm'
import { duesOpenSince } from '../../books/dues'
import { filteredBy, forBroker, inScope, type ReportScope } from '../reports/report-definition'
import { BILL_NUMBER, brokerOfDue } from './open-items'

const BROKER = brokerOfDue('brokered')

/**
 * One side's dues that were open at the end of the scope's day, with `balance` as it was then.
 * Its joins cost nothing where their columns go unused, and `brokered` is read from an index alone.
 */
export function openDues(scope: ReportScope, side: string): SQL {
  return sql`select d.company_id, d.id, d.party_id, d.kind, d.source, d.source_id, d.date, d.due_date, d.amount, d.balance_then as balance,
      ${BILL_NUMBER} as number, p.name as party, p.city, p.gstin, p.phone,
      ${sql.raw(BROKER)} as broker_id, b.name as broker, ${scope.to}::date - d.date as age
    from ${duesOpenSince(scope.companyIds, side, scope.to)} d
    left join parties p on p.id = d.party_id left join invoices i on i.id = d.id
    left join invoices brokered on ${inScope('brokered', scope)} and brokered.date = d.date and brokered.id = d.id
      and brokered.status = 'posted' and brokered.broker_id is not null
    left join parties b on b.id = ${sql.raw(BROKER)}
    where d.balance_then <> 0 and d.date <= ${scope.to} ${filteredBy('d.party_id', scope.partyId)} ${forBroker('d', BROKER, scope)}`
}

/** Simple interest on each day's balance of the open due `o`, from the day after it fell due. */
export function interestOn(scope: ReportScope, yearlyPct: string): SQL {
  const { to } = scope
  // A bill that is owed in full has had no settlement, unless one was taken back.
  const wasSettled = sql`o.balance <> o.amount or o.id in (select bill_id from settlements s where ${inScope('s', scope)} and reason <> 'allocation')`
  return sql`case when o.kind = 'bill' and o.due_date < ${to} then round((
      o.balance * (${to}::date - o.due_date) + case when ${wasSettled} then (
        select coalesce(sum(s.settled * (s.date - o.due_date)), 0) from settlements s
        where s.company_id = o.company_id and s.bill_id = o.id and s.date > o.due_date and s.date <= ${to}) else 0 end
    ) * ${yearlyPct}::numeric / 36500, 2) end`
}
