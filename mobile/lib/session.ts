import AsyncStorage from '@react-native-async-storage/async-storage'
import { createApi } from '@textile/client/api'
import type { Session } from '@textile/core/auth'
import { defaultServerUrl } from './default-server'
import { queryClient } from './query-client'
import { createStore } from './store'
import { vault } from './vault'

export const session = createStore<Session | null>(null)
export const serverUrl = createStore(defaultServerUrl())
/** The company whose books are open; null shows the Company Picker. */
export const openCompanyId = createStore<string | null>(null)

const companyKey = (): string => `company.${session.get()?.user.id}`

async function keepSession(next: Session): Promise<void> {
  await vault.keep('session', JSON.stringify(next))
  session.set(next)
}

async function forgetSession(): Promise<void> {
  session.set(null)
  openCompanyId.set(null)
  queryClient.clear()
  await vault.forget('session')
}

export const api = createApi({
  serverUrl: serverUrl.get,
  tokens: session.get,
  async keepTokens(tokens) {
    const current = session.get()
    if (current) await keepSession({ ...current, ...tokens })
  },
  onSignedOut: () => void forgetSession(),
})

/** Reads what the last run left on the device. It needs no connection. */
export async function resumeSession(): Promise<void> {
  const [url, kept] = await Promise.all([AsyncStorage.getItem('server'), vault.read('session')])
  if (url) serverUrl.set(url)
  session.set(kept ? (JSON.parse(kept) as Session) : null)
  openCompanyId.set(kept && (await AsyncStorage.getItem(companyKey())))
}

export async function changeServer(url: string): Promise<void> {
  await AsyncStorage.setItem('server', url)
  serverUrl.set(url)
  await queryClient.resetQueries()
}

export async function startSession(
  path: '/auth/login' | '/auth/signup',
  body: unknown,
): Promise<void> {
  await keepSession(await api<Session>({ method: 'POST', path, body }))
}

export async function signOut(): Promise<void> {
  const refreshToken = session.get()?.refreshToken
  await forgetSession()
  // With no connection the device still forgets; the server's session then runs out by itself.
  await api({ method: 'POST', path: '/auth/logout', body: { refreshToken } }).catch(() => undefined)
}

export async function openCompany(id: string): Promise<void> {
  openCompanyId.set(id)
  await AsyncStorage.setItem(companyKey(), id)
}
