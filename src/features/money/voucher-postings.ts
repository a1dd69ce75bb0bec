import { exact, sum } from '@textile/core/money'
import { hasLines, sideOf } from '@textile/core/voucher'
import type { DeclaredDue } from '../../books/dues'
import { derivedId, type LedgerLine, type Source } from '../../books/ledger'
import type { Postings } from '../../books/post'
import { allocatingKind, type VoucherEntry } from './vouchers-store'

export const sourceOf = ({ id, number, date }: VoucherEntry): Source => ({
  id,
  entity: 'voucher',
  reference: number,
  date,
})

/** A bounce is posted under an id of its own, since its voucher's period may be locked by then. */
export const bounceId = (voucherId: string): string => derivedId(voucherId, 'bounce')

function moneyPostings(voucher: VoucherEntry): Postings {
  const { partyId, amount } = voucher
  const received = exact(amount).times(voucher.kind === 'receipt' ? 1 : -1)
  const side = sideOf(voucher)
  return {
    ledger: [
      { account: { id: voucher.accountId ?? '' }, amount: received },
      partyId
        ? { account: side, partyId, amount: received.neg() }
        : { account: { id: voucher.forAccountId ?? '' }, amount: received.neg() },
    ],
    dues: partyId ? [{ partyId, side, amount, kind: allocatingKind(voucher) }] : [],
  }
}

/** A party's lines on one side make one due, whose id survives a reordering of the lines. */
function journalPostings({ id, lines }: VoucherEntry): Postings {
  const dues = new Map<string, DeclaredDue>()
  const ledger = lines.map(({ accountId, partyId, side, debit, credit }): LedgerLine => {
    const amount = exact(debit).minus(credit)
    if (!partyId || !side) return { account: { id: accountId ?? '' }, amount }
    const dueId = derivedId(id, partyId, side)
    const owed = amount.times(side === 'receivable' ? 1 : -1)
    dues.set(dueId, { id: dueId, partyId, side, amount: sum([dues.get(dueId)?.amount, owed]) })
    return { account: side, partyId, amount }
  })
  return { ledger, dues: [...dues.values()].filter((due) => !exact(due.amount).isZero()) }
}

export function voucherPostings(voucher: VoucherEntry): Postings {
  return hasLines(voucher.kind) ? journalPostings(voucher) : moneyPostings(voucher)
}
