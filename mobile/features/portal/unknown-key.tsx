import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { useCan } from '@/lib/company'
import { t } from '@/lib/i18n'

/** An owner's two ways on from a result whose key the app lacks. */
export function UnknownKeyChoice({
  onAccept,
}: {
  onAccept(): Promise<unknown>
}): ReactElement | null {
  if (!useCan('owner')) return null
  async function accept(): Promise<void> {
    const yes = await confirm({
      title: t('Accept it unchecked?'),
      message: t(
        'Do so only if you downloaded it from the portal yourself. The bill shows “Signature not checked” until the key is added.',
      ),
      yes: t('Accept'),
    })
    if (yes) await onAccept()
  }
  return (
    <>
      <Button
        look="tinted"
        icon="key-outline"
        label={t("Add the portal's key")}
        onPress={() => router.push('/portal/keys')}
      />
      <Button look="outlined" label={t('Accept without checking')} onPress={accept} />
    </>
  )
}
