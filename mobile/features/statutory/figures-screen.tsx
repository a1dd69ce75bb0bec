import { startInWords } from '@textile/core/commission'
import { formatMonth, today } from '@textile/core/dates'
import { STATES } from '@textile/core/states'
import {
  FIGURE_TITLES,
  figureHistory,
  figureOn,
  type DatedFigure,
  type FigureName,
  type OwnFigure,
} from '@textile/core/statutory'
import { useState, type ReactElement } from 'react'
import { remove } from '@/components/data/removal'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { optionsOf } from '@/components/form/fields'
import { Screen } from '@/components/layout/screen'
import { Stacked } from '@/components/layout/section'
import type { BadgeProps } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Text } from '@/components/ui/text'
import { useCan } from '@/lib/company'
import { useAll } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { figureInWords } from './figure-view'

function FigureRow({ row, own }: { row: DatedFigure; own: OwnFigure[] }): ReactElement {
  const isOwner = useCan('owner')
  const mine = own.find((each) => each === row)
  const place = row.stateCode ? STATES[row.stateCode] : t('Between states, and within any other')
  const title = dotted(figureInWords(row), row.figure === 'ewayLimit' && place)
  const badges: BadgeProps[] = []
  if (figureOn(row.figure, today(), own, row.stateCode) === row)
    badges.push({ label: t('In force'), tone: 'success' })
  if (mine) badges.push({ label: t('Added by the owner'), tone: 'info' })
  return (
    <Row
      title={title}
      subtitle={dotted(
        spoken(startInWords(row.from)),
        t('Checked {{day}}', { day: formatMonth(row.checkedOn) }),
      )}
      badges={badges}
    >
      {mine && isOwner && (
        <Button
          look="link"
          label={t('Delete')}
          onPress={() =>
            remove({
              collection: 'statutory-figures',
              id: mine.id,
              version: mine.version,
              name: title,
              how: 'delete',
            })
          }
        />
      )}
    </Row>
  )
}

export function FiguresScreen(): ReactElement {
  const [figure, setFigure] = useState<FigureName>('bankRate')
  const added = useAll<OwnFigure>('statutory-figures')
  const add = useCan('owner') && {
    label: t('Add a newer figure'),
    href: prefilled('/statutory-figures/new', { figure }),
  }
  return (
    <Screen title={t('Statutory figures')} add={add}>
      <Stacked>
        <Chips<FigureName>
          scroll
          options={optionsOf(FIGURE_TITLES)}
          value={figure}
          onChange={setFigure}
        />
        <Text size="label" color="muted">
          {t(
            'When the government changes a figure, add it with the day it starts. It applies to this company only.',
          )}
        </Text>
        <Loaded query={added}>
          {(own) =>
            figureHistory(figure, own)
              .reverse()
              .map((row, index) => <FigureRow key={index} row={row} own={own} />)
          }
        </Loaded>
      </Stacked>
    </Screen>
  )
}
