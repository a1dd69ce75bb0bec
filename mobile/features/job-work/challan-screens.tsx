import { formatDay } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import {
  CHARGE_BASIS_NAMES,
  GRADE_NAMES,
  type ChallanSummary,
  type JobIssue,
  type JobReceipt,
} from '@textile/core/job-work'
import { exact, formatRate } from '@textile/core/money'
import { issueHtml, receiptHtml } from '@textile/core/print/challan-html'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row, type RowProps } from '@/components/data/row'
import { badgesCell, dateColumn, numberColumn, titleCell } from '@/components/data/table'
import { describeMeasure } from '@/components/document/measure-fields'
import { PrintActions } from '@/components/document/print-actions'
import { PartyPicker } from '@/components/form/master-fields'
import { DetailScreen } from '@/components/layout/detail-screen'
import { ListScreen } from '@/components/layout/list-screen'
import { Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { useCan } from '@/lib/company'
import { send } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { useAction } from '@/lib/use-action'
import { EwayPanel } from '../portal/eway-panel'
import {
  billTitle,
  ChallanFacts,
  ifAny,
  issueTitle,
  measured,
  Outcome,
  partyTitle,
  receiptTitle,
  sideOf,
  useOwnGoods,
} from './challan-parts'

function IssueDetail({ issue }: { issue: JobIssue }): ReactElement {
  const { number, ownGoods, partyId, purchaseId } = issue
  const isLive = issue.status === 'posted'
  const open = issue.lines.find((lot) => exact(lot.pendingQty).gt(0))
  return (
    <DetailScreen
      collection="job-issues"
      record={issue}
      title={number || t('Number pending')}
      subtitle={dotted(issue.process, issue.party.name)}
      editable={isLive}
      removal={isLive && 'cancel'}
      aside={
        <>
          <ChallanFacts challan={issue}>
            <Fact
              label={t('Weaver')}
              value={issue.weaver}
              onPress={purchaseId ? () => router.push(`/invoices/${purchaseId}`) : undefined}
            />
          </ChallanFacts>
          {number ? <EwayPanel path="job-issues" document={issue} /> : null}
        </>
      }
      footer={
        number ? (
          <PrintActions
            partyId={issue.partyId}
            fileName={`${number} ${issue.party.name}`}
            html={() => issueHtml(issue)}
          />
        ) : null
      }
    >
      <Section icon="layers-outline" title={t('Lots')}>
        {issue.lines.map((lot, index) => (
          <Row
            key={index}
            title={lot.itemName}
            subtitle={dotted(
              describeMeasure(lot),
              lot.millLotNo,
              t('Job rate {{rate}}', { rate: `₹${formatRate(lot.jobRate)}` }),
              lot.chargeOn !== 'output' && t(CHARGE_BASIS_NAMES[lot.chargeOn]),
            )}
            figure={measured(lot.qty, lot.unit)}
            figureNote={t('{{qty}} pending', { qty: measured(lot.pendingQty, lot.unit) })}
            onPress={lot.id ? () => router.push(`/job-lots/${lot.id}`) : undefined}
          />
        ))}
      </Section>
      {useCan('canAdd') && number && open ? (
        <Button
          look="tinted"
          icon="return-down-back-outline"
          label={receiptTitle(ownGoods)}
          onPress={() =>
            router.push(`/job-receipts/new?${sideOf(ownGoods)}&partyId=${partyId}&lotId=${open.id}`)
          }
        />
      ) : null}
    </DetailScreen>
  )
}

function WhatNext({ receipt }: { receipt: JobReceipt }): ReactElement {
  const { id, ownGoods, partyId, lines, sale } = receipt
  const [, run] = useAction()
  async function sell(buyerId: string): Promise<void> {
    const draft = await send<Invoice>({
      method: 'POST',
      path: `/job-receipts/${id}/sale`,
      body: { partyId: buyerId },
    })
    router.push(`/invoices/${draft.id}/edit`)
  }
  return (
    <Stacked>
      {!receipt.bills.length && lines.some(({ charges }) => exact(charges).gt(0)) && (
        <Button
          look="tinted"
          icon="document-text-outline"
          label={billTitle(ownGoods)}
          onPress={() => router.push(`/job-bills/new?${sideOf(ownGoods)}&partyId=${partyId}`)}
        />
      )}
      {ownGoods &&
        !sale &&
        lines.some(({ outputs }) => outputs.some(({ grade }) => grade === 'fresh')) && (
          <Button
            look="outlined"
            icon="arrow-redo-outline"
            label={t('Sent straight on to another mill')}
            onPress={() => router.push(`/job-issues/new?from=receipt&id=${id}`)}
          />
        )}
      {ownGoods && !sale && (
        <PartyPicker
          type="customer"
          label={t('Sold straight from the mill')}
          placeholder={t('Choose the buyer')}
          value=""
          onChange={(buyerId) => buyerId && run(() => sell(buyerId))}
        />
      )}
    </Stacked>
  )
}

function ReceiptDetail({ receipt }: { receipt: JobReceipt }): ReactElement {
  const { number, sale } = receipt
  const isLive = receipt.status === 'posted'
  return (
    <DetailScreen
      collection="job-receipts"
      record={receipt}
      title={number || t('Number pending')}
      subtitle={receipt.party.name}
      editable={isLive && receipt.lots.length > 0}
      removal={isLive && 'cancel'}
      aside={
        <>
          <ChallanFacts challan={receipt}>
            {receipt.bills.map((bill) => (
              <Fact
                key={bill.id}
                label={billTitle(receipt.ownGoods)}
                value={bill.number}
                onPress={() => router.push(`/job-bills/${bill.id}`)}
              />
            ))}
            {sale && (
              <Fact
                label={t('Sold straight from the mill')}
                value={sale.number ?? t('Draft')}
                onPress={() => router.push(`/invoices/${sale.id}`)}
              />
            )}
          </ChallanFacts>
          {number ? <EwayPanel path="job-receipts" document={receipt} /> : null}
        </>
      }
      footer={
        number ? (
          <PrintActions
            partyId={receipt.partyId}
            fileName={`${number} ${receipt.party.name}`}
            html={() => receiptHtml(receipt)}
          />
        ) : null
      }
    >
      {receipt.lines.map((line) => {
        const lot = receipt.lots.find(({ id }) => id === line.issueLineId)
        return (
          lot && (
            <Section key={line.id} icon="layers-outline" title={lot.itemName}>
              <Card>
                <Fact
                  label={t('Lot')}
                  value={dotted(lot.number, lot.millLotNo)}
                  onPress={() => router.push(`/job-lots/${lot.id}`)}
                />
                <Fact label={t('Cleared')} value={ifAny(line.clearedQty, lot.unit)} />
                {line.outputs.map((output, place) => (
                  <Fact
                    key={place}
                    label={dotted(t(GRADE_NAMES[output.grade]), output.itemName)}
                    value={measured(output.qty, output.unit)}
                  />
                ))}
                <Fact label={t('Unprocessed')} value={ifAny(line.unprocessedQty, lot.unit)} />
                <Fact label={t('Written off')} value={ifAny(line.writtenOffQty, lot.unit)} />
              </Card>
              {line.charges ? <Outcome lot={lot} outcome={line} /> : null}
            </Section>
          )
        )
      })}
      {useCan('canAdd') && isLive && number ? <WhatNext receipt={receipt} /> : null}
    </DetailScreen>
  )
}

export const IssueScreen = (): ReactElement => (
  <WithRecord<JobIssue> collection="job-issues" title={t('Challan')}>
    {(issue) => <IssueDetail issue={issue} />}
  </WithRecord>
)

export const ReceiptScreen = (): ReactElement => (
  <WithRecord<JobReceipt> collection="job-receipts" title={t('Challan')}>
    {(receipt) => <ReceiptDetail receipt={receipt} />}
  </WithRecord>
)

export function challanRow(challan: ChallanSummary, open: string): RowProps {
  const cancelled =
    challan.status === 'cancelled' ? [{ label: t('Cancelled'), tone: 'danger' as const }] : []
  return {
    title: challan.partyName,
    subtitle: dotted(
      challan.number ?? t('Number pending'),
      formatDay(challan.date),
      challan.itemNames,
    ),
    badges: challan.isOpen ? [{ label: open, tone: 'warning' }] : cancelled,
  }
}

function ChallanList({
  collection,
  title,
  add,
  open,
}: Record<'collection' | 'title' | 'add' | 'open', string>): ReactElement {
  const ownGoods = useOwnGoods()
  return (
    <ListScreen<ChallanSummary>
      collection={collection}
      title={title}
      query={{ ownGoods: String(ownGoods) }}
      empty={t('No challans yet.')}
      searchHint={t('Search party or number')}
      add={useCan('canAdd') && { label: add, href: `/${collection}/new?${sideOf(ownGoods)}` }}
      row={(challan) => challanRow(challan, open)}
      columns={[
        dateColumn(),
        numberColumn(),
        { title: partyTitle(ownGoods), share: 4, cell: titleCell },
        { title: t('Quality'), share: 4, cell: ({ itemNames }) => itemNames },
        { title: t('Status'), share: 2, cell: badgesCell },
      ]}
    />
  )
}

export function IssueListScreen(): ReactElement {
  const ownGoods = useOwnGoods()
  return (
    <ChallanList
      collection="job-issues"
      title={ownGoods ? t('Job work challans') : t("Customers' goods received")}
      add={issueTitle(ownGoods)}
      open={t('Pending')}
    />
  )
}

export function ReceiptListScreen(): ReactElement {
  const ownGoods = useOwnGoods()
  return (
    <ChallanList
      collection="job-receipts"
      title={ownGoods ? t('Job work receipts') : t('Dispatch challans')}
      add={receiptTitle(ownGoods)}
      open={t('Not billed')}
    />
  )
}
