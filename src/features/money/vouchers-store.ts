import { latestDay } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { Allocated } from '@textile/core/settlement'
import {
  VOUCHER_KINDS,
  type Voucher,
  type VoucherLineInput,
  type VoucherSummary,
} from '@textile/core/voucher'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { namedLike } from '../../books/document-search'
import { cursorOf, pageOf, storeRow, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { settlementsOf, standingAllocations } from '../../books/settlements'
import { anyOf, containing, insertion, together, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { VOUCHER_WORDS, voucherLines, vouchers } from './money-tables'
import { itemsWhere } from './open-items'

export type VoucherHeader = typeof vouchers.$inferSelect
export type VoucherEntry = VoucherHeader & { lines: VoucherLineInput[] }

const nameIn = (table: string, column: string): string =>
  `(select name from ${table} named where named.company_id = ${column.split('.')[0]}.company_id and named.id = ${column})`

const headerColumns = {
  ...getTableColumns(vouchers),
  name: sql<
    string | null
  >`coalesce(${sql.raw(nameIn('parties', 'vouchers.party_id'))}, ${sql.raw(nameIn('accounts', 'vouchers.for_account_id'))})`,
  accountName: sql<string | null>`${sql.raw(nameIn('accounts', 'vouchers.account_id'))}`,
  onAccount: sql<string>`(select coalesce(sum(balance), 0.00) from dues
    where dues.company_id = vouchers.company_id and dues.source_id = vouchers.id and (dues.kind = 'credit' or vouchers.refund))`,
}

/** A voucher allocates its credits to bills. A refund is itself the bill, and takes up credits. */
export const allocatingKind = ({ refund }: Pick<Voucher, 'refund'>): 'bill' | 'credit' =>
  refund ? 'bill' : 'credit'

async function allocationsOf(
  db: Db,
  companyId: string,
  headers: VoucherHeader[],
): Promise<Map<string, Allocated[]>> {
  const own = await itemsWhere(
    db,
    companyId,
    sql`d.source_id = ${anyOf(headers.map(({ id }) => id))}`,
  )
  const standing = standingAllocations(
    await settlementsOf(
      { db, companyId },
      own.map(({ id }) => id),
    ),
  )
  const otherIds = standing.flatMap((row) => [row.billId, row.creditId])
  const items = new Map(
    (await itemsWhere(db, companyId, sql`d.id = ${anyOf(otherIds)}`)).map((item) => [
      item.id,
      item,
    ]),
  )

  const allocated = (voucher: VoucherHeader): Allocated[] =>
    standing.flatMap(({ billId, creditId, date, ...parts }) => {
      const [mine, other] = (voucher.refund ? [billId, creditId] : [creditId, billId]).map((id) =>
        items.get(id),
      )
      if (mine?.sourceId !== voucher.id || !other || other.sourceId === voucher.id) return []
      const { id: invoiceId, reference, source, sourceId, date: billDate } = other
      const allocatedOn = date > latestDay(voucher.date, billDate) ? date : null
      return [{ invoiceId, allocatedOn, ...parts, reference, billDate, source, sourceId }]
    })
  return new Map(
    headers.map((voucher) => [
      voucher.id,
      allocated(voucher).sort((a, b) => a.billDate.localeCompare(b.billDate)),
    ]),
  )
}

export async function readVouchers(db: Db, companyId: string, ids: string[]): Promise<Voucher[]> {
  const headers = await db
    .select(headerColumns)
    .from(vouchers)
    .where(withIds(vouchers, companyId, ids))
  const { voucherId, accountId, partyId, side, debit, credit } = voucherLines
  const name = sql<string>`coalesce(${sql.raw(nameIn('parties', 'voucher_lines.party_id'))}, ${sql.raw(nameIn('accounts', 'voucher_lines.account_id'))})`
  const lines = await db
    .select({ voucherId, accountId, partyId, side, debit, credit, name })
    .from(voucherLines)
    .where(and(eq(voucherLines.companyId, companyId), sql`${voucherId} = ${anyOf(ids)}`))
    .orderBy(voucherLines.position)
  const allocations = await allocationsOf(db, companyId, headers)
  return headers.map((header) => ({
    ...header,
    lines: lines
      .filter((line) => line.voucherId === header.id)
      .map(({ voucherId: _voucher, ...line }) => line),
    allocations: allocations.get(header.id) ?? [],
  }))
}

export async function storeVoucher(db: Db, { lines, ...header }: VoucherEntry): Promise<void> {
  const { companyId, id: voucherId } = header
  await storeRow(db, vouchers, header)
  if (!lines.length) return
  await db
    .delete(voucherLines)
    .where(and(eq(voucherLines.companyId, companyId), eq(voucherLines.voucherId, voucherId)))
  await together(
    db,
    insertion(
      voucherLines,
      lines.map((line, position) => ({ ...line, companyId, voucherId, position })),
    ),
  )
}

export async function patchVoucher(
  db: Db,
  change: Partial<VoucherHeader> & field.Stored,
): Promise<void> {
  await db
    .update(vouchers)
    .set(change)
    .where(withIds(vouchers, change.companyId, [change.id]))
}

const listFilters = z.object({
  kind: field.optional(z.enum(VOUCHER_KINDS)),
  partyId: field.optional(field.id),
})

/** Newest first. */
export async function listVouchers(
  { db, companyId }: Access,
  query: ListQuery,
): Promise<field.Page<VoucherSummary>> {
  const { kind, partyId } = parsed(listFilters, query)
  const after = cursorOf(query, z.tuple([field.day, field.moment, field.id]))
  const { date, enteredAt, id } = vouchers

  const filters = [
    eq(vouchers.companyId, companyId),
    kind && eq(vouchers.kind, kind),
    partyId && eq(vouchers.partyId, partyId),
    query.q &&
      sql`(${VOUCHER_WORDS} ilike ${containing(query.q)}
        or ${await namedLike(db, companyId, 'parties', vouchers.partyId, query.q)}
        or ${await namedLike(db, companyId, 'accounts', vouchers.forAccountId, query.q)})`,
    after && sql`(${date}, ${enteredAt}, ${id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
  ]
  const found = await db
    .select(headerColumns)
    .from(vouchers)
    .where(and(...filters.map((filter) => filter || undefined)))
    .orderBy(desc(date), desc(enteredAt), desc(id))
    .limit(query.limit + 1)
  return pageOf(found, query, (row) => [row.date, row.enteredAt, row.id])
}
