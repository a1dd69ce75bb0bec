import { useQuery } from '@tanstack/react-query'
import type { MyCompany } from '@textile/core/company'
import type { Page } from '@textile/core/fields'
import { RECORD_FILTERS, type RecordFilter } from '@textile/core/report'
import type { ReactElement } from 'react'
import type { Option } from '@/components/ui/chips'
import { Picker } from '@/components/ui/picker'
import { dotted, t } from '@/lib/i18n'
import { messageOf } from '@/lib/notify'
import { api } from '@/lib/session'

const COLLECTIONS: Record<RecordFilter, string> = {
  partyId: 'parties',
  brokerId: 'parties',
  itemId: 'items',
  accountId: 'accounts',
}

interface Master {
  id: string
  name: string
  type?: string
  city?: string | null
}

async function optionsIn(companies: MyCompany[], filter: RecordFilter): Promise<Option[]> {
  const options: Option[] = []
  for (const company of companies) {
    const path = `/companies/${company.id}/${COLLECTIONS[filter]}`
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Master> = await api({
        method: 'GET',
        path,
        query: { cursor, limit: 1000, archived: 'all' },
      })
      for (const { id, name, type, city } of page.rows) {
        if (filter !== 'brokerId' || type === 'broker')
          options.push({
            value: id,
            label: filter === 'accountId' ? t(name) : name,
            detail: dotted(city, companies.length > 1 && company.name),
          })
      }
      cursor = page.next
    }
  }
  return options
}

interface RecordPickerProps {
  filter: RecordFilter
  companies: MyCompany[]
  value: string
  /** Whether a report can run without it. */
  optional: boolean
  onChange(id: string): void
}

/** A party, broker, item or account from any of the report's companies. */
export function RecordPicker({
  filter,
  companies,
  optional,
  ...picker
}: RecordPickerProps): ReactElement {
  const { data = [], error } = useQuery({
    queryKey: ['report-filter', filter, companies.map(({ id }) => id)],
    queryFn: () => optionsIn(companies, filter),
  })
  return (
    <Picker
      {...picker}
      label={t(RECORD_FILTERS[filter])}
      options={data}
      none={optional ? t('All') : undefined}
      error={error ? messageOf(error) : undefined}
    />
  )
}
