import { today } from '@textile/core/dates'
import { GST_RATES } from '@textile/core/item'
import { label } from '@textile/core/phrase'
import {
  FIGURE_TITLES,
  figureInput,
  figureOn,
  type FigureName,
  type OwnFigure,
} from '@textile/core/statutory'
import type { ReactElement } from 'react'
import { Loaded } from '@/components/data/states'
import { ChoiceField, DateField, NumberField, StateField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Stacked } from '@/components/layout/section'
import { useAll } from '@/lib/data'
import { draftOf, usePrefill } from '@/lib/form'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { useRecordForm } from '@/lib/record-form'

const VALUES = {
  pct: { title: label('Rate'), suffix: '%' },
  individualPct: { title: label('Rate for individuals'), suffix: '%' },
  noPanPct: { title: label('Rate without a PAN'), suffix: '%' },
  billLimit: { title: label('Threshold for one bill'), suffix: '₹' },
  yearLimit: { title: label('Threshold for the year'), suffix: '₹' },
  limit: { title: label('Needed above'), suffix: '₹' },
  upTo: { title: label('Price of a piece'), suffix: '₹' },
  low: { title: label('GST up to that price'), suffix: null },
  high: { title: label('GST above that price'), suffix: null },
}
type ValueName = keyof typeof VALUES

const GST_OPTIONS = GST_RATES.map((value) => ({ value, label: `${value}%` }))

/** It starts from the figure in force, since a notification seldom changes every part. */
function FigureForm({ figure, own }: { figure: FigureName; own: OwnFigure[] }): ReactElement {
  const current = figureOn(figure, today(), own).values
  const names = (Object.keys(VALUES) as ValueName[]).filter((name) => name in current)
  const blank = Object.fromEntries(names.map((name) => [name, ''])) as Record<ValueName, string>
  const form = useRecordForm({
    collection: 'statutory-figures',
    record: null,
    schema: figureInput,
    initial: { figure, stateCode: '', from: today(), values: draftOf(blank, current) },
    title: () => t(FIGURE_TITLES[figure]),
    preview: () => ({ checkedOn: today() }),
    onSaved: goBack,
  })
  return (
    <FormScreen form={form} onSave={form.save} title={t(FIGURE_TITLES[figure])}>
      <Stacked>
        <DateField form={form} name="from" label={t('Applies from')} />
        {figure === 'ewayLimit' && (
          <StateField
            form={form}
            name="stateCode"
            label={t('State')}
            none={t('Between states, and within any other')}
          />
        )}
        {names.map((name) => {
          const { title, suffix } = VALUES[name]
          const field = { form, name: `values.${name}`, label: t(title) } as const
          return suffix ? (
            <NumberField key={name} {...field} suffix={suffix} />
          ) : (
            <ChoiceField key={name} {...field} options={GST_OPTIONS} />
          )
        })}
      </Stacked>
    </FormScreen>
  )
}

export function NewFigureScreen(): ReactElement {
  const asked = usePrefill().figure
  const figure =
    (Object.keys(FIGURE_TITLES) as FigureName[]).find((name) => name === asked) ?? 'bankRate'
  return (
    <Loaded query={useAll<OwnFigure>('statutory-figures')}>
      {(own) => <FigureForm figure={figure} own={own} />}
    </Loaded>
  )
}
