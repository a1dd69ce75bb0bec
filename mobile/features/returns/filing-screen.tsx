import { formatDay } from '@textile/core/dates'
import { periodName, RETURN_FORMS, type Filing } from '@textile/core/gst-return'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { askReason } from '@/components/ui/confirm'
import { useCan } from '@/lib/company'
import { send } from '@/lib/data'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { SetOffPanel } from './set-off-panel'

async function undo({ id, version }: Filing): Promise<void> {
  const reason = await askReason({
    title: t('Undo this filing?'),
    message: t('The period opens again in the books. Nothing changes on the portal.'),
    yes: t('Undo it'),
    danger: true,
  })
  if (reason === null) return
  await send({ method: 'DELETE', path: `/gst-returns/${id}`, body: { reason, version } })
  goBack()
}

export function FilingScreen(): ReactElement {
  const canDelete = useCan('canDelete')
  return (
    <WithRecord<Filing> collection="gst-returns" title={t('GST returns')}>
      {(filing) => (
        <DetailScreen
          collection="gst-returns"
          record={filing}
          title={RETURN_FORMS[filing.form]}
          subtitle={periodName(filing)}
        >
          <Card>
            <Fact label={t('Reference (ARN)')} value={filing.reference} />
            <Fact label={t('Filed on')} value={formatDay(filing.filedOn)} />
          </Card>
          {filing.setOff && <SetOffPanel setOff={filing.setOff} />}
          {canDelete && (
            <Button
              look="danger"
              icon="arrow-undo-outline"
              label={t('Undo this filing')}
              onPress={() => undo(filing)}
            />
          )}
        </DetailScreen>
      )}
    </WithRecord>
  )
}
