import { randomUUID } from 'node:crypto'
import { billFor } from '@textile/core/order'
import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { expectRefusal, openBooks, scenariosOn, withLine } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const scenario = scenariosOn(server)

/** A customer's order for 1,000 m at 100 and 500 m at 60 less 2%. */
async function booked(books, more = {}) {
  const { user, at, party, item, bill } = books
  const [buyer, plain, printed] = [await party(), await item(), await item()]
  const input = {
    partyId: buyer.id,
    date: '2026-05-01',
    dueDate: '2026-05-31',
    lines: [
      { itemId: plain.id, qty: '1000', rate: '100' },
      { itemId: printed.id, qty: '500', rate: '60', discountPct: '2' },
    ],
    ...more,
  }
  const order = await user.post(at('orders'), input)
  const billOf = (index, qty, extra = {}) =>
    bill(
      order.kind,
      { id: order.partyId },
      [[[plain, printed][index], qty, '100', { orderLineId: order.lines[index].id }]],
      { orderId: order.id, ...extra },
    )
  return {
    buyer,
    plain,
    printed,
    input,
    order,
    billOf,
    deliver: (...args) => user.post(at('invoices'), billOf(...args)),
    reread: () => user.get(`/orders/${order.id}`),
  }
}

describe('an order', () => {
  scenario("takes a number, a value and the party's broker", async (books) => {
    const broker = await books.party('broker')
    const buyer = await books.party('customer', '24', { brokerId: broker.id })
    const { order } = await booked(books, { partyId: buyer.id })
    expect(order).toMatchObject({
      number: 'SO/26-27/1',
      status: 'open',
      total: '129400.00',
      brokerId: broker.id,
    })
    expect(
      (await booked(books, { partyId: buyer.id, brokerId: null, kind: 'purchase' })).order,
    ).toMatchObject({ number: 'PO/26-27/1', brokerId: null })
  })

  scenario('closes line by line, and too much of one line does not fill another', async (books) => {
    const { deliver, reread } = await booked(books)
    await deliver(0, '1600')
    expect(await reread()).toMatchObject({
      status: 'partlyBilled',
      version: 1,
      lines: [
        { billedQty: '1600.000', pendingQty: '0.000' },
        { billedQty: '0.000', pendingQty: '500.000' },
      ],
    })
    await books.user.post(books.at('invoices'), { ...billFor(await reread()), date: '2026-05-12' })
    expect(await reread()).toMatchObject({ status: 'closed', bills: [{}, { total: '30870.00' }] })
  })

  scenario(
    'moves back when a bill is edited, unlinked or cancelled, and ignores drafts and returns',
    async (books) => {
      const { buyer, plain, deliver, reread } = await booked(books)
      await deliver(0, '1000', { status: 'draft' })
      expect((await reread()).status).toBe('open')
      const [first, second] = [await deliver(0, '1000'), await deliver(1, '500')]
      const note = await books.sell(
        buyer,
        [[plain, '10', '100', { orderLineId: first.lines[0].orderLineId }]],
        { type: 'creditNote', againstId: first.id, goodsReturned: true },
      )
      expect((await reread()).status).toBe('closed')
      await books.user.delete(`/invoices/${note.id}`)
      const edited = await books.user.put(
        `/invoices/${second.id}`,
        withLine(second, { qty: '499.5' }),
      )
      expect(await reread()).toMatchObject({
        status: 'partlyBilled',
        lines: [{}, { pendingQty: '0.500' }],
      })
      await books.user.put(`/invoices/${second.id}`, {
        ...withLine(edited, { orderLineId: null }),
        orderId: null,
      })
      await books.user.delete(`/invoices/${first.id}`)
      expect((await reread()).status).toBe('open')
    },
  )

  scenario('follows its own edit, and keeps what bills name', async (books) => {
    const { order, printed, deliver } = await booked(books)
    await deliver(0, '800')
    const edit = (change) => books.user.send('PUT', `/orders/${order.id}`, change)
    expectRefusal(await edit({ ...order, lines: [order.lines[1]] }), 422, 'lineBilled', 'lines')
    expectRefusal(
      await edit(withLine(order, { itemId: printed.id })),
      422,
      'lineBilled',
      'lines.0.itemId',
    )
    expectRefusal(
      await edit({ ...order, partyId: (await books.party()).id }),
      422,
      'orderBilled',
      'partyId',
    )
    expectRefusal(await edit({ ...order, dueDate: '2026-04-30' }), 422, 'invalid', 'dueDate')
    expectRefusal(
      await books.user.send('PUT', `/items/${printed.id}`, { ...printed, unit: 'kg' }),
      422,
      'itemInUse',
      'unit',
    )
    expect(
      (await edit({ ...order, lines: [{ ...order.lines[0], qty: '800' }] })).body,
    ).toMatchObject({ status: 'closed', number: order.number, total: '80000.00' })
  })

  scenario('is closed short and reopened, even in a locked period', async (books) => {
    const { order, deliver } = await booked(books)
    await deliver(0, '400')
    await books.user.put(`/companies/${books.company.id}`, {
      ...books.company,
      lockedUntil: '2026-05-31',
    })
    const closed = await books.user.post(`/orders/${order.id}/close`, { reason: 'Season over' })
    expect(closed).toMatchObject({
      status: 'closed',
      endReason: 'Season over',
      lines: [{ pendingQty: '0.000' }, { pendingQty: '0.000' }],
    })
    expectRefusal(await books.user.send('POST', `/orders/${order.id}/close`), 422, 'notPending')
    expect(await books.user.post(`/orders/${order.id}/reopen`)).toMatchObject({
      status: 'partlyBilled',
      lines: [{ pendingQty: '600.000' }, {}],
    })
  })

  scenario('is cancelled only without bills, and then takes none', async (books) => {
    const { order, deliver, billOf } = await booked(books)
    const invoice = await deliver(0, '1')
    expectRefusal(await books.user.send('DELETE', `/orders/${order.id}`), 422, 'orderBilled')
    await books.user.delete(`/invoices/${invoice.id}`)
    expect(await books.user.delete(`/orders/${order.id}`)).toMatchObject({
      status: 'cancelled',
      number: order.number,
    })
    expectRefusal(
      await books.user.send('POST', books.at('invoices'), billOf(0, '1')),
      422,
      'orderCancelled',
    )
  })

  scenario('refuses a bill of another party, kind, item or company', async (books) => {
    const { printed, billOf } = await booked(books)
    const foreign = await booked(await openBooks(server))
    const tryBill = (body) => books.user.send('POST', books.at('invoices'), body)
    expectRefusal(
      await tryBill(billOf(0, '1', { partyId: (await books.party()).id })),
      422,
      'otherParty',
      'partyId',
    )
    expectRefusal(
      await tryBill(billOf(0, '1', { kind: 'purchase', supplierNo: '7' })),
      422,
      'otherOrder',
    )
    expectRefusal(
      await tryBill(withLine(billOf(0, '1'), { itemId: printed.id })),
      422,
      'notOnOrder',
      'lines.0.itemId',
    )
    expectRefusal(
      await tryBill(withLine(billOf(0, '1'), { orderLineId: randomUUID() })),
      422,
      'notOnOrder',
    )
    expectRefusal(await tryBill(billOf(0, '1', { orderId: null })), 422, 'notOnOrder')
    expectRefusal(
      await tryBill(billOf(0, '1', { orderId: foreign.order.id })),
      422,
      'unknownRecord',
      'orderId',
    )
  })

  scenario('counts bills that arrive at once', async (books) => {
    const { deliver, reread } = await booked(books)
    await Promise.all(Array.from({ length: 8 }, () => deliver(0, '125')))
    expect((await reread()).lines[0].billedQty).toBe('1000.000')
  })

  test('that has drifted from its bills fails the books check', async () => {
    const books = await openBooks(server)
    const { order } = await booked(books)
    await server.db.execute(sql`update order_lines set billed_qty = 5 where order_id = ${order.id}`)
    expect((await books.user.get(books.at('check'))).problems).toEqual([
      'The order SO/26-27/1 does not agree with its bills.',
    ])
  })
})

