import { expectRefusal, openBooks, scenariosOn, withLine } from '../../testing/test-books'
import { expect } from 'vitest'
import { moneyIn } from '../../testing/test-money'
import { useServer } from '../../testing/test-server'

const server = useServer()
const onBooks = scenariosOn(server)

/** Each starts with a buyer who owes 21,000 on a bill of 10 May. */
const scenario = (name, run) =>
  onBooks(name, async (books) => {
    const [buyer, cloth] = [await books.party(), await books.item()]
    const bill = await books.sell(buyer, [[cloth, '100', '200']])
    const money = moneyIn(books)
    const lock = (lockedUntil) =>
      books.user.put(`/companies/${books.company.id}`, { ...books.company, lockedUntil })
    const balanceOf = async (key, to) =>
      money.balance({ accountId: (await money.account(key)).id }, to)
    await run({ ...books, ...money, buyer, cloth, bill, lock, balanceOf })
  })

scenario(
  'each deduction goes to its own account',
  async ({ sell, receive, reread, balanceOf, buyer, cloth }) => {
    const bill = await sell(buyer, [[cloth, '1000', '100']])
    const deductions = { discount: '2000', rateDifference: '400', claim: '100', tds: '100' }
    const receipt = await receive(buyer, '102400', [[bill, '102400', deductions]])
    expect(receipt).toMatchObject({ number: 'RCT/26-27/1', onAccount: '0.00', notices: [] })
    expect((await reread(bill)).balanceDue).toBe('0.00')
    const keys = [
      'bank',
      'discountAllowed',
      'rateDifferenceAllowed',
      'claimsAllowed',
      'tdsReceivable',
    ]
    expect(await Promise.all(keys.map((key) => balanceOf(key)))).toEqual([
      '102400.00',
      '2000.00',
      '400.00',
      '100.00',
      '100.00',
    ])
  },
)

scenario(
  'a payment withholds TDS as a liability',
  async ({ party, buy, pay, owed, balanceOf, cloth }) => {
    const mill = await party('supplier')
    const bill = await buy(mill, [[cloth, '100', '100']])
    const payment = await pay(mill, '10300', [[bill, '10300', { tds: '200' }]], { mode: 'cash' })
    expect(payment.allocations).toMatchObject([{ reference: bill.supplierNo }])
    expect([await balanceOf('cash'), await balanceOf('tdsPayable')]).toEqual([
      '-10300.00',
      '-200.00',
    ])
    expect((await owed('2026-06-20', { side: 'payable' })).net).toBe('0.00')
  },
)

scenario('a discount alone closes the rest of a bill', async ({ receive, reread, buyer, bill }) => {
  await receive(buyer, '20990', [[bill, '20990']])
  await receive(buyer, '0', [[bill, '0', { discount: '10' }]])
  expect((await reread(bill)).balanceDue).toBe('0.00')
})

scenario(
  'an allocation above the balance is cut, and the user is told',
  async ({ receive, buyer, bill }) => {
    await receive(buyer, '15000', [[bill, '15000']])
    expect(await receive(buyer, '15000', [[bill, '15000']])).toMatchObject({
      onAccount: '9000.00',
      allocations: [{ amount: '6000.00' }],
      notices: [{ values: { bill: bill.number, made: '₹6,000.00', asked: '₹15,000.00' } }],
    })
  },
)

scenario(
  'a receipt for a bill cancelled meanwhile stays on account',
  async ({ user, receive, buyer, bill }) => {
    await user.delete(`/invoices/${bill.id}`)
    expect(await receive(buyer, '21000', [[bill, '21000']])).toMatchObject({
      onAccount: '21000.00',
      notices: [{ values: { bill: bill.number } }],
    })
  },
)

scenario(
  'cancelling a paid bill frees the money and takes back the discount',
  async ({ user, receive, balanceOf, buyer, bill }) => {
    const receipt = await receive(buyer, '20500', [[bill, '20500', { discount: '500' }]])
    await user.delete(`/invoices/${bill.id}`)
    expect(await user.get(`/vouchers/${receipt.id}`)).toMatchObject({
      version: 1,
      onAccount: '20500.00',
      allocations: [],
    })
    expect(await balanceOf('discountAllowed')).toBe('0.00')
  },
)

