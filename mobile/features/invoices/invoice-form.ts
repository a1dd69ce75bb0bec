import { assertNotesFit, positionOf, type BillPosition } from '@textile/core/bill-position'
import type { Page } from '@textile/core/fields'
import { invoiceInput, invoiceTitle, type Invoice, type InvoiceInput } from '@textile/core/invoice'
import { drawUpInvoice, type InvoiceContext } from '@textile/core/invoice-draw-up'
import type { Party } from '@textile/core/party'
import { withRules } from '@textile/core/refusal'
import type { OwnFigure } from '@textile/core/statutory'
import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet, useItems, useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { goBack, handBack, useIsAwaited } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'
import { useRecordForm, type RecordForm } from '@/lib/record-form'
import { toInvoiceInput, type InvoiceDraft } from './invoice-draft'
import { useBillNotes } from './use-bill-notes'

export type InvoiceForm = RecordForm<InvoiceDraft, InvoiceInput>

export interface InvoiceEntry {
  form: InvoiceForm
  /** Null until a party is chosen. */
  context: (InvoiceContext & { party: Party }) | null
  before: Invoice | null
  bill: Invoice | null
  /** Where a note's bill stands before this note. */
  position: BillPosition | null
}

export interface InvoiceSource {
  start(position: BillPosition | null): InvoiceDraft
  before: Invoice | null
  bill: Invoice | null
}

export function useInvoiceEntry({
  start,
  before,
  bill,
}: InvoiceSource): InvoiceEntry & { initial: InvoiceDraft } {
  const notes = useBillNotes(bill?.id ?? (before?.number ? before.id : null))
  const position = useMemo(() => {
    const own = notes?.findIndex(({ id }) => id === before?.id) ?? -1
    return bill && positionOf(bill, (own < 0 ? notes : notes?.slice(0, own)) ?? [])
  }, [bill, notes, before?.id])
  const [initial] = useState(() => start(position))
  const returning = useIsAwaited()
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

  // What the calculation or the bill's notes refuse is marked before anything is sent.
  const schema = withRules(invoiceInput, (input) => {
    const context = contextFor(input.partyId)
    const drawn = context && drawUpInvoice(input, context)
    const noted = bill ?? before
    if (drawn && noted && notes)
      assertNotesFit(noted, notes, { ...drawn, id: before?.id ?? '', number: null })
  })

  const form = useRecordForm<InvoiceDraft, InvoiceInput, Invoice>({
    collection: 'invoices',
    record: before,
    // A new note's rates come from its bill and the earlier notes.
    version:
      before?.version ??
      (bill ? [bill, ...(notes ?? [])].reduce((all, each) => all + each.version, 0) : undefined),
    schema,
    initial,
    toInput: (draft) => toInvoiceInput(draft, position),
    title: (input) => dotted(t(invoiceTitle(input)), contextFor(input.partyId)?.party.name),
    editPath: before?.status === 'draft' ? `/invoices/${before.id}/draft` : undefined,
    preview(input) {
      const context = contextFor(input.partyId)
      return context ? drawUpInvoice(input, context) : input
    },
    onSaved(saved, id) {
      if (returning) return handBack(id)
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
    position,
    initial,
    context: contextFor(useWatch({ control: form.control, name: 'partyId' })),
  }
}
