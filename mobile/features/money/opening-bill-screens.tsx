import { addDays, formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { openingBillInput, type OpeningBill } from '@textile/core/settlement'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact, FigureStrip } from '@/components/data/facts'
import { dateColumn, numberColumn, figureColumn } from '@/components/data/table'
import { DateField, NumberField, TextField } from '@/components/form/fields'
import { DetailScreen } from '@/components/layout/detail-screen'
import { FormScreen } from '@/components/layout/form-screen'
import { ListScreen } from '@/components/layout/list-screen'
import { FieldRow, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet, useParties } from '@/lib/data'
import { draftOf } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { useRecordForm } from '@/lib/record-form'
import { SettlementRows } from './settlement-rows'

const BLANK = { partyId: '', number: '', date: '', dueDate: '', acceptedOn: '', amount: '' }

const useParty = (partyId: string): Party | undefined =>
  useParties().data?.find(({ id }) => id === partyId)

function OpeningBillForm({
  bill,
  partyId,
}: {
  bill: OpeningBill | null
  partyId: string
}): ReactElement {
  const party = useParty(partyId)
  const { fyStart } = useCompany()
  const form = useRecordForm({
    collection: 'opening-bills',
    record: bill,
    schema: openingBillInput,
    initial: draftOf(BLANK, bill ?? { partyId, date: addDays(fyStart, -1) }),
    title: ({ number }) => dotted(t('Opening bill'), number, party?.name),
    onSaved: goBack,
  })
  return (
    <FormScreen form={form} onSave={form.save} title={t('Opening bill')} subtitle={party?.name}>
      <Stacked>
        <FieldRow>
          <TextField grow form={form} name="number" label={t('Bill number')} autoCorrect={false} />
          <DateField grow form={form} name="date" label={t('Bill date')} />
        </FieldRow>
        <NumberField
          signed
          form={form}
          name="amount"
          label={t('Unpaid amount')}
          suffix="₹"
          hint={t('As on {{day}}. For an advance, put a minus before it.', {
            day: formatDay(fyStart),
          })}
        />
        <DateField
          clearable
          form={form}
          name="dueDate"
          label={t('Due date')}
          hint={t("Left empty, the party's credit days decide.")}
        />
        {party?.isMsme && (
          <DateField
            clearable
            form={form}
            name="acceptedOn"
            label={t('Goods accepted on')}
            hint={t("MSME days count from this, or else from the bill's date.")}
          />
        )}
      </Stacked>
    </FormScreen>
  )
}

export function NewOpeningBillScreen(): ReactElement {
  const { partyId } = useLocalSearchParams<{ partyId: string }>()
  return <OpeningBillForm bill={null} partyId={partyId} />
}

export const EditOpeningBillScreen = (): ReactElement => (
  <WithRecord<OpeningBill> collection="opening-bills" title={t('Opening bill')}>
    {(bill) => <OpeningBillForm bill={bill} partyId={bill.partyId} />}
  </WithRecord>
)

function OpeningBillDetail({ bill }: { bill: OpeningBill }): ReactElement {
  return (
    <DetailScreen
      collection="opening-bills"
      record={bill}
      editable
      removal="delete"
      title={bill.number}
      subtitle={t('Opening bill')}
    >
      <Card>
        <Fact
          label={t('Party')}
          value={useParty(bill.partyId)?.name}
          onPress={() => router.push(`/parties/${bill.partyId}`)}
        />
        <Fact label={t('Bill date')} value={formatDay(bill.date)} />
        <Fact label={t('Due date')} value={bill.dueDate && formatDay(bill.dueDate)} />
        <Fact
          label={t('Goods accepted on')}
          value={bill.acceptedOn && formatDay(bill.acceptedOn)}
        />
        <Fact strong label={t('Unpaid when the books began')} value={formatRupees(bill.amount)} />
      </Card>
      <Stacked>
        <SettlementRows sourceId={bill.id} undoable={exact(bill.amount).lt(0)} />
      </Stacked>
    </DetailScreen>
  )
}

export const OpeningBillScreen = (): ReactElement => (
  <WithRecord<OpeningBill> collection="opening-bills" title={t('Opening bill')}>
    {(bill) => <OpeningBillDetail bill={bill} />}
  </WithRecord>
)

export function OpeningBillListScreen(): ReactElement {
  const { partyId } = useLocalSearchParams<{ partyId: string }>()
  const party = useParty(partyId)
  const split = useGet<{ total: string }>(useCompanyPath()('opening-split'), { partyId }).data
  const figures = party &&
    split && [
      { label: t('Opening balance'), value: formatRupees(party.openingBalance) },
      { label: t('In bills'), value: formatRupees(split.total) },
      {
        label: t('Not yet split'),
        value: formatRupees(exact(party.openingBalance).minus(split.total)),
      },
    ]
  return (
    <ListScreen<OpeningBill>
      title={t('Opening bills')}
      subtitle={party?.name}
      collection="opening-bills"
      query={{ partyId }}
      searchHint={t('Search bill number')}
      empty={t('Enter the bills behind the opening balance, so that each ages from its own date.')}
      add={{ label: t('Add opening bill'), href: `/opening-bills/new?partyId=${partyId}` }}
      above={figures && <FigureStrip figures={figures} />}
      row={(bill) => ({
        title: bill.number,
        subtitle: formatDay(bill.date),
        figure: formatRupees(bill.amount),
        editable: true,
        removal: 'delete',
      })}
      columns={[
        dateColumn(),
        numberColumn(),
        { title: t('Due date'), share: 2.4, cell: ({ dueDate }) => dueDate && formatDay(dueDate) },
        figureColumn(t('Unpaid amount')),
      ]}
    />
  )
}
