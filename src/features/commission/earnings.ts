import type { Basis } from '@textile/core/commission'
import type { Day } from '@textile/core/dates'
import { countsPieces, isPieceUnit, piecesPer, UNITS } from '@textile/core/item'
import { sql, type SQL } from 'drizzle-orm'

/** Which commission is meant. It is worked out from the books each time; only settled lines are stored. */
export interface Earners {
  /** A condition on `<alias>.company_id`. */
  company(alias: string): SQL
  /** More conditions, each led by `and`, on `<alias>.broker_id` and `<alias>.party_id`. */
  who(alias: string): SQL
  /** Works every bill out on this basis, whatever its terms say. */
  basis?: Basis
}

export function oneBroker(companyId: string, brokerId: string): Earners {
  return {
    company: (alias) => sql`${sql.raw(alias)}.company_id = ${companyId}`,
    who: (alias) => sql`and ${sql.raw(alias)}.broker_id = ${brokerId}`,
  }
}

/** A column of the bill behind the document `d`: its own, unless it is a note. */
const ofBill = (column: string): SQL =>
  sql.raw(
    `(case when d.against_id is null then d.${column} else (select ${column} from invoices where id = d.against_id) end)`,
  )

/** Joins the terms that were in force on the day of `d`'s bill. */
const termsAs = (earners: Earners, name: string, which: string, match: string): SQL => {
  const alias = sql.raw(name)
  return sql`left join (
      select *, daterange("from", lead("from") over (partition by company_id, broker_id, party_id, kind order by "from")) as days
      from commission_terms t where ${earners.company('t')} and ${sql.raw(which)}
    ) ${alias} on ${alias}.company_id = d.company_id and ${sql.raw(match)} and ${alias}.kind = d.kind and ${alias}.days @> ${ofBill('date')}`
}

const byOrigin = (
  ...values: [bill: string, pair: string, party: string, broker: string, none: string]
): SQL =>
  sql`case when ${ofBill('commission_pct')} is not null then ${sql.raw(`${values[0]} when pair.rate is not null then ${values[1]}
    when own.rate is not null then ${values[2]} when usual.rate is not null then ${values[3]} else ${values[4]} end`)}`

/**
 * Posted bills and notes `d` that meet `where`, each with `r`: the rate and basis of its bill's day.
 * Once any of a bill's commission is settled it keeps that basis, so no change pays it twice.
 */
export function ratedDocuments(earners: Earners, where: SQL): SQL {
  const billId = sql`coalesce(d.against_id, d.id)`
  const rate = sql`coalesce(${ofBill('commission_pct')}, pair.rate, own.rate, usual.rate)`
  return sql`(
      select * from invoices d
      where ${earners.company('d')} and d.status = 'posted' and d.broker_id is not null ${earners.who('d')} and ${where}
    ) d
    ${termsAs(earners, 'pair', 'broker_id is not null and party_id is not null', 'pair.broker_id = d.broker_id and pair.party_id = d.party_id')}
    ${termsAs(earners, 'own', 'broker_id is null', 'own.party_id = d.party_id')}
    ${termsAs(earners, 'usual', 'party_id is null', 'usual.broker_id = d.broker_id')}
    join lateral (
      select d.company_id, ${billId} as bill_id, ${ofBill('number')} as bill_number, d.party_id, d.broker_id, ${rate} as rate,
        ${byOrigin(`'percent'`, 'pair.method', 'own.method', 'usual.method', `'percent'`)} as method,
        ${byOrigin(`'bill'`, `'pair'`, `'party'`, `'broker'`, `'none'`)} as origin,
        ${byOrigin('null', 'pair."from"', 'own."from"', 'usual."from"', 'null')} as rate_from,
        case when not ${isInUse(earners, 'receipts')} then 'sales' when not ${isInUse(earners, 'sales')} then 'receipts' else coalesce(
          (select basis from brokerage_lines l where l.company_id = d.company_id and l.broker_id = d.broker_id and l.bill_id = ${billId} limit 1),
          pair.basis, own.basis, usual.basis, (select commission_basis from companies where id = d.company_id)
        ) end as basis
    ) r on d.kind = 'sale' or r.rate is not null`
}

/** Most firms use one basis only, and are spared the pass over their bills for the other. */
export function isInUse(earners: Earners, basis: Basis): SQL {
  if (earners.basis) return earners.basis === basis ? sql`true` : sql`false`
  return sql`exists (
    select from (select id as company_id, commission_basis from companies) c where ${earners.company('c')} and commission_basis = ${basis}
    union all select from commission_terms t where ${earners.company('t')} and basis = ${basis}
    union all select from brokerage_lines l where ${earners.company('l')} and basis = ${basis})`
}

/** Whether the bill `r` is on a basis. Given `=`, the planner expects almost no bills, and plans for that. */
export const isOn = (basis: Basis): SQL =>
  basis === 'sales' ? sql`r.basis <> 'receipts'` : sql`r.basis <> 'sales'`

/** The pieces of the line `l`. */
const PIECES = sql.raw(
  `case l.unit ${UNITS.filter(countsPieces)
    .map(
      (unit) =>
        `when '${unit}' then ${isPieceUnit(unit) ? 'l.qty' : `coalesce(l.pieces, l.qty * ${piecesPer(unit)})`}`,
    )
    .join(' ')} else l.pieces end`,
)

