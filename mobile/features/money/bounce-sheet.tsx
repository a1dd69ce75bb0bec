import { today } from '@textile/core/dates'
import { bounceInput, type Voucher } from '@textile/core/voucher'
import { useState, type ReactElement } from 'react'
import { DateField, TextField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { send, write } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'

export function BounceButton({ voucher }: { voucher: Voucher }): ReactElement {
  const [open, setOpen] = useState(false)
  const form = useEntryForm({ schema: bounceInput, initial: { date: today(), reason: '' } })
  const { id, number } = voucher
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      const title = t('Bounce of {{number}}', { number })
      await write({
        method: 'POST',
        path: `/vouchers/${id}/bounce`,
        body,
        id,
        collection: 'vouchers',
        title,
        preview: { ...voucher, bouncedOn: body.date },
      })
      setOpen(false)
    })
  return (
    <>
      <Button
        look="outlined"
        icon="arrow-undo-outline"
        label={voucher.mode === 'cheque' ? t('Cheque bounced') : t('Returned by the bank')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('Bounce of {{number}}', { number })}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">
          {t(
            'From this day the money is reversed and its bills are open again. If it is paid later, enter a new voucher.',
          )}
        </Text>
        <DateField form={form} name="date" label={t('Returned on')} />
        <TextField form={form} name="reason" label={t('Reason')} />
        <FormFault form={form} />
        <Button look="danger" busy={form.busy} label={t('Record the bounce')} onPress={save} />
      </Sheet>
    </>
  )
}

/** For a bounce that was entered by mistake. The server must say whether its bills are still open. */
export function UndoBounceButton({ voucher: { id, number } }: { voucher: Voucher }): ReactElement {
  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: t('Undo the bounce of {{number}}?', { number }),
      message: t('The money counts again, and settles the same bills.'),
      yes: t('Undo the bounce'),
    })
    if (agreed) await send({ method: 'POST', path: `/vouchers/${id}/bounce/undo`, body: {} })
  }
  return (
    <Button
      look="outlined"
      icon="arrow-redo-outline"
      label={t('It did not bounce')}
      onPress={undo}
    />
  )
}
