import type { Page } from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import type { ChallanSummary, JobParty } from '@textile/core/job-work'
import type { Party } from '@textile/core/party'
import { label } from '@textile/core/phrase'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useCan, useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Area } from '../area'
import { BillPanel } from './bill-screens'
import { challanRow } from './challan-screens'
import { JobPartyRow } from './job-work-screen'

/** A path of the company, or null when it does not apply or the user is a broker. */
function useJobPath(rest: string, applies: boolean): string | null {
  const [path, { membership }] = [useCompanyPath()(rest), useCompany()]
  return applies && !membership.brokerPartyId ? path : null
}

const isPostedBill = ({ type, status, number }: Invoice): boolean =>
  type === 'invoice' && status === 'posted' && Boolean(number)

function JobBillOf({ invoice }: { invoice: Invoice }): ReactElement | null {
  const path = useJobPath(
    'job-bills',
    isPostedBill(invoice) && invoice.lines.every((line) => line.isService),
  )
  const bill = useGet<Page<{ id: string }>>(path, { invoiceId: invoice.id }).data?.rows[0]
  return bill ? <BillPanel id={bill.id} /> : null
}

function DeliveredToMill({ invoice }: { invoice: Invoice }): ReactElement | null {
  const path = useJobPath(
    'job-issues',
    isPostedBill(invoice) &&
      invoice.kind === 'purchase' &&
      invoice.lines.some((line) => !line.isService),
  )
  const challans = useGet<Page<ChallanSummary>>(path, { purchaseId: invoice.id }).data?.rows ?? []
  const canAdd = useCan('canAdd')
  if (!path || !(canAdd || challans.length)) return null
  return (
    <Section icon="color-fill-outline" title={t('Job work')}>
      {challans.map((challan) => (
        <Row
          key={challan.id}
          {...challanRow(challan, t('Pending'))}
          onPress={() => router.push(`/job-issues/${challan.id}`)}
        />
      ))}
      {canAdd && (
        <Button
          look="outlined"
          icon="arrow-redo-outline"
          label={t('Delivered straight to a mill')}
          onPress={() => router.push(`/job-issues/new?from=purchase&id=${invoice.id}`)}
        />
      )}
    </Section>
  )
}

function OpenJobWork({ party }: { party: Party }): ReactElement | null {
  const ownGoods = party.type !== 'customer'
  const open = useGet<JobParty[]>(useJobPath('job-parties', party.type !== 'broker'), {
    ownGoods: String(ownGoods),
  }).data?.find(({ partyId }) => partyId === party.id)
  const canViewReports = useCan('canViewReports')
  if (!open) return null
  return (
    <Section icon="color-fill-outline" title={t('Job work')}>
      <JobPartyRow party={open} ownGoods={ownGoods} />
      {canViewReports && (
        <Button
          look="outlined"
          label={t('Mill statement')}
          onPress={() =>
            router.push(
              `/reports/mill-statement?partyId=${party.id}&goods=${ownGoods ? 'own' : 'customers'}`,
            )
          }
        />
      )}
    </Section>
  )
}

export const jobWorkArea: Area = {
  collections: { jobIssue: 'job-issues', jobReceipt: 'job-receipts', jobBill: 'job-bills' },
  invoicePanels: [JobBillOf, DeliveredToMill],
  partyPanels: [OpenJobWork],
  links: [
    {
      on: ['create'],
      title: label('Send for job work'),
      icon: 'arrow-redo-outline',
      href: '/job-issues/new',
      right: 'canAdd',
    },
    {
      on: ['browse', 'stock', 'more'],
      title: label('Job work'),
      icon: 'color-fill-outline',
      href: '/job-work',
    },
  ],
}
