import { MODES } from '@textile/core/portal'
import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { ChoiceField, CodeField, DateField, optionsOf } from '@/components/form/fields'
import { FieldRow } from '@/components/layout/section'
import { t } from '@/lib/i18n'

export const BLANK_LEG = { mode: 'road', vehicleNo: '', lrNo: '', lrDate: '' }

/** How the goods are carried, and on whose receipt. */
export function LegFields<Draft extends typeof BLANK_LEG>(props: {
  form: UseFormReturn<Draft>
}): ReactElement {
  const form = props.form as unknown as UseFormReturn<typeof BLANK_LEG>
  return (
    <>
      <ChoiceField form={form} name="mode" label={t('Carried by')} options={optionsOf(MODES)} />
      <FieldRow>
        <CodeField grow form={form} name="lrNo" label={t('LR number')} />
        <DateField grow clearable form={form} name="lrDate" label={t('LR date')} />
      </FieldRow>
    </>
  )
}
