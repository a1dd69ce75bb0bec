import { createHmac, randomBytes, type KeyObject } from 'node:crypto'
import { say } from '@textile/core/phrase'
import { HOUR_MS, type Credentials } from '@textile/core/portal'
import { z } from 'zod'
import { portalMoment } from '../portal-format'
import { decrypt, encrypt, hmacOf, MAX_LOGIN_BYTES, sealLogin } from './nic-crypto'
import { NotDone, refusalFor, silent, unreachable, type PortalError } from './nic-errors'

export interface Endpoint {
  url: string
  clientId: string
  clientSecret: string
  publicKey: KeyObject
}

export type Line = (request: Request) => Promise<Response>

interface Token {
  value: string
  key: Buffer
  expiresAt: number
}

/** One user's request: all its calls share one deadline. */
export interface Caller {
  companyId: string
  gstin: string
  credentials: Credentials
  line: Line
  deadline: AbortSignal
}

export type Answer =
  { data: unknown; errors?: undefined } | { errors: PortalError[]; info: unknown }

export interface Call {
  path: string
  /** Left out for a look-up. */
  body?: object
  action?: string
}

/** How the two portals differ on the wire. */
export interface Dialect {
  loginPath: string
  tokenErrors: string[]
  headers(endpoint: Endpoint, caller: Caller, token?: string): Record<string, string>
  login(credentials: Credentials, appKey: string): object
  grant(reply: unknown, now: number): { value: string; sek: string; expiresAt: number }
  wrap(sealed: string, action?: string): object
  unwrap(reply: unknown, key: Buffer): unknown
  /** Null for a success. */
  refusal(reply: unknown): { errors: PortalError[]; info: unknown } | null
}

const unbase64 = (text: string): string => Buffer.from(text, 'base64').toString()
const verdict = z
  .union([z.number(), z.string()])
  .transform(String)
  .pipe(z.enum(['0', '1']))
const errorList = z.array(
  z.object({ ErrorCode: z.coerce.string(), ErrorMessage: z.string().nullish() }),
)

export const IRP: Dialect = {
  loginPath: '/eivital/v1.04/auth',
  tokenErrors: ['1005'],
  headers: ({ clientId, clientSecret }, { gstin, credentials }, token) => ({
    client_id: clientId,
    client_secret: clientSecret,
    Gstin: gstin,
    ...(token && { user_name: credentials.username, AuthToken: token }),
  }),
  login: ({ username, password }, AppKey) => ({
    UserName: username,
    Password: password,
    AppKey,
    ForceRefreshAccessToken: false,
  }),
  grant(reply) {
    const { Data } = z
      .object({
        Data: z.object({ AuthToken: z.string(), Sek: z.string(), TokenExpiry: z.string() }),
      })
      .parse(reply)
    return {
      value: Data.AuthToken,
      sek: Data.Sek,
      expiresAt: Date.parse(portalMoment(Data.TokenExpiry)),
    }
  },
  wrap: (Data) => ({ Data }),
  unwrap: (reply, key) =>
    JSON.parse(decrypt(key, z.object({ Data: z.string() }).parse(reply).Data).toString()),
  refusal(reply) {
    const {
      Status,
      ErrorDetails: details,
      InfoDtls: info,
    } = z.looseObject({ Status: verdict }).parse(reply)
    if (Status === '1') return null
    const errors = errorList
      .min(1)
      .parse(typeof details === 'string' ? JSON.parse(unbase64(details)) : details)
    return {
      errors: errors.map((each) => ({ code: each.ErrorCode, message: each.ErrorMessage ?? '' })),
      info,
    }
  },
}

