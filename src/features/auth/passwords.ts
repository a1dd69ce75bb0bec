import { createHash } from 'node:crypto'
import { formatCode, type passwordChangeInput, type passwordResetInput } from '@textile/core/auth'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, gt, ne } from 'drizzle-orm'
import type { z } from 'zod'
import type { Actor } from '../../books/books'
import type { Db } from '../../db/sql'
import type { Caller } from '../../http/guards'
import { authAccounts, authSessions, authUsers, authVerifications } from './auth-tables'
import { hashing } from './hashing'
import type { Mailer } from './mail'
import { newCode } from './one-time-code'

const RESET_MINUTES = 30

const digest = (code: string): string => createHash('sha256').update(code).digest('hex')

export async function userWithEmail(db: Db, email: string): Promise<Actor | undefined> {
  const [user] = await db
    .select({ id: authUsers.id, email: authUsers.email })
    .from(authUsers)
    .where(eq(authUsers.email, email))
  return user
}

/** Signs out every device but the one named, and spends any reset code. */
export async function setPassword(
  db: Db,
  user: Actor,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const hash = await hashing.hash(password)
  await db.transaction(async (tx) => {
    await tx.update(authAccounts).set({ password: hash }).where(eq(authAccounts.userId, user.id))
    await tx.delete(authVerifications).where(eq(authVerifications.identifier, user.email))
    await tx
      .delete(authSessions)
      .where(
        and(
          eq(authSessions.userId, user.id),
          keptSessionId ? ne(authSessions.id, keptSessionId) : undefined,
        ),
      )
  })
}

export async function changePassword(
  db: Db,
  caller: Caller,
  input: z.output<typeof passwordChangeInput>,
): Promise<void> {
  const [account] = await db.select().from(authAccounts).where(eq(authAccounts.userId, caller.id))
  if (
    !account?.password ||
    !(await hashing.verify({ hash: account.password, password: input.currentPassword }))
  )
    throw invalid('wrongPassword', say('This is not your password.'), 'currentPassword')
  await setPassword(db, caller, input.password, caller.sessionId)
}

/** The answer is the same whether or not the address has an account. */
export async function mailResetCode(
  db: Db,
  mailer: Mailer | null,
  email: string,
  now: Date,
): Promise<void> {
  if (!mailer)
    throw invalid(
      'noMail',
      say('This server sends no mail. Ask the person who runs it to reset your password.'),
    )
  if (!(await userWithEmail(db, email))) return
  const code = newCode()
  await db.insert(authVerifications).values({
    identifier: email,
    value: digest(code),
    expiresAt: new Date(now.getTime() + RESET_MINUTES * 60_000),
    createdAt: now,
    updatedAt: now,
  })
  void mailer({
    to: email,
    subject: 'Your code for a new password',
    text: `Enter ${formatCode(code)} in the app within ${RESET_MINUTES} minutes to set a new password.\n\nIf you did not ask for this, your password stays as it is.`,
  })
}

export async function resetPassword(
  db: Db,
  { email, code, password }: z.output<typeof passwordResetInput>,
  now: Date,
): Promise<void> {
  const { identifier, value, expiresAt } = authVerifications
  const spent = await db
    .delete(authVerifications)
    .where(and(eq(identifier, email), eq(value, digest(code)), gt(expiresAt, now)))
    .returning()
  const user = spent.length ? await userWithEmail(db, email) : undefined
  if (!user)
    throw invalid('wrongCode', say('This code is wrong or has expired. Ask for a new one.'), 'code')
  await setPassword(db, user, password)
}
