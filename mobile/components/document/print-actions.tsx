import type { ReactElement } from 'react'
import { printHtml, sharePdf } from '@/lib/files'
import { t } from '@/lib/i18n'
import { Button, ButtonRow } from '../ui/button'

interface PrintActionsProps {
  html(): string | Promise<string>
  /** Without its ending. */
  fileName: string
}

export function PrintActions({ html, fileName }: PrintActionsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        look="outlined"
        icon="document-text-outline"
        label={t('PDF')}
        onPress={async () => printHtml(await html())}
      />
      <Button
        grow
        icon="logo-whatsapp"
        label={t('Share on WhatsApp')}
        onPress={async () => sharePdf(await html(), fileName)}
      />
    </ButtonRow>
  )
}
