import { addDays, latestDay } from '@textile/core/dates'
import { exact, sum, toAmount } from '@textile/core/money'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openBooks, withLine } from '../../testing/test-books'
import { moneyIn } from '../../testing/test-money'
import { useServer } from '../../testing/test-server'

const server = useServer()

/** Few days, so that entries meet on one day and are often back-dated. */
const DAYS = Array.from({ length: 7 }, (_, index) => addDays('2026-04-01', index * 20))

const at = (list, index) => list[index % list.length]
const kindOf = (step) => (step.selling ? 'sale' : 'purchase')
const sideOf = (step) => (step.selling ? 'receivable' : 'payable')

/** Each step is one thing that a clerk might do. Those without a record to act on do nothing. */
function clerkIn(books, parties, cloth) {
  const { user, bill } = books
  const money = moneyIn(books)
  const [invoices, vouchers] = [[], []]
  const add = async (collection, body, made = []) => {
    const reply = await user.send('POST', books.at(collection), body)
    if (reply.status === 200) made.push(reply.body)
    return reply
  }
  const change = (collection, list, act) => async (step) => {
    const path = list.length && `/${collection}/${at(list, step.which).id}`
    return path && act(await user.get(path), path, step)
  }
  const open = async (step, kind) =>
    (await money.openItems(step.party)).filter(
      (due) => due.side === sideOf(step) && due.kind === kind,
    )
  const spread = (step, dues, amount) =>
    dues
      .slice(step.which % 2)
      .slice(0, 2)
      .map((due) => [
        due,
        exact(amount).div(2).toFixed(2, 1),
        step.deducts && { discount: '12.34', tds: '50' },
      ])

  return {
    invoice: (step) =>
      add(
        'invoices',
        bill(kindOf(step), step.party, [[cloth, '10', step.rate]], { date: step.date }),
        invoices,
      ),
    voucher: async (step) =>
      add(
        'vouchers',
        money.voucher(
          step.selling ? 'receipt' : 'payment',
          step.party,
          step.amount,
          spread(step, await open(step, 'bill'), step.amount),
          { date: step.date },
        ),
        vouchers,
      ),
    refund: async (step) =>
      add(
        'vouchers',
        money.voucher(
          step.selling ? 'payment' : 'receipt',
          step.party,
          step.amount,
          spread(step, await open(step, 'credit'), step.amount),
          { date: step.date, refund: true },
        ),
        vouchers,
      ),
    journal: (step) =>
      add(
        'vouchers',
        {
          kind: 'journal',
          date: step.date,
          lines: [
            { partyId: step.party.id, side: sideOf(step), debit: step.amount },
            { partyId: at(parties, step.which).id, credit: step.amount },
          ],
        },
        vouchers,
      ),
    async allocate(step) {
      const credit = at(await open(step, 'credit'), step.which)
      return (
        credit &&
        money.allocate(credit, step.date, spread(step, await open(step, 'bill'), credit.balance))
      )
    },
    note: change('invoices', invoices, (against, _, step) =>
      add(
        'invoices',
        bill(against.kind, { id: against.partyId }, [[cloth, '2', step.rate]], {
          type: step.deducts ? 'debitNote' : 'creditNote',
          againstId: against.id,
          goodsReturned: false,
          date: latestDay(step.date, against.date),
        }),
        invoices,
      ),
    ),
    editInvoice: change('invoices', invoices, (invoice, path, step) =>
      user.send('PUT', path, withLine(invoice, { rate: step.rate })),
    ),
    moveInvoice: change('invoices', invoices, (invoice, path, { date, deducts, party }) =>
      user.send('PUT', path, {
        ...invoice,
        date,
        supplierDate: null,
        acceptedOn: null,
        ...(deducts && { partyId: party.id }),
      }),
    ),
    cancelInvoice: change('invoices', invoices, (_, path) => user.send('DELETE', path)),
    editVoucher: change('vouchers', vouchers, (voucher, path, step) =>
      user.send('PUT', path, {
        ...voucher,
        date: step.date,
        amount: toAmount(sum([voucher.amount, step.deducts ? step.rate : 0])),
      }),
    ),
    cancelVoucher: change('vouchers', vouchers, (_, path) => user.send('DELETE', path)),
    bounce: change('vouchers', vouchers, (voucher, path, step) =>
      user.send('POST', `${path}/bounce`, { date: latestDay(step.date, voucher.date) }),
    ),
    openingBill: (step) =>
      add('opening-bills', {
        partyId: step.party.id,
        number: `OB-${step.which}`,
        date: '2026-02-01',
        amount: step.rate,
      }),
    async editOpening({ party, amount }) {
      const path = `/parties/${party.id}`
      return user.send('PUT', path, { ...(await user.get(path)), openingBalance: amount })
    },
  }
}

const ACTIONS = [
  'invoice',
  'voucher',
  'refund',
  'journal',
  'allocate',
  'note',
  'editInvoice',
  'moveInvoice',
  'cancelInvoice',
  'editVoucher',
  'cancelVoucher',
  'bounce',
  'openingBill',
  'editOpening',
]
const COMMON = [
  'invoice',
  'invoice',
  'voucher',
  'voucher',
  'voucher',
  'bounce',
  'editInvoice',
  'moveInvoice',
]

const rupees = (max) =>
  fc.integer({ min: 100, max: max * 100 }).map((paise) => toAmount(exact(paise).div(100)))
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS, ...COMMON),
    party: fc.constantFrom(0, 0, 0, 1),
    which: fc.nat(20),
    selling: fc.boolean(),
    deducts: fc.boolean(),
    date: fc.constantFrom(...DAYS),
    rate: rupees(500),
    amount: rupees(6000),
  }),
  { minLength: 40, maxLength: 40 },
)

test(
  "on every day, each party's outstanding agrees with its ledger",
  { timeout: 600_000 },
  async () => {
    const accepted = new Set()
    const property = fc.asyncProperty(fc.noBias(steps), async (plan) => {
      const books = await openBooks(server)
      const parties = [
        await books.party('customer', '24', { openingBalance: '900' }),
        await books.party('supplier', '27', { openingBalance: '-700' }),
      ]
      const clerk = clerkIn(books, parties, await books.item())
      for (const step of plan) {
        const reply = await clerk[step.action]({ ...step, party: parties[step.party] })
        if (reply?.status === 200) accepted.add(step.action)
        else if (reply) expect(reply).toMatchObject({ status: 422 })
      }

      await books.expectWhole()
      for (const to of DAYS) {
        const sides = await Promise.all(
          ['receivable', 'payable'].map((side) => books.report('outstanding', { to, side })),
        )
        for (const { id: partyId } of parties) {
          const [receivable, payable] = sides.map(
            ({ rows }) => rows.find((row) => row.partyId === partyId)?.net,
          )
          expect(toAmount(exact(receivable).minus(exact(payable)))).toBe(
            await moneyIn(books).balance({ partyId }, to),
          )
        }
      }
    })
    await fc.assert(property, {
      seed: 20260401,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 8),
      endOnFailure: true,
    })
    expect(ACTIONS.filter((action) => !accepted.has(action))).toEqual([])
  },
)
