import { PAN_IN_GSTIN } from '@textile/core/gstin'
import { sql, type SQL } from 'drizzle-orm'
import { filteredBy, forBroker, inScope, type ReportScope } from '../reports/report-definition'
import type { Earners } from './earnings'

/**
 * The scope's brokers, each with an `identity` that is the same in every company: the PAN, which a
 * GSTIN holds too, else the phone's last ten digits. One with only a phone takes the PAN known for it.
 */
function identities(scope: ReportScope): SQL {
  return sql`select company_id, id, name,
      coalesce(pan, case when phone is not null then min(pan) over (partition by phone) end, phone, id::text) as identity
    from (
      select company_id, id, name, coalesce(substring(gstin from ${PAN_IN_GSTIN}::text), pan) as pan,
        right(regexp_replace(phone, '[^0-9]', '', 'g'), 10) as phone
      from parties p where ${inScope('p', scope)} and (type = 'broker'
        or id in (select broker_id from invoices i where ${inScope('i', scope)} and broker_id is not null))
    ) known`
}

/** Joins `broker` to the rows of `alias`. Its `name` is one for one broker, and differs between two. */
export function withBroker(alias: string, scope: ReportScope): SQL {
  const row = sql.raw(alias)
  const same = sql`broker.company_id = ${row}.company_id and broker.id = ${row}.broker_id`
  if (scope.companyIds.length === 1)
    return sql`left join parties broker on broker.id = ${row}.broker_id`
  return sql`join (
      select company_id, id, case when min(identity) over namesakes = max(identity) over namesakes then name
        else name || ' (' || left(identity, 10) || ')' end as name
      from (
        select company_id, id, identity, min(name) over (partition by identity) as name from (${identities(scope)}) each
      ) matched window namesakes as (partition by name)
    ) broker on ${same}`
}

/** The broker filter, which finds the same broker in the other companies, and a broker's limit to his own. */
export function ofBroker(alias: string, scope: ReportScope): SQL {
  const own = forBroker(alias, `${alias}.broker_id`, { ...scope, brokerId: null })
  if (!scope.brokerId || scope.companyIds.length === 1)
    return sql`${own} ${filteredBy(`${alias}.broker_id`, scope.brokerId)}`
  return sql`${own} and ${sql.raw(alias)}.broker_id in (
    select id from (
      select id, bool_or(id = ${scope.brokerId}) over (partition by identity) as wanted from (${identities(scope)}) each
    ) matched where wanted)`
}

export function earnersIn(scope: ReportScope): Earners {
  const { basis } = scope.choices
  return {
    company: (alias) => inScope(alias, scope),
    who: (alias) =>
      sql`${ofBroker(alias, scope)} ${filteredBy(`${alias}.party_id`, scope.partyId)}`,
    basis: basis === 'sales' || basis === 'receipts' ? basis : undefined,
  }
}

/** Joins `party` to the rows of `alias`. */
export function withParty(alias: string): SQL {
  return sql.raw(`left join parties party on party.id = ${alias}.party_id`)
}
