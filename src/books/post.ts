import { atOnce, insertion, together } from '../db/sql'
import type { Books } from './books'
import { dueRows, replaceDues, type DeclaredDue } from './dues'
import {
  balancedRows,
  movingMonths,
  takeOutLines,
  unpostingLedger,
  type Movement,
  type LedgerLine,
  type Source,
} from './ledger'
import { dues, ledgerLines } from './posting-tables'
import { assertStockCovers, postingStock, unpostStock, type StockMove } from './stock'

/** What a document does to the books. A pure function of the document gives it. */
export interface Postings {
  ledger?: LedgerLine[]
  stock?: StockMove[]
  dues?: DeclaredDue[]
}

const monthsOwed = new WeakMap<Books, { added: Movement[]; removed: Movement[] }>()

/**
 * For thousands of postings in one write: the monthly totals move once, after `work`, which must not
 * read them. A transaction keeps every version of a row that it rewrites, and walks them all each time.
 */
export async function postInBulk(books: Books, work: () => Promise<void>): Promise<void> {
  const owed = { added: [], removed: [] }
  monthsOwed.set(books, owed)
  await work().finally(() => monthsOwed.delete(books))
  await together(books.db, movingMonths(books.companyId, owed.added, 1))
  await together(books.db, movingMonths(books.companyId, owed.removed, -1))
}

/** Puts a document's postings in the books. With `replacing`, its earlier ones go first. */
export async function post(
  books: Books,
  source: Source,
  postings: Postings,
  { replacing }: { replacing: boolean },
): Promise<void> {
  const { db, companyId } = books
  const moves = postings.stock ?? []
  const wantedDues = dueRows(companyId, source, postings.dues ?? [])
  const lines = balancedRows(companyId, source, postings.ledger ?? [])
  const owed = monthsOwed.get(books)

  owed?.added.push(...lines)
  if (replacing && owed) owed.removed.push(...(await takeOutLines(db, companyId, source.id)))
  else if (replacing) await db.execute(unpostingLedger(companyId, [source.id]))
  const dueWrite = replacing
    ? await replaceDues(books, source.id, wantedDues)
    : insertion(dues, wantedDues)
  const stock = postingStock(
    companyId,
    source,
    moves,
    replacing ? await unpostStock(books, source.id) : [],
  )

  await atOnce(
    together(
      db,
      insertion(ledgerLines, lines),
      owed ? null : movingMonths(companyId, lines, 1),
      ...stock.writes,
      dueWrite,
    ),
    assertStockCovers(books, stock.changes, moves),
  )
}

/** A cancelled document posts nothing. */
export function unpost(books: Books, source: Source): Promise<void> {
  return post(books, source, {}, { replacing: true })
}
