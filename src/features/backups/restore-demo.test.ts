import { expect, test } from 'vitest'
import { PARTS } from '../../demo/demo'
import { demoUser } from '../../demo/demo-books'
import { enterPortal } from '../../demo/demo-portal'
import { openDemoCompany } from '../../demo/demo-trade'
import { signUp } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { verifyCommand } from '../audit/audit-command'

const server = useServer({ DAILY_BACKUPS: 'off' })
const REPORTS = ['trial-balance', 'stock', 'outstanding', 'pending-orders', 'commission', 'msme']

// Each area's part of the demo is undone and redone, so a new kind of record is tried here unasked.
test('the demo goes back and forth between the backups made as it was entered', async () => {
  const owner = await signUp(server)
  const books = await openDemoCompany(
    server.url,
    demoUser(server.url, owner.token),
    'Resham Fabrics',
    1,
  )
  const backups = `/companies/${books.company.id}/backups`
  const figures = () =>
    Promise.all(
      REPORTS.map(
        async (type) =>
          new Set(
            (await owner.get(`/reports/${type}?companyId=${books.company.id}&limit=1000`)).rows,
          ),
      ),
    )
  const moment = async () => ({ ...(await owner.post(backups)), figures: await figures() })
  async function restore({ id }) {
    const { groups } = await owner.post(`${backups}/${id}/restore`)
    const verdict = []
    expect(
      await verifyCommand(server.services, [], (line) => verdict.push(line)),
      verdict.join('\n'),
    ).toBe(true)
    return groups.find(({ outcome }) => outcome === 'kept')?.records.map(({ label }) => label) ?? []
  }

  const moments = [await moment()]
  for (const part of PARTS.slice(0, PARTS.indexOf(enterPortal))) {
    await part(books)
    moments.push(await moment())
  }
  for (const wanted of [moments[0], ...moments.slice(1).reverse(), moments.at(-1)]) {
    expect(await restore(wanted)).toEqual([])
    expect(await figures()).toEqual(wanted.figures)
  }

  await enterPortal(books)
  const registered = async () =>
    (await owner.get(`/companies/${books.company.id}/invoices?limit=1000`)).rows
      .filter(({ irn, ewbNo }) => irn || ewbNo)
      .map(({ number, status, total, irn }) => [number, status, total, irn])
  const before = await registered()
  expect(before).not.toEqual([])
  expect(await restore(moments[0])).toEqual(
    expect.arrayContaining(before.map(([number]) => number)),
  )
  expect(await registered()).toEqual(before)
}, 300_000)
