import type { Feature } from '../feature'

export const ordersFeature: Feature = {}
