import { companyInput, type CompanyInput, type MyCompany } from '@textile/core/company'
import { today, yearStart } from '@textile/core/dates'
import { useState } from 'react'
import { confirm } from '@/components/ui/confirm'
import { send } from '@/lib/data'
import { draftOf, useEntryForm, type EntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'
import { queryClient } from '@/lib/query-client'
import { enterCompany } from './company-picker-screen'

const BLANK = {
  name: '',
  gstin: '',
  stateCode: '',
  fyStart: '',
  address: '',
  city: '',
  pin: '',
  phone: '',
  msmeNo: '',
  invoicePrefix: '',
  firstInvoiceNo: '',
  allowNegativeStock: false,
  mustEinvoice: false,
  agencyBook: false,
  commissionBasis: '',
  lockedUntil: '',
  bankDetails: '',
  terms: '',
}

const confirmUnregistered = (): Promise<boolean> =>
  confirm({
    title: t('Is this firm unregistered?'),
    message: t('Without a GSTIN its bills carry no GST.'),
    yes: t('Yes, no GST'),
    no: t('Enter the GSTIN'),
  })

/** Company details and billing settings are two views of one record. */
export function useCompanyForm(company: MyCompany | null): {
  form: EntryForm<typeof BLANK, CompanyInput>
  save(): Promise<void>
} {
  const form = useEntryForm({
    schema: companyInput,
    version: company?.version,
    initial: draftOf(BLANK, company ?? { fyStart: yearStart(today()) }),
  })
  const [{ id, version }] = useState(() => company ?? { id: newId(), version: undefined })

  async function save(): Promise<void> {
    const losesGstin = !form.getValues('gstin') && (!company || company.gstin)
    if (!form.check() || (losesGstin && !(await confirmUnregistered()))) return
    await form.submit(async (input) => {
      const target = company
        ? ({ method: 'PUT', path: `/companies/${id}` } as const)
        : ({ method: 'POST', path: '/companies' } as const)
      await send({ ...target, key: newId(), body: { ...input, id, version } })
      await queryClient.refetchQueries({ queryKey: ['/companies'] })
      notify(t('Saved'))
      await (company ? goBack() : enterCompany(id))
    })
  }
  return { form, save }
}
