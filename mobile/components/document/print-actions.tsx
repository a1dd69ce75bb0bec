import type { ReactElement } from 'react'
import { View } from 'react-native'
import { requireConnection, useParties } from '@/lib/data'
import { useIsDesk } from '@/lib/desk'
import { openPdf, printHtml, sharePdf } from '@/lib/files'
import { t } from '@/lib/i18n'
import { Button, ButtonRow, IconButton } from '../ui/button'

interface PrintActionsProps {
  html(): string | Promise<string>
  /** The original with its duplicate and triplicate, for a document that travels with goods. */
  copies?: (() => string) | false
  /** Without its ending. */
  fileName: string
  /** Whose chat opens in a browser that has no share sheet. */
  partyId?: string | null
  /** The message's line under the document's title. */
  detail?: string
}

export function PrintActions({
  html,
  copies,
  fileName,
  partyId,
  detail,
}: PrintActionsProps): ReactElement {
  const { data: parties } = useParties()
  async function share(): Promise<void> {
    await requireConnection()
    // Today's number, not the one that the document copied when it was posted.
    const phone = parties?.find(({ id }) => id === partyId)?.phone
    await sharePdf(await html(), fileName, { phone, detail })
  }
  const isDesk = useIsDesk()
  const pdf = (
    <Button
      grow={isDesk}
      look="outlined"
      icon="document-text-outline"
      label={t('PDF')}
      onPress={async () => openPdf(await html(), fileName)}
    />
  )
  const allCopies = copies && (
    <View className="justify-center">
      <IconButton
        icon={isDesk ? 'copy-outline' : 'print-outline'}
        label={t('Print all copies')}
        onPress={() => printHtml(copies())}
      />
    </View>
  )
  const whatsApp = (
    <Button grow={!isDesk} icon="logo-whatsapp" label={t('Share on WhatsApp')} onPress={share} />
  )
  if (!isDesk)
    return (
      <ButtonRow>
        {pdf}
        {allCopies}
        {whatsApp}
      </ButtonRow>
    )
  return (
    <View className="gap-2">
      <ButtonRow>
        {pdf}
        <Button
          grow
          look="outlined"
          icon="print-outline"
          label={t('Print')}
          onPress={async () => printHtml(await html())}
        />
        {allCopies}
      </ButtonRow>
      {whatsApp}
    </View>
  )
}
