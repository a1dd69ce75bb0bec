import { formatDay, type Day } from '@textile/core/dates'
import { exact, formatRupees, sum } from '@textile/core/money'
import { say, type Phrase } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { settledBy, type laterAllocationInput, type OpenItem } from '@textile/core/settlement'
import type { Voucher } from '@textile/core/voucher'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { assertOpenDay, assertUnlocked, type Books } from '../../books/books'
import { dueRows } from '../../books/dues'
import { postingLedger, unpostingLedger } from '../../books/ledger'
import { dues } from '../../books/posting-tables'
import { notInBooks, withIds } from '../../books/record-store'
import { amendRecord, readRecord } from '../../books/records'
import {
  forgetSettlements,
  readDues,
  reopen,
  roomFrom,
  settle,
  settlementsOf,
  standingAllocations,
  type Settlement,
} from '../../books/settlements'
import { anyOf, insertion, rows, together } from '../../db/sql'
import { allocate } from './allocate'
import { itemsWhere, settlementSteps } from './open-items'
import { bounceId, sourceOf, voucherPostings } from './voucher-postings'
import { assertStanding, voucherKind } from './vouchers-service'
import { patchVoucher } from './vouchers-store'

/** Reverses the money on `date`, and sets the voucher against that reversal in place of its bills. */
async function postBounce(books: Books, voucher: Voucher, date: Day): Promise<void> {
  const { db, companyId } = books
  const id = bounceId(voucher.id)
  const source = { ...sourceOf(voucher), date }
  const { ledger = [], dues: [due] = [] } = voucherPostings(voucher)
  const reversal = ledger.map((line) => ({ ...line, amount: exact(line.amount).neg() }))
  await together(db, ...postingLedger(companyId, source, reversal, id))
  if (!due) return

  const kind = voucher.refund ? 'credit' : 'bill'
  await together(db, insertion(dues, dueRows(companyId, source, [{ ...due, id, kind }])))
  await reopen(books, voucher.id, date)
  const pair = voucher.refund
    ? { billId: voucher.id, creditId: id }
    : { billId: id, creditId: voucher.id }
  await settle(books, { ...pair, date, amount: voucher.amount })
}

export function bounce(
  books: Books,
  id: string,
  date: Day,
  reason: string | null,
): Promise<Voucher | null> {
  return amendRecord(books, voucherKind, id, {
    action: 'bounce',
    reason,
    despiteLock: true,
    async apply(voucher, stamp) {
      assertStanding(voucher)
      if (!voucher.mode || voucher.mode === 'cash' || exact(voucher.amount).isZero())
        throw invalid('cannotBounce', say('Only a cheque or a transfer can bounce.'))
      if (date < voucher.date)
        throw invalid(
          'beforeVoucher',
          say('This cannot be before {{day}}.', { day: formatDay(voucher.date) }),
          'date',
        )
      assertOpenDay(books, date)
      await postBounce(books, voucher, date)
      await patchVoucher(books.db, { ...stamp, bouncedOn: date, notices: [] })
      return readRecord(books, voucherKind, id)
    },
  })
}

/** The bill that a voucher pays in a settlement, or the credit that a refund takes up. */
const otherSide = ({ refund }: Voucher, row: Settlement): string =>
  refund ? row.creditId : row.billId

/** What the voucher had settled before its bounce must still be free from that day on. */
async function assertNotSettledSince(
  books: Books,
  voucher: Voucher,
  held: Settlement[],
  day: Day,
): Promise<void> {
  const ids = held.map((row) => otherSide(voucher, row))
  const history = await settlementsOf(books, ids)
  for (const due of await readDues(books, ids)) {
    const own = held.filter((row) => otherSide(voucher, row) === due.id)
    if (
      roomFrom(due, history, day).gte(
        sum(own.map((row) => (voucher.refund ? row.amount : settledBy(row)))),
      )
    )
      continue
    throw invalid(
      'settledSince',
      say(
        '{{bill}} has been settled again since the bounce. Put that money back on account first.',
        { bill: due.reference },
      ),
    )
  }
}

