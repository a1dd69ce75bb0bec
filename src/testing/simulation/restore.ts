import { expect } from 'vitest'
import { compareRecords, expectRecord } from './compare-records'
import { changedSince, restored, touchesLock, whatStays } from './model/restore'

export async function backUp(office) {
  const reply = await office.owner.send('POST', office.at('backups'))
  office.note('back up', {}, reply)
  expect(reply.status).toBe(200)
  office.backups = [...office.backups.slice(-1), { id: reply.body.id, book: office.book.copy() }]
}

export async function restore(office) {
  const { owner, book: now } = office
  if (!office.backups.length) return
  const { id, book: backup } = office.chance.pick(office.backups)
  const reply = await owner.send('POST', office.at(`backups/${id}/restore`))
  office.note('restore', { id }, reply)
  const doubts = touchesLock(backup, now) ? ['periodLocked'] : []
  office.judge({ faults: [], doubts }, reply)
  if (reply.status !== 200) return

  const held = new Map()
  for (const id of changedSince(backup, now)) {
    const { status, body } = await owner.send(
      'GET',
      `/${(now.get(id) ?? backup.get(id)).path}/${id}`,
    )
    held.set(id, status === 404 ? null : body)
  }
  // The books also keep a bill whose allocation from kept money was wholly released. The model has forgotten it.
  const listed = reply.body.groups.find(({ outcome }) => outcome === 'kept')?.records ?? []
  const payers = [...whatStays(backup, now)].map((id) => now.get(id)?.due?.partyId)
  const released = listed.filter(({ id }) => payers.includes(now.get(id)?.body.partyId ?? id))
  const kept = whatStays(
    backup,
    now,
    released.map(({ id }) => id),
  )
  const book = restored(backup, now, kept, (id) => held.get(id) !== null)
  for (const [id, found] of held) {
    const record = book.get(id)
    expect(!!found, `Whether ${(now.get(id) ?? backup.get(id)).path}/${id} exists`).toBe(!!record)
    if (!record) continue
    book.records.set(id, { ...record, version: found.version })
  }
  office.book = book
  for (const [id, found] of [...held].filter(([, found]) => found)) {
    const [was, is] = [now.get(id), book.get(id)]
    expectRecord(book, is, found)
    // A phone with the copy from before the restore must get a conflict.
    if (was && (was.status !== is.status || was.date !== is.date))
      expect(found.version).toBeGreaterThan(was.version)
  }
  await compareRecords(office)
}
