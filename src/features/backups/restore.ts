import { RESTORE_OUTCOMES, type RestoreOutcome, type RestoreSummary } from '@textile/core/backup'
import { formatMoment } from '@textile/core/dates'
import type { Stored } from '@textile/core/fields'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertUnlocked, openingDay, type Books } from '../../books/books'
import { checkBooks } from '../../books/books-check'
import type { RecordKind } from '../../books/records'
import { readDues, refitBill, settlementsOf } from '../../books/settlements'
import { lockCompany } from '../../books/write'
import { anyOf, rows, type Db } from '../../db/sql'
import type { Services } from '../../http/services'
import { PENDING } from '../job-work/lots-store'
import { recountOrders } from '../orders/order-billing'
import { stageBackup, type BackupHeader } from './backup-file'
import {
  booksTables,
  columnsOf,
  listOf,
  NEVER_ROLLED_BACK,
  REBUILT,
  type TableShape,
} from './catalogue'
import { findDifferences, readAll, type Difference } from './differences'
import { RecordRows } from './record-rows'
import { rebuildTotals, swapIn } from './swap'
import { graftWhatStays } from './what-stays'

const LISTED = 50

/** The owner, the trail's head, the numbering and the period lock are not the backup's to change. */
const SETTINGS_THAT_STAY = [
  'id',
  'version',
  'owner_id',
  'audit_seq',
  'audit_hash',
  'invoice_prefix',
  'first_invoice_no',
  'locked_until',
]

/** Records from two moments now share the staged books. Gives the bills whose settlements may no longer fit. */
async function mendSettlements(db: Db, keptIds: string[]): Promise<string[]> {
  if (!keptIds.length) return []
  await db.execute(sql`with gone as (
      delete from backup_settlements s where not exists (select from backup_dues bill join backup_dues credit using (party_id, side)
        where bill.id = s.bill_id and credit.id = s.credit_id) returning id
    ) delete from backup_ledger_lines where posting_id in (select id from gone)`)
  await db.execute(sql`update backup_dues d set balance = fit.balance from (
      select d.id, greatest(least(d.amount - coalesce(sum(used), 0), d.amount), 0) as balance from backup_dues d left join (
        select bill_id as id, settled as used from backup_settlements union all select credit_id, amount from backup_settlements
      ) used using (id) group by d.id, d.amount
    ) fit where fit.id = d.id and fit.balance <> d.balance`)
  const bills = await rows<{ id: string }>(
    db,
    sql`select distinct s.bill_id as id from backup_settlements s, unnest(array[s.bill_id, s.credit_id]) as side(id)
      join backup_dues d using (id) where d.source_id = ${anyOf(keptIds)}`,
  )
  return bills.map(({ id }) => id)
}

/** An order's status follows its bills, except that being cancelled is its own doing. */
function ownFields(kind: Pick<RecordKind, 'derived'>, record: Stored | null): string {
  return JSON.stringify(record, (key, value: unknown) =>
    key === 'version' || (kind.derived?.includes(key) && value !== 'cancelled') ? undefined : value,
  )
}

function outcomeOf({ now, inBackup, numbered }: Difference, after: Stored | null): RestoreOutcome {
  if (!after) return 'removed'
  if (!now) return 'returned'
  if (numbered === 'since') return 'cancelled'
  return inBackup ? 'reverted' : 'archived'
}

/** The period lock binds a restore too: the owner must unlock first, which is audited. */
function assertOutsideLock(books: Books, kind: RecordKind, sides: (Stored | null)[]): void {
  const [was, is] = sides.map((record) =>
    Object.entries(record ?? {})
      .filter(([key, figure]) => key.startsWith('opening') && !exact(figure).isZero())
      .join(),
  )
  if (was !== is) assertUnlocked(books, openingDay(books.company))
  for (const record of sides) {
    const date = record && kind.describe(record).date
    if (date) assertUnlocked(books, date)
  }
}

type Listed = RestoreSummary['groups'][number]['records'][number] & { outcome: RestoreOutcome }

