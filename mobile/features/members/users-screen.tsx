import { ROLE_NAMES, type Membership } from '@textile/core/access'
import { formatCode } from '@textile/core/auth'
import { dayOf, formatDay } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import {
  FLAG_NAMES,
  FLAGS,
  invitationMessage,
  type Invitation,
  type Member,
} from '@textile/core/members'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section } from '@/components/layout/section'
import type { BadgeProps } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { serverUrl } from '@/lib/session'
import { shareText } from '@/lib/share-text'

function rightsBadges(rights: Membership): BadgeProps[] {
  const flags = rights.role === 'owner' ? [] : FLAGS.filter((flag) => rights[flag])
  return [
    { label: t(ROLE_NAMES[rights.role]), tone: 'info' },
    ...flags.map((flag) => ({ label: t(FLAG_NAMES[flag]) })),
  ]
}

const hasExpired = ({ expiresAt }: Invitation): boolean => new Date(expiresAt) < new Date()

function InvitationSheet({ invitation }: { invitation: Invitation }): ReactElement {
  const { name } = useCompany()
  const path = useCompanyPath()('invitations')
  const message = spoken(invitationMessage(invitation, name))
  const close = (): void => router.setParams({ invitation: undefined })
  async function renew(): Promise<void> {
    const { id } = await send<Invitation>({ method: 'POST', path, body: invitation })
    router.setParams({ invitation: id })
  }
  return (
    <Sheet open title={t('Invitation code')} onClose={close}>
      {hasExpired(invitation) ? (
        <Button label={t('Make a new code')} onPress={renew} />
      ) : (
        <>
          <Text selectable size="hero" strong align="center" color="primary-deep">
            {formatCode(invitation.code)}
          </Text>
          <Text color="muted">
            {t('Send this code to {{email}}. It works once, and only for that address.', {
              email: invitation.email,
            })}
          </Text>
          <Button
            icon="share-social-outline"
            label={t('Share the invitation')}
            onPress={() => shareText(`${message}\n${serverUrl.get()}`)}
          />
        </>
      )}
      <Button
        look="danger"
        label={t('Withdraw the invitation')}
        onPress={() => send({ method: 'DELETE', path: `${path}/${invitation.id}` }).then(close)}
      />
    </Sheet>
  )
}

export function UsersScreen(): ReactElement {
  const inCompany = useCompanyPath()
  const members = useGet<Page<Member>>(inCompany('members'))
  const invitations = useGet<Page<Invitation>>(inCompany('invitations')).data?.rows ?? []
  const params = useLocalSearchParams<{ invitation?: string }>()
  const opened = invitations.find(({ id }) => id === params.invitation)
  const invite = useCan('owner') && (
    <Button
      icon="person-add-outline"
      label={t('Invite a user')}
      onPress={() => router.push('/users/new')}
    />
  )
  return (
    <Screen title={t('Users & Permissions')} subtitle={useCompany().name} footer={invite}>
      <Section icon="people-outline" title={t('Users')}>
        <Loaded query={members}>
          {({ rows }) =>
            rows.map((member) => (
              <Row
                key={member.userId}
                title={member.displayName}
                subtitle={member.displayName === member.email ? undefined : member.email}
                badges={rightsBadges(member)}
                onPress={() => router.push(`/users/${member.userId}`)}
              />
            ))
          }
        </Loaded>
      </Section>
      {invitations.length > 0 && (
        <Section icon="mail-outline" title={t('Invited')}>
          {invitations.map((invitation) => (
            <Row
              key={invitation.id}
              title={invitation.email}
              subtitle={
                hasExpired(invitation)
                  ? t('The code has expired')
                  : dotted(
                      formatCode(invitation.code),
                      t('until {{day}}', { day: formatDay(dayOf(invitation.expiresAt)) }),
                    )
              }
              badges={rightsBadges(invitation)}
              onPress={() => router.setParams({ invitation: invitation.id })}
            />
          ))}
        </Section>
      )}
      {opened && <InvitationSheet invitation={opened} />}
    </Screen>
  )
}
