import { credentialsInput, type Credentials, type Desk } from '@textile/core/portal'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import { useCredentials } from './portal-link'

function LoginForm({ kept }: { kept: Credentials | null }): ReactElement {
  const { name, gstin } = useCompany()
  const { keep } = useCredentials()
  const portal = useGet<Desk>(useCompanyPath()('portal')).data?.portal
  const form = useEntryForm({
    schema: credentialsInput,
    initial: { username: kept?.username ?? '', password: '' },
  })
  async function store(credentials: Credentials | null): Promise<void> {
    await keep(credentials)
    notify(credentials ? t('Saved') : t('Removed from this device'))
    goBack()
  }
  return (
    <FormScreen
      form={form}
      onSave={() => form.submit(store)}
      title={t('Portal login')}
      subtitle={dotted(name, gstin)}
    >
      {portal === 'stand-in' && (
        <Notice message={t('This server uses a test portal, which needs no login.')} />
      )}
      {portal === null && (
        <Notice
          tone="warning"
          message={t(
            'This server has no API access to the portal, so e-invoices and e-way bills go by upload file. No login is needed for that.',
          )}
        />
      )}
      <Text color="muted">
        {t(
          "Use the API user that you made on the e-invoice website under API Registration, not the website's own login.",
        )}
      </Text>
      <Stacked>
        <TextField
          form={form}
          name="username"
          label={t('API user name')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
        <TextField
          secureTextEntry
          form={form}
          name="password"
          label={t('API password')}
          hint={kept ? t('A password is saved. Type to replace it.') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      </Stacked>
      <Notice
        icon="lock-closed-outline"
        message={
          Platform.OS === 'web'
            ? t(
                'A browser keeps this login only until the tab is closed. The server never stores it.',
              )
            : t("This login stays in the phone's secure store. The server never stores it.")
        }
      />
      {kept && (
        <Button look="danger" label={t('Remove from this device')} onPress={() => store(null)} />
      )}
    </FormScreen>
  )
}

export function PortalLoginScreen(): ReactElement | null {
  const { credentials } = useCredentials()
  return credentials === undefined ? null : <LoginForm kept={credentials} />
}
