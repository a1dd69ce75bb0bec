import type { Feature } from '../feature'
import { openingBillKind } from './opening-bills'
import { partyKind } from './parties-service'

export const partiesFeature: Feature = { records: [partyKind, openingBillKind] }
