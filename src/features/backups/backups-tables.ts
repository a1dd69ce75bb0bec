import type { Backup } from '@textile/core/backup'
import { bigint, boolean, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { ofCompany } from '../../books/company-tables'
import { day, moment } from '../../db/columns'

export const backups = pgTable(
  'backups',
  {
    ...ofCompany,
    id: uuid().notNull(),
    createdAt: moment().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    path: text().notNull(),
    trigger: text().$type<Backup['trigger']>().notNull(),
    beforeRestore: boolean().notNull(),
    /** On a daily copy. Its key lets only one server process make that day's. */
    forDay: day(),
  },
  (t) => [primaryKey({ columns: [t.companyId, t.id] }), uniqueIndex().on(t.companyId, t.forDay)],
)

/** A company is here from a failed backup until its next good one. */
export const backupFailures = pgTable('backup_failures', {
  companyId: uuid().primaryKey(),
  at: moment().notNull(),
  cause: text().notNull(),
})
