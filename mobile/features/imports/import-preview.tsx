import type { ImportPreview, ImportRequest, RowRemark } from '@textile/core/import'
import { formatRupees } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Card, Fact, FigureStrip } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { Fold, Section, Stacked } from '@/components/layout/section'
import { Notice } from '@/components/ui/notice'
import { Picker } from '@/components/ui/picker'
import { Text } from '@/components/ui/text'
import { dotted, spoken, t } from '@/lib/i18n'

export function Remarks({ remarks }: { remarks: RowRemark[] }): ReactElement[] {
  return remarks.map(({ row, heading, value, phrase }, index) => (
    <Row
      key={index}
      title={dotted(t('Row {{row}}', { row }), heading, value)}
      subtitle={spoken(phrase)}
    />
  ))
}

interface PreviewProps {
  preview: ImportPreview
  onColumns(columns: ImportRequest['columns']): void
}

function Columns({ preview: { headings, fields }, onColumns }: PreviewProps): ReactElement {
  const options = headings
    .map(({ title, sample }, column) => ({
      value: String(column),
      label: title || t('Column {{number}}', { number: column + 1 }),
      detail: sample,
    }))
    .filter((option, column) => option.detail || headings[column]?.title)
  const unused = options.filter(
    ({ value, detail }) => detail && !fields.some(({ column }) => String(column) === value),
  )
  const matched = fields.filter(({ column }) => column !== null)
  return (
    <Stacked>
      <Fold title={t('Columns')} summary={matched.map(({ title }) => t(title)).join(', ')}>
        {fields.map(({ key, title, column }) => (
          <Picker
            key={key}
            label={t(title)}
            none={t('Not in the file')}
            options={options}
            value={String(column ?? '')}
            onChange={(chosen) => onColumns({ [key]: chosen ? Number(chosen) : null })}
          />
        ))}
      </Fold>
      {unused.length > 0 && (
        <Notice
          tone="warning"
          message={t(
            'These columns will be left out: {{headings}}. To use one, choose it under Columns.',
            { headings: unused.map(({ label }) => label).join(', ') },
          )}
        />
      )}
    </Stacked>
  )
}

export function Preview({ preview, onColumns }: PreviewProps): ReactElement {
  const { toAdd, repeated, faultCount, faults, notes, samples, totals } = preview
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('To add'), value: String(toAdd) },
          { label: t('Repeats, left out'), value: String(repeated) },
          {
            label: t('Faults'),
            value: String(faultCount),
            color: faultCount ? 'danger' : 'success',
          },
        ]}
      />
      <Columns preview={preview} onColumns={onColumns} />
      {faultCount > 0 && (
        <Section icon="alert-circle-outline" title={t('Faults')}>
          <Remarks remarks={faults} />
          {faultCount > faults.length && (
            <Text color="muted">
              {t('And {{count}} more.', { count: faultCount - faults.length })}
            </Text>
          )}
        </Section>
      )}
      {notes.length > 0 && (
        <Section icon="information-circle-outline" title={t('Worth a look')}>
          <Remarks remarks={notes} />
        </Section>
      )}
      {toAdd > 0 && (
        <Section icon="add-circle-outline" title={t('To add')}>
          <Card>
            {totals.map(({ title, amount }) => (
              <Fact strong key={title} label={t(title)} value={formatRupees(amount)} />
            ))}
          </Card>
          {samples.map(({ row, title, detail, figure }) => (
            <Row key={row} title={title} subtitle={detail} figure={figure ?? undefined} />
          ))}
          {toAdd > samples.length && (
            <Text color="muted">{t('And {{count}} more.', { count: toAdd - samples.length })}</Text>
          )}
        </Section>
      )}
    </>
  )
}
