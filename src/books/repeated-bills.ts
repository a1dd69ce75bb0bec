import { financialYear, type Day } from '@textile/core/dates'
import { billNumberKey, billNumberParts } from '@textile/core/spelling'
import { sql, type SQL } from 'drizzle-orm'
import { rows, type Db } from '../db/sql'

/** A bill as its issuer numbered it. Numbers start again each April. */
export interface NumberedBill {
  partyId: string
  number: string
  date: Day
}

export const billKey = ({ partyId, date, number }: NumberedBill): string =>
  `${partyId} ${financialYear(date)} ${billNumberKey(number)}`

/** The ids of a party and of every other with its GSTIN, as a subquery. */
export const ledgersOf = (companyId: string, partyId: string): SQL =>
  sql`(select id from parties where company_id = ${companyId} and (id = ${partyId}
    or gstin = (select gstin from parties where company_id = ${companyId} and id = ${partyId})))`

/**
 * The row of `others` that has this bill's number, however it is spelt; they give it as `number`.
 * An edit that keeps its party, year and number finds none, so twins already stored can be edited.
 */
export async function findRepeat<Row extends { number: string }>(
  db: Db,
  { bill, before, others }: { bill: NumberedBill; before: NumberedBill | null; others: SQL },
): Promise<Row | undefined> {
  if (before && billKey(before) === billKey(bill)) return undefined
  // Every spelling has these digits in this order, so few rows leave the database.
  const digits = billNumberParts(bill.number).filter((part) => /^\d+$/.test(part))
  const alike = await rows<Row>(
    db,
    sql`select * from (${others}) other where number like ${`%${digits.join('%')}%`}`,
  )
  const key = billNumberKey(bill.number)
  return alike.find(({ number }) => billNumberKey(number) === key)
}
