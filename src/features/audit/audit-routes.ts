import { lockInput } from '@textile/core/audit'
import { verifyQuery } from '@textile/core/audit-verification'
import * as field from '@textile/core/fields'
import { notFound } from '@textile/core/refusal'
import { reportQuery } from '@textile/core/report'
import { z } from 'zod'
import { forbidden } from '../../books/books'
import { parsed } from '../../http/errors'
import { myCompanies } from '../companies/companies-service'
import type { Feature } from '../feature'
import { auditReports } from './audit-reports'
import { entryDetail, trailFile } from './audit-service'
import { facetsOf, lostEdits } from './audit-store'
import { verifyStep } from './audit-verify'
import { moveLock } from './period-lock'

const LAST_SEQ = 2_000_000_000
const seq = field.count(LAST_SEQ, 1)
const entryPath = z.object({ seq })
const range = z.object({ first: field.orElse(seq, 1), last: field.orElse(seq, LAST_SEQ) })

export const auditFeature: Feature = {
  reports: auditReports,
  routes(api) {
    const right = 'canViewReports'
    api.write(
      'put',
      '/companies/:id/lock',
      { summary: 'Lock or unlock the books up to a day', right: 'owner', body: lockInput },
      (books, { body }) => moveLock(books, body),
    )
    api.user(
      'get',
      '/audit/facets',
      {
        summary: 'The users, kinds of record and actions in the trail',
        query: reportQuery.pick({ companyId: true }),
      },
      async ({ caller, query }) => {
        const { db } = api.services
        const mine = await myCompanies(
          db,
          caller.id,
          query.companyId === 'all' ? undefined : query.companyId,
        )
        const readable = mine.filter(
          ({ membership }) => membership[right] && !membership.brokerPartyId,
        )
        if (!readable.length) throw mine.length ? forbidden() : notFound()
        return facetsOf(
          db,
          readable.map(({ id }) => id),
        )
      },
    )
    api.member(
      'get',
      '/companies/:id/audit/entries/:seq',
      { summary: 'Read one audit entry, field by field', right: 'member' },
      ({ access, c }) =>
        entryDetail(access, api.services.kinds, parsed(entryPath, c.req.param()).seq),
    )
    api.member(
      'get',
      '/companies/:id/audit/verify',
      {
        summary: 'Verify the trail and the records: repeat with `next` as the cursor',
        right,
        query: verifyQuery,
      },
      ({ access, query }) => verifyStep(api.services, access.companyId, query),
    )
    api.member(
      'get',
      '/companies/:id/audit/download',
      { summary: 'The whole trail, or a range of entries, as JSON Lines', right, query: range },
      ({ access, query }) => trailFile(access, query),
    )
    api.member(
      'get',
      '/companies/:id/audit/lost-edits',
      { summary: 'My edits that lately lost a conflict', right: 'canEdit' },
      async ({ access }) => ({ rows: await lostEdits(access), next: null }),
    )
  },
}
