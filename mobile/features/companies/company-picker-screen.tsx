import { ROLE_NAMES } from '@textile/core/access'
import type { MyCompany } from '@textile/core/company'
import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useCompanies } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { openCompany, openCompanyId, signOut } from '@/lib/session'
import { createStore, useStore } from '@/lib/store'

/** A first sign-up goes straight on to Create Company. */
export const justSignedUp = createStore(false)

export async function enterCompany(id: string): Promise<void> {
  await openCompany(id)
  router.dismissTo('/')
}

function Choices({ companies }: { companies: MyCompany[] }): ReactElement {
  const openId = useStore(openCompanyId)
  const addCompany = (): void => router.push('/companies/new')
  const reporting = companies.filter(({ membership }) => membership.canViewReports)
  async function openAll([first]: MyCompany[]): Promise<void> {
    await enterCompany(reporting.find(({ id }) => id === openId)?.id ?? first?.id ?? '')
    router.push('/reports?companyId=all')
  }
  if (!companies.length) {
    return (
      <EmptyBox message={t('You have no company yet.')}>
        <Button icon="add" label={t('Create your first company')} onPress={addCompany} />
      </EmptyBox>
    )
  }
  return (
    <Stacked>
      {companies.map(({ id, name, gstin, membership }) => (
        <Row
          key={id}
          icon="business-outline"
          title={name}
          subtitle={dotted(gstin, t(ROLE_NAMES[membership.role]))}
          badges={id === openId ? [{ label: t('Open now'), tone: 'info' }] : []}
          onPress={() => void enterCompany(id)}
        />
      ))}
      {reporting.length > 0 && (
        <Row
          icon="albums-outline"
          title={t('All companies')}
          subtitle={t('Reports across your companies')}
          onPress={() => void openAll(reporting)}
        />
      )}
      {companies.some(({ membership }) => membership.role === 'owner') && (
        <Button look="tinted" label={t('+ Company')} onPress={addCompany} />
      )}
    </Stacked>
  )
}

export function CompanyPicker({ switching }: { switching?: boolean }): ReactElement {
  const companies = useCompanies()
  const isNew = useStore(justSignedUp)
  useEffect(() => {
    if (!isNew) return
    justSignedUp.set(false)
    router.push('/companies/new')
  }, [isNew])
  return (
    <Screen kind={switching ? 'stack' : 'tab'} clearsHomeBar title={t('Companies')}>
      <Loaded query={companies}>{({ rows }) => <Choices companies={rows} />}</Loaded>
      <Button
        look="outlined"
        icon="key-outline"
        label={t('Join with a code')}
        onPress={() => router.push('/join')}
      />
      {!switching && (
        <Button look="danger" icon="log-out-outline" label={t('Sign out')} onPress={signOut} />
      )}
    </Screen>
  )
}

export const CompanyPickerScreen = (): ReactElement => <CompanyPicker switching />
