import { formatDay, isDay, latestDay, today } from '@textile/core/dates'
import {
  JOB_GST_RATES,
  jobBillInput,
  type JobBill,
  type JobBillInput,
  type JobCharge,
} from '@textile/core/job-work'
import { exact, formatRate, formatRupees, plain, sum, toAmount, typed } from '@textile/core/money'
import type { Tds } from '@textile/core/tds'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { Card, Fact, FigureStrip } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import {
  ChoiceField,
  CodeField,
  DateField,
  NumberField,
  SwitchField,
} from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Toggle } from '@/components/ui/toggle'
import { useCan } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { billTitle, measured, partyTitle, useOwnGoods } from './challan-parts'

const BLANK = {
  partyId: '',
  date: '',
  supplierNo: '',
  supplierDate: '',
  gstRate: '',
  deductTds: true,
  lines: [] as Record<'receiptLineId' | 'qty' | 'rate', string>[],
}
type BillDraft = typeof BLANK

const asAgreed = ({
  receiptLineId,
  chargedQty,
  jobRate,
}: JobCharge): BillDraft['lines'][number] => ({
  receiptLineId,
  qty: plain(chargedQty),
  rate: plain(jobRate),
})
const amountOf = (line?: BillDraft['lines'][number]): string =>
  toAmount(exact(typed(line?.qty)).times(typed(line?.rate)))
const agreedTerms = (charge: JobCharge): string =>
  `${measured(charge.chargedQty, charge.chargedUnit)} × ${formatRate(charge.jobRate)}`

function differenceOf(difference: string): string {
  const amount = formatRupees(exact(difference).abs())
  return exact(difference).gt(0)
    ? t('{{amount}} more than agreed', { amount })
    : t('{{amount}} less than agreed', { amount })
}

export function NewBillScreen(): ReactElement {
  const [ownGoods, inCompany, asked] = [
    useOwnGoods(),
    useCompanyPath(),
    useLocalSearchParams<{ partyId?: string }>(),
  ]
  const form = useEntryForm<BillDraft, JobBillInput>({
    schema: jobBillInput,
    initial: { ...BLANK, partyId: asked.partyId ?? '', date: today() },
  })
  const [partyId, date, deductTds, lines] = useWatch({
    control: form.control,
    name: ['partyId', 'date', 'deductTds', 'lines'],
  })
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  const charges = useGet<JobCharge[]>(partyId ? inCompany('job-charges') : null, {
    partyId,
    ownGoods: String(ownGoods),
  })

  // Everything unbilled starts ticked, once for each party chosen. A restored form keeps its ticks.
  const tickedFor = useRef('')
  const [restored] = useState(form.keeper.restored && { partyId, lines })
  useEffect(() => {
    if (!charges.data || charges.isFetching || tickedFor.current === partyId) return
    const typedBefore = !tickedFor.current && restored?.partyId === partyId && restored.lines
    const unbilled = new Set(charges.data.map(({ receiptLineId }) => receiptLineId))
    tickedFor.current = partyId
    replace(
      typedBefore
        ? typedBefore.filter(({ receiptLineId }) => unbilled.has(receiptLineId))
        : charges.data.map(asAgreed),
    )
  }, [charges.data, charges.isFetching, partyId, replace, restored])

  const amount = toAmount(sum(lines.map(amountOf)))
  const { data: tds } = useGet<Tds>(
    ownGoods && deductTds && partyId && isDay(date) ? inCompany('job-tds') : null,
    { partyId, date, amount },
  )
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      const bill = await send<JobBill>({ method: 'POST', path: inCompany('job-bills'), body })
      router.replace(`/invoices/${bill.invoiceId}`)
    })
  const figures = [
    { label: t('Value before GST'), value: formatRupees(amount) },
    ...(ownGoods
      ? [{ label: t('TDS'), value: formatRupees(deductTds ? (tds?.tds ?? 0) : 0) }]
      : []),
  ]
  return (
    <FormScreen
      form={form}
      title={billTitle(ownGoods)}
      onSave={save}
      summary={<FigureStrip figures={figures} />}
    >
      <Stacked>
        <PartyField
          form={form}
          name="partyId"
          label={partyTitle(ownGoods)}
          type={ownGoods ? 'processHouse' : 'customer'}
          newRecord={false}
        />
        {ownGoods && (
          <FieldRow>
            <CodeField grow form={form} name="supplierNo" label={t('Their bill no.')} />
            <DateField
              grow
              clearable
              form={form}
              name="supplierDate"
              label={t('Date of their bill')}
            />
          </FieldRow>
        )}
        <DateField form={form} name="date" label={ownGoods ? t('Booked on') : t('Date')} />
      </Stacked>
      {partyId !== '' && (
        <Section icon="layers-outline" title={t('Unbilled job work')}>
          <Loaded query={charges}>
            {(all) => (
              <>
                {!all.length && (
                  <EmptyBox message={t('There is no unbilled work with this party.')} />
                )}
                {all.map((charge) => {
                  const place = fields.findIndex(
                    ({ receiptLineId }) => receiptLineId === charge.receiptLineId,
                  )
                  const difference = toAmount(exact(amountOf(lines[place])).minus(charge.charges))
                  return (
                    <Fragment key={charge.receiptLineId}>
                      <Toggle
                        tick
                        label={dotted(charge.number, charge.challanNo)}
                        hint={dotted(formatDay(charge.date), charge.itemName, agreedTerms(charge))}
                        figure={formatRupees(charge.charges)}
                        value={place >= 0}
                        onChange={() =>
                          place < 0
                            ? append(asAgreed(charge), { shouldFocus: false })
                            : remove(place)
                        }
                      />
                      {place >= 0 && (
                        <FieldRow key={fields[place]?.key}>
                          <NumberField
                            grow
                            form={form}
                            name={`lines.${place}.qty`}
                            label={t('Billed quantity')}
                            suffix={charge.chargedUnit}
                          />
                          <NumberField
                            grow
                            form={form}
                            name={`lines.${place}.rate`}
                            label={t('Billed rate')}
                            suffix="₹"
                          />
                        </FieldRow>
                      )}
                      {place >= 0 && !exact(difference).isZero() && (
                        <Notice tone="warning" message={differenceOf(difference)} />
                      )}
                    </Fragment>
                  )
                })}
              </>
            )}
          </Loaded>
        </Section>
      )}
      <Stacked>
        <ChoiceField
          form={form}
          name="gstRate"
          label={t('GST rate')}
          hint={t('5% applies when the owner of the goods is registered, and 18% when not.')}
          options={[
            { value: '', label: t('By registration') },
            ...JOB_GST_RATES.map((value) => ({ value, label: `${value}%` })),
          ]}
        />
        {ownGoods && (
          <SwitchField
            form={form}
            name="deductTds"
            label={t('Deduct TDS')}
            hint={
              tds && exact(tds.base).gt(0)
                ? t('{{pct}}% of {{amount}}', {
                    pct: plain(tds.pct),
                    amount: formatRupees(tds.base),
                  })
                : undefined
            }
          />
        )}
      </Stacked>
    </FormScreen>
  )
}

