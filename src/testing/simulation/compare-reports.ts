import { expect } from 'vitest'
import { compareGstr1 } from './compare-gstr1'
import { agencyBalance, agencyEarned } from './model/agency'
import { abs, aprilOf, daysFrom, milli, most, paise, shift } from './model/arithmetic'
import { sumsOf, total } from './model/arithmetic'
import { FIRST_DAY } from './model/book'
import { earnings, unsettled } from './model/commission'
import { balanceOn, ledgerOf } from './model/dues'
import { lotsOf, pendingOf, usesOf } from './model/job-work'
import { stockOn } from './model/stock'

const TRADING = 'sales serviceIncome freightCharged purchases freightInward jobCharges'.split(' ')
const INDIRECT = /^(discount|rateDifference|claims|brokerage|generalExpenses|roundOff)/

const isNominal = (book, account) =>
  TRADING.includes(account) ||
  INDIRECT.test(account) ||
  ['expenses', 'otherIncome'].includes(book.get(account)?.body.group)

const sumOf = (lines) => total(lines, ({ amount }) => amount)
const between = (from, to) => (each) => from <= each.date && each.date <= to
const stockValue = (book, day) => total(stockOn(book, day), ({ value }) => value)

/** A report's figures by `<id> <column>`, without the zeros. */
const cellsOf = (rows, idOf, columns, read = paise) =>
  sumsOf(rows.flatMap((row) => columns.map((key) => [`${idOf(row)} ${key}`, read(row[key])])))
const asIs = (value = 0n) => value

/** The two sides round averages at different places, which can tip an item's value by a paisa. */
function expectNear(found, wanted, items, what) {
  if (abs(paise(found) - wanted) > BigInt(items)) expect(paise(found), what).toBe(wanted)
}

async function compareStock({ book, report, to }) {
  const [{ rows }, wanted] = [await report('stock'), stockOn(book, to)]
  const held = wanted.map((item) => ({ ...item, qtyAtJobWork: item.atMills }))
  const read = (list, how) => cellsOf(list, ({ itemId }) => itemId, ['qty', 'qtyAtJobWork'], how)
  expect(read(rows, milli), 'stock').toEqual(read(held, asIs))
  for (const { itemId, value } of wanted)
    expectNear(rows.find((row) => row.itemId === itemId)?.value, value, 1, `Value of ${itemId}`)
}

async function compareFinalAccounts({ book, ledger, report, from, to }) {
  const near = (found, wanted, what) => expectNear(found, wanted, book.all('items').length, what)
  const closingFrom = (april) =>
    sumsOf(
      ledger
        .filter(({ account, date }) => date <= to && (date >= april || !isNominal(book, account)))
        .map(({ account, amount }) => [account, amount]),
    )
  const trial = await report('trial-balance')
  const balances = trial.rows
    .filter(({ accountId }) => accountId)
    .map((row) => [book.nameOf(row.accountId), paise(row.debit) - paise(row.credit)])
  const { openingStock: stock = 0n, ...found } = sumsOf(balances)
  const { openingStock: _first, ...wanted } = closingFrom(aprilOf(from))
  expect(found, 'trial balance').toEqual(wanted)
  expect(abs(stock - stockValue(book, shift(aprilOf(from), -1)))).toBeLessThan(50n)
  expect(trial.totals.debit).toBe(trial.totals.credit)

  const gained = stockValue(book, to) - stockValue(book, shift(from, -1))
  const profit = (counts) => gained - sumOf(ledger.filter(between(from, to)).filter(counts))
  const { grossProfit, netProfit } = (await report('profit-and-loss')).totals
  near(
    grossProfit,
    profit(({ account }) => TRADING.includes(account)),
    'gross profit',
  )
  near(
    netProfit,
    profit(({ account }) => isNominal(book, account)),
    'net profit',
  )

  const { capital: _capital, openingDifference: _difference, ...rest } = closingFrom(to)
  const owned = Object.entries({ ...rest, openingStock: stockValue(book, to) })
    .filter(([account]) => !isNominal(book, account))
    .map(([, balance]) => most(balance, 0n))
  const { assets, liabilities } = (await report('balance-sheet')).totals
  near(assets, total(owned), 'assets')
  expect(liabilities).toBe(assets)
}

const BUCKETS = { age0to30: 30, age31to45: 45, age46to90: 90, ageOver90: Infinity }

async function compareOutstanding({ book, report, to }) {
  const columns = ['outstanding', 'onAccount', 'net', ...Object.keys(BUCKETS)]
  for (const side of ['receivable', 'payable']) {
    const wanted = book
      .all()
      .filter(({ due }) => due?.side === side)
      .map((record) => {
        const [{ partyId, kind, date }, left] = [record.due, balanceOn(book, record, to)]
        const bucket = Object.keys(BUCKETS).find((key) => daysFrom(date, to) <= BUCKETS[key])
        const figures =
          kind === 'bill'
            ? { outstanding: left, net: left, [bucket]: left }
            : { onAccount: left, net: -left }
        return { partyId, href: record.id, ...figures }
      })
    for (const [type, idOf] of [
      ['outstanding-bills', ({ href }) => href.slice(-36)],
      ['outstanding', ({ partyId }) => partyId],
    ]) {
      const { rows, totals } = await report(type, { side })
      expect(cellsOf(rows, idOf, columns), `${type}, ${side}`).toEqual(
        cellsOf(wanted, idOf, columns, asIs),
      )
      expect(paise(totals.net)).toBe(total(wanted, ({ net }) => net))
    }
  }
}

