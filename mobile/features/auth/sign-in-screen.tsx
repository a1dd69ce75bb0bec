import { signInInput, type ServerInfo } from '@textile/core/auth'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { TextField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { startSession } from '@/lib/session'
import { LanguageChoice } from '../home/language'
import { AuthFrame } from './auth-frame'

export function SignInScreen(): ReactElement {
  const form = useEntryForm({ schema: signInInput, initial: { email: '', password: '' } })
  const samples = useGet<ServerInfo>('/server').data?.sampleLogins ?? []
  const signIn = (): Promise<void> => form.submit((input) => startSession('/auth/login', input))
  return (
    <AuthFrame
      title={t('Sign in')}
      about={t('Orders, GST bills, stock and job work, for all your companies.')}
    >
      <Stacked>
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
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={signIn}
        />
        <Button
          look="link"
          label={t('Forgot your password?')}
          onPress={() => router.push('/forgot')}
        />
        <FormFault form={form} />
        <Button label={t('Sign in')} busy={form.busy} onPress={signIn} />
        <Button
          look="outlined"
          label={t('Create an account')}
          onPress={() => router.push('/sign-up')}
        />
      </Stacked>
      {samples.length > 0 && (
        <Section icon="flask-outline" title={t('Try the sample business')}>
          {samples.map(({ title, ...login }) => (
            <Button
              key={login.email}
              look="tinted"
              label={dotted(t(title), login.email)}
              onPress={() => startSession('/auth/login', login)}
            />
          ))}
        </Section>
      )}
      <LanguageChoice />
    </AuthFrame>
  )
}
