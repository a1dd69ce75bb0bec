import { randomBytes } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { jwtVerify, SignJWT, type JWTPayload } from 'jose'

import { onlyRow, type Db } from '../db/sql'
import { signedOut } from './errors'

const TOKEN_SECONDS = 15 * 60
const TOKENS_REMEMBERED = 1000

export interface SessionTokens {
  secret: string
  sign(sessionId: string): Promise<string>
  /** The session behind an Authorization header. */
  sessionId(authorization: string | undefined): Promise<string>
}

/** Made at first start and kept in the database, so that every process on it agrees. */
export async function serverSecret(db: Db, name: string, make: () => string): Promise<string> {
  const { value } = await onlyRow<{ value: string }>(
    db,
    sql`insert into server_secrets as kept (name, value) values (${name}, ${make()})
      on conflict (name) do update set value = kept.value returning value`,
  )
  return value
}

export async function sessionTokens(db: Db, now: () => Date): Promise<SessionTokens> {
  const secret = await serverSecret(db, 'sessions', () => randomBytes(32).toString('hex'))
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret, 'hex'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  )
  // A phone sends the same token for 15 minutes, and its signature needs checking only once.
  const verified = new Map<string, JWTPayload>()
  async function verify(token: string): Promise<JWTPayload> {
    const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now() })
    if (verified.size >= TOKENS_REMEMBERED) verified.clear()
    verified.set(token, payload)
    return payload
  }
  return {
    secret,
    sign: (sessionId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(Math.floor(now().getTime() / 1000) + TOKEN_SECONDS)
        .sign(key),
    async sessionId(authorization = '') {
      const token = authorization.replace(/^Bearer /i, '')
      const { sub, exp = 0 } = verified.get(token) ?? (await verify(token).catch(() => null)) ?? {}
      if (!sub || exp * 1000 <= now().getTime()) throw signedOut()
      return sub
    },
  }
}
