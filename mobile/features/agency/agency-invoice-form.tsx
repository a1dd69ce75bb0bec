import { agencyInvoiceInput } from '@textile/core/agency'
import { formatDay, isDay, today } from '@textile/core/dates'
import { exact, formatRupees, plain } from '@textile/core/money'
import type { ReactElement } from 'react'
import { FigureStrip } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { EmptyBox, Waiting } from '@/components/data/states'
import { DateField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Section, Stacked } from '@/components/layout/section'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useFigures } from '../commission/broker-standing'
import { usePosting } from '../commission/use-posting'

type Line = Record<'href' | 'number' | 'date' | 'buyer' | 'base' | 'pct' | 'unbilled', string>

export function AgencyInvoiceFormScreen(): ReactElement {
  const post = usePosting('agency-invoices')
  const form = useEntryForm({
    schema: agencyInvoiceInput,
    initial: { supplierId: '', date: today() },
    toInput: (draft): object => ({ ...draft, amount }),
  })
  const { supplierId, date } = form.watch()
  const asked = { supplierId, to: isDay(date) ? date : undefined, limit: 1000 }
  const report = useFigures<Line & { supplierId: string; supplier: string }, { unbilled: string }>(
    'agency-commission',
    {
      ...asked,
      by: supplierId ? 'bill' : 'supplier',
    },
  )
  const amount: string = (supplierId && report.data?.totals.unbilled) || '0.00'
  const unbilled = report.data?.rows.filter((row) => !exact(row.unbilled).isZero())
  return (
    <FormScreen
      form={form}
      onSave={() => form.submit(post)}
      title={t('Commission invoice')}
      saveLabel={t('Post invoice')}
      summary={
        <FigureStrip
          figures={[{ label: t('Commission before GST'), value: formatRupees(amount) }]}
        />
      }
    >
      <Stacked>
        <PartyField form={form} name="supplierId" label={t('Supplier')} type="supplier" />
        <DateField form={form} name="date" label={t('Date')} />
      </Stacked>
      <Section icon="list-outline" title={t('Not yet billed')}>
        {!unbilled && <Waiting query={report} />}
        {unbilled?.length === 0 && (
          <EmptyBox message={t('No commission is waiting to be billed.')} />
        )}
        {unbilled?.map((row) =>
          supplierId ? (
            <Row
              key={row.href}
              title={dotted(row.number, row.buyer)}
              subtitle={dotted(
                formatDay(row.date),
                `${formatRupees(row.base)} × ${plain(row.pct)}%`,
              )}
              figure={formatRupees(row.unbilled)}
            />
          ) : (
            <Row
              key={row.href}
              title={row.supplier}
              figure={formatRupees(row.unbilled)}
              onPress={() => form.setValue('supplierId', row.supplierId)}
            />
          ),
        )}
      </Section>
    </FormScreen>
  )
}
