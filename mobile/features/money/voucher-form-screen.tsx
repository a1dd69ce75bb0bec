import { VOUCHER_KINDS, type Voucher, type VoucherKind } from '@textile/core/voucher'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { WithRecord } from '@/components/layout/with-record'
import { t } from '@/lib/i18n'
import { JournalForm } from './journal-form'
import { MoneyForm } from './money-form'

function formFor(kind: VoucherKind, voucher: Voucher | null): ReactElement {
  return kind === 'receipt' || kind === 'payment' ? (
    <MoneyForm kind={kind} voucher={voucher} />
  ) : (
    <JournalForm kind={kind} voucher={voucher} />
  )
}

export function NewVoucherScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>()
  return formFor(VOUCHER_KINDS.find((known) => known === kind) ?? 'receipt', null)
}

export const EditVoucherScreen = (): ReactElement => (
  <WithRecord<Voucher> collection="vouchers" title={t('Voucher')}>
    {(voucher) => formFor(voucher.kind, voucher)}
  </WithRecord>
)
