import type { Feature } from '../feature'
import { agencyFollowsInvoice, agencyInvoiceKind } from './agency-commission'
import { agencyReports } from './agency-reports'
import { agencyBillKind, agencyPaymentKind } from './agency-service'

export const agencyFeature: Feature = {
  records: [agencyBillKind, agencyPaymentKind, agencyInvoiceKind],
  watchers: [agencyFollowsInvoice],
  reports: agencyReports,
}