/** What the rate of bill `r` applies to in its document `d`. A note that moves no goods has no quantity. */
const MEASURE = sql`case when r.method = 'percent' then d.taxable
  when d.type <> 'invoice' and not d.goods_returned then 0
  else (
    select coalesce(sum(case when l.unit = r.method then l.qty
      when r.method = 'pcs' then ${PIECES}
      when r.method = 'm' and l.unit = 'yd' then round(l.qty * 0.9144, 3) end), 0)
    from invoice_lines l where l.company_id = d.company_id and l.invoice_id = d.id and not l.is_service
  ) end`

/** The part of `d`'s measure that an amount paid on it stands for. */
export const baseOfPaid = (paid: SQL): SQL =>
  sql`round(${MEASURE} * ${paid} / d.total, case r.method when 'percent' then 2 else 3 end)`

/** Of a row with `base`, `rate` and `method`. */
export const COMMISSION = sql`round(base * coalesce(rate, 0) * case method when 'percent' then 0.01 else 1 end, 2)`

const noteEvent = (alias: string): SQL =>
  sql`case when ${sql.raw(alias)}.goods_returned then 'return' else 'rateDifference' end`

/**
 * What was paid on the document `d`, by source and day. Money and TDS count; other deductions and a
 * journal that writes the debt off do not. A credit note counts against its own bill and for any
 * bill that it settles, so only the part that gives back money already paid is left.
 */
const PAYMENTS = sql`select earner_id, date, min(reference) as reference, min(note) as note, bool_or(by_note) as by_note, sum(paid) as paid
  from (
    select c.source_id as earner_id, s.date, c.reference, null as note, c.source = 'invoice' as by_note, s.amount + s.tds as paid
    from settlements s
    cross join lateral (select * from dues where company_id = s.company_id and id = s.credit_id limit 1) c
    where s.company_id = d.company_id and s.bill_id = d.id and coalesce((
      select case when v.kind = 'journal' then not exists (
        select from ledger_lines l join accounts a on a.company_id = l.company_id and a.id = l.account_id
        where l.company_id = v.company_id and l.posting_id = v.id and a."group" in ('expenses', 'otherIncome')
      ) end from vouchers v where v.id = c.source_id
    ), true)
    union all
    select n.id, n.date, n.number, ${noteEvent('n')}, true, -n.total from invoices n
    where n.company_id = d.company_id and n.against_id = d.id and n.type = 'creditNote' and n.status = 'posted'
  ) moves group by 1, 2 having sum(paid) <> 0`

/** One row for each thing that earned or reversed commission, told apart by document, earner and day. */
export function earnedLines(earners: Earners, period: { from?: Day; to?: Day } = {}): SQL {
  const { from = '-infinity', to = 'infinity' } = period
  const billed = sql`${isInUse(earners, 'sales')} and d.date between ${from} and ${to}`
  const payable = sql`${isInUse(earners, 'receipts')} and d.date <= ${to} and d.type <> 'creditNote' and d.total > 0`
  return sql`select *, ${COMMISSION} as commission from (
      select r.*, d.id as document_id, d.id as earner_id, d.date, d.number as reference,
        case d.type when 'invoice' then d.kind when 'debitNote' then 'debitNote' else ${noteEvent('d')} end as event,
        ${MEASURE} * case d.type when 'creditNote' then -1 else 1 end as base
      from ${ratedDocuments(earners, billed)} where ${isOn('sales')}
      union all
      select r.*, d.id, p.earner_id, p.date, p.reference,
        case when p.paid < 0 then coalesce(p.note, 'bounce') when p.by_note then 'noteUsed'
          when d.kind = 'sale' then 'receipt' else 'payment' end,
        ${baseOfPaid(sql`p.paid`)}
      from ${ratedDocuments(earners, payable)} cross join lateral (${PAYMENTS}) p
      where ${isOn('receipts')} and p.date between ${from} and ${to}
    ) events`
}

/**
 * Earned less settled, line by line. A settled line that has changed gives the difference, and one
 * that is gone gives all of it back.
 */
export function unsettledLines(earners: Earners): SQL {
  const key = sql`company_id, broker_id, document_id, earner_id, date`
  const either = sql.raw(
    'bill_id party_id bill_number reference event basis method'
      .split(' ')
      .map((column) => `coalesce(e.${column}, s.${column}) as ${column}`)
      .join(', '),
  )
  return sql`select *, changed or (commission < 0 and bill_settled) as adjustment from (
      select ${key}, ${either}, coalesce(e.base, 0) as base, coalesce(e.origin, s.origin) as origin,
        case when e.origin is null then s.rate else e.rate end as rate,
        case when e.origin is null then s.rate_from else e.rate_from end as rate_from,
        coalesce(s.settled, 0) as settled_before, s.settled is not null as changed,
        bool_or(s.settled is not null) over (partition by company_id, broker_id, coalesce(e.bill_id, s.bill_id)) as bill_settled,
        coalesce(e.commission, 0) - coalesce(s.settled, 0) as commission
      from (${earnedLines(earners)}) e
      full join (
        select distinct on (${key}) l.*, sum(commission) over (partition by ${key}) as settled
        from brokerage_lines l where ${earners.company('l')} ${earners.who('l')}
        order by ${key}, adjustment desc, brokerage_bill_id
      ) s using (${key})
    ) compared where commission <> 0`
}

/** What a settlement of a period takes. Corrections and older reversals come with it, whatever their day. */
export function offeredLines(earners: Earners, from: Day | null, to: Day): SQL {
  return sql`select * from (${unsettledLines(earners)}) unsettled
    where changed or (date <= ${to} and (date >= ${from ?? '-infinity'} or (commission < 0 and bill_settled)))`
}
