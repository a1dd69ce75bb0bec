import { invoiceInput, invoiceTitle, type Invoice } from '@textile/core/invoice'
import { drawUpInvoice } from '@textile/core/invoice-draw-up'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { SteppedScreen } from '@/components/layout/stepped-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { useGet, useItems } from '@/lib/data'
import { usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { BillBody, BillHeading } from './bill-view'
import {
  BLANK_TRANSPORT,
  invoiceDraft,
  NOTE_REASONS,
  noteDraft,
  toInvoiceInput,
  type InvoiceDraft,
} from './invoice-draft'
import { useInvoiceEntry, type InvoiceEntry } from './invoice-form'
import { LinesStep, LiveTotals } from './lines-step'
import { NoteStep } from './note-step'
import { PartyStep, useFollowParty } from './party-step'

const ITEM_STEP_FIELDS = [
  'lines',
  'discount',
  'freight',
  'remarks',
  'printedCgst',
  'printedSgst',
  'printedIgst',
  ...Object.keys(BLANK_TRANSPORT),
]

function KeepAsDraft({ form, before }: InvoiceEntry): ReactElement | null {
  if (before?.status === 'posted') return null
  return (
    <Button
      look="outlined"
      icon="bookmark-outline"
      label={t('Keep as a draft')}
      onPress={() => form.save({ status: 'draft' })}
    />
  )
}

function ReviewStep(entry: InvoiceEntry): ReactElement {
  const { form, context, bill } = entry

  const items = useItems()
  // The steps before this one have been checked, so the draft is a whole input.
  const input = invoiceInput.safeParse(toInvoiceInput(form.getValues(), bill)).data
  if (!context || !input) return <Waiting query={items} />
  const drawn = drawUpInvoice(input, context)
  return (
    <>
      <BillHeading bill={drawn} badges={[]} />
      <BillBody bill={drawn} />
      <KeepAsDraft {...entry} />
    </>
  )
}

interface InvoiceFormProps {
  start(): InvoiceDraft
  before: Invoice | null
  bill: Invoice | null
}

function InvoiceForm({ start, before, bill }: InvoiceFormProps): ReactElement {
  const [initial] = useState(start)
  const entry = useInvoiceEntry(initial, before, bill)
  useFollowParty(entry)
  const { form, context } = entry
  const isSale = initial.kind === 'sale'
  const first = bill
    ? { title: t('Bill'), content: <NoteStep {...entry} bill={bill} /> }
    : { title: isSale ? t('Customer') : t('Supplier'), content: <PartyStep {...entry} /> }
  return (
    <SteppedScreen
      form={form}
      title={t(invoiceTitle(initial as Pick<Invoice, 'kind' | 'type'>))}
      subtitle={dotted(before ? (before.number ?? t('Draft')) : t('New'), context?.party.name)}
      startAt={initial.orderId && isSale && !before ? 1 : 0}
      steps={[
        first,
        { title: t('Items'), fields: ITEM_STEP_FIELDS, content: <LinesStep {...entry} /> },
        { title: t('Review'), content: <ReviewStep {...entry} /> },
      ]}
      summary={<LiveTotals {...entry} />}
      beside={<KeepAsDraft {...entry} />}
      saveLabel={t('Save')}
      onSave={() => form.save()}
    />
  )
}

/** A note's form waits for the bill that it corrects. */
function WithBill({
  billId,
  children,
}: {
  billId: string | null | undefined
  children(bill: Invoice | null): ReactElement
}): ReactElement {
  const bill = useGet<Invoice>(billId ? `/invoices/${encodeURIComponent(billId)}` : null)
  if (billId && !bill.data)
    return (
      <Screen title={t('Bill')}>
        <Waiting query={bill} />
      </Screen>
    )
  return children(bill.data ?? null)
}

export function NewInvoiceScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string; against?: string; reason?: string }>()
  const prefill = usePrefill()
  const kind = params.kind === 'purchase' ? 'purchase' : 'sale'
  const reason = NOTE_REASONS.find((known) => known === params.reason) ?? 'return'
  return (
    <WithBill billId={params.against}>
      {(bill) => (
        <InvoiceForm
          before={null}
          bill={bill}
          start={() => (bill ? noteDraft(bill, reason) : invoiceDraft({ kind, ...prefill }))}
        />
      )}
    </WithBill>
  )
}

export function EditInvoiceScreen(): ReactElement {
  const prefill = usePrefill()
  return (
    <WithRecord<Invoice> collection="invoices" title={t('Bill')}>
      {(before) => (
        <WithBill billId={before.againstId}>
          {(bill) => (
            <InvoiceForm
              before={before}
              bill={bill}
              start={() => invoiceDraft({ ...before, ...prefill })}
            />
          )}
        </WithBill>
      )}
    </WithRecord>
  )
}
