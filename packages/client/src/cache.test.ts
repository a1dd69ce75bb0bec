import { randomUUID } from 'node:crypto'
import { itemInput } from '@textile/core/item'
import { partyInput } from '@textile/core/party'
import { expect, test } from 'vitest'
import { Cache } from './cache'
import { memoryStorage } from './testing/memory-storage'

const companyId = randomUUID()
const many = (make) =>
  Array.from({ length: 5000 }, (_, at) => ({
    ...make(at),
    id: randomUUID(),
    companyId,
    version: 1,
  }))

const parties = many((at) =>
  partyInput.parse({
    name: at % 2 ? `શ્રી કૃષ્ણ ટેક્સટાઇલ્સ ${at}` : `Shree Krishna Textiles and Sarees ${at}`,
    type: 'customer',
    gstin: '24AAQCA8719H1ZC',
    stateCode: '24',
    phone: '9800000001',
    address: `${at}, Second Floor, Millennium Textile Market, Ring Road`,
    city: 'Surat',
    pin: '395002',
    creditDays: 45,
    brokerId: randomUUID(),
  }),
)
const items = many((at) => ({
  ...itemInput.parse({
    name: `Georgette 60 gm digital print ${at}`,
    hsn: '540752',
    unit: 'm',
    gstRate: '5',
    rate: '84.5',
  }),
  stockQty: '12345.500',
  stockPieces: 120,
}))

test('5,000 parties and 5,000 items stay whole under a flood of other replies, leaving 2 MB', async () => {
  const storage = memoryStorage()
  const cache = new Cache(storage, 'asha')
  await cache.keep('parties', parties, 1)
  await cache.keep('items', items, 2)
  for (let at = 0; at < 60; at++)
    await cache.keep(`report ${at}`, { text: 'x'.repeat(100_000) }, 10 + at)

  const reopened = new Cache(storage, 'asha')
  expect(await reopened.read('parties')).toEqual({ data: parties, at: 1 })
  expect(await reopened.read('items')).toEqual({ data: items, at: 2 })
  expect(await reopened.read('report 59')).toBeDefined()
  expect(await reopened.read('report 0')).toBeUndefined()
  expect(storage.bytes()).toBeLessThan(4 * 1024 * 1024)
})

test('a list that was left half written is no copy at all', async () => {
  const storage = memoryStorage(800_000)
  await new Cache(storage, 'asha').keep('parties', parties)
  expect(storage.bytes()).toBeGreaterThan(100_000)
  expect(await new Cache(storage, 'asha').read('parties')).toBeUndefined()
})

test('it makes room on request, and gives up the lists last', async () => {
  const cache = new Cache(memoryStorage(), 'asha')
  await cache.keep('parties', parties.slice(0, 10), 1)
  await cache.keep('home', { text: 'x'.repeat(9000) }, 2)
  expect(await cache.shrink()).toBe(true)
  expect(await cache.read('home')).toBeUndefined()
  expect(await cache.read('parties')).toBeDefined()
  expect([await cache.shrink(), await cache.shrink()]).toEqual([true, false])
})

test("signing out, or another user's signing in, leaves no copy but spares the queue", async () => {
  const storage = memoryStorage()
  await storage.setItem('queue/asha/1', '{}')
  const cache = new Cache(storage, 'asha')
  await cache.keep('home', { sales: '1' })
  await cache.close()
  await cache.keep('late', { sales: '2' })
  expect([...storage.held.keys()]).toEqual(['queue/asha/1'])

  await new Cache(storage, 'asha').keep('home', { sales: '1' })
  expect(await new Cache(storage, 'bharat').read('home')).toBeUndefined()
  expect([...storage.held.keys()]).toEqual(['queue/asha/1'])
})
