import { formatDay, today } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { downloadKeys } from '@textile/core/portal-download'
import { invalid, Refusal } from '@textile/core/refusal'
import { SHIPPED_SIGNING_KEYS } from '@textile/core/shipped-signing-keys'
import type { SigningKey } from '@textile/core/signing-key'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { useAction } from '@/lib/use-action'
import { pickDownload } from './pick-download'

type KeyRowProps = Pick<SigningKey, 'name' | 'from' | 'to'> & { onPress?(): void }

function KeyRow({ name, from, to, onPress }: KeyRowProps): ReactElement {
  return (
    <Row
      title={name ?? t('Public key')}
      subtitle={from && to ? `${formatDay(from)} – ${formatDay(to)}` : undefined}
      badges={to && to < today() ? [{ label: t('For older bills') }] : []}
      onPress={onPress}
    />
  )
}

export function SigningKeysScreen(): ReactElement {
  const path = useCompanyPath()('signing-keys')
  const query = useGet<Page<SigningKey>>(path)
  const isOwner = useCan('owner')
  const [, run] = useAction()

  async function add(): Promise<void> {
    const bytes = await pickDownload()
    if (!bytes) return
    const pems = downloadKeys(bytes)
    let refusal = invalid('notAKey', say("This is not a portal's certificate or public key."))
    let added = false
    // A download often holds a certificate and, again, its bare key.
    const certificates = pems.filter((pem) => pem.includes('CERTIFICATE'))
    for (const pem of certificates.length ? certificates : pems) {
      try {
        await send({ method: 'POST', path, body: { pem } })
        added = true
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        refusal = error
      }
    }
    if (!added) throw refusal
    notify(t('The key is added'))
  }
  async function remove({ id }: SigningKey): Promise<void> {
    const yes = await confirm({
      title: t('Remove this key?'),
      message: t('Bills that it signed will show “Signature not checked”.'),
      yes: t('Remove'),
    })
    if (yes) await send({ method: 'DELETE', path: `/signing-keys/${id}`, body: {} })
  }

  return (
    <Screen
      title={t("The portals' signing keys")}
      footer={
        isOwner && (
          <Button icon="folder-open-outline" label={t('Add a key from a file')} onPress={add} />
        )
      }
    >
      <Text color="muted">
        {t(
          'They prove that an IRN came from the government. When a portal has a new one, download it from the Public Keys page of its website, and add it here. Never add a key that someone sent you.',
        )}
      </Text>
      {!query.data && <Waiting query={query} />}
      {!!query.data?.rows.length && (
        <Section title={t('Added by an owner')}>
          {query.data.rows.map((row) => (
            <KeyRow
              key={row.id}
              {...row}
              onPress={isOwner ? () => run(() => remove(row)) : undefined}
            />
          ))}
        </Section>
      )}
      <Section title={t('Built in')}>
        {SHIPPED_SIGNING_KEYS.map((row) => (
          <KeyRow key={row.kid} {...row} />
        ))}
      </Section>
    </Screen>
  )
}
