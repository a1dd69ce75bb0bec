import type { Day } from '@textile/core/dates'
import { latestDay } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import { say, type Phrase } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { settledBy, type AllocationInput, type OpenItem } from '@textile/core/settlement'
import { sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { notInBooks } from '../../books/record-store'
import { settle } from '../../books/settlements'
import { anyOf, firstRow } from '../../db/sql'
import { itemsWhere } from './open-items'

/** A bill that was cancelled while the receipt waited on a phone must not cost the receipt. */
async function cancelledBill(
  { db, companyId }: Books,
  id: string,
  own: OpenItem[],
  field: string,
): Promise<string> {
  const bill = await firstRow<{ number: string }>(
    db,
    sql`select coalesce(supplier_no, number) as number from invoices where company_id = ${companyId} and id = ${id}
      and status = 'cancelled' and party_id = ${anyOf(own.map((due) => due.partyId))}`,
  )
  if (!bill) throw notInBooks(field)
  return bill.number
}

async function assertNotBounced(
  { db, companyId }: Books,
  pair: OpenItem[],
  field: string,
): Promise<void> {
  const ids = pair.filter((due) => due.source === 'voucher').map((due) => due.sourceId)
  const bounced = await firstRow<{ number: string }>(
    db,
    sql`select number from vouchers where company_id = ${companyId} and id = ${anyOf(ids)} and bounced_on is not null`,
  )
  if (bounced) throw invalid('bounced', say('{{number}} has bounced.', bounced), field)
}

/** Sets a document's own dues against those that the allocations name. Gives a notice for each that was cut. */
export async function allocate(
  books: Books,
  own: OpenItem[],
  allocations: AllocationInput[],
  date: Day,
): Promise<Phrase[]> {
  const named = await itemsWhere(
    books.db,
    books.companyId,
    sql`d.id = ${anyOf(allocations.map(({ invoiceId }) => invoiceId))}`,
  )
  const notices: Phrase[] = []
  for (const [index, { invoiceId, allocatedOn, ...asked }] of allocations.entries()) {
    const field = `allocations.${index}.invoiceId`
    const other = named.find((due) => due.id === invoiceId)
    if (!other) {
      const bill = await cancelledBill(books, invoiceId, own, field)
      notices.push(say('{{bill}} is cancelled. The money for it stays on account.', { bill }))
      continue
    }
    const mine = own.find(
      (due) => due.partyId === other.partyId && due.side === other.side && due.kind !== other.kind,
    )
    if (!mine)
      throw invalid(
        'otherBill',
        say('This entry cannot settle {{bill}}.', { bill: other.reference }),
        field,
      )
    await assertNotBounced(books, [mine, other], field)

    const [bill, credit] = mine.kind === 'bill' ? [mine, other] : [other, mine]
    const made = await settle(books, {
      ...asked,
      billId: bill.id,
      creditId: credit.id,
      date: latestDay(date, allocatedOn ?? date),
    })
    if (settledBy(made).lt(settledBy(asked))) {
      notices.push(
        say(
          'Only {{made}} of {{asked}} could be set against {{bill}}. The money left over stays on account.',
          {
            bill: other.reference,
            made: formatRupees(settledBy(made)),
            asked: formatRupees(settledBy(asked)),
          },
        ),
      )
    }
  }
  return notices
}
