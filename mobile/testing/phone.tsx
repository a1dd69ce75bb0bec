import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { completeGstin } from '@textile/core/gstin'
import axios from 'axios'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { randomUUID } from 'node:crypto'
import { queryClient } from '@/lib/query-client'

configure({ asyncUtilTimeout: 60_000 })
// Else each unused query's timer keeps Jest alive for five minutes.
queryClient.setQueryDefaults([], { gcTime: Infinity })

export const PASSWORD = 'a long enough password'

/** A new owner's company on the test server, with one buyer and one cloth. */
export async function openBooks() {
  const server = axios.create({ baseURL: process.env.EXPO_PUBLIC_SERVER_URL })
  const post = async (path, body) => (await server.post(path, body)).data
  const email = `${randomUUID()}@example.com`
  const { token } = await post('/auth/signup', { email, password: PASSWORD })
  server.defaults.headers.Authorization = `Bearer ${token}`
  const place = { stateCode: '24', address: '5 Ring Road', city: 'Surat', pin: '395002' }
  const company = await post('/companies', {
    ...place,
    name: 'Resham Fabrics',
    gstin: '24AAQCA8719H1ZC',
    fyStart: '2020-04-01',
  })
  const at = (path) => `/companies/${company.id}/${path}`
  await post(at('parties'), {
    ...place,
    name: 'અંબિકા Cloth',
    type: 'customer',
    gstin: completeGstin('24ZZZFT1001A1Z'),
  })
  await post(at('items'), {
    name: 'Georgette',
    hsn: '540752',
    unit: 'm',
    gstRate: '5',
    openingQty: '5000',
  })
  return {
    email,
    get: async (path) => (await server.get(at(path))).data,
    add: (path, body) => post(at(path), body),
    /** The audit entry of the newest record in a collection. */
    async lastAudit(collection) {
      const [{ id }] = (await server.get(at(collection))).data.rows
      const params = { companyId: company.id, entityId: id }
      return (await server.get('/reports/audit-trail', { params })).data.rows[0]
    },
  }
}

/** The whole app from its own routes. `renderRouter` would freeze the clock that the server needs. */
export function launch() {
  // A real server answers when it likes, so its updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  return render(<ExpoRoot context={getMockContext('./app')} location="/" />)
}

export const see = (text) => screen.findAllByText(text)

export async function tap(name) {
  const find = () => screen.getAllByRole('button', { name, disabled: false }).at(-1)
  fireEvent.press(await waitFor(find))
}

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    const inputs = await screen.findAllByLabelText(label)
    fireEvent.changeText(inputs.at(-1), value)
  }
}
