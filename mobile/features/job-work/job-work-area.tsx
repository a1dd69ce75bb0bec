import type { Area } from '../area'

export const jobWorkArea: Area = {}
