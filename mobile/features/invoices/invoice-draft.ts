import {
  discountGivenBack,
  netRate,
  typedRate,
  type BillPosition,
} from '@textile/core/bill-position'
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
import { exact, plain, typed } from '@textile/core/money'
import { Refusal } from '@textile/core/refusal'
import { BLANK_MEASURE } from '@/components/document/measure-draft'
import { NOT_OFFERED } from '@/components/document/offered'
import type { Ordered } from '@/components/document/usual-rate'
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
  offered: NOT_OFFERED,
  ordered: null as Ordered | null,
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
  sezNotAuthorised: false,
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
  const { itemId, rate, orderLineId } = line
  const discountPct = line.discountPct.replace(NOTHING_TYPED, '')
  return {
    ...line,
    id: line.id || newId(),
    discountPct,
    // An order's terms are for the ordered item alone.
    offered: { itemId, to: null, values: orderLineId ? { rate, discountPct } : {} },
    ordered: orderLineId ? { itemId, rate, discountPct } : null,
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

/** A return starts from the rate in force and asks for the quantity; a rate difference does the reverse. */
export function noteLine(
  billed: InvoiceLine,
  position: BillPosition,
  goodsReturned: boolean,
): LineDraft {
  const { id, itemId, design, shade } = billed
  const { qty, rate } = position.lines.get(id) ?? {}
  const about = { itemId, design, shade, againstLineId: id }
  if (!goodsReturned) return lineDraft({ ...about, qty: qty && plain(qty) })
  const terms =
    rate && !rate.eq(netRate(billed))
      ? { rate: plain(typedRate(rate)) }
      : { rate: billed.rate, discountPct: billed.discountPct }
  const line = lineDraft({ ...about, ...terms, cut: billed.cut, fold: billed.fold })
  return { ...line, offered: { ...line.offered, values: { cut: line.cut, fold: line.fold } } }
}

export const isKept = ({ id }: InvoiceLine, position: BillPosition): boolean =>
  exact(position.lines.get(id)?.qty).gt(0)

export function noteDraft(bill: Invoice, position: BillPosition, reason: NoteReason): InvoiceDraft {
  const goodsReturned = reason === 'return'
  const { kind, partyId, id: againstId } = bill
  const header = {
    kind,
    partyId,
    againstId,
    goodsReturned,
    type: reason === 'higher' ? 'debitNote' : 'creditNote',
  }
  const kept = bill.lines.filter((line) => isKept(line, position))
  return {
    ...invoiceDraft(header),
    lines: kept.length === 1 ? kept.map((line) => noteLine(line, position, goodsReturned)) : [],
  }
}

/** `position` is that of a note's bill. Returned goods give back their share of its discount. */
export function toInvoiceInput(
  draft: InvoiceDraft,
  position: BillPosition | null,
): Omit<InvoiceDraft, 'shipTo'> & { shipTo: object | null } {
  const lines = withoutBlankEnd(draft, BLANK_LINE).lines.map((line) =>
    line.ordered && line.ordered.itemId !== line.itemId ? { ...line, orderLineId: '' } : line,
  )
  return {
    ...draft,
    lines,
    shipTo: Object.values(draft.shipTo).some(Boolean) ? draft.shipTo : null,
    discount:
      position && draft.goodsReturned
        ? discountGivenBack(
            position,
            lines.map((line) => ({ ...line, qty: typed(line.qty) })),
          )
        : draft.discount,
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
  position: BillPosition | null,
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
  } = toInvoiceInput(draft, position)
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
