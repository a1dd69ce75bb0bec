import { useState, type ReactElement } from 'react'
import { Button, ButtonRow } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { saveFile, shareFile } from '@/lib/files'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'

export interface UploadFile {
  about: 'irn' | 'eway'
  name: string
  content: unknown
}

function Steps({ about, name, content }: UploadFile): ReactElement {
  const [denied, setDenied] = useState(false)
  const file = { name: `${name}.json`, mimeType: 'application/json', data: JSON.stringify(content) }
  async function save(): Promise<void> {
    const outcome = await saveFile(file)
    setDenied(outcome === 'denied')
    if (outcome === 'saved') notify(t('Saved'))
  }
  const steps =
    about === 'irn'
      ? [
          t('1. Save this file, or send it to your computer.'),
          t('2. On the e-invoice website, upload it under E-Invoice, Bulk Upload.'),
          t('3. Download the signed JSON there, and take it in here.'),
        ]
      : [
          t('1. Save this file, or send it to your computer.'),
          t('2. On the e-way bill website, upload it under Generate Bulk.'),
          t('3. Type the e-way bill’s number in here.'),
        ]
  return (
    <>
      {steps.map((step) => (
        <Text key={step}>{step}</Text>
      ))}
      {denied && (
        <Notice
          tone="warning"
          message={t('The file could not be saved there. Share it instead.')}
        />
      )}
      <ButtonRow>
        <Button
          grow
          look="outlined"
          icon="share-outline"
          label={t('Share file')}
          onPress={() => shareFile(file)}
        />
        <Button grow icon="download-outline" label={t('Save file')} onPress={save} />
      </ButtonRow>
    </>
  )
}

export function UploadSheet({
  file,
  onClose,
}: {
  file: UploadFile | null
  onClose(): void
}): ReactElement {
  return (
    <Sheet open={file !== null} title={t('Upload file is ready')} onClose={onClose}>
      {file && <Steps key={file.name} {...file} />}
    </Sheet>
  )
}
