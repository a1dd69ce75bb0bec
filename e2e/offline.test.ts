import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { openBooks, PASSWORD, signUp } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

const isApi = (url) => !url.pathname.startsWith('/app')

/** Only the API is cut, since on a phone the app itself is installed. */
async function goOffline(phone) {
  await phone.page.waitForLoadState('networkidle')
  await phone.page.route(isApi, (route) => route.abort('internetdisconnected'))
}
const goOnline = (phone) => phone.page.unroute(isApi)

async function enterBill(phone, party, item, qty) {
  await phone.open('/invoices/new?kind=sale')
  await phone.pick('Customer', party)
  await finishBill(phone, item, qty)
}

async function finishBill(phone, item, qty) {
  await phone.tap('Next')
  await phone.pick('Item', item)
  await phone.fill({ Quantity: qty, Rate: '200' })
  await phone.tap('Next')
  await phone.tap('Save')
  await phone.see('Number pending')
}

const invoicesOf = async (books) => (await books.user.get(books.at('invoices'))).rows

test('acceptance 10: a bill saved with no connection is pending, then syncs and is audited', async () => {
  const books = await openBooks(server)
  const cloth = await books.item()
  const phone = await newPhone(books)
  await phone.see('Pending e-way bills: 0')
  await goOffline(phone)

  await phone.open('/')
  await phone.see('No connection')
  await phone.see(/Figures as of \d+\s\w+\s\d{4}/)
  await phone.shot('offline-home')
  await phone.tap('New Invoice')
  await phone.tap('Customer')
  await phone.tap('Add a new party')
  await phone.fill({ 'Party name': 'Ambika Cloth', GSTIN: '24AAQCA8719H1ZC' })
  await phone.tap('Save')
  await phone.see('24AAQCA8719H1ZC · Gujarat (24)')
  await finishBill(phone, cloth.name, '100')
  await phone.see('2 pending')
  await phone.tap('Share on WhatsApp')
  await phone.see('This needs a connection.')
  await phone.shot('offline-invoice')

  await phone.open('/sales')
  await phone.see('Number pending')
  await phone.shot('offline-sales')
  await phone.tap(/2 pending/)
  await phone.see('Sale invoice · Ambika Cloth')
  await phone.shot('offline-queue')
  expect(await invoicesOf(books)).toEqual([])

  const reconnected = new Date()
  await goOnline(phone)
  await phone.see('Everything has reached the books.')
  await phone.tap('Go back')
  await phone.see(/INV\/\d\d-\d\d\/1/)
  await phone.seeNo('pending')

  const [bill, ...others] = await invoicesOf(books)
  expect([bill, others]).toMatchObject([{ partyName: 'Ambika Cloth', total: '21000.00' }, []])
  const { rows } = await books.report('audit-trail', { entityId: bill.id })
  expect(rows).toMatchObject([{ action: 'create', user: books.user.email }])
  expect(new Date(rows[0].at) >= reconnected).toBe(true)
  await books.expectWhole()
})

test('a refused bill waits with its reason until it is corrected, and the next one goes', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item({ openingQty: '50' })]
  const phone = await newPhone(books)
  await phone.see('Pending e-way bills: 0')
  await goOffline(phone)
  await enterBill(phone, buyer.name, cloth.name, '80')
  await enterBill(phone, buyer.name, cloth.name, '10')

  await goOnline(phone)
  await phone.see(/INV\/\d\d-\d\d\/1/)
  await phone.tap(/1 to correct/)
  await phone.see('Refused')
  await phone.shot('offline-refused')
  await phone.tap('Correct')
  await phone.tap('Next')
  await phone.fill({ Quantity: '40' })
  await phone.tap('Next')
  await phone.tap('Save')
  await phone.see('Everything has reached the books.')
  expect((await invoicesOf(books)).map(({ total }) => total)).toEqual(['8400.00', '2100.00'])
})

test("the next user of the phone neither sees nor sends the last one's entries", async () => {
  const owner = await signUp(server)
  const books = await openBooks(server, {}, owner)
  const [buyer, cloth, clerk] = [await books.party(), await books.item(), await signUp(server)]
  const phone = await newPhone(books)
  const signIn = async ({ email }) => {
    await phone.fill({ 'E-mail': email, Password: PASSWORD })
    await phone.tap('Sign in')
  }
  const storedKeys = () => phone.page.evaluate(() => Object.keys(globalThis.localStorage).join())
  await phone.see('Pending e-way bills: 0')
  await goOffline(phone)
  await enterBill(phone, buyer.name, cloth.name, '10')
  await phone.open('/more')
  await phone.tap('Sign out')
  await phone.see('Create an account')
  await expect.poll(storedKeys).not.toContain('cache/' + owner.user.id)

  await goOnline(phone)
  await openBooks(server, { name: 'Another Firm' }, clerk)
  await signIn(clerk)
  await phone.see('Another Firm')
  await phone.seeNo('1 pending')
  await phone.page.waitForLoadState('networkidle')
  expect(await invoicesOf(books)).toEqual([])

  await phone.page.evaluate(() => globalThis.localStorage.removeItem('session'))
  await phone.open('/')
  await signIn(owner)
  await expect.poll(() => invoicesOf(books)).toHaveLength(1)
})

