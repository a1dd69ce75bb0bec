import { expect, test } from 'vitest'
import * as field from './fields'
import { completeGstin } from './gstin'
import { panOf } from './tds'
import { suggestFromHsn } from './hsn'
import { invoicePrefix } from './numbering'
import { inEnglish } from './phrase'
import { fieldFaults } from './refusal'

const faultOf = (schema, value) => inEnglish(fieldFaults(schema.safeParse(value).error)[0].phrase)

test.each([
  ['1.005', 'Use at most 2 decimals.'],
  ['1e3', 'Enter a number, like 1250.50.'],
  ['-1', 'This cannot be negative.'],
  ['1000000000000', 'Enter 999999999999.99 or less.'],
  ['', 'This is needed.'],
  [12.5, 'This should be of type string.'],
])('the amount %j is refused', (value, message) => {
  expect(faultOf(field.amount, value)).toBe(message)
})

test('a GSTIN is checked by its last character', () => {
  expect(field.gstin.parse(' 24aaqca8719h1zc ')).toBe('24AAQCA8719H1ZC')
  expect(faultOf(field.gstin, '24AAQCA8719H1ZD')).toMatch(/typing mistake/)
  expect(faultOf(field.gstin, '24AAQCA8719')).toMatch(/15 characters/)
})

test("a UIN and a deductor's GSTIN are taken, and neither holds a PAN", () => {
  for (const gstin of ['0717UNO00157UNO', completeGstin('24SRTD04417B1D')]) {
    expect(field.gstin.parse(gstin)).toBe(gstin)
    expect(panOf({ pan: null, gstin })).toBeNull()
  }
  expect(faultOf(field.gstin, '0717UNO00157UNP')).toMatch(/typing mistake/)
})

test('text that the database cannot hold is refused, and any script is kept', () => {
  expect(faultOf(field.name, 'a\0b')).toMatch(/hidden characters/)
  expect(faultOf(field.name, 'a\ud83d')).toMatch(/hidden characters/)
  expect(field.name.parse('શ્રી 🧵')).toBe('શ્રી 🧵')
})

test.each([
  ['gj-5 ab 123', 'GJ05AB0123'],
  ['DL1AB123', 'DL01AB0123'],
  ['MH 12 1234', 'MH121234'],
  ['22 BH 1234 AA', '22BH1234AA'],
])('the vehicle %s is %s', (typed, stored) => {
  expect(field.vehicleNo.parse(typed)).toBe(stored)
})

test("a prefix must leave six digits within the portal's 16 characters", () => {
  const allowed = (prefix) => invoicePrefix.safeParse(prefix).success
  expect(['INV/{fy}/', 'RF-'].map(allowed)).toEqual([true, true])
  expect(['SALE/{fy}/', '0A/', 'A B/', 'A1', 'cn/{fy}/'].map(allowed)).toEqual([
    false,
    false,
    false,
    false,
    false,
  ])
})

test('a textile HSN suggests its rate', () => {
  expect(suggestFromHsn('540752')).toMatchObject({ gstRate: '5', priceBand: false })
  expect(suggestFromHsn('620413')).toMatchObject({ priceBand: true })
  expect(suggestFromHsn('63053200')).toMatchObject({ gstRate: '18', priceBand: false })
  expect(suggestFromHsn('998821')).toMatchObject({ gstRate: '5', isService: true })
  expect(suggestFromHsn('847130')).toBeNull()
})
