import { say } from '@textile/core/phrase'
import { signedResultInput } from '@textile/core/portal'
import { downloadText } from '@textile/core/portal-download'
import { invalid } from '@textile/core/refusal'
import type { ReactElement } from 'react'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { pickFile } from '@/lib/files'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { ask } from './portal-link'
import { WithPapers } from './with-papers'

/** The text of the file that the user picks; null if they pick none. */
export async function pickResult(): Promise<string | null> {
  // Chat apps hand JSON files on under all kinds of types.
  const file = await pickFile(['*/*'])
  if (file && file.size > 5_000_000)
    throw invalid('tooLarge', say('A result file can be 5 MB at most.'))
  return file && downloadText(await file.bytes())
}

function ResultForm({ title, address, document }: PanelProps & { title: string }): ReactElement {
  const form = useEntryForm({ schema: signedResultInput, initial: { text: '', ackNo: '' } })
  async function takeIn(body: object): Promise<void> {
    await ask(`${address}/einvoice/result`, body)
    notify(t('The IRN is on the bill'))
    goBack()
  }
  async function fromFile(): Promise<void> {
    const text = await pickResult()
    if (text !== null) await takeIn({ text })
  }
  return (
    <FormScreen
      form={form}
      onSave={() => form.submit(takeIn)}
      saveLabel={t('Take in the pasted QR')}
      title={title}
      subtitle={document.number ?? undefined}
    >
      <Section icon="document-outline" title={t('From a file')}>
        <Text color="muted">{t('The signed JSON from the e-invoice website, zipped or not.')}</Text>
        <Button
          look="tinted"
          icon="folder-open-outline"
          label={t('Choose the file')}
          onPress={fromFile}
        />
      </Section>
      <Section icon="qr-code-outline" title={t('Or paste it')}>
        <TextField
          multiline
          form={form}
          name="text"
          label={t('Signed QR text')}
          hint={t('It starts with eyJ. Any QR scanner reads it from the portal’s print.')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="ackNo"
          label={t('Ack number')}
          hint={t('Optional. The QR does not hold it.')}
          keyboardType="number-pad"
          maxLength={15}
        />
      </Section>
    </FormScreen>
  )
}

export const ResultScreen = (): ReactElement => (
  <WithPapers title={t('Signed result')} Form={ResultForm} />
)
