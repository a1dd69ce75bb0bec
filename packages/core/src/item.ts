import { z } from 'zod'
import type { AccountGroup } from './accounts'
import * as field from './fields'
import { label } from './phrase'

export const UNITS = ['m', 'kg', 'pcs', 'tk'] as const
export type Unit = (typeof UNITS)[number]

export const UNIT_NAMES: Record<Unit, string> = {
  m: label('Metres'),
  kg: label('Kg'),
  pcs: label('Pieces'),
  tk: label('Takas'),
}

/** GST has no code for a taka. */
export const PORTAL_UNITS: Record<Unit, string> = { m: 'MTR', kg: 'KGS', pcs: 'PCS', tk: 'PCS' }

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
  .refine((item) => !item.priceBand || item.unit === 'pcs', {
    error: label('The price band is for items sold by the piece.'),
    path: ['unit'],
  })

export type ItemInput = z.output<typeof itemInput>

export interface Item extends ItemInput, field.Stored {
  stockQty: string
  stockPieces: number
}

/** Where a purchased service may be booked. */
export const SERVICE_ACCOUNT_GROUPS: AccountGroup[] = ['expenses', 'directExpenses', 'fixedAssets']