test('an order, its bill, a receipt, a journal and a stock entry are all taken offline', async () => {
  const books = await openBooks(server)
  const buyer = await books.party('customer', '24', { name: 'Ambika Cloth' })
  const phone = await newPhone(books)
  await phone.see('Pending e-way bills: 0')
  await goOffline(phone)
  const saved = async (count) => {
    await phone.tap('Save')
    await phone.see(`${count} pending`)
  }

  await phone.open('/items/new')
  await phone.fill({
    'Item name': 'Georgette',
    'HSN code': '540752',
    'Opening quantity': '500',
    Cost: '150',
  })
  await saved(1)
  await phone.open('/orders/new')
  await phone.pick('Customer', buyer.name)
  await phone.tap('30 days')
  await phone.tap('Next')
  await phone.pick('Item', 'Georgette')
  await phone.fill({ Quantity: '100', Rate: '200' })
  await phone.tap('Next')
  await saved(2)
  await phone.open('/orders')
  await phone.tapRow(buyer.name)
  await phone.shot('offline-order')
  await phone.tap('Convert to invoice')
  await phone.tap('Next')
  await saved(3)

  await phone.open('/vouchers/new?kind=receipt')
  await phone.pick('Received from', buyer.name)
  await phone.fill({ Amount: '5000' })
  await phone.shot('offline-receipt')
  await saved(4)
  await phone.open('/vouchers/new?kind=journal')
  await phone.pick('Account', 'Claims allowed')
  await phone.fill({ Debit: '700' })
  await phone.tap('Party line')
  await phone.pick('Party', buyer.name)
  await phone.card('Line 2').fill({ Credit: '700' })
  await saved(5)
  await phone.open('/vouchers')
  await phone.tapRow(buyer.name)
  await phone.shot('offline-voucher')
  await phone.tap('Go back')
  await phone.tap(/₹700\.00/)
  await phone.see('Claims allowed')
  await phone.shot('offline-journal')

  await phone.open('/stock')
  await phone.tapRow('Georgette')
  await phone.shot('offline-item')
  await phone.tap('Adjust stock')
  await phone.fill({ Quantity: '25', Reason: 'Short in the count' })
  await saved(6)
  await phone.open('/stock-entries')
  await phone.tapRow('Georgette')
  await phone.see('At average cost')
  await phone.open(`/parties/${buyer.id}`)
  await phone.see(buyer.gstin)
  await phone.shot('offline-party')

  await phone.open('/pending')
  await goOnline(phone)
  await phone.see('Everything has reached the books.')
  const first = async (collection) => (await books.user.get(books.at(collection))).rows[0]
  expect(await first('orders')).toMatchObject({ status: 'closed' })
  expect(await first('items')).toMatchObject({ stockQty: '375.000' })
  // 21,000 billed, less 5,000 received and 700 allowed.
  expect(await books.user.get(books.at('home'))).toMatchObject({ receivables: '15300.00' })
  await books.expectWhole()
})

test('pickers and lists search 5,000 parties and 5,000 items after a restart offline', async () => {
  const books = await openBooks(server, { allowNegativeStock: true })
  const samples = { parties: await books.party(), items: await books.item({ openingQty: '0' }) }
  for (const [name, { id }] of Object.entries(samples)) {
    const table = sql.identifier(name)
    await server.db
      .execute(sql`insert into ${table} select copy.* from ${table} one, generate_series(1, 5000) n,
      jsonb_populate_record(one, jsonb_build_object('id', md5(${name} || n)::uuid, 'name', 'Shree ' || ${name} || ' ' || n)) copy
      where one.id = ${id}`)
  }
  const phone = await newPhone(books)
  const stored = () => phone.page.evaluate(() => Object.values(globalThis.localStorage).join())
  await expect
    .poll(async () => /(?=[^]*parties 999")(?=[^]*items 999")/y.test(await stored()))
    .toBe(true)
  await goOffline(phone)
  expect((await stored()).length).toBeLessThan(3_800_000)

  await enterBill(phone, 'Shree parties 4999', 'Shree items 4998', '10')
  await phone.open('/parties')
  await phone.page.getByPlaceholder(/^Search/).fill('parties 4321')
  await phone.tapRow('Shree parties 4321')
  await phone.see(samples.parties.gstin)
  await goOnline(phone)
  await expect.poll(() => invoicesOf(books)).toMatchObject([{ partyName: 'Shree parties 4999' }])
})
