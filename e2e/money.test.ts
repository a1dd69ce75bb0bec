import { readFileSync } from 'node:fs'
import { today } from '@textile/core/dates'
import { expect, test } from 'vitest'
import { read, utils } from 'xlsx'
import { openBooks, signUp } from '../src/testing/test-books'
import { moneyIn } from '../src/testing/test-money'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

/** A buyer with an unpaid bill of 21,000. */
async function withBill(buyerFields = {}) {
  const books = await openBooks(server)
  const buyer = await books.party('customer', '24', { name: 'Ambika Cloth', ...buyerFields })
  const cloth = await books.item()
  return {
    ...books,
    ...moneyIn(books),
    buyer,
    cloth,
    invoice: await books.sell(buyer, [[cloth, '100', '200']]),
  }
}

test('acceptance 4: after a receipt of 10,000 on a bill of 21,000, Outstanding shows 11,000', async () => {
  const books = await withBill()
  const phone = await newPhone(books, { path: `/invoices/${books.invoice.id}` })
  await phone.tap('Record receipt')
  await phone.see('Settled in full')
  await phone.fill({ Amount: '10000' })
  await phone.tap('Save')
  await phone.see('RCT/26-27/1')
  await phone.tap('Go back')
  await phone.see('₹11,000.00 overdue')
  await phone.control('Record receipt').scrollIntoViewIfNeeded()
  await phone.shot('invoice-receipts')

  await phone.open('/reports')
  await phone.tapRow('Outstanding by party')
  await phone.see('Ambika Cloth')
  expect(await phone.control(/^Ambika Cloth/).innerText()).toMatch(/^Ambika Cloth\s+11,000\.00/)
  await phone.shot('outstanding')
})

test('acceptance 9: the workbook of Outstanding for all companies names both', async () => {
  const owner = await signUp(server)
  const both = []
  for (const [name, qty] of [
    ['Resham Fabrics', '100'],
    ['Tapi Silk Mills', '50'],
  ]) {
    const books = await openBooks(server, { name }, owner)
    await books.sell(await books.party('customer', '24', { name: 'Ambika Cloth' }), [
      [await books.item(), qty, '200'],
    ])
    both.push(books)
  }
  const phone = await newPhone(both[0], { path: '/companies' })
  await phone.tapRow('All companies')
  await phone.tapRow('Outstanding by party')
  await phone.see('31,500.00')
  await phone.shot('outstanding-all')
  await phone.tap('Export or share')
  const file = await phone.download(() => phone.tap('Excel'))
  const rows = utils.sheet_to_json(read(readFileSync(file.path)).Sheets.Report, { range: 4 })
  expect(rows.slice(0, 3)).toMatchObject([
    { Company: 'Resham Fabrics', Party: 'Ambika Cloth', Outstanding: 21000 },
    { Company: 'Tapi Silk Mills', Party: 'Ambika Cloth', Outstanding: 10500 },
    { Outstanding: 31500 },
  ])
})

test('a receipt saved with no connection settles its bill on reconnection', async () => {
  const books = await withBill()
  const phone = await newPhone(books, { path: `/invoices/${books.invoice.id}` })
  await phone.tap('Record receipt')
  await phone.see('Settled in full')
  await phone.page.context().setOffline(true)
  await phone.tap('Save')
  await phone.see('1 pending')
  await phone.page.context().setOffline(false)
  await phone.seeNo('1 pending')
  await expect.poll(async () => (await books.reread(books.invoice)).balanceDue).toBe('0.00')
})

test('a cheque settles the oldest bills with a discount, prints, is edited and bounces', async () => {
  const books = await withBill()
  const second = await books.sell(books.buyer, [[books.cloth, '50', '200']], { date: '2026-06-01' })
  const phone = await newPhone(books)
  await phone.tap('Receipt')
  await phone.pick('Received from', 'Ambika')
  await phone.fill({ Amount: '25000' })
  await phone.tap('Cheque')
  await phone.fill({ 'Cheque number': '004512' })
  await phone.tap('Oldest first')
  await phone.shot('receipt-form')
  await phone.card(books.invoice.number).tap('Deductions')
  await phone.fill({ Discount: '400' })
  await phone.card(second.number).see('₹6,100.00 will remain')
  await phone.shot('receipt-deductions')
  await phone.tap('Save')

  await phone.see('Discount ₹400.00')
  await phone.shot('receipt')
  await phone.tap('PDF')
  expect(await phone.printed()).toMatch(/004512[^]*20,600\.00[^]*Twenty Five Thousand/)
  await phone.tap('Edit')
  await phone.card(second.number).fill({ 'For this bill': '4000' })
  await phone.tap('Save')
  await phone.see('₹400.00 on account')
  expect((await books.reread(second)).balanceDue).toBe('6500.00')

  await phone.tap('Cheque bounced')
  await phone.shot('bounce')
  await phone.tap('Record the bounce')
  await phone.see('Bounced on')
  await phone.shot('receipt-bounced')
  expect((await books.owed(today())).net).toBe('31500.00')
  await phone.tap('It did not bounce')
  await phone.tap('Undo the bounce')
  await phone.seeNo('Bounced on')
  await phone.control('Cheque bounced').waitFor()
  await books.expectWhole()
})

