import { hashPassword, verifyPassword } from 'better-auth/crypto'
import pLimit from 'p-limit'

/** Each hash takes 32 MB while it is worked. */
const twoAtATime = pLimit(2)

export const hashing = {
  hash: (password: string): Promise<string> => twoAtATime(hashPassword, password),
  verify: (given: { hash: string; password: string }): Promise<boolean> =>
    twoAtATime(verifyPassword, given),
}
