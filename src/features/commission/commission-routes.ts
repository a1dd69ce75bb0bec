import type { Feature } from '../feature'
import { statutoryFeature } from '../statutory/statutory-routes'

export const commissionFeature: Feature = { ...statutoryFeature }
