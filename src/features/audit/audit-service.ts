import {
  actionName,
  entityName,
  entryHref,
  type AuditDetail,
  type AuditRow,
} from '@textile/core/audit'
import { changeSentence, changesIn, fieldRows, type FieldRow } from '@textile/core/audit-fields'
import { daysBetween, dayOf } from '@textile/core/dates'
import { notFound } from '@textile/core/refusal'
import type { ReportRow } from '@textile/core/report'
import { sql } from 'drizzle-orm'
import { auditPages, type AuditEntry } from '../../books/audit-chain'
import type { Access } from '../../books/books'
import type { RecordKind } from '../../books/records'
import { firstRow, type Db } from '../../db/sql'
import { namesIn, readEntry } from './audit-store'

const SUMMARISED = 5

function readable(
  entry: AuditEntry,
  names: Record<string, string>,
): AuditRow & { fields: FieldRow[] } {
  const { companyId, seq, at, deviceAt, entity, entityId, action, documentDate, reason } = entry
  const [before, after] = [entry.before, entry.after].map((copy): AuditRow['before'] =>
    JSON.parse(copy ?? 'null'),
  )
  const fields = fieldRows(before, after, { names, partial: action === 'conflict' })
  const { total, amount } = after ?? before ?? {}
  const { touches, closedUntil } = entry
  const changes = before && after ? changesIn(fields) : []
  return {
    ...{ companyId, seq, at, deviceAt, entity, entityId, action, documentDate, reason },
    company: names[companyId] ?? '',
    user: entry.userEmail,
    number: entry.label,
    party: (entry.partyId && names[entry.partyId]) || null,
    before: before ?? null,
    after: after ?? null,
    value: [total, amount].find((figure) => typeof figure === 'string') ?? null,
    daysBack: entry.backDated && documentDate ? daysBetween(documentDate, dayOf(at)) : null,
    afterClose: touches !== null && closedUntil !== null && touches <= closedUntil,
    fields,
    changes: changes.slice(0, SUMMARISED),
    changeCount: changes.length,
  }
}

export async function reportRows(db: Db, page: AuditEntry[]): Promise<ReportRow[]> {
  const names = new Map<string, Record<string, string>>()
  for (const companyId of new Set(page.map((entry) => entry.companyId))) {
    const own = page.filter((entry) => entry.companyId === companyId)
    names.set(companyId, await namesIn(db, companyId, own))
  }
  return page.map((entry) => {
    const { fields, ...row } = readable(entry, names.get(entry.companyId) ?? {})
    const sentences = row.changeCount
      ? changesIn(fields).map((change) => changeSentence(change))
      : []
    return {
      ...row,
      record: entityName(row.entity),
      done: actionName(row.action),
      // A spreadsheet's cell holds 32,767 characters.
      what: sentences.join('; ').replace(/^(.{30000}).+/su, '$1…') || null,
      href: entryHref(row),
    }
  })
}

export async function entryDetail(
  access: Access,
  kinds: RecordKind[],
  seq: number,
): Promise<AuditDetail> {
  const { db, companyId, actor, membership } = access
  const entry = await readEntry(db, companyId, seq)
  const isMine = entry?.userId === actor.id
  // Whoever lost a conflict may fetch their own copy back, with or without View reports.
  if (!entry || !(membership.canViewReports || (isMine && entry.action === 'conflict')))
    throw notFound()
  const kind = kinds.find(({ entity }) => entity === entry.entity)
  const exists =
    kind &&
    (await firstRow(
      db,
      sql`select from ${kind.table} where company_id = ${companyId} and id = ${entry.entityId}`,
    ))
  return {
    ...readable(entry, await namesIn(db, companyId, [entry])),
    hash: entry.hash,
    recordHref: exists ? `/${kind.path}/${entry.entityId}` : null,
    isMine,
  }
}

/** Every entry exactly as it was hashed, one a line, read only as fast as the client takes it. */
export function trailFile(
  { db, companyId }: Access,
  { first, last }: { first: number; last: number },
): Response {
  const pages = auditPages(db, companyId, first - 1)
  const lines = new ReadableStream<Uint8Array>({
    async pull(stream) {
      const page = await pages.next()
      const wanted = page.done ? [] : page.value.filter(({ seq }) => seq <= last)
      if (!wanted.length) return stream.close()
      stream.enqueue(Buffer.from(wanted.map((entry) => `${JSON.stringify(entry)}\n`).join('')))
    },
  })
  return new Response(lines, {
    headers: {
      'content-type': 'application/x-ndjson; charset=utf-8',
      'content-disposition': 'attachment; filename="audit-trail.jsonl"',
    },
  })
}
