import { actionName, AUDIT_VIEWS, entityName } from '@textile/core/audit'
import { formatDay } from '@textile/core/dates'
import { useLocalSearchParams } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { Shortcuts } from '@/components/data/shortcuts'
import { optionsOf } from '@/components/form/fields'
import { Screen } from '@/components/layout/screen'
import { Chips } from '@/components/ui/chips'
import { Opener } from '@/components/ui/input'
import { useCompany } from '@/lib/company'
import { useCompanies, useParties } from '@/lib/data'
import { draftOf } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { NO_FILTERS, TrailFilterForm, type TrailFilters } from './trail-filters'
import { TrailList } from './trail-list'

function useSummary({ number, from, to, user, entity, action, partyId }: TrailFilters): string {
  const party = useParties().data?.find(({ id }) => id === partyId)
  return dotted(
    number,
    from && t('From {{day}}', { day: formatDay(from) }),
    to && t('Up to {{day}}', { day: formatDay(to) }),
    user,
    entity && t(entityName(entity)),
    action && t(actionName(action)),
    party?.name,
  )
}

export function TrailScreen(): ReactElement {
  const params = useLocalSearchParams<Record<string, string>>()
  const open = useCompany()
  const [view, setView] = useState(params.view ?? 'all')
  const [filters, setFilters] = useState(() => draftOf(NO_FILTERS, params))
  const [isFiltering, setFiltering] = useState(false)
  usePreventRemove(isFiltering, () => setFiltering(false))
  const summary = useSummary(filters)
  const companyId = filters.companyId || open.id
  const company = useCompanies().data?.rows.find(({ id }) => id === companyId)
  const title = t('Audit trail')
  const subtitle = company?.name ?? t('All companies')

  // A page, not a sheet: its pickers raise sheets of their own.
  if (isFiltering) {
    const apply = (chosen: TrailFilters): void => {
      setFilters(chosen)
      setFiltering(false)
    }
    return (
      <Screen title={t('Filter entries')} onBack={() => setFiltering(false)}>
        <TrailFilterForm initial={filters} onApply={apply} />
      </Screen>
    )
  }

  const query = Object.fromEntries(
    Object.entries({ ...filters, companyId, view }).filter(([, value]) => value),
  )
  const above = (
    <>
      <Shortcuts
        shortcuts={[
          { title: t('Verify'), icon: 'shield-checkmark-outline', href: '/audit/verify' },
          {
            title: t('Activity by user'),
            icon: 'people-outline',
            href: `/reports/audit-activity?companyId=${companyId}`,
          },
          {
            title: t('Number series'),
            icon: 'list-outline',
            href: `/reports/audit-series?companyId=${companyId}`,
          },
          {
            title: t('Table and export'),
            icon: 'grid-outline',
            href: `/reports/audit-trail?${new URLSearchParams(query)}`,
          },
        ]}
      />
      <Opener
        bare
        label={t('Filter entries')}
        icon="options-outline"
        text={summary}
        placeholder={t('Filter by period, user, party or number')}
        onPress={() => setFiltering(true)}
      />
      <Chips scroll options={optionsOf(AUDIT_VIEWS)} value={view} onChange={setView} />
    </>
  )
  return (
    <Screen fixed title={title} subtitle={subtitle}>
      <TrailList
        query={query}
        above={above}
        empty={t('No entry matches. Try another view, or clear the filters.')}
      />
    </Screen>
  )
}

export function HistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const companyId = useCompany().id
  return (
    <Screen fixed title={t('History')} subtitle={t('Every change, newest first')}>
      <TrailList query={{ companyId, entityId: id }} empty={t('Nobody has changed this yet.')} />
    </Screen>
  )
}
