import { formatDay } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import { exact, formatRupees } from '@textile/core/money'
import {
  DEDUCTION_NAMES,
  DEDUCTIONS,
  settledBy,
  type Parts,
  type SettlementStep,
} from '@textile/core/settlement'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { useCan, useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { billName } from './money-data'

export const describeDeductions = (parts: Parts): string =>
  dotted(
    ...DEDUCTIONS.map(
      (part) =>
        !exact(parts[part]).isZero() && `${t(DEDUCTION_NAMES[part])} ${formatRupees(parts[part])}`,
    ),
  )

/** Each dated step by which a document's bill was settled or its money used. */
export function SettlementRows({
  sourceId,
  undoable,
}: {
  sourceId: string
  undoable?: boolean
}): ReactElement {
  const inCompany = useCompanyPath()
  const steps = useGet<Page<SettlementStep>>(inCompany('settlements'), { sourceId })
  const mayUndo = useCan('canEdit') && undoable
  const isBroker = useCompany().membership.role === 'broker'

  async function undo({ creditId, billId, reference }: SettlementStep): Promise<void> {
    const question = {
      title: t('Take this off {{bill}}?', { bill: reference }),
      message: t('The bill opens again, and the money goes back on account.'),
      yes: t('Take it off'),
    }
    if (await confirm(question))
      await send({
        method: 'POST',
        path: inCompany('allocations/undo'),
        body: { creditId, billId },
      })
  }

  return (
    <Loaded query={steps}>
      {({ rows }) =>
        rows.map((step) => (
          <Row
            key={step.id}
            title={billName(step.reference)}
            subtitle={dotted(formatDay(step.date), describeDeductions(step))}
            figure={formatRupees(settledBy(step))}
            badges={
              step.reason === 'allocation'
                ? []
                : [
                    step.reason === 'bounce'
                      ? { label: t('Bounced'), tone: 'danger' }
                      : { label: t('Put back on account') },
                  ]
            }
            onPress={
              isBroker || mayUndo
                ? undefined
                : () => router.push(`/open/${step.source}/${step.sourceId}`)
            }
          >
            {mayUndo && step.reason === 'allocation' && (
              <Button look="link" label={t('Take off this bill')} onPress={() => undo(step)} />
            )}
          </Row>
        ))
      }
    </Loaded>
  )
}
