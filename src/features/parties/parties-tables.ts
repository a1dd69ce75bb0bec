import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { parties } from '../../books/master-tables'
import { amount, day } from '../../db/columns'

/** The real bills behind a party's opening balance. Each has a due with its own id. */
export const openingBills = pgTable(
  'opening_bills',
  {
    ...recordColumns,
    partyId: uuid().notNull(),
    number: text().notNull(),
    date: day().notNull(),
    dueDate: day().notNull(),
    acceptedOn: day(),
    amount: amount().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    index().on(t.companyId, t.partyId, t.date),
    sameCompany('opening_bills_party', t, t.partyId, parties),
    check('opening_bills_amount', sql`${t.amount} <> 0`),
  ],
)
