import { agencyBillInput, type AgencyBill } from '@textile/core/agency'
import { today } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import { plain } from '@textile/core/money'
import { useEffect, type ReactElement } from 'react'
import { DateField, NumberField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { useCompanyPath, useGet } from '@/lib/data'
import { draftOf } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { PairFields, usePairNames } from './pair-fields'

const BLANK = {
  supplierId: '',
  buyerId: '',
  number: '',
  date: '',
  taxable: '',
  total: '',
  commissionPct: '',
  transporter: '',
  lrNo: '',
  lrDate: '',
}

function BillForm({ bill }: { bill: AgencyBill | null }): ReactElement {
  const namesOf = usePairNames()
  const form = useRecordForm({
    collection: 'agency-bills',
    record: bill,
    schema: agencyBillInput,
    initial: draftOf(BLANK, bill ?? { date: today() }),
    title: ({ number }) => dotted(t('Agency bill'), number),
    preview: (input) => ({ ...namesOf(input), balanceDue: bill?.balanceDue ?? input.total }),
  })

  // A supplier's rate seldom changes, so a new bill starts with that of the last.
  const supplierId = form.watch('supplierId')
  const path = useCompanyPath()('agency-bills')
  const lastPct = useGet<Page<AgencyBill>>(supplierId && !bill ? path : null, {
    supplierId,
    limit: 1,
  }).data?.rows[0]?.commissionPct
  const { getFieldState, setValue } = form
  useEffect(() => {
    if (!bill && !getFieldState('commissionPct').isDirty)
      setValue('commissionPct', lastPct ? plain(lastPct) : '')
  }, [bill, lastPct, getFieldState, setValue])

  return (
    <FormScreen form={form} onSave={form.save} title={t('Agency bill')}>
      <Stacked>
        <PairFields form={form} />
        <FieldRow>
          <TextField
            grow
            form={form}
            name="number"
            label={t('Bill number')}
            autoCapitalize="characters"
          />
          <DateField grow form={form} name="date" label={t('Date')} />
        </FieldRow>
        <FieldRow>
          <NumberField grow form={form} name="taxable" label={t('Taxable value')} />
          <NumberField grow form={form} name="total" label={t('Total')} />
        </FieldRow>
        <NumberField form={form} name="commissionPct" label={t('Commission %')} />
      </Stacked>
      <Section icon="bus-outline" title={t('Transport')}>
        <TextField form={form} name="transporter" label={t('Transporter')} autoCapitalize="words" />
        <FieldRow>
          <TextField
            grow
            form={form}
            name="lrNo"
            label={t('LR number')}
            autoCapitalize="characters"
          />
          <DateField grow clearable form={form} name="lrDate" label={t('LR date')} />
        </FieldRow>
      </Section>
    </FormScreen>
  )
}

export const NewAgencyBillScreen = (): ReactElement => <BillForm bill={null} />

export const EditAgencyBillScreen = (): ReactElement => (
  <WithRecord<AgencyBill> collection="agency-bills" title={t('Agency bill')}>
    {(bill) => <BillForm bill={bill} />}
  </WithRecord>
)
