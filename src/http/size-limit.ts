import { say } from '@textile/core/phrase'
import type { MiddlewareHandler } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { tooLarge } from './errors'

export function sizeLimit(megabytes: number): MiddlewareHandler {
  const maxSize = megabytes * 1024 * 1024
  const phrase = say('A request can be {{megabytes}} MB at most.', { megabytes })
  const whileReading = bodyLimit({
    maxSize,
    onError: (c) => {
      // The rest of the body is never read, so this connection cannot carry another request.
      c.header('connection', 'close')
      throw tooLarge(phrase)
    },
  })
  // `bodyLimit` opens a stream on every request. Node itself holds a body to its stated length.
  return (c, next) => {
    if (c.req.header('transfer-encoding')) return whileReading(c, next)
    // The connection stays open, or a phone that is still sending would see a network fault and retry.
    if (Number(c.req.header('content-length') ?? 0) > maxSize) throw tooLarge(phrase)
    return next()
  }
}
