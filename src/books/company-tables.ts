import type { Role } from '@textile/core/access'
import type { CompanyInput } from '@textile/core/company'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
  uniqueIndex,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
  type ForeignKeyBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core'
import { day, moment } from '../db/columns'

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    version: integer().notNull(),
    ownerId: uuid().notNull(),
    name: text().notNull(),
    gstin: text(),
    stateCode: text().notNull(),
    fyStart: day().notNull(),
    address: text().notNull(),
    city: text(),
    pin: text(),
    phone: text(),
    msmeNo: text(),
    invoicePrefix: text().notNull(),
    firstInvoiceNo: integer().notNull(),
    allowNegativeStock: boolean().notNull(),
    mustEinvoice: boolean().notNull(),
    agencyBook: boolean().notNull(),
    commissionBasis: text().$type<CompanyInput['commissionBasis']>().notNull(),
    lockedUntil: day(),
    bankDetails: text(),
    terms: text(),
    // The audit chain's last link, kept apart so that a shortened trail shows.
    auditSeq: integer().notNull().default(0),
    auditHash: text().notNull().default(''),
  },
  (t) => [check('companies_gstin_state', sql`left(${t.gstin}, 2) = ${t.stateCode}`)],
)

/** The column that leads every key. */
export const ofCompany = { companyId: uuid().notNull() }

export const recordColumns = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  id: uuid().notNull(),
  version: integer().notNull(),
}

/** A record is also addressed by its id alone, so that is unique too. */
export function recordKeys(
  t: Record<'companyId' | 'id', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [t.companyId, t.id] }), uniqueIndex().on(t.id)]
}

/** A foreign key that also proves that both rows belong to one company. */
export function sameCompany(
  name: string,
  from: { companyId: PgColumn },
  column: PgColumn,
  to: { companyId: PgColumn; id: PgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [from.companyId, column],
    foreignColumns: [to.companyId, to.id],
  })
}

export const memberships = pgTable(
  'memberships',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    userId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    canAdd: boolean().notNull(),
    canEdit: boolean().notNull(),
    canDelete: boolean().notNull(),
    canViewReports: boolean().notNull(),
    brokerPartyId: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.userId] }),
    index().on(t.userId),
    check('memberships_broker', sql`(${t.role} = 'broker') = (${t.brokerPartyId} is not null)`),
  ],
)

/** The reply to each write, under the idempotency key that it came with. */
export const replies = pgTable(
  'replies',
  {
    ...ofCompany,
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    status: integer().notNull(),
    body: json(),
    at: moment().notNull(),
  },
  (t) => [primaryKey({ columns: [t.companyId, t.userId, t.key] })],
)

/** Every number ever issued, so that none is skipped or used twice. */
export const documentNumbers = pgTable(
  'document_numbers',
  {
    ...ofCompany,
    series: text().notNull(),
    year: integer().notNull(),
    serial: integer().notNull(),
    number: text().notNull(),
    documentId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.series, t.year, t.serial] }),
    index().on(t.companyId, t.documentId),
  ],
)
