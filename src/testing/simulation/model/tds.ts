import { divide, most, total, yearOf } from './arithmetic'
import { entries } from './book'
import { allocate, dueOf } from './dues'
import { erase, post } from './post'

/** In paise. 194H has no limit for a single bill. */
const LIMITS = { '194C': { bill: 3_000_000n, year: 10_000_000n }, '194H': { year: 2_000_000n } }

const valueOf = ({ figures }) => figures.taxable + figures.freight
const onBill = (book, id) => book.all('tds-deductions').find(({ body }) => body.invoiceId === id)

export const tdsDeductions = {
  save(book, record) {
    const { invoiceId, section, waived } = record.body
    const bill = book.need(invoiceId)
    book.refuseIf(bill.status !== 'posted', 'wrongBill')
    book.refuseIf((onBill(book, invoiceId) ?? record).id !== record.id, 'deductedAlready')
    const { date, partyId } = bill.body
    book.needOpen(date)
    const others = book
      .all('tds-deductions')
      .filter((each) => each.id !== record.id && each.body.section === section)
      .filter((each) => each.partyId === partyId && yearOf(each.date) === yearOf(date))
    const value = valueOf(bill)
    const soFar = value + total(others, (each) => each.value)
    const limits = LIMITS[section]
    const alone = value > limits.bill ? value : 0n
    const liable = soFar > limits.year ? most(soFar - total(others, (e) => e.base), 0n) : alone
    const base = waived ? 0n : liable
    // Every GSTIN here holds a firm's PAN. Without a PAN the rate is 20%.
    const tds = divide(base * (book.get(partyId).body.gstin ? 2n : 20n), 10_000n) * 100n
    book.allocations = book.allocations.filter(({ credit }) => credit !== record.id)
    post(book, {
      ...record,
      ...{ date, partyId, value, base, tds },
      ledger: entries(date, ['payable', tds, partyId], ['tdsPayable', -tds]),
      due: dueOf(partyId, 'payable', date, -tds),
    })
    allocate(book, invoiceId, record.id, { amount: tds }, date)
  },
  remove: erase,
}

export const deduct = (book, id, body) =>
  tdsDeductions.save(book, { id, path: 'tds-deductions', body })

export function tdsFollows(book, bill) {
  const deduction = onBill(book, bill.id)
  if (!deduction) return
  const { value, date, partyId } = deduction
  if (bill.status === 'cancelled') erase(book, deduction)
  else if (value !== valueOf(bill) || date !== bill.date || partyId !== bill.body.partyId)
    tdsDeductions.save(book, deduction)
}
