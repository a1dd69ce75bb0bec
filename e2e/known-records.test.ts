import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { DESK, usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

const listed = async ({ user, at }, collection) => (await user.get(at(collection))).rows

test('a picker offers the party that has the GSTIN, even one that a colleague has just added', async () => {
  const books = await openBooks(server)
  const phone = await newPhone(books, { path: '/invoices/new?kind=sale' })
  await phone.tap('Customer')
  await phone.tap('Add a new party')
  await phone.fill({ 'Party name': 'Ambika Cloth Store' })
  const known = await books.party('customer', '24', { name: 'Ambika Cloth' })
  await phone.fill({ GSTIN: known.gstin })
  await phone.tap('Save')
  await phone.see('A party has this GSTIN already')
  await phone.shot('known-party')
  await phone.tap('Use that one')
  await phone.see(`${known.gstin} · Gujarat (24)`)
  expect(await listed(books, 'parties')).toHaveLength(1)
})

test('offline, an item that is only queued is known too, and a second can still be added', async () => {
  const books = await openBooks(server)
  const phone = await newPhone(books, { path: '/items/new' })
  await phone.see('Item name')
  await phone.page.waitForLoadState('networkidle')
  const isApi = (url) => !url.pathname.startsWith('/app')
  await phone.page.route(isApi, (route) => route.abort('internetdisconnected'))
  await phone.fill({ 'Item name': 'Rayon Print', 'HSN code': '540752' })
  await phone.tap('Save')
  await phone.see('1 pending')

  await phone.open('/items/new')
  await phone.fill({ 'Item name': 'rayon  print', 'HSN code': '540752' })
  await phone.tap('Save')
  await phone.see('An item has this name already')
  await phone.tap('Close')
  await phone.tap('Save')
  await phone.tap('Add another')
  await phone.see('2 pending')
})

test('an edit asks when it makes the pair, and not again afterwards', async () => {
  const books = await openBooks(server)
  await books.item({ name: 'Georgette' })
  const { id } = await books.item({ name: 'Chiffon' })
  const desk = await newPhone(books, { path: `/items/${id}/edit`, ...DESK })
  const saved = () => expect.poll(() => books.user.get(`/items/${id}`))
  await desk.fill({ 'Item name': 'GEORGETTE' })
  await desk.tap('Save')
  await desk.shot('known-item-desk')
  await desk.tap('Save anyway')
  await saved().toMatchObject({ name: 'GEORGETTE' })

  await desk.open(`/items/${id}/edit`)
  await desk.fill({ 'Item name': 'Georgette' })
  await desk.tap('Save')
  await saved().toMatchObject({ name: 'Georgette' })
})
