import { ROLE_NAMES, type Role } from '@textile/core/access'
import type { Page } from '@textile/core/fields'
import {
  FLAG_NAMES,
  FLAGS,
  invitationInput,
  memberInput,
  USUAL_FLAGS,
  type Invitation,
  type Member,
} from '@textile/core/members'
import { label } from '@textile/core/phrase'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { EmptyBox, Waiting } from '@/components/data/states'
import { ChoiceField, optionsOf, SwitchField, TextField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { draftOf, setField, useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'

const BLANK = { email: '', role: 'clerk', brokerPartyId: '', ...USUAL_FLAGS.clerk }
type Draft = typeof BLANK

const FLAG_HINTS = {
  canAdd: label('New entries, e-invoices and e-way bills'),
  canEdit: label('Change what is saved'),
  canDelete: label('Delete, or cancel a numbered document'),
  canViewReports: label("Home's figures, ledgers, returns and reports"),
}

function RightsFields({ form }: { form: UseFormReturn<Draft> }): ReactElement {
  const role = useWatch({ control: form.control, name: 'role' })
  const company = useCompany()
  const followRole = (chosen: string): void =>
    FLAGS.forEach((flag) => setField(form, flag, USUAL_FLAGS[chosen as Role][flag]))
  return (
    <>
      <Stacked>
        <ChoiceField
          form={form}
          name="role"
          label={t('Role')}
          options={optionsOf(ROLE_NAMES)}
          onChanged={followRole}
        />
        {role === 'broker' && (
          <PartyField
            only
            type="broker"
            form={form}
            name="brokerPartyId"
            label={t('Which broker')}
            hint={t("They see only this broker's parties, orders, bills and commission.")}
          />
        )}
      </Stacked>
      {role === 'owner' ? (
        <Notice message={t('An owner can do everything, including settings, users and backups.')} />
      ) : (
        <Section icon="key-outline" title={t('Rights in {{company}}', { company: company.name })}>
          {FLAGS.map((flag) => (
            <SwitchField
              key={flag}
              form={form}
              name={flag}
              label={t(FLAG_NAMES[flag])}
              hint={t(FLAG_HINTS[flag])}
            />
          ))}
        </Section>
      )}
    </>
  )
}

export function InviteScreen(): ReactElement {
  const path = useCompanyPath()('invitations')
  const form = useEntryForm({ schema: invitationInput, initial: BLANK })
  const invite = (): Promise<void> =>
    form.submit(async (body) => {
      const { id, mailed } = await send<Invitation & { mailed: boolean }>({
        method: 'POST',
        path,
        body,
      })
      if (mailed) notify(t('The invitation is mailed.'))
      router.dismissTo(`/users?invitation=${id}`)
    })
  return (
    <FormScreen form={form} onSave={invite} saveLabel={t('Invite')} title={t('Invite a user')}>
      <TextField
        form={form}
        name="email"
        label={t('E-mail')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RightsFields form={form} />
    </FormScreen>
  )
}

function MemberForm({ member }: { member: Member }): ReactElement {
  const path = useCompanyPath()(`members/${member.userId}`)
  const form = useEntryForm({ schema: memberInput, initial: draftOf(BLANK, member) })
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'PUT', path, body })
      notify(t('Saved'))
      goBack()
    })
  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('Remove {{name}}?', { name: member.displayName }),
      message: t('They lose these books at once. What they entered stays.'),
      yes: t('Remove'),
      danger: true,
    })
    if (!sure) return
    await send({ method: 'DELETE', path })
    goBack()
  }
  return (
    <FormScreen form={form} onSave={save} title={member.displayName} subtitle={member.email}>
      <RightsFields form={form} />
      <Button
        look="danger"
        icon="person-remove-outline"
        label={t('Remove from this company')}
        onPress={remove}
      />
    </FormScreen>
  )
}

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const members = useGet<Page<Member>>(useCompanyPath()('members'))
  const member = members.data?.rows.find(({ userId }) => userId === id)
  if (member) return <MemberForm member={member} />
  return (
    <Screen title={t('User')}>
      {members.data ? (
        <EmptyBox message={t('This user is not in the company.')} />
      ) : (
        <Waiting query={members} />
      )}
    </Screen>
  )
}
