import { expect } from 'vitest'
import * as XLSX from 'xlsx'
import { expectRefusal, scenariosOn } from '../../testing/test-books'
import { moneyIn } from '../../testing/test-money'
import { useServer } from '../../testing/test-server'

const onBooks = scenariosOn(useServer())

const scenario = (name, run) =>
  onBooks(name, (books) => {
    const body = (kind, file, more) => ({
      kind,
      file: Buffer.from(file).toString('base64'),
      ...more,
    })
    return run({
      ...books,
      preview: (kind, file, more = {}) =>
        books.user.post(books.at('imports/preview'), body(kind, file, more)),
      enter: (kind, file, more = {}, user = books.user) =>
        user.send('POST', books.at('imports'), body(kind, file, more)),
      all: async (collection) => (await books.user.get(books.at(`${collection}?limit=1000`))).rows,
    })
  })

function workbook(rows, Workbook = undefined) {
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['Read me']]), 'Notes')
  XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), 'Data')
  return XLSX.write({ ...book, Workbook }, { type: 'buffer' })
}

const CLEAN = `Party name,Type,GSTIN,State,Credit days,Opening balance,Broker
શ્રી અંબિકા,Customer,24AAQCA8719H1ZC,,30,123456.50,Setu Agency
Jaipur Prints,Supplier,,08,,5000,
Setu Agency,Broker,,Gujarat,,-0,`

const AS_SAVED = `\ufeffResham Fabrics, Surat;;;;;;\r
Party list, as on 1-4-2026\r
\r
NAME;under;gstin/uin;State Code;Dhara;Op. Bal (₹);AGENT\r
 શ્રી  અંબિકા ;SUNDRY DEBTORS;24aaqca8719h1zc;;30 days;1,23,456.50 Dr;setu agency\r
;;;;;;\r
Jaipur Prints;Sundry Creditors;URP;8;-;Rs. ૫,૦૦૦ Cr;\r
Setu Agency;dalal;;24-Gujarat;;;\r
Total;;;;;1,18,456.50;\r
`

const FILES = {
  'a clean file': CLEAN,
  'a file as people save it': AS_SAVED,
  "Excel's Unicode text": Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  'a workbook with the side in its number format': workbook([
    ['Ledger', 'Group', 'GST No.', 'State', 'Credit period', 'Closing Balance', 'Broker'],
    [
      'શ્રી અંબિકા',
      'Customer',
      '24AAQCA8719H1ZC',
      null,
      30,
      { t: 'n', v: 123456.4 + 0.1, z: '0 "Dr"' },
      'Setu Agency',
    ],
    ['Jaipur Prints', 'Supplier', null, 8, null, { t: 'n', v: 5000, z: '0.00 "Cr"' }],
    ['Setu Agency', 'Broker', null, 24],
  ]),
}

for (const [name, file] of Object.entries(FILES)) {
  scenario(`${name} gives the same parties, once`, async ({ enter, all }) => {
    expect((await enter('parties', file)).body).toMatchObject({
      toAdd: 3,
      totals: [{ amount: '123456.50' }, { amount: '5000.00' }],
    })
    expect((await enter('parties', file)).body).toMatchObject({ toAdd: 0, repeated: 3, notes: [] })
    const named = Object.fromEntries((await all('parties')).map((party) => [party.name, party]))
    expect(named).toMatchObject({
      'શ્રી અંબિકા': {
        type: 'customer',
        stateCode: '24',
        creditDays: 30,
        openingBalance: '123456.50',
        brokerId: named['Setu Agency'].id,
      },
      'Jaipur Prints': {
        type: 'supplier',
        stateCode: '08',
        gstin: null,
        openingBalance: '5000.00',
      },
    })
  })
}

