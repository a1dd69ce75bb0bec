import { say } from '@textile/core/phrase'
import { fieldFaults, invalid, Refusal } from '@textile/core/refusal'
import type { Logger } from 'pino'
import type { z } from 'zod'
import { NUMBER_TOO_LARGE, sqlState } from '../db/sql'

/** Refuses with the first field to mend. */
export function parsed<Out>(schema: z.ZodType<Out>, input: unknown): Out {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [fault] = fieldFaults(result.error)
  throw invalid('invalid', fault?.phrase ?? say('This is not valid.'), fault?.field || undefined)
}

export function readJson(text: string): unknown {
  try {
    return text ? JSON.parse(text) : {}
  } catch {
    throw new Refusal(400, 'unreadable', say('The request is not valid JSON.'))
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signedOut', say('Sign in to go on.'))
}

export function asRefusal(error: Error, log: Logger): Refusal {
  if (error instanceof Refusal) return error
  if (sqlState(error) === NUMBER_TOO_LARGE)
    return invalid('tooLarge', say('A figure is too large for the books.'))
  // A failed query's own message lists its parameters, which are users' data.
  log.error(error.cause instanceof Error ? error.cause : error)
  return new Refusal(
    500,
    'serverError',
    say('The server failed, and nothing was saved. Try again.'),
  )
}
