import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openBooks, PASSWORD, scenariosOn, withLine } from '../../../src/testing/test-books'
import { useServer } from '../../../src/testing/test-server'
import { createApi, Unreachable } from './api'
import { withPending } from './pending'
import { Queue } from './queue'
import { memoryStorage } from './testing/memory-storage'

const server = useServer()
const scenario = scenariosOn(server)

/** The real client and queue, on a line that the test can cut before or after the server saves. */
function phoneOf(books, user = books.user, storage = memoryStorage()) {
  const phone = {
    storage,
    online: false,
    losesReplies: false,
    tokens: { token: user.token, refreshToken: user.refreshToken },
    told: [],
    queue: null,
    restart() {
      phone.queue = new Queue({
        owner: user.user.id,
        storage,
        newKey: randomUUID,
        canSend: () => phone.online,
        onAnswered: (entry) => phone.told.push(entry.setback?.kind ?? 'sent'),
        async send({ method, path, body, key, enteredAt }) {
          const reply = await api({ method, path, body, key, enteredAt })
          if (phone.losesReplies) throw new Unreachable()
          return reply
        },
      })
    },
    async reconnect() {
      Object.assign(phone, { online: true, losesReplies: false })
      await phone.queue.flush()
    },
    write: (method, path, collection, recordId, body) =>
      phone.queue.submit({
        method,
        path,
        collection,
        recordId,
        body,
        title: collection,
        companyId: books.company.id,
      }),
    /** Gives the record as the phone shows it. */
    async add(collection, fields) {
      const id = randomUUID()
      await phone.write('POST', books.at(collection), collection, id, { ...fields, id })
      return { ...fields, id, version: 1 }
    },
    edit: (bill, change) =>
      phone.write('PUT', `/invoices/${bill.id}`, 'invoices', bill.id, withLine(bill, change)),
    cancel: ({ id, version }) =>
      phone.write('DELETE', `/invoices/${id}`, 'invoices', id, { reason: 'Wrong', version }),
    setbacks: () => phone.queue.entries().map(({ setback }) => setback?.kind ?? 'waiting'),
  }
  const api = createApi({
    serverUrl: () => server.url,
    tokens: () => phone.tokens,
    keepTokens: async (tokens) => void (phone.tokens = tokens),
    onSignedOut: () => (phone.tokens = null),
  })
  phone.restart()
  return phone
}

async function trade(books, item = {}) {
  const [buyer, cloth] = [await books.party(), await books.item(item)]
  const bill = (qty, party = buyer) => books.bill('sale', party, [[cloth, qty, '100']])
  return { buyer, cloth, bill, sell: (qty) => books.user.post(books.at('invoices'), bill(qty)) }
}

/** Oldest first. */
const totalsIn = async (books) =>
  (await books.user.get(books.at('invoices?limit=1000'))).rows
    .sort((a, b) => a.number.localeCompare(b.number, 'en', { numeric: true }))
    .map(({ total }) => total)

const trailOf = async (books, { id }) =>
  (await books.report('audit-trail', { entityId: id })).rows.sort((a, b) => a.seq - b.seq)

scenario('a new party and its bills outlive a restart, and go in order', async (books) => {
  const { bill } = await trade(books)
  const phone = phoneOf(books)
  const party = await phone.add('parties', { name: 'Ambika', type: 'customer', stateCode: '24' })
  for (const qty of ['1', '2', '3']) await phone.add('invoices', bill(qty, party))
  expect(await totalsIn(books)).toEqual([])

  phone.restart()
  await phone.reconnect()
  expect(await totalsIn(books)).toEqual(['105.00', '210.00', '315.00'])
  expect(phone.storage.held.size).toBe(0)
})

scenario(
  'a reply lost after the server saved posts once, and an edit behind it follows',
  async (books) => {
    const { bill, sell } = await trade(books)
    const posted = await sell('1')
    const phone = Object.assign(phoneOf(books), { online: true, losesReplies: true })
    expect(await phone.edit(posted, { qty: '2' })).toBeNull()
    expect(await phone.queue.drop(phone.queue.entries()[0].key)).toBe(false)
    await phone.edit(posted, { qty: '3' })
    await phone.add('invoices', bill('10'))
    expect(await totalsIn(books)).toEqual(['210.00'])

    phone.restart()
    await phone.reconnect()
    expect(await totalsIn(books)).toEqual(['315.00', '1050.00'])
    expect((await trailOf(books, posted)).map(({ action }) => action)).toEqual([
      'create',
      'edit',
      'edit',
    ])
  },
)

