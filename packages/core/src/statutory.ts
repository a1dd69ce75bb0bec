import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'
import { GST_RATES } from './item'
import { label } from './phrase'

const tdsValues = z.object({
  pct: field.percent,
  /** For an individual or a Hindu undivided family. */
  individualPct: field.percent,
  noPanPct: field.percent,
  /** One bill above this is liable, whatever the year's total. */
  billLimit: field.optional(field.amount),
  yearLimit: field.amount,
})

const VALUES = {
  bankRate: z.object({ pct: field.percent }),
  tds194C: tdsValues,
  tds194H: tdsValues,
  ewayLimit: z.object({ limit: field.amount }),
  priceBand: z.object({
    upTo: field.positiveAmount,
    low: z.enum(GST_RATES),
    high: z.enum(GST_RATES),
  }),
}

export type FigureName = keyof typeof VALUES
export type ValuesOf<Name extends FigureName> = z.output<(typeof VALUES)[Name]>

export const FIGURE_TITLES: Record<FigureName, string> = {
  bankRate: label('RBI bank rate'),
  tds194C: label('TDS on job work (194C)'),
  tds194H: label('TDS on brokerage (194H)'),
  ewayLimit: label('E-way bill limit'),
  priceBand: label('GST price band for garments'),
}

export interface DatedFigure<Name extends FigureName = FigureName> {
  figure: Name
  /** For an e-way limit, the state within which it holds. Null is the national rule. */
  stateCode: string | null
  from: Day
  checkedOn: Day
  values: ValuesOf<Name>
}

/** A row that an owner added for their own company. */
export interface OwnFigure extends DatedFigure, field.Stored {}

const dated = z.object({ stateCode: field.optional(field.stateCode), from: field.day })

export const figureInput = z
  .discriminatedUnion('figure', [
    dated.extend({ figure: z.literal('bankRate'), values: VALUES.bankRate }),
    dated.extend({ figure: z.literal('tds194C'), values: VALUES.tds194C }),
    dated.extend({ figure: z.literal('tds194H'), values: VALUES.tds194H }),
    dated.extend({ figure: z.literal('ewayLimit'), values: VALUES.ewayLimit }),
    dated.extend({ figure: z.literal('priceBand'), values: VALUES.priceBand }),
  ])
  .refine(({ figure, stateCode }) => figure === 'ewayLimit' || !stateCode, {
    error: label('This figure is the same in every state.'),
    path: ['stateCode'],
  })

export type FigureInput = z.output<typeof figureInput>

/** The first row of a figure also answers for every earlier day. */
export const ALWAYS: Day = '1900-01-01'

const CHECKED_ON: Partial<Record<FigureName, Day>> = { bankRate: '2027-01-06' }

function builtIn<Name extends FigureName>(
  figure: Name,
  rows: [from: Day, values: ValuesOf<Name>, stateCode?: string][],
): DatedFigure<Name>[] {
  return rows.map(([from, values, stateCode = null]) => ({
    figure,
    stateCode,
    from,
    checkedOn: CHECKED_ON[figure] ?? '2026-11-30',
    values,
  }))
}

const ONE_LAKH = { limit: '100000' }
const BROKERAGE = { noPanPct: '20', billLimit: null }

const BUILT_IN: DatedFigure[] = [
  ...builtIn('bankRate', [
    [ALWAYS, { pct: '4.25' }],
    ['2022-05-04', { pct: '4.65' }],
    ['2022-06-08', { pct: '5.15' }],
    ['2022-08-05', { pct: '5.65' }],
    ['2022-09-30', { pct: '6.15' }],
    ['2022-12-07', { pct: '6.50' }],
    ['2023-02-08', { pct: '6.75' }],
    ['2025-02-07', { pct: '6.50' }],
    ['2025-04-09', { pct: '6.25' }],
    ['2025-06-06', { pct: '5.75' }],
    ['2025-12-05', { pct: '5.50' }],
    ['2026-10-07', { pct: '5.75' }],
    ['2026-12-04', { pct: '6.25' }],
  ]),
  ...builtIn('tds194C', [
    [
      ALWAYS,
      { pct: '2', individualPct: '1', noPanPct: '20', billLimit: '30000', yearLimit: '100000' },
    ],
  ]),
  ...builtIn('tds194H', [
    [ALWAYS, { ...BROKERAGE, pct: '5', individualPct: '5', yearLimit: '15000' }],
    ['2024-10-01', { ...BROKERAGE, pct: '2', individualPct: '2', yearLimit: '15000' }],
    ['2025-04-01', { ...BROKERAGE, pct: '2', individualPct: '2', yearLimit: '20000' }],
  ]),
  ...builtIn('ewayLimit', [
    [ALWAYS, { limit: '50000' }],
    [ALWAYS, ONE_LAKH, '03'],
    [ALWAYS, ONE_LAKH, '07'],
    [ALWAYS, ONE_LAKH, '08'],
    [ALWAYS, ONE_LAKH, '10'],
    [ALWAYS, ONE_LAKH, '19'],
    ['2026-06-01', { limit: '50000' }, '19'],
    [ALWAYS, ONE_LAKH, '20'],
    [ALWAYS, ONE_LAKH, '27'],
    [ALWAYS, ONE_LAKH, '33'],
  ]),
  ...builtIn('priceBand', [
    [ALWAYS, { upTo: '1000', low: '5', high: '12' }],
    ['2025-09-22', { upTo: '2500', low: '5', high: '18' }],
  ]),
]

/** A figure's rows, oldest first. On the same day a company's own row comes last, and so wins. */
export function figureHistory<Name extends FigureName>(
  figure: Name,
  own: DatedFigure[],
): DatedFigure<Name>[] {
  return [...BUILT_IN, ...own]
    .filter((row): row is DatedFigure<Name> => row.figure === figure)
    .sort((a, b) => a.from.localeCompare(b.from))
}

/** The row in force on a day: the state's own if it has one by then, else the national one. */
export function figureOn<Name extends FigureName>(
  figure: Name,
  day: Day,
  own: DatedFigure[],
  stateCode: string | null = null,
): DatedFigure<Name> {
  const begun = figureHistory(figure, own).filter(({ from }) => from <= day)
  const lastIn = (code: string | null): DatedFigure<Name> | undefined =>
    begun.filter((row) => row.stateCode === code).pop()
  const row = lastIn(stateCode) ?? lastIn(null)
  if (!row) throw new Error(`No ${figure} is known for ${day}`)
  return row
}
