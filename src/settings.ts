import { resolve } from 'node:path'
import { count, optional, orElse } from '@textile/core/fields'
import { inEnglish } from '@textile/core/phrase'
import { fieldFaults } from '@textile/core/refusal'
import { z } from 'zod'

export type Env = Record<string, string | undefined>

/** Reads settings by a schema, and names the first wrong one. */
export function parseEnv<Out>(schema: z.ZodType<Out>, env: Env): Out {
  const result = schema.safeParse(env)
  if (result.success) return result.data
  const faults = fieldFaults(result.error).map(
    ({ field, phrase }) => `${field}: ${inEnglish(phrase)}`,
  )
  throw new Error(`A setting is wrong. ${faults.join(' ')}`)
}

const schema = z.object({
  PORT: orElse(count(65_535), 4000),
  HOST: orElse(z.string(), '127.0.0.1'),
  DATA_DIR: orElse(z.string(), 'data').transform((path) => resolve(path)),
  DATABASE_URL: optional(z.string()),
  PORTAL: optional(z.enum(['stand-in', 'nic'])),
  LOG_LEVEL: orElse(z.enum(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
  /** Behind an HTTPS proxy, the caller's address is the one that the proxy adds. */
  TRUST_PROXY: orElse(z.stringbool(), false),
  SIGN_UPS_PER_HOUR: orElse(count(1_000_000), 60),
})

/** `env` is kept for features that have settings of their own. */
export type Settings = z.output<typeof schema> & { env: Env }

export function readSettings(env: Env): Settings {
  return { ...parseEnv(schema, env), env }
}
