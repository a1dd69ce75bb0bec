import { once } from 'node:events'
import { createServer } from 'node:http'
import { expect, onTestFinished, test, vi } from 'vitest'
import { caller, openBooks, signUp } from '../../../src/testing/test-books'
import { useServer } from '../../../src/testing/test-server'
import { createApi, Unreachable } from './api'

const server = useServer()

function clientOf({ token, refreshToken }, url = server.url) {
  let tokens = { token, refreshToken }
  const connection = {
    serverUrl: () => url,
    tokens: () => tokens,
    keepTokens: vi.fn(async (next) => void (tokens = next)),
    onSignedOut: vi.fn(),
  }
  return { api: createApi(connection), ...connection }
}

async function standBetween(handle) {
  const between = createServer(handle).listen(0, '127.0.0.1')
  await once(between, 'listening')
  onTestFinished(() => void between.close().closeAllConnections())
  return `http://127.0.0.1:${between.address().port}`
}

const COMPANIES = { method: 'GET', path: '/companies' }

test('requests whose token has expired share one refresh', async () => {
  const { api, keepTokens } = clientOf(await signUp(server))
  server.setClock(Date.now() + 16 * 60_000)
  expect(await Promise.all([api(COMPANIES), api(COMPANIES)])).toEqual(
    Array(2).fill({ rows: [], next: null }),
  )
  expect(keepTokens).toHaveBeenCalledTimes(1)
})

test('a session that was signed out returns to sign-in', async () => {
  const user = await signUp(server)
  const { api, onSignedOut } = clientOf(user)
  await caller(server).post('/auth/logout', { refreshToken: user.refreshToken })
  await expect(api(COMPANIES)).rejects.toMatchObject({ status: 401 })
  expect(onSignedOut).toHaveBeenCalledTimes(1)
})

test('a write whose reply times out is tried again, and saved once', async () => {
  const { user, at } = await openBooks(server)
  let arrived = 0
  const url = await standBetween(async (request, response) => {
    const { authorization, 'idempotency-key': key } = request.headers
    const body = Buffer.concat(await request.toArray())
    const reply = await fetch(server.url + request.url, {
      method: 'POST',
      headers: { authorization, 'idempotency-key': key },
      body,
    })
    if (++arrived > 1) response.end(await reply.text())
  })
  const body = { name: 'Ambika', type: 'customer', stateCode: '24' }
  expect(
    await clientOf(user, url).api({
      method: 'POST',
      path: at('parties'),
      body,
      key: 'once',
      timeoutMs: 3000,
    }),
  ).toMatchObject(body)
  expect((await user.get(at('parties'))).rows).toHaveLength(1)
})

test("a proxy's error page and a hotspot's sign-in page both count as no answer", async () => {
  for (const status of [502, 200]) {
    const url = await standBetween((_request, response) =>
      response.writeHead(status).end('<html>Not the server</html>'),
    )
    await expect(clientOf({}, url).api(COMPANIES)).rejects.toBeInstanceOf(Unreachable)
  }
})
