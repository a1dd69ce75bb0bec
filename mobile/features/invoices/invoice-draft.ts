import { isDay, today } from '@textile/core/dates'
import {
  invoiceInput,
  type Invoice,
  type InvoiceKind,
  type InvoiceLine,
  type InvoiceLineInput,
} from '@textile/core/invoice'
import {
  drawUpInvoice,
  type DrawnInvoice,
  type InvoiceContext,
} from '@textile/core/invoice-draw-up'
import { lineValue } from '@textile/core/invoice-tax'
import { exact, least, sum, toAmount, typed } from '@textile/core/money'
import { Refusal } from '@textile/core/refusal'
import { BLANK_MEASURE } from '@/components/document/measure-fields'
import { draftOf, withoutBlankEnd } from '@/lib/form'
import { newId } from '@/lib/new-id'

const BLANK_LINE = {
  id: '',
  itemId: '',
  qty: '',
  rate: '',
  discountPct: '',
  orderLineId: '',
  againstLineId: '',
  ...BLANK_MEASURE,
}
export type LineDraft = typeof BLANK_LINE

export const BLANK_TRANSPORT = {
  vehicleNo: '',
  distanceKm: '',
  transporter: '',
  transporterId: '',
  lrNo: '',
  lrDate: '',
  bales: '',
  station: '',
}
const BLANK_SHIP_TO = { name: '', gstin: '', address: '', city: '', pin: '', stateCode: '' }

const BLANK = {
  kind: 'sale',
  type: 'invoice',
  date: '',
  partyId: '',
  brokerId: '',
  commissionPct: '',
  orderId: '',
  againstId: '',
  goodsReturned: false,
  creditDays: '',
  supplierNo: '',
  supplierDate: '',
  acceptedOn: '',
  disputed: false,
  placeOfSupply: '',
  withoutPayment: false,
  reverseCharge: false,
  noCredit: false,
  printedCgst: '',
  printedSgst: '',
  printedIgst: '',
  discount: '',
  freight: '',
  haste: '',
  remarks: '',
  refreshParty: false,
  ...BLANK_TRANSPORT,
  shipTo: BLANK_SHIP_TO,
  lines: [] as LineDraft[],
}
export type InvoiceDraft = typeof BLANK

const NOTHING_TYPED = /^0\.0+$/

export function lineDraft(values: object = {}): LineDraft {
  const line = draftOf(BLANK_LINE, values)
  return {
    ...line,
    id: line.id || newId(),
    discountPct: line.discountPct.replace(NOTHING_TYPED, ''),
  }
}

export function invoiceDraft(values: {
  kind: InvoiceKind
  shipTo?: unknown
  lines?: unknown
}): InvoiceDraft {
  const draft = draftOf(BLANK, { date: today(), ...values })
  const lines =
    Array.isArray(values.lines) && values.lines.length ? (values.lines as object[]) : [{}]
  return {
    ...draft,
    discount: draft.discount.replace(NOTHING_TYPED, ''),
    freight: draft.freight.replace(NOTHING_TYPED, ''),
    shipTo: draftOf(BLANK_SHIP_TO, draft.shipTo),
    lines: lines.map(lineDraft),
  }
}

export const NOTE_REASONS = ['return', 'lower', 'higher'] as const
export type NoteReason = (typeof NOTE_REASONS)[number]

/** A return keeps the bill's rate and asks for the quantity; a rate difference does the reverse. */
export function noteLine(
  { id, itemId, qty, rate, discountPct, cut, fold, design, shade }: InvoiceLine,
  goodsReturned: boolean,
): LineDraft {
  return lineDraft({
    itemId,
    design,
    shade,
    againstLineId: id,
    ...(goodsReturned ? { rate, discountPct, cut, fold } : { qty }),
  })
}

export function noteDraft(bill: Invoice, reason: NoteReason): InvoiceDraft {
  const goodsReturned = reason === 'return'
  const { kind, partyId, id: againstId } = bill
  const header = {
    kind,
    partyId,
    againstId,
    goodsReturned,
    type: reason === 'higher' ? 'debitNote' : 'creditNote',
  }
  return {
    ...invoiceDraft(header),
    lines: bill.lines.length === 1 ? bill.lines.map((line) => noteLine(line, goodsReturned)) : [],
  }
}

/** Returned goods give back their share of the bill's discount too. */
function returnedDiscount(lines: LineDraft[], bill: Invoice): string {
  const shares = lines.map(({ againstLineId, qty }) => {
    const billed = bill.lines.find(({ id }) => id === againstLineId)
    return (
      billed &&
      exact(lineValue(billed))
        .minus(billed.taxable)
        .times(least(typed(qty), billed.qty))
        .div(billed.qty)
    )
  })
  return toAmount(sum(shares))
}

export function toInvoiceInput(
  draft: InvoiceDraft,
  bill: Invoice | null,
): Omit<InvoiceDraft, 'shipTo'> & { shipTo: object | null } {
  return {
    ...withoutBlankEnd(draft, BLANK_LINE),
    shipTo: Object.values(draft.shipTo).some(Boolean) ? draft.shipTo : null,
    discount: bill && draft.goodsReturned ? returnedDiscount(draft.lines, bill) : draft.discount,
  }
}

export const typedValue = ({
  qty,
  rate,
  discountPct,
}: Pick<LineDraft, 'qty' | 'rate' | 'discountPct'>): string =>
  lineValue({ qty: typed(qty), rate: typed(rate), discountPct: typed(discountPct) })

/** Undefined for a line that is not filled in yet, and null for a wrong one. */
type LineReader = (line: LineDraft) => InvoiceLineInput | null | undefined

/** Checks a line again only when its figures change, so a key costs the same on a long bill. */
export function lineReader(): LineReader {
  const known = new Map<string, ReturnType<LineReader>>()
  return ({ id, itemId, againstLineId, qty, rate, discountPct }) => {
    const figures = { id, itemId, againstLineId, qty, rate, discountPct }
    const key = Object.values(figures).join('\n')
    if (!known.has(key) && itemId && rate && exact(typed(qty)).gt(0))
      known.set(key, invoiceInput.shape.lines.element.safeParse(figures).data ?? null)
    return known.get(key)
  }
}

const headerInput = invoiceInput.omit({ lines: true })

/** The totals of what is typed so far, by the server's own calculation. Null while they cannot be worked out. */
export function liveInvoice(
  draft: InvoiceDraft,
  context: InvoiceContext,
  read: LineReader,
): DrawnInvoice | null {
  const {
    kind,
    type,
    partyId,
    placeOfSupply,
    withoutPayment,
    reverseCharge,
    refreshParty,
    date,
    discount,
    freight,
    printedCgst,
    printedSgst,
    printedIgst,
  } = toInvoiceInput(draft, context.bill)
  const lines = draft.lines.map(read).filter((line) => line !== undefined)
  if (!lines.length || !lines.every((line) => line !== null)) return null
  const { data: header } = headerInput.safeParse({
    ...{
      kind,
      type,
      partyId,
      placeOfSupply,
      withoutPayment,
      reverseCharge,
      refreshParty,
      discount,
      freight,
      printedCgst,
      printedSgst,
      printedIgst,
    },
    date: isDay(date) ? date : today(),
  })
  try {
    return header ? drawUpInvoice({ ...header, lines }, context) : null
  } catch (error) {
    if (error instanceof Refusal) return null
    throw error
  }
}