/** Moves each changed record's version forward, so that a phone with an older copy gets a 409, and audits it. */
async function recordChanges(
  books: Books,
  kind: RecordKind,
  differences: Difference[],
  kept: Set<Difference>,
  reason: string,
): Promise<Listed[]> {
  const { entity } = kind
  const restored = await readAll(
    books,
    kind,
    differences.map(({ id }) => id),
  )
  const listed: Listed[] = []
  const versions: { id: string; version: number }[] = []
  for (const difference of differences) {
    const { id, now: before, entries } = difference
    const found = restored.get(id) ?? null
    const isChanged = ownFields(kind, before) !== ownFields(kind, found)
    // A deleted record's last version is not kept, but each one had an entry.
    const version = (before?.version ?? Math.max(entries, found?.version ?? 0)) + Number(isChanged)
    const after = found && { ...found, version }
    const shown = after ?? before
    if (after) versions.push({ id, version })
    if (!shown || !(isChanged || kept.has(difference))) continue
    if (isChanged) assertOutsideLock(books, kind, [before, after])
    const description = kind.describe(shown)
    if (isChanged)
      await books.audit({
        entity,
        entityId: id,
        action: 'restore',
        before,
        after,
        reason,
        ...description,
      })
    listed.push({
      entity,
      id,
      label: description.label,
      outcome: isChanged ? outcomeOf(difference, after) : 'kept',
    })
  }
  await books.db.execute(sql`update ${kind.table} t set version = given.version
    from json_to_recordset(${JSON.stringify(versions)}::json) as given(id uuid, version int)
    where t.company_id = ${books.companyId} and t.id = given.id`)
  return listed
}

/** This entry also marks the restore itself in the trail. */
async function restoreSettings(books: Books, table: TableShape, reason: string): Promise<Listed[]> {
  const { db, companyId: id, company: before } = books
  const columns = columnsOf(table).filter((column) => !SETTINGS_THAT_STAY.includes(column))
  await db.execute(sql`update companies t set (${listOf(columns)}) = row(${listOf(columns, 'b')}), version = t.version + 1
    from backup_companies b where t.id = ${id} and (${listOf(columns, 't')}) is distinct from (${listOf(columns, 'b')})`)
  const { company: after } = await lockCompany(db, id)
  await books.audit({
    entity: 'company',
    entityId: id,
    action: 'restore',
    label: after.name,
    before,
    after,
    reason,
  })
  return after.version === before.version
    ? []
    : [{ entity: 'company', id, label: after.name, outcome: 'reverted' }]
}

async function negativeStock({ db, companyId }: Books): Promise<string[]> {
  const found = await rows<{ name: string }>(
    db,
    sql`select name from items where company_id = ${companyId} and id in (
        select item_id from (select item_id, sum(sum(qty)) over (partition by item_id order by date) as closing
          from stock_moves where company_id = ${companyId} group by item_id, date) days where closing < 0
      ) order by name limit ${LISTED}`,
  )
  return found.map(({ name }) => name)
}

export async function assertWhole(db: Db, companyId: string, { checks }: Services): Promise<void> {
  const [problem] = (await checkBooks(db, companyId, checks)).problems
  if (problem)
    throw invalid(
      'booksNotWhole',
      say('This backup would leave the books wrong, so nothing was changed. {{problem}}', {
        problem,
      }),
    )
}

/** Takes the books back to a backup, inside a write whose `audit` calls no watchers. */
export async function restore(
  services: Services,
  books: Books,
  file: string,
  header: BackupHeader,
): Promise<RestoreSummary> {
  const { db, companyId } = books
  const all = await booksTables(db)
  const rolledBack = all.filter(({ name }) => !NEVER_ROLLED_BACK.includes(name))
  const settings = all.filter(({ name }) => name === 'companies')
  await stageBackup(db, file, header, all, [...rolledBack, ...settings])

  const differences = await findDifferences(books, services.kinds, rolledBack)
  const parts = new RecordRows(
    db,
    companyId,
    rolledBack.filter(({ name }) => !REBUILT.includes(name)),
    services.kinds,
  )
  const kept = await graftWhatStays(books, differences, parts)
  const billIds = await mendSettlements(
    db,
    [...kept].map(({ id }) => id),
  )
  await rebuildTotals(db)
  await swapIn(db, companyId, rolledBack)

  for (const bill of await readDues(books, billIds))
    await refitBill(books, bill, await settlementsOf(books, [bill.id]))
  await recountOrders(books)
  await db.execute(
    sql`update job_lots lot set pending_qty = ${PENDING} where lot.company_id = ${companyId} and pending_qty <> ${PENDING}`,
  )

  const reason = `Backup of ${formatMoment(header.createdAt)}`
  const listed: Listed[][] = []
  for (const table of settings) listed.push(await restoreSettings(books, table, reason))
  for (const kind of services.kinds)
    listed.push(
      await recordChanges(
        books,
        kind,
        differences.filter((each) => each.kind === kind),
        kept,
        reason,
      ),
    )
  await assertWhole(db, companyId, services)

  const groups = (Object.keys(RESTORE_OUTCOMES) as RestoreOutcome[]).map((outcome) => {
    const records = listed.flat().filter((each) => each.outcome === outcome)
    return { outcome, count: records.length, records: records.slice(0, LISTED) }
  })
  return { groups: groups.filter(({ count }) => count), negativeStock: await negativeStock(books) }
}
