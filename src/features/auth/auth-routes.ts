import { getConnInfo } from '@hono/node-server/conninfo'
import {
  passwordChangeInput,
  passwordResetInput,
  resetRequestInput,
  signInInput,
  signUpInput,
  type ServerInfo,
} from '@textile/core/auth'
import { say, type Phrase } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'
import type { Context } from 'hono'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { z } from 'zod'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import { acceptInvitation, findInvitation } from '../members/invitations-service'
import { accountsOn } from './auth-service'
import { mailerOf } from './mail'
import { changePassword, mailResetCode, resetPassword } from './passwords'

const withRefreshToken = z.object({
  refreshToken: z
    .string()
    .max(500)
    .regex(/^[!-~]+$/),
})

async function spend(limiter: RateLimiterMemory, key: string, phrase: Phrase): Promise<void> {
  await limiter.consume(key).catch(() => {
    throw new Refusal(429, 'tooOften', phrase)
  })
}

function routes(api: Api): void {
  const { db, settings, sampleLogins, now } = api.services
  const mailer = mailerOf(api.services)
  const accounts = accountsOn(db, api.tokens)
  const signUps = new RateLimiterMemory({ points: settings.SIGN_UPS_PER_HOUR, duration: 3600 })
  const signIns = new RateLimiterMemory({ points: 10, duration: 15 * 60 })
  const resets = new RateLimiterMemory({ points: 10, duration: 3600 })

  /** The point is spent before the attempt, so that guesses sent at once are counted too. */
  async function guessing<Result>(email: string, attempt: () => Promise<Result>): Promise<Result> {
    await spend(signIns, email, say('Ten sign-ins failed. Wait 15 minutes and try again.'))
    const result = await attempt().catch(async (error: unknown) => {
      // An outage must not lock out the user who kept trying.
      if (!(error instanceof Refusal && error.code === 'wrongPassword')) await signIns.reward(email)
      throw error
    })
    await signIns.delete(email)
    return result
  }
  const spendReset = (email: string): Promise<void> =>
    spend(resets, email, say('A reset can be tried ten times in an hour. Try later.'))

  const addressOf = (c: Context): string =>
    (settings.TRUST_PROXY ? c.req.header('x-forwarded-for')?.split(',').at(-1) : null) ??
    getConnInfo(c).remote.address ??
    ''

  api.open('get', '/server', { summary: 'What this server offers' }, (): ServerInfo => ({
    portal: settings.PORTAL,
    sampleLogins,
  }))

  api.open(
    'post',
    '/auth/signup',
    { summary: 'Sign up', body: signUpInput },
    async ({ c, body }) => {
      await spend(
        signUps,
        addressOf(c),
        say('One address can sign up {{max}} times in an hour. Try later.', {
          max: settings.SIGN_UPS_PER_HOUR,
        }),
      )
      // Looked up first, so that a mistyped code makes no account.
      const invitation =
        body.inviteCode &&
        (await findInvitation(
          db,
          { code: body.inviteCode, email: body.email },
          now(),
          'inviteCode',
        ))
      const session = await accounts.signUp(body)
      if (invitation) await acceptInvitation(api.services, invitation, session.user)
      return session
    },
  )

  api.open('post', '/auth/login', { summary: 'Sign in', body: signInInput }, ({ body }) =>
    guessing(body.email, () => accounts.signIn(body)),
  )

  api.user(
    'post',
    '/auth/password',
    { summary: 'Change my password, and sign my other devices out', body: passwordChangeInput },
    async ({ caller, body }) => {
      await guessing(caller.email, () => changePassword(db, caller, body))
      return {}
    },
  )

  api.open(
    'post',
    '/auth/forgot',
    { summary: 'Mail a code that resets a password', body: resetRequestInput },
    async ({ body }) => {
      await spendReset(body.email)
      await mailResetCode(db, mailer, body.email, now())
      return {}
    },
  )

  api.open(
    'post',
    '/auth/reset',
    { summary: 'Set a new password with a mailed code', body: passwordResetInput },
    async ({ body }) => {
      await spendReset(body.email)
      await resetPassword(db, body, now())
      await signIns.delete(body.email)
      return {}
    },
  )

  api.open(
    'post',
    '/auth/refresh',
    { summary: 'Get a new session token', body: withRefreshToken },
    ({ body }) => accounts.refresh(body.refreshToken),
  )

  api.open(
    'post',
    '/auth/logout',
    { summary: 'Sign out', body: withRefreshToken },
    async ({ body }) => {
      await accounts.signOut(body.refreshToken)
      return {}
    },
  )
}

export const authFeature: Feature = { routes }