scenario(
  'each fault names its row, cell and cause, and nothing is imported',
  async ({ preview, enter, all }) => {
    const file = `Name,Type,State,GSTIN,Balance
Good,Customer,24,,100 Cr
Comma,Customer,24,,"1250,50"
Minus,Supplier,24,,-500
Typo,Customer,,24AAQCA8719H1ZD,
Spilled,Customer,24,,1,23,456
?????,Customer,24,,
Good,Customer,24,,200
Elsewhere,Customer,27,24AAQCA8719H1ZC,`
    const { faults } = await preview('parties', file)
    expect(faults.map(({ row, heading, phrase }) => `${row} ${heading} ${phrase.text}`)).toEqual(
      [
        /^3 Balance .*decimal mark/,
        /^4 Balance .*either way/,
        /^5 GSTIN .*typing mistake/,
        /^6 .*more values/,
        /^7 Name .*letters were lost/,
        /^8 Name Row/,
        /^9 GSTIN .*first two digits/,
      ].map((pattern) => expect.stringMatching(pattern)),
    )
    expectRefusal(await enter('parties', file), 422, 'importFaults')
    expect(await all('parties')).toEqual([])
  },
)

scenario(
  'the user corrects the columns, and answers what the file leaves out',
  async ({ preview, enter, all }) => {
    const file = 'Pedhi,Lena\nAmbika,700 Cr'
    expect((await preview('parties', file)).faults).toMatchObject([
      { row: 1, heading: 'Party name' },
    ])
    const columns = { name: 0, openingBalance: 1 }
    expect((await preview('parties', file, { columns })).faults).toMatchObject([
      { key: 'type' },
      { key: 'stateCode' },
    ])
    await enter('parties', file, { columns, partyType: 'customer', stateCode: '27' })
    expect(await all('parties')).toMatchObject([
      { name: 'Ambika', stateCode: '27', openingBalance: '-700.00' },
    ])
  },
)

scenario('items come with their opening stock', async ({ enter, preview, all }) => {
  const header = ['Quality', 'HSN/SAC', 'UOM', 'GST %', 'Opening Qty', 'Cost', 'Value']
  const file = workbook([
    header,
    ['Georgette', 540752, 'Mtr', { t: 'n', v: 0.05, z: '0%' }, '1,200.5 Mtr', 32],
    ['Yarn', '5402 33', 'KGS', '5%', 900, null, 100800],
    ['Dyeing', 998821, 'mtrs', 5],
    ['Socks', 611595, 'PRS', 5],
  ])
  expect((await enter('items', file)).body.totals).toMatchObject([{ amount: '139216.00' }])
  expect(await all('items')).toMatchObject([
    { name: 'Dyeing', isService: true },
    { name: 'Georgette', unit: 'm', gstRate: '5', stockQty: '1200.500' },
    { name: 'Socks', unit: 'pair', priceBand: true },
    { name: 'Yarn', hsn: '540233', unit: 'kg', openingRate: '112.000' },
  ])
  expect((await enter('items', file)).body).toMatchObject({ toAdd: 0, repeated: 4 })
  const { faults } = await preview(
    'items',
    workbook([
      header,
      ['A', 540752, 'MT', 5],
      ['B', 540752, 'm', 5, 10],
      ['C', 540752, 'm', 5, '10 kg', 1],
      ['D', 540752, 'Rolls', 5, 2.5, 1],
    ]),
  )
  expect(faults.map(({ heading }) => heading)).toEqual([
    'UOM',
    'Cost',
    'Opening Qty',
    'Opening Qty',
  ])
})