export const EWAY: Dialect = {
  loginPath: '/auth',
  tokenErrors: ['106', '238'],
  headers: ({ clientId, clientSecret }, { gstin }, token) => ({
    'client-id': clientId,
    'client-secret': clientSecret,
    gstin,
    ...(token && { authtoken: token }),
  }),
  login: ({ username, password }, appKey) => ({
    action: 'ACCESSTOKEN',
    username,
    password,
    app_key: appKey,
  }),
  grant(reply, now) {
    const { authtoken, sek } = z.object({ authtoken: z.string(), sek: z.string() }).parse(reply)
    return { value: authtoken, sek, expiresAt: now + 6 * HOUR_MS }
  },
  wrap: (data, action) => ({ action, data }),
  unwrap(reply, key) {
    const text = z.string().nullish()
    const { data, rek, hmac } = z.object({ data: z.string(), rek: text, hmac: text }).parse(reply)
    const dataKey = rek ? decrypt(key, rek) : key
    const plain = decrypt(dataKey, data)
    if (rek && hmacOf(dataKey, plain) !== hmac) throw new Error('The reply fails its HMAC')
    return JSON.parse(plain.toString())
  },
  refusal(reply) {
    const { status, error, info } = z.looseObject({ status: verdict }).parse(reply)
    if (status === '1') return null
    const { errorCodes } = z
      .object({ errorCodes: z.coerce.string() })
      .parse(JSON.parse(unbase64(String(error))))
    const message = typeof info === 'string' ? unbase64(info) : ''
    const codes = z.array(z.string()).min(1).parse(errorCodes.match(/\d+/g))
    return { errors: codes.map((code) => ({ code, message })), info: null }
  },
}

/** Failures before a connection stands. After that, the request may have been read. */
const NEVER_SENT = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
]
const neverSent = (error: unknown): boolean =>
  NEVER_SENT.includes(String((error as { cause?: { code?: string } }).cause?.code))

/** One portal's encrypted calls. Its tokens live in memory only, filed under a keyed hash. */
export class Wire {
  private readonly tokens = new Map<string, Token>()
  private readonly secret = randomBytes(32)

  constructor(
    private readonly dialect: Dialect,
    private readonly endpoint: Endpoint,
    private readonly now: () => Date,
  ) {}

  async call(caller: Caller, call: Call): Promise<Answer> {
    const { companyId, gstin, credentials } = caller
    const holder = createHmac('sha256', this.secret)
      .update(JSON.stringify([companyId, gstin, credentials.username, credentials.password]))
      .digest('hex')
    const held = this.tokens.get(holder)
    if (held && held.expiresAt > this.now().getTime()) {
      const answer = await this.send(caller, held, call)
      if (!answer.errors?.some(({ code }) => this.dialect.tokenErrors.includes(code))) return answer
    }
    const token = await this.logIn(caller)
    for (const [other, { expiresAt }] of this.tokens)
      if (expiresAt <= this.now().getTime()) this.tokens.delete(other)
    this.tokens.set(holder, token)
    return this.send(caller, token, call)
  }

  private async logIn(caller: Caller): Promise<Token> {
    const appKey = randomBytes(32)
    const login = JSON.stringify(this.dialect.login(caller.credentials, appKey.toString('base64')))
    if (Buffer.byteLength(login) > MAX_LOGIN_BYTES || /[^ -~]/.test(caller.credentials.username)) {
      const phrase = say('The portal cannot take this user name and password. Check them.')
      throw new NotDone(422, 'portalRefused', phrase, { field: 'credentials.password' })
    }
    try {
      const body = { Data: sealLogin(this.endpoint.publicKey, login) }
      const reply = await this.exchange(caller, this.dialect.loginPath, body)
      const [error] = this.dialect.refusal(reply)?.errors ?? []
      if (error) throw refusalFor(error)
      const { value, sek, expiresAt } = this.dialect.grant(reply, this.now().getTime())
      return { value, key: decrypt(appKey, sek), expiresAt }
    } catch (error) {
      throw error instanceof NotDone ? error : unreachable()
    }
  }

  private async send(caller: Caller, token: Token, { path, body, action }: Call): Promise<Answer> {
    const sealed = body && this.dialect.wrap(encrypt(token.key, JSON.stringify(body)), action)
    try {
      const reply = await this.exchange(caller, path, sealed, token.value)
      return this.dialect.refusal(reply) ?? { data: this.dialect.unwrap(reply, token.key) }
    } catch (error) {
      throw neverSent(error) ? unreachable() : silent()
    }
  }

  private async exchange(
    caller: Caller,
    path: string,
    body?: object,
    token?: string,
  ): Promise<unknown> {
    const request = new Request(this.endpoint.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        ...this.dialect.headers(this.endpoint, caller, token),
      },
      body: JSON.stringify(body),
      // The headers hold secrets, which go to the configured address and no other.
      redirect: 'error',
      signal: caller.deadline,
    })
    return (await caller.line(request)).json()
  }
}
