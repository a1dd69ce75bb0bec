import type { AccountGroup, AccountKey } from '@textile/core/accounts'
import type { ItemInput, Unit } from '@textile/core/item'
import type { MsmeCategory, PartyType, Registration } from '@textile/core/party'
import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { amount, day, measure } from '../db/columns'
import { recordColumns, recordKeys, sameCompany } from './company-tables'

export const accounts = pgTable(
  'accounts',
  {
    ...recordColumns,
    key: text().$type<AccountKey>(),
    name: text().notNull(),
    group: text().$type<AccountGroup>().notNull(),
    openingBalance: amount().notNull(),
    archived: boolean().notNull(),
  },
  (t) => [...recordKeys(t)],
)

export const parties = pgTable(
  'parties',
  {
    ...recordColumns,
    name: text().notNull(),
    type: text().$type<PartyType>().notNull(),
    gstin: text(),
    stateCode: text().notNull(),
    registration: text().$type<Registration>().notNull(),
    phone: text(),
    address: text(),
    city: text(),
    pin: text(),
    country: text(),
    creditDays: integer().notNull(),
    brokerId: uuid(),
    commissionPct: measure(),
    commissionFrom: day(),
    openingBalance: amount().notNull(),
    pan: text(),
    isMsme: boolean().notNull(),
    udyamNo: text(),
    msmeCategory: text().$type<MsmeCategory>(),
    isTrader: boolean().notNull(),
    agreedDays: integer(),
    msmeFrom: day(),
    archived: boolean().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    index('parties_by_name').on(t.companyId, sql`lower(${t.name})`, t.id),
    sameCompany('parties_broker', t, t.brokerId, t),
    check('parties_gstin_state', sql`left(${t.gstin}, 2) = ${t.stateCode}`),
  ],
)

export const items = pgTable(
  'items',
  {
    ...recordColumns,
    name: text().notNull(),
    hsn: text().notNull(),
    unit: text().$type<Unit>().notNull(),
    gstRate: text().$type<ItemInput['gstRate']>().notNull(),
    rate: measure(),
    openingQty: measure().notNull(),
    openingPieces: integer().notNull(),
    openingRate: measure().notNull(),
    isService: boolean().notNull(),
    priceBand: boolean().notNull(),
    accountId: uuid(),
    archived: boolean().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    index('items_by_name').on(t.companyId, sql`lower(${t.name})`, t.id),
    sameCompany('items_account', t, t.accountId, accounts),
    check('items_opening', sql`${t.openingQty} >= 0 and ${t.openingRate} >= 0`),
  ],
)