scenario(
  'a later allocation counts from its own day, also after an edit',
  async ({ user, receive, allocate, owed, buyer, bill }) => {
    const { id } = await receive(buyer, '8000')
    expect((await allocate({ id }, '2026-07-05', [[bill, '5000']])).status).toBe(200)
    const receipt = await user.get(`/vouchers/${id}`)
    expect(receipt).toMatchObject({
      version: 2,
      onAccount: '3000.00',
      allocations: [{ allocatedOn: '2026-07-05' }],
    })
    await user.put(`/vouchers/${id}`, { ...receipt, amount: '9000' })
    expect(await owed('2026-07-04')).toMatchObject({
      outstanding: '21000.00',
      onAccount: '9000.00',
    })
    expect(await owed('2026-07-05')).toMatchObject({
      outstanding: '16000.00',
      onAccount: '4000.00',
    })
    expectRefusal(await allocate({ id }, '2026-07-06', [[bill, '4000.01']]), 422, 'aboveCredit')
  },
)

scenario(
  'an advance settles its bill on the day of the bill',
  async ({ receive, owed, buyer, bill }) => {
    await receive(buyer, '1000', [[bill, '1000']], { date: '2026-05-01' })
    expect(await owed('2026-05-09')).toMatchObject({ outstanding: '0.00', onAccount: '1000.00' })
    expect(await owed('2026-05-10')).toMatchObject({ outstanding: '20000.00', onAccount: '0.00' })
  },
)

scenario(
  'a wrong allocation can be put back on account',
  async ({ user, at, receive, owed, lock, buyer, bill }) => {
    const [first, second] = [
      await receive(buyer, '900', [[bill, '900', { discount: '100' }]]),
      await receive(buyer, '1', [[bill, '1']]),
    ]
    const undo = (receipt) =>
      user.send('POST', at('allocations/undo'), { creditId: receipt.id, billId: bill.id })
    await undo(first)
    expect(await owed('2026-06-30')).toMatchObject({ outstanding: '20999.00', onAccount: '900.00' })
    await lock('2026-06-30')
    expectRefusal(await undo(second), 422, 'periodLocked')
  },
)

scenario('a bounce reopens bills from its day, though the receipt is locked', async (books) => {
  const { user, receive, bounce, owed, lock, balanceOf, allocate, buyer, bill } = books
  const receipt = await receive(buyer, '25000', [[bill, '20500', { discount: '500' }]])
  await lock('2026-06-30')
  expectRefusal(
    await user.send('POST', `/vouchers/${receipt.id}/bounce`, { date: '2026-06-25' }),
    422,
    'periodLocked',
  )
  expect(await bounce(receipt, '2026-07-02')).toMatchObject({
    bouncedOn: '2026-07-02',
    onAccount: '0.00',
  })
  expect(await owed('2026-07-01')).toMatchObject({ outstanding: '0.00', onAccount: '4500.00' })
  expect(await owed('2026-07-02')).toMatchObject({
    outstanding: '21000.00',
    onAccount: '0.00',
    age46to90: '21000.00',
  })
  expect([
    await balanceOf('bank', '2026-07-01'),
    await balanceOf('bank'),
    await balanceOf('discountAllowed'),
  ]).toEqual(['25000.00', '0.00', '0.00'])
  expectRefusal(
    await user.send('POST', `/vouchers/${receipt.id}/bounce`, { date: '2026-07-03' }),
    422,
    'bounced',
  )
  expectRefusal(
    await allocate(receipt, '2026-07-03', [[bill, '0', { discount: '5' }]]),
    422,
    'bounced',
  )
})

scenario(
  'a bounce that was marked by mistake is taken back, and leaves no trace in the ledger',
  async (books) => {
    const { user, at, sell, receive, bounce, owed, lock, balanceOf, buyer, cloth, bill } = books
    const later = await sell(buyer, [[cloth, '10', '200']], { date: '2026-07-10' })
    const receipt = await receive(buyer, '25000', [
      [bill, '20500', { discount: '500' }],
      [later, '2100'],
    ])
    const undo = () => user.send('POST', `/vouchers/${receipt.id}/bounce/undo`, {})
    expectRefusal(await undo(), 422, 'notBounced')
    await bounce(receipt, '2026-07-02')
    await lock('2026-07-02')
    expectRefusal(await undo(), 422, 'periodLocked')

    await user.put(at('lock'), { lockedUntil: '2026-06-30' })
    expect((await undo()).body).toEqual({ ...receipt, version: 3 })
    expect(await owed('2026-07-02')).toMatchObject({ outstanding: '0.00', onAccount: '4500.00' })
    expect(await owed('2026-07-10')).toMatchObject({ outstanding: '0.00', onAccount: '2400.00' })
    expect([await balanceOf('bank'), await balanceOf('discountAllowed')]).toEqual([
      '25000.00',
      '500.00',
    ])
    const steps = await user.get(at(`settlements?sourceId=${receipt.id}`))
    expect(steps.rows.map(({ reason }) => reason)).toEqual(['allocation', 'allocation'])
  },
)

