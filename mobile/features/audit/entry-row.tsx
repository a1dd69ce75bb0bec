import { actionName, entityName, entryHref, type AuditRow } from '@textile/core/audit'
import { changeSentence } from '@textile/core/audit-fields'
import { formatDay, formatMoment } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Row, type RowProps } from '@/components/data/row'
import { badgesCell, figureColumn, TableRow, titleCell, type Column } from '@/components/data/table'
import type { BadgeProps } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import type { Tone } from '@/components/ui/tone'
import { useIsDesk } from '@/lib/desk'
import { dotted, spoken, t } from '@/lib/i18n'

const TONES: Record<string, Tone> = {
  create: 'success',
  edit: 'info',
  delete: 'danger',
  cancel: 'danger',
  conflict: 'warning',
  unlock: 'warning',
  restore: 'warning',
}

const SENTENCES_SHOWN = 3

/** An entry that reached the server this soon after the phone's time did not wait for a line. */
const ONLINE_DELAY_MS = 60_000

export const entryTitle = ({ entity, number }: Pick<AuditRow, 'entity' | 'number'>): string =>
  dotted(t(entityName(entity)), number)

export function entryBadges({
  action,
  at,
  deviceAt,
  daysBack,
  documentDate,
  afterClose,
}: AuditRow): BadgeProps[] {
  const badges: BadgeProps[] = [{ label: t(actionName(action)), tone: TONES[action] }]
  if (afterClose) badges.push({ label: t('After lock or filing'), tone: 'warning' })
  if (daysBack && documentDate)
    badges.push({ label: t('Back-dated to {{day}}', { day: formatDay(documentDate) }) })
  if (deviceAt && Date.parse(at) - Date.parse(deviceAt) > ONLINE_DELAY_MS)
    badges.push({ label: t('Made offline') })
  return badges
}

function Changes({ entry: { changes, changeCount, reason } }: { entry: AuditRow }): ReactElement {
  const shown = changes.slice(0, SENTENCES_SHOWN)
  return (
    <>
      {shown.map((change, index) => (
        <Text key={index} numberOfLines={2}>
          {changeSentence(change, spoken)}
        </Text>
      ))}
      {changeCount > shown.length && (
        <Text size="label" color="muted">
          {t('Other changes: {{more}}', { more: changeCount - shown.length })}
        </Text>
      )}
      {reason ? <Text>{t('Reason: {{reason}}', { reason })}</Text> : null}
    </>
  )
}

export const entryColumns = (): Column<AuditRow>[] => [
  {
    title: t('Time'),
    share: 3.4,
    cell: ({ at, user }) => (
      <>
        <Text>{formatMoment(at)}</Text>
        <Text size="label" color="muted" numberOfLines={1}>
          {user}
        </Text>
      </>
    ),
  },
  {
    title: t('Record'),
    share: 5.4,
    cell: (entry, row) => (
      <>
        {titleCell(entry, row)}
        {row.subtitle && (
          <Text size="label" color="muted">
            {row.subtitle}
          </Text>
        )}
      </>
    ),
  },
  {
    title: t('Changes'),
    share: 6,
    cell: (entry, row) => (
      <View className="gap-1 py-1">
        {badgesCell(entry, row)}
        <Changes entry={entry} />
      </View>
    ),
  },
  figureColumn(t('Value')),
]

export function EntryRow({
  entry,
  withCompany,
}: {
  entry: AuditRow
  withCompany?: boolean
}): ReactElement {
  const { party, number, value } = entry
  const row: RowProps = {
    title: entryTitle(entry),
    subtitle: dotted(withCompany && entry.company, party !== number && party) || undefined,
    figure: value ? formatRupees(value) : undefined,
    badges: entryBadges(entry),
    onPress: () => router.push(entryHref(entry)),
  }
  if (useIsDesk()) return <TableRow columns={entryColumns()} item={entry} row={row} />
  return (
    <Row {...row}>
      <Changes entry={entry} />
      <Text size="label" color="muted">
        {dotted(formatMoment(entry.at), entry.user)}
      </Text>
    </Row>
  )
}
