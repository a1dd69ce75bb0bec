import type { UseQueryResult } from '@tanstack/react-query'
import { formatDay } from '@textile/core/dates'
import type { LineHint } from '@textile/core/invoice'
import { exact, formatRate, plain } from '@textile/core/money'
import type { ReactElement } from 'react'
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useCompanyPath, useGet, useItems } from '@/lib/data'
import { t } from '@/lib/i18n'
import { Text } from '../ui/text'
import { LineOffers, useOffer, type OfferedLine } from './line-offers'
import type { Figures } from './offered'

/** A bill line's place on its order. It counts while the line has the ordered item. */
export interface Ordered {
  itemId: string
  rate: string
  discountPct: string
}

/** How this party last had the item. An empty `itemId` asks nothing. */
export function useLineHint<Draft extends FieldValues>(
  { control }: UseFormReturn<Draft>,
  itemId: string,
): UseQueryResult<LineHint> {
  const [kind, partyId] = useWatch({
    control: control as UseFormReturn['control'],
    name: ['kind', 'partyId'],
  }) as [string, string]
  const path = useCompanyPath()('line-hint')
  return useGet<LineHint>(itemId && partyId ? path : null, { kind, partyId, itemId })
}

const asTyped = (figure: string | null | undefined): string =>
  exact(figure || 0).gt(0) ? plain(figure ?? 0) : ''

function UsualRate({ blank, ...line }: OfferedLine & { blank: Figures }): null {
  const { form, at, itemId } = line
  const [kind, partyId] = useWatch({ control: form.control, name: ['kind', 'partyId'] })
  const item = useItems().data?.find(({ id }) => id === itemId)
  const source = useLineHint(form, itemId)
  const hint = source.data
  const ordered = form.getValues(`${at}.ordered`) as Ordered | null | undefined
  const terms = ordered?.itemId === itemId ? ordered : hint?.last
  const figures = {
    rate: asTyped(terms?.rate ?? (kind === 'sale' ? item?.rate : null)),
    discountPct: asTyped(terms?.discountPct),
    cut: asTyped(hint?.measure?.cut),
    fold: asTyped(hint?.measure?.fold),
  }
  useOffer(line, { to: partyId as string, unit: item?.unit, figures, blank, source })
  return null
}

/** Offers each line of a bill or an order its party's last terms, for the fields that `blank` names. */
export function UsualRates<Draft extends FieldValues>({
  form,
  blank,
}: {
  form: UseFormReturn<Draft>
  blank: Figures
}): ReactElement {
  return (
    <LineOffers
      form={form as UseFormReturn}
      offer={(line) => <UsualRate {...line} blank={blank} />}
    />
  )
}

export function LastRate({ hint }: { hint: LineHint | undefined }): ReactElement | null {
  if (!hint?.last) return null
  return (
    <Text size="label" color="muted">
      {t('Last rate to this party: ₹{{rate}} on {{day}}', {
        rate: formatRate(hint.last.rate),
        day: formatDay(hint.last.date),
      })}
    </Text>
  )
}
