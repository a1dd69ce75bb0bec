import { daysOf, returnPeriod } from '@textile/core/gst-return'
import { assertRight } from '../../books/books'
import type { Feature } from '../feature'
import { filedPeriodGuard } from './filed-periods'
import { buyerNames, gstr1File } from './gstr1'
import { gstr2bFile } from './gstr2b-file'
import { keepGstr2b } from './gstr2b-match'
import { gstr3bFile, gstr3bOf } from './gstr3b'
import { returnsReports } from './returns-reports'
import { filingKind, gstinOf, returnSummary } from './returns-service'
import type { ReturnScope } from './supplies'
import { voidBillGuard } from './void-bills'

type Answer = (
  scope: ReturnScope,
  of: { companyId: string; gstin: string; period: string },
) => Promise<unknown>

export const returnsFeature: Feature = {
  records: [filingKind],
  reports: returnsReports,
  watchers: [voidBillGuard, filedPeriodGuard],
  routes(api) {
    // One snapshot, so that a bill saved meanwhile is in every table of a file or in none.
    const forPeriod = (path: string, summary: string, answer: Answer): void =>
      api.member(
        'get',
        `/companies/:id/returns/${path}`,
        { summary, right: 'canViewReports', query: returnPeriod },
        ({ access: { db, companyId }, query }) =>
          db.transaction(
            async (tx) =>
              answer(
                { db: tx, companyIds: [companyId], ...daysOf(query) },
                { companyId, gstin: await gstinOf(tx, companyId), period: query.period },
              ),
            { isolationLevel: 'repeatable read', accessMode: 'read only' },
          ),
      )

    forPeriod('summary', "A period's tax, set-off and filings", ({ db, from, to }, { companyId }) =>
      returnSummary(db, companyId, { from, to }),
    )
    forPeriod('gstr1', "GSTR-1 as the portal's upload file", (scope, { gstin, period }) =>
      gstr1File(scope, gstin, period),
    )
    forPeriod('gstr1-buyers', "The names of a period's buyers, by GSTIN", buyerNames)
    forPeriod('gstr3b', "GSTR-3B as the portal's upload file", async (scope, { gstin, period }) =>
      gstr3bFile(await gstr3bOf(scope), gstin, period),
    )

    api.write(
      'post',
      '/companies/:id/returns/gstr2b',
      {
        summary: "Read the portal's GSTR-2B file",
        right: 'canAdd',
        body: gstr2bFile,
        megabytes: 10,
      },
      (books, { body }) => {
        assertRight(books.membership, 'canViewReports')
        return keepGstr2b(books, body)
      },
    )
  },
}
