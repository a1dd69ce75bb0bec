import { addDays } from '@textile/core/dates'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openBooks } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const DAYS = 8
const dateOf = (day) => addDays('2026-05-01', day)

// The replay shares nothing with the books: plain numbers, every day from the start, each time.
const SIGN = { purchase: 1, found: 1, foundAtCost: 1, sale: -1, shrinkage: -1 }
const hasCost = ({ type }) => type === 'purchase' || type === 'foundAtCost'
const total = (entries, figure) => entries.reduce((sum, entry) => sum + figure(entry), 0)

function replay(opening, entries, item) {
  let { qty, rate: average } = opening
  if (qty === 0) average = 0
  return Array.from({ length: DAYS }, (_, day) => {
    const today = entries.filter((entry) => entry.day === day && entry.item === item)
    const bought = total(today.filter(hasCost), (entry) => entry.qty)
    const cost = total(
      today.filter(hasCost),
      (entry) => entry.qty * entry.rate + (entry.type === 'purchase' ? entry.freight : 0),
    )
    if (bought && qty > 0) average = (qty * average + cost) / (qty + bought)
    else if (bought && qty + bought > 0) average = cost / bought
    qty += total(today, (entry) => SIGN[entry.type] * entry.qty)
    return { qty, value: qty * average }
  })
}

const figures = fc.record({
  item: fc.nat(1),
  day: fc.nat(DAYS - 1),
  qty: fc.integer({ min: 1, max: 800 }).map((quarters) => quarters / 4),
  rate: fc.integer({ min: 1, max: 300 }),
  freight: fc.nat(500),
})
const step = fc.record({
  does: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'cancel'),
  type: fc.constantFrom(
    'purchase',
    'purchase',
    'sale',
    'sale',
    'shrinkage',
    'found',
    'foundAtCost',
  ),
  which: fc.nat(50),
  figures,
  // Reading rebuilds the checkpoints, so some steps pile up unread.
  readOn: fc.option(fc.nat(DAYS - 1), { freq: 2 }),
})
const opening = fc.record({
  qty: fc.constantFrom(0, 60, 250),
  rate: fc.integer({ min: 1, max: 99 }),
})

async function run(allowNegativeStock, openings, steps) {
  const books = await openBooks(server, { allowNegativeStock })
  const party = await books.party()
  const items = await Promise.all(
    openings.map(({ qty, rate }) =>
      books.item({ openingQty: String(qty), openingRate: String(rate) }),
    ),
  )

  function request({ type, item, day, qty, rate, freight }) {
    const date = dateOf(day)
    if (type === 'purchase' || type === 'sale')
      return [
        'invoices',
        books.bill(type, party, [[items[item], String(qty), String(rate)]], {
          date,
          freight: String(freight),
        }),
      ]
    const line = {
      itemId: items[item].id,
      qty: String(qty),
      direction: SIGN[type] > 0 ? 'in' : 'out',
      rate: hasCost({ type }) ? String(rate) : null,
    }
    return [
      'stock-entries',
      { kind: type === 'shrinkage' ? type : 'adjust', date, reason: 'Count', lines: [line] },
    ]
  }

  async function compare(entries, day) {
    const { rows } = await books.report('stock', { to: dateOf(day) })
    items.forEach(({ id }, item) => {
      const expected = replay(openings[item], entries, item)[day]
      const row = rows.find(({ itemId }) => itemId === id) ?? { qty: 0, value: 0 }
      expect(Number(row.qty)).toBe(expected.qty)
      expect(Math.abs(row.value - expected.value)).toBeLessThan(0.00501)
    })
  }

  let entries = []
  for (const { does, type, which, figures, readOn } of steps) {
    const old = does === 'add' ? undefined : entries[which % entries.length]
    const entry = { type, ...old, ...figures }
    const cancels = old && does === 'cancel'
    const next = [...entries.filter((other) => other !== old), ...(cancels ? [] : [entry])]
    const [path, body] = request(entry)
    const reply = old
      ? await books.user.send(cancels ? 'DELETE' : 'PUT', `/${path}/${old.id}`, {
          ...body,
          version: old.version,
        })
      : await books.user.send('POST', books.at(path), body)

    const goesNegative = openings.some((start, item) =>
      replay(start, next, item).some(({ qty }) => qty < 0),
    )
    expect(reply.body.code).toBe(goesNegative && !allowNegativeStock ? 'shortStock' : undefined)
    if (reply.status === 200) {
      Object.assign(entry, { id: reply.body.id, version: reply.body.version })
      entries = next
    }
    if (readOn !== null) await compare(entries, readOn)
  }
  for (let day = 0; day < DAYS; day++) await compare(entries, day)
  await books.expectWhole()
}

test.each([false, true])(
  'values and refusals match a replay over back-dated entries, edits and cancellations (negative stock: %s)',
  (allowNegativeStock) =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(opening, opening),
        fc.array(step, { minLength: 15, maxLength: 30 }),
        (openings, steps) => run(allowNegativeStock, openings, steps),
      ),
      { seed: 5407, numRuns: 10 },
    ),
  300_000,
)
