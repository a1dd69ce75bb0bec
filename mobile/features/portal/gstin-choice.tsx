import type { Invoice } from '@textile/core/invoice'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { PortalFault, useAttempt } from './portal-fault'
import { ask } from './portal-link'

/** Asks which GSTIN a sale takes, when its party or the company has another one now. */
export function GstinChoice({
  address,
  document,
  status,
}: PanelProps<Invoice>): ReactElement | null {
  const attempt = useAttempt()
  const canEdit = useCan('canEdit')
  if (!status.gstinChange) return null
  const { of, billed, now } = status.gstinChange
  const choose = (use: 'new' | 'billed'): Promise<void> =>
    attempt.submit(async () => {
      await ask(`${address}/gstin`, { use })
      notify(t('Saved'))
    })
  async function keep(): Promise<void> {
    const yes = await confirm({
      title: t('Keep the GSTIN on the bill?'),
      message: t(
        'Do so only if it was right on the day of the bill. The IRN and GSTR-1 will name it.',
      ),
      yes: t('Keep it'),
    })
    if (yes) await choose('billed')
  }
  return (
    <Stacked>
      <Notice
        tone="warning"
        message={t('The GSTIN of {{name}} has changed since this bill.', {
          name: document[of].name,
        })}
      />
      <Card>
        <Fact label={t('On the bill')} value={billed ?? t('None')} />
        <Fact strong label={t('Now')} value={now ?? t('None')} />
      </Card>
      {now && !now.startsWith(document[of].stateCode) && (
        <Text color="muted">
          {t('The new one is of another state, so the tax is worked out again.')}
        </Text>
      )}
      <PortalFault form={attempt} address={address} document={document} />
      {canEdit ? (
        <>
          <Button
            label={now ? t('Use the new GSTIN') : t('Take the GSTIN off the bill')}
            onPress={() => choose('new')}
          />
          <Button look="outlined" label={t('Keep the bill as it is')} onPress={keep} />
        </>
      ) : (
        <Text color="muted">{t('Someone who may edit bills must choose.')}</Text>
      )}
    </Stacked>
  )
}
