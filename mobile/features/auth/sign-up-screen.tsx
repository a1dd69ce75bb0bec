import { signUpInput } from '@textile/core/auth'
import type { ReactElement } from 'react'
import { CodeField, TextField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { startSession } from '@/lib/session'
import { justSignedUp } from '../companies/company-picker-screen'
import { AuthFrame } from './auth-frame'

export function SignUpScreen(): ReactElement {
  const form = useEntryForm({
    schema: signUpInput,
    initial: { displayName: '', email: '', password: '', inviteCode: '' },
  })
  const signUp = (): Promise<void> =>
    form.submit(async (input) => {
      await startSession('/auth/signup', input)
      justSignedUp.set(!input.inviteCode)
    })
  return (
    <AuthFrame title={t('Create an account')} about={t('Your company comes next.')}>
      <Stacked>
        <TextField form={form} name="displayName" label={t('Your name')} autoComplete="name" />
        <TextField
          form={form}
          name="email"
          label={t('E-mail')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
        />
        <TextField
          form={form}
          name="password"
          label={t('Password')}
          hint={t('At least 8 characters.')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          onSubmitEditing={signUp}
        />
        <CodeField
          form={form}
          name="inviteCode"
          label={t('Invitation code')}
          hint={t("Only if you were invited to someone's books.")}
        />
        <FormFault form={form} />
        <Button label={t('Sign up')} busy={form.busy} onPress={signUp} />
        <Button look="outlined" label={t('I have an account')} onPress={goBack} />
      </Stacked>
    </AuthFrame>
  )
}
