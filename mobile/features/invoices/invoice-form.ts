import type { Page } from '@textile/core/fields'
import { invoiceInput, invoiceTitle, type Invoice, type InvoiceInput } from '@textile/core/invoice'
import { drawUpInvoice, type InvoiceContext } from '@textile/core/invoice-draw-up'
import type { Party } from '@textile/core/party'
import { Refusal } from '@textile/core/refusal'
import type { OwnFigure } from '@textile/core/statutory'
import { router } from 'expo-router'
import { useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet, useItems, useParties } from '@/lib/data'
import { useRecordForm, type RecordForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'
import { toInvoiceInput, type InvoiceDraft } from './invoice-draft'

export type InvoiceForm = RecordForm<InvoiceDraft, InvoiceInput>

export interface InvoiceEntry {
  form: InvoiceForm
  /** Null until a party is chosen. */
  context: (InvoiceContext & { party: Party }) | null
  before: Invoice | null
  bill: Invoice | null
}

export function useInvoiceEntry(
  initial: InvoiceDraft,
  before: Invoice | null,
  bill: Invoice | null,
): InvoiceEntry {
  const company = useCompany()
  const [{ data: parties }, { data: items }] = [useParties(), useItems()]
  const ownFigures = useGet<Page<OwnFigure>>(useCompanyPath()('statutory-figures'), { limit: 1000 })
    .data?.rows
  const itemsById = useMemo(() => new Map(items?.map((item) => [item.id, item])), [items])

  function contextFor(partyId: string): InvoiceEntry['context'] {
    const party = parties?.find(({ id }) => id === partyId)
    return party && items
      ? {
          company,
          party,
          before,
          bill,
          ownFigures,
          newLineId: newId,
          itemOf: (id) => itemsById.get(id),
        }
      : null
  }

  // What the calculation refuses, such as too large a discount, is marked before anything is sent.
  const schema = invoiceInput.superRefine((input, check) => {
    const context = contextFor(input.partyId)
    try {
      if (context && !check.issues.length) drawUpInvoice(input, context)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      check.addIssue({
        code: 'custom',
        message: error.phrase.text,
        params: error.phrase.values,
        path: error.extra.field?.split('.'),
      })
    }
  })

  const form = useRecordForm<InvoiceDraft, InvoiceInput, Invoice>({
    collection: 'invoices',
    record: before,
    schema,
    initial,
    toInput: (draft) => toInvoiceInput(draft, bill),
    title: (input) => dotted(t(invoiceTitle(input)), contextFor(input.partyId)?.party.name),
    editPath: before?.status === 'draft' ? `/invoices/${before.id}/draft` : undefined,
    preview(input) {
      const context = contextFor(input.partyId)
      return context ? drawUpInvoice(input, context) : input
    },
    onSaved(saved, id) {
      const justPosted = saved?.status === 'posted' && !before
      if (!justPosted)
        notify(
          saved
            ? t('Saved')
            : t('Saved on this phone. It will be sent when there is a connection.'),
        )
      if (before) goBack()
      else router.replace(`/invoices/${id}${justPosted ? '?posted=1' : ''}`)
    },
  })
  return {
    form,
    before,
    bill,
    context: contextFor(useWatch({ control: form.control, name: 'partyId' })),
  }
}
