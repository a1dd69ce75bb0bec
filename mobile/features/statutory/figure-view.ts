import { formatRupees, plain } from '@textile/core/money'
import type { DatedFigure, FigureName, ValuesOf } from '@textile/core/statutory'
import { dotted, t } from '@/lib/i18n'

function tdsInWords({
  pct,
  individualPct,
  noPanPct,
  billLimit,
  yearLimit,
}: ValuesOf<'tds194C'>): string {
  return dotted(
    `${plain(pct)}%`,
    plain(pct) !== plain(individualPct) &&
      t('{{rate}}% for individuals', { rate: plain(individualPct) }),
    t('{{rate}}% without a PAN', { rate: plain(noPanPct) }),
    billLimit && t('above {{amount}} a bill', { amount: formatRupees(billLimit) }),
    t('above {{amount}} a year', { amount: formatRupees(yearLimit) }),
  )
}

const IN_WORDS: { [Name in FigureName]: (values: ValuesOf<Name>) => string } = {
  bankRate: ({ pct }) => `${plain(pct)}%`,
  tds194C: tdsInWords,
  tds194H: tdsInWords,
  ewayLimit: ({ limit }) => formatRupees(limit),
  priceBand: ({ upTo, low, high }) =>
    t('{{low}}% up to {{amount}} a piece, {{high}}% above', {
      low,
      high,
      amount: formatRupees(upTo),
    }),
}

export function figureInWords<Name extends FigureName>({
  figure,
  values,
}: DatedFigure<Name>): string {
  return IN_WORDS[figure](values)
}
