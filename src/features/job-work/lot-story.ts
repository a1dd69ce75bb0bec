import { shrinkagePct } from '@textile/core/job-outcome'
import type { LotCost, LotEvent, LotStory, ReceiptLine } from '@textile/core/job-work'
import { exact, fixed, sum, toAmount, toQty } from '@textile/core/money'
import { notFound } from '@textile/core/refusal'
import { eq, sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { lotRate, refreshStockValues } from '../../books/stock-value'
import { firstRow, onlyRow, rows } from '../../db/sql'
import { readReceiptLines } from './challans-store'
import { byProductValue, costBearers } from './job-postings'
import { jobReceiptLines } from './job-work-tables'
import { LIVE_LINES, LIVE_LOTS, readLots } from './lots-store'

function eventsOf(companyId: string, lotId: string): SQL {
  return sql`with came as (select l.id, r.id as receipt_id, r.date, r.entered_at, r.number, r.party, r.sale_id, l.excess_qty
      from ${LIVE_LINES} where l.company_id = ${companyId} and l.issue_line_id = ${lotId}),
    billed as (select b.invoice_id, b.claim_id, came.excess_qty from came
      join job_bill_lines bl on bl.company_id = ${companyId} and bl.receipt_line_id = came.id
      join job_bills b on b.company_id = bl.company_id and b.id = bl.bill_id)
    select kind, date, number, party ->> 'name' as "partyName", href, qty, unit, line_id as "lineId" from (
      select 'receipt' as kind, date, entered_at, number, party, '/job-receipts/' || receipt_id as href, null::numeric as qty, null as unit, id as line_id from came
      union all
      select case when lot.id = ${lotId} then 'issue' when lot.from_lot_id is not null then 'transfer'
          when lot.from_receipt_line_id is not null then 'sentOn' else 'reprocess' end,
        i.date, i.entered_at, i.number, i.party,
        case when lot.id = ${lotId} then '/job-issues/' || i.id else '/job-lots/' || lot.id end, lot.qty, lot.unit, null
      from ${LIVE_LOTS} where lot.company_id = ${companyId} and (${lotId} in (lot.id, lot.from_lot_id, lot.reprocess_of_lot_id)
        or lot.from_receipt_line_id = any(array(select id from came)))
      union all
      select tied.kind, v.date, v.entered_at, v.number, v.party, '/invoices/' || v.id, null, null, null
      from (select 'bill' as kind, invoice_id as id from billed union select 'claim', claim_id from billed where excess_qty > 0
        union select 'sale', sale_id from came) tied
      join invoices v on v.company_id = ${companyId} and v.id = tied.id and v.status = 'posted'
    ) story order by date, kind <> 'issue', entered_at`
}

async function costOf(
  { db, companyId }: Access,
  lotId: string,
  lines: ReceiptLine[],
): Promise<LotCost> {
  await refreshStockValues(db, companyId)
  const { rate, difference } = await onlyRow<{ rate: string | null; difference: string | null }>(
    db,
    sql`select ${lotRate(sql`${companyId}`, sql`${lotId}`)} as rate, sum(b.difference) as difference from job_receipt_lines l
      join job_bill_lines b on b.company_id = l.company_id and b.receipt_line_id = l.id
      where l.company_id = ${companyId} and l.issue_line_id = ${lotId}`,
  )
  const fresh = lines.flatMap(costBearers)
  const freshQty = sum(fresh.map(({ qty }) => qty))
  const parts = {
    goods: toAmount(sum(lines.map((line) => line.clearedQty)).times(rate ?? 0)),
    charges: toAmount(sum(lines.map((line) => line.charges))),
    billDifference: toAmount(difference ?? 0),
    excess: toAmount(
      sum(lines.map((line) => line.excessQty))
        .times(rate ?? 0)
        .neg(),
    ),
    byProducts: toAmount(sum(lines.map(byProductValue)).neg()),
  }
  const total = sum(Object.values(parts))
  return {
    ...parts,
    rate: toQty(rate ?? 0),
    total: toAmount(total),
    freshQty: toQty(freshQty),
    freshUnit: fresh[0]?.unit ?? null,
    perUnit: freshQty.isZero() ? null : fixed(total.div(freshQty), 4),
  }
}

export async function lotStory(access: Access, lotId: string): Promise<LotStory> {
  const { db, companyId, membership } = access
  const [lot] = await readLots(db, companyId, [lotId])
  if (!lot) throw notFound()
  const everyLine = await readReceiptLines(db, companyId, eq(jobReceiptLines.issueLineId, lotId))
  const events = (
    await rows<Omit<LotEvent, 'line'> & { lineId: string | null }>(db, eventsOf(companyId, lotId))
  ).map(({ lineId, ...event }) => ({
    ...event,
    line: everyLine.find(({ id }) => id === lineId) ?? null,
  }))
  const lines = events.flatMap(({ line }) => line ?? [])
  const total = (key: 'clearedQty' | 'unprocessedQty' | 'writtenOffQty' | 'excessQty'): string =>
    toQty(sum(lines.map((line) => line[key])))
  const measured = lines.filter(
    (line) => line.shrinkageQty !== null && exact(line.clearedQty).gt(0),
  )
  const parent = await firstRow<{ id: string; number: string }>(
    db,
    sql`select lot.id, i.number from ${LIVE_LOTS} where lot.company_id = ${companyId} and lot.id = coalesce(${lot.fromLotId ?? lot.reprocessOfLotId}::uuid,
      (select issue_line_id from job_receipt_lines where company_id = ${companyId} and id = ${lot.fromReceiptLineId}))`,
  )
  return {
    lot,
    events,
    parent: parent ?? null,
    clearedQty: total('clearedQty'),
    unprocessedQty: total('unprocessedQty'),
    writtenOffQty: total('writtenOffQty'),
    excessQty: total('excessQty'),
    transferredQty: toQty(
      sum(events.filter(({ kind }) => kind === 'transfer').map(({ qty }) => qty)),
    ),
    shrinkagePct: shrinkagePct(
      sum(measured.map((line) => line.shrinkageQty)),
      sum(measured.map((line) => line.clearedQty)),
    ),
    cost: lot.ownGoods && membership.canViewReports ? await costOf(access, lotId, lines) : null,
  }
}
