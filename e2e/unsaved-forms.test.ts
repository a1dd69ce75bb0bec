import { today } from '@textile/core/dates'
import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { DESK, usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

const BACK = 'Brought back, not saved yet'
const NEW_BILL = '/invoices/new?kind=sale'

const stored = ({ page }) => page.evaluate(() => JSON.stringify(globalThis.localStorage))
const keptForms = async (phone) => (await stored(phone)).match(/\\"changes\\"/g)?.length ?? 0
const invoicesOf = async (books) => (await books.user.get(books.at('invoices'))).rows
const valueOf = (phone, label) => expect.poll(() => phone.field(label).inputValue())

async function halfFilledBill(device = {}) {
  const books = await openBooks(server)
  await books.party('customer', '24', { name: 'Ambika Cloth', creditDays: 30 })
  await books.item({ name: 'Georgette' })
  const phone = await newPhone(books, device)
  await phone.tap('New Invoice')
  await phone.pick('Customer', 'Ambika Cloth')
  if (!device.viewport) await phone.tap('Next')
  await phone.pick('Item', 'Georgette')
  await phone.fill({ Quantity: '100', Rate: '200' })
  return { books, phone }
}

async function finishBill(phone) {
  for (const name of ['Next', 'Next', 'Save']) await phone.tap(name)
}

test("a bill outlives the browser's Back and a reload, and is gone once saved", async () => {
  const { books, phone } = await halfFilledBill()
  await phone.page.goBack()
  await phone.see('Not saved yet: Sale invoice · New · Ambika Cloth')
  await phone.shot('unsaved-home')
  await phone.tap('New Invoice')
  await phone.see(BACK)
  await phone.shot('unsaved-restored')
  await phone.tap('Next')
  await phone.fill({ Quantity: '150' })
  await phone.page.reload()
  await phone.see(BACK)
  await finishBill(phone)
  await phone.see('is saved')
  expect(await invoicesOf(books)).toMatchObject([{ total: '31500.00' }])

  await phone.open(NEW_BILL)
  await phone.see('Next')
  await phone.seeNo(BACK)
  expect(await keptForms(phone)).toBe(0)
})

test("on a desk, what was typed over the party's terms comes back too, until Start afresh", async () => {
  const { phone } = await halfFilledBill(DESK)
  await phone.fill({ 'Credit days': '7' })
  await phone.page.reload()
  await phone.see('₹21,000.00')
  await phone.shot('unsaved-desk')
  await valueOf(phone, 'Credit days').toBe('7')

  await phone.tap('Start afresh')
  await phone.see('Start afresh?')
  await phone.tap('Start afresh')
  await phone.seeNo(BACK)
  await valueOf(phone, 'Quantity').toBe('')
  expect(await keptForms(phone)).toBe(0)
})

test('leaving on purpose discards it, also after it was brought back', async () => {
  const { phone } = await halfFilledBill()
  await phone.open('/')
  await phone.tapRow('Not saved yet')
  await phone.see(BACK)
  await phone.tap('Go back')
  await phone.tap('Leave')
  await phone.see('Quick actions')
  await phone.seeNo('Not saved yet')
  expect(await keptForms(phone)).toBe(0)
})

test('an app that dies while its bill is on the way neither offers it again nor posts it twice', async () => {
  const { books, phone } = await halfFilledBill()
  await expect.poll(() => keptForms(phone)).toBe(1)
  // The first reply never reaches the app.
  let posts = 0
  await phone.page.route('**/companies/*/invoices', (route) =>
    posts++ ? route.continue() : route.fetch(),
  )
  for (const name of ['Next', 'Save']) await phone.tap(name)
  await expect.poll(() => invoicesOf(books)).toHaveLength(1)
  await phone.open(NEW_BILL)
  await phone.see('Next')
  await expect.poll(() => stored(phone)).not.toContain('queue/')
  expect(posts).toBeGreaterThan(1)
  await phone.seeNo(BACK)
  expect(await invoicesOf(books)).toHaveLength(1)
})

test('a refused bill stays kept, and one saved in another tab is not saved again unasked', async () => {
  const { books, phone } = await halfFilledBill()
  const refusal = { status: 422, json: { code: 'refused', phrase: { text: 'Refused.' } } }
  await phone.page.route('**/companies/*/invoices', (route) => route.fulfill(refusal), { times: 1 })
  for (const name of ['Next', 'Save']) await phone.tap(name)
  await phone.see('Refused.')

  const tab = await phone.newTab('/')
  await tab.tapRow('Not saved yet')
  await tab.see(BACK)
  await finishBill(tab)
  await tab.see('is saved')
  await phone.tap('Save')
  await phone.see('Another tab has saved this form')
  expect(await invoicesOf(books)).toHaveLength(1)
})

test('an edit is not laid over a newer version unless the user asks', async () => {
  const books = await openBooks(server)
  const party = await books.party()
  const phone = await newPhone(books, { path: `/parties/${party.id}/edit` })
  await phone.fill({ City: 'Navsari' })
  await phone.page.reload()
  await valueOf(phone, 'City').toBe('Navsari')

  await books.user.put(`/parties/${party.id}`, { ...party, city: 'Vapi', creditDays: 45 })
  await phone.page.reload()
  await phone.see('this record has changed since')
  await phone.shot('unsaved-outdated')
  await valueOf(phone, 'City').toBe('Vapi')
  await phone.tap('Bring it back')
  await phone.see(BACK)
  await phone.tap('Save')
  await expect
    .poll(() => books.user.get(`/parties/${party.id}`))
    .toMatchObject({ city: 'Navsari', creditDays: 45 })
})

test('a receipt comes back with its party and its ticked bill', async () => {
  const books = await openBooks(server)
  const buyer = await books.party()
  const bill = await books.sell(buyer, [[await books.item(), '100', '200']], { date: today() })
  const phone = await newPhone(books, { path: '/vouchers/new?kind=receipt' })
  await phone.pick('Received from', buyer.name)
  await phone.tapRow(bill.number)
  await phone.page.reload()
  await valueOf(phone, 'Amount').toMatch(/^21,?000/)
  await phone.tap('Save')
  await expect.poll(async () => (await books.reread(bill)).balanceDue).toBe('0.00')
})

test('a form is kept for its own user and company only, and a login never', async () => {
  const { books, phone } = await halfFilledBill()
  await phone.open('/portal/login')
  await phone.fill({ 'API user name': 'api-user-7', 'API password': 'portal-secret' })
  await phone.page.reload()
  expect(await stored(phone)).not.toMatch(/api-user-7|portal-secret/)

  const other = await openBooks(server, {}, books.user)
  for (const [company, user] of [
    [other.company, books.user],
    [books.company, await books.member({ canAdd: true })],
  ]) {
    await phone.signInAs(user, company)
    await phone.open(NEW_BILL)
    await phone.see('Next')
    await phone.seeNo(BACK)
  }
  expect(await keptForms(phone)).toBe(1)
})

test('a second tab starts its own bill, and each row on Home opens its own', async () => {
  const { books, phone } = await halfFilledBill()
  await books.party('customer', '24', { name: 'Bharat Textiles' })
  await expect.poll(() => keptForms(phone)).toBe(1)
  const tab = await phone.newTab(NEW_BILL)
  await tab.pick('Customer', 'Bharat Textiles')
  await tab.seeNo(BACK)
  await expect.poll(() => keptForms(phone)).toBe(2)
  await phone.page.reload()
  await phone.see('New · Ambika Cloth')
  await tab.open('/')
  await tab.tapRow('Not saved yet: Sale invoice · New · Ambika Cloth')
  await tab.see(BACK)
  await tab.see('New · Ambika Cloth')
})

test('a return is not brought back unasked at a rate that a later note has changed', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  const bill = await books.sell(buyer, [[cloth, '100', '100']])
  const phone = await newPhone(books, { path: `/invoices/new?against=${bill.id}&reason=return` })
  await phone.tap('Next')
  await phone.fill({ Quantity: '50' })
  await expect.poll(() => keptForms(phone)).toBe(1)
  await books.sell(buyer, [[cloth, '100', '10']], { type: 'debitNote', againstId: bill.id })
  await phone.page.reload()
  await phone.see('this record has changed since')
  await phone.tap('Next')
  await valueOf(phone, 'Rate').toBe('110')
  await phone.fill({ Quantity: '50' })
  for (const name of ['Next', 'Save']) await phone.tap(name)
  await phone.see('₹5,775.00')
  await expect.poll(() => keptForms(phone)).toBe(0)
})

