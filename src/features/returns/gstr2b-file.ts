import { isDay, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { portalMonth } from '@textile/core/gst-return'
import type { InvoiceType } from '@textile/core/invoice'
import { toAmount } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import { z } from 'zod'
import { totalOf } from './portal-figures'
import type { Figures } from './supplies'

/** A supplier's bill or note as GSTR-2B lists it. Its figures are never negative. */
export interface PortalPurchase extends Figures {
  gstin: string
  supplier: string | null
  type: InvoiceType
  number: string
  date: Day
  givesCredit: boolean
  /** The document that this one amends. */
  replaces: { number: string; date: Day | null } | null
}

const figure = field.orElse(
  z.preprocess((value) => (typeof value === 'number' ? toAmount(value) : value), field.amount),
  '0.00',
)
const figures = { txval: figure, cgst: figure, sgst: figure, igst: figure }
const number = field.text(30)
const date = z
  .string()
  .transform((text) => text.split('-').reverse().join('-'))
  .refine(isDay, label('A date in this file should look like 24-11-2026.'))

// The older layout holds the figures rate by rate, in `items`.
const document = z.object({
  ...figures,
  txval: field.optional(figure),
  dt: date,
  itcavl: field.optional(z.string()),
  items: field.orElse(z.array(z.object(figures)), []),
})
const hasFigures: Parameters<typeof document.refine> = [
  ({ txval, items }) => txval !== null || items.length > 0,
  { error: label('This is needed.'), path: ['txval'] },
]

const bill = document
  .extend({ inum: number, oinum: field.optional(number), oidt: field.optional(date) })
  .refine(...hasFigures)
  .transform(({ inum, oinum, oidt, ...rest }) => ({
    ...rest,
    type: 'invoice' as InvoiceType,
    number: inum,
    was: oinum,
    wasOn: oidt,
  }))

const note = document
  .extend({
    ntnum: number,
    typ: z.enum(['C', 'D']),
    ontnum: field.optional(number),
    ontdt: field.optional(date),
  })
  .refine(...hasFigures)
  .transform(({ ntnum, typ, ontnum, ontdt, ...rest }) => ({
    ...rest,
    type: (typ === 'C' ? 'creditNote' : 'debitNote') as InvoiceType,
    number: ntnum,
    was: ontnum,
    wasOn: ontdt,
  }))

const gstin = field.matching(
  /^[0-9A-Z]{15}$/,
  label('A GSTIN has 15 characters, like 24AAQCA8719H1ZC.'),
)
const suppliers = field.orElse(
  z.array(
    z.object({
      ctin: gstin,
      trdnm: field.optional(field.text(200)),
      inv: field.orElse(z.array(bill), []),
      nt: field.orElse(z.array(note), []),
    }),
  ),
  [],
)

const statement = z.object({
  gstin,
  rtnprd: portalMonth,
  docdata: field.optional(
    z.object({ b2b: suppliers, b2ba: suppliers, cdnr: suppliers, cdnra: suppliers }),
  ),
})

export const gstr2bFile = z
  .looseObject({})
  .refine((file) => typeof file.data === 'object', {
    error: label('This is not a GSTR-2B file. Download its JSON from the portal.'),
    path: ['data'],
  })
  .pipe(z.object({ data: statement }))
  .transform(({ data }) => ({
    gstin: data.gstin,
    period: data.rtnprd,
    documents: Object.values(data.docdata ?? {})
      .flat()
      .flatMap(({ ctin, trdnm, inv, nt }) =>
        [...inv, ...nt].map((each): PortalPurchase => ({
          gstin: ctin,
          supplier: trdnm,
          type: each.type,
          number: each.number,
          date: each.dt,
          givesCredit: each.itcavl !== 'N',
          replaces: each.was ? { number: each.was, date: each.wasOn } : null,
          ...totalOf(
            (each.items.length ? each.items : [each]).map((part) => ({
              ...part,
              taxable: part.txval ?? '0',
            })),
          ),
        })),
      ),
  }))

export type Gstr2bFile = z.output<typeof gstr2bFile>
