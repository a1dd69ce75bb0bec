import { readWholeReport } from './report-export'
import { periodOf, serverQuery, viewFilters } from './report-params'

const listing = { group: 'trade', filters: ['period'], choices: [] }

test.each([
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-02-10', '2027-01-01', '2027-02-10'],
  ['lastQuarter', '2027-01-01', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['lastYear', '2027-04-01', '2026-04-01', '2027-03-31'],
])('%s on %s', (preset, today, from, to) => {
  expect(periodOf(listing, { preset }, today)).toEqual({ from, to })
})

test('unknown parameters reach the server, and a view is tied to a company only by its records', () => {
  const params = { companyId: 'c', preset: 'today', columns: 'a,b', partyId: '', user: 'asha' }
  expect(serverQuery(listing, params, '2026-05-10')).toEqual({
    companyId: 'c',
    user: 'asha',
    from: '2026-05-10',
    to: '2026-05-10',
  })
  expect(viewFilters(params)).toEqual({ preset: 'today', user: 'asha' })
  expect(viewFilters({ ...params, partyId: 'p' })).toMatchObject({ companyId: 'c', partyId: 'p' })
})

describe('reading a whole report', () => {
  const page = (next, more = {}) => ({
    rows: [{}],
    rowCount: 2,
    totals: { total: '5.00' },
    next,
    ...more,
  })
  function read(pages, format = 'excel', goOn = () => true) {
    const api = async ({ query }) => pages[Number(query.cursor)]
    return readWholeReport(api, { type: 'ledger', query: {}, format }, goOn)
  }

  test('follows every page, and stops when asked', async () => {
    expect(await read([page('1'), page(null)])).toHaveLength(2)
    expect(await read([page('1'), page(null)], 'excel', () => false)).toBeNull()
  })

  test('refuses books that changed between pages, and too many rows at once', async () => {
    await expect(read([page('1'), page(null, { totals: { total: '6.00' } })])).rejects.toThrow(
      'The books changed',
    )
    await expect(read([page('1', { rowCount: 10_001 })], 'pdf')).rejects.toThrow(
      '10,000 rows at most',
    )
    await expect(read([page('1', { rowCount: 200_001 })])).rejects.toThrow('2,00,000 rows at most')
  })
})
