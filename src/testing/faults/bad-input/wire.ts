import { asJson } from './bad-values'
import { asText } from './spoil'

/** What was given to `fetch`, in parts that can be spoilt. */
export function requestOf(routes, url, { method = 'GET', headers = {}, body } = {}) {
  const route = routes.find((each) => each.method === method && each.pattern.test(url))
  return {
    route,
    params: { ...route.pattern.exec(url).groups },
    query: Object.fromEntries(new URL(url).searchParams),
    headers,
    body: body && JSON.parse(body),
  }
}

/** Half a surrogate pair and a lone % have no proper form in an address, so they go as broken escapes. */
const inAddress = (value) =>
  encodeURIComponent(asText(value).toWellFormed())
    .replaceAll('%EF%BF%BD', '%ED%A0%80')
    .replace(/^%25$/, '%')

/** HTTP itself carries no control character in a header. */
const inHeader = (value) =>
  Buffer.from(asText(value).replace(/\p{Control}/gu, '')).toString('latin1')

const given = (values) => Object.entries(values).filter(([, value]) => value !== undefined)

export function forFetch(server, { route, params, query, headers, body }) {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => inAddress(params[name]))
  const search = given(query).map(([name, value]) => `${name}=${inAddress(value)}`)
  return [
    `${server.url}${path}?${search.join('&')}`,
    {
      method: route.method,
      headers: given(headers).map(([name, value]) => [name, inHeader(value)]),
      body: asJson(body),
    },
  ]
}
