import type { Area } from '../area'

export const commissionArea: Area = {}
