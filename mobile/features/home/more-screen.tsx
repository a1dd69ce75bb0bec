import { ROLE_NAMES } from '@textile/core/access'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Shortcuts } from '@/components/data/shortcuts'
import { Screen } from '@/components/layout/screen'
import { Grid, Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useCompany } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'
import { session, signOut } from '@/lib/session'
import { useStore } from '@/lib/store'
import { useLinks } from '../areas'
import { LanguageChoice } from './language'

export function MoreScreen(): ReactElement {
  const { name, membership } = useCompany()
  const email = useStore(session)?.user.email
  const settings = useLinks('settings')
  return (
    <Screen wide kind="tab" title={t('More')}>
      <Row
        icon="business-outline"
        title={name}
        subtitle={dotted(t(ROLE_NAMES[membership.role]), email)}
        onPress={() => router.push('/companies')}
      />
      <Shortcuts shortcuts={useLinks('more')} />
      <Section icon="settings-outline" title={t('Settings')}>
        <Grid>
          {settings.map(({ href, ...link }) => (
            <Row grow key={href} {...link} onPress={() => router.push(href)} />
          ))}
        </Grid>
      </Section>
      <Section icon="language-outline" title={t('Language')}>
        <LanguageChoice />
      </Section>
      <Button look="danger" icon="log-out-outline" label={t('Sign out')} onPress={signOut} />
    </Screen>
  )
}
