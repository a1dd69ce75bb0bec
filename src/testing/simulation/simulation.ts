import { expect } from 'vitest'
import { compareRecords } from './compare-records'
import { compareReports } from './compare-reports'
import { shift } from './model/arithmetic'
import { Office } from './office'
import { Phone } from './phone'
import { cancelOldIrn, MISHAPS, visitPortal } from './portal'
import { backUp, restore } from './restore'
import { cancelRegistered, add, WRITES } from './writes'

/** From January into June, so that every company passes a year's end. */
const DAYS = 150

/** The model works everything out afresh, so a long run is many companies of this many operations. */
export const PER_COMPANY = 1000

const FIRST_RECORDS = Object.entries({
  parties: 'broker broker customer customer customer supplier supplier processHouse processHouse',
  items: 'Grey Grey Dyed Dyed Shirt Service',
  accounts: 'bank expenses',
}).flatMap(([path, sorts]) => sorts.split(' ').map((sort) => add(path, sort)))

function moveLock(office) {
  const { book, chance, clock, at } = office
  const body = { lockedUntil: book.lockedUntil ? null : shift(clock.today, -chance.between(2, 50)) }
  const title = body.lockedUntil ? 'lock period' : 'unlock period'
  const user = chance.odds(85) ? office.owner : office.someone()
  return office.send(user, { title, method: 'PUT', path: at('lock'), body })
}

async function toggleLine(office) {
  const phone = office.chance.pick(office.phones)
  if (phone.view) await phone.reconnect()
  else phone.view = office.book.copy()
}

/** From a phone through its queue, or from a desk, where a request may go twice at once or again later. */
async function makeWrite(office, title, writeFor) {
  const { chance } = office
  // The app sends this one only while online.
  const phone = title !== 'undo allocation' && chance.odds(30) && chance.pick(office.phones)
  const made = writeFor(phone?.view ?? office.book, chance)
  if (!made) return
  if (phone) return phone.enter({ ...made, title })
  const [user, write] = [office.someone(), { ...made, title, key: chance.maybe(70, chance.id()) }]
  if (!write.key || chance.odds(90)) return office.send(user, write)
  const post = () =>
    user.send(write.method, write.path, write.body, { 'idempotency-key': write.key })
  const [first, second] = await Promise.all([post(), post()])
  expect(second).toEqual(first)
  await office.send(user, write, () => first)
  office.sent = [...office.sent.slice(-20), [user, write]]
}

async function repeatOldRequest(office) {
  const earlier = office.chance.pick(office.sent)
  if (earlier) await office.send(...earlier)
}

const writing = (title) => (office) => makeWrite(office, title, WRITES[title][1])

const STEPS = [
  ...Object.entries(WRITES).map(([title, [weight]]) => [weight, writing(title)]),
  [8, toggleLine],
  [2, repeatOldRequest],
  [3, visitPortal],
  [1, cancelOldIrn],
  [1, moveLock],
  [3, (office) => office.book.lockedUntil && moveLock(office)],
  [1, backUp],
  [1, (office) => office.chance.odds(60) && restore(office)],
].flatMap(([weight, step]) => Array(weight).fill(step))

const by = (step, ...kinds) => kinds.map((kind) => [kind, step])

/** What a run must have done at least once, each with the step that leads to it. */
export const KINDS_OF_OPERATION = new Map([
  ...Object.keys(WRITES).map((title) => [title, writing(title)]),
  ...by(
    visitPortal,
    'e-invoice',
    'e-way bill',
    'cancel on portal',
    'go back to registered figures',
  ),
  ...by(visitPortal, ...Object.keys(MISHAPS).map((mishap) => `meet portal ${mishap}`)),
  ...by(moveLock, 'lock period', 'unlock period'),
  ...by(backUp, 'back up'),
  ...by(restore, 'restore'),
  ...by(toggleLine, 'queue offline', 'lose request', 'lose reply'),
  ...by(repeatOldRequest, 'repeat request'),
])

/** A short run ends by reaching for what chance has left out. */
async function doTheRest(office) {
  const { chance, tally } = office
  for (let tries = 0; tries < 1000; tries++) {
    const missing = chance.pick(tally.neverDone([...KINDS_OF_OPERATION.keys()]))
    if (!missing) break
    await (chance.odds(70) ? KINDS_OF_OPERATION.get(missing) : chance.pick(STEPS))(office)
  }
  for (let tries = 0; tries < 50 && tally.neverMet(['heldByPortal']).length; tries++) {
    await visitPortal(office)
    await makeWrite(office, 'cancel bill', cancelRegistered)
  }
}

async function compare(office) {
  await compareRecords(office)
  await compareReports(office)
  expect(await office.owner.get(office.at('check'))).toEqual({ ok: true, problems: [] })
}

/** Runs one company for so many requests that change it, comparing it with the model as it goes. */
export async function simulate(server, tally, seed, operations) {
  const office = await new Office(server, tally, seed).open()
  const phones = office.staff.slice(1, 3).map((user) => new Phone(office, user))
  Object.assign(office, { phones, backups: [], sent: [], mishaps: {} })
  const { book, chance, clock, owner } = office
  const [start, firstDay] = [tally.requests, clock.today]
  const done = () => tally.requests - start
  try {
    for (const writeFor of FIRST_RECORDS)
      await office.send(owner, { ...writeFor(office.book, chance), title: 'set up' })
    for (let deck = []; done() < operations;) {
      if (!deck.length) {
        if (done() > FIRST_RECORDS.length) await compare(office)
        deck = chance.shuffled(STEPS)
      }
      await deck.pop()(office)
      if (shift(firstDay, Math.floor((done() * DAYS) / operations) - 4) > clock.today)
        office.nextDay(5)
    }
    if (operations < PER_COMPANY) await doTheRest(office)
    for (const phone of phones) await phone.reconnect()
    await compare(office)
    const lost = { companyId: book.company.id, action: 'conflict' }
    expect(await office.rows('/reports/audit-trail', lost)).toHaveLength(office.conflicts)
  } catch (error) {
    const last = office.trail.map((exchange) => JSON.stringify(exchange)).join('\n')
    error.message += `\nSeed ${seed}, operation ${done()} of ${operations}, on ${clock.today}, after:\n${last}`
    throw error
  }
}
