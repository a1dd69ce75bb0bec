import { createHash } from 'node:crypto'
import type { Place } from '@textile/core/consignment'
import { financialYear, indianMoment, type Day } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'

/** "19/07/2026" */
export const slashed = (day: Day): string => day.split('-').reverse().join('/')
export const unslashed = (text: string): Day => text.split('/').reverse().join('-')

/** The invoice portal's "2026-07-19 14:05:00" or the e-way portal's "19/07/2026 02:05:00 PM". */
export function portalMoment(text: string): string {
  const [day = '', time = '', half] = text.trim().split(' ')
  const hour = Number(time.slice(0, 2))
  const clock = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour
  return indianMoment(unslashed(day), String(clock).padStart(2, '0') + time.slice(2)).toISOString()
}

/** The portal takes no double quote, backslash or line break. */
export function tidy(text: string | null, max: number): string {
  const clean = (text ?? '')
    .replaceAll('"', "'")
    .replaceAll('\\', '/')
    .replace(/[\s\p{Cc}]+/gu, ' ')
  return clean
    .trim()
    .slice(0, max)
    .replace(/\p{Surrogate}$/u, '')
    .trim()
}

/** Most optional texts must have three characters if they are sent at all. */
export function tidyOrOmit(text: string | null, max: number): string | undefined {
  const clean = tidy(text, max)
  return clean.length < 3 ? undefined : clean
}

/** The IRN that the portal gives this document. It finds and checks an IRN, and never stands for one. */
export function irnHash(gstin: string, date: Day, type: string, number: string): string {
  const year = financialYear(date)
  return createHash('sha256')
    .update(`${gstin}${year}-${String(year + 1).slice(2)}${type}${number.toUpperCase()}`)
    .digest('hex')
}

/** Names the first thing missing from an address. `field` is where it stands on the document. */
export function assertAddress({ name, address, city, pin }: Place, field: string): void {
  const refuse = (key: string, phrase: ReturnType<typeof say>): never => {
    throw invalid('portalNeeds', phrase, `${field}.${key}`)
  }
  if (!tidyOrOmit(name, 100))
    refuse('name', say('The portal needs a name of three letters or more for {{name}}.', { name }))
  if (!address) refuse('address', say('The portal needs the address of {{name}}.', { name }))
  if (!tidyOrOmit(city, 50)) refuse('city', say('The portal needs the city of {{name}}.', { name }))
  if (!pin) refuse('pin', say('The portal needs the PIN code of {{name}}.', { name }))
}
