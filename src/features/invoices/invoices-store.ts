import * as field from '@textile/core/fields'
import {
  INVOICE_KINDS,
  type Invoice,
  type InvoiceLine,
  type InvoiceSummary,
} from '@textile/core/invoice'
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { namedLike } from '../../books/document-search'
import { cursorOf, pageOf, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { anyOf, containing, insertion, together, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { INVOICE_WORDS, invoiceLines, invoices } from './invoices-tables'

const balanceDue = sql<string>`coalesce((select balance from dues
  where dues.company_id = invoices.company_id and dues.id = invoices.id), 0.00)`

const irnCancelled = sql<boolean>`coalesce((select irn_cancelled from portal_states
  where portal_states.company_id = invoices.company_id and document_id = invoices.id), false)`

const against = sql<
  Invoice['against']
>`(select json_build_object('number', coalesce(bill.supplier_no, bill.number), 'date', coalesce(bill.supplier_date, bill.date))
  from invoices bill where bill.company_id = invoices.company_id and bill.id = invoices.against_id)`

export async function readInvoices(db: Db, companyId: string, ids: string[]): Promise<Invoice[]> {
  const headers = await db
    .select({ ...getTableColumns(invoices), balanceDue, against, irnCancelled })
    .from(invoices)
    .where(withIds(invoices, companyId, ids))
  const lines = await db
    .select()
    .from(invoiceLines)
    .where(
      and(eq(invoiceLines.companyId, companyId), sql`${invoiceLines.invoiceId} = ${anyOf(ids)}`),
    )
    .orderBy(invoiceLines.position)
  const linesOf = new Map<string, InvoiceLine[]>(headers.map(({ id }) => [id, []]))
  for (const { companyId: _company, position: _position, invoiceId, ...line } of lines)
    linesOf.get(invoiceId)?.push(line)
  return headers.map((header) => ({ ...header, lines: linesOf.get(header.id) ?? [] }))
}

/** Changes columns of the header alone, such as transport details or what the portal answered. */
export async function patchInvoice(
  db: Db,
  before: Invoice,
  change: Partial<Invoice> & field.Stored,
): Promise<Invoice> {
  await db
    .update(invoices)
    .set(change)
    .where(withIds(invoices, before.companyId, [before.id]))
  return { ...before, ...change }
}

export async function storeInvoice(db: Db, invoice: Invoice): Promise<void> {
  const { lines, ...header } = invoice
  const { companyId, id: invoiceId } = header
  const lineRows = insertion(
    invoiceLines,
    lines.map((line, position) => ({ ...line, companyId, invoiceId, position })),
  )
  if (invoice.version === 1) return together(db, insertion(invoices, [header]), lineRows)
  await db
    .delete(invoiceLines)
    .where(and(eq(invoiceLines.companyId, companyId), eq(invoiceLines.invoiceId, invoiceId)))
  await patchInvoice(db, invoice, header)
  await together(db, lineRows)
}

const listFilters = z.object({
  kind: field.optional(z.enum(INVOICE_KINDS)),
  show: field.optional(z.enum(['unpaid', 'drafts', 'notes', 'cancelled'])),
  partyId: field.optional(field.id),
  againstId: field.optional(field.id),
  orderId: field.optional(field.id),
})

const SHOWN: Record<string, SQL> = {
  unpaid: sql`exists (select from dues where dues.company_id = invoices.company_id and dues.id = invoices.id
    and dues.balance <> 0 and dues.kind = 'bill')`,
  drafts: sql`invoices.status = 'draft'`,
  notes: sql`invoices.against_id is not null`,
  cancelled: sql`invoices.status = 'cancelled'`,
}

/** Newest first. */
export async function listInvoices(
  { db, companyId, membership }: Access,
  query: ListQuery,
): Promise<field.Page<InvoiceSummary>> {
  const { kind, show, partyId, againstId, orderId } = parsed(listFilters, query)
  const after = cursorOf(query, z.tuple([field.day, field.moment, field.id]))
  const {
    id,
    type,
    status,
    number,
    supplierNo,
    date,
    dueDate,
    total,
    irn,
    ewbNo,
    outcomeUnknown,
    enteredAt,
  } = invoices

  const filters = [
    eq(invoices.companyId, companyId),
    kind && eq(invoices.kind, kind),
    show && SHOWN[show],
    partyId && eq(invoices.partyId, partyId),
    againstId && eq(invoices.againstId, againstId),
    orderId && eq(invoices.orderId, orderId),
    membership.brokerPartyId && eq(invoices.brokerId, membership.brokerPartyId),
    query.q &&
      sql`(${INVOICE_WORDS} ilike ${containing(query.q)}
        or ${await namedLike(db, companyId, 'parties', invoices.partyId, query.q)})`,
    after && sql`(${date}, ${enteredAt}, ${id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
  ]
  const found = await db
    .select({
      ...{
        id,
        type,
        status,
        number,
        supplierNo,
        date,
        dueDate,
        total,
        irn,
        ewbNo,
        outcomeUnknown,
        enteredAt,
        balanceDue,
        irnCancelled,
      },
      kind: invoices.kind,
      partyId: invoices.partyId,
      partyName: sql<string>`invoices.party ->> 'name'`,
    })
    .from(invoices)
    .where(and(...filters.map((filter) => filter || undefined)))
    .orderBy(desc(date), desc(enteredAt), desc(id))
    .limit(query.limit + 1)
  return pageOf(found, query, (row) => [row.date, row.enteredAt, row.id])
}
