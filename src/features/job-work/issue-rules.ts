import { formatDay, type Day } from '@textile/core/dates'
import type { JobIssue, JobIssueInput, Lot, LotView, ReceiptLine } from '@textile/core/job-work'
import { exact, formatQty, sum, type Figure } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import {
  assertOpenDay,
  assertUnlocked,
  openingDay,
  type Access,
  type Books,
} from '../../books/books'
import { notInBooks, readRows, referenced } from '../../books/record-store'
import { anyOf, firstRow, rows } from '../../db/sql'
import { invoices } from '../invoices/invoices-tables'
import { inTheWay } from './challan-rules'
import { readReceiptLines } from './challans-store'
import { costBearers } from './job-postings'
import { jobReceiptLines, jobReceipts } from './job-work-tables'
import { LIVE_LOTS, readLots, usesOf } from './lots-store'

export function assertNotBefore(date: Day, earlier: { number: string; date: Day }): void {
  if (date >= earlier.date) return
  const values = { number: earlier.number, day: formatDay(earlier.date) }
  throw invalid(
    'beforeIssue',
    say('This cannot be dated before {{number}} of {{day}}.', values),
    'date',
  )
}

export function assertAvailable(
  wanted: Figure,
  left: Figure,
  source: { number: string; unit: string },
  field: string,
): void {
  if (exact(wanted).lte(left)) return
  const values = { number: source.number, unit: source.unit, qty: formatQty(left) }
  throw invalid('overCleared', say('{{number}} has only {{qty}} {{unit}} left.', values), field)
}

export async function assertHeading(
  books: Books,
  input: JobIssueInput,
  before: JobIssue | null,
): Promise<void> {
  if (before && (before.ownGoods !== input.ownGoods || before.isOpening !== input.isOpening))
    throw invalid('otherDocument', say('A document cannot become one of another kind.'), 'ownGoods')
  if (input.purchaseId) {
    const { kind, type, status } = await referenced(books, invoices, input.purchaseId, 'purchaseId')
    if (kind !== 'purchase' || type !== 'invoice' || status !== 'posted' || !input.ownGoods)
      throw invalid('wrongBill', say('Choose a posted purchase bill.'), 'purchaseId')
  }
  if (!input.isOpening) return assertOpenDay(books, input.date)
  assertUnlocked(books, openingDay(books.company))
  if (input.date >= books.company.fyStart) {
    const day = formatDay(books.company.fyStart)
    throw invalid(
      'notOpening',
      say('An opening lot was sent before {{day}}, when the books begin.', { day }),
      'date',
    )
  }
  if (!input.challanNo)
    throw invalid('challanNoNeeded', say("Enter the original challan's number."), 'challanNo')
  const uncosted = input.ownGoods ? input.lines.findIndex(({ rate }) => rate === null) : -1
  if (uncosted >= 0)
    throw invalid('costNeeded', say('Enter what these goods cost.'), `lines.${uncosted}.rate`)
}

/** A live challan that carries goods on from these lots or receipt lines. */
export function challanFrom(
  { db, companyId }: Books,
  ids: string[],
): Promise<{ number: string } | undefined> {
  return firstRow(
    db,
    sql`select i.number from ${LIVE_LOTS} where lot.company_id = ${companyId} and (lot.from_lot_id = ${anyOf(ids)}
      or lot.reprocess_of_lot_id = ${anyOf(ids)} or lot.from_receipt_line_id = any(array(
        select id from job_receipt_lines where company_id = ${companyId} and (id = ${anyOf(ids)} or issue_line_id = ${anyOf(ids)})))) limit 1`,
  )
}

/** An edited challan must still bear what has come back on it, or moved on. */
export async function assertUsesStillFit(
  books: Books,
  issue: JobIssue,
  before: JobIssue,
): Promise<void> {
  const ids = before.lines.map(({ id }) => id)
  const allUses = await usesOf(books.db, books.companyId, ids)
  for (const was of before.lines) {
    const uses = allUses.filter(({ lotId }) => lotId === was.id)
    const [first, last] = [uses[0], uses.at(-1)]
    if (!first || !last) continue
    const index = issue.lines.findIndex(({ id }) => id === was.id)
    const lot = issue.lines[index]
    if (!lot) throw inTheWay(first.number, 'lines')
    if (issue.partyId !== before.partyId) throw inTheWay(first.number, 'partyId')
    if (issue.date > first.date) throw inTheWay(first.number, 'date')
    if (
      lot.itemId !== was.itemId ||
      lot.fromLotId !== was.fromLotId ||
      lot.fromReceiptLineId !== was.fromReceiptLineId
    )
      throw inTheWay(first.number, `lines.${index}.itemId`)
    const used = sum(uses.map(({ qty }) => qty))
    if (used.gt(lot.qty)) {
      const values = { qty: formatQty(used), unit: was.unit, number: last.number }
      const phrase = say(
        '{{qty}} {{unit}} of this lot have left the mill already, the last on {{number}}.',
        values,
      )
      throw invalid('belowReceived', phrase, `lines.${index}.qty`)
    }
    const ticked = uses.find(({ takaNos }) =>
      takaNos?.some((no) => lot.takas[no - 1] !== was.takas[no - 1]),
    )
    if (ticked) throw inTheWay(ticked.number, `lines.${index}.takas`)
  }
  // Later lots carry this challan's date as their first date, and point at its lots.
  const moved = issue.date !== before.date
  const later = await challanFrom(
    books,
    moved ? ids : ids.filter((id) => !issue.lines.some((lot) => lot.id === id)),
  )
  if (later) throw inTheWay(later.number, moved ? 'date' : 'lines')
}

