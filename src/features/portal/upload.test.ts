import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { serve } from '@hono/node-server'
import { expect, onTestFinished } from 'vitest'
import { caller, expectRefusal } from '../../testing/test-books'
import { StandIn } from './stand-in/stand-in'
import { aBill, lorry, usePortalServer } from './testing/portal-books'
import { website, websiteKey, websiteKeys } from './testing/website'

const { server, scenario } = usePortalServer({ PORTAL: '' })
const reason = 'duplicate'
const uploaded = async ({ user }, bill, options = {}) =>
  (await website(await user.get(`${bill.path}/einvoice/upload`), server.now(), options))[0]

function keyFile(name, key) {
  const path = join(server.services.settings.DATA_DIR, name)
  writeFileSync(path, key.export({ type: 'spki', format: 'pem' }))
  return path
}

async function restartWith(env) {
  await server.start(env)
  onTestFinished(() => server.start())
}

scenario('real books never get a made-up IRN', async (books) => {
  const bill = await aBill(books)
  expectRefusal(await bill.try('einvoice'), 422, 'noPortal')
  expect((await caller(server).send('POST', '/stand-in/next', { outcome: 'timeout' })).status).toBe(
    404,
  )
  for (const issuer of ['Stand-in portal', 'NIC Sandbox']) {
    const { SignedQRCode: text } = await uploaded(books, bill, { issuer })
    expectRefusal(await bill.try('einvoice/result', { text }), 422, 'testResult')
  }
  expect((await bill.read()).irn).toBeNull()
})

scenario('a pasted QR locks the bill only if it is whole and for this bill', async (books) => {
  await books.user.post(books.at('signing-keys'), websiteKey)
  const [bill, other] = [await aBill(books), await aBill(books)]
  const { SignedQRCode: text, Irn } = await uploaded(books, bill)
  expectRefusal(await books.user.send('DELETE', bill.path), 422, 'heldByPortal')
  expectRefusal(await bill.try('einvoice/result', { text: Irn }), 422, 'noResult', 'text')
  expectRefusal(
    await bill.try('einvoice/result', { text: text.slice(0, -9) }),
    422,
    'notSigned',
    'text',
  )
  expectRefusal(await other.try('einvoice/result', { text }), 422, 'otherDocument')
  await bill.edit({ freight: '1000' })
  expectRefusal(await bill.try('einvoice/result', { text }), 422, 'irnDiffers')
  await bill.edit({ freight: '0' })
  const done = await bill.do('einvoice/result', { text: ` ${text}\n`, ackNo: '162610000000009' })
  expect(done).toMatchObject({
    irn: Irn,
    signedQr: text,
    ackNo: '162610000000009',
    portalTest: false,
    outcomeUnknown: false,
  })

  expectRefusal(await bill.try('cancel', { reason }), 422, 'noPortal')
  expect((await bill.do('cancel', { reason, cancelledOnPortal: true })).status).toBe('cancelled')
  const trail = await books.report('audit-trail', { entityId: bill.id })
  expect(trail.rows.map(({ action }) => action)).toContain('portalCancelRecorded')
})

scenario("the operator's key vouches in every company", async (books) => {
  await restartWith({ IRP_SIGNING_KEYS: keyFile('signing.pem', websiteKeys.publicKey) })
  const bill = await aBill(books)
  await bill.do('einvoice/result', { text: (await uploaded(books, bill)).SignedQRCode })
  expect((await bill.status()).signature).toBe('verified')
})

scenario('many bills go in one file, and their results come back in one', async (books) => {
  await books.user.post(books.at('signing-keys'), websiteKey)
  const bills = [
    await aBill(books, lorry),
    await aBill(books, {}, { pin: null }),
    await aBill(books),
  ]
  const documents = bills.map(({ id }) => ({ path: 'invoices', id }))
  const { file, outcomes } = await books.user.post(books.at('einvoice/upload'), { documents })
  expect(outcomes.map(({ refusal }) => refusal?.field)).toEqual([undefined, 'party.pin', undefined])
  expect(file.map(({ EwbDtls }) => EwbDtls)).toEqual([
    { Distance: 280, TransMode: '1', VehNo: 'GJ05AB1234', VehType: 'R' },
    undefined,
  ])

  const stranger = { ...file[0], DocDtls: { ...file[0].DocDtls, No: 'X/9' } }
  const replies = await website([...file, stranger], server.now())
  Object.assign(replies[0], {
    EwbNo: 391009149369,
    EwbDt: '2026-05-10 14:05:00',
    EwbValidTill: '2026-05-12 23:59:00',
  })
  const taken = await books.user.post(books.at('einvoice/results'), {
    text: JSON.stringify(replies),
  })
  expect(taken.outcomes.map(({ refusal }) => refusal?.code)).toEqual([
    undefined,
    undefined,
    'unknownBill',
  ])
  expect(await bills[0].read()).toMatchObject({
    ackNo: '162610000000001',
    ewbNo: '391009149369',
    ewbValidUntil: '2026-05-12T18:29:00.000Z',
  })
})

