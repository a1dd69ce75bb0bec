import { randomUUID } from 'node:crypto'
import { say } from '@textile/core/phrase'
import { invalid, notFound } from '@textile/core/refusal'
import type { ReportView } from '@textile/core/report'
import { and, eq, sql } from 'drizzle-orm'
import type { Db } from '../../db/sql'
import { reportViews } from './reports-tables'

const MAX_VIEWS = 200

export function listViews(db: Db, userId: string): Promise<ReportView[]> {
  return db
    .select()
    .from(reportViews)
    .where(eq(reportViews.userId, userId))
    .orderBy(reportViews.name)
}

export function saveView(
  db: Db,
  userId: string,
  view: Omit<ReportView, 'id' | 'userId'>,
): Promise<ReportView | undefined> {
  return db.transaction(async (tx) => {
    const [saved] = await tx
      .insert(reportViews)
      .values({ ...view, id: randomUUID(), userId })
      .onConflictDoUpdate({
        target: [reportViews.userId, reportViews.reportType, reportViews.name],
        set: view,
      })
      .returning()
    if ((await tx.$count(reportViews, eq(reportViews.userId, userId))) > MAX_VIEWS) {
      const phrase = say('You can keep {{max}} views. Delete one first.', { max: MAX_VIEWS })
      throw invalid('tooManyViews', phrase, 'name')
    }
    return saved
  })
}

export async function removeView(
  db: Db,
  userId: string,
  id: string,
): Promise<{ id: string; deleted: true }> {
  const [gone] = await db
    .delete(reportViews)
    .where(and(eq(reportViews.userId, userId), sql`${reportViews.id}::text = ${id}`))
    .returning()
  if (!gone) throw notFound()
  return { id, deleted: true }
}
