import type { OpenItem, SettlementStep } from '@textile/core/settlement'
import { sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { rows, type Db } from '../../db/sql'

/** Joins to a due `d` its party `p` and, if it is an invoice, that invoice `i`. */
export const WITH_BILL = sql`join parties p on p.company_id = d.company_id and p.id = d.party_id
  left join invoices i on i.company_id = d.company_id and i.id = d.id`

/** A supplier knows its bill by its own number. */
export const BILL_NUMBER = sql`coalesce(i.supplier_no, d.reference)`

/** An invoice has its own broker, or none. Whatever else a party owes goes with the party's. */
export const brokerOfDue = (invoice: string): string =>
  `case when d.source = 'invoice' then ${invoice}.broker_id else p.broker_id end`

/** Dues, oldest first. The condition may name `d`, `p` and `i`. */
export function itemsWhere(db: Db, companyId: string, condition: SQL): Promise<OpenItem[]> {
  return rows(
    db,
    sql`select d.id, d.party_id as "partyId", d.side, d.kind, d.source, d.source_id as "sourceId", ${BILL_NUMBER} as reference,
        d.date, d.due_date as "dueDate", d.amount, d.balance
      from dues d ${WITH_BILL} where d.company_id = ${companyId} and ${condition}
      order by d.date, i.entered_at, d.reference, d.id`,
  )
}

function ownBusiness({ membership: { brokerPartyId } }: Access): SQL {
  return brokerPartyId ? sql`and ${sql.raw(brokerOfDue('i'))} = ${brokerPartyId}` : sql``
}

export function openItems(access: Access, partyId: string): Promise<OpenItem[]> {
  const open = sql`d.party_id = ${partyId} and d.side in ('receivable', 'payable') and d.balance <> 0`
  return itemsWhere(access.db, access.companyId, sql`${open} ${ownBusiness(access)}`)
}

/** How a document's bills were settled, or its credits used, in date order. */
export function settlementSteps(access: Access, sourceId: string): Promise<SettlementStep[]> {
  const { db, companyId } = access
  const steps = (
    mine: SQL,
    other: SQL,
  ): SQL => sql`select s.*, ${other} as other_id from dues d ${WITH_BILL}
    join settlements s on s.company_id = d.company_id and ${mine} = d.id
    where d.company_id = ${companyId} and d.source_id = ${sourceId} ${ownBusiness(access)}`
  const [bill, credit] = [sql`s.bill_id`, sql`s.credit_id`]
  return rows(
    db,
    sql`select s.id, s.bill_id as "billId", s.credit_id as "creditId", s.date, s.reason, s.amount, s.discount,
        s.rate_difference as "rateDifference", s.claim, s.tds, d.source, d.source_id as "sourceId", ${BILL_NUMBER} as reference
      from (${steps(bill, credit)} union all ${steps(credit, bill)}) s
      join dues d on d.company_id = s.company_id and d.id = s.other_id ${WITH_BILL}
      where d.source_id <> ${sourceId} order by s.date, d.reference, s.reason`,
  )
}
