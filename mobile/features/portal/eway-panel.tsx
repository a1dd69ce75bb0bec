import { Unreachable } from '@textile/client/api'
import { formatMoment } from '@textile/core/dates'
import { hasLiveEwayBill } from '@textile/core/invoice'
import { mayCancel, mayExtend, type EwayBill, type PortalStatus } from '@textile/core/portal'
import { ewayBillHtml } from '@textile/core/print/eway-bill-html'
import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card, Fact } from '@/components/data/facts'
import { Section } from '@/components/layout/section'
import { Badges, type BadgeProps } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { requireConnection, useParties } from '@/lib/data'
import { printHtml, sharePdf } from '@/lib/files'
import { dotted, spoken, t } from '@/lib/i18n'
import { messageOf, notify } from '@/lib/notify'
import { DispatchForm, type IrnStep } from './dispatch-form'
import { DoubtPanel, type PanelProps } from './doubt-panel'
import type { PortalDocument } from './portal-fault'
import { NEEDS_CONNECTION, usePortalLink, usePortalStatus } from './portal-link'
import { UploadSheet, type UploadFile } from './upload-sheet'

export const testBadges = (test: boolean): BadgeProps[] =>
  test ? [{ label: t('Test, not valid'), tone: 'warning' }] : []

function Made({ address, document, status, bill }: PanelProps & { bill: EwayBill }): ReactElement {
  const { direct, call } = usePortalLink(status.portal)
  const [canAdd, canDelete, now] = [useCan('canAdd'), useCan('canDelete'), new Date()]
  const { ewbNo, validUntil, typed } = bill
  const live = hasLiveEwayBill(document, now)
  const vehicleNo = bill.legs.at(-1)?.vehicleNo
  const phone = useParties().data?.find(({ id }) => id === document.partyId)?.phone
  const html = (): string => ewayBillHtml(bill, document.irn ?? null)
  const open = (screen: string) => (): void => router.push(`/portal${address}/${screen}`)
  const standing: BadgeProps = status.doubts.some(
    ({ about }) => about === 'vehicle' || about === 'cancel',
  )
    ? { label: t('Portal outcome unknown'), tone: 'warning' }
    : !validUntil
      ? { label: t('Part A only'), tone: 'warning' }
      : live
        ? { label: t('Active'), tone: 'success' }
        : { label: t('Expired') }
  const refresh = async (): Promise<void> => {
    await call(`${address}/portal/check`)
    notify(t('Checked with the portal'))
  }
  return (
    <>
      <Card>
        <Badges badges={[standing, ...testBadges(bill.test)]} />
        <Fact strong label={t('E-way bill number')} value={ewbNo} />
        <Fact label={t('Valid until')} value={validUntil && formatMoment(validUntil)} />
        <Fact
          label={t('Vehicle')}
          value={dotted(
            vehicleNo,
            bill.dispatch.distanceKm && t('{{km}} km', { km: bill.dispatch.distanceKm }),
          )}
        />
      </Card>
      {live && document.vehicleNo && document.vehicleNo !== vehicleNo && (
        <Notice
          tone="warning"
          message={t('The document names vehicle {{vehicleNo}}, but the e-way bill does not.', {
            vehicleNo: document.vehicleNo,
          })}
        />
      )}
      <ButtonRow>
        <Button
          grow
          look="outlined"
          icon="print-outline"
          label={t('Print e-way bill')}
          onPress={() => printHtml(html())}
        />
        <Button
          look="outlined"
          icon="share-outline"
          label={t('Share')}
          onPress={() =>
            requireConnection().then(() => sharePdf(html(), `EWB ${ewbNo}`, { phone }))
          }
        />
      </ButtonRow>
      {canAdd && direct && live && (
        <Button
          look={validUntil ? 'outlined' : 'filled'}
          label={validUntil ? t('Change vehicle') : t('Add the vehicle')}
          onPress={open('vehicle')}
        />
      )}
      {canAdd && direct && mayExtend(validUntil, now) && (
        <Button look="tinted" label={t('Extend validity')} onPress={open('extend')} />
      )}
      <View>
        {canAdd && (typed || !direct) && (
          <Button look="link" label={t('Correct the number or validity')} onPress={open('typed')} />
        )}
        {canAdd && direct && (
          <Button look="link" label={t('Refresh from the portal')} onPress={refresh} />
        )}
        {canDelete &&
          (live || !direct) &&
          (typed || !direct || !validUntil || mayCancel(bill.madeAt, now)) && (
            <Button
              look="link"
              label={t('Cancel the e-way bill only')}
              onPress={open('cancel-eway')}
            />
          )}
      </View>
    </>
  )
}

