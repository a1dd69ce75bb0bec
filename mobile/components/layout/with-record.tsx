import { useLocalSearchParams } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import type { Stored } from '@textile/core/fields'
import { useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { openCompany } from '@/lib/session'
import { Waiting } from '../data/states'
import { Screen } from './screen'

interface WithRecordProps<Item> {
  collection: string
  /** The screen's title while it loads. */
  title: string
  children(record: Item): ReactNode
}

/** Loads the record that the address's `id` names. One of another company, opened from a report, opens those books. */
export function WithRecord<Item extends Stored>({
  collection,
  title,
  children,
}: WithRecordProps<Item>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useGet<Item>(`/${collection}/${encodeURIComponent(id)}`)
  const openId = useCompany().id
  const companyId = query.data?.companyId
  useEffect(() => {
    if (companyId) void openCompany(companyId)
  }, [companyId])
  return query.data && companyId === openId ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <Waiting query={query} />
    </Screen>
  )
}
