import { toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import type { Extension, Figures, VehicleChange } from '@textile/core/portal'
import { Refusal } from '@textile/core/refusal'
import { z } from 'zod'
import { legPayload, type EwayPayload } from '../eway-payload'
import { portalMoment, tidy, unslashed } from '../portal-format'
import { readSigned, type Registration } from '../signed-invoice'
import { refusalFor, silent } from './nic-errors'
import type { Answer, Caller, Wire } from './nic-wire'

/** An e-way bill as the portal holds it. */
export interface Permit {
  ewbNo: string
  madeAt: string
  validUntil: string | null
  /** Only on one that was looked up: a new one is as it was asked for. */
  found?: {
    cancelled: boolean
    figures: Figures
    vehicleNo: string | null
    distanceKm: number | null
  }
}

const moment = z.string().transform(portalMoment)
const maybeMoment = z
  .string()
  .nullish()
  .transform((text) => (text?.trim() ? portalMoment(text) : null))
const ewbNumber = z.coerce.string().regex(/^\d{12}$/)
const validity = z.object({ validUpto: maybeMoment })

const registered = z
  .object({
    AckNo: z.coerce.string(),
    Status: z.string(),
    SignedQRCode: z.string(),
    SignedInvoice: z.string().nullish(),
  })
  .transform((reply): Registration => ({
    ...readSigned(reply.SignedQRCode, reply.SignedInvoice ?? null),
    ackNo: reply.AckNo,
    cancelled: reply.Status === 'CNL',
  }))

export const irpPermit = z
  .object({ EwbNo: ewbNumber, EwbDt: moment, EwbValidTill: maybeMoment })
  .transform((reply): Permit => ({
    ewbNo: reply.EwbNo,
    madeAt: reply.EwbDt,
    validUntil: reply.EwbValidTill,
  }))

const newPermit = validity
  .extend({ ewayBillNo: ewbNumber, ewayBillDate: moment })
  .transform((reply): Permit => ({
    ewbNo: reply.ewayBillNo,
    madeAt: reply.ewayBillDate,
    validUntil: reply.validUpto,
  }))

const heldPermit = validity
  .extend({
    ewbNo: ewbNumber,
    ewayBillDate: moment,
    status: z.string(),
    supplyType: z.string(),
    docDate: z.string(),
    fromGstin: z.string(),
    toGstin: z.string(),
    totInvValue: z.number(),
    actualDist: z.number().nullish(),
    // The portal's own spelling. Newest first.
    VehiclListDetails: z.array(z.object({ vehicleNo: z.string().nullish() })).nullish(),
  })
  .transform((bill): Permit => ({
    ewbNo: bill.ewbNo,
    madeAt: bill.ewayBillDate,
    validUntil: bill.validUpto,
    found: {
      cancelled: bill.status.trim() !== 'ACT',
      figures: {
        gstin: (bill.supplyType.trim() === 'O' ? bill.toGstin : bill.fromGstin).trim(),
        date: unslashed(bill.docDate),
        total: toAmount(bill.totInvValue),
      },
      vehicleNo: bill.VehiclListDetails?.[0]?.vehicleNo || null,
      distanceKm: bill.actualDist || null,
    },
  }))

// The two portals number the same reasons differently.
const IRN_REASONS = new Map([
  ['duplicate', '1'],
  ['dataEntry', '2'],
  ['orderCancelled', '3'],
])
const EWAY_REASONS = new Map([
  ['duplicate', 1],
  ['orderCancelled', 2],
  ['dataEntry', 3],
])
const VEHICLE_REASONS = { breakdown: '1', transhipment: '2', other: '3', first: '4' }
const DELAY_REASONS = { calamity: 1, lawAndOrder: 2, transhipment: 4, accident: 5, other: 99 }

const says = (answer: Answer, ...codes: string[]): boolean =>
  !!answer.errors?.some(({ code }) => codes.includes(code))

function read<Out>(answer: Answer, shape: z.ZodType<Out>, hsns?: string[]): Out {
  if (answer.errors) throw refusalFor(answer.errors[0] ?? { code: '', message: '' }, hsns)
  try {
    return shape.parse(answer.data)
  } catch {
    // The portal did it, but its reply cannot be read.
    throw silent()
  }
}

/** After "duplicate" the document is there, so failing to fetch it must leave the doubt standing. */
async function fetchedAgain<Found>(lookUp: Promise<Found | null>): Promise<Found> {
  const found = await lookUp.catch(() => null)
  if (found) return found
  throw new Refusal(
    422,
    'portalHolds',
    say(
      'The portal holds this document already, but did not give it back. Try again, or take its result from the website.',
    ),
  )
}

/** One user's conversation with the invoice portal and the e-way portal. */
export class PortalSession {
  constructor(
    private readonly wires: { irp: Wire; eway: Wire },
    private readonly caller: Caller,
    /** Its numbers are for testing only. */
    readonly test: boolean,
  ) {}

  /** Gives the IRN that the number has already, if it has one. The caller compares its figures. */
  async generateIrn(payload: object, irn: string, hsns: string[]): Promise<Registration> {
    const send = (): Promise<Answer> => this.irp('/eicore/v1.03/Invoice', payload)
    let answer = await send()
    // A new or revived GSTIN is unknown to the portal until it is asked to fetch it.
    const stale =
      says(answer, '3028', '3029') && /\b\d\d[A-Z0-9]{13}\b/.exec(answer.errors?.[0]?.message ?? '')
    if (stale) {
      const synced = await this.irp(`/eivital/v1.04/Master/syncgstin/${stale[0]}`).catch(() => null)
      if (synced && !synced.errors) answer = await send()
    }
    return says(answer, '2150', '2278')
      ? fetchedAgain(this.findIrn(irn))
      : read(answer, registered, hsns)
  }

  async findIrn(irn: string): Promise<Registration | null> {
    const answer = await this.irp(`/eicore/v1.03/Invoice/irn/${irn}`)
    return says(answer, '2148', '2154') ? null : read(answer, registered)
  }

  async cancelIrn(Irn: string, reason: string): Promise<void> {
    const body = { Irn, CnlRsn: IRN_REASONS.get(reason) ?? '4', CnlRem: tidy(reason, 100) }
    const answer = await this.irp('/eicore/v1.03/Invoice/Cancel', body)
    if (!says(answer, '9999')) read(answer, z.unknown())
  }

  async generateEwayByIrn(Irn: string, carriage: object): Promise<Permit> {
    const answer = await this.irp('/eiewb/v1.03/ewaybill', { Irn, ...carriage })
    return says(answer, '4002') ? fetchedAgain(this.findEwayByIrn(Irn)) : read(answer, irpPermit)
  }

  async generateEway(payload: EwayPayload): Promise<Permit> {
    const answer = await this.eway('GENEWAYBILL', payload)
    if (says(answer, '604')) return fetchedAgain(this.findEwayByDocument(payload))
    return read(
      answer,
      newPermit,
      payload.itemList.map(({ hsnCode }) => String(hsnCode)),
    )
  }

  async findEwayByIrn(irn: string): Promise<Permit | null> {
    const answer = await this.irp(`/eiewb/v1.03/ewaybill/irn/${irn}`)
    return says(answer, '4005', '2148', '2154')
      ? null
      : this.findEway(read(answer, irpPermit).ewbNo)
  }

  async findEwayByDocument({
    docType,
    docNo,
  }: Record<'docType' | 'docNo', string>): Promise<Permit | null> {
    const answer = await this.ewayLookUp('GetEwayBillGeneratedByConsigner', { docType, docNo })
    if (says(answer, '325', '418')) return null
    return this.findEway(read(answer, z.object({ ewayBillNo: ewbNumber })).ewayBillNo)
  }

  async findEway(ewbNo: string): Promise<Permit> {
    return read(await this.ewayLookUp('GetEwayBill', { ewbNo }), heldPermit)
  }

  /** Gives the end of validity, which starts to run with the first vehicle. */
  async changeVehicle(
    ewbNo: string,
    change: VehicleChange,
    first: boolean,
  ): Promise<string | null> {
    const reason = first ? 'first' : change.reason
    const answer = await this.eway('VEHEWB', {
      ...whereabouts(ewbNo, change),
      reasonCode: VEHICLE_REASONS[reason],
      reasonRem: reason,
    })
    return read(answer, validity).validUpto
  }

  async extend(ewbNo: string, extension: Extension): Promise<string | null> {
    const answer = await this.eway('EXTENDVALIDITY', {
      ...whereabouts(ewbNo, extension),
      vehicleType: undefined,
      fromPincode: Number(extension.pin),
      remainingDistance: extension.remainingKm,
      extnRsnCode: DELAY_REASONS[extension.reason],
      extnRemarks: extension.reason,
      consignmentStatus: 'M',
      transitType: '',
    })
    return read(answer, validity).validUpto
  }

  async cancelEway(ewbNo: string, reason: string): Promise<void> {
    const answer = await this.eway('CANEWB', {
      ewbNo: Number(ewbNo),
      cancelRsnCode: EWAY_REASONS.get(reason) ?? 4,
      cancelRmrk: tidy(reason, 50),
    })
    if (!says(answer, '312')) read(answer, z.unknown())
  }

  private irp(path: string, body?: object): Promise<Answer> {
    return this.wires.irp.call(this.caller, { path, body })
  }

  private eway(action: string, body: object): Promise<Answer> {
    return this.wires.eway.call(this.caller, { path: '/ewayapi', action, body })
  }

  private ewayLookUp(name: string, query: Record<string, string>): Promise<Answer> {
    return this.wires.eway.call(this.caller, {
      path: `/ewayapi/${name}?${new URLSearchParams(query)}`,
    })
  }
}

function whereabouts(ewbNo: string, at: VehicleChange | Extension): object {
  return {
    ewbNo: Number(ewbNo),
    ...legPayload(at),
    fromPlace: tidy(at.place, 50),
    fromState: Number(at.stateCode),
  }
}
