import { z } from 'zod'
import * as field from './fields'
import { label, type Phrase } from './phrase'

export const verifyQuery = z.object({
  cursor: field.optional(field.text(500)),
  /** From an earlier page. Its first 16 characters are enough, and spaces are ignored. */
  hash: field.optional(
    z
      .string()
      .overwrite((hash) => hash.replace(/\s/g, '').toLowerCase())
      .refine(
        (hash) => /^[0-9a-f]{16,64}$/.test(hash),
        label('Enter at least the first 16 characters of the hash: digits and a to f.'),
      ),
  ),
})

export interface Problem {
  phrase: Phrase
  /** The record whose history tells more. */
  entityId?: string
}

export interface ChainPoint {
  seq: number
  hash: string
  at: string
}

/** One short request's share of a verification. */
export interface VerifyStep {
  entries: number
  records: number
  problems: Problem[]
  /** The last entry that this step read. */
  last?: ChainPoint
  /** The entry that has the hash asked about. */
  earlier?: ChainPoint
  /** From 0 to 1. */
  progress: number
  /** The server's time. */
  at: string
  next: string | null
}

export interface Verification extends Omit<VerifyStep, 'next'> {
  /** `problems` lists only the first few. */
  problemCount: number
}

const LISTED_PROBLEMS = 100

/** Runs every step and adds them up. The phone and the command line differ only in how they ask. */
export async function runVerification(
  ask: (cursor: string | null) => Promise<VerifyStep>,
  onProgress: (soFar: Verification) => void,
): Promise<Verification> {
  let soFar: Verification = {
    entries: 0,
    records: 0,
    problems: [],
    problemCount: 0,
    progress: 0,
    at: '',
  }
  let cursor: string | null = null
  do {
    const { next, ...step }: VerifyStep = await ask(cursor)
    soFar = {
      ...step,
      entries: soFar.entries + step.entries,
      records: soFar.records + step.records,
      problems: [...soFar.problems, ...step.problems].slice(0, LISTED_PROBLEMS),
      problemCount: soFar.problemCount + step.problems.length,
      last: step.last ?? soFar.last,
      earlier: step.earlier ?? soFar.earlier,
    }
    onProgress(soFar)
    cursor = next
  } while (cursor)
  return soFar
}
