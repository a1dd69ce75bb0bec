import { reportViewInput, type Report, type ReportColumn } from '@textile/core/report'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/data/row'
import { TextField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Button, IconButton } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Labelled } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { Toggle } from '@/components/ui/toggle'
import { send } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import type { Settings } from './report-filters'
import { groupOf, NO_GROUPS, viewFilters, viewParams, type Params } from './report-params'
import { useViews } from './use-report'

interface ColumnsSheetProps extends Settings {
  report: Report
  shown: ReportColumn[]
  onClose(): void
}

export function ColumnsSheet({
  listing,
  params,
  change,
  report,
  shown,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const isOwn = ({ key }: ReportColumn): boolean => key !== 'company'
  const keys = shown.filter(isOwn).map(({ key }) => key)
  // A report that pages itself counts no rows, and can be neither sorted nor grouped.
  const groupable = report.rowCount ? report.columns.filter((column) => column.groupable) : []
  return (
    <Sheet
      open
      title={t('Columns')}
      onClose={onClose}
      footer={<Button label={t('Show the report')} onPress={onClose} />}
    >
      {groupable.length > 0 && (
        <Labelled label={t('Group, with subtotals, by')}>
          <Chips
            options={[
              { value: NO_GROUPS, label: t('Nothing') },
              ...groupable.map(({ key, label }) => ({ value: key, label: t(label) })),
            ]}
            value={groupOf(listing, params) ?? NO_GROUPS}
            onChange={(groupBy) => change({ groupBy })}
          />
        </Labelled>
      )}
      <Labelled label={t('Columns to show')}>
        <View>
          {report.columns.filter(isOwn).map(({ key, label }) => (
            <Toggle
              key={key}
              tick
              label={t(label)}
              value={keys.includes(key)}
              disabled={keys.length === 1 && keys[0] === key}
              onChange={(on) =>
                change({
                  columns: (on ? [...keys, key] : keys.filter((each) => each !== key)).join(','),
                })
              }
            />
          ))}
        </View>
      </Labelled>
    </Sheet>
  )
}

interface ViewsSheetProps extends Omit<Settings, 'change'> {
  onApply(params: Params): void
  onClose(): void
}

export function ViewsSheet({ listing, params, onApply, onClose }: ViewsSheetProps): ReactElement {
  const views = useViews().filter(({ reportType }) => reportType === listing.type)
  const form = useEntryForm({
    schema: reportViewInput,
    initial: { name: '' },
    toInput: ({ name }) => ({
      name,
      reportType: listing.type,
      columns: params.columns ? params.columns.split(',') : [],
      filters: viewFilters(params),
    }),
  })
  const name = form.watch('name').trim()
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      await send({ method: 'POST', path: '/report-views', body })
      onClose()
      notify(t('Saved'))
    })
  return (
    <Sheet open title={t('Saved views')} onClose={onClose}>
      {views.map((view) => (
        <View key={view.id} className="flex-row items-center gap-1">
          <View className="flex-1">
            <Row
              title={view.name}
              onPress={() => {
                onApply(viewParams(view))
                onClose()
              }}
            />
          </View>
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('Delete {{name}}', { name: view.name })}
            onPress={() => send({ method: 'DELETE', path: `/report-views/${view.id}` })}
          />
        </View>
      ))}
      <TextField
        form={form}
        name="name"
        label={t('Name of the view')}
        hint={t('It keeps the filters, columns, order and groups that you see now.')}
      />
      <FormFault form={form} />
      <Button
        icon="bookmark-outline"
        label={
          views.some((view) => view.name === name) ? t('Replace this view') : t('Save this view')
        }
        busy={form.busy}
        onPress={save}
      />
    </Sheet>
  )
}
