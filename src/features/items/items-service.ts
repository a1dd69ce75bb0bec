import type { Page, Stored } from '@textile/core/fields'
import { itemInput, SERVICE_ACCOUNT_GROUPS, type Item, type ItemInput } from '@textile/core/item'
import { assertOpeningCount } from '@textile/core/measure'
import { exact, negated, toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { assertUnlocked, openingDay, type Access, type Books } from '../../books/books'
import { byName, mastersPage, nameKey } from '../../books/master-list'
import { accounts, items } from '../../books/master-tables'
import { post, type Postings } from '../../books/post'
import { stockLevels } from '../../books/stock-tables'
import { deleteOrArchive, pageOf, referenced, storeRow, withIds } from '../../books/record-store'
import { readRecord, type ListQuery, type RecordKind } from '../../books/records'
import { firstRow, type Db } from '../../db/sql'

async function itemsWhere(db: Db, where: SQL | undefined, limit: number): Promise<Item[]> {
  return db
    .select({
      ...getTableColumns(items),
      stockQty: sql<string>`coalesce(${stockLevels.qty}, 0.000)`,
      stockPieces: sql<number>`coalesce(${stockLevels.pieces}, 0)`,
    })
    .from(items)
    .leftJoin(
      stockLevels,
      and(eq(stockLevels.companyId, items.companyId), eq(stockLevels.itemId, items.id)),
    )
    .where(where)
    .orderBy(byName(items))
    .limit(limit)
}

const read = (db: Db, companyId: string, ids: string[]): Promise<Item[]> =>
  itemsWhere(db, withIds(items, companyId, ids), ids.length)

async function list({ db, companyId }: Access, query: ListQuery): Promise<Page<Item>> {
  return pageOf(
    await itemsWhere(db, mastersPage(items, companyId, query, [items.hsn]), query.limit + 1),
    query,
    nameKey,
  )
}

function openingPostings({
  id,
  openingQty,
  openingPieces,
  openingRate,
}: ItemInput & Stored): Postings {
  if (exact(openingQty).isZero()) return {}
  const cost = toAmount(exact(openingQty).times(openingRate))
  return {
    stock: [
      {
        itemId: id,
        reason: 'opening',
        qty: openingQty,
        pieces: openingPieces,
        cost,
        field: 'openingQty',
      },
    ],
    ledger: [
      { account: 'openingStock', amount: cost },
      { account: 'openingDifference', amount: negated(cost) },
    ],
  }
}

/** Stock counted in metres cannot become kilograms, or a service. */
async function assertSameGoods(
  { db, companyId }: Books,
  item: ItemInput,
  before: Item,
): Promise<void> {
  if (item.unit === before.unit && item.isService === before.isService) return
  const ofItem = sql`where company_id = ${companyId} and item_id = ${before.id}`
  const used = sql`select from stock_moves ${ofItem} and reason <> 'opening' union all select from invoice_lines ${ofItem} limit 1`
  if (await firstRow(db, used)) {
    throw invalid(
      'itemInUse',
      say('This item is on documents already, so this cannot change. Add a new item.'),
      item.unit === before.unit ? 'isService' : 'unit',
    )
  }
}

async function save(
  books: Books,
  input: ItemInput,
  stamp: Stored,
  before: Item | null,
): Promise<Item> {
  const item = { ...input, ...stamp }
  assertOpeningCount(item, before)
  if (before) await assertSameGoods(books, item, before)
  if (item.accountId) {
    const { group } = await referenced(books, accounts, item.accountId, 'accountId')
    if (!SERVICE_ACCOUNT_GROUPS.includes(group)) {
      throw invalid('notExpense', say('Choose an expense or a fixed asset account.'), 'accountId')
    }
  }
  await storeRow(books.db, items, item)

  const opening = openingPostings(item)
  if (JSON.stringify(opening) !== JSON.stringify(before ? openingPostings(before) : {})) {
    const date = openingDay(books.company)
    assertUnlocked(books, date, 'openingQty')
    await post(books, { id: item.id, entity: 'item', reference: 'Opening stock', date }, opening, {
      replacing: before !== null,
    })
  }
  return readRecord(books, itemKind, item.id)
}

export const itemKind: RecordKind<ItemInput, Item> = {
  entity: 'item',
  path: 'items',
  table: items,
  input: itemInput,
  derived: ['stockQty', 'stockPieces'],
  read,
  list,
  describe: ({ name }) => ({ label: name }),
  save,
  remove: ({ db }, before, stamp) => deleteOrArchive(db, items, before, stamp),
}
