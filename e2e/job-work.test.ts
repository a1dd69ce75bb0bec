import { expect, test } from 'vitest'
import { today } from '@textile/core/dates'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

async function sendTo(phone, mill, process, terms) {
  await phone.pick('Mill', mill)
  await phone.tap(process)
  await phone.tap('Next')
  await phone.fill(terms)
  await phone.shot('job-issue-lots')
  await phone.tap('Save')
  await phone.see(/^JW\/.*\/\d$/)
}

test('grey goes from its purchase through two mills and their bills to a sale', async () => {
  const books = await openBooks(server)
  const named = (type, name) => books.party(type, '24', { name })
  const [weaver, dyer] = [
    await named('supplier', 'Tana Weavers'),
    await named('processHouse', 'Indra Dyeing'),
  ]
  await named('processHouse', 'Chhap Prints')
  await named('customer', 'Rangoli Sarees')
  const grey = await books.item({ name: 'Grey Georgette', openingQty: '0' })
  await books.item({ name: 'Dyed Georgette', openingQty: '0' })
  await books.item({ name: 'Printed Georgette', openingQty: '0', rate: '60' })
  const purchase = await books.buy(
    weaver,
    [[grey, '300', '20', { takas: ['100', '100', '100'] }]],
    { date: today() },
  )
  const phone = await newPhone(books, { path: `/invoices/${purchase.id}` })

  await phone.tap('Delivered straight to a mill')
  await sendTo(phone, 'Indra Dyeing', 'Dyeing', { 'Job rate': '10', 'Allowed shrinkage': '8' })
  await phone.shot('job-issue')
  await phone.tap('PDF')
  expect(await phone.printed()).toMatch(
    /Original for consignee[^]*Duplicate for transporter[^]*Triplicate for consigner/,
  )

  await phone.tap('Receive from mill')
  await phone.fill({ 'Their challan no.': 'ID-1' })
  await phone.see('300 m')
  await phone.shot('job-receipt-mill')
  await phone.tap('Next')
  await phone.tap(/^Tick takas/)
  await phone.fill({ 'Finished length of taka 1': '91', 'Finished length of taka 2': '89' })
  await phone.pick('Fresh item', 'Dyed Georgette')
  await phone.page.reload()
  await phone.see('Brought back')
  await phone.tap('Next')
  await phone.see(/Shrinkage 20 m \(10%\) · 8% allowed · 4 m over/)
  await phone.shot('job-receipt-goods')
  await phone.tap('Save')
  await phone.see(/^JR\/.*\/1$/)
  await phone.shot('job-receipt')

  await phone.tap('Sent straight on to another mill')
  await sendTo(phone, 'Chhap Prints', 'Printing', { 'Job rate': '5' })
  await phone.tap('Receive from mill')
  await phone.see('180 m')
  await phone.tap('Next')
  await phone.tap('All pending')
  await phone.pick('Fresh item', 'Printed Georgette')
  await phone.fill({ 'Fresh quantity': '175' })
  await phone.tap('Save')
  await phone.see(/^JR\/.*\/2$/)
  const printedAt = phone.page.url()
  await phone.tap("Mill's bill")
  await phone.fill({ 'Their bill no.': 'CP-9', 'Billed rate': '5' })
  await phone.tap('Save')
  await phone.see(/^PUR\/.*\/2$/)

  await phone.open(`/job-bills/new?partyId=${dyer.id}`)
  await phone.fill({ 'Their bill no.': 'ID-B-1', 'Billed rate': '10.5' })
  await phone.page.reload()
  await phone.see('₹90.00 more than agreed')
  await phone.shot('job-bill')
  await phone.tap('Save')
  await phone.tap('Debit the mill for excess shrinkage')
  await phone.see(/^PCN\//)
  // 200 m at 20, less 4 m of excess, with 1,890 for dyeing and 875 for printing.
  expect((await books.report('stock')).rows.find((row) => row.qty === '175.000').value).toBe(
    '6685.00',
  )

  await phone.open('/job-work')
  await phone.see('Indra Dyeing')
  await phone.shot('job-work')
  await phone.tapRow('Indra Dyeing')
  await phone.tapRow('Grey Georgette')
  await phone.see('₹32.28')
  await phone.shot('job-lot')

  await phone.open('/reports/job-shrinkage')
  await phone.see('Chhap Prints')
  await phone.shot('job-shrinkage')

  await phone.page.goto(printedAt)
  await phone.pick('Sold straight from the mill', 'Rangoli Sarees')
  await phone.tap('Next')
  await phone.tap('Next')
  await phone.tap('Save')
  await phone.see(/INV\/.*\/1/)
  expect((await books.report('itc-04')).rows.map(({ part }) => part)).toEqual(['4', '5A', '5C'])
  await books.expectWhole()
})

test("a process house takes in a customer's goods, dispatches them and bills the work", async () => {
  const books = await openBooks(server)
  await books.party('customer', '24', { name: 'Resham Fabrics' })
  await books.item({ name: 'Georgette', openingQty: '0' })
  const phone = await newPhone(books, { path: '/job-work?side=customers' })

  await phone.tap('Inward of goods')
  await phone.pick('Customer', 'Resham Fabrics')
  await phone.tap('Dyeing')
  await phone.shot('job-inward')
  await phone.tap('Next')
  await phone.pick('Quality', 'Georgette')
  await phone.fill({ Quantity: '1000', 'Job rate': '10' })
  await phone.tap('Save')
  await phone.see(/^JI\/.*\/1$/)
  await phone.tapRow('Georgette')
  await phone.tap('Ready')
  await expect
    .poll(async () => (await books.report('job-goods-held')).rows[0].stage, { timeout: 15_000 })
    .toBe('Ready')

  await phone.tap('Dispatch to customer')
  await phone.see('Pending lots')
  await phone.tap('Next')
  await phone.fill({ 'Grey cleared': '600', 'Fresh quantity': '560' })
  await phone.tap('Unprocessed or written off')
  await phone.fill({ 'Returned unprocessed': '100' })
  await phone.tap('Save')
  await phone.see(/^DC\/.*\/1$/)
  await phone.tap('Service invoice')
  await phone.see('₹5,600.00')
  await phone.tap('Save')
  await phone.see('₹5,880.00')
  await phone.shot('job-service-invoice')
  expect((await books.report('job-goods-held')).rows).toMatchObject([{ pendingQty: '300.000' }])
  await books.expectWhole()
})
