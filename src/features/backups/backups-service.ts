import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { COPIES_KEPT, type Backup, type BackupList } from '@textile/core/backup'
import { dayOf, indianClock, type Day } from '@textile/core/dates'
import { id as recordId } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { notFound, Refusal } from '@textile/core/refusal'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { rows, sqlState, type Db } from '../../db/sql'
import type { Services } from '../../http/services'
import { writeBackupFile } from './backup-file'
import { backupFailures, backups } from './backups-tables'

const { forDay: _forDay, ...shown } = getTableColumns(backups)

/** Another process committed the day's copy after this one's snapshot began. */
const LOST_THE_RACE = '40001'

export function fileOf({ settings }: Services, { path }: Pick<Backup, 'path'>): string {
  return resolve(settings.env.BACKUP_DIR || join(settings.DATA_DIR, 'backups'), path)
}

export async function listBackups({ db, companyId }: Access): Promise<BackupList> {
  const found = await db
    .select(shown)
    .from(backups)
    .where(eq(backups.companyId, companyId))
    .orderBy(desc(backups.createdAt))
  const [failure] = await db
    .select()
    .from(backupFailures)
    .where(eq(backupFailures.companyId, companyId))
  return { rows: found, next: null, failure: failure ?? null }
}

export async function findBackup(access: Access, id: string | undefined): Promise<Backup> {
  const wanted = recordId.safeParse(id).data
  const backup = (await listBackups(access)).rows.find((each) => each.id === wanted)
  if (!backup) throw notFound()
  return backup
}

export function newBackup(
  { now }: Services,
  companyId: string,
  kind: Pick<Backup, 'trigger' | 'beforeRestore'>,
): Backup {
  const [id, at] = [randomUUID(), now()]
  const name = `${indianClock(at).replaceAll(':', '')}-${id.slice(0, 8)}.backup.gz`
  return {
    id,
    companyId,
    ...kind,
    createdAt: at.toISOString(),
    path: `${companyId}/${name}`,
    sizeBytes: 0,
  }
}

/** Lists and writes a backup in a transaction that sees one moment. Null if that day's copy is there already. */
export async function storeBackup(
  services: Services,
  tx: Db,
  backup: Backup,
  forDay: Day | null = null,
): Promise<Backup | null> {
  const { companyId, id, createdAt } = backup
  const listed = await tx
    .insert(backups)
    .values({ ...backup, forDay })
    .onConflictDoNothing()
    .returning()
  if (!listed.length) return null
  const sizeBytes = await writeBackupFile(tx, companyId, createdAt, fileOf(services, backup))
  await tx
    .update(backups)
    .set({ sizeBytes })
    .where(and(eq(backups.companyId, companyId), eq(backups.id, id)))
  return { ...backup, sizeBytes }
}

/** Runs only after a good backup, so a failed one never pushes another out. */
export async function pruneBackups(services: Services, companyId: string): Promise<void> {
  const old = await rows<Pick<Backup, 'path'>>(
    services.db,
    sql`delete from backups where company_id = ${companyId} and id in (
        select id from (select id, row_number() over (partition by trigger order by created_at desc) as age
          from backups where company_id = ${companyId}) aged where age > ${COPIES_KEPT}
      ) returning path`,
  )
  for (const backup of old) await rm(fileOf(services, backup), { force: true })
}

/** A failure is kept for Home, and thrown as a refusal. */
export async function backUp(
  services: Services,
  companyId: string,
  trigger: Backup['trigger'],
): Promise<Backup | null> {
  const { db, log } = services
  const backup = newBackup(services, companyId, { trigger, beforeRestore: false })
  const forDay = trigger === 'auto' ? dayOf(backup.createdAt) : null
  let made: Backup | null
  try {
    made = await db.transaction((tx) => storeBackup(services, tx, backup, forDay), {
      isolationLevel: 'repeatable read',
    })
  } catch (error) {
    const cause = sqlState(error) ?? 'unknown'
    if (cause === LOST_THE_RACE) return null
    log.warn(error, 'A backup failed')
    const failure = { companyId, at: backup.createdAt, cause }
    await db
      .insert(backupFailures)
      .values(failure)
      .onConflictDoUpdate({ target: backupFailures.companyId, set: failure })
    throw new Refusal(
      500,
      'backupFailed',
      say(
        "The backup failed ({{cause}}). Check the server's backup disk. Earlier backups are untouched.",
        { cause },
      ),
    )
  }
  await db.delete(backupFailures).where(eq(backupFailures.companyId, companyId))
  await pruneBackups(services, companyId)
  return made
}

/** Backs up each company that has no copy for today. One company's failure does not stop the next. */
export async function makeDailyBackups(
  services: Services,
  isStopping = (): boolean => false,
): Promise<void> {
  const waiting = await rows<{ id: string }>(
    services.db,
    sql`select id from companies c where not exists (select from backups where company_id = c.id and for_day = ${dayOf(services.now())})`,
  )
  for (const { id } of waiting) {
    if (isStopping()) return
    await backUp(services, id, 'auto').catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error
    })
  }
}
