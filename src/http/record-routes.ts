import * as field from '@textile/core/fields'
import { z } from 'zod'
import {
  createRecord,
  readRecord,
  removeRecord,
  updateRecord,
  type RecordKind,
} from '../books/records'
import type { Api } from './api'

export const listQuery = z.looseObject({
  q: field.optional(field.text(200)),
  cursor: field.optional(field.text(2000)),
  limit: field.orElse(field.count(1000, 1), 50),
})

export const version = field.count(2_000_000_000, 1)
export const reason = field.optional(field.text(300))

/** A record's input, and beside it keys that are about the request. */
export function alongside<Input, Extra extends object>(
  input: z.ZodType<Input>,
  extra: z.ZodType<Extra>,
): z.ZodType<{ input: Input } & Extra> {
  return z.intersection(
    input.transform((value) => ({ input: value })),
    extra,
  )
}

export const withOwnId = z.object({ id: field.optional(field.id) })
export const withVersion = z.object({ version })

export function mountRecords(api: Api, kind: RecordKind): void {
  const { path, entity, input } = kind
  const brokers = kind.brokerMaySee !== undefined
  const [collection, record] = [`/companies/:id/${path}`, `/${path}/:id`]

  api.member(
    'get',
    collection,
    { summary: `List ${path}`, right: 'member', brokers, query: listQuery },
    ({ access, query }) => kind.list(access, query),
  )

  api.member(
    'get',
    record,
    { summary: `Read one ${entity}`, right: 'member', brokers, of: kind },
    ({ access, id }) => readRecord(access, kind, id),
  )

  api.write(
    'post',
    collection,
    { summary: `Add one ${entity}`, right: 'canAdd', brokers, body: alongside(input, withOwnId) },
    (books, { body }) => createRecord(books, kind, body.input, body.id),
  )

  api.write(
    'put',
    record,
    {
      summary: `Change one ${entity}`,
      right: 'canEdit',
      brokers,
      of: kind,
      body: alongside(input, withVersion),
    },
    (books, { id, body }) => updateRecord(books, kind, id, body.input, body.version),
  )

  const removal = z.object({ reason, version: field.optional(version) })
  api.write(
    'delete',
    record,
    {
      summary: `Delete, cancel or archive one ${entity}`,
      right: 'canDelete',
      brokers,
      of: kind,
      body: removal,
    },
    async (books, { id, body }) =>
      (await removeRecord(books, kind, id, body.reason, body.version)) ?? { id, deleted: true },
  )
}
