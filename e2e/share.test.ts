import { today } from '@textile/core/dates'
import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { openedChat, sharedPdf } from './pdf'
import { DESK, usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

async function billed({ lines = 1, party = {}, more = {} } = {}) {
  const books = await openBooks(server)
  const buyer = await books.party('customer', '27', { name: 'Ambika Cloth', ...party })
  const cloth = await books.item({ name: 'Georgette' })
  const goods = Array.from({ length: lines }, () => [cloth, '100', '200'])
  const bill = await books.sell(buyer, goods, { date: today(), ...more })
  return { books, buyer, bill, path: `/invoices/${bill.id}` }
}

const share = (phone) => sharedPdf(phone.page, () => phone.tap('Share on WhatsApp'))

test('a bill goes to the share sheet as a PDF, with its names, its total and its signed QR', async () => {
  const { books, bill, path } = await billed({
    party: { name: 'श्री गणेश <b>& Sons', address: 'અંબિકા માર્કેટ, ஈரோடு' },
    more: { remarks: 'Thank you 🙏' },
  })
  const credentials = { username: 'user', password: 'password' }
  const { signedQr, irn } = await books.user.post(`${path}/einvoice`, { credentials })
  const phone = await newPhone(books, { path })
  await phone.see('Registered')
  await phone.shot('share-invoice')

  const pdf = await share(phone)
  pdf.keep('invoice-1')
  expect(pdf.name).toBe(`${bill.number.replaceAll('/', '-')} श्री गणेश -b-& Sons.pdf`)
  expect(pdf.pages).toHaveLength(1)
  for (const words of ['Test, not valid', 'गणेश <b>& Sons', 'માર્કેટ', 'ஈரோடு', irn, '₹21,000.00'])
    expect(pdf.text).toContain(words)
  expect(pdf.qr()).toBe(signedQr)
  expect((await share(phone)).text).toBe(pdf.text)
})

test('sixty lines repeat their headings, and each page has its number', async () => {
  const { books, bill, path } = await billed({ lines: 60 })
  const pdf = await share(await newPhone(books, { path }))
  pdf.keep('invoice-60')
  expect(pdf.pages).toHaveLength(2)
  pdf.pages.forEach((page, index) => {
    expect(page).toContain('Description')
    expect(page).toContain(bill.number)
    expect(page).toContain(`Page ${index + 1} of 2`)
  })
  expect(pdf.text.match(/Georgette/g)).toHaveLength(60)
  expect(pdf.text).toContain('₹12,60,000.00')
})

test('the PDF maker is fetched for the first PDF, with only the fonts needed, and then works offline', async () => {
  const { books, path } = await billed()
  const phone = await newPhone(books)
  const fetched = []
  phone.page.context().on('request', (request) => fetched.push(request.url()))
  const kinds = () => fetched.flatMap((url) => /worker|\.wasm|Noto|Devanagari/.exec(url) ?? [])
  await phone.open(path)
  await phone.see('₹21,000.00')
  expect(kinds()).toEqual([])
  await phone.tap('PDF')
  await phone.printed()
  expect(kinds()).toEqual(['worker', '.wasm'])

  await phone.page.context().setOffline(true)
  await phone.tap('PDF')
  expect(await phone.printed()).toContain('₹21,000.00')
})

test('a PDF that cannot be made says so, and the next try works', async () => {
  const { books, path } = await billed()
  const phone = await newPhone(books, { path })
  const context = phone.page.context()
  await context.route('**/*.wasm', (route) => route.abort())
  await phone.tap('PDF')
  await phone.see('The PDF could not be made')
  await context.unroute('**/*.wasm')
  await phone.tap('PDF')
  expect(await phone.printed()).toContain('₹21,000.00')
})

test('when the file took longer than a tap lasts, one more tap opens the sheet', async () => {
  const { books, path } = await billed()
  const phone = await newPhone(books, { path })
  const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms))
  await phone.page.context().route('**/*.wasm', (route) => wait(6000).then(() => route.continue()))
  const pdf = await sharedPdf(phone.page, async () => {
    await phone.tap('Share on WhatsApp')
    // Looking at the page counts as a tap in Playwright.
    await wait(12_000)
    await phone.see('The file is ready')
    await phone.shot('share-ready')
    await phone.tap('Share')
  })
  expect(pdf.text).toContain('₹21,000.00')
})

test("with no share sheet the PDF is downloaded, and the party's chat opens with a message", async () => {
  const { books, buyer, bill, path } = await billed()
  await books.user.put(`/parties/${buyer.id}`, { ...buyer, phone: '98765 43210' })
  const desk = await newPhone(books, { path, ...DESK })
  await desk.see('₹21,000.00')
  await desk.shot('share-desk')
  await desk.tap('Print')
  expect(await desk.inPrintDialog()).toContain('₹21,000.00')

  await desk.tap('Share on WhatsApp')
  expect(await desk.printed()).toContain('₹21,000.00')
  await desk.see('The file is downloaded')
  await desk.shot('share-downloaded')
  const { number, message } = await openedChat(desk.page, () => desk.tap('Open WhatsApp'))
  expect(number).toBe('919876543210')
  expect(message).toMatch(new RegExp(`Tax invoice · ${bill.number} · .+\n.+ · ₹21,000.00$`, 'i'))
})

test('a report is shared as a PDF, and as Excel by download where the sheet refuses it', async () => {
  const { books } = await billed()
  const phone = await newPhone(books, { path: '/reports/outstanding' })
  await phone.tap('Export or share')
  const pdf = await sharedPdf(phone.page, () => phone.tap('Share PDF'))
  expect(pdf.text).toMatch(/Ambika Cloth.*21,000\.00.*Page 1 of 1/)

  await phone.tap('Export or share')
  const { name } = await phone.download(() => phone.tap('Share Excel'))
  const chat = await openedChat(phone.page, () => phone.tap('Open WhatsApp'))
  expect(chat).toEqual({ number: '', message: expect.stringContaining(name) })
})

test('a report with every column chosen loses none off the edge of the page', async () => {
  const { books } = await billed({ lines: 60, party: { name: 'Ambika Cloth and Saree Emporium' } })
  const { columns } = await books.report('sales-register')
  const path = `/reports/sales-register?columns=${columns.map(({ key }) => key)}`
  const phone = await newPhone(books, { path })
  await phone.tap('Export or share')
  await phone.tap('PDF')
  const pdf = await phone.savedPdf()
  pdf.keep('report-wide')
  expect(columns.length).toBeGreaterThan(15)
  for (const { label } of columns) expect(pdf.text).toContain(label)
})

test("a phone's browser names its limit for a statement that is too long", async () => {
  const { books, buyer } = await billed()
  const phone = await newPhone(books, { path: `/parties/${buyer.id}` })
  await phone.see('Statement')
  await phone.page.route(/reports\/ledger\?.*limit=1000/, async (route) => {
    const page = await (await route.fetch()).json()
    await route.fulfill({ json: { ...page, rows: Array(2001).fill(page.rows[0]) } })
  })
  await phone.tap('PDF')
  await phone.see('A PDF holds 2,000 rows at most')
})
