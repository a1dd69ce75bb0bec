import type { AuditDetail } from '@textile/core/audit'
import { changesIn, fieldTitle, fieldValue, type FieldRow } from '@textile/core/audit-fields'
import { formatDay, formatMoment } from '@textile/core/dates'
import { spacedHash } from '@textile/core/print/verification-html'
import clsx from 'clsx'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Fact } from '@/components/data/facts'
import { EmptyBox, Loaded } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Badges } from '@/components/ui/badge'
import { Button, ButtonRow } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { spoken, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { entryBadges, entryTitle } from './entry-row'

/** A bill of a thousand lines has ten thousand fields. */
const FIELDS_AT_ONCE = 100

type Side = 'before' | 'after'

const TINTS = {
  edit: { before: 'bg-danger-tint', after: 'bg-success-tint' },
  conflict: { before: 'bg-success-tint', after: 'bg-warning-tint' },
}

function FieldPair({
  field,
  sides,
  tints,
}: {
  field: FieldRow
  sides: Side[]
  tints: Record<Side, string>
}): ReactElement {
  const isMarked = field.changed && sides.length > 1
  if (sides.length === 1)
    return (
      <Fact
        label={fieldTitle(field, spoken)}
        value={fieldValue(field, sides[0] ?? 'after', spoken)}
      />
    )
  return (
    <View className="gap-1">
      <Text size="label" color="muted">
        {fieldTitle(field, spoken)}
      </Text>
      <View className="flex-row gap-2">
        {sides.map((side) => (
          <View
            key={side}
            className={clsx(
              'flex-1 rounded-control px-3 py-2',
              isMarked ? tints[side] : 'bg-panel',
            )}
          >
            <Text selectable strong={isMarked && side === 'after'}>
              {fieldValue(field, side, spoken)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

function Copies({ entry }: { entry: AuditDetail }): ReactElement | null {
  const sides = (['before', 'after'] as const).filter((side) => entry[side])
  const isPair = sides.length > 1
  const [show, setShow] = useState(isPair ? 'changed' : 'all')
  const [count, setCount] = useState(FIELDS_AT_ONCE)
  if (!sides.length) return null
  const fields = show === 'all' ? entry.fields : changesIn(entry.fields)
  const headings =
    entry.action === 'conflict'
      ? [t('The version that stood'), t('The copy that lost')]
      : [t('Before'), t('After')]
  const options = [
    { value: 'changed', label: t('What changed') },
    { value: 'all', label: t('All fields') },
  ]
  return (
    <Section
      icon="git-compare-outline"
      title={isPair ? t('Before and after') : entry.after ? t('As entered') : t('As it was')}
    >
      {isPair && <Chips options={options} value={show} onChange={setShow} />}
      {fields.length ? (
        <Card>
          {isPair && (
            <View className="flex-row gap-2">
              {headings.map((heading) => (
                <Text key={heading} strong className="flex-1">
                  {heading}
                </Text>
              ))}
            </View>
          )}
          {fields.slice(0, count).map((field, index) => (
            <FieldPair
              key={index}
              field={field}
              sides={sides}
              tints={entry.action === 'conflict' ? TINTS.conflict : TINTS.edit}
            />
          ))}
        </Card>
      ) : (
        <EmptyBox message={t('It was saved with no field changed.')} />
      )}
      {fields.length > count && (
        <Button
          look="link"
          label={t('Show more')}
          onPress={() => setCount(count + FIELDS_AT_ONCE)}
        />
      )}
    </Section>
  )
}

function Entry({ entry }: { entry: AuditDetail }): ReactElement {
  const { action, recordHref, after, isMine } = entry
  const isOpenHere = useCompany().id === entry.companyId
  const [canEdit, canView] = [useCan('canEdit'), useCan('canViewReports')]
  const href = isOpenHere ? recordHref : null
  return (
    <>
      <Stacked>
        <Badges badges={entryBadges(entry)} />
        {action === 'conflict' && (
          <Notice
            tone="warning"
            message={t('Someone else had changed this record first, so this change was not saved.')}
          />
        )}
        {action === 'conflict' && isMine && canEdit && after && href && (
          <Button
            icon="create-outline"
            label={t('Open my copy as a new edit')}
            onPress={() => router.push(prefilled(`${href}/edit`, after))}
          />
        )}
        <Card>
          <Fact label={t('User')} value={entry.user} />
          <Fact label={t("Server's time")} value={formatMoment(entry.at)} />
          <Fact label={t("Phone's time")} value={entry.deviceAt && formatMoment(entry.deviceAt)} />
          <Fact label={t('Company')} value={!isOpenHere && entry.company} />
          <Fact label={t('Party')} value={entry.party} />
          <Fact
            label={t('Document date')}
            value={entry.documentDate && formatDay(entry.documentDate)}
          />
          <Fact label={t('Reason')} value={entry.reason} />
        </Card>
      </Stacked>
      <Copies entry={entry} />
      {isOpenHere && (
        <ButtonRow>
          {href && (
            <Button
              grow
              look="outlined"
              label={t('Open the record')}
              onPress={() => router.push(href)}
            />
          )}
          {canView && (
            <Button
              grow
              look="outlined"
              label={t('History')}
              onPress={() => router.push(`/history/${entry.entityId}`)}
            />
          )}
        </ButtonRow>
      )}
      <Text selectable size="caption" color="muted">
        {t('Hash: {{hash}}', { hash: spacedHash(entry.hash) })}
      </Text>
    </>
  )
}

export function EntryScreen(): ReactElement {
  const open = useCompany()
  const { seq, companyId = open.id } = useLocalSearchParams<{ seq: string; companyId?: string }>()
  const query = useGet<AuditDetail>(`/companies/${companyId}/audit/entries/${seq}`)
  return (
    <Screen
      title={query.data ? entryTitle(query.data) : t('Audit trail')}
      subtitle={t('Entry {{seq}}', { seq })}
    >
      <Loaded query={query}>{(entry) => <Entry entry={entry} />}</Loaded>
    </Screen>
  )
}
