import NetInfo from '@react-native-community/netinfo'
import { Unreachable, type ApiRequest } from '@textile/client/api'
import { AppState } from 'react-native'
import { api } from './session'
import { createStore } from './store'

/** Whether our server answers. An office network reaches it with no internet, so only it is asked. */
export const online = createStore(true)

const SLOW_MS = 2000
const HEALTH_TIMEOUT_MS = 8000
const WATCH_MS = 5000

function report(answers: boolean): boolean {
  if (online.get() !== answers) online.set(answers)
  return answers
}

let checking: Promise<boolean> | null = null

export function checkLine(): Promise<boolean> {
  checking ??= api({ method: 'GET', path: '/health', timeoutMs: HEALTH_TIMEOUT_MS, once: true })
    .then(() => report(true))
    .catch(() => report(false))
    .finally(() => (checking = null))
  return checking
}

/** A request that also notices a dead line, without waiting out its own timeout and retry. */
export async function ask<Reply>(request: ApiRequest): Promise<Reply> {
  const slow = setTimeout(() => void checkLine(), SLOW_MS)
  try {
    const reply = await api<Reply>(request)
    report(true)
    return reply
  } catch (error) {
    if (error instanceof Unreachable) await checkLine()
    else report(true)
    throw error
  } finally {
    clearTimeout(slow)
  }
}

/** Until stopped, looks for the line while it is down, and calls `onTick` while it is up. */
export function watchLine(onTick: () => void): () => void {
  // NetInfo would otherwise poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const timer = setInterval(() => (online.get() ? onTick() : void checkLine()), WATCH_MS)
  const stopNetwork = NetInfo.addEventListener(() => void checkLine())
  const waking = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void checkLine(),
  )
  return () => {
    clearInterval(timer)
    stopNetwork()
    waking.remove()
  }
}
