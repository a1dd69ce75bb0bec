import fc from 'fast-check'
import Papa from 'papaparse'
import { asJson, badValue } from './bad-values'

const decoded = (text) => Buffer.from(text, 'base64').toString()
const encoded = (text, encoding = 'base64url') => Buffer.from(text ?? '').toString(encoding)
export const asText = (value) => (typeof value === 'string' ? value : (asJson(value) ?? ''))

/** Texts with a structure inside, which the server opens: cursors, the portal's signed results, and files. */
const WRAPPINGS = [
  {
    fits: (key, text) => key === 'cursor' && /^(Wy|ey)/.test(text),
    open: (text) => JSON.parse(decoded(text)),
    close: (inside) => encoded(asJson(inside)),
  },
  {
    fits: (key, text) => key === 'text' && text.startsWith('ey'),
    open: (text) => JSON.parse(JSON.parse(decoded(text.split('.')[1])).data),
    close(inside, text) {
      const [header, claims, signature] = text.split('.')
      const changed = { ...JSON.parse(decoded(claims)), data: asJson(inside) }
      return [header, encoded(asJson(changed)), signature].join('.')
    },
  },
  {
    fits: (key) => key === 'file',
    open: (text) => Papa.parse(decoded(text), { header: true }).data[0],
    close: (row) =>
      encoded(Papa.unparse([Object.keys(row), Object.values(row).map(asText)]), 'base64'),
  },
]

/** One description of a value, from a schema's alternatives. */
function merged(schema = {}) {
  const { anyOf = [], oneOf = [], allOf = [], ...own } = schema
  const parts = [own, ...[...anyOf, ...oneOf, ...allOf].map(merged)]
  return {
    ...Object.assign({}, ...parts),
    type: parts.flatMap(({ type }) => type ?? []).find((type) => type !== 'null'),
    properties: Object.assign({}, ...parts.map(({ properties }) => properties)),
  }
}

/** Every value inside `value`, and every key that its schema allows. `put` gives `value` with that one replaced. */
function placesIn(value, schema, path = []) {
  const wrapping =
    typeof value === 'string' && WRAPPINGS.find(({ fits }) => fits(path.at(-1), value))
  if (wrapping)
    return placesIn(wrapping.open(value), merged(), path).map((place) => ({
      ...place,
      put: (_text, bad) => wrapping.close(place.put(wrapping.open(value), bad), value),
    }))
  if (!value || typeof value !== 'object') return []
  const keys = new Set([...Object.keys(value), ...Object.keys(schema.properties)])
  // A record is sent back as it was read, and the server ignores what it added itself.
  const isRead = (key) => !Object.keys(schema.properties).length || key in schema.properties
  return [...keys].filter(isRead).flatMap((key) => {
    const own = {
      path: [...path, key],
      value: value[key],
      schema: merged(schema.properties[key] ?? schema.items),
      put: (_was, bad) => bad,
    }
    return [own, ...placesIn(own.value, own.schema, own.path)].map((place) => ({
      ...place,
      put: (whole, bad) =>
        Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
          [key]: place.put(whole?.[key], bad),
        }),
    }))
  })
}

function schemaOf({ route: { operation }, query }) {
  const documented = operation.parameters.filter((parameter) => parameter.in === 'query')
  const filters = [...Object.keys(query).map((name) => ({ name })), ...documented]
  return merged({
    properties: {
      params: {},
      query: { properties: Object.fromEntries(filters.map(({ name, schema }) => [name, schema])) },
      headers: { properties: { authorization: {}, 'idempotency-key': {}, 'entered-at': {} } },
      body: operation.requestBody?.content['application/json'].schema,
    },
  })
}

/** `count` copies of a request, each with one to three bad values, which its `spoilt` lists. */
export function spoil(request, known, seed, count) {
  const places = placesIn(request, schemaOf(request)).filter(
    ({ path }) => path.length > 1 || (path[0] === 'body' && request.route.method !== 'GET'),
  )
  const parts = Object.entries({ body: 16, query: 16, params: 2, headers: 1 }).flatMap(
    ([part, weight]) => {
      const within = places.filter(({ path }) => path[0] === part)
      return within.length ? [{ arbitrary: fc.constantFrom(...within), weight }] : []
    },
  )
  const change = fc
    .oneof(...parts)
    .chain((place) => badValue(place, known).map((bad) => ({ place, bad })))
  const changes = fc.oneof(
    { arbitrary: fc.tuple(change), weight: 3 },
    fc.array(change, { minLength: 2, maxLength: 3 }),
  )
  return fc.sample(changes, { seed, numRuns: count, unbiased: true }).map((each) => ({
    ...each.reduce((soFar, { place, bad }) => place.put(soFar, bad), request),
    spoilt: each.map(({ place, bad }) => `${place.path.join('.')} = ${asJson(bad)?.slice(0, 80)}`),
  }))
}
