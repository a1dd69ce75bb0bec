import { expect, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

test('parties are imported after a fault is mended and a column is matched', async () => {
  const books = await openBooks(server)
  const phone = await newPhone(books, { path: '/more' })
  async function choose(amount) {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap('Choose a file'),
    ])
    const text = `Party list\nName;State;Lena\nશ્રી અંબિકા;Gujarat;1,23,456.50 Dr\nRangoli Sarees;8;${amount}`
    await chooser.setFiles({ name: 'parties.csv', mimeType: 'text/csv', buffer: Buffer.from(text) })
    await phone.control('Type, for rows without one').waitFor()
    await phone.pick('Type, for rows without one', 'Customer')
    await phone.see('These columns will be left out: Lena.')
    if (!(await phone.control(/^Opening balance/).count())) await phone.tap('Columns')
    await phone.pick('Opening balance', 'Lena')
    await phone.tap('Columns')
  }
  await phone.tapRow('Import from Excel or CSV')
  await phone.shot('import')
  await choose('500,50')
  await phone.see('Row 4 · Lena · 500,50')
  await phone.shot('import-fault')
  await choose('500.50')
  await phone.see('₹1,23,957.00')
  await phone.shot('import-preview')
  await phone.tap('Import 2 now')
  await phone.see('Records added: 2.')
  expect((await books.user.get(books.at('parties?q=Rangoli'))).rows).toMatchObject([
    { stateCode: '08', openingBalance: '500.50' },
  ])
  await books.expectWhole()
})
