import type { Area } from '../area'

export const membersArea: Area = {}
