import { z } from 'zod'
import * as field from './fields'

export const signInInput = z.object({ email: field.email, password: z.string().min(1).max(128) })

export const signUpInput = z.object({
  email: field.email,
  password: z.string().min(8).max(128),
  displayName: field.optional(field.name),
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
