import { say } from '@textile/core/phrase'
import type { Extension, VehicleChange } from '@textile/core/portal'
import { Refusal } from '@textile/core/refusal'
import { z } from 'zod'
import { legPayload, type EwayPayload } from '../eway-payload'
import { tidy } from '../portal-format'
import type { Registration } from '../signed-invoice'
import { NotDone, refusalFor, silent, type Subject } from './nic-errors'
import {
  ewbNumber,
  heldPermit,
  irpPermit,
  newPermit,
  registered,
  validity,
  type Permit,
} from './nic-replies'
import type { Answer, Caller, Wire } from './nic-wire'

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

function read<Out>(answer: Answer, shape: z.ZodType<Out>, subject?: Subject): Out {
  if (answer.errors) throw refusalFor(answer.errors[0] ?? { code: '', message: '' }, subject)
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
  async generateIrn(payload: object, irn: string, subject: Subject): Promise<Registration> {
    const send = (): Promise<Answer> => this.irp('/eicore/v1.03/Invoice', payload)
    let answer = await send()
    // A new or revived GSTIN is unknown to the portal until it is asked to fetch it.
    const stale =
      says(answer, '3028', '3029') && /\b\d\d[A-Z0-9]{13}\b/.exec(answer.errors?.[0]?.message ?? '')
    if (stale) {
      const synced = await this.irp(`/eivital/v1.04/Master/syncgstin/${stale[0]}`).catch(() => null)
      if (synced && !synced.errors) answer = await send()
    }
    if (!answer.errors || !says(answer, '2150', '2278')) return read(answer, registered, subject)
    const named = /"Irn":"(\w{64})"/.exec(JSON.stringify(answer.info ?? null))?.[1]
    return fetchedAgain(this.findIrn(named ?? irn))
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

  async generateEway(payload: EwayPayload, subject: Subject): Promise<Permit> {
    const answer = await this.eway('GENEWAYBILL', payload)
    if (says(answer, '604')) return fetchedAgain(this.findEwayByDocument(payload))
    return read(answer, newPermit, subject)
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
      ewbNo: onTheWire(ewbNo),
      cancelRsnCode: EWAY_REASONS.get(reason) ?? 4,
      cancelRmrk: tidy(reason, 50),
    })
    if (!says(answer, '312', '343')) return void read(answer, z.unknown())
    // 312 is said both of a cancelled bill and of another firm's.
    const held = await this.ewayLookUp('GetEwayBill', { ewbNo })
    if (!held.errors && read(held, heldPermit).found?.cancelled) return
    const phrase = say(
      'The portal does not show e-way bill {{ewbNo}} as cancelled, and this company did not make it. Check the number, or ask whoever made it to cancel it.',
      { ewbNo },
    )
    throw new NotDone(422, 'portalRefused', phrase, { details: { portalCode: '312' } })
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

/** The portal wants a JSON number, which holds 15 digits for certain. */
const onTheWire = (ewbNo: string): number | string =>
  Number.isSafeInteger(Number(ewbNo)) ? Number(ewbNo) : ewbNo

function whereabouts(ewbNo: string, at: VehicleChange | Extension): object {
  return {
    ewbNo: onTheWire(ewbNo),
    ...legPayload(at),
    fromPlace: tidy(at.place, 50),
    fromState: Number(at.stateCode),
  }
}
