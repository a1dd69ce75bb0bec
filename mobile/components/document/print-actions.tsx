import type { ReactElement } from 'react'
import { View } from 'react-native'
import { requireConnection } from '@/lib/data'
import { printHtml, sharePdf } from '@/lib/files'
import { t } from '@/lib/i18n'
import { Button, ButtonRow, IconButton } from '../ui/button'

interface PrintActionsProps {
  html(): string | Promise<string>
  /** The original with its duplicate and triplicate, for a document that travels with goods. */
  copies?: (() => string) | false
  /** Without its ending. */
  fileName: string
}

export function PrintActions({ html, copies, fileName }: PrintActionsProps): ReactElement {
  async function share(): Promise<void> {
    await requireConnection()
    await sharePdf(await html(), fileName)
  }
  return (
    <ButtonRow>
      <Button
        look="outlined"
        icon="document-text-outline"
        label={t('PDF')}
        onPress={async () => printHtml(await html())}
      />
      {copies && (
        <View className="justify-center">
          <IconButton
            icon="print-outline"
            label={t('Print all copies')}
            onPress={() => printHtml(copies())}
          />
        </View>
      )}
      <Button grow icon="logo-whatsapp" label={t('Share on WhatsApp')} onPress={share} />
    </ButtonRow>
  )
}
