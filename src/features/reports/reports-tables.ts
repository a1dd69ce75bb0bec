import { json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

/** A user's own layouts. They belong to no company, so they are neither audited nor backed up. */
export const reportViews = pgTable(
  'report_views',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    reportType: text().notNull(),
    name: text().notNull(),
    columns: json().$type<string[]>().notNull(),
    filters: json().$type<Record<string, string>>().notNull(),
  },
  (t) => [uniqueIndex().on(t.userId, t.reportType, t.name)],
)
