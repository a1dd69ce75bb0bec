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
