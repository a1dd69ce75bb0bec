import { formatDay, isDay, today } from '@textile/core/dates'
import {
  RECORD_FILTERS,
  type RecordFilter,
  type Report,
  type ReportListing,
} from '@textile/core/report'
import { useState, type ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { FieldRow } from '@/components/layout/section'
import { Button, IconButton } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { DateInput } from '@/components/ui/date-input'
import { Icon, type IconName } from '@/components/ui/icon'
import { Labelled } from '@/components/ui/input'
import { Picker } from '@/components/ui/picker'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { t } from '@/lib/i18n'
import { RecordPicker } from './record-picker'
import {
  forCompany,
  isDated,
  periodOf,
  periodText,
  presetOf,
  PRESETS,
  recordFiltersOf,
  type Params,
} from './report-params'
import { mayRun, useReportingCompanies } from './use-report'

export interface Settings {
  listing: ReportListing
  params: Params
  change(params: Params): void
}

export type Panel = 'period' | 'filters' | 'columns' | 'views' | 'export'

function Pill({
  icon,
  text,
  onPress,
}: {
  icon?: IconName
  text: string
  onPress(): void
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={text}
      hitSlop={3}
      onPress={onPress}
      className="min-h-[38px] max-w-64 flex-row items-center gap-1.5 rounded-full border border-primary-edge bg-primary-tint px-3 active:opacity-70"
    >
      {icon && <Icon name={icon} size={15} color="primary-deep" />}
      <Text strong size="label" color="primary-deep" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </Pressable>
  )
}

export function periodAsked(listing: ReportListing, { asked }: Report): string | false {
  if (listing.filters.includes('period')) return periodText(asked)
  return isDated(listing) && t('As on {{day}}', { day: formatDay(asked.to) })
}

/** Each filter in force, in words. */
export function filterTexts(
  { listing, params }: Omit<Settings, 'change'>,
  report: Report | undefined,
): string[] {
  return [
    ...Object.entries(report?.asked.names ?? {}).map(
      ([filter, name]) =>
        `${t(RECORD_FILTERS[filter as RecordFilter])}: ${filter === 'accountId' ? t(name) : name}`,
    ),
    // The first choice says which report this is; the others matter only once they are changed.
    ...listing.choices.flatMap(({ key, label, options }, index) => {
      const chosen = options.find(({ value }) => value === params[key]) ?? options[0]
      if (!chosen || (index > 0 && chosen === options[0])) return []
      return index > 0 ? `${t(label)}: ${t(chosen.label)}` : t(chosen.label)
    }),
  ]
}

export function FilterBar({
  report,
  onOpen,
  ...settings
}: Settings & { report?: Report; onOpen(panel: Panel): void }): ReactElement {
  const { listing, params } = settings
  const preset = PRESETS[presetOf(listing, params) ?? '']
  const period = periodOf(listing, params, today())
  const presetName = listing.filters.includes('period') ? preset?.label : preset?.asOf
  const dates = period.from ? periodText(period) : t('Up to {{day}}', { day: formatDay(period.to) })
  return (
    <View className="flex-row items-center pb-2 pr-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
        <View className="flex-row gap-2 py-1 pl-4 pr-2">
          {isDated(listing) && (
            <Pill
              icon="calendar-outline"
              text={presetName ? t(presetName) : dates}
              onPress={() => onOpen('period')}
            />
          )}
          {filterTexts(settings, report).map((text) => (
            <Pill key={text} text={text} onPress={() => onOpen('filters')} />
          ))}
        </View>
      </ScrollView>
      <IconButton icon="funnel-outline" label={t('Filters')} onPress={() => onOpen('filters')} />
      {report && (
        <IconButton icon="options-outline" label={t('Columns')} onPress={() => onOpen('columns')} />
      )}
    </View>
  )
}

export function PeriodSheet({
  listing,
  params,
  change,
  onClose,
}: Settings & { onClose(): void }): ReactElement {
  const hasStart = listing.filters.includes('period')
  const now = periodOf(listing, params, today())
  const [from, setFrom] = useState(now.from ?? '')
  const [to, setTo] = useState(now.to)
  const [error, setError] = useState<string>()
  const presets = Object.entries(PRESETS).flatMap(([value, { label, asOf }]) => {
    const name = hasStart ? label : asOf
    return name ? [{ value, label: t(name) }] : []
  })
  function choose(period: Params): void {
    change({ preset: '', from: '', to: '', ...period })
    onClose()
  }
  function chooseDates(): void {
    if (!isDay(to) || (from && !isDay(from))) setError(t('Enter a real date.'))
    else if (from > to) setError(t('The period ends before it begins.'))
    else choose({ from, to })
  }
  return (
    <Sheet open title={t('Period')} onClose={onClose}>
      <Chips
        options={presets}
        value={presetOf(listing, params)}
        onChange={(preset) => choose({ preset })}
      />
      <FieldRow>
        {hasStart && <DateInput grow clearable label={t('From')} value={from} onChange={setFrom} />}
        <DateInput
          grow
          label={hasStart ? t('To') : t('As on')}
          value={to}
          onChange={setTo}
          error={error}
        />
      </FieldRow>
      <Button label={t('Use these dates')} onPress={chooseDates} />
    </Sheet>
  )
}

export function RecordPickers({
  filters,
  listing,
  params,
  change,
}: Settings & { filters: RecordFilter[] }): ReactElement {
  const companies = useReportingCompanies().filter(
    (company) => [company.id, 'all'].includes(params.companyId ?? '') && mayRun(listing, company),
  )
  const isBroker = companies.every(({ membership }) => membership.brokerPartyId)
  const oneOf = listing.needsOneOf ?? []
  const others = (filter: RecordFilter): Params =>
    Object.fromEntries(oneOf.includes(filter) ? oneOf.map((each) => [each, '']) : [])
  return (
    <>
      {filters
        .filter((filter) => !isBroker || filter === 'partyId')
        .map((filter) => (
          <RecordPicker
            key={filter}
            filter={filter}
            companies={
              filter === 'partyId'
                ? companies
                : companies.filter(({ membership }) => !membership.brokerPartyId)
            }
            optional={!oneOf.includes(filter)}
            value={params[filter] ?? ''}
            onChange={(id) => change({ ...others(filter), [filter]: id })}
          />
        ))}
    </>
  )
}

export function FiltersSheet({
  onClose,
  ...settings
}: Settings & { onClose(): void }): ReactElement {
  const { listing, params, change } = settings
  const companies = useReportingCompanies().filter((company) => mayRun(listing, company))
  return (
    <Sheet
      open
      title={t('Filters')}
      onClose={onClose}
      footer={<Button label={t('Show the report')} onPress={onClose} />}
    >
      <Picker
        label={t('Company')}
        options={[
          { value: 'all', label: t('All companies') },
          ...companies.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={params.companyId ?? ''}
        onChange={(companyId) => companyId !== params.companyId && change(forCompany(companyId))}
      />
      {listing.choices.map(({ key, label, options }) => (
        <Labelled key={key} label={t(label)}>
          <Chips
            options={options.map((option) => ({ ...option, label: t(option.label) }))}
            value={params[key] || (options[0]?.value ?? null)}
            // A choice may bring other columns, so what was set for these ones goes.
            onChange={(value) => change({ [key]: value, sort: '', groupBy: '', columns: '' })}
          />
        </Labelled>
      ))}
      <RecordPickers {...settings} filters={recordFiltersOf(listing)} />
    </Sheet>
  )
}
