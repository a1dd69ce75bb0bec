import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

test.each([
  [
    'hi',
    'हिन्दी',
    {
      sales: 'आज की बिक्री',
      next: 'आगे',
      save: 'सेव करें',
      close: 'बंद करें',
      short: 'कम पड़ेगा',
      heading: 'कर योग्य',
    },
  ],
  [
    'gu',
    'ગુજરાતી',
    {
      sales: 'આજનું વેચાણ',
      next: 'આગળ',
      save: 'સેવ કરો',
      close: 'બંધ કરો',
      short: 'ખૂટશે',
      heading: 'કરપાત્ર',
    },
  ],
])(
  "in %s, the screens, a server's refusal and a report's headings are translated",
  async (code, name, words) => {
    const books = await openBooks(server)
    const [buyer, cloth] = [await books.party(), await books.item({ openingQty: '150' })]
    const sale = await books.sell(buyer, [[cloth, '100', '200']])
    const phone = await newPhone(books, { path: '/more', viewport: { width: 360, height: 740 } })
    await phone.tap(name)
    await expect.poll(() => phone.page.evaluate(() => globalThis.localStorage.language)).toBe(code)
    await phone.seeNo('Sign out')
    await phone.shot(`${code}-chosen`)

    await phone.open('/')
    await phone.see(words.sales)
    await phone.shot(`${code}-home`)
    const prefill = JSON.stringify({
      partyId: buyer.id,
      lines: [{ itemId: cloth.id, qty: '60', rate: '200' }],
    })
    await phone.open(`/invoices/new?prefill=${encodeURIComponent(prefill)}`)
    for (const button of [words.next, words.next, words.save, words.close]) await phone.tap(button)
    await phone.see(words.short)
    await phone.shot(`${code}-form`)

    await phone.open(`/invoices/${sale.id}`)
    await phone.see(words.heading)
    await phone.shot(`${code}-invoice`)
    await phone.open('/reports/sales-register')
    await phone.see(words.heading)
    await phone.shot(`${code}-report`)
  },
)
