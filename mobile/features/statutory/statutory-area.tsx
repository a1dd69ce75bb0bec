import type { Page } from '@textile/core/fields'
import type { Invoice } from '@textile/core/invoice'
import { formatRupees } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import { FIGURE_TITLES } from '@textile/core/statutory'
import type { TdsDeduction } from '@textile/core/tds'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Area } from '../area'

function TdsPanel({ invoice }: { invoice: Invoice }): ReactElement | null {
  const path = useCompanyPath()('tds-deductions')
  const isShown = !useCompany().membership.brokerPartyId && invoice.kind === 'purchase'
  const deduction = useGet<Page<TdsDeduction>>(isShown ? path : null, { invoiceId: invoice.id })
    .data?.rows[0]
  if (!deduction) return null
  return (
    <Row
      icon="cut-outline"
      title={t(FIGURE_TITLES[`tds${deduction.section}`])}
      figure={formatRupees(deduction.tds)}
      onPress={() => router.push(`/tds-deductions/${deduction.id}`)}
    />
  )
}

export const statutoryArea: Area = {
  collections: { statutoryFigure: 'statutory-figures', tdsDeduction: 'tds-deductions' },
  invoicePanels: [TdsPanel],
  links: [
    {
      on: ['settings'],
      title: label('Statutory figures'),
      icon: 'library-outline',
      href: '/statutory-figures',
      right: 'canViewReports',
    },
  ],
}
