import { yearEnd, yearStart } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { findRepeat, ledgersOf, type NumberedBill } from '../../books/repeated-bills'

function asNumbered({ partyId, supplierNo, supplierDate, date }: Invoice): NumberedBill | null {
  return supplierNo ? { partyId, number: supplierNo, date: supplierDate ?? date } : null
}

/** Credit on a bill booked twice is claimed twice. Job bills and brokerage bills come here too. */
export async function assertSupplierBill(
  { db, companyId }: Books,
  purchase: Invoice,
  before: Invoice | null,
): Promise<void> {
  const { id, partyId, type, supplierDate, date } = purchase
  if (supplierDate && supplierDate > date) {
    throw invalid(
      'billedLater',
      say("The supplier's date cannot be after the day the bill is booked."),
      'supplierDate',
    )
  }
  const bill = asNumbered(purchase)
  if (!bill) {
    if (type !== 'invoice' || !purchase.party.gstin) return
    throw invalid('supplierNoNeeded', say("Enter the number on the supplier's bill."), 'supplierNo')
  }
  const [from, to] = [yearStart(bill.date), yearEnd(bill.date)]
  const twin = await findRepeat<{ number: string; bookedAs: string | null; name: string }>(db, {
    bill,
    before:
      before?.status === 'posted' && before.party.gstin === purchase.party.gstin
        ? asNumbered(before)
        : null,
    // No bill is booked before its own date, so `date >= from` loses none and lets the index serve.
    others: sql`select supplier_no as number, number as "bookedAs", party->>'name' as name from invoices
      where company_id = ${companyId} and party_id = any(array${ledgersOf(companyId, partyId)}) and date >= ${from}
      and id <> ${id} and kind = 'purchase' and type = ${type} and status = 'posted'
      and coalesce(supplier_date, date) between ${from} and ${to}
      union all select b.number, null, p.name from opening_bills b join parties p on p.company_id = b.company_id and p.id = b.party_id
      where ${type === 'invoice'} and b.company_id = ${companyId} and b.party_id = any(array${ledgersOf(companyId, partyId)})
      and b.date between ${from} and ${to} and (p.type = 'customer') = (b.amount < 0)`,
  })
  if (twin)
    throw invalid(
      'repeatedBill',
      say('Bill {{number}} of {{name}} is booked already, as {{bookedAs}}.', {
        ...twin,
        bookedAs: twin.bookedAs ?? say('Opening bill'),
      }),
      'supplierNo',
    )
}
