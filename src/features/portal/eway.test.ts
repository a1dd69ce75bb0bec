import { expect } from 'vitest'
import { expectRefusal, firmIn } from '../../testing/test-books'
import { aBill, handle, lorry, usePortalServer } from './testing/portal-books'

const { at, scenario } = usePortalServer()
const reason = 'orderCancelled'
const atVapi = { vehicleNo: 'mh 4 cd 56', place: 'Vapi', stateCode: '24' }

scenario('200 km is valid to the end of tomorrow, and 201 km a day longer', async (books) => {
  const validity = async (distanceKm) =>
    (await (await aBill(books)).do('ewaybill', { ...lorry, distanceKm })).ewbValidUntil
  expect(await validity(200)).toBe('2026-05-11T18:29:00.000Z')
  expect(await validity(201)).toBe('2026-05-12T18:29:00.000Z')
  // Already the 11th in India, though not yet in UTC.
  at('11T00:10:00')
  expect(await validity(1)).toBe('2026-05-12T18:29:00.000Z')
})

scenario('what is missing is named', async (books) => {
  const bill = await aBill(books)
  expectRefusal(await bill.try('ewaybill', { distanceKm: 280 }), 422, 'vehicleNeeded', 'vehicleNo')
  expectRefusal(
    await bill.try('ewaybill', { vehicleNo: 'GJ05AB1234' }),
    422,
    'distanceNeeded',
    'distanceKm',
  )
  expectRefusal(await bill.try('ewaybill', { ...lorry, mode: 'rail' }), 422, 'lrNeeded', 'lrNo')
  expectRefusal(
    await bill.try('ewaybill', { ...lorry, credentials: null }),
    422,
    'credentialsNeeded',
  )
  const byRail = await bill.do('ewaybill', {
    ...lorry,
    mode: 'rail',
    lrNo: 'RR-9',
    lrDate: '2026-05-10',
  })
  expect(byRail).toMatchObject({
    vehicleNo: null,
    lrNo: 'RR-9',
    ewbValidUntil: '2026-05-12T18:29:00.000Z',
  })
})

scenario(
  'Part A starts to run with its first vehicle, and a later one does not lengthen it',
  async (books) => {
    const bill = await aBill(books)
    expect(
      (await bill.do('ewaybill', { partAOnly: true, distanceKm: 280 })).ewbValidUntil,
    ).toBeNull()
    expectRefusal(await bill.edit({ freight: '5' }), 422, 'heldByPortal')
    at('12T09:00:00')
    const ends = { ewbValidUntil: '2026-05-14T18:29:00.000Z' }
    expect(await bill.do('ewaybill/vehicle', { ...atVapi, vehicleNo: 'GJ05AB1234' })).toMatchObject(
      ends,
    )
    at('13T09:00:00')
    expect(await bill.do('ewaybill/vehicle', atVapi)).toMatchObject({
      ...ends,
      vehicleNo: 'MH04CD0056',
    })
    expect((await bill.status()).ewayBill.legs).toHaveLength(2)
  },
)

scenario('validity is extended only within eight hours of its end', async (books) => {
  const bill = await aBill(books)
  await bill.do('ewaybill', lorry)
  const delay = { ...atVapi, pin: '396191', remainingKm: 150, reason: 'accident' }
  const expiring = async () => (await books.user.get(books.at('portal'))).expiring.count
  expect(await expiring()).toBe(0)
  at('12T15:58:00')
  expect(await expiring()).toBe(1)
  expectRefusal(await bill.try('ewaybill/extend', delay), 422, 'notExtendable')
  at('13T07:58:00')
  expect((await bill.do('ewaybill/extend', delay)).ewbValidUntil).toBe('2026-05-14T18:29:00.000Z')
})

scenario(
  'an e-way bill is cancelled within 24 hours; after it expires the bill is free',
  async (books) => {
    const [early, late] = [await aBill(books), await aBill(books)]
    for (const bill of [early, late]) await bill.do('ewaybill', lorry)
    at('11T14:04:00')
    expect(await early.do('ewaybill/cancel', { reason })).toMatchObject({
      status: 'posted',
      ewbNo: null,
      portalTest: false,
    })
    expect((await early.edit({ freight: '5' })).status).toBe(200)
    at('11T14:06:00')
    expect((await late.try('cancel', { reason })).body).toMatchObject({
      details: { portalCode: '315' },
    })
    at('13T00:00:00')
    expect((await late.do('cancel', { reason, credentials: null })).status).toBe('cancelled')
  },
)

