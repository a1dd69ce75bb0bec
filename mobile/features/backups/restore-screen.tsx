import { useMutation } from '@tanstack/react-query'
import { entityName } from '@textile/core/audit'
import { RESTORE_OUTCOMES, type BackupList, type RestoreSummary } from '@textile/core/backup'
import { formatMoment } from '@textile/core/dates'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { EmptyBox, Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'
import { api } from '@/lib/session'
import { LONG_WAIT_MS } from './backups-screen'

function Consequences({ groups, negativeStock }: RestoreSummary): ReactElement {
  return (
    <>
      {negativeStock.length > 0 && (
        <Notice
          tone="warning"
          message={t('Stock will be below zero on some day: {{items}}', {
            items: negativeStock.join(', '),
          })}
        />
      )}
      {groups.map(({ outcome, count, records }) => (
        <Section key={outcome} title={`${t(RESTORE_OUTCOMES[outcome])} (${count})`}>
          {outcome === 'kept' && (
            <Text color="muted">
              {t('The government holds these, or something that stays rests on them.')}
            </Text>
          )}
          <Card>
            {records.map(({ entity, id, label }) => (
              <Fact key={id} label={t(entityName(entity))} value={label ?? t('Draft')} />
            ))}
            {count > records.length && (
              <Text color="muted">{t('and {{more}} more', { more: count - records.length })}</Text>
            )}
          </Card>
        </Section>
      ))}
      {!groups.length && <EmptyBox message={t('No record has changed since this backup.')} />}
    </>
  )
}

export function RestoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const all = useCompanyPath()('backups')
  const path = `${all}/${encodeURIComponent(id)}`
  const backup = useGet<BackupList>(all).data?.rows.find((each) => each.id === id)
  const moment = backup ? formatMoment(backup.createdAt) : ''
  // Not a cached read: the list must be of the books as they are now, and working it out holds them up.
  const { data, error, mutate } = useMutation({
    mutationFn: () =>
      api<RestoreSummary>({ method: 'POST', path: `${path}/preview`, timeoutMs: LONG_WAIT_MS }),
  })
  useEffect(() => mutate(), [mutate, path])
  const [key] = useState(newId)

  async function restore(): Promise<void> {
    const sure = await confirm({
      title: t('Restore the backup of {{moment}}?', { moment }),
      message: t(
        'This changes the books for every user. They are backed up first, so you can undo it.',
      ),
      yes: t('Restore the books'),
      danger: true,
    })
    if (!sure) return
    await send({ method: 'POST', path: `${path}/restore`, key, timeoutMs: LONG_WAIT_MS })
    notify(t('The books are restored.'))
    goBack()
  }
  return (
    <Screen
      title={t('Restore')}
      subtitle={moment}
      footer={
        data && (
          <Button
            look="danger"
            icon="arrow-undo-outline"
            label={t('Restore this backup')}
            onPress={restore}
          />
        )
      }
    >
      <Notice
        message={t(
          'This is what a restore will do. The audit trail, the users and the numbering stay as they are.',
        )}
      />
      {data ? <Consequences {...data} /> : <Waiting query={{ error, refetch: mutate }} />}
    </Screen>
  )
}