scenario(
  'two offline edits of one bill become one, and a form left open still saves',
  async (books) => {
    const posted = await (await trade(books)).sell('1')
    const phone = phoneOf(books)
    await phone.edit(posted, { qty: '2' })
    await phone.edit(withPending(posted, posted.id, phone.queue.entries()), { qty: '3' })
    expect(phone.setbacks()).toEqual(['waiting'])
    const inOpenForm = withPending(posted, posted.id, phone.queue.entries())

    await phone.reconnect()
    expect(await books.reread(posted)).toMatchObject({ total: '315.00', version: 2 })
    expect(await phone.edit(inOpenForm, { qty: '4' })).toMatchObject({
      total: '420.00',
      version: 3,
    })
  },
)

scenario('a bill edited to name a newer party waits for that party', async (books) => {
  const { bill } = await trade(books)
  const phone = phoneOf(books)
  const queued = await phone.add('invoices', bill('1'))
  const party = await phone.add('parties', { name: 'Ambika', type: 'customer', stateCode: '27' })
  await phone.edit({ ...queued, partyId: party.id }, { qty: '2' })
  await phone.reconnect()
  expect(await books.reread(queued)).toMatchObject({ igst: '10.00', version: 1 })
})

scenario('a bill cancelled before it was sent takes no number', async (books) => {
  const { bill } = await trade(books)
  const phone = phoneOf(books)
  expect(await phone.cancel(await phone.add('invoices', bill('1')))).toMatchObject({
    deleted: true,
  })
  await phone.reconnect()
  expect(await totalsIn(books)).toEqual([])
})

scenario(
  'an expired token is renewed, and an ended session keeps the entry for the next',
  async (books) => {
    const { bill } = await trade(books)
    const clerk = await books.member({ canAdd: true })
    const phone = phoneOf(books, clerk)
    await phone.add('invoices', bill('1'))
    server.setClock(Date.now() + 20 * 60_000)
    await phone.reconnect()
    expect(await totalsIn(books)).toEqual(['105.00'])

    await clerk.post('/auth/logout', phone.tokens)
    await phone.add('invoices', bill('2'))
    expect([phone.tokens, phone.setbacks()]).toEqual([null, ['waiting']])

    phone.tokens = await clerk.post('/auth/login', { email: clerk.email, password: PASSWORD })
    phone.restart()
    await phone.reconnect()
    expect(await totalsIn(books)).toEqual(['105.00', '210.00'])
  },
)

scenario(
  'a 403 discards the entry, and leaves a message that outlives a restart',
  async (books) => {
    const { bill } = await trade(books)
    const clerk = await books.member({ canAdd: true })
    const phone = phoneOf(books, clerk)
    const queued = await phone.add('invoices', bill('1'))
    const allow = (may) =>
      server.db.execute(
        sql`update memberships set can_add = ${may} where user_id = ${clerk.user.id}`,
      )
    await allow(false)
    await phone.reconnect()
    expect(phone.told).toEqual(['forbidden'])
    expect(withPending(undefined, queued.id, phone.queue.entries())).toBeUndefined()

    await allow(true)
    phone.restart()
    await phone.reconnect()
    await phone.queue.retry(phone.queue.entries()[0].key)
    expect([phone.setbacks(), await totalsIn(books)]).toEqual([['forbidden'], []])
  },
)

scenario(
  "a 409 keeps the server's version, and the phone's copy is in the audit trail",
  async (books) => {
    const posted = await (await trade(books)).sell('1')
    const phone = phoneOf(books)
    await phone.edit(posted, { qty: '7' })
    await books.user.put(`/invoices/${posted.id}`, withLine(posted, { qty: '2' }))
    await phone.reconnect()
    expect([phone.told, await totalsIn(books)]).toEqual([['conflict'], ['210.00']])
    expect((await trailOf(books, posted)).at(-1)).toMatchObject({
      action: 'conflict',
      after: { lines: [{ qty: '7.000' }] },
    })
  },
)

