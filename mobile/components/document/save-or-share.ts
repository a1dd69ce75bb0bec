import type { OutgoingFile } from '@/lib/file-types'
import { ASKS_FOR_FOLDER, saveFile, shareFile } from '@/lib/files'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { choose, confirm } from '../ui/confirm'

/** iOS drops a system sheet that opens while the question is still closing. */
const questionClosed = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 400))

/** Saves the file. If access is denied, it explains and offers the share sheet. */
export async function saveToDevice(file: OutgoingFile): Promise<void> {
  const outcome = await saveFile(file)
  if (outcome === 'saved') notify(t('File saved'))
  if (outcome !== 'denied') return
  const shares = await confirm({
    title: t('The file could not be saved'),
    message: t(
      'The phone did not allow access to that folder. You can share the file instead, to WhatsApp, e-mail or a drive.',
    ),
    yes: t('Share instead'),
  })
  if (!shares) return
  await questionClosed()
  await shareFile(file)
}

/** For a screen with no Share button of its own: Android 11 and later refuse Downloads as a folder. */
export async function saveOrShare(file: OutgoingFile): Promise<void> {
  if (!ASKS_FOR_FOLDER) return saveToDevice(file)
  const answer = await choose({
    title: t('The file is ready'),
    message: file.name,
    yes: t('Share file'),
    no: t('Save file'),
  })
  if (!answer) return
  await questionClosed()
  await (answer === 'yes' ? shareFile(file) : saveToDevice(file))
}