/** Where a challan's goods come from, when that is not the godown. */
export interface Sources {
  lots: LotView[]
  sentOn: (ReceiptLine & { receiptId: string })[]
}

export async function sourcesOf(
  { db, companyId }: Access,
  { lines }: JobIssueInput,
): Promise<Sources> {
  const lineIds = lines.flatMap((lot) => lot.fromReceiptLineId ?? [])
  const sentOn = lineIds.length
    ? await readReceiptLines(db, companyId, sql`${jobReceiptLines.id} = ${anyOf(lineIds)}`)
    : []
  const lotIds = lines.flatMap((lot) => lot.fromLotId ?? lot.reprocessOfLotId ?? [])
  return {
    sentOn,
    lots: await readLots(db, companyId, [...lotIds, ...sentOn.map((line) => line.issueLineId)]),
  }
}

/** The lot whose stay at job work these goods continue. */
export function continuedLot(
  lot: Pick<Lot, 'fromLotId' | 'fromReceiptLineId'>,
  { lots, sentOn }: Sources,
): LotView | undefined {
  const lotId = lot.fromLotId ?? sentOn.find(({ id }) => id === lot.fromReceiptLineId)?.issueLineId
  return lots.find(({ id }) => id === lotId)
}

const notFromThere = (field: string): Error =>
  invalid('wrongSource', say('These goods cannot be sent on from there.'), field)

async function assertSentOn(
  books: Books,
  issue: JobIssue,
  lot: Lot,
  at: string,
  { sentOn }: Sources,
): Promise<void> {
  const { db, companyId } = books
  const line = sentOn.find(({ id }) => id === lot.fromReceiptLineId)
  const [receipt] = await readRows(db, jobReceipts, companyId, line ? [line.receiptId] : [])
  if (!line || receipt?.status !== 'posted') throw notFromThere(`${at}.fromReceiptLineId`)
  if (receipt.date !== issue.date) {
    const values = { number: receipt.number, day: formatDay(receipt.date) }
    throw invalid(
      'notSameDay',
      say('Goods sent straight on leave on the day of {{number}}, {{day}}.', values),
      'date',
    )
  }
  const others = await rows<{ qty: string }>(
    db,
    sql`select lot.qty from ${LIVE_LOTS} where lot.company_id = ${companyId} and lot.from_receipt_line_id = ${line.id}
      and lot.item_id = ${lot.itemId} and i.id <> ${issue.id}`,
  )
  const made = costBearers(line).filter(({ itemId }) => itemId === lot.itemId)
  const wanted = issue.lines.filter(
    (each) => each.fromReceiptLineId === line.id && each.itemId === lot.itemId,
  )
  const total = (list: { qty: string }[]): string => sum(list.map(({ qty }) => qty)).toFixed()
  assertAvailable(
    total(wanted),
    exact(total(made)).minus(total(others)),
    { ...receipt, unit: lot.unit },
    `${at}.qty`,
  )
}

export async function assertSourcesFit(
  books: Books,
  issue: JobIssue,
  before: JobIssue | null,
  sources: Sources,
): Promise<void> {
  for (const [index, lot] of issue.lines.entries()) {
    const key = (['fromLotId', 'fromReceiptLineId', 'reprocessOfLotId'] as const).find(
      (each) => lot[each],
    )
    if (!key) continue
    const at = `lines.${index}`
    const source =
      continuedLot(lot, sources) ?? sources.lots.find(({ id }) => id === lot.reprocessOfLotId)
    if (!source) throw notInBooks(`${at}.${key}`)
    const sameSide =
      source.ownGoods === issue.ownGoods && (issue.ownGoods || key === 'reprocessOfLotId')
    if (!sameSide || issue.isOpening || source.status !== 'posted' || source.issueId === issue.id)
      throw notFromThere(`${at}.${key}`)
    assertNotBefore(issue.date, source)
    if (key === 'fromReceiptLineId') await assertSentOn(books, issue, lot, at, sources)
    if (key !== 'fromLotId') continue
    if (source.partyId === issue.partyId)
      throw invalid('sameMill', say('The goods are at this mill already.'), 'partyId')
    if (source.itemId !== lot.itemId) throw notFromThere(`${at}.itemId`)
    const moved = (challan: JobIssue | null): string =>
      sum(
        challan?.lines.filter(({ fromLotId }) => fromLotId === source.id).map(({ qty }) => qty) ??
          [],
      ).toFixed()
    assertAvailable(moved(issue), exact(source.pendingQty).plus(moved(before)), source, `${at}.qty`)
  }
}
