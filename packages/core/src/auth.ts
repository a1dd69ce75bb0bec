import { z } from 'zod'
import * as field from './fields'

export const LONGEST_PASSWORD = 128

export const signInInput = z.object({
  email: field.email,
  password: z.string().min(1).max(LONGEST_PASSWORD),
})

const newPassword = z.string().min(8).max(LONGEST_PASSWORD)

/** An invitation's or a password reset's code, however it was spaced or cased when typed. */
export const oneTimeCode = field
  .text(40)
  .overwrite((code) => code.toUpperCase().replace(/[\s-]/g, ''))

/** In two halves, to be read out over a phone. */
export const formatCode = (code: string): string => `${code.slice(0, 5)}-${code.slice(5)}`

export const signUpInput = z.object({
  email: field.email,
  password: newPassword,
  displayName: field.optional(field.name),
  inviteCode: field.optional(oneTimeCode),
})

export const passwordChangeInput = z.object({
  currentPassword: signInInput.shape.password,
  password: newPassword,
})
export const resetRequestInput = z.object({ email: field.email })
export const passwordResetInput = z.object({
  email: field.email,
  code: oneTimeCode,
  password: newPassword,
})

export interface User {
  id: string
  email: string
  displayName: string
  createdAt: string
}

export interface Tokens {
  token: string
  refreshToken: string
}

export interface Session extends Tokens {
  user: User
}

/** What a server tells anyone who asks, before sign-in. */
export interface ServerInfo {
  portal: 'stand-in' | 'nic' | null
  sampleLogins: { email: string; password: string; title: string }[]
}
