import { dayOf, formatDay, indianMoment, isDay, today } from '@textile/core/dates'
import { typedEwayInput, usualValidity } from '@textile/core/portal'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { CodeField, DateField, NumberField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Stacked } from '@/components/layout/section'
import { confirm } from '@/components/ui/confirm'
import { draftOf, useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { ask } from './portal-link'
import { WithPapers } from './with-papers'

const BLANK = { ewbNo: '', madeOn: '', validTo: '', vehicleNo: '', distanceKm: '' }
/** Any length is taken, but another than these is most likely a slip. */
const USUAL_LENGTHS = [12, 14]

function validityHint({ madeOn = '', vehicleNo = '', distanceKm }: Partial<typeof BLANK>): string {
  if (!vehicleNo) return t('With no vehicle and no date here, it is Part A only.')
  const km = Math.min(Number(distanceKm), 9999)
  const end = isDay(madeOn) && usualValidity(indianMoment(madeOn), { vehicleNo, distanceKm: km })
  return end
    ? t('Left blank, it is {{day}}, by the distance.', { day: formatDay(dayOf(end)) })
    : t('As the portal shows it.')
}

function TypedForm({
  title,
  address,
  document,
  status,
}: PanelProps & { title: string }): ReactElement {
  const { ewbNo, ewbDate, ewbValidUntil } = document
  const dispatch = status.ewayBill?.dispatch ?? status.dispatch
  // A validity that only followed from the date stays blank, and so follows a corrected date too.
  const wasTyped = ewbDate && ewbValidUntil && ewbValidUntil !== usualValidity(ewbDate, dispatch)
  const form = useEntryForm({
    schema: typedEwayInput,
    initial: draftOf(BLANK, {
      ...dispatch,
      ewbNo,
      madeOn: ewbDate ? dayOf(ewbDate) : today(),
      validTo: wasTyped ? dayOf(ewbValidUntil) : '',
    }),
  })
  const draft = useWatch({ control: form.control })
  async function save(): Promise<void> {
    const length = typedEwayInput.safeParse(form.getValues()).data?.ewbNo.length ?? 0
    const question = {
      title: t('This number has {{length}} digits', { length }),
      message: t('An e-way bill has 14, or 12 before 2027.'),
      yes: t('It is right'),
    }
    if (length && !USUAL_LENGTHS.includes(length) && !(await confirm(question))) return
    await form.submit(async (input) => {
      await ask(`${address}/ewaybill/typed`, input)
      notify(t('Saved'))
      goBack()
    })
  }
  return (
    <FormScreen form={form} onSave={save} title={title} subtitle={document.number ?? undefined}>
      <Stacked>
        <TextField
          form={form}
          name="ewbNo"
          label={t('E-way bill number')}
          keyboardType="number-pad"
        />
        <DateField form={form} name="madeOn" label={t('Generated on')} />
        <FieldRow>
          <CodeField grow form={form} name="vehicleNo" label={t('Vehicle number')} />
          <NumberField grow whole form={form} name="distanceKm" label={t('Distance')} suffix="km" />
        </FieldRow>
        <DateField
          clearable
          form={form}
          name="validTo"
          label={t('Valid until')}
          hint={draft.validTo ? t('As the portal shows it.') : validityHint(draft)}
        />
      </Stacked>
    </FormScreen>
  )
}

export const TypedEwayScreen = (): ReactElement => (
  <WithPapers title={t('E-way bill made elsewhere')} Form={TypedForm} />
)
