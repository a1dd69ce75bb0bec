import { addDays } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import {
  CHARGE_BASIS_NAMES,
  jobIssueInput,
  type JobIssue,
  type JobIssueInput,
  type JobReceipt,
  type JobTerms,
  type LotStory,
} from '@textile/core/job-work'
import { exact, toQty } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { Waiting } from '@/components/data/states'
import { AddLine } from '@/components/document/add-line'
import { LineCard } from '@/components/document/line-card'
import { MeasureFields } from '@/components/document/measure-fields'
import {
  ChoiceField,
  CodeField,
  DateField,
  NumberField,
  optionsOf,
  TextField,
} from '@/components/form/fields'
import { ItemField, PartyField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Screen } from '@/components/layout/screen'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { SteppedScreen } from '@/components/layout/stepped-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Chips } from '@/components/ui/chips'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet, useItems, useParties } from '@/lib/data'
import { setField, usePrefill, useRecordForm, type RecordForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { BLANK_TRANSPORT } from '../invoices/invoice-draft'
import { TransportFields } from '../invoices/transport-fields'
import { issueTitle, measured, partyTitle, useOwnGoods } from './challan-parts'
import { BLANK_TERMS, issueDraft, lotDraft, typedDraft, type IssueDraft } from './job-drafts'
import { carriedLots, type Origin } from './job-origins'

type Form = RecordForm<IssueDraft, JobIssueInput>

const PROCESSES = [
  label('Dyeing'),
  label('Printing'),
  label('Embroidery'),
  label('Weaving'),
  label('Stitching'),
]

function LotCard({
  form,
  index,
  onRemove,
}: {
  form: Form
  index: number
  onRemove?(): void
}): ReactElement {
  const at = `lines.${index}` as const
  const lot = useWatch({ control: form.control, name: at })
  const [partyId, process, ownGoods, isOpening] = useWatch({
    control: form.control,
    name: ['partyId', 'process', 'ownGoods', 'isOpening'],
  })
  const item = useItems().data?.find(({ id }) => id === lot.itemId)
  const path = useCompanyPath()('job-terms')
  const isNew = !lot.id && !lot.reprocessOfLotId
  const { data: terms } = useGet<JobTerms | null>(
    isNew && partyId && process.trim() && item ? path : null,
    { partyId, process, itemId: lot.itemId },
  )

  // Remembered terms replace blank or remembered ones, never what was typed.
  const offered = useRef(BLANK_TERMS)
  const { getValues, setValue } = form
  useEffect(() => {
    if (terms === undefined) return
    const next = typedDraft(BLANK_TERMS, terms)
    for (const key of Object.keys(next) as (keyof typeof next)[])
      if (getValues(`${at}.${key}`) === offered.current[key]) setValue(`${at}.${key}`, next[key])
    offered.current = next
  }, [terms, at, getValues, setValue])

  const isCarried = Boolean(lot.fromLotId || lot.fromReceiptLineId)
  const inStock =
    ownGoods &&
    !isOpening &&
    !isCarried &&
    item &&
    t('In stock: {{qty}}', { qty: measured(item.stockQty, item.unit) })
  const rate = (
    <NumberField
      grow
      form={form}
      name={`${at}.rate`}
      label={isOpening ? t('Cost per unit') : t('Value per unit')}
      placeholder={ownGoods && !isOpening ? t('At cost') : undefined}
    />
  )
  const hasError = useHasError(form, [
    `${at}.rate`,
    `${at}.millLotNo`,
    `${at}.consumptionPer100`,
    `${at}.wastePct`,
  ])
  return (
    <LineCard title={t('Lot {{number}}', { number: index + 1 })} onRemove={onRemove}>
      <Columns>
        <ItemField
          only="goods"
          form={form}
          name={`${at}.itemId`}
          label={t('Quality')}
          disabled={isCarried}
          hint={inStock || undefined}
        />
        <FieldRow>
          <NumberField
            grow
            form={form}
            name={`${at}.qty`}
            label={t('Quantity')}
            suffix={item?.unit}
          />
          {isOpening && rate}
          {!ownGoods && !isOpening && (
            <NumberField
              grow
              form={form}
              name={`${at}.declaredQty`}
              label={t('Declared')}
              suffix={item?.unit}
            />
          )}
        </FieldRow>
      </Columns>
      <MeasureFields form={form} line={at} unit={item?.unit ?? ''} />
      <Columns>
        <FieldRow>
          <NumberField grow form={form} name={`${at}.jobRate`} label={t('Job rate')} />
          <NumberField
            grow
            form={form}
            name={`${at}.allowedShrinkagePct`}
            label={t('Allowed shrinkage')}
            suffix="%"
          />
        </FieldRow>
        <ChoiceField
          form={form}
          name={`${at}.chargeOn`}
          label={t('Charged on')}
          options={optionsOf(CHARGE_BASIS_NAMES)}
        />
      </Columns>
      <Fold
        title={t('Lot number, value and consumption')}
        summary={lot.millLotNo}
        open={item?.unit === 'kg' || hasError}
      >
        <FieldRow>
          <CodeField grow form={form} name={`${at}.millLotNo`} label={t("Mill's lot number")} />
          {!isOpening && rate}
        </FieldRow>
        <FieldRow>
          <NumberField
            grow
            form={form}
            name={`${at}.consumptionPer100`}
            label={t('Used per 100 m')}
            suffix={item?.unit}
          />
          <NumberField grow form={form} name={`${at}.wastePct`} label={t('Waste')} suffix="%" />
        </FieldRow>
      </Fold>
    </LineCard>
  )
}

function LotsStep({ form }: { form: Form }): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  return (
    <Stacked>
      {fields.map(({ key }, index) => (
        <LotCard
          key={key}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <AddLine
        label={t('Add lot')}
        next={t('Lot {{number}}', { number: fields.length + 1 })}
        onPress={() => append(lotDraft(), { shouldFocus: false })}
      />
    </Stacked>
  )
}

function PartyStep({ form }: { form: Form }): ReactElement {
  const [ownGoods, isOpening, process, purchaseId] = useWatch({
    control: form.control,
    name: ['ownGoods', 'isOpening', 'process', 'purchaseId'],
  })
  return (
    <Stacked>
      {isOpening && (
        <Notice
          message={t(
            'Enter what was still pending on the first day of the books, under its original challan. Leave it out of the item’s opening stock.',
          )}
        />
      )}
      <Columns>
        <PartyField
          form={form}
          name="partyId"
          label={partyTitle(ownGoods)}
          type={ownGoods ? 'processHouse' : 'customer'}
        />
        <>
          <TextField form={form} name="process" label={t('Process')} autoCapitalize="words" />
          <Chips
            options={PROCESSES.map((value) => ({ value, label: t(value) }))}
            value={process}
            onChange={(value) => setField(form, 'process', value)}
          />
        </>
      </Columns>
      <FieldRow>
        <DateField grow form={form} name="date" label={t('Date')} />
        {(isOpening || !ownGoods) && (
          <CodeField
            grow
            form={form}
            name="challanNo"
            label={isOpening ? t('Original challan no.') : t('Their challan no.')}
          />
        )}
      </FieldRow>
      {(!ownGoods || purchaseId !== '') && (
        <TextField form={form} name="weaver" label={t('Weaver')} autoCapitalize="words" />
      )}
      <Fold
        title={t('Transport')}
        open={useHasError(form, Object.keys(BLANK_TRANSPORT) as (keyof IssueDraft)[])}
      >
        <TransportFields form={form} />
      </Fold>
      <TextField multiline form={form} name="remarks" label={t('Remarks')} />
    </Stacked>
  )
}

function IssueForm({ before, values }: { before: JobIssue | null; values: object }): ReactElement {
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
    schema: jobIssueInput,
    initial,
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
    <IssueForm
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
    {(issue) => <IssueForm before={issue} values={issue} />}
  </WithRecord>
)
