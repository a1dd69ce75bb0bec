import { expect } from 'vitest'
import { expectRefusal, scenariosOn, withLine } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const scenario = scenariosOn(useServer())

for (const kind of ['sale', 'purchase']) {
  scenario(`the goods of a ${kind} go back at no more than their billed rate`, async (books) => {
    const { user, at, party, item, bill, reread } = books
    const [firm, cloth] = [await party(), await item()]
    const enter = (line, more = {}) =>
      user.send('POST', at('invoices'), bill(kind, firm, [[cloth, ...line]], more))
    const { body: billed } = await enter(['100', '200', { discountPct: '10' }])
    const against = { againstId: billed.id, type: 'creditNote', goodsReturned: true }

    for (const line of [
      ['10', '200'],
      ['10', '201', { discountPct: '10' }],
    ])
      expectRefusal(await enter(line, against), 422, 'aboveBilledRate', 'lines.0.rate')
    expect((await enter(['10', '180'], against)).body.taxable).toBe('1800.00')

    const lowered = withLine(await reread(billed), { rate: '199' })
    expectRefusal(
      await user.send('PUT', `/invoices/${billed.id}`, lowered),
      422,
      'noteInTheWay',
      'lines.0.rate',
    )

    await enter(['90', '5'], { againstId: billed.id, type: 'debitNote' })
    expect((await enter(['10', '185'], against)).body.taxable).toBe('1850.00')
  })
}

/** A bill of 100 m at ₹100, and short ways to note and change it. */
async function billed({ user, at, party, item, bill, reread }, kind, more = {}) {
  const [firm, cloth] = [await party(), await item()]
  const enter = (qty, rate, fields) =>
    user.send('POST', at('invoices'), bill(kind, firm, [[cloth, qty, rate]], fields))
  const { body: made } = await enter('100', '100', more)
  const note =
    (fields) =>
    (qty, rate, extra = {}) =>
      enter(qty, rate, { againstId: made.id, ...fields, ...extra })
  return {
    made,
    lower: note({ type: 'creditNote' }),
    raise: note({ type: 'debitNote' }),
    giveBack: note({ type: 'creditNote', goodsReturned: true }),
    edit: async (document, line, header = {}) =>
      user.send('PUT', `/invoices/${document.id}`, {
        ...withLine(await reread(document), line),
        ...header,
      }),
    cancel: ({ id }) => user.send('DELETE', `/invoices/${id}`),
    owed: async () => (await reread(made)).balanceDue,
  }
}

for (const kind of ['sale', 'purchase']) {
  scenario(`a note on a ${kind} starts where the earlier ones left it`, async (books) => {
    const { lower, raise, giveBack, owed } = await billed(books, kind)
    await lower('100', '10')
    expectRefusal(await giveBack('50', '100'), 422, 'aboveBilledRate', 'lines.0.rate')
    expect((await giveBack('50', '90')).body.total).toBe('4725.00')
    for (const note of [lower, raise])
      expectRefusal(await note('100', '1'), 422, 'overKept', 'lines.0.qty')
    expectRefusal(await lower('1', '90.001'), 422, 'overCredited', 'lines.0.rate')
    // ₹10 off 20 of the 50 m leaves them all at ₹86.
    await lower('20', '10')
    expectRefusal(await giveBack('50', '86.001'), 422, 'aboveBilledRate')
    await giveBack('50', '86')
    expect(await owed()).toBe('0.00')
  })

  scenario(`nothing that a later note on a ${kind} rests on can change`, async (books) => {
    const { made, lower, giveBack, edit, cancel, owed } = await billed(books, kind)
    const { body: lowered } = await lower('100', '10')
    expectRefusal(await edit(made, { qty: '99' }), 422, 'noteInTheWay', 'lines.0.qty')
    expectRefusal(await edit(made, { rate: '9' }), 422, 'noteInTheWay', 'lines.0.rate')
    const { body: returned } = await giveBack('50', '90')
    await lower('50', '2')

    for (const rate of ['9', '11'])
      expectRefusal(await edit(lowered, { rate }), 422, 'noteInTheWay', 'lines.0.rate')
    for (const rate of ['99', '101'])
      expectRefusal(await edit(made, { rate }), 422, 'noteInTheWay', 'lines.0.rate')
    expectRefusal(await cancel(lowered), 422, 'noteInTheWay')
    expectRefusal(await edit(returned, { qty: '51' }), 422, 'noteInTheWay', 'lines.0.qty')
    // An earlier note keeps its place, so the return after it does not count against it.
    expect((await edit(lowered, {}, { remarks: 'Agreed' })).status).toBe(200)

    await cancel(returned)
    await cancel(lowered)
    expect(await owed()).toBe('10395.00')
  })
}

scenario('notes give back no more freight than was charged', async (books) => {
  const { made, lower, raise, edit, cancel } = await billed(books, 'sale', { freight: '500' })
  expectRefusal(await lower('100', '1', { freight: '50000' }), 422, 'overFreight', 'freight')
  await lower('100', '0', { freight: '300' })
  expectRefusal(await lower('100', '0', { freight: '201' }), 422, 'overFreight', 'freight')
  expectRefusal(await edit(made, {}, { freight: '299' }), 422, 'noteInTheWay', 'freight')
  const { body: extra } = await raise('100', '0', { freight: '100' })
  expect((await lower('100', '0', { freight: '300' })).body.total).toBe('315.00')
  expectRefusal(await cancel(extra), 422, 'noteInTheWay')
})

scenario("a return gives back its share of the bill's discount", async (books) => {
  const { lower, giveBack, owed } = await billed(books, 'sale', { discount: '1000' })
  expectRefusal(await giveBack('40', '100'), 422, 'discountKept', 'discount')
  await giveBack('40', '100', { discount: '400' })
  expectRefusal(await lower('60', '91'), 422, 'overCredited', 'lines.0.rate')
  expect(await owed()).toBe('5670.00')
})

scenario(
  "a bill's notes are read whole, newest first, and a draft joins them when posted",
  async (books) => {
    const { made, lower, raise, giveBack, edit } = await billed(books, 'sale')
    const { body: draft } = await giveBack('10', '100', { status: 'draft' })
    books.server.setClock('2026-06-01T06:00:00Z')
    const notes = [await lower('100', '10'), await raise('100', '4'), await lower('100', '1')]
    expect((await books.user.get(`/invoices/${made.id}/notes`)).rows).toMatchObject(
      notes.reverse().map(({ body: { id, lines } }) => ({ id, lines })),
    )
    expectRefusal(await edit(draft, {}, { status: 'posted' }), 422, 'aboveBilledRate')
    expect((await edit(draft, { rate: '93' }, { status: 'posted' })).body.taxable).toBe('930.00')
  },
)
