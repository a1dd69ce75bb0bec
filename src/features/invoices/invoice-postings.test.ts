import { randomUUID } from 'node:crypto'
import { invoiceInput } from '@textile/core/invoice'
import { drawUpInvoice } from '@textile/core/invoice-draw-up'
import { lineValue } from '@textile/core/invoice-tax'
import { GST_RATES } from '@textile/core/item'
import { exact, least, sum, toAmount } from '@textile/core/money'
import { REGISTRATIONS } from '@textile/core/party'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { invoicePostings } from './invoice-postings'

const figure = (min, max, places) =>
  fc.integer({ min, max }).map((units) =>
    exact(units)
      .div(10 ** places)
      .toFixed(),
  )

const anyLine = fc.record({
  qty: figure(1, 5e6, 3),
  rate: figure(0, 5e6, 3),
  discountPct: figure(0, 100_000, 3),
  gstRate: fc.constantFrom(...GST_RATES),
  isService: fc.boolean(),
  priceBand: fc.boolean(),
})

const anyInvoice = fc
  .record({
    kind: fc.constantFrom('sale', 'purchase'),
    type: fc.constantFrom('invoice', 'creditNote', 'debitNote'),
    stateCode: fc.constantFrom('24', '27'),
    registration: fc.constantFrom(...REGISTRATIONS),
    reverseCharge: fc.boolean(),
    withoutPayment: fc.boolean(),
    noCredit: fc.boolean(),
    discount: figure(0, 1e6, 2),
    freight: figure(0, 1e6, 2),
    lines: fc.array(anyLine, { minLength: 1, maxLength: 12 }),
  })
  .map(({ stateCode, registration, ...typed }) => {
    const lines = typed.lines.map((line) => ({ ...line, itemId: randomUUID(), unit: 'm' }))
    const discount = toAmount(least(typed.discount, sum(lines.map(lineValue))))
    return drawUpInvoice(
      invoiceInput.parse({ ...typed, lines, discount, date: '2026-05-10', partyId: randomUUID() }),
      {
        company: { stateCode: '24', gstin: '24AAQCA8719H1ZC' },
        party: { stateCode, registration, creditDays: 0 },
        itemOf: (id) => lines.find(({ itemId }) => itemId === id),
        newLineId: randomUUID,
      },
    )
  })

const forAnyInvoice = (check) =>
  fc.assert(fc.property(anyInvoice, check), { seed: 2026, numRuns: 300 })

test('the lines sum to the header, and their shares to the freight and the discount', () => {
  forAnyInvoice((invoice) => {
    for (const key of ['taxable', 'freight', 'cgst', 'sgst', 'igst']) {
      expect(toAmount(sum(invoice.lines.map((line) => line[key])))).toBe(invoice[key])
    }
    expect(toAmount(sum(invoice.lines.map(lineValue)).minus(invoice.taxable))).toBe(
      invoice.discount,
    )
    expect(invoice.lines.every(({ taxable }) => exact(taxable).gte(0))).toBe(true)
    expect(invoice.cgst).toBe(invoice.sgst)
    expect(invoice.total).toMatch(/\.00$/)
    expect(exact(invoice.roundOff).abs().lte('0.5')).toBe(true)
  })
})

test('the postings balance, and the party owes or is owed the total', () => {
  forAnyInvoice((invoice) => {
    const { ledger } = invoicePostings(invoice)
    expect(toAmount(sum(ledger.map(({ amount }) => amount)))).toBe('0.00')
    expect(toAmount(exact(ledger.find(({ partyId }) => partyId).amount).abs())).toBe(invoice.total)
  })
})
