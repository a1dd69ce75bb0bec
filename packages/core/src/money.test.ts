import fc from 'fast-check'
import { expect, test } from 'vitest'
import { exact, formatQty, formatRate, formatRupees, shares, sum, toAmount } from './money'

test('half a paisa rounds away from zero, and no figure is minus zero', () => {
  expect(['1.005', '-1.005', '0.125', '-0.004'].map(toAmount)).toEqual([
    '1.01',
    '-1.01',
    '0.13',
    '0.00',
  ])
})

test('figures are grouped in lakhs and crores', () => {
  expect(['999', '1000', '123456', '-12345678.9'].map(formatRupees)).toEqual([
    '₹999.00',
    '₹1,000.00',
    '₹1,23,456.00',
    '-₹1,23,45,678.90',
  ])
  expect([formatQty('100000.500'), formatRate('42'), formatRate('1190.476')]).toEqual([
    '1,00,000.5',
    '42.00',
    '1,190.476',
  ])
})

test('leftover paise go to the largest remainders, first line first', () => {
  expect(shares('100', [1, 1, 1])).toEqual(['33.34', '33.33', '33.33'])
  expect(shares('1000', [10000, 20000])).toEqual(['333.33', '666.67'])
  expect(shares('0.03', [0, 0])).toEqual(['0.02', '0.01'])
})

test('shares add up to the amount, and each is within a paisa of its proportion', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 30 })
  const property = fc.property(fc.nat(1e9), weights, (paise, each) => {
    const amount = exact(paise).div(100)
    const split = shares(amount, each)
    expect(sum(split).eq(amount)).toBe(true)
    split.forEach((share, index) =>
      expect(amount.times(each[index]).div(sum(each)).minus(share).abs().lt('0.01')).toBe(true),
    )
  })
  fc.assert(property, { seed: 1 })
})
