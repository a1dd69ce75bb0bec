import {
  assertLeg,
  DELAY_REASONS,
  extensionInput,
  VEHICLE_REASONS,
  vehicleChangeInput,
} from '@textile/core/portal'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import {
  ChoiceField,
  CodeField,
  NumberField,
  optionsOf,
  PinField,
  StateField,
  TextField,
} from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Stacked } from '@/components/layout/section'
import { draftOf, useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { BLANK_LEG, LegFields } from './leg-fields'
import { usePortalLink } from './portal-link'
import { WithPapers } from './with-papers'

type FormProps = PanelProps & { title: string }

const BLANK_MOVE = {
  ...BLANK_LEG,
  place: '',
  stateCode: '',
  pin: '',
  remainingKm: '',
  reason: 'transhipment',
}

/** A new vehicle and an extension both say where the goods are now, and on what they go on. */
function MoveForm({
  title,
  address,
  document,
  status,
  extending,
}: FormProps & { extending?: boolean }): ReactElement {
  const { call } = usePortalLink(status.portal)
  const first = !document.ewbValidUntil
  const lastLeg = status.ewayBill?.legs.at(-1)
  const known = extending
    ? { ...lastLeg, place: '' }
    : first
      ? { ...status.dispatch, ...status.start }
      : null
  const form = useEntryForm({
    schema: extending ? extensionInput : (vehicleChangeInput as unknown as typeof extensionInput),
    initial: draftOf(BLANK_MOVE, known),
  })
  const mode = useWatch({ control: form.control, name: 'mode' })
  const save = (): Promise<void> =>
    form.submit(async (input) => {
      assertLeg(input)
      await call(`${address}/ewaybill/${extending ? 'extend' : 'vehicle'}`, input)
      notify(t('The e-way bill is updated'))
      goBack()
    })
  return (
    <FormScreen
      form={form}
      onSave={save}
      saveLabel={t('Send to the portal')}
      title={title}
      subtitle={document.ewbNo ?? undefined}
    >
      <Stacked>
        {mode === 'road' && <CodeField form={form} name="vehicleNo" label={t('Vehicle number')} />}
        <TextField
          form={form}
          name="place"
          label={t('Where the goods are now')}
          autoCapitalize="words"
        />
        <StateField form={form} name="stateCode" label={t('State')} />
        {extending && (
          <FieldRow>
            <PinField grow form={form} name="pin" label={t('PIN code')} />
            <NumberField
              grow
              whole
              form={form}
              name="remainingKm"
              label={t('Distance left')}
              suffix="km"
            />
          </FieldRow>
        )}
        {!first && (
          <ChoiceField
            form={form}
            name="reason"
            label={t('Reason')}
            options={optionsOf<string>(extending ? DELAY_REASONS : VEHICLE_REASONS)}
          />
        )}
        <LegFields form={form} />
      </Stacked>
    </FormScreen>
  )
}

const ExtensionForm = (props: FormProps): ReactElement => <MoveForm {...props} extending />

export const VehicleScreen = (): ReactElement => (
  <WithPapers title={t('Vehicle on the e-way bill')} Form={MoveForm} />
)
export const ExtensionScreen = (): ReactElement => (
  <WithPapers title={t('Extend validity')} Form={ExtensionForm} />
)
