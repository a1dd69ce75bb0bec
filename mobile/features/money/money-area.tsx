import type { Area } from '../area'

export const moneyArea: Area = {}
