import { constants, generateKeyPairSync, privateDecrypt } from 'node:crypto'
import { expect, test } from 'vitest'
import { irnHash, portalMoment } from '../portal-format'
import { decrypt, encrypt } from './nic-crypto'
import { EWAY, IRP, Wire } from './nic-wire'

// Made with `openssl enc -aes-256-ecb -K <key> -a -A` and `openssl dgst -sha256 -mac HMAC`.
const APP_KEY = Buffer.from(
  '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f',
  'hex',
)
const SEK = Buffer.from('a0a1a2a3a4a5a6a7a8a9aaabacadaeafb0b1b2b3b4b5b6b7b8b9babbbcbdbebf', 'hex')
const SEK_UNDER_APP_KEY = '3J8B/Xa4fA0PS+iFCwvs4GANB6O5ssTkCCFT1tFweqafO3UEkm+L024xGOkDpM1K'
const BODY = { Irn: 'સાડી', CnlRsn: '2' }
const BODY_UNDER_SEK = '+1MO5We+GeDP1F0AVWHlAGmi+xR5JT+sx/30IZxLWNeQbYAT2Gsu5DODTN3s15o+'
const LOOK_UP = {
  status: '1',
  data: 'fKzbh5VVfoBE7hCDpbAAQnw8zjMjYa/vOA+sU9XF4wk=',
  rek: 'n9QrCLJdpm8dY1n9sG/HS2oCBbyhEdl3RyF7NpO2zSbdqDw7kJRVRV83wQr6wYW2',
  hmac: 'DAbKgmTllHVpZgJz+qJ1wi23uQpEtQ0Y8N7ZMnOolQA=',
}

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

/** A portal that grants the fixed session key, and answers every call with `reply()`. */
function scripted(dialect, reply) {
  const seen = { logins: [], calls: [], now: new Date('2026-05-10T04:30:00Z') }
  const endpoint = {
    url: 'https://portal.invalid',
    clientId: 'id',
    clientSecret: 'secret',
    publicKey,
  }
  const wire = new Wire(dialect, endpoint, () => seen.now)
  async function line(request) {
    const body = request.method === 'POST' ? await request.json() : null
    if (!request.url.endsWith('/auth')) {
      seen.calls.push({ headers: Object.fromEntries(request.headers), body })
      return reply()
    }
    const block = privateDecrypt(
      { key: privateKey, padding: constants.RSA_NO_PADDING },
      Buffer.from(body.Data, 'base64'),
    )
    expect([...block.subarray(0, 2)]).toEqual([0, 2])
    const login = JSON.parse(atob(block.subarray(block.indexOf(0, 2) + 1).toString()))
    seen.logins.push(login)
    const sek = encrypt(Buffer.from(login.AppKey ?? login.app_key, 'base64'), SEK)
    const Data = { AuthToken: 'token', Sek: sek, TokenExpiry: '2026-05-10 16:00:00' }
    return Response.json({ Status: '1', Data, status: '1', authtoken: 'token', sek })
  }
  const call = (more = {}, request = { path: '/call', body: BODY }) => {
    const credentials = { username: 'user', password: 'pass' }
    const deadline = AbortSignal.timeout(10_000)
    return wire.call({ companyId: 'a', gstin: 'G', credentials, line, deadline, ...more }, request)
  }
  return { seen, call }
}

const echo = () => Response.json({ Status: 1, Data: BODY_UNDER_SEK })

test('the session key and a body match the openssl vectors', async () => {
  expect(decrypt(APP_KEY, SEK_UNDER_APP_KEY)).toEqual(SEK)
  expect(encrypt(APP_KEY, SEK)).toBe(SEK_UNDER_APP_KEY)
  const { seen, call } = scripted(IRP, echo)
  expect(await call()).toEqual({ data: BODY })
  expect(seen.logins).toEqual([
    {
      UserName: 'user',
      Password: 'pass',
      AppKey: expect.any(String),
      ForceRefreshAccessToken: false,
    },
  ])
  expect(seen.calls).toMatchObject([
    {
      body: { Data: BODY_UNDER_SEK },
      headers: {
        client_id: 'id',
        client_secret: 'secret',
        gstin: 'G',
        user_name: 'user',
        authtoken: 'token',
      },
    },
  ])
})

test('an e-way look-up opens with its own key, and only if its HMAC holds', async () => {
  const lookUp = (reply) => scripted(EWAY, () => Response.json(reply)).call({}, { path: '/get' })
  expect(await lookUp(LOOK_UP)).toEqual({ data: { ewbNo: 391009149369 } })
  await expect(lookUp({ ...LOOK_UP, hmac: 'AAAA' })).rejects.toMatchObject({ status: 504 })
})

test('a token is reused only for the same company and login, and only until it ends', async () => {
  const { seen, call } = scripted(IRP, echo)
  await call()
  await call()
  expect(seen.logins).toHaveLength(1)
  await call({ companyId: 'b' })
  await call({ credentials: { username: 'user', password: 'guess' } })
  expect(seen.logins).toHaveLength(3)
  seen.now = new Date('2026-05-10T16:00:00+05:30')
  await call()
  expect(seen.logins).toHaveLength(4)
})

test('a token that the portal drops is renewed once', async () => {
  const dropped = {
    Status: '0',
    ErrorDetails: btoa('[{"ErrorCode":"1005","ErrorMessage":"Invalid Token"}]'),
  }
  const replies = [echo(), Response.json(dropped), echo()]
  const { seen, call } = scripted(IRP, () => replies.shift())
  await call()
  expect(await call()).toEqual({ data: BODY })
  expect(seen.logins).toHaveLength(2)
})

test("a proxy's error page leaves the outcome unknown", async () => {
  const { call } = scripted(IRP, () => new Response('<h1>Bad gateway</h1>', { status: 502 }))
  await expect(call()).rejects.toMatchObject({ status: 504, code: 'portalSilent' })
})

test("the IRN is the hash that NIC's sandbox gave", () => {
  expect(irnHash('01AMBPG7773M002', '2022-09-16', 'INV', 'sinv-cfy-00067')).toBe(
    '706daeccda0ef6f818da78f3a2a05a1288731057373002289b46c3229289a2e7',
  )
})

test.each([
  ['2026-05-10 00:10:00', '2026-05-09T18:40:00.000Z'],
  ['10/05/2026 12:10:00 AM', '2026-05-09T18:40:00.000Z'],
  ['10/05/2026 12:10:00 PM', '2026-05-10T06:40:00.000Z'],
  ['10/05/2026 11:59:00 PM', '2026-05-10T18:29:00.000Z'],
])('%s is Indian time', (text, moment) => expect(portalMoment(text)).toBe(moment))
