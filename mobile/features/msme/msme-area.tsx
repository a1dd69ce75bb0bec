import type { Area } from '../area'

export const msmeArea: Area = {}
