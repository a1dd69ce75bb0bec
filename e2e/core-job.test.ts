import { randomUUID } from 'node:crypto'
import { decodeJwt } from 'jose'
import { expect, test } from 'vitest'
import { PASSWORD } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { openedChat, sharedPdf } from './pdf'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)
const [SELLER, BUYER] = ['24AAQCA8719H1ZC', '27AAQCA8719H1Z6']

test('from sign-up to a saree bill, its IRN and e-way bill, and a PDF on WhatsApp', async () => {
  const phone = await newPhone()
  await phone.tap('Create an account')
  await phone.fill({ 'E-mail': `${randomUUID()}@example.com`, Password: PASSWORD })
  await phone.tap('Sign up')
  await phone.fill({ 'Company name': 'Resham Sarees', GSTIN: SELLER, Address: '5 Ring Road' })
  await phone.fill({ City: 'Surat', 'PIN code': '395002' })
  await phone.tap('Save')

  await phone.tap('New Invoice')
  await phone.tap('Customer')
  await phone.tap('Add a new party')
  await phone.fill({ 'Party name': 'ગણેશ Vastra', GSTIN: BUYER, Phone: '98765 43210' })
  await phone.fill({ Address: '14 Cloth Market', City: 'Bhiwandi', 'PIN code': '421302' })
  await phone.tap('Save')
  await phone.see(`${BUYER} · Maharashtra (27)`)
  await phone.tap('Next')
  await phone.tap('Item')
  await phone.tap('Add a new item')
  await phone.fill({ 'Item name': 'Bandhani Saree', 'HSN code': '540754', 'Selling rate': '525' })
  await phone.tap('Pieces')
  await phone.fill({ 'Opening quantity': '200', Cost: '400' })
  await phone.tap('Save')
  await phone.tap('Pieces, takas and design')
  await phone.fill({ Pieces: '96', Cut: '6.3' })
  // 96 at ₹525 is ₹50,400, and 5% IGST is ₹2,520.
  await phone.see('₹52,920.00')
  await phone.tap('Next')
  await phone.tap('Save')
  await phone.see('Needed: goods worth more than ₹50,000.00 go to another state.')
  await phone.tap('View, e-invoice and e-way bill')

  await phone.fill({ 'Vehicle number': 'gj5ab1234', Distance: '280' })
  await phone.tap('E-invoice and e-way bill together')
  const ewbNo = await phone.text(/^\d{14}$/).textContent()
  const irn = await phone.text(/^[0-9a-f]{64}$/).textContent()
  await phone.shot('core-job-registered')

  await phone.tap('Share')
  const chat = await openedChat(phone.page, () => phone.tap('Open WhatsApp'))
  expect(chat).toEqual({ number: '919876543210', message: expect.stringContaining(ewbNo) })

  const pdf = await sharedPdf(phone.page, () => phone.tap('Share on WhatsApp'))
  pdf.keep('core-job')
  expect(pdf.name).toMatch(/^INV.*\.pdf$/)
  for (const printed of ['Resham Sarees', 'ગણેશ Vastra', ewbNo, irn, '52,920.00', 'GJ05AB1234'])
    expect(pdf.text).toContain(printed)
  expect(pdf.text).toMatch(/Bandhani Saree 540754 96 6\.3 604\.8 96 pcs 525\.00/)
  expect(JSON.parse(String(decodeJwt(pdf.qr()).data))).toMatchObject({
    ...{ SellerGstin: SELLER, BuyerGstin: BUYER, Irn: irn },
    ...{ TotInvVal: 52920, MainHsnCode: '540754' },
  })
})
