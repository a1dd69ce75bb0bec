import { invoiceInput, type Invoice } from '@textile/core/invoice'
import type { ReactElement } from 'react'
import { FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Notice } from '@/components/ui/notice'
import { draftOf } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { BLANK_TRANSPORT } from './invoice-draft'
import { TransportFields } from './transport-fields'

function TransportForm({ invoice }: { invoice: Invoice }): ReactElement {
  const form = useRecordForm({
    collection: 'invoices',
    record: invoice,
    schema: invoiceInput,
    initial: draftOf(BLANK_TRANSPORT, invoice),
    toInput: (draft) => ({ ...invoice, ...draft }),
    title: () => dotted(t('Transport'), invoice.number),
    preview: (input) => ({ ...input, lines: invoice.lines }),
  })
  return (
    <FormScreen
      form={form}
      onSave={form.save}
      title={t('Transport')}
      subtitle={dotted(invoice.number, invoice.party.name)}
    >
      {invoice.ewbNo && (
        <Notice
          message={t(
            "This changes the bill only. Change the e-way bill's vehicle from the bill's screen.",
          )}
        />
      )}
      <Stacked>
        <TransportFields form={form} />
      </Stacked>
    </FormScreen>
  )
}

/** The LR often comes after the bill, so these details stay open even when an IRN locks the rest. */
export const TransportScreen = (): ReactElement => (
  <WithRecord<Invoice> collection="invoices" title={t('Transport')}>
    {(invoice) => <TransportForm invoice={invoice} />}
  </WithRecord>
)
