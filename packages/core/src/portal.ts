import { z } from 'zod'
import type { Consignment, Transport } from './consignment'
import { addDays, dayOf, indianMoment, type Day } from './dates'
import { MAX_KM, type EwayNeed } from './eway-rules'
import * as field from './fields'
import { transportInput } from './invoice'
import { label, say } from './phrase'
import type { Figures } from './portal-figures'
import { invalid, type RefusalBody } from './refusal'
import type { Signature } from './signing-key'

export const HOUR_MS = 3_600_000
export const MAX_UPLOAD = 100

export const credentialsInput = z.object({
  username: field.text(50),
  password: z.string().min(1).max(50),
})
export type Credentials = z.output<typeof credentialsInput>

export const MODES = {
  road: label('Road'),
  rail: label('Rail'),
  air: label('Air'),
  ship: label('Ship'),
}

export const CANCEL_REASONS = {
  dataEntry: label('Data entry mistake'),
  orderCancelled: label('Order cancelled'),
  duplicate: label('Duplicate'),
}
export const VEHICLE_REASONS = {
  transhipment: label('Moved to another vehicle'),
  breakdown: label('Breakdown'),
  other: label('Other'),
}
export const DELAY_REASONS = {
  transhipment: label('Moved to another vehicle'),
  accident: label('Accident'),
  calamity: label('Natural calamity'),
  lawAndOrder: label('Law and order'),
  other: label('Other'),
}

const oneOf = <Key extends string>(
  names: Record<Key, string>,
  usual: NoInfer<Key>,
): z.ZodType<Key> => field.orElse(z.enum(Object.keys(names) as Key[]), usual) as z.ZodType<Key>

const { vehicleNo, distanceKm, transporter, transporterId, lrNo, lrDate } = transportInput.shape
const leg = { mode: oneOf(MODES, 'road'), vehicleNo, lrNo, lrDate }

/** How the goods travel. What is left out is taken from the document. */
export const dispatchInput = z.object({
  ...leg,
  distanceKm,
  transporter,
  transporterId,
  partAOnly: field.flag,
})
export type Dispatch = z.output<typeof dispatchInput>
export type Leg = Pick<Dispatch, keyof typeof leg>

const whereabouts = { ...leg, place: field.text(50), stateCode: field.stateCode }

export const vehicleChangeInput = z.object({
  ...whereabouts,
  reason: oneOf(VEHICLE_REASONS, 'transhipment'),
})
export type VehicleChange = z.output<typeof vehicleChangeInput>

export const extensionInput = z.object({
  ...whereabouts,
  pin: field.pin,
  remainingKm: field.count(MAX_KM, 1),
  reason: oneOf(DELAY_REASONS, 'transhipment'),
})
export type Extension = z.output<typeof extensionInput>

/** It has had 12 digits, and has 14 since January 2027. A longer one will be taken too. */
export const ewayNumber = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(field.matching(/^\d{12,20}$/, label('An e-way bill number has 12 digits or more.')))

/** An e-way bill that was made on the portal's website, or by the transporter. */
export const typedEwayInput = z
  .object({
    ewbNo: ewayNumber,
    madeOn: field.day,
    /** Blank: it follows from the distance, or without a vehicle the bill is Part A only. */
    validTo: field.optional(field.day),
    vehicleNo,
    distanceKm,
  })
  .refine(({ madeOn, validTo }) => !validTo || validTo > madeOn, {
    error: label('An e-way bill is valid at least to the day after it was made.'),
    path: ['validTo'],
  })
export type TypedEway = z.output<typeof typedEwayInput>

export const cancellationInput = z.object({
  reason: field.text(100),
  /** The user has cancelled it on the portal's website, and only the books are to follow. */
  cancelledOnPortal: field.flag,
})
export type Cancellation = z.output<typeof cancellationInput>

export const signedResultInput = z.object({
  text: z.string().trim().min(1).max(9_000_000),
  /** A signed QR does not hold the acknowledgement's number. */
  ackNo: field.optional(field.matching(/^\d{15}$/, label('An Ack number has 15 digits.'))),
  /** An owner's word for a result whose key is unknown. */
  acceptUnchecked: field.flag,
})
export type SignedResult = z.output<typeof signedResultInput>

export const gstinChoiceInput = z.object({ use: z.enum(['new', 'billed']) })

export const uploadInput = z.object({
  documents: z
    .array(z.object({ path: field.text(30), id: field.id }))
    .min(1)
    .max(MAX_UPLOAD),
})

export interface EwayBill {
  ewbNo: string
  madeAt: string
  validUntil: string | null
  cancelledAt: string | null
  test: boolean
  /** Typed in from the portal's website, so its hour is not known. */
  typed: boolean
  /** Part A as it was sent. */
  consignment: Consignment
  dispatch: Dispatch
  /** Part B, oldest first. */
  legs: (Leg & { at: string; place: string })[]
}

