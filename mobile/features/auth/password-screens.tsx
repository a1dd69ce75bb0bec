import { passwordChangeInput, passwordResetInput, resetRequestInput } from '@textile/core/auth'
import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { CodeField, TextField, type FieldProps } from '@/components/form/fields'
import { FormFault, FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { send } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import { startSession } from '@/lib/session'
import { AuthFrame } from './auth-frame'

function NewPasswordField<Draft extends FieldValues>(
  props: Pick<FieldProps<Draft>, 'form' | 'name'>,
): ReactElement {
  return (
    <TextField
      {...props}
      label={t('New password')}
      hint={t('At least 8 characters.')}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="new-password"
    />
  )
}

export function PasswordScreen(): ReactElement {
  const form = useEntryForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', password: '' },
  })
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: '/auth/password', body })
      notify(t('Your password is changed.'))
      goBack()
    })
  return (
    <FormScreen form={form} onSave={save} title={t('Change password')}>
      <Stacked>
        <TextField
          form={form}
          name="currentPassword"
          label={t('Current password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
        <NewPasswordField form={form} name="password" />
        <Notice message={t('Your other devices will be signed out.')} />
      </Stacked>
    </FormScreen>
  )
}

function AskForCode({ onSent }: { onSent(email: string): void }): ReactElement {
  const form = useEntryForm({ schema: resetRequestInput, initial: { email: '' } })
  const ask = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: '/auth/forgot', body })
      onSent(body.email)
    })
  return (
    <>
      <TextField
        form={form}
        name="email"
        label={t('E-mail')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={ask}
      />
      <FormFault form={form} />
      <Button label={t('Mail me a code')} busy={form.busy} onPress={ask} />
    </>
  )
}

function EnterCode({ email }: { email: string }): ReactElement {
  const form = useEntryForm({
    schema: passwordResetInput,
    initial: { email, code: '', password: '' },
  })
  const reset = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: '/auth/reset', body })
      await startSession('/auth/login', body)
    })
  return (
    <>
      <Notice message={t('If {{email}} has an account, a code is on its way there.', { email })} />
      <CodeField
        form={form}
        name="code"
        label={t('Code from the mail')}
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} name="password" />
      <FormFault form={form} />
      <Button label={t('Set the password and sign in')} busy={form.busy} onPress={reset} />
    </>
  )
}

export function ForgotScreen(): ReactElement {
  const [email, setEmail] = useState<string | null>(null)
  return (
    <AuthFrame title={t('Reset your password')} about={t('A code by mail lets you set a new one.')}>
      <Stacked>
        {email ? <EnterCode email={email} /> : <AskForCode onSent={setEmail} />}
        <Button look="outlined" label={t('Back')} onPress={email ? () => setEmail(null) : goBack} />
      </Stacked>
    </AuthFrame>
  )
}
