import { addDays, formatDay, isDay } from '@textile/core/dates'
import type { InvoiceSummary } from '@textile/core/invoice'
import { partyCopy } from '@textile/core/invoice-draw-up'
import { isZeroRated } from '@textile/core/invoice-tax'
import { REGISTRATION_NAMES } from '@textile/core/party'
import { stateName } from '@textile/core/states'
import { useEffect, useRef, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import {
  DateField,
  GstinField,
  NumberField,
  PinField,
  StateField,
  SwitchField,
  TextField,
} from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { Chips } from '@/components/ui/chips'
import { useList, useParties } from '@/lib/data'
import { setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import type { InvoiceEntry } from './invoice-form'

/** A newly chosen party brings its broker and its credit days. */
export function useFollowParty({ form, context, before }: InvoiceEntry): void {
  const party = context?.party
  const { setValue, getValues } = form
  // A saved bill, a restored form and an order have named their own broker already.
  const followed = useRef(
    before || form.keeper.restored || getValues('orderId') ? getValues('partyId') : '',
  )
  useEffect(() => {
    if (!party) return
    if (!getValues('creditDays') || followed.current !== party.id)
      setValue('creditDays', String(party.creditDays))
    if (followed.current === party.id) return
    if (followed.current || !getValues('brokerId')) setValue('brokerId', party.brokerId ?? '')
    if (followed.current) setValue('placeOfSupply', '')
    followed.current = party.id
  }, [party, setValue, getValues])
}

function RecentParties({ form }: InvoiceEntry): ReactElement | null {
  const [kind, partyId] = useWatch({ control: form.control, name: ['kind', 'partyId'] })
  const recent = new Map(
    useList<InvoiceSummary>('invoices', { kind }).data?.map((row) => [row.partyId, row.partyName]),
  )
  const options = [...recent].slice(0, 6).map(([value, label]) => ({ value, label }))
  return options.length ? (
    <Chips
      scroll
      options={options}
      value={partyId}
      onChange={(id) => setField(form, 'partyId', id)}
    />
  ) : null
}

export function SupplierFields({ form }: InvoiceEntry): ReactElement {
  return (
    <FieldRow>
      <TextField
        grow
        form={form}
        name="supplierNo"
        label={t("Supplier's number")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField grow clearable form={form} name="supplierDate" label={t("Supplier's date")} />
    </FieldRow>
  )
}

function TaxFold({ form, context, before }: InvoiceEntry): ReactElement {
  const [kind, placeOfSupply, reverseCharge] = useWatch({
    control: form.control,
    name: ['kind', 'placeOfSupply', 'reverseCharge'],
  })
  const isSale = kind === 'sale'
  const usual = (isSale ? context?.party : context?.company)?.stateCode
  const place = placeOfSupply || usual
  const outdated =
    context &&
    before?.status === 'posted' &&
    before.partyId === context.party.id &&
    JSON.stringify(before.party) !== JSON.stringify(partyCopy(context.party))
  return (
    <Fold
      title={t('GST')}
      summary={dotted(place && stateName(place), reverseCharge && t('Reverse charge'))}
      open={
        useHasError(form, ['placeOfSupply', 'withoutPayment', 'reverseCharge']) || Boolean(outdated)
      }
    >
      <StateField
        form={form}
        name="placeOfSupply"
        label={t('Place of supply')}
        none={usual ? t('As usual: {{state}}', { state: stateName(usual) }) : t('As usual')}
      />
      {isSale && context && isZeroRated(context.party.registration) && (
        <SwitchField
          form={form}
          name="withoutPayment"
          label={t('Without payment of IGST')}
          hint={t('Under a bond or a letter of undertaking.')}
        />
      )}
      {isSale && context?.party.registration === 'sez' && (
        <SwitchField
          form={form}
          name="sezNotAuthorised"
          label={t('Not for authorised operations')}
          hint={t('Such a sale always bears IGST.')}
        />
      )}
      <SwitchField
        form={form}
        name="reverseCharge"
        label={t('Reverse charge')}
        hint={t('The buyer pays the tax to the government, so the total leaves it out.')}
      />
      {!isSale && (
        <SwitchField
          form={form}
          name="noCredit"
          label={t('No input credit')}
          hint={t('The tax becomes part of the cost.')}
        />
      )}
      {outdated && (
        <SwitchField
          form={form}
          name="refreshParty"
          label={t("Use the party's details as they are now")}
          hint={t('They have changed since this bill was made. The tax may change too.')}
        />
      )}
    </Fold>
  )
}

function BrokerFold({ form }: InvoiceEntry): ReactElement {
  const [brokerId, haste] = useWatch({ control: form.control, name: ['brokerId', 'haste'] })
  const broker = useParties().data?.find(({ id }) => id === brokerId)
  return (
    <Fold
      title={t('Broker and haste')}
      summary={dotted(broker?.name, haste)}
      open={useHasError(form, ['brokerId', 'commissionPct', 'haste'])}
    >
      <PartyField
        only
        type="broker"
        form={form}
        name="brokerId"
        label={t('Broker')}
        none={t('No broker')}
      />
      {brokerId !== '' && (
        <NumberField
          form={form}
          name="commissionPct"
          label={t('Commission %')}
          hint={t('For this bill only. Leave it blank for the usual rate.')}
        />
      )}
      <TextField
        form={form}
        name="haste"
        label={t('Haste')}
        hint={t('Whom the deal went through.')}
      />
    </Fold>
  )
}

function ShipToFold({ form }: InvoiceEntry): ReactElement {
  const { name, city } = useWatch({ control: form.control, name: 'shipTo' })
  return (
    <Fold
      title={t('Ship to another address')}
      summary={dotted(name, city)}
      open={useHasError(form, ['shipTo'])}
    >
      <TextField form={form} name="shipTo.name" label={t('Name')} />
      <GstinField
        form={form}
        name="shipTo.gstin"
        label={t('GSTIN')}
        onState={(code) => setField(form, 'shipTo.stateCode', code)}
      />
      <TextField form={form} name="shipTo.address" label={t('Address')} />
      <FieldRow>
        <TextField grow form={form} name="shipTo.city" label={t('City')} />
        <PinField grow form={form} name="shipTo.pin" label={t('PIN code')} />
      </FieldRow>
      <StateField form={form} name="shipTo.stateCode" label={t('State')} none={t('None')} />
    </Fold>
  )
}

function AcceptanceFold({ form }: InvoiceEntry): ReactElement {
  return (
    <Fold title={t('Acceptance (MSME)')} open={useHasError(form, ['acceptedOn'])}>
      <DateField
        clearable
        form={form}
        name="acceptedOn"
        label={t('Goods accepted on')}
        hint={t("An MSME supplier's days count from this. By default it is the bill's date.")}
      />
      <SwitchField form={form} name="disputed" label={t('Disputed')} />
    </Fold>
  )
}

export function PartyStep(entry: InvoiceEntry): ReactElement {
  const { form, context } = entry
  const [kind, date, supplierDate, creditDays] = useWatch({
    control: form.control,
    name: ['kind', 'date', 'supplierDate', 'creditDays'],
  })
  const isSale = kind === 'sale'
  const party = context?.party
  const from = supplierDate || date
  const due =
    isDay(from) && /^\d{1,3}$/.test(creditDays)
      ? t('Due {{day}}', { day: formatDay(addDays(from, Number(creditDays))) })
      : undefined
  return (
    <Stacked>
      <Columns>
        <>
          <PartyField
            form={form}
            name="partyId"
            type={isSale ? 'customer' : 'supplier'}
            label={isSale ? t('Customer') : t('Supplier')}
            hint={
              party &&
              dotted(
                party.gstin,
                party.registration !== 'regular' && t(REGISTRATION_NAMES[party.registration]),
                stateName(party.stateCode),
              )
            }
          />
          {!entry.before && <RecentParties {...entry} />}
        </>
        <>
          {!isSale && <SupplierFields {...entry} />}
          <FieldRow>
            <DateField grow form={form} name="date" label={isSale ? t('Date') : t('Booked on')} />
            <NumberField
              grow
              whole
              form={form}
              name="creditDays"
              label={t('Credit days')}
              hint={due}
            />
          </FieldRow>
        </>
      </Columns>
      <Columns>
        <BrokerFold {...entry} />
        <TaxFold {...entry} />
        {isSale ? <ShipToFold {...entry} /> : <AcceptanceFold {...entry} />}
      </Columns>
    </Stacked>
  )
}
