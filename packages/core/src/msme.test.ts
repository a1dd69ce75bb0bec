import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, addMonths } from './dates'
import { interestOn } from './msme'

const RATES = [
  { from: '1900-01-01', pct: '5.50' },
  { from: '2026-10-07', pct: '5.75' },
]

test('a month that spans a change of the bank rate is rounded once', () => {
  const debt = {
    amount: '105000',
    dueDate: '2026-08-15',
    payments: [{ date: '2026-11-15', amount: '105000' }],
  }
  const { interest, stretches, dailyCost } = interestOn(debt, RATES, '2026-12-31')
  expect(stretches.map(({ to, days, pct, added }) => [to, days, pct, added])).toEqual([
    ['2026-09-15', 31, '16.5', '1471.44'],
    ['2026-10-06', 21, '16.5', null],
    ['2026-10-15', 9, '17.25', '1463.62'],
    ['2026-11-15', 31, '17.25', '1581.32'],
  ])
  expect([interest, dailyCost]).toEqual(['4516.38', '0.00'])
})

test('rests keep to the due date through a short month', () => {
  const { stretches } = interestOn(
    { amount: '1000', dueDate: '2027-01-31', payments: [] },
    RATES,
    '2027-04-30',
  )
  expect(stretches.map(({ to }) => to)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30'])
})

/** The printed method, one day at a time, in whole paise. */
function dayByDay({ amount, dueDate, payments }, upTo) {
  const paidBy = (day) =>
    payments
      .filter(({ date }) => date <= day)
      .reduce((total, paid) => total + BigInt(paid.amount) * 100n, 0n)
  const owedAfter = (day) => BigInt(amount) * 100n - paidBy(day)
  let [interest, accrued, month] = [0n, 0n, 1]
  for (
    let day = addDays(dueDate, 1);
    day <= upTo && owedAfter(addDays(day, -1)) > 0n;
    day = addDays(day, 1)
  ) {
    accrued += (owedAfter(addDays(day, -1)) + interest) * (day < '2026-10-07' ? 1650n : 1725n)
    const isRest = day === addMonths(dueDate, month)
    if (isRest) month += 1
    if (isRest || day === upTo || owedAfter(day) === 0n)
      [interest, accrued] = [interest + (accrued + 1_825_000n) / 3_650_000n, 0n]
  }
  return interest
}

test('any pattern of part payments agrees with counting day by day', () => {
  const day = fc.integer({ min: 0, max: 400 }).map((days) => addDays('2026-06-01', days))
  const payment = fc.record({ date: day, amount: fc.integer({ min: 1, max: 900_000 }).map(String) })
  fc.assert(
    fc.property(
      day,
      day,
      fc.array(payment, { maxLength: 5 }),
      fc.constantFrom(0, 1, 77_777),
      (dueDate, upTo, payments, rest) => {
        const amount = String(payments.reduce((total, paid) => total + Number(paid.amount), rest))
        const debt = { amount, dueDate, payments }
        expect(BigInt(interestOn(debt, RATES, upTo).interest.replace('.', ''))).toBe(
          dayByDay(debt, upTo),
        )
      },
    ),
    { seed: 16, numRuns: 300 },
  )
})
