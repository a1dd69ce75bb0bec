import type { Series } from '@textile/core/numbering'
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { moment } from '../db/columns'
import { ofCompany } from './company-tables'

/** Books loaded from a backup. They issue no number until the owner has said how far each series had got. */
export const unconfirmedBooks = pgTable('unconfirmed_books', {
  companyId: uuid().primaryKey(),
  backupAt: moment().notNull(),
})

/** Numbers that a lost server issued after its last backup, kept for their documents to be entered again. */
export const heldNumbers = pgTable(
  'held_numbers',
  {
    ...ofCompany,
    series: text().$type<Series>().notNull(),
    year: integer().notNull(),
    serial: integer().notNull(),
    /** The user whose next document of this series and year takes it. */
    claimedBy: uuid(),
  },
  (t) => [primaryKey({ columns: [t.companyId, t.series, t.year, t.serial] })],
)
