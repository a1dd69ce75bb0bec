import type { AgencyBill, AgencyPayment } from '@textile/core/agency'
import type { Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { cursorOf, pageOf } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { anyOf, containing, rows } from '../../db/sql'
import { parsed } from '../../http/errors'
import { filteredBy } from '../reports/report-definition'

/** All that the allocation `a` takes off its bill. */
export const SETTLED = sql`(a.amount + a.goods_return + a.rate_difference + a.discount)`

/** Joins `supplier` and `buyer` to the entry `e`. */
export const WITH_PAIR = sql`join parties supplier on supplier.company_id = e.company_id and supplier.id = e.supplier_id
  join parties buyer on buyer.company_id = e.company_id and buyer.id = e.buyer_id`

const ENTRY = sql`e.id, e.company_id as "companyId", e.version, e.date, e.supplier_id as "supplierId", e.buyer_id as "buyerId",
  supplier.name as "supplierName", buyer.name as "buyerName"`

const BALANCE = sql`e.total - (select coalesce(sum(${SETTLED}), 0) from agency_allocations a
  where a.company_id = e.company_id and a.bill_id = e.id)`

const filters = z.object({
  supplierId: field.optional(field.id),
  buyerId: field.optional(field.id),
})

function reading<Entry extends field.Stored & { date: Day }>(
  select: SQL,
  searched: SQL,
  unpaid = sql`true`,
): Pick<RecordKind<unknown, Entry>, 'read' | 'list'> {
  return {
    read: (db, companyId, ids) =>
      rows(db, sql`${select} where e.company_id = ${companyId} and e.id = ${anyOf(ids)}`),
    async list({ db, companyId }, query) {
      const { supplierId, buyerId } = parsed(filters, query)
      const last = cursorOf(query, z.tuple([field.day, field.id]))
      const found = await rows<Entry>(
        db,
        sql`select * from (
            ${select} where e.company_id = ${companyId}
              ${filteredBy('e.supplier_id', supplierId)} ${filteredBy('e.buyer_id', buyerId)}
              ${query.q ? sql`and concat_ws(' ', supplier.name, buyer.name, ${searched}) ilike ${containing(query.q)}` : sql``}
              ${last ? sql`and (e.date, e.id) < (${last[0]}, ${last[1]})` : sql``}
          ) entries ${query.show === 'unpaid' ? sql`where ${unpaid}` : sql``}
          order by date desc, id desc limit ${query.limit + 1}`,
      )
      return pageOf(found, query, ({ date, id }) => [date, id])
    },
  }
}

const BILLS = sql`select ${ENTRY}, e.number, e.taxable, e.total, e.commission_pct as "commissionPct", e.transporter,
    e.lr_no as "lrNo", e.lr_date as "lrDate", ${BALANCE} as "balanceDue"
  from agency_bills e ${WITH_PAIR}`

const PAYMENTS = sql`select ${ENTRY}, e.reference, e.on_account as "onAccount", e.on_account + parts.paid as paid, parts.allocations
  from agency_payments e ${WITH_PAIR} cross join lateral (
    select coalesce(sum(amount), 0) as paid, coalesce(json_agg(json_build_object('billId', bill_id, 'amount', amount::text,
      'goodsReturn', goods_return::text, 'rateDifference', rate_difference::text, 'discount', discount::text) order by position), '[]') as allocations
    from agency_allocations a where a.company_id = e.company_id and a.payment_id = e.id
  ) parts`

export const billReading = reading<AgencyBill>(BILLS, sql`e.number, e.lr_no`, sql`"balanceDue" > 0`)
export const paymentReading = reading<AgencyPayment>(PAYMENTS, sql`e.reference`)
