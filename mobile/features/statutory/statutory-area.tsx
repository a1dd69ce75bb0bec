import type { Area } from '../area'

export const statutoryArea: Area = {}
