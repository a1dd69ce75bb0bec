import type { Feature } from '../feature'
import { figureKind } from './statutory-service'
import { tdsFollowsBill, tdsKind } from './tds-service'

export const statutoryFeature = {
  records: [figureKind, tdsKind],
  watchers: [tdsFollowsBill],
} satisfies Feature
