import type { Side } from '@textile/core/party'
import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { amount, day } from '../db/columns'
import { ofCompany, sameCompany } from './company-tables'
import { accounts, parties } from './master-tables'

/** The record that a posting came from: its id, its kind, and its number or name. */
export const fromSource = {
  ...ofCompany,
  sourceId: uuid().notNull(),
  source: text().notNull(),
  reference: text().notNull(),
  date: day().notNull(),
}

export const ledgerLines = pgTable(
  'ledger_lines',
  {
    ...fromSource,
    /** The source's own id, or that of the settlement whose deductions these are. */
    postingId: uuid().notNull(),
    position: integer().notNull(),
    accountId: uuid().notNull(),
    partyId: uuid(),
    /** Debit is positive. */
    amount: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.postingId, t.position] }),
    index().on(t.companyId, t.accountId, t.date),
    index()
      .on(t.companyId, t.partyId, t.date)
      .where(sql`${t.partyId} is not null`),
    sameCompany('ledger_lines_account', t, t.accountId, accounts),
    sameCompany('ledger_lines_party', t, t.partyId, parties),
    check('ledger_lines_amount', sql`${t.amount} <> 0`),
  ],
)

export const accountMonths = pgTable(
  'account_months',
  {
    ...ofCompany,
    accountId: uuid().notNull(),
    month: day().notNull(),
    debit: numeric().notNull(),
    credit: numeric().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.accountId, t.month] }),
    sameCompany('account_months_account', t, t.accountId, accounts).onDelete('cascade'),
  ],
)

/** What is owed (a bill), or what can settle it (a credit: money on account or a credit note). */
export const dues = pgTable(
  'dues',
  {
    ...fromSource,
    id: uuid().notNull(),
    partyId: uuid().notNull(),
    side: text().$type<Side>().notNull(),
    kind: text().$type<'bill' | 'credit'>().notNull(),
    dueDate: day().notNull(),
    amount: amount().notNull(),
    /** What is left after every settlement, whatever its date. */
    balance: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.id] }),
    index().on(t.companyId, t.sourceId),
    index('dues_open')
      .on(t.companyId, t.side, t.partyId, t.date)
      .where(sql`${t.balance} <> 0`),
    sameCompany('dues_party', t, t.partyId, parties),
    check('dues_balance', sql`${t.balance} between 0 and ${t.amount}`),
  ],
)

/** A credit set against a bill. Releases and bounces are rows with negative figures. */
export const settlements = pgTable(
  'settlements',
  {
    ...ofCompany,
    id: uuid().notNull(),
    billId: uuid().notNull(),
    creditId: uuid().notNull(),
    date: day().notNull(),
    reason: text().$type<'allocation' | 'release' | 'bounce'>().notNull(),
    /** Taken from the credit. The deductions settle the bill on top of it. */
    amount: amount().notNull(),
    discount: amount().notNull(),
    rateDifference: amount().notNull(),
    claim: amount().notNull(),
    tds: amount().notNull(),
    settled: amount()
      .notNull()
      .generatedAlwaysAs(sql`amount + discount + rate_difference + claim + tds`),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.id] }),
    index().on(t.companyId, t.billId),
    index().on(t.companyId, t.creditId),
    index().on(t.companyId, t.date),
    index('settlements_taken_back')
      .on(t.companyId, t.billId)
      .where(sql`${t.reason} <> 'allocation'`),
    sameCompany('settlements_bill', t, t.billId, dues),
    sameCompany('settlements_credit', t, t.creditId, dues),
  ],
)
