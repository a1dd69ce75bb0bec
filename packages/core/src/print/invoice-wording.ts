import { isSelfInvoice, type Invoice } from '../invoice'
import { carriesTax } from '../invoice-tax'
import { exact } from '../money'
import { stateTaxName } from '../states'

export function printedTitle(invoice: Invoice): string {
  const { kind, type, company, party, lines } = invoice
  if (kind === 'purchase') {
    if (isSelfInvoice(invoice)) return 'Self invoice'
    // The supplier's credit note is, in our hands, a debit to their account.
    return { invoice: 'Purchase bill', creditNote: 'Debit note', debitNote: 'Credit note' }[type]
  }
  if (type !== 'invoice') return type === 'creditNote' ? 'Credit note' : 'Debit note'
  if (!company.gstin) return 'Invoice'
  if (party.registration === 'overseas') return 'Export invoice'
  return lines.every(({ gstRate }) => exact(gstRate).isZero()) ? 'Bill of supply' : 'Tax invoice'
}

export function noteReason({ kind, type, goodsReturned }: Invoice): string | null {
  if (type === 'invoice') return null
  if (goodsReturned) return kind === 'sale' ? 'Sales return' : 'Purchase return'
  return type === 'creditNote' ? 'Reduction in value' : 'Increase in value'
}

/** The words that the proviso to rule 46 prescribes for a zero-rated supply. */
export function endorsement(invoice: Invoice): string | null {
  if (invoice.kind !== 'sale' || !invoice.company.gstin || invoice.sezNotAuthorised) return null
  const { registration } = invoice.party
  if (registration !== 'sez' && registration !== 'overseas') return null
  const supply =
    registration === 'sez'
      ? 'SUPPLY TO SEZ UNIT OR SEZ DEVELOPER FOR AUTHORISED OPERATIONS'
      : 'EXPORT'
  const payment = carriesTax(invoice)
    ? 'ON PAYMENT OF INTEGRATED TAX'
    : 'UNDER BOND OR LETTER OF UNDERTAKING WITHOUT PAYMENT OF INTEGRATED TAX'
  return `SUPPLY MEANT FOR ${supply} ${payment}`
}

export function taxNames({ placeOfSupply }: Invoice): Record<'cgst' | 'sgst' | 'igst', string> {
  return { cgst: 'CGST', sgst: stateTaxName(placeOfSupply), igst: 'IGST' }
}

export interface Caution {
  stamp: string
  sentence: string
}

/** What keeps this paper from being a valid document, gravest first. */
export function cautions(invoice: Invoice): Caution[] {
  const { status, number, cancelReason, portalTest, irn, ewbNo } = invoice
  const found: Caution[] = []
  if (status === 'cancelled') {
    found.push({
      stamp: 'Cancelled',
      sentence: `Cancelled${cancelReason ? `: ${cancelReason}` : ''}`,
    })
  } else if (invoice.irnCancelled) {
    found.push({
      stamp: 'IRN cancelled',
      sentence: 'Its IRN is cancelled on the portal. This is not a valid tax document.',
    })
  } else if (status === 'draft') {
    found.push({ stamp: 'Draft', sentence: 'Draft. This is not a tax document.' })
  } else if (!number) {
    found.push({ stamp: 'Draft', sentence: 'Number pending. This is not a tax document yet.' })
  }
  if (portalTest && (irn || ewbNo)) {
    found.push({
      stamp: 'Test, not valid',
      sentence: 'Test, not valid: the portal numbers on this page are not from the government.',
    })
  }
  return found
}
