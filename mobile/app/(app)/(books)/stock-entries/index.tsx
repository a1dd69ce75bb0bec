export { StockEntryListScreen as default } from '@/features/stock/stock-entry-screens'
