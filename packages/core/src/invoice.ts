import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import type { Unit } from './item'
import type { Series } from './numbering'
import type { Letterhead, Registration } from './party'
import { label } from './phrase'

export const INVOICE_KINDS = ['sale', 'purchase'] as const
export type InvoiceKind = (typeof INVOICE_KINDS)[number]

/** A credit note lowers what the buyer owes, whichever side we are on. */
export const INVOICE_TYPES = ['invoice', 'creditNote', 'debitNote'] as const
export type InvoiceType = (typeof INVOICE_TYPES)[number]

export type InvoiceStatus = 'draft' | 'posted' | 'cancelled'

export const MAX_LINES = 1000
export const MAX_TAKAS = 2000

/** How the trade measures a line. `qty` is what is billed; these explain it on the packing list. */
export const tradeFields = {
  pieces: field.optional(field.count(9_999_999)),
  cut: field.optional(field.positiveQty),
  /** Real centimetres in a folded metre: 98 bills 98%. */
  fold: field.optional(field.positiveQty),
  takas: field.orElse(z.array(field.positiveQty).max(MAX_TAKAS), []),
  design: field.optional(field.text(50)),
  shade: field.optional(field.text(50)),
}

const lineInput = z.object({
  id: field.optional(field.id),
  itemId: field.id,
  qty: field.positiveQty,
  rate: field.rate,
  discountPct: field.orElse(field.percent, '0.000'),
  orderLineId: field.optional(field.id),
  /** On a note: the bill's line that it corrects. Else the bill's first line of that item. */
  againstLineId: field.optional(field.id),
  ...tradeFields,
})

export const shipToInput = z
  .object({
    name: field.name,
    gstin: field.optional(field.gstin),
    address: field.text(200),
    city: field.text(50),
    pin: field.pin,
    stateCode: field.stateCode,
  })
  .refine(...field.gstinFitsState)

/** What may still change once the government holds the bill. */
export const transportInput = z.object({
  vehicleNo: field.optional(field.vehicleNo),
  distanceKm: field.optional(field.count(4000)),
  transporter: field.optional(field.text(100)),
  transporterId: field.optional(
    field.matching(/^\d{2}[A-Z0-9]{13}$/, label('A transporter ID has 15 characters.')),
  ),
  lrNo: field.optional(field.text(15)),
  lrDate: field.optional(field.day),
  bales: field.optional(field.count(99_999)),
  station: field.optional(field.text(50)),
})

export const invoiceInput = z.object({
  kind: z.enum(INVOICE_KINDS),
  type: field.orElse(z.enum(INVOICE_TYPES), 'invoice'),
  status: field.orElse(z.enum(['draft', 'posted']), 'posted'),
  date: field.day,
  partyId: field.id,
  /** Left out: the party's broker. Null or blank: none. */
  brokerId: z.union([z.undefined(), field.optional(field.id)]).optional(),
  orderId: field.optional(field.id),
  againstId: field.optional(field.id),
  goodsReturned: field.flag,
  /** Else the party's. */
  creditDays: field.optional(field.count(999)),
  supplierNo: field.optional(field.text(30)),
  supplierDate: field.optional(field.day),
  acceptedOn: field.optional(field.day),
  disputed: field.flag,
  /** This bill's own rate of commission. Blank inherits; only 0 means none. */
  commissionPct: field.optional(field.percent),
  placeOfSupply: field.optional(field.stateCode),
  withoutPayment: field.flag,
  /** A sale to an SEZ that is not for its authorised operations, and so always bears tax. */
  sezNotAuthorised: field.flag,
  reverseCharge: field.flag,
  /** A purchase whose tax cannot be claimed: the tax becomes part of its cost. */
  noCredit: field.flag,
  /** A purchase's taxes as its supplier printed them. */
  printedCgst: field.optional(field.amount),
  printedSgst: field.optional(field.amount),
  printedIgst: field.optional(field.amount),
  discount: field.orElse(field.amount, '0.00'),
  freight: field.orElse(field.amount, '0.00'),
  shipTo: field.optional(shipToInput),
  haste: field.optional(field.text(100)),
  remarks: field.optional(field.text(500)),
  ...transportInput.shape,
  /** An edit keeps the bill's copy of its party unless this asks for today's details. */
  refreshParty: field.flag,
  lines: z.array(lineInput).min(1).max(MAX_LINES),
})

export type InvoiceInput = z.output<typeof invoiceInput>
export type InvoiceLineInput = z.output<typeof lineInput>

export interface Taxes {
  cgst: string
  sgst: string
  igst: string
}

