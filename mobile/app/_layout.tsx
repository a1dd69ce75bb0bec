import '@/theme/global.css'
import type { ReactElement } from 'react'
import { InLanguage } from '@/features/home/language'
import { RootLayout } from '@/features/home/root-layout'

export default function Root(): ReactElement {
  return (
    <InLanguage>
      <RootLayout />
    </InLanguage>
  )
}
