import { rm } from 'node:fs/promises'
import type { Backup, RestoreSummary } from '@textile/core/backup'
import type { Access, Books } from '../../books/books'
import { write, type WriteRequest } from '../../books/write'
import type { Services } from '../../http/services'
import { damaged, verifiedHeader } from './backup-file'
import { fileOf, newBackup, pruneBackups, storeBackup } from './backups-service'
import { restore } from './restore'

/** Watchers guard and follow a user's edits. A restore brings their work back with everything else. */
async function restoring(
  services: Services,
  { companyId, actor, now }: Access,
  backup: Backup,
  around: (books: Books, run: () => Promise<RestoreSummary>) => Promise<RestoreSummary>,
  idempotency?: WriteRequest['idempotency'],
): Promise<RestoreSummary> {
  const file = fileOf(services, backup)
  const header = await verifiedHeader(file)
  if (header.companyId !== companyId || header.createdAt !== backup.createdAt) throw damaged()
  const request = { companyId, actor, now, right: 'owner' as const, watchers: [], idempotency }
  const { body } = await write(services.db, request, (books) =>
    around(books, () => restore(services, books, file, header)),
  )
  return body as RestoreSummary
}

/** Backs up first, under the same lock, so that no entry falls between that copy and the restore. */
export async function restoreBackup(
  services: Services,
  access: Access,
  backup: Backup,
  key: string | undefined,
): Promise<RestoreSummary> {
  const safety = newBackup(services, access.companyId, { trigger: 'manual', beforeRestore: true })
  const summary = await restoring(
    services,
    access,
    backup,
    async (books, run) => {
      await storeBackup(services, books.db, safety)
      return run()
    },
    key ? { key, fingerprint: `restore ${backup.id}` } : undefined,
  ).catch(async (error: unknown) => {
    await rm(fileOf(services, safety), { force: true })
    throw error
  })
  await pruneBackups(services, access.companyId)
  return summary
}

class Rehearsed extends Error {
  constructor(readonly summary: RestoreSummary) {
    super()
  }
}

/** Does the whole restore and rolls it back, so the list is exactly what a restore would do. */
export function rehearseRestore(
  services: Services,
  access: Access,
  backup: Backup,
): Promise<RestoreSummary> {
  return restoring(services, access, backup, async (_books, run) => {
    throw new Rehearsed(await run())
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.summary
    throw error
  })
}
