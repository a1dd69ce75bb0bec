import { expect, test } from 'vitest'
import { withBroker } from '../../testing/brokered-books'
import { expectRefusal, firmIn, openBooks, scenariosOn, signUp } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const scenario = scenariosOn(server)
const ON_RECEIPTS = { commissionBasis: 'receipts' }
const [MAY, JUNE, JULY] = [
  ['2026-05-01', '2026-05-31'],
  ['2026-06-01', '2026-06-30'],
  ['2026-07-01', '2026-07-31'],
]

scenario('on sales, notes count in their own month at the rate of their bill', async (books) => {
  const { sale, note, terms, earned } = await withBroker(books)
  const bill = await sale('1000', '100', { freight: '900' })
  await terms({ from: '2026-06-01', rate: '5' })
  await note(bill, '100', '100')
  expect(await earned()).toBe('1800.00')
  await note(bill, '900', '1', { goodsReturned: false, date: '2026-07-01' })
  await note(bill, '900', '3', { type: 'debitNote', date: '2026-07-02' })
  await sale('10', '100', { status: 'draft' })
  expect([await earned(...MAY), await earned(...JUNE), await earned(...JULY)]).toEqual([
    '2000.00',
    '-200.00',
    '36.00',
  ])
})

scenario(
  "the rate is the bill's, else the party's, else the broker's; only 0 means none",
  async (books) => {
    const { buyer, sale, terms, lines } = await withBroker(books)
    await terms({ brokerId: null, partyId: buyer.id, from: '2026-06-01', rate: '1.5' })
    await terms({ partyId: buyer.id, from: '2026-07-01', rate: '1' })
    await terms({ partyId: buyer.id, from: '2026-08-01', rate: '' })
    for (const date of ['2026-05-31', '2026-06-01', '2026-07-01', '2026-08-01'])
      await sale('100', '100', { date })
    await sale('100', '100', { date: '2026-09-01', commissionPct: '0' })
    expect((await lines()).map(({ commission, origin }) => [commission, origin])).toEqual([
      ['200.00', "The broker's rate"],
      ['150.00', "The party's rate"],
      ['100.00', "The broker's rate for this party"],
      ['150.00', "The party's rate"],
      ['0.00', "The bill's own rate"],
    ])
  },
)

scenario(
  "a rate changed on the party's form leaves earlier bills alone, and terms show on the form",
  async (books) => {
    const { broker, sale, terms, earned } = await withBroker(books)
    await sale('100', '100')
    await sale('100', '100', { date: '2026-06-10' })
    const path = `/parties/${broker.id}`
    const changed = await books.user.put(path, {
      ...broker,
      commissionPct: '3',
      commissionFrom: '2026-06-01',
    })
    expect([await earned(...MAY), await earned(...JUNE)]).toEqual(['200.00', '300.00'])
    await books.user.put(path, { ...changed, commissionFrom: '2026-06-15' })
    expect(await earned(...JUNE)).toBe('200.00')
    await terms({ from: '2026-07-01', rate: '4' })
    expect(await books.user.get(path)).toMatchObject({
      commissionPct: '4.000',
      commissionFrom: '2026-07-01',
    })
    const twin = { brokerId: broker.id, from: '2026-07-01', rate: '1' }
    expectRefusal(
      await books.user.send('POST', books.at('commission-terms'), twin),
      422,
      'repeatedTerms',
      'from',
    )
  },
)

scenario('per metre, a return counts and a rate difference does not', async (books) => {
  const { sale, note, terms, earned } = await withBroker(books, { commissionPct: null })
  await terms({ method: 'm', rate: '0.25' })
  const bill = await sale('2000', '50')
  await note(bill, '200', '50')
  await note(bill, '1800', '1', { goodsReturned: false })
  expect(await earned()).toBe('450.00')
})

