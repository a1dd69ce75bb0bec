import type { Feature } from '../feature'

export const agencyFeature: Feature = {}