test('a receipt that comes back keeps its amount, though a ticked bill was paid meanwhile', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  const sell = (qty) => books.sell(buyer, [[cloth, qty, '200']], { date: today() })
  const bills = [await sell('100'), await sell('50')]
  const phone = await newPhone(books, { path: '/vouchers/new?kind=receipt' })
  await phone.pick('Received from', buyer.name)
  for (const { number } of bills) await phone.tapRow(number)
  await valueOf(phone, 'Amount').toMatch(/^31,?500/)
  await books.user.post(books.at('vouchers'), {
    ...{ kind: 'receipt', mode: 'cash', date: today(), partyId: buyer.id, amount: '10500' },
    allocations: [{ invoiceId: bills[1].id, amount: '10500' }],
  })
  await phone.open('/')
  await phone.tapRow(`Not saved yet: New receipt · ${buyer.name}`)
  await phone.see(bills[0].number)
  await valueOf(phone, 'Amount').toMatch(/^31,?500/)
})

test('a form that is not queued outlives an app that dies while it is being saved', async () => {
  const phone = await newPhone(await openBooks(server), { path: '/company' })
  await phone.fill({ City: 'Navsari' })
  await phone.page.route(
    '**/companies/*',
    (route) => route.request().method() === 'PUT' || route.continue(),
  )
  await Promise.all([
    phone.page.waitForRequest((each) => each.method() === 'PUT'),
    phone.tap('Save'),
  ])
  await phone.page.reload()
  await valueOf(phone, 'City').toBe('Navsari')
})
