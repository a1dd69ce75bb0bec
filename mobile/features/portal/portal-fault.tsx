import type { Carried } from '@textile/core/consignment'
import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { z } from 'zod'
import { FormFault } from '@/components/layout/form-screen'
import { Button } from '@/components/ui/button'
import { useCan } from '@/lib/company'
import { useEntryForm, type EntryForm, type FormStatus } from '@/lib/form'
import { t } from '@/lib/i18n'
import { asking } from './portal-link'

export type PortalDocument = Carried & {
  number?: string | null
  kind?: string
  type?: string
  lines?: object[]
}

const NO_FIELDS = { schema: z.object({}), initial: {} }

/** For a button whose refusal must stay on screen. */
export const useAttempt = (): EntryForm<object, object> => useEntryForm(NO_FIELDS)

/** The portal's refusal, and a way to the screen where its field is mended. */
export function PortalFault({
  form,
  address,
  document,
}: {
  form: FormStatus & Pick<EntryForm<object, object>, 'check'>
  address: string
  document: PortalDocument
}): ReactElement {
  const [canEdit, isOwner] = [useCan('canEdit'), useCan('owner')]
  // The next request may come from any of the document's buttons.
  useEffect(
    () => (form.fault ? asking.subscribe(() => form.check(() => false)) : undefined),
    [form],
  )
  const [part = '', key = '', column] = form.fault?.field.split('.') ?? []
  const itemId =
    column === 'hsn' && (document.lines?.[Number(key)] as { itemId?: string } | undefined)?.itemId
  const onDocument = ['lines', 'date', 'shipTo', 'placeOfSupply', 'number'].includes(part)
  const ways: [when: unknown, label: string, href: string][] = [
    [part === 'credentials', t('Change the portal login'), '/portal/login'],
    [isOwner && part === 'company', t('Edit the company'), '/company'],
    [canEdit && part === 'party', t('Edit the party'), `/parties/${document.partyId}/edit`],
    [canEdit && itemId, t('Edit the item'), `/items/${itemId}/edit`],
    [canEdit && onDocument && !document.irn, t('Edit the document'), `${address}/edit`],
  ]
  const [, label, href] = ways.find(([when]) => when) ?? []
  return (
    <>
      <FormFault form={form} />
      {label && href && (
        <Button
          look="tinted"
          icon="create-outline"
          label={label}
          onPress={() => router.push(href)}
        />
      )}
    </>
  )
}
