import type { MyCompany } from '@textile/core/company'
import type { ReactElement } from 'react'
import {
  CodeField,
  DateField,
  GstinField,
  PhoneField,
  PinField,
  StateField,
  TextField,
} from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section } from '@/components/layout/section'
import { useCompany } from '@/lib/company'
import { setField } from '@/lib/form'
import { t } from '@/lib/i18n'
import { useCompanyForm } from './company-form'

function CompanyForm({ company }: { company: MyCompany | null }): ReactElement {
  const { form, save } = useCompanyForm(company)
  return (
    <FormScreen
      form={form}
      onSave={save}
      title={company ? t('Company details') : t('Create company')}
    >
      <Section icon="business-outline" title={t('The firm')}>
        <TextField form={form} name="name" label={t('Company name')} autoCapitalize="words" />
        <GstinField
          form={form}
          name="gstin"
          label={t('GSTIN')}
          onState={(code) => setField(form, 'stateCode', code)}
        />
        <StateField form={form} name="stateCode" label={t('State')} />
        <DateField
          form={form}
          name="fyStart"
          label={t('Financial year start')}
          hint={t('The first day of these books. Opening balances are as of its morning.')}
        />
        <CodeField
          form={form}
          name="msmeNo"
          label={t('MSME (Udyam) number')}
          hint={t('Optional. It prints on your invoices.')}
        />
      </Section>
      <Section icon="location-outline" title={t('Address')}>
        <TextField form={form} name="address" label={t('Address')} multiline />
        <FieldRow>
          <TextField form={form} name="city" label={t('City')} grow />
          <PinField form={form} name="pin" label={t('PIN code')} grow />
        </FieldRow>
        <PhoneField form={form} name="phone" label={t('Phone')} />
      </Section>
    </FormScreen>
  )
}

export const NewCompanyScreen = (): ReactElement => <CompanyForm company={null} />
export const EditCompanyScreen = (): ReactElement => <CompanyForm company={useCompany()} />
