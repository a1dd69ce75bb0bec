import { formatDay } from '@textile/core/dates'
import { isSelfInvoiced, invoiceTitle, isHeldByPortal, type Invoice } from '@textile/core/invoice'
import { formatRupees } from '@textile/core/money'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { useCan, useCanEnter } from '@/lib/company'
import { useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { useShortcut } from '@/lib/keys'
import { AREAS } from '../areas'
import { PapersDue } from '../portal/papers-due'
import { BillBody, BillHeading } from './bill-view'
import { InvoicePrint } from './invoice-print'
import { invoiceBadges } from './invoice-row'
import { NotesPanel } from './notes-panel'

function PostedSheet({ invoice }: { invoice: Invoice }): ReactElement {
  const { posted } = useLocalSearchParams<{ posted?: string }>()
  const close = (): void => router.setParams({ posted: undefined })
  const another = (): void => {
    close()
    router.replace(`/invoices/new?kind=${invoice.kind}`)
  }
  const isOurs = invoice.kind === 'sale' || isSelfInvoiced(invoice)
  const offersAnother = invoice.type === 'invoice'
  useShortcut('another', posted === '1' && offersAnother ? another : null)
  return (
    <Sheet
      open={posted === '1'}
      title={t('{{number}} is saved', { number: invoice.number ?? '' })}
      onClose={close}
    >
      <Notice tone="success" message={dotted(invoice.party.name, formatRupees(invoice.total))} />
      {isOurs && invoice.number && <PapersDue invoice={invoice} />}
      <InvoicePrint invoice={invoice} />
      <Button
        look="outlined"
        label={isOurs ? t('View, e-invoice and e-way bill') : t('View')}
        onPress={close}
      />
      {offersAnother && (
        <Button look="outlined" label={t('Make another')} keys="Alt+N" onPress={another} />
      )}
    </Sheet>
  )
}

function Details({ invoice }: { invoice: Invoice }): ReactElement {
  const broker = useParties().data?.find(({ id }) => id === invoice.brokerId)
  const canChange = useCan('canEdit') && invoice.status === 'posted'
  const { shipTo, against } = invoice
  const change = canChange && (
    <Button
      look="link"
      label={t('Transport and LR')}
      onPress={() => router.push(`/invoices/${invoice.id}/transport`)}
    />
  )
  return (
    <Section icon="information-circle-outline" title={t('Details')} action={change}>
      <Card>
        <Fact
          label={t('Party')}
          value={invoice.party.name}
          onPress={() => router.push(`/parties/${invoice.partyId}`)}
        />
        <Fact label={t('GSTIN')} value={invoice.party.gstin} />
        <Fact
          label={t('Against bill')}
          value={against && dotted(against.number, formatDay(against.date))}
          onPress={() => router.push(`/invoices/${invoice.againstId}`)}
        />
        <Fact
          label={t('Order')}
          value={invoice.orderId && t('Open the order')}
          onPress={() => router.push(`/orders/${invoice.orderId}`)}
        />
        <Fact
          label={t("Supplier's bill")}
          value={dotted(
            invoice.supplierNo,
            invoice.supplierDate && formatDay(invoice.supplierDate),
          )}
        />
        <Fact label={t('Broker')} value={broker?.name} />
        <Fact label={t('Haste')} value={invoice.haste} />
        <Fact
          label={t('Ship to')}
          value={shipTo && [shipTo.name, shipTo.address, shipTo.city, shipTo.pin].join(', ')}
        />
        <Fact
          label={t('Vehicle')}
          value={dotted(
            invoice.vehicleNo,
            invoice.distanceKm && t('{{km}} km', { km: invoice.distanceKm }),
          )}
        />
        <Fact label={t('Transporter')} value={dotted(invoice.transporter, invoice.station)} />
        <Fact
          label={t('LR')}
          value={dotted(invoice.lrNo, invoice.lrDate && formatDay(invoice.lrDate))}
        />
        <Fact label={t('Bales')} value={invoice.bales} />
        <Fact label={t('Remarks')} value={invoice.remarks} />
      </Card>
    </Section>
  )
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const { status } = invoice
  const canAdd = useCanEnter('canAdd')
  const isFree = status !== 'cancelled' && !isHeldByPortal(invoice, new Date())
  const isNumbered = status === 'posted' && invoice.number !== null
  const footer =
    status === 'draft' && canAdd ? (
      <Button
        label={t('Finish this draft')}
        onPress={() => router.push(`/invoices/${invoice.id}/edit`)}
      />
    ) : (
      <InvoicePrint invoice={invoice} />
    )
  return (
    <DetailScreen
      collection="invoices"
      record={invoice}
      title={invoice.number ?? t(invoiceTitle(invoice))}
      editable={isFree}
      removal={isFree && !invoice.outcomeUnknown && (status === 'draft' ? 'delete' : 'cancel')}
      footer={footer}
      aside={
        <>
          {invoice.number &&
            AREAS.flatMap((area) => area.invoicePanels ?? []).map((Panel, index) => (
              <Panel key={index} invoice={invoice} />
            ))}
          <Details invoice={invoice} />
          {isNumbered && invoice.type === 'invoice' && <NotesPanel bill={invoice} />}
        </>
      }
    >
      <BillHeading bill={invoice} badges={invoiceBadges(invoice)} />
      {invoice.cancelReason && (
        <Notice
          tone="warning"
          message={t('Cancelled: {{reason}}', { reason: invoice.cancelReason })}
        />
      )}
      <BillBody brief bill={invoice} />
      <PostedSheet invoice={invoice} />
    </DetailScreen>
  )
}

export const InvoiceScreen = (): ReactElement => (
  <WithRecord<Invoice> collection="invoices" title={t('Bill')}>
    {(invoice) => <InvoiceDetail invoice={invoice} />}
  </WithRecord>
)
