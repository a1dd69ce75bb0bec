import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { AREAS } from '../areas'

/** Leads from a posting's source, or an audit entry's entity, to that record's screen. */
export function OpenRecord(): ReactElement {
  const { entity, id } = useLocalSearchParams<{ entity: string; id: string }>()
  const collection = AREAS.map((area) => area.collections?.[entity]).find(Boolean)
  return <Redirect href={`/${collection ?? 'history'}/${id}`} />
}
