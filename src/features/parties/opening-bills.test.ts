import { expect } from 'vitest'
import { expectRefusal, scenariosOn } from '../../testing/test-books'
import { moneyIn } from '../../testing/test-money'
import { useServer } from '../../testing/test-server'

const onBooks = scenariosOn(useServer())

/** Each starts with a buyer whose opening balance is 50,000. */
const scenario = (name, run) =>
  onBooks(name, async (books) => {
    const buyer = await books.party('customer', '24', { openingBalance: '50000', creditDays: 30 })
    const split = (number, date, amount) =>
      books.user.send('POST', books.at('opening-bills'), {
        partyId: buyer.id,
        number,
        date,
        amount,
      })
    await run({ ...books, ...moneyIn(books), buyer, split })
  })

scenario(
  'opening bills age from their own dates and leave the ledger alone',
  async ({ split, owed, balance, report, buyer }) => {
    expect((await split('811', '2025-12-01', '30000')).body.dueDate).toBe('2025-12-31')
    await split('902', '2026-02-25', '15000')
    expect(await owed('2026-04-01')).toMatchObject({
      net: '50000.00',
      age0to30: '5000.00',
      age31to45: '15000.00',
      ageOver90: '30000.00',
    })
    expect(await balance({ partyId: buyer.id })).toBe('50000.00')
    expect((await report('profit-and-loss')).totals.netProfit).toBe('0.00')
  },
)

scenario(
  'what was paid on the lump sum follows it into the bills, and back',
  async ({ user, split, receive, openItems, buyer }) => {
    await receive(buyer, '39000', [[buyer, '39000', { discount: '1000' }]])
    const { body: first } = await split('811', '2025-12-01', '30000')
    await split('902', '2026-02-25', '20000')
    expect(await openItems(buyer)).toMatchObject([{ reference: '811', balance: '10000.00' }])
    await user.delete(`/opening-bills/${first.id}`)
    expect(await openItems(buyer)).toMatchObject([
      { id: buyer.id, amount: '30000.00', balance: '10000.00' },
    ])
  },
)

scenario(
  'an opening advance can be set against an opening bill',
  async ({ split, allocate, openItems, buyer }) => {
    const { body: advance } = await split('Advance', '2026-03-20', '-5000')
    const { body: bill } = await split('811', '2025-12-01', '55000')
    await allocate(advance, '2026-04-01', [[bill, '5000']])
    expect(await openItems(buyer)).toMatchObject([{ id: bill.id, balance: '50000.00' }])
  },
)

scenario(
  'opening bills must fit the balance, the dates and the lock',
  async ({ user, company, split, buyer }) => {
    await split('811', '2025-12-01', '30000')
    expectRefusal(await split('812', '2025-12-01', '20000.01'), 422, 'aboveOpening', 'amount')
    expectRefusal(await split('0811', '2026-01-01', '1'), 422, 'repeatedBill', 'number')
    expectRefusal(await split('813', '2026-04-01', '1'), 422, 'notOpening', 'date')
    const change = (fields) => user.send('PUT', `/parties/${buyer.id}`, { ...buyer, ...fields })
    expectRefusal(await change({ openingBalance: '29999' }), 422, 'aboveOpening', 'openingBalance')
    expectRefusal(await change({ type: 'supplier' }), 422, 'hasOpeningBills', 'type')
    await user.put(`/companies/${company.id}`, { ...company, lockedUntil: '2026-04-30' })
    expectRefusal(await split('814', '2025-12-01', '1'), 422, 'periodLocked')
  },
)
