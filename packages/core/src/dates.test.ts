import { expect, test } from 'vitest'
import { addMonths, dayOf, financialYear, formatMoment, isDay, monthEnd } from './dates'

test("the day turns at India's midnight, whatever the machine's zone", () => {
  expect(dayOf('2027-03-31T18:29:59Z')).toBe('2027-03-31')
  expect(dayOf('2027-03-31T18:30:00Z')).toBe('2027-04-01')
  expect(formatMoment('2026-07-18T19:05:00Z')).toBe('19 Jul 2026, 00:35')
})

test('a financial year begins on 1 April', () => {
  expect(['2027-03-31', '2027-04-01'].map(financialYear)).toEqual([2026, 2027])
})

test('a month on from the 31st is the last day of a shorter month', () => {
  expect([
    addMonths('2027-01-31', 1),
    addMonths('2028-01-31', 1),
    addMonths('2027-01-31', -2),
  ]).toEqual(['2027-02-28', '2028-02-29', '2026-11-30'])
  expect(monthEnd('2026-12-01')).toBe('2026-12-31')
})

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '0026-05-10', '10/05/2026'].map(isDay)).toEqual(
    [true, false, false, false, false],
  )
})
