import { invoiceKind } from '../invoices/invoices-service'
import type { Feature } from '../feature'
import { partyKind } from '../parties/parties-service'
import { msmeFilingReports } from './msme-filing-reports'
import { msmeReports } from './msme-reports'
import { msmeAlerts, standingOf } from './msme-service'
import { termsFollowParty, termsHistory } from './msme-terms'

export const msmeFeature: Feature = {
  reports: [...msmeReports, ...msmeFilingReports],
  watchers: [termsFollowParty],
  home: async (access) => ({ alerts: await msmeAlerts(access) }),
  routes(api) {
    api.member(
      'get',
      '/parties/:id/msme',
      { summary: "A party's MSME details over time", right: 'member', of: partyKind },
      async ({ access, id }) => ({ rows: await termsHistory(access, id), next: null }),
    )
    api.member(
      'get',
      '/invoices/:id/msme',
      {
        summary: "A purchase's due date and interest under the MSMED Act, or null",
        right: 'member',
        of: invoiceKind,
      },
      ({ access, id }) => standingOf(access, id),
    )
  },
}
