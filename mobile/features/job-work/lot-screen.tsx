import { formatDay } from '@textile/core/dates'
import {
  CHARGE_BASIS_NAMES,
  GRADE_NAMES,
  lotNoteInput,
  STAGE_NAMES,
  type LotCost,
  type LotEvent,
  type LotStory,
  type LotView,
} from '@textile/core/job-work'
import { exact, formatQty, formatRate, formatRupees } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact, FigureStrip, TotalsPanel } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { badgesCell, figureColumn, titleCell } from '@/components/data/table'
import { ChoiceField, CodeField, optionsOf } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { ListScreen } from '@/components/layout/list-screen'
import { Screen } from '@/components/layout/screen'
import { Beside, Section } from '@/components/layout/section'
import { Badges } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { useCan } from '@/lib/company'
import { send, useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import {
  ifAny,
  lotBadges,
  lotRow,
  measured,
  partyTitle,
  receiptTitle,
  sideOf,
  useOwnGoods,
} from './challan-parts'

const EVENT_NAMES: Record<LotEvent['kind'], string> = {
  issue: label('Issued'),
  receipt: label('Returned'),
  transfer: label('Transferred'),
  sentOn: label('Sent straight on to another mill'),
  reprocess: label('Sent for reprocessing'),
  bill: label('Billed'),
  claim: label('Debit note for shrinkage'),
  sale: label('Sold straight from the mill'),
}

function EventRow({ event, unit }: { event: LotEvent; unit: string }): ReactElement {
  const { line, qty } = event
  const parts = line && [
    ...line.outputs.map(
      (output) => `${t(GRADE_NAMES[output.grade])} ${measured(output.qty, output.unit)}`,
    ),
    ifAny(line.unprocessedQty, unit) &&
      `${t('Unprocessed')} ${measured(line.unprocessedQty, unit)}`,
    ifAny(line.writtenOffQty, unit) && `${t('Written off')} ${measured(line.writtenOffQty, unit)}`,
  ]
  return (
    <Row
      title={t(EVENT_NAMES[event.kind])}
      subtitle={dotted(formatDay(event.date), event.number, ...(parts ?? [event.partyName]))}
      figure={ifAny(line?.clearedQty ?? qty ?? '0', event.unit ?? unit) || undefined}
      badges={
        line && exact(line.excessQty).gt(0)
          ? [{ label: t('{{qty}} over', { qty: measured(line.excessQty, unit) }), tone: 'warning' }]
          : []
      }
      onPress={() => router.push(event.href)}
    />
  )
}

function CostPanel({ cost, story }: { cost: LotCost; story: LotStory }): ReactElement {
  const money = (amount: string): string | false => !exact(amount).isZero() && formatRupees(amount)
  return (
    <Section icon="calculator-outline" title={t('Cost')}>
      <TotalsPanel
        label={t('Cost per {{unit}}', { unit: cost.freshUnit ?? story.lot.unit })}
        total={formatRupees(cost.perUnit ?? cost.rate)}
      >
        <Fact
          label={dotted(
            t('Grey used'),
            `${formatQty(story.clearedQty)} × ${formatRate(cost.rate)}`,
          )}
          value={money(cost.goods)}
        />
        <Fact label={t('Job charges')} value={money(cost.charges)} />
        <Fact label={t("Difference on the mill's bill")} value={money(cost.billDifference)} />
        <Fact label={t('Cost of excess')} value={money(cost.excess)} />
        <Fact label={t('Seconds and fents')} value={money(cost.byProducts)} />
        <Fact
          strong
          label={dotted(t('Fresh'), measured(cost.freshQty, cost.freshUnit))}
          value={money(cost.total)}
        />
      </TotalsPanel>
    </Section>
  )
}

function LotNote({ lot }: { lot: LotView }): ReactElement {
  const form = useEntryForm({
    schema: lotNoteInput,
    initial: { lotId: lot.id, millLotNo: lot.millLotNo ?? '', stage: lot.stage as string },
  })
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: `/job-issues/${lot.issueId}/lot-note`, body })
      form.reset(form.getValues())
      notify(t('Saved'))
    })
  return (
    <>
      {!lot.ownGoods && (
        <ChoiceField
          form={form}
          name="stage"
          label={t('Stage')}
          options={optionsOf(STAGE_NAMES)}
          onChanged={() => void save()}
        />
      )}
      <CodeField form={form} name="millLotNo" label={t("Mill's lot number")} />
      <FormFault form={form} />
      {form.formState.isDirty && <Button label={t('Save')} busy={form.busy} onPress={save} />}
    </>
  )
}

