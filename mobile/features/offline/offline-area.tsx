import type { Area } from '../area'

export const offlineArea: Area = {}
