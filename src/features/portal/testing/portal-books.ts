import { beforeEach } from 'vitest'
import { caller, scenariosOn } from '../../../testing/test-books'
import { useServer } from '../../../testing/test-server'

export const credentials = { username: 'resham_api', password: 'Loom#Secret-77' }
export const lorry = { vehicleNo: 'GJ05AB1234', distanceKm: 280 }

/** A server whose clock stands at 14:05 in India on 10 May 2026, the day of the test bills. */
export function usePortalServer(env = {}) {
  const server = useServer({ PORTAL_TIMEOUT_MS: '14000', ...env })
  const at = (clock) => server.setClock(`2026-05-${clock}+05:30`)
  beforeEach(() => at('10T14:05:00'))
  return {
    server,
    /** `at('11T14:04:00')` is that day of May, in Indian time. */
    at,
    scenario: scenariosOn(server),
    portalWill: (outcome, more = {}) => caller(server).post('/stand-in/next', { outcome, ...more }),
  }
}

/** Short ways to take one document to the portal. */
export function handle({ user }, document, collection = 'invoices') {
  const path = `/${collection}/${document.id}`
  const read = () => user.get(path)
  return {
    ...document,
    path,
    read,
    status: () => user.get(`${path}/portal`),
    do: (route, body = {}) => user.post(`${path}/${route}`, { credentials, ...body }),
    try: (route, body = {}) => user.send('POST', `${path}/${route}`, { credentials, ...body }),
    edit: async (change) => user.send('PUT', path, { ...(await read()), ...change }),
  }
}

/** 300 m at 200 to Bhiwandi: 60,000 and 3,000 IGST. */
export async function aBill(books, more = {}, party = {}) {
  const buyer = await books.party('customer', '27', party)
  return handle(books, await books.sell(buyer, [[await books.item(), '300', '200']], more))
}
