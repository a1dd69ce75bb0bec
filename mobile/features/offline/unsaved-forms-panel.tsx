import { router, useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { useParties } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { session } from '@/lib/session'
import { useStore } from '@/lib/store'
import {
  forgetUnsavedForm,
  keepUnsavedForm,
  unsavedFormChanges,
  unsavedForms,
  type UnsavedForm,
} from '@/lib/unsaved-forms'

function Resume({ userId, form }: { userId: string; form: UnsavedForm }): ReactElement {
  const party = useParties().data?.find(({ id }) => id === form.changes.partyId)?.name
  const title = dotted(form.title, party && !form.title.includes(party) && party)
  function open(): void {
    keepUnsavedForm(userId, form)
    router.push(form.href)
  }
  return (
    <Notice
      icon="create-outline"
      message={t('Not saved yet: {{title}}', { title })}
      onPress={open}
    />
  )
}

function UnsavedForms({ userId }: { userId: string }): ReactElement | null {
  const company = useCompany()
  useStore(unsavedFormChanges)
  const forms = unsavedForms(userId).filter(({ companyId }) => companyId === company.id)
  async function discard({ id, title }: UnsavedForm): Promise<void> {
    const question = { title: t('Discard what you typed?'), message: title, yes: t('Discard') }
    if (await confirm({ ...question, danger: true })) forgetUnsavedForm(userId, id)
  }
  if (!forms.length) return null
  return (
    <View className="gap-2">
      {forms.map((form) => (
        <View key={form.id} className="flex-row items-center gap-1">
          <View className="flex-1">
            <Resume userId={userId} form={form} />
          </View>
          <IconButton icon="trash-outline" label={t('Discard')} onPress={() => discard(form)} />
        </View>
      ))}
    </View>
  )
}

/** Leads back to each form that was left half filled. Behind an open form it reads nothing. */
export function UnsavedFormsPanel(): ReactElement | null {
  const userId = useStore(session)?.user.id
  return useIsFocused() && userId ? <UnsavedForms userId={userId} /> : null
}
