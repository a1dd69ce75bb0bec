import { today } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import type { Phrase } from '@textile/core/phrase'
import { laterAllocationInput, type OpenItem } from '@textile/core/settlement'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { EmptyBox, Loaded } from '@/components/data/states'
import { DateField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Screen } from '@/components/layout/screen'
import { useCompanyPath, write } from '@/lib/data'
import { setField, useEntryForm } from '@/lib/form'
import { dotted, spoken, t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'
import { BillPicker, TickTotals } from './bill-picker'
import { fillTicks, isUsed, oldestFirst } from './bill-ticks'
import { billName, useOpenItems } from './money-data'

function AllocateForm({ credit, bills }: { credit: OpenItem; bills: OpenItem[] }): ReactElement {
  const path = useCompanyPath()('allocations')
  const [id] = useState(newId)
  const form = useEntryForm({
    schema: laterAllocationInput,
    initial: { date: today(), ticks: oldestFirst([], bills, credit.balance) },
    toInput: ({ date, ticks }) => ({
      date,
      creditId: credit.id,
      allocations: fillTicks(ticks, bills, credit.balance).filter(isUsed),
    }),
  })
  const ticks = form.watch('ticks')
  const { errors } = form.formState
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      const title = t('Allocation of {{number}}', { number: credit.reference })
      const reply = await write<{ notices: Phrase[] }>({
        method: 'POST',
        path,
        body,
        id,
        collection: 'allocations',
        title,
      })
      notify(
        reply
          ? reply.notices.map(spoken).join(' ') || t('Saved')
          : t('Saved on this phone. It will be sent when there is a connection.'),
      )
      goBack()
    })
  return (
    <FormScreen
      form={form}
      onSave={save}
      title={t('Set against bills')}
      subtitle={dotted(
        billName(credit.reference),
        t('{{amount}} on account', { amount: formatRupees(credit.balance) }),
      )}
      summary={
        <TickTotals ticks={fillTicks(ticks, bills, credit.balance)} amount={credit.balance} />
      }
    >
      <DateField
        form={form}
        name="date"
        label={t('Date')}
        hint={t('The bills count as paid from this day.')}
      />
      <BillPicker
        deducts
        title={t('Open bills')}
        bills={bills}
        ticks={ticks}
        money={credit.balance}
        errors={errors}
        onChange={(next) => {
          setField(form, 'ticks', next)
          form.clearErrors()
        }}
      />
    </FormScreen>
  )
}

export function AllocateScreen(): ReactElement {
  const { partyId, creditId } = useLocalSearchParams<{ partyId: string; creditId: string }>()
  const open = useOpenItems(partyId)
  const credit = open.data?.rows.find(({ id }) => id === creditId)
  const bills =
    open.data?.rows.filter((due) => due.kind === 'bill' && due.side === credit?.side) ?? []
  if (credit && bills.length) return <AllocateForm credit={credit} bills={bills} />
  return (
    <Screen title={t('Set against bills')}>
      <Loaded query={open}>
        {() => (
          <EmptyBox
            message={
              credit
                ? t('Nothing is open. The money will stay on account.')
                : t('Nothing of this is left on account.')
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
