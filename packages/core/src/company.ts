import { z } from 'zod'
import type { Membership } from './access'
import * as field from './fields'
import { invoicePrefix, LAST_SERIAL, SERIES } from './numbering'
import { label, type Phrase } from './phrase'
import { OVERSEAS } from './states'

export const companyInput = z
  .object({
    name: field.name,
    gstin: field.optional(field.gstin),
    stateCode: field.stateCode.refine((code) => code !== OVERSEAS, label('Choose a state.')),
    fyStart: field.day,
    address: field.text(200),
    city: field.optional(field.text(50)),
    pin: field.optional(field.pin),
    phone: field.optional(field.phone),
    msmeNo: field.optional(field.udyamNo),
    invoicePrefix: field.orElse(invoicePrefix, SERIES.saleInvoice.prefix),
    /** Where the sale invoices of the books' first year start; later years start at 1. */
    firstInvoiceNo: field.orElse(field.count(LAST_SERIAL, 1), 1),
    allowNegativeStock: field.flag,
    /** Turnover above ₹5 crore: bills to registered buyers need an IRN. */
    mustEinvoice: field.flag,
    /** The firm is itself an agent, and keeps a book of bills between others. */
    agencyBook: field.flag,
    commissionBasis: field.orElse(z.enum(['sales', 'receipts']), 'sales'),
    lockedUntil: field.optional(field.day),
    bankDetails: field.optional(field.text(300)),
    terms: field.optional(field.text(1000)),
  })
  .refine(...field.gstinFitsState)

export type CompanyInput = z.output<typeof companyInput>

export interface Company extends CompanyInput, field.Stored {
  ownerId: string
}

export interface MyCompany extends Company {
  membership: Membership
}

export interface HomeAlert {
  phrase: Phrase
  /** The screen that deals with it. */
  href: string
}

export interface Home {
  todaySales: string
  receivables: string
  payables: string
  stockValue: string
  pendingEwayBills: number
  alerts: HomeAlert[]
}
