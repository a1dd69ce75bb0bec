import { invoiceConsignment, type Place } from '@textile/core/consignment'
import type { Invoice } from '@textile/core/invoice'
import { needsIrn } from '@textile/core/irn-rules'
import { letterheadOf } from '@textile/core/party'
import { and, eq } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { parties } from '../../books/master-tables'
import { referenced } from '../../books/record-store'
import { invoiceKind } from '../invoices/invoices-service'
import { jobReceipts } from '../job-work/job-work-tables'
import { assertGstinChosen } from './gstin-change'
import { refreshInvoice, whyNotMended } from './invoice-refresh'
import type { Consignor } from './papers'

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
  async refresh(books, invoice) {
    await assertGstinChosen(books, invoice)
    await refreshInvoice(books, invoice)
  },
  whyNotMended,
  awaitsIrn: ({ company }, invoice) =>
    invoice.kind === 'sale' && !invoice.irn && needsIrn(company, invoice),
}
