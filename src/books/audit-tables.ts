import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { day, moment } from '../db/columns'
import { ofCompany } from './company-tables'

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
    hash: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.seq] }),
    index().on(t.companyId, t.entityId, t.seq),
  ],
)
