import { vi } from 'vitest'
import { z } from 'zod'
import { checkBooks } from '../../../books/books-check'
import { everyRoute } from '../../every-route'
import { caller } from '../../test-books'
import { KnownIds } from './known-ids'
import { rehearse } from './rehearse'
import { spoil } from './spoil'
import { forFetch, requestOf } from './wire'

/** A route, or a report. */
const nameOf = ({ route, params }) => route.name.replace('{type}', params.type)

/** Requests of one form meet the same rules, so only the first is spoilt. */
function formOf(request) {
  const { query, body } = request
  return [nameOf(request), body?.kind, body?.type, Object.keys({ ...query, ...body })].join()
}

/** Stands between this process and its server, and sends spoilt copies of the requests that pass. */
export async function meddleWith(server, firstSeed) {
  const routes = await everyRoute(server)
  const { components } = await caller(server).get('/openapi.json')
  const refusal = z.fromJSONSchema(components.responses.refusal.content['application/json'].schema)
  const [known, forms, realFetch] = [new KnownIds(), new Set(), globalThis.fetch]
  const [faults, covered, replies] = [[], new Set(), {}]
  let seed = firstSeed * 100_000
  let isMishapDue = false

  const fault = (request, what) =>
    faults.push(
      `${nameOf(request)} with ${request.spoilt?.join(', ') ?? 'nothing spoilt'}: ${what}`,
    )

  function flawOf({ spoilt = [] }, status, body) {
    if (status === 200) return null
    if (status >= 500 && !(isMishapDue && body?.code.startsWith('portal'))) return 'failed'
    if (!refusal.safeParse(body).success) return 'was refused in an undocumented shape'
    const isAboutField = !spoilt.some((change) => change.startsWith('body ='))
    if (
      status === 422 &&
      ['invalid', 'tooLarge'].includes(body.code) &&
      isAboutField &&
      !body.field
    )
      return 'named no field'
    return null
  }

  async function send(request) {
    const logged = server.log.length
    const reply = await realFetch(...forFetch(server, request))
    const bytes = Buffer.from(await reply.arrayBuffer())
    const isJson = reply.headers.get('content-type')?.match(/^application\/json(;|$)/)
    const body = isJson ? JSON.parse(bytes) : null
    const flaw = flawOf(request, reply.status, body)
    if (flaw)
      fault(
        request,
        `${flaw}: ${reply.status} ${body?.error} ${server.log.slice(logged, logged + 900)}`,
      )
    if (request.spoilt) replies[reply.status] = (replies[reply.status] ?? 0) + 1
    return { ok: reply.ok, body, response: new Response(bytes, reply) }
  }

  const tryOut = (request) =>
    rehearse(server, async (checkDeferred) => {
      const { ok } = await send(request)
      const { own } = known.around(request)
      if (ok && own && request.spoilt && request.route.method !== 'GET') {
        const { problems } = await checkBooks(server.db, own, server.services.checks)
        if (problems.length) fault(request, `broke the books: ${problems}`)
        await checkDeferred().catch(({ cause }) => fault(request, `cannot commit: ${cause}`))
      }
      return ok
    })

  const copiesOf = (request, count) => spoil(request, known.around(request), ++seed, count)

  async function meddling(handle, walk) {
    let turn = Promise.resolve()
    vi.stubGlobal('fetch', (url, init) => {
      const request = requestOf(routes, url, init)
      return (turn = turn.then(async () => {
        // The stand-in's mishap is meant for this very request.
        const { ok, body, response } = await (isMishapDue ? send : handle)(request)
        isMishapDue = request.route.path === '/stand-in/next'
        if (ok) known.note(request, body)
        return response
      }))
    })
    await walk().finally(() => vi.unstubAllGlobals())
  }

  return {
    ...{ routes, faults, covered, replies },
    tally: () => `${routes.length} routes; spoilt requests by status: ${JSON.stringify(replies)}`,
    companyIds: () => [...known.companies.keys()],

    /** Before each new form of request that would succeed, tries `count` spoilt copies and undoes them. */
    rehearsing: (count, walk) =>
      meddling(async (request) => {
        // A read changes nothing, so it need not be tried first.
        const read = request.route.method === 'GET' ? await send(request) : null
        if (!forms.has(formOf(request)) && (read?.ok ?? (await tryOut(request)))) {
          forms.add(formOf(request))
          for (const copy of copiesOf(request, count)) await tryOut(copy)
          covered.add(nameOf(request))
        }
        return read ?? send(request)
      }, walk),

    /** A spoilt copy of a write stands in its place if it is accepted, so later requests meet odd books. */
    keeping: (count, walk) =>
      meddling(async (request) => {
        const isEntry = request.route.inCompany && request.route.method !== 'GET'
        for (const copy of isEntry ? copiesOf(request, count) : []) {
          const reply = await send(copy)
          if (reply.ok) return reply
        }
        return send(request)
      }, walk),
  }
}
