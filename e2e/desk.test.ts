import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)
const DESK = { viewport: { width: 1366, height: 800 }, hasTouch: false }

/** Types each text, or presses each key in braces, as fast as a clerk would. */
async function type({ page }, ...strokes) {
  for (const stroke of strokes) {
    await page.waitForTimeout(250)
    await (stroke.startsWith('{')
      ? page.keyboard.press(stroke.slice(1, -1))
      : page.keyboard.type(stroke))
  }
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
    creditDays: 30,
    lines: [{ itemName: 'Rayon printed' }, { itemName: 'Rayon plain' }],
  })
  await desk.tap('Close')
  await desk.tap('Sales')
  await desk.see('Number')
  await desk.shot('desk-sales')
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
  await phone.fill({ Quantity: '100' })
  for (const name of ['Next', 'Save']) await phone.tap(name)
  await phone.see('is saved')
  await phone.tap('Share on WhatsApp')
  expect(await phone.page.evaluate(() => globalThis.taps)).toBe(8)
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
    '/vouchers/new',
    '/reports',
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
