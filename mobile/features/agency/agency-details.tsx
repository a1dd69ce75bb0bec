import {
  AGENCY_PART_NAMES,
  AGENCY_PARTS,
  type AgencyBill,
  type AgencyInvoice,
  type AgencyPayment,
} from '@textile/core/agency'
import { formatDay } from '@textile/core/dates'
import { exact, formatRupees, plain } from '@textile/core/money'
import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { useCan } from '@/lib/company'
import { useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'

function Pair({ entry }: { entry: AgencyBill | AgencyPayment }): ReactElement {
  return (
    <>
      <Fact
        label={t('Supplier')}
        value={entry.supplierName}
        onPress={() => router.push(`/parties/${entry.supplierId}`)}
      />
      <Fact
        label={t('Buyer')}
        value={entry.buyerName}
        onPress={() => router.push(`/parties/${entry.buyerId}`)}
      />
    </>
  )
}

function Bill({ bill }: { bill: AgencyBill }): ReactElement {
  const { supplierId, buyerId } = bill
  const [canAdd, canView] = [useCan('canAdd'), useCan('canViewReports')]
  return (
    <DetailScreen
      collection="agency-bills"
      record={bill}
      editable
      removal="delete"
      title={bill.number}
      subtitle={dotted(t('Agency bill'), formatDay(bill.date))}
    >
      <Card>
        <Pair entry={bill} />
        <Fact label={t('Transporter')} value={bill.transporter} />
        <Fact
          label={t('LR number')}
          value={dotted(bill.lrNo, bill.lrDate && formatDay(bill.lrDate))}
        />
        <Fact label={t('Commission %')} value={plain(bill.commissionPct)} />
        <Fact label={t('Taxable value')} value={formatRupees(bill.taxable)} />
        <Fact label={t('Total')} value={formatRupees(bill.total)} />
        <Fact strong label={t('Outstanding')} value={formatRupees(bill.balanceDue)} />
      </Card>
      {canAdd && exact(bill.balanceDue).gt(0) && (
        <Button
          icon="cash-outline"
          label={t('Add payment')}
          onPress={() => router.push(prefilled('/agency-payments/new', { supplierId, buyerId }))}
        />
      )}
      {canView && (
        <Button
          look="outlined"
          label={t('Supplier–buyer ledger')}
          onPress={() =>
            router.push(`/reports/agency-ledger?supplierId=${supplierId}&buyerId=${buyerId}`)
          }
        />
      )}
    </DetailScreen>
  )
}

function Allocation({
  allocation,
}: {
  allocation: AgencyPayment['allocations'][number]
}): ReactElement {
  const path = `/agency-bills/${allocation.billId}`
  return (
    <Card>
      <Fact
        strong
        label={t('Bill')}
        value={useGet<AgencyBill>(path).data?.number}
        onPress={() => router.push(path)}
      />
      {AGENCY_PARTS.map((part) => (
        <Fact
          key={part}
          label={t(AGENCY_PART_NAMES[part])}
          value={exact(allocation[part]).gt(0) && formatRupees(allocation[part])}
        />
      ))}
    </Card>
  )
}

function Payment({ payment }: { payment: AgencyPayment }): ReactElement {
  return (
    <DetailScreen
      collection="agency-payments"
      record={payment}
      editable
      removal="delete"
      title={t('Agency payment')}
      subtitle={dotted(formatDay(payment.date), payment.reference)}
    >
      <Card>
        <Pair entry={payment} />
        <Fact
          label={t('On account')}
          value={exact(payment.onAccount).gt(0) && formatRupees(payment.onAccount)}
        />
        <Fact strong label={t('Paid')} value={formatRupees(payment.paid)} />
      </Card>
      {payment.allocations.map((allocation, index) => (
        <Allocation key={index} allocation={allocation} />
      ))}
    </DetailScreen>
  )
}

export const AgencyBillScreen = (): ReactElement => (
  <WithRecord<AgencyBill> collection="agency-bills" title={t('Agency bill')}>
    {(bill) => <Bill bill={bill} />}
  </WithRecord>
)

export const AgencyPaymentScreen = (): ReactElement => (
  <WithRecord<AgencyPayment> collection="agency-payments" title={t('Agency payment')}>
    {(payment) => <Payment payment={payment} />}
  </WithRecord>
)

/** A commission invoice is an ordinary sale invoice, and is shown as one. */
export const AgencyInvoiceScreen = (): ReactElement => (
  <WithRecord<AgencyInvoice> collection="agency-invoices" title={t('Commission invoice')}>
    {({ invoiceId }) => <Redirect href={`/invoices/${invoiceId}`} />}
  </WithRecord>
)
