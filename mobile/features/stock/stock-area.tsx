import type { Area } from '../area'

export const stockArea: Area = {}
