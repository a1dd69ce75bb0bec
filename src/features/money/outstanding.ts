import { sql, type SQL } from 'drizzle-orm'
import { filteredBy, forBroker, inScope, type ReportScope } from '../reports/report-definition'
import { BILL_BROKER, BILL_NUMBER, WITH_BILL } from './open-items'

/**
 * One side's dues that were open at the end of the scope's day, with `balance` as it was then.
 * It starts from today's balances and undoes later settlements, so settled years are never read.
 */
export function openDues(scope: ReportScope, side: string): SQL {
  const later = sql`from settlements s where ${inScope('s', scope)} and s.date > ${scope.to}`
  return sql`select d.company_id, d.id, d.party_id, d.kind, d.source, d.source_id, d.date, d.due_date, d.amount, open.balance,
      ${BILL_NUMBER} as number, p.name as party, p.city, p.gstin, p.phone, b.id as broker_id, b.name as broker, ${scope.to}::date - d.date as age
    from (
      select company_id, id, sum(balance) as balance from (
        select d.company_id, d.id, d.balance from dues d
        where ${inScope('d', scope)} and d.side = ${side} and d.balance <> 0 ${filteredBy('d.party_id', scope.partyId)}
        union all select s.company_id, s.bill_id, s.settled ${later}
        union all select s.company_id, s.credit_id, s.amount ${later}
      ) parts group by 1, 2 having sum(balance) <> 0
    ) open
    join dues d on d.company_id = open.company_id and d.id = open.id ${WITH_BILL}
    left join parties b on b.company_id = d.company_id and b.id = ${sql.raw(BILL_BROKER)}
    where d.side = ${side} and d.date <= ${scope.to} ${filteredBy('d.party_id', scope.partyId)} ${forBroker('d', BILL_BROKER, scope)}`
}

/** Simple interest on each day's balance of the open due `o`, from the day after it fell due. */
export function interestOn({ to }: ReportScope, yearlyPct: string): SQL {
  return sql`case when o.kind = 'bill' and o.due_date < ${to} then round((
      o.balance * (${to}::date - o.due_date) + (
        select coalesce(sum(s.settled * (s.date - o.due_date)), 0) from settlements s
        where s.company_id = o.company_id and s.bill_id = o.id and s.date > o.due_date and s.date <= ${to})
    ) * ${yearlyPct}::numeric / 36500, 2) else 0 end`
}
