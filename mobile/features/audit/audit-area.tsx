import type { Area } from '../area'

export const auditArea: Area = {}
