import { invoiceInput, invoiceTitle, type Invoice } from '@textile/core/invoice'
import { drawUpInvoice } from '@textile/core/invoice-draw-up'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Waiting } from '@/components/data/states'
import { ShortStockSheet } from '@/components/document/short-stock-sheet'
import { UsualRates } from '@/components/document/usual-rate'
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
import { useInvoiceEntry, type InvoiceEntry, type InvoiceSource } from './invoice-form'
import { LinesStep, LiveTotals } from './lines-step'
import { NoteStep } from './note-step'
import { PartyStep, useFollowParty } from './party-step'
import { useBillNotes } from './use-bill-notes'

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
  const { form, context, position } = entry
  // An offered rate may still be on its way.
  const draft = useWatch({ control: form.control }) as InvoiceDraft
  const items = useItems()
  // The steps before this one have been checked, so the draft is a whole input.
  const input = invoiceInput.safeParse(toInvoiceInput(draft, position)).data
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

const OFFERED = { rate: '', discountPct: '', cut: '', fold: '' }

function InvoiceForm(source: InvoiceSource): ReactElement {
  const { initial, ...entry } = useInvoiceEntry(source)
  const { before, bill } = source
  useFollowParty(entry)
  const { form, context, position } = entry
  const isSale = initial.kind === 'sale'
  const first =
    bill && position
      ? { title: t('Bill'), content: <NoteStep {...entry} bill={bill} position={position} /> }
      : { title: isSale ? t('Customer') : t('Supplier'), content: <PartyStep {...entry} /> }
  return (
    <>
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
      <UsualRates form={form} blank={OFFERED} />
      <ShortStockSheet form={form}>
        <KeepAsDraft {...entry} />
      </ShortStockSheet>
    </>
  )
}

/** A note's form waits for the bill that it corrects, and for that bill's notes. */
function WithBill({
  billId,
  children,
}: {
  billId: string | null | undefined
  children(bill: Invoice | null): ReactElement
}): ReactElement {
  const bill = useGet<Invoice>(billId ? `/invoices/${encodeURIComponent(billId)}` : null)
  const notes = useBillNotes(bill.data?.id)
  if (billId && !notes)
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
          start={(position) =>
            bill && position
              ? noteDraft(bill, position, reason)
              : invoiceDraft({ kind, ...prefill })
          }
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
