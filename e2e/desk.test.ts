import { AxeBuilder } from '@axe-core/playwright'
import { addDays, today } from '@textile/core/dates'
import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { DESK, usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

/** Types each text, or presses each key in braces, as fast as a clerk would. */
async function type({ page }, ...strokes) {
  for (const stroke of strokes) {
    await page.waitForTimeout(250)
    await (stroke.startsWith('{')
      ? page.keyboard.press(stroke.slice(1, -1))
      : page.keyboard.type(stroke))
  }
}

const latest = async ({ user, at }, collection) => {
  await expect.poll(async () => (await user.get(at(collection))).rows.length).toBe(1)
  return user.get(`/${collection}/${(await user.get(at(collection))).rows[0].id}`)
}

test('on a desk, a two-line bill is entered with the keyboard alone', async () => {
  const books = await openBooks(server)
  await books.party('customer', '27', { name: 'Ambika Cloth' })
  for (const name of ['Rayon plain', 'Rayon printed']) await books.item({ name })
  const desk = await newPhone(books, { ...DESK, path: '/invoices/new?kind=sale' })
  await desk.see('Add line')

  await type(desk, '{Enter}', 'amb', '{Enter}')
  await desk.see('Maharashtra (27)')
  await type(
    desk,
    '5/6/26',
    '{Enter}',
    '30',
    '{Enter}',
    '{Enter}',
    'rayon',
    '{ArrowDown}',
    '{Enter}',
    '100',
    '{Enter}',
    '200',
  )
  await type(desk, '{Alt+KeyN}', '{Enter}', 'plain', '{Enter}', '10', '{Enter}', '100')
  await desk.see('₹22,050.00')
  await desk.shot('desk-invoice')
  await type(desk, '{Control+KeyS}')
  await desk.see('is saved')

  const [{ id }] = (await books.user.get(books.at('invoices'))).rows
  expect(await books.reread({ id })).toMatchObject({
    date: '2026-06-05',
    creditDays: 30,
    lines: [{ itemName: 'Rayon printed' }, { itemName: 'Rayon plain' }],
  })
  await type(desk, '{Alt+KeyN}')
  await desk.see('Add line')
  await desk.tap('Sales')
  await desk.see('Number')
  await desk.shot('desk-sales')
})

test('on a desk, a failed save goes to the field at fault, and takas are typed in a run', async () => {
  const books = await openBooks(server)
  await books.party('customer', '24', { name: 'Ambika' })
  await books.item({ name: 'Rayon plain' })
  const desk = await newPhone(books, { ...DESK, path: '/invoices/new?kind=sale' })
  const focused = () => desk.page.evaluate(() => globalThis.document.activeElement.ariaLabel)
  await desk.see('Add line')

  await desk.fill({ Date: '31/2' })
  await type(desk, '{Enter}', '{Enter}', 'rayon', '{Enter}', '{Enter}', '50', '{Enter}')
  await type(desk, '{Tab}', '{Enter}', '{Tab}', '{Enter}', '{Enter}', '{Enter}')
  await type(desk, '102.5', '{Enter}', '97.5', '{Enter}', '{Enter}')
  await desk.see('2 takas, 200 m')

  await type(desk, '{Control+KeyS}')
  await expect.poll(focused).toBe('Customer')
  await type(desk, 'amb', '{Enter}', '{Control+KeyS}')
  await desk.see('Type the day first')
  await expect.poll(focused).toBe('Date')
  await type(desk, '050626', '{Control+KeyS}')
  expect(await latest(books, 'invoices')).toMatchObject({
    date: '2026-06-05',
    lines: [{ qty: '200.000', rate: '50.000' }],
  })
})

test('on a desk, a receipt against bills is entered with the keyboard alone', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [
    await books.party('customer', '24', { name: 'Ambika' }),
    await books.item(),
  ]
  const bills = []
  for (const date of ['2026-05-01', '2026-05-02', '2026-05-03'])
    bills.push(await books.sell(buyer, [[cloth, '100', '100']], { date }))
  const desk = await newPhone(books, { ...DESK, path: '/vouchers/new?kind=receipt' })
  await desk.see('Received from')

  await type(desk, 'amb', '{Enter}')
  await desk.see('Open bills')
  // Amount, date, mode, account, cheque number; then the first bill and the third.
  await type(desk, '15000', '{Enter}', '{Enter}', '{ArrowRight}', '{ArrowRight}')
  await type(desk, '{Enter}', '{Enter}', '004512')
  await type(desk, '{Enter}', '{Space}', '{Enter}', '{Enter}', '{Enter}', '{Space}')
  await desk.see('₹6,000.00 will remain')
  await desk.shot('desk-receipt')
  await type(desk, '{Control+KeyS}')
  expect(await latest(books, 'vouchers')).toMatchObject({
    mode: 'cheque',
    instrumentNo: '004512',
    allocations: [
      { invoiceId: bills[0].id, amount: '10500.00' },
      { invoiceId: bills[2].id, amount: '4500.00' },
    ],
  })
})

test('on a desk, a journal is entered with the keyboard alone', async () => {
  const books = await openBooks(server)
  const buyer = await books.party('customer', '24', { name: 'Ambika' })
  const desk = await newPhone(books, { ...DESK, path: '/vouchers/new?kind=journal' })
  await desk.see('Account line')

  // A search that finds nothing stays open to be corrected.
  await type(desk, '{Enter}', 'discount allowedd', '{Enter}', '{Backspace}', '{Enter}', '750')
  await type(desk, '{Alt+KeyP}', 'amb', '{Enter}')
  await desk.shot('desk-journal')
  await type(desk, '{Control+KeyS}')
  expect((await latest(books, 'vouchers')).lines).toMatchObject([
    { debit: '750.00', partyId: null },
    { credit: '750.00', partyId: buyer.id },
  ])
})

