import { BASIS_NAMES, METHOD_NAMES, termsInput, type Terms } from '@textile/core/commission'
import { today } from '@textile/core/dates'
import { ALWAYS } from '@textile/core/statutory'
import type { ReactElement } from 'react'
import { remove } from '@/components/data/removal'
import {
  ChoiceField,
  DateField,
  NumberField,
  optionsOf,
  SwitchField,
} from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { useCan } from '@/lib/company'
import { useParties } from '@/lib/data'
import { draftOf, usePrefill } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { useRecordForm } from '@/lib/record-form'

const BLANK = {
  brokerId: '',
  partyId: '',
  kind: 'sale',
  from: '',
  always: false,
  method: 'percent',
  rate: '',
  basis: '',
}

function TermsForm({ terms }: { terms: Terms | null }): ReactElement {
  const from = terms && terms.from !== ALWAYS ? terms.from : today()
  const parties = useParties().data
  const form = useRecordForm({
    collection: 'commission-terms',
    record: terms,
    schema: termsInput,
    initial: draftOf(BLANK, { ...terms, ...usePrefill(), from, always: terms?.from === ALWAYS }),
    toInput: (draft) => ({ ...draft, from: draft.always ? ALWAYS : draft.from || today() }),
    title: () => t('Commission terms'),
    preview: ({ partyId }) => ({
      partyName: parties?.find(({ id }) => id === partyId)?.name ?? null,
    }),
    onSaved: goBack,
  })
  const { brokerId, kind, method, always } = form.watch()
  const canDelete = useCan('canDelete')
  return (
    <FormScreen form={form} onSave={form.save} title={t('Commission terms')}>
      <Stacked>
        <ChoiceField
          form={form}
          name="kind"
          label={t('On')}
          options={[
            { value: 'sale', label: t('Sales') },
            { value: 'purchase', label: t('Purchases') },
          ]}
        />
        <PartyField
          form={form}
          name="partyId"
          label={t('Party')}
          type={kind === 'sale' ? 'customer' : 'supplier'}
          none={brokerId ? t('All parties') : undefined}
        />
        <ChoiceField
          form={form}
          name="method"
          label={t('Rate is')}
          options={optionsOf(METHOD_NAMES)}
        />
        <NumberField
          form={form}
          name="rate"
          label={t('Rate')}
          suffix={method === 'percent' ? '%' : `₹/${method}`}
          hint={t('Blank falls back to the usual rate. Only 0 means no commission.')}
        />
        <ChoiceField
          form={form}
          name="basis"
          label={t('Earned')}
          options={[{ value: '', label: t('As usual') }, ...optionsOf(BASIS_NAMES)]}
        />
        <SwitchField
          form={form}
          name="always"
          label={t('From the beginning')}
          hint={t('A change to settled bills comes up as an adjustment.')}
        />
        {!always && <DateField form={form} name="from" label={t('For bills from')} />}
      </Stacked>
      {terms && canDelete && (
        <Button
          look="danger"
          icon="trash-outline"
          label={t('Delete')}
          onPress={async () =>
            (await remove({
              collection: 'commission-terms',
              id: terms.id,
              version: terms.version,
              name: t('Commission terms'),
              how: 'delete',
            })) && goBack()
          }
        />
      )}
    </FormScreen>
  )
}

export const NewTermsScreen = (): ReactElement => <TermsForm terms={null} />

export const TermsScreen = (): ReactElement => (
  <WithRecord<Terms> collection="commission-terms" title={t('Commission terms')}>
    {(terms) => <TermsForm terms={terms} />}
  </WithRecord>
)
