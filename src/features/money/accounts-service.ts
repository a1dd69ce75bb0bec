import {
  accountInput,
  takesEntries,
  takesOpening,
  type AccountInput,
} from '@textile/core/account-input'
import type { Account } from '@textile/core/accounts'
import type { Stored } from '@textile/core/fields'
import { exact, negated } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertUnlocked, openingDay, type Books } from '../../books/books'
import { byName, mastersPage, nameKey } from '../../books/master-list'
import { accounts } from '../../books/master-tables'
import { post } from '../../books/post'
import { deleteOrArchive, pageOf, readRows, storeRow } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { firstRow } from '../../db/sql'

function standardStays(field?: string): Error {
  return invalid(
    'standardAccount',
    say('A standard account keeps its group and cannot be removed.'),
    field,
  )
}

async function assertGroup(
  { db, company }: Books,
  account: Account,
  before: Account | null,
): Promise<void> {
  if (before?.group === account.group) return
  if (before?.key) throw standardStays('group')
  if (!takesEntries(account))
    throw invalid('keptElsewhere', say('Add a party or an item for this, not an account.'), 'group')
  // Its group decides where its entries stand in the statements of the locked years too.
  const locked = sql`select from ledger_lines where company_id = ${company.id} and account_id = ${account.id} and date <= ${company.lockedUntil} limit 1`
  if (before && (await firstRow(db, locked)))
    throw invalid('periodLocked', say('This account has entries in the locked period.'), 'group')
}

async function save(
  books: Books,
  input: AccountInput,
  stamp: Stored,
  before: Account | null,
): Promise<Account> {
  const { db, companyId } = books
  const account = { ...input, ...stamp, key: before?.key ?? null }
  const { id, name, openingBalance } = account
  if (account.key && account.archived) throw standardStays('archived')
  await assertGroup(books, account, before)
  if (!takesOpening(account) && !exact(openingBalance).isZero())
    throw invalid(
      'noOpening',
      say('This account cannot have an opening balance.'),
      'openingBalance',
    )
  if (
    await firstRow(
      db,
      sql`select from accounts where company_id = ${companyId} and lower(name) = lower(${name}) and id <> ${id}`,
    )
  )
    throw invalid('nameTaken', say('Another account has this name.'), 'name')
  await storeRow(db, accounts, account)

  if (!exact(openingBalance).eq(before?.openingBalance ?? 0)) {
    const date = openingDay(books.company)
    assertUnlocked(books, date, 'openingBalance')
    await post(
      books,
      { id, entity: 'account', reference: 'Opening balance', date },
      {
        ledger: [
          { account: { id }, amount: openingBalance },
          { account: 'openingDifference', amount: negated(openingBalance) },
        ],
      },
      { replacing: before !== null },
    )
  }
  return account
}

export const accountKind: RecordKind<AccountInput, Account> = {
  entity: 'account',
  path: 'accounts',
  table: accounts,
  input: accountInput,
  read: (db, companyId, ids) => readRows(db, accounts, companyId, ids),
  describe: ({ name }) => ({ label: name }),
  save,

  async remove({ db }, before, stamp) {
    if (before.key) throw standardStays()
    return deleteOrArchive(db, accounts, before, stamp)
  },

  async list({ db, companyId }, query) {
    const where = mastersPage(accounts, companyId, query, [])
    return pageOf(
      await db
        .select()
        .from(accounts)
        .where(where)
        .orderBy(byName(accounts))
        .limit(query.limit + 1),
      query,
      nameKey,
    )
  },
}
