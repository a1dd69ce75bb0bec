import type { FigureName, OwnFigure } from '@textile/core/statutory'
import type { TdsSection } from '@textile/core/tds'
import { boolean, index, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { recordColumns, recordKeys, sameCompany } from '../../books/company-tables'
import { parties } from '../../books/master-tables'
import { amount, day, measure } from '../../db/columns'
import { invoices } from '../invoices/invoices-tables'

export const statutoryFigures = pgTable(
  'statutory_figures',
  {
    ...recordColumns,
    figure: text().$type<FigureName>().notNull(),
    stateCode: text(),
    from: day().notNull(),
    checkedOn: day().notNull(),
    values: json().$type<OwnFigure['values']>().notNull(),
  },
  (t) => [...recordKeys(t)],
)

export const tdsDeductions = pgTable(
  'tds_deductions',
  {
    ...recordColumns,
    invoiceId: uuid().notNull(),
    partyId: uuid().notNull(),
    date: day().notNull(),
    reference: text().notNull(),
    section: text().$type<TdsSection>().notNull(),
    waived: boolean().notNull(),
    pan: text(),
    amount: amount().notNull(),
    base: amount().notNull(),
    pct: measure().notNull(),
    tds: amount().notNull(),
  },
  (t) => [
    ...recordKeys(t),
    uniqueIndex().on(t.companyId, t.invoiceId),
    index().on(t.companyId, t.partyId, t.date),
    sameCompany('tds_deductions_invoice', t, t.invoiceId, invoices),
    sameCompany('tds_deductions_party', t, t.partyId, parties),
  ],
)
