import { insertion, together } from '../db/sql'
import type { Books } from './books'
import { dueRows, replaceDues, type DeclaredDue } from './dues'
import { postingLedger, unpostingLedger, type LedgerLine, type Source } from './ledger'
import { dues } from './posting-tables'
import { assertStockCovers, postingStock, unpostStock, type StockMove } from './stock'

/** What a document does to the books. A pure function of the document gives it. */
export interface Postings {
  ledger?: LedgerLine[]
  stock?: StockMove[]
  dues?: DeclaredDue[]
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

  if (replacing) await db.execute(unpostingLedger(companyId, [source.id]))
  const dueWrite = replacing
    ? await replaceDues(books, source.id, wantedDues)
    : insertion(dues, wantedDues)
  const stock = postingStock(
    companyId,
    source,
    moves,
    replacing ? await unpostStock(books, source.id) : [],
  )

  await together(
    db,
    ...postingLedger(companyId, source, postings.ledger ?? []),
    ...stock.writes,
    dueWrite,
  )
  await assertStockCovers(books, stock.changes, moves)
}

/** A cancelled document posts nothing. */
export function unpost(books: Books, source: Source): Promise<void> {
  return post(books, source, {}, { replacing: true })
}
