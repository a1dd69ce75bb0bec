import { router, useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import type { Stored } from '@textile/core/fields'
import { useCan, useCanEnter, useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { useShortcut } from '@/lib/keys'
import { goBack } from '@/lib/navigation'
import { remove, type Removable } from '../data/removal'
import { Button, IconButton } from '../ui/button'
import { Screen, type ScreenProps } from './screen'
import { Beside } from './section'

interface DetailScreenProps extends ScreenProps {
  collection: string
  record: Stored
  /** Whether the record can be edited at all; the user's right is checked here. */
  editable?: boolean
  removal?: Removable['how'] | false
  /** Its details and next steps, which a desk shows beside the record. */
  aside?: ReactNode
  /** The address of the form for the next one of its kind. */
  another?: string
}

/** A record's own screen, with Edit, its history, and Cancel or Delete for those who may. */
export function DetailScreen({
  collection,
  record,
  editable,
  removal: how,
  actions,
  aside,
  another,
  children,
  ...screen
}: DetailScreenProps): ReactElement {
  const [canEdit, canDelete, canView] = [
    useCanEnter('canEdit', collection),
    useCan('canDelete'),
    useCan('canViewReports'),
  ]
  const isBroker = useCompany().membership.role === 'broker'
  const { id, version } = record
  const makeAnother =
    useCanEnter('canAdd', collection) && another ? () => router.replace(another) : null
  useShortcut('another', useIsFocused() ? makeAnother : null)
  const headerActions = (
    <>
      {actions}
      {makeAnother && <IconButton icon="add" label={t('Make another')} onPress={makeAnother} />}
      {canView && !isBroker && (
        <IconButton
          icon="time-outline"
          label={t('History')}
          onPress={() => router.push(`/history/${id}`)}
        />
      )}
      {editable && canEdit && (
        <IconButton
          icon="create-outline"
          label={t('Edit')}
          onPress={() => router.push(`/${collection}/${id}/edit`)}
        />
      )}
    </>
  )
  const removing = how && canDelete && (
    <Button
      look="danger"
      icon="trash-outline"
      label={how === 'cancel' ? t('Cancel this document') : t('Delete')}
      onPress={async () =>
        (await remove({ collection, id, version, name: screen.title, how })) && goBack()
      }
    />
  )
  return (
    <Screen {...screen} wide={Boolean(aside)} actions={headerActions}>
      {aside ? (
        <Beside
          aside={
            <>
              {aside}
              {removing}
            </>
          }
        >
          {children}
        </Beside>
      ) : (
        <>
          {children}
          {removing}
        </>
      )}
    </Screen>
  )
}
