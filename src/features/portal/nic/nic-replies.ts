import { toAmount, toQty } from '@textile/core/money'
import { MODES, type Leg } from '@textile/core/portal'
import type { Figures } from '@textile/core/portal-figures'
import { z } from 'zod'
import { portalMoment, unslashed } from '../portal-format'
import { readSigned, type Registration } from '../signed-invoice'

/** An e-way bill as the portal holds it. */
export interface Permit {
  ewbNo: string
  madeAt: string
  validUntil: string | null
  /** Only on one that was looked up: a new one is as it was asked for. */
  found?: {
    cancelled: boolean
    figures: Figures
    /** The newest entry of Part B. */
    leg?: Leg & { place: string }
    distanceKm: number | null
  }
}

const moment = z.string().transform(portalMoment)
const maybeMoment = z
  .string()
  .nullish()
  .transform((text) => (text?.trim() ? portalMoment(text) : null))
/** Of any length. As a JSON number it must be small enough to have lost no digit. */
export const ewbNumber = z.union([z.int().positive().transform(String), z.string().regex(/^\d+$/)])
export const validity = z.object({ validUpto: maybeMoment })

export const registered = z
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

export const newPermit = validity
  .extend({ ewayBillNo: ewbNumber, ewayBillDate: moment })
  .transform((reply): Permit => ({
    ewbNo: reply.ewayBillNo,
    madeAt: reply.ewayBillDate,
    validUntil: reply.validUpto,
  }))

const text = z.coerce.string().trim().nullish()
const leg = z
  .object({
    transMode: text,
    vehicleNo: text,
    transDocNo: text,
    transDocDate: text,
    fromPlace: text,
  })
  .transform((entry) => ({
    mode: (Object.keys(MODES)[Number(entry.transMode) - 1] ?? 'road') as Leg['mode'],
    vehicleNo: entry.vehicleNo || null,
    lrNo: entry.transDocNo || null,
    lrDate: entry.transDocDate ? unslashed(entry.transDocDate.slice(0, 10)) : null,
    place: entry.fromPlace ?? '',
  }))

const item = z
  .object({
    hsnCode: z.coerce.string(),
    quantity: z.number().nullish(),
    qtyUnit: text,
    taxableAmount: z.number(),
  })
  .transform(({ hsnCode, quantity, qtyUnit, taxableAmount }) => ({
    hsn: hsnCode,
    qty: toQty(quantity ?? 0),
    unit: qtyUnit ?? '',
    value: toAmount(taxableAmount),
  }))

export const heldPermit = validity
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
    VehiclListDetails: z.array(leg).nullish(),
    itemList: z.array(item).nullish(),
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
        goods: bill.itemList ?? undefined,
      },
      leg: bill.VehiclListDetails?.[0],
      distanceKm: bill.actualDist || null,
    },
  }))
