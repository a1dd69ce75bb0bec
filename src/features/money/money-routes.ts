import type { Feature } from '../feature'

export const moneyFeature: Feature = {}