scenario('opening bills split a balance, or give one to a party that has none', async (books) => {
  const { party, enter, preview } = books
  const buyer = await party('customer', '24', { name: 'Ambika', openingBalance: '50000' })
  const weaver = await party('supplier', '24', { name: 'Tana Bana' })
  const file = `Date;Ref. No.;Party's Name;Bill Amount;Pending Amount
01/02/2026;811;AMBIKA;40,000;30,000.00 Dr
5-Mar-26;TB/9;Tana Bana;9,000;9,000 Cr
20.03.2026;Advance;Tana Bana;1,000;1,000 Dr`
  expect((await enter('openingBills', file)).body.toAdd).toBe(3)
  expect((await enter('openingBills', file)).body).toMatchObject({ toAdd: 0, repeated: 3 })
  const { openItems, balance } = moneyIn(books)
  expect(await openItems(buyer)).toMatchObject([
    { date: '2026-02-01', balance: '30000.00' },
    { id: buyer.id, balance: '20000.00' },
  ])
  expect(await balance({ partyId: weaver.id })).toBe('-8000.00')

  const { faults } = await preview(
    'openingBills',
    'Party,Bill no,Date,Amount\nAmbika,1,02/13/2026,1\nAmbika,2,1/4/2026,1\nNobody,3,1/1/2026,1\nAmbika,4,1/1/2026,20001',
  )
  expect(faults.map(({ phrase }) => phrase.text)).toEqual(
    [/month first/, /before the books/, /not in the books/, /more than the opening/].map((text) =>
      expect.stringMatching(text),
    ),
  )
})

scenario(
  "a workbook's date is its day, whatever its format or epoch",
  async ({ party, enter, all }) => {
    await party('customer', '24', { name: 'Ambika' })
    const bill = (number, serial) => [
      ['Party', 'Bill no', 'Date', 'Amount'],
      ['Ambika', number, { t: 'n', v: serial, z: 'm/d/yy' }, 100],
    ]
    await enter('openingBills', workbook(bill('1', 46054 - 1462), { WBProps: { date1904: true } }))
    expect(await all('opening-bills')).toMatchObject([{ date: '2026-02-01' }])
  },
)

scenario('each template is understood as it stands', async ({ server, user, at, preview }) => {
  for (const kind of ['parties', 'items', 'openingBills']) {
    const reply = await fetch(server.url + at(`imports/template?kind=${kind}`), {
      headers: { authorization: `Bearer ${user.token}` },
    })
    const { headings, fields, faults } = await preview(kind, await reply.arrayBuffer())
    expect(faults).toEqual([])
    expect(fields.filter(({ column }) => column !== null).map(({ title }) => title)).toEqual(
      headings.map(({ title }) => title),
    )
  }
})

scenario(
  'what cannot be read, is too long or is not allowed is refused',
  async ({ enter, member }) => {
    expectRefusal(
      await enter('parties', Buffer.from('Name\nCafé', 'latin1')),
      422,
      'unreadableFile',
    )
    expectRefusal(
      await enter('parties', workbook([['Name']]).subarray(0, 300)),
      422,
      'unreadableFile',
    )
    expectRefusal(await enter('parties', ''), 422, 'emptyFile')
    expectRefusal(
      await enter('parties', 'Name,Type,State\n"Open,Customer,24\nNext,Customer,24'),
      422,
      'importFaults',
    )
    expectRefusal(
      await enter('parties', `Name,Type\n${'A,Customer\n'.repeat(50_001)}`),
      413,
      'tooLarge',
    )
    expectRefusal(
      await enter('parties', CLEAN, {}, await member({ canEdit: true })),
      403,
      'forbidden',
    )
  },
)

scenario('long files leave every balance and monthly total right', async (books) => {
  const lines = (line) => Array.from({ length: 300 }, (_, index) => line(index)).join('\n')
  const parties = `Name,Type,State,Opening balance\n${lines((n) => `Firm ${n},Customer,24,100`)}`
  const bills = `Party,Bill no,Date,Amount\n${lines((n) => `Firm ${n % 150},B${n},1/3/2026,40`)}`
  expect((await books.enter('parties', parties)).body.toAdd).toBe(300)
  expect((await books.enter('openingBills', bills)).body.toAdd).toBe(300)
  const first = (await books.all('parties')).find(({ name }) => name === 'Firm 0')
  const open = await moneyIn(books).openItems(first)
  expect(open.map(({ balance }) => balance)).toEqual(['40.00', '40.00', '20.00'])
})
