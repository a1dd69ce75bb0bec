import { expect, test } from 'vitest'
import { billNumberKey, nameKey } from './spelling'

test.each([
  ['GW/101', 'GW-101', true],
  ['GW/101', 'gw/ 0101', true],
  ['GW/101', 'GW101', true],
  ['A/000', 'a0', true],
  ['બિલ/7', 'બિલ-07', true],
  ['GW/101', 'GW/1010', false],
  ['GW/101', 'GW/101A', false],
  ['1/11', '11/1', false],
  ['બિલ/7', 'બેલ/7', false],
  ['-', '*', false],
])('bills %s and %s are one: %s', (first, second, isSame) => {
  expect(billNumberKey(first) === billNumberKey(second)).toBe(isSame)
})

test('a name is the same in any case and spacing', () => {
  expect(nameKey(' Rayon  Print ')).toBe(nameKey('rayon print'))
  expect(nameKey('Rayon 14')).not.toBe(nameKey('Rayon 1.4'))
})
