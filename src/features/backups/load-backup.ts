import { resolve } from 'node:path'
import { formatMoment } from '@textile/core/dates'
import { email as address } from '@textile/core/fields'
import { USUAL_FLAGS } from '@textile/core/members'
import { eq, sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { companies, memberships } from '../../books/company-tables'
import { unconfirmedBooks } from '../../books/number-tables'
import { write } from '../../books/write'
import { rows, together, type Db } from '../../db/sql'
import type { Services } from '../../http/services'
import { userOrNew, type Print } from '../auth/auth-commands'
import { stageBackup, verifiedHeader } from './backup-file'
import { booksTables } from './catalogue'
import { assertWhole } from './restore'
import { copying, rebuildTotals } from './swap'

/** Accounts are not in a backup, so the trail must show its members leaving and the new owner joining. */
async function recordNewOwner(books: Books): Promise<void> {
  const { db, companyId, actor, membership } = books
  const former = await rows<{ id: string; label: string; rights: object | null }>(
    db,
    sql`select distinct on (id) id, label, rights from (
        select entity_id as id, seq, label, after::json as rights from audit_entries where company_id = ${companyId} and entity = 'membership'
        union all select user_id, seq, user_email, '{"role": "owner"}' from audit_entries where company_id = ${companyId} and seq = 1
      ) changes order by id, seq desc`,
  )
  for (const { id, label, rights } of former)
    if (rights)
      await books.audit({
        entity: 'membership',
        entityId: id,
        action: 'delete',
        label,
        before: rights,
      })
  await books.audit({
    entity: 'membership',
    entityId: actor.id,
    action: 'create',
    label: actor.email,
    after: membership,
  })
}

/** `load-backup <file> <e-mail>`: brings a company, with its audit trail, onto a server that does not have it. */
export async function loadBackupCommand(
  services: Services,
  [path, given]: string[],
  print: Print = console.log,
): Promise<void> {
  const { db, now, settings } = services
  const email = address.safeParse(given).data
  if (!path || !email)
    throw new Error("Name the file and the company's new owner: load-backup <file> <e-mail>")
  // npm runs a script in the project's folder, and says where the user was.
  const file = resolve(settings.env.INIT_CWD ?? '', path)
  const header = await verifiedHeader(file)
  const { companyId, createdAt } = header
  const [present] = await db.select().from(companies).where(eq(companies.id, companyId))
  if (present)
    throw new Error(
      `${present.name} is on this server already. Use Restore in the app, or load into an empty server.`,
    )
  const actor = await userOrNew(services, email, print)

  async function founding(tx: Db): Promise<void> {
    const tables = await booksTables(tx)
    await stageBackup(tx, file, header, tables, tables)
    await rebuildTotals(tx)
    await together(tx, ...tables.map((table) => copying(table)))
    await tx
      .insert(memberships)
      .values({ companyId, userId: actor.id, role: 'owner', ...USUAL_FLAGS.owner })
    await tx.insert(unconfirmedBooks).values({ companyId, backupAt: createdAt })
    await tx.execute(sql`update held_numbers set claimed_by = null where company_id = ${companyId}`)
    await tx.execute(sql`analyze`)
    await assertWhole(tx, companyId, services)
  }
  const { body: name } = await write(
    db,
    { companyId, actor, right: 'owner', now: now(), watchers: [], founding },
    async (books) => {
      const before = books.company
      const change = { ownerId: actor.id, version: before.version + 1 }
      await books.db.update(companies).set(change).where(eq(companies.id, companyId))
      const reason = `Loaded onto a new server from the backup of ${formatMoment(createdAt)}`
      await books.audit({
        entity: 'company',
        entityId: companyId,
        action: 'restore',
        label: before.name,
        before,
        after: { ...before, ...change },
        reason,
      })
      await recordNewOwner(books)
      return before.name
    },
  )
  print(
    `Loaded ${name} as it stood on ${formatMoment(createdAt)}.\nSign in as ${email}, and confirm the last numbers under More, Backups.`,
  )
}
