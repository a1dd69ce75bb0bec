import { verifyQuery } from '@textile/core/audit-verification'
import * as field from '@textile/core/fields'
import { z } from 'zod'
import { parsed } from '../../http/errors'
import type { Feature } from '../feature'
import { auditReports } from './audit-reports'
import { entryDetail, trailFile } from './audit-service'
import { facetsOf } from './audit-store'
import { verifyStep } from './audit-verify'

const entryPath = z.object({ seq: field.count(2_000_000_000, 1) })

export const auditFeature: Feature = {
  reports: auditReports,
  routes(api) {
    const right = 'canViewReports'
    api.member(
      'get',
      '/companies/:id/audit/facets',
      { summary: 'The users, kinds of record and actions in the trail', right },
      ({ access }) => facetsOf(access.db, access.companyId),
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
      { summary: 'The whole trail, as JSON Lines', right },
      ({ access }) => trailFile(access),
    )
  },
}
