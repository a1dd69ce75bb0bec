import { say } from '@textile/core/phrase'
import { CANCEL_REASONS, cancellationInput } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { ChoiceField, optionsOf, SwitchField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { Notice } from '@/components/ui/notice'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { usePortalLink } from './portal-link'
import { WithPapers } from './with-papers'

type FormProps = PanelProps & { title: string }

function CancelForm({
  title,
  address,
  document,
  status,
  ewayOnly,
}: FormProps & { ewayOnly?: boolean }): ReactElement {
  const { direct, call } = usePortalLink(status.portal)
  const form = useEntryForm({
    schema: cancellationInput,
    initial: { choice: 'dataEntry', reason: '', cancelledOnPortal: false },
    toInput: ({ choice, reason, cancelledOnPortal }) => ({
      reason: choice || reason,
      cancelledOnPortal,
    }),
  })
  const { choice, cancelledOnPortal } = useWatch({ control: form.control })
  const nothingHeld = !ewayOnly && status.irnCancelled && !document.ewbNo
  const save = (): Promise<void> =>
    form.submit(async (input) => {
      if (!direct && !input.cancelledOnPortal && !nothingHeld)
        throw invalid(
          'notYet',
          say("Cancel it on the portal's website first, then switch this on."),
          'cancelledOnPortal',
        )
      await call(`${address}/${ewayOnly ? 'ewaybill/cancel' : 'cancel'}`, input)
      notify(t('Cancelled'))
      goBack()
    })
  const warning = ewayOnly
    ? t('The goods may not move until a new e-way bill is made. The document itself stays.')
    : t(
        'Its e-way bill and IRN go with it. This cannot be undone, and the number is never used again.',
      )
  return (
    <FormScreen
      danger
      form={form}
      onSave={save}
      saveLabel={
        cancelledOnPortal || !direct || nothingHeld
          ? t('Record the cancellation')
          : t('Cancel on the portal')
      }
      title={title}
      subtitle={dotted(document.number, document.ewbNo)}
    >
      <Notice tone="warning" message={warning} />
      <Stacked>
        <ChoiceField
          form={form}
          name="choice"
          label={t('Reason')}
          options={[...optionsOf(CANCEL_REASONS), { value: '', label: t('Other') }]}
        />
        {!choice && (
          <TextField form={form} name="reason" label={t('What happened')} maxLength={100} />
        )}
        {!nothingHeld && (
          <SwitchField
            form={form}
            name="cancelledOnPortal"
            label={t("I have cancelled it on the portal's website")}
            hint={t('Nothing is sent, and the audit trail records your word.')}
          />
        )}
      </Stacked>
    </FormScreen>
  )
}

const EwayCancelForm = (props: FormProps): ReactElement => <CancelForm {...props} ewayOnly />

export const CancelBillScreen = (): ReactElement => (
  <WithPapers title={t('Cancel this bill')} Form={CancelForm} />
)
export const CancelEwayScreen = (): ReactElement => (
  <WithPapers title={t('Cancel the e-way bill')} Form={EwayCancelForm} />
)
