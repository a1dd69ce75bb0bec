import { formatDay } from '@textile/core/dates'
import { formatQty, formatRupees } from '@textile/core/money'
import type { Clash, PortalStatus } from '@textile/core/portal'
import { sameGoods, type Figures } from '@textile/core/portal-figures'
import { STATES } from '@textile/core/states'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { PortalFault, useAttempt, type PortalDocument } from './portal-fault'
import { ask, usePortalLink } from './portal-link'

export interface PanelProps<Doc extends PortalDocument = PortalDocument> {
  /** The document's own address: `/invoices/<id>`. */
  address: string
  document: Doc
  status: PortalStatus
}

const GOODS_SHOWN = 10

function Side({
  title,
  figures,
  other,
}: {
  title: string
  figures: Figures
  other: Figures
}): ReactElement {
  const color = (key: keyof Figures): 'danger' | undefined =>
    other[key] && figures[key] !== other[key] ? 'danger' : undefined
  const { gstin, date, placeOfSupply, taxable, tax, total, goods, lineCount, mainHsn } = figures
  const lacking = (goods ?? []).filter(
    (line) => !other.goods?.some((each) => sameGoods([line], [each])),
  )
  return (
    <Card>
      <Text strong>{title}</Text>
      <Fact label={t('GSTIN')} value={gstin} color={color('gstin')} />
      <Fact label={t('Date')} value={formatDay(date)} color={color('date')} />
      {color('placeOfSupply') && (
        <Fact label={t('Place of supply')} value={STATES[placeOfSupply ?? '']} color="danger" />
      )}
      {lacking.slice(0, GOODS_SHOWN).map(({ hsn, qty, unit, value }, index) => (
        <Fact
          key={index}
          label={t('Goods')}
          value={dotted(
            t('HSN {{hsn}}', { hsn }),
            `${formatQty(qty)} ${unit}`,
            formatRupees(value),
          )}
          color={other.goods && 'danger'}
        />
      ))}
      {!goods && (
        <>
          <Fact label={t('Main HSN code')} value={mainHsn} />
          <Fact label={t('Lines')} value={lineCount?.toString()} />
        </>
      )}
      <Fact
        label={t('Taxable value')}
        value={taxable && formatRupees(taxable)}
        color={color('taxable')}
      />
      <Fact label={t('Tax')} value={tax && formatRupees(tax)} color={color('tax')} />
      <Fact strong label={t('Total')} value={formatRupees(total)} color={color('total')} />
    </Card>
  )
}

function Clashing({ address, clash }: { address: string; clash: Clash }): ReactElement {
  const [canEdit, canDelete] = [useCan('canEdit'), useCan('canDelete')]
  async function restore(): Promise<void> {
    const yes = await confirm({
      title: t('Go back to the registered figures?'),
      message: t('The edits made since it was sent are undone, and the bill takes its IRN.'),
      yes: t('Undo the edits'),
    })
    if (yes) await ask(`${address}/einvoice/restore`)
  }
  const message =
    clash.about === 'irn'
      ? t('The portal holds this number with other figures, so the bill has no IRN yet.')
      : t('The portal holds e-way bill {{number}} for this number, with other figures.', {
          number: clash.number,
        })
  return (
    <>
      <Notice tone="danger" message={message} />
      <Side title={t('On the portal')} figures={clash.theirs} other={clash.ours} />
      <Side title={t('In the books')} figures={clash.ours} other={clash.theirs} />
      {clash.canRestore && canEdit && (
        <Button label={t('Use the registered figures')} onPress={restore} />
      )}
      {clash.about === 'eway' && canDelete && (
        <Button
          look="danger"
          label={t('Cancel that e-way bill')}
          onPress={() => router.push(`/portal${address}/cancel-eway`)}
        />
      )}
    </>
  )
}

/** What is not yet known about a document, and the ways to find out. */
export function DoubtPanel({ address, document, status }: PanelProps): ReactElement | null {
  const { doubts, clash, mayDisown } = status
  const { direct, call } = usePortalLink(status.portal)
  const attempt = useAttempt()
  const canAdd = useCan('canAdd')
  if (!doubts.length) return null

  const check = (): Promise<void> =>
    attempt.submit(async () => {
      await call(`${address}/portal/check`)
      notify(t('Checked with the portal'))
    })
  async function disown(): Promise<void> {
    const yes = await confirm({
      title: t('Is it not on the portal?'),
      message: t(
        'Say so only if the file was never uploaded, or the portal refused it. Do not upload that file later.',
      ),
      yes: t('It is not there'),
    })
    if (yes) await ask(`${address}/portal/not-uploaded`)
  }
  const message = doubts.every(({ via }) => via === 'upload')
    ? t('An upload file was made, and its result is not in yet.')
    : doubts.some(({ about }) => about === 'vehicle')
      ? t('The portal did not answer, so the vehicle and validity shown here may be out of date.')
      : t('The portal did not answer, so it may have done what was asked.')
  return (
    <Stacked>
      {clash ? (
        <Clashing address={address} clash={clash} />
      ) : (
        <Notice tone="warning" message={message} />
      )}
      <PortalFault form={attempt} address={address} document={document} />
      {canAdd && direct && (
        <Button look="tinted" icon="refresh" label={t('Check with the portal')} onPress={check} />
      )}
      {canAdd && mayDisown && (
        <Button look="outlined" label={t('It was not uploaded')} onPress={disown} />
      )}
    </Stacked>
  )
}