test('on a desk, an order and a challan are entered with the keyboard alone', async () => {
  const books = await openBooks(server)
  const broker = await books.party('broker')
  await books.party('customer', '24', { name: 'Ambika', brokerId: broker.id })
  await books.party('processHouse', '24', { name: 'Rangrez' })
  await books.item({ name: 'Grey rayon' })
  const desk = await newPhone(books, { ...DESK, path: '/orders/new?kind=sale' })
  const enter = (times) => Array(times).fill('{Enter}')
  await desk.see('Add line')
  await type(
    desk,
    'amb',
    ...enter(4),
    'PO-7',
    ...enter(2),
    'grey',
    '{Enter}',
    '500',
    '{Enter}',
    '42',
  )
  await desk.shot('desk-order')
  await type(desk, '{Control+KeyS}')
  expect(await latest(books, 'orders')).toMatchObject({
    brokerId: broker.id,
    reference: 'PO-7',
    lines: [{ qty: '500.000', rate: '42.000' }],
  })

  await desk.open('/job-issues/new')
  await desk.see('Add lot')
  await type(desk, 'rangrez', '{Enter}', 'Dyeing', ...enter(3), 'grey', '{Enter}', '1000')
  await type(desk, '{Enter}', '9', '{Enter}', '8', '{Enter}', '{ArrowRight}')
  await desk.shot('desk-challan')
  await type(desk, '{Control+KeyS}')
  expect(await latest(books, 'job-issues')).toMatchObject({
    process: 'Dyeing',
    lines: [{ qty: '1000.000', jobRate: '9.000', chargeOn: 'input' }],
  })
})

test('a slip at the keyboard costs neither the place nor the bill', async () => {
  const books = await openBooks(server)
  await books.party('customer', '24', { name: 'Ambika Cloth' })
  await books.item({ name: 'Rayon plain' })
  const desk = await newPhone(books, { ...DESK, path: '/orders/new?kind=sale' })
  await desk.see('Add line')
  await type(desk, 'x', '{Escape}', 'amb', '{Enter}')
  await desk.see('Ambika Cloth')

  const nextMonth = addDays(today(), 40)
  await desk.fill({ Date: nextMonth, 'Due date': nextMonth })
  await desk.tap('Item')
  await type(desk, 'rayon', '{Enter}', '10', '{Enter}', '50', '{Alt+KeyN}', '{Control+KeyS}')
  await desk.see('That day has not come yet.')
  await desk.tap('Go back')
  await desk.fill({ Date: '5/6/26' })
  await type(desk, '{Control+KeyS}')
  expect(await latest(books, 'orders')).toMatchObject({
    date: '2026-06-05',
    lines: [{ qty: '10.000', rate: '50.000' }],
  })

  await desk.see('SO/26-27/1')
  await type(desk, '{Alt+KeyN}')
  await desk.see('Add line')
})

test('a repeat bill takes at most eight taps from Home to sharing', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  await books.sell(buyer, [[cloth, '10', '200']])
  const phone = await newPhone(books)
  await phone.page.evaluate(() =>
    globalThis.addEventListener(
      'click',
      () => (globalThis.taps = (globalThis.taps ?? 0) + 1),
      true,
    ),
  )
  for (const name of ['New Invoice', buyer.name, 'Next', 'Item']) await phone.tap(name)
  await phone.tapRow(cloth.name)
  await phone.see('Last rate to this party')
  await type(phone, '100')
  for (const name of ['Next', 'Save']) await phone.tap(name)
  await phone.see('is saved')
  await phone.tap('Share on WhatsApp')
  expect(await phone.page.evaluate(() => globalThis.taps)).toBe(8)
})

test('a bill that needs an e-way bill says so as soon as it is saved', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party('customer', '27'), await books.item()]
  const { id } = await books.sell(buyer, [[cloth, '300', '200']])
  const phone = await newPhone(books, { path: `/invoices/${id}?posted=1` })
  await phone.see('is saved')
  await phone.see('E-way bill · Needed')
})

test.each([
  ['a phone', {}],
  ['a desk', DESK],
])('the main screens pass an accessibility check on %s', async (_name, device) => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  const sale = await books.sell(buyer, [[cloth, '100', '200']])
  const phone = await newPhone(books, device)
  const faults = []
  for (const path of [
    '/',
    '/sales',
    '/stock',
    '/more',
    '/parties',
    `/parties/${buyer.id}`,
    '/parties/new',
    '/invoices/new',
    `/invoices/${sale.id}`,
    '/vouchers/new?kind=journal',
    `/vouchers/new?partyId=${buyer.id}`,
    '/orders/new',
    '/job-issues/new',
    '/job-work',
    '/portal',
    '/audit',
    '/reports',
    '/reports/sales-register',
    '/reports/outstanding',
  ]) {
    await phone.open(path)
    await phone.page.waitForLoadState('networkidle')
    const { violations } = await new AxeBuilder({ page: phone.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze()
    faults.push(
      ...violations.map(
        ({ id, nodes }) =>
          `${path}: ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    )
  }
  expect(faults).toEqual([])
})
