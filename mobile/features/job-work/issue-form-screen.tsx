import { addDays } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import {
  jobIssueInput,
  type JobIssue,
  type JobIssueInput,
  type JobReceipt,
  type LotStory,
} from '@textile/core/job-work'
import { assertCounts } from '@textile/core/measure'
import { exact, toQty } from '@textile/core/money'
import { withRules } from '@textile/core/refusal'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Waiting } from '@/components/data/states'
import { ShortStockSheet } from '@/components/document/short-stock-sheet'
import { Screen } from '@/components/layout/screen'
import { SteppedScreen } from '@/components/layout/stepped-screen'
import { WithRecord } from '@/components/layout/with-record'
import { useCompany } from '@/lib/company'
import { useGet, useItems, useParties } from '@/lib/data'
import { usePrefill, withoutBlankEnd } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { issueTitle, partyTitle, useOwnGoods } from './challan-parts'
import { LotsStep } from './issue-lots-step'
import { PartyStep } from './issue-party-step'
import { issueDraft, lotDraft, type IssueDraft } from './job-drafts'
import { carriedLots, type Origin } from './job-origins'
import { UsualTerms } from './usual-terms'

function IssueEntry({ before, values }: { before: JobIssue | null; values: object }): ReactElement {
  const [initial] = useState(() => issueDraft(values))
  const [{ data: parties = [] }, { data: items = [] }, company] = [
    useParties(),
    useItems(),
    useCompany(),
  ]
  const partyOf = (partyId: string): { name: string } =>
    parties.find(({ id }) => id === partyId) ?? { name: '' }
  const title = initial.isOpening ? t('Opening lots') : issueTitle(initial.ownGoods)
  const form = useRecordForm<IssueDraft, JobIssueInput, JobIssue>({
    collection: 'job-issues',
    record: before,
    // A lot that is moved on is left to the server, which knows how it was sent.
    schema: withRules(jobIssueInput, ({ lines }) =>
      assertCounts(
        lines,
        ({ itemId, fromLotId }) => (fromLotId ? undefined : items.find(({ id }) => id === itemId)),
        before?.lines,
      ),
    ),
    initial,
    toInput: (draft) => withoutBlankEnd(draft, lotDraft()),
    title: ({ partyId }) => dotted(title, partyOf(partyId).name),
    preview({ partyId, lines }) {
      const lots = lines.map((lot) => {
        const item = items.find(({ id }) => id === lot.itemId)
        const saved = before?.lines.find(({ id }) => id === lot.id)
        const returned = saved ? exact(saved.qty).minus(saved.pendingQty) : 0
        const pendingQty = toQty(exact(lot.qty).minus(returned))
        return { ...lot, itemName: item?.name, unit: item?.unit, pendingQty }
      })
      return {
        company,
        party: partyOf(partyId),
        lines: lots,
        itemNames: dotted(...lots.map((lot) => lot.itemName)),
        isOpen: true,
      }
    },
  })
  const partyId = useWatch({ control: form.control, name: 'partyId' })
  return (
    <>
      <SteppedScreen
        form={form}
        title={title}
        subtitle={dotted(before ? before.number : t('New'), partyOf(partyId).name)}
        steps={[
          { title: partyTitle(initial.ownGoods), content: <PartyStep form={form} /> },
          { title: t('Lots'), fields: ['lines'], content: <LotsStep form={form} /> },
        ]}
        saveLabel={t('Save')}
        onSave={() => form.save()}
      />
      <UsualTerms form={form} />
      <ShortStockSheet form={form} />
    </>
  )
}

/** `from` and `id` in the address name the purchase, receipt or lot that the goods come from. */
export function NewIssueScreen(): ReactElement {
  const { from, id, opening } = useLocalSearchParams<{
    from?: Origin
    id?: string
    opening?: string
  }>()
  const collection = {
    purchase: 'invoices',
    receipt: 'job-receipts',
    transfer: 'job-lots',
    reprocess: 'job-lots',
  }[from ?? 'purchase']
  const source = useGet<Invoice | JobReceipt | LotStory>(from ? `/${collection}/${id}` : null)
  const [{ fyStart }, ownGoods, prefill] = [useCompany(), useOwnGoods(), usePrefill()]
  if (from && !source.data)
    return (
      <Screen title={issueTitle(ownGoods)}>
        <Waiting query={source} />
      </Screen>
    )
  const carried = from && source.data && carriedLots(from, source.data)
  return (
    <IssueEntry
      before={null}
      values={{
        ownGoods,
        ...(opening && { isOpening: true, date: addDays(fyStart, -1) }),
        ...carried,
        ...prefill,
      }}
    />
  )
}

export const EditIssueScreen = (): ReactElement => (
  <WithRecord<JobIssue> collection="job-issues" title={t('Challan')}>
    {(issue) => <IssueEntry before={issue} values={issue} />}
  </WithRecord>
)
