import type { Day } from '@textile/core/dates'
import type { Stored } from '@textile/core/fields'
import { invoiceInput, type Invoice } from '@textile/core/invoice'
import { assertReceiptCounts } from '@textile/core/job-counts'
import { returnedGoods, workedLine } from '@textile/core/job-outcome'
import {
  jobReceiptInput,
  type JobReceipt,
  type JobReceiptInput,
  type LotView,
  type ReceiptLine,
} from '@textile/core/job-work'
import { exact, sum } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertOpenDay, type Books } from '../../books/books'
import { items } from '../../books/master-tables'
import { numberFor } from '../../books/numbers'
import { post, type Postings } from '../../books/post'
import { notInBooks, readRows, withIds } from '../../books/record-store'
import { amendRecord, createRecord, readRecord, type RecordKind } from '../../books/records'
import { firstRow } from '../../db/sql'
import { invoiceKind } from '../invoices/invoices-service'
import {
  assertLive,
  assertNotHeld,
  goodsOf,
  headingOf,
  inTheWay,
  lineIds,
  transportChange,
} from './challan-rules'
import { listChallans, readReceipts, storeReceipt } from './challans-store'
import { assertAvailable, assertNotBefore, challanFrom } from './issue-rules'
import { receiptPostings } from './job-postings'
import { jobReceipts } from './job-work-tables'
import { readLots, syncPending, usesOf, type LotUse } from './lots-store'

const lotIdsOf = (receipt: Pick<JobReceiptInput, 'lines'> | null): string[] =>
  receipt?.lines.map(({ issueLineId }) => issueLineId) ?? []

export async function patchReceipt(
  books: Books,
  id: string,
  change: Partial<typeof jobReceipts.$inferInsert> & Stored,
): Promise<JobReceipt> {
  await books.db
    .update(jobReceipts)
    .set(change)
    .where(withIds(jobReceipts, books.companyId, [id]))
  return readRecord(books, receiptKind, id)
}

function assertLineWhole(line: ReceiptLine, lot: LotView, at: string): void {
  const isCleared = exact(line.clearedQty).gt(0)
  if (
    !isCleared &&
    (line.outputs.length || sum([line.unprocessedQty, line.writtenOffQty]).isZero())
  )
    throw invalid('nothingCleared', say('Enter how much of the lot this used.'), `${at}.clearedQty`)
  if (isCleared && !line.outputs.length)
    throw invalid('noOutput', say('Enter what came back, or write the goods off.'), `${at}.outputs`)
  const odd = line.outputs.findIndex(({ unit }) => unit !== line.outputs[0]?.unit)
  if (odd >= 0)
    throw invalid(
      'mixedUnits',
      say('Fresh, seconds and fents must be counted in one unit.'),
      `${at}.outputs.${odd}.itemId`,
    )
  if (isCleared && exact(line.chargedQty).isZero() && exact(lot.jobRate).gt(0)) {
    throw lot.chargeOn === 'weight'
      ? invalid(
          'weightNeeded',
          say('This lot is charged by weight. Enter the kg.'),
          `${at}.weightKg`,
        )
      : invalid(
          'piecesNeeded',
          say('This lot is charged by the piece. Enter the pieces.'),
          `${at}.outputs.0.pieces`,
        )
  }
}

/** `uses` are the lot's other receipts and transfers, and the lines above this one. */
function takeFromLot(
  line: ReceiptLine,
  lot: LotView,
  uses: Pick<LotUse, 'qty' | 'takaNos' | 'number'>[],
  at: string,
): string {
  const left = exact(lot.qty).minus(sum(uses.map(({ qty }) => qty)))
  let taken = exact(0)
  for (const key of ['clearedQty', 'unprocessedQty', 'writtenOffQty'] as const) {
    taken = taken.plus(line[key])
    assertAvailable(taken, left, lot, `${at}.${key}`)
  }
  for (const [index, no] of line.takaNos.entries()) {
    if (no > lot.takas.length || line.takaNos.indexOf(no) !== index)
      throw invalid('unknownTaka', say('This is not valid.'), `${at}.takaNos`)
    const earlier = uses.find(({ takaNos }) => takaNos?.includes(no))
    if (earlier) {
      const phrase = say('Taka {{no}} came back already, on {{number}}.', {
        no,
        number: earlier.number,
      })
      throw invalid('takaReceived', phrase, `${at}.takaNos`)
    }
  }
  return taken.toFixed()
}

