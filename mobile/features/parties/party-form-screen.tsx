import { today } from '@textile/core/dates'
import { PARTY_TYPE_NAMES, partyInput, type Party, type PartyInput } from '@textile/core/party'
import { OVERSEAS } from '@textile/core/states'
import type { ReactElement } from 'react'
import {
  ChoiceField,
  CodeField,
  DateField,
  GstinField,
  NumberField,
  optionsOf,
  PhoneField,
  PinField,
  StateField,
  SwitchField,
  TextField,
} from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Fold, Section, Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { useCompany } from '@/lib/company'
import { draftOf, setField, usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useKnownRecord } from '@/lib/known-record'
import { useRecordForm, type RecordForm } from '@/lib/record-form'

const BLANK = {
  name: '',
  type: 'customer',
  gstin: '',
  stateCode: '',
  registration: '',
  phone: '',
  address: '',
  city: '',
  pin: '',
  country: '',
  creditDays: '',
  brokerId: '',
  commissionPct: '',
  commissionFrom: '',
  openingBalance: '',
  pan: '',
  isMsme: false,
  udyamNo: '',
  msmeCategory: '',
  isTrader: false,
  agreedDays: '',
  msmeFrom: '',
  archived: false,
}
type Draft = typeof BLANK

interface PartProps {
  form: RecordForm<Draft, PartyInput>
  isNew: boolean
}

const hasChanged = ({ formState }: PartProps['form'], names: (keyof Draft)[]): boolean =>
  names.some((name) => formState.dirtyFields[name])

function Terms({ form, isNew }: PartProps): ReactElement {
  const [type, brokerId] = form.watch(['type', 'brokerId'])
  const isBroker = type === 'broker'
  return (
    <Section icon="time-outline" title={t('Terms')}>
      <FieldRow>
        <NumberField grow whole form={form} name="creditDays" label={t('Credit days')} />
        <NumberField
          grow
          signed
          form={form}
          name="openingBalance"
          label={t('Opening balance')}
          hint={type === 'customer' ? t('What they owe us') : t('What we owe them')}
        />
      </FieldRow>
      {!isBroker && (
        <PartyField
          only
          type="broker"
          form={form}
          name="brokerId"
          label={t('Broker')}
          none={t('No broker')}
          newRecord={false}
        />
      )}
      {(isBroker || brokerId !== '') && (
        <NumberField
          form={form}
          name="commissionPct"
          onChanged={() =>
            isNew ||
            hasChanged(form, ['commissionFrom']) ||
            setField(form, 'commissionFrom', today())
          }
          label={t('Commission %')}
          hint={isBroker ? undefined : t("Leave it blank to use the broker's own rate.")}
        />
      )}
      {!isNew && hasChanged(form, ['commissionPct']) && (
        <DateField clearable form={form} name="commissionFrom" label={t('New rate applies from')} />
      )}
    </Section>
  )
}

function Msme({ form, isNew }: PartProps): ReactElement {
  const isMsme = form.watch('isMsme')
  // A change to a known status starts today, unless the user says otherwise; it never restates old bills unasked.
  const dateIt = (): void => {
    if (form.formState.defaultValues?.isMsme && !isNew && !hasChanged(form, ['msmeFrom']))
      setField(form, 'msmeFrom', today())
  }
  const categories = [
    { value: 'micro', label: t('Micro') },
    { value: 'small', label: t('Small') },
    { value: 'medium', label: t('Medium') },
  ]
  return (
    <Fold
      title={t('MSME and PAN')}
      summary={dotted(isMsme && t('MSME'), form.watch('pan'))}
      open={useHasError(form, ['pan', 'udyamNo', 'agreedDays', 'msmeFrom'])}
    >
      <CodeField
        form={form}
        name="pan"
        label={t('PAN')}
        maxLength={10}
        hint={t('Needed only where there is no GSTIN.')}
      />
      <SwitchField
        form={form}
        name="isMsme"
        onChanged={dateIt}
        label={t('Registered as an MSME')}
        hint={t('Their bills must be paid within 45 days at most.')}
      />
      {isMsme && (
        <>
          <CodeField form={form} name="udyamNo" label={t('Udyam number')} />
          <ChoiceField
            form={form}
            name="msmeCategory"
            onChanged={dateIt}
            label={t('Category')}
            options={categories}
          />
          <SwitchField
            form={form}
            name="isTrader"
            onChanged={dateIt}
            label={t('Registered as a trader')}
            hint={t('Traders earn no interest on late payment.')}
          />
          <NumberField
            whole
            form={form}
            name="agreedDays"
            onChanged={dateIt}
            label={t('Days to pay, agreed in writing')}
            hint={t('With no written agreement it is 15.')}
          />
        </>
      )}
      {!isNew &&
        hasChanged(form, ['isMsme', 'udyamNo', 'msmeCategory', 'isTrader', 'agreedDays']) && (
          <DateField clearable form={form} name="msmeFrom" label={t('This change applies from')} />
        )}
    </Fold>
  )
}

