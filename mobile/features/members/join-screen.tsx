import { acceptanceInput } from '@textile/core/members'
import type { ReactElement } from 'react'
import { CodeField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { send } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import { session } from '@/lib/session'
import { useStore } from '@/lib/store'

export function JoinScreen(): ReactElement {
  const email = useStore(session)?.user.email ?? ''
  const form = useEntryForm({ schema: acceptanceInput, initial: { code: '' } })
  const join = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: '/invitations/accept', body })
      notify(t('You have joined the company.'))
      goBack()
    })
  return (
    <FormScreen form={form} onSave={join} saveLabel={t('Join')} title={t('Join a company')}>
      <CodeField
        autoFocus
        form={form}
        name="code"
        label={t('Invitation code')}
        hint={t('The owner must have invited {{email}}.', { email })}
        onSubmitEditing={join}
      />
    </FormScreen>
  )
}