function LotBody({ story }: { story: LotStory }): ReactElement {
  const { lot, parent, cost } = story
  const { unit } = lot
  const canAdd = useCan('canAdd') && lot.status === 'posted'
  const from = (origin: string): void => router.push(`/job-issues/new?from=${origin}&id=${lot.id}`)
  const history = (
    <>
      <Section icon="time-outline" title={t('History')}>
        {story.events.map((event, index) => (
          <EventRow key={index} event={event} unit={unit} />
        ))}
      </Section>
      {canAdd && (
        <ButtonRow>
          {lot.ownGoods && exact(lot.pendingQty).gt(0) && (
            <Button
              grow
              look="outlined"
              label={t('Move to another mill')}
              onPress={() => from('transfer')}
            />
          )}
          {exact(story.clearedQty).gt(0) && (
            <Button grow look="outlined" label={t('Reprocess')} onPress={() => from('reprocess')} />
          )}
        </ButtonRow>
      )}
    </>
  )
  return (
    <Beside aside={history}>
      <Badges badges={lotBadges(lot)} />
      <FigureStrip
        figures={[
          { label: t('Issued'), value: measured(lot.qty, unit) },
          { label: t('Pending'), value: measured(lot.pendingQty, unit) },
          { label: t('Shrinkage'), value: story.shrinkagePct ? `${story.shrinkagePct}%` : '–' },
        ]}
      />
      <Card>
        <Fact label={t('Quality')} value={dotted(lot.itemName, lot.design, lot.shade)} />
        <Fact
          label={t('Job rate')}
          value={dotted(`₹${formatRate(lot.jobRate)}`, t(CHARGE_BASIS_NAMES[lot.chargeOn]))}
        />
        <Fact
          label={t('Allowed shrinkage')}
          value={lot.allowedShrinkagePct && `${formatQty(lot.allowedShrinkagePct)}%`}
        />
        <Fact label={t('Declared')} value={lot.declaredQty && measured(lot.declaredQty, unit)} />
        <Fact label={t('Cleared')} value={ifAny(story.clearedQty, unit)} />
        <Fact label={t('Unprocessed')} value={ifAny(story.unprocessedQty, unit)} />
        <Fact label={t('Transferred')} value={ifAny(story.transferredQty, unit)} />
        <Fact label={t('Written off')} value={ifAny(story.writtenOffQty, unit)} />
        <Fact color="warning" label={t('Excess shrinkage')} value={ifAny(story.excessQty, unit)} />
        <Fact
          label={t('First sent')}
          value={lot.firstDate !== lot.date && formatDay(lot.firstDate)}
        />
        {parent && (
          <Fact
            label={t('Earlier lot')}
            value={parent.number}
            onPress={() => router.push(`/job-lots/${parent.id}`)}
          />
        )}
      </Card>
      {canAdd && <LotNote lot={lot} />}
      {cost && <CostPanel cost={cost} story={story} />}
    </Beside>
  )
}

export function LotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const story = useGet<LotStory>(`/job-lots/${id}`)
  const lot = story.data?.lot
  const footer = useCan('canAdd') && lot && exact(lot.pendingQty).gt(0) && (
    <Button
      label={receiptTitle(lot.ownGoods)}
      onPress={() =>
        router.push(`/job-receipts/new?${sideOf(lot.ownGoods)}&partyId=${lot.partyId}&lotId=${id}`)
      }
    />
  )
  return (
    <Screen
      wide
      title={lot?.number ?? t('Lot')}
      subtitle={dotted(lot?.process, lot?.partyName)}
      footer={footer || undefined}
    >
      <Loaded query={story}>{(data) => <LotBody story={data} />}</Loaded>
    </Screen>
  )
}

export function LotListScreen(): ReactElement {
  const { partyId } = useLocalSearchParams<{ partyId?: string }>()
  const ownGoods = useOwnGoods()
  return (
    <ListScreen<LotView>
      collection="job-lots"
      title={t('Pending lots')}
      query={{ ownGoods: String(ownGoods), partyId }}
      empty={t('No lots are pending.')}
      searchHint={t('Challan, lot number, quality or party')}
      row={lotRow}
      columns={[
        { title: t('Lot'), share: 3, cell: ({ number, millLotNo }) => dotted(number, millLotNo) },
        { title: t('Quality'), share: 4, cell: titleCell },
        { title: partyTitle(ownGoods), share: 4, cell: ({ partyName }) => partyName },
        { title: t('Process'), share: 2, cell: ({ process }) => process },
        { title: t('Status'), share: 3, cell: badgesCell },
        figureColumn(t('Pending')),
      ]}
    />
  )
}
