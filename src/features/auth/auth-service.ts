import {
  LONGEST_PASSWORD,
  type Session,
  type signInInput,
  type signUpInput,
} from '@textile/core/auth'
import { say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { isAPIError } from 'better-auth/api'
import { betterAuth } from 'better-auth/minimal'
import { bearer } from 'better-auth/plugins/bearer'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Db } from '../../db/sql'
import { databaseAway, signedOut } from '../../http/errors'
import type { SessionTokens } from '../../http/tokens'
import { authAccounts, authSessions, authUsers, authVerifications } from './auth-tables'
import { hashing } from './hashing'

const SESSION_SECONDS = 90 * 24 * 3600

export interface Accounts {
  signUp(input: Omit<z.output<typeof signUpInput>, 'inviteCode'>): Promise<Session>
  signIn(input: z.output<typeof signInInput>): Promise<Session>
  refresh(refreshToken: string): Promise<Session>
  signOut(refreshToken: string): Promise<void>
}

/** Better Auth hides a database's error behind one of its own. */
function rethrow(error: unknown): never {
  throw isAPIError(error) && error.body?.code?.startsWith('FAILED_TO_') ? databaseAway() : error
}

/** Better Auth's session is our refresh token; the short session token only names it. */
export function accountsOn(db: Db, tokens: SessionTokens): Accounts {
  const { api } = betterAuth({
    secret: tokens.secret,
    // Its own routes are never mounted, so this address is never used.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      // Else a crash could leave a user without a password, and the address taken.
      transaction: true,
      schema: {
        user: authUsers,
        session: authSessions,
        account: authAccounts,
        verification: authVerifications,
      },
    }),
    // Our schemas count an emoji as one character, and Better Auth counts it as two.
    emailAndPassword: { enabled: true, password: hashing, maxPasswordLength: 2 * LONGEST_PASSWORD },
    session: { expiresIn: SESSION_SECONDS },
    advanced: { database: { generateId: 'uuid' } },
    plugins: [bearer({ requireSignature: true })],
    telemetry: { enabled: false },
    logger: { disabled: true },
  })
  const carrying = (refreshToken: string): { headers: Headers } => ({
    headers: new Headers({ authorization: `Bearer ${refreshToken}` }),
  })

  async function refresh(refreshToken: string): Promise<Session> {
    const found = await api.getSession(carrying(refreshToken)).catch(rethrow)
    if (!found) throw signedOut()
    const { id, email, name, createdAt } = found.user
    const user = { id, email, displayName: name, createdAt: createdAt.toISOString() }
    return { token: await tokens.sign(found.session.id), refreshToken, user }
  }

  async function opened(
    attempt: Promise<{ headers: Headers }>,
    code: RegExp,
    refusal: Refusal,
  ): Promise<Session> {
    const { headers } = await attempt.catch((error: unknown) => {
      if (isAPIError(error) && code.test(error.body?.code ?? '')) throw refusal
      return rethrow(error)
    })
    return refresh(headers.get('set-auth-token') ?? '')
  }

  return {
    refresh,
    signUp: ({ email, password, displayName }) =>
      opened(
        api.signUpEmail({
          body: { email, password, name: displayName ?? email },
          returnHeaders: true,
        }),
        /^USER_ALREADY_EXISTS/,
        invalid('emailTaken', say('This e-mail has an account already. Sign in instead.'), 'email'),
      ),
    signIn: (body) =>
      opened(
        api.signInEmail({ body, returnHeaders: true }),
        /^INVALID_EMAIL/,
        new Refusal(401, 'wrongPassword', say('The e-mail or the password is wrong.'), {
          field: 'password',
        }),
      ),
    async signOut(refreshToken) {
      // Better Auth's own sign-out reports success even if the session could not be deleted.
      const found = await api.getSession(carrying(refreshToken)).catch(rethrow)
      if (found) await db.delete(authSessions).where(eq(authSessions.id, found.session.id))
    },
  }
}
