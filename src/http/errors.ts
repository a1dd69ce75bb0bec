import { say, type Phrase } from '@textile/core/phrase'
import { fieldFaults, invalid, Refusal } from '@textile/core/refusal'
import type { Logger } from 'pino'
import type { z } from 'zod'
import { NUMBER_TOO_LARGE, sqlState } from '../db/sql'

/** Finding every fault of a long list would take gigabytes. Zod obeys this without declaring it. */
const FIRST_FAULT = { abortEarly: true } as z.core.ParseContext<z.core.$ZodIssue>

const DEEPEST = 32
const VALUES_PER_MEGABYTE = 100_000

/** Refuses with the first field to mend. */
export function parsed<Out>(schema: z.ZodType<Out>, input: unknown): Out {
  const result = schema.safeParse(input, FIRST_FAULT)
  if (result.success) return result.data
  const [fault] = fieldFaults(result.error)
  throw invalid('invalid', fault?.phrase ?? say('This is not valid.'), fault?.field || undefined)
}

/** A value costs a hundred times its shortest text in memory, so they are counted before parsing. */
function assertModest(json: string): void {
  const max = VALUES_PER_MEGABYTE * Math.ceil(json.length / 2 ** 20)
  let [depth, values, isQuoted] = [0, 0, false]
  for (let at = 0; at < json.length; at++) {
    const mark = json[at]
    if (mark === '\\') at++
    else if (mark === '"') isQuoted = !isQuoted
    else if (isQuoted) continue
    else if (mark === '}' || mark === ']') depth--
    else if (mark === ',' || mark === '{' || mark === '[') {
      if (++values > max)
        throw tooLarge(say('This request can hold {{max}} values at most.', { max }))
      if (mark !== ',' && ++depth > DEEPEST)
        throw tooLarge(say('A request can be nested {{max}} deep at most.', { max: DEEPEST }))
    }
  }
}

export function tooLarge(phrase: Phrase, field?: string): Refusal {
  return new Refusal(413, 'tooLarge', phrase, { field })
}

export function readJson(text: string): unknown {
  assertModest(text)
  try {
    return text ? JSON.parse(text) : {}
  } catch {
    throw new Refusal(400, 'unreadable', say('The request is not valid JSON.'))
  }
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signedOut', say('Sign in to go on.'))
}

/** 503 tells the phone's queue to keep the entry. A commit may have been lost on its way back. */
export function databaseAway(): Refusal {
  return new Refusal(
    503,
    'databaseAway',
    say('The server cannot use its database just now. Try again in a moment.'),
  )
}

const DISK_FULL = /^(53100|ENOSPC|EDQUOT)$/
/** PostgreSQL's classes for a lost connection, a lost race, a lack of resources and a shutdown; then the network's. */
const PASSING =
  /^((08|40|53|57P|58)\w+|25006|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/
/** The driver gives these no code. */
const CONNECTION_LOST = /^Connection terminated|is not queryable$|when trying to connect$/

function outageOf(code: string, { message }: Error): Refusal | null {
  if (DISK_FULL.test(code))
    return new Refusal(
      503,
      'diskFull',
      say("The server's disk is full. Try again once it has room."),
    )
  return PASSING.test(code) || CONNECTION_LOST.test(message) ? databaseAway() : null
}

/** A parsed figure always has its decimals, which a code or a phone number has not. */
function figuresIn(input: unknown, path: string[] = []): { field: string; size: number }[] {
  if (typeof input === 'string')
    return /^-?\d+\.\d+$/.test(input)
      ? [{ field: path.join('.'), size: Math.abs(Number(input)) }]
      : []
  return Object.entries(input ?? {}).flatMap(([key, value]) => figuresIn(value, [...path, key]))
}

/** Figures that each fit can have a product or a sum that does not. The largest is the one to mend. */
export function overflowOf(error: unknown, input: unknown): Refusal | null {
  if (sqlState(error) !== NUMBER_TOO_LARGE) return null
  const [largest] = figuresIn(input).sort((a, b) => b.size - a.size)
  return invalid(
    'tooLarge',
    say('This makes a figure too large. Each must be below 10,00,00,00,00,000.'),
    largest?.field,
  )
}

export function asRefusal(error: Error, log: Logger): Refusal {
  const refusal = error instanceof Refusal ? error : overflowOf(error, null)
  if (refusal) return refusal
  // A failed query's own message lists its parameters, which are users' data.
  const cause = error.cause instanceof Error ? error.cause : error
  const outage = outageOf(sqlState(error) ?? '', cause)
  if (outage) {
    log.warn(`A request was put off: ${cause.message}`)
    return outage
  }
  log.error(cause)
  return new Refusal(
    500,
    'serverError',
    say('The server failed, and nothing was saved. Try again.'),
  )
}
