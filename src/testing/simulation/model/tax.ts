import { divide, milli, paise, percent, share, toRupee, total } from './arithmetic'

export const HEADS = ['cgst', 'sgst', 'igst']
export const taxOf = (figures) => total(HEADS, (head) => figures[head])

export function registrationOf({ gstin, stateCode, registration }) {
  if (gstin) return registration ?? 'regular'
  return stateCode === '96' ? 'overseas' : 'unregistered'
}

/** A unit's price after the line's own discount, in a scale that serves only for comparing. */
export const netRate = ({ rate, discountPct }) => milli(rate) * (100_000n - milli(discountPct))

/** Who charges which tax. A note takes these from its bill. */
export function termsOf(company, party, bill) {
  const registration = registrationOf(party)
  const isZeroRated = ['sez', 'overseas'].includes(registration)
  const isSale = bill.kind === 'sale'
  const place = bill.placeOfSupply ?? (isSale ? party : company).stateCode
  const reverseCharge = !!bill.reverseCharge
  const withoutPayment = isSale && isZeroRated && !!bill.withoutPayment
  return {
    place,
    reverseCharge,
    withoutPayment,
    noCredit: !!bill.noCredit,
    isInterState: isZeroRated || place !== (isSale ? company : party).stateCode,
    isTaxed: isSale ? !withoutPayment : reverseCharge || ['regular', 'sez'].includes(registration),
  }
}

/** Each line needs its `goods`: the item as the bill knows it. */
export function workOut(book, bill, terms, typed) {
  const values = typed.map((line) => divide(milli(line.qty) * netRate(line), 10n ** 9n))
  book.refuseIf(paise(bill.discount) > total(values), 'discountTooLarge')
  const discounts = share(paise(bill.discount), values)
  const freights = share(paise(bill.freight), values)
  // Garments bear 5% up to a price for the piece, and more above it.
  const [upTo, above] = bill.date < '2025-09-22' ? [100_000n, '12'] : [250_000n, '18']
  const lines = typed.map((line, at) => {
    const [taxable, freight] = [values[at] - discounts[at], freights[at]]
    const band = taxable * 1000n <= upTo * milli(line.qty) ? '5' : above
    const gstRate = line.goods.priceBand ? band : line.goods.gstRate
    const base = terms.isTaxed ? taxable + freight : 0n
    const half = terms.isInterState ? 0n : percent(base, milli(gstRate) / 2n)
    const igst = terms.isInterState ? percent(base, milli(gstRate)) : 0n
    return { ...line, gstRate, taxable, freight, cgst: half, sgst: half, igst }
  })
  const sums = Object.fromEntries(
    ['taxable', 'freight', ...HEADS].map((key) => [key, total(lines, (line) => line[key])]),
  )
  const payable = sums.taxable + sums.freight + (terms.reverseCharge ? 0n : taxOf(sums))
  return { lines, ...sums, total: toRupee(payable), roundOff: toRupee(payable) - payable }
}
