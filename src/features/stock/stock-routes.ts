import type { Feature } from '../feature'

export const stockFeature: Feature = {}
