import { addDays, isDay } from '@textile/core/dates'
import { assertCounts } from '@textile/core/measure'
import { formatRupees, sum } from '@textile/core/money'
import { ORDER_TITLES, orderInput, type Order, type OrderInput } from '@textile/core/order'
import { withRules } from '@textile/core/refusal'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { FigureStrip } from '@/components/data/facts'
import { Waiting } from '@/components/data/states'
import { DateField, RemarksField, TextField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { Columns, FieldRow, Stacked } from '@/components/layout/section'
import { SteppedScreen } from '@/components/layout/stepped-screen'
import { WithRecord } from '@/components/layout/with-record'
import { AddLine } from '@/components/document/add-line'
import { LineCards } from '@/components/document/line-card'
import { UsualRates } from '@/components/document/usual-rate'
import { Chips } from '@/components/ui/chips'
import { useItems, useParties } from '@/lib/data'
import { setField, usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm, type RecordForm } from '@/lib/record-form'
import { typedValue } from '../invoices/invoice-draft'
import {
  lineDraft,
  orderDraft,
  previewOf,
  USUAL_DAYS_TO_DELIVER,
  type OrderDraft,
  type ShownOrder,
  toOrderInput,
} from './order-draft'
import { OrderLineCard } from './order-line-card'
import { OrderBody } from './order-view'

interface StepProps {
  form: RecordForm<OrderDraft, OrderInput>
}

function PartyStep({ form }: StepProps): ReactElement {
  const [kind, date, dueDate] = useWatch({
    control: form.control,
    name: ['kind', 'date', 'dueDate'],
  })
  const isSale = kind === 'sale'
  const spans = (isDay(date) ? [7, USUAL_DAYS_TO_DELIVER, 30, 45] : []).map((days) => ({
    value: addDays(date, days),
    label: t('{{days}} days', { days }),
  }))
  return (
    <Stacked>
      <Columns>
        <PartyField
          form={form}
          name="partyId"
          label={isSale ? t('Customer') : t('Supplier')}
          type={isSale ? 'customer' : 'supplier'}
        />
        <PartyField
          only
          form={form}
          name="brokerId"
          label={t('Broker')}
          type="broker"
          none={t('No broker')}
        />
      </Columns>
      <Columns>
        <>
          <FieldRow>
            <DateField grow form={form} name="date" label={t('Date')} />
            <DateField grow form={form} name="dueDate" label={t('Due date')} />
          </FieldRow>
          <Chips
            options={spans}
            value={dueDate}
            onChange={(day) => setField(form, 'dueDate', day)}
          />
        </>
        <TextField form={form} name="reference" label={t("Party's order no.")} />
      </Columns>
      <RemarksField form={form} name="remarks" />
    </Stacked>
  )
}

function LinesStep({ form }: StepProps): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    keyName: 'key',
  })
  return (
    <Stacked>
      <LineCards>
        {fields.map(({ key }, index) => (
          <OrderLineCard
            key={key}
            form={form}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </LineCards>
      <AddLine
        next={t('Line {{number}}', { number: fields.length + 1 })}
        onPress={() => append(lineDraft(), { shouldFocus: false })}
      />
    </Stacked>
  )
}

function LiveValue({ form }: StepProps): ReactElement {
  const lines = useWatch({ control: form.control, name: 'lines' })
  return (
    <FigureStrip
      figures={[
        { label: t('Lines'), value: String(lines.length) },
        { label: t('Value before GST'), value: formatRupees(sum(lines.map(typedValue))) },
      ]}
    />
  )
}

function ReviewStep({
  form,
  preview,
}: StepProps & { preview(input: OrderInput): ShownOrder | null }): ReactElement {
  const items = useItems()
  // An offered rate may still be on its way.
  const draft = useWatch({ control: form.control }) as OrderDraft
  const input = orderInput.safeParse(toOrderInput(draft)).data
  const order = input && preview(input)
  return order ? <OrderBody isReview order={order} /> : <Waiting query={items} />
}

const OFFERED = { rate: '', discountPct: '' }

function OrderForm({ before, values }: { before: Order | null; values: object }): ReactElement {
  const [initial] = useState(() => orderDraft(values))
  const [{ data: parties = [] }, { data: items = [] }] = [useParties(), useItems()]
  const preview = (input: OrderInput): ShownOrder | null => previewOf(input, before, parties, items)
  const form = useRecordForm<OrderDraft, OrderInput, Order>({
    collection: 'orders',
    record: before,
    schema: withRules(orderInput, ({ lines }) =>
      assertCounts(lines, ({ itemId }) => items.find(({ id }) => id === itemId), before?.lines),
    ),
    initial,
    toInput: toOrderInput,
    title: (input) => dotted(t(ORDER_TITLES[input.kind]), preview(input)?.party.name),
    preview: (input) => preview(input) ?? input,
  })

  // A newly chosen party brings its broker.
  const partyId = useWatch({ control: form.control, name: 'partyId' })
  const party = parties.find(({ id }) => id === partyId)
  const followed = useRef(form.keeper.restored ? partyId : before?.partyId)
  const { setValue } = form
  useEffect(() => {
    if (!party || followed.current === party.id) return
    followed.current = party.id
    setValue('brokerId', party.brokerId ?? '')
  }, [party, setValue])

  const isSale = initial.kind === 'sale'
  return (
    <>
      <SteppedScreen
        form={form}
        title={t(ORDER_TITLES[isSale ? 'sale' : 'purchase'])}
        subtitle={dotted(before ? before.number : t('New'), party?.name)}
        steps={[
          { title: isSale ? t('Customer') : t('Supplier'), content: <PartyStep form={form} /> },
          { title: t('Items'), fields: ['lines'], content: <LinesStep form={form} /> },
          { title: t('Review'), content: <ReviewStep form={form} preview={preview} /> },
        ]}
        summary={<LiveValue form={form} />}
        saveLabel={t('Save')}
        onSave={() => form.save()}
      />
      <UsualRates form={form} blank={OFFERED} />
    </>
  )
}

export function NewOrderScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>()
  return (
    <OrderForm
      before={null}
      values={{ kind: kind === 'purchase' ? kind : 'sale', ...usePrefill() }}
    />
  )
}

export const EditOrderScreen = (): ReactElement => (
  <WithRecord<Order> collection="orders" title={t('Order')}>
    {(order) => <OrderForm before={order} values={order} />}
  </WithRecord>
)
