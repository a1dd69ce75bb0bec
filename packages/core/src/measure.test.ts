import { expect, test } from 'vitest'
import { measuredQty, metresOf } from './measure'
import { invoiceHtml } from './print/invoice-html'
import { sampleCompany, sampleInvoice } from './testing/sample-invoice'

const none = { pieces: null, cut: null, fold: null, takas: [] }

test('a length is measured by its takas, or by pieces and cut, less fold', () => {
  expect(measuredQty({ ...none, pieces: 40, cut: '25', fold: '98' }, 'm')).toBe('980.000')
  expect(measuredQty({ ...none, takas: ['100.25', '98.5'] }, 'yd')).toBe('198.750')
  expect(measuredQty({ ...none, pieces: 40 }, 'm')).toBeNull()
})

test('counted goods are their count, and cut or takas give only their metres', () => {
  const [sarees, takas] = [
    { ...none, pieces: 48, cut: '6.3' },
    { ...none, takas: ['100', '98.5'] },
  ]
  expect(measuredQty(sarees, 'pcs')).toBe('48.000')
  expect(measuredQty(takas, 'tk')).toBe('2.000')
  expect(measuredQty(sarees, 'box')).toBeNull()
  expect(metresOf({ ...sarees, qty: '8', unit: 'box' })).toBe('302.400')
  expect(metresOf({ ...takas, fold: '98', qty: '2', unit: 'tk' })).toBe('194.530')
  expect(metresOf({ cut: '2', qty: '2.5', unit: 'doz' })).toBe('60.000')
  expect(metresOf({ ...sarees, qty: '302.4', unit: 'm' })).toBeNull()
})

test('a saree bill prints its pieces, cut and metres', () => {
  const bill = sampleInvoice({ lines: [{ item: 2, qty: '48', cut: '6.3', rate: '525' }] })
  const text = invoiceHtml(bill, sampleCompany())
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
  expect(text).toContain('Pcs Cut Metres Quantity Rate ₹')
  expect(text).toContain('48 6.3 302.4 48 pcs 525.00 5% 25,200.00')
})
