import type { Area } from '../area'

export const backupsArea: Area = {}
