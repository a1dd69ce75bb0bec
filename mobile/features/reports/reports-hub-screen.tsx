import { REPORT_GROUPS, type ReportGroup, type ReportListing } from '@textile/core/report'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Grid, Section, Stacked } from '@/components/layout/section'
import { Chips } from '@/components/ui/chips'
import type { IconName } from '@/components/ui/icon'
import { Input } from '@/components/ui/input'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { viewParams, type Params } from './report-params'
import { mayRun, useListings, useReportingCompanies, useViews } from './use-report'

const ICONS: Record<ReportGroup, IconName> = {
  books: 'book-outline',
  trade: 'trending-up-outline',
  orders: 'clipboard-outline',
  outstanding: 'wallet-outline',
  commission: 'cash-outline',
  agency: 'swap-horizontal-outline',
  gst: 'receipt-outline',
  msme: 'hourglass-outline',
  stock: 'cube-outline',
  jobWork: 'color-fill-outline',
  audit: 'shield-checkmark-outline',
}
const GROUPS = Object.keys(REPORT_GROUPS) as ReportGroup[]

function Reports({
  listings,
  companyId,
}: {
  listings: ReportListing[]
  companyId: string
}): ReactElement {
  const [search, setSearch] = useState('')
  const { id, gstin } = useCompany()
  const files = companyId === id && gstin !== null
  const [only, setOnly] = useState('')
  const words = search.toLowerCase().split(/\s+/)
  const matches = (...texts: string[]): boolean =>
    words.every((word) => texts.join(' ').toLowerCase().includes(word))
  const open = (type: string, params?: Params): void =>
    router.push(`/reports/${type}?${new URLSearchParams({ companyId, ...params })}`)

  const offered = listings.filter(({ group }) => search || !only || group === only)
  const found = offered.filter(({ title, about, group }) =>
    matches(title, t(title), t(about), t(REPORT_GROUPS[group])),
  )
  const views = useViews().flatMap((view) => {
    const listing = offered.find(({ type }) => type === view.reportType)
    return listing && matches(view.name, t(listing.title)) ? [{ view, listing }] : []
  })
  const groupsOf = (some: ReportListing[]): ReportGroup[] =>
    GROUPS.filter((group) => some.some((listing) => listing.group === group))
  const chips = groupsOf(listings).map((group) => ({
    value: group,
    label: t(REPORT_GROUPS[group]),
  }))
  return (
    <>
      <Stacked>
        <Input
          bare
          label={t('Find a report')}
          placeholder={t('Find a report')}
          icon="search-outline"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
        {!search && (
          <Chips
            scroll
            options={[{ value: '', label: t('All') }, ...chips]}
            value={only}
            onChange={setOnly}
          />
        )}
      </Stacked>
      {views.length > 0 && (
        <Section title={t('Saved views')} icon="bookmark-outline">
          <Grid>
            {views.map(({ view, listing }) => (
              <Row
                grow
                key={view.id}
                title={view.name}
                subtitle={t(listing.title)}
                onPress={() => open(listing.type, viewParams(view))}
              />
            ))}
          </Grid>
        </Section>
      )}
      {groupsOf(found).map((group) => (
        <Section key={group} title={t(REPORT_GROUPS[group])} icon={ICONS[group]}>
          <Grid>
            {group === 'gst' && files && (
              <Row
                grow
                title={t('GST returns')}
                subtitle={t('Upload files, GSTR-2B and filing')}
                onPress={() => router.push('/gst-returns')}
              />
            )}
            {found
              .filter((listing) => listing.group === group)
              .map(({ type, title, about }) => (
                <Row
                  grow
                  key={type}
                  title={t(title)}
                  subtitle={t(about)}
                  onPress={() => open(type)}
                />
              ))}
          </Grid>
        </Section>
      ))}
      {!found.length && !views.length && <EmptyBox message={t('Nothing matches this search.')} />}
    </>
  )
}

export function ReportsHubScreen(): ReactElement {
  const company = useCompany()
  const [isAll, setAll] = useState(useLocalSearchParams().companyId === 'all')
  const reporting = useReportingCompanies()
  const chosen = isAll ? reporting : reporting.filter(({ id }) => id === company.id)
  const listings = useListings()
  return (
    <Screen wide title={t('Reports')} subtitle={isAll ? t('All companies') : company.name}>
      {reporting.length > 1 && (
        <Chips
          options={[
            { value: 'one', label: company.name },
            { value: 'all', label: t('All companies') },
          ]}
          value={isAll ? 'all' : 'one'}
          onChange={(value) => setAll(value === 'all')}
        />
      )}
      {chosen.length ? (
        <Loaded query={listings}>
          {({ rows }) => (
            <Reports
              companyId={isAll ? 'all' : company.id}
              listings={rows.filter((listing) => chosen.some((each) => mayRun(listing, each)))}
            />
          )}
        </Loaded>
      ) : (
        <EmptyBox message={t('You do not have the right to do this. Ask the owner.')} />
      )}
    </Screen>
  )
}
