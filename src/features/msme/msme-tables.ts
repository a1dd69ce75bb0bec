import type { MsmeCategory } from '@textile/core/party'
import { boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { ofCompany, sameCompany } from '../../books/company-tables'
import { parties } from '../../books/master-tables'
import { day } from '../../db/columns'

/** A party's MSME details over time. Before its first row, a party is no MSME. */
export const msmeTerms = pgTable(
  'msme_terms',
  {
    ...ofCompany,
    partyId: uuid().notNull(),
    from: day().notNull(),
    isMsme: boolean().notNull(),
    udyamNo: text(),
    pan: text(),
    msmeCategory: text().$type<MsmeCategory>(),
    isTrader: boolean().notNull(),
    agreedDays: integer(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.partyId, t.from] }),
    sameCompany('msme_terms_party', t, t.partyId, parties).onDelete('cascade'),
  ],
)