async function drawUpLines(
  books: Books,
  input: JobReceiptInput,
  document: { id: string; number: string },
  lots: LotView[],
  before: JobReceipt | null,
): Promise<ReceiptLine[]> {
  const copyOf = await goodsOf(
    books,
    input.lines.flatMap(({ outputs }) => outputs.map(({ itemId }) => itemId)),
  )
  const idFor = lineIds(before)
  const uses: Omit<LotUse, 'date' | 'takas' | 'documentId'>[] = (
    await usesOf(books.db, books.companyId, lotIdsOf(input))
  ).filter(({ documentId }) => documentId !== document.id)
  return input.lines.map((typed, index) => {
    const at = `lines.${index}`
    const lot = lots.find(({ id }) => id === typed.issueLineId)
    if (!lot) throw notInBooks(`${at}.issueLineId`)
    if (
      lot.status !== 'posted' ||
      lot.partyId !== input.partyId ||
      lot.ownGoods !== lots[0]?.ownGoods
    )
      throw invalid(
        'wrongLot',
        say('{{number}} is not pending with this party.', { number: lot.number }),
        `${at}.issueLineId`,
      )
    assertNotBefore(input.date, lot)
    const outputs = typed.outputs.map((output, position) => ({
      ...output,
      ...copyOf(output.itemId, `${at}.outputs.${position}.itemId`),
      pieces: output.takas.length || output.pieces,
    }))
    const id = idFor(typed.id)
    const saved = before?.lines.find((each) => each.id === id)
    const line = { ...typed, ...workedLine(lot, { ...typed, outputs }, saved), id, outputs }
    assertLineWhole(line, lot, at)
    const qty = takeFromLot(
      line,
      lot,
      uses.filter(({ lotId }) => lotId === lot.id),
      at,
    )
    uses.push({ lotId: lot.id, number: document.number, qty, takaNos: line.takaNos })
    return line
  })
}

async function assertFree(books: Books, receipt: JobReceipt): Promise<void> {
  assertNotHeld(receipt, books.now)
  const blocking =
    receipt.bills[0] ??
    (receipt.sale?.number
      ? receipt.sale
      : await challanFrom(
          books,
          receipt.lines.map(({ id }) => id),
        ))
  if (blocking) throw inTheWay(blocking.number)
}

/** Posts, and where the cloth has gone out again, names the document that took it. */
async function postReceipt(
  books: Books,
  { id, number, date }: JobReceipt,
  postings: Postings,
  replacing: boolean,
): Promise<void> {
  try {
    await post(books, { id, entity: 'jobReceipt', reference: number, date }, postings, {
      replacing,
    })
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'shortStock') throw error
    const short = error.extra.details as { itemId: string; date: Day }
    const taker = await firstRow<{ number: string }>(
      books.db,
      sql`select reference as number from stock_moves where company_id = ${books.companyId} and item_id = ${short.itemId}
        and date <= ${short.date} and qty < 0 order by date desc limit 1`,
    )
    if (!taker) throw error
    throw invalid(
      'shortStock',
      say('These goods have gone out on {{number}}. Change or cancel it first.', taker),
      error.extra.field,
    )
  }
}