test("a party's screen splits its opening balance, allocates an advance and prints the statement", async () => {
  const books = await withBill({ openingBalance: '5000' })
  await books.receive(books.buyer, '6000')
  const phone = await newPhone(books, { path: `/parties/${books.buyer.id}` })
  await phone.see('₹20,000.00')
  await phone.shot('party-outstanding')
  await phone.tap('Opening bills')
  await phone.tap('Add opening bill')
  await phone.fill({ 'Bill number': '811', 'Bill date': '2026-01-15', 'Unpaid amount': '6000' })
  await phone.tap('Save')
  await phone.see('more than the opening balance of ₹5,000.00')
  await phone.shot('opening-bill-form')
  await phone.fill({ 'Unpaid amount': '5000' })
  await phone.tap('Save')
  await phone.see('15 Jan 2026')
  await phone.shot('opening-bills')
  await phone.tap('Go back')

  await phone.tapRow('RCT/26-27/1')
  await phone.card('811').see('Settled in full')
  await phone.shot('allocate')
  await phone.tap('Save')
  await phone.see('of ₹21,000.00')
  await phone.tap('PDF')
  expect(await phone.printed()).toMatch(
    /Statement of account[^]*5,000\.00 Dr[^]*26,000\.00 Dr[^]*20,000\.00 Dr[^]*Our bills unpaid/i,
  )
  await phone.text('Balance ₹20,000.00 Dr').scrollIntoViewIfNeeded()
  await phone.shot('party-ledger')
  await books.expectWhole()
})

test('ticks on the payment list start the payment', async () => {
  const books = await withBill()
  const weaver = await books.party('supplier', '24', { name: 'Tana Bana Weavers', isMsme: true })
  for (const [supplierNo, qty] of [
    ['TB/1', '100'],
    ['TB/2', '200'],
    ['TB/3', '400'],
  ])
    await books.buy(weaver, [[books.cloth, qty, '20']], { supplierNo })
  const phone = await newPhone(books, { path: '/purchases' })
  await phone.tap('Payment list')
  for (const bill of ['TB/1', 'TB/3']) await phone.card(bill).tap('Tana Bana Weavers')
  await phone.shot('payment-list')
  await phone.tap('Pay ₹10,500.00 to Tana Bana Weavers')
  await phone.card('TB/3').see('Settled in full')
  await phone.tap('Save')
  await phone.see('PAY/26-27/1')
  expect(await books.openItems(weaver)).toMatchObject([{ reference: 'TB/2' }])
})

test('a new bank, a contra, an expense and a journal', async () => {
  const books = await withBill()
  const phone = await newPhone(books, { path: '/vouchers' })
  await phone.tap('Contra')
  await phone.tap(/^Out of/)
  await phone.tap('Add a new account')
  await phone.fill({ 'Account name': 'Co-op Bank', 'Opening balance': '50000' })
  await phone.shot('account-form')
  await phone.tap('Save')
  await phone.pick('Into', 'Cash')
  await phone.fill({ Amount: '8000' })
  await phone.shot('contra-form')
  await phone.tap('Save')
  await phone.tapRow('Co-op Bank')
  await phone.see('Balance ₹42,000.00 Dr')
  await phone.shot('account')

  await phone.open('/vouchers/new?kind=payment')
  await phone.tap('An expense, loan or tax instead')
  await phone.pick('Paid to', 'General expenses')
  await phone.fill({ Amount: '350' })
  await phone.tap('Cash')
  await phone.tap('Save')
  await phone.see('PAY/26-27/1')

  await phone.open('/vouchers/new?kind=journal')
  await phone.pick('Account', 'Claims allowed')
  await phone.fill({ Debit: '700' })
  await phone.tap('Party line')
  await phone.pick('Party', 'Ambika')
  await phone.card('Line 2').fill({ Credit: '600' })
  await phone.tap('Save')
  await phone.see('The debits and credits differ by ₹100.00.')
  await phone.shot('journal-form')
  await phone.card('Line 2').fill({ Credit: '700' })
  await phone.tap('Save')
  await phone.see('₹700.00 on account')
  await phone.open('/vouchers')
  await phone.see('CON/26-27/1')
  await phone.shot('vouchers')
  expect(await books.balance({ accountId: (await books.account('cash')).id }, today())).toBe(
    '7650.00',
  )
  await books.expectWhole()
})