describe('pending orders', () => {
  scenario('are listed, searched and flagged on Home once overdue', async (books) => {
    const [late, inTime] = [
      await booked(books, { reference: 'PO_77' }),
      await booked(books, { dueDate: '2026-06-01' }),
    ]
    server.setClock('2026-05-31T19:00:00Z') // 1 June in India
    const numbers = async (query) =>
      (await books.user.get(books.at(`orders?${query}`))).rows.map(({ number }) => number)
    expect(await numbers('show=overdue')).toEqual([late.order.number])
    expect(await numbers('q=o_7')).toEqual([late.order.number])
    expect(await numbers('show=pending')).toEqual([inTime.order.number, late.order.number])
    expect((await books.user.get(books.at('home'))).alerts).toContainEqual({
      phrase: expect.objectContaining({ values: { orders: 1 } }),
      href: '/reports/pending-orders?show=overdue',
    })
  })

  scenario('are reported as they stood on any day', async (books) => {
    const { order, deliver } = await booked(books)
    await deliver(0, '400', { date: '2026-05-10' })
    await deliver(0, '600', { date: '2026-06-10' })
    server.setClock('2026-07-01T06:00:00Z')
    await books.user.post(`/orders/${order.id}/close`)
    const on = (to, more = {}) => books.report('pending-orders', { to, ...more })
    expect((await on('2026-04-30')).rows).toEqual([])
    expect((await on('2026-05-31', { show: 'overdue' })).rows).toEqual([])
    expect(await on('2026-06-05', { show: 'overdue' })).toMatchObject({
      rows: [
        { pendingQty: '600.000', daysOverdue: 5, stockQty: '99600.000', value: '60000.00' },
        { pendingQty: '500.000', value: '29400.00' },
      ],
      totals: { value: '89400.00' },
    })
    expect((await on('2026-06-30')).totals.value).toBe('29400.00')
    expect((await on('2026-07-01')).rows).toEqual([])
  })

  scenario('are set against stock and purchase orders', async (books) => {
    const cloth = await books.item({ openingQty: '300' })
    const lines = (qty) => [{ itemId: cloth.id, qty, rate: '10' }]
    await booked(books, { lines: lines('1000') })
    await booked(books, { kind: 'purchase', lines: lines('450') })
    expect((await books.report('orders-against-stock', { to: '2026-05-15' })).rows).toMatchObject([
      {
        toDeliver: '1000.000',
        stockQty: '300.000',
        freeQty: '0.000',
        toReceive: '450.000',
        shortQty: '250.000',
        overdueQty: '0.000',
      },
    ])
  })

  scenario('show a broker their own orders, and no stock', async (books) => {
    const broker = await books.party('broker')
    const [theirs, others] = [await booked(books, { brokerId: broker.id }), await booked(books)]
    const login = await books.member({
      role: 'broker',
      canViewReports: true,
      brokerPartyId: broker.id,
    })
    const report = (type) =>
      login.send('GET', `/reports/${type}?companyId=${books.company.id}&to=2026-05-15`)
    expect((await report('pending-orders')).body.rows).toMatchObject(
      Array(2).fill({ orderId: theirs.order.id, stockQty: null }),
    )
    expectRefusal(await report('orders-against-stock'), 403, 'forbidden')
    expect((await login.get(books.at('orders'))).rows).toMatchObject([{ id: theirs.order.id }])
    expectRefusal(await login.send('GET', `/orders/${others.order.id}`), 404, 'notFound')
  })
})
