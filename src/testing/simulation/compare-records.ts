import { expect } from 'vitest'
import { agencyBalance } from './model/agency'
import { milli, paise, rupees, total, units } from './model/arithmetic'
import { balanceOn } from './model/dues'
import { progressOf } from './model/goods'
import { pendingOf, usesOf } from './model/job-work'
import { KINDS } from './model/predict'
import { movesOf } from './model/stock'
import { HEADS } from './model/tax'

const amounts = (figures, ...keys) =>
  Object.fromEntries(keys.map((key) => [key, rupees(figures[key])]))

const numbered = ({ number = null, status, body }) => ({ number, status, date: body.date })
const master = ({ body }) => ({ name: body.name, archived: !!body.archived })
const opened = (record) => ({
  ...master(record),
  openingBalance: rupees(paise(record.body.openingBalance)),
})

/** What the API must say of each kind of record. */
const SHOWN = {
  parties: opened,
  accounts: opened,
  items: (item, book) => ({
    ...master(item),
    stockQty: units(total(movesOf(book), ({ itemId, qty }) => (itemId === item.id ? qty : 0n))),
  }),
  'opening-bills': ({ due }) => amounts(due, 'amount'),
  orders(order, book) {
    const { status, lines } = progressOf(book, order)
    const billed = lines.map(({ billedQty }) => ({ billedQty: units(billedQty) }))
    return { ...numbered(order), status, lines: billed }
  },
  invoices: (invoice, book) => ({
    ...numbered(invoice),
    ...amounts(invoice.figures, 'taxable', ...HEADS, 'roundOff', 'total'),
    ...{ partyId: invoice.body.partyId, brokerId: invoice.brokerId },
    lines: invoice.figures.lines.map((line) => amounts(line, 'taxable', 'freight', ...HEADS)),
    balanceDue: rupees(balanceOn(book, invoice)),
    ...(invoice.status === 'posted' && {
      outcomeUnknown: !!invoice.outcomeUnknown,
      irn: invoice.irn ? expect.stringMatching(/^[0-9a-f]{64}$/) : null,
      ewbValidUntil: invoice.ewayUntil ? new Date(invoice.ewayUntil).toISOString() : null,
    }),
  }),
  'tds-deductions': (deduction) => amounts(deduction, 'base', 'tds'),
  vouchers: (voucher, book) => ({
    ...numbered(voucher),
    bouncedOn: voucher.bouncedOn ?? null,
    onAccount: rupees(
      voucher.due?.kind === 'credit' || voucher.body.refund ? balanceOn(book, voucher) : 0n,
    ),
  }),
  'stock-entries': (entry) => ({
    ...numbered(entry),
    lines: entry.body.lines.map(({ qty }) => ({ qty: units(milli(qty)) })),
  }),
  'job-issues': (issue, book) => ({
    ...numbered(issue),
    lines: issue.lines.map((lot) => ({
      pendingQty: units(issue.status === 'posted' ? pendingOf(lot, usesOf(book)) : 0n),
    })),
  }),
  'job-receipts': (receipt) => ({
    ...numbered(receipt),
    lines: receipt.lines.map((line) => ({
      ...amounts(line, 'charges'),
      excessQty: units(line.excess),
    })),
  }),
  'job-bills': ({ status, invoiceId }, book) => ({
    ...{ status, number: book.get(invoiceId).number },
    ...amounts(book.get(invoiceId).figures, 'taxable'),
  }),
  'commission-terms': ({ body }) => ({ rate: body.rate ?? null }),
  'brokerage-bills': ({ status, invoiceId }, book) => ({
    cancelled: status === 'cancelled',
    ...amounts(book.get(invoiceId).figures, 'total'),
  }),
  'agency-bills': (bill, book) => ({ balanceDue: rupees(agencyBalance(book, bill)) }),
  'agency-payments': ({ date }) => ({ date }),
  'agency-invoices': ({ body }) => ({ amount: body.amount }),
}

const shown = (book, record) => ({ version: record.version, ...SHOWN[record.path](record, book) })

export function expectRecord(book, record, found) {
  expect(found, `${record.path}/${record.id}`).toMatchObject(shown(book, record))
}

/** The server makes these itself: the standard accounts, and a service item for each bill it raises. */
const isServersOwn = ({ key, accountId, isService }) => key || (isService && accountId)

/** Every record is in its list exactly once, as the model has it, and nothing else is. */
export async function compareRecords(office) {
  const { book, chance, owner, at } = office
  for (const path of Object.keys(KINDS).filter((each) => each !== 'commission-terms')) {
    const sides = ['job-issues', 'job-receipts'].includes(path) ? ['true', 'false'] : ['true']
    const listed = []
    for (const ownGoods of sides)
      listed.push(...(await office.rows(at(path), { archived: 'all', ownGoods })))
    const rows = listed.filter((row) => !isServersOwn(row))
    const idsOf = (list) => list.map(({ id }) => id).sort()
    expect(idsOf(rows), path).toEqual(idsOf(book.all(path)))
    for (const row of rows) {
      const known = Object.entries(shown(book, book.get(row.id)))
      const listedPart = known.filter(([key]) => key in row && key !== 'lines')
      expect(row, `${path}/${row.id} as listed`).toMatchObject(Object.fromEntries(listedPart))
    }
  }
  for (const record of chance.shuffled(book.all()).slice(0, 10))
    expectRecord(book, record, await owner.get(`/${record.path}/${record.id}`))
}
