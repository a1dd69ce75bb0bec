import { formatCode, resetRequestInput } from '@textile/core/auth'
import type { Actor } from '../../books/books'
import type { Services } from '../../http/services'
import { sessionTokens } from '../../http/tokens'
import { accountsOn } from './auth-service'
import { newCode } from './one-time-code'
import { setPassword, userWithEmail } from './passwords'

export type Print = (line: string) => void

// Made here and printed, so that no password passes through a shell's history.
const newPassword = (): string => `${formatCode(newCode())}-${formatCode(newCode())}`

/** `reset-password <e-mail>` */
export async function resetPasswordCommand(
  { db }: Services,
  [given]: string[],
  print: Print = console.log,
): Promise<void> {
  const email = resetRequestInput.safeParse({ email: given }).data?.email
  if (!email) throw new Error('Name the user: reset-password <e-mail>')
  const user = await userWithEmail(db, email)
  if (!user) throw new Error(`No user has the address ${email}.`)
  const password = newPassword()
  await setPassword(db, user, password)
  print(`The password of ${email} is now ${password}\nEvery device of theirs is signed out.`)
}

/** The user with this address. One who has no account gets one, and the password is printed. */
export async function userOrNew(
  { db, now }: Services,
  email: string,
  print: Print,
): Promise<Actor> {
  const known = await userWithEmail(db, email)
  if (known) return known
  const password = newPassword()
  const { user } = await accountsOn(db, await sessionTokens(db, now)).signUp({
    email,
    password,
    displayName: null,
  })
  print(`Made an account for ${email}, with the password ${password}`)
  return user
}