scenario('a bounce is not taken back while its bill is paid by other money', async (books) => {
  const { user, at, receive, bounce, owed, buyer, bill } = books
  const cheque = await receive(buyer, '21000', [[bill, '21000']])
  await bounce(cheque, '2026-06-28')
  const cash = await receive(buyer, '5000', [[bill, '5000']], { date: '2026-07-01', mode: 'cash' })
  const undo = `/vouchers/${cheque.id}/bounce/undo`
  expectRefusal(await user.send('POST', undo, {}), 422, 'settledSince')
  await user.post(at('allocations/undo'), { creditId: cash.id, billId: bill.id })
  await user.post(undo, {})
  expect(await owed('2026-07-01')).toMatchObject({ outstanding: '0.00', onAccount: '5000.00' })
})

scenario(
  'cash taken before the bounce was dated still settles the bill',
  async ({ receive, bounce, owed, buyer, bill }) => {
    await bounce(await receive(buyer, '21000', [[bill, '21000']]), '2026-06-28')
    const cash = await receive(buyer, '21000', [[bill, '21000']], {
      date: '2026-06-26',
      mode: 'cash',
    })
    expect(cash).toMatchObject({ onAccount: '0.00', notices: [] })
    expect(await owed('2026-06-27')).toMatchObject({ outstanding: '0.00', onAccount: '21000.00' })
    expect(await owed('2026-06-28')).toMatchObject({ outstanding: '0.00', onAccount: '0.00' })
  },
)

scenario(
  'a bill with a bounce can be lowered and moved later',
  async ({ user, receive, bounce, reread, owed, buyer, bill }) => {
    await bounce(await receive(buyer, '21000', [[bill, '21000']]), '2026-06-28')
    await user.put(`/invoices/${bill.id}`, {
      ...withLine(await reread(bill), { qty: '50' }),
      date: '2026-06-24',
    })
    expect(await owed('2026-06-24')).toMatchObject({ outstanding: '0.00', onAccount: '10500.00' })
    expect(await owed('2026-06-28')).toMatchObject({ outstanding: '10500.00', onAccount: '0.00' })
  },
)

scenario(
  'a cancelled receipt keeps its number and posts nothing',
  async ({ user, receive, bounce, reread, balanceOf, buyer, bill }) => {
    const receipt = await receive(buyer, '21000', [[bill, '21000']])
    await bounce(receipt, '2026-06-28')
    expect(await user.delete(`/vouchers/${receipt.id}`)).toMatchObject({
      status: 'cancelled',
      number: receipt.number,
    })
    expect([await balanceOf('bank', '2026-06-21'), await balanceOf('bank')]).toEqual([
      '0.00',
      '0.00',
    ])
    expect((await reread(bill)).balanceDue).toBe('21000.00')
    expect((await receive(buyer, '1')).number).toBe('RCT/26-27/2')
  },
)

scenario('a refund uses up money on account', async ({ receive, pay, owed, buyer, bill }) => {
  const receipt = await receive(buyer, '25000', [[bill, '21000']])
  await pay(buyer, '4000', [[receipt, '4000']], { refund: true })
  for (const side of ['receivable', 'payable'])
    expect(await owed('2026-06-30', { side })).toMatchObject({
      outstanding: '0.00',
      onAccount: '0.00',
    })
})

