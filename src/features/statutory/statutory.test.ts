import { figureOn } from '@textile/core/statutory'
import { expect, test } from 'vitest'
import { expectRefusal, openBooks, scenariosOn, withLine } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const scenario = scenariosOn(server)

test('a figure is the one in force on the day, in the state', () => {
  expect(figureOn('bankRate', '2025-12-04', []).values.pct).toBe('5.75')
  expect(figureOn('bankRate', '2025-12-05', []).values.pct).toBe('5.50')
  expect(figureOn('ewayLimit', '2026-05-31', [], '19').values.limit).toBe('100000')
  expect(figureOn('ewayLimit', '2026-06-01', [], '19').values.limit).toBe('50000')
  expect(figureOn('ewayLimit', '2026-06-01', [], '24').values.limit).toBe('50000')
})

scenario("only the owner adds a figure, and only for the owner's company", async (books) => {
  const { user, at, member } = books
  const row = { figure: 'bankRate', from: '2026-12-04', values: { pct: '6' } }
  const accountant = await member({ role: 'accountant', canAdd: true })
  expectRefusal(await accountant.send('POST', at('statutory-figures'), row), 403, 'forbidden')
  await user.post(at('statutory-figures'), row)
  expectRefusal(
    await user.send('POST', at('statutory-figures'), row),
    422,
    'repeatedFigure',
    'from',
  )

  const own = (await user.get(at('statutory-figures'))).rows
  expect(figureOn('bankRate', '2026-12-03', own).values.pct).toBe('5.75')
  expect(figureOn('bankRate', '2026-12-04', own).values.pct).toBe('6.000')
  expect((await user.get((await openBooks(server)).at('statutory-figures'))).rows).toEqual([])
})

async function contractor({ party, item, buy, user, at }, more = {}) {
  const mill = await party('processHouse', '24', more)
  const dyeing = await item({ isService: true, hsn: '998821', openingQty: '0' })
  return async (amount, fields = {}) => {
    const bill = await buy(mill, [[dyeing, '1', amount]], fields)
    return {
      bill,
      ...(await user.post(at('tds-deductions'), { invoiceId: bill.id, section: '194C' })),
    }
  }
}

scenario('crossing the yearly threshold catches the earlier bills, once', async (books) => {
  const bills = await contractor(books)
  for (let count = 0; count < 3; count++) expect((await bills('28000')).tds).toBe('0.00')
  const fourth = await bills('25000')
  expect(fourth).toMatchObject({ base: '109000.00', tds: '2180.00' })
  expect((await books.reread(fourth.bill)).balanceDue).toBe('24070.00')
  expect((await bills('1000')).tds).toBe('20.00')
  expect((await bills('1000', { date: '2027-04-01' })).tds).toBe('0.00')
})

scenario('the rate follows the PAN', async (books) => {
  const person = await contractor(books, { gstin: null, pan: 'ABCPD1234E' })
  expect((await person('30000')).tds).toBe('0.00')
  expect((await person('40000')).tds).toBe('400.00')
  expect((await (await contractor(books, { gstin: null }))('40000')).tds).toBe('8000.00')
})

scenario('a deduction follows its bill', async (books) => {
  const { bill, id } = await (await contractor(books))('40000')
  const edited = await books.user.put(`/invoices/${bill.id}`, withLine(bill, { rate: '50000' }))
  expect(edited.balanceDue).toBe('51500.00')
  expect((await books.user.get(`/tds-deductions/${id}`)).tds).toBe('1000.00')
  expect((await books.reread(bill)).balanceDue).toBe('51500.00')
  await books.user.delete(`/invoices/${bill.id}`, {})
  expect((await books.user.send('GET', `/tds-deductions/${id}`)).status).toBe(404)
  expect((await books.user.get(books.at('home'))).payables).toBe('0.00')
})