export interface Doubt {
  /** `vehicle` is a change of vehicle or an extension. */
  about: 'irn' | 'eway' | 'vehicle' | 'cancel'
  via: 'api' | 'upload'
  at: string
}

/** A sale names another GSTIN than its party, or the company, has today. */
export interface GstinChange {
  of: 'party' | 'company'
  billed: string | null
  now: string | null
}

/** The portal holds this number with other figures. */
export interface Clash {
  about: 'irn' | 'eway'
  number: string
  theirs: Figures
  ours: Figures
  canRestore: boolean
}

/** All that a document's portal panel shows. */
export interface PortalStatus {
  portal: PortalKind
  /** Null when no goods move on the document. */
  need: EwayNeed | null
  start: { place: string; stateCode: string } | null
  /** The document's transport, filled up from the last consignment to that place. */
  dispatch: Dispatch
  ewayBill: EwayBill | null
  /** The last one that it had, while it has none. */
  cancelledEway: { ewbNo: string; cancelledAt: string } | null
  doubts: Doubt[]
  /** The user may say that nothing reached the portal. */
  mayDisown: boolean
  clash: Clash | null
  irnCancelled: boolean
  /** Of its IRN, by the keys known now. Null without an IRN, or with a test one. */
  signature: Signature | null
  gstinChange: GstinChange | null
}

export type PortalKind = 'stand-in' | 'nic' | null

export interface DeskRow {
  /** The record's kind, as its routes name it. */
  path: string
  id: string
  number: string
  date: Day
  partyName: string
  total: string
  validUntil?: string
  /** The upload file whose result is not in. */
  awaits?: 'irn' | 'eway'
}

export const DESK_LISTS = ['cancelled', 'unknown', 'irn', 'eway', 'expiring'] as const
export type DeskList = (typeof DESK_LISTS)[number]
export type Desk = Record<DeskList, { count: number; rows: DeskRow[] }> & { portal: PortalKind }

export interface Outcome {
  id: string | null
  number: string
  refusal: RefusalBody | null
}

export interface Upload {
  /** Null when no document could go in. */
  file: unknown
  outcomes: Outcome[]
}

export const cancelDeadline = (madeAt: string): Date => new Date(Date.parse(madeAt) + 24 * HOUR_MS)
export const mayCancel = (madeAt: string, now: Date): boolean => now < cancelDeadline(madeAt)

/** From eight hours before it ends to eight hours after. */
export function mayExtend(validUntil: string | null, now: Date): boolean {
  return !!validUntil && Math.abs(Date.parse(validUntil) - now.getTime()) <= 8 * HOUR_MS
}

/** The portal gives an IRN back for about two days. After that, "not found" proves nothing. */
export const pastLookUp = (at: string, now: Date): boolean =>
  now.getTime() - Date.parse(at) > 48 * HOUR_MS

export const endOfDay = (day: Day): string => indianMoment(day, '23:59:00').toISOString()

/** A day for each 200 km or part of it, counted from the midnight after the goods set out. */
export function validityEnd(start: Date | string, km: number): string {
  return endOfDay(addDays(dayOf(start), Math.max(1, Math.ceil(km / 200))))
}

/** For an e-way bill whose validity was not given. None runs until there is a vehicle. */
export function usualValidity(
  madeAt: Date | string,
  { vehicleNo, distanceKm }: Pick<Dispatch, 'vehicleNo' | 'distanceKm'>,
): string | null {
  return vehicleNo && distanceKm ? validityEnd(madeAt, distanceKm) : null
}

export function dispatchOf(document: Transport, given: Partial<Dispatch> = {}): Dispatch {
  const { mode = 'road', partAOnly = false } = given
  const either = <Key extends keyof Transport & keyof Dispatch>(key: Key): Transport[Key] =>
    (given[key] as Transport[Key] | undefined) ?? document[key]
  return {
    mode,
    partAOnly,
    vehicleNo: partAOnly || mode !== 'road' ? null : either('vehicleNo'),
    distanceKm: either('distanceKm'),
    transporter: either('transporter'),
    transporterId: either('transporterId'),
    lrNo: either('lrNo'),
    lrDate: either('lrDate'),
  }
}

export function assertLeg({ mode, vehicleNo, lrNo, lrDate }: Leg): void {
  if (mode === 'road') {
    if (!vehicleNo) throw invalid('vehicleNeeded', say('Enter the vehicle number.'), 'vehicleNo')
    return
  }
  if (!lrNo) throw invalid('lrNeeded', say("Enter the number of the carrier's receipt."), 'lrNo')
  if (!lrDate) throw invalid('lrNeeded', say("Enter the date of the carrier's receipt."), 'lrDate')
}

/** The form and the server block a request by the same rule. */
export function assertDispatch(dispatch: Dispatch): void {
  if (!dispatch.partAOnly) assertLeg(dispatch)
  if (!dispatch.distanceKm)
    throw invalid('distanceNeeded', say('Enter the distance in km.'), 'distanceKm')
}
