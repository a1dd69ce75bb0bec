import { expect } from 'vitest'
import { expectRefusal, openBooks, scenariosOn, signUp } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const scenario = scenariosOn(server)
const YEAR = { from: '2026-04-01', to: '2027-03-31' }

async function sellToTwo({ party, item, sell, user }) {
  const [cloth, asha, bela] = [
    await item(),
    await party('customer', '24', { name: 'Asha' }),
    await party('customer', '27', { name: 'Bela' }),
  ]
  const bill = await sell(asha, [[cloth, '100', '100']], { date: '2026-04-30' })
  await sell(bela, [[cloth, '50', '120']])
  await sell(asha, [[cloth, '10', '100']], {
    type: 'creditNote',
    againstId: bill.id,
    goodsReturned: true,
  })
  await sell(asha, [[cloth, '90', '10']], {
    type: 'creditNote',
    againstId: bill.id,
    date: '2026-05-11',
  })
  await sell(bela, [[cloth, '1', '1']], { status: 'draft' })
  await user.delete(`/invoices/${(await sell(bela, [[cloth, '1', '1']])).id}`)
}

scenario('totals and subtotals cover every page, in any order', async (books) => {
  await sellToTwo(books)
  const query = { ...YEAR, groupBy: 'party', sort: 'taxable', limit: '2' }
  const first = await books.report('sales-register', query)
  expect(first).toMatchObject({
    rowCount: 4,
    totals: { taxable: '14100.00', total: '14805.00' },
    subtotals: { Asha: { taxable: '8100.00' } },
  })
  const second = await books.report('sales-register', { ...query, cursor: first.next })
  expect([...first.rows, ...second.rows].map((row) => row.taxable)).toEqual([
    '-1000.00',
    '-900.00',
    '10000.00',
    '6000.00',
  ])
  expect((await books.report('sales-register/export', query)).rows).toHaveLength(4)

  const ask = (more) =>
    books.user.send('GET', `/reports/sales-register?companyId=${books.company.id}&${more}`)
  expectRefusal(await ask('sort=secret'), 422, 'unknownColumn', 'sort')
  expectRefusal(await ask('from=2026-06-01&to=2026-05-01'), 422, 'backwards', 'to')
})

scenario('sales by party, item and month are net of notes, and open their bills', async (books) => {
  await sellToTwo(books)
  expect((await books.report('sales-by-party', YEAR)).rows).toMatchObject([
    { party: 'Asha', bills: 1, taxable: '8100.00' },
    { party: 'Bela', taxable: '6000.00' },
  ])
  expect((await books.report('sales-by-item', YEAR)).rows).toMatchObject([
    { qty: '140.000', taxable: '14100.00', averageRate: '100.710' },
  ])
  const { rows } = await books.report('sales-by-month', YEAR)
  expect(rows.map(({ month, taxable }) => [month, taxable])).toEqual([
    ['2026-04-01', '10000.00'],
    ['2026-05-01', '4100.00'],
  ])
  expect((await books.user.get(rows[1].href)).totals.taxable).toBe('4100.00')
})

scenario('all companies means those whose reports the user may view', async (books) => {
  await sellToTwo(books)
  const clerk = await books.member()
  const own = await openBooks(server, {}, clerk)
  await sellToTwo(own)
  const all = await clerk.get(`/reports/sales-by-party?companyId=all&${new URLSearchParams(YEAR)}`)
  expect(all.rows.map((row) => row.company)).toEqual([own.company.name, own.company.name])
  const path = `/reports/sales-by-party/export?companyId=${books.company.id}`
  expectRefusal(await clerk.send('GET', path), 403, 'forbidden')
  expectRefusal(await (await signUp(server)).send('GET', path), 404, 'notFound')
})

scenario('every report runs, sorted and grouped by each column that allows it', async (books) => {
  await sellToTwo(books)
  const { rows: listings } = await books.user.get('/reports')
  expect(new Set(listings.map(({ type }) => type)).size).toBe(listings.length)
  for (const { type, fixedOrder, groupedBy, chart } of listings) {
    const { columns, rowCount } = await books.report(type, { ...YEAR, companyId: 'all' })
    const keys = columns.map(({ key }) => key)
    expect(keys, type).toEqual(
      expect.arrayContaining([groupedBy, chart?.by, chart?.value].filter(Boolean)),
    )
    for (const { key } of rowCount ? columns.filter((column) => column.groupable) : []) {
      const grouped = await books.report(type, {
        ...YEAR,
        companyId: 'all',
        groupBy: key,
        sort: fixedOrder ? '' : `-${keys[1]}`,
      })
      expect(grouped.rowCount, `${type} by ${key}`).toBe(rowCount)
    }
  }
})

scenario("a saved view is its user's own, and its name saves over it", async (books) => {
  const [mine, other] = [await books.member(), await books.member()]
  const view = {
    reportType: 'sales-register',
    name: 'By party',
    columns: ['number'],
    filters: { groupBy: 'party' },
  }
  const { id } = await mine.post('/report-views', view)
  await mine.post('/report-views', { ...view, columns: ['total'] })
  expect((await mine.get('/report-views')).rows).toMatchObject([
    { ...view, id, columns: ['total'] },
  ])
  expect((await other.get('/report-views')).rows).toEqual([])
  expectRefusal(await other.send('DELETE', `/report-views/${id}`), 404, 'notFound')
  await mine.delete(`/report-views/${id}`)
  expect((await mine.get('/report-views')).rows).toEqual([])
})
