import type { z } from 'zod'
import type { Day } from './dates'
import type { Stored } from './fields'
import type { Invoice, PortalFacts, Taxes, transportInput } from './invoice'
import { assessable } from './invoice-tax'
import type { Unit } from './item'
import type { Letterhead } from './party'
import { label } from './phrase'
import { OVERSEAS } from './states'

/** Why goods move, with the portal's codes for it. `I` moves them from the party to us. */
export const MOVEMENTS = {
  sale: { name: label('Supply'), supply: 'O', sub: 1, doc: 'INV' },
  export: { name: label('Export'), supply: 'O', sub: 3, doc: 'INV' },
  purchase: { name: label('Supply'), supply: 'I', sub: 1, doc: 'INV' },
  saleReturn: { name: label('Sales return'), supply: 'I', sub: 7, doc: 'CHL' },
  purchaseReturn: { name: label('Purchase return'), supply: 'O', sub: 8, doc: 'CHL' },
  toJobWork: { name: label('Job work'), supply: 'O', sub: 4, doc: 'CHL' },
  fromJobWork: { name: label('Job work return'), supply: 'I', sub: 6, doc: 'CHL' },
  /** We are the process house, and send a customer's goods back. */
  backToPrincipal: { name: label('Job work return'), supply: 'O', sub: 8, doc: 'CHL' },
} as const

export type Movement = keyof typeof MOVEMENTS
export type Place = Omit<Letterhead, 'phone'>
export type Transport = z.output<typeof transportInput>
export type EwayFacts = Omit<PortalFacts, 'irn' | 'ackNo' | 'ackDate' | 'signedQr' | 'irnCancelled'>

/** A document that goods travel on. Its table has a column for each of these. */
export type Carried = Stored & Transport & EwayFacts & { partyId: string; irn?: string | null }

export interface ConsignmentLine extends Taxes {
  name: string
  hsn: string
  qty: string
  unit: Unit
  isService: boolean
  /** The goods' own rate, also on a challan that charges none: only exempt goods have 0. */
  gstRate: string
  value: string
}

/** Goods on the move, whatever document they travel on. */
export interface Consignment {
  movement: Movement
  number: string
  date: Day
  company: Place
  party: Place
  /** Where the goods really start and end, if not at those two. */
  dispatchFrom?: Place | null
  shipTo?: Place | null
  /** The state that the party is billed in, if not its own. */
  billedState?: string
  lines: ConsignmentLine[]
  total: string
}

/** Who consigns to whom, and where the lorry starts and ends. */
export function routeOf(consignment: Consignment): Record<'from' | 'to' | 'start' | 'end', Place> {
  const { movement, company, party, dispatchFrom, shipTo } = consignment
  const [from, to] = MOVEMENTS[movement].supply === 'O' ? [company, party] : [party, company]
  return { from, to, start: dispatchFrom ?? from, end: shipTo ?? to }
}

function movementOf({ kind, type, goodsReturned, party }: Invoice): Movement | null {
  if (type !== 'invoice') {
    if (!goodsReturned) return null
    return kind === 'sale' ? 'saleReturn' : 'purchaseReturn'
  }
  if (kind === 'purchase') return 'purchase'
  return party.registration === 'overseas' ? 'export' : 'sale'
}

/** Null when no goods move on the document. */
export function invoiceConsignment(invoice: Invoice): Consignment | null {
  const { number, date, company, party, total, lines } = invoice
  const movement = movementOf(invoice)
  if (!movement || !number || invoice.status !== 'posted') return null
  if (lines.every((line) => line.isService)) return null
  const bought = movement === 'purchase'
  // The e-way portal takes the tax split from the billing states, and counts an SEZ as abroad.
  const usualState = invoice.kind === 'sale' ? invoice.placeOfSupply : party.stateCode
  return {
    movement,
    number: (bought && invoice.supplierNo) || number,
    date: (bought && invoice.supplierDate) || date,
    company,
    party,
    shipTo: invoice.type === 'invoice' ? invoice.shipTo : null,
    billedState: party.registration === 'sez' ? OVERSEAS : usualState,
    total,
    lines: lines.map((line) => {
      const { itemName: name, hsn, qty, unit, isService, gstRate, cgst, sgst, igst } = line
      return { name, hsn, qty, unit, isService, gstRate, cgst, sgst, igst, value: assessable(line) }
    }),
  }
}
