import { holds } from '@textile/core/access'
import { label } from '@textile/core/phrase'
import type { Shortcut } from '@/components/data/shortcuts'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import type { Area, Place } from './area'
import { portalArea } from './portal/portal-area'
import { ordersArea } from './orders/orders-area'
import { moneyArea } from './money/money-area'
import { stockArea } from './stock/stock-area'
import { jobWorkArea } from './job-work/job-work-area'
import { commissionArea } from './commission/commission-area'
import { agencyArea } from './agency/agency-area'
import { reportsArea } from './reports/reports-area'
import { returnsArea } from './returns/returns-area'
import { msmeArea } from './msme/msme-area'
import { auditArea } from './audit/audit-area'
import { membersArea } from './members/members-area'
import { backupsArea } from './backups/backups-area'
import { importsArea } from './imports/imports-area'
import { statutoryArea } from './statutory/statutory-area'
import { offlineArea } from './offline/offline-area'

const billingArea: Area = {
  collections: { invoice: 'invoices', party: 'parties', item: 'items' },
  links: [
    {
      on: ['create'],
      title: label('New Invoice'),
      icon: 'document-text-outline',
      href: '/invoices/new?kind=sale',
      right: 'canAdd',
    },
    {
      on: ['create'],
      title: label('New Purchase'),
      icon: 'cart-outline',
      href: '/invoices/new?kind=purchase',
      right: 'canAdd',
    },
    {
      on: ['browse', 'more'],
      title: label('Parties'),
      icon: 'people-outline',
      href: '/parties',
      brokers: true,
    },
    {
      on: ['settings'],
      title: label('Company details'),
      icon: 'business-outline',
      href: '/company',
      right: 'owner',
    },
    {
      on: ['settings'],
      title: label('Billing settings'),
      icon: 'options-outline',
      href: '/settings',
      right: 'owner',
    },
  ],
}

/** Every area, in the order that its links and panels appear. */
export const AREAS: Area[] = [
  billingArea,
  portalArea,
  ordersArea,
  moneyArea,
  stockArea,
  jobWorkArea,
  commissionArea,
  agencyArea,
  reportsArea,
  returnsArea,
  msmeArea,
  auditArea,
  membersArea,
  backupsArea,
  importsArea,
  statutoryArea,
  offlineArea,
]

export function useLinks(place: Place): Shortcut[] {
  const company = useCompany()
  const { membership } = company
  return AREAS.flatMap((area) => area.links ?? [])
    .filter((link) => link.on.includes(place) && holds(membership, link.right ?? 'member'))
    .filter(
      (link) => (link.brokers || membership.role !== 'broker') && (link.when?.(company) ?? true),
    )
    .map(({ title, icon, href }) => ({ title: t(title), icon, href }))
}
