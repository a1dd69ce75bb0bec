import { cancelled, OPENING_DAY, withoutPostings } from './book'
import { involves, replaceDue } from './dues'

const MASTERS = ['parties', 'items', 'accounts']
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

export const isMaster = ({ path }) => MASTERS.includes(path)
const isWithGovernment = (record) => record?.wasHeld || record?.outcomeUnknown

const stampOf = (record) => `${record?.version} ${!!record?.outcomeUnknown}`

/** The ids of records that are not as the backup has them. A party changes with its opening bills. */
export function changedSince(backup, now) {
  const changed = [...now.all(), ...backup.all()].filter(
    ({ id }) => stampOf(now.get(id)) !== stampOf(backup.get(id)),
  )
  const resplit = changed.filter(({ path }) => path === 'opening-bills')
  return [...new Set([...changed.map(({ id }) => id), ...resplit.map(({ body }) => body.partyId)])]
}

/** The records that one names, directly or by a line. Money goes with the bills that it settles. */
function namedBy(book, record, owners) {
  const { brokerId, invoiceId, partyId, lines = [], moves = [], body } = record
  // A voucher's allocations may have changed since it was typed, and a cancelled job bill lets go of its work.
  const outdated = { vouchers: 'allocations', 'job-bills': !lines.length && 'lines' }[record.path]
  const earnedOn = lines.map((line) => [line.key, line.billId, line.partyId])
  const text = JSON.stringify([
    moves.map(({ itemId }) => itemId),
    ...[brokerId, invoiceId, partyId, earnedOn, { ...body, [outdated]: null }],
    book.allocations.filter(({ credit }) => credit === record.id).map(({ bill }) => bill),
  ])
  return (text.match(UUID) ?? []).map((id) => owners.get(id) ?? id)
}

const idsOf = ({ id, path, lines }) =>
  ['job-issues', 'job-receipts'].includes(path) ? [id, ...lines.map((line) => line.id)] : [id]

/** The lots, receipt lines and bills of which a record uses up a part. */
function drawnOn({ path, body, lines = [] }) {
  const drawing = path === 'agency-payments' ? body.allocations : lines
  const sourceOf = (line) =>
    path === 'job-bills' ? line.id : (line.issueLineId ?? line.fromLotId ?? line.billId)
  return [body.againstId, ...drawing.map(sourceOf)].filter(Boolean)
}

/** What the government holds stays, with the records it refers to and what hangs on those, there or deleted. */
export function whatStays(backup, now, alsoKept = []) {
  const changed = changedSince(backup, now).map((id) => now.get(id) ?? backup.get(id))
  const owners = new Map(now.all().flatMap((each) => idsOf(each).map((id) => [id, each.id])))
  const names = new Map(changed.map((record) => [record, namedBy(now, record, owners)]))
  const hangs = (record) => !record.number && !isMaster(record) && record.status !== 'draft'
  const kept = new Set(
    changed.filter(
      ({ id }) =>
        [now, backup].some((book) => isWithGovernment(book.get(id))) || alsoKept.includes(id),
    ),
  )
  for (const record of kept) {
    const isThere = !!now.get(record.id)
    const used = isThere ? [...idsOf(record), ...drawnOn(record)] : [record.id]
    for (const other of changed) {
      const was = backup.get(other.id)
      const isRival = was && drawnOn(was).some((id) => used.includes(id))
      const follows = hangs(other) && names.get(other).includes(record.id)
      if (follows || isRival || (isThere && names.get(record).includes(other.id))) kept.add(other)
    }
  }
  return new Set([...kept].map(({ id }) => id))
}

/** It loses its opening figures and its rates of commission. */
function retired(master) {
  const fields = Object.entries(master.body).filter(([key]) => !/^(opening|commission)/.test(key))
  const body = { ...Object.fromEntries(fields), archived: true }
  return { ...withoutPostings(master), body, rates: [] }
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