scenario(
  "a journal sets a party's sale off against its purchase",
  async ({ user, at, buy, owed, buyer, cloth, bill }) => {
    const purchase = await buy(buyer, [[cloth, '100', '50']])
    const journal = await user.post(at('vouchers'), {
      kind: 'journal',
      date: '2026-06-01',
      lines: [
        { partyId: buyer.id, side: 'payable', debit: '5250' },
        { partyId: buyer.id, credit: '5250' },
      ],
      allocations: [bill, purchase].map(({ id }) => ({ invoiceId: id, amount: '5250' })),
    })
    expect(journal).toMatchObject({ number: 'JV/26-27/1', amount: '5250.00', onAccount: '0.00' })
    expect((await owed('2026-06-01')).outstanding).toBe('15750.00')
    expect((await owed('2026-06-01', { side: 'payable' })).outstanding).toBe('0.00')
  },
)

scenario(
  'expenses and contras move money between accounts',
  async ({ user, at, account, balanceOf }) => {
    const [cash, bank, expenses] = await Promise.all(
      ['cash', 'bank', 'generalExpenses'].map(account),
    )
    const date = '2026-06-01'
    await user.post(at('vouchers'), {
      kind: 'contra',
      date,
      lines: [
        { accountId: cash.id, debit: '5000' },
        { accountId: bank.id, credit: '5000' },
      ],
    })
    await user.post(at('vouchers'), {
      kind: 'payment',
      date,
      mode: 'cash',
      amount: '120.50',
      forAccountId: expenses.id,
    })
    expect(
      await Promise.all(['cash', 'bank', 'generalExpenses'].map((key) => balanceOf(key))),
    ).toEqual(['4879.50', '-5000.00', '120.50'])
    expect((await user.get(at('vouchers?q=general'))).rows).toMatchObject([
      { number: 'PAY/26-27/1', accountName: 'Cash' },
    ])
  },
)

scenario(
  'bad entries are refused by field, and take no number',
  async ({ party, account, voucher, tryVoucher, receive, buyer, bill }) => {
    const [cash, sales, debtors] = await Promise.all(['cash', 'sales', 'receivable'].map(account))
    const stranger = await (await openBooks(server)).party()
    const lines = (kind, other, credit = '10') => ({
      kind,
      date: '2026-06-01',
      lines: [
        { accountId: cash.id, debit: '10' },
        { accountId: other.id, credit },
      ],
    })
    const refused = [
      [voucher('receipt', buyer, '100', [[bill, '100.01']]), 'amount'],
      [voucher('receipt', buyer, '1.005'), 'amount'],
      [voucher('receipt', buyer, '0'), 'amount'],
      [voucher('receipt', buyer, '100', [[bill, 'ten']]), 'allocations.0.amount'],
      [voucher('receipt', stranger, '100'), 'partyId'],
      [voucher('receipt', await party(), '100', [[bill, '100']]), 'allocations.0.invoiceId'],
      [voucher('payment', buyer, '100', [[bill, '100']]), 'allocations.0.invoiceId'],
      [voucher('receipt', buyer, '100', [], { accountId: sales.id }), 'accountId'],
      [voucher('receipt', buyer, '100', [], { date: '2026-03-31' }), 'date'],
      [lines('journal', sales, '9.99'), 'lines'],
      [lines('journal', debtors), 'lines.1.accountId'],
      [lines('contra', sales), 'lines.1.accountId'],
    ]
    for (const [body, field] of refused)
      expect(await tryVoucher(body)).toMatchObject({ status: 422, body: { field } })
    expect((await receive(buyer, '1')).number).toBe('RCT/26-27/1')
  },
)

scenario(
  "a broker sees his own bills' settlements, and no vouchers",
  async ({ at, party, sell, receive, member, cloth, buyer, bill }) => {
    const broker = await party('broker')
    const own = await sell(buyer, [[cloth, '10', '200']], { brokerId: broker.id })
    await receive(buyer, '300', [
      [bill, '200'],
      [own, '100'],
    ])
    const agent = await member({ role: 'broker', brokerPartyId: broker.id, canViewReports: true })
    expect((await agent.get(at(`open-items?partyId=${buyer.id}`))).rows).toMatchObject([
      { id: own.id, balance: '2000.00' },
    ])
    expect((await agent.get(at(`settlements?sourceId=${own.id}`))).rows).toMatchObject([
      { amount: '100.00' },
    ])
    expect((await agent.get(at(`settlements?sourceId=${bill.id}`))).rows).toEqual([])
    expect((await agent.send('GET', at('vouchers'))).status).toBe(403)
  },
)
