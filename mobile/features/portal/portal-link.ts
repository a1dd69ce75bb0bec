import type { UseQueryResult } from '@tanstack/react-query'
import { Unreachable } from '@textile/client/api'
import { say } from '@textile/core/phrase'
import type { Credentials, PortalKind, PortalStatus } from '@textile/core/portal'
import { Refusal } from '@textile/core/refusal'
import { useEffect } from 'react'
import { useCompany } from '@/lib/company'
import { send, useGet } from '@/lib/data'
import { session } from '@/lib/session'
import { createStore, useStore } from '@/lib/store'
import { passingVault } from '@/lib/vault'

/** The stand-in takes any login, so the demo needs no set-up. */
const SAMPLE: Credentials = { username: 'sample', password: 'sample' }

/** Not a query: the query cache is written to ordinary storage. */
const known = createStore<Record<string, Credentials | null>>({})
const note = (key: string, value: Credentials | null): void =>
  known.set({ ...known.get(), [key]: value })

interface KeptCredentials {
  /** Undefined while the secure store is being read. */
  credentials: Credentials | null | undefined
  keep(credentials: Credentials | null): Promise<void>
}

/** This user's portal login for the open company, which never leaves the device except with a request. */
export function useCredentials(): KeptCredentials {
  const key = `portal.${useStore(session)?.user.id}.${useCompany().id}`
  const credentials = useStore(known)[key]
  useEffect(() => {
    if (credentials !== undefined) return
    void passingVault.read(key).then(
      (kept) => note(key, kept ? (JSON.parse(kept) as Credentials) : null),
      () => note(key, null),
    )
  }, [key, credentials])
  return {
    credentials,
    async keep(next) {
      await (next ? passingVault.keep(key, JSON.stringify(next)) : passingVault.forget(key))
      note(key, next)
    },
  }
}

export const NEEDS_CONNECTION = say(
  'E-invoices and e-way bills need a connection. Connect and try again.',
)

/** Tells of each new request, after which an earlier refusal is no longer news. */
export const asking = createStore(null)

/** Never queued: the portal must answer while the user waits. */
export async function ask<Reply>(
  path: string,
  body?: object,
  method: 'GET' | 'POST' = 'POST',
  timeoutMs?: number,
): Promise<Reply> {
  asking.set(null)
  try {
    return await send<Reply>({ method, path, body, timeoutMs })
  } catch (error) {
    throw error instanceof Unreachable ? new Refusal(502, 'offline', NEEDS_CONNECTION) : error
  }
}

export interface PortalLink {
  /** The server can call the portal for this user. Else everything goes by file and by hand. */
  direct: boolean
  /** A request that carries the login. */
  call(path: string, body?: object): Promise<unknown>
}

export function usePortalLink(portal: PortalKind | undefined): PortalLink {
  const credentials = useCredentials().credentials ?? (portal === 'stand-in' ? SAMPLE : null)
  const direct = Boolean(portal && credentials)
  return {
    direct,
    call: (path, body) => ask(path, { ...body, credentials: direct ? credentials : null }),
  }
}

/** `address` is the document's own: `/invoices/<id>`. A broker sees nothing of the portal. */
export function usePortalStatus(address: string): UseQueryResult<PortalStatus> {
  return useGet(useCompany().membership.brokerPartyId ? null : `${address}/portal`)
}
