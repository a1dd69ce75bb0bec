import { expect } from 'vitest'
import { expectRecord } from './compare-records'
import { TOWNS } from './forms/master-forms'
import { rescaled } from './forms/trade-forms'
import { daysFrom, shift } from './model/arithmetic'
import { cancelInvoice, invoices } from './model/invoices'
import { attempt } from './model/predict'
import { taxOf } from './model/tax'
import { restore } from './restore'
import { toRecord } from './writes'

const credentials = { username: 'mills', password: 'secret' }
const DAY_MS = 86_400_000

/** What the user is told, and whether the portal may then hold the bill. */
export const MISHAPS = {
  refusal: { status: 422, outcomeUnknown: false },
  unreachable: { status: 502, outcomeUnknown: false },
  timeout: { status: 504, outcomeUnknown: true },
  lostReply: { status: 504, outcomeUnknown: true },
}

const figuresOf = ({ figures }) =>
  [figures.total, figures.taxable + figures.freight, taxOf(figures)].join()

/** A portal call moves the version on by several steps, so the model takes the server's. */
async function follow(office, id, change) {
  const held = await office.owner.get(`/invoices/${id}`)
  const record = { ...office.book.get(id), ...change, version: held.version }
  office.book.records.set(id, record)
  expectRecord(office.book, record, held)
}

async function call(office, kind, id, route, body = {}) {
  const reply = await office.owner.send('POST', `/invoices/${id}/${route}`, {
    credentials,
    ...body,
  })
  office.note(kind, { id, route }, reply)
  return reply
}

/** A call that the stand-in spoils. Gives the mishap. */
async function spoiled(office, kind, id, route, body = {}) {
  const outcome = (office.mishaps[kind] ??= office.chance.shuffled(Object.keys(MISHAPS))).shift()
  office.mishaps[kind].push(outcome)
  await office.owner.post('/stand-in/next', { outcome })
  const { status } = await call(office, kind, id, route, body)
  office.tally.count(`meet portal ${outcome}`, 'done')
  expect(status, outcome).toBe(MISHAPS[outcome].status)
  await follow(office, id, { outcomeUnknown: MISHAPS[outcome].outcomeUnknown })
  return outcome
}

/** The books' own rules come first, and then the portal's 24 hours. */
async function cancel(office, id, mayBeSpoiled) {
  const [bill, body] = [office.book.get(id), { reason: 'duplicate' }]
  const cancelling = (book) => {
    cancelInvoice(book, book.get(id))
    book.refuseIf(office.clock.moment - bill.irn > DAY_MS, 'tooLateToCancel')
  }
  if (mayBeSpoiled && !attempt(office.book, cancelling).faults.size && office.chance.odds(50)) {
    await office.owner.post('/stand-in/next', { outcome: office.chance.pick(Object.keys(MISHAPS)) })
    expect((await call(office, 'cancel on portal', id, 'cancel', body)).status).not.toBe(200)
    expect((await office.owner.get(`/invoices/${id}`)).status).toBe('posted')
  }
  const next = attempt(office.book, cancelling)
  const reply = await call(office, 'cancel on portal', id, 'cancel', body)
  office.judge(next, reply)
  if (reply.status === 200) office.book = next
  await follow(office, id, reply.status === 200 && { wasHeld: true, outcomeUnknown: false })
}

/** While the outcome is unknown the bill can be edited, and cannot be cancelled or restored away. */
async function meddle(office, id) {
  const { chance, owner } = office
  const write = (title, method, fields) => {
    const bill = office.book.get(id)
    const body = { ...bill.body, ...fields, version: bill.version }
    return office.send(owner, { ...toRecord(method, bill, body), title })
  }
  if (chance.odds(80))
    await write('edit bill', 'PUT', rescaled(chance, office.book.get(id).body, 'rate', 110, 150))
  if (chance.odds(30)) await write('cancel bill', 'DELETE', {})
  if (chance.odds(8)) await restore(office)
}

async function goBackTo(office, sent) {
  const next = attempt(office.book, (book) => invoices.save(book, sent, book.get(sent.id)))
  const reply = await call(office, 'go back to registered figures', sent.id, 'einvoice/restore')
  office.judge(next, reply)
  office.book = next
}

async function register(office, id) {
  const { chance, clock } = office
  const sent = office.book.get(id)
  const mishap = chance.odds(70) && (await spoiled(office, 'e-invoice', id, 'einvoice'))
  if (office.book.get(id).outcomeUnknown) await meddle(office, id)
  if (mishap && chance.odds(10)) return
  const reply = await call(office, 'e-invoice', id, 'einvoice')
  if (mishap === 'lostReply' && figuresOf(sent) !== figuresOf(office.book.get(id))) {
    expect(reply.body.code).toBe('irnDiffers')
    await follow(office, id, {})
    if (chance.odds(30)) return cancel(office, id, false)
    await goBackTo(office, sent)
  } else expect(reply.status, reply.body.error).toBe(200)
  await follow(office, id, { irn: clock.moment, outcomeUnknown: false, wasHeld: true })
}

async function dispatch(office, id) {
  const { km } = TOWNS[office.book.get(office.book.get(id).body.partyId).body.stateCode]
  const lorry = { vehicleNo: 'GJ05AB1234', distanceKm: km }
  if (office.chance.odds(60)) await spoiled(office, 'e-way bill', id, 'ewaybill', lorry)
  const reply = await call(office, 'e-way bill', id, 'ewaybill', lorry)
  expect(reply.status, reply.body.error).toBe(200)
  const lastDay = shift(office.clock.today, Math.ceil(km / 200))
  const ewayUntil = Date.parse(`${lastDay}T23:59+05:30`)
  await follow(office, id, { ewayUntil, outcomeUnknown: false, wasHeld: true })
}

/** Takes one fresh bill through the portals, with whatever goes wrong on the way. */
export async function visitPortal(office) {
  const { book, chance, clock } = office
  const isFresh = ({ body, date, wasHeld, outcomeUnknown, isRaised }) =>
    body.kind === 'sale' &&
    book.get(body.partyId).body.gstin &&
    !(wasHeld || outcomeUnknown || isRaised) &&
    date <= clock.today &&
    daysFrom(date, clock.today) < 25
  const { id, type, figures } = chance.recent(book.posted('invoices').filter(isFresh)) ?? {}
  if (!id) return
  const moves = type === 'invoice' && figures.lines.some(({ goods }) => !goods.isService)
  const isClear = () =>
    office.book.get(id).status === 'posted' && !office.book.get(id).outcomeUnknown
  if (!moves || chance.odds(80)) await register(office, id)
  if (moves && isClear() && chance.odds(60)) await dispatch(office, id)
  if (isClear() && office.book.get(id).wasHeld && chance.odds(35)) await cancel(office, id, true)
}

export async function cancelOldIrn(office) {
  const isOld = ({ irn, outcomeUnknown }) =>
    !outcomeUnknown && office.clock.moment - irn > 2 * DAY_MS
  const bill = office.chance.pick(office.book.posted('invoices').filter(isOld))
  if (bill) await cancel(office, bill.id, false)
}
