import { billsToSettle, fillTicks, isUsed, oldestFirst, tickOf } from './bill-ticks'

const bills = [
  { id: 'a', reference: '1', date: '2026-04-01', balance: '1000.00' },
  { id: 'b', reference: '2', date: '2026-05-01', balance: '500.50' },
  { id: 'c', reference: '3', date: '2026-06-01', balance: '200.00' },
]
const amounts = (ticks, money) =>
  fillTicks(ticks, bills, money).map(({ invoiceId, amount }) => [invoiceId, amount])

test('with no amount typed, each ticked bill is paid in full, less its deductions', () => {
  expect(amounts([tickOf('b'), { ...tickOf('a'), tds: '10.25' }], null)).toEqual([
    ['a', '989.75'],
    ['b', '500.50'],
  ])
})

test('a typed share is kept, and the others take what it leaves', () => {
  expect(amounts([tickOf('a'), { ...tickOf('c'), amount: '150' }], '900')).toEqual([
    ['a', '750.00'],
    ['c', '150'],
  ])
})

test('oldest first stops where the money ends', () => {
  expect(amounts(oldestFirst([tickOf('c')], bills, '1000.01'), '1000.01')).toEqual([
    ['a', '1000.00'],
    ['b', '0.01'],
  ])
})

test('a mistyped figure is sent on to be refused, and an unreached bill is not', () => {
  const ticks = fillTicks([{ ...tickOf('a'), amount: 'ten' }, tickOf('b')], bills, '0')
  expect(ticks.map(isUsed)).toEqual([true, false])
})

test("an edit offers the bills as they stood before the voucher's own allocations", () => {
  const own = {
    ...tickOf('z'),
    reference: '0',
    billDate: '2026-03-01',
    amount: '90',
    discount: '10',
    rateDifference: '0',
    claim: '0',
    tds: '0',
    source: 'invoice',
    sourceId: 'z',
  }
  expect(
    billsToSettle(bills, [own, { ...own, invoiceId: 'c', billDate: '2026-06-01' }]).map(
      ({ balance }) => balance,
    ),
  ).toEqual(['100.00', '1000.00', '500.50', '300.00'])
})