scenario('yards earn as metres, and a dozen as twelve pieces', async (books) => {
  const { broker, terms, earned } = await withBroker(books, { commissionPct: null })
  const firm = await books.party('customer', '24', { brokerId: broker.id })
  await terms({ method: 'm', rate: '1' })
  await books.sell(firm, [[await books.item({ unit: 'yd' }), '100', '50']])
  expect(await earned()).toBe('91.44')
  await terms({ kind: 'purchase', method: 'pcs', rate: '2' })
  await books.buy(firm, [[await books.item({ unit: 'doz' }), '2.5', '600']])
  expect(await earned()).toBe('151.44')
  // 8 boxes of 48 pieces earn ₹96. Boxes whose pieces are not given print none, and earn none.
  const boxed = await books.item({ unit: 'box' })
  await books.buy(firm, [
    [boxed, '8', '600', { pieces: 48 }],
    [boxed, '5', '600'],
  ])
  expect(await earned()).toBe('247.44')
})

scenario('purchases earn only under terms for purchases', async (books) => {
  const { broker, cloth, terms, earned } = await withBroker(books)
  await books.buy(await books.party('supplier', '24', { brokerId: broker.id }), [
    [cloth, '1000', '20', { pieces: 10 }],
  ])
  expect(await earned()).toBe('0.00')
  await terms({ kind: 'purchase', method: 'pcs', rate: '7' })
  expect(await earned()).toBe('70.00')
})

scenario(
  'on receipts, money and TDS earn, a discount does not, and a bounce reverses on its day',
  async (books) => {
    const { sale, receive, earned } = await withBroker(books)
    const bill = await sale('1000', '100')
    const cheque = await receive(bill, '52000', '2026-06-10', { tds: '500', discount: '2100' })
    expect((await books.report('commission-to-earn', { to: '2026-06-30' })).totals).toMatchObject({
      unpaid: '50400.00',
      commission: '960.00',
    })
    await books.user.post(`/vouchers/${cheque.id}/bounce`, { date: '2026-07-02' })
    expect([await earned(...MAY), await earned(...JUNE), await earned(...JULY)]).toEqual([
      '0.00',
      '1000.00',
      '-1000.00',
    ])
  },
  ON_RECEIPTS,
)

scenario(
  'an advance earns when it is allocated, and a write-off never',
  async (books) => {
    const { buyer, sale, receive, earned } = await withBroker(books)
    const { user, at } = books
    const advance = await receive(null, '21000', '2026-05-01')
    const bill = await sale('1000', '100')
    const allocate = (creditId, amount) =>
      user.post(at('allocations'), {
        creditId,
        date: '2026-07-05',
        allocations: [{ invoiceId: bill.id, amount }],
      })
    await allocate(advance.id, '21000')
    const expense = (await user.get(at('accounts?limit=100'))).rows.find(
      ({ key }) => key === 'generalExpenses',
    )
    const lines = [
      { accountId: expense.id, debit: '84000' },
      { partyId: buyer.id, credit: '84000' },
    ]
    await user.post(at('vouchers'), { kind: 'journal', date: '2026-07-05', lines })
    const open = (await user.get(at(`open-items?partyId=${buyer.id}`))).rows
    await allocate(open.find(({ kind }) => kind === 'credit').id, '84000')
    expect((await books.reread(bill)).balanceDue).toBe('0.00')
    expect([await earned(...MAY), await earned(...JULY)]).toEqual(['0.00', '400.00'])
  },
  ON_RECEIPTS,
)

scenario(
  'on receipts, a return reverses only what had been paid',
  async (books) => {
    const { sale, note, receive, earned } = await withBroker(books)
    const bill = await sale('1000', '100')
    await note(bill, '100', '100')
    expect(await earned()).toBe('0.00')
    await receive(bill, '94500', '2026-06-20')
    await note(bill, '100', '100', { date: '2026-07-05' })
    expect([await earned(...JUNE), await earned(...JULY)]).toEqual(['1800.00', '-200.00'])
  },
  ON_RECEIPTS,
)