scenario(
  'a firm that must e-invoice gets the IRN first, and the desk lists what lacks one',
  async (books) => {
    const bill = await aBill(books)
    await aBill(books, {}, { gstin: null })
    expect((await books.user.get(books.at('portal'))).irn.rows).toMatchObject([{ id: bill.id }])
    expect((await books.user.get(books.at('home'))).alerts).toContainEqual(
      expect.objectContaining({ href: '/portal' }),
    )
    expectRefusal(await bill.try('ewaybill', lorry), 422, 'irnFirst')
    await bill.do('einvoice', { ewayBill: lorry })
    expect(await books.user.get(books.at('portal'))).toMatchObject({
      irn: { count: 0 },
      eway: { count: 1 },
    })
  },
  { mustEinvoice: true },
)

scenario('Home counts what the law asks for', async (books) => {
  const [cloth, jute] = [await books.item(), await books.item({ gstRate: '0' })]
  const sell = async (state, party, item, qty) =>
    books.sell(await books.party('customer', state, party), [[item, qty, '100']])
  await sell('27', {}, cloth, '476.19')
  await sell('24', {}, cloth, '900')
  await sell('27', {}, jute, '900')
  const owed = [
    await sell('27', {}, cloth, '476.2'),
    await sell('24', { city: 'Rajkot', pin: '360001' }, cloth, '900'),
  ]
  expect((await books.user.get(books.at('home'))).pendingEwayBills).toBe(2)
  expect((await books.user.get(books.at('portal'))).eway.rows.map(({ id }) => id).sort()).toEqual(
    owed.map(({ id }) => id).sort(),
  )
})

scenario('distance and transporter are remembered for the party and place', async (books) => {
  const first = await aBill(books)
  const usual = {
    distanceKm: 280,
    transporter: 'Sample Roadlines',
    transporterId: '24AAQCA8719H1ZC',
  }
  await first.do('ewaybill', { ...lorry, ...usual })
  const next = async (more) =>
    handle(
      books,
      await books.sell({ id: first.partyId }, [[await books.item(), '1', '1']], more),
    ).status()
  expect((await next({})).dispatch).toMatchObject({ ...usual, vehicleNo: null })
  expect(
    (await next({ shipTo: { name: 'Godown', ...firmIn('29') } })).dispatch.distanceKm,
  ).toBeNull()
})

scenario('goods coming in, going back and going abroad travel too', async (books) => {
  const cloth = await books.item()
  const sale = await aBill(books)
  const bought = await books.buy(
    await books.party('supplier', '27', { gstin: null }),
    [[cloth, '600', '100']],
    { supplierNo: 'W-7' },
  )
  const note = { type: 'creditNote', goodsReturned: true }
  const abroad = await books.party('customer', '24', {
    gstin: null,
    stateCode: '96',
    city: 'Dubai',
    pin: null,
  })
  const port = { name: 'Port', ...firmIn('27'), gstin: null }
  const cases = [
    [bought, { supplyType: 'I', subSupplyType: 1, docNo: 'W-7', fromGstin: 'URP' }],
    [
      await books.buy({ id: bought.partyId }, [[cloth, '9', '100']], {
        ...note,
        againstId: bought.id,
      }),
      { supplyType: 'O', subSupplyType: 8, docType: 'CHL' },
    ],
    [
      await books.sell({ id: sale.partyId }, [[{ id: sale.lines[0].itemId }, '9', '200']], {
        ...note,
        againstId: sale.id,
      }),
      { supplyType: 'I', subSupplyType: 7, fromStateCode: 27 },
    ],
    [
      await books.sell(abroad, [[cloth, '600', '100']], { shipTo: port }),
      { subSupplyType: 3, transType: 2, toStateCode: 96, actualToStateCode: 27 },
    ],
  ]
  for (const [document, entry] of cases) {
    const bill = handle(books, document)
    expect((await bill.do('ewaybill/upload', lorry)).billLists).toMatchObject([entry])
    expect((await bill.do('ewaybill')).ewbNo).toMatch(/^\d{14}$/)
  }
})
