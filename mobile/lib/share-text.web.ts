import { t } from './i18n'
import { notify } from './notify'

/** A browser on a computer has no share sheet, and one on plain HTTP has no clipboard either. */
export async function shareText(message: string): Promise<void> {
  if (!window.isSecureContext) return void window.prompt(t('Copy this message'), message)
  await navigator.clipboard.writeText(message)
  notify(t('Copied. Paste it into WhatsApp or a mail.'))
}
