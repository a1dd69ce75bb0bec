import type { Area } from '../area'

export const importsArea: Area = {}
