import type { Feature } from '../feature'

export const portalFeature: Feature = {}
