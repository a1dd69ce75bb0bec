import { today } from '@textile/core/dates'
import {
  daysOf,
  filingInput,
  periodName,
  RETURN_FORMS,
  type ReturnForm,
  type ReturnPeriod,
} from '@textile/core/gst-return'
import { useState, type ReactElement } from 'react'
import { CodeField, DateField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { send, useCompanyPath } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { newId } from '@/lib/new-id'
import { notify } from '@/lib/notify'

interface FilingSheetProps {
  returnForm: ReturnForm
  period: ReturnPeriod
  onClose(): void
}

export function FilingSheet({ returnForm, period, onClose }: FilingSheetProps): ReactElement {
  const path = useCompanyPath()('gst-returns')
  const [key] = useState(newId)
  const form = useEntryForm({
    schema: filingInput,
    initial: { reference: '', filedOn: today() },
    toInput: (draft) => ({ ...draft, ...period, form: returnForm }),
  })
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path, body, key })
      onClose()
      notify(t('Saved'))
    })
  return (
    <Sheet
      open
      title={dotted(RETURN_FORMS[returnForm], periodName(daysOf(period)))}
      onClose={onClose}
    >
      <Text color="muted">
        {returnForm === 'gstr1'
          ? t("This locks the period's sales and their notes.")
          : t(
              "This locks the period's purchases and sales, and posts the set-off of credit on the filing day.",
            )}
      </Text>
      <CodeField form={form} name="reference" label={t('Reference (ARN)')} />
      <DateField form={form} name="filedOn" label={t('Filed on')} />
      <FormFault form={form} />
      <Button label={t('Mark as filed')} busy={form.busy} onPress={save} />
    </Sheet>
  )
}
