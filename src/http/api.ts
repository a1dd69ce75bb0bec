import { createHash } from 'node:crypto'
import type { Right } from '@textile/core/access'
import { isDay } from '@textile/core/dates'
import { id as recordId, optional, text } from '@textile/core/fields'
import type { Context, Hono } from 'hono'
import { z } from 'zod'
import { assertRight, forbidden, type Access, type Actor, type Books } from '../books/books'
import type { RecordKind } from '../books/records'
import { write, type Reply, type WriteRequest } from '../books/write'
import { atOnce } from '../db/sql'
import { overflowOf, parsed, readJson } from './errors'
import { callerOf, memberOf, type Caller } from './guards'
import type { Method, RouteDoc } from './openapi'
import type { Services } from './services'
import { sizeLimit } from './size-limit'
import type { SessionTokens } from './tokens'

interface Route<Body, Query> {
  summary: string
  body?: z.ZodType<Body>
  query?: z.ZodType<Query>
  /** The largest request, 2 by default. */
  megabytes?: number
}

interface CompanyRoute<Body, Query> extends Route<Body, Query> {
  right: Right
  /** The kind of record that `:id` names. Left out, `:id` is the company. */
  of?: RecordKind
  /** Brokers are refused unless the route is on their allow-list. */
  brokers?: boolean
}

export interface Call<Body, Query> {
  c: Context
  /** The path's `:id`. */
  id: string
  body: Body
  query: Query
}

export interface MemberCall<Body, Query> extends Call<Body, Query> {
  access: Access
  /** A write of its own, without the request's idempotency key: for work with a network call between writes. */
  write<Result>(work: (books: Books) => Promise<Result>): Promise<Result>
}

const writeHeaders = z.object({
  'idempotency-key': optional(text(200)),
  'entered-at': optional(
    z.iso
      .datetime({ offset: true })
      .refine((at) => isDay(at.slice(0, 10)))
      .transform((at) => new Date(at).toISOString()),
  ),
})

const asResponse = ({ status, body }: Reply): Response => Response.json(body, { status })

/** Declares routes with their guards and their place in the OpenAPI document. A handler gives a value or a Response. */
export class Api {
  readonly routes: RouteDoc[] = []

  constructor(
    readonly hono: Hono,
    readonly services: Services,
    readonly tokens: SessionTokens,
  ) {}

  /** For anyone. */
  open<Body, Query>(
    method: Method,
    path: string,
    route: Route<Body, Query>,
    handle: (call: Call<Body, Query>) => unknown,
  ): void {
    this.add({ method, path, needs: 'anyone', brokers: true }, route, async (c) =>
      handle(await callOf(c, route)),
    )
  }

  /** For a signed-in user, whatever their companies. */
  user<Body, Query>(
    method: Method,
    path: string,
    route: Route<Body, Query>,
    handle: (call: Call<Body, Query> & { caller: Caller }) => unknown,
  ): void {
    this.add({ method, path, needs: 'user', brokers: true }, route, async (c) => {
      const caller = await callerOf(this.services.db, await this.sessionId(c), this.services.now())
      return handle({ ...(await callOf(c, route)), caller })
    })
  }

  /** For a member who holds a right. */
  member<Body, Query>(
    method: Method,
    path: string,
    route: CompanyRoute<Body, Query>,
    handle: (call: MemberCall<Body, Query>) => unknown,
  ): void {
    this.add(
      { method, path, needs: route.right, brokers: route.brokers ?? false },
      route,
      async (c) => {
        const { db, now, watchers } = this.services
        const target = {
          id: c.req.param('id') ?? '',
          of: route.of,
          idempotencyKey: c.req.header('idempotency-key'),
        }
        const sessionId = await this.sessionId(c)
        const admitted = memberOf(db, sessionId, now(), target).then((member) => {
          assertRight(member.membership, route.right)
          if (member.membership.brokerPartyId && !route.brokers) throw forbidden()
          return member
        })
        const [member, call] = await atOnce(admitted, callOf(c, route))
        return handle({
          ...call,
          access: { db, now: now(), ...member },
          write: async <Result>(work: (books: Books) => Promise<Result>) => {
            const reply = await write(
              db,
              { ...member, right: route.right, now: now(), watchers },
              work,
            )
            if (reply.refusal) throw reply.refusal
            return reply.body as Result
          },
        })
      },
    )
  }

  /** A change to a company, on the one write path. */
  write<Body, Query>(
    method: Method,
    path: string,
    route: CompanyRoute<Body, Query>,
    work: (books: Books, call: Call<Body, Query>) => Promise<unknown>,
  ): void {
    this.member(method, path, route, ({ access, ...call }) =>
      this.commit(
        call.c,
        { companyId: access.companyId, actor: access.actor, right: route.right },
        (books) => work(books, call),
      ).catch((error: unknown) => {
        throw overflowOf(error, call.body) ?? error
      }),
    )
  }

  /** Runs a request's write under its idempotency key. */
  async commit(
    c: Context,
    request: { companyId: string; actor: Actor } & Pick<WriteRequest, 'right' | 'founding'>,
    work: (books: Books) => Promise<unknown>,
  ): Promise<Response> {
    const { db, now, watchers } = this.services
    const { 'idempotency-key': key, 'entered-at': deviceAt } = parsed(writeHeaders, c.req.header())
    const fingerprint = createHash('sha256')
      .update(`${c.req.method} ${c.req.path} ${await c.req.text()}`)
      .digest('hex')
    const idempotency = key ? { key, fingerprint } : undefined
    return asResponse(
      await write(db, { ...request, now: now(), watchers, idempotency, deviceAt }, work),
    )
  }

  private sessionId(c: Context): Promise<string> {
    return this.tokens.sessionId(c.req.header('authorization'))
  }

  private add<Body, Query>(
    doc: Pick<RouteDoc, 'method' | 'path' | 'needs' | 'brokers'>,
    { summary, body, query, megabytes = 2 }: Route<Body, Query>,
    handle: (c: Context) => Promise<unknown>,
  ): void {
    this.routes.push({ ...doc, summary, body, query })
    this.hono.on(doc.method, doc.path, sizeLimit(megabytes), async (c) => {
      const result = await handle(c)
      return result instanceof Response ? result : asResponse({ status: 200, body: result ?? null })
    })
  }
}

async function callOf<Body, Query>(
  c: Context,
  route: Route<Body, Query>,
): Promise<Call<Body, Query>> {
  return {
    c,
    id: recordId.safeParse(c.req.param('id')).data ?? '',
    body: (route.body && parsed(route.body, readJson(await c.req.text()))) as Body,
    query: (route.query && parsed(route.query, c.req.query())) as Query,
  }
}
