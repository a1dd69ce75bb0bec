import { assessable, taxOf } from '@textile/core/invoice-tax'
import { formatRupees } from '@textile/core/money'
import { useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { FigureStrip } from '@/components/data/facts'
import { AddLine } from '@/components/document/add-line'
import { LineCards } from '@/components/document/line-card'
import { NumberField, RemarksField } from '@/components/form/fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { dotted, t } from '@/lib/i18n'
import {
  BLANK_TRANSPORT,
  lineDraft,
  lineReader,
  liveInvoice,
  type InvoiceDraft,
} from './invoice-draft'
import type { InvoiceEntry } from './invoice-form'
import { InvoiceLineCard } from './invoice-line-card'
import { TransportFields } from './transport-fields'

function ChargesFold({ form, bill }: InvoiceEntry): ReactElement {
  const [kind, discount, freight, remarks] = useWatch({
    control: form.control,
    name: ['kind', 'discount', 'freight', 'remarks'],
  })
  const summary = dotted(
    discount && t('Discount ₹{{amount}}', { amount: discount }),
    freight && t('Freight ₹{{amount}}', { amount: freight }),
    remarks,
  )
  const printed = ['printedCgst', 'printedSgst', 'printedIgst'] as const
  const printedIsWrong = useHasError(form, [...printed])
  return (
    <>
      <Fold
        title={bill ? t('Freight and remarks') : t('Discount, freight and remarks')}
        summary={summary}
        open={useHasError(form, ['discount', 'freight', 'remarks'])}
      >
        <FieldRow>
          {!bill && (
            <NumberField grow form={form} name="discount" label={t('Bill discount')} suffix="₹" />
          )}
          <NumberField
            grow
            form={form}
            name="freight"
            label={t('Freight')}
            suffix="₹"
            hint={t('Taxed with the goods.')}
          />
        </FieldRow>
        <RemarksField form={form} name="remarks" />
      </Fold>
      {kind === 'purchase' && (
        <Fold title={t('Tax as the supplier printed it')} open={printedIsWrong}>
          <FieldRow>
            <NumberField grow form={form} name="printedCgst" label={t('CGST')} />
            <NumberField grow form={form} name="printedSgst" label={t('SGST')} />
          </FieldRow>
          <NumberField
            form={form}
            name="printedIgst"
            label={t('IGST')}
            hint={t('Only where it differs from ours, by ₹1 at most.')}
          />
        </Fold>
      )}
    </>
  )
}

function TransportFold({ form }: InvoiceEntry): ReactElement {
  const shown = useWatch({
    control: form.control,
    name: ['vehicleNo', 'transporter', 'lrNo', 'station'],
  })
  return (
    <Fold
      title={t('Transport')}
      summary={dotted(...shown)}
      open={useHasError(form, Object.keys(BLANK_TRANSPORT) as (keyof InvoiceDraft)[])}
    >
      <TransportFields form={form} />
    </Fold>
  )
}

export function LinesStep(entry: InvoiceEntry): ReactElement {
  const { form, bill, position } = entry
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  return (
    <Stacked>
      <LineCards>
        {fields.map((line, index) => (
          <InvoiceLineCard
            key={line.key}
            form={form}
            index={index}
            billed={bill?.lines.find(({ id }) => id === line.againstLineId)}
            position={position}
            onRemove={fields.length > 1 ? remove : undefined}
          />
        ))}
      </LineCards>
      {!bill && (
        <AddLine
          next={t('Line {{number}}', { number: fields.length + 1 })}
          onPress={() => append(lineDraft(), { shouldFocus: false })}
        />
      )}
      <Columns>
        <ChargesFold {...entry} />
        <TransportFold {...entry} />
      </Columns>
    </Stacked>
  )
}

export function LiveTotals({ form, context, position }: InvoiceEntry): ReactElement {
  const draft = useWatch({ control: form.control }) as InvoiceDraft
  const [read] = useState(lineReader)
  const live = context && liveInvoice(draft, context, position, read)
  const shown = (figure: string | null | undefined): string => (figure ? formatRupees(figure) : '–')
  return (
    <FigureStrip
      figures={[
        { label: t('Taxable'), value: shown(live && assessable(live)) },
        { label: t('GST'), value: shown(live && taxOf(live)) },
        { label: t('Total'), value: shown(live?.total) },
      ]}
    />
  )
}
