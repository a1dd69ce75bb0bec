import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

// Better Auth's four tables, and the server's secrets. None belongs to a company or to a backup.

const stamped = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
}

export const authUsers = pgTable('auth_users', {
  ...stamped,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
})

const ofUser = {
  userId: uuid()
    .notNull()
    .references(() => authUsers.id, { onDelete: 'cascade' }),
}

export const authSessions = pgTable(
  'auth_sessions',
  {
    ...stamped,
    ...ofUser,
    token: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (t) => [index().on(t.userId)],
)

export const authAccounts = pgTable(
  'auth_accounts',
  {
    ...stamped,
    ...ofUser,
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: timestamp({ withTimezone: true }),
    refreshTokenExpiresAt: timestamp({ withTimezone: true }),
    scope: text(),
  },
  (t) => [index().on(t.userId)],
)

export const authVerifications = pgTable('auth_verifications', {
  ...stamped,
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})

export const serverSecrets = pgTable('server_secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
})
