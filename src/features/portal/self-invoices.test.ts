import { expect } from 'vitest'
import { expectRefusal, scenariosOn } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { handle, lorry } from './testing/portal-books'
import { website, websiteKey } from './testing/website'

const server = useServer()
const scenario = (name, run) =>
  scenariosOn(server)(
    name,
    (books) => {
      server.setClock('2027-01-05T14:05:00+05:30')
      return run(books)
    },
    { mustEinvoice: true },
  )
const date = '2027-01-05'
const service = { hsn: '996511', isService: true, unit: 'pcs', openingQty: '0' }
const fileOf = async ({ user }, bill) => (await user.get(`${bill.path}/einvoice/upload`))[0]

/** Freight of 10,000 at 5% from a transporter with no GSTIN. */
async function freightBill(books, more = {}, party = {}) {
  const supplier = await books.party('supplier', '24', { gstin: null, ...party })
  const lines = [[await books.item(service), '1', '10000']]
  return handle(books, await books.buy(supplier, lines, { date, reverseCharge: true, ...more }))
}

scenario(
  'self-invoices have their own series, which an edit cannot leave or join',
  async (books) => {
    const [own, plain] = [
      await freightBill(books),
      await freightBill(books, { reverseCharge: false }),
    ]
    const registered = await books.buy(
      await books.party('supplier'),
      [[await books.item(service), '1', '500']],
      { date, reverseCharge: true },
    )
    const draft = await freightBill(books, { status: 'draft' })
    const posted = (await draft.edit({ status: 'posted' })).body
    expect([own, plain, registered, posted].map(({ number }) => number)).toEqual([
      ...['RCM/26-27/1', 'PUR/26-27/1', 'PUR/26-27/2', 'RCM/26-27/2'],
    ])
    expectRefusal(await own.edit({ reverseCharge: false }), 422, 'otherSeries', 'reverseCharge')
    expectRefusal(await plain.edit({ reverseCharge: true }), 422, 'otherSeries', 'reverseCharge')
    expectRefusal(await own.edit({ partyId: registered.partyId }), 422, 'otherSeries', 'partyId')
    expect((await own.edit({ freight: '100' })).body.number).toBe('RCM/26-27/1')
    for (const bill of [plain, handle(books, registered)])
      expectRefusal(await bill.try('einvoice'), 422, 'noIrn')
    const { doc_issue } = await books.user.get(books.at('returns/gstr1?period=012027'))
    expect(doc_issue.doc_det).toMatchObject([
      { doc_num: 2, docs: [{ from: 'RCM/26-27/1', totnum: 2 }] },
    ])
  },
)

scenario('one of 2027 waits on the desk, and takes its IRN from a file', async (books) => {
  await freightBill(books, { date: '2026-12-31' })
  const bill = await freightBill(books)
  const waiting = async () =>
    (await books.user.get(books.at('portal'))).irn.rows.map(({ id }) => id)
  expect(await waiting()).toEqual([bill.id])
  const file = await fileOf(books, bill)
  expect(file).toMatchObject({
    TranDtls: { SupTyp: 'RCMDOM', RegRev: 'Y' },
    DocDtls: { No: 'RCM/26-27/2', Dt: '05/01/2027' },
    SellerDtls: { Gstin: 'URP', Pin: 395002, Stcd: '24' },
    BuyerDtls: { Gstin: books.company.gstin, Pos: '24' },
    ItemList: [{ TotItemVal: 10000 }],
    ValDtls: { CgstVal: 250, SgstVal: 250, TotInvVal: 10000 },
  })
  await books.user.post(books.at('signing-keys'), websiteKey)
  const text = JSON.stringify(await website([file], server.now()))
  const { outcomes } = await books.user.post(books.at('einvoice/results'), { text })
  expect(outcomes).toEqual([{ id: bill.id, number: bill.number, refusal: null }])
  expect(await waiting()).toEqual([])
})

scenario(
  'by API its lost reply is found, its note names our number, and both cancel',
  async (books) => {
    const bill = await freightBill(books, { supplierNo: 'LR 77', supplierDate: '2027-01-02' })
    await books.user.post('/stand-in/next', { outcome: 'lostReply' })
    await bill.try('einvoice')
    expect((await bill.do('portal/check')).irn).toHaveLength(64)
    const note = handle(
      books,
      await books.user.post(books.at('invoices'), {
        ...{
          kind: 'purchase',
          type: 'creditNote',
          date,
          partyId: bill.partyId,
          againstId: bill.id,
        },
        lines: [{ itemId: bill.lines[0].itemId, qty: '1', rate: '1000' }],
      }),
    )
    expect(await fileOf(books, note)).toMatchObject({
      DocDtls: { Typ: 'CRN' },
      RefDtls: { PrecDocDtls: [{ InvNo: 'RCM/26-27/1', InvDt: '05/01/2027' }] },
    })
    expect((await note.do('einvoice')).irn).toHaveLength(64)
    for (const each of [note, bill])
      expect(await each.do('cancel', { reason: 'duplicate' })).toMatchObject({
        status: 'cancelled',
        irnCancelled: true,
      })
  },
)

scenario('an imported service names its country, and imported goods get no IRN', async (books) => {
  const bill = await freightBill(books, {}, { stateCode: '96', pin: null, city: 'Milan' })
  expectRefusal(await bill.try('einvoice'), 422, 'portalNeeds', 'party.country')
  for (const [country, OrgCntry] of Object.entries({
    Italy: 'IT',
    'u.s.a.': 'US',
    Germany: 'DE',
    gb: 'GB',
  })) {
    const party = await books.user.get(`/parties/${bill.partyId}`)
    await books.user.put(`/parties/${party.id}`, { ...party, country })
    expect(await fileOf(books, bill)).toMatchObject({
      TranDtls: { SupTyp: 'RCMIMP' },
      SellerDtls: { Gstin: 'URP', Stcd: '96', Pin: 999999 },
      ItemList: [{ OrgCntry, IgstAmt: 500 }],
    })
  }
  expect((await bill.do('einvoice')).irn).toHaveLength(64)
  const goods = await books.buy({ id: bill.partyId }, [[await books.item(), '1', '90']], {
    date,
    reverseCharge: true,
  })
  expectRefusal(await handle(books, goods).try('einvoice'), 422, 'noIrn')
  expect((await books.user.get(books.at('portal'))).irn.count).toBe(0)
})

scenario("a self-invoice's goods get their e-way bill apart, in either order", async (books) => {
  const farmer = await books.party('supplier', '27', { gstin: null })
  const cotton = await books.item({ hsn: '520100', unit: 'kg' })
  for (const order of [
    ['einvoice', 'ewaybill'],
    ['ewaybill', 'einvoice'],
  ]) {
    const bill = handle(
      books,
      await books.buy(farmer, [[cotton, '1000', '70']], { date, reverseCharge: true, ...lorry }),
    )
    expect(await fileOf(books, bill)).not.toHaveProperty('EwbDtls')
    for (const route of order) await bill.do(route)
    expect(await bill.read()).toMatchObject({
      irn: expect.any(String),
      ewbNo: expect.stringMatching(/^\d{14}$/),
    })
    expect((await bill.do('cancel', { reason: 'duplicate' })).status).toBe('cancelled')
  }
})
