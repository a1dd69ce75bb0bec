import type { Area } from '../area'

export const agencyArea: Area = {}
