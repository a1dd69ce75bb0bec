import type { Day } from './dates'
import { isSelfInvoiced, type Invoice } from './invoice'
import { say, type Phrase } from './phrase'

/** From ₹10 crore of turnover the portal refuses an older document. */
export const IRN_DAYS = 30

/** Notifications 04/2026 and 05/2026 (Central Tax): self-invoices need an IRN, and taxed SEZ sales have new types. */
export const RULES_OF_2027: Day = '2027-01-01'

/** Why a document can have no IRN; null if it can. */
export function irnBar(invoice: Invoice): { phrase: Phrase; field?: string } | null {
  const { kind, status, company, party, lines } = invoice
  const abroad = party.registration === 'overseas'
  if (status !== 'posted' || (kind === 'purchase' && !isSelfInvoiced(invoice)))
    return { phrase: say('Only a posted sale or self-invoice, or a note on one, gets an IRN.') }
  if (!company.gstin)
    return { phrase: say("An e-invoice needs the company's GSTIN."), field: 'company.gstin' }
  if (kind === 'purchase') {
    return abroad && lines.some(({ isService }) => !isService)
      ? { phrase: say('Imported goods come on a bill of entry, and get no IRN.') }
      : null
  }
  if (party.gstin || abroad) return null
  return { phrase: say("An e-invoice needs the buyer's GSTIN on the bill."), field: 'party.gstin' }
}

/** Exempt goods alone make a bill of supply, which is never an e-invoice. */
export function needsIrn({ mustEinvoice }: { mustEinvoice: boolean }, invoice: Invoice): boolean {
  return (
    mustEinvoice &&
    !irnBar(invoice) &&
    (invoice.kind === 'sale' || invoice.date >= RULES_OF_2027) &&
    invoice.lines.some((line) => Number(line.gstRate) > 0)
  )
}
