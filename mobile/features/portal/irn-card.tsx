import { formatMoment } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import { pastLookUp } from '@textile/core/portal'
import type { Signature } from '@textile/core/signing-key'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Fact } from '@/components/data/facts'
import { Badges, type BadgeProps } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { testBadges } from './eway-panel'
import { usePortalLink, usePortalStatus } from './portal-link'

function standingOf({ status, irnCancelled }: Invoice, signature?: Signature | null): BadgeProps {
  if (status === 'cancelled') return { label: t('Cancelled') }
  if (irnCancelled) return { label: t('Cancelled on the portal'), tone: 'danger' }
  if (signature === 'wrong') return { label: t('False signature'), tone: 'danger' }
  if (signature === 'notChecked') return { label: t('Signature not checked'), tone: 'warning' }
  return { label: t('Registered'), tone: 'success' }
}

export function IrnCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { id, irn, ackNo, ackDate, portalTest } = invoice
  const address = `/invoices/${id}`
  const { portal, signature } = usePortalStatus(address).data ?? {}
  const { direct, call } = usePortalLink(portal)
  const [canAdd, isOwner] = [useCan('canAdd'), useCan('owner')]
  const stands = invoice.status === 'posted' && !invoice.irnCancelled
  // With an e-way bill, its own button asks about both.
  const mayAsk = direct && canAdd && !invoice.ewbNo && ackDate && !pastLookUp(ackDate, new Date())
  async function refresh(): Promise<void> {
    await call(`${address}/portal/check`)
    notify(t('Checked with the portal'))
  }
  return (
    <>
      <Card>
        <Badges badges={[standingOf(invoice, signature), ...testBadges(portalTest)]} />
        <View>
          <Text color="muted">{t('IRN')}</Text>
          <Text selectable size="label">
            {irn}
          </Text>
        </View>
        <Fact strong label={t('Ack number')} value={ackNo} />
        <Fact label={t('Ack date')} value={ackDate && formatMoment(ackDate)} />
      </Card>
      {stands && signature === 'wrong' && (
        <Notice
          tone="danger"
          message={t(
            'The portal did not sign this QR. Look the bill up on its website, and take in the real result.',
          )}
        />
      )}
      {stands && signature === 'notChecked' && isOwner && (
        <Button
          look="tinted"
          label={t("Add the portal's key")}
          onPress={() => router.push('/portal/keys')}
        />
      )}
      {stands && canAdd && (signature === 'wrong' || !ackNo) && (
        <Button
          look="link"
          label={t('Take in the signed result')}
          onPress={() => router.push(`/portal${address}/result`)}
        />
      )}
      {stands && mayAsk && (
        <Button look="link" label={t('Refresh from the portal')} onPress={refresh} />
      )}
    </>
  )
}
