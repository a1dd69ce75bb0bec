import type { Feature } from '../feature'
import { stockReports } from './stock-reports'
import { stockEntryKind } from './stock-service'

export const stockFeature: Feature = { records: [stockEntryKind], reports: stockReports }
