import { z } from 'zod'
import * as field from './fields'
import { label } from './phrase'
import { OVERSEAS } from './states'

export const PARTY_TYPES = ['customer', 'supplier', 'broker', 'processHouse'] as const
export type PartyType = (typeof PARTY_TYPES)[number]

export const PARTY_TYPE_NAMES: Record<PartyType, string> = {
  customer: label('Customer'),
  supplier: label('Supplier'),
  broker: label('Broker'),
  processHouse: label('Process house'),
}

export const REGISTRATIONS = ['regular', 'composition', 'unregistered', 'sez', 'overseas'] as const
export type Registration = (typeof REGISTRATIONS)[number]

export const REGISTRATION_NAMES: Record<Registration, string> = {
  regular: label('Regular'),
  composition: label('Composition'),
  unregistered: label('Unregistered'),
  sez: label('SEZ'),
  overseas: label('Overseas'),
}

export const MSME_CATEGORIES = ['micro', 'small', 'medium'] as const
export type MsmeCategory = (typeof MSME_CATEGORIES)[number]

/** The GSTIN and the state decide; only composition and SEZ have to be told. */
function registrationOf(party: {
  gstin: string | null
  stateCode: string
  registration: Registration | null
}): Registration {
  if (!party.gstin) return party.stateCode === OVERSEAS ? 'overseas' : 'unregistered'
  return party.registration === 'composition' || party.registration === 'sez'
    ? party.registration
    : 'regular'
}

export const partyInput = z
  .object({
    name: field.name,
    type: z.enum(PARTY_TYPES),
    gstin: field.optional(field.gstin),
    stateCode: field.stateCode,
    registration: field.optional(z.enum(REGISTRATIONS)),
    phone: field.optional(field.phone),
    address: field.optional(field.text(200)),
    city: field.optional(field.text(50)),
    pin: field.optional(field.pin),
    /** Of an overseas party: an export invoice must name it. */
    country: field.optional(field.text(50)),
    creditDays: field.orElse(field.count(999), 0),
    brokerId: field.optional(field.id),
    commissionPct: field.optional(field.percent),
    /** The day from which a changed rate applies. */
    commissionFrom: field.optional(field.day),
    /** Positive: a customer owes us, or we owe any other type. */
    openingBalance: field.orElse(field.signedAmount, '0.00'),
    pan: field.optional(field.pan),
    isMsme: field.flag,
    udyamNo: field.optional(field.udyamNo),
    msmeCategory: field.optional(z.enum(MSME_CATEGORIES)),
    isTrader: field.flag,
    /** Days to pay, agreed in writing. */
    agreedDays: field.optional(field.count(999)),
    /** The day from which changed MSME details apply. */
    msmeFrom: field.optional(field.day),
    archived: field.flag,
  })
  .refine(...field.gstinFitsState)
  .refine(
    ({ gstin, registration }) =>
      gstin || (registration !== 'sez' && registration !== 'composition'),
    {
      error: label('An SEZ or composition party needs its GSTIN.'),
      path: ['gstin'],
    },
  )
  .refine(({ stateCode, registration }) => registration !== 'overseas' || stateCode === OVERSEAS, {
    error: label('For an overseas party choose Other Countries.'),
    path: ['stateCode'],
  })
  .transform((party) => ({ ...party, registration: registrationOf(party) }))

export type PartyInput = z.output<typeof partyInput>
export interface Party extends PartyInput, field.Stored {}

export type Side = 'receivable' | 'payable'

export const usualSide = (type: PartyType): Side => (type === 'customer' ? 'receivable' : 'payable')

/** The details of a firm as a document prints them. */
export interface Letterhead {
  name: string
  gstin: string | null
  stateCode: string
  address: string | null
  city: string | null
  pin: string | null
  phone: string | null
}

export function letterheadOf({
  name,
  gstin,
  stateCode,
  address,
  city,
  pin,
  phone,
}: Letterhead): Letterhead {
  return { name, gstin, stateCode, address, city, pin, phone }
}