scenario(
  'a refusal in the middle holds up only what depends on it, until it is mended',
  async (books) => {
    const { bill, buyer } = await trade(books, { openingQty: '10' })
    const phone = phoneOf(books)
    await phone.add('invoices', bill('1'))
    const short = await phone.add('invoices', bill('50'))
    await phone.add('vouchers', {
      ...{ kind: 'receipt', date: '2026-05-11', partyId: buyer.id, amount: '100', mode: 'cash' },
      allocations: [{ invoiceId: short.id, amount: '100' }],
    })
    await phone.add('invoices', bill('2'))
    await phone.reconnect()
    expect(phone.told).toEqual(['sent', 'refused', 'sent'])
    expect(phone.setbacks()).toEqual(['refused', 'waiting'])

    await expect(phone.edit(short, { qty: '40' })).rejects.toMatchObject({
      extra: { field: 'lines.0.qty' },
    })
    expect(phone.setbacks()).toEqual(['refused', 'waiting'])
    await phone.edit(short, { qty: '5' })
    await phone.queue.flush()
    expect(phone.setbacks()).toEqual([])
    expect(await books.reread(short)).toMatchObject({ total: '525.00', balanceDue: '425.00' })
  },
)

scenario(
  'with a connection, a refusal goes back to its form and nothing is queued',
  async (books) => {
    const { bill } = await trade(books, { openingQty: '10' })
    const phone = Object.assign(phoneOf(books), { online: true })
    await expect(phone.add('invoices', bill('50'))).rejects.toMatchObject({ status: 422 })
    expect(phone.storage.held.size).toBe(0)
  },
)

scenario("one user's queue neither shows nor sends another's", async (books) => {
  const { bill } = await trade(books)
  const first = phoneOf(books)
  await first.add('invoices', bill('1'))
  const second = phoneOf(books, await books.member({ canAdd: true }), first.storage)
  await second.reconnect()
  expect([second.setbacks(), await totalsIn(books), first.storage.held.size]).toEqual([[], [], 1])
})

scenario('an entry that cannot be stored is refused, not sent', async (books) => {
  const { bill } = await trade(books)
  const phone = Object.assign(phoneOf(books, books.user, memoryStorage(10)), { online: true })
  await expect(phone.add('invoices', bill('1'))).rejects.toMatchObject({ code: 'phoneFull' })
  expect(await totalsIn(books)).toEqual([])
})

test('through any cuts and restarts, each bill is posted once with its last edit', async () => {
  const step = fc.constantFrom('add', 'add', 'edit', 'edit', 'cut', 'lose', 'connect', 'restart')
  const run = async (steps) => {
    const books = await openBooks(server)
    const { bill } = await trade(books)
    const phone = phoneOf(books)
    const [bills, expected] = [[], []]
    for (const [at, action] of steps.entries()) {
      const qty = String(at + 1)
      if (action === 'add') {
        bills.push(await phone.add('invoices', bill(qty)))
        expected.push(`${105 * (at + 1)}.00`)
      } else if (action === 'edit' && bills.length) {
        // A form starts from the server's record when it can be had, else from the last one seen.
        const which = at % bills.length
        const { status, body } = await books.user.send('GET', `/invoices/${bills[which].id}`)
        const isQueued = phone.queue.entries().some(({ recordId }) => recordId === bills[which].id)
        if (status === 200 && (!isQueued || phone.online)) bills[which] = body
        const shown = withPending(bills[which], bills[which].id, phone.queue.entries())
        await phone.edit(shown, { qty })
        expected[which] = `${105 * (at + 1)}.00`
      } else if (action === 'cut') phone.online = false
      else if (action === 'lose') Object.assign(phone, { online: true, losesReplies: true })
      else if (action === 'connect') await phone.reconnect()
      else if (action === 'restart') {
        phone.restart()
        await phone.queue.flush()
      }
    }
    await phone.reconnect()
    expect([phone.setbacks(), await totalsIn(books)]).toEqual([[], expected])
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), run), {
    seed: 5,
    numRuns: 25,
  })
})

scenario('a removal that replaces a refused step still loses to a later version', async (books) => {
  const { user, at } = books
  const fields = { kind: 'receipt', mode: 'cash', date: '2026-05-10', amount: '100' }
  const receipt = await user.post(at('vouchers'), { ...fields, partyId: (await books.party()).id })
  const [phone, path] = [phoneOf(books), `/vouchers/${receipt.id}`]
  await phone.write('POST', `${path}/bounce`, 'vouchers', receipt.id, { date: receipt.date })
  await phone.reconnect()
  expect(phone.setbacks()).toEqual(['refused'])

  await user.put(path, { ...receipt, amount: '200' })
  const removal = phone.write('DELETE', path, 'vouchers', receipt.id, { version: receipt.version })
  await expect(removal).rejects.toMatchObject({ code: 'changedElsewhere' })
})
