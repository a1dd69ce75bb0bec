import { z } from 'zod'
import type { AccountGroup } from './accounts'
import * as field from './fields'
import { label } from './phrase'

export const UNIT_NAMES = {
  m: label('Metres'),
  kg: label('Kg'),
  pcs: label('Pieces'),
  tk: label('Takas'),
  yd: label('Yards'),
  set: label('Sets'),
  pair: label('Pairs'),
  doz: label('Dozens'),
  box: label('Boxes'),
  cone: label('Cones'),
  roll: label('Rolls'),
  bale: label('Bales'),
}
export type Unit = keyof typeof UNIT_NAMES
export const UNITS = Object.keys(UNIT_NAMES) as Unit[]

/** GST's unit quantity codes. It has none for a taka or a cone. */
export const PORTAL_UNITS: Record<Unit, string> = {
  m: 'MTR',
  kg: 'KGS',
  pcs: 'PCS',
  tk: 'PCS',
  yd: 'YDS',
  set: 'SET',
  pair: 'PRS',
  doz: 'DOZ',
  box: 'BOX',
  cone: 'NOS',
  roll: 'ROL',
  bale: 'BAL',
}

const MEASURED_UNITS: Unit[] = ['m', 'yd', 'kg']
export const isCounted = (unit: Unit): boolean => !MEASURED_UNITS.includes(unit)

/** Each of these is one piece, so a line's pieces and its quantity are the same figure. */
export const PIECE_UNITS: Unit[] = ['pcs', 'tk', 'cone', 'roll']
export const isPieceUnit = (unit: Unit | undefined): boolean =>
  PIECE_UNITS.some((each) => each === unit)

/** The pieces that one counted unit stands for, where a line does not say. */
export const piecesPer = (unit: Unit): number => (unit === 'doz' ? 12 : 1)

/** Whether a line's count tells its pieces. A box or a bale may hold any number. */
export const countsPieces = (unit: Unit): boolean =>
  isCounted(unit) && unit !== 'box' && unit !== 'bale'

/** The band goes by the price of a piece. A set or a pair is sold as one; a box may hold any number. */
export const takesPriceBand = (unit: string | null): boolean =>
  ['pcs', 'set', 'pair', 'doz'].some((each) => each === unit)

export const GST_RATES = ['0', '5', '12', '18', '28', '40'] as const

export const itemInput = z
  .object({
    name: field.name,
    hsn: field.matching(/^(\d\d){2,4}$/, label('An HSN code has 4, 6 or 8 digits.')),
    unit: z.enum(UNITS),
    gstRate: z
      .string()
      .overwrite((rate) => rate.replace(/\.0*$/, ''))
      .pipe(z.enum(GST_RATES)),
    rate: field.optional(field.rate),
    openingQty: field.orElse(field.qty, '0.000'),
    openingPieces: field.orElse(field.count(9_999_999), 0),
    /** Cost, not the selling rate. */
    openingRate: field.orElse(field.rate, '0.000'),
    isService: field.flag,
    priceBand: field.flag,
    accountId: field.optional(field.id),
    archived: field.flag,
  })
  .refine((item) => !item.isService || /^0*\.?0*$/.test(item.openingQty), {
    error: label('A service has no stock.'),
    path: ['openingQty'],
  })
  .refine((item) => !item.priceBand || takesPriceBand(item.unit), {
    error: label('The price band is for items sold by the piece, set, pair or dozen.'),
    path: ['unit'],
  })

export type ItemInput = z.output<typeof itemInput>

export interface Item extends ItemInput, field.Stored {
  stockQty: string
  stockPieces: number
}

/** Where a purchased service may be booked. */
export const SERVICE_ACCOUNT_GROUPS: AccountGroup[] = ['expenses', 'directExpenses', 'fixedAssets']
