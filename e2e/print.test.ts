import { today } from '@textile/core/dates'
import { invoiceHtml } from '@textile/core/print/invoice-html'
import jsQR from 'jsqr'
import { PNG } from 'pngjs'
import { expect, test } from 'vitest'
import {
  PORTAL_FACTS,
  sampleCompany,
  sampleInvoice,
} from '../packages/core/src/testing/sample-invoice'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { DESK, usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

/** A4 less its margins, at 96 dots an inch. */
const PRINTABLE = { width: 713, height: 1043 }

async function onPaper(html) {
  // 192 dots an inch, which is coarser than any office printer.
  const { page } = await newPhone(null, { viewport: PRINTABLE, deviceScaleFactor: 2 })
  await page.goto('about:blank')
  await page.emulateMedia({ media: 'print' })
  await page.setContent(html)
  return page
}

const pagesOf = async (page) =>
  (await page.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g).length

test('the QR on the printed invoice reads back as the signed QR, on one page', async () => {
  const books = await openBooks(server)
  const buyer = await books.party('customer', '27', { name: 'श्री गणेश वस्त्रालय' })
  const { id } = await books.sell(buyer, [[await books.item(), '100', '200']], { date: today() })
  const credentials = { username: 'user', password: 'password' }
  const { signedQr, irn } = await books.user.post(`/invoices/${id}/einvoice`, { credentials })
  const desk = await newPhone(books, { path: `/invoices/${id}`, ...DESK })
  await desk.tap('Print')

  const page = await onPaper(await desk.inPrintDialog())
  const { data, width, height } = PNG.sync.read(await page.screenshot())
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(signedQr)
  expect(await page.innerText('body')).toMatch(new RegExp(`Test, not valid[^]*श्री गणेश[^]*${irn}`))
  expect(await pagesOf(page)).toBe(1)
})

test('sixty lines with the longest names and figures stay within the paper', async () => {
  const name = 'W'.repeat(200)
  const company = sampleCompany({ name })
  const line = {
    qty: '99999.999',
    rate: '99999.999',
    pieces: 9999,
    cut: '6.25',
    fold: '98.5',
    discountPct: '12.5',
  }
  const invoice = sampleInvoice({
    company,
    party: { name, address: name, stateCode: '24' },
    transporter: name.slice(100),
    lines: Array.from({ length: 60 }, () => ({ ...line, design: name.slice(150) })),
    stored: PORTAL_FACTS,
  })
  const page = await onPaper(invoiceHtml(invoice, company))
  expect(await page.evaluate(() => globalThis.document.documentElement.scrollWidth)).toBe(
    PRINTABLE.width,
  )
  expect(await pagesOf(page)).toBeGreaterThan(1)
})
