import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { caller, openBooks, PASSWORD } from '../test-books'
import { scratchDatabase } from '../test-server'
import { childServer, ON_POSTGRES } from './child-server'
import { allRows, until } from './clerks'

describe.runIf(ON_POSTGRES)('two servers on one PostgreSQL', () => {
  let database
  let servers
  const startTogether = () => Promise.all(servers.map((server) => server.start()))
  beforeAll(async () => {
    database = await scratchDatabase()
    servers = [0, 1].map(() => childServer(database.env, { atEnd: () => undefined }))
    // On an empty database, so both try to migrate it and to make the secret.
    await startTogether()
  })
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.kill()))
    await database.drop()
  })

  /** Sends requests all at once, to each server by turns, under the session that the first one gave. */
  const atOnce = ({ user }, count, request) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        caller(servers[index % 2], { token: user.token }).send(...request(index)),
      ),
    )
  const statuses = (replies) => replies.map(({ status }) => status).sort()
  const stockOf = async ({ user }, { id }) => (await user.get(`/items/${id}`)).stockQty

  async function stocked(openingQty) {
    const books = await openBooks(servers[0])
    const [buyer, cloth] = [await books.party(), await books.item({ openingQty })]
    const sale = (qty) => [
      'POST',
      books.at('invoices'),
      books.bill('sale', buyer, [[cloth, qty, '100']]),
    ]
    return { books, cloth, sale }
  }

  test('number every bill once, without a gap', async () => {
    const { books, cloth, sale } = await stocked('1000')
    const replies = await atOnce(books, 100, () => sale('3'))
    expect(replies.map(({ body }) => body.number).sort()).toEqual(
      Array.from({ length: 100 }, (_, index) => `INV/26-27/${index + 1}`).sort(),
    )
    expect(await stockOf(books, cloth)).toBe('700.000')
    await books.expectWhole()
  })

  test('post an entry once when its key reaches both', async () => {
    const { books, cloth, sale } = await stocked('1000')
    for (let entry = 1; entry <= 10; entry++) {
      const key = { 'idempotency-key': randomUUID() }
      const [first, ...others] = await atOnce(books, 4, () => [...sale('1'), key])
      expect(first.body.number).toBe(`INV/26-27/${entry}`)
      expect(others).toEqual([first, first, first])
    }
    expect(await stockOf(books, cloth)).toBe('990.000')
    await books.expectWhole()
  })

  test('sell the last metres once', async () => {
    const { books, cloth, sale } = await stocked('35')
    const replies = await atOnce(books, 20, () => sale('10'))
    expect(statuses(replies)).toEqual([...Array(3).fill(200), ...Array(17).fill(422)])
    expect(await stockOf(books, cloth)).toBe('5.000')
    await books.expectWhole()
  })

  test('take one of two edits of the same version', async () => {
    const { books, sale } = await stocked('100')
    const { body: bill } = await books.user.send(...sale('1'))
    const edit = (index) => ['PUT', `/invoices/${bill.id}`, { ...bill, lrNo: `LR-${index}` }]
    expect(statuses(await atOnce(books, 2, edit))).toEqual([200, 409])
    await books.expectWhole()
  })

  test('make one account of two sign-ups', async () => {
    const account = { email: 'twice@example.com', password: PASSWORD }
    const signUp = () => ['POST', '/auth/signup', account]
    expect(statuses(await atOnce({ user: {} }, 2, signUp))).toEqual([
      200,
      expect.toBeOneOf([422, 503]),
    ])
    await caller(servers[1]).post('/auth/login', account)
  })

  test("make each company's daily backup once", async () => {
    const { user } = await openBooks(servers[0])
    await Promise.all(servers.map((server) => server.kill()))
    await startTogether()
    const companies = await allRows(user, '/companies?')
    const listed = (id) => user.get(`/companies/${id}/backups`)
    for (const { id } of companies) await until(async () => (await listed(id)).rows.length)
    // Stopping waits for a backup that is under way.
    servers[1].signal('SIGTERM')
    await until(() => !servers[1].isRunning())
    for (const { id } of companies) {
      expect(await listed(id)).toMatchObject({ rows: [{ trigger: 'auto' }], failure: null })
      expect(readdirSync(join(database.env.DATA_DIR, 'backups', id))).toHaveLength(1)
    }
  })
})
