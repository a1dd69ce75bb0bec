import { z } from 'zod'

export type Method = 'get' | 'post' | 'put' | 'delete'

export interface RouteDoc {
  method: Method
  path: string
  summary: string
  /** `anyone`, `user`, or the right needed in the company. */
  needs: string
  brokers: boolean
  body?: z.ZodType
  query?: z.ZodType
}

const jsonSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })

const REFUSAL = z.object({
  error: z.string().min(1),
  code: z.string().min(1),
  field: z.string().optional(),
  phrase: z.object({
    text: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
})

function operation({ path, summary, needs, brokers, body, query }: RouteDoc): object {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }))
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {}
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }))
  return {
    summary,
    'x-needs': needs,
    'x-brokers': brokers,
    security: needs === 'anyone' ? [] : [{ token: [] }],
    parameters: [...inPath, ...inQuery],
    requestBody: body && { content: { 'application/json': { schema: jsonSchema(body) } } },
    responses: {
      200: { description: 'Done' },
      default: { $ref: '#/components/responses/refusal' },
    },
  }
}

export function openApiDocument(routes: RouteDoc[]): object {
  const paths: Record<string, object> = {}
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [route.method]: operation(route) }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Textile ERP', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: {
          description: 'Refused',
          content: { 'application/json': { schema: jsonSchema(REFUSAL) } },
        },
      },
    },
  }
}
