import { cancelled, OPENING_DAY, withoutPostings } from './book'
import { involves, replaceDue } from './dues'

const MASTERS = ['parties', 'items', 'accounts']
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

export const isMaster = ({ path }) => MASTERS.includes(path)
const isWithGovernment = (record) => record?.wasHeld || record?.outcomeUnknown

/** The ids of records that are not as the backup has them. */
export const changedSince = (backup, now) =>
  [...new Set([...now.records.keys(), ...backup.records.keys()])].filter(
    (id) => now.get(id)?.version !== backup.get(id)?.version,
  )

/** The records that one names, directly or by a line. Money goes with the bills that it settles. */
function namedBy(book, record, owners) {
  const { brokerId, invoiceId, partyId, lines = [], body } = record
  // A voucher's allocations may have changed since it was typed, and a cancelled job bill lets go of its work.
  const outdated = { vouchers: 'allocations', 'job-bills': !lines.length && 'lines' }[record.path]
  const earnedOn = lines.map(({ key, billId }) => [key, billId])
  const text = JSON.stringify([
    ...[brokerId, invoiceId, partyId, earnedOn, { ...body, [outdated]: null }],
    book.allocations.filter(({ credit }) => credit === record.id).map(({ bill }) => bill),
  ])
  return (text.match(UUID) ?? []).map((id) => owners.get(id) ?? id)
}

/** What the government holds stays, with the records it refers to and what hangs on those. */
export function whatStays(backup, now, alsoKept = []) {
  const changed = changedSince(backup, now).flatMap((id) => now.get(id) ?? [])
  const owners = new Map(
    now
      .all()
      .filter(({ path }) => ['job-issues', 'job-receipts'].includes(path))
      .flatMap(({ id, lines }) => lines.map((line) => [line.id, id])),
  )
  const names = new Map(changed.map((record) => [record, namedBy(now, record, owners)]))
  const hangs = (record) => !record.number && !isMaster(record) && record.status !== 'draft'
  const kept = new Set(
    changed.filter((each) => isWithGovernment(each) || alsoKept.includes(each.id)),
  )
  for (const record of kept) {
    for (const other of changed) {
      const follows = hangs(other) && names.get(other).includes(record.id)
      if (follows || names.get(record).includes(other.id)) kept.add(other)
    }
  }
  return new Set([...kept].map(({ id }) => id))
}

function retired(master) {
  const { openingBalance: _balance, openingQty: _qty, openingRate: _rate, ...body } = master.body
  return { ...withoutPostings(master), body: { ...body, archived: true }, rates: [] }
}

/** What one record becomes. A newer master stays, archived, only if `isLeft`. */
function fateOf(was, is, isLeft) {
  if (is?.number && !was?.number) return is.status === 'cancelled' ? is : cancelled(is)
  return was ?? (isMaster(is) && isLeft ? retired(is) : null)
}

/** The book after a restore. Numbers and the period lock stay as they are now. */
export function restored(backup, now, kept, isLeft) {
  const book = now.copy()
  for (const id of changedSince(backup, now).filter((id) => !kept.has(id))) {
    const record = fateOf(backup.get(id), now.get(id), isLeft(id))
    if (record) book.records.set(id, record)
    else book.records.delete(id)
  }
  // A party's lump sum changes with its opening bills, and its version does not.
  for (const party of book.all('parties'))
    if (backup.get(party.id) && !kept.has(party.id))
      book.records.set(party.id, backup.get(party.id))
  const fits = ({ bill, credit }) =>
    ['partyId', 'side'].every((key) => book.get(bill)?.due?.[key] === book.get(credit).due[key])
  book.allocations = [
    ...backup.allocations.filter(({ credit }) => !kept.has(credit)),
    ...now.allocations.filter(({ credit }) => kept.has(credit)),
  ].filter(fits)
  const mixed = book.allocations.filter((each) => [...kept].some((id) => involves(id)(each)))
  for (const id of new Set(mixed.map(({ bill }) => bill)))
    replaceDue(book, id, { ...book.get(id).due, amount: null }, book.get(id).due)
  return book
}

/** Whether a restore may have to change something in the locked period. */
export const touchesLock = (backup, now) =>
  changedSince(backup, now)
    .flatMap((id) => [backup.get(id), now.get(id)])
    .some((record) => record && now.isLocked(record.date ?? OPENING_DAY))