async function compareLedgers({ book, chance, ledger, report, from, to }) {
  const { rows } = await report('party-balances')
  const upTo = ledger.filter(({ partyId, date }) => partyId && date <= to)
  expect(sumsOf(rows.map((row) => [row.partyId, paise(row.debit) - paise(row.credit)]))).toEqual(
    sumsOf(upTo.map(({ partyId, amount }) => [partyId, amount])),
  )
  const parties = chance.some(book.all('parties'), 4).map(({ id }) => ['partyId', id])
  for (const [filter, id] of [...parties, ['accountId', 'bank']]) {
    const own = ledger.filter(({ partyId, account }) => partyId === id || account === id)
    const endOf = (day) => sumOf(own.filter(between('', day)))
    const { rows, totals } = await report('ledger', { [filter]: book.idOf(id), limit: '20' })
    const closings = new Map(rows.map(({ date, balance }) => [date, paise(balance)]))
    expect(closings, `Ledger of ${id}`).toEqual(new Map([...closings].map(([d]) => [d, endOf(d)])))
    expect([totals.opening, totals.balance].map(paise)).toEqual([shift(from, -1), to].map(endOf))
  }
}

async function compareCommission({ book, owner, report, from, to }) {
  for (const { id } of book.all('parties').filter(({ body }) => body.type === 'broker')) {
    const { byBill } = await owner.get(`/parties/${id}/unsettled-commission?to=${to}`)
    expect(
      sumsOf(Object.entries(byBill).map(([billId, sum]) => [billId, paise(sum)])),
      'unsettled',
    ).toEqual(sumsOf(unsettled(book, id, to).map(({ billId, amount }) => [billId, amount])))
  }
  for (const basis of [undefined, 'sales', 'receipts']) {
    const { rows } = await report('commission', { basis: basis ?? 'agreed' })
    const lines = earnings(book, basis).filter(between(from, to))
    expect(
      sumsOf(rows.map((row) => [row.brokerId, paise(row.commission)])),
      `Commission on ${basis ?? 'the agreed basis'}`,
    ).toEqual(sumsOf(lines.map(({ brokerId, amount }) => [brokerId, amount])))
  }
  const bills = book.all('agency-bills').filter(({ date }) => date <= to)
  const earned = (bill) => agencyEarned(book, bill, to) - agencyEarned(book, bill, shift(from, -1))
  expect(paise((await report('agency-commission')).totals.commission)).toBe(total(bills, earned))
  expect(paise((await report('agency-outstanding')).totals.outstanding)).toBe(
    total(bills, (bill) => agencyBalance(book, bill, to)),
  )
}

async function compareLots({ book, report, to }) {
  const uses = usesOf(book).filter(({ of }) => of.date <= to)
  const lots = lotsOf(book).filter(({ of }) => of.ownGoods && of.date <= to)
  const { rows } = await report('job-pending')
  expect(sumsOf(rows.map((row) => [row.issueLineId, milli(row.pendingQty)])), 'lots').toEqual(
    sumsOf(lots.map((lot) => [lot.id, pendingOf(lot, uses)])),
  )
}

async function compareHome({ book, clock, owner, at }, ledger) {
  const home = await owner.get(at('home'))
  const isTodays = ({ type, date, body }) =>
    type === 'invoice' && body.kind === 'sale' && date === clock.today
  const balance = (side) => sumOf(ledger.filter(({ account }) => account === side))
  expect([home.todaySales, home.receivables, home.payables].map(paise), 'Home').toEqual([
    total(book.posted('invoices').filter(isTodays), ({ figures }) => figures.total),
    balance('receivable'),
    -balance('payable'),
  ])
  expectNear(home.stockValue, stockValue(book, clock.today), book.all('items').length, 'Home')
}

const COMPARISONS = [
  ...[compareStock, compareOutstanding, compareLedgers],
  ...[compareFinalAccounts, compareCommission, compareLots],
]

/** The reports as of today, and for a period that ended on some past day. */
export async function compareReports(office) {
  const { book, owner, chance, clock } = office
  const [ledger, past] = [ledgerOf(book), most(shift(chance.day(), -3), FIRST_DAY)]
  for (const [from, to] of [
    [aprilOf(clock.today), clock.today],
    [most(shift(past, -chance.between(0, 90)), FIRST_DAY), past],
  ]) {
    const report = (type, query = {}) =>
      office.pages(`/reports/${type}`, { companyId: book.company.id, from, to, ...query })
    office.trail.push({ comparing: { from, to } })
    for (const compare of COMPARISONS)
      await compare({ book, owner, chance, ledger, report, from, to })
    await compareGstr1(office, to.slice(0, 7))
  }
  await compareHome(office, ledger)
}
