import type { Feature } from '../feature'
import { partyKind } from './parties-service'

export const partiesFeature: Feature = { records: [partyKind] }
