import { isDeepStrictEqual } from 'node:util'
import { invoiceConsignment, type Place } from '@textile/core/consignment'
import { isHeldByPortal, type Invoice } from '@textile/core/invoice'
import { letterheadOf, type Letterhead } from '@textile/core/party'
import { needsIrn } from '@textile/core/portal'
import { and, eq } from 'drizzle-orm'
import type { Access, Books } from '../../books/books'
import { items, parties } from '../../books/master-tables'
import { readRows, referenced } from '../../books/record-store'
import { amendRecord } from '../../books/records'
import { invoiceKind } from '../invoices/invoices-service'
import { storeInvoice } from '../invoices/invoices-store'
import { jobReceipts } from '../job-work/job-work-tables'
import type { Consignor } from './papers'

/** A firm that has moved to another state or GSTIN is not the one that was billed. */
function readdressed<Copy extends Letterhead>(copy: Copy, now: Letterhead): Copy {
  const { gstin, stateCode, name, address, city, pin } = now
  return gstin === copy.gstin && stateCode === copy.stateCode
    ? { ...copy, name, address, city, pin }
    : copy
}

/** Mending a party's PIN or an item's HSN code mends the bill. Its tax never changes here. */
export async function refreshInvoice(books: Books, invoice: Invoice): Promise<void> {
  if (invoice.status !== 'posted' || isHeldByPortal(invoice, books.now)) return
  const { db, companyId, company } = books
  // HSN codes are in the returns, which a locked period has filed.
  const locked = company.lockedUntil && invoice.date <= company.lockedUntil
  const used = await readRows(
    db,
    items,
    companyId,
    locked ? [] : invoice.lines.map((line) => line.itemId),
  )
  const hsns = new Map(used.map(({ id, hsn }) => [id, hsn]))
  const fresh = {
    ...invoice,
    company: readdressed(invoice.company, company),
    party: readdressed(invoice.party, await referenced(books, parties, invoice.partyId, 'partyId')),
    lines: invoice.lines.map((line) => ({ ...line, hsn: hsns.get(line.itemId) ?? line.hsn })),
  }
  if (isDeepStrictEqual(fresh, invoice)) return
  await amendRecord(books, invoiceKind, invoice.id, {
    action: 'refresh',
    despiteLock: true,
    async apply(_before, stamp) {
      await storeInvoice(db, { ...fresh, ...stamp })
      return { ...fresh, ...stamp }
    },
  })
}

/** The process house, for goods that are sold straight from it. */
export async function dispatchPlace(access: Access, { id }: Invoice): Promise<Place | null> {
  const { db, companyId } = access
  const [receipt] = await db
    .select({ partyId: jobReceipts.partyId })
    .from(jobReceipts)
    .where(
      and(
        eq(jobReceipts.companyId, companyId),
        eq(jobReceipts.saleId, id),
        eq(jobReceipts.status, 'posted'),
      ),
    )
  return receipt
    ? letterheadOf(await referenced(access, parties, receipt.partyId, 'partyId'))
    : null
}

export const invoiceConsignor: Consignor<Invoice> = {
  kind: invoiceKind,
  async consignment(access, invoice) {
    const consignment = invoiceConsignment(invoice)
    return consignment && { ...consignment, dispatchFrom: await dispatchPlace(access, invoice) }
  },
  refresh: refreshInvoice,
  awaitsIrn: ({ company }, invoice) => !invoice.irn && needsIrn(company, invoice),
}
