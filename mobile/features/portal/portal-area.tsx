import type { Area } from '../area'

export const portalArea: Area = {}