async function save(
  books: Books,
  input: JobReceiptInput,
  stamp: Stored,
  before: JobReceipt | null,
): Promise<JobReceipt> {
  const { db, companyId } = books
  if (before) {
    const transport = transportChange(jobReceiptInput, input, before)
    if (transport) return patchReceipt(books, before.id, { ...transport, ...stamp })
    await assertFree(books, before)
  }
  assertOpenDay(books, input.date)
  if (input.challanDate && input.challanDate > input.date)
    throw invalid(
      'challanLater',
      say("The mill's challan cannot be dated after the goods arrived."),
      'challanDate',
    )
  const lots = await readLots(db, companyId, lotIdsOf(input))
  const ownGoods = lots[0]?.ownGoods ?? true
  if (before && before.ownGoods !== ownGoods)
    throw invalid(
      'otherDocument',
      say('A document cannot become one of another kind.'),
      'lines.0.issueLineId',
    )
  const heading = await headingOf(books, input.partyId, stamp, before)
  const number = await numberFor(
    books,
    ownGoods ? 'jobReceipt' : 'jobDispatch',
    { ...input, ...stamp },
    before,
  )
  const lines = await drawUpLines(books, input, { id: stamp.id, number }, lots, before)
  const outputs = new Map(lines.flatMap((line) => line.outputs).map((each) => [each.itemId, each]))
  assertReceiptCounts(input, (itemId) => outputs.get(itemId), lots, before)

  await storeReceipt(db, { ...input, ...heading, ownGoods, number, lines })
  await syncPending(db, companyId, [...lotIdsOf(input), ...lotIdsOf(before)])
  const receipt = await readRecord(books, receiptKind, stamp.id)
  await postReceipt(books, receipt, receiptPostings(receipt), before !== null)
  return receipt
}

async function remove(
  books: Books,
  before: JobReceipt,
  stamp: Stored,
  reason: string | null,
): Promise<JobReceipt> {
  await assertFree(books, before)
  await postReceipt(books, before, {}, true)
  await patchReceipt(books, before.id, { ...stamp, status: 'cancelled', cancelReason: reason })
  await syncPending(books.db, books.companyId, lotIdsOf(before))
  return readRecord(books, receiptKind, before.id)
}

export const receiptKind: RecordKind<JobReceiptInput, JobReceipt> = {
  entity: 'jobReceipt',
  path: 'job-receipts',
  table: jobReceipts,
  input: jobReceiptInput,
  derived: ['lots', 'bills', 'sale'],
  read: readReceipts,
  list: (access, query) => listChallans('receipts', access, query),
  describe: ({ number, partyId, date }) => ({ label: number, partyId, date }),
  save,
  remove,
}

/** Drafts the invoice for goods that a buyer takes at the mill. The receipt then counts as a sale in ITC-04. */
export async function sellFromMill(
  books: Books,
  receiptId: string,
  partyId: string,
): Promise<Invoice> {
  const receipt = await readRecord(books, receiptKind, receiptId)
  assertLive(receipt)
  const blocking =
    receipt.sale ??
    (await challanFrom(
      books,
      receipt.lines.map(({ id }) => id),
    ))
  if (blocking) throw invalid('goneAlready', say('These goods are sold or sent on already.'))
  const goods = returnedGoods(receipt)
  if (!receipt.ownGoods || !goods.length)
    throw invalid('nothingToSell', say('This document has no goods of yours to sell.'))
  const priced = await readRows(
    books.db,
    items,
    books.companyId,
    goods.map(({ itemId }) => itemId),
  )
  const { name, address, city, pin } = receipt.party
  const draft = invoiceInput.parse({
    kind: 'sale',
    status: 'draft',
    date: receipt.date,
    partyId,
    remarks: `Dispatched from ${[name, address, city, pin].filter(Boolean).join(', ')}`,
    lines: goods.map((line) => ({
      ...line,
      rate: priced.find(({ id }) => id === line.itemId)?.rate ?? '0',
    })),
  })
  const sale = await createRecord(books, invoiceKind, draft)
  await amendRecord(books, receiptKind, receiptId, {
    action: 'edit',
    apply: (_before, stamp) => patchReceipt(books, receiptId, { ...stamp, saleId: sale.id }),
  })
  return sale
}
