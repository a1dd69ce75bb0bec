import type { Invoice, InvoiceInput } from '@textile/core/invoice'
import type { Doubt, EwayBill } from '@textile/core/portal'
import type { Figures } from '@textile/core/portal-figures'
import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys } from '../../books/company-tables'
import { day, moment } from '../../db/columns'
import type { Permit } from './nic/nic-replies'
import type { Registration } from './signed-invoice'

/** A document of any kind: `path` names the kind as its routes do. */
const ofDocument = { ...ofCompany, path: text().notNull(), documentId: uuid().notNull() }

export interface SentVersion {
  figures: Figures
  input: InvoiceInput
  /** Its copy of the party. Release 0.2.0 kept none. */
  party?: Invoice['party']
}

/** How one document stands with the portal, beyond the numbers that the document itself shows. */
export const portalStates = pgTable(
  'portal_states',
  {
    ...ofDocument,
    /** A call is under way. It lapses by itself, so a crash holds nothing for long. */
    busyUntil: moment(),
    doubts: json().$type<Doubt[]>().notNull(),
    /** Each version that went out unanswered, so that the bill can go back to the registered one. */
    sent: json().$type<SentVersion[]>().notNull(),
    /** What the portal holds under this number with other figures. */
    otherIrn: json().$type<Registration>(),
    otherEway: json().$type<Permit>(),
    signedInvoice: text(),
    irnCancelled: boolean().notNull(),
    /** Newer GSTINs of its party or company that a user chose not to put on it. */
    declinedGstins: text().array().notNull().default([]),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.documentId] }),
    index('portal_states_in_doubt')
      .on(t.companyId)
      .where(sql`json_array_length(${t.doubts}) > 0`),
    index('portal_states_irn_cancelled')
      .on(t.companyId)
      .where(sql`${t.irnCancelled}`),
  ],
)

export const ewayBills = pgTable(
  'eway_bills',
  {
    ...ofDocument,
    ewbNo: text().notNull(),
    partyId: uuid().notNull(),
    madeAt: moment().notNull(),
    validUntil: moment(),
    cancelledAt: moment(),
    test: boolean().notNull(),
    typed: boolean().notNull(),
    consignment: json().$type<EwayBill['consignment']>().notNull(),
    dispatch: json().$type<EwayBill['dispatch']>().notNull(),
    legs: json().$type<EwayBill['legs']>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.ewbNo] }),
    uniqueIndex('eway_bills_one_a_document')
      .on(t.companyId, t.documentId)
      .where(sql`${t.cancelledAt} is null`),
    index('eway_bills_by_document').on(t.companyId, t.documentId),
    index('eway_bills_by_party').on(t.companyId, t.partyId, t.madeAt),
    index('eway_bills_by_end').on(t.companyId, t.validUntil),
  ],
)

export const signingKeys = pgTable(
  'signing_keys',
  { ...recordColumns, pem: text().notNull(), name: text(), kid: text(), from: day(), to: day() },
  (t) => [...recordKeys(t)],
)