export interface LineFigures extends Taxes {
  gstRate: string
  /** After the line's discount and its share of the bill's. */
  taxable: string
  /** Its share of the freight, which is taxed with it. */
  freight: string
}

export interface InvoiceFigures extends Taxes {
  taxable: string
  roundOff: string
  total: string
}

/** The item as the bill printed it. */
export interface ItemCopy {
  itemName: string
  hsn: string
  unit: Unit
  isService: boolean
  priceBand: boolean
  accountId: string | null
}

export interface InvoiceLine extends InvoiceLineInput, LineFigures, ItemCopy {
  id: string
}

export interface PortalFacts {
  irn: string | null
  ackNo: string | null
  ackDate: string | null
  signedQr: string | null
  /** The portal has cancelled its IRN, so the document is void even while the books hold it. */
  irnCancelled: boolean
  /** Sent to the portal or downloaded for upload, with no answer yet. */
  outcomeUnknown: boolean
  ewbNo: string | null
  ewbDate: string | null
  /** Null while an e-way bill has only Part A. */
  ewbValidUntil: string | null
  /** The numbers came from the stand-in, and print as "test, not valid". */
  portalTest: boolean
}

export interface Invoice
  extends
    Omit<InvoiceInput, 'status' | 'lines' | 'refreshParty'>,
    InvoiceFigures,
    PortalFacts,
    field.Stored {
  status: InvoiceStatus
  number: string | null
  brokerId: string | null
  creditDays: number
  dueDate: Day
  placeOfSupply: string
  party: Letterhead & { registration: Registration; country?: string }
  company: Letterhead
  /** A note's bill as the other party knows it: for a purchase, by the supplier's number and date. */
  against: { number: string; date: Day } | null
  cancelReason: string | null
  enteredAt: string
  /** On a credit note: the part that is still on account. */
  balanceDue: string
  lines: InvoiceLine[]
}

export type InvoiceSummary = Pick<
  Invoice,
  | 'id'
  | 'kind'
  | 'type'
  | 'status'
  | 'number'
  | 'supplierNo'
  | 'date'
  | 'dueDate'
  | 'partyId'
  | 'total'
  | 'balanceDue'
  | 'irn'
  | 'irnCancelled'
  | 'ewbNo'
  | 'outcomeUnknown'
> & { partyName: string }

const SERIES_OF: Record<InvoiceKind, Record<InvoiceType, Series>> = {
  sale: { invoice: 'saleInvoice', creditNote: 'saleCreditNote', debitNote: 'saleDebitNote' },
  purchase: {
    invoice: 'purchaseInvoice',
    creditNote: 'purchaseCreditNote',
    debitNote: 'purchaseDebitNote',
  },
}

type Purchase = Pick<Invoice, 'kind' | 'reverseCharge' | 'party'>

/** Under reverse charge we invoice ourselves for an unregistered supplier: CGST section 31(3)(f). Its notes are ours too. */
export const isSelfInvoiced = ({ kind, reverseCharge, party }: Purchase): boolean =>
  kind === 'purchase' && reverseCharge && !party.gstin

export const isSelfInvoice = (invoice: Purchase & Pick<Invoice, 'type'>): boolean =>
  invoice.type === 'invoice' && isSelfInvoiced(invoice)

export const seriesOf = ({ kind, type }: Pick<Invoice, 'kind' | 'type'>): Series =>
  SERIES_OF[kind][type]

export function invoiceTitle({ kind, type }: Pick<Invoice, 'kind' | 'type'>): string {
  if (kind === 'sale') {
    return {
      invoice: label('Sale invoice'),
      creditNote: label('Credit note'),
      debitNote: label('Debit note'),
    }[type]
  }
  return {
    invoice: label('Purchase bill'),
    creditNote: label('Purchase return or reduction'),
    debitNote: label('Extra charge on purchase'),
  }[type]
}

export function hasLiveEwayBill(
  bill: Pick<PortalFacts, 'ewbNo' | 'ewbValidUntil'>,
  now: Date,
): boolean {
  return bill.ewbNo !== null && (bill.ewbValidUntil === null || new Date(bill.ewbValidUntil) > now)
}

/** While the government holds a bill, only its transport details can change. */
export function isHeldByPortal(bill: PortalFacts, now: Date): boolean {
  return bill.irn !== null || hasLiveEwayBill(bill, now)
}

/** What a form offers when an item is picked. */
export interface LineHint {
  last: { rate: string; discountPct: string; date: Day } | null
  measure: {
    cut: string | null
    fold: string | null
    byTaka: boolean
    usesTradeFields: boolean
  } | null
}
