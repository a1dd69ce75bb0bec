import type { Tokens } from '@textile/core/auth'
import { say } from '@textile/core/phrase'
import { Refusal, type RefusalBody, type RefusalStatus } from '@textile/core/refusal'
import axios, { type AxiosResponse } from 'axios'

const TIMEOUT_MS = 15_000

/** No answer came. A write may or may not have been saved, so it is only repeated under the same key. */
export class Unreachable extends Error {
  constructor(
    readonly phrase = say('The server cannot be reached. Check the connection and try again.'),
  ) {
    super(phrase.text)
  }
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  path: string
  query?: Record<string, string | number | null | undefined>
  body?: unknown
  /** The idempotency key. With it a write that timed out is tried again. */
  key?: string
  /** When the entry was made, if that was earlier than now. */
  enteredAt?: string
  /** For work that is known to be long, such as a restore. */
  timeoutMs?: number
  /** Not tried again after a timeout. */
  once?: boolean
  responseType?: 'arraybuffer'
}

export interface Connection {
  serverUrl(): string
  tokens(): Tokens | null
  keepTokens(tokens: Tokens): Promise<void>
  /** The session has ended, and only signing in again helps. */
  onSignedOut(): void
}

export type Api = <Reply>(request: ApiRequest) => Promise<Reply>

function refusalOf({ status, data, headers }: AxiosResponse): Error {
  const isUnreadJson =
    data instanceof ArrayBuffer && String(headers['content-type']).includes('json')
  const body: Partial<RefusalBody> | undefined = isUnreadJson
    ? JSON.parse(new TextDecoder().decode(data))
    : data
  // Not our server's words: a proxy's, or a hotel's sign-in page.
  if (!body?.code || !body.phrase) return new Unreachable()
  return new Refusal(status as RefusalStatus, body.code, body.phrase, {
    field: body.field,
    current: body.current,
    details: body.details,
  })
}

/** Throws a `Refusal` for the server's no, and `Unreachable` for its silence. */
export function createApi(connection: Connection): Api {
  let refreshing: Promise<boolean> | null = null

  async function exchange(
    request: ApiRequest,
    token: string | undefined,
    retries: number,
  ): Promise<AxiosResponse> {
    try {
      return await axios.request({
        baseURL: connection.serverUrl(),
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        responseType: request.responseType,
        timeout: request.timeoutMs ?? TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': request.key,
          'Entered-At': request.enteredAt,
        },
      })
    } catch (error) {
      if (retries && axios.isAxiosError(error) && error.code === 'ETIMEDOUT')
        return exchange(request, token, retries - 1)
      throw new Unreachable()
    }
  }

  async function refresh({ refreshToken }: Tokens): Promise<boolean> {
    const reply = await exchange(
      { method: 'POST', path: '/auth/refresh', body: { refreshToken } },
      undefined,
      1,
    )
    // Someone else signed in meanwhile: this request must not go on under their name.
    if (connection.tokens()?.refreshToken !== refreshToken) return false
    if (reply.status === 401) connection.onSignedOut()
    else if (reply.status === 200) await connection.keepTokens(reply.data as Tokens)
    else throw refusalOf(reply)
    return reply.status === 200
  }

  return async <Reply>(request: ApiRequest) => {
    const retries = (request.method === 'GET' || request.key) && !request.once ? 1 : 0
    const tokens = connection.tokens()
    let reply = await exchange(request, tokens?.token, retries)
    if (reply.status === 401 && tokens && (reply.data as RefusalBody).code !== 'wrongPassword') {
      // Requests that expire together share one refresh.
      refreshing ??= refresh(tokens).finally(() => (refreshing = null))
      if (await refreshing) reply = await exchange(request, connection.tokens()?.token, retries)
    }
    if (reply.status >= 300 || typeof reply.data === 'string') throw refusalOf(reply)
    return reply.data as Reply
  }
}
