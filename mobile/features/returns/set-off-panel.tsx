import type { SetOff } from '@textile/core/gst-set-off'
import { taxOf } from '@textile/core/invoice-tax'
import { exact, formatRupees, sum } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Fact, TotalsPanel } from '@/components/data/facts'
import { t } from '@/lib/i18n'

const ifAny = (amount: string): string | false => !exact(amount).isZero() && formatRupees(amount)

export function SetOffPanel({ setOff }: { setOff: SetOff }): ReactElement {
  const { output, broughtForward, carriedForward, reverseCharge, creditRepaid, paidFrom, cash } =
    setOff
  return (
    <TotalsPanel label={t('To pay in cash')} total={formatRupees(taxOf(cash))}>
      <Fact label={t('Tax on sales')} value={formatRupees(taxOf(output))} />
      <Fact label={t('Notes brought forward')} value={ifAny(taxOf(broughtForward.output))} />
      <Fact label={t('Reverse charge tax')} value={ifAny(taxOf(reverseCharge))} />
      <Fact label={t('Credit to pay back')} value={ifAny(taxOf(creditRepaid))} />
      <Fact
        label={t('Paid from credit')}
        value={formatRupees(sum(Object.values(paidFrom).map(taxOf)))}
      />
      <Fact label={t('Credit carried forward')} value={ifAny(taxOf(carriedForward.credit))} />
    </TotalsPanel>
  )
}