/** Takes a bounce out of the books, and gives the voucher its bills again. */
async function unpostBounce(books: Books, voucher: Voucher, day: Day): Promise<void> {
  const { db, companyId } = books
  const id = bounceId(voucher.id)
  const history = await settlementsOf(books, [voucher.id])
  // A settlement between two bounced vouchers stays undone.
  const bounced = await rows<{ id: string }>(
    db,
    sql`select id from vouchers where company_id = ${companyId} and bounced_on is not null
      and id = ${anyOf(history.map((row) => otherSide(voucher, row)))}`,
  )
  const own = history.filter(
    (row) => !bounced.some((other) => other.id === otherSide(voucher, row)),
  )
  await assertNotSettledSince(
    books,
    voucher,
    own.filter((row) => row.date < day),
    day,
  )

  const since = own.filter((row) => row.date >= day)
  await forgetSettlements(books, since)
  await db.execute(unpostingLedger(companyId, [id]))
  await db.delete(dues).where(withIds(dues, companyId, [id]))
  // Allocations of the bounce's day or later are made again. A release that adds only corrected a bounce.
  const later = since.filter(
    (row) =>
      otherSide(voucher, row) !== id &&
      (row.reason === 'allocation' || (row.reason === 'release' && settledBy(row).lt(0))),
  )
  for (const allocation of standingAllocations(later)) await settle(books, allocation)
}

/** For a voucher that was marked as bounced by mistake. */
export function undoBounce(
  books: Books,
  id: string,
  reason: string | null,
): Promise<Voucher | null> {
  return amendRecord(books, voucherKind, id, {
    action: 'unbounce',
    reason,
    despiteLock: true,
    async apply(voucher, stamp) {
      const { bouncedOn, number } = voucher
      assertStanding({ ...voucher, bouncedOn: null })
      if (!bouncedOn) throw invalid('notBounced', say('{{number}} has not bounced.', { number }))
      assertUnlocked(books, bouncedOn)
      await unpostBounce(books, voucher, bouncedOn)
      await patchVoucher(books.db, { ...stamp, bouncedOn: null, notices: [] })
      return readRecord(books, voucherKind, id)
    },
  })
}

async function readCredit({ db, companyId }: Books, id: string): Promise<OpenItem> {
  const [credit] = await itemsWhere(db, companyId, sql`d.id = ${id} and d.kind = 'credit'`)
  if (!credit) throw notInBooks('creditId')
  return credit
}

/** A voucher's allocations are part of it, so a change is a new version. Other credits get an entry of their own. */
async function audited(
  books: Books,
  credit: OpenItem,
  action: string,
  change: () => Promise<unknown>,
): Promise<void> {
  const { sourceId, partyId, reference } = credit
  if (credit.source === 'voucher') {
    await amendRecord(books, voucherKind, sourceId, {
      action,
      despiteLock: true,
      async apply(voucher, stamp) {
        assertStanding(voucher)
        await change()
        await patchVoucher(books.db, { ...stamp, notices: [] })
        return readRecord(books, voucherKind, sourceId)
      },
    })
    return
  }
  const before = { settlements: await settlementSteps(books, sourceId) }
  await change()
  const after = { settlements: await settlementSteps(books, sourceId) }
  await books.audit({
    entity: 'allocation',
    entityId: sourceId,
    action,
    before,
    after,
    label: reference,
    partyId,
  })
}

export async function allocateLater(
  books: Books,
  { creditId, date, allocations }: z.output<typeof laterAllocationInput>,
): Promise<{ notices: Phrase[] }> {
  assertOpenDay(books, date)
  const credit = await readCredit(books, creditId)
  const notices: Phrase[] = []
  await audited(books, credit, 'allocate', async () => {
    if (sum(allocations.map(({ amount }) => amount)).gt(credit.balance)) {
      const amount = formatRupees(credit.balance)
      throw invalid(
        'aboveCredit',
        say('Only {{amount}} of this is on account.', { amount }),
        'allocations',
      )
    }
    notices.push(...(await allocate(books, [credit], allocations, date)))
  })
  return { notices }
}

/** Takes back a credit that was set against the wrong bill. */
export async function unallocate(books: Books, creditId: string, billId: string): Promise<void> {
  const credit = await readCredit(books, creditId)
  const steps = (await settlementsOf(books, [creditId])).filter((row) => row.billId === billId)
  if (!steps[0] || steps.some((row) => row.reason === 'bounce') || creditId === bounceId(billId))
    throw notInBooks('billId')
  assertUnlocked(books, steps[0].date, 'billId')
  await audited(books, credit, 'unallocate', () => forgetSettlements(books, steps))
}
