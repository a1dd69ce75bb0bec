import { formatRupees, sum, toAmount } from '@textile/core/money'
import {
  hasLines,
  VOUCHER_KIND_NAMES,
  voucherInput,
  type Voucher,
  type VoucherInput,
} from '@textile/core/voucher'
import { useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import type { RecordFormOptions } from '@/lib/record-form'
import type { Bill } from './bill-ticks'
import { useAccounts } from './money-data'

type Saving = Pick<
  RecordFormOptions<unknown, VoucherInput, Voucher>,
  'collection' | 'record' | 'schema' | 'title' | 'preview'
>

const amountOf = ({ kind, amount, lines }: VoucherInput): string =>
  hasLines(kind) ? toAmount(sum(lines.map((line) => line.debit))) : amount

/** What both voucher forms give `useRecordForm`. `bills` names the allocations of a queued entry. */
export function useVoucherSaving(record: Voucher | null, bills: () => Bill[] = () => []): Saving {
  const [parties, accounts] = [useParties().data ?? [], useAccounts()]
  const nameOf = (id: string | null): string | null =>
    (parties.find((party) => party.id === id) ?? accounts.find((account) => account.id === id))
      ?.name ?? null
  return {
    collection: 'vouchers',
    record,
    schema: voucherInput,
    title: (input) =>
      dotted(
        t(VOUCHER_KIND_NAMES[input.kind]),
        nameOf(input.partyId ?? input.forAccountId),
        formatRupees(amountOf(input)),
      ),
    preview: (input) => ({
      number: null,
      status: 'posted',
      bouncedOn: null,
      ...record,
      ...input,
      notices: [],
      amount: amountOf(input),
      name: nameOf(input.partyId ?? input.forAccountId),
      accountName: nameOf(input.accountId),
      onAccount: toAmount(
        input.partyId
          ? sum([input.amount]).minus(sum(input.allocations.map(({ amount }) => amount)))
          : 0,
      ),
      lines: input.lines.map((line) => ({ ...line, name: nameOf(line.partyId ?? line.accountId) })),
      allocations: input.allocations.map((made) => {
        const bill = bills().find(({ id }) => id === made.invoiceId)
        return { ...made, reference: bill?.reference ?? '', billDate: bill?.date ?? input.date }
      }),
    }),
  }
}
