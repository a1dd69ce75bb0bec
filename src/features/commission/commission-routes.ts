import { offerQuery, quoteQuery } from '@textile/core/commission'
import type { Feature } from '../feature'
import { partyKind } from '../parties/parties-service'
import { statutoryFeature } from '../statutory/statutory-routes'
import { brokerBusiness } from './broker-business-report'
import {
  brokerageAddsUp,
  brokerageBillKind,
  brokerageFollowsInvoice,
  offerFor,
  quoteBrokerage,
} from './brokerage-service'
import { commissionReports } from './commission-reports'
import { tdsReport } from './tds-report'
import { termsFollowParty, termsKind } from './terms-service'

export const commissionFeature: Feature = {
  records: [termsKind, brokerageBillKind, ...statutoryFeature.records],
  watchers: [termsFollowParty, brokerageFollowsInvoice, ...statutoryFeature.watchers],
  reports: [...commissionReports, brokerBusiness, tdsReport],
  checks: [brokerageAddsUp],

  routes(api) {
    const forSettling = { right: 'canViewReports', of: partyKind } as const
    api.member(
      'get',
      '/parties/:id/unsettled-commission',
      {
        ...forSettling,
        summary: "The lines that a broker's settlement would take",
        query: offerQuery,
      },
      ({ access, id, query }) => offerFor(access, id, query),
    )
    api.member(
      'get',
      '/parties/:id/brokerage-quote',
      {
        ...forSettling,
        summary: 'The GST and TDS that a brokerage bill would bear',
        query: quoteQuery,
      },
      ({ access, id, query }) => quoteBrokerage(access, id, query),
    )
  },
}
