import { useLocalSearchParams } from 'expo-router'
import type { ComponentType, ReactElement } from 'react'
import { Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { WithRecord } from '@/components/layout/with-record'
import type { PanelProps } from './doubt-panel'
import type { PortalDocument } from './portal-fault'
import { useCredentials, usePortalStatus } from './portal-link'

/** Loads the document that a `/portal/<path>/<id>/…` address names, and how it stands with the portal. */
export function WithPapers({
  title,
  Form,
}: {
  title: string
  Form: ComponentType<PanelProps & { title: string }>
}): ReactElement {
  const params = useLocalSearchParams<{ path: string; id: string }>()
  const path = encodeURIComponent(params.path)
  const address = `/${path}/${encodeURIComponent(params.id)}`
  const query = usePortalStatus(address)
  const { credentials } = useCredentials()
  return (
    <WithRecord<PortalDocument> collection={path} title={title}>
      {(document) =>
        query.data && credentials !== undefined ? (
          <Form title={title} address={address} document={document} status={query.data} />
        ) : (
          <Screen title={title}>
            <Waiting query={query} />
          </Screen>
        )
      }
    </WithRecord>
  )
}
