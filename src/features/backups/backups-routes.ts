import { createReadStream } from 'node:fs'
import { basename } from 'node:path'
import { Readable } from 'node:stream'
import { heldNumberInput, lastNumbersInput } from '@textile/core/backup'
import type { Home } from '@textile/core/company'
import { optional, orElse, text } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { notFound } from '@textile/core/refusal'
import { Cron } from 'croner'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { onlyRow } from '../../db/sql'
import type { Api } from '../../http/api'
import { parsed } from '../../http/errors'
import type { Services } from '../../http/services'
import { parseEnv } from '../../settings'
import { myCompanies } from '../companies/companies-service'
import type { Feature } from '../feature'
import { verifiedHeader } from './backup-file'
import { backUp, fileOf, findBackup, listBackups, makeDailyBackups } from './backups-service'
import { claimNumber, confirmLastNumbers, readRecovery } from './number-recovery'
import { rehearseRestore, restoreBackup } from './restore-service'

/** At start and every hour, so that a missed day, a failure or a new company waits an hour at most. */
function scheduleDailyBackups(services: Services): void {
  const { settings, log } = services
  if (
    !parseEnv(z.object({ DAILY_BACKUPS: orElse(z.stringbool(), true) }), settings.env).DAILY_BACKUPS
  )
    return
  let running = Promise.resolve()
  const run = (): void => {
    running = running
      .then(() => makeDailyBackups(services, () => job.isStopped()))
      .catch((error: unknown) => log.error(error, 'The daily backups failed'))
  }
  const job = new Cron('5 * * * *', { unref: true, timezone: 'Asia/Kolkata' }, run)
  run()
  services.onClose(() => {
    job.stop()
    return running
  })
}

function backupRoutes(api: Api): void {
  const { services } = api
  const [all, one] = ['/companies/:id/backups', '/companies/:id/backups/:backupId']

  api.member('get', all, { summary: 'List the backups', right: 'owner' }, ({ access }) =>
    listBackups(access),
  )

  api.member('post', all, { summary: 'Back up now', right: 'owner' }, ({ access }) =>
    backUp(services, access.companyId, 'manual'),
  )

  api.member(
    'get',
    `${one}/file`,
    { summary: 'Download a backup', right: 'owner' },
    async ({ c, access }) => {
      const backup = await findBackup(access, c.req.param('backupId'))
      const file = fileOf(services, backup)
      await verifiedHeader(file)
      return c.body(Readable.toWeb(createReadStream(file)) as ReadableStream, 200, {
        'content-type': 'application/gzip',
        'content-length': String(backup.sizeBytes),
        'content-disposition': `attachment; filename="${basename(file)}"`,
      })
    },
  )

  api.member(
    'post',
    `${one}/preview`,
    { summary: 'List what a restore would change', right: 'owner' },
    async ({ c, access }) =>
      rehearseRestore(services, access, await findBackup(access, c.req.param('backupId'))),
  )

  api.member(
    'post',
    `${one}/restore`,
    { summary: 'Restore a backup', right: 'owner' },
    async ({ c, access }) => {
      const key = parsed(optional(text(200)), c.req.header('idempotency-key')) ?? undefined
      return restoreBackup(services, access, await findBackup(access, c.req.param('backupId')), key)
    },
  )
}

function numberRoutes(api: Api): void {
  const path = '/companies/:id/held-numbers'
  api.member(
    'get',
    path,
    { summary: 'The numbers to confirm or enter again after loading a backup', right: 'canAdd' },
    async ({ access }) => {
      const [company] = await myCompanies(access.db, access.actor.id, access.companyId)
      if (!company) throw notFound()
      return readRecovery(access, company)
    },
  )
  api.write(
    'post',
    path,
    { summary: 'Confirm the last number of each series', right: 'owner', body: lastNumbersInput },
    (books, { body }) => confirmLastNumbers(books, body),
  )
  api.write(
    'put',
    `${path}/claim`,
    { summary: 'Give a held number to my next document', right: 'canAdd', body: heldNumberInput },
    (books, { body }) => claimNumber(books, body),
  )
  api.write(
    'delete',
    `${path}/claim`,
    { summary: 'Let go of a held number', right: 'canAdd' },
    (books) => claimNumber(books, null),
  )
}

async function home({ db, companyId, membership }: Access): Promise<Partial<Home>> {
  const ours = sql`where company_id = ${companyId}`
  const { failed, unconfirmed, held } = await onlyRow<
    Record<'failed' | 'unconfirmed' | 'held', number>
  >(
    db,
    sql`select (select count(*) from backup_failures ${ours}) as failed, (select count(*) from unconfirmed_books ${ours}) as unconfirmed,
      (select count(*) from held_numbers ${ours}) as held`,
  )
  const isOwner = membership.role === 'owner'
  const alerts = [
    isOwner && failed && { phrase: say('The last backup failed.'), href: '/backups' },
    isOwner &&
      unconfirmed && {
        phrase: say('Confirm the last numbers before posting.'),
        href: '/backups/numbers',
      },
    membership.canAdd &&
      held && {
        phrase: say('Documents to enter again: {{held}}', { held }),
        href: '/backups/numbers',
      },
  ]
  return { alerts: alerts.filter((alert) => typeof alert === 'object') }
}

export const backupsFeature: Feature = {
  home,
  routes(api) {
    backupRoutes(api)
    numberRoutes(api)
    scheduleDailyBackups(api.services)
  },
}