scenario(
  "the e-way upload file has the website's names, and the number is typed back in",
  async (books) => {
    const [bill, other] = [await aBill(books, { freight: '10' }), await aBill(books)]
    expect(await bill.do('ewaybill/upload', lorry)).toMatchObject({
      version: '1.0.0621',
      billLists: [
        {
          ...{
            userGstin: books.company.gstin,
            subSupplyType: 1,
            transType: 1,
            actualToStateCode: 27,
          },
          ...{ totalValue: 60010, igstValue: 3000.5, OthValue: 0.5, totInvValue: 63011 },
          ...{ transMode: 1, transDistance: 280, transDocNo: '', mainHsnCode: '540752' },
          itemList: [{ itemNo: 1, hsnCode: '540752', qtyUnit: 'MTR', igstRate: 5, cgstRate: 0 }],
        },
      ],
    })
    const typed = { ewbNo: '3910 0914 9360', madeOn: '2026-05-10', validTo: '2026-05-12' }
    await bill.do('ewaybill/typed', typed)
    expectRefusal(await other.try('ewaybill/typed', typed), 422, 'ewayTaken', 'ewbNo')
    const mended = await bill.do('ewaybill/typed', { ...typed, ewbNo: '391009149369' })
    expect(mended).toMatchObject({
      ewbNo: '391009149369',
      ewbValidUntil: '2026-05-12T18:29:00.000Z',
      outcomeUnknown: false,
    })
    expectRefusal(await bill.edit({ freight: '5' }), 422, 'heldByPortal')
  },
)

scenario('PORTAL=nic speaks over real HTTP, and a closed port leaves no flag', async (books) => {
  const standIn = new StandIn(join(server.services.settings.DATA_DIR, 'portal'), server.now)
  const portal = serve({ fetch: standIn.app.fetch, port: 0, hostname: '127.0.0.1' })
  await once(portal, 'listening')
  const [url, key] = [
    `http://127.0.0.1:${portal.address().port}`,
    keyFile('nic.pem', standIn.publicKey),
  ]
  await restartWith({
    ...{
      PORTAL: 'nic',
      NIC_MODE: 'sandbox',
      IRP_CLIENT_ID: 'stand-in',
      IRP_CLIENT_SECRET: 'stand-in',
    },
    ...{ IRP_URL: url, IRP_PUBLIC_KEY: key, EWAY_URL: `${url}/v1.03`, EWAY_PUBLIC_KEY: key },
  })
  const [bill, next] = [await aBill(books), await aBill(books)]
  expect(await bill.do('einvoice', { ewayBill: lorry })).toMatchObject({
    ewbNo: expect.any(String),
    portalTest: true,
  })
  expect((await bill.do('cancel', { reason })).status).toBe('cancelled')

  await once(portal.close(), 'close')
  expectRefusal(
    await next.try('einvoice', { credentials: { username: 'other', password: 'other' } }),
    502,
    'portalUnreachable',
  )
  expect((await next.read()).outcomeUnknown).toBe(false)
})

scenario(
  'one file asks for the IRN and its e-way bill, which no other file then may',
  async (books) => {
    const bill = await aBill(books)
    await books.user.post(books.at('signing-keys'), websiteKey)
    const file = await bill.do('einvoice/upload', { partAOnly: true, distanceKm: 280 })
    expect(file[0].EwbDtls).toEqual({ Distance: 280, TransId: books.company.gstin })
    await bill.do('einvoice/result', { text: JSON.stringify(await website(file, server.now())) })
    expectRefusal(await bill.try('ewaybill/upload', lorry), 422, 'byIrn')
  },
)
