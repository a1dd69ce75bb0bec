import { signedResultInput } from '@textile/core/portal'
import { downloadText } from '@textile/core/portal-download'
import { Refusal } from '@textile/core/refusal'
import { useState, type ReactElement } from 'react'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { notify, notifyError } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { pickDownload } from './pick-download'
import { ask } from './portal-link'
import { UnknownKeyChoice } from './unknown-key'
import { WithPapers } from './with-papers'

/** The text of the file that the user picks; null if they pick none. */
export async function pickResult(): Promise<string | null> {
  const bytes = await pickDownload()
  return bytes && downloadText(bytes)
}

function ResultForm({ title, address, document }: PanelProps & { title: string }): ReactElement {
  const form = useEntryForm({ schema: signedResultInput, initial: { text: '', ackNo: '' } })
  const [unchecked, setUnchecked] = useState<object | null>(null)
  async function takeIn(body: object): Promise<void> {
    setUnchecked(null)
    try {
      await ask(`${address}/einvoice/result`, body)
      notify(t('The IRN is on the bill'))
    } catch (error) {
      const code = error instanceof Refusal && error.code
      if (code === 'unknownKey') setUnchecked(body)
      // After these two the bill itself shows how it stands.
      if (code !== 'noEwayBill' && code !== 'irnDiffers') throw error
      notifyError(error)
    }
    goBack()
  }
  function acceptUnchecked(body: object): Promise<void> {
    const accept = (): Promise<void> => takeIn({ ...body, acceptUnchecked: true })
    return form.getValues('text') ? form.submit(accept) : accept()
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
      {unchecked && (
        <Section icon="key-outline" title={t('Signed with an unknown key')}>
          <Text color="muted">
            {t(
              'The portals change their keys about every two years. Only an owner can go on from here.',
            )}
          </Text>
          <UnknownKeyChoice onAccept={() => acceptUnchecked(unchecked)} />
        </Section>
      )}
      <Section icon="document-outline" title={t('From a file')}>
        <Text color="muted">
          {t('The signed JSON or the Excel result from the e-invoice website, zipped or not.')}
        </Text>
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
