import { financialYear, today } from '@textile/core/dates'
import { documentNumber } from '@textile/core/numbering'
import type { ReactElement } from 'react'
import { ChoiceField, NumberField, SwitchField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Section } from '@/components/layout/section'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { useCompanyForm } from './company-form'

export function SettingsScreen(): ReactElement {
  const company = useCompany()
  const { form, save } = useCompanyForm(company)
  const [prefix, first] = form.watch(['invoicePrefix', 'firstInvoiceNo'])
  const example = documentNumber(prefix, financialYear(today()), first || 1)
  const bases = [
    { value: 'sales', label: t('Sales') },
    { value: 'receipts', label: t('Receipts') },
  ]
  return (
    <FormScreen form={form} onSave={save} title={t('Billing settings')} subtitle={company.name}>
      <Section icon="pricetag-outline" title={t('Invoice numbers')}>
        <TextField
          form={form}
          name="invoicePrefix"
          label={t('Invoice number prefix')}
          autoCapitalize="none"
          autoCorrect={false}
          hint={t('{fy} stands for the year. A bill will read {{example}}', { example })}
        />
        <NumberField
          whole
          form={form}
          name="firstInvoiceNo"
          label={t('First number')}
          hint={t("To go on from other books. It can be set until the first year's first bill.")}
        />
      </Section>
      <Section icon="print-outline" title={t('On the printed invoice')}>
        <TextField form={form} name="bankDetails" label={t('Bank details')} multiline />
        <TextField form={form} name="terms" label={t('Terms')} multiline />
      </Section>
      <Section icon="options-outline" title={t('Rules')}>
        <SwitchField
          form={form}
          name="mustEinvoice"
          label={t('We must e-invoice')}
          hint={t('Turnover above ₹5 crore. Home then lists bills that lack an IRN.')}
        />
        <SwitchField
          form={form}
          name="allowNegativeStock"
          label={t('Allow negative stock')}
          hint={t('When off, a bill for more than is in stock is refused.')}
        />
        <SwitchField
          form={form}
          name="agencyBook"
          label={t('We are an agency')}
          hint={t('Keeps a book of bills between suppliers and buyers.')}
        />
        <ChoiceField
          form={form}
          name="commissionBasis"
          label={t('Brokers earn commission on')}
          options={bases}
        />
      </Section>
    </FormScreen>
  )
}
