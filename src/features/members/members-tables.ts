import type { Role } from '@textile/core/access'
import { boolean, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { ofCompany } from '../../books/company-tables'
import { moment } from '../../db/columns'

/** Waiting invitations. Accepting or withdrawing one removes its row. */
export const invitations = pgTable(
  'invitations',
  {
    ...ofCompany,
    id: uuid().notNull(),
    email: text().notNull(),
    /** Kept readable so that the owner can share it again. */
    code: text().notNull(),
    expiresAt: moment().notNull(),
    role: text().$type<Role>().notNull(),
    canAdd: boolean().notNull(),
    canEdit: boolean().notNull(),
    canDelete: boolean().notNull(),
    canViewReports: boolean().notNull(),
    brokerPartyId: uuid(),
  },
  (t) => [primaryKey({ columns: [t.companyId, t.email] }), uniqueIndex().on(t.code)],
)
