import { actionOf, blockerOf, isLive, type Entry } from '@textile/client/entry'
import { formatMoment } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/data/row'
import { EmptyBox } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import type { BadgeProps } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { Text } from '@/components/ui/text'
import { requireConnection, useCompanies } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { myQueue, outbox } from '@/lib/outbox'
import { useStore } from '@/lib/store'

/** These have no edit screen, so a wrong entry is dropped and made again. */
const NEVER_EDITED = [
  'allocations',
  'agency-invoices',
  'brokerage-bills',
  'commission-terms',
  'statutory-figures',
]

function standing(entry: Entry, entries: Entry[]): { badge: BadgeProps; reason?: string } {
  const { setback } = entry
  if (setback) {
    const label = isLive(entry) ? t('Refused') : t('Not saved')
    return { badge: { label, tone: 'danger' }, reason: spoken(setback.phrase) }
  }
  const blocker = blockerOf(entry, entries)
  const reason = blocker?.setback
    ? t('It waits for {{title}}.', { title: blocker.title })
    : undefined
  return { badge: { label: t('Waiting to be sent'), tone: 'warning' }, reason }
}

async function drop({ key, title }: Entry): Promise<void> {
  const sure = await confirm({
    title: t('Drop {{title}}?', { title }),
    message: t('It is only on this phone, and will not reach the books.'),
    yes: t('Drop it'),
    danger: true,
  })
  if (sure && !(await myQueue().drop(key))) notify(t('It has been sent already.'))
}

async function sendNow(key?: string): Promise<void> {
  await requireConnection()
  await (key ? myQueue().retry(key) : myQueue().flush())
}

function Actions({ entry }: { entry: Entry }): ReactElement {
  const { key, collection, recordId, sent, setback } = entry
  if (!isLive(entry))
    return <Button look="outlined" label={t('Dismiss')} onPress={() => myQueue().drop(key)} />
  if (sent && !setback) {
    return (
      <Text size="label" color="muted">
        {t('The server may have it already. It will not be entered twice.')}
      </Text>
    )
  }
  const edit = (): void => router.push(`/${collection}/${recordId}/edit`)
  return (
    <ButtonRow>
      {['create', 'edit'].includes(actionOf(entry)) && !NEVER_EDITED.includes(collection) && (
        <Button
          grow
          look={setback ? 'filled' : 'outlined'}
          label={setback ? t('Correct') : t('Edit')}
          onPress={edit}
        />
      )}
      {setback && <Button grow look="outlined" label={t('Retry')} onPress={() => sendNow(key)} />}
      <Button grow look="outlined" label={t('Drop')} onPress={() => drop(entry)} />
    </ButtonRow>
  )
}

export function PendingScreen(): ReactElement {
  const entries = useStore(outbox)
  const companies = useCompanies().data?.rows ?? []
  const rows = entries.map((entry) => {
    const { badge, reason } = standing(entry, entries)
    const amount = entry.preview?.total
    const company = companies.length > 1 && companies.find(({ id }) => id === entry.companyId)?.name
    return (
      <Row
        key={entry.key}
        title={entry.title}
        subtitle={dotted(
          actionOf(entry) === 'edit' && t('Change'),
          company,
          formatMoment(entry.enteredAt),
        )}
        figure={typeof amount === 'string' ? formatRupees(amount) : undefined}
        badges={[badge]}
      >
        <View role="group" aria-label={entry.title} className="gap-2 pt-1">
          {reason && <Text color={entry.setback ? 'danger' : 'muted'}>{reason}</Text>}
          <Actions entry={entry} />
        </View>
      </Row>
    )
  })
  return (
    <Screen
      title={t('Pending entries')}
      subtitle={t('They are sent in order when there is a connection')}
      footer={
        entries.some(({ setback }) => !setback) && (
          <Button icon="cloud-upload-outline" label={t('Send now')} onPress={() => sendNow()} />
        )
      }
    >
      <View className="gap-3">
        {rows.length ? rows : <EmptyBox message={t('Everything has reached the books.')} />}
      </View>
    </Screen>
  )
}
