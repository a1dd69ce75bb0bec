import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { CompanyContext } from '@/lib/company'
import { useCompanies } from '@/lib/data'
import { openCompanyId } from '@/lib/session'
import { useStore } from '@/lib/store'
import { CompanyPicker } from '../companies/company-picker-screen'
import { KeepForOffline } from '../offline/keep-for-offline'
import { DeskFrame } from './desk-frame'
import { STACK_OPTIONS } from './stack-options'

/** Every screen below works in one company's books, so until one is open the picker stands in their place. */
export function BooksLayout(): ReactElement {
  const id = useStore(openCompanyId)
  const company = useCompanies().data?.rows.find((each) => each.id === id)
  if (!company) return <CompanyPicker />
  return (
    <CompanyContext value={company}>
      <KeepForOffline />
      <DeskFrame>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </DeskFrame>
    </CompanyContext>
  )
}
