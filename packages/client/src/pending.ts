import type { PortalFacts } from '@textile/core/invoice'
import type { ApiRequest } from './api'
import { actionOf, isLive, type Entry, type Fields } from './entry'

type Query = ApiRequest['query']

const NO_PORTAL_FACTS: PortalFacts = {
  irn: null,
  ackNo: null,
  ackDate: null,
  signedQr: null,
  irnCancelled: false,
  outcomeUnknown: false,
  ewbNo: null,
  ewbDate: null,
  ewbValidUntil: null,
  portalTest: false,
}

/** What the server would add to a new record, beyond its form's preview. */
const STARTS_WITH: Record<string, (record: Fields) => Fields> = {
  invoices: ({ total }) => ({ ...NO_PORTAL_FACTS, balanceDue: total }),
  items: ({ openingQty, openingPieces }) => ({ stockQty: openingQty, stockPieces: openingPieces }),
}

function changed(record: Fields | undefined, entry: Entry): Fields | undefined {
  const { recordId: id, companyId, collection, body, preview, enteredAt } = entry
  const action = actionOf(entry)
  if (action === 'create') {
    // After a lost reply the server may show the record before the entry is cleared.
    if (record) return record
    const typed = { ...body, ...preview }
    const added = { number: null, status: 'posted', enteredAt, ...STARTS_WITH[collection]?.(typed) }
    return { ...added, ...typed, id, companyId, version: 1 }
  }
  if (!record) return undefined
  if (action === 'remove') {
    const isPosted = record.status !== undefined && record.status !== 'draft'
    return isPosted
      ? { ...record, status: 'cancelled', cancelReason: body.reason }
      : { ...record, archived: true }
  }
  // The version stays the one that the user saw, so a stale edit is still caught as a conflict.
  const version = body.version ?? record.version
  return { ...record, ...(entry.method === 'PUT' && body), ...preview, id, version }
}

/** A record as it will be once the entries are sent. */
export function withPending(
  record: Fields | undefined,
  id: string,
  entries: Entry[],
): Fields | undefined {
  return entries.filter((entry) => entry.recordId === id && isLive(entry)).reduce(changed, record)
}

const SEARCHED = ['name', 'partyName', 'number', 'supplierNo', 'gstin', 'city', 'phone', 'hsn']

const SHOWN: Record<string, (row: Fields) => boolean> = {
  unpaid: ({ type, status, balanceDue }) =>
    status === 'posted' && type !== 'creditNote' && Number(balanceDue) > 0,
  drafts: ({ status }) => status === 'draft',
  cancelled: ({ status }) => status === 'cancelled',
  notes: ({ againstId }) => Boolean(againstId),
  pending: ({ status }) => status === 'open' || status === 'partlyBilled',
}

export const canFilter = (query: Query): boolean => !query?.show || query.show in SHOWN

/** A list's filters, as far as the phone can tell. A filter that it cannot judge leaves the row out. */
export function matches(row: Fields, query: Query = {}): boolean {
  const { q, archived, show, limit: _limit, ...filters } = query
  const words = String(q ?? '').toLowerCase()
  return (
    (archived === 'all' || Boolean(row.archived) === (archived === 'true')) &&
    (!show || (SHOWN[show]?.(row) ?? false)) &&
    Object.entries(filters).every(([key, value]) => !value || String(row[key]) === String(value)) &&
    (!words ||
      SEARCHED.some((key) =>
        String(row[key] ?? '')
          .toLowerCase()
          .includes(words),
      ))
  )
}

/** A list's rows name their party, where a whole record holds a copy of it. */
function asRow(record: Fields): Fields {
  const party = record.party as { name: string } | undefined
  return party ? { ...record, partyName: party.name } : record
}

/** A list as it will be once its collection's entries are sent, with the new records on top. */
export function listWithPending(rows: Fields[], entries: Entry[], query: Query): Fields[] {
  const touched = new Set(entries.filter(isLive).map(({ recordId }) => recordId))
  if (touched.size === 0) return rows
  const listed = new Set(rows.map(({ id }) => id))
  const added = [...touched]
    .filter((id) => !listed.has(id))
    .map((id) => withPending(undefined, id, entries))
    .filter((record) => record !== undefined)
    .map(asRow)
    .filter((row) => matches(row, query))
  const kept = rows.flatMap((row): Fields[] => {
    if (!touched.has(row.id as string)) return [row]
    const after = asRow(withPending(row, row.id as string, entries) ?? row)
    return matches({ archived: after.archived }, { archived: query?.archived }) ? [after] : []
  })
  return [...added.reverse(), ...kept]
}
