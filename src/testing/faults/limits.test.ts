import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { setTimeout } from 'node:timers/promises'
import pg from 'pg'
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'
import { caller, openBooks, PASSWORD, signUp } from '../test-books'
import { scratchDatabase } from '../test-server'
import { childServer, ON_POSTGRES } from './child-server'
import { swollenWorkbook } from './swollen-workbook'

const MEGABYTE = 2 ** 20
const HEAP_MEGABYTES = 192
/** The heap, with the buffers and code that lie outside it. */
const PEAK_MEGABYTES = 400

// The embedded database lives in the server's own memory, and would hide what a request takes.
describe.runIf(ON_POSTGRES)('a server with a small heap', () => {
  let database, server, books, buyer, cloth
  beforeAll(async () => {
    database = await scratchDatabase()
    const nodeOptions = [`--max-old-space-size=${HEAP_MEGABYTES}`]
    server = childServer(database.env, { nodeOptions, atEnd: () => undefined })
    books = await openBooks(await server.start())
    buyer = await books.party()
    cloth = await books.item()
  })
  afterEach(async () => {
    expect((await books.sell(buyer, [[cloth, '1', '100']])).status).toBe('posted')
    expect(server.peakMegabytes()).toBeLessThan(PEAK_MEGABYTES)
  })
  afterAll(async () => {
    await server.kill()
    await database.drop()
  })

  const post = (path, body) => books.user.send('POST', books.at(path), body)
  const sell = (lines, line) => books.trySell(buyer, Array(lines).fill([cloth, '1', '1', line]))
  const party = (fields) =>
    post('parties', { name: 'Ambika', type: 'customer', stateCode: '24', ...fields })
  const upload = (file) =>
    post('imports', { kind: 'parties', file: Buffer.from(file).toString('base64') })

  /** Sends `chunks` without ever ending the request, and stops at the answer. */
  async function pour(path, chunks, headers) {
    const sending = request(server.url + books.at(path), {
      method: 'POST',
      headers: { authorization: `Bearer ${books.user.token}`, ...headers },
    })
    Readable.from(chunks).pipe(sending, { end: false })
    const [reply] = await once(sending, 'response')
    sending.on('error', () => undefined)
    return { status: reply.statusCode, body: await json(reply).finally(() => sending.destroy()) }
  }
  async function* spaces() {
    for (;;) yield await setTimeout(1, Buffer.alloc(MEGABYTE / 16, ' '))
  }
  const gigabyte = (path) => pour(path, spaces(), { 'content-length': 2 ** 30 })

  const fullRows = (count) =>
    Array.from({ length: count }, (_, row) =>
      Array.from({ length: 38 }, (_, column) => (row * 38 + column).toString(36)),
    ).join('\n')
  const row = (cells) => `<row>${'<c><v>1</v></c>'.repeat(cells)}</row>`
  test.each([
    ['a request of a gigabyte', 413, '2 MB', () => gigabyte('parties')],
    [
      'a request that does not state its length',
      413,
      '2 MB',
      () => pour('parties', [Buffer.alloc(2 * MEGABYTE + 1)]),
    ],
    ['a GSTR-2B file of a gigabyte', 413, '10 MB', () => gigabyte('returns/gstr2b')],
    ['a portal result of a gigabyte', 413, '10 MB', () => gigabyte('einvoice/results')],
    ['an import of a gigabyte', 413, '14 MB', () => gigabyte('imports')],
    [
      '600,000 empty lines',
      413,
      '200000 values',
      () => post('invoices', { lines: Array(600_000).fill({}) }),
    ],
    [
      'lists within lists',
      413,
      '32 deep',
      () => post('invoices', JSON.parse('['.repeat(1000) + ']'.repeat(1000))),
    ],
    ['a bill of 1,001 lines', 422, '1000 rows', () => sell(1001)],
    ['a line of 2,001 takas', 422, '2000 rows', () => sell(1, { takas: Array(2001).fill('1') })],
    ['a name of 201 characters', 422, '200 characters', () => party({ name: 'x'.repeat(201) })],
    ['an amount of 10¹²', 422, '999999999999.99', () => party({ openingBalance: '1000000000000' })],
    [
      'a bill that comes to 10¹²',
      422,
      '10,00,00,00,00,000',
      () => sell(1, { qty: '1000', rate: '1000000000' }),
    ],
    ['a file of over 10 MB', 413, '10 MB', () => upload('x'.repeat(10 * MEGABYTE + 1))],
    [
      'a file of 50,001 rows',
      413,
      '50000 rows',
      () => upload(`Name,Type\n${'A,Customer\n'.repeat(50_001)}`),
    ],
    ['a file of five million rows', 413, '50000 rows', () => upload(`Name\n${'A\n'.repeat(5e6)}`)],
    [
      'a file of 50,001 full rows',
      413,
      '50000 rows',
      () => upload(`Name,Type\n${fullRows(50_001)}`),
    ],
    ['a file of five million columns', 413, '1000 columns', () => upload('A,'.repeat(5e6))],
    ['a workbook that unpacks to 3 GB', 413, '100 MB', () => upload(swollenWorkbook(' ', 3072))],
    [
      'a workbook of 3 GB that claims to be small',
      413,
      '100 MB',
      () => upload(swollenWorkbook(' ', 3072, 1000)),
    ],
    ['a workbook of 60,000 rows', 413, '50000 rows', () => upload(swollenWorkbook(row(10), 10))],
    [
      'a workbook of six million cells',
      413,
      '2000000 cells',
      () => upload(swollenWorkbook(row(500), 90)),
    ],
  ])('refuses %s', async (_what, status, limit, send) => {
    expect(await send()).toMatchObject({ status, body: { error: expect.stringContaining(limit) } })
  })

  // The app makes the file, and refuses by this count.
  test('counts an export of 200,001 rows, and gives one page of it', async () => {
    const { user, company, party } = await openBooks(server)
    const { id: partyId } = await party('customer', '24', { openingBalance: '1' })
    const client = new pg.Client(database.env.DATABASE_URL)
    await client.connect()
    await client
      .query(
        `insert into ledger_lines (company_id, source_id, source, reference, date, posting_id, position, account_id, party_id, amount)
          select company_id, gen_random_uuid(), source, n, '2026-05-10', gen_random_uuid(), 0, account_id, party_id, 1
          from ledger_lines, generate_series(1, 200001) n where party_id = $1`,
        [partyId],
      )
      .finally(() => client.end())
    const page = await user.get(`/reports/ledger/export?companyId=${company.id}&partyId=${partyId}`)
    expect(page.rowCount).toBeGreaterThan(200_000)
    expect(page.rows).toHaveLength(10_000)
  })

  const anyone = (path, body) => caller(server).send('POST', path, body)
  const times = (count, send) => Promise.all(Array.from({ length: count }, send))
  const turnedAway = (replies) =>
    replies.filter(({ status }) => status === 429).map(({ body }) => body.error)

  test('takes ten of fifty wrong passwords sent at once', async () => {
    const { email } = await signUp(server)
    const replies = await times(50, () =>
      anyone('/auth/login', { email, password: 'not the password' }),
    )
    expect(turnedAway(replies)).toEqual(Array(40).fill(expect.stringMatching(/^Ten .* 15 minutes/)))
  })

  test('takes sixty sign-ups from one address', async () => {
    const replies = await times(70, () =>
      anyone('/auth/signup', { email: `${randomUUID()}@example.com`, password: PASSWORD }),
    )
    expect(turnedAway(replies)).toEqual(
      Array(12).fill(expect.stringContaining('60 times in an hour')),
    )
  })
})
