import { lockInput, type AuditRow } from '@textile/core/audit'
import { addDays, formatDay, monthStart, today, yearStart, type Day } from '@textile/core/dates'
import type { Page } from '@textile/core/fields'
import type { ReactElement } from 'react'
import { DateField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { askReason, confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { setField, useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { EntryRow } from './entry-row'

/** Null if the owner backs out. Only reopening days needs a reason. */
async function agreedReason(from: Day | null, to: Day | null): Promise<string | null> {
  if (to && to > (from ?? '')) {
    const title = t('Lock up to {{day}}?', { day: formatDay(to) })
    const message = t('Nobody can then add, edit or cancel anything dated on or before it.')
    return (await confirm({ title, message, yes: t('Lock') })) ? '' : null
  }
  return askReason({
    title: to
      ? t('Unlock the days after {{day}}?', { day: formatDay(to) })
      : t('Unlock all the books?'),
    message: t('The audit trail records this, and marks every later change to those days.'),
    yes: t('Unlock'),
    danger: true,
  })
}

function LockForm(): ReactElement {
  const { lockedUntil, fyStart } = useCompany()
  const path = useCompanyPath()('lock')
  const form = useEntryForm({ schema: lockInput, initial: { lockedUntil: lockedUntil ?? '' } })
  const chosen = form.watch('lockedUntil')
  const [monthEnd, yearEnd] = [addDays(monthStart(today()), -1), addDays(yearStart(today()), -1)]
  const quick = [
    { value: yearEnd, label: t('End of last year') },
    ...(monthEnd === yearEnd ? [] : [{ value: monthEnd, label: t('End of last month') }]),
  ].filter(({ value }) => value >= addDays(fyStart, -1))

  const moveTo = (day: Day | null): Promise<void> =>
    form.submit(async () => {
      const reason = await agreedReason(lockedUntil, day)
      if (reason === null) return
      await send({ method: 'PUT', path, body: { lockedUntil: day, reason } })
      setField(form, 'lockedUntil', day ?? '')
      notify(t('Saved'))
    })

  return (
    <Stacked>
      <DateField form={form} name="lockedUntil" label={t('Lock up to and including')} />
      <Chips
        options={quick}
        value={chosen}
        onChange={(day) => setField(form, 'lockedUntil', day)}
      />
      <FormFault form={form} />
      <Button
        icon="lock-closed-outline"
        label={lockedUntil ? t('Move the lock') : t('Lock the books')}
        disabled={!chosen || chosen === lockedUntil}
        onPress={() => moveTo(chosen)}
      />
      {lockedUntil && (
        <Button
          look="danger"
          icon="lock-open-outline"
          label={t('Unlock everything')}
          onPress={() => moveTo(null)}
        />
      )}
    </Stacked>
  )
}

function LockHistory(): ReactElement | null {
  const companyId = useCompany().id
  const locks = useGet<Page<AuditRow>>('/reports/audit-trail', {
    companyId,
    action: 'lock',
    limit: 10,
  })
  const unlocks = useGet<Page<AuditRow>>('/reports/audit-trail', {
    companyId,
    action: 'unlock',
    limit: 10,
  })
  const entries = [locks, unlocks]
    .flatMap(({ data }) => data?.rows ?? [])
    .sort((a, b) => b.seq - a.seq)
  if (!entries.length) return null
  return (
    <Section icon="time-outline" title={t('Latest locks and unlocks')}>
      {entries.slice(0, 10).map((entry) => (
        <EntryRow key={entry.seq} entry={entry} />
      ))}
    </Section>
  )
}

export function PeriodLockScreen(): ReactElement {
  const { name, lockedUntil } = useCompany()
  const [isOwner, canView] = [useCan('owner'), useCan('canViewReports')]
  return (
    <Screen title={t('Period lock')} subtitle={name}>
      <Stacked>
        <Notice
          tone={lockedUntil ? 'success' : 'neutral'}
          icon={lockedUntil ? 'lock-closed-outline' : 'lock-open-outline'}
          message={
            lockedUntil
              ? t('The books are locked up to {{day}}.', { day: formatDay(lockedUntil) })
              : t('No day is locked.')
          }
        />
        <Text color="muted">
          {t(
            'Lock a period once its returns are filed or its accounts are audited. Later receipts and payments can still settle its bills.',
          )}
        </Text>
      </Stacked>
      {isOwner && <LockForm />}
      {canView && <LockHistory />}
    </Screen>
  )
}
