import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { read, utils } from 'xlsx'
import { expectRefusal, openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

async function booksOfMay() {
  const books = await openBooks(server, { name: 'Resham Fabrics' })
  const [cloth, buyer] = [
    await books.item(),
    await books.party('customer', '24', { name: 'Rangoli Sarees' }),
  ]
  const mill = await books.party('supplier', '24', { name: 'Tapi Weaves' })
  await books.sell(buyer, [[cloth, '100', '200']])
  await books.buy(mill, [[cloth, '100', '80']], { supplierNo: 'TW/007' })
  return {
    books,
    cloth,
    buyer,
    mill,
    phone: await newPhone(books, { path: '/gst-returns?period=052026' }),
  }
}

test('both GSTR-1 files download and read back, and filing locks the period until it is undone', async () => {
  const { books, cloth, buyer, phone } = await booksOfMay()
  await phone.see('₹20,000.00')
  await phone.shot('returns')
  const upload = await phone.download(() => phone.tap('GSTR-1 JSON'))
  expect(upload.name).toBe(`GSTR1_${books.company.gstin}_052026.json`)
  expect(JSON.parse(readFileSync(upload.path, 'utf8'))).toMatchObject({
    fp: '052026',
    b2b: [
      {
        ctin: buyer.gstin,
        inv: [{ val: 21000, itms: [{ itm_det: { txval: 20000, camt: 500 } }] }],
      },
    ],
  })
  const { Sheets } = read(
    readFileSync((await phone.download(() => phone.tap('GSTR-1 Excel'))).path),
  )
  const rowsOf = (name) => utils.sheet_to_json(Sheets[name], { range: 3 })
  expect(rowsOf('b2b,sez,de')).toMatchObject([
    { 'Receiver Name': 'Rangoli Sarees', 'Invoice date': '10-May-2026', 'Taxable Value': 20000 },
  ])
  expect(rowsOf('hsn(b2b)')).toMatchObject([
    { HSN: '540752', UQC: 'MTR-METERS', 'Total Quantity': 100 },
  ])

  await phone.tap('Mark GSTR-3B as filed')
  await phone.fill({ 'Reference (ARN)': 'AA2405260000001', 'Filed on': '2026-06-20' })
  await phone.shot('returns-filing')
  await phone.tap('Mark as filed')
  await phone.see('May 2026 was filed on 20 Jun 2026')
  await phone.see('₹600.00')
  await phone.shot('returns-filed')
  expectRefusal(await books.trySell(buyer, [[cloth, '1', '1']]), 422, 'returnFiled')

  await phone.tapRow('GSTR-3B summary')
  await phone.see('Taxable sales')
  await phone.shot('returns-3b')
  await phone.tap('Go back')
  await phone.tap(/was filed on/)
  await phone.tap('Undo this filing')
  await phone.fill({ Reason: 'Wrong month' })
  await phone.tap('Undo it')
  await phone.see('Mark GSTR-3B as filed')
  await books.sell(buyer, [[cloth, '1', '1']])
})

test("a GSTR-2B file is matched with the month's purchases", async () => {
  const { books, mill, phone } = await booksOfMay()
  const inv = ['TW-7', 'TW-8'].map((inum) => ({
    inum,
    dt: '10-05-2026',
    txval: 8000,
    cgst: 200,
    sgst: 200,
  }))
  async function choose(text) {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap('Read a GSTR-2B JSON file'),
    ])
    await chooser.setFiles({
      name: '2b.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    })
  }
  await choose('PK not JSON')
  await phone.see('This is not a GSTR-2B file.')
  await choose(
    JSON.stringify({
      data: {
        gstin: books.company.gstin,
        rtnprd: '052026',
        docdata: { b2b: [{ ctin: mill.gstin, trdnm: 'TAPI WEAVES', inv }] },
      },
    }),
  )
  await phone.see('Missing in the books')
  await phone.shot('returns-2b')
  await phone.tap(/TW-7/)
  await phone.see('PUR/26-27/1')
})
