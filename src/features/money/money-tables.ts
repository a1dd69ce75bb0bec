import type { Side } from '@textile/core/party'
import type { Voucher, VoucherKind, Mode } from '@textile/core/voucher'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { wordsIndex, wordsOf } from '../../books/document-search'
import { accounts, parties } from '../../books/master-tables'
import { amount, day, moment } from '../../db/columns'

export const VOUCHER_WORDS = wordsOf('number', 'instrument_no', 'narration')

/** A voucher's allocations are its rows in `settlements`. */
export const vouchers = pgTable(
  'vouchers',
  {
    ...recordColumns,
    kind: text().$type<VoucherKind>().notNull(),
    status: text().$type<Voucher['status']>().notNull(),
    number: text().notNull(),
    date: day().notNull(),
    enteredAt: moment().notNull(),
    partyId: uuid(),
    forAccountId: uuid(),
    refund: boolean().notNull(),
    amount: amount().notNull(),
    mode: text().$type<Mode>(),
    accountId: uuid(),
    instrumentNo: text(),
    narration: text(),
    bouncedOn: day(),
    cancelReason: text(),
    notices: json().$type<Voucher['notices']>().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    index('vouchers_by_date').on(t.companyId, t.date, t.enteredAt, t.id),
    index('vouchers_by_party').on(t.companyId, t.partyId, t.date),
    index('vouchers_by_account')
      .on(t.companyId, t.forAccountId)
      .where(sql`${t.forAccountId} is not null`),
    wordsIndex('vouchers_by_words', VOUCHER_WORDS),
    sameCompany('vouchers_party', t, t.partyId, parties),
    sameCompany('vouchers_account', t, t.accountId, accounts),
    sameCompany('vouchers_for_account', t, t.forAccountId, accounts),
    check('vouchers_amount', sql`${t.amount} >= 0`),
    check('vouchers_bounce', sql`${t.bouncedOn} >= ${t.date}`),
  ],
)

export const voucherLines = pgTable(
  'voucher_lines',
  {
    ...ofCompany,
    voucherId: uuid().notNull(),
    position: integer().notNull(),
    accountId: uuid(),
    partyId: uuid(),
    side: text().$type<Side>(),
    debit: amount().notNull(),
    credit: amount().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.voucherId, t.position] }),
    sameCompany('voucher_lines_voucher', t, t.voucherId, vouchers),
    sameCompany('voucher_lines_account', t, t.accountId, accounts),
    sameCompany('voucher_lines_party', t, t.partyId, parties),
    check('voucher_lines_target', sql`(${t.accountId} is null) <> (${t.partyId} is null)`),
  ],
)
