import type { Feature } from '../feature'

export const commissionFeature: Feature = {}
