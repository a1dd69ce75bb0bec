import type { Feature } from '../feature'
import { figureKind } from './statutory-service'
import { tdsReport } from './tds-report'
import { tdsFollowsBill, tdsKind } from './tds-service'

export const statutoryFeature = {
  records: [figureKind, tdsKind],
  reports: [tdsReport],
  watchers: [tdsFollowsBill],
} satisfies Feature
