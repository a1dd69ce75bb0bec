import fc from 'fast-check'
import { expect, test } from 'vitest'
import { eachHead, NO_TAX, setOffCredit } from './gst-set-off'
import { sum } from './money'

const tax = (igst, cgst, sgst) => eachHead((head) => ({ igst, cgst, sgst })[head])
const NOTHING = { output: NO_TAX, reverseCharge: NO_TAX, credit: NO_TAX }
const setOff = (period, before = NOTHING) => setOffCredit(before, { ...NOTHING, ...period })

test('IGST credit is used up first, where the other credit would fall short', () => {
  const { paidFrom, cash, carriedForward } = setOff({
    output: tax(1000, 300, 300),
    credit: tax(1300, 200, 200),
  })
  expect(paidFrom).toEqual({
    igst: tax(1000, 150, 150),
    cgst: tax(0, 150, 0),
    sgst: tax(0, 0, 150),
  })
  expect([cash, carriedForward.credit]).toEqual([NO_TAX, tax(0, 50, 50)])
  expect(setOff({ output: tax(0, 300, 300), credit: tax(300, 0, 300) }).cash).toEqual(NO_TAX)
})

test('CGST credit pays IGST but never SGST, and reverse charge is paid in cash', () => {
  const { cash, carriedForward } = setOff({
    output: tax(100, 50, 50),
    credit: tax(0, 500, 0),
    reverseCharge: tax(0, 10, 10),
  })
  expect([cash, carriedForward.credit]).toEqual([tax(0, 10, 60), tax(0, 350, 0)])
})

test('notes beyond the sales of their period count in the next, and returned credit is paid back', () => {
  const first = setOff({ output: tax(-40, 0, 0), credit: tax(0, -5, -5) })
  expect(first.cash).toEqual(tax(0, 5, 5))
  expect(setOff({ output: tax(100, 0, 0) }, first.carriedForward).cash).toEqual(tax(60, 0, 0))
})

test('no paisa is made or lost, and no cash is paid while credit could pay', () => {
  const taxes = fc
    .tuple(...[0, 1, 2].map(() => fc.integer({ min: 0, max: 5000 }).map((paise) => paise / 100)))
    .map((each) => tax(...each))
  const all = (figures) => sum(Object.values(figures))
  fc.assert(
    fc.property(taxes, taxes, (output, credit) => {
      const {
        cash,
        carriedForward: { credit: left },
      } = setOff({ output, credit })
      expect(all(cash).minus(all(left)).toFixed(2)).toBe(all(output).minus(all(credit)).toFixed(2))
      if (all(cash).gt(0)) expect(left.igst).toBe('0.00')
      if (cash.igst !== '0.00') expect(left).toEqual(NO_TAX)
      for (const head of ['cgst', 'sgst']) expect([cash[head], left[head]]).toContain('0.00')
    }),
    { seed: 88, numRuns: 500 },
  )
})
