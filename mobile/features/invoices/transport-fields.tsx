import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { CodeField, DateField, NumberField, TextField } from '@/components/form/fields'
import { FieldRow } from '@/components/layout/section'
import { t } from '@/lib/i18n'
import type { BLANK_TRANSPORT } from './invoice-draft'

type Transport = typeof BLANK_TRANSPORT

export function TransportFields<Draft extends Transport>(props: {
  form: UseFormReturn<Draft>
}): ReactElement {
  const form = props.form as unknown as UseFormReturn<Transport>
  return (
    <>
      <FieldRow>
        <CodeField grow form={form} name="vehicleNo" label={t('Vehicle number')} />
        <NumberField grow whole form={form} name="distanceKm" label={t('Distance')} suffix="km" />
      </FieldRow>
      <TextField form={form} name="transporter" label={t('Transporter')} autoCapitalize="words" />
      <CodeField
        form={form}
        name="transporterId"
        label={t("Transporter's GSTIN or ID")}
        maxLength={15}
      />
      <FieldRow>
        <CodeField grow form={form} name="lrNo" label={t('LR number')} />
        <DateField grow clearable form={form} name="lrDate" label={t('LR date')} />
      </FieldRow>
      <FieldRow>
        <NumberField grow whole form={form} name="bales" label={t('Bales')} />
        <TextField grow form={form} name="station" label={t('Station')} autoCapitalize="words" />
      </FieldRow>
    </>
  )
}