export function EwaySection({ irn, ...props }: PanelProps & { irn: IrnStep }): ReactElement | null {
  const { address, document, status } = props
  const { need, ewayBill, cancelledEway, clash } = status
  const [wanted, setWanted] = useState(false)
  const [file, setFile] = useState<UploadFile | null>(null)
  const canMake = useCan('canAdd') && !clash && !status.irnCancelled
  const { direct } = usePortalLink(status.portal)
  if (!need) return null
  // The e-way website takes no file for an invoice that has an IRN.
  const byWebsite =
    !direct && !!document.irn && document.type === 'invoice' && document.kind === 'sale'
  const awaited = status.doubts.some(({ about }) => about === 'eway')
  const shown = need.needed || wanted || awaited
  return (
    <Section icon="car-outline" title={t('E-way bill')}>
      {ewayBill ? (
        <Made {...props} bill={ewayBill} />
      ) : (
        <Text color="muted">{spoken(need.why)}</Text>
      )}
      {cancelledEway && (
        <Notice
          tone="warning"
          message={t(
            'E-way bill {{ewbNo}} was cancelled on {{moment}}. The goods may not move on it.',
            {
              ewbNo: cancelledEway.ewbNo,
              moment: formatMoment(cancelledEway.cancelledAt),
            },
          )}
        />
      )}
      {!ewayBill && canMake && !shown && (
        <Button
          look="outlined"
          label={t('Make an e-way bill anyway')}
          onPress={() => setWanted(true)}
        />
      )}
      {!ewayBill && canMake && shown && (
        <>
          {byWebsite ? (
            <Notice
              message={t(
                "This bill has an IRN, so make its e-way bill from the IRN on the invoice portal's website. Then type the number in.",
              )}
            />
          ) : (
            <DispatchForm
              {...props}
              key={JSON.stringify(status.dispatch)}
              irn={irn}
              onFile={(about, content) =>
                setFile({
                  about,
                  name: `${about === 'irn' ? 'e-invoice' : 'e-way bill'} ${document.number ?? ''}`,
                  content,
                })
              }
            />
          )}
          <Button
            look={byWebsite || awaited ? 'tinted' : 'link'}
            label={t('Type in one made elsewhere')}
            onPress={() => router.push(`/portal${address}/typed`)}
          />
        </>
      )}
      <UploadSheet file={file} onClose={() => setFile(null)} />
    </Section>
  )
}

export function WithStatus({
  address,
  children,
}: {
  address: string
  children(status: PortalStatus): ReactNode
}): ReactNode {
  const { data, error, fetchStatus } = usePortalStatus(address)
  if (data) return children(data)
  if (!error && fetchStatus !== 'paused') return null
  return (
    <Notice
      tone="warning"
      message={!error || error instanceof Unreachable ? spoken(NEEDS_CONNECTION) : messageOf(error)}
    />
  )
}

/** The e-way bill of any document that goods travel on. `path` is its collection: `job-issues`. */
export function EwayPanel({
  path,
  document,
}: {
  path: string
  document: PortalDocument
}): ReactElement {
  const address = `/${path}/${document.id}`
  return (
    <WithStatus address={address}>
      {(status) => (
        <>
          <DoubtPanel address={address} document={document} status={status} />
          <EwaySection address={address} document={document} status={status} irn={null} />
        </>
      )}
    </WithStatus>
  )
}