function PartyForm({ party }: { party: Party | null }): ReactElement {
  const { stateCode } = useCompany()
  const initial = draftOf(BLANK, { stateCode, ...party, ...usePrefill() })
  const withGstin = useKnownRecord<Party>('parties', 'gstin', party)
  const form = useRecordForm({
    collection: 'parties',
    record: party,
    schema: partyInput,
    initial,
    title: ({ name }) => dotted(t('Party'), name),
    lookAlike: {
      title: t('A party has this GSTIN already'),
      find: ({ gstin }) => withGstin(gstin),
    },
    // The registration is a choice only where there is a GSTIN.
    toInput: (draft) => ({
      ...draft,
      registration: draft.gstin && draft.registration !== 'overseas' ? draft.registration : null,
    }),
  })
  const [gstin, type, state] = form.watch(['gstin', 'type', 'stateCode'])
  const registrations = [
    { value: 'regular', label: t('Regular') },
    { value: 'composition', label: t('Composition') },
    { value: 'sez', label: t('SEZ') },
  ]
  function takeGstin(code: string): void {
    setField(form, 'stateCode', code)
    if (!registrations.some(({ value }) => value === form.getValues('registration')))
      setField(form, 'registration', 'regular')
  }
  return (
    <FormScreen form={form} onSave={form.save} title={party ? t('Edit party') : t('New party')}>
      <Stacked>
        <TextField form={form} name="name" label={t('Party name')} autoCapitalize="words" />
        <ChoiceField
          form={form}
          name="type"
          label={t('Type')}
          options={optionsOf(PARTY_TYPE_NAMES)}
        />
        <GstinField
          form={form}
          name="gstin"
          label={t('GSTIN')}
          hint={t('Leave it blank for an unregistered party.')}
          onState={takeGstin}
        />
        {gstin !== '' && (
          <ChoiceField
            form={form}
            name="registration"
            label={t('Registration')}
            options={registrations}
          />
        )}
        <StateField form={form} name="stateCode" label={t('State')} />
        {state === OVERSEAS && <TextField form={form} name="country" label={t('Country')} />}
        <TextField form={form} name="address" label={t('Address')} />
        <FieldRow>
          <TextField grow form={form} name="city" label={t('City')} />
          <PinField grow form={form} name="pin" label={t('PIN code')} />
        </FieldRow>
        <PhoneField form={form} name="phone" label={t('Phone')} />
      </Stacked>
      <Terms form={form} isNew={!party} />
      {type !== 'customer' && <Msme form={form} isNew={!party} />}
      {party?.archived && (
        <SwitchField
          form={form}
          name="archived"
          label={t('Archived')}
          hint={t('Hidden from lists and pickers.')}
        />
      )}
    </FormScreen>
  )
}

export const NewPartyScreen = (): ReactElement => <PartyForm party={null} />

export const EditPartyScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Edit party')}>
    {(party) => <PartyForm party={party} />}
  </WithRecord>
)
