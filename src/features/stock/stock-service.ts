import type { Stored } from '@textile/core/fields'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import {
  assertEntryCounts,
  stockEntryInput,
  type StockEntry,
  type StockEntryInput,
} from '@textile/core/stock-entry'
import { and, eq } from 'drizzle-orm'
import { assertOpenDay, type Books } from '../../books/books'
import type { Source } from '../../books/ledger'
import { numberFor } from '../../books/numbers'
import { post, unpost, type Postings } from '../../books/post'
import { notInBooks, storeRow, withIds } from '../../books/record-store'
import { readRecord, type RecordKind } from '../../books/records'
import { insertion, together } from '../../db/sql'
import { itemKind } from '../items/items-service'
import { stockEntries, stockEntryLines } from './stock-entries-tables'
import { listStockEntries, readStockEntries } from './stock-store'

const sourceOf = ({ id, number, date }: Pick<StockEntry, 'id' | 'number' | 'date'>): Source => ({
  id,
  entity: 'stockEntry',
  reference: number,
  date,
})

/** Nothing goes to the ledger: the gain or loss reaches the profit through closing stock. */
function postingsOf({ kind, lines }: StockEntryInput): Postings {
  return {
    stock: lines.map(({ itemId, direction, qty, pieces, rate }, index) => {
      const sign = direction === 'in' ? 1 : -1
      return {
        itemId,
        reason: kind,
        qty: exact(qty).times(sign),
        pieces: (pieces ?? 0) * sign,
        cost: rate === null ? undefined : exact(qty).times(rate),
        field: `lines.${index}.qty`,
      }
    }),
  }
}

function assertNotCancelled({ status }: StockEntry): void {
  if (status === 'cancelled') throw invalid('cancelled', say('This document is cancelled.'))
}

async function assertGoods(
  { db, companyId }: Books,
  input: StockEntryInput,
  before: StockEntry | null,
): Promise<void> {
  const { lines } = input
  const known = await itemKind.read(
    db,
    companyId,
    lines.map((line) => line.itemId),
  )
  lines.forEach(({ itemId }, index) => {
    const item = known.find(({ id }) => id === itemId)
    const field = `lines.${index}.itemId`
    if (!item) throw notInBooks(field)
    if (item.isService) throw invalid('service', say('A service has no stock.'), field)
  })
  assertEntryCounts(input, known, before)
}

async function save(
  books: Books,
  input: StockEntryInput,
  stamp: Stored,
  before: StockEntry | null,
): Promise<StockEntry> {
  const { db, companyId } = books
  const { lines, ...typed } = input
  if (before) assertNotCancelled(before)
  assertOpenDay(books, input.date)
  await assertGoods(books, input, before)

  const header = {
    ...typed,
    ...stamp,
    status: 'posted' as const,
    number: await numberFor(books, 'stockEntry', { ...stamp, ...typed }, before),
    enteredAt: before?.enteredAt ?? books.now.toISOString(),
  }
  await storeRow(db, stockEntries, header)
  if (before)
    await db
      .delete(stockEntryLines)
      .where(and(eq(stockEntryLines.companyId, companyId), eq(stockEntryLines.entryId, stamp.id)))
  await together(
    db,
    insertion(
      stockEntryLines,
      lines.map((line, position) => ({ ...line, companyId, entryId: stamp.id, position })),
    ),
  )
  await post(books, sourceOf(header), postingsOf(input), { replacing: before !== null })
  return readRecord(books, stockEntryKind, stamp.id)
}

async function remove(
  books: Books,
  before: StockEntry,
  stamp: Stored,
  cancelReason: string | null,
): Promise<StockEntry> {
  assertNotCancelled(before)
  await unpost(books, sourceOf(before))
  const change = { ...stamp, status: 'cancelled' as const, cancelReason }
  await books.db
    .update(stockEntries)
    .set(change)
    .where(withIds(stockEntries, books.companyId, [before.id]))
  return { ...before, ...change }
}

export const stockEntryKind: RecordKind<StockEntryInput, StockEntry> = {
  entity: 'stockEntry',
  path: 'stock-entries',
  table: stockEntries,
  input: stockEntryInput,
  derived: ['itemName', 'unit'],
  read: readStockEntries,
  list: listStockEntries,
  describe: ({ number, date }) => ({ label: number, date }),
  save,
  remove,
}
