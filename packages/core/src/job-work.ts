import { z } from 'zod'
import type { EwayFacts } from './consignment'
import type { Day } from './dates'
import * as field from './fields'
import { MAX_LINES, MAX_TAKAS, tradeFields, transportInput } from './invoice'
import type { Unit } from './item'
import type { Letterhead } from './party'
import { label } from './phrase'

export const CHARGE_BASES = ['output', 'input', 'pieces', 'weight'] as const
export type ChargeBasis = (typeof CHARGE_BASES)[number]

export const CHARGE_BASIS_NAMES: Record<ChargeBasis, string> = {
  output: label('Finished quantity'),
  input: label('Grey quantity'),
  pieces: label('Pieces'),
  weight: label('Weight in kg'),
}

export const GRADES = ['fresh', 'seconds', 'fents'] as const
export type Grade = (typeof GRADES)[number]

export const GRADE_NAMES: Record<Grade, string> = {
  fresh: label('Fresh'),
  seconds: label('Seconds'),
  fents: label('Fents'),
}

export const STAGES = ['waiting', 'inProcess', 'ready'] as const
export type Stage = (typeof STAGES)[number]

export const STAGE_NAMES: Record<Stage, string> = {
  waiting: label('Not started'),
  inProcess: label('In process'),
  ready: label('Ready'),
}

/** Remembered for each mill, quality and process. */
const termsInput = z.object({
  jobRate: field.rate,
  chargeOn: z.enum(CHARGE_BASES),
  allowedShrinkagePct: field.optional(field.percent),
  /** For yarn that comes back as cloth: what 100 of the output use, before waste. */
  consumptionPer100: field.optional(field.positiveQty),
  wastePct: field.optional(field.percent),
})
export type JobTerms = z.output<typeof termsInput>

const millLotNo = field.optional(field.text(30))

const lotInput = z
  .object({
    id: field.optional(field.id),
    itemId: field.id,
    qty: field.positiveQty,
    ...tradeFields,
    ...termsInput.shape,
    /** The value a unit on the challan; else the lot's cost. On an opening lot it is the cost. */
    rate: field.optional(field.rate),
    millLotNo,
    /** A customer's goods: what their challan says, where `qty` is what was measured. */
    declaredQty: field.optional(field.positiveQty),
    /** Moved unprocessed from this lot at another mill. */
    fromLotId: field.optional(field.id),
    /** The fresh goods of this receipt line, sent straight on from its mill. */
    fromReceiptLineId: field.optional(field.id),
    /** Goes back to be done again. */
    reprocessOfLotId: field.optional(field.id),
  })
  .refine(
    (lot) =>
      [lot.fromLotId, lot.fromReceiptLineId, lot.reprocessOfLotId].filter(Boolean).length < 2,
    { error: label('A lot comes from one place only.'), path: ['fromLotId'] },
  )

const challanFields = {
  partyId: field.id,
  date: field.day,
  /** The other party's own number for the movement. */
  challanNo: field.optional(field.text(16)),
  remarks: field.optional(field.text(500)),
  ...transportInput.shape,
}

export const jobIssueInput = z.object({
  ...challanFields,
  process: field.text(50),
  /** False at a process house, for a customer's goods. */
  ownGoods: field.orElse(z.boolean(), true),
  /** At the mill already when the books began. `challanNo` and `date` are the original challan's. */
  isOpening: field.flag,
  /** The purchase whose goods the weaver delivered straight to the mill. */
  purchaseId: field.optional(field.id),
  weaver: field.optional(field.name),
  lines: z.array(lotInput).min(1).max(MAX_LINES),
})
export type JobIssueInput = z.output<typeof jobIssueInput>
export type LotInput = z.output<typeof lotInput>

export const lotNoteInput = z.object({ lotId: field.id, millLotNo, stage: z.enum(STAGES) })

const outputInput = z.object({
  itemId: field.id,
  qty: field.positiveQty,
  grade: z.enum(GRADES),
  /** What a unit of seconds or fents is worth. Fresh goods carry the rest of the cost. */
  rate: field.optional(field.rate),
  pieces: tradeFields.pieces,
  takas: tradeFields.takas,
})

const receiptLineInput = z.object({
  id: field.optional(field.id),
  issueLineId: field.id,
  /** Left out on a lot that states its consumption, it is worked out from the output. */
  clearedQty: field.optional(field.qty),
  unprocessedQty: field.orElse(field.qty, '0.000'),
  writtenOffQty: field.orElse(field.qty, '0.000'),
  /** The lot's takas that this line closes, counted from 1. */
  takaNos: field.orElse(z.array(field.count(MAX_TAKAS, 1)).max(MAX_TAKAS), []),
  unprocessedPieces: tradeFields.pieces,
  weightKg: field.optional(field.positiveQty),
  outputs: field.orElse(z.array(outputInput).max(20), []),
})

export const jobReceiptInput = z.object({
  ...challanFields,
  /** The mill's challan may be older than the day the goods arrived. */
  challanDate: field.optional(field.day),
  lines: z.array(receiptLineInput).min(1).max(MAX_LINES),
})
export type JobReceiptInput = z.output<typeof jobReceiptInput>
export type ReceiptLineInput = z.output<typeof receiptLineInput>

export const JOB_GST_RATES = ['5', '18'] as const

