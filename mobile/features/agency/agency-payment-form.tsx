import {
  AGENCY_PART_NAMES,
  agencyPaymentInput,
  settledBy,
  type AgencyBill,
  type AgencyPayment,
} from '@textile/core/agency'
import { formatDay, today } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import { exact, formatRupees, sum, toAmount, typed } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Card, FigureStrip } from '@/components/data/facts'
import { EmptyBox, Waiting } from '@/components/data/states'
import { DateField, NumberField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Toggle } from '@/components/ui/toggle'
import { useCompanyPath, useGet } from '@/lib/data'
import { draftOf, setField, usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { PairFields, usePairNames } from './pair-fields'

const BLANK_LINE = { billId: '', amount: '', goodsReturn: '', rateDifference: '', discount: '' }
const BLANK = {
  supplierId: '',
  buyerId: '',
  date: '',
  reference: '',
  onAccount: '',
  allocations: [] as (typeof BLANK_LINE)[],
}
const PART_ROWS = [
  ['amount', 'goodsReturn'],
  ['rateDifference', 'discount'],
] as const

const moneyIn = ({
  onAccount,
  allocations,
}: {
  onAccount: string
  allocations: { amount: string }[]
}): string => toAmount(sum([onAccount, ...allocations.map(({ amount }) => amount)].map(typed)))

function PaymentForm({ payment }: { payment: AgencyPayment | null }): ReactElement {
  const namesOf = usePairNames()
  const form = useRecordForm({
    collection: 'agency-payments',
    record: payment,
    schema: agencyPaymentInput,
    initial: draftOf(BLANK, { date: today(), ...usePrefill(), ...payment }),
    title: (input) => dotted(t('Agency payment'), namesOf(input).buyerName),
    preview: (input) => ({ ...namesOf(input), paid: moneyIn(input) }),
  })
  const draft = form.watch()
  const { supplierId, buyerId, allocations } = draft
  const path = useCompanyPath()('agency-bills')
  const hasPair = Boolean(supplierId && buyerId)
  const bills = useGet<Page<AgencyBill>>(hasPair ? path : null, {
    supplierId,
    buyerId,
    show: payment ? undefined : 'unpaid',
    limit: 1000,
  })
  const leftOn = ({ id, balanceDue }: AgencyBill): string =>
    toAmount(
      sum([
        balanceDue,
        ...(payment?.allocations ?? []).filter(({ billId }) => billId === id).map(settledBy),
      ]),
    )
  const open = bills.data?.rows.filter((bill) => exact(leftOn(bill)).gt(0)).reverse()

  function tick(bill: AgencyBill, ticked: boolean): void {
    const others = allocations.filter(({ billId }) => billId !== bill.id)
    setField(
      form,
      'allocations',
      ticked ? [...others, { ...BLANK_LINE, billId: bill.id, amount: leftOn(bill) }] : others,
    )
  }

  return (
    <FormScreen
      form={form}
      onSave={form.save}
      title={t('Agency payment')}
      summary={
        <FigureStrip figures={[{ label: t('Paid'), value: formatRupees(moneyIn(draft)) }]} />
      }
    >
      <Stacked>
        <PairFields form={form} onChanged={() => setField(form, 'allocations', [])} />
        <FieldRow>
          <DateField grow form={form} name="date" label={t('Date')} />
          <TextField grow form={form} name="reference" label={t('Cheque or UTR')} />
        </FieldRow>
      </Stacked>
      {hasPair && (
        <Section icon="receipt-outline" title={t('Bills')}>
          {!open && <Waiting query={bills} />}
          {open?.length === 0 && <EmptyBox message={t('No bill is unpaid between these two.')} />}
          {open?.map((bill) => {
            const index = allocations.findIndex(({ billId }) => billId === bill.id)
            return (
              <Card key={bill.id}>
                <Toggle
                  tick
                  label={bill.number}
                  hint={formatDay(bill.date)}
                  figure={formatRupees(leftOn(bill))}
                  value={index >= 0}
                  onChange={(ticked) => tick(bill, ticked)}
                />
                {index >= 0 &&
                  PART_ROWS.map((parts) => (
                    <FieldRow key={`${index}${parts[0]}`}>
                      {parts.map((part) => (
                        <NumberField
                          key={part}
                          grow
                          form={form}
                          name={`allocations.${index}.${part}`}
                          label={t(AGENCY_PART_NAMES[part])}
                        />
                      ))}
                    </FieldRow>
                  ))}
              </Card>
            )
          })}
        </Section>
      )}
      <NumberField
        form={form}
        name="onAccount"
        label={t('On account')}
        hint={t('It earns commission once it is set against a bill.')}
      />
    </FormScreen>
  )
}

export const NewAgencyPaymentScreen = (): ReactElement => <PaymentForm payment={null} />

export const EditAgencyPaymentScreen = (): ReactElement => (
  <WithRecord<AgencyPayment> collection="agency-payments" title={t('Agency payment')}>
    {(payment) => <PaymentForm payment={payment} />}
  </WithRecord>
)
