import type { Filing, ReturnForm } from '@textile/core/gst-return'
import { json, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { ofCompany, recordColumns, recordKeys } from '../../books/company-tables'
import { day } from '../../db/columns'
import type { PortalPurchase } from './gstr2b-file'

export const gstReturns = pgTable(
  'gst_returns',
  {
    ...recordColumns,
    form: text().$type<ReturnForm>().notNull(),
    period: text().notNull(),
    span: text().$type<Filing['span']>().notNull(),
    from: day().notNull(),
    to: day().notNull(),
    reference: text().notNull(),
    filedOn: day().notNull(),
    setOff: json().$type<Filing['setOff']>(),
  },
  (t) => [...recordKeys(t), uniqueIndex().on(t.companyId, t.form, t.to)],
)

export const gstr2bFiles = pgTable(
  'gstr2b_files',
  { ...ofCompany, month: day().notNull(), documents: json().$type<PortalPurchase[]>().notNull() },
  (t) => [primaryKey({ columns: [t.companyId, t.month] })],
)
