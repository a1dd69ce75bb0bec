import {
  jobReceiptInput,
  type JobReceipt,
  type JobReceiptInput,
  type LotView,
} from '@textile/core/job-work'
import { assertReceiptCounts } from '@textile/core/job-counts'
import { withRules } from '@textile/core/refusal'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { EmptyBox, Waiting } from '@/components/data/states'
import { CodeField, DateField, RemarksField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Section, Stacked } from '@/components/layout/section'
import { SteppedScreen } from '@/components/layout/stepped-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { Toggle } from '@/components/ui/toggle'
import { useCompany } from '@/lib/company'
import { useItems, useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { BLANK_TRANSPORT } from '../invoices/invoice-draft'
import { TransportFields } from '../invoices/transport-fields'
import { lotBadges, measured, partyTitle, receiptTitle, useOwnGoods } from './challan-parts'
import { usePendingLots } from './job-data'
import { lineFor, queuedGoods, receiptDraft, receiptInputOf, type ReceiptDraft } from './job-drafts'
import { ReceiptLineCard } from './receipt-line-card'

function ReceiptForm({
  before,
  ownGoods,
}: {
  before: JobReceipt | null
  ownGoods: boolean
}): ReactElement {
  const asked = useLocalSearchParams<{ partyId?: string; lotId?: string }>()
  const [initial] = useState(() => receiptDraft(before ?? { partyId: asked.partyId }))
  const [{ data: parties = [] }, company] = [useParties(), useCompany()]
  const { data: items = [] } = useItems()
  const partyOf = (partyId: string): { name: string } =>
    parties.find(({ id }) => id === partyId) ?? { name: '' }
  const form = useRecordForm<ReceiptDraft, JobReceiptInput, JobReceipt>({
    collection: 'job-receipts',
    record: before,
    schema: withRules(jobReceiptInput, (input): void =>
      assertReceiptCounts(input, (itemId) => items.find(({ id }) => id === itemId), lots, before),
    ),
    initial,
    toInput: receiptInputOf,
    title: ({ partyId }) => dotted(receiptTitle(ownGoods), partyOf(partyId).name),
    preview: ({ partyId, lines }): object => ({
      company,
      ownGoods,
      party: partyOf(partyId),
      bills: before?.bills ?? [],
      sale: before?.sale ?? null,
      ...queuedGoods(lines, lots, items, before?.lines ?? []),
    }),
  })
  const partyId = useWatch({ control: form.control, name: 'partyId' })
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  const pending = usePendingLots(ownGoods, partyId || undefined)
  const kept = before?.lots ?? []
  const lots = [
    ...kept,
    ...(pending.data ?? []).filter((lot) => !kept.some(({ id }) => id === lot.id)),
  ].filter((lot) => lot.partyId === partyId)

  const wanted = lots.find(({ id }) => id === asked.lotId)
  const started = useRef(Boolean(form.keeper.restored))
  useEffect(() => {
    if (!wanted || started.current) return
    started.current = true
    append(lineFor(wanted), { shouldFocus: false })
  }, [wanted, append])

  const toggle = (lot: LotView, place: number): void =>
    place < 0 ? append(lineFor(lot), { shouldFocus: false }) : remove(place)
  const heading = (
    <Stacked>
      <Columns>
        <PartyField
          form={form}
          name="partyId"
          label={partyTitle(ownGoods)}
          type={ownGoods ? 'processHouse' : 'customer'}
          newRecord={false}
          onChanged={() => replace([])}
        />
        <FieldRow>
          <DateField grow form={form} name="date" label={t('Date')} />
          {ownGoods && (
            <CodeField grow form={form} name="challanNo" label={t('Their challan no.')} />
          )}
        </FieldRow>
      </Columns>
      {partyId !== '' && (
        <Section icon="layers-outline" title={t('Pending lots')}>
          {lots.map((lot) => {
            const place = fields.findIndex(({ issueLineId }) => issueLineId === lot.id)
            return (
              <Toggle
                tick
                key={lot.id}
                label={dotted(lot.number, lot.millLotNo)}
                hint={dotted(
                  lot.itemName,
                  lot.design,
                  lot.shade,
                  ...lotBadges(lot).map((badge) => badge.label),
                )}
                figure={measured(lot.pendingQty, lot.unit)}
                value={place >= 0}
                onChange={() => toggle(lot, place)}
              />
            )
          })}
          {!lots.length &&
            (pending.data && !pending.isPlaceholderData ? (
              <EmptyBox message={t('Nothing is pending with this party.')} />
            ) : (
              <Waiting query={pending} />
            ))}
          {pending.hasNextPage && (
            <Button look="link" label={t('Show more')} onPress={() => pending.fetchNextPage()} />
          )}
        </Section>
      )}
      <Fold
        title={t('Transport')}
        open={useHasError(form, [
          'challanDate',
          ...Object.keys(BLANK_TRANSPORT),
        ] as (keyof ReceiptDraft)[])}
      >
        {ownGoods && (
          <DateField clearable form={form} name="challanDate" label={t('Date of their challan')} />
        )}
        <TransportFields form={form} />
      </Fold>
      <RemarksField form={form} name="remarks" />
    </Stacked>
  )
  const goods = (
    <Stacked>
      {fields.map(({ key, issueLineId }, index) => {
        const lot = lots.find(({ id }) => id === issueLineId)
        return (
          lot && (
            <ReceiptLineCard
              key={key}
              form={form}
              index={index}
              lot={lot}
              saved={before?.lines}
              onRemove={() => remove(index)}
            />
          )
        )
      })}
      {!fields.length && <EmptyBox message={t('Tick at least one pending lot first.')} />}
    </Stacked>
  )
  return (
    <SteppedScreen
      form={form}
      title={receiptTitle(ownGoods)}
      subtitle={dotted(before ? before.number : t('New'), partyOf(partyId).name)}
      steps={[
        { title: partyTitle(ownGoods), content: heading },
        { title: t('Goods'), fields: ['lines'], content: goods },
      ]}
      saveLabel={t('Save')}
      onSave={() => form.save()}
    />
  )
}

export const NewReceiptScreen = (): ReactElement => (
  <ReceiptForm before={null} ownGoods={useOwnGoods()} />
)

export const EditReceiptScreen = (): ReactElement => (
  <WithRecord<JobReceipt> collection="job-receipts" title={t('Challan')}>
    {(receipt) => <ReceiptForm before={receipt} ownGoods={receipt.ownGoods} />}
  </WithRecord>
)
