import type { OutgoingFile, SaveOutcome } from '@/lib/file-types'
import { saveFile, savePdf, shareFile, sharePdf } from '@/lib/files'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { confirm } from '../ui/confirm'

async function afterSaving(outcome: SaveOutcome, share: () => Promise<void>): Promise<void> {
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
  // iOS drops a share sheet that opens while the question is still closing.
  await new Promise((resolve) => setTimeout(resolve, 400))
  await share()
}

/** Saves into a folder. If access is denied, it explains and offers the share sheet. */
export const saveOrShare = async (file: OutgoingFile): Promise<void> =>
  afterSaving(await saveFile(file), () => shareFile(file))

export const savePdfOrShare = async (html: string, fileName: string): Promise<void> =>
  afterSaving(await savePdf(html, fileName), () => sharePdf(html, fileName))
