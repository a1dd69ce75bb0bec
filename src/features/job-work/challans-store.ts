import * as field from '@textile/core/fields'
import type {
  ChallanSummary,
  DocumentLink,
  JobIssue,
  JobReceipt,
  ReceiptLine,
} from '@textile/core/job-work'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { cursorOf, pageOf, readRows, storeRow, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { anyOf, containing, insertion, rows, together, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { filteredBy } from '../reports/report-definition'
import { jobIssues, jobLots, jobOutputs, jobReceiptLines, jobReceipts } from './job-work-tables'
import { lotColumns, readLots, sideQuery } from './lots-store'

export async function readIssues(db: Db, companyId: string, ids: string[]): Promise<JobIssue[]> {
  const headers = await readRows(db, jobIssues, companyId, ids)
  const lots = await db
    .select(lotColumns)
    .from(jobLots)
    .where(and(eq(jobLots.companyId, companyId), sql`${jobLots.issueId} = ${anyOf(ids)}`))
    .orderBy(jobLots.position)
  return headers.map((header) => ({
    ...header,
    lines: lots
      .filter(({ issueId }) => issueId === header.id)
      .map(({ issueId: _issue, ...lot }) => lot),
  }))
}

export async function storeIssue(db: Db, { lines, ...header }: JobIssue): Promise<void> {
  const { companyId, id: issueId } = header
  await storeRow(db, jobIssues, header)
  await db
    .delete(jobLots)
    .where(and(eq(jobLots.companyId, companyId), eq(jobLots.issueId, issueId)))
  await together(
    db,
    insertion(
      jobLots,
      lines.map((lot, position) => ({ ...lot, companyId, issueId, position })),
    ),
  )
}

/** The company's receipt lines that meet a condition, with their outputs. */
export async function readReceiptLines(
  db: Db,
  companyId: string,
  where: SQL,
): Promise<(ReceiptLine & { receiptId: string })[]> {
  const lines = await db
    .select()
    .from(jobReceiptLines)
    .where(and(eq(jobReceiptLines.companyId, companyId), where))
    .orderBy(jobReceiptLines.position)
  const outputs = await db
    .select()
    .from(jobOutputs)
    .where(
      and(
        eq(jobOutputs.companyId, companyId),
        sql`${jobOutputs.receiptLineId} = ${anyOf(lines.map(({ id }) => id))}`,
      ),
    )
    .orderBy(jobOutputs.position)
  return lines.map(({ companyId: _company, position: _position, ...line }) => ({
    ...line,
    outputs: outputs
      .filter(({ receiptLineId }) => receiptLineId === line.id)
      .map(({ companyId: _owner, receiptLineId: _line, position: _place, ...output }) => output),
  }))
}

/** The invoice that a column names, unless it is cancelled. */
export function liveInvoice(table: string, column: string): SQL<DocumentLink | null> {
  return sql`(select json_build_object('id', v.id, 'number', v.number) from invoices v
    where v.company_id = ${sql.raw(table)}.company_id and v.id = ${sql.raw(`${table}.${column}`)} and v.status <> 'cancelled')`
}

const bills = sql<
  DocumentLink[]
>`(select coalesce(jsonb_agg(distinct jsonb_build_object('id', b.id, 'number', b.number)), '[]')
  from job_receipt_lines l
  join job_bill_lines billed on billed.company_id = l.company_id and billed.receipt_line_id = l.id
  join job_bills b on b.company_id = l.company_id and b.id = billed.bill_id
  where l.company_id = job_receipts.company_id and l.receipt_id = job_receipts.id)`

export async function readReceipts(
  db: Db,
  companyId: string,
  ids: string[],
): Promise<JobReceipt[]> {
  const { saleId: _sale, ...columns } = getTableColumns(jobReceipts)
  const headers = await db
    .select({ ...columns, bills, sale: liveInvoice('job_receipts', 'sale_id') })
    .from(jobReceipts)
    .where(withIds(jobReceipts, companyId, ids))
  const lines = await readReceiptLines(
    db,
    companyId,
    sql`${jobReceiptLines.receiptId} = ${anyOf(ids)}`,
  )
  const lots = await readLots(
    db,
    companyId,
    lines.map((line) => line.issueLineId),
  )
  return headers.map((header) => {
    const own = lines.filter(({ receiptId }) => receiptId === header.id)
    return {
      ...header,
      lines: own.map(({ receiptId: _receipt, ...line }) => line),
      lots: lots.filter((lot) => own.some(({ issueLineId }) => issueLineId === lot.id)),
    }
  })
}

export async function storeReceipt(
  db: Db,
  { lines, ...header }: Omit<JobReceipt, 'lots' | 'bills' | 'sale'>,
): Promise<void> {
  const { companyId, id: receiptId } = header
  await storeRow(db, jobReceipts, header)
  await db
    .delete(jobReceiptLines)
    .where(and(eq(jobReceiptLines.companyId, companyId), eq(jobReceiptLines.receiptId, receiptId)))
  await together(
    db,
    insertion(
      jobReceiptLines,
      lines.map((line, position) => ({ ...line, companyId, receiptId, position })),
    ),
    insertion(
      jobOutputs,
      lines.flatMap(({ id, outputs }) =>
        outputs.map((output, position) => ({ ...output, companyId, receiptLineId: id, position })),
      ),
    ),
  )
}

const LISTED = {
  issues: {
    table: jobIssues,
    lines: sql`select string_agg(distinct item_name, ', ') as names, bool_or(pending_qty > 0) as open
      from job_lots where company_id = d.company_id and issue_id = d.id`,
  },
  receipts: {
    table: jobReceipts,
    lines: sql`select string_agg(distinct lot.item_name, ', ') as names, bool_or(l.charges > 0 and billed.bill_id is null) as open
      from job_receipt_lines l left join job_lots lot on lot.company_id = l.company_id and lot.id = l.issue_line_id
      left join job_bill_lines billed on billed.company_id = l.company_id and billed.receipt_line_id = l.id
      where l.company_id = d.company_id and l.receipt_id = d.id`,
  },
}

const challanQuery = sideQuery.extend({ purchaseId: field.optional(field.id) })

/** Newest first. */
export async function listChallans(
  which: keyof typeof LISTED,
  { db, companyId }: Access,
  query: ListQuery,
): Promise<field.Page<ChallanSummary>> {
  const { ownGoods, partyId, purchaseId } = parsed(challanQuery, query)
  const after = cursorOf(query, z.tuple([field.day, field.moment, field.id]))
  const found = await rows<ChallanSummary & { enteredAt: string }>(
    db,
    sql`select d.id, d.number, d.challan_no as "challanNo", d.date, d.status, d.own_goods as "ownGoods", d.entered_at as "enteredAt",
        d.party ->> 'name' as "partyName", coalesce(lines.names, '') as "itemNames", d.status = 'posted' and lines.open as "isOpen"
      from ${LISTED[which].table} d, lateral (${LISTED[which].lines}) lines
      where d.company_id = ${companyId} and d.own_goods = ${ownGoods} ${filteredBy('d.party_id', partyId)}
        ${filteredBy('d.purchase_id', which === 'issues' ? purchaseId : null)}
        ${query.q ? sql`and concat_ws(' ', d.number, d.challan_no, d.party ->> 'name') ilike ${containing(query.q)}` : sql``}
        ${after ? sql`and (d.date, d.entered_at, d.id) < (${after[0]}, ${after[1]}, ${after[2]})` : sql``}
      order by d.date desc, d.entered_at desc, d.id desc limit ${query.limit + 1}`,
  )
  return pageOf(found, query, (row) => [row.date, new Date(row.enteredAt).toISOString(), row.id])
}
