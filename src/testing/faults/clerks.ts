import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, vi } from 'vitest'
import { openBooks } from '../test-books'

export const until = (condition) => vi.waitUntil(condition, { timeout: 60_000, interval: 20 })

export async function allRows(user, path) {
  const found = []
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}limit=1000&cursor=${cursor}`)
    found.push(...page.rows)
    cursor = page.next
  }
  return found
}

/** 10 m and 20 m at ₹100, with 5% GST. */
const BILL_TOTAL = 3150
const RECEIPT = 1000
const OPENING_QTY = 100_000_000

/**
 * Clerks who each enter a sale and then a receipt against it, over and over. Like the phone's queue,
 * they repeat an entry under its key after silence or a 503, and take any other answer as final.
 */
export async function hireClerks(server, count = 4) {
  const books = await openBooks(server)
  const { user, at } = books
  const buyer = await books.party()
  const stock = { openingQty: String(OPENING_QTY) }
  const [silk, cotton] = [await books.item(stock), await books.item(stock)]
  const [saved, refused, putOff] = [{ invoices: [], vouchers: [] }, [], []]
  const inDoubt = new Map()
  let [isWorking, shifts, checked] = [false, [], 0]

  async function enter(path, entry, clerk) {
    for (; isWorking; await sleep(50)) {
      const reply = await user
        .send('POST', at(path), entry, { 'idempotency-key': entry.id })
        .catch(() => null)
      if (reply?.status === 503) putOff.push(reply.body)
      if (!reply || reply.status === 503) continue
      if (reply.status === 200) saved[path].push(reply.body)
      else refused.push(reply)
      return inDoubt.delete(clerk)
    }
  }

  const sale = () => [
    'invoices',
    books.bill(
      'sale',
      buyer,
      [
        [silk, '10', '100'],
        [cotton, '20', '100'],
      ],
      { id: randomUUID() },
    ),
  ]
  const receipt = ({ id: invoiceId, date }) => {
    const money = { amount: String(RECEIPT), mode: 'cash', kind: 'receipt' }
    const allocations = [{ invoiceId, amount: money.amount }]
    return ['vouchers', { id: randomUUID(), date, partyId: buyer.id, ...money, allocations }]
  }

  async function shift(clerk) {
    while (isWorking) {
      const [path, entry] = inDoubt.get(clerk) ?? sale()
      inDoubt.set(clerk, [path, entry])
      if ((await enter(path, entry, clerk)) && path === 'invoices')
        inDoubt.set(clerk, receipt(entry))
    }
  }

  const clerks = {
    books,
    putOff,
    refused,
    savedCount: () => saved.invoices.length + saved.vouchers.length,
    start() {
      isWorking = true
      shifts = Array.from({ length: count }, (_, clerk) => shift(clerk))
    },
    async stop() {
      isWorking = false
      await Promise.all(shifts)
    },
    async save(more) {
      const goal = clerks.savedCount() + more
      await until(() => clerks.savedCount() >= goal || refused.length)
    },
    /** Call it with the clerks stopped. An entry that had no answer may be there or not, but never in part. */
    async expectNothingLost() {
      expect(refused).toEqual([])
      const unanswered = [...inDoubt.values()].map(([, { id }]) => id)
      const found = {}
      for (const path of ['invoices', 'vouchers']) {
        found[path] = await allRows(user, `${at(path)}?`)
        const named = (list) => list.map(({ id, number }) => `${id} ${number}`).sort()
        const answered = found[path].filter(({ id }) => !unanswered.includes(id))
        expect(named(answered)).toEqual(named(saved[path]))
      }
      for (const { id, lines } of saved.invoices.slice(checked))
        expect((await user.get(`/invoices/${id}`)).lines).toEqual(lines)
      checked = saved.invoices.length

      const [bills, receipts] = [found.invoices.length, found.vouchers.length]
      const due = found.invoices.reduce((sum, { balanceDue }) => sum + Number(balanceDue), 0)
      expect(due).toBe(bills * BILL_TOTAL - receipts * RECEIPT)
      for (const [{ id }, qty] of [
        [silk, 10],
        [cotton, 20],
      ])
        expect(Number((await user.get(`/items/${id}`)).stockQty)).toBe(OPENING_QTY - bills * qty)
      await books.expectWhole()
    },
  }
  onTestFinished(clerks.stop)
  return clerks
}