scenario(
  'agency by broker gives orders, sales, returns, collections, age and days to pay',
  async (books) => {
    const { broker, buyer, cloth, sale, note, receive } = await withBroker(books)
    const lines = [{ itemId: cloth.id, qty: '1200', rate: '100' }]
    await books.user.post(books.at('orders'), {
      partyId: buyer.id,
      brokerId: broker.id,
      date: '2026-05-01',
      dueDate: '2026-05-20',
      lines,
    })
    const bill = await sale('1000', '100')
    await note(bill, '100', '100')
    await receive(bill, '10000', '2026-05-20')
    await receive(bill, '30000', '2026-06-09')
    for (const by of ['broker', 'party'])
      expect((await books.report('agency-by-broker', { to: '2026-06-30', by })).rows).toMatchObject(
        [
          {
            orders: '120000.00',
            sales: '105000.00',
            returns: '10500.00',
            collections: '40000.00',
            outstanding: '54500.00',
            age46to90: '54500.00',
            daysToPay: 25,
          },
        ],
      )
  },
)

scenario('agency by broker adds across, with opening dues and a discount', async (books) => {
  const { broker, sale, receive } = await withBroker(books)
  await books.party('customer', '24', { brokerId: broker.id, openingBalance: '50000' })
  await receive(await sale('1000', '100'), '40000', '2026-06-09', { discount: '800' })
  const rowsFrom = async (from) =>
    (await books.report('agency-by-broker', { from, to: '2026-06-30' })).rows
  const after = { collections: '40000.00', adjusted: '800.00', outstanding: '114200.00' }
  expect(await rowsFrom('2026-04-01')).toMatchObject([
    { opening: '50000.00', sales: '105000.00', ...after },
  ])
  expect(await rowsFrom('2026-06-01')).toMatchObject([{ opening: '155000.00', ...after }])
})

scenario('a broker sees only his own commission, and cannot settle it', async (books) => {
  const [mine, other] = [await withBroker(books), await withBroker(books)]
  await mine.sale('100', '100')
  await other.sale('10000', '200')
  const theirs = await other.settle('2026-05-31')
  const him = await books.member({
    role: 'broker',
    brokerPartyId: mine.broker.id,
    canViewReports: true,
    canAdd: true,
  })
  const own = {
    commission: 1,
    'commission-unsettled': 1,
    'commission-payable': 1,
    'agency-by-broker': 1,
    'commission-settled': 0,
    tds: 0,
  }
  for (const [type, count] of Object.entries(own)) {
    const { rows } = await him.get(`/reports/${type}?companyId=${books.company.id}&to=2026-12-31`)
    expect(
      rows.map(({ brokerId }) => brokerId),
      type,
    ).toEqual(Array(count).fill(mine.broker.id))
  }
  expect((await him.get(books.at('brokerage-bills'))).rows).toEqual([])
  expect((await him.send('GET', `/brokerage-bills/${theirs.id}`)).status).toBe(404)
  expect(
    (await him.send('GET', `/parties/${other.broker.id}/unsettled-commission?to=2026-12-31`))
      .status,
  ).toBe(403)
  expect(
    (await him.send('POST', books.at('brokerage-bills'), await mine.settlement('2026-05-31')))
      .status,
  ).toBe(403)
})

test('across companies a broker is matched by PAN, else by phone, and never by name', async () => {
  const owner = await signUp(server)
  const { gstin } = firmIn('24')
  const ids = []
  for (const fields of [
    { name: 'Setu Agency', gstin, phone: '98250 12345' },
    { name: 'Setubhai', gstin: null, pan: gstin.slice(2, 12) },
    { name: 'Setubhai Dalal', gstin: null, phone: '+91 9825012345' },
    { name: 'Setu Agency' },
  ]) {
    const { broker, sale } = await withBroker(await openBooks(server, {}, owner), fields)
    await sale('100', '100')
    ids.push(broker.id)
  }
  const all = (query) => owner.get(`/reports/commission?companyId=all&to=2026-12-31&${query}`)
  const subtotals = Object.values((await all('groupBy=broker')).subtotals)
  expect(subtotals.map(({ commission }) => commission).sort()).toEqual(['200.00', '600.00'])
  expect((await all(`brokerId=${ids[1]}`)).totals.commission).toBe('600.00')
})
