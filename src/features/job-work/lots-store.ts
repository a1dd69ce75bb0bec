import type { Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import type { LotView } from '@textile/core/job-work'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { cursorOf, pageOf, withIds } from '../../books/record-store'
import type { ListQuery } from '../../books/records'
import { anyOf, containing, rows, type Db } from '../../db/sql'
import { parsed } from '../../http/errors'
import { jobIssues, jobLots } from './job-work-tables'

/** Receipt lines `l` of receipts `r` that are not cancelled. */
export const LIVE_LINES: SQL = sql`job_receipt_lines l
  join job_receipts r on r.company_id = l.company_id and r.id = l.receipt_id and r.status = 'posted'`

/** Lots `lot` of challans `i` that are not cancelled. */
export const LIVE_LOTS: SQL = sql`job_lots lot
  join job_issues i on i.company_id = lot.company_id and i.id = lot.issue_id and i.status = 'posted'`

/** Live receipt lines, each with its lot and that lot's challan. */
export const LINES_OF_LOTS: SQL = sql`${LIVE_LINES}
  join (${LIVE_LOTS}) on lot.company_id = l.company_id and lot.id = l.issue_line_id`

/** Everything that takes goods out of a lot: receipt lines, and transfers to another mill. */
export const LOT_USES: SQL = sql`(
  select l.company_id, l.issue_line_id as lot_id, r.id as document_id, r.number, r.date,
    l.cleared_qty + l.unprocessed_qty + l.written_off_qty as qty, l.cleared_qty, l.unprocessed_qty, l.written_off_qty,
    0 as transferred_qty, l.shrinkage_qty, l.excess_qty, l.taka_nos, null::json as takas
  from ${LIVE_LINES}
  union all
  select lot.company_id, lot.from_lot_id, i.id, i.number, i.date, lot.qty, 0, 0, 0, lot.qty, null, 0, null, lot.takas
  from ${LIVE_LOTS} where lot.from_lot_id is not null)`

export interface LotUse {
  lotId: string
  documentId: string
  number: string
  date: Day
  qty: string
  takaNos: number[] | null
  /** On a transfer: the lengths that moved. */
  takas: string[] | null
}

/** Oldest first. */
export function usesOf(db: Db, companyId: string, lotIds: string[]): Promise<LotUse[]> {
  return rows<LotUse>(
    db,
    sql`select lot_id as "lotId", document_id as "documentId", number, date, qty, taka_nos as "takaNos", takas
      from ${LOT_USES} used where company_id = ${companyId} and lot_id = ${anyOf(lotIds)} order by date, number`,
  )
}

/** What the lot `lot` should have pending. */
export const PENDING: SQL = sql`(select case when status = 'cancelled' then 0 else lot.qty
    - (select coalesce(sum(qty), 0) from ${LOT_USES} used where company_id = lot.company_id and lot_id = lot.id) end
  from job_issues where company_id = lot.company_id and id = lot.issue_id)`

export async function syncPending(
  db: Db,
  companyId: string,
  lotIds: (string | null)[],
): Promise<void> {
  await db.execute(sql`update job_lots lot set pending_qty = ${PENDING}
    where lot.company_id = ${companyId} and lot.id = ${anyOf(lotIds.filter((id) => id !== null))}`)
}

/** A transfer lists lengths, not numbers, so it closes the first open takas of those lengths. */
function closedTakas(takas: string[], uses: LotUse[]): number[] {
  const closed = new Set(uses.flatMap((use) => use.takaNos ?? []))
  for (const length of uses.flatMap((use) => use.takas ?? [])) {
    const index = takas.findIndex((each, at) => each === length && !closed.has(at + 1))
    if (index >= 0) closed.add(index + 1)
  }
  return [...closed].sort((a, b) => a - b)
}

/** They fill in a lot's next receipt, so a finished lot has none. */
const usualOutputs = sql<
  LotView['usualOutputs']
>`case when job_lots.pending_qty = 0 then '[]' else (select coalesce(json_agg(usual), '[]') from (
  select distinct on (o.grade) o.grade, o.item_id as "itemId", o.item_name as "itemName", o.unit, o.rate::text
  from (select lot.id from ${LIVE_LOTS}
    where lot.company_id = job_lots.company_id and lot.item_id = job_lots.item_id and lot.pending_qty < lot.qty
      and lower(i.process) = lower(job_issues.process) order by i.date desc limit 20) recent
  join (${LIVE_LINES}) on l.company_id = job_lots.company_id and l.issue_line_id = recent.id
  join job_outputs o on o.company_id = l.company_id and o.receipt_line_id = l.id
  order by o.grade, recent.id = job_lots.id desc, r.date desc, r.entered_at desc) usual) end`

const { companyId: _company, position: _position, ...lotColumns } = getTableColumns(jobLots)
export { lotColumns }

async function lotsWhere(
  db: Db,
  companyId: string,
  where: SQL | undefined,
  limit: number,
): Promise<LotView[]> {
  const { number, challanNo, date, status, process, ownGoods, partyId } = jobIssues
  const found = await db
    .select({
      ...lotColumns,
      ...{ number, challanNo, date, status, process, ownGoods, partyId, usualOutputs },
      partyName: sql<string>`job_issues.party ->> 'name'`,
    })
    .from(jobLots)
    .innerJoin(
      jobIssues,
      and(eq(jobIssues.companyId, jobLots.companyId), eq(jobIssues.id, jobLots.issueId)),
    )
    .where(where)
    .orderBy(jobLots.firstDate, jobLots.id)
    .limit(limit)
  const uses = await usesOf(
    db,
    companyId,
    found.map(({ id }) => id),
  )
  return found.map((lot) => ({
    ...lot,
    closedTakaNos: closedTakas(
      lot.takas,
      uses.filter(({ lotId }) => lotId === lot.id),
    ),
  }))
}

export async function readLots(db: Db, companyId: string, ids: string[]): Promise<LotView[]> {
  return ids.length ? lotsWhere(db, companyId, withIds(jobLots, companyId, ids), ids.length) : []
}

export const sideQuery = z.object({
  ownGoods: field.orElse(z.stringbool(), true),
  partyId: field.optional(field.id),
})

/** Oldest first. A search also finds lots that are finished. */
export async function listLots(
  { db, companyId }: Access,
  query: ListQuery,
): Promise<field.Page<LotView>> {
  const { ownGoods, partyId } = parsed(sideQuery, query)
  const after = cursorOf(query, z.tuple([field.day, field.id]))
  const where = and(
    eq(jobLots.companyId, companyId),
    eq(jobIssues.ownGoods, ownGoods),
    eq(jobIssues.status, 'posted'),
    partyId ? eq(jobIssues.partyId, partyId) : undefined,
    query.q
      ? sql`concat_ws(' ', job_issues.number, job_issues.challan_no, job_issues.party ->> 'name', job_lots.item_name,
          job_lots.mill_lot_no, job_lots.design, job_lots.shade) ilike ${containing(query.q)}`
      : sql`job_lots.pending_qty > 0`,
    after ? sql`(job_lots.first_date, job_lots.id) > (${after[0]}, ${after[1]})` : undefined,
  )
  return pageOf(await lotsWhere(db, companyId, where, query.limit + 1), query, (lot) => [
    lot.firstDate,
    lot.id,
  ])
}
