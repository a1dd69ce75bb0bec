import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { day, moment } from '../db/columns'
import { ofCompany } from './company-tables'

/** The auditor's views. A query uses a view's index only if it repeats the condition word for word. */
export const VIEW_CONDITIONS = {
  cancelled: sql`cancels`,
  backDated: sql`back_dated`,
  afterClose: sql`touches <= closed_until`,
  sensitive: sql`sensitive`,
}

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...ofCompany,
    seq: integer().notNull(),
    at: moment().notNull(),
    /** The phone's clock, for an entry made offline. */
    deviceAt: moment(),
    userId: uuid().notNull(),
    userEmail: text().notNull(),
    entity: text().notNull(),
    entityId: uuid().notNull(),
    action: text().notNull(),
    /** The document's number or the record's name. */
    label: text(),
    partyId: uuid(),
    documentDate: day(),
    reason: text(),
    // JSON kept as text: the hash covers these very characters.
    before: text(),
    after: text(),
    cancels: boolean().notNull(),
    backDated: boolean().notNull(),
    sensitive: boolean().notNull(),
    /** The earliest day whose figures the change could alter. */
    touches: day(),
    /** The latest day that had ever been locked or filed by then. It follows from the hashed entries. */
    closedUntil: day(),
    hash: text().notNull(),
  },
  // Each filter has an index in the order of the list, so a first page costs the same in any trail.
  (t) => [
    primaryKey({ columns: [t.companyId, t.seq] }),
    index('audit_by_record').on(t.companyId, t.entityId, t.seq),
    index('audit_by_time').on(t.companyId, t.at, t.seq),
    index('audit_by_user').on(t.companyId, t.userEmail, t.at, t.seq),
    index('audit_by_entity').on(t.companyId, t.entity, t.at, t.seq),
    index('audit_by_action').on(t.companyId, t.action, t.at, t.seq),
    index('audit_by_party').on(t.companyId, t.partyId, t.at, t.seq),
    index('audit_by_label').on(t.companyId, sql`lower(${t.label})`, t.at, t.seq),
    ...Object.entries(VIEW_CONDITIONS).map(([view, condition]) =>
      index(`audit_view_${view.toLowerCase()}`).on(t.companyId, t.at, t.seq).where(condition),
    ),
  ],
)