/** Shown on the bill's invoice. */
export function BillPanel({ id }: { id: string }): ReactElement | null {
  const { data: bill } = useGet<JobBill>(`/job-bills/${id}`)
  const canAdd = useCan('canAdd')
  if (!bill?.lines.length) return null
  const { claim } = bill
  const hasExcess = bill.ownGoods && bill.lines.some(({ excessQty }) => exact(excessQty).gt(0))
  return (
    <Section icon="color-fill-outline" title={t('Job work')}>
      {bill.lines.map((line) => (
        <Row
          key={line.receiptLineId}
          title={dotted(line.number, line.challanNo)}
          subtitle={dotted(line.itemName, agreedTerms(line))}
          figure={formatRupees(line.amount)}
          onPress={() => router.push(`/job-receipts/${line.receiptId}`)}
          badges={[
            ...(exact(line.difference).isZero() ? [] : [differenceOf(line.difference)]),
            ...(exact(line.excessQty).isZero()
              ? []
              : [t('{{qty}} over', { qty: measured(line.excessQty, line.unit) })]),
          ].map((text) => ({ label: text, tone: 'warning' }))}
        />
      ))}
      {claim && (
        <Card>
          <Fact
            label={t('Debit note for shrinkage')}
            value={claim.number}
            onPress={() => router.push(`/invoices/${claim.id}`)}
          />
        </Card>
      )}
      {canAdd && hasExcess && !claim && (
        <Button
          look="tinted"
          icon="cut-outline"
          label={t('Debit the mill for excess shrinkage')}
          onPress={() =>
            send({
              method: 'POST',
              path: `/job-bills/${id}/claim`,
              body: { date: latestDay(today(), bill.date) },
            })
          }
        />
      )}
    </Section>
  )
}

/** A job bill is shown as its invoice. */
export const BillScreen = (): ReactElement => (
  <WithRecord<JobBill> collection="job-bills" title={t('Job work')}>
    {(bill) => <Redirect href={`/invoices/${bill.invoiceId}`} />}
  </WithRecord>
)
