import type { Feature } from '../feature'

export const jobWorkFeature: Feature = {}
