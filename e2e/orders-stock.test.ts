import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

async function saveBill(phone) {
  await phone.tap('Next')
  await phone.tap('Save')
  await phone.see(/INV\/.* is saved/)
  await phone.tap('Close')
}

test('an order is billed in two parts, the first with a taka list', async () => {
  const books = await openBooks(server)
  const broker = await books.party('broker', '24', { name: 'Setu Agency' })
  const buyer = await books.party('customer', '24', { name: 'Rangoli Sarees', brokerId: broker.id })
  await books.item({ name: 'Dyed Georgette', rate: '42', openingQty: '1500' })
  const phone = await newPhone(books)

  await phone.tap('New Order')
  await phone.pick('Customer', buyer.name)
  await phone.see('Setu Agency')
  await phone.tap('30 days')
  await phone.shot('order-party')
  await phone.tap('Next')
  await phone.pick('Item', 'Dyed Georgette')
  await phone.fill({ Quantity: '1000' })
  await phone.see('₹42,000.00')
  await phone.shot('order-lines')
  await phone.tap('Next')
  await phone.shot('order-review')
  await phone.tap('Save')
  await phone.see(/^SO\/.*\/1$/)
  await phone.tap('PDF')
  expect(await phone.printed()).toMatch(/Order confirmation[^]*Rangoli Sarees[^]*1,000 m/i)

  await phone.tap('Bill a part')
  await phone.fill({ 'Dyed Georgette': '300' })
  await phone.shot('order-part')
  await phone.tap('Go on to the bill')
  await phone.tap('Pieces, takas and design')
  await phone.tap(/^Taka list/)
  for (const [index, length] of ['101.5', '98', '104.25'].entries()) {
    await phone.fill({ [`Taka ${index + 1}`]: length })
    await phone.page.keyboard.press('Enter')
  }
  await phone.tap('Done')
  await saveBill(phone)
  await phone.tap(/Open the order/)
  await phone.see('Partly billed')
  await phone.see('303.75 m billed · 696.25 m pending')
  await phone.shot('order-partly')

  await phone.tap('Bill the rest')
  await expect.poll(() => phone.field('Quantity').inputValue()).toBe('696.25')
  await saveBill(phone)
  await phone.open('/orders')
  await phone.see('Rangoli Sarees')
  await phone.shot('order-list')
  await phone.tapRow('Rangoli Sarees')
  await phone.see('1,000 m billed')
  await phone.seeNo('Bill the rest')

  const { rows } = await books.user.get(books.at('invoices'))
  const first = await books.reread(rows.at(-1))
  expect(first).toMatchObject({
    brokerId: broker.id,
    taxable: '12757.50',
    lines: [{ takas: ['101.500', '98.000', '104.250'] }],
  })
  expect((await books.user.get(`/orders/${first.orderId}`)).status).toBe('closed')
})

test('an order is closed short, and reopened', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item({ openingQty: '200' })]
  await books.user.post(books.at('orders'), {
    partyId: buyer.id,
    date: '2026-05-01',
    dueDate: '2026-05-20',
    lines: [{ itemId: cloth.id, qty: '500', rate: '80' }],
  })
  const phone = await newPhone(books, { path: `/parties/${buyer.id}` })
  await phone.tapRow('SO/')
  await phone.see('Only 200 m in stock')
  await phone.shot('order-overdue')
  await phone.tap('Close short')
  await phone.fill({ Reason: 'Shade is sold out' })
  await phone.tap('Close it')
  await phone.see('500 m short')
  await phone.tap('Reopen')
  await phone.see('Convert to invoice')
})

test('a sale is blocked for stock, and goes through once the stock is adjusted', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [
    await books.party(),
    await books.item({ name: 'Printed Rayon', openingQty: '80', rate: '78' }),
  ]
  const clerk = await newPhone(books)
  await clerk.tap('New Invoice')
  await clerk.pick('Customer', buyer.name)
  await clerk.tap('Next')
  await clerk.pick('Item', cloth.name)
  await clerk.fill({ Quantity: '100' })
  await clerk.tap('Next')
  await clerk.tap('Save')
  await clerk.see('20 m short')
  await clerk.tap('Close')
  await clerk.see(/Printed Rayon would be short by 20 m on \d+\s\w+\s\d{4}/)
  await clerk.shot('sale-blocked')
  expect((await books.user.get(books.at('invoices'))).rows).toEqual([])

  const godown = await newPhone(books, { path: `/items/${cloth.id}` })
  await godown.tap('Adjust stock')
  await godown.tap('Add in')
  await godown.fill({ Quantity: '25' })
  await godown.tap('Save')
  await godown.see('This is needed.')
  await godown.fill({ Reason: 'Found on the top rack' })
  await godown.shot('stock-entry-form')
  await godown.tap('Save')
  await godown.see('+25 m')
  await godown.shot('stock-entry')

  await saveBill(clerk)
  await godown.open('/stock-entries')
  await godown.see('Found on the top rack')
  await godown.shot('stock-entries')
  await godown.open(`/items/${cloth.id}`)
  await godown.see('Balance 105 m')
  await godown.see('Balance 5 m')
  await godown.text('Opening stock').last().scrollIntoViewIfNeeded()
  await godown.shot('item-ledger')
  await godown.tapRow('Sale')
  await godown.see('₹8,190.00')
})
