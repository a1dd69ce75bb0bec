import { afterAll, describe, expect, test } from 'vitest'
import { enterDemo } from '../../demo/demo'
import { sampleOwner, walkRecords, WALKS } from '../every-route'
import { openBooks, signUp } from '../test-books'
import { openMailbox } from '../test-mailbox'
import { useServer } from '../test-server'
import { meddleWith } from './bad-input/meddler'
import { MORE_WALKS, walkAccounts } from './bad-input/walk-more'
import { walkReads, walkReports } from './bad-input/walk-reads'

const SEEDS = (process.env.BAD_INPUT_SEEDS ?? '1').split(',').map(Number)
/** Spoilt copies of each form of request. */
const COPIES = Number(process.env.BAD_INPUT_COPIES ?? 2)
const timeout = 600_000 + COPIES * 30_000

const mailbox = await openMailbox()
afterAll(mailbox.close)

describe.each(SEEDS)('with seed %i', { timeout }, (seed) => {
  const server = useServer({ ...mailbox.env, PORTAL_TIMEOUT_MS: '14000', DAILY_BACKUPS: 'false' })
  const walks = [...WALKS, ...MORE_WALKS]

  test('bad input to any route is refused by field, or leaves the books whole', async (context) => {
    const { routes, faults, covered, tally, rehearsing, companyIds } = await meddleWith(
      server,
      seed,
    )
    await rehearsing(COPIES, () => enterDemo(server.url))
    const owner = await sampleOwner(server)
    const uncovered = () => routes.filter(({ name }) => !covered.has(name))
    await rehearsing(COPIES, async () => {
      await walkAccounts(server, mailbox)
      for (const walk of walks) await walk(await openBooks(server, {}, owner))
      for (const companyId of companyIds()) await walkReads(uncovered(), owner, companyId)
      await walkReports(owner, companyIds()[0])
      // Several kinds of record share a summary, and each must be reached here.
      const writes = uncovered()
        .filter(({ method }) => method !== 'GET')
        .map((route) => ({ ...route, summary: route.name }))
      await walkRecords(server, writes, owner, covered)
    })
    await context.annotate(tally())

    expect(faults).toEqual([])
    const reports = (await owner.get('/reports')).rows
    const missed = routes
      .flatMap(({ name }) => reports.map(({ type }) => name.replace('{type}', type)))
      .filter((name) => !covered.has(name))
    expect([...new Set(missed)], 'Add a successful call of each to a walk').toEqual([])
    for (const companyId of companyIds())
      expect(await owner.get(`/companies/${companyId}/check`)).toEqual({ ok: true, problems: [] })
  })

  test('odd values that are accepted break no later entry, list or report', async (context) => {
    const { routes, faults, replies, tally, keeping, companyIds } = await meddleWith(server, seed)
    const owner = await signUp(server)
    for (const walk of Array(Math.ceil(COPIES / 10))
      .fill(walks)
      .flat()) {
      const books = await openBooks(server, {}, owner)
      await keeping(1, async () => {
        // An odd record may rightly bar a later step. Every reply up to there has been judged.
        await walk(books).catch(() => server.setClock(null))
        await walkReads(routes, owner, books.company.id)
      })
      await books.expectWhole()
    }
    await keeping(0, () => walkReports(owner, companyIds()[0], 'all'))
    await context.annotate(tally())

    expect(faults).toEqual([])
    expect(replies[200]).toBeGreaterThan(0)
  })
})
