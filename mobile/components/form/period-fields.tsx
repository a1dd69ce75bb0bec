import { isDay } from '@textile/core/dates'
import type { ReactElement } from 'react'
import { t } from '@/lib/i18n'
import { FieldRow } from '../layout/section'
import { DateInput } from '../ui/date-input'

interface Period {
  from: string
  to: string
}

const areDays = ({ from, to }: Period): boolean => isDay(from) && isDay(to)

export const isPeriod = (period: Period): boolean => areDays(period) && period.from <= period.to

export function PeriodFields({
  period,
  onChange,
}: {
  period: Period
  onChange(period: Period): void
}): ReactElement {
  const isBackwards = areDays(period) && !isPeriod(period)
  return (
    <FieldRow>
      <DateInput
        grow
        label={t('From')}
        value={period.from}
        onChange={(from) => onChange({ ...period, from })}
      />
      <DateInput
        grow
        label={t('To')}
        value={period.to}
        onChange={(to) => onChange({ ...period, to })}
        error={isBackwards ? t('The period ends before it begins.') : undefined}
      />
    </FieldRow>
  )
}
