import { z } from 'zod'
import type { FieldRow } from './audit-fields'
import type { Day } from './dates'
import * as field from './fields'
import { label } from './phrase'

export const AUDIT_VIEWS = {
  all: label('Everything'),
  cancelled: label('Cancelled and deleted'),
  backDated: label('Back-dated'),
  afterClose: label('Changed after lock or filing'),
  sensitive: label('Bank details, MSME status and rights'),
}
export type AuditView = keyof typeof AUDIT_VIEWS

const ENTITY_NAMES: Record<string, string> = {
  company: label('Company'),
  party: label('Party'),
  item: label('Item'),
  account: label('Account'),
  invoice: label('Invoice'),
  order: label('Order'),
  voucher: label('Voucher'),
  membership: label('User'),
  allocation: label('Settlement'),
  agencyBill: label('Agency bill'),
  agencyInvoice: label('Commission invoice'),
  agencyPayment: label('Agency payment'),
  brokerageBill: label('Brokerage bill'),
  commissionTerms: label('Commission terms'),
  jobBill: label('Job work bill'),
  jobIssue: label('Job work challan'),
  jobReceipt: label('Job work receipt'),
  gstReturn: label('GST return'),
  gstr2b: label('GSTR-2B'),
  openingBill: label('Opening bill'),
  statutoryFigure: label('Statutory figure'),
  signingKey: label('Signing key'),
  stockEntry: label('Stock entry'),
  tdsDeduction: label('TDS deduction'),
  invitation: label('Invitation'),
  backup: label('Backup'),
}

const ACTION_NAMES: Record<string, string> = {
  create: label('Added'),
  edit: label('Edited'),
  delete: label('Deleted or cancelled'),
  cancel: label('Cancelled'),
  conflict: label('Conflict'),
  lock: label('Period locked'),
  unlock: label('Period unlocked'),
  file: label('Return filed'),
  allocate: label('Set against bills'),
  bounce: label('Cheque bounced'),
  unbounce: label('Bounce taken back'),
  einvoice: label('IRN generated'),
  einvoiceUnchecked: label('IRN taken, signature not checked'),
  gstinKept: label('Earlier GSTIN kept'),
  irnCancel: label('IRN cancelled'),
  ewayBill: label('E-way bill generated'),
  ewayCancel: label('E-way bill cancelled'),
  ewayExtension: label('E-way bill extended'),
  ewayTypedIn: label('E-way bill typed in'),
  ewayVehicle: label('Vehicle changed'),
  notUploaded: label('Not uploaded'),
  portalCancelRecorded: label('Cancelled on the portal'),
  portalCheck: label('Checked with the portal'),
  portalClash: label('The portal has other figures'),
  portalRefusal: label('Refused by the portal'),
  portalRequest: label('Sent to the portal'),
  refresh: label('Printed details refreshed'),
  uploadFile: label('Upload file made'),
  restore: label('Restored'),
}

/** "jobIssue" and "job-issue" both read "Job issue". */
export function inWords(key: string): string {
  const words = key
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_]/g, ' ')
    .toLowerCase()
  return words.charAt(0).toUpperCase() + words.slice(1)
}

export const entityName = (entity: string): string => ENTITY_NAMES[entity] ?? inWords(entity)
export const actionName = (action: string): string => ACTION_NAMES[action] ?? inWords(action)

/** The trail's own filters, beside the period and party that every report has. */
export const auditFilters = z.object({
  /** An e-mail address. */
  user: field.optional(field.text(200)),
  entity: field.optional(field.text(50)),
  action: field.optional(field.text(50)),
  entityId: field.optional(field.id),
  /** A whole document number or name, in any case. */
  number: field.optional(field.text(200)),
})

/** The values that occur in the trail, and how many entries it has. */
export type AuditFacets = Record<'user' | 'entity' | 'action', string[]> & { entries: number }

/** An edit of the user's own that lost to someone else's. */
export type LostEdit = Pick<AuditRow, 'companyId' | 'seq' | 'entity' | 'number'>

/** A blank day unlocks everything. */
export const lockInput = z.object({
  lockedUntil: field.optional(field.day),
  reason: field.optional(field.text(300)),
})

export interface AuditRow {
  companyId: string
  company: string
  seq: number
  at: string
  deviceAt: string | null
  user: string
  entity: string
  entityId: string
  action: string
  number: string | null
  party: string | null
  documentDate: Day | null
  reason: string | null
  /** The document's total. */
  value: string | null
  /** For a back-dated entry: how long before it was made the document is dated. */
  daysBack: number | null
  afterClose: boolean
  before: Record<string, unknown> | null
  after: Record<string, unknown> | null
  /** The first few fields that changed, and how many did. */
  changes: FieldRow[]
  changeCount: number
}

export interface AuditDetail extends AuditRow {
  fields: FieldRow[]
  hash: string
  /** The record's own screen, while the record exists. */
  recordHref: string | null
  isMine: boolean
}

export const entryHref = ({ companyId, seq }: Pick<AuditRow, 'companyId' | 'seq'>): string =>
  `/audit/${seq}?companyId=${companyId}`
