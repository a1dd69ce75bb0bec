import { optional } from '@textile/core/fields'
import { createTransport } from 'nodemailer'
import { z } from 'zod'
import type { Services } from '../../http/services'
import { parseEnv } from '../../settings'

/** Gives whether the SMTP server took the message. */
export type Mailer = (message: { to: string; subject: string; text: string }) => Promise<boolean>

const mailSettings = z
  .object({ SMTP_URL: optional(z.url({ protocol: /^smtps?$/ })), MAIL_FROM: optional(z.string()) })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    error: 'It is needed with SMTP_URL.',
    path: ['MAIL_FROM'],
  })

/** Well inside the 15 seconds after which the app sends a request again. */
const TIMEOUT_MS = 4000

/** Null until the owner sets an SMTP server. */
export function mailerOf({ settings, log }: Services): Mailer | null {
  const { SMTP_URL, MAIL_FROM } = parseEnv(mailSettings, settings.env)
  if (!SMTP_URL || !MAIL_FROM) return null
  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS * 2,
    },
    { from: MAIL_FROM },
  )
  return (message) =>
    transport.sendMail(message).then(
      () => true,
      (error: unknown) => {
        log.warn(error, 'A mail was not sent')
        return false
      },
    )
}
