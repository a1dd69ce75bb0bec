import { isDeepStrictEqual } from 'node:util'
import { holdsMoney, takesEntries } from '@textile/core/account-input'
import type { Stored } from '@textile/core/fields'
import { sum, toAmount } from '@textile/core/money'
import { usualSide } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { allocationList } from '@textile/core/settlement'
import {
  hasLines,
  voucherInput,
  type Voucher,
  type VoucherInput,
  type VoucherLineInput,
} from '@textile/core/voucher'
import { sql } from 'drizzle-orm'
import { assertOpenDay, type Books } from '../../books/books'
import { standardAccountId, unpostingLedger } from '../../books/ledger'
import { accounts, parties } from '../../books/master-tables'
import { numberFor } from '../../books/numbers'
import { post, unpost } from '../../books/post'
import { referenced } from '../../books/record-store'
import { readRecord, type RecordKind } from '../../books/records'
import { forgetSettlements, settlementsOf } from '../../books/settlements'
import { allocate } from './allocate'
import { vouchers } from './money-tables'
import { itemsWhere } from './open-items'
import { bounceId, sourceOf, voucherPostings } from './voucher-postings'
import {
  allocatingKind,
  listVouchers,
  patchVoucher,
  readVouchers,
  storeVoucher,
  type VoucherEntry,
} from './vouchers-store'

export function assertStanding({ status, bouncedOn, number }: Voucher): void {
  if (status === 'cancelled') throw invalid('cancelled', say('This document is cancelled.'))
  if (bouncedOn) throw invalid('bounced', say('{{number}} has bounced.', { number }))
}

async function assertAccount(
  books: Books,
  id: string,
  field: string,
  needs: 'money' | 'any',
): Promise<void> {
  const account = await referenced(books, accounts, id, field)
  if (needs === 'money' && !holdsMoney(account))
    throw invalid('notMoney', say('Choose a cash or bank account.'), field)
  if (!takesEntries(account))
    throw invalid(
      'keptElsewhere',
      say('This account is kept by party or by item. Choose another.'),
      field,
    )
}

type Particulars = Pick<
  VoucherEntry,
  'partyId' | 'forAccountId' | 'accountId' | 'refund' | 'mode' | 'amount' | 'lines'
>

async function moneyParticulars(books: Books, input: VoucherInput): Promise<Particulars> {
  const { partyId, forAccountId, mode, amount } = input
  const accountId =
    input.accountId ?? standardAccountId(books.companyId, mode === 'cash' ? 'cash' : 'bank')
  if (input.accountId) await assertAccount(books, accountId, 'accountId', 'money')
  if (partyId) await referenced(books, parties, partyId, 'partyId')
  if (forAccountId) await assertAccount(books, forAccountId, 'forAccountId', 'any')
  if (forAccountId === accountId)
    throw invalid(
      'sameAccount',
      say('Money cannot move from an account to itself.'),
      'forAccountId',
    )
  return {
    partyId,
    forAccountId,
    accountId,
    mode,
    amount,
    refund: input.refund && partyId !== null,
    lines: [],
  }
}

async function journalParticulars(books: Books, input: VoucherInput): Promise<Particulars> {
  const lines: VoucherLineInput[] = []
  for (const [index, line] of input.lines.entries()) {
    if (line.accountId)
      await assertAccount(
        books,
        line.accountId,
        `lines.${index}.accountId`,
        input.kind === 'contra' ? 'money' : 'any',
      )
    const party =
      line.partyId && (await referenced(books, parties, line.partyId, `lines.${index}.partyId`))
    lines.push({ ...line, side: party ? (line.side ?? usualSide(party.type)) : null })
  }
  const amount = toAmount(sum(lines.map((line) => line.debit)))
  return {
    partyId: null,
    forAccountId: null,
    accountId: null,
    mode: null,
    refund: false,
    amount,
    lines,
  }
}

async function allocatingDues(
  { db, companyId }: Books,
  voucher: VoucherEntry,
): ReturnType<typeof itemsWhere> {
  return itemsWhere(
    db,
    companyId,
    sql`d.source_id = ${voucher.id} and d.kind = ${allocatingKind(voucher)}`,
  )
}

async function forgetAllocations(books: Books, voucher: Voucher): Promise<void> {
  const own = await allocatingDues(books, voucher)
  await forgetSettlements(
    books,
    await settlementsOf(
      books,
      own.map(({ id }) => id),
    ),
  )
}

/** Mending a narration or a bank leaves the settlements, and all that rests on them, untouched. */
function settlesAlike(voucher: VoucherEntry, input: VoucherInput, before: Voucher): boolean {
  const duesOf = (entry: VoucherEntry): string =>
    JSON.stringify([entry.date, voucherPostings(entry).dues])
  return (
    duesOf(voucher) === duesOf(before) &&
    isDeepStrictEqual(input.allocations, allocationList.parse(before.allocations))
  )
}

async function save(
  books: Books,
  input: VoucherInput,
  stamp: Stored,
  before: Voucher | null,
): Promise<Voucher> {
  const { kind, date, instrumentNo, narration } = input
  if (before) assertStanding(before)
  if (before && before.kind !== kind)
    throw invalid('otherDocument', say('A document cannot become one of another kind.'), 'kind')
  assertOpenDay(books, date)
  const voucher: VoucherEntry = {
    ...stamp,
    ...(await (hasLines(kind) ? journalParticulars : moneyParticulars)(books, input)),
    ...{ kind, date, instrumentNo, narration },
    number: await numberFor(books, kind, { id: stamp.id, date }, before),
    enteredAt: before?.enteredAt ?? books.now.toISOString(),
    status: 'posted',
    bouncedOn: null,
    cancelReason: null,
    notices: [],
  }
  await storeVoucher(books.db, voucher)

  const settlesAnew = !before || !settlesAlike(voucher, input, before)
  if (before && settlesAnew) await forgetAllocations(books, before)
  await post(books, sourceOf(voucher), voucherPostings(voucher), { replacing: before !== null })
  if (settlesAnew && input.allocations.length) {
    const notices = await allocate(
      books,
      await allocatingDues(books, voucher),
      input.allocations,
      date,
    )
    if (notices.length) await patchVoucher(books.db, { ...stamp, notices })
  }
  return readRecord(books, voucherKind, voucher.id)
}

async function remove(
  books: Books,
  before: Voucher,
  stamp: Stored,
  cancelReason: string | null,
): Promise<Voucher> {
  assertStanding({ ...before, bouncedOn: null })
  await forgetAllocations(books, before)
  if (before.bouncedOn)
    await books.db.execute(unpostingLedger(books.companyId, [bounceId(before.id)]))
  await unpost(books, sourceOf(before))
  await patchVoucher(books.db, { ...stamp, status: 'cancelled', cancelReason, notices: [] })
  return readRecord(books, voucherKind, before.id)
}

export const voucherKind: RecordKind<VoucherInput, Voucher> = {
  entity: 'voucher',
  path: 'vouchers',
  table: vouchers,
  input: voucherInput,
  derived: ['allocations', 'onAccount', 'name', 'accountName'],
  read: readVouchers,
  list: listVouchers,
  describe: ({ number, partyId, date }) => ({ label: number, partyId, date }),
  save,
  remove,
}
