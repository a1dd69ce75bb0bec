import type { Feature } from '../feature'
import { itemKind } from './items-service'

export const itemsFeature: Feature = { records: [itemKind] }
