import type { Day } from '@textile/core/dates'
import {
  invoiceInput,
  type Invoice,
  type InvoiceInput,
  type InvoiceKind,
} from '@textile/core/invoice'
import { drawUpInvoice, type DrawnInvoice } from '@textile/core/invoice-draw-up'
import { itemInput, type ItemInput } from '@textile/core/item'
import { exact, formatRupees } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import type { Company } from '@textile/core/company'
import type { Party } from '@textile/core/party'
import { and, eq } from 'drizzle-orm'
import type { Access, Books } from '../../books/books'
import { standardAccountId } from '../../books/ledger'
import { items } from '../../books/master-tables'
import { createRecord } from '../../books/records'
import { invoiceKind } from '../invoices/invoices-service'
import { itemKind } from '../items/items-service'

/** A bill of one line of commission: a broker's to us, or ours as an agency. */
export interface CommissionBill {
  kind: InvoiceKind
  partyId: string
  date: Day
  amount: string
  supplierNo?: string | null
  remarks?: string
}

const newService = (companyId: string): ItemInput =>
  itemInput.parse({
    name: 'Brokerage and commission',
    hsn: '996111',
    unit: 'pcs',
    gstRate: '18',
    isService: true,
    accountId: standardAccountId(companyId, 'brokerage'),
  })

/** The company's service item that posts to Brokerage, so that its name, SAC and GST rate can be changed. */
async function ownService({
  db,
  companyId,
}: Access): Promise<(ItemInput & { id: string }) | undefined> {
  const accountId = standardAccountId(companyId, 'brokerage')
  const [item] = await db
    .select()
    .from(items)
    .where(
      and(
        eq(items.companyId, companyId),
        eq(items.isService, true),
        eq(items.accountId, accountId),
      ),
    )
    .orderBy(items.archived, items.name)
    .limit(1)
  return item
}

const asInvoice = ({ amount, ...bill }: CommissionBill, itemId: string): InvoiceInput =>
  invoiceInput.parse({ ...bill, brokerId: null, lines: [{ itemId, qty: '1', rate: amount }] })

/** The bill as it would be posted. */
export async function draftCommissionInvoice(
  access: Access,
  company: Company,
  party: Party,
  bill: CommissionBill,
): Promise<DrawnInvoice> {
  const item = (await ownService(access)) ?? newService(company.id)
  const unsaved = company.id
  return drawUpInvoice(asInvoice(bill, unsaved), {
    company,
    party,
    itemOf: () => item,
    before: null,
    bill: null,
    newLineId: () => unsaved,
  })
}

/** Posts the bill if the lines still come to the amount that the user saw. */
export async function postCommissionInvoice(
  books: Books,
  bill: CommissionBill,
  linesComeTo: string,
): Promise<Invoice> {
  if (!exact(linesComeTo).eq(bill.amount)) {
    const phrase = say('The lines have changed, and now come to {{amount}}. Check them again.', {
      amount: formatRupees(linesComeTo),
    })
    throw invalid('linesChanged', phrase, 'amount')
  }
  if (exact(linesComeTo).lte(0)) {
    const phrase = say(
      'There is nothing to bill. Reversals wait until enough has been earned to cover them.',
    )
    throw invalid('nothingToBill', phrase, 'amount')
  }
  const item =
    (await ownService(books)) ?? (await createRecord(books, itemKind, newService(books.companyId)))
  return createRecord(books, invoiceKind, asInvoice(bill, item.id))
}

/** Its number, date and remarks may be mended, but its value is the sum of its lines of commission. */
export function assertSameCommission(before: Invoice, after: Invoice): void {
  if (
    before.partyId === after.partyId &&
    before.taxable === after.taxable &&
    before.freight === after.freight
  )
    return
  throw invalid(
    'madeFromCommission',
    say(
      'This bill was made from lines of commission. To change its party or value, cancel it and make it again.',
    ),
    before.partyId === after.partyId ? 'lines.0.rate' : 'partyId',
  )
}
