import { getConnInfo } from '@hono/node-server/conninfo'
import { signInInput, signUpInput, type ServerInfo } from '@textile/core/auth'
import { say, type Phrase } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'
import type { Context } from 'hono'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { z } from 'zod'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import { accountsOn } from './auth-service'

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
  const { db, settings, sampleLogins } = api.services
  const accounts = accountsOn(db, api.tokens)
  const signUps = new RateLimiterMemory({ points: settings.SIGN_UPS_PER_HOUR, duration: 3600 })
  const signIns = new RateLimiterMemory({ points: 10, duration: 15 * 60 })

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
      return accounts.signUp(body)
    },
  )

  api.open('post', '/auth/login', { summary: 'Sign in', body: signInInput }, async ({ body }) => {
    // Spent before the attempt, so that guesses sent at once are counted too.
    await spend(signIns, body.email, say('Ten sign-ins failed. Wait 15 minutes and try again.'))
    const session = await accounts.signIn(body)
    await signIns.delete(body.email)
    return session
  })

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