export const jobBillInput = z.object({
  partyId: field.id,
  date: field.day,
  supplierNo: field.optional(field.text(30)),
  supplierDate: field.optional(field.day),
  /** Else 5, or 18 for the goods of an unregistered owner. */
  gstRate: field.optional(z.enum(JOB_GST_RATES)),
  deductTds: field.orElse(z.boolean(), true),
  lines: z
    .array(
      z.object({
        receiptLineId: field.id,
        /** As billed; else as agreed. */
        qty: field.optional(field.positiveQty),
        rate: field.optional(field.rate),
      }),
    )
    .min(1)
    .max(MAX_LINES),
})
export type JobBillInput = z.output<typeof jobBillInput>

export type JobStatus = 'posted' | 'cancelled'

/** An item as the challan printed it. */
export interface GoodsCopy {
  itemName: string
  hsn: string
  unit: Unit
  gstRate: string
}

/** What issues and receipts have in common. */
export interface Challan
  extends field.Stored, EwayFacts, z.output<z.ZodObject<typeof challanFields>> {
  status: JobStatus
  number: string
  ownGoods: boolean
  party: Letterhead
  company: Letterhead
  cancelReason: string | null
  enteredAt: string
}

export interface Lot extends LotInput, GoodsCopy {
  id: string
  /** As the challan declares it. */
  value: string
  /** The lot and day on which the goods first left the owner: the one-year limit runs from there. */
  firstLotId: string
  firstDate: Day
  stage: Stage
  pendingQty: string
}

export interface JobIssue extends Challan, Omit<JobIssueInput, 'lines'> {
  lines: Lot[]
}

export interface Output extends z.output<typeof outputInput>, GoodsCopy {}

export interface LineOutcome {
  clearedQty: string
  outputQty: string
  /** Null where the units differ. Negative is elongation. */
  shrinkageQty: string | null
  shrinkagePct: string | null
  excessQty: string
  chargedQty: string
  chargedUnit: Unit
  charges: string
}

export interface ReceiptLine extends Omit<ReceiptLineInput, 'clearedQty'>, LineOutcome {
  id: string
  jobRate: string
  outputs: Output[]
}

/** A lot with its challan, as lists and receipts need it. */
export interface LotView extends Lot {
  issueId: string
  challanNo: string | null
  number: string
  date: Day
  status: JobStatus
  process: string
  ownGoods: boolean
  partyId: string
  partyName: string
  /** Takas that receipts have closed. */
  closedTakaNos: number[]
  /** What this quality last came back as from this process, by grade. */
  usualOutputs: Pick<Output, 'grade' | 'itemId' | 'itemName' | 'unit' | 'rate'>[]
}

export interface DocumentLink {
  id: string
  number: string | null
}

export interface JobReceipt extends Challan, Omit<JobReceiptInput, 'lines'> {
  lines: ReceiptLine[]
  lots: LotView[]
  bills: DocumentLink[]
  /** The invoice on which the goods were sold from the mill. */
  sale: DocumentLink | null
}

export interface ChallanSummary extends Pick<
  Challan,
  'id' | 'number' | 'challanNo' | 'date' | 'status' | 'ownGoods'
> {
  partyName: string
  itemNames: string
  /** An issue with goods pending, or a receipt with charges unbilled. */
  isOpen: boolean
}

/** Charges on a receipt line, before or after billing. */
export interface JobCharge extends Pick<
  ReceiptLine,
  'chargedQty' | 'chargedUnit' | 'jobRate' | 'charges' | 'excessQty'
> {
  receiptLineId: string
  receiptId: string
  number: string
  challanNo: string | null
  date: Day
  process: string
  itemName: string
  unit: Unit
}

export interface JobBillLine {
  receiptLineId: string
  qty: string
  rate: string
  amount: string
  /** Billed less agreed. */
  difference: string
}

export interface JobBill extends field.Stored, Omit<JobBillInput, 'lines'> {
  status: JobStatus
  ownGoods: boolean
  invoiceId: string
  number: string
  taxable: string
  tds: string
  partyName: string
  claim: DocumentLink | null
  lines: (JobBillLine & JobCharge)[]
}

/** A mill, or a process house's customer, with something open. */
export interface JobParty {
  partyId: string
  name: string
  lots: number
  since: Day | null
  pending: { unit: Unit; qty: string }[]
  unbilled: string
}

export interface LotEvent {
  kind: 'issue' | 'receipt' | 'transfer' | 'sentOn' | 'reprocess' | 'bill' | 'claim' | 'sale'
  date: Day
  number: string
  partyName: string
  href: string
  qty: string | null
  unit: Unit | null
  line: ReceiptLine | null
}

export interface LotCost {
  rate: string
  goods: string
  charges: string
  billDifference: string
  excess: string
  byProducts: string
  total: string
  freshQty: string
  freshUnit: Unit | null
  perUnit: string | null
}

export interface LotStory {
  lot: LotView
  clearedQty: string
  unprocessedQty: string
  transferredQty: string
  writtenOffQty: string
  shrinkagePct: string | null
  excessQty: string
  /** The lot that these goods came from. */
  parent: DocumentLink | null
  events: LotEvent[]
  /** Null for a customer's goods, and without the right to view reports. */
  cost: LotCost | null
}
