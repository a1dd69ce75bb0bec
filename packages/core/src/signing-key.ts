import { z } from 'zod'
import type { Day } from './dates'
import * as field from './fields'

export const signingKeyInput = z.object({
  /** A certificate or a public key. */
  pem: field.text(10_000),
})
export type SigningKeyInput = z.output<typeof signingKeyInput>

/** An invoice portal's key that an owner added. A bare public key has only its `pem`. */
export interface SigningKey extends SigningKeyInput, field.Stored {
  name: string | null
  /** How a signature names it: the certificate's SHA-1, in upper-case hex. */
  kid: string | null
  from: Day | null
  to: Day | null
}

export type Signature = 'verified' | 'notChecked' | 'wrong'
