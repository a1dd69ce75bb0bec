import type { Area } from '../area'

export const returnsArea: Area = {}
