import { formatDay } from '@textile/core/dates'
import { exact, formatRupees, plain } from '@textile/core/money'
import { FIGURE_TITLES } from '@textile/core/statutory'
import type { TdsDeduction } from '@textile/core/tds'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useCan } from '@/lib/company'
import { send } from '@/lib/data'
import { t } from '@/lib/i18n'

function Deduction({ deduction }: { deduction: TdsDeduction }): ReactElement {
  const { id, invoiceId, section, date, reference, pan, amount, base, pct, tds, waived } = deduction
  const save = (change: Partial<TdsDeduction>): Promise<unknown> =>
    send({ method: 'PUT', path: `/tds-deductions/${id}`, body: { ...deduction, ...change } })
  return (
    <DetailScreen
      collection="tds-deductions"
      record={deduction}
      title={t(FIGURE_TITLES[`tds${section}`])}
      subtitle={formatDay(date)}
    >
      {exact(base).gt(amount) && (
        <Notice
          message={t(
            "This bill passed the year's threshold, so it bears the TDS of earlier bills too.",
          )}
        />
      )}
      <Card>
        <Fact
          label={t('Bill')}
          value={reference}
          onPress={() => router.push(`/invoices/${invoiceId}`)}
        />
        <Fact label={t('PAN')} value={pan ?? t('None')} />
        <Fact label={t('Bill without GST')} value={formatRupees(amount)} />
        <Fact label={t('Deducted on')} value={formatRupees(base)} />
        <Fact label={t('Rate')} value={`${plain(pct)}%`} />
        <Fact strong label={t('TDS')} value={formatRupees(tds)} />
      </Card>
      {useCan('canEdit') && (
        <>
          <Button
            look="outlined"
            label={t('Work it out again')}
            onPress={() => save({ waived: false })}
          />
          {!waived && (
            <Button
              look="link"
              label={t('Deduct nothing on this bill')}
              onPress={() => save({ waived: true })}
            />
          )}
        </>
      )}
    </DetailScreen>
  )
}

export const TdsScreen = (): ReactElement => (
  <WithRecord<TdsDeduction> collection="tds-deductions" title={t('TDS')}>
    {(deduction) => <Deduction deduction={deduction} />}
  </WithRecord>
)
