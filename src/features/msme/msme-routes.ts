import type { Feature } from '../feature'

export const msmeFeature: Feature = {}
