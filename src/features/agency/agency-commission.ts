import {
  agencyInvoiceInput,
  type AgencyInvoice,
  type AgencyInvoiceInput,
} from '@textile/core/agency'
import type { Basis } from '@textile/core/commission'
import { formatDay, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Watcher } from '../../books/books'
import { parties } from '../../books/master-tables'
import { cursorOf, pageOf, readRows, referenced, storeRow, withIds } from '../../books/record-store'
import { readRecord, removeRecord, type RecordKind } from '../../books/records'
import { firstRow, onlyRow } from '../../db/sql'
import { assertSameCommission, postCommissionInvoice } from '../commission/commission-invoice'
import { invoiceKind } from '../invoices/invoices-service'
import { agencyInvoices } from './agency-tables'

/**
 * For each bill `e` that meets `where`: what it earned in the period and up to its end, and what
 * has been billed. Each figure is a running total, so a change of basis bills nothing twice.
 */
export function commissionByBill(
  where: SQL,
  { from, to }: { from?: Day; to: Day },
  basis: Basis | null,
): SQL {
  const baseUpTo = (
    inTime: SQL,
  ): SQL => sql`round(e.taxable * case coalesce(${basis}::text, c.commission_basis)
      when 'sales' then case when e.date ${inTime} then e.total else 0 end
        - coalesce(sum(a.goods_return + a.rate_difference) filter (where p.date ${inTime}), 0)
      else coalesce(sum(a.amount) filter (where p.date ${inTime}), 0) end / e.total, 2)`
  const earnedOn = (base: string): SQL => sql`round(${sql.raw(base)} * commission_pct / 100, 2)`
  return sql`select *, base_so_far - base_before as base, ${earnedOn('base_so_far')} - ${earnedOn('base_before')} as commission,
      ${earnedOn('base_so_far')} - billed as unbilled
    from (
      select e.*, ${baseUpTo(sql`<= ${to}`)} as base_so_far, ${baseUpTo(sql`< ${from ?? '-infinity'}`)} as base_before,
        (select coalesce(sum(l.commission), 0) from agency_invoice_lines l
          join agency_invoices i on i.company_id = l.company_id and i.id = l.agency_invoice_id
          where l.company_id = e.company_id and l.bill_id = e.id and i.date <= ${to}) as billed
      from agency_bills e join companies c on c.id = e.company_id
      left join agency_allocations a on a.company_id = e.company_id and a.bill_id = e.id
      left join agency_payments p on p.company_id = a.company_id and p.id = a.payment_id
      where ${where} group by e.company_id, e.id, c.id
    ) bills`
}

export const agencyInvoiceKind: RecordKind<AgencyInvoiceInput, AgencyInvoice> = {
  entity: 'agencyInvoice',
  path: 'agency-invoices',
  table: agencyInvoices,
  input: agencyInvoiceInput,
  read: (db, companyId, ids) => readRows(db, agencyInvoices, companyId, ids),
  describe: ({ supplierId, date }) => ({ label: null, partyId: supplierId, date }),

  async save(books, { supplierId, date, amount }, stamp, before) {
    if (before)
      throw invalid(
        'settled',
        say('A commission invoice cannot be changed. Cancel it and make it again.'),
      )
    const { db, companyId } = books
    await referenced(books, parties, supplierId, 'supplierId')
    const ofSupplier = sql`e.company_id = ${companyId} and e.supplier_id = ${supplierId}`
    const later = await firstRow<{ date: Day }>(
      db,
      sql`select date from agency_invoices e where ${ofSupplier} and date > ${date} order by date desc limit 1`,
    )
    if (later)
      throw invalid(
        'billedLater',
        say('This supplier is billed up to {{day}} already.', { day: formatDay(later.date) }),
        'date',
      )

    const unbilled = sql`(${commissionByBill(ofSupplier, { to: date }, null)}) bills where unbilled <> 0`
    const { total } = await onlyRow<{ total: string }>(
      db,
      sql`select coalesce(sum(unbilled), 0) as total from ${unbilled}`,
    )
    const remarks = `Agency commission up to ${formatDay(date)}`
    const invoice = await postCommissionInvoice(
      books,
      { kind: 'sale', partyId: supplierId, date, amount, remarks },
      total,
    )
    const record = { ...stamp, supplierId, invoiceId: invoice.id, date, amount }
    await storeRow(db, agencyInvoices, record)
    await db.execute(
      sql`insert into agency_invoice_lines (company_id, agency_invoice_id, bill_id, commission)
        select company_id, ${stamp.id}::uuid, id, unbilled from ${unbilled}`,
    )
    return record
  },

  async remove(books, { id, invoiceId }, _stamp, reason) {
    await books.db.delete(agencyInvoices).where(withIds(agencyInvoices, books.companyId, [id]))
    if ((await readRecord(books, invoiceKind, invoiceId)).status === 'posted')
      await removeRecord(books, invoiceKind, invoiceId, reason)
    return null
  },

  async list({ db, companyId }, query) {
    const { date, id } = agencyInvoices
    const last = cursorOf(query, z.tuple([field.day, field.id]))
    const found = await db
      .select()
      .from(agencyInvoices)
      .where(
        and(
          eq(agencyInvoices.companyId, companyId),
          last ? sql`(${date}, ${id}) < (${last[0]}, ${last[1]})` : undefined,
        ),
      )
      .orderBy(desc(date), desc(id))
      .limit(query.limit + 1)
    return pageOf(found, query, (row) => [row.date, row.id])
  },
}

/** Cancelling the invoice, here or through the portal, leaves its commission unbilled again. */
export const agencyFollowsInvoice: Watcher<Invoice> = {
  entity: 'invoice',
  async changed(books, before, after) {
    if (before?.kind !== 'sale' || !after) return
    const record = await firstRow<{ id: string }>(
      books.db,
      sql`select id from agency_invoices where company_id = ${books.companyId} and invoice_id = ${after.id}`,
    )
    if (!record) return
    if (after.status === 'cancelled')
      await removeRecord(books, agencyInvoiceKind, record.id, after.cancelReason)
    else assertSameCommission(before, after)
  },
}
