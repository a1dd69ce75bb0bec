import { exact, formatRupees, type Exact, type Figure } from '@textile/core/money'
import { usualSide, type Party } from '@textile/core/party'
import { label, say, type Phrase } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertUnlocked, openingDay, type Access, type Books } from '../../books/books'
import { post, type Postings } from '../../books/post'
import { onlyRow } from '../../db/sql'

/** What no opening bill explains is a bill of the day before the books begin, with the party's own id. */
function openingPostings({ id, type, openingBalance }: Party, unsplit: Exact): Postings {
  const side = usualSide(type)
  const debit = exact(openingBalance).times(side === 'receivable' ? 1 : -1)
  return {
    ledger: [
      { account: side, partyId: id, amount: debit },
      { account: 'openingDifference', amount: debit.neg() },
    ],
    dues: unsplit.isZero() ? [] : [{ partyId: id, side, amount: unsplit }],
  }
}

/** What a party's opening bills come to, and how many of them are not advances. */
export function splitOf(
  { db, companyId }: Access,
  party: Pick<Party, 'id'>,
): Promise<{ total: string; bills: number }> {
  return onlyRow(
    db,
    sql`select coalesce(sum(amount), 0) as total, count(*) filter (where amount > 0)::int as bills
      from opening_bills where company_id = ${companyId} and party_id = ${party.id}`,
  )
}

export function aboveOpening(bills: Figure, { openingBalance }: Party): Phrase {
  return say(
    'The opening bills come to {{bills}}, which is more than the opening balance of {{balance}}.',
    {
      bills: formatRupees(bills),
      balance: formatRupees(openingBalance),
    },
  )
}

/** Posts a party's opening balance, after it or its opening bills changed. `field` is blamed for a refusal. */
export async function postOpening(
  books: Books,
  party: Party,
  field: string,
  { isNew = false } = {},
): Promise<void> {
  const date = openingDay(books.company)
  assertUnlocked(books, date, field)
  const split = isNew ? { total: '0', bills: 0 } : await splitOf(books, party)
  const unsplit = exact(party.openingBalance).minus(split.total)
  if (split.bills && unsplit.lt(0))
    throw invalid('aboveOpening', aboveOpening(split.total, party), field)
  const source = { id: party.id, entity: 'party', reference: label('Opening balance'), date }
  await post(books, source, openingPostings(party, unsplit), { replacing: !isNew })
}

export async function changeOpening(
  books: Books,
  party: Party,
  before: Party | null,
): Promise<void> {
  if (before && usualSide(before.type) !== usualSide(party.type)) {
    const split = await splitOf(books, party)
    if (split.bills || !exact(split.total).isZero())
      throw invalid(
        'hasOpeningBills',
        say('Remove the opening bills before changing the type.'),
        'type',
      )
    if (exact(party.openingBalance).isZero() && exact(before.openingBalance).isZero()) return
  }
  await postOpening(books, party, 'openingBalance', { isNew: !before })
}
