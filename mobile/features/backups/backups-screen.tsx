import {
  COPIES_KEPT,
  type Backup,
  type BackupList,
  type NumberRecovery,
} from '@textile/core/backup'
import { dayOf, formatMoment } from '@textile/core/dates'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { EmptyBox, Loaded } from '@/components/data/states'
import { saveOrShare } from '@/components/document/save-or-share'
import { Screen } from '@/components/layout/screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { api } from '@/lib/session'

/** Large books take minutes to back up or restore. */
export const LONG_WAIT_MS = 30 * 60_000

const sizeOf = ({ sizeBytes }: Backup): string =>
  sizeBytes < 1e6 ? `${Math.ceil(sizeBytes / 1e3)} kB` : `${(sizeBytes / 1e6).toFixed(1)} MB`

function kindOf({ trigger, beforeRestore }: Backup): string {
  if (beforeRestore) return t('Before a restore')
  return trigger === 'auto' ? t('Daily') : t('Made by hand')
}

function BackupSheet({ backup, onClose }: { backup: Backup; onClose(): void }): ReactElement {
  const { name } = useCompany()
  const path = useCompanyPath()(`backups/${backup.id}/file`)
  async function download(): Promise<void> {
    const bytes = await api<ArrayBuffer>({
      method: 'GET',
      path,
      responseType: 'arraybuffer',
      timeoutMs: LONG_WAIT_MS,
    })
    const file = {
      name: `${name} ${dayOf(backup.createdAt)}.backup.gz`,
      mimeType: 'application/gzip',
      data: new Uint8Array(bytes),
    }
    onClose()
    await saveOrShare(file)
  }
  function restore(): void {
    onClose()
    router.push(`/backups/${backup.id}`)
  }
  return (
    <Sheet open title={formatMoment(backup.createdAt)} onClose={onClose}>
      <Text color="muted">
        {t(
          'A copy kept away from the server saves the books if that computer is lost. Anyone who has the file can read them.',
        )}
      </Text>
      <Button icon="download-outline" label={t('Download')} onPress={download} />
      <Button look="outlined" icon="arrow-undo-outline" label={t('Restore')} onPress={restore} />
    </Sheet>
  )
}

export function BackupsScreen(): ReactElement {
  const inCompany = useCompanyPath()
  const list = useGet<BackupList>(inCompany('backups'))
  const numbers = useGet<NumberRecovery>(inCompany('held-numbers')).data
  const [opened, setOpened] = useState<Backup | null>(null)
  async function backUp(): Promise<void> {
    await send({ method: 'POST', path: inCompany('backups'), timeoutMs: LONG_WAIT_MS })
    notify(t('Backed up'))
  }
  const footer = useCan('owner') && (
    <Button icon="cloud-upload-outline" label={t('Back up now')} onPress={backUp} />
  )
  return (
    <Screen title={t('Backups')} subtitle={useCompany().name} footer={footer}>
      <Loaded query={list}>
        {({ rows, failure }) => (
          <Stacked>
            {failure && (
              <Notice
                tone="danger"
                message={t(
                  "The backup of {{moment}} failed ({{cause}}). Check the server's backup disk.",
                  { moment: formatMoment(failure.at), cause: failure.cause },
                )}
              />
            )}
            {numbers && (numbers.unconfirmedSince !== null || numbers.heldCount > 0) && (
              <Notice
                tone="warning"
                message={
                  numbers.unconfirmedSince
                    ? t('Confirm the last numbers before posting.')
                    : t('Documents to enter again: {{held}}', { held: numbers.heldCount })
                }
                onPress={() => router.push('/backups/numbers')}
              />
            )}
            <Text color="muted">
              {t('The server backs up every day, and keeps the last {{copies}} daily copies.', {
                copies: COPIES_KEPT,
              })}
            </Text>
            {rows.map((backup) => (
              <Row
                key={backup.id}
                title={formatMoment(backup.createdAt)}
                subtitle={dotted(kindOf(backup), sizeOf(backup))}
                onPress={() => setOpened(backup)}
              />
            ))}
            {!rows.length && (
              <EmptyBox message={t('No backups yet. The first is made within the hour.')} />
            )}
          </Stacked>
        )}
      </Loaded>
      {opened && <BackupSheet backup={opened} onClose={() => setOpened(null)} />}
    </Screen>
  )
}
