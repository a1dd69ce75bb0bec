import { actionName, entityName, type AuditFacets } from '@textile/core/audit'
import { isDay } from '@textile/core/dates'
import { useState, type ReactElement } from 'react'
import { PartyPicker } from '@/components/form/master-fields'
import { FieldRow } from '@/components/layout/section'
import { Button, ButtonRow } from '@/components/ui/button'
import type { Option } from '@/components/ui/chips'
import { DateInput } from '@/components/ui/date-input'
import { Input } from '@/components/ui/input'
import { Picker } from '@/components/ui/picker'
import { useCompany } from '@/lib/company'
import { useCompanies, useGet } from '@/lib/data'
import { t } from '@/lib/i18n'

export const NO_FILTERS = {
  companyId: '',
  from: '',
  to: '',
  user: '',
  entity: '',
  action: '',
  partyId: '',
  number: '',
}
export type TrailFilters = typeof NO_FILTERS

const named = (values: string[] = [], name: (value: string) => string): Option[] =>
  values
    .map((value) => ({ value, label: name(value) }))
    .sort((a, b) => a.label.localeCompare(b.label))

export function TrailFilterForm({
  initial,
  onApply,
}: {
  initial: TrailFilters
  onApply(filters: TrailFilters): void
}): ReactElement {
  const open = useCompany()
  const [draft, setDraft] = useState(initial)
  const bound = (key: keyof TrailFilters): { value: string; onChange(value: string): void } => ({
    value: draft[key],
    onChange: (value) => setDraft({ ...draft, [key]: value }),
  })
  const companyId = draft.companyId || open.id
  const facets = useGet<AuditFacets>(`/audit/facets`, { companyId }).data
  const companies = (useCompanies().data?.rows ?? [])
    .filter(({ membership }) => membership.canViewReports && !membership.brokerPartyId)
    .map(({ id, name }) => ({ value: id, label: name }))
  const isBackwards = isDay(draft.from) && isDay(draft.to) && draft.from > draft.to
  const isUnread = [draft.from, draft.to].some((day) => day && !isDay(day))

  return (
    <>
      {companies.length > 1 && (
        <Picker
          label={t('Company')}
          options={[{ value: 'all', label: t('All companies') }, ...companies]}
          value={companyId}
          onChange={(value) =>
            setDraft({ ...draft, companyId: value === open.id ? '' : value, partyId: '' })
          }
        />
      )}
      <Input
        label={t('Document number or name')}
        hint={t('The whole of it, such as INV/26-27/12.')}
        autoCorrect={false}
        maxLength={200}
        value={draft.number}
        onChangeText={bound('number').onChange}
      />
      <FieldRow>
        <DateInput grow clearable label={t('From')} {...bound('from')} />
        <DateInput
          grow
          clearable
          label={t('To')}
          error={isBackwards ? t('The period ends before it begins.') : undefined}
          {...bound('to')}
        />
      </FieldRow>
      <Picker
        label={t('User')}
        none={t('Any')}
        options={named(facets?.user, String)}
        {...bound('user')}
      />
      <FieldRow>
        <Picker
          grow
          label={t('Kind of record')}
          none={t('Any')}
          options={named(facets?.entity, (entity) => t(entityName(entity)))}
          {...bound('entity')}
        />
        <Picker
          grow
          label={t('Action')}
          none={t('Any')}
          options={named(facets?.action, (action) => t(actionName(action)))}
          {...bound('action')}
        />
      </FieldRow>
      {companyId === open.id && (
        <PartyPicker label={t('Party')} none={t('Any')} newRecord={false} {...bound('partyId')} />
      )}
      <ButtonRow>
        <Button grow look="outlined" label={t('Clear')} onPress={() => onApply(NO_FILTERS)} />
        <Button
          grow
          label={t('Show entries')}
          disabled={isBackwards || isUnread}
          onPress={() => onApply(draft)}
        />
      </ButtonRow>
    </>
  )
}
